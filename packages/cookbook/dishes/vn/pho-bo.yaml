home: [VN, FR, US]
family: soup
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [pho, phở, pho bo, phở bò]
items:
  bones: beef-bone 1.5 kg, core
  brisket: beef-brisket or beef-shin 500 g, core
  steak: sirloin-steak 250 g, optional, sliced-thin
  noodles: rice-noodles 500 g, core
  onion: 2, halved
  ginger: 60 g, halved-lengthwise
  anise: star-anise 4
  cinnamon: cinnamon-stick 1, minor
  fish: fish-sauce 5 tbsp
  sugar: 1 tbsp, minor
  green: spring-onion 4, sliced-thin
  cilantro: 1 bunch, optional
  water: 3.5 l
  salt: to-taste
steps: { blanch: 15, char: "10, during", simmer: 2h + 2h, strain: 10, boil-noodles: "8, of noodles, during", bowl: 5 }
en:
  title: "Beef pho"
  aka: [Vietnamese beef noodle soup]
  blanch: "Cover {the bones+brisket} with cold water, bring to the boil and boil briefly. Drain and rinse well."
  char: "Char {the onion+ginger} in a dry pan until blackened in patches, then toast {the anise+cinnamon}."
  simmer: "Put the blanched meat and bones in a clean pot with the charred aromatics, the spices and {the water}. Simmer very gently for {time}, skimming now and then. Lift out the tender meat and chill it. Simmer the broth for {time2} more."
  strain: "Strain, season with {the fish+sugar+salt} and bring back to the boil. Slice the meat thinly."
  bowl: "Fill warm bowls with {the noodles} and the cooked meat.[ Lay the raw, paper-thin slices of {steak} on top.] Ladle the boiling broth into the bowls and scatter with {the green+cilantro}."
  tips: "Never let the pot boil hard, or the broth turns cloudy."
  serve: "With {lime.sg}, {thai-basil} and {chilli.sg}."
es:
  title: "Pho bo"
  aka: [sopa pho, sopa vietnamita]
  blanch: "Cubre {el bones+brisket} con agua fría y dales un hervor. Escúrrelos y enjuágalos bien."
  char: "Tuesta {el onion+ginger} en una sartén seca hasta que tengan manchas negras; después, tuesta un momento {el anise+cinnamon}."
  simmer: "Pon todo en una olla limpia con {el water} y cuece {time} a fuego muy suave, retirando la espuma. Saca la carne, ya tierna, y refrigérala. Cuece el caldo {time2} más."
  strain: "Cuela el caldo, sazónalo con {el fish+sugar+salt} y ponlo a hervir de nuevo. Corta la carne cocida en láminas."
  bowl: "Reparte en cuencos {el noodles} y la carne cocida.[{?steak} Coloca encima la carne cruda, en láminas finísimas.] Cubre con el caldo hirviendo y termina con {el green+cilantro}."
  tips: "No dejes que el caldo hierva con fuerza, porque se enturbiará."
  serve: "Con {lime.sg}, {thai-basil} y {chilli.sg}."
pt:
  title: "Pho bo"
  aka: [sopa pho, sopa vietnamita]
  blanch: "Ponha {o bones} em uma panela com a peça de carne que vai ser cozida, cubra com água fria e deixe ferver por instantes. Escorra e lave bem {o bones+brisket}."
  char: "Toste {o onion+ginger} em uma frigideira seca até chamuscar; depois toste rapidamente {o anise+cinnamon}."
  simmer: "Ponha tudo em uma panela limpa com {o water} e cozinhe em fogo mínimo por {time}, tirando a espuma. Retire a carne, já macia, e leve-a à geladeira. Cozinhe o caldo por mais {time2}."
  strain: "Coe o caldo, tempere-o com {o fish+sugar+salt} e ferva de novo. Corte a carne cozida em fatias bem finas."
  bowl: "Distribua em tigelas {o noodles} e a carne cozida.[{?steak} Ponha por cima a carne crua, em fatias finíssimas.] Cubra com o caldo fervente e finalize com {o green+cilantro}."
  tips: "Evite a fervura forte, senão o caldo fica turvo."
  serve: "Com {lime.sg}, {thai-basil} e {chilli.sg}."
pt-PT:
  char: "Toste {o onion+ginger} numa frigideira sem gordura até ficarem com a superfície chamuscada; depois toste rapidamente {o anise+cinnamon}."
  simmer: "Ponha tudo numa panela limpa com {o water} e cozinhe em lume mínimo durante {time}, tirando a espuma. Retire a carne, já tenra, e leve-a ao frigorífico. Deixe o caldo ao lume mais {time2}."
  strain: "Coe o caldo, tempere-o com {o fish+sugar+salt} e deixe-o ferver de novo. Corte a carne cozida em fatias bem finas."
fr:
  title: "Phở au bœuf"
  aka: [soupe pho, soupe tonkinoise]
  blanch: "Couvrez {le bones+brisket} d'eau froide et portez à ébullition. Égouttez-les et rincez-les bien."
  char: "Faites noircir {le onion+ginger} par endroits dans une poêle sèche, puis torréfiez {le anise+cinnamon}."
  simmer: "Réunissez le tout dans une marmite avec {le water} et laissez frémir {time} en écumant. Quand la viande est tendre, retirez-la et gardez-la au frais. Poursuivez la cuisson du bouillon pendant {time2}."
  strain: "Filtrez le bouillon, assaisonnez-le avec {le fish+sugar+salt}, puis portez-le de nouveau à ébullition. Émincez la viande."
  bowl: "Garnissez des bols avec {le noodles} et la viande cuite.[{?steak} Posez dessus la viande crue, en très fines tranches.] Couvrez de bouillon brûlant et parsemez {de green+cilantro}."
  tips: "Évitez la forte ébullition, qui trouble le bouillon."
  serve: "Avec {du lime.sg}, {du thai-basil} et {du chilli.sg}."
de:
  title: "Pho Bo"
  aka: [Pho-Suppe, vietnamesische Nudelsuppe]
  blanch: "{Den bones+brisket} mit kaltem Wasser aufsetzen und kurz aufkochen. Abgießen und gut abspülen."
  char: "{Den onion+ginger} in einer trockenen Pfanne dunkel rösten, danach kurz {den anise+cinnamon}."
  simmer: "{Den bones+brisket} mit den gerösteten Zutaten und {dem water} in einem sauberen Topf {time} leise sieden lassen, dabei abschäumen. Das weiche Fleisch herausnehmen und kalt stellen. Die Suppe noch {time2} weitersieden lassen."
  strain: "Die Suppe abseihen, mit {dem fish+sugar+salt} würzen und wieder aufkochen. Das Fleisch dünn aufschneiden."
  bowl: "{Den noodles} und das gekochte Fleisch auf Schalen verteilen.[ {Den steak} roh und hauchdünn darauflegen.] Mit der kochenden Suppe übergießen und mit {dem green+cilantro} bestreuen."
  tips: "Nie sprudelnd kochen, sonst wird die Suppe trüb."
  serve: "Mit {lime.sg}, {thai-basil} und {chilli.sg}."
it:
  title: "Pho di manzo"
  aka: [zuppa pho, zuppa vietnamita]
  blanch: "Coprite {il bones+brisket} di acqua fredda e portate a bollore. Scolate e sciacquate bene."
  char: "Abbrustolite {il onion+ginger} in una padella asciutta, poi tostate brevemente {il anise+cinnamon}."
  simmer: "Riunite tutto in una pentola pulita con {il water} e fate sobbollire piano per {time}, schiumando. Togliete la carne, ormai tenera, e tenetela al fresco. Proseguite la cottura del brodo per {time2}."
  strain: "Filtrate il brodo, insaporitelo con {il fish+sugar+salt} e riportatelo a bollore. Tagliate la carne lessa a fette sottili."
  bowl: "Dividete nelle ciotole {il noodles} e la carne lessa.[{?steak} Adagiate sopra la carne cruda, a fettine sottilissime.] Coprite di brodo bollente e completate con {il green+cilantro}."
  tips: "Evitate il bollore forte, che intorbidisce il brodo."
  serve: "Con {lime.sg}, {thai-basil} e {chilli.sg}."
