home: [SV, HN]
family: pickle
serves: 6
least: 4
prep: 12
aka: [curtido, curtido salvadoreño, curtido para pupusas]
items:
  cabbage: 450 g, core, shredded
  carrot: 1, grated-coarse
  onion: 0.5, sliced-thin
  jalapeno: 1, optional, sliced-thin
  vinegar: cider-vinegar or vinegar 120 ml, core
  water: 80 ml
  oregano: 2 tsp, minor, dried
  salt: 1.25 tsp
steps: { scald: 2, steep: 2h }
en:
  title: Curtido
  aka: [Salvadoran slaw]
  scald: "Cover {the cabbage} with boiling water and leave for {time}, then drain well."
  steep: "Toss with {the carrot+onion+jalapeno+oregano+salt+vinegar+water}. Press into a jar and refrigerate for at least {time}."
  tips: "It is best the next day, and keeps for five days in the fridge."
es:
  title: Curtido salvadoreño
  scald: "Cubre {el cabbage} con agua hirviendo, {cabbage=déjalo} reposar {time} y {cabbage=escúrrelo} bien."
  steep: "{cabbage=Mézclalo} con {el carrot+onion+jalapeno+oregano+salt+vinegar+water}. Pasa el curtido a un frasco, apretándolo bien, y refrigéralo al menos {time}."
  tips: "El curtido sabe mejor al día siguiente y se conserva cinco días en la nevera."
pt:
  title: Curtido salvadorenho
  scald: "Cubra {o cabbage} com água fervente, espere {time} e escorra bem."
  steep: "Misture {o cabbage} com {o carrot+onion+jalapeno+oregano+salt+vinegar+water}. Ponha tudo em um frasco, pressionando bem, e leve à geladeira por pelo menos {time}."
  tips: "Fica melhor no dia seguinte e dura cinco dias na geladeira."
pt-PT:
  scald: "Cubra {o cabbage} com água a ferver, espere {time} e {cabbage=escorra-o} bem."
  steep: "Misture {o cabbage} com {o carrot+onion+jalapeno+oregano+salt+vinegar+water}. Ponha tudo num frasco, calcando bem, e leve ao frigorífico durante pelo menos {time}."
fr:
  title: Curtido salvadorien
  scald: "Couvrez {le cabbage} d'eau bouillante, laissez reposer {time}, puis {cabbage=égouttez-le} bien."
  steep: "{cabbage=Mélangez-le} avec {le carrot+onion+jalapeno+oregano+salt+vinegar+water}. Tassez le tout dans un bocal et réfrigérez au moins {time}."
  tips: "Meilleur le lendemain, le curtido se garde cinq jours au frais."
de:
  title: Curtido
  scald: "{Den cabbage} mit kochendem Wasser übergießen, nach {time} gut abtropfen lassen."
  steep: "Mit {dem carrot+onion+jalapeno+oregano+salt+vinegar+water} mischen. In ein Glas drücken und mindestens {time} kalt stellen."
  tips: "Am nächsten Tag schmeckt der Salat am besten; gekühlt hält er sich fünf Tage."
it:
  title: Curtido salvadoregno
  scald: "Coprite {il cabbage} di acqua bollente, attendete {time} e {cabbage=scolatelo} bene."
  steep: "{cabbage=Mescolatelo} con {il carrot+onion+jalapeno+oregano+salt+vinegar+water}. Pressate il tutto in un barattolo e tenete in frigorifero per almeno {time}."
  tips: "È migliore il giorno dopo e in frigorifero si conserva per cinque giorni."
