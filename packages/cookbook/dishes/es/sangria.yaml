home: [ES, PT, FR, AR]
family: drink
serves: 6
prep: 8
aka: [sangría]
items:
  wine: red-wine 750 ml, core
  orange: 3, core
  lemon: 1, sliced
  peach: or apple 2, diced
  sugar: 50 g
  brandy: 50 ml, optional
  stick: cinnamon-stick 1, optional
  soda: lemon-soda or sparkling-water 300 ml, optional, cold
  ice: 200 g, minor
steps: { dissolve: 4, mix: 2, chill: 2h, pour: 1 }
en:
  title: Sangria
  dissolve: "Slice a third of {the orange}. Squeeze the rest into a jug and dissolve {the sugar} in the juice."
  mix: "Add the slices with {the wine+lemon+peach+brandy+stick}."
  pour: "Stir in {the soda+ice} just before serving."
  tips: "A young, fruity wine works better than an oaked one."
es:
  title: Sangría
  dissolve: "Corta en rodajas un tercio {del orange}. Exprime el resto en una jarra y disuelve {el sugar} en el zumo."
  mix: "Añade las rodajas con {el wine+lemon+peach+brandy+stick}."
  pour: "Incorpora {el soda+ice} justo antes de servir."
  tips: "Elige un tinto joven y afrutado antes que uno con crianza en barrica."
pt:
  title: Sangria
  dissolve: "Fatie um terço {do orange}. Esprema o restante em uma jarra e dissolva {o sugar} no suco."
  mix: "Junte à jarra as fatias de {orange.sg}, {o wine+lemon+peach+brandy+stick}."
  pour: "Acrescente {o soda+ice} na hora de servir."
  tips: "Um tinto jovem e frutado funciona melhor que um amadeirado."
pt-PT:
  dissolve: "Corte um terço {do orange} às rodelas. Esprema o resto para um jarro e dissolva {o sugar} no sumo."
  mix: "Junte ao jarro as rodelas de {orange.sg}, {o wine+lemon+peach+brandy+stick}."
  tips: "Um tinto jovem e frutado resulta melhor do que um com estágio em madeira."
fr:
  title: Sangria
  dissolve: "Coupez un tiers {du orange} en tranches et pressez le reste. Versez le jus dans un pichet et faites-y dissoudre {le sugar}."
  mix: "Ajoutez les tranches {de orange.sg}, puis {le wine+lemon+peach+brandy+stick}."
  pour: "Ajoutez {le soda+ice} au moment de servir."
  tips: "Préférez un rouge jeune et fruité à un rouge boisé."
de:
  title: Sangria
  dissolve: "Ein Drittel {vom orange} in Scheiben schneiden und den Rest auspressen. Den Saft in einen Krug gießen und {den sugar} darin auflösen."
  mix: "Die {orange~scheiben} sowie {den wine+lemon+peach+brandy+stick} zugeben."
  pour: "Erst zum Servieren {den soda+ice} unterrühren."
  tips: "Ein junger, fruchtiger Wein passt besser als einer aus dem Holzfass."
it:
  title: Sangria
  dissolve: "Affettate un terzo {del orange}. Spremete il resto in una caraffa e scioglietevi {il sugar}."
  mix: "Aggiungete nella caraffa le fette di {orange.sg}, {il wine+lemon+peach+brandy+stick}."
  pour: "Aggiungete {il soda+ice} al momento di servire."
  tips: "Meglio un rosso giovane e fruttato che uno barricato."
