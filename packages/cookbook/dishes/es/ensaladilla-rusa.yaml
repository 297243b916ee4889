home: [ES]
family: salad
classic: true
serves: 4
prep: 10
aka: [ensaladilla rusa, ensaladilla]
items:
  potato: 600 g, core, unpeeled
  carrot: 2, peeled
  pea: 100 g
  egg: 2, optional, hard-boiled, chopped
  tuna: 150 g, optional, drained
  green-olive: 50 g, optional, sliced
  mayonnaise: 200 g, core
  salt: to-taste
steps: { boil: 25 + 4, dice: 20, mix: 3, chill: 1h }
en:
  title: Ensaladilla rusa
  aka: [Spanish potato salad]
  boil: "Simmer {the potato+carrot} whole in water for {time}, until tender[, adding {the pea} for the last {time2}]."
  dice: "Drain and leave to cool. Peel {the potato}, then finely dice {the potato+carrot} and crush them lightly with a fork."
  mix: "Fold in {the egg+tuna+green-olive+mayonnaise} and season with {salt}."
  tips: "Let the vegetables cool completely before you dress them, or the dressing will split."
es:
  title: Ensaladilla rusa
  boil: "Cuece {el potato+carrot} en agua, sin trocear, durante {time}, hasta que todo esté tierno[; añade {el pea} cuando falten {time2}]."
  dice: "Escurre las verduras y déjalas enfriar. Pela {el potato} y {potato=córtalo} en dados pequeños, al igual que {el carrot}. Aplasta todo ligeramente con un tenedor."
  mix: "Incorpora {el egg+tuna+green-olive+mayonnaise} y ajusta de {salt}."
  tips: "No añadas {el mayonnaise} hasta que las verduras estén frías, o se cortará."
pt:
  title: Ensaladilla espanhola
  aka: [salada russa espanhola]
  boil: "Cozinhe {o potato+carrot} em água, sem cortar, por {time}, até amaciar[; junte {o pea} nos últimos {time2}]."
  dice: "Escorra, deixe esfriar, descasque e corte em cubinhos, amassando um pouco com o garfo."
  mix: "Misture {o egg+tuna+green-olive+mayonnaise} e acerte {o salt}."
  tips: "Só junte {o mayonnaise} quando os legumes estiverem frios, senão o molho talha."
pt-PT:
  title: "Salada russa à espanhola"
  boil: "Coza {o potato+carrot} em água, sem {potato+carrot|o|a|os|as} cortar, durante {time}, até {potato+carrot=ficar/ficarem} {potato+carrot=tenro}[; junte {o pea} nos últimos {time2}]."
  dice: "Escorra os legumes e deixe-os arrefecer. Descasque {o potato} e corte tudo em cubinhos, esmagando um pouco com o garfo."
fr:
  title: Ensaladilla rusa
  aka: [salade russe espagnole]
  boil: "Faites cuire {le potato+carrot} à l'eau {time}, sans les couper, jusqu'à ce qu'une lame y entre sans résistance[ ; ajoutez {le pea} {time2} avant la fin]."
  dice: "Égouttez les légumes et laissez-les refroidir. Pelez {le potato}, taillez {le potato+carrot} en petits dés et écrasez-les légèrement à la fourchette."
  mix: "Incorporez {le egg+tuna+green-olive+mayonnaise} et rectifiez l'assaisonnement en {salt}."
  tips: "Attendez que les légumes soient froids pour ajouter {le mayonnaise}, sinon la sauce tourne."
de:
  title: Ensaladilla rusa
  aka: [spanischer Kartoffelsalat]
  boil: "{Den potato+carrot} im Ganzen in Wasser {time} weich kochen[, {den pea} die letzten {time2} mitgaren]."
  dice: "Das Gemüse abgießen und auskühlen lassen. {Den potato} pellen, ebenso wie {den carrot} klein würfeln und alles mit einer Gabel leicht zerdrücken."
  mix: "{Den egg+tuna+green-olive+mayonnaise} unterheben und mit {salt} abschmecken."
  tips: "Das Gemüse muss kalt sein, sonst gerinnt die Sauce."
it:
  title: Ensaladilla spagnola
  aka: [insalata russa spagnola]
  boil: "Lessate {il potato+carrot} intere per {time}, finché tutto è tenero[; unite {il pea} negli ultimi {time2}]."
  dice: "Scolate le verdure e fatele raffreddare. Pelate {il potato}, poi {potato=tagliatelo} a dadini insieme {al carrot} e schiacciate leggermente il tutto con la forchetta."
  mix: "Incorporate {il egg+tuna+green-olive+mayonnaise} e regolate di {salt}."
  tips: "Condite solo quando le verdure sono fredde, altrimenti la salsa si separa."
