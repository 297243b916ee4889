home: [DE, AT, CH]
family: drink
serves: 4
prep: 3
aka: [Glühwein]
items:
  wine: red-wine 750 ml, core
  orange: 1, sliced
  sugar: or honey 50 g
  cinnamon: cinnamon-stick 2
  clove: 4, minor
  anise: star-anise 2, optional
steps: { heat: 6, steep: 15, strain: 2 }
en:
  title: Glühwein
  aka: [mulled wine]
  heat: "Warm {the wine} with {the orange+sugar+cinnamon+clove+anise} over a low heat for {time}, until steaming. Do not let it boil."
  steep: "Cover and infuse off the heat for {time}."
  strain: "Warm through again and strain into mugs."
  tips: "For an alcohol-free version, use {grape-juice} and do not sweeten it."
es:
  title: Vino caliente alemán
  aka: [vino caliente, vino especiado]
  heat: "Calienta {el wine} con {el orange+sugar+cinnamon+clove+anise} {time} a fuego suave, hasta que humee, sin que llegue a hervir."
  steep: "Tapa y deja reposar {time} fuera del fuego."
  strain: "Vuelve a calentar {el wine}, {wine=cuélalo} y {wine=sírvelo} en tazas."
  tips: "Para una versión sin alcohol, prepáralo con {grape-juice} y no lo endulces."
pt:
  title: Vinho quente alemão
  aka: [vinho quente]
  heat: "Aqueça {o wine} com {o orange+sugar+cinnamon+clove+anise} por {time} em fogo baixo, sem deixar ferver."
  steep: "Tampe e deixe em infusão por {time}, fora do fogo."
  strain: "Aqueça de novo e coe para canecas."
  tips: "Para uma versão sem álcool, faça com {grape-juice} e não adoce."
pt-PT:
  tips: "Para uma versão sem álcool, use {grape-juice} e não adoce."
fr:
  title: Vin chaud de Noël
  aka: [vin chaud]
  heat: "Chauffez {le wine} {time} à feu doux avec {le orange+sugar+cinnamon+clove+anise}, sans laisser bouillir."
  steep: "Couvrez et laissez infuser {time} hors du feu."
  strain: "Réchauffez le vin, filtrez-le et servez-le dans des tasses."
  tips: "Pour une version sans alcool, remplacez le vin par {du grape-juice} et ne sucrez pas."
de:
  title: Glühwein
  aka: [Gewürzwein]
  heat: "{Den wine} mit {dem orange+sugar+cinnamon+clove+anise} bei kleiner Hitze {time} erwärmen, bis Dampf aufsteigt. Nicht kochen."
  steep: "Vom Herd nehmen und zugedeckt {time} ziehen lassen."
  strain: "Nochmals erwärmen und durch ein Sieb in Becher gießen."
  tips: "Für eine alkoholfreie Variante {grape-juice} verwenden und den Punsch nicht zusätzlich süßen."
it:
  title: Vin brulé
  heat: "Scaldate {il wine} con {il orange+sugar+cinnamon+clove+anise} per {time} a fuoco dolce, senza far bollire."
  steep: "Coprite e lasciate in infusione {time} a fuoco spento."
  strain: "Scaldate di nuovo e filtrate nelle tazze."
  tips: "Per una versione analcolica usate {grape-juice}, senza zuccherare."
