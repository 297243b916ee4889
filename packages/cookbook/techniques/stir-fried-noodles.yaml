family: noodles
home: [CN, TH, JP, US, GB, AU, PE, BR, DE]
serves: 4
prep: 2
needs: [noodle, protein, veg, eggs]
palettes: [chinese, japanese, korean, thai]
items:
  oil: 3 tbsp, minor
  soy: soy-sauce or tamari or teriyaki-sauce or oyster-sauce 4 tbsp
slots:
  strands:
    pick: 1
    role: core
    from:
      egg-noodles: 300 g, as noodle
      rice-noodles: 300 g, as noodle
      ramen-noodles: 300 g, as noodle
      instant-noodles: 300 g, as noodle
      soba-noodles: 300 g, as noodle
      udon-noodles: 600 g, as noodle
      glass-noodles: 250 g, as noodle
      spaghetti: 320 g
  protein:
    pick: 0-1
    use: [stir-fry-protein]
  veg:
    pick: 0-2
    usually: 2
    use: [stir-fry-veg]
  more:
    pick: 0-1
    use: [stir-fry-extra]
  eggs:
    pick: 0-1
    from:
      egg: 3, beaten
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 3 min, as firm
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [stir-fry-aromatics]
  sauce:
    pick: 0-2
    seasoning: true
    use: [stir-fry-sauces]
  herb:
    pick: 0-2
    role: minor
    usually: 1
    use: [stir-fry-garnish]
  sweet:
    pick: 0-1
    role: minor
    usually: 1
    from: { sugar: 2 tsp, honey: 2 tsp, brown-sugar: 2 tsp }
steps:
  boil-noodles: 10, of strands
  sear: protein, if raw seared sea
  fry: firm, if firm
  last: quick, if quick
  scramble: 2, if eggs
  toss: 3
en:
  title: "Stir-fried {strands}[ with {protein+veg}// with {eggs.sg}]"
  sear: "Heat {the oil} in a wok or large frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  fry: "[{!raw+seared+sea}Heat {the oil} in a wok or large frying pan until very hot. ]Stir-fry {the firm} over a high heat for {time}, until just tender. Add a splash of water if anything catches."
  last: "[{!raw+seared+sea+firm}Heat {the oil} in a wok or large frying pan until very hot. ]Add {the quick} and cook for {time}."
  scramble: "[{!raw+seared+sea+firm+quick}Heat {the oil} in a wok or large frying pan until very hot. //{?firm+quick}Push everything to one side. ]Pour in {the eggs} and stir until just set."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}Heat {the oil} in a wok or large frying pan until very hot. ]][Add {the aromatic} and stir for a minute. ]Tip in {the strands+protein}, then {the soy+sauce+sweet} and a splash of water. Toss over a high heat for {time}, until hot and evenly coated.[ Scatter with {the herb}.]"
  tips: ["{!aromatic}For more flavour, fry a little {garlic+ginger} in the pan for the last minute.", "After draining, toss {the strands} with a few drops of oil to prevent sticking."]
  serve: "Straight away, in warm bowls."
es:
  title: "{strands} al wok[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs.sg}]"
  sear: "Calienta muy bien {el oil} en un wok o una sartén grande. Saltea {el protein} {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  fry: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén grande. ]Saltea {el firm} {time} a fuego fuerte, hasta que {firm=esté} en su punto. Si se pega, añade un chorrito de agua."
  last: "[{!raw+seared+sea+firm}Calienta muy bien {el oil} en un wok o una sartén grande. ]Añade {el quick} y cocina {time}."
  scramble: "[{!raw+seared+sea+firm+quick}Calienta muy bien {el oil} en un wok o una sartén grande. //{?firm+quick}Haz un hueco en el centro. ]Vierte {el eggs} y remueve hasta que {eggs=cuaje/cuajen}."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}Calienta muy bien {el oil} en un wok o una sartén grande. ]][Añade {el aromatic} y remueve un minuto. ]Agrega {el strands+protein} y después {el soy+sauce+sweet} con un chorrito de agua. Saltea {time} a fuego fuerte, hasta que todo esté caliente y bien impregnado.[ Termina con {el herb}.]"
  tips: ["{!aromatic}Para darle más sabor, saltea un poco de {garlic+ginger} en el último minuto.", "Tras escurrir, mezcla {el strands} con unas gotas de aceite para que no {strands=se pegue/peguen}."]
  serve: "Al momento, en platos calientes."
pt:
  title: "{strands} {strands=salteado}[ com {protein+veg.sg}// com {eggs.sg}]"
  sear: "Aqueça bem {o oil} em um wok ou frigideira grande. Frite {o protein} por {time}, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  fry: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira grande. ]Salteie {o firm} por {time} em fogo alto, até {firm=ficar} no ponto. Se pegar no fundo, junte um pouco de água."
  last: "[{!raw+seared+sea+firm}Aqueça bem {o oil} em um wok ou frigideira grande. ]Acrescente {o quick} e cozinhe por {time}."
  scramble: "[{!raw+seared+sea+firm+quick}Aqueça bem {o oil} em um wok ou frigideira grande. //{?firm+quick}Abra espaço no centro. ]Junte {o eggs} e mexa até firmar."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}Aqueça bem {o oil} em um wok ou frigideira grande. ]][Junte {o aromatic} e mexa por um minuto. ]Acrescente {o strands+protein} e depois {o soy+sauce+sweet} com um pouco de água. Salteie por {time} em fogo alto, até o molho envolver tudo.[ Finalize com {o herb}.]"
  tips: ["{!aromatic}Para dar mais sabor, junte um pouco de {garlic+ginger} no último minuto.", "Depois de escorrer, misture {o strands} com um fio de óleo para não grudar."]
  serve: "Na hora, em pratos aquecidos."
fr:
  title: "{strands} {strands=sauté}[ {au protein+veg}// {au eggs}]"
  sear: "Faites chauffer {le oil} à feu vif dans un wok ou une grande poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  fry: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une grande poêle. ]Faites sauter {le firm} {time} à feu vif, jusqu'à ce {firm=qu'il soit} juste {firm=tendre}. Ajoutez un filet d'eau si cela attache."
  last: "[{!raw+seared+sea+firm}Faites chauffer {le oil} à feu vif dans un wok ou une grande poêle. ]Ajoutez {le quick} et laissez cuire {time}."
  scramble: "[{!raw+seared+sea+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une grande poêle. //{?firm+quick}Dégagez le centre. ]Versez {le eggs} et remuez jusqu'à ce {eggs=qu'il soit} juste {eggs=cuit}."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une grande poêle. ]][Ajoutez {le aromatic} et remuez une minute. ]Versez {le strands+protein}, puis {le soy+sauce+sweet} et un filet d'eau. Faites sauter {time} à feu vif, pour que tout soit chaud et bien enrobé.[ Parsemez {de herb}.]"
  tips: ["{!aromatic}Pour plus de goût, ajoutez un peu {de garlic+ginger} à la dernière minute de cuisson.", "Après égouttage, mélangez {le strands} avec un filet d'huile pour que rien ne colle."]
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "{strands} aus dem Wok[ mit {protein+veg}// mit {eggs.sg}]"
  sear: "{Den oil} im Wok oder in einer großen Pfanne stark erhitzen. {Den protein} darin {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  fry: "[{!raw+seared+sea}{Den oil} im Wok oder in einer großen Pfanne stark erhitzen. ]{Den firm} bei starker Hitze {time} unter Rühren gerade gar braten. Setzt etwas an, einen Schuss Wasser zugeben."
  last: "[{!raw+seared+sea+firm}{Den oil} im Wok oder in einer großen Pfanne stark erhitzen. ]{Den quick} zugeben und {time} garen."
  scramble: "[{!raw+seared+sea+firm+quick}{Den oil} im Wok oder in einer großen Pfanne stark erhitzen. //{?firm+quick}In der Mitte Platz schaffen. ]{Den eggs} hineingeben und unter Rühren stocken lassen."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}{Den oil} im Wok oder in einer großen Pfanne stark erhitzen. ]][{Den aromatic} zugeben und eine Minute rühren. ]{Den strands+protein} untermischen, dann {den soy+sauce+sweet} und einen Schuss Wasser. Bei starker Hitze {time} schwenken, bis alles heiß und gut überzogen ist.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic}Würziger wird es mit etwas {garlic+ginger}: in der letzten Minute mitbraten.", "{Den strands} nach dem Abgießen mit ein paar Tropfen Öl mischen, dann klebt nichts zusammen."]
  serve: "Sofort in vorgewärmten Tellern servieren."
it:
  title: "{strands} {strands=saltato}[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs}]"
  sear: "Scaldate bene {il oil} in un wok o in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  fry: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella ampia. ]Saltate {il firm} per {time} a fuoco alto, senza cuocere troppo. Se attacca, unite un goccio d'acqua."
  last: "[{!raw+seared+sea+firm}Scaldate bene {il oil} in un wok o in una padella ampia. ]Aggiungete {il quick} e cuocete per {time}."
  scramble: "[{!raw+seared+sea+firm+quick}Scaldate bene {il oil} in un wok o in una padella ampia. //{?firm+quick}Fate spazio al centro. ]Versate {il eggs} e mescolate fino a far rapprendere."
  toss: "[{!eggs}[{!raw+seared+sea+firm+quick}Scaldate bene {il oil} in un wok o in una padella ampia. ]][Unite {il aromatic} e mescolate per un minuto. ]Aggiungete {il strands+protein}, poi {il soy+sauce+sweet} e un goccio d'acqua. Saltate per {time} a fuoco alto, finché tutto è caldo e ben condito.[ Completate con {il herb}.]"
  tips: ["{!aromatic}Per dare più sapore, unite un po' di {garlic+ginger} nell'ultimo minuto di cottura.", "Dopo aver scolato, condite {il strands} con un filo d'olio perché non {strands=si attacchi/attacchino}."]
  serve: "Subito, in piatti caldi."
pt-PT:
  title: "{strands} {strands=salteado}[ com {veg} e {protein.sg}// com {protein.sg}// com {veg}// com {eggs.sg}]"
