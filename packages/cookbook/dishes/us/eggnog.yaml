home: [US, CA]
family: drink
serves: 6
prep: 5
aka: [eggnog, egg nog]
items:
  yolk: egg-yolk 6, core
  sugar: 100 g
  milk: 600 ml, core
  nutmeg: 0.5 tsp, minor
  cream: 240 ml
  rum: or whisky or brandy 120 ml, optional
  vanilla: 1 tsp, optional
steps: { temper: 6, cook: "6, 71C", chill: 3h }
en:
  title: "Eggnog"
  temper: "Whisk {the yolk+sugar} in a bowl until pale. Heat {the milk+nutmeg} in a saucepan until steaming, then pour slowly into the bowl, whisking all the time."
  cook: "Return the mixture to the pan and stir over a low heat until it reaches {temp} and lightly coats a spoon. Strain and stir in {the cream+rum+vanilla}."
  tips: "Never let it boil, or it will curdle."
es:
  title: "Ponche de huevo"
  aka: [ponche navideño americano]
  temper: "Bate {el yolk} con {el sugar} hasta que la mezcla blanquee. Calienta {el milk} con {el nutmeg} hasta que humee y {milk=viértelo} poco a poco sobre la mezcla, sin dejar de batir."
  cook: "Calienta el ponche a fuego suave, removiendo, hasta que alcance {temp} y cubra el dorso de una cuchara. Cuélalo y añade {el cream+rum+vanilla}."
  tips: "No dejes que el ponche hierva, porque se cortaría."
pt:
  title: "Eggnog"
  aka: [gemada americana]
  temper: "Bata {o yolk} com {o sugar} até clarear. Aqueça {o milk+nutmeg} até soltar vapor e despeje aos poucos sobre {o yolk}, batendo sempre."
  cook: "Leve ao fogo baixo e mexa até o creme chegar a {temp} e cobrir as costas da colher. Coe e misture {o cream+rum+vanilla}."
  tips: "Não deixe ferver, ou a mistura talha."
pt-PT:
  temper: "Bata {o yolk} com {o sugar} até obter um creme esbranquiçado. Aqueça {o milk+nutmeg} até começar a fumegar e {milk=deite-o} aos poucos sobre {o yolk}, batendo sempre."
  tips: "Não deixe ferver, senão a mistura talha."
fr:
  title: "Lait de poule"
  temper: "Fouettez {le yolk+sugar} jusqu'à ce que le mélange blanchisse. Faites frémir {le milk} avec {le nutmeg}, puis {milk=versez-le} peu à peu sur ce mélange en fouettant."
  cook: "Faites chauffer le mélange à feu doux en remuant, jusqu'à ce qu'il atteigne {temp} et nappe la cuillère. Filtrez-le et ajoutez {le cream+rum+vanilla}."
  tips: "Ne laissez jamais bouillir le mélange : il tournerait."
de:
  title: "Eggnog"
  aka: [Eierpunsch]
  temper: "{Den yolk+sugar} hell aufschlagen. {Den milk+nutmeg} erhitzen und langsam einrühren."
  cook: "Bei schwacher Hitze rühren, bis die Masse {temp} erreicht und leicht bindet. Durch ein Sieb gießen und {den cream+rum+vanilla} einrühren."
  tips: "Den Eggnog nie kochen lassen, sonst gerinnt er."
it:
  title: "Eggnog"
  temper: "Montate {il yolk} con {il sugar} finché il composto è chiaro. Scaldate {il milk} con {il nutmeg} senza far bollire e versate a filo sul composto, mescolando con la frusta."
  cook: "Rimettete tutto nel pentolino e mescolate a fuoco dolce, finché la crema raggiunge {temp} e vela il cucchiaio. Filtratela e unite {il cream+rum+vanilla}."
  tips: "Non fate mai bollire la crema, altrimenti impazzisce."
