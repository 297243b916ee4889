home: [AT, DE, CH, CZ]
family: cake
classic: true
serves: 12
least: 8
prep: 8
aka: [Gugelhupf, Guglhupf, Napfkuchen]
items:
  butter: 220 g, core, softened
  sugar: 200 g
  egg: 4, core
  flour: or gluten-free-flour 350 g, core
  baking: baking-powder 1 tbsp
  milk: 125 ml
  raisin: 100 g, optional
  zest: lemon-zest 2 tsp, minor
  salt: 1 pinch
  icing: icing-sugar 1 tbsp, optional
steps: { heat-oven: 170C, beat: 5 + 3, fold: 4, bake: 55-60, cool-in-tin: 15, dust: 30 }
en:
  title: Viennese gugelhupf
  aka: [Austrian bundt cake]
  beat: "Beat {the butter+sugar+zest+salt} for {time}, until pale and fluffy, then beat in {the egg} one by one."
  fold: "Stir in {the flour+baking} alternately with {the milk}.[ Fold in {the raisin}.] Spoon into a well greased and floured {pan 22} fluted ring tin."
  bake: "Bake in the lower part of the oven for {time}, until a skewer comes out clean."
  dust: "Leave to cool for {time} more.[ Dust with {the icing}.]"
  tips: "If the cake sticks, turn the tin upside down and wrap it in a cold, wet cloth."
es:
  title: Gugelhupf vienés
  aka: [bizcocho vienés de corona]
  beat: "Bate {el butter+sugar+zest+salt} {time}, hasta obtener una mezcla esponjosa, y añade {el egg} de uno en uno."
  fold: "Incorpora {el flour+baking} alternando con {el milk}.[ Agrega {el raisin}.] Vierte la masa en un molde de corona de {pan 22}, bien engrasado y enharinado."
  bake: "Hornéala {time} en la parte baja del horno, hasta que, al pincharla con un palillo, este salga limpio."
  dust: "Deja enfriar {time} más.[ Espolvorea con {el icing}.]"
  tips: "Si cuesta desmoldarlo, dale la vuelta al molde y envuélvelo en un paño mojado en agua fría."
pt:
  title: Gugelhupf vienense
  aka: [bolo vienense]
  beat: "Bata {o butter+sugar+zest+salt} por {time}, até ficar fofo, e junte {o egg} aos poucos."
  fold: "Incorpore {o flour+baking}, alternando com {o milk}.[ Acrescente {o raisin}.] Despeje a massa em uma forma de {pan 22} com furo no meio, bem untada e enfarinhada."
  bake: "Asse na parte baixa do forno por {time}, até um palito sair limpo."
  dust: "Deixe esfriar por mais {time}.[ Polvilhe com {o icing}.]"
  tips: "Se o bolo não se soltar, envolva a forma, virada para baixo, em um pano frio e molhado."
pt-PT:
  fold: "Envolva {o flour+baking}, alternando com {o milk}.[ Acrescente {o raisin}.] Deite a massa numa forma de chaminé de {pan 22}, bem untada e enfarinhada."
fr:
  title: Gugelhupf viennois
  beat: "Battez {le butter+sugar+zest+salt} {time} jusqu'à ce que le mélange blanchisse, puis ajoutez {le egg} petit à petit."
  fold: "Incorporez {le flour+baking} en alternant avec {le milk}.[ Ajoutez {le raisin}.] Versez dans un moule à kouglof de {pan 22}, soigneusement graissé."
  bake: "Enfournez {time} en bas du four, jusqu'à ce qu'une lame ressorte sèche."
  dust: "Laissez refroidir encore {time}.[ Saupoudrez {de icing}.]"
  tips: "Si le gâteau se démoule mal, entourez le moule retourné d'un torchon mouillé à l'eau froide."
de:
  title: Wiener Gugelhupf
  aka: [Rosinengugelhupf, Rührkuchen, Topfkuchen, Rodonkuchen]
  beat: "{Den butter+sugar+zest+salt} {time} hellcremig schlagen, dann {den egg} einzeln unterrühren."
  fold: "{Den flour+baking} abwechselnd mit {dem milk} kurz unterrühren.[ {Den raisin} unterheben.] In eine gut gefettete und bemehlte Gugelhupfform ({pan 22}) füllen."
  bake: "Den Gugelhupf im unteren Drittel des Ofens {time} backen, bis an einem Holzstäbchen kein Teig mehr haftet."
  dust: "Noch {time} auskühlen lassen.[ Mit {icing} bestäuben.]"
  tips: "Löst sich der Gugelhupf nicht, die gestürzte Form in ein kaltes, nasses Tuch wickeln."
it:
  title: Gugelhupf viennese
  aka: [ciambella viennese]
  beat: "Montate {il butter+sugar+zest+salt} per {time}, poi unite {il egg} poco per volta."
  fold: "Incorporate {il flour+baking}, alternandoli {al milk}.[ Aggiungete {il raisin}.] Versate l'impasto in uno stampo a ciambella da {pan 22}, ben unto e infarinato."
  bake: "Cuocete per {time} nella parte bassa del forno, finché uno stecchino esce asciutto."
  dust: "Fate raffreddare per {time}.[ Spolverate con {il icing}.]"
  tips: "Se il dolce non si stacca, avvolgete lo stampo capovolto in un telo freddo e bagnato."
