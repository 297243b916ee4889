home: [PE]
family: drink
classic: true
serves: 8
prep: 10
aka: [chicha morada]
items:
  corn: purple-corn 500 g, core
  pineapple: 0.5, unpeeled
  apple: 2
  cinnamon: cinnamon-stick 2, minor
  clove: 5, optional
  water: 2.5 l
  sugar: 130 g
  lime: 3, juiced
steps: { boil: 50 + 45, chill: 2h, finish: 3 }
en:
  title: "Chicha morada"
  boil: "Scrub and chop {the pineapple}, skin and all. Simmer with {the corn+cinnamon+clove+water}, plus half of {the apple}, for {time}, until the kernels split. Strain, stir in {the sugar} and cool."
  finish: "Stir in the juice of {the lime}. Finely dice the rest of {the apple}, divide among the glasses and pour in the drink."
  tips: "Put the bare cobs in too: they hold most of the colour."
es:
  title: "Chicha morada"
  boil: "Lava {el pineapple} y {pineapple=córtalo} en trozos, sin pelar. {pineapple=Ponlo} en una olla con {el corn+cinnamon+clove+water}. Añade la mitad {del apple} y hierve {time}, hasta que los granos se abran. Cuela la chicha, endúlzala con {el sugar} y déjala enfriar."
  finish: "Añade el zumo {del lime}. Pica en cubitos el resto {del apple} y repártelo en los vasos."
  tips: "Hierve también la coronta, es decir, el corazón de la mazorca: es lo que aporta casi todo el color."
pt:
  title: "Chicha morada"
  boil: "Lave e pique {o pineapple} com casca. Junte metade {do apple} e ferva com {o corn+cinnamon+clove+water} por {time}, até os grãos abrirem. Coe, adoce com {o sugar} e deixe esfriar."
  finish: "Junte o suco {do lime}. Pique o resto {do apple} em cubinhos e distribua nos copos."
  tips: "Ferva também as espigas debulhadas: são elas que dão quase toda a cor."
pt-PT:
  boil: "Lave e pique {o pineapple} com casca. Junte metade {do apple} e ferva tudo com {o corn+cinnamon+clove+water} durante {time}, até os grãos abrirem. Coe, adoce com {o sugar} e deixe arrefecer."
  finish: "Junte o sumo {do lime}. Corte o resto {do apple} em cubinhos e distribua-os pelos copos."
  tips: "Ferva também as maçarocas debulhadas: são elas que dão quase toda a cor."
fr:
  title: "Chicha morada"
  boil: "Brossez {le pineapple} et {pineapple=coupez-le} en morceaux sans l'éplucher. {pineapple=Mettez-le} dans une casserole avec {le corn+cinnamon+clove+water}, ajoutez la moitié {du apple} et laissez frémir {time}, jusqu'à ce que les grains éclatent. Filtrez la boisson, ajoutez {le sugar} et laissez refroidir."
  finish: "Ajoutez le jus {du lime}. Taillez le reste {du apple} en petits dés, répartissez-les dans les verres et versez la boisson par-dessus."
  tips: "Faites aussi cuire les rafles, c'est-à-dire le cœur des épis : elles donnent l'essentiel de la couleur."
de:
  title: "Chicha morada"
  boil: "{Den pineapple} waschen und samt Schale zerteilen. Mit {corn+cinnamon+clove+water} sowie der Hälfte {vom apple} {time} köcheln, bis die Körner platzen. Abseihen, {den sugar} einrühren und abkühlen lassen."
  finish: "Den Saft {vom lime} einrühren. Den Rest {vom apple} fein würfeln und in die Gläser geben."
  tips: "Auch die entkörnten Kolben mitkochen, denn sie geben die meiste Farbe ab."
it:
  title: "Chicha morada"
  boil: "Lavate {il pineapple} e {pineapple=tagliatelo} a pezzi con la buccia. {pineapple=Mettetelo} in pentola con metà {del apple}, unite {il corn+cinnamon+clove+water} e fate sobbollire per {time}, finché i chicchi si aprono. Filtrate, unite {il sugar} e fate raffreddare."
  finish: "Aggiungete il succo {del lime}. Tagliate a dadini il resto {del apple}, distribuite i dadini nei bicchieri e versate la bevanda."
  tips: "Fate bollire anche i tutoli: danno quasi tutto il colore."
