family: noodles
home: [CN, TH, JP, US, GB, AU, PE, BR, DE]
serves: 4
prep: 2
needs: [noodle, protein, veg, eggs]
apart:
  - [fiery, fiery]
  - [ginger, ground-ginger]
  - [nutty, nutty]
  - [fresh, fresh]
  - [salty, salty]
  - [salty, gochujang]
  - [leafy, leafy]
  - [coleslaw-mix, cabbage]
  - [coleslaw-mix, red-cabbage]
  - [coleslaw-mix, brussels-sprout]
  - [cabbage, red-cabbage]
  - [cabbage, brussels-sprout]
  - [mirin, rice-wine]
  - [rice-vinegar, lime-juice]
  - [sweet, mirin]
  - [sweet, sweet-chilli-sauce]
  - [sweet, hoisin-sauce]
  - [sweet, teriyaki-sauce]
  - [mixed-vegetables, veg]
  - [mixed-vegetables, more]
palettes: [chinese, japanese, korean, thai]
fewest: 3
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
  steam: hard + 2, if hard
  fry: firm, if firm
  last: quick, if quick
  wilt: leafy, if leafy
  scramble: 2, if eggs
  toss: 3
en:
  title: "Stir-fried {strands}[ with {protein+veg}// with {eggs.sg}]"
  sear: "Heat half of {the oil} in a wok or frying pan until very hot. Fry {the protein} for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate and add the rest of {the oil} to the pan."
  steam: "[{!raw+seared+sea}Heat {the oil} in a wok or frying pan until very hot. ]Stir-fry {the hard} for a couple of minutes. Add a good splash of water, cover and steam for {time}, until almost tender, then uncover and let the water cook off.[{?firm} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  fry: "[{!raw+seared+sea+hard}Heat {the oil} in a wok or frying pan until very hot. ]Add {the firm} and stir-fry over a high heat for {time}, until just tender. Add a splash of water if anything catches.[ Return {the hard} to the pan.]"
  last: "[{!raw+seared+sea+hard+firm}Heat {the oil} in a wok or frying pan until very hot. ]Add {the quick} and stir-fry for {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Heat {the oil} in a wok or frying pan until very hot. ]Add {the leafy} a handful at a time and stir until wilted and tender, about {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Heat {the oil} in a wok or frying pan until very hot. //{?hard+firm+quick+leafy}Push everything to one side. ]Pour in {the eggs} and stir until just set."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Heat {the oil} in a wok or frying pan until very hot. ]][Add {the aromatic} and stir for a minute. ]Tip in {the strands+protein}, followed by {the soy+sauce+sweet}. Toss over a high heat with a splash of water for {time}, until hot and evenly coated.[ Scatter with {the herb}.]"
  tips: "After draining, toss {the strands} with a few drops of oil to prevent sticking."
  serve: "Straight away, in warm bowls."
es:
  title: "{strands} al wok[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs.sg}]"
  sear: "Calienta muy bien la mitad {del oil} en un wok o una sartén. Saltea {el protein} {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato y añade a la sartén el resto {del oil}."
  steam: "[{!raw+seared+sea}Calienta muy bien {el oil} en un wok o una sartén. ]Saltea {el hard} un par de minutos. Añade un buen chorro de agua, tapa y cocina {time}, hasta que {hard=esté} casi en su punto. Destapa y deja que se evapore el agua.[{?firm} Reserva en un plato y añade un poco más de {oil} si hace falta.]"
  fry: "[{!raw+seared+sea+hard}Calienta muy bien {el oil} en un wok o una sartén. ]Añade {el firm} y saltea {time} a fuego fuerte, hasta que {firm=esté} en su punto. Si se pega, añade un chorrito de agua.[ Incorpora de nuevo {el hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Calienta muy bien {el oil} en un wok o una sartén. ]Añade {el quick} y cocina {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Calienta muy bien {el oil} en un wok o una sartén. ]Agrega {el leafy} a puñados y remueve hasta que {leafy=esté tierno}, unos {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Calienta muy bien {el oil} en un wok o una sartén. //{?hard+firm+quick+leafy}Haz un hueco en el centro. ]Vierte {el eggs} y remueve hasta que {eggs=cuaje/cuajen}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Calienta muy bien {el oil} en un wok o una sartén. ]][Añade {el aromatic} y remueve un minuto. ]Agrega {el strands+protein} y después {el soy+sauce+sweet} con un chorrito de agua. Saltea {time} a fuego fuerte, hasta que todo esté caliente y bien impregnado.[ Termina con {el herb}.]"
  tips: "Tras escurrir, mezcla {el strands} con unas gotas de aceite para que no {strands=se pegue/peguen}."
  serve: "Al momento, en platos calientes."
pt:
  title: "{strands} {strands=salteado}[ com {protein+veg.sg}// com {eggs.sg}]"
  sear: "Aqueça bem metade {do oil} em um wok ou frigideira. Frite {o protein} por {time}, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato e coloque na frigideira o restante {do oil}."
  steam: "[{!raw+seared+sea}Aqueça bem {o oil} em um wok ou frigideira. ]Salteie {o hard} por uns dois minutos. Junte um pouco de água, tampe e cozinhe por {time}, até {hard=ficar} quase no ponto. Depois deixe a água secar sem a tampa.[{?firm} Reserve em um prato e junte mais um pouco de {oil}, se precisar.]"
  fry: "[{!raw+seared+sea+hard}Aqueça bem {o oil} em um wok ou frigideira. ]Junte {o firm} e salteie por {time} em fogo alto, até {firm=ficar} no ponto. Se pegar no fundo, junte um pouco de água.[ Junte de novo {o hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Aqueça bem {o oil} em um wok ou frigideira. ]Acrescente {o quick} e cozinhe por {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Aqueça bem {o oil} em um wok ou frigideira. ]Adicione {o leafy} aos punhados e mexa até murchar e {leafy=ficar macio}, cerca de {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} em um wok ou frigideira. //{?hard+firm+quick+leafy}Abra espaço no centro. ]Junte {o eggs} e mexa até firmar."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Aqueça bem {o oil} em um wok ou frigideira. ]][Junte {o aromatic} e mexa por um minuto. ]Acrescente {o strands+protein} e depois {o soy+sauce+sweet} com um pouco de água. Salteie por {time} em fogo alto, até o molho envolver tudo.[ Finalize com {o herb}.]"
  tips: "Depois de escorrer, misture {o strands} com um fio de óleo para não grudar."
  serve: "Na hora, em pratos aquecidos."
fr:
  title: "{strands} {strands=sauté}[ {au protein+veg}// {au eggs}]"
  sear: "Faites chauffer la moitié {du oil} à feu vif dans un wok ou une poêle. Faites-y revenir {le protein} {time}, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette et ajoutez le reste {du oil} dans la poêle."
  steam: "[{!raw+seared+sea}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Faites sauter {le hard} deux minutes. Ajoutez un bon filet d'eau, couvrez et laissez cuire {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}. Découvrez et laissez l'eau s'évaporer.[{?firm} Réservez sur une assiette et ajoutez un peu {de oil} si nécessaire.]"
  fry: "[{!raw+seared+sea+hard}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le firm} et faites sauter {time} à feu vif, jusqu'à ce {firm=qu'il soit} juste {firm=tendre}. Ajoutez un filet d'eau si cela attache.[ Remettez {le hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le quick} et laissez cuire {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]Ajoutez {le leafy} par poignées et remuez jusqu'à ce {leafy=qu'il soit tendre}, environ {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. //{?hard+firm+quick+leafy}Dégagez le centre. ]Versez {le eggs} et remuez jusqu'à ce {eggs=qu'il soit} juste {eggs=cuit}."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Faites chauffer {le oil} à feu vif dans un wok ou une poêle. ]][Ajoutez {le aromatic} et remuez une minute. ]Versez {le strands+protein}, puis {le soy+sauce+sweet} et un filet d'eau. Faites sauter {time} à feu vif, pour que tout soit chaud et bien enrobé.[ Parsemez {de herb}.]"
  tips: "Après égouttage, mélangez {le strands} avec un filet d'huile pour que rien ne colle."
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "{strands} aus dem Wok[ mit {protein+veg}// mit {eggs.sg}]"
  sear: "Die Hälfte {vom oil} im Wok oder in einer Pfanne stark erhitzen. {Den protein} darin {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen und den Rest {vom oil} in die Pfanne geben."
  steam: "[{!raw+seared+sea}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den hard} unter Rühren kurz anbraten. Einen guten Schuss Wasser zugeben und zugedeckt {time} knapp gar dünsten. Dann das Wasser offen verdampfen lassen.[{?firm} Herausnehmen und bei Bedarf noch etwas {oil} zugeben.]"
  fry: "[{!raw+seared+sea+hard}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den firm} zugeben und bei starker Hitze {time} unter Rühren gerade gar braten. Setzt etwas an, einen Schuss Wasser zugeben.[ {Den hard} wieder zugeben.]"
  last: "[{!raw+seared+sea+hard+firm}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den quick} zugeben und {time} garen."
  wilt: "[{!raw+seared+sea+hard+firm+quick}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]{Den leafy} portionsweise zugeben und unter Rühren zusammenfallen lassen, etwa {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}{Den oil} im Wok oder in einer Pfanne stark erhitzen. //{?hard+firm+quick+leafy}In der Mitte Platz schaffen. ]{Den eggs} hineingeben und unter Rühren stocken lassen."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}{Den oil} im Wok oder in einer Pfanne stark erhitzen. ]][{Den aromatic} zugeben und eine Minute rühren. ]{Den strands+protein} untermischen, dann {den soy+sauce+sweet} und einen Schuss Wasser. Bei starker Hitze {time} schwenken, bis alles heiß und gut überzogen ist.[ Mit {herb} bestreuen.]"
  tips: "{Den strands} nach dem Abgießen mit ein paar Tropfen Öl mischen, dann klebt nichts zusammen."
  serve: "Sofort in vorgewärmten Tellern servieren."
it:
  title: "{strands} {strands=saltato}[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}// con {eggs}]"
  sear: "Scaldate bene metà {del oil} in un wok o in una padella. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto e mettete in padella il resto {del oil}."
  steam: "[{!raw+seared+sea}Scaldate bene {il oil} in un wok o in una padella. ]Saltate {il hard} per un paio di minuti. Unite un po' d'acqua, coprite e cuocete per {time}, finché {hard=è} quasi {hard=tenero}. Scoprite e fate evaporare l'acqua.[{?firm} Tenete da parte in un piatto e, se serve, aggiungete un po' di {oil}.]"
  fry: "[{!raw+seared+sea+hard}Scaldate bene {il oil} in un wok o in una padella. ]Unite {il firm} e saltate per {time} a fuoco alto, senza cuocere troppo. Se attacca, unite un goccio d'acqua.[ Unite di nuovo {il hard}.]"
  last: "[{!raw+seared+sea+hard+firm}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il quick} e cuocete per {time}."
  wilt: "[{!raw+seared+sea+hard+firm+quick}Scaldate bene {il oil} in un wok o in una padella. ]Aggiungete {il leafy} una manciata alla volta e mescolate finché {leafy=è tenero}, circa {time}."
  scramble: "[{!raw+seared+sea+hard+firm+quick+leafy}Scaldate bene {il oil} in un wok o in una padella. //{?hard+firm+quick+leafy}Fate spazio al centro. ]Versate {il eggs} e mescolate fino a far rapprendere."
  toss: "[{!eggs}[{!raw+seared+sea+hard+firm+quick+leafy}Scaldate bene {il oil} in un wok o in una padella. ]][Unite {il aromatic} e mescolate per un minuto. ]Aggiungete {il strands+protein}, poi {il soy+sauce+sweet} e un goccio d'acqua. Saltate per {time} a fuoco alto, finché tutto è caldo e ben condito.[ Completate con {il herb}.]"
  tips: "Dopo aver scolato, condite {il strands} con un filo d'olio perché non {strands=si attacchi/attacchino}."
  serve: "Subito, in piatti caldi."
pt-PT:
  title: "{strands} {strands=salteado}[ com {veg} e {protein.sg}// com {protein.sg}// com {veg}// com {eggs.sg}]"
