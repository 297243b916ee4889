home: [CU]
family: rice
classic: true
serves: 4
prep: 8
aka: [moros y cristianos, congrí, arroz congrí, arroz moro]
items:
  rice: 300 g, core, rinsed
  beans: black-bean 300 g, core
  bacon: 80 g, optional, diced
  onion: 1, chopped-fine
  bell: green-pepper or bell-pepper 1, diced-small
  garlic: 4 clove, minor, crushed
  cumin: 1 tsp, minor
  oregano: 1 tsp, minor, dried
  bay: bay-leaf 1, optional
  oil: 3 tbsp
  water: 520 ml
  salt: 1 tsp
steps: { sofrito: 8, boil: 4, cook: 18 + 8 }
en:
  title: "Moros y cristianos"
  aka: [Cuban black beans and rice, Cuban rice and beans]
  sofrito: "Fry {the bacon+onion+bell} in {the oil} over a medium heat for {time}. Stir in {the garlic+cumin+oregano}, then {the rice}."
  boil: "Add {the beans+bay+salt+water}, using the dark liquid from the tin as part of the water. Boil until the liquid is level with the rice."
  cook: "Cover and cook on the lowest heat for {time}. Rest for {time2} and fluff with a fork."
  tips: "The bean liquid gives the dish its colour, so do not pour it away."
  serve: "With fried {plantain.sg}."
es:
  title: "Moros y cristianos"
  aka: [arroz con frijoles negros, moros]
  sofrito: "Sofríe {el bacon+onion+bell} en {el oil} {time} a fuego medio. Añade {el garlic+cumin+oregano} y luego {el rice}."
  boil: "Agrega {el beans+bay+salt+water}, sustituyendo parte del agua por el líquido oscuro {del beans}. Deja hervir hasta que el caldo quede a ras del arroz."
  cook: "Tapa y cuece {time} a fuego mínimo. Deja reposar {time2} y suelta los granos con un tenedor."
  tips: "No tires el líquido {del beans}: es lo que da color al plato."
  serve: "Con {plantain.sg} frito."
pt:
  title: "Moros y cristianos"
  aka: [arroz com feijão cubano]
  sofrito: "Refogue {o bacon+onion+bell} {no oil} por {time} em fogo médio. Junte {o garlic+cumin+oregano}. Em seguida, acrescente {o rice} e mexa."
  boil: "Acrescente {o beans+bay+salt+water}, trocando parte da água pelo caldo escuro do feijão. Ferva até o líquido chegar ao nível do arroz."
  cook: "Tampe e cozinhe em fogo bem baixo por {time}. Deixe descansar por {time2} e solte os grãos com um garfo."
  tips: "Não descarte o caldo do feijão: é ele que dá cor ao prato."
  serve: "Com {plantain.sg} frita."
fr:
  title: "Moros y cristianos"
  aka: [riz cubain aux haricots noirs]
  sofrito: "Faites revenir {le bacon+onion+bell} dans {le oil} {time} à feu moyen. Ajoutez {le garlic+cumin+oregano}, puis {le rice}."
  boil: "Ajoutez {le beans+bay+salt+water}, en remplaçant une partie de l'eau par le jus de la conserve. Faites bouillir jusqu'à ce que le liquide arrive au niveau du riz."
  cook: "Couvrez et faites cuire {time} à feu très doux. Laissez reposer {time2}, puis égrenez {le rice} à la fourchette."
  tips: "Ne jetez pas le jus des haricots : il donne sa couleur au plat."
  serve: "Avec {du plantain} à la poêle."
de:
  title: "Moros y Cristianos"
  aka: [kubanischer Reis mit schwarzen Bohnen]
  sofrito: "{Den bacon+onion+bell} {im oil} bei mittlerer Hitze {time} anbraten. {Den garlic+cumin+oregano} einrühren, dann {den rice}."
  boil: "{Den beans+bay+salt+water} zugeben, dabei einen Teil des Wassers durch den Sud aus der Dose ersetzen. Kochen, bis die Flüssigkeit nur noch so hoch steht wie der Reis."
  cook: "Zugedeckt bei kleinster Hitze {time} garen. {time2} ruhen lassen und auflockern."
  tips: "Die Flüssigkeit aus der Dose nicht weggießen, denn sie gibt dem Gericht seine dunkle Farbe."
  serve: "Mit gebratenen {plantain.pl}."
it:
  title: "Moros y cristianos"
  aka: [riso e fagioli alla cubana]
  sofrito: "Soffriggete {il bacon+onion+bell} {nel oil} per {time} a fuoco medio. Unite {il garlic+cumin+oregano}, poi {il rice}."
  boil: "Aggiungete {il beans+bay+salt+water}, sostituendo parte dell'acqua con il liquido di conservazione dei legumi. Fate bollire finché il liquido scende al livello del riso."
  cook: "Coprite e cuocete per {time} a fuoco minimo. Fate riposare per {time2} e sgranate il riso con una forchetta."
  tips: "Non buttate il liquido dei fagioli: è quello che dà il colore."
  serve: "Con {plantain.sg} fritto."
