home: [ET, ER]
family: dal
serves: 4
prep: 10
aka: [misir wot, misir wat, mesir wat]
items:
  lentil: red-lentil 250 g, core, rinsed
  onion: 2, core, chopped-fine
  spice: berbere or paprika 2 tbsp
  garlic: 4 clove, minor, crushed
  ginger: 15 g, optional, grated
  paste: tomato-paste 1 tbsp, optional
  oil: 5 tbsp
  water: 800 ml
  salt: 1 tsp
steps: { sweat: 12, fry: 5, simmer: 30 }
en:
  title: Misir wot
  aka: [Ethiopian lentils, Ethiopian lentil stew]
  sweat: "Cook {the onion} in a dry pot over a medium-low heat, stirring, until the moisture has gone. Add {the oil} and fry until golden."
  fry: "Add {the garlic+ginger+spice+paste} and fry gently for {time}, with a splash of water if it sticks."
  simmer: "Add {the lentil+water+salt} and simmer for {time}, stirring often, until soft and thick enough to scoop."
  serve: "On injera, or with {rice}."
es:
  title: Misir wot
  aka: [lentejas etíopes]
  sweat: "Cocina {el onion} sin grasa a fuego medio-bajo, removiendo, hasta que se evapore el agua. Añade {el oil} y deja que {onion=tome/tomen} color."
  fry: "Agrega {el garlic+ginger+spice+paste} y sofríe {time} a fuego suave. Si el sofrito se pega, añade un chorrito de agua."
  simmer: "Añade {el lentil+water+salt} y cuece {time}, removiendo a menudo, hasta que {el lentil} {lentil=esté tierno} y el guiso haya espesado."
  serve: "Sobre injera o con {rice}."
pt:
  title: Misir wot
  aka: [lentilha etíope]
  sweat: "Cozinhe {o onion} em uma panela sem gordura, em fogo baixo, mexendo até o líquido secar. Junte {o oil} e deixe dourar."
  fry: "Acrescente {o garlic+ginger+spice+paste} e refogue por {time}. Se começar a pegar no fundo, junte um pouco de água."
  simmer: "Junte {o lentil+water+salt} e cozinhe por {time}, mexendo com frequência, até os grãos ficarem macios e o caldo engrossar bem."
  serve: "Sobre injera ou com {rice}."
fr:
  title: Misir wot
  aka: [lentilles à l'éthiopienne]
  sweat: "Faites suer {le onion} sans matière grasse, à feu moyen-doux et en remuant, jusqu'à ce que l'eau de végétation se soit évaporée. Ajoutez {le oil} et laissez dorer."
  fry: "Ajoutez {le garlic+ginger+spice+paste}, puis faites revenir {time} à feu doux, en versant un filet d'eau si la préparation attache."
  simmer: "Ajoutez {le lentil+water+salt} et laissez mijoter {time} en remuant souvent, jusqu'à obtenir un ragoût fondant et épais."
  serve: "Sur une injera ou avec {du rice}."
de:
  title: Misir Wot
  aka: [äthiopischer Linseneintopf]
  sweat: "{Den onion} ohne Fett bei mäßiger Hitze unter Rühren dünsten, bis die Feuchtigkeit verdampft ist. {Den oil} zugeben und {den onion} goldgelb braten."
  fry: "{Den garlic+ginger+spice+paste} {time} sanft mitrösten, bei Bedarf mit einem Schuss Wasser."
  simmer: "{Den lentil+water+salt} zugeben und {time} köcheln lassen, bis alles weich und sämig ist, dabei oft rühren."
  serve: "Auf Injera oder mit {rice}."
it:
  title: Misir wot
  aka: [lenticchie all'etiope]
  sweat: "Fate appassire {il onion} in un tegame senza grassi, a fuoco medio-basso, mescolando. Unite {il oil} e {onion=fatelo} dorare."
  fry: "Aggiungete {il garlic+ginger+spice+paste} e soffriggete piano per {time}, con un goccio d'acqua se il soffritto si attacca."
  simmer: "Unite {il lentil+water+salt} e cuocete per {time}, mescolando spesso, fino a ottenere uno stufato morbido e denso."
  serve: "Sull'injera o con {rice}."
