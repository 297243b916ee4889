home: [PT]
family: braise
serves: 4
prep: 10
aka: [rojões, rojões à minhota]
items:
  pork: pork-shoulder 800 g, core, cubed
  wine: white-wine 300 ml, core
  garlic: 5 clove, minor, crushed
  bay: bay-leaf 2, optional
  paprika: 2 tsp, minor
  salt: 1.25 tsp
  lard: or olive-oil 70 g
  potato: 700 g, peeled-diced
  cumin: 1 tsp, minor
steps: { marinate: 4h, cook: 45 + 10, fry: 18 }
en:
  title: "Rojões à minhota"
  marinate: "Marinate {the pork} with {the wine+garlic+bay+paprika+salt} for {time} in the fridge."
  cook: "Put the meat and its marinade in a heavy pan with {the lard} and simmer for {time}, until the meat is tender and cooked through and the liquid has gone. Let the meat brown in the fat for {time2} and lift out."
  fry: "Fry {the potato} in the same fat for {time}, until golden and tender. Return the meat to the pan and sprinkle with {the cumin}."
  tips: "Choose a well-marbled cut, as lean meat dries out."
es:
  title: "Rojões à minhota"
  marinate: "Marina {el pork} con {el wine+garlic+bay+paprika+salt} {time} en la nevera."
  cook: "Pon la carne con su marinada y {el lard} en una cazuela y cuece {time}, hasta que esté tierna y bien cocida y no quede líquido. Dórala en la grasa {time2} y retírala."
  fry: "Fríe {el potato} en la misma grasa {time}. Vuelve a poner la carne en la cazuela y espolvorea {el cumin} por encima."
  tips: "Elige carne con vetas de grasa, porque la magra queda seca."
pt:
  title: "Rojões à minhota"
  aka: [rojões à moda do Minho]
  marinate: "Tempere {o pork} com {o wine+garlic+bay+paprika+salt} e deixe por {time} na geladeira."
  cook: "Cozinhe a carne com a marinada e {o lard} por {time}, até ficar macia e bem cozida e o líquido secar. Deixe-a dourar na gordura por {time2} e retire-a da panela."
  fry: "Frite {o potato} na mesma gordura por {time}. Volte a juntar a carne e polvilhe {o cumin}."
  tips: "Escolha uma peça com gordura: a magra fica seca."
pt-PT:
  marinate: "Tempere {o pork} com {o wine+garlic+bay+paprika+salt} e {pork=deixe-o} marinar durante {time} no frigorífico."
  cook: "Cozinhe a carne com a marinada e {o lard} durante {time}, até ficar tenra e bem cozinhada e o líquido secar. Deixe-a alourar na gordura durante {time2} e retire-a do tacho."
  fry: "Frite {o potato} na mesma gordura durante {time}. Volte a juntar a carne e polvilhe com {o cumin}."
fr:
  title: "Rojões à minhota"
  marinate: "Faites mariner {le pork} {time} au frais avec {le wine+garlic+bay+paprika+salt}."
  cook: "Laissez mijoter le tout {time} avec {le lard}, jusqu'à ce que la viande soit cuite à cœur et le liquide évaporé. Faites-la rissoler {time2} et réservez."
  fry: "Faites dorer {le potato} {time} dans la même graisse. Remettez la viande et saupoudrez {de cumin}."
  tips: "Choisissez un morceau entrelardé : une viande trop maigre se dessèche à la cuisson."
de:
  title: "Rojões à minhota"
  marinate: "{Den pork} mit {dem wine+garlic+bay+paprika+salt} {time} im Kühlschrank marinieren."
  cook: "Das Fleisch samt Marinade mit {dem lard} {time} köcheln lassen, bis es durchgegart und die Flüssigkeit verdampft ist. Dann {time2} im Fett bräunen und herausnehmen."
  fry: "{Den potato} im selben Fett {time} goldbraun braten. Das Fleisch wieder zugeben und alles mit {dem cumin} bestreuen."
  tips: "Ein durchwachsenes Stück wählen, denn mageres Fleisch wird trocken."
it:
  title: "Rojões à minhota"
  marinate: "Marinate {il pork} con {il wine+garlic+bay+paprika+salt} per {time} in frigorifero."
  cook: "Cuocete tutto con {il lard} per {time}, finché la carne è tenera e ben cotta e il liquido è evaporato. Rosolatela {time2} e toglietela."
  fry: "Dorate {il potato} nello stesso grasso per {time}. Rimettete la carne e spolverate con {il cumin}."
  tips: "Scegliete un taglio venato di grasso: il magro si asciuga."
