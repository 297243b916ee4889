home: [US, CA, GB, AU]
family: pancake
classic: true
serves: 4
prep: 5
aka: [pancakes, buttermilk pancakes]
items:
  flour: or gluten-free-flour 250 g, core
  sugar: 2 tbsp, minor
  baking-powder: 1 tbsp
  salt: 0.5 tsp
  milk: or buttermilk 330 ml, core
  eggs: egg 2
  butter: 50 g, melted
  maple-syrup: or honey 4 tbsp, optional, to-serve
steps: { mix: 3 + 5, fry: 15 }
en:
  title: American pancakes
  aka: [fluffy pancakes, hotcakes]
  mix: "Whisk {the flour+sugar+baking-powder+salt}. Add {the milk+eggs}, then most of {the butter}, stir just until no dry patches remain and rest for {time2}."
  fry: "Heat a frying pan over a medium heat, grease it with the rest of {the butter} and drop in small ladlefuls of batter. Flip the pancakes when bubbles burst on top and cook until golden.[ Stack and drizzle with {the maple-syrup}.]"
  tips: "Leave the lumps: a smooth batter makes flat, rubbery pancakes."
es:
  title: Tortitas americanas
  aka: [tortitas, hot cakes, panqueques americanos, panquecas]
  mix: "Mezcla {el flour+sugar+baking-powder+salt}. Añade {el milk+eggs} y, a continuación, casi {butter=todo} {el butter}. Remueve lo justo para unir los ingredientes y deja reposar la masa {time2}."
  fry: "Calienta una sartén a fuego medio, engrásala con el resto {del butter} y vierte porciones pequeñas de masa. Dales la vuelta cuando revienten las burbujas y dóralas por el otro lado.[ Sirve con {el maple-syrup}.]"
  tips: "No te preocupes por los grumos: si bates de más, la masa no subirá."
es-419: { title: Hot cakes (pancakes americanos) }
pt:
  title: Panqueca americana
  aka: [panquecas americanas, panquecas fofas]
  mix: "Misture {o flour+sugar+baking-powder+salt}. Junte {o milk+eggs}, depois a maior parte {do butter}, mexa só até incorporar e deixe descansar por {time2}."
  fry: "Aqueça uma frigideira em fogo médio, unte-a com o restante {do butter} e despeje pequenas conchas de massa. Vire as panquecas quando as bolhas se abrirem e doure o outro lado.[ Empilhe-as e regue com {o maple-syrup}.]"
  tips: "Não se preocupe com os grumos: se a massa for muito batida, as panquecas não crescem."
pt-PT:
  title: "Panquecas americanas"
  mix: "Misture {o flour+sugar+baking-powder+salt}. Junte {o milk+eggs}, depois a maior parte {do butter}, mexa só até ligar e deixe repousar durante {time2}."
  fry: "Aqueça uma frigideira em lume médio, unte-a com o resto {do butter} e deite nela pequenas conchas de massa. Vire as panquecas quando as bolhas se abrirem e aloure o outro lado.[ Empilhe-as e regue-as com {o maple-syrup}.]"
fr:
  title: Pancakes américains
  aka: [pancakes moelleux, crêpes américaines]
  mix: "Mélangez {le flour+sugar+baking-powder+salt}. Ajoutez {le milk+eggs}, puis les trois quarts {du butter}, remuez à peine et laissez reposer {time2}."
  fry: "Chauffez une poêle à feu moyen, graissez-la avec le reste {du butter} et versez-y de petites louches de pâte. Retournez les pancakes quand les bulles éclatent et faites dorer l'autre face.[ Empilez-les et arrosez-les {de maple-syrup}.]"
  tips: "Ne cherchez pas à éliminer les grumeaux : une pâte trop travaillée ne gonfle pas."
de:
  title: Amerikanische Pancakes
  aka: [fluffige Pancakes, amerikanische Pfannkuchen]
  mix: "{Den flour+sugar+baking-powder+salt} mischen. {Den milk+eggs} sowie den Großteil {vom butter} nur kurz unterrühren und den Teig {time2} ruhen lassen."
  fry: "Eine Pfanne auf mittlerer Stufe erhitzen, mit dem Rest {vom butter} fetten und pro Pancake eine kleine Kelle Teig hineingeben. Die Pancakes wenden, sobald oben Bläschen platzen, und goldbraun backen.[ Stapeln und mit {dem maple-syrup} beträufeln.]"
  tips: "Klümpchen dürfen bleiben: Glatt gerührter Teig wird zäh."
it:
  title: Pancake americani
  aka: [pancake, pancake soffici]
  mix: "Mescolate {il flour+sugar+baking-powder+salt}. Unite {il milk+eggs}, poi gran parte {del butter}, amalgamate appena e lasciate riposare per {time2}."
  fry: "Scaldate una padella a fuoco medio, ungetela con il resto {del butter} e versatevi dei mestolini di pastella. Quando in superficie scoppiano le bolle, girate i pancake e fateli dorare dall'altro lato.[ Impilateli e serviteli con {il maple-syrup}.]"
  tips: "Non preoccupatevi di qualche grumo: se lavorate troppo la pastella, i pancake non si gonfiano."
variants:
  vegan:
    drop: [eggs]
    items: { milk: plant-milk 380 ml, baking-powder: 4 tsp }
    en: { title: Vegan American pancakes }
    es: { title: Tortitas americanas veganas }
    es-419: { title: Hot cakes veganos }
    pt: { title: Panqueca americana vegana }
    pt-PT:
      title: "Panquecas americanas vegan"
    fr: { title: Pancakes végans }
    de: { title: Vegane Pancakes }
    it: { title: Pancake vegani }
