home: [FR, BE, CH]
family: tart
classic: true
serves: 6
prep: 15
aka: [tarte aux pommes]
items:
  pastry: shortcrust-pastry or puff-pastry 250 g, core
  apple: 900 g, core, peeled
  sugar: 50 g, minor
  butter: 30 g, minor, cold-cubed
  water: 3 tbsp
  jam: apricot-jam or marmalade or redcurrant-jelly 2 tbsp, optional, keep
steps: { stew: 15, heat-oven: 200C, fill: 10, bake: 35-40 }
en:
  title: French apple tart
  stew: "Core {the apple}. Dice a third of the fruit and cook it, covered, with {the water} and half of {the sugar} for {time}. Mash to a purée and leave to cool."
  fill: "Line a {pan 26} tart tin with {the pastry}, prick and spread with the purée. Thinly slice the remaining fruit and arrange in tight, overlapping circles."
  bake: "Scatter with {the butter} and the rest of {the sugar}. Bake on the lowest shelf for {time}, until the edges brown.[ Warm {the jam} and brush it over the top.]"
  tips: "Overlap the slices more than seems necessary, as they shrink."
es:
  title: "Tarta francesa de {apple.sg}"
  aka: [tarta de manzana, tarta fina de manzana]
  stew: "Descorazona {el apple}. Trocea una tercera parte y ponla a cocer {time} en una olla tapada, con {el water} y la mitad {del sugar}. Aplasta la fruta hasta obtener un puré y déjalo enfriar."
  fill: "Forra un molde de {pan 26} con {el pastry}, pincha el fondo y extiende el puré. Corta el resto de la fruta en láminas finas y colócalas en círculos apretados."
  bake: "Reparte por encima {el butter} y el resto {del sugar}. Hornea la tarta {time} en la parte baja del horno, hasta que los bordes se doren.[ Calienta {el jam} y pinta con ella la superficie.]"
  tips: "Solapa bien las láminas, porque encogen."
pt:
  title: Torta francesa de maçã
  aka: [tarte de maçã]
  stew: "Tire o miolo {do apple}. Pique um terço da fruta e cozinhe por {time}, em uma panela tampada, com {o water} e metade {do sugar}. Amasse até obter um purê e deixe esfriar."
  fill: "Forre uma forma de {pan 26} com {o pastry}, fure o fundo com um garfo e espalhe o purê. Corte o restante da fruta em fatias finas e arrume-as por cima, sobrepostas, formando círculos."
  bake: "Distribua por cima {o butter} e o restante {do sugar}. Asse na parte baixa do forno por {time}, até as bordas dourarem.[ Aqueça {o jam} e pincele a fruta com {jam|ele|ela|eles|elas}.]"
  tips: "Sobreponha bem as fatias, pois elas encolhem."
pt-PT: { title: Tarte de maçã francesa, stew: "Retire o caroço {ao apple}. Pique um terço da fruta e coza-a durante {time}, num tacho tapado, com {o water} e metade {do sugar}. Reduza-a a puré e deixe arrefecer.", fill: "Forre uma tarteira de {pan 26} com {o pastry}, pique o fundo com um garfo e espalhe o puré. Corte o resto da fruta em fatias finas e disponha-as por cima, sobrepostas, formando círculos.", tips: "Sobreponha bem as fatias, pois encolhem no forno." }
fr:
  title: "Tarte aux pommes"
  stew: "Épépinez {le apple}. Coupez-en un tiers en dés et faites-les cuire {time} à couvert avec {le water} et la moitié {du sugar}. Écrasez-les en compote et laissez tiédir."
  fill: "Foncez un moule de {pan 26} avec {le pastry}, piquez le fond et étalez-y la compote. Émincez le reste des fruits et disposez les lamelles en rosace serrée."
  bake: "Répartissez {le butter} et le reste {du sugar} sur la tarte. Faites cuire {time} dans le bas du four, jusqu'à ce que les bords soient dorés.[ Faites tiédir {le jam} et badigeonnez-en la tarte.]"
  tips: "Veillez à ce que les lamelles se chevauchent bien, car elles réduisent à la cuisson."
de:
  title: Französische Apfeltarte
  aka: [französischer Apfelkuchen]
  stew: "{Den apple} entkernen. Ein Drittel würfeln und mit {dem water} und der Hälfte {vom sugar} zugedeckt {time} dünsten. Zerdrücken und abkühlen lassen."
  fill: "Eine Tarteform ({pan 26}) mit {dem pastry} auslegen, den Boden einstechen und mit dem Mus bestreichen. Den Rest {vom apple} in dünne Spalten schneiden und dicht als Rosette auflegen."
  bake: "{Den butter} und den Rest {vom sugar} darauf verteilen. Unten im Ofen {time} backen, bis die Ränder bräunen.[ {Den jam} erwärmen und die Tarte damit bestreichen.]"
  tips: "Die {apple~spalten} weit überlappen lassen, denn sie schrumpfen beim Backen."
it:
  title: Crostata di mele alla francese
  stew: "Togliete il torsolo {al apple}. Tagliatene un terzo a dadini e cuoceteli per {time}, a tegame coperto, con {il water} e metà {del sugar}. Schiacciateli in purea e fate intiepidire."
  fill: "Foderate uno stampo da {pan 26} con {il pastry}, bucherellate e stendete la purea. Affettate sottilmente la frutta rimasta e disponetela a raggiera."
  bake: "Distribuite {il butter} e il resto {del sugar}. Cuocete per {time} nella parte bassa del forno, finché i bordi sono dorati.[ Scaldate {il jam} e spennellate la crostata.]"
  tips: "Sovrapponete bene le fettine, perché in cottura si ritirano."
