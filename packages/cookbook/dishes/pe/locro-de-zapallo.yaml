home: [PE]
family: stew
serves: 4
prep: 15
aka: [locro de zapallo, locro peruano, locro]
items:
  pumpkin: 900 g, core, peeled-diced
  potato: 350 g, peeled-diced
  corn: sweetcorn 150 g
  pea: 100 g, optional
  onion: red-onion 1, chopped-fine
  garlic: 2 clove, minor, crushed
  paste: aji-amarillo-paste 1 tbsp, minor
  huacatay: or mint 2 sprig, optional
  milk: evaporated-milk 100 ml, optional
  cheese: fresh-cheese 150 g, optional, diced
  water: 250 ml
  oil: 2 tbsp
  salt: 1.25 tsp
steps: { base: 6, stew: 20, finish: 8 }
en:
  title: Locro de zapallo
  aka: [Peruvian pumpkin stew]
  base: "Soften {the onion+garlic+paste} in {the oil} for {time}."
  stew: "Add {the pumpkin+potato+water+salt}. Cover and simmer for {time}, until {the pumpkin} can be crushed with a spoon."
  finish: "Mash roughly, add {the corn+pea+huacatay} and cook for {time}, stirring.[ Fold in {the milk+cheese} off the heat.]"
  serve: "With {rice}."
es:
  title: Locro de zapallo
  base: "Sofríe {el onion+garlic+paste} en {el oil} durante {time}."
  stew: "Agrega {el pumpkin+potato+water+salt}. Tapa y cocina {time} a fuego bajo, hasta que {el pumpkin} se deshaga."
  finish: "Aplasta un poco las verduras, añade {el corn+pea+huacatay} y cocina {time}, removiendo.[ Fuera del fuego, incorpora {el milk+cheese}.]"
  serve: "Con {rice}."
pt:
  title: Locro de zapallo
  base: "Refogue {o onion+garlic+paste} {no oil} por {time}."
  stew: "Junte {o pumpkin+potato+water+salt}. Tampe e cozinhe em fogo baixo por {time}, até {o pumpkin} se desfazer."
  finish: "Amasse um pouco os legumes, acrescente {o corn+pea+huacatay} e cozinhe por {time}, mexendo.[ Fora do fogo, misture {o milk+cheese}.]"
  serve: "Com {rice}."
pt-PT:
  finish: "Esmague um pouco os legumes, acrescente {o corn+pea+huacatay} e cozinhe durante {time}, mexendo.[ Fora do lume, envolva {o milk+cheese}.]"
fr:
  title: Locro de zapallo
  base: "Faites revenir {le onion+garlic+paste} {time} dans {le oil}."
  stew: "Ajoutez {le pumpkin+potato+water+salt}. Couvrez et laissez mijoter {time}, jusqu'à ce que vous puissiez écraser {le pumpkin} à la cuillère."
  finish: "Écrasez grossièrement les légumes, ajoutez {le corn+pea+huacatay}, puis faites cuire {time} en remuant.[ Hors du feu, incorporez {le milk+cheese}.]"
  serve: "Avec {du rice}."
de:
  title: Locro de zapallo
  base: "{Den onion+garlic+paste} {im oil} {time} dünsten."
  stew: "{Den pumpkin+potato+water+salt} zugeben und zugedeckt {time} köcheln lassen, bis {der pumpkin} zerfällt."
  finish: "Das Gemüse grob zerdrücken, {den corn+pea+huacatay} zufügen und unter Rühren {time} garen.[ Vom Herd nehmen und {den milk+cheese} unterheben.]"
  serve: "Mit {rice}."
it:
  title: Locro de zapallo
  base: "Fate appassire {il onion+garlic+paste} {nel oil} per {time}."
  stew: "Unite {il pumpkin+potato+water+salt}. Coprite e cuocete {time} a fuoco basso, finché {il pumpkin} si disfa."
  finish: "Schiacciate un poco le verdure, aggiungete {il corn+pea+huacatay} e cuocete per {time} mescolando.[ Fuori dal fuoco incorporate {il milk+cheese}.]"
  serve: "Con {rice}."
