home: [GB, IE]
family: cookie
serves: 12
prep: 2
aka: [flapjacks, flapjack]
items:
  oats: 350 g, core
  butter: 200 g, core
  sugar: brown-sugar 120 g
  syrup: golden-syrup or honey 120 g
  raisin: 75 g, optional
  salt: 1 pinch
steps: { heat-oven: 170C, melt: 5, bake: 22-25, cool: 45 }
en:
  title: Flapjacks
  aka: [oat bars]
  melt: "Melt {the butter+sugar+syrup} over a low heat, then stir in {the oats+raisin+salt}."
  bake: "Press firmly into a lined {pan 20x30} tin and bake for {time}, until golden at the edges and still soft in the middle."
  cool: "Mark into squares while warm and leave in the tin for {time} to set."
  tips: "If you like them crunchy rather than chewy, bake for a few minutes longer."
en-US:
  title: "British flapjacks (oat bars)"
es:
  title: Flapjacks de avena
  aka: [barritas de avena]
  melt: "Derrite {el butter+sugar+syrup} a fuego suave y añade {el oats+raisin+salt}."
  bake: "Extiende la mezcla en un molde forrado de {pan 20x30}, presiónala bien y hornéala {time}, hasta que los bordes estén dorados y el centro, todavía blando."
  cool: "Marca cuadrados con un cuchillo antes de que se enfríe y deja que se endurezca {time} en el molde."
  tips: "Si los prefieres crujientes, hornea unos minutos más."
pt:
  title: Flapjacks de aveia
  aka: [barrinhas de aveia]
  melt: "Derreta {o butter+sugar+syrup} em fogo baixo e junte {o oats+raisin+salt}."
  bake: "Espalhe a mistura em uma forma forrada de {pan 20x30}, pressionando bem, e asse por {time}, até as bordas dourarem; o centro deve continuar macio."
  cool: "Marque os quadrados com a massa ainda morna e deixe firmar na forma por {time}."
  tips: "Se preferir os flapjacks crocantes, asse-os por mais alguns minutos."
pt-PT:
  bake: "Espalhe a mistura numa forma forrada de {pan 20x30}, pressionando bem, e leve ao forno durante {time}, até as bordas dourarem; o centro deve continuar macio."
  tips: "Se preferir os flapjacks estaladiços, deixe-os no forno mais alguns minutos."
fr:
  title: Flapjacks à l'avoine
  aka: [barres à l'avoine]
  melt: "Faites fondre {le butter+sugar+syrup} à feu doux, puis ajoutez {le oats+raisin+salt}."
  bake: "Tassez bien la préparation dans un moule chemisé de {pan 20x30} et enfournez {time} : les bords doivent dorer et le centre rester tendre."
  cool: "Prédécoupez des carrés dans la préparation encore tiède et laissez-les durcir {time} dans le moule."
  tips: "Pour plus de croquant, prolongez la cuisson de quelques minutes."
de:
  title: Flapjacks
  aka: [Haferriegel]
  melt: "{Den butter+sugar+syrup} bei kleiner Hitze schmelzen und {den oats+raisin+salt} unterrühren."
  bake: "Die Masse fest in eine mit Backpapier ausgelegte Form ({pan 20x30}) drücken und {time} backen, bis der Rand goldbraun und die Mitte noch weich ist."
  cool: "Warm in Quadrate schneiden und {time} in der Form fest werden lassen."
  tips: "Wer die Flapjacks knusprig mag, backt sie ein paar Minuten länger."
it:
  title: Flapjack all'avena
  aka: [barrette di avena]
  melt: "Sciogliete {il butter+sugar+syrup} a fuoco dolce e unite {il oats+raisin+salt}."
  bake: "Pressate bene il composto in una teglia da {pan 20x30} foderata di carta forno e infornate per {time}, finché i bordi sono dorati e il centro è ancora morbido."
  cool: "Incidete dei quadrati quando il dolce è ancora tiepido e fate rassodare {time} nella teglia."
  tips: "Se preferite i flapjack croccanti, cuoceteli qualche minuto in più."
