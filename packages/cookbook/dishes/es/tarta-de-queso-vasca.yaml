home: [ES]
family: cheesecake
serves: 8
prep: 5
aka: [tarta de queso vasca, San Sebastián cheesecake]
items:
  cheese: cream-cheese 600 g, core, room-temperature, keep
  cream: 300 ml, core, keep
  egg: 4, core
  sugar: 200 g
  flour: or cornstarch 1 tbsp, minor
steps: { heat-oven: 210C, line: 2, mix: 6, bake: 40, cool: 1h + 3h }
en:
  title: Basque burnt cheesecake
  aka: [Basque cheesecake, burnt cheesecake]
  line: "Wet and crumple a sheet of baking paper and press it into a {pan 20} springform tin, letting it stand above the rim."
  mix: "Beat {the cheese+sugar} until smooth. Mix in {the egg} one by one, then {the cream+flour}."
  bake: "Pour into the tin and bake for {time}, until dark brown on top and still wobbly in the middle."
  cool: "Cool in the tin for {time}, then chill for {time2}. It will sink as it sets."
  tips: "It is creamiest if taken out of the fridge an hour before serving."
es:
  title: Tarta de queso vasca
  aka: [tarta de queso al horno, tarta de queso cremosa]
  line: "Moja y arruga una hoja de papel de horno y forra con ella un molde desmontable de {pan 20}, dejando que sobresalga por los bordes."
  mix: "Bate {el cheese+sugar} hasta que no haya grumos. Añade {el egg} de uno en uno y después {el cream+flour}."
  bake: "Vierte la mezcla en el molde y hornea {time}, hasta que la tarta esté muy tostada y el centro aún tiemble."
  cool: "Déjala enfriar {time} en el molde y refrigérala {time2}. Es normal que se hunda un poco."
  tips: "Saca la tarta de la nevera una hora antes de servirla y estará más cremosa."
pt:
  title: Cheesecake basco
  aka: [torta basca, tarte de queijo basca]
  line: "Molhe e amasse uma folha de papel-manteiga e forre com ela uma forma de fundo removível de {pan 20}, deixando o papel ultrapassar a borda."
  mix: "Bata {o cheese+sugar} até ficar liso. Junte {o egg} aos poucos e depois {o cream+flour}."
  bake: "Despeje a massa na forma e asse por {time}, até a superfície ficar bem tostada, com o centro ainda mole."
  cool: "Deixe esfriar na forma por {time} e leve à geladeira por {time2}. É normal que o centro afunde."
  tips: "Tire o cheesecake da geladeira uma hora antes de servir, para que fique mais cremoso."
pt-PT:
  line: "Molhe e amarrote uma folha de papel vegetal e forre com ela uma forma de fundo amovível de {pan 20}, deixando o papel ultrapassar a borda."
  cool: "Deixe arrefecer na forma durante {time} e leve ao frigorífico durante {time2}. É normal que o centro abata."
fr:
  title: Cheesecake basque
  line: "Mouillez et froissez du papier cuisson, puis chemisez-en un moule à charnière de {pan 20} en le laissant dépasser."
  mix: "Lissez {le cheese+sugar} au fouet. Ajoutez {le egg} petit à petit, puis {le cream+flour}."
  bake: "Versez dans le moule et enfournez {time} : le dessus doit être brun foncé et le centre tremblotant."
  cool: "Laissez refroidir {time} dans le moule, puis réfrigérez {time2}. Il est normal que le gâteau retombe."
  tips: "Sortez le gâteau du réfrigérateur une heure avant de le servir : il sera plus crémeux."
de:
  title: Baskischer Käsekuchen
  line: "Backpapier anfeuchten, zerknüllen und eine Springform ({pan 20}) so damit auslegen, dass es über den Rand hinausragt."
  mix: "{Den cheese+sugar} glatt rühren. {Den egg} einzeln unterrühren, dann {den cream+flour}."
  bake: "Die Masse einfüllen und {time} backen, bis die Oberfläche dunkelbraun ist und die Mitte noch wackelt."
  cool: "In der Form {time} abkühlen lassen, dann {time2} kalt stellen. Der Kuchen sinkt dabei ein."
  tips: "Den Kuchen eine Stunde vor dem Servieren aus dem Kühlschrank nehmen, dann ist er am cremigsten."
it:
  title: Cheesecake basca
  line: "Bagnate e strizzate un foglio di carta forno e usatelo per foderare uno stampo a cerniera da {pan 20}, lasciando sporgere la carta dai bordi."
  mix: "Lavorate {il cheese+sugar} fino a ottenere un composto liscio. Unite {il egg} poco alla volta, poi {il cream+flour}."
  bake: "Versate nello stampo e infornate per {time}, finché la superficie è scura e il centro trema ancora."
  cool: "Fate raffreddare la cheesecake nello stampo per {time}, poi tenetela in frigo per {time2}. È normale che si abbassi."
  tips: "Toglietela dal frigo un'ora prima di servirla: sarà più cremosa."
