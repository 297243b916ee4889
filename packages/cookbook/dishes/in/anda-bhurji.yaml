home: [IN, PK]
family: scrambled-eggs
serves: 2
prep: 6
aka: [anda bhurji, egg bhurji, khagina]
items:
  egg: 4, core, beaten
  onion: 1, chopped-fine
  tomato: 1, chopped-fine
  hot: green-chilli or chilli 1, optional, chopped-fine
  turmeric: 0.25 tsp, minor
  masala: garam-masala 0.5 tsp, optional
  cilantro: 2 tbsp, optional, chopped
  oil: 1.5 tbsp
  salt: 0.5 tsp
steps: { fry: 4 + 3, scramble: 3 }
en:
  title: Egg bhurji
  aka: [Indian scrambled eggs, masala scrambled eggs]
  fry: "Fry {the onion+hot} in {the oil} for {time}. Add {the tomato+turmeric+masala+salt} and cook for {time2}, until pulpy."
  scramble: "Pour in {the egg} and stir briskly over a medium heat for {time}, until set in small curds.[ Add {the cilantro}.]"
  serve: "With {chapati} or toasted {bread}."
es:
  title: Anda bhurji (huevos revueltos indios)
  fry: "Sofríe {el onion+hot} en {el oil} {time}. Añade {el tomato+turmeric+masala+salt} y cocina {time2}."
  scramble: "Vierte {el egg} y remueve con energía {time} a fuego medio, hasta que {egg=cuaje/cuajen} en trocitos.[ Añade {el cilantro}.]"
  serve: "Con {chapati} o {bread}."
pt:
  title: Anda bhurji (ovos mexidos indianos)
  fry: "Refogue {o onion+hot} {no oil} por {time}. Junte {o tomato+turmeric+masala+salt} e cozinhe por {time2}."
  scramble: "Acrescente {o egg} e mexa bem em fogo médio por {time}, até obter um mexido firme, em pedacinhos.[ Junte {o cilantro}.]"
  serve: "Com {chapati} ou {bread}."
fr:
  title: Anda bhurji (œufs brouillés à l'indienne)
  fry: "Faites revenir {le onion+hot} {time} dans {le oil}. Ajoutez {le tomato+turmeric+masala+salt} et laissez compoter {time2}."
  scramble: "Versez {le egg} et remuez vivement {time} à feu moyen, jusqu'à obtenir de petits morceaux.[ Ajoutez {le cilantro}.]"
  serve: "Avec {du chapati} ou {du bread}."
de:
  title: Anda Bhurji (indisches Rührei)
  fry: "{Den onion+hot} {time} {im oil} braten. {Den tomato+turmeric+masala+salt} zugeben und {time2} einkochen."
  scramble: "{Den egg} zugießen und bei mittlerer Hitze {time} unter kräftigem Rühren krümelig stocken lassen.[ {Den cilantro} untermischen.]"
  serve: "Mit {chapati} oder {bread}."
it:
  title: Anda bhurji (uova strapazzate all'indiana)
  fry: "Soffriggete {il onion+hot} {nel oil} per {time}. Unite {il tomato+turmeric+masala+salt} e cuocete {time2}."
  scramble: "Versate {il egg} e mescolate con energia per {time} a fuoco medio, fino a ottenere piccoli fiocchi.[ Unite {il cilantro}.]"
  serve: "Con {chapati} o {bread}."
