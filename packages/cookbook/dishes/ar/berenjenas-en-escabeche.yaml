home: [AR, UY]
family: pickle
serves: 8
prep: 10
aka: [berenjenas en escabeche, berenjenas al escabeche]
items:
  eggplant: 900 g, core, sliced-thick
  vinegar: 400 ml, core
  water: 400 ml
  garlic: 4 clove, sliced-thin
  oregano: 1 tbsp, minor, dried
  chilli-flakes: 1 tsp, optional
  bay-leaf: 2, optional
  oil: 250 ml
  salt: 2 tsp
steps: { drain: 60, simmer: 5-7, pack: 12h }
en:
  title: "Argentine pickled {eggplant.pl}"
  drain: "Layer {the eggplant} with {the salt} in a colander, weigh down and leave for {time}. Rinse and squeeze."
  simmer: "Bring {the vinegar+water+bay-leaf} to the boil, add the slices in batches and simmer for {time}, until translucent but still firm. Drain and cool."
  pack: "Layer in a clean jar with {the garlic+oregano+chilli-flakes}, cover with {the oil} and refrigerate for {time}."
  tips: "This pickle cannot be stored at room temperature: keep it in the fridge and eat it within four days."
en-US:
  title: "Argentine pickled {eggplant.sg}"
es:
  title: Berenjenas en escabeche
  drain: "Pon {el eggplant} con {el salt} en un colador, con un peso encima, durante {time}. Enjuaga las rodajas y exprímelas."
  simmer: "Hierve {el vinegar+water+bay-leaf} y cocina las rodajas en este líquido por tandas, {time} cada una, hasta que estén translúcidas pero firmes. Escúrrelas y déjalas enfriar."
  pack: "Colócalas en un frasco limpio con {el garlic+oregano+chilli-flakes}, cúbrelas con {el oil} y refrigéralas {time}."
  tips: "No es una conserva de despensa: mantén el frasco refrigerado y consúmelas en un plazo de cuatro días."
pt:
  title: "Escabeche argentino de {eggplant.sg}"
  drain: "Polvilhe {o eggplant} com {o salt} e deixe por {time} em um escorredor, com um peso por cima. Enxágue e esprema."
  simmer: "Ferva {o vinegar+water+bay-leaf} e cozinhe as fatias aos poucos por {time}, até ficarem translúcidas, mas firmes. Escorra e deixe esfriar."
  pack: "Arrume em um pote limpo com {o garlic+oregano+chilli-flakes}, cubra com {o oil} e leve à geladeira por {time}."
  tips: "Este escabeche não pode ficar na despensa: mantenha-o na geladeira e consuma em até quatro dias."
pt-PT:
  drain: "Polvilhe {o eggplant} com {o salt} e {eggplant=deixe-o} durante {time} num escorredor, com um peso por cima. {eggplant=Passe-o} por água e {eggplant=esprema-o}."
  simmer: "Ferva {o vinegar+water+bay-leaf} e coza as fatias, poucas de cada vez, durante {time}, até ficarem translúcidas, mas firmes. Escorra-as e deixe-as arrefecer."
  pack: "Disponha as fatias num frasco limpo com {o garlic+oregano+chilli-flakes}, cubra-as com {o oil} e leve ao frigorífico durante {time}."
  tips: "Este escabeche não pode ficar na despensa: guarde-o no frigorífico e consuma-o no prazo de quatro dias."
fr:
  title: Aubergines en escabèche
  drain: "Faites dégorger {le eggplant} {time} avec {le salt} dans une passoire, sous un poids. Rincez les tranches et pressez-les."
  simmer: "Faites bouillir {le vinegar+water+bay-leaf} et pochez-y les tranches {time}, en plusieurs fois : elles doivent être translucides mais fermes. Égouttez et laissez refroidir."
  pack: "Rangez-les dans un bocal propre avec {le garlic+oregano+chilli-flakes}, couvrez avec {le oil} et réfrigérez {time}."
  tips: "Cette préparation n'est pas une conserve : gardez-la au réfrigérateur, quatre jours au plus."
de:
  title: "Eingelegte {eggplant.pl} auf argentinische Art"
  drain: "{Den eggplant} mit {dem salt} in ein Sieb schichten und {time} beschweren. Abspülen und ausdrücken."
  simmer: "{Den vinegar+water+bay-leaf} aufkochen. Die {eggplant~scheiben} darin portionsweise {time} garen, bis sie glasig, aber noch fest sind. Abtropfen und abkühlen lassen."
  pack: "Mit {dem garlic+oregano+chilli-flakes} in ein sauberes Glas schichten, mit {dem oil} bedecken und {time} kalt stellen."
  tips: "So eingelegt ist das Gemüse nicht lange haltbar. Deshalb im Kühlschrank lagern und innerhalb von vier Tagen essen."
it:
  title: Melanzane in escabeche
  drain: "Fate spurgare {il eggplant} con {il salt} in uno scolapasta, sotto un peso, per {time}. Sciacquate e strizzate."
  simmer: "Portate a bollore {il vinegar+water+bay-leaf} e scottatevi le fette poche alla volta per {time}, finché sono traslucide ma sode. Scolate e fate raffreddare."
  pack: "Sistematele in un vaso pulito con {il garlic+oregano+chilli-flakes}, coprite con {il oil} e tenete in frigorifero per {time}."
  tips: "Non è una conserva da dispensa: va tenuta al freddo e consumata entro quattro giorni."
