home: [CH, LI, FR, DE, AT]
family: dip
classic: true
serves: 4
least: 2
prep: 15
aka: [fondue, fondue moitié-moitié, moitié-moitié]
items:
  gruyere: or comte 400 g, core, grated-coarse
  soft: raclette or fontina or emmental 400 g, core, grated-coarse
  wine: white-wine 320 ml
  starch: cornstarch 4 tsp, minor
  garlic: 1 clove, minor, halved
  kirsch: 2 tbsp, optional
  pepper: to-taste
  bread: 600 g, core, cubed
steps: { warm: 3, melt: 10, finish: 1 }
en:
  title: "Swiss cheese fondue"
  aka: [cheese fondue, Swiss fondue]
  warm: "Rub the inside of a fondue pot with {the garlic}. Stir {the starch} into {the wine}, pour the mixture into the pot and bring to a simmer."
  melt: "Add {the gruyere} and melt over a medium heat, stirring constantly. Turn the heat down to low, add {the soft}, which melts faster, and stir until smooth, without letting the fondue boil."
  finish: "Season with {pepper}[ and stir in {the kirsch}]. Keep the fondue warm over a burner at the table and dip in {the bread}, stirring right to the bottom of the pot each time."
  tips: "For a true moitié-moitié, use Vacherin Fribourgeois as the second cheese."
es:
  title: "Fondue suiza de queso"
  aka: [fondue de queso]
  warm: "Frota la olla de fondue con {el garlic}. Disuelve {el starch} en {el wine}, vierte la mezcla en la olla y caliéntala hasta que hierva suavemente."
  melt: "Añade {el gruyere} y deja que se funda a fuego medio, sin dejar de remover. Baja el fuego, agrega {el soft}, que se derrite más rápido, y remueve hasta obtener una crema lisa, sin dejar que hierva."
  finish: "Sazona con {pepper}[ y añade {el kirsch}]. Mantén la fondue caliente sobre el hornillo y moja en ella {el bread}, removiendo hasta el fondo."
  tips: "La auténtica fondue moitié-moitié lleva Vacherin Fribourgeois en lugar de {soft}."
pt:
  title: "Fondue suíço de queijo"
  aka: [fondue de queijo]
  warm: "Esfregue a panela de fondue com {o garlic}. Dissolva {o starch} {no wine}, despeje na panela e deixe levantar fervura."
  melt: "Junte {o gruyere} e derreta em fogo médio, mexendo sempre. Reduza o fogo, acrescente {o soft}, que derrete mais depressa, e mexa até obter um creme liso, sem deixar ferver."
  finish: "Tempere com {pepper}[ e junte {o kirsch}]. Mantenha a panela sobre o réchaud e mergulhe {o bread} no creme, aproveitando para mexer até o fundo."
  tips: "No verdadeiro moitié-moitié, o segundo queijo é o Vacherin Fribourgeois."
pt-PT:
  title: "Fondue de queijo suíço"
  warm: "Esfregue o tacho de fondue com {o garlic}. Dissolva {o starch} {no wine}, deite a mistura no tacho e deixe levantar fervura."
  melt: "Junte {o gruyere} e deixe derreter em lume médio, mexendo sempre. Baixe o lume, acrescente {o soft}, que derrete mais depressa, e mexa até obter um creme liso, sem deixar ferver."
  finish: "Tempere com {pepper}[ e junte {o kirsch}]. Mantenha o tacho sobre a lamparina e mergulhe {o bread} no creme, aproveitando para mexer até ao fundo."
fr:
  title: "Fondue au fromage"
  aka: [fondue suisse, fondue fribourgeoise, fondue savoyarde]
  warm: "Frottez le caquelon avec {le garlic}. Délayez {le starch} dans {le wine}, versez ce mélange dans le caquelon et portez à frémissement."
  melt: "Ajoutez {le gruyere} et faites fondre à feu moyen sans cesser de remuer. Baissez le feu, ajoutez {le soft}, qui fond plus vite, et remuez jusqu'à ce que la fondue soit lisse, sans faire bouillir."
  finish: "Relevez {de pepper}[ et ajoutez {le kirsch}]. Posez le caquelon sur le réchaud et trempez-y {le bread} en remuant jusqu'au fond."
  tips: "Pour une vraie moitié-moitié, prenez du vacherin fribourgeois comme second fromage."
de:
  title: "Käsefondue"
  aka: [Chäsfondue, Schweizer Käsefondue]
  warm: "Das Caquelon mit {dem garlic} ausreiben. {Den starch} {im wine} anrühren, hineingießen und aufkochen."
  melt: "{Den gruyere} bei mittlerer Hitze unter ständigem Rühren darin schmelzen. Die Hitze reduzieren, {den soft} zugeben und glatt rühren. Das Fondue darf jetzt nicht mehr kochen."
  finish: "Mit {pepper}[ und {dem kirsch}] würzen. Das Caquelon auf das Rechaud stellen, {den bread} eintauchen und dabei bis zum Boden rühren."
  tips: "Für ein echtes Moitié-moitié als zweite Käsesorte Freiburger Vacherin nehmen."
it:
  title: "Fondue svizzera al formaggio"
  aka: [fonduta svizzera, fondue di formaggio]
  warm: "Strofinate il caquelon con {il garlic}. Stemperate {il starch} {nel wine}, versate nel caquelon e portate a leggero bollore."
  melt: "Unite {il gruyere} e fate fondere a fuoco medio, mescolando sempre. Abbassate la fiamma, aggiungete {il soft}, che fonde prima, e mescolate finché la crema è liscia, senza far bollire."
  finish: "Insaporite con {il pepper}[ e {il kirsch}]. Tenete la fondue in caldo sul fornelletto e intingetevi {il bread}, mescolando ogni volta fino al fondo del caquelon."
  tips: "Per la vera moitié-moitié, il secondo formaggio è il Vacherin friburghese."
