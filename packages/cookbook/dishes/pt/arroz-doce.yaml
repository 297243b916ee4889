home: [PT, BR]
family: pudding
classic: true
serves: 6
prep: 3
aka: [arroz doce, arroz-doce]
items:
  rice: short-grain-rice or risotto-rice or rice 180 g, core, keep
  water: 400 ml
  milk: 1 l, core, hot
  sugar: 150 g
  lemon: 1, minor
  stick: cinnamon-stick 1, optional
  yolk: egg-yolk 3, optional
  cinnamon: 1 tsp, minor
  salt: 1 pinch
steps: { open: 8, simmer: 25, sweeten: 5, cool: 30 }
en:
  title: Arroz doce
  aka: [Portuguese rice pudding, Brazilian rice pudding]
  open: "Pare a few strips of peel from {the lemon}. Simmer them with {the rice+water+salt+stick} for {time}, until almost all the liquid has been absorbed."
  simmer: "Add {the milk} a ladleful at a time and cook over a low heat for {time}, stirring often, until soft and creamy."
  sweeten: "Stir in {the sugar}, cook for {time} and remove the aromatics.[ Beat {the yolk} with a spoonful of the pudding, stir in and thicken for a minute without boiling.]"
  cool: "Pour into shallow dishes while still runny and cool for {time}. Draw a pattern on top with pinches of {the cinnamon}."
  tips: "Sweeten only once the grains are soft."
es:
  title: Arroz doce portugués
  aka: [arroz con leche portugués]
  open: "Corta dos tiras de piel {del lemon} y ponlas en una olla con {el rice+water+salt+stick}. Cuece {time}, hasta que casi no quede líquido."
  simmer: "Añade {el milk} poco a poco y cuece {time} a fuego suave, removiendo a menudo, hasta que el arroz esté cremoso."
  sweeten: "Agrega {el sugar}, cuece {time} y retira la piel {del lemon}[ y {el stick}].[ Bate {el yolk} con una cucharada del arroz, vierte esta mezcla en la olla y deja que espese un minuto, sin que hierva.]"
  cool: "Reparte el arroz en platos antes de que se espese y déjalo enfriar {time}. Decóralo haciendo dibujos con {el cinnamon}."
  tips: "No añadas {el sugar} hasta que el arroz esté tierno."
pt:
  title: Arroz-doce
  aka: [arroz doce cremoso, arroz doce à portuguesa]
  open: "Corte duas tiras de casca {do lemon}. Ferva-as com {o rice+water+salt+stick} por {time}, até quase secar."
  simmer: "Junte {o milk} aos poucos e cozinhe em fogo baixo por {time}, mexendo com frequência, até ficar cremoso."
  sweeten: "Adicione {o sugar}, cozinhe por {time} e retire as cascas[ e {o stick}].[ Bata {o yolk} com uma colherada do doce, junte à panela e deixe engrossar por um minuto, sem ferver.]"
  cool: "Distribua o doce, ainda bem mole, em pratinhos e deixe repousar por {time}. Faça desenhos por cima com {o cinnamon}."
  tips: "Só adoce quando o arroz já estiver macio."
pt-PT:
  sweeten: "Adicione {o sugar}, deixe cozer durante {time} e retire as cascas[ e {o stick}].[ Bata {o yolk} com uma colherada do doce, deite a mistura no tacho e deixe engrossar durante um minuto, sem ferver.]"
  cool: "Distribua o arroz-doce, ainda bem cremoso, por pratinhos e deixe repousar durante {time}. Faça desenhos por cima com {o cinnamon}."
fr:
  title: Riz au lait portugais
  open: "Prélevez deux rubans de zeste {du lemon}. Faites-les frémir {time} avec {le rice+water+salt+stick}, jusqu'à évaporation presque complète."
  simmer: "Versez {le milk} louche par louche et laissez cuire {time} à feu doux, en remuant souvent, jusqu'à obtenir une consistance crémeuse."
  sweeten: "Ajoutez {le sugar}, laissez cuire {time} et ôtez les aromates.[ Battez {le yolk} avec une cuillerée de la préparation, versez ce mélange dans la casserole et laissez épaissir une minute sans faire bouillir.]"
  cool: "Versez la préparation encore coulante dans des assiettes et laissez refroidir {time}. Dessinez un motif avec {le cinnamon}."
  tips: "Ne sucrez que lorsque les grains sont tendres."
de:
  title: Portugiesischer Milchreis
  open: "{Den lemon} waschen und zwei Streifen Schale abschneiden. Die Schale mit {dem rice+water+salt+stick} {time} köcheln lassen, bis die Flüssigkeit fast aufgesogen ist."
  simmer: "{Den milk} kellenweise zugeben und {den rice} bei kleiner Hitze {time} unter häufigem Rühren cremig kochen."
  sweeten: "{Den sugar} einrühren, {time} weiterkochen und die Gewürze entfernen.[ {Den yolk} mit einem Löffel Milchreis verquirlen und einrühren. Eine Minute andicken lassen, aber nicht mehr kochen.]"
  cool: "Den Milchreis noch flüssig in flache Schalen füllen und {time} abkühlen lassen. Mit {dem cinnamon} ein Muster daraufstreuen."
  tips: "Erst süßen, wenn die Körner weich sind."
it:
  title: Riso al latte portoghese
  open: "Prelevate due strisce di scorza {dal lemon}. Fatele sobbollire con {il rice+water+salt+stick} per {time}, finché il liquido è quasi assorbito."
  simmer: "Unite {il milk} un mestolo alla volta e cuocete {time} a fuoco basso, mescolando spesso, finché il tutto è cremoso."
  sweeten: "Aggiungete {il sugar}, cuocete per {time} e togliete gli aromi.[ Sbattete {il yolk} con un cucchiaio di riso al latte, {yolk=versatelo} in pentola e fate addensare per un minuto senza far bollire.]"
  cool: "Versate il dolce ancora fluido nei piattini e fate raffreddare {time}. Disegnate un motivo con {il cinnamon}."
  tips: "Zuccherate solo quando i chicchi sono teneri."
