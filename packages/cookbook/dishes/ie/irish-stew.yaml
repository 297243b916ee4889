home: [IE, GB]
family: stew
classic: true
serves: 4
prep: 15
aka: [Irish stew]
items:
  lamb: lamb-neck or lamb-shoulder 700 g, core, chunks
  potato: 800 g, core, peeled-chunks
  onion: 2, sliced-thick
  carrot: 3, chunks
  thyme: 3 sprig, optional
  stock: 800 ml, minor
  parsley: 2 tbsp, optional, chopped
  oil: 1 tbsp
  salt: to-taste
steps: { brown: 8, simmer: 60, finish: 45 }
en:
  title: Irish stew
  aka: [lamb stew]
  brown: "Brown {the lamb} in {the oil} in a heavy pot over a high heat for {time}."
  simmer: "Add {the onion}[, {the thyme}], {the stock} and a third of {the potato}. Cover and simmer very gently for {time}."
  finish: "Add {the carrot} and the rest of {the potato} and simmer for {time}, until the meat is tender. Skim off the fat and season with {salt}.[ Scatter with {the parsley}.]"
  tips: "The first pieces of {potato.sg} are meant to break down and thicken the broth."
es:
  title: Estofado irlandés
  brown: "En una olla de fondo grueso, dora {el lamb} en {el oil} {time} a fuego fuerte."
  simmer: "Añade {el onion}[, {el thyme}], {el stock} y un tercio {del potato}. Tapa y cuece {time} a fuego muy suave."
  finish: "Agrega {el carrot} y el resto {del potato} y cuece {time}, hasta que la carne esté tierna. Desgrasa y ajusta de {salt}.[ Termina con {el parsley}.]"
  tips: "Los primeros trozos de {potato.sg} deben deshacerse para espesar el caldo."
pt:
  title: Ensopado irlandês
  aka: [guisado irlandês]
  brown: "Em uma panela de fundo grosso, doure {o lamb} {no oil} por {time}, em fogo alto."
  simmer: "Junte {o onion}[, {o thyme}], {o stock} e um terço {do potato}. Cozinhe com tampa, em fogo baixo, por {time}."
  finish: "Acrescente {o carrot} e o resto {do potato} e cozinhe por {time}, até a carne ficar macia. Retire a gordura e acerte {o salt}.[ Finalize com {o parsley}.]"
  tips: "Os pedaços de {potato.sg} que entram primeiro na panela servem para engrossar o caldo, por isso deixe que se desfaçam."
pt-PT:
  title: "Guisado irlandês de borrego"
  tips: "Os pedaços de {potato.sg} que entram primeiro no tacho servem para engrossar o caldo, por isso deixe que se desfaçam."
fr:
  title: Irish stew (ragoût irlandais)
  aka: [ragoût irlandais]
  brown: "Faites dorer {le lamb} {time} à feu vif dans une cocotte avec {le oil}."
  simmer: "Ajoutez {le onion}[, {le thyme}], {le stock} et un tiers {du potato}. Couvrez et laissez frémir {time}."
  finish: "Ajoutez {le carrot} et le reste {du potato}, puis laissez mijoter {time}, jusqu'à ce que la viande soit tendre. Dégraissez le bouillon, goûtez et ajoutez {du salt} si nécessaire.[ Parsemez {de parsley}.]"
  tips: "Les premiers morceaux {de potato.sg} doivent fondre et lier le bouillon."
de:
  title: Irish Stew
  aka: [irischer Lammeintopf]
  brown: "{Den lamb} in einem Schmortopf {im oil} {time} kräftig anbraten."
  simmer: "{Den onion}[, {den thyme}], {den stock} und ein Drittel der {potato.pl} zugeben. Zugedeckt {time} ganz sanft köcheln lassen."
  finish: "{Den carrot} und die übrigen {potato.pl} zugeben und {time} köcheln lassen, bis das Fleisch zart ist. Das Fett abschöpfen und den Eintopf mit {salt} abschmecken.[ Mit {dem parsley} bestreuen.]"
  tips: "Die ersten {potato~stücke} sollen zerfallen und den Eintopf binden."
it:
  title: Stufato irlandese
  brown: "Rosolate {il lamb} {nel oil} a fuoco vivo per {time} in una pentola pesante."
  simmer: "Unite {il onion}[, {il thyme}], {il stock} e un terzo {del potato}. Coprite e fate sobbollire piano per {time}."
  finish: "Aggiungete {il carrot} e il resto {del potato} e cuocete {time}, finché la carne è tenera. Sgrassate e regolate di {salt}.[ Completate con {il parsley}.]"
  tips: "I primi pezzi di {potato.sg} devono disfarsi e addensare il fondo."
