home: [AR, UY]
family: braise
classic: true
serves: 6
prep: 20
aka: [pollo al disco]
items:
  chicken: chicken-pieces 1600 g, core
  onion: 2, sliced
  red-pepper: 2, strips
  carrot: 2, rounds
  garlic: 3 clove, minor, chopped
  wine: white-wine or beer 400 ml
  tomato: canned-tomato 400 g
  potato: 700 g, peeled-sliced
  pea: 150 g, optional
  paprika: 2 tsp, minor
  oil: 4 tbsp
  salt: 2 tsp
steps: { brown: 15, fry: 8, simmer: 40 }
en:
  title: "Pollo al disco (Argentine plough-disc chicken)"
  brown: "Brown {the chicken} well in {the oil} in your widest pan over a high heat, then push the pieces to the edge."
  fry: "Fry {the onion+red-pepper+carrot+garlic} in the middle for {time}. Add {the wine} and let it come to the boil."
  simmer: "Add {the tomato+potato+paprika+salt} with a little water. Cover and simmer for {time}, until the meat is cooked through to the bone[, adding {the pea} near the end]."
  tips: "Serve from the pan, with {bread} for the sauce."
en-US: { title: "Pollo al disco (Argentine plow-disc chicken)" }
es:
  title: "Pollo al disco"
  brown: "Dora bien {el chicken} en {el oil} a fuego fuerte, en un disco de arado o en tu cazuela más ancha. Aparta la carne hacia el borde."
  fry: "Rehoga en el centro {el onion+red-pepper+carrot+garlic} {time}. Vierte {el wine} y deja que hierva."
  simmer: "Añade {el tomato+potato+paprika+salt} con un vaso de agua. Tapa y cocina {time} a fuego suave, hasta que la carne esté bien cocida[; agrega {el pea} en los últimos minutos]."
  tips: "Sirve directamente del disco, con {bread} para mojar en la salsa."
pt:
  title: "Frango no disco de arado à argentina"
  aka: [frango no disco de arado]
  brown: "Doure bem {o chicken} {no oil} em fogo alto, em um disco de arado ou em uma panela bem larga. Depois, {chicken=afaste-o} para as bordas."
  fry: "Refogue no centro {o onion+red-pepper+carrot+garlic} por {time}. Regue com {o wine} e deixe ferver."
  simmer: "Junte {o tomato+potato+paprika+salt} com um copo de água. Tampe e cozinhe em fogo baixo por {time}, até a carne ficar bem cozida[, juntando {o pea} no fim]."
  tips: "Sirva no próprio disco, com {bread} para mergulhar no molho."
pt-PT:
  brown: "Aloure bem {o chicken} {no oil}, em lume forte, num disco de arado ou num tacho bem largo. Depois, {chicken=afaste-o} para os lados."
fr:
  title: "Pollo al disco"
  brown: "Faites bien dorer {le chicken} dans {le oil} à feu vif, dans votre sauteuse la plus large. Poussez les morceaux vers le bord."
  fry: "Faites revenir au centre {le onion+red-pepper+carrot+garlic} {time}. Versez {le wine} et portez à ébullition."
  simmer: "Ajoutez {le tomato+potato+paprika+salt} avec un verre d'eau. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur.[ Ajoutez {le pea} quelques minutes avant la fin de la cuisson.]"
  tips: "Servez dans la sauteuse, avec {du bread} pour saucer."
de:
  title: "Pollo al disco"
  brown: "{Den chicken} in einer sehr weiten Pfanne {im oil} scharf anbraten und an den Rand schieben."
  fry: "{Den onion+red-pepper+carrot+garlic} in der Mitte {time} braten. Mit {dem wine} ablöschen und aufkochen."
  simmer: "{Den tomato+potato+paprika+salt} sowie ein Glas Wasser zugeben. Zugedeckt {time} schmoren, bis das Fleisch durchgegart ist[, gegen Ende {den pea} zufügen]."
  tips: "Direkt aus der Pfanne servieren und {bread} zum Auftunken der Sauce dazu reichen."
it:
  title: "Pollo al disco"
  brown: "Rosolate bene {il chicken} {nel oil} a fuoco vivo, nel tegame più largo che avete. Spostate la carne verso il bordo."
  fry: "Soffriggete al centro {il onion+red-pepper+carrot+garlic} per {time}. Sfumate con {il wine}."
  simmer: "Unite {il tomato+potato+paprika+salt} con un bicchiere d'acqua. Coprite e stufate {time}, finché la carne è ben cotta[, aggiungendo {il pea} verso la fine]."
  tips: "Servite nel tegame, con {bread} per il sugo."
