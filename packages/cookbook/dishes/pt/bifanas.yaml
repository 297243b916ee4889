home: [PT]
family: sandwich
classic: true
serves: 4
prep: 5
aka: [bifana, bifanas, bifanas à moda do Porto]
items:
  pork: pork-escalope 500 g, core
  roll: bread-roll 4, core
  wine: white-wine or beer 250 ml
  garlic: 4 clove, minor, sliced
  paprika: 2 tsp, minor
  bay: bay-leaf 2, optional
  fat: olive-oil or lard 3 tbsp
  mustard: 4 tsp, optional
  hot: hot-sauce 1 tsp, optional
  salt: 0.75 tsp
steps: { season: 8, fry: 3, simmer: 12, fill: 2 }
en:
  title: Bifanas
  aka: [Portuguese pork sandwiches]
  season: "Beat {the pork} as thin as you can, rub with {the garlic+paprika+salt} and leave for {time}."
  fry: "Heat {the fat} in a wide frying pan and sear the meat over a high heat for {time}, turning once."
  simmer: "Add {the wine+bay+hot} and simmer for {time}, until the meat is tender and cooked through and the sauce has reduced by half."
  fill: "Split {the roll}, dip the cut sides in the sauce and pile in the meat.[ Add {the mustard}.]"
  tips: "If you have time, marinate the meat overnight in the fridge with {the wine}."
es:
  title: Bifanas
  aka: [bocadillo de cerdo portugués]
  season: "Aplana {el pork} todo lo posible, {pork=frótalo} con {el garlic+paprika+salt} y {pork=déjalo} reposar {time}."
  fry: "Calienta {el fat} en una sartén amplia y marca la carne {time} a fuego fuerte."
  simmer: "Añade {el wine+bay+hot} y cuece {time} a fuego suave, hasta que la carne esté tierna y bien hecha y la salsa se reduzca a la mitad."
  fill: "Abre {el roll} y {roll=mójalo} en la salsa por el lado de la miga. {roll=Rellénalo} con la carne.[ Añade {el mustard}.]"
  tips: "Si tienes tiempo, marina la carne toda la noche en la nevera con {el wine}."
pt:
  title: Bifanas
  aka: [bifana no pão, bifanas à portuguesa]
  season: "Bata {o pork} até obter fatias bem finas, tempere com {o garlic+paprika+salt} e deixe repousar por {time}."
  fry: "Aqueça {o fat} em uma frigideira larga e doure a carne em fogo alto por {time}, virando uma vez."
  simmer: "Junte {o wine+bay+hot} e cozinhe em fogo baixo por {time}, até a carne ficar tenra e bem passada e o molho reduzir à metade."
  fill: "Abra {o roll}, passe a parte de dentro no molho e recheie com a carne.[ Junte {o mustard}.]"
  tips: "Se tiver tempo, deixe a carne marinar de véspera na geladeira, com {o wine}."
pt-PT:
  season: "Bata {o pork} até {pork=ficar/ficarem} bem {pork=fino}, {pork=tempere-o} com {o garlic+paprika+salt} e deixe repousar durante {time}."
  fill: "Abra {o roll}, passe a parte de dentro pelo molho e {roll=recheie-o} com a carne.[ Junte {o mustard}.]"
fr:
  title: Bifanas
  aka: [sandwich au porc portugais]
  season: "Aplatissez {le pork} le plus finement possible, {pork=frottez-le} avec {le garlic+paprika+salt}, puis laissez reposer {time}."
  fry: "Chauffez {le fat} dans une grande poêle et saisissez la viande {time} à feu vif."
  simmer: "Ajoutez {le wine+bay+hot} et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur et la sauce réduite de moitié."
  fill: "Ouvrez {le roll}, trempez la mie dans la sauce et garnissez de viande.[ Ajoutez {le mustard}.]"
  tips: "Si vous avez le temps, faites mariner la viande une nuit au frais dans {le wine}."
de:
  title: Bifanas
  aka: [portugiesisches Schnitzelbrötchen]
  season: "{Den pork} hauchdünn klopfen, mit {dem garlic+paprika+salt} einreiben und {time} ziehen lassen."
  fry: "{Den fat} in einer großen Pfanne erhitzen und das Fleisch {time} scharf anbraten."
  simmer: "{Den wine+bay+hot} zugeben und {time} köcheln lassen, bis das Fleisch durchgegart und die Sauce zur Hälfte eingekocht ist."
  fill: "{Den roll} aufschneiden, mit den Schnittflächen in die Sauce tunken und mit dem Fleisch füllen.[ {Den mustard} daraufgeben.]"
  tips: "Wer Zeit hat, mariniert das Fleisch über Nacht im Kühlschrank {im wine}."
it:
  title: Bifanas
  aka: [panino portoghese con maiale]
  season: "Battete {il pork} per {pork=assottigliarlo} il più possibile, {pork=conditelo} con {il garlic+paprika+salt} e fate riposare per {time}."
  fry: "Scaldate {il fat} in una padella larga e scottate la carne {time} a fuoco vivo."
  simmer: "Unite {il wine+bay+hot} e fate sobbollire per {time}, finché la carne è tenera e ben cotta e il sugo si è ridotto della metà."
  fill: "Aprite {il roll}, intingete la mollica nel sugo e farcite con la carne.[ Aggiungete {il mustard}.]"
  tips: "Se avete tempo, marinate la carne una notte in frigorifero {nel wine}."
