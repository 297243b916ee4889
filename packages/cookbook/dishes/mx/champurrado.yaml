home: [MX]
family: drink
classic: true
serves: 4
prep: 3
aka: [champurrado, atole de chocolate]
items:
  water: 600 ml
  cinnamon: cinnamon-stick 1, minor
  panela: or brown-sugar 70 g
  masa: masa-harina 60 g, core
  milk: 500 ml
  chocolate: dark-chocolate 90 g, core, chopped
steps: { infuse: 8, thicken: 12 }
en:
  title: "Champurrado"
  aka: [Mexican hot chocolate]
  infuse: "Simmer {the cinnamon+panela} in half of {the water} for {time}. Whisk {the masa} into the remaining cold water."
  thicken: "Strain this mixture into the pan and add {the milk+chocolate}. Stir over a low heat for {time}, until the drink is thick enough to coat a spoon, then whisk until frothy."
  tips: "Keep scraping the bottom of the pan as you stir, because champurrado tends to stick."
es:
  title: "Champurrado"
  infuse: "Hierve {el cinnamon+panela} en la mitad {del water} durante {time}. Aparte, disuelve {el masa} en el resto del agua, sin calentarla."
  thicken: "Vierte esta mezcla en la olla a través de un colador y añade {el milk+chocolate}. Remueve {time} a fuego suave, hasta que el champurrado espese, y bátelo para que haga espuma."
  tips: "Al remover, raspa bien el fondo de la olla, porque el champurrado se pega con facilidad."
pt:
  title: "Champurrado"
  infuse: "Ferva {o cinnamon+panela} em metade {do water} por {time}. Dissolva {o masa} na outra metade, ainda fria."
  thicken: "Coe {o masa} {masa=dissolvido} sobre a panela e junte {o milk+chocolate}. Mexa em fogo baixo por {time}, até engrossar, e bata para fazer espuma."
  tips: "Raspe sempre o fundo, porque a bebida queima com facilidade."
pt-PT:
  thicken: "Coe {o masa} {masa=dissolvido} para dentro do tacho e junte {o milk+chocolate}. Mexa em lume brando durante {time}, até engrossar, e bata para fazer espuma."
fr:
  title: "Champurrado"
  infuse: "Dans une casserole, faites frémir {le cinnamon+panela} {time} dans la moitié {du water}. À part, délayez {le masa} dans le reste de l'eau froide."
  thicken: "Versez ce mélange dans la casserole à travers une passoire fine, puis ajoutez {le milk+chocolate}. Remuez {time} à feu doux pour faire épaissir, puis faites mousser au fouet."
  tips: "Raclez bien la casserole : le champurrado attache vite."
de:
  title: "Champurrado"
  infuse: "{Den cinnamon+panela} in der Hälfte {vom water} {time} köcheln lassen. {Den masa} mit dem übrigen kalten Wasser glatt rühren."
  thicken: "Die Mischung durch ein Sieb in den Topf gießen, {den milk+chocolate} zugeben. Bei schwacher Hitze {time} rühren, bis das Getränk andickt, dann schaumig schlagen."
  tips: "Beim Rühren immer über den Topfboden fahren, das Getränk setzt leicht an."
it:
  title: "Champurrado"
  infuse: "Fate sobbollire {il cinnamon+panela} in metà {del water} per {time}. Stemperate {il masa} a freddo nell'acqua rimasta."
  thicken: "Versate {il masa} {masa=stemperato} nella pentola attraverso un colino e unite {il milk+chocolate}. Mescolate per {time} a fuoco dolce, finché la bevanda si addensa, poi montatela con la frusta."
  tips: "Raschiate di continuo il fondo della pentola: la bevanda tende ad attaccarsi."
