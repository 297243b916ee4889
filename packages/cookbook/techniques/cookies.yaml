family: cookie
serves: 8
prep: 5
apart:
  [
    [matcha, cinnamon],
    [lime, cinnamon],
    [vanilla, vanilla-sugar],
    [matcha, spicy],
    [matcha, peanut],
    [matcha, raisin],
    [citrus, peanut],
    [peanut-butter, sesame-seed],
    [peanut-butter, pistachio],
    [peanut-butter, cardamom],
  ]
items:
  flour: or spelt-flour or wholemeal-flour or gluten-free-flour 220 g
  butter: 150 g, core, softened
  sugar: or brown-sugar or icing-sugar 90 g, minor
  salt: 1 pinch
slots:
  flavour: { pick: 0-1, use: [baking-flavours], from: { dark-chocolate: "or milk-chocolate 100 g, chopped, as chips", cocoa: "20 g, as powder", desiccated-coconut: "35 g, as powder", drinking-chocolate: "25 g, as powder", peanut-butter: "60 g, as paste", tahini: "50 g, as paste" } }
  nut: { pick: 0-1, use: [baking-nuts], from: { oats: "50 g, as oaty", raisin: 70 g, dried-cranberry: 70 g, sesame-seed: 3 tbsp } }
  bind: { pick: 0-1, role: minor, from: { egg-yolk: 1, milk: 1 tbsp, cream: 1 tbsp } }
  spice: { pick: 0-2, usually: 1, seasoning: true, use: [baking-spices] }
steps: { whip: 3, dough: 4, roll: 30, heat-oven: "180C, during", bake: 12-15, cool: 10 }
en:
  title: "[{?chips}Chocolate chip biscuits[ with {nut}]//{?oaty}Oat biscuits[ with {flavour}]//{flavour+nut.sg} biscuits//{spicy} shortbread//{?vanillic}vanilla shortbread//Simple shortbread]"
  whip: "Beat {the butter} with {the sugar+salt} for {time}, until smooth.[ Beat in {the bind+paste+spice}.][ Add the zest of {the citrus}.]"
  dough: "Work in {the flour+powder}[, then {the chips+nut},] just until a dough forms. If it stays crumbly, add a spoonful of cold water."
  roll: "Shape the dough into a log {5 cm} thick, wrap and chill for {time}."
  bake: "Cut into slices {1 cm} thick and space them out on a lined baking tray. Bake for {time}, until dry on top and just darker at the edges."
  cool: "Leave them on the tray for {time}; they crisp up as they cool."
  tips: "The log freezes well. Slice and bake from frozen, allowing a couple of minutes more."
  serve: "With {coffee}. They keep for a week in an airtight box."
en-US:
  title: "[{?chips}Chocolate chip cookies[ with {nut}]//{?oaty}Oatmeal cookies[ with {flavour}]//{flavour+nut.sg} cookies//{spicy} shortbread//{?vanillic}vanilla shortbread//Simple shortbread]"
es:
  title: "Galletas [de {flavour+nut.sg}//de {spicy}//{?vanillic}de vainilla//de {butter}]"
  whip: "Bate {el butter} con {el sugar+salt} durante {time}, hasta obtener una crema.[ Añade {el bind+paste+spice}.][ Agrega la ralladura {del citrus}.]"
  dough: "Incorpora {el flour+powder}[ y, después, {el chips+nut}]. Mezcla lo justo para formar una masa; si se desmigaja, añade una cucharada de agua fría."
  roll: "Forma con la masa un cilindro de {5 cm} de grosor, envuélvelo y refrigéralo {time}."
  bake: "Corta el cilindro en rodajas de {1 cm} y colócalas, separadas, en una bandeja con papel de horno. Hornéalas {time}, hasta que la superficie esté seca y los bordes empiecen a dorarse."
  cool: "Deja reposar las galletas {time} sin moverlas: se endurecen al enfriarse."
  tips: "La masa se puede congelar. Córtala y hornéala sin descongelarla; solo necesitará un par de minutos más."
  serve: "Con {coffee}. Duran una semana en un recipiente hermético."
pt:
  title: "Biscoitos [de {flavour+nut.sg}//de {spicy}//{?vanillic}de baunilha//amanteigados]"
  whip: "Bata {o butter} com {o sugar+salt} por {time}, até formar um creme.[ Junte {o bind+paste+spice}.][ Acrescente as raspas {do citrus}.]"
  dough: "Incorpore {o flour+powder}[ e depois {o chips+nut}], só até formar uma massa. Se esfarelar, junte uma colher de água fria."
  roll: "Forme um rolo de {5 cm} de espessura, embrulhe e leve à geladeira por {time}."
  bake: "Corte rodelas de {1 cm} e disponha, afastadas, em uma assadeira forrada. Asse por {time}, até secarem por cima e as bordas ganharem cor."
  cool: "Espere {time} antes de retirar: os biscoitos firmam ao esfriar."
  tips: "A massa congela bem. Corte e asse sem descongelar, com uns minutos a mais."
  serve: "Com {coffee}. Duram uma semana em um pote bem fechado."
fr:
  title: "Sablés [{au citrus.sg} et {au nut}//{au citrus.sg}//{au flavour+nut}//{au spicy}//{?vanillic}à la vanille//nature]"
  whip: "Travaillez {le butter} avec {le sugar+salt} {time}, jusqu'à obtenir une crème.[ Ajoutez {le bind+paste+spice}.][ Parfumez avec le zeste {du citrus}.]"
  dough: "Incorporez {le flour+powder}[, puis {le chips+nut},] sans pétrir. Si la pâte s'effrite, ajoutez une cuillerée d'eau froide."
  roll: "Formez un rouleau de {5 cm} de diamètre, emballez-le et réservez {time} au frais."
  bake: "Coupez des tranches de {1 cm} et espacez-les sur une plaque chemisée. Enfournez {time}, jusqu'à ce que les bords colorent à peine."
  cool: "Laissez {time} sur la plaque : ils durcissent en refroidissant."
  tips: "La pâte se congèle bien. Tranchez-la et enfournez sans décongeler, avec deux minutes de plus."
  serve: "Avec le {coffee}. Ils se gardent une semaine dans une boîte hermétique."
de:
  title: "[{flavour+nut~kekse}//{spicy~kekse}//{?vanillic}Vanillekekse//Mürbe Kekse]"
  whip: "{Den butter} mit {dem sugar+salt} {time} cremig rühren.[ {Den bind+paste+spice} unterrühren.][ Die abgeriebene Schale {vom citrus} zugeben.]"
  dough: "{Den flour+powder}[, dann {den chips+nut}] rasch unterkneten. Bleibt der Teig bröselig, einen Löffel kaltes Wasser zugeben."
  roll: "Zu einer Rolle von {5 cm} Dicke formen, einwickeln und {time} kalt stellen."
  bake: "In Scheiben von {1 cm} schneiden und mit Abstand auf ein Blech mit Backpapier legen. {time} backen, bis die Ränder leicht Farbe annehmen."
  cool: "{time} auf dem Blech lassen: Die Kekse werden beim Abkühlen fest."
  tips: "Die Teigrolle lässt sich gut einfrieren. Gefroren schneiden und zwei Minuten länger backen."
  serve: "Zum {coffee}. In einer Dose halten sie eine Woche."
it:
  title: "Frollini [{al citrus.sg} e {al nut}//{al citrus.sg}//{al flavour+nut}//{al spicy}//{?vanillic}alla vaniglia//semplici]"
  whip: "Lavorate {il butter} con {il sugar+salt} per {time}, fino a ottenere una crema.[ Unite {il bind+paste+spice}.][ Aggiungete la scorza {del citrus}.]"
  dough: "Incorporate {il flour+powder}[, poi {il chips+nut},] impastando il meno possibile. Se si sbriciola, unite un cucchiaio di acqua fredda."
  roll: "Formate un cilindro spesso {5 cm}, avvolgetelo e mettetelo in frigorifero per {time}."
  bake: "Ricavate fette di {1 cm} e distanziatele su una teglia con carta forno. Cuocete per {time}, finché i bordi prendono appena colore."
  cool: "Lasciateli per {time} sulla teglia: si rassodano raffreddandosi."
  tips: "L'impasto si congela bene. Affettatelo e infornatelo ancora gelato, con un paio di minuti in più."
  serve: "Con il {coffee}. Si conservano una settimana in una scatola di latta."
