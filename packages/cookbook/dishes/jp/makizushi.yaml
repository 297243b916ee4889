home: [JP, US, BR, FR, DE]
family: rice
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [makizushi, sushi, maki, maki sushi, hosomaki]
items:
  rice: sushi-rice or short-grain-rice 350 g, core
  nori: 6, core
  fish: salmon or tuna-steak 200 g, optional, keep, skinless, strips
  cucumber: 0.5, sticks
  avocado: 1, strips
  vinegar: rice-vinegar or cider-vinegar 4 tbsp
  sugar: 1.5 tbsp, minor
  salt: 1 tsp
  water: 420 ml
steps: { cook: 12 + 10, season: 20, roll: 18, cut: 4 }
en:
  title: "Maki sushi"
  aka: [sushi rolls, homemade sushi, salmon sushi, salmon maki]
  cook: "Wash {the rice} until the water runs clear. Bring to the boil with {the water}, cover and cook on the lowest heat for {time}, then rest off the heat for {time2}."
  season: "Dissolve {the sugar+salt} in {the vinegar}. Fold through the hot rice in a wide dish and cool for {time} under a damp cloth."
  roll: "[{?fish}Raw fish must be sushi-grade and have been frozen; keep it chilled until the last moment. ]Lay {the nori} rough side up on a mat, a sheet at a time. With wet hands, spread thinly with rice, leaving a bare {2 cm} strip at the far edge. Line up {the fish+cucumber+avocado} across it and roll firmly."
  cut: "Let the rolls rest seam side down, then slice them with a sharp, wet knife."
  tips: "Eat the rolls straight away, as chilling hardens the rice."
  serve: "With {soy-sauce}, {wasabi} and {pickled-ginger}."
es:
  title: "Sushi maki"
  aka: [sushi casero, makis, rollos de sushi, sushi de salmón]
  cook: "Lava {el rice} hasta que el agua salga limpia. Llévalo a ebullición con {el water}, tapa y cuece {time} al mínimo; deja reposar {time2} fuera del fuego."
  season: "Disuelve {el sugar+salt} en {el vinegar}. Mezcla este aliño con el arroz caliente en una fuente y deja templar {time} bajo un paño húmedo."
  roll: "[{?fish}El pescado crudo debe ser apto para sushi y haberse congelado antes; mantenlo en frío hasta el último momento. ]Pon una hoja de {nori} en la esterilla, con la cara rugosa hacia arriba. Con las manos mojadas, extiende una capa fina de arroz y deja {2 cm} libres en el borde superior. Coloca una franja de {fish+cucumber+avocado} y enrolla apretando bien. Haz lo mismo con las demás hojas."
  cut: "Deja reposar los rollos con el cierre hacia abajo y córtalos con un cuchillo afilado y húmedo."
  tips: "Cómelos recién hechos: el frío endurece el arroz."
  serve: "Con {soy-sauce}, {wasabi} y {pickled-ginger}."
pt:
  title: "Sushi maki"
  aka: [sushi caseiro, hossomaki, sushi de salmão]
  cook: "Lave {o rice} até a água sair limpa. Leve ao fogo com {o water} e, quando ferver, tampe e cozinhe por {time} em fogo mínimo. Deixe descansar por {time2}."
  season: "Dissolva {o sugar+salt} {no vinegar}. Passe o arroz quente para uma travessa, regue com esse tempero e misture com delicadeza. Deixe amornar por {time} sob um pano úmido."
  roll: "[{?fish}O peixe cru deve ser próprio para sushi e ter sido congelado antes; mantenha-o refrigerado até o último momento. ]Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fileira de {fish+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
  cut: "Deixe os rolos descansarem um pouco com a emenda para baixo e fatie-os com uma faca afiada e molhada."
  tips: "Coma logo: o frio endurece o arroz."
  serve: "Com {soy-sauce}, {wasabi} e {pickled-ginger}."
pt-PT:
  roll: "[{?fish}O peixe cru deve ser próprio para sushi e ter sido previamente congelado; mantenha-o no frio até ao último momento. ]Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fila de {fish+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
  cut: "Deixe repousar um pouco os rolos, com a união virada para baixo, e corte-os às rodelas com uma faca afiada e molhada."
fr:
  title: "Makis"
  aka: [sushis, sushis maison, makis au saumon]
  cook: "Lavez {le rice} jusqu'à ce que l'eau soit claire. Mettez-le dans une casserole avec {le water}, portez à ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2}."
  season: "Dissolvez {le sugar+salt} dans {le vinegar}. Dans un grand plat, incorporez ce mélange au riz chaud et laissez tiédir {time} sous un linge humide."
  roll: "[{?fish}Le poisson cru doit être de qualité sushi et avoir été congelé ; gardez-le au frais jusqu'au dernier moment. ]Posez une feuille {de nori} sur la natte, face rugueuse vers le haut. Les mains mouillées, étalez une fine couche de riz en laissant une bande libre de {2 cm}. Alignez un peu {de fish+cucumber+avocado} et roulez bien serré. Formez les autres rouleaux de la même façon."
  cut: "Laissez reposer les rouleaux, soudure dessous, puis tranchez-les avec une lame mouillée."
  tips: "Dégustez sans attendre : le froid durcit le riz."
  serve: "Avec {du soy-sauce}, {du wasabi} et {du pickled-ginger}."
de:
  title: "Maki-Sushi"
  aka: [Sushirollen, Lachs-Maki]
  cook: "{Den rice} waschen, bis das Wasser klar bleibt. Mit {dem water} aufkochen, zugedeckt bei kleinster Hitze {time} garen und {time2} ruhen lassen."
  season: "{Den sugar+salt} {im vinegar} auflösen. Den heißen Reis in einer flachen Schale damit mischen und {time} unter einem feuchten Tuch abkühlen lassen."
  roll: "[{?fish}Roher Fisch muss Sushi-Qualität haben, zuvor tiefgefroren worden sein und bis zuletzt gekühlt werden. ]Je ein Blatt {nori} mit der rauen Seite nach oben auf eine Bambusmatte legen. Den Reis mit nassen Händen dünn darauf verteilen, dabei am oberen Rand {2 cm} frei lassen. {Den fish+cucumber+avocado} in einer Reihe darauflegen und das Blatt fest aufrollen."
  cut: "Die Rollen kurz mit der Naht nach unten ruhen lassen und mit einem nassen, scharfen Messer in Stücke schneiden."
  tips: "Gleich essen: Kälte macht den Reis hart."
  serve: "Mit {pickled-ginger}, {soy-sauce} und {wasabi}."
it:
  title: "Sushi maki"
  aka: [sushi fatto in casa, maki al salmone]
  cook: "Lavate {il rice} finché l'acqua è limpida. {rice=Portatelo} a bollore con {il water}, coprite e cuocete per {time} al minimo, poi fate riposare per {time2}."
  season: "Sciogliete {il sugar+salt} {nel vinegar}. Trasferite il riso caldo in un piatto largo, incorporatevi il condimento e fate intiepidire per {time} sotto un telo umido."
  roll: "[{?fish}Il pesce crudo deve essere adatto al sushi e già abbattuto o congelato; tenetelo al freddo fino all'ultimo. ]Posate un foglio di {nori} sulla stuoia, con il lato ruvido verso l'alto. Con le mani bagnate stendetevi uno strato sottile di riso, lasciando libero un bordo di {2 cm}. Disponete una fila di {fish+cucumber+avocado}, arrotolate ben stretto e preparate allo stesso modo gli altri rotoli."
  cut: "Fate assestare i rotoli con la chiusura in basso e affettateli con una lama bagnata."
  tips: "Mangiateli subito: il freddo indurisce il riso."
  serve: "Con {soy-sauce}, {wasabi} e {pickled-ginger}."
variants:
  smoked:
    drop: [fish]
    items:
      smoked: smoked-salmon 150 g, core, strips
    en:
      title: "Smoked salmon maki"
      roll: "Lay {the nori} rough side up on a mat, a sheet at a time. With wet hands, spread thinly with rice, leaving a bare {2 cm} strip at the far edge. Line up {the smoked+cucumber+avocado} across it and roll firmly."
    es:
      title: "Sushi maki de salmón ahumado"
      roll: "Pon una hoja de {nori} en la esterilla, con la cara rugosa hacia arriba. Con las manos mojadas, extiende una capa fina de arroz y deja {2 cm} libres en el borde superior. Coloca una franja de {smoked+cucumber+avocado} y enrolla apretando bien. Haz lo mismo con las demás hojas."
    pt:
      title: "Sushi maki de salmão defumado"
      roll: "Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fileira de {smoked+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
    fr:
      title: "Makis au saumon fumé"
      roll: "Posez une feuille {de nori} sur la natte, face rugueuse vers le haut. Les mains mouillées, étalez une fine couche de riz en laissant une bande libre de {2 cm}. Alignez un peu {de smoked+cucumber+avocado} et roulez bien serré. Formez les autres rouleaux de la même façon."
    de:
      title: "Maki-Sushi mit geräuchertem Lachs"
      roll: "Je ein Blatt {nori} mit der rauen Seite nach oben auf eine Bambusmatte legen. Den Reis mit nassen Händen dünn darauf verteilen, dabei am oberen Rand {2 cm} frei lassen. {Den smoked+cucumber+avocado} in einer Reihe darauflegen und das Blatt fest aufrollen."
    it:
      title: "Sushi maki al salmone affumicato"
      roll: "Posate un foglio di {nori} sulla stuoia, con il lato ruvido verso l'alto. Con le mani bagnate stendetevi uno strato sottile di riso, lasciando libero un bordo di {2 cm}. Disponete una fila di {smoked+cucumber+avocado}, arrotolate ben stretto e preparate allo stesso modo gli altri rotoli."
    pt-PT:
      title: "Sushi maki de salmão fumado"
      roll: "Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fila de {smoked+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
  surimi:
    drop: [fish]
    items:
      surimi: 150 g, core, strips
    en:
      title: "Maki sushi with {surimi}"
      roll: "Lay {the nori} rough side up on a mat, a sheet at a time. With wet hands, spread thinly with rice, leaving a bare {2 cm} strip at the far edge. Line up {the surimi+cucumber+avocado} across it and roll firmly."
    es:
      title: "Sushi maki con {surimi}"
      roll: "Pon una hoja de {nori} en la esterilla, con la cara rugosa hacia arriba. Con las manos mojadas, extiende una capa fina de arroz y deja {2 cm} libres en el borde superior. Coloca una franja de {surimi+cucumber+avocado} y enrolla apretando bien. Haz lo mismo con las demás hojas."
    pt:
      title: "Sushi maki com {surimi}"
      roll: "Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fileira de {surimi+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
    pt-PT:
      roll: "Ponha uma folha de {nori} na esteira, com o lado áspero para cima. Com as mãos molhadas, espalhe uma camada fina de arroz, deixando {2 cm} livres na borda de cima. Faça uma fila de {surimi+cucumber+avocado} e enrole com firmeza. Repita com as outras folhas."
    fr:
      title: "Makis {au surimi}"
      roll: "Posez une feuille {de nori} sur la natte, face rugueuse vers le haut. Les mains mouillées, étalez une fine couche de riz en laissant une bande libre de {2 cm}. Alignez un peu {de surimi+cucumber+avocado} et roulez bien serré. Formez les autres rouleaux de la même façon."
    de:
      title: "Maki-Sushi mit {surimi}"
      roll: "Je ein Blatt {nori} mit der rauen Seite nach oben auf eine Bambusmatte legen. Den Reis mit nassen Händen dünn darauf verteilen, dabei am oberen Rand {2 cm} frei lassen. {Den surimi+cucumber+avocado} in einer Reihe darauflegen und das Blatt fest aufrollen."
    it:
      title: "Sushi maki con {surimi}"
      roll: "Posate un foglio di {nori} sulla stuoia, con il lato ruvido verso l'alto. Con le mani bagnate stendetevi uno strato sottile di riso, lasciando libero un bordo di {2 cm}. Disponete una fila di {surimi+cucumber+avocado}, arrotolate ben stretto e preparate allo stesso modo gli altri rotoli."
