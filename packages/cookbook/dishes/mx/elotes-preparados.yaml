home: [MX, US]
family: snack
classic: true
serves: 4
prep: 3
aka: [elotes, elote, elotes preparados]
items:
  corn: corn-cob 4, core
  mayonnaise: 4 tbsp
  cheese: cotija or fresh-cheese 80 g, crumbled
  chilli: chilli-powder 1 tsp, minor
  lime: 1, wedges
  salt: to-taste
steps: { boil: 15, dress: 4 }
en:
  title: "Mexican street corn"
  boil: "Boil {the corn} for {time}, until tender. Drain and push a stick into each piece."
  dress: "Spread with {the mayonnaise}, roll in {the cheese} and sprinkle with {the chilli+salt}. Squeeze {the lime} over."
  tips: "Let the ears steam dry for a moment so that the coating clings."
es:
  title: "Elotes preparados"
  boil: "Hierve {el corn} {time}, hasta que los granos estén tiernos. {corn=Escúrrelo} y {corn=ensártalo} en palitos."
  dress: "{corn=Úntalo} con {el mayonnaise}, {corn=pásalo} por {el cheese} y {corn=espolvoréalo} con {el chilli+salt}. Exprime encima {el lime}."
  tips: "Deja secar {el corn} un momento antes de {corn=untarlo}, para que todo se adhiera bien."
pt:
  title: "Milho à mexicana"
  boil: "Cozinhe {o corn} em água por {time}, até os grãos ficarem macios. Escorra e espete um palito em cada espiga."
  dress: "Espalhe {o mayonnaise} nas espigas, passe-as {no cheese} e polvilhe com {o chilli+salt}. Esprema {o lime} por cima."
  tips: "Depois de escorrer as espigas, deixe-as secar um instante, para a cobertura aderir melhor."
pt-PT:
  boil: "Coza {o corn} em água durante {time}, até os grãos ficarem tenros. Escorra e enfie um espeto de madeira em cada maçaroca."
  dress: "Barre as maçarocas com {o mayonnaise}, passe-as {pelo cheese} e polvilhe-as com {o chilli+salt}. Esprema {o lime} por cima."
  tips: "Depois de escorrer as maçarocas, deixe-as secar um instante, para a cobertura aderir melhor."
fr:
  title: Épis de maïs à la mexicaine
  boil: "Faites cuire {le corn} {time} à l'eau bouillante. {corn=Égouttez-le} et piquez un bâtonnet dans chaque épi."
  dress: "Enduisez les épis {de mayonnaise}, roulez-les dans {le cheese} et saupoudrez-les {de chilli+salt}. Pressez {le lime} dessus."
  tips: "Laissez sécher les épis un instant après la cuisson, pour que l'enrobage adhère bien."
de:
  title: "Mexikanische Elotes"
  boil: "{Den corn} {time} weich kochen. Abgießen und auf Holzstäbe stecken."
  dress: "Die Kolben mit {dem mayonnaise} bestreichen, {im cheese} wälzen und mit {dem chilli+salt} bestreuen. {Den lime} darüber auspressen."
  tips: "Die Kolben kurz ausdampfen lassen, damit alles haftet."
it:
  title: "Pannocchie alla messicana"
  boil: "Lessate {il corn} per {time}. {corn=Scolatelo} e {corn=infilzatelo} su stecchi."
  dress: "{corn=Spalmatelo} con {il mayonnaise}, {corn=passatelo} {nel cheese} e {corn=cospargetelo} con {il chilli+salt}. Completate con il succo {del lime}."
  tips: "Dopo la cottura lasciate asciugare un momento {il corn}, così il condimento aderisce meglio."
