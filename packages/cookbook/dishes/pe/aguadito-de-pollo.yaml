home: [PE]
family: soup
classic: true
serves: 4
prep: 12
aka: [aguadito, aguadito de pollo]
items:
  chicken: chicken-pieces 700 g, core
  cilantro: 1 bunch, core
  rice: 100 g, core
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  amarillo: aji-amarillo-paste 2 tbsp
  potato: 300 g, peeled-halved
  carrot: 1, diced
  pea: 100 g, optional
  water: 1.8 l
  oil: 2 tbsp
  salt: 2 tsp
steps: { brown: 8 + 6, simmer: 15, finish: 22 }
en:
  title: "Aguadito (Peruvian green chicken soup)"
  brown: "Blend {the cilantro} with a little of {the water}. Brown {the chicken} in {the oil} for {time}, add {the onion+garlic+amarillo} and fry for {time2}, adding the green purée near the end."
  simmer: "Add the remaining water and {the salt}, and simmer for {time}."
  finish: "Add {the rice+potato+carrot+pea} and simmer for {time}, until everything is tender and the meat is cooked through."
  tips: "The soup thickens as it stands, so thin it with hot water if needed."
es:
  title: "Aguadito de pollo"
  brown: "Tritura {el cilantro} con un poco {del water}. Dora {el chicken} en {el oil} {time}, añade {el onion+garlic+amarillo} y sofríe {time2}. Al final, incorpora {el cilantro} {cilantro=triturado}."
  simmer: "Agrega el resto del agua y {el salt} y cocina {time} a fuego suave."
  finish: "Añade {el rice+potato+carrot+pea} y cocina {time}, hasta que todo esté tierno y la carne bien cocida."
  tips: "El aguadito espesa al reposar; si hace falta, aligéralo con agua caliente."
pt:
  title: "Aguadito (canja verde peruana)"
  brown: "Triture {o cilantro} com um pouco {do water}. Doure {o chicken} {no oil} por {time}, adicione {o onion+garlic+amarillo} e refogue por {time2}. No fim, junte {o cilantro} {cilantro=triturado}."
  simmer: "Acrescente a água restante e {o salt} e cozinhe por {time}."
  finish: "Junte {o rice+potato+carrot+pea} e cozinhe por {time}, até os legumes ficarem macios e a carne, bem cozida."
  tips: "A sopa engrossa ao descansar: dilua com água quente."
pt-PT:
  simmer: "Acrescente a água restante e {o salt} e deixe cozer durante {time}."
  finish: "Junte {o rice+potato+carrot+pea} e deixe cozer durante {time}, até os legumes ficarem macios e a carne, bem cozida."
  tips: "A sopa engrossa ao repousar: dilua-a com água quente."
fr:
  title: "Aguadito (soupe verte péruvienne)"
  brown: "Mixez {le cilantro} avec un peu {de water}. Faites dorer {le chicken} {time} dans {le oil}, ajoutez {le onion+garlic+amarillo}, puis faites revenir {time2}. Incorporez enfin la purée {de cilantro}."
  simmer: "Ajoutez le reste de l'eau et {le salt}, puis laissez frémir {time}."
  finish: "Ajoutez {le rice+potato+carrot+pea} et cuisez {time}, jusqu'à ce que tout soit tendre et la viande cuite à cœur."
  tips: "La soupe épaissit en reposant : détendez-la à l'eau chaude."
de:
  title: "Aguadito (grüne Hühnersuppe aus Peru)"
  brown: "{Den cilantro} mit etwas {water} pürieren. {Den chicken} {im oil} {time} anbraten, dann {den onion+garlic+amarillo} {time2} mitbraten. Zuletzt das grüne Püree einrühren."
  simmer: "Das übrige Wasser und {den salt} zugeben und {time} köcheln."
  finish: "{Den rice+potato+carrot+pea} zugeben und {time} köcheln, bis alles weich und das Fleisch durchgegart ist."
  tips: "Die Suppe dickt beim Stehen nach und lässt sich mit heißem Wasser wieder verdünnen."
it:
  title: "Aguadito (zuppa verde peruviana)"
  brown: "Frullate {il cilantro} con un po' {del water}. Rosolate {il chicken} {nel oil} per {time}, unite {il onion+garlic+amarillo} e soffriggete per {time2}, aggiungendo alla fine {il cilantro} {cilantro=frullato}."
  simmer: "Versate l'acqua rimasta con {il salt} e fate sobbollire {time}."
  finish: "Unite {il rice+potato+carrot+pea} e cuocete {time}, finché tutto è tenero e la carne ben cotta."
  tips: "Riposando la zuppa si addensa: allungatela con acqua calda."
