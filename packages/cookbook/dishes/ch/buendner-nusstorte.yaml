home: [CH]
family: tart
classic: true
serves: 12
difficulty: medium
prep: 10
aka: [Bündner Nusstorte, Engadiner Nusstorte, tuorta da nuschs]
items:
  flour: 350 g, core
  butter: 175 g, cold-cubed
  sugar: 100 g, for-dough
  egg: 1
  caramel: sugar 250 g, for-caramel, keep
  walnut: 300 g, core, chopped-rough
  cream: 200 ml, core, hot
  honey: 2 tbsp
steps: { dough: 8 + 60, filling: "15, during", heat-oven: 180C, fill: 15, bake: 45 + 3h }
en:
  title: "Engadine walnut tart"
  dough: "For the dough, rub {the butter} into {the flour+sugar}, bind with {the egg} and chill for {time2}."
  filling: "Melt {the caramel} for the caramel in a heavy pan until amber. Carefully add {the cream}, simmer until smooth, stir in {the walnut+honey} and cool."
  fill: "Line a {pan 24} springform tin with two thirds of the dough, bringing it {4 cm} up the sides. Spread the filling inside, fold the edge in over it, moisten the edge and cover with the remaining dough. Seal and prick with a fork."
  bake: "Bake for {time}, until golden, and cool completely in the tin."
  tips: "The tart is at its best after a couple of days, so wrap it well and make it ahead."
es:
  title: "Tarta de nueces de Engadina"
  dough: "Mezcla {el butter} con {el flour+sugar} con la punta de los dedos, hasta obtener una textura arenosa. Añade {el egg}, une la masa y refrigérala {time2}."
  filling: "Para el caramelo, funde {el caramel} hasta que tome un color ámbar. Añade con cuidado {el cream} y deja hervir hasta que el caramelo quede liso. Incorpora {el walnut+honey} y deja enfriar."
  fill: "Forra un molde desmontable de {pan 24} con dos tercios de la masa, formando un borde de {4 cm}. Extiende el relleno, dobla el borde hacia dentro y humedécelo. Estira el resto de la masa, cubre con ella la tarta, sella los bordes y pincha la superficie con un tenedor."
  bake: "Hornea la tarta {time}, hasta que se dore, y déjala enfriar por completo en el molde."
  tips: "La tarta está aún mejor si la guardas bien envuelta un par de días."
pt:
  title: "Torta de nozes da Engadina"
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+sugar}. Junte {o egg}, amasse só até dar liga e leve a massa à geladeira por {time2}."
  filling: "Derreta {o caramel} até ficar cor de âmbar. Junte com cuidado {o cream} e ferva até obter um caramelo liso. Misture {o walnut+honey} e deixe esfriar."
  fill: "Forre uma forma de aro removível de {pan 24} com dois terços da massa, formando uma borda de {4 cm} de altura. Espalhe o recheio, dobre a borda sobre ele e umedeça-a. Abra o resto da massa, cubra a torta, aperte a borda para fechar e fure a superfície com um garfo."
  bake: "Asse por {time}, até dourar, e deixe esfriar na forma."
  tips: "A torta fica ainda melhor depois de uns dois dias; guarde-a bem embrulhada."
pt-PT:
  fill: "Forre uma forma de aro amovível de {pan 24} com dois terços da massa, formando um rebordo de {4 cm} de altura. Espalhe o recheio, dobre o rebordo sobre ele e humedeça-o. Estenda o resto da massa, cubra a tarte, aperte a toda a volta para fechar e pique a superfície com um garfo."
  tips: "A tarte fica ainda melhor ao fim de uns dois dias; guarde-a bem embrulhada."
fr:
  title: "Tourte aux noix des Grisons"
  aka: [tourte de l'Engadine]
  dough: "Sablez {le butter} avec {le flour+sugar}, incorporez {le egg} et réfrigérez la pâte {time2}."
  filling: "Faites fondre {le caramel} jusqu'à obtenir un caramel ambré. Versez prudemment {le cream} et laissez bouillir jusqu'à ce que le caramel soit lisse. Ajoutez {le walnut+honey}, puis laissez refroidir."
  fill: "Foncez un moule à charnière de {pan 24} avec les deux tiers de la pâte, en formant un bord de {4 cm} de haut. Étalez la garniture, rabattez le bord dessus et humectez-le. Couvrez avec le reste de la pâte abaissée, soudez le pourtour et piquez le dessus à la fourchette."
  bake: "Faites dorer {time} au four et laissez refroidir dans le moule."
  tips: "Cette tourte est encore meilleure après deux jours de repos, bien emballée."
de:
  title: "Bündner Nusstorte"
  aka: [Nusstorte]
  dough: "{Den butter} mit {flour+sugar} verreiben, mit {dem egg} zu einem Teig zusammenfügen und {time2} kühlen."
  filling: "{Den caramel} bernsteinfarben schmelzen. Vorsichtig {den cream} zugießen und köcheln lassen, bis sich der Karamell gelöst hat. {Den walnut+honey} einrühren und die Füllung abkühlen lassen."
  fill: "Eine Springform ({pan 24}) mit zwei Dritteln des Teigs auslegen, dabei den Rand {4 cm} hochziehen. Die Füllung hineingeben, den Teigrand darüberklappen und befeuchten. Den übrigen Teig rund ausrollen, als Deckel auflegen, am Rand andrücken und mehrmals einstechen."
  bake: "{time} goldgelb backen und in der Form ganz auskühlen lassen."
  tips: "Gut verpackt schmeckt die Torte nach zwei Tagen am besten."
it:
  title: "Torta di noci engadinese"
  aka: [torta di noci grigionese]
  dough: "Lavorate {il butter} con {il flour+sugar} fino a ottenere un composto sabbioso. Unite {il egg}, impastate brevemente e lasciate riposare l'impasto in frigo per {time2}."
  filling: "Fate fondere {il caramel} in un pentolino finché diventa ambrato. Versate con cautela {il cream} e fate bollire finché il composto è liscio, poi unite {il walnut+honey} e lasciate raffreddare."
  fill: "Foderate uno stampo a cerniera da {pan 24} con due terzi dell'impasto, formando un bordo di {4 cm}. Distribuite il ripieno, ripiegatevi sopra il bordo e inumiditelo. Coprite con l'impasto rimasto, steso in un disco, sigillate bene e bucherellate la superficie."
  bake: "Infornate per {time}, fino a doratura, e fate raffreddare nello stampo."
  tips: "La torta è ancora più buona dopo un paio di giorni: conservatela ben avvolta."
