home: [PT, BR]
family: potatoes
serves: 4
prep: 5
aka: [batatas a murro, batata ao murro, batatas ao murro]
items:
  potato: new-potato or potato 900 g, core, scrubbed
  garlic: 5 clove, crushed
  oil: olive-oil 6 tbsp
  bay: bay-leaf 2, optional
  salt: 2 tsp
steps: { heat-oven: 200C, roast: 40, punch: 4, finish: 10 }
en:
  title: Batatas a murro
  aka: [Portuguese punched potatoes]
  roast: "Toss {the potato}, whole and still wet, with {the salt}. Roast for {time}, until a knife slides in easily."
  punch: "Shake off the loose salt. Cover {the potato} with a folded tea towel and give each one a light punch, just to split it."
  finish: "Add {the garlic+bay}, pour over {the oil} and roast for {time} more, until the edges are crisp."
  tips: "Choose small potatoes of the same size, so that they cook evenly."
es:
  title: Batatas a murro
  aka: [patatas al puñetazo, papas aplastadas portuguesas]
  roast: "Mezcla {el potato}, {potato=entero} y aún {potato=húmedo}, con {el salt}. {potato=Hornéalo} {time}, hasta que un cuchillo entre con facilidad."
  punch: "Sacude el exceso de sal. Cubre {el potato.pl} con un paño doblado y dales un golpe suave con el puño, lo justo para que se abran."
  finish: "Añade {el garlic+bay}, riega con {el oil} y hornea {time} más, hasta que los bordes estén crujientes."
  tips: "Elige {potato.pl} pequeñas y de tamaño parecido, para que se hagan a la vez."
pt:
  title: Batatas a murro
  aka: [batatas a murro no forno]
  roast: "Passe {o potato} {no salt}, {potato=inteiro} e ainda {potato=molhado}. Asse por {time}, até uma faca entrar sem esforço."
  punch: "Sacuda o excesso de sal. Cubra {o potato} com um pano dobrado e dê um murro leve em cada uma, só para que se abra."
  finish: "Junte {o garlic+bay}, regue com {o oil} e leve ao forno por mais {time}, até tostar nas pontas."
  tips: "Escolha {potato.pl} pequenas e do mesmo tamanho, para que assem por igual."
pt-PT:
  roast: "Passe {o potato} {no salt}, {potato=inteiro} e ainda {potato=molhado}. {potato=Leve-o} ao forno durante {time}, até uma faca entrar sem esforço."
  punch: "Sacuda o excesso de sal. Cubra {o potato} com um pano dobrado e dê um ligeiro murro em cada uma, só para que se abra."
  finish: "Junte {o garlic+bay}, regue com {o oil} e leve ao forno durante mais {time}, até as pontas tostarem."
fr:
  title: Batatas a murro
  aka: [pommes de terre au coup de poing]
  roast: "Roulez {le potato} encore humides dans {le salt}, sans les couper. Enfournez-les pour {time}, jusqu'à ce que la lame d'un couteau s'y enfonce facilement."
  punch: "Secouez {le potato} pour ôter l'excédent de sel. Couvrez-les d'un torchon épais et donnez un léger coup de poing sur chacune pour la fendre."
  finish: "Ajoutez {le garlic+bay}, arrosez {de oil} et enfournez encore {time}, jusqu'à ce que les bords croustillent."
  tips: "Choisissez de petites pommes de terre de même taille."
de:
  title: Batatas a murro
  aka: [portugiesische Quetschkartoffeln]
  roast: "{Den potato} ganz und noch nass mit {dem salt} mischen. {time} backen, bis ein Messer leicht hineingleitet."
  punch: "Loses Salz abschütteln. Ein gefaltetes Tuch auflegen und jede Knolle mit der Faust andrücken, sodass sie leicht aufplatzt."
  finish: "{Den garlic+bay} zugeben, {den oil} darübergießen und weitere {time} knusprig backen."
  tips: "Kleine, gleich große Knollen garen gleichmäßig."
it:
  title: Batatas a murro
  aka: [patate schiacciate alla portoghese]
  roast: "Mescolate {il potato}, senza {potato=tagliarlo} né {potato=asciugarlo}, con {il salt}. Infornate {time}, finché un coltello entra facilmente."
  punch: "Eliminate il sale in eccesso. Coprite {il potato} con un telo piegato e {potato=schiacciatelo} leggermente con il pugno, quanto basta per {potato=aprirlo}."
  finish: "Unite {il garlic+bay}, irrorate con {il oil} e infornate altri {time}, finché i bordi sono croccanti."
  tips: "Scegliete patate piccole e tutte della stessa misura."
