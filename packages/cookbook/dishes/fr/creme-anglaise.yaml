home: [FR, BE, GB, IT]
family: custard
component: true
serves: 4
least: 2
prep: 2
aka: [crème anglaise]
items:
  milk: 500 ml, core
  yolk: egg-yolk 5, core
  sugar: 70 g
  vanilla: vanilla-paste or vanilla 2 tsp, minor
steps: { warm: 5, whisk: "2, during", cook: 7, cool: 15 }
en:
  title: Crème anglaise
  aka: [pouring custard, vanilla sauce]
  warm: "Bring {the milk+vanilla} just to a simmer."
  whisk: "Whisk {the yolk} with {the sugar} until pale."
  cook: "Stir in the hot liquid, then pour everything back into the pan. Stir over a low heat, without letting it boil, until a finger drawn across the back of the spoon leaves a clear line."
  cool: "Strain at once into a bowl set in iced water and stir now and then until cool."
  tips: "If the sauce turns grainy, blitz it straight away to make it smooth again."
es:
  title: Crema inglesa
  aka: [salsa de vainilla]
  warm: "Calienta {el milk} con {el vanilla} hasta que empiece a hervir."
  whisk: "Bate {el yolk} con {el sugar} hasta que la mezcla blanquee."
  cook: "Añade poco a poco {el milk} caliente y cocina a fuego suave, removiendo y sin dejar que hierva, hasta que la crema cubra la cuchara y al pasar el dedo quede un surco."
  cool: "Cuela enseguida la crema en un bol colocado sobre agua helada y remueve de vez en cuando hasta que se enfríe."
  tips: "Si se corta un poco, tritúrala de inmediato."
pt:
  title: Creme inglês
  aka: [molho de baunilha]
  warm: "Aqueça {o milk+vanilla} até começar a ferver."
  whisk: "Bata {o yolk} com {o sugar} até clarear."
  cook: "Junte {o milk} quente e mexa em fogo baixo, sem deixar ferver, até o creme cobrir as costas da colher: ao passar o dedo, deve ficar um risco."
  cool: "Coe logo o creme para uma tigela apoiada em um recipiente com água gelada e mexa de vez em quando, até esfriar."
  tips: "Se o creme começar a talhar, bata-o imediatamente no liquidificador."
pt-PT:
  whisk: "Bata {o yolk} com {o sugar} até obter um creme esbranquiçado."
fr:
  title: Crème anglaise
  warm: "Portez {le milk+vanilla} à frémissement."
  whisk: "Blanchissez {le yolk} avec {le sugar} au fouet."
  cook: "Versez peu à peu le liquide chaud sur ce mélange, remettez le tout dans la casserole et remuez à feu doux, sans faire bouillir, jusqu'à ce que le doigt laisse une trace nette sur la spatule."
  cool: "Filtrez aussitôt dans un bol posé sur de l'eau glacée et laissez refroidir en remuant de temps en temps."
  tips: "Si des grumeaux se forment, mixez tout de suite la préparation."
de:
  title: Crème anglaise
  aka: [englische Creme, echte Vanillesauce]
  warm: "{Den milk+vanilla} bis kurz vor den Siedepunkt erhitzen."
  whisk: "{Den yolk} mit {dem sugar} hell aufschlagen."
  cook: "Die heiße Flüssigkeit einrühren und alles bei kleiner Hitze unter Rühren eindicken, aber nicht kochen lassen. Die Creme ist fertig, wenn ein Finger auf dem Löffelrücken eine Spur hinterlässt."
  cool: "Die Creme sofort durch ein Sieb in eine Schüssel gießen, diese in Eiswasser stellen und die Creme kalt rühren."
  tips: "Wird die Creme grießig, sofort kurz pürieren."
it:
  title: Crema inglese
  aka: [salsa alla vaniglia]
  warm: "Portate {il milk+vanilla} a sfiorare il bollore."
  whisk: "Sbattete {il yolk} con {il sugar} finché il composto schiarisce."
  cook: "Unite {il milk} {milk=caldo} e cuocete a fuoco basso, mescolando e senza far bollire, finché la crema vela il cucchiaio: passandoci un dito deve restare una traccia netta."
  cool: "Filtrate subito in una ciotola immersa in acqua ghiacciata e fate raffreddare mescolando ogni tanto."
  tips: "Se la crema si straccia, frullatela immediatamente."
