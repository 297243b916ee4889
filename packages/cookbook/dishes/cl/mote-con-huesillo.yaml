home: [CL]
family: drink
serves: 6
prep: 2
aka: [mote con huesillo, mote con huesillos]
items:
  peach: dried-peach or dried-apricot 250 g, core
  wheat: wheat-berries or pearl-barley 200 g, core, rinsed
  panela: or brown-sugar 150 g
  stick: cinnamon-stick 1, minor
  water: 1.8 l
steps: { steep: 8h, simmer: 35, grain: "45, during", cool: 3h }
en:
  title: Mote con huesillo
  steep: "Rinse {the peach} and soak in {the water} in the fridge for {time}."
  simmer: "Simmer in the soaking water with {the panela+stick} for {time}, until plump and soft."
  grain: "Separately, boil {the wheat} in plenty of water for about {time}, until tender. Drain and rinse in cold water."
  cool: "Refrigerate the grains and the fruit in its syrup separately for {time}. Spoon the grains into tall glasses, add the fruit and fill the glasses with the cold syrup."
  tips: "Serve with a spoon: it is half drink, half dessert."
es:
  title: Mote con huesillo
  steep: "Lava {el peach} y {peach=remójalo} en {el water} {time}, en la nevera."
  simmer: "{peach=Cocínalo} en esa misma agua con {el panela+stick} durante {time} a fuego bajo, hasta que la fruta esté hinchada y blanda."
  grain: "Aparte, hierve {el wheat} en abundante agua unos {time}, hasta que {wheat=esté tierno}. {wheat=Escúrrelo} y {wheat=enjuágalo} con agua fría."
  cool: "Refrigera todo {time}. Reparte el mote en vasos altos, agrega la fruta y termina de llenarlos con el almíbar bien frío."
  tips: "Sírvelo con cuchara: es mitad bebida, mitad postre."
pt:
  title: Mote con huesillo
  steep: "Lave {o peach} e deixe de molho {no water} por {time}, na geladeira."
  simmer: "Cozinhe {o peach} nessa mesma água, com {o panela+stick}, por {time}, até a fruta inchar e ficar macia."
  grain: "À parte, ferva {o wheat} em bastante água por cerca de {time}, até amaciar. Escorra e passe por água fria."
  cool: "Leve tudo à geladeira por {time}. Ponha os grãos em copos altos, junte a fruta e complete com a calda gelada."
  tips: "Sirva com colher: é meio bebida, meio sobremesa."
pt-PT:
  steep: "Lave {o peach} e {peach=deixe-o} de molho {no water} durante {time}, no frigorífico."
  simmer: "Coza {o peach} nessa mesma água, com {o panela+stick}, durante {time}, até a fruta inchar e ficar macia."
  grain: "À parte, coza {o wheat} em bastante água durante cerca de {time}, até {wheat=ficar/ficarem} {wheat=macio}. {wheat=Escorra-o} e {wheat=passe-o} por água fria."
  tips: "Sirva com uma colher: é meio bebida, meio sobremesa."
fr:
  title: Mote con huesillo
  steep: "Rincez {le peach} et {peach=faites-le} tremper {time} au frais dans {le water}."
  simmer: "Faites cuire les fruits {time} à petits frémissements dans leur eau de trempage, avec {le panela+stick}, jusqu'à ce qu'ils soient gonflés et tendres."
  grain: "À part, faites cuire {le wheat} environ {time} dans un grand volume d'eau. {wheat=Égouttez-le} et {wheat=rincez-le} à l'eau froide."
  cool: "Réfrigérez le tout {time}. Répartissez {le wheat} dans de grands verres, ajoutez les fruits et complétez avec le sirop bien froid."
  tips: "Servez avec une cuillère : c'est à la fois une boisson et un dessert."
de:
  title: Mote con huesillo
  steep: "{Den peach} abspülen und {im water} {time} im Kühlschrank einweichen."
  simmer: "Im Einweichwasser mit {dem panela+stick} {time} köcheln lassen, bis die Früchte prall und weich sind."
  grain: "{Den wheat} separat in reichlich Wasser etwa {time} weich kochen. Abgießen und kalt abspülen."
  cool: "{Den wheat} und die Früchte samt Sirup {time} kalt stellen. Dann {den wheat} und die Früchte in hohe Gläser geben und mit dem kalten Sirup auffüllen."
  tips: "Einen Löffel dazu reichen, denn Mote con huesillo ist halb Getränk, halb Dessert."
it:
  title: Mote con huesillo
  steep: "Sciacquate {il peach} e {peach=lasciatelo} in ammollo {nel water} per {time} in frigorifero."
  simmer: "Fate sobbollire {il peach} nell'acqua dell'ammollo con {il panela+stick} per {time}, finché la frutta è gonfia e tenera."
  grain: "A parte lessate {il wheat} in abbondante acqua per circa {time}. Scolate e sciacquate."
  cool: "Tenete tutto in frigorifero per {time}. Distribuite {il wheat} in bicchieri alti, unite la frutta e riempiteli con lo sciroppo freddo."
  tips: "Servitelo con un cucchiaio: è a metà strada tra una bibita e un dolce."
