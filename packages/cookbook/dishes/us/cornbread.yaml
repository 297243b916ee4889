home: [US]
family: bread
classic: true
serves: 8
prep: 5
aka: [cornbread, corn bread]
items:
  cornmeal: or polenta 200 g, core
  flour: or gluten-free-flour 100 g
  sugar: 2 tbsp, optional
  baking-powder: 1 tbsp, minor
  salt: 0.75 tsp
  milk: buttermilk or milk 320 ml, core
  egg: 2
  butter: 80 g
steps: { heat-oven: 210C, melt: 3, mix: 3, bake: 20-23 }
en:
  title: Cornbread
  aka: [southern cornbread, skillet cornbread]
  melt: "Melt {the butter} in the oven in a {pan 24} cast-iron pan or cake tin, and swirl to coat."
  mix: "Mix {the cornmeal+flour+sugar+baking-powder+salt}. Stir in {the milk+egg}, then most of {the butter}, just until combined."
  bake: "Pour the batter into the hot pan and bake for {time}, until the top is golden and a skewer comes out clean. Serve warm, cut into wedges."
  tips: "The batter should sizzle as it hits the pan: that makes the crust."
es:
  title: Cornbread (pan de maíz americano)
  aka: [pan de maíz]
  melt: "Derrite {el butter} en el horno, dentro de una sartén de hierro o un molde de {pan 24}, e inclina el recipiente para engrasar bien las paredes."
  mix: "Mezcla {el cornmeal+flour+sugar+baking-powder+salt}. Añade {el milk+egg} y, después, la mayor parte {del butter}. Remueve solo hasta integrarlo todo."
  bake: "Vierte la masa en el recipiente caliente y hornéala {time}, hasta que se dore y, al pincharla con un palillo, este salga limpio. Sirve el pan tibio."
  tips: "La masa debe chisporrotear al caer: así se forma la corteza."
pt:
  title: Cornbread (pão de milho americano)
  melt: "Derreta {o butter} no forno, em uma frigideira de ferro ou forma de {pan 24}, e espalhe pelas laterais."
  mix: "Misture {o cornmeal+flour+sugar+baking-powder+salt}. Junte {o milk+egg}. Acrescente a maior parte {do butter} {butter=derretido} e mexa só até incorporar."
  bake: "Despeje no recipiente quente e asse por {time}, até dourar e um palito sair limpo. Sirva morno."
  tips: "A massa deve chiar ao cair no recipiente quente: é assim que se forma a crosta."
pt-PT:
  melt: "Derreta {o butter} no forno, numa frigideira de ferro ou forma de {pan 24}, e {butter=espalhe-o} pelos lados."
  bake: "Deite a massa no recipiente quente e leve ao forno durante {time}, até dourar e um palito sair limpo. Sirva morno."
fr:
  title: Cornbread (pain de maïs)
  aka: [pain de maïs]
  melt: "Faites fondre {le butter} au four dans une poêle en fonte ou un moule de {pan 24}, et enduisez-en les parois."
  mix: "Mélangez {le cornmeal+flour+sugar+baking-powder+salt}. Ajoutez {le milk+egg}, puis la plus grande partie {du butter}, sans trop remuer."
  bake: "Versez la pâte dans le récipient brûlant et enfournez pour {time}, jusqu'à ce que la lame d'un couteau ressorte sèche. Servez tiède."
  tips: "La pâte doit grésiller quand vous la versez : c'est ce qui fait la croûte."
de:
  title: Amerikanisches Maisbrot
  aka: [Maisbrot]
  melt: "{Den butter} im Ofen in einer Gusseisenpfanne oder Form ({pan 24}) zerlassen und die Form damit ausschwenken."
  mix: "{Den cornmeal+flour+sugar+baking-powder+salt} mischen. {Den milk+egg} sowie den Großteil {vom butter} kurz unterrühren."
  bake: "Den Teig in die heiße Form gießen und {time} goldbraun backen, bis ein Stäbchen sauber herauskommt. Warm servieren."
  tips: "Der Teig soll beim Eingießen zischen, so entsteht die Kruste."
it:
  title: Cornbread (pane di mais americano)
  aka: [pane di mais]
  melt: "Sciogliete {il butter} in forno, in una padella di ghisa o in uno stampo da {pan 24}, e ungete le pareti."
  mix: "Mescolate {il cornmeal+flour+sugar+baking-powder+salt}. Unite {il milk+egg}, poi gran parte {del butter}, amalgamando appena."
  bake: "Versate l'impasto nel recipiente rovente e infornate per {time}, finché uno stecchino esce asciutto. Servite il cornbread tiepido."
  tips: "L'impasto deve sfrigolare quando lo versate: così si forma la crosta."
