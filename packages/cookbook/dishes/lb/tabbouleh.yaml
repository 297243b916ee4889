home: [LB, SY, BR, JO, PS]
family: salad
classic: true
serves: 4
prep: 10
aka: [tabbouleh, tabouli, tabbouli, tabule]
items:
  parsley: 3 bunch, core
  bulgur: 40 g, core, rinsed
  tomato: 4, core, diced-small
  mint: 1 handful, minor, leaves
  green: spring-onion 3, sliced-thin
  lemon: lemon-juice 5 tbsp
  oil: olive-oil 5 tbsp
  salt: 0.75 tsp
steps: { swell: 15, chop: "10, during", toss: 2 }
en:
  title: "Tabbouleh"
  aka: [Lebanese parsley salad]
  swell: "Mix {the bulgur} with {the lemon+tomato} and leave for {time} to soften in the juices."
  chop: "Wash and thoroughly dry {the parsley+mint}. Gather into tight bundles and slice very finely with a sharp knife."
  toss: "Toss everything with {the green+oil+salt} just before serving."
  tips: "Use fine {bulgur}; a coarse kind needs soaking in boiling water first."
  serve: "With {romaine.sg} leaves for scooping."
es:
  title: "Tabulé libanés"
  aka: [tabulé, taboulé]
  swell: "Mezcla {el bulgur} con {el lemon+tomato} y deja reposar {time} para que se ablande."
  chop: "Lava y seca muy bien {el parsley+mint}. Junta las hojas en manojos apretados y pícalas muy finas con un cuchillo afilado."
  toss: "Mezcla todo con {el green+oil+salt} justo antes de servir."
  tips: "Usa {bulgur} de grano fino; el grueso hay que remojarlo antes en agua hirviendo."
  serve: "Con hojas de {romaine} a modo de cuchara."
pt:
  title: "Tabule"
  aka: [tabule libanês]
  swell: "Misture {o bulgur} com {o lemon+tomato} e deixe hidratar por {time}."
  chop: "Lave e seque muito bem {o parsley+mint}. Junte as folhas em maços apertados e pique-as bem fino com uma faca afiada."
  toss: "Misture tudo com {o green+oil+salt} na hora de servir."
  tips: "Prefira {o bulgur} de grão fino; o de grão grosso precisa ficar antes de molho em água fervente."
  serve: "Com folhas de {romaine}, que fazem as vezes de colher."
pt-PT:
  chop: "Lave e seque muito bem {o parsley+mint}. Junte as folhas em molhos apertados e pique-as finamente com uma faca afiada."
  tips: "Prefira {o bulgur} de grão fino; o de grão grosso tem de ser previamente demolhado em água a ferver."
fr:
  title: "Taboulé libanais"
  aka: [taboulé au persil]
  swell: "Mélangez {le bulgur} avec {le lemon+tomato} et laissez gonfler {time}."
  chop: "Lavez et séchez soigneusement {le parsley+mint}. Serrez les herbes en bottes et ciselez-les très finement avec un bon couteau."
  toss: "Mélangez le tout avec {le green+oil+salt} au moment de servir."
  tips: "Choisissez {du bulgur} fin ; le gros doit d'abord tremper dans l'eau bouillante."
  serve: "Avec des feuilles {de romaine} en guise de cuillère."
de:
  title: "Taboulé"
  aka: [Petersiliensalat, libanesisches Taboulé]
  swell: "{Den bulgur} mit {dem lemon+tomato} mischen und {time} im Saft quellen lassen."
  chop: "{Den parsley+mint} waschen und gründlich trocknen. Fest bündeln und mit einem scharfen Messer sehr fein schneiden."
  toss: "Erst vor dem Servieren alles mit {dem green+oil+salt} mischen."
  tips: "Feinen Bulgur nehmen, grober muss erst in kochendem Wasser quellen."
  serve: "Mit {romaine~blättern} zum Löffeln."
it:
  title: "Tabbouleh"
  aka: [tabulè, taboulé libanese]
  swell: "Mescolate {il bulgur} con {il lemon+tomato} e fate ammorbidire {time}."
  chop: "Lavate e asciugate con cura {il parsley+mint}. Stringete le erbe a mazzetti e tagliatele finissime con un coltello affilato."
  toss: "Mescolate tutto con {il green+oil+salt} al momento di servire."
  tips: "Scegliete {il bulgur} a grana fine; se è a grana grossa, va prima ammollato in acqua bollente."
  serve: "Con foglie di {romaine} da usare come cucchiaio."
