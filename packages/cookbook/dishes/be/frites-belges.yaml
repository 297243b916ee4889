home: [BE, FR, NL]
family: potatoes
classic: true
serves: 4
prep: 15
aka: [frites, frieten]
items:
  potato: 1200 g, core, peeled, keep
  oil: or beef-dripping, for-frying
  salt: to-taste
steps: { cut: 5, heat-frying-oil: "8, 150C, of oil", blanch: 7 + 30 + 7, crisp: "3 + 5, 180C" }
en:
  title: Belgian fries
  aka: [French fries, chips, homemade fries, twice-cooked chips]
  cut: "Cut {the potato} into sticks {1 cm} thick, rinse briefly and dry very well in a cloth."
  blanch: "Fry the sticks in batches for about {time} each, until soft but still pale. Spread them out and leave to cool for {time2}."
  crisp: "Raise the heat to {temp} and fry again in small batches for about {time} each, until golden and crisp. Drain and toss with {salt}."
  tips: "Use a floury variety such as Bintje, Maris Piper or russet."
es:
  title: "{potato} fritas belgas"
  aka: [patatas fritas, papas fritas, papas a la francesa]
  cut: "Corta {el potato} en bastones de {1 cm}, enjuágalos y sécalos muy bien con un paño."
  blanch: "Fríe los bastones por tandas, {time} cada una, hasta que se ablanden sin tomar color. Extiéndelos y déjalos enfriar {time2}."
  crisp: "Sube la temperatura a {temp} y fríelos de nuevo en tandas pequeñas, {time} cada una, hasta que estén dorados y crujientes. Escúrrelos y añade {salt}."
  tips: "Usa una variedad harinosa, como la agria o la russet."
pt:
  title: Batata frita belga
  aka: [batata frita, batatas fritas, fritas]
  cut: "Corte {o potato} em palitos de {1 cm}, passe por água e seque muito bem com um pano."
  blanch: "Frite os palitos aos poucos, por cerca de {time} de cada vez, até ficarem macios, sem dourar. Espalhe-os em uma travessa e deixe esfriar por {time2}."
  crisp: "Aqueça o óleo a {temp} e frite os palitos de novo, em pequenas porções, por cerca de {time} de cada vez, até ficarem dourados e crocantes. Escorra e tempere com {salt}."
  tips: "Use uma variedade farinhenta, como a asterix ou a agria."
pt-PT:
  title: "Batatas fritas belgas"
  cut: "Corte {o potato} em palitos de {1 cm}, passe-os por água e seque-os muito bem com um pano."
fr:
  title: Frites belges
  aka: [frites maison, pommes frites]
  cut: "Taillez {le potato} en bâtonnets de {1 cm}. Rincez-les rapidement et séchez-les très soigneusement dans un linge."
  blanch: "Pochez les frites environ {time}, en plusieurs fois : elles doivent être tendres mais pâles. Étalez-les et laissez-les refroidir {time2}."
  crisp: "Portez le bain de friture à {temp} et replongez-y les frites environ {time}, par petites quantités, jusqu'à ce qu'elles soient dorées et croustillantes. Égouttez-les et saupoudrez-les {de salt}."
  tips: "Prenez une variété farineuse, bintje ou agria."
de:
  title: Belgische Fritten
  aka: [Pommes, Pommes frites, Fritten]
  cut: "{Den potato} in {1 cm} dicke Stäbchen schneiden, kurz abspülen und sehr gut abtrocknen."
  blanch: "Die Stäbchen portionsweise je etwa {time} vorfrittieren, bis sie weich, aber noch blass sind. Ausbreiten und {time2} abkühlen lassen."
  crisp: "Das Fett auf {temp} erhitzen und die Fritten in kleinen Portionen je etwa {time} goldbraun und knusprig frittieren. Abtropfen lassen und mit {salt} bestreuen."
  tips: "Eine mehligkochende Sorte wie Bintje oder Agria nehmen."
it:
  title: Patate fritte alla belga
  aka: [patatine fritte, patate fritte]
  cut: "Tagliate {il potato} a bastoncini di {1 cm}, poi sciacquate i bastoncini e asciugateli benissimo con un canovaccio."
  blanch: "Friggete i bastoncini in più riprese, per circa {time} ogni volta, finché sono teneri ma ancora chiari. Allargateli su un vassoio e fateli raffreddare per {time2}."
  crisp: "Portate la temperatura a {temp} e friggeteli di nuovo, pochi alla volta, per circa {time}, finché sono dorati e croccanti. Scolateli e conditeli con {salt}."
  tips: "Usate una varietà farinosa, come Bintje o Agria."
