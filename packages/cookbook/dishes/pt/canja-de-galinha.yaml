home: [PT, BR]
family: soup
serves: 4
least: 2
prep: 8
aka: [canja, canja de galinha]
items:
  chicken: chicken-leg or chicken-pieces 600 g, core
  rice: or soup-pasta 100 g
  onion: 1, peeled
  carrot: 1, optional, diced-small
  mint: or parsley 4 sprig, optional
  water: 1.8 l
  salt: 1.5 tsp
steps: { simmer: 40, shred: 5, cook: 14, finish: 2 }
en:
  title: Canja
  aka: [Portuguese chicken soup, Brazilian chicken and rice soup]
  simmer: "Bring {the chicken+onion} slowly to the boil in {the water} with {the salt}. Skim and simmer half covered for {time}, until the meat comes away from the bone."
  shred: "Strain the broth back into the pot. Shred the meat, discarding skin and bones."
  cook: "Add {the rice+carrot} and simmer for about {time}, until tender."
  finish: "Return the meat to the pot and heat through.[ Put {the mint} in the bowls and ladle the soup over.]"
  tips: "It thickens overnight, so loosen leftovers with water."
es:
  title: Canja
  aka: [sopa de pollo portuguesa]
  simmer: "Pon {el chicken+onion} en {el water} con {el salt} y lleva a ebullición lentamente. Retira la espuma y cuece {time}, hasta que la carne se separe del hueso."
  shred: "Cuela el caldo y devuélvelo a la olla. Desmenuza la carne, sin piel ni huesos."
  cook: "Añade {el rice+carrot} y cuece {time} como máximo, lo justo para que todo esté tierno."
  finish: "Incorpora la carne y deja que se caliente.[ Pon {el mint} en los platos y sirve la sopa encima.]"
  tips: "La sopa espesa de un día para otro: aligérala con agua."
pt:
  title: Canja de galinha
  aka: [canja de frango, sopa de galinha]
  simmer: "Ponha {o chicken+onion} em uma panela com {o water+salt}. Aqueça devagar até ferver, retire a espuma e cozinhe em fogo baixo por {time}, até a carne se soltar dos ossos."
  shred: "Coe o caldo e devolva-o à panela. Descarte a pele e os ossos e desfie a carne."
  cook: "Junte {o rice+carrot} e cozinhe por {time} no máximo, até tudo ficar macio."
  finish: "Adicione a carne e deixe aquecer.[ Ponha {o mint} nos pratos e sirva a canja por cima.]"
  tips: "A canja engrossa de um dia para o outro: acrescente água ao aquecer."
pt-PT:
  simmer: "Ponha {o chicken+onion} numa panela com {o water+salt}. Aqueça devagar até ferver, retire a espuma e deixe cozer em lume brando durante {time}, até a carne se soltar dos ossos."
  shred: "Coe o caldo e volte a deitá-lo na panela. Deite fora a pele e os ossos e desfie a carne."
  cook: "Junte {o rice+carrot} e deixe cozer durante {time} no máximo, até tudo ficar macio."
  tips: "A canja engrossa de um dia para o outro: acrescente água quando a aquecer."
fr:
  title: Canja
  aka: [soupe de poule portugaise]
  simmer: "Portez doucement {le chicken+onion} à ébullition dans {le water} avec {le salt}. Écumez et laissez frémir {time}, jusqu'à ce que la chair se détache."
  shred: "Filtrez le bouillon et remettez-le sur le feu. Retirez la peau et les os, puis effilochez la viande."
  cook: "Ajoutez {le rice+carrot} au bouillon et laissez cuire {time} au plus, jusqu'à ce que tout soit tendre."
  finish: "Remettez la viande et réchauffez.[ Déposez {le mint} dans les assiettes et versez la soupe dessus.]"
  tips: "La soupe épaissit d'un jour à l'autre : allongez-la d'un peu d'eau en la réchauffant."
de:
  title: Canja
  aka: [portugiesische Hühnersuppe]
  simmer: "{Den chicken+onion} {im water} mit {dem salt} langsam aufkochen. Abschäumen und {time} köcheln lassen, bis sich das Fleisch vom Knochen löst."
  shred: "Den Sud abseihen und zurück in den Topf gießen. Das Fleisch ohne Haut und Knochen zerzupfen."
  cook: "{Den rice+carrot} im Sud höchstens {time} weich kochen."
  finish: "Das Fleisch in der Suppe wieder erhitzen.[ {Den mint} in die Teller legen und die Suppe darüberschöpfen.]"
  tips: "Über Nacht dickt die Suppe nach. Beim Aufwärmen einfach mit etwas Wasser verdünnen."
it:
  title: Canja
  aka: [minestra di pollo portoghese]
  simmer: "Portate piano a bollore {il chicken+onion} {nel water} con {il salt}. Schiumate e fate sobbollire {time}, finché la carne si stacca dall'osso."
  shred: "Filtrate il brodo e rimettetelo in pentola. Sfilacciate la carne, senza pelle né ossa."
  cook: "Unite al brodo {il rice+carrot} e cuocete per non più di {time}, finché tutto è tenero."
  finish: "Rimettete la carne in pentola e fatela scaldare.[ Distribuite {il mint} nei piatti e versatevi la minestra.]"
  tips: "Se avanza, il giorno dopo la minestra sarà più densa: allungatela con un po' d'acqua."
