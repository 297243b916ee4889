home: [GT]
family: fritter
classic: true
serves: 6
prep: 5
aka: [rellenitos, rellenitos de plátano]
items:
  plantain: 4, core, ripe
  beans: black-bean 240 g, core, drained
  sugar: 60 g
  cinnamon: 1 tsp, minor
  chocolate: dark-chocolate 30 g, optional
  oil: 150 ml
steps: { boil: 15 + 15, paste: "10, during", shape: 12, fry: 8 }
en:
  title: "Rellenitos (Guatemalan stuffed plantain)"
  boil: "Cut {the plantain} into chunks and boil them in their skins for {time}. Peel and mash them, then leave to cool."
  paste: "Blend {the beans} with {the cinnamon} and two thirds of {the sugar}. Stir over a medium heat[ with {the chocolate}] until it forms a stiff paste."
  shape: "Flatten balls of the mash, put a spoonful of filling on each and close them into ovals."
  fry: "Fry in {the oil} over a medium heat for {time}, turning, until golden. Sprinkle with the remaining sugar."
  tips: "Choose yellow fruit with black spots; if it is any riper, the dough will be too soft."
es:
  title: "Rellenitos guatemaltecos"
  boil: "Trocea {el plantain} y hierve los trozos con cáscara {time}. Pélalos, aplástalos hasta obtener una masa y déjala enfriar."
  paste: "Para el relleno, tritura {el beans} con {el cinnamon} y dos tercios {del sugar}. Cocina este puré a fuego medio[ con {el chocolate}], removiendo, hasta obtener una pasta firme."
  shape: "Forma bolas con la masa y aplánalas. Pon una cucharadita de relleno en cada una y ciérralas dándoles forma ovalada."
  fry: "Fríe los rellenitos en {el oil} {time} a fuego medio, dándoles la vuelta, hasta que se doren. Espolvoréalos con el azúcar restante."
  tips: "Elige {plantain.pl} de cáscara amarilla con pintas negras: si están más maduros, la masa queda blanda."
pt:
  title: "Rellenitos da Guatemala"
  boil: "Corte {o plantain} em pedaços e cozinhe-os em água, com a casca, por {time}. Descasque, amasse até formar uma massa e deixe esfriar."
  paste: "Para o recheio, triture {o beans} com {o cinnamon} e dois terços {do sugar}. Leve ao fogo médio[, com {o chocolate},] e mexa até obter uma pasta firme."
  shape: "Faça bolas com a massa, achate-as, ponha uma colherinha de recheio e feche em formato oval."
  fry: "Frite os rellenitos {no oil} em fogo médio por {time}, virando-os, até dourarem. Polvilhe com o açúcar restante."
  tips: "Escolha {plantain.pl} de casca amarela com pintas pretas: se a fruta estiver madura demais, a massa fica mole."
pt-PT:
  boil: "Corte {o plantain} em pedaços e coza-os em água, com a casca, durante {time}. Descasque-os, esmague-os até obter uma massa e deixe arrefecer."
  shape: "Faça bolas com a massa, achate-as, ponha uma colherzinha de recheio em cada uma e feche-as, dando-lhes uma forma oval."
  tips: "Escolha {plantain.pl} de casca amarela com pintas pretas: se a fruta estiver demasiado madura, a massa fica mole."
fr:
  title: "Rellenitos du Guatemala"
  boil: "Coupez {le plantain} en tronçons et faites-les cuire {time} à l'eau bouillante, avec la peau. Pelez-les, écrasez-les en purée et laissez refroidir."
  paste: "Mixez {le beans} avec {le cinnamon} et les deux tiers {du sugar}. Faites dessécher ce mélange à feu moyen[ avec {le chocolate}] jusqu'à obtenir une pâte ferme."
  shape: "Formez des boules de purée {de plantain} et aplatissez-les. Garnissez-les d'une petite cuillerée de pâte {de beans}, puis refermez-les en leur donnant une forme ovale."
  fry: "Faites dorer les rellenitos {time} dans {le oil} à feu moyen, en les retournant. Saupoudrez-les du reste de sucre."
  tips: "Choisissez des fruits jaunes tachetés : s'ils sont plus mûrs, la pâte sera trop molle."
de:
  title: "Rellenitos aus Guatemala"
  boil: "{Den plantain} ungeschält in Stücke schneiden und {time} in Wasser kochen. Dann schälen, zu einem Teig zerstampfen und abkühlen lassen."
  paste: "{Den beans} mit {dem cinnamon} und zwei Dritteln {vom sugar} pürieren. Bei mittlerer Hitze[ mit {dem chocolate}] zu einer festen Paste einkochen."
  shape: "Aus dem Teig Kugeln formen, flach drücken und mit je einem Teelöffel Paste füllen. Den Teig über der Füllung verschließen und zu Ovalen formen."
  fry: "Die Rellenitos {im oil} bei mittlerer Hitze {time} rundum goldbraun braten. Mit dem übrigen Zucker bestreuen."
  tips: "Am besten eignen sich gelbe Früchte mit dunklen Flecken. Sind sie noch reifer, wird der Teig zu weich."
it:
  title: "Rellenitos del Guatemala"
  boil: "Tagliate a tocchi {il plantain} e {plantain=lessatelo} con la buccia per {time}. {plantain=Sbucciatelo}, {plantain=schiacciatelo} e fate raffreddare la purea."
  paste: "Frullate {il beans} con {il cinnamon} e due terzi {del sugar}. Fate asciugare a fuoco medio[ con {il chocolate}] fino a ottenere una crema soda."
  shape: "Formate delle palline con la purea di {plantain.sg}, appiattitele, farcitele con un cucchiaino di crema e richiudetele dando loro una forma ovale."
  fry: "Fate dorare i rellenitos {nel oil} per {time} a fuoco medio, girandoli ogni tanto. Cospargeteli con lo zucchero rimasto."
  tips: "Scegliete frutti gialli e macchiati: se sono più maturi, l'impasto viene molle."
