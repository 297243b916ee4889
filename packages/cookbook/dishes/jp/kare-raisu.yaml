home: [JP]
family: curry
classic: true
serves: 4
prep: 12
aka: [kare raisu, karē raisu]
items:
  meat: boneless-chicken or pork-shoulder 450 g, bite-size
  roux: japanese-curry-roux 100 g, core
  onion: 2, wedges
  potato: 350 g, peeled-chunks
  carrot: 2, chunks
  rice: short-grain-rice or rice 320 g
  oil: 1 tbsp
  water: 750 ml
steps: { fry: 8 + 4, simmer: 20, steam: "12 + 8, of rice, during", thicken: 6 }
en:
  title: "Japanese curry"
  aka: [Japanese curry rice]
  fry: "Soften {the onion} in {the oil} over a medium heat for {time}. Add {the meat} and brown for {time2}."
  simmer: "Add {the potato+carrot+water}. Bring to the boil, skim and simmer, partly covered, for {time}, until everything is tender and cooked through."
  steam: "Meanwhile, wash {the rice} until the water runs clear and put it in a pan with one and a quarter times its volume of unsalted water. Bring to the boil, cover and cook on the lowest heat for {time}, then leave covered off the heat for {time2}."
  thicken: "Take the curry off the heat and stir in {the roux} until dissolved. Simmer gently for {time}, stirring, until thick, then ladle onto plates alongside {the rice}."
  tips: "A little grated {apple.sg} adds the mellow sweetness typical of Japanese home cooking."
es:
  title: "Curry japonés"
  aka: [arroz con curry japonés]
  fry: "Sofríe {el onion} en {el oil} {time} a fuego medio. Añade {el meat} y {meat=dóralo} {time2}."
  simmer: "Agrega {el potato+carrot+water}. Lleva a ebullición, retira la espuma y cuece {time} con la olla medio tapada, hasta que todo esté tierno y bien hecho."
  steam: "Mientras tanto, lava {el rice} hasta que el agua salga limpia. Ponlo en otra olla, sin sal, con una medida y cuarto de agua por cada medida de arroz. Cuando hierva, tapa y cuece {time} a fuego mínimo; déjalo reposar {time2} fuera del fuego, sin destapar."
  thicken: "Aparta el guiso del fuego y disuelve en él {el roux}. Déjalo espesar {time} a fuego suave, removiendo, y sírvelo con {el rice}."
  tips: "Ralla un poco de {apple.sg} en la salsa para darle el toque dulce típico del curry casero."
pt:
  title: "Karê japonês"
  aka: [karê, curry japonês]
  fry: "Refogue {o onion} {no oil} por {time} em fogo médio. Junte {o meat} e doure por {time2}."
  simmer: "Acrescente {o potato+carrot+water}. Quando ferver, retire a espuma e cozinhe por {time} com a panela semitampada, até tudo ficar macio e bem cozido."
  steam: "Enquanto isso, lave {o rice} até a água sair limpa e coloque em uma panela com o mesmo volume de água e mais um quarto, sem sal. Quando ferver, tampe e cozinhe por {time} em fogo mínimo; deixe descansar por {time2} fora do fogo, sem abrir."
  thicken: "Tire do fogo a panela dos legumes e dissolva {o roux} no caldo. Volte ao fogo baixo e mexa por {time}, até engrossar. Sirva ao lado {do rice}."
  tips: "Rale um pouco de {apple.sg} no molho para dar a doçura do karê caseiro."
pt-PT:
  title: "Caril japonês"
  fry: "Refogue {o onion} {no oil} durante {time}, em lume médio. Junte {o meat} e deixe alourar durante {time2}."
  steam: "Entretanto, lave {o rice} até a água sair limpa e {rice=coloque-o} num tacho, sem sal, com uma vez e um quarto o seu volume de água. Quando ferver, tape e deixe cozer durante {time} em lume mínimo; deixe repousar durante {time2} fora do lume, sem destapar."
  thicken: "Retire do lume a panela dos legumes e dissolva {o roux} no caldo. Leve de novo a lume brando e mexa durante {time}, até engrossar. Sirva com {o rice}."
  tips: "Rale um pouco de {apple.sg} para o molho, para lhe dar a doçura da versão caseira."
fr:
  title: "Curry japonais"
  aka: [riz au curry japonais]
  fry: "Dans une cocotte, faites fondre {le onion} {time} dans {le oil}, à feu moyen. Ajoutez {le meat} et {meat=faites-le} dorer {time2}."
  simmer: "Ajoutez {le potato+carrot+water}. Portez à ébullition, écumez et laissez mijoter {time} à demi couvert, jusqu'à ce que tout soit tendre et cuit à cœur."
  steam: "Pendant ce temps, lavez {le rice} jusqu'à ce que l'eau soit claire et mettez-le dans une casserole avec une fois et quart son volume d'eau, sans sel. Portez à ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2} à couvert, hors du feu."
  thicken: "Hors du feu, faites fondre {le roux} dans la cocotte. Laissez épaissir {time} à feu doux en remuant et servez avec {le rice}."
  tips: "Râpez un peu {de apple.sg} dans la sauce pour l'adoucir."
de:
  title: "Japanisches Curry"
  aka: [japanischer Curryreis]
  fry: "{Den onion} {im oil} bei mittlerer Hitze {time} dünsten. {Den meat} zugeben und {time2} anbraten."
  simmer: "{Den potato+carrot+water} zufügen. Aufkochen, abschäumen und halb zugedeckt {time} köcheln lassen, bis alles weich und durchgegart ist."
  steam: "Inzwischen {den rice} waschen, bis das Wasser klar bleibt, und ohne Salz mit der eineinviertelfachen Menge Wasser (nach Volumen) aufkochen. Zugedeckt bei kleinster Hitze {time} garen, dann {time2} neben dem Herd ausquellen lassen."
  thicken: "Das Curry vom Herd nehmen und {den roux} darin auflösen. Bei schwacher Hitze unter Rühren {time} eindicken lassen und mit {dem rice} anrichten."
  tips: "Etwas {apple.sg} hineinreiben, das gibt die typische milde Süße."
it:
  title: "Curry giapponese"
  aka: [riso al curry giapponese]
  fry: "Fate appassire {il onion} {nel oil} per {time} a fuoco medio. Unite {il meat} e {meat=fatelo} rosolare per {time2}."
  simmer: "Aggiungete {il potato+carrot+water}. Portate a bollore, schiumate e cuocete per {time} con il coperchio socchiuso, finché tutto è tenero e ben cotto."
  steam: "Intanto lavate {il rice} finché l'acqua è limpida e mettetelo in un pentolino con una volta e un quarto il suo volume di acqua, senza sale. Quando bolle, coprite e cuocete per {time} a fuoco minimo, poi lasciate riposare per {time2} a fuoco spento, senza togliere il coperchio."
  thicken: "Fuori dal fuoco sciogliete {il roux} nella pentola delle verdure. Fate addensare per {time} a fuoco dolce, mescolando, e servite con {il rice}."
  tips: "Grattugiate un po' di {apple.sg} nella salsa per addolcirla."
variants:
  vegan:
    items:
      meat: mushroom 400 g, halved
    en: { title: "Japanese vegetable curry" }
    es: { title: "Curry japonés de verduras" }
    pt: { title: "Karê de legumes" }
    pt-PT:
      title: "Caril japonês de legumes"
    fr: { title: "Curry japonais aux légumes" }
    de: { title: "Japanisches Gemüsecurry" }
    it: { title: "Curry giapponese di verdure" }
