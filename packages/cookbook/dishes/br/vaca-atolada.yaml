home: [BR]
family: stew
serves: 6
prep: 20
aka: [vaca atolada]
items:
  ribs: beef-short-rib 1500 g, core, chunks
  cassava: 900 g, core, peeled-chunks
  onion: 2, chopped
  garlic: 4 clove, minor, chopped
  tomato: 2, chopped
  oil: 2 tbsp
  water: 1.5 l
  salt: 2 tsp
  parsley: 1 handful, optional, chopped
steps: { brown: 12 + 5, simmer: 2h, thicken: 35 }
en:
  title: "Vaca atolada"
  aka: [beef rib and cassava stew]
  brown: "Brown {the ribs} in {the oil} over a high heat for {time}. Add {the onion+garlic+tomato} and fry for {time2}."
  simmer: "Add {the water+salt}, cover and simmer for {time}, until almost tender. Skim off the fat."
  thicken: "Add {the cassava} and cook for {time}, until very soft and melting into the broth.[ Scatter with {the parsley}.]"
  tips: "Stir often towards the end, as the thick broth can easily stick to the pot."
es:
  title: "Vaca atolada"
  brown: "Dora {el ribs} en {el oil} {time} a fuego fuerte. Añade {el onion+garlic+tomato} y sofríe {time2}."
  simmer: "Agrega {el water+salt}, tapa y cuece {time} a fuego suave, hasta que la carne esté casi tierna. Retira la grasa de la superficie."
  thicken: "Añade {el cassava} y cuece {time}, hasta que {cassava=se deshaga/deshagan} y el caldo espese.[ Termina con {el parsley}.]"
  tips: "Remueve a menudo al final: el caldo espeso se pega."
pt:
  title: "Vaca atolada"
  aka: [costela com mandioca]
  brown: "Doure {o ribs} {no oil} em fogo alto por {time}. Junte {o onion+garlic+tomato} e refogue por {time2}."
  simmer: "Acrescente {o water+salt}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar quase macia. Retire a gordura da superfície."
  thicken: "Junte {o cassava} e cozinhe por {time}, até começar a desmanchar e engrossar o caldo.[ Finalize com {o parsley}.]"
  tips: "No final do cozimento, mexa com frequência, porque o caldo grosso pega no fundo da panela."
pt-PT:
  simmer: "Acrescente {o water+salt}, tape e deixe cozer em lume brando durante {time}, até a carne ficar quase tenra. Retire a gordura da superfície."
  thicken: "Junte {o cassava} e deixe cozer durante {time}, até começar a desfazer-se e a engrossar o caldo.[ Termine com {o parsley}.]"
  tips: "No final da cozedura, mexa com frequência, porque o caldo grosso pega ao fundo da panela."
fr:
  title: "Vaca atolada"
  brown: "Faites dorer {le ribs} {time} à feu vif dans {le oil}. Ajoutez {le onion+garlic+tomato} et faites revenir {time2}."
  simmer: "Ajoutez {le water+salt}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit presque tendre. Dégraissez."
  thicken: "Ajoutez {le cassava} et laissez cuire {time}, jusqu'à ce {cassava=qu'il commence/commencent} à se défaire et à lier le bouillon.[ Parsemez {de parsley}.]"
  tips: "Remuez souvent en fin de cuisson : une fois épaissi, le bouillon attache vite."
de:
  title: "Vaca atolada"
  brown: "{Den ribs} {im oil} {time} scharf anbraten. {Den onion+garlic+tomato} {time2} mitbraten."
  simmer: "{Den water+salt} zugeben und zugedeckt {time} schmoren, bis das Fleisch fast weich ist. Das Fett abschöpfen."
  thicken: "{Den cassava} zugeben und {time} kochen, bis {cassava=er} {cassava=zerfällt/zerfallen} und der Sud sämig wird.[ Mit {parsley} bestreuen.]"
  tips: "Gegen Ende oft rühren, der dicke Sud setzt leicht an."
it:
  title: "Vaca atolada"
  brown: "Rosolate {il ribs} {nel oil} per {time} a fuoco vivo. Unite {il onion+garlic+tomato} e soffriggete {time2}."
  simmer: "Aggiungete {il water+salt}, coprite e fate sobbollire {time}, finché la carne è quasi tenera. Sgrassate."
  thicken: "Unite {il cassava} e cuocete per {time}, finché {cassava=si sfalda/sfaldano} e il fondo si addensa.[ Completate con {il parsley}.]"
  tips: "Verso la fine mescolate spesso, perché lo stufato tende ad attaccarsi."
