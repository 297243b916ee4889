home: [CO, EC]
family: bread
serves: 6
prep: 3
aka: [pan de yuca, pandeyuca, pandeyucas]
items:
  starch: tapioca-starch or sour-tapioca-starch 200 g, core
  cheese: fresh-cheese or mozzarella 350 g, core, grated-fine
  egg: 2
  butter: 30 g, softened
  powder: baking-powder 1 tsp, minor
  salt: 0.5 tsp
steps: { heat-oven: 230C, knead: 5, bake: 14 }
en:
  title: "Pan de yuca"
  knead: "Knead {the starch+cheese+egg+butter+powder+salt} until smooth, adding a spoonful of water if the dough is crumbly."
  bake: "Roll into finger-thick ropes and bend into horseshoes on a lined tray. Bake for {time}, until puffed and golden."
  tips: "In a warm kitchen, chill them before baking so that they keep their shape."
es:
  title: "Pandeyuca"
  knead: "Amasa {el starch+cheese+egg+butter+powder+salt} hasta obtener una masa lisa. Si se desmorona, añade una cucharada de agua."
  bake: "Forma rollitos del grosor de un dedo y dales forma de herradura sobre una bandeja con papel de horno. Hornéalos {time}, hasta que se inflen y se doren."
  tips: "Si hace calor, enfría los rollitos antes de hornearlos para que no pierdan la forma."
pt:
  title: "Pan de yuca"
  knead: "Amasse {o starch+cheese+egg+butter+powder+salt} até obter uma massa lisa. Se ela esfarelar, junte uma colher de água."
  bake: "Faça rolinhos da grossura de um dedo, curve-os em forma de ferradura e disponha-os em uma assadeira forrada. Asse por {time}, até crescerem e dourarem."
  tips: "Em dias quentes, leve os pãezinhos à geladeira antes de assá-los, para que não percam o formato."
pt-PT:
  knead: "Amasse {o starch+cheese+egg+butter+powder+salt} até obter uma massa lisa. Se se esfarelar, junte uma colher de água."
  tips: "Em dias quentes, leve os pãezinhos ao frigorífico antes de os cozer, para que não percam a forma."
fr:
  title: "Pan de yuca"
  knead: "Pétrissez {le starch+cheese+egg+butter+powder+salt} jusqu'à obtenir une pâte lisse. Si elle s'effrite, ajoutez une cuillerée d'eau."
  bake: "Façonnez des boudins de pâte de l'épaisseur d'un doigt et courbez-les en fer à cheval sur une plaque tapissée de papier cuisson. Enfournez-les pour {time}, jusqu'à ce qu'ils soient gonflés et dorés."
  tips: "S'il fait chaud, placez la plaque un moment au frais avant d'enfourner."
de:
  title: "Pan de yuca"
  knead: "{Den starch+cheese+egg+butter+powder+salt} glatt kneten. Bröselt der Teig, einen Löffel Wasser zugeben."
  bake: "Den Teig zu fingerdicken Rollen formen, diese zu Hufeisen biegen und auf Backpapier legen. {time} backen, bis sie aufgegangen und goldgelb sind."
  tips: "In einer warmen Küche die Hufeisen vor dem Backen kühlen, dann halten sie die Form."
it:
  title: "Pan de yuca"
  knead: "Impastate {il starch+cheese+egg+butter+powder+salt} fino a ottenere un composto liscio; se si sbriciola, aggiungete un cucchiaio d'acqua."
  bake: "Formate filoncini spessi un dito e curvateli a ferro di cavallo su una teglia foderata. Infornate per {time}, finché sono gonfi e dorati."
  tips: "Se fa caldo, fate rassodare i filoncini in frigo prima di cuocerli."
