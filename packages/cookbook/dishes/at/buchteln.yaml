home: [AT, DE, CZ]
family: sweet-bread
serves: 6
prep: 5
aka: [Buchteln, Rohrnudeln, buchty]
items:
  flour: 400 g, core
  milk: 200 ml, lukewarm
  yeast: 7 g, core
  sugar: 60 g
  egg: 1
  butter: 60 g, softened
  dip: butter 60 g, melted
  jam: plum-jam or apricot-jam 150 g
  salt: 0.5 tsp
steps: { knead: 10, rise: 60, fill: 15, pack: 30, heat-oven: 180C, bake: 25-30 }
en:
  title: Buchteln
  aka: [Austrian jam buns]
  knead: "Knead {the flour+milk+yeast+sugar+egg+salt} with the softened {butter} for {time}, until soft and glossy."
  fill: "Roll out the dough until {1 cm} thick and cut it into {7 cm} squares. Put a little of {the jam} on each square and pinch the edges together to seal."
  pack: "Turn the buns in the melted {dip} and pack them seam side down in a {pan 20x30} dish. Cover and leave for {time}."
  bake: "Bake for {time}, until golden brown."
  serve: "Warm, with {custard}, pulling the buns apart at the table."
es:
  title: Buchteln
  aka: [bollos austriacos rellenos]
  knead: "Amasa {el flour+milk+yeast+sugar+egg+butter+salt} {time}, hasta obtener una masa suave y brillante."
  fill: "Estira la masa hasta que tenga {1 cm} de grosor y corta cuadrados de {7 cm}. Pon un poco {del jam} en cada uno y ciérralos bien, formando bollos."
  pack: "Pásalos por {el dip} {dip=derretido} y colócalos juntos, con la unión hacia abajo, en una fuente de {pan 20x30}. Tápalos y déjalos crecer {time}."
  bake: "Hornea los bollos {time}, hasta que se doren."
  serve: "Tibios, con {custard}."
pt:
  title: Buchteln
  aka: [pãezinhos austríacos recheados]
  knead: "Sove {o flour+milk+yeast+sugar+egg+salt} com {o butter} {butter=amolecido} por {time}, até a massa ficar macia e brilhante."
  fill: "Estenda a massa com {1 cm} de espessura e corte quadrados de {7 cm}. Ponha um pouco {do jam} em cada um e feche bem."
  pack: "Passe os pãezinhos {no dip} {dip=derretido} e disponha-os bem juntos, com a emenda para baixo, em uma forma de {pan 20x30}. Cubra e deixe crescer por {time}."
  bake: "Asse por {time}, até dourar."
  serve: "Mornos, com {custard}."
pt-PT:
  bake: "Leve ao forno durante {time}, até os pãezinhos ficarem dourados."
fr:
  title: Buchteln
  aka: [brioche Buchty]
  knead: "Pétrissez {le flour+milk+yeast+sugar+egg+butter+salt} {time}, jusqu'à obtenir une pâte souple et brillante."
  fill: "Abaissez-la à {1 cm} d'épaisseur et taillez-y des carrés de {7 cm}. Déposez un peu {de jam} sur chacun et refermez-les en formant des boules."
  pack: "Roulez les boules dans {le dip} {dip=fondu} et rangez-les bien serrées, soudure en dessous, dans un plat de {pan 20x30}. Couvrez et laissez lever {time}."
  bake: "Faites dorer les buchteln {time} au four."
  serve: "Tièdes, avec {du custard}."
de:
  title: Buchteln
  aka: [Wuchteln, Ofennudeln]
  knead: "{Den flour+milk+yeast+sugar+egg+butter+salt} {time} zu einem weichen, glänzenden Teig kneten."
  fill: "Den Teig {1 cm} dick ausrollen und in Quadrate von {7 cm} schneiden. Jeweils etwas {jam} daraufsetzen und den Teig darüber gut verschließen."
  pack: "Die Buchteln in der geschmolzenen {dip} wenden und mit der Naht nach unten dicht in eine Form ({pan 20x30}) setzen. Zugedeckt {time} gehen lassen."
  bake: "Die Buchteln in {time} goldbraun backen."
  serve: "Lauwarm, mit {custard}."
it:
  title: Buchteln
  aka: [danubio dolce tirolese]
  knead: "Impastate {il flour+milk+yeast+sugar+egg+butter+salt} per {time}, finché l'impasto è morbido e lucido."
  fill: "Stendete l'impasto a uno spessore di {1 cm} e tagliatelo in quadrati di {7 cm}. Mettete al centro di ciascuno un po' di {jam} e richiudetelo bene, formando un fagottino."
  pack: "Passate i fagottini {nel dip} {dip=fuso} e disponeteli uno accanto all'altro, con la chiusura in basso, in una pirofila da {pan 20x30}. Coprite e fate lievitare per {time}."
  bake: "Infornateli per {time}, finché sono dorati."
  serve: "Tiepidi, con {custard}."
