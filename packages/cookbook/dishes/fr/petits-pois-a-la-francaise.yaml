home: [FR, BE]
family: vegetables
serves: 4
prep: 6
aka: [petits pois à la française]
items:
  pea: 600 g, core
  lettuce: lettuce 150 g, core, shredded
  onion: spring-onion 4, sliced-thick
  butter: 30 g, minor
  sugar: 1 tsp, minor
  water: 120 ml
  salt: 0.5 tsp
steps: { soften: 4, braise: 14 }
en:
  title: French peas with lettuce
  soften: "Soften {the onion} in {the butter} over a low heat for {time}, then stir in {the lettuce} until wilted."
  braise: "Add {the pea+sugar+salt+water}, cover and simmer for {time}, until tender. Uncover at the end so that the juices reduce to a glaze."
  tips: "Frozen peas need only half the time."
es:
  title: "{Pea} a la francesa"
  soften: "Rehoga {el onion} en {el butter} {time} a fuego suave, añade {el lettuce} y deja que {lettuce=se ablande/ablanden}."
  braise: "Agrega {el pea+sugar+salt+water}, tapa y cocina {time}, hasta que todo esté tierno. Destapa al final para reducir el jugo."
  tips: "Con verdura congelada basta la mitad del tiempo."
pt:
  title: Ervilhas à francesa
  soften: "Refogue {o onion} {no butter} por {time} em fogo baixo, junte {o lettuce} e deixe murchar."
  braise: "Acrescente {o pea+sugar+salt+water}, tampe e cozinhe por {time}, até {o pea} {pea=ficar/ficarem} {pea=macio}. No fim, destampe a panela para o líquido reduzir."
  tips: "Com ervilhas congeladas, basta metade do tempo."
fr:
  title: Petits pois à la française
  soften: "Faites suer {le onion} {time} dans {le butter} à feu doux, puis faites tomber {le lettuce}."
  braise: "Ajoutez {le pea+sugar+salt+water}, couvrez et laissez étuver {time}. Découvrez à la fin pour réduire le jus."
  tips: "Surgelés, les petits pois cuisent deux fois plus vite."
de:
  title: Erbsen auf französische Art
  soften: "{Den onion} {im butter} {time} sanft dünsten und {den lettuce} darin zusammenfallen lassen."
  braise: "{Den pea+sugar+salt+water} zugeben und zugedeckt {time} weich dünsten. Zuletzt den Sud offen einkochen."
  tips: "Tiefgekühlte {pea.pl} brauchen nur die halbe Garzeit."
it:
  title: Piselli alla francese
  soften: "Fate appassire {il onion} {nel butter} per {time} a fuoco dolce, poi unite {il lettuce} e {lettuce=lasciatelo} ammorbidire."
  braise: "Aggiungete {il pea+sugar+salt+water}, coprite e stufate {time}. Scoprite alla fine per restringere il fondo."
  tips: "Se usate {pea} surgelati, basta metà del tempo di cottura."
