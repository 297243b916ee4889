home: [CN, GB, US, ES, DE, IT, BR, PT]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [chun juan, chunjuan]
items:
  wrapper: spring-roll-wrapper 12, core
  cabbage: or napa-cabbage 350 g, core, shredded
  carrot: 2, matchsticks
  mushroom: shiitake or mushroom 100 g, sliced-thin
  pork: ground-pork 150 g, optional
  ginger: 10 g, optional, grated
  soy: soy-sauce 2 tbsp, minor
  starch: cornstarch 1 tbsp, minor
  oil: for-frying
steps: { fill: 8 + 15, roll: 15, heat-frying-oil: "5, 175C, of oil, during", fry: 4-5 }
en:
  title: "Spring rolls"
  aka: [vegetable spring rolls, egg rolls, Chinese spring rolls]
  fill: "Heat a little of {the oil} in a wok over a high heat. Add {the pork+mushroom+ginger}, followed by {the cabbage+carrot+soy}, and stir-fry for about {time}, until everything is cooked through and dry. Cool in a colander for {time2}."
  roll: "Mix {the starch} with a little water. Put a line of filling near one corner of each of {the wrapper}, roll halfway, fold in the sides and roll up tightly, sealing with the paste."
  fry: "Fry in batches for {time}, turning, until golden and crisp. Drain upright."
  tips: "A warm or wet filling makes the rolls burst."
  serve: "With {sweet-and-sour-sauce}."
es:
  title: "Rollitos de primavera"
  aka: [rollos primavera, arrollados primavera]
  fill: "Saltea {el pork+mushroom+ginger} a fuego fuerte con una cucharada {del oil} y añade {el cabbage+carrot+soy}. Cocina {time} en total, hasta que todo esté hecho y no quede líquido. Deja enfriar el relleno {time2} en un colador."
  roll: "Disuelve {el starch} en un poco de agua. Reparte el relleno sobre {el wrapper}, cerca de una esquina. Enrolla cada una hasta la mitad, dobla los lados hacia dentro, termina de enrollarla y sella la punta con {el starch} {starch=disuelto}."
  fry: "Fríe los rollitos por tandas {time}, girándolos, hasta que estén dorados y crujientes. Escúrrelos de pie."
  tips: "Si el relleno está caliente o húmedo, los rollitos reventarán al freírlos."
  serve: "Con {sweet-and-sour-sauce}."
pt:
  title: "Rolinho primavera"
  aka: [rolinhos primavera, harumaki, crepes chineses]
  fill: "Salteie {o pork+mushroom+ginger} em fogo alto com uma colher {do oil}. Junte {o cabbage+carrot+soy} e mexa até o recheio ficar cozido e seco, o que leva {time} no total. Passe-o para um escorredor e deixe esfriar por {time2}."
  roll: "Dissolva {o starch} em um pouco de água. Distribua o recheio sobre {o wrapper}, perto de uma das pontas. Enrole até o meio, dobre as laterais para dentro, termine de enrolar e cole a ponta com {o starch} {starch=dissolvido}."
  fry: "Frite poucos rolinhos de cada vez por {time}, virando-os, até dourarem. Deixe-os escorrer em pé."
  tips: "Recheio quente ou molhado faz os rolinhos abrirem ao fritar."
  serve: "Com {sweet-and-sour-sauce}."
pt-PT:
  title: "Crepes chineses"
  fill: "Salteie {o pork+mushroom+ginger} em lume forte com uma colher {do oil}. Junte {o cabbage+carrot+soy} e mexa até o recheio ficar cozinhado e seco, o que demora {time} no total. Passe-o para um escorredor e deixe-o arrefecer durante {time2}."
  roll: "Dissolva {o starch} num pouco de água. Distribua o recheio sobre {o wrapper}, perto de uma das pontas. Enrole a massa até meio, dobre os lados para dentro, acabe de enrolar e cole a ponta com {o starch} {starch=dissolvido}."
  fry: "Frite poucos crepes de cada vez durante {time}, virando-os, até dourarem. Deixe-os escorrer ao alto."
  tips: "Se o recheio estiver quente ou húmido, os crepes abrem-se ao fritar."
fr:
  title: "Pâtés impériaux chinois"
  aka: [rouleaux de printemps frits, rouleaux impériaux]
  fill: "Faites sauter {le pork+mushroom+ginger} à feu vif dans une cuillerée {de oil}, puis ajoutez {le cabbage+carrot+soy}. Comptez {time} en tout, jusqu'à ce que la farce soit cuite et sèche. Laissez refroidir {time2} dans une passoire."
  roll: "Délayez {le starch} dans un peu d'eau. Répartissez la farce sur {le wrapper}, près d'un coin. Roulez chaque feuille jusqu'à la moitié, rabattez les côtés et finissez de la rouler en serrant bien, puis collez la pointe avec {le starch} {starch=délayé}."
  fry: "Faites frire les rouleaux {time}, par petites quantités, jusqu'à ce qu'ils soient dorés. Égouttez-les à la verticale."
  tips: "La farce doit être froide et bien égouttée, sinon les rouleaux éclatent à la cuisson."
  serve: "Avec {du sweet-and-sour-sauce}."
de:
  title: "Frühlingsrollen"
  aka: [chinesische Frühlingsrollen]
  fill: "{Den pork+mushroom+ginger} in einem Löffel {oil} scharf anbraten, dann {den cabbage+carrot+soy} zugeben. Insgesamt {time} braten, bis alles durchgegart und die Flüssigkeit verdampft ist. Die Füllung {time2} in einem Sieb abkühlen lassen."
  roll: "{Den starch} mit wenig Wasser anrühren. Auf {den wrapper} jeweils nahe einer Ecke etwas Füllung setzen. Die Blätter bis zur Mitte aufrollen, die Seiten einschlagen, fest zu Ende rollen und mit der angerührten Stärke zukleben."
  fry: "Die Rollen portionsweise {time} goldbraun frittieren und aufrecht abtropfen lassen."
  tips: "Eine warme oder nasse Füllung lässt die Rollen platzen."
  serve: "Dazu passt {sweet-and-sour-sauce}."
it:
  title: "Involtini primavera"
  aka: [involtini cinesi]
  fill: "Saltate {il pork+mushroom+ginger} a fuoco vivo in un cucchiaio di {oil}, poi unite {il cabbage+carrot+soy}. Cuocete per {time} in tutto, finché il ripieno è cotto e asciutto, quindi fatelo raffreddare in un colino per {time2}."
  roll: "Stemperate {il starch} in poca acqua, in modo da ottenere una pastella. Distribuite il ripieno {sul wrapper}, vicino a un angolo; arrotolate fino a metà, ripiegate i lati, finite di arrotolare e sigillate gli involtini con la pastella."
  fry: "Friggete pochi involtini alla volta per {time}, finché sono dorati. Fateli scolare in verticale."
  tips: "Se il ripieno è caldo o umido, gli involtini scoppiano in frittura."
  serve: "Con {sweet-and-sour-sauce}."
