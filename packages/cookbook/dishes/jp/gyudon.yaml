home: [JP]
family: rice
serves: 4
prep: 8
aka: [gyudon, gyūdon]
items:
  rice: short-grain-rice or rice 320 g, core
  beef: beef-steak 450 g, core, sliced-thin
  onion: 2, sliced
  dashi: or stock 250 ml
  soy: soy-sauce 4 tbsp
  mirin: or sake 4 tbsp, minor
  sugar: 1.5 tbsp, minor
  pickle: pickled-ginger 30 g, optional
steps: { steam: "12 + 8, of rice", base: "6, during", simmer: "8, during", bowl: 1 }
en:
  title: "Gyudon"
  aka: [Japanese beef bowl]
  steam: "Wash {the rice} until the water runs clear and put it in a pan with one and a quarter times its volume of unsalted water. Bring to the boil, cover and cook on the lowest heat for {time}, then leave covered off the heat for {time2}."
  base: "Bring {the dashi+soy+mirin+sugar} to the boil in a wide pan. Add {the onion} and simmer for {time}, until translucent."
  simmer: "Add {the beef} slice by slice. Skim and simmer gently for {time}."
  bowl: "Divide {the rice} between bowls, pile the meat on top and spoon over some of the broth.[ Top with {the pickle}.]"
  tips: "Half-frozen meat is easy to slice paper-thin."
es:
  title: "Gyudon"
  aka: [bol japonés de carne y arroz]
  steam: "Lava {el rice} hasta que el agua salga limpia y ponlo en una olla, sin sal, con una medida y cuarto de agua por cada medida de arroz. Cuando hierva, tapa y cuece {time} a fuego mínimo; deja reposar {time2} fuera del fuego, sin destapar."
  base: "Hierve {el dashi+soy+mirin+sugar} en una sartén honda. Añade {el onion} y cuece {time}, hasta que {onion=esté transparente}."
  simmer: "Agrega {el beef}, separando las láminas. Retira la espuma y cuece {time} a fuego suave."
  bowl: "Reparte {el rice} en cuencos, pon encima la carne y riega con un poco de caldo.[ Decora con {el pickle}.]"
  tips: "Si la carne está medio congelada, podrás cortarla muy fina sin esfuerzo."
pt:
  title: "Gyudon"
  aka: [guiudon]
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} em uma panela, sem sal, com uma medida e um quarto de água para cada medida de {rice}. Quando ferver, tampe e cozinhe por {time} em fogo bem baixo. Deixe descansar por {time2} fora do fogo, sem destampar."
  base: "Ferva {o dashi+soy+mirin+sugar} em uma panela larga. Junte {o onion} e cozinhe por {time}, até {onion=murchar/murcharem}."
  simmer: "Acrescente {o beef}, separando as fatias. Retire a espuma e cozinhe por {time} em fogo baixo."
  bowl: "Distribua {o rice} em tigelas, cubra com a carne e regue com um pouco do caldo.[ Finalize com {o pickle}.]"
  tips: "A carne meio congelada é fácil de cortar em fatias bem finas."
pt-PT:
  steam: "Lave {o rice} até a água sair limpa. {rice=Ponha-o} num tacho, sem sal, com uma medida e um quarto de água para cada medida de {rice}. Quando ferver, tape e deixe cozer durante {time} em lume muito brando. Deixe repousar durante {time2} fora do lume, sem destapar."
  base: "Ferva {o dashi+soy+mirin+sugar} num tacho largo. Junte {o onion} e cozinhe durante {time}, até {onion=amolecer/amolecerem}."
  bowl: "Distribua {o rice} por tigelas, {rice=cubra-o} com a carne e regue com um pouco do caldo.[ Termine com {o pickle}.]"
fr:
  title: "Gyudon"
  aka: [donburi au bœuf]
  steam: "Lavez {le rice} jusqu'à ce que l'eau soit claire et mettez-le dans une casserole avec une fois et quart son volume d'eau, sans sel. Portez à ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2} à couvert, hors du feu."
  base: "Portez {le dashi+soy+mirin+sugar} à ébullition dans une sauteuse. Ajoutez {le onion} et laissez fondre {time}."
  simmer: "Ajoutez {le beef} en séparant les tranches. Écumez et laissez frémir {time}."
  bowl: "Répartissez {le rice} dans des bols, disposez la viande dessus et arrosez d'un peu de jus de cuisson.[ Garnissez {de pickle}.]"
  tips: "À demi congelée, la viande se tranche très finement."
de:
  title: "Gyudon"
  aka: [japanische Reisschale mit Rind]
  steam: "{Den rice} waschen, bis das Wasser klar bleibt, und ohne Salz mit der eineinviertelfachen Menge Wasser (nach Volumen) aufkochen. Zugedeckt bei kleinster Hitze {time} garen, dann {time2} neben dem Herd ausquellen lassen."
  base: "{Den dashi+soy+mirin+sugar} in einer weiten Pfanne aufkochen. {Den onion} darin {time} glasig köcheln."
  simmer: "{Den beef} Scheibe für Scheibe zugeben, abschäumen und {time} sanft köcheln lassen."
  bowl: "{Den rice} auf Schalen verteilen, das Fleisch und {den onion} darauf anrichten und mit etwas Sud beträufeln.[ Mit {dem pickle} garnieren.]"
  tips: "Angefroren lässt sich das Fleisch hauchdünn schneiden."
it:
  title: "Gyudon"
  aka: [ciotola di riso e manzo giapponese]
  steam: "Lavate {il rice} finché l'acqua è limpida e mettetelo in una casseruola con acqua non salata, calcolandone un quarto in più del suo volume. Quando bolle, coprite e cuocete per {time} con la fiamma al minimo, poi lasciate riposare per {time2} a fuoco spento, senza togliere il coperchio."
  base: "Portate a bollore {il dashi+soy+mirin+sugar} in un tegame. Unite {il onion} e fate appassire {time}."
  simmer: "Aggiungete {il beef} separando le fettine. Schiumate e fate sobbollire {time}."
  bowl: "Distribuite {il rice} nelle ciotole e adagiatevi sopra la carne con un po' del suo brodo.[ Completate con {il pickle}.]"
  tips: "Se è semicongelata, la carne si taglia meglio a fette sottilissime."
