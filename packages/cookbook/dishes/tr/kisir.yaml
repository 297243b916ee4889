home: [TR, DE]
family: salad
serves: 4
prep: 10
aka: [kısır, kisir]
items:
  bulgur: 200 g, core
  water: 250 ml, boiling
  paste: tomato-paste 2 tbsp
  red: red-pepper-paste 1 tbsp, optional
  green: spring-onion 4, sliced-thin
  parsley: 1 bunch, chopped-fine
  cucumber: 0.5, optional, diced-small
  molasses: pomegranate-molasses 2 tbsp, optional
  lemon: lemon-juice 3 tbsp, minor
  oil: olive-oil 5 tbsp
  cumin: 1 tsp, minor
  salt: 1 tsp
steps: { swell: 12, knead: 3, fold: 2 }
en:
  title: "Kısır"
  aka: [Turkish bulgur salad]
  swell: "Pour {the water} over {the bulgur+salt}, cover and leave for {time}, until tender."
  knead: "Add {the paste+red+cumin+oil} and rub through with your hands until every grain is red."
  fold: "Let the mixture cool a little, then fold in {the green+parsley+cucumber+lemon+molasses}."
  tips: "Buy fine bulgur, sold as köftelik: coarse grains need boiling."
  serve: "Scooped up in {lettuce.sg} leaves."
es:
  title: "Kısır"
  aka: [ensalada turca de bulgur]
  swell: "Mezcla {el bulgur} con {el salt} y vierte {el water} por encima. Tapa y deja reposar {time}, hasta que el grano se ablande."
  knead: "Añade {el paste+red+cumin+oil} y frota con las manos hasta que todos los granos queden rojos."
  fold: "Deja templar e incorpora {el green+parsley+cucumber+lemon+molasses}."
  tips: "Compra {bulgur} de grano fino, porque el grueso hay que hervirlo."
  serve: "Sobre hojas de {lettuce}."
pt:
  title: "Kısır"
  aka: [salada turca de bulgur]
  swell: "Despeje {o water} sobre {o bulgur+salt}, tampe e deixe hidratar por {time}, até os grãos ficarem macios."
  knead: "Junte {o paste+red+cumin+oil} e esfregue com as mãos até todos os grãos ficarem vermelhos."
  fold: "Deixe amornar e misture {o green+parsley+cucumber+lemon+molasses}."
  tips: "Escolha {bulgur} de grão fino, pois o de grão grosso precisa ser cozido."
  serve: "Em folhas de {lettuce}."
pt-PT:
  knead: "Junte {o paste+red+cumin+oil} e esfregue tudo com as mãos até todos os grãos ficarem vermelhos."
  fold: "Deixe amornar e envolva {o green+parsley+cucumber+lemon+molasses}."
  tips: "Escolha {bulgur} de grão fino, pois o de grão grosso precisa de ser cozido."
fr:
  title: "Kısır"
  aka: [salade turque de boulgour, taboulé turc]
  swell: "Versez {le water} sur {le bulgur+salt}, couvrez et laissez gonfler {time}."
  knead: "Ajoutez {le paste+red+cumin+oil}, puis malaxez à la main jusqu'à ce que tous les grains soient bien rouges."
  fold: "Laissez tiédir et incorporez {le green+parsley+cucumber+lemon+molasses}."
  tips: "Choisissez {du bulgur} fin : le gros doit être cuit à l'eau bouillante."
  serve: "Dans des feuilles {de lettuce}."
de:
  title: "Kısır"
  aka: [türkischer Bulgursalat]
  swell: "{Den bulgur+salt} mit {dem water} übergießen und zugedeckt {time} quellen lassen."
  knead: "{Den paste+red+cumin+oil} mit den Händen einarbeiten, bis jedes Korn rot ist."
  fold: "Etwas abkühlen lassen und {den green+parsley+cucumber+lemon+molasses} untermischen."
  tips: "Am besten eignet sich feiner {bulgur} (Köftelik), denn grober müsste gekocht werden."
  serve: "Auf {lettuce.sg} anrichten."
it:
  title: "Kısır"
  aka: [insalata turca di bulgur]
  swell: "Versate {il water} {sul bulgur+salt}, coprite e fate gonfiare {time}."
  knead: "Unite {il paste+red+cumin+oil} e sfregate con le mani finché ogni chicco è rosso."
  fold: "Fate intiepidire e incorporate {il green+parsley+cucumber+lemon+molasses}."
  tips: "Scegliete {il bulgur} a grana fine: se è a grana grossa, va lessato."
  serve: "In foglie di {lettuce}."
