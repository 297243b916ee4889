home: [TR, GR, LB, DE]
family: pastry
classic: true
serves: 12
difficulty: medium
prep: 15
aka: [baklava, baklawa]
items:
  filo: filo-pastry 450 g, core
  nuts: pistachio or walnut 300 g, core, chopped-fine
  butter: 250 g, core, melted
  sugar: 400 g
  water: 330 ml
  lemon: lemon-juice 1 tbsp, minor
steps: { syrup: 12, heat-oven: 170C, layer: 25, bake: 45-50, steep: 4h }
en:
  title: "Baklava"
  aka: [pistachio baklava, Turkish baklava]
  syrup: "Simmer {the sugar+water} for {time}, add {the lemon} and leave to cool completely."
  layer: "Trim {the filo} to fit a {pan 20x30} tin. Layer half of the sheets, brushing each with {the butter}. Spread with {the nuts} and layer the rest in the same way."
  bake: "Cut right through into diamonds, pour over any remaining {butter} and bake for {time}, until deep golden and crisp."
  steep: "Pour the cold syrup over the hot pastry and leave uncovered for at least {time}."
  tips: "Store it at room temperature, loosely covered: the fridge makes it soggy."
es:
  title: "Baklava"
  aka: [baklava turco]
  syrup: "Hierve {el sugar+water} {time} a fuego suave, añade {el lemon} y deja enfriar el almíbar por completo."
  layer: "Recorta {el filo} a la medida de un molde de {pan 20x30}. Apila en él la mitad de las hojas, pintando cada una con {el butter}. Extiende {el nuts} y coloca encima las hojas restantes de la misma manera."
  bake: "Corta el baklava en rombos, llegando hasta el fondo, rocíalo con lo que quede {del butter} y hornéalo {time}, hasta que esté bien dorado."
  steep: "Vierte el almíbar frío sobre el baklava caliente y déjalo reposar al menos {time} sin tapar."
  tips: "Guárdalo a temperatura ambiente: en la nevera se ablanda."
pt:
  title: "Baklava"
  aka: [baclava, baklava turca]
  syrup: "Ferva {o sugar+water} por {time} em fogo baixo, junte {o lemon} e deixe esfriar bem."
  layer: "Corte {o filo} na medida de uma forma de {pan 20x30}. Empilhe nela metade das folhas, pincelando cada uma com {o butter}. Espalhe {o nuts} e cubra com as folhas restantes, pincelando-as do mesmo modo."
  bake: "Corte em losangos até o fundo, regue com o que sobrou {do butter} e asse por {time}, até dourar bem."
  steep: "Despeje a calda fria sobre o doce quente e deixe sem cobrir por pelo menos {time}."
  tips: "Guarde o doce em temperatura ambiente: na geladeira, amolece."
pt-PT:
  layer: "Corte {o filo} à medida de uma forma de {pan 20x30}. Empilhe nela metade das folhas, pincelando cada uma com {o butter}. Espalhe {o nuts} e cubra com as folhas restantes, pincelando-as do mesmo modo."
  bake: "Corte o doce em losangos até ao fundo, regue-o com o que sobrou {do butter} e leve-o ao forno durante {time}, até dourar bem."
  steep: "Deite a calda fria sobre o doce quente e deixe-o repousar, destapado, durante pelo menos {time}."
fr:
  title: "Baklava"
  aka: [baklavas, baklava turc]
  syrup: "Faites frémir {le sugar+water} {time}, ajoutez {le lemon} et laissez refroidir complètement."
  layer: "Recoupez {le filo} à la taille d'un moule de {pan 20x30}. Superposez-y la moitié des feuilles en les badigeonnant une à une {de butter}. Répartissez {le nuts} et couvrez avec les feuilles restantes, en les badigeonnant de la même façon."
  bake: "Découpez le baklava en losanges jusqu'au fond du moule, arrosez-le du reste {du butter} et enfournez {time}, jusqu'à ce que le dessus soit bien doré."
  steep: "Versez le sirop froid sur le baklava brûlant et laissez reposer au moins {time} à découvert."
  tips: "Gardez-le à température ambiante : au froid, il ramollit."
de:
  title: "Baklava"
  aka: [türkisches Baklava]
  syrup: "{Den sugar+water} {time} zu einem Sirup einkochen. {Den lemon} zugeben und den Sirup ganz abkühlen lassen."
  layer: "{Den filo} passend für eine Form ({pan 20x30}) zuschneiden. Die Hälfte der Blätter einschichten und jedes mit etwas {butter} bestreichen. {Den nuts} darauf verteilen und die übrigen Blätter ebenso daraufschichten."
  bake: "Die Teigschichten bis zum Boden in Rauten schneiden, mit dem Rest {vom butter} übergießen und {time} goldbraun backen."
  steep: "Den kalten Sirup über das heiße Gebäck gießen und offen mindestens {time} ziehen lassen."
  tips: "Bei Zimmertemperatur lagern, im Kühlschrank weicht das Gebäck durch."
it:
  title: "Baklava"
  aka: [baklava turca]
  syrup: "Fate sobbollire {il sugar+water} per {time}, unite {il lemon} e lasciate raffreddare del tutto."
  layer: "Rifilate {il filo} per adattare i fogli a una teglia da {pan 20x30}. Sovrapponete metà dei fogli, spennellando ognuno con {il butter}. Distribuite {il nuts} e coprite con i fogli rimasti, spennellandoli allo stesso modo."
  bake: "Tagliate a rombi fino in fondo, irrorate con il resto {del butter} e infornate per {time}, fino a doratura intensa."
  steep: "Versate lo sciroppo freddo sul dolce bollente e lasciatelo riposare, scoperto, per almeno {time}."
  tips: "Conservate il dolce a temperatura ambiente: in frigorifero perde la sua croccantezza."
