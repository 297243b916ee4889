home: [PT, BR]
family: rice
classic: true
serves: 6
least: 4
difficulty: medium
prep: 15
aka: [arroz de pato, arroz de pato à antiga]
items:
  duck: duck-leg 1.2 kg, core
  rice: 450 g, core
  chorizo: portuguese-chorizo or chorizo 150 g
  onion: 2
  garlic: 3 clove, minor, chopped-fine
  bay: bay-leaf 2, optional
  water: 1.6 l
  salt: 1.5 tsp
steps: { simmer: 75, shred: 15, heat-oven: 220C, rice: 5 + 12, bake: 15 }
en:
  title: Arroz de pato
  aka: [Portuguese duck rice, duck rice]
  simmer: "Put {the duck+chorizo+bay} in a large pot with half of {the onion}. Add {the water+salt}, cover and simmer for {time}, until the meat comes away from the bone."
  shred: "Strain the broth and spoon off the fat, keeping both. Shred the meat and slice {the chorizo}."
  rice: "Chop the rest of {the onion} and soften with {the garlic} in a little of the fat. Stir in {the rice}, add twice its volume of broth, cover and cook gently for {time2}."
  bake: "Spread the meat between two layers of {rice} in an ovenproof dish. Top with {the chorizo} and bake for {time}, until the top is crisp."
  serve: "With slices of {orange.sg}."
es:
  title: Arroz de pato portugués
  simmer: "Pon en una olla la mitad {del onion} junto con {el duck+chorizo+bay+water+salt}. Tapa y cuece {time}, hasta que la carne se separe del hueso."
  shred: "Cuela el caldo y separa la grasa; guarda ambos. Desmenuza la carne y corta {el chorizo} en rodajas."
  rice: "Pica el resto {del onion} y {onion=sofríelo} con {el garlic} en un poco de la grasa. Rehoga {el rice}, añade el doble de su volumen de caldo, tapa y cuece {time2} a fuego suave."
  bake: "En una fuente de horno, pon la carne entre dos capas de {rice}. Cubre con {el chorizo} y hornea {time}, hasta que se dore la superficie."
  serve: "Con rodajas de {orange.sg}."
pt:
  title: Arroz de pato
  aka: [arroz de pato no forno, arroz de pato à portuguesa]
  simmer: "Ponha {o duck+chorizo+bay} em uma panela com metade {do onion}, junte {o water+salt} e cozinhe por {time}, com tampa, até a carne se soltar dos ossos."
  shred: "Coe o caldo e separe a gordura, guardando ambos. Desfie a carne e corte {o chorizo} em rodelas."
  rice: "Pique o restante {do onion} e refogue com {o garlic} em um pouco da gordura. Junte {o rice} e mexa. Acrescente duas medidas de caldo para cada medida de {rice}, tampe e cozinhe em fogo baixo por {time2}."
  bake: "Em um refratário, disponha a carne entre duas camadas de {rice}. Cubra com {o chorizo} e leve ao forno por {time}, até tostar."
  serve: "Com rodelas de {orange.sg}."
pt-PT:
  simmer: "Ponha {o duck+chorizo+bay} numa panela com metade {do onion}, junte {o water+salt}, tape e deixe cozer durante {time}, até a carne se soltar dos ossos."
  rice: "Pique o resto {do onion} e refogue com {o garlic} num pouco da gordura. Junte {o rice} e mexa. Acrescente duas medidas de caldo por cada medida de {rice}, tape e deixe cozer em lume brando durante {time2}."
fr:
  title: Riz au canard à la portugaise
  aka: [riz au canard]
  simmer: "Mettez {le duck+chorizo+bay} dans une cocotte avec la moitié {du onion}. Ajoutez {le water+salt}, couvrez et laissez mijoter {time}, jusqu'à ce que la chair se détache des os."
  shred: "Filtrez et dégraissez le bouillon, en gardant la graisse. Effilochez la viande et tranchez {le chorizo}."
  rice: "Hachez le reste {du onion} et faites-le revenir avec {le garlic} dans un peu de la graisse réservée. Ajoutez {le rice} et deux fois son volume de bouillon, couvrez et laissez cuire {time2} à feu doux."
  bake: "Dans un plat, étalez la viande entre deux couches {de rice}. Couvrez avec {le chorizo} et enfournez {time}, jusqu'à ce que le dessus croustille."
  serve: "Avec des tranches {de orange.sg}."
de:
  title: Portugiesischer Entenreis
  aka: [Entenreis]
  simmer: "{Den duck+chorizo+bay} mit der Hälfte {vom onion} sowie {dem water+salt} zugedeckt {time} köcheln lassen, bis sich das Fleisch vom Knochen löst."
  shred: "Den Sud abseihen und das Fett abschöpfen, beides aufheben. Das Fleisch zerzupfen, {den chorizo} in Scheiben schneiden."
  rice: "Den Rest {vom onion} hacken und mit {dem garlic} in etwas abgeschöpftem Fett dünsten. {Den rice} zugeben, mit der doppelten Menge Sud (nach Volumen) aufgießen und zugedeckt {time2} sanft garen."
  bake: "Das Fleisch in einer Auflaufform zwischen zwei Lagen {rice} schichten. Mit {dem chorizo} belegen und {time} knusprig backen."
  serve: "Mit {orange~scheiben}."
it:
  title: Riso all'anatra portoghese
  aka: [riso all'anatra]
  simmer: "Mettete in una pentola {il duck+chorizo+bay} con {il water+salt}, unite metà {del onion}, coprite e lessate per {time}, finché la carne si stacca dall'osso."
  shred: "Filtrate e sgrassate il brodo, tenendo da parte il grasso. Sfilacciate la carne e affettate {il chorizo}."
  rice: "Tritate {il onion} {onion=rimasto} e {onion=soffriggetelo} con {il garlic} in un po' del grasso tenuto da parte. Unite {il rice} e il doppio del suo volume di brodo, coprite e cuocete per {time2} a fuoco basso."
  bake: "In una pirofila stendete la carne tra due strati di {rice}. Coprite con {il chorizo} e infornate {time}, finché si forma la crosticina."
  serve: "Con fette di {orange.sg}."
