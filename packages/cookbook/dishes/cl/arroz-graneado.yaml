home: [CL, PE]
family: rice
classic: true
serves: 4
prep: 3
aka: [arroz graneado]
items:
  rice: 300 g, core
  garlic: 2 clove, chopped-fine
  carrot: 60 g, optional, grated
  water: 600 ml, boiling
  oil: 2 tbsp
  salt: 1 tsp
steps: { toast: 3, steam: 18 + 5 }
en:
  title: Arroz graneado (fluffy garlic rice)
  toast: "Stir {the rice+garlic+carrot} in {the oil} over a medium heat for {time}, until the grains turn chalky white."
  steam: "Add {the water+salt}, cover and cook over the lowest heat for {time}. Rest off the heat for {time2} and fluff with a fork."
  tips: "Do not stir once the lid is on."
es:
  title: Arroz graneado
  toast: "Sofríe {el rice+garlic+carrot} en {el oil} {time} a fuego medio, removiendo, hasta que el grano se vea blanco."
  steam: "Añade {el water+salt}, tapa y cocina {time} a fuego mínimo. Deja reposar {time2} y suelta los granos con un tenedor."
  tips: "Una vez tapada la olla, no la destapes ni remuevas el arroz."
pt:
  title: Arroz graneado chileno
  toast: "Refogue {o rice+garlic+carrot} {no oil} por {time} em fogo médio, até os grãos ficarem opacos."
  steam: "Junte {o water+salt}, tampe e cozinhe em fogo baixo por {time}. Deixe descansar por {time2} e solte com um garfo."
  tips: "Depois de pôr a tampa, não mexa."
fr:
  title: Arroz graneado (riz à l'ail chilien)
  toast: "Faites revenir {le rice+garlic+carrot} {time} dans {le oil} à feu moyen, jusqu'à ce que les grains blanchissent."
  steam: "Ajoutez {le water+salt}, couvrez et cuisez {time} à tout petit feu. Laissez reposer {time2} et égrenez à la fourchette."
  tips: "Une fois le couvercle posé, ne remuez plus."
de:
  title: Arroz graneado (körniger Knoblauchreis)
  toast: "{Den rice+garlic+carrot} {im oil} bei mittlerer Hitze {time} rühren, bis die Körner kreideweiß sind."
  steam: "{Den water+salt} zugeben und zugedeckt bei kleinster Hitze {time} garen. {time2} ruhen lassen und mit einer Gabel lockern."
  tips: "Sobald der Deckel aufliegt, nicht mehr rühren."
it:
  title: "Arroz graneado (riso cileno all'aglio)"
  toast: "Tostate {il rice+garlic+carrot} {nel oil} per {time} a fuoco medio, finché i chicchi sono opachi."
  steam: "Unite {il water+salt}, coprite e cuocete per {time} con la fiamma al minimo. Fate riposare per {time2} e sgranate {il rice} con la forchetta."
  tips: "Una volta messo il coperchio, non mescolate più."
