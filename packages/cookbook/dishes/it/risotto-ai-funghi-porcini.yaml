home: [IT, CH, BR]
family: risotto
classic: true
serves: 4
prep: 8
aka: [risotto ai funghi, risotto ai porcini, risotto funghi]
items:
  rice: risotto-rice 320 g, core
  mushroom: porcini or mushroom 350 g, core, sliced
  dried: dried-porcini 15 g, optional
  stock: vegetable-stock 1.1 l, hot
  onion: 0.5, chopped-fine
  garlic: 1 clove, minor, chopped-fine
  oil: olive-oil 3 tbsp
  wine: white-wine 80 ml, optional
  butter: 40 g, cold
  cheese: parmesan 50 g, optional, grated
  parsley: 3 sprig, optional, chopped
  salt: to-taste
steps: { brown: 7, toast: 4 + 2, ladle: 17, finish: 2 }
en:
  title: "Risotto ai funghi"
  aka: [mushroom risotto, porcini risotto]
  brown: "[Soak the dried {dried} in a little of {the stock} until soft, then chop. ]Fry the fresh {mushroom} in half of {the oil} over a high heat for {time}, until golden, adding {the garlic} near the end. Set aside."
  toast: "Soften {the onion} in the remaining oil over a low heat for {time}. Add {the rice}[ with the soaked {dried}] and stir for {time2}.[ Add {the wine} and let it evaporate.]"
  ladle: "Add {the stock} a ladleful at a time, keeping the risotto at a lively simmer and stirring often, for {time}, until the grains are just tender. Return the fried {mushroom} to the pan halfway through."
  finish: "Off the heat, beat in {the butter+cheese+parsley}. Season with {salt}, cover and rest for {time}."
  tips: "Keep the liquid simmering in a second pan so that it does not cool the risotto each time you add a ladleful."
es:
  title: "Risotto ai funghi"
  aka: [risotto de setas, risotto de hongos, risotto de boletus, risotto de champiñones]
  brown: "[Remoja {el dried} {dried=seco} en un cucharón {del stock} y {dried=pícalo}. ]Dora {el mushroom} {mushroom=fresco} en la mitad {del oil} {time} a fuego fuerte y añade {el garlic} al final. Reserva."
  toast: "Sofríe {el onion} en el resto del aceite {time} a fuego suave. Añade {el rice}[ con {el dried} ya {dried=hidratado}] y remueve {time2}.[ Vierte {el wine} y deja que se evapore.]"
  ladle: "Agrega {el stock} cucharón a cucharón durante {time}, a fuego medio y removiendo, hasta que el grano esté al dente. A media cocción, incorpora {el mushroom} {mushroom=salteado}."
  finish: "Fuera del fuego, añade {el butter+cheese+parsley} y remueve con energía. Ajusta de {salt}, tapa y deja reposar {time}."
  tips: "Mantén el caldo hirviendo suavemente en otra olla para no interrumpir la cocción del arroz al añadirlo."
pt:
  title: "Risoto ai funghi"
  aka: [risoto de funghi, risoto de cogumelos]
  brown: "[Hidrate {o dried} em uma concha {do stock} e pique. ]Doure {o mushroom} {mushroom=fresco} em metade {do oil} por {time}, em fogo alto, juntando {o garlic} no fim. Reserve."
  toast: "Refogue {o onion} no azeite restante por {time}, em fogo baixo. Junte {o rice}[ com {o dried} já {dried=hidratado}] e mexa por {time2}.[ Regue com {o wine} e deixe evaporar.]"
  ladle: "Acrescente {o stock}, uma concha de cada vez, e cozinhe em fogo médio por {time}, mexendo sempre, até os grãos ficarem al dente. Na metade do tempo, junte {o mushroom} {mushroom=salteado}."
  finish: "Fora do fogo, junte {o butter+cheese+parsley} e mexa vigorosamente. Acerte {o salt}, tampe e espere {time}."
  tips: "Mantenha {o stock} bem quente em outra panela, para não interromper a fervura do risoto."
pt-PT:
  title: "Risotto de cogumelos porcini"
  brown: "[Hidrate {o dried} {dried=seco} numa concha {do stock} e {dried=pique-o}. ]Aloure {o mushroom} {mushroom=fresco} em metade {do oil} durante {time}, em lume forte, juntando {o garlic} no fim. Reserve."
  tips: "Mantenha {o stock} bem quente noutro tacho, para não interromper a fervura do risotto."
fr:
  title: "Risotto ai funghi"
  aka: [risotto aux champignons, risotto aux cèpes]
  brown: "[Faites tremper {le dried} {dried=séché} dans une louche {de stock}, puis {dried=hachez-le}. ]Faites dorer {le mushroom} {mushroom|frais|fraîche|frais|fraîches} {time} à feu vif dans la moitié {du oil}, en ajoutant {le garlic} à la fin. Réservez."
  toast: "Faites fondre {le onion} {time} à feu doux dans le reste d'huile. Ajoutez {le rice}[ avec {le dried} {dried=réhydraté}] et remuez {time2}.[ Versez {le wine} et laissez évaporer.]"
  ladle: "Ajoutez {le stock} louche par louche pendant {time}, à feu moyen et en remuant, jusqu'à ce que le grain soit al dente. Remettez {le mushroom} {mushroom=poêlé} à mi-cuisson."
  finish: "Hors du feu, incorporez vivement {le butter+cheese+parsley}. Rectifiez l'assaisonnement en {salt}, couvrez et laissez reposer {time}."
  tips: "Gardez {le stock} à frémissement dans une autre casserole, pour ne pas interrompre la cuisson à chaque louche."
de:
  title: "Risotto ai funghi"
  aka: [Pilzrisotto, Steinpilzrisotto]
  brown: "[Die getrockneten Pilze{?dried} in einer Kelle {stock} einweichen und hacken. ]Die frischen {mushroom.pl} in der Hälfte {vom oil} bei starker Hitze {time} goldbraun braten, zuletzt {den garlic} zugeben. Herausnehmen."
  toast: "{Den onion} im übrigen Öl {time} glasig dünsten. {Den rice}[ und die eingeweichten Pilze{?dried}] {time2} mitdünsten.[ Mit {dem wine} ablöschen.]"
  ladle: "{Den stock} kellenweise zugießen und unter häufigem Rühren {time} köcheln lassen, bis die Körner bissfest sind. Nach der halben Zeit die gebratenen {mushroom.pl} zugeben."
  finish: "Vom Herd nehmen und {den butter+cheese+parsley} kräftig unterrühren. Mit {salt} abschmecken und zugedeckt {time} ruhen lassen."
  tips: "{Den stock} in einem zweiten Topf heiß halten, damit das Risotto ohne Unterbrechung köchelt."
it:
  title: "Risotto ai funghi"
  aka: [risotto ai funghi porcini]
  brown: "[Ammollate {il dried} {dried|secco|secca|secchi|secche} in un mestolo di {stock} e {dried=tritatelo}. ]Rosolate {il mushroom} {mushroom|fresco|fresca|freschi|fresche} in metà {del oil} per {time} a fuoco vivo, unendo {il garlic} alla fine. {mushroom=Tenetelo} da parte."
  toast: "Fate appassire {il onion} nell'olio rimasto per {time} a fuoco dolce. Unite {il rice}[ con {il dried} {dried=ammollato}] e tostate per {time2}.[ Sfumate con {il wine}.]"
  ladle: "Cuocete per {time} a fuoco medio, aggiungendo {il stock} un mestolo alla volta, finché il chicco è al dente. A metà cottura unite {il mushroom} {mushroom=rosolato}."
  finish: "Fuori dal fuoco mantecate con {il butter+cheese+parsley}. Regolate di {salt}, coprite e fate riposare per {time}."
  tips: "Tenete il brodo a leggero bollore, così la cottura non si ferma mai."
