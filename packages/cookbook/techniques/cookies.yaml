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
  whip: "Bata {o butter} com {o sugar+salt} por {time}, até obter um creme.[ Junte {o bind+paste+spice} e bata mais um pouco.][ Acrescente as raspas {do citrus}.]"
  dough: "Incorpore {o flour+powder}[ e, depois, {o chips+nut}], mexendo só até formar uma massa. Se ela ficar esfarelando, adicione uma colher de água fria."
  roll: "Modele a massa em um rolo de {5 cm} de diâmetro, embrulhe-o e leve-o à geladeira por {time}."
  bake: "Corte o rolo em rodelas de {1 cm} e disponha-as, afastadas, em uma assadeira forrada. Asse por {time}, até os biscoitos ficarem secos por cima e as bordas ganharem cor."
  cool: "Deixe os biscoitos na assadeira por {time}: ficam mais firmes à medida que esfriam."
  tips: "A massa pode ser congelada em rolo. Corte-a e asse os biscoitos sem descongelar, contando com mais uns minutos."
  serve: "Com {coffee}. Duram uma semana em um pote bem fechado."
pt-PT:
  whip: "Bata {o butter} com {o sugar+salt} por {time}, até obter um creme.[ Junte {o bind+paste+spice} e bata mais um pouco.][ Acrescente a raspa {do citrus}.]"
  dough: "Incorpore {o flour+powder}[ e, depois, {o chips+nut}], mexendo só até formar uma massa. Se ela se esfarelar, adicione uma colher de água fria."
  tips: "A massa pode ser congelada em rolo. Corte-a e leve os biscoitos ao forno sem descongelar, contando com mais uns minutos."
  serve: "Com {coffee}. Conservam-se uma semana numa caixa bem fechada."
fr:
  title: "Sablés [{au citrus.sg} et {au nut}//{au citrus.sg}//{au flavour+nut}//{au spicy}//{?vanillic}à la vanille//nature]"
  whip: "Travaillez {le butter} avec {le sugar+salt} pendant {time}, jusqu'à obtenir un mélange crémeux.[ Ajoutez {le bind+paste+spice}.][ Parfumez avec le zeste {du citrus}.]"
  dough: "Incorporez {le flour+powder}[, puis {le chips+nut},] sans pétrir. Si la pâte s'effrite, ajoutez une cuillerée d'eau froide."
  roll: "Façonnez la pâte en un boudin de {5 cm} de diamètre, emballez-le et placez-le {time} au réfrigérateur."
  bake: "Coupez la pâte en tranches de {1 cm} d'épaisseur et disposez-les, bien espacées, sur une plaque recouverte de papier cuisson. Faites cuire {time} au four, jusqu'à ce que les bords commencent tout juste à dorer."
  cool: "Laissez reposer les sablés {time} sur la plaque : ils durcissent en refroidissant."
  tips: "La pâte se congèle très bien. Tranchez-la et enfournez-la sans la décongeler, en prolongeant la cuisson de deux minutes."
  serve: "Avec le {coffee}. Ces sablés se conservent une semaine dans une boîte hermétique."
de:
  title: "[{flavour+nut~kekse}//{spicy~kekse}//{?vanillic}Vanillekekse//Mürbe Kekse]"
  whip: "{Den butter} mit {dem sugar+salt} {time} cremig rühren.[ {Den bind+paste+spice} unterrühren.][ Die abgeriebene Schale {vom citrus} zugeben.]"
  dough: "[{?chips+nut}Erst {den flour+powder}, dann {den chips+nut}//{Den flour+powder}] rasch unterkneten. Bleibt der Teig bröselig, einen Esslöffel kaltes Wasser zugeben."
  roll: "Den Teig zu einer {5 cm} dicken Rolle formen, in Folie wickeln und {time} kalt stellen."
  bake: "Die Rolle in {1 cm} dicke Scheiben schneiden und diese mit etwas Abstand auf ein mit Backpapier belegtes Blech legen. Die Kekse {time} backen, bis die Ränder leicht gebräunt sind."
  cool: "Die Kekse {time} auf dem Blech abkühlen lassen, erst dabei werden sie fest."
  tips: "Die Teigrolle lässt sich gut einfrieren. Bei Bedarf noch gefroren in Scheiben schneiden und die Kekse zwei Minuten länger backen."
  serve: "Die Kekse passen gut zum {coffee} und halten sich in einer Dose eine Woche."
it:
  title: "Frollini [{al citrus.sg} e {al nut}//{al citrus.sg}//{al flavour+nut}//{al spicy}//{?vanillic}alla vaniglia//semplici]"
  whip: "Lavorate {il butter} con {il sugar+salt} per {time}, fino a ottenere una crema.[ Unite {il bind+paste+spice}.][ Profumate con la scorza {del citrus}.]"
  dough: "Incorporate {il flour+powder}[, poi {il chips+nut}], lavorando l'impasto il meno possibile. Se si sbriciola, aggiungete un cucchiaio di acqua fredda."
  roll: "Formate un cilindro di {5 cm} di diametro, avvolgetelo nella pellicola e mettetelo in frigorifero per {time}."
  bake: "Tagliate il cilindro a fette spesse {1 cm} e disponetele, ben distanziate, su una teglia foderata di carta forno. Infornate per {time}, finché i bordi saranno appena dorati."
  cool: "Lasciate i frollini sulla teglia per {time}: raffreddandosi si rassoderanno."
  tips: "L'impasto si può congelare. Affettatelo e infornatelo senza scongelarlo, prolungando la cottura di un paio di minuti."
  serve: "Con il {coffee}. I frollini si conservano per una settimana in una scatola di latta."
