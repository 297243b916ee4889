home: [IN, LK]
family: pancake
classic: true
serves: 6
difficulty: hard
prep: 10
aka: [masala dosa, dosa, dosai]
items:
  rice: 300 g, core, rinsed
  dal: urad-dal 100 g, core, rinsed
  water: 450 ml, cold
  potato: 700 g, core, peeled-chunks
  onion: 2, sliced-thin
  mustard: mustard-seed 1 tsp, minor
  leaf: curry-leaf 12, optional
  hot: green-chilli or chilli 2, optional, chopped-fine
  turmeric: 1 tsp, minor
  oil: 6 tbsp
  salt: 2 tsp
steps: { grind: 6h + 12h, boil-until-tender: "18, of potato", fill: 6 + 4, cook: 30 }
en:
  title: Masala dosa
  grind: "Soak {the rice+dal} for {time} and drain. Blend with {the water} and half of {the salt} until smooth. Cover and leave somewhere warm for {time2}, until bubbly."
  fill: "For the filling, fry {the mustard} in a third of {the oil} until the seeds pop, then add {the onion+hot+leaf} and soften for {time}. Roughly crush {the potato} into the pan, add {the turmeric}, the remaining salt and a splash of water, and cook for {time2}."
  cook: "Pour a ladleful of batter onto a medium-hot flat pan and spread it thinly in a spiral. Drizzle with oil and cook until crisp, golden and cooked through, then fold the dosa around some of the filling. Repeat with the remaining batter."
  tips: ["Use the white, skinned kind of {dal}.", "Wipe the pan with a wet cloth before making each dosa, or the batter will not spread."]
es:
  title: Masala dosa
  grind: "Remoja {el rice+dal} {time} y escúrrelos. Tritúralos con {el water} y la mitad {del salt}. Tapa la masa y déjala reposar {time2} en un lugar cálido, hasta que burbujee."
  fill: "Calienta {el mustard} en un tercio {del oil} hasta que {mustard=empiece/empiecen} a saltar. Agrega {el onion+hot+leaf} y sofríe {time}. Añade {el potato}, {el turmeric}, el resto de la sal y un chorrito de agua. Aplasta todo y cocina el relleno {time2}."
  cook: "Vierte un cucharón de masa en una sartén caliente y extiéndela en espiral hasta que quede muy fina. Rocíala con aceite y cocínala hasta que esté dorada y crujiente; pon un poco de relleno en el centro y dóblala. Repite la operación con el resto de la masa."
  tips: ["Usa la variedad blanca de {dal}, sin piel.", "Pasa un paño mojado por la sartén antes de hacer cada dosa; de lo contrario, la masa no se extenderá."]
pt:
  title: Masala dosa
  grind: "Deixe {o rice+dal} de molho por {time} e escorra. Triture com {o water} e metade {do salt}. Cubra e deixe em lugar morno por {time2}, até borbulhar."
  fill: "Aqueça {o mustard} em um terço {do oil} até {mustard=estalar/estalarem}. Junte {o onion+hot+leaf} e refogue por {time}. Acrescente {o potato}, {o turmeric}, o restante do sal e um pouco de água, amasse e cozinhe por {time2}."
  cook: "Despeje uma concha de massa em uma frigideira quente e espalhe-a em espiral, formando um disco bem fino. Regue com óleo e deixe dourar até ficar crocante. Ponha um pouco do recheio no centro e dobre a dosa. Repita com o restante da massa."
  tips: ["Use a variedade branca de {dal}, sem casca.", "Passe um pano molhado na frigideira entre uma dosa e outra, senão a massa não se espalha."]
pt-PT:
  grind: "Demolhe {o rice+dal} durante {time} e escorra. Triture tudo com {o water} e metade {do salt}. Tape e deixe a massa num local morno durante {time2}, até fazer bolhas."
  fill: "Aqueça {o mustard} num terço {do oil} até {mustard=estalar/estalarem}. Junte {o onion+hot+leaf} e refogue durante {time}. Acrescente {o potato}, {o turmeric}, o resto do sal e um pouco de água, esmague tudo e cozinhe durante {time2}."
fr:
  title: Masala dosa
  grind: "Faites tremper {le rice+dal} {time}, puis égouttez-les. Mixez-les finement avec {le water} et la moitié {du salt}. Couvrez la pâte et laissez-la fermenter {time2} au chaud."
  fill: "Faites éclater {le mustard} dans un tiers {du oil}, puis faites-y revenir {le onion+hot+leaf} pendant {time}. Ajoutez {le potato}, {le turmeric}, le reste du sel et un peu d'eau. Écrasez le tout et laissez cuire {time2}."
  cook: "Dans une poêle chaude, étalez finement une louche de pâte en décrivant une spirale. Arrosez la galette d'un filet d'huile, laissez-la dorer jusqu'à ce qu'elle soit croustillante, puis garnissez-la et repliez-la. Continuez jusqu'à épuisement de la pâte."
  tips: ["Prenez la variété blanche {de dal}, décortiquée.", "Passez un linge mouillé sur la poêle avant chaque dosa, sinon la pâte s'étalera mal."]
de:
  title: Masala Dosa
  grind: "{Den rice+dal} {time} einweichen und abgießen. Mit {dem water} und der Hälfte {vom salt} fein pürieren. Zugedeckt {time2} warm stellen, bis der Teig Blasen wirft."
  fill: "{Den mustard} in einem Drittel {vom oil} rösten, bis es knistert, dann {den onion+hot+leaf} {time} mitdünsten. {Den potato}, {den turmeric}, das übrige Salz und etwas Wasser zugeben, alles grob zerdrücken und {time2} garen."
  cook: "Je eine Kelle Teig in einer heißen Pfanne spiralförmig dünn verstreichen. Mit Öl beträufeln und goldbraun und knusprig backen. Etwas Füllung daraufgeben und den Fladen zusammenklappen."
  tips:
    - "Weißes, geschältes {dal} verwenden."
    - "Die Pfanne vor jeder Dosa feucht auswischen, sonst lässt sich der Teig nicht verstreichen."
it:
  title: Masala dosa
  grind: "Lasciate in ammollo {il rice+dal} per {time}, poi scolateli e frullateli con {il water} e metà {del salt}. Coprite la pastella e fatela fermentare al caldo per {time2}."
  fill: "Fate scoppiettare {il mustard} in un terzo {del oil} e fate appassire {il onion+hot+leaf} per {time}. Unite {il potato}, {il turmeric}, il sale rimasto e poca acqua, schiacciate e cuocete {time2}."
  cook: "Versate un mestolo di pastella in una padella calda e stendetela in uno strato sottilissimo con un movimento a spirale. Ungete il dosa, fatelo dorare finché è croccante, farcitelo con il ripieno e ripiegatelo. Preparate gli altri allo stesso modo."
  tips: ["Usate la varietà bianca di {dal}, decorticata.", "Tra un dosa e l'altro passate un panno bagnato sulla padella, altrimenti la pastella non si stende."]
