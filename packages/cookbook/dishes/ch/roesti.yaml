home: [CH, LI, DE, AT]
family: potatoes
classic: true
serves: 4
least: 2
prep: 5
aka: [rösti, roesti, rosti, röschti]
items:
  potato: waxy-potato or potato 1 kg, core, unpeeled
  butter: or ghee 60 g, minor
  salt: 1 tsp
steps: { boil: 15 + 2h, grate: 8, fry: 5 + 12, flip: 12 }
en:
  title: "Rösti"
  aka: [potato rösti, Swiss rösti]
  boil: "Parboil {the potato} for {time}; the centres should still be firm. Drain and chill for at least {time2}, or overnight."
  grate: "Peel, grate coarsely and toss lightly with {the salt}."
  fry: "Heat half of {the butter} in a {pan 28} non-stick frying pan. Fry the grated potato for {time}, turning it, then pat it into a cake and cook undisturbed over a medium heat for {time2}, until golden underneath."
  flip: "Turn out onto a plate, melt the rest of {the butter} and slide the rösti back in. Fry for {time}, until crisp."
  tips: "Once the rösti is shaped, leave it undisturbed so that a crust can form."
es:
  title: "Rösti"
  aka: [rosti de patata, papas rosti]
  boil: "Hierve {el potato} {time}, de modo que el centro siga firme. {potato=Escúrrelo} y {potato=refrigéralo} al menos {time2}, o toda la noche."
  grate: "{potato=Pélalo}, {potato=rállalo} con el rallador grueso y {potato=mézclalo} suavemente con {el salt}."
  fry: "Calienta la mitad {del butter} en una sartén antiadherente de {pan 28}. Saltea {el potato} {time}, forma un disco con la espátula y cocínalo {time2} a fuego medio, hasta que la base se dore."
  flip: "Vuelca el rösti sobre un plato y derrite el resto {del butter} en la sartén. Desliza de nuevo el rösti dentro y dóralo por el otro lado {time}, hasta que esté crujiente."
  tips: "Una vez formado el rösti, no lo muevas: así se crea una buena costra."
pt:
  title: "Batata rösti"
  aka: [batata suíça, batata rosti]
  boil: "Cozinhe {o potato} por {time}, de modo que o centro continue firme. Escorra e leve à geladeira por pelo menos {time2}, ou de um dia para o outro."
  grate: "Descasque {o potato}, rale no ralo grosso e misture de leve com {o salt}."
  fry: "Aqueça metade {do butter} em uma frigideira antiaderente de {pan 28}. Salteie a batata por {time}, forme um disco e deixe em fogo médio por {time2}, até dourar por baixo."
  flip: "Vire o disco sobre um prato, derreta o resto {do butter} na frigideira e deslize-o de volta para ela. Doure o outro lado por {time}, até ficar crocante."
  tips: "Depois de moldar o disco, não mexa mais: é assim que se forma a crosta."
pt-PT:
  title: "Rösti de batata"
  boil: "Coza {o potato} durante {time}, de modo que o centro continue firme. {potato=Escorra-o} e {potato=leve-o} ao frigorífico durante pelo menos {time2}, ou de um dia para o outro."
  grate: "Descasque {o potato}, {potato=rale-o} no ralador grosso e {potato=misture-o} delicadamente com {o salt}."
  flip: "Vire o disco para um prato, derreta na frigideira o resto {do butter} e faça deslizar o disco de novo lá para dentro. Aloure o outro lado durante {time}, até ficar estaladiço."
  tips: "Depois de moldar o disco, não lhe mexa mais: é assim que se forma a crosta."
fr:
  title: "Rösti"
  aka: [röstis, rösti de pommes de terre]
  boil: "Faites cuire {le potato} {time} à l'eau bouillante : le cœur doit rester ferme. {potato=Égouttez-le} et {potato=placez-le} au frais au moins {time2}, ou toute la nuit."
  grate: "Pelez {le potato}, {potato=râpez-le} avec une râpe à gros trous et {potato=mélangez-le} délicatement avec {le salt}."
  fry: "Faites chauffer la moitié {du butter} dans une poêle antiadhésive de {pan 28}. Faites-y sauter {le potato} {time}, puis {potato=tassez-le} en galette et laissez dorer {time2} à feu moyen."
  flip: "Retournez la galette sur une assiette, faites fondre le reste {du butter} dans la poêle et faites-y glisser la galette. Laissez-la cuire {time}, jusqu'à ce qu'elle soit croustillante."
  tips: "Une fois la galette tassée, n'y touchez plus : c'est ainsi que se forme la croûte."
de:
  title: "Rösti"
  aka: [Kartoffelrösti, Berner Rösti, Schweizer Rösti]
  boil: "{Den potato} {time} kochen, der Kern soll fest bleiben. Abgießen und mindestens {time2} kalt stellen, besser über Nacht."
  grate: "{Den potato} schälen, grob raffeln und locker mit {dem salt} mischen."
  fry: "Die Hälfte {vom butter} in einer beschichteten Pfanne ({pan 28}) erhitzen. {Den potato} {time} unter Wenden anbraten, zu einem flachen Kuchen formen und bei mittlerer Hitze in {time2} goldbraun braten."
  flip: "Die Rösti auf einen Teller stürzen, den Rest {vom butter} in der Pfanne schmelzen und die Rösti zurückgleiten lassen. Die zweite Seite in {time} knusprig braten."
  tips: "Nach dem Formen nicht mehr rühren, nur so entsteht die Kruste."
it:
  title: "Rösti"
  aka: [rösti di patate]
  boil: "Lessate {il potato} per {time}, lasciando sodo il cuore. Scolate e tenete in frigorifero almeno {time2}, o tutta la notte."
  grate: "{potato=Pelatelo}, {potato=grattugiatelo} a fori larghi e {potato=mescolatelo} delicatamente con {il salt}."
  fry: "Scaldate metà {del butter} in una padella antiaderente da {pan 28}. Rosolate {il potato} per {time}, poi {potato=compattatelo} in un tortino e fatelo dorare per {time2} a fuoco medio."
  flip: "Capovolgete su un piatto, sciogliete il resto {del butter} e fate scivolare il rösti in padella. Cuocete {time}, finché è croccante."
  tips: "Una volta formato il tortino, non mescolate più: solo così si forma la crosticina."
variants:
  quick:
    prep: 5
    items:
      potato: waxy-potato or potato 800 g, core, peeled-grated
    steps: { grate: 2, fry: 3 + 10, flip: 10 }
    en:
      title: "Rösti from raw potatoes"
      grate: "Wring {the potato} dry in a tea towel and toss with {the salt}."
    es:
      title: "Rösti de {potato.pl} crudas"
      grate: "Escurre bien {el potato} con ayuda de un paño y {potato=mézclalo} con {el salt}."
    pt:
      title: "Rösti de batata crua"
      grate: "Esprema bem {o potato} em um pano e misture com {o salt}."
    pt-PT:
      grate: "Esprema bem {o potato} num pano e {potato=misture-o} com {o salt}."
      title: "Rösti de batata crua"
    fr:
      title: "Rösti de pommes de terre crues"
      grate: "Pressez bien {le potato} dans un torchon et {potato=mélangez-le} avec {le salt}."
    de:
      title: "Rösti aus rohen {potato.pl}"
      grate: "{Den potato} in einem Küchentuch gut ausdrücken und mit {dem salt} mischen."
    it:
      title: "Rösti di patate crude"
      grate: "Strizzate bene {il potato} in un canovaccio e {potato=mescolatelo} con {il salt}."
