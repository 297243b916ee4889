home: [CN, HK, US]
family: soup
serves: 4
difficulty: medium
prep: 10
aka: [wonton, wontons, wantan, huntun, won ton, wan tan]
items:
  wrapper: dumpling-wrapper 28, core
  pork: ground-pork 250 g, core
  shrimp: 120 g, optional, shelled, chopped
  stock: chicken-stock 1.4 l
  ginger: 20 g, minor
  green: spring-onion 3, sliced-thin
  soy: soy-sauce 2 tbsp, minor
  sesame: sesame-oil 2 tsp, optional
  greens: pak-choi 200 g, optional, quartered
steps: { fill: 4, fold: 20, broth: "10, during", boil: 5 }
en:
  title: "Wonton soup"
  fill: "Grate half of {the ginger}. Beat it with {the pork+shrimp+sesame}, plus half of {the soy+green}, until sticky."
  fold: "Put a small teaspoon of filling on each of {the wrapper}. Wet the edges, fold in half, pressing out the air, and pinch the corners together."
  broth: "Slice the rest of {the ginger} and simmer it in {the stock} for {time} with the rest of {the soy}.[ Add {the greens} for the last few minutes.]"
  boil: "Boil the wontons in a separate pan of water for {time}, until floating and cooked through. Serve in the broth with the remaining {green}."
  tips: "Boiling them separately keeps the broth clear."
es:
  title: "Sopa wantán"
  aka: [sopa wonton]
  fill: "Ralla la mitad {del ginger} y {ginger=mézclalo} con {el pork+shrimp+sesame}. Añade la mitad {del soy+green} y amasa hasta obtener un relleno compacto."
  fold: "Extiende {el wrapper} y pon una cucharadita de relleno en el centro de cada {wrapper|uno|una|uno|una}. Humedece los bordes, {wrapper=dóblalo} sacando el aire y une las puntas."
  broth: "Cuece {el stock} {time} con el resto {del ginger}, en láminas, y el resto {del soy}.[ Añade {el greens} en los últimos minutos.]"
  boil: "Hierve los wantanes aparte {time}, hasta que floten y estén bien hechos. Sírvelos en el caldo con el resto {del green}."
  tips: "Al hervirlos aparte, el caldo no se enturbia."
pt:
  title: "Sopa de wonton"
  aka: [sopa wantan]
  fill: "Rale metade {do ginger} e misture com {o pork+shrimp+sesame}. Junte metade {do soy+green} e amasse até o recheio ficar homogêneo."
  fold: "Distribua o recheio sobre {o wrapper}, uma colherinha para cada wonton. Umedeça as bordas, dobre a massa ao meio, apertando para tirar o ar, e una as pontas."
  broth: "Ferva {o stock} por {time} com o resto {do ginger}, em fatias, e o resto {do soy}.[ Junte {o greens} nos últimos minutos.]"
  boil: "Ferva os wontons à parte por {time}, até subirem e cozinharem por completo. Sirva no caldo com o resto {do green}."
  tips: "Cozinhe os wontons à parte para não turvar o caldo."
pt-PT:
  fill: "Rale metade {do ginger} e misture-a com {o pork+shrimp+sesame}. Junte metade {do soy+green} e amasse até o recheio ficar homogéneo."
  fold: "Distribua o recheio {pelo wrapper}, uma colherzinha para cada wonton. Humedeça as bordas, dobre a massa ao meio, apertando para tirar o ar, e una as pontas."
  boil: "Coza os wontons à parte, em água a ferver, durante {time}, até virem à superfície e estarem bem cozidos. Sirva-os no caldo, com o resto {do green}."
  tips: "Coza os wontons à parte, para não turvar o caldo."
fr:
  title: "Soupe wonton"
  aka: [soupe de raviolis chinois, soupe won-ton]
  fill: "Râpez la moitié {du ginger} et malaxez-la avec {le pork+shrimp+sesame}, ainsi qu'avec la moitié {du soy+green}, jusqu'à ce que la farce soit collante."
  fold: "Répartissez-la sur {le wrapper}, par petites cuillerées. Mouillez les bords, pliez en chassant l'air et joignez les pointes."
  broth: "Faites frémir {le stock} {time} avec le reste {du ginger}, en lamelles, et le reste {du soy}.[ Ajoutez {le greens} vers la fin.]"
  boil: "Pochez les wontons à part {time} à l'eau bouillante, jusqu'à ce qu'ils soient cuits à cœur. Servez dans le bouillon avec le reste {du green}."
  tips: "Pochés à part, les wontons ne troublent pas le bouillon."
de:
  title: "Wan-Tan-Suppe"
  aka: [Wontonsuppe]
  fill: "Die Hälfte {vom ginger} reiben. Mit {dem pork+shrimp+sesame} sowie jeweils der Hälfte von {soy+green} zu einer klebrigen Masse verrühren."
  fold: "Je einen kleinen Löffel Füllung auf {den wrapper} setzen. Die Ränder befeuchten, den Teig über die Füllung klappen und dabei die Luft herausstreichen. Die Ecken zusammendrücken."
  broth: "Den Rest {vom ginger} in Scheiben schneiden und mit dem Rest {vom soy} {time} {im stock} köcheln lassen.[ Gegen Ende {den greens} zugeben.]"
  boil: "Die Wan Tans in einem zweiten Topf {time} in Wasser kochen, bis sie aufsteigen und durchgegart sind. In die Suppe geben und mit dem Rest {vom green} bestreut servieren."
  tips: "Werden die Teigtaschen separat gegart, bleibt die Suppe klar."
it:
  title: "Zuppa di wonton"
  aka: [wonton in brodo]
  fill: "Grattugiate metà {del ginger}. {ginger=Impastatelo} con {il pork+shrimp+sesame}, più metà {del soy+green}, finché il ripieno lega."
  fold: "Mettete un cucchiaino di ripieno al centro di ciascuna {del wrapper}. Inumidite i bordi, piegate ogni sfoglia a metà facendo uscire l'aria e unite le due punte."
  broth: "Fate sobbollire {il stock} per {time} con il resto {del ginger}, a fettine, e il resto {del soy}.[ Unite {il greens} verso la fine.]"
  boil: "Lessate i wonton a parte per {time}, finché vengono a galla e sono ben cotti. Serviteli nel brodo con il resto {del green}."
  tips: "Se li lessate a parte, i wonton non intorbidano il brodo."
