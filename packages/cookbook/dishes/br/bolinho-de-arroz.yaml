home: [BR]
family: fritter
serves: 4
prep: 5
aka: [bolinho de arroz, bolinhos de arroz]
items:
  rice: cooked-rice 350 g, core
  egg: 2, core
  flour: or cornstarch 60 g
  cheese: parmesan or mozzarella 50 g, optional, grated
  parsley: 3 tbsp, optional, chopped
  powder: baking-powder 1 tsp, optional
  oil: for-frying
  salt: 0.25 tsp
steps: { mix: 5, heat-frying-oil: "5, 180C, of oil", fry: 4 + 6 }
en:
  title: Brazilian rice fritters
  aka: [leftover rice fritters]
  mix: "Roughly mash {the rice} with {the egg}. Stir in {the flour+salt+cheese+parsley+powder} to make a mixture that holds its shape on a spoon."
  fry: "Shape with two spoons and fry a few at a time for {time}, turning, until golden and hot right through. Drain on kitchen paper."
  tips: "Fry one as a test: if it breaks up, add another spoonful of {flour}."
es:
  title: Buñuelos de arroz brasileños
  aka: [bolitas de arroz fritas]
  mix: "Aplasta un poco {el rice} con {el egg}. Añade {el flour+salt+cheese+parsley+powder} y mezcla hasta obtener una masa que mantenga la forma en la cuchara."
  fry: "Forma los buñuelos con dos cucharas y fríelos por tandas {time}, hasta que estén dorados por fuera y calientes por dentro. Escúrrelos sobre papel de cocina."
  tips: "Fríe uno de prueba: si se deshace, añade otra cucharada de {flour}."
pt:
  title: Bolinho de arroz
  aka: [bolinho de arroz frito, bolinho de sobra de arroz]
  mix: "Amasse de leve {o rice} com {o egg}. Junte {o flour+salt+cheese+parsley+powder} e misture até obter uma massa firme, que não escorra da colher."
  fry: "Molde bolinhos com duas colheres e frite poucos de cada vez por {time}, virando, até dourarem e aquecerem por dentro. Escorra em papel absorvente."
  tips: "Frite primeiro um bolinho para testar: se ele se desmanchar, junte mais uma colher de {flour} à massa."
pt-PT:
  title: "Bolinhos de arroz"
  mix: "Esmague ligeiramente {o rice} com {o egg}. Junte {o flour+salt+cheese+parsley+powder} e misture até obter uma massa firme, que não escorra da colher."
  tips: "Frite primeiro um bolinho para experimentar: caso se desfaça, junte mais uma colher de {flour} à massa."
fr:
  title: Beignets de riz brésiliens
  mix: "Écrasez grossièrement {le rice} avec {le egg}. Ajoutez {le flour+salt+cheese+parsley+powder} : la pâte doit tenir sur la cuillère."
  fry: "Formez des quenelles et faites-les frire {time} par petites quantités, jusqu'à ce qu'elles soient dorées et chaudes à cœur. Égouttez."
  tips: "Faites frire un beignet d'essai : s'il se défait, ajoutez une cuillerée {de flour}."
de:
  title: Brasilianische Reisbällchen
  mix: "{Den rice} mit {dem egg} grob zerdrücken. {Den flour+salt+cheese+parsley+powder} unterrühren, bis die Masse auf dem Löffel hält."
  fry: "Mit zwei Löffeln Nocken abstechen und portionsweise {time} frittieren, bis sie goldbraun und innen heiß sind. Abtropfen lassen."
  tips: "Zerfällt das Probebällchen, noch einen Löffel {flour} zugeben."
it:
  title: Frittelle di riso salate brasiliane
  mix: "Schiacciate un po' {il rice} con {il egg}. Unite {il flour+salt+cheese+parsley+powder}: il composto deve reggersi sul cucchiaio."
  fry: "Formate delle quenelle e friggetele poche alla volta per {time}, finché sono dorate e calde al centro. Scolatele su carta da cucina."
  tips: "Friggetene una di prova: se si sfalda, unite un altro cucchiaio di {flour}."
