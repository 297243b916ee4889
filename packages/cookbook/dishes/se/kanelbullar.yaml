home: [SE, FI, NO, DK]
family: sweet-bread
serves: 12
difficulty: medium
prep: 5
aka: [kanelbullar, kanelbulle]
items:
  flour: 450 g, core
  milk: 250 ml, lukewarm
  yeast: 7 g, core
  sugar: 60 g, for-dough
  butter: 75 g, softened, for-dough
  cardamom: 1.5 tsp, minor
  salt: 0.5 tsp
  spread: butter 80 g, for-filling
  sweet: sugar 70 g, for-filling
  cinnamon: 1.5 tbsp, core
  egg: 1, optional, for-brushing
  pearl: pearl-sugar 2 tbsp, optional
steps: { knead: 10, rise: 60, fill: 8, twist: 10 + 30, heat-oven: 220C, bake: 9-11 }
en:
  title: Swedish cinnamon buns
  knead: "Knead {the flour+milk+yeast+sugar+cardamom+salt} with {the butter} for {time}, until glossy and elastic."
  fill: "Roll into a rectangle {5 mm} thick. For the filling, mix {the spread+sweet+cinnamon}, spread over the dough and fold it in three."
  twist: "Cut into {2 cm} strips, twist each and wind into a knot. Place on a lined tray, cover and leave for {time2}."
  bake: "[Brush with {the egg}. ][Sprinkle with {the pearl}. ]Bake for {time}, until golden brown."
  tips: "Cool them under a cloth, so that they stay soft."
es:
  title: Bollos de canela suecos
  knead: "Amasa {el flour+milk+yeast+sugar+cardamom+salt} con {el butter} {time}, hasta obtener una masa brillante y elástica."
  fill: "Estira la masa en un rectángulo de {5 mm} de grosor. Mezcla {el spread+sweet+cinnamon} para el relleno, úntalo sobre la masa y dóblala en tres."
  twist: "Corta tiras de {2 cm}, retuércelas y anúdalas. Pon los bollos en una bandeja con papel de horno, tápalos y déjalos reposar {time2}."
  bake: "[Pinta los bollos con {el egg}. ][Esparce por encima {el pearl}. ]Hornéalos {time}, hasta que se doren."
  tips: "Deja enfriar los bollos bajo un paño para que sigan tiernos."
pt:
  title: Pãezinhos de canela suecos
  knead: "Sove {o flour+milk+yeast+sugar+cardamom+salt} com {o butter} por {time}, até a massa ficar lisa e elástica."
  fill: "Estenda a massa em um retângulo de {5 mm} de espessura. Misture {o spread+sweet+cinnamon} para o recheio, espalhe sobre a massa e dobre em três."
  twist: "Corte tiras de {2 cm}, torça cada uma e enrole-a, formando um nó. Ponha os pãezinhos em uma assadeira forrada, cubra e deixe crescer por {time2}."
  bake: "[Pincele com {o egg}. ][Polvilhe com {o pearl}. ]Asse por {time}, até dourar."
  tips: "Deixe os pãezinhos esfriarem sob um pano, para continuarem macios."
pt-PT:
  fill: "Estenda a massa num retângulo de {5 mm} de espessura. Misture {o spread+sweet+cinnamon} para o recheio, espalhe-o sobre a massa e dobre-a em três."
  twist: "Corte tiras de {2 cm}, torça cada uma e enrole-a, formando um nó. Ponha os pãezinhos num tabuleiro forrado, tape-os e deixe-os levedar durante {time2}."
  bake: "[Pincele os pãezinhos com {o egg}. ][Polvilhe-os com {o pearl}. ]Leve-os ao forno durante {time}, até dourarem."
  tips: "Deixe os pãezinhos arrefecer sob um pano, para continuarem macios."
fr:
  title: Roulés suédois à la cannelle
  aka: [brioches suédoises à la cannelle]
  knead: "Pétrissez {le flour+milk+yeast+sugar+cardamom+salt} avec {le butter} {time}, jusqu'à obtenir une pâte lisse et élastique."
  fill: "Étalez la pâte en un rectangle de {5 mm} d'épaisseur. Pour la garniture, mélangez {le spread+sweet+cinnamon}. Tartinez-en la pâte, puis pliez-la en trois."
  twist: "Taillez des bandes de {2 cm}, torsadez-les et nouez-les. Déposez-les sur une plaque tapissée de papier cuisson, couvrez-les et laissez-les lever {time2}."
  bake: "[Dorez avec {le egg}. ][Parsemez {de pearl}. ]Enfournez {time}, jusqu'à ce que les roulés soient bien dorés."
  tips: "Laissez refroidir les roulés sous un torchon pour qu'ils restent moelleux."
de:
  title: Schwedische Zimtschnecken
  aka: [Zimtknoten, Zimtschnecken]
  knead: "{Den flour+milk+yeast+sugar+cardamom+salt} mit {dem butter} {time} zu einem glatten, elastischen Teig kneten."
  fill: "Den Teig zu einem {5 mm} dünnen Rechteck ausrollen. {Den spread+sweet+cinnamon} für die Füllung verrühren, aufstreichen und den Teig dreilagig falten."
  twist: "Den Teig in {2 cm} breite Streifen schneiden, diese verdrehen und zu Knoten schlingen. Auf einem Blech mit Backpapier zugedeckt {time2} gehen lassen."
  bake: "[Die Schnecken mit {dem egg} bestreichen. ][{Den pearl} darüberstreuen. ]Das Blech in den Ofen schieben und die Schnecken in {time} goldbraun backen."
  tips: "Unter einem Tuch abkühlen lassen, so bleiben die Schnecken weich."
it:
  title: Girelle svedesi alla cannella
  knead: "Impastate {il flour+milk+yeast+sugar+cardamom+salt} con {il butter} per {time}, finché l'impasto è liscio ed elastico."
  fill: "Stendete l'impasto in un rettangolo spesso {5 mm}. Preparate il ripieno mescolando {il spread+sweet+cinnamon}, spalmatelo sul rettangolo e piegate quest'ultimo in tre."
  twist: "Tagliate strisce di {2 cm}, attorcigliatele e annodatele. Fatele lievitare {time2}, coperte, su una teglia foderata."
  bake: "[Spennellate con {il egg}. ][Cospargete con {il pearl}. ]Cuocete {time}, fino a doratura."
  tips: "Fate raffreddare le girelle sotto un telo: resteranno morbide."
