home: [FR, BE]
family: braise
classic: true
serves: 4
prep: 10
aka: [lapin à la moutarde]
items:
  rabbit: 1200 g, core, jointed
  mustard: dijon-mustard 4 tbsp, core
  shallot: 3, chopped
  wine: white-wine or stock 300 ml
  thyme: 2 sprig, optional
  cream: creme-fraiche or cream 150 g
  oil: 2 tbsp
  salt: to-taste
steps: { brown: 10, braise: 50, sauce: 5 }
en:
  title: "Rabbit in mustard sauce"
  brown: "Brown {the rabbit} in {the oil} over a medium-high heat for {time}. Lift out and brush with half of {the mustard}."
  braise: "Soften {the shallot} in the pan, add {the wine+thyme} with a little water, and put the meat back in. Cover and simmer for {time}, until cooked through and coming away from the bone."
  sauce: "Stir in {the cream} and the remaining mustard. Warm for {time} without boiling and season with {salt}."
  tips: "Take the saddle out early, as it dries out sooner than the legs."
  serve: "With {tagliatelle}."
es:
  title: "Conejo a la mostaza"
  brown: "Dora {el rabbit} en {el oil} {time} a fuego medio-alto. Retira la carne y úntala con la mitad {del mustard}."
  braise: "Rehoga {el shallot}, añade {el wine+thyme} con un vaso de agua e incorpora de nuevo la carne. Tapa y guisa {time}, hasta que esté bien cocida y se separe del hueso."
  sauce: "Incorpora {el cream} y la mostaza restante. Calienta {time} sin que hierva y ajusta de {salt}."
  tips: "Saca los trozos de lomo un poco antes que los demás, porque se secan más que las patas."
  serve: "Con {tagliatelle}."
pt:
  title: "Coelho com mostarda"
  brown: "Doure {o rabbit} {no oil} por {time} em fogo médio-alto. Retire e pincele com metade {do mustard}."
  braise: "Na mesma panela, refogue {o shallot}. Junte um copo de água, {o wine+thyme} e devolva a carne à panela. Tampe e cozinhe em fogo baixo por {time}, até ela ficar bem cozida e se soltar do osso."
  sauce: "Incorpore ao molho {o cream} e a mostarda restante. Aqueça por {time}, sem deixar ferver, e acerte {o salt}."
  tips: "Retire os pedaços do lombo da panela um pouco antes, pois ressecam mais depressa do que as coxas."
  serve: "Com {tagliatelle}."
pt-PT:
  brown: "Aloure {o rabbit} {no oil} durante {time}, em lume médio-forte. {rabbit=Retire-o} e {rabbit=pincele-o} com metade {do mustard}."
  braise: "No mesmo tacho, refogue {o shallot}. Junte um copo de água, {o wine+thyme} e volte a pôr a carne no tacho. Tape e deixe estufar em lume brando durante {time}, até a carne ficar bem cozida e se soltar do osso."
  tips: "Retire os pedaços do lombo do tacho um pouco mais cedo, pois secam mais depressa do que as pernas."
fr:
  title: "Lapin à la moutarde"
  brown: "Faites dorer {le rabbit} {time} dans {le oil} à feu assez vif. Retirez les morceaux et badigeonnez-les de la moitié {du mustard}."
  braise: "Faites fondre {le shallot}, ajoutez {le wine+thyme} avec un verre d'eau, puis remettez la viande. Couvrez et laissez mijoter {time}, jusqu'à ce qu'elle soit cuite à cœur et se détache de l'os."
  sauce: "Incorporez {le cream} et le reste de moutarde. Faites chauffer {time} sans laisser bouillir, puis goûtez et ajoutez {du salt} si nécessaire."
  tips: "Sortez le râble plus tôt : il sèche plus vite que les cuisses."
  serve: "Avec {du tagliatelle}."
de:
  title: "Kaninchen in Senfsauce"
  brown: "{Den rabbit} {im oil} {time} kräftig anbraten. Herausnehmen und mit der Hälfte {vom mustard} bestreichen."
  braise: "{Den shallot} andünsten. {Den wine+thyme} sowie ein Glas Wasser und das Fleisch zugeben. Zugedeckt {time} schmoren, bis das Fleisch durchgegart ist und sich vom Knochen löst."
  sauce: "{Den cream} und den übrigen Senf einrühren. {time} erwärmen, nicht kochen, und mit {salt} abschmecken."
  tips: "Den Rücken früher herausnehmen, er wird schneller trocken als die Keulen."
  serve: "Mit {tagliatelle}."
it:
  title: "Coniglio alla senape"
  brown: "Rosolate {il rabbit} {nel oil} per {time} a fuoco vivace. Togliete la carne e spennellatela con metà {del mustard}."
  braise: "Fate appassire {il shallot}, unite {il wine+thyme} con un bicchiere d'acqua e rimettete la carne. Coprite e stufate {time}, finché è ben cotta e si stacca dall'osso."
  sauce: "Incorporate {il cream} e la senape rimasta. Scaldate {time} senza far bollire e regolate di {salt}."
  tips: "Togliete dal tegame i pezzi di sella un po' prima delle cosce, perché si asciugano più in fretta."
  serve: "Con {tagliatelle}."
