home: [FR, BE]
family: vegetables
serves: 4
prep: 6
aka: [champignons à la grecque]
items:
  mushroom: 500 g, core, halved
  onion: 1, chopped-fine
  wine: white-wine or vegetable-stock 150 ml
  paste: tomato-paste 2 tbsp
  lemon: lemon-juice 2 tbsp
  coriander: coriander-seed 2 tsp, minor
  bay: bay-leaf 1 leaf, optional
  oil: olive-oil 4 tbsp
  salt: 0.5 tsp
steps: { base: 5, simmer: 10 + 4, cool: 5 }
en:
  title: Mushrooms à la grecque
  base: "Soften {the onion+coriander} in {the oil} for {time}. Add {the wine+paste+lemon+bay+salt} and bring to the boil."
  simmer: "Add {the mushroom}, cover and simmer for {time}. Uncover and boil for {time2}, until the sauce is thick enough to coat {mushroom=it/them}."
  cool: "Spread in a dish and serve warm, or chill."
  tips: "They are better still served cold the next day."
es:
  title: Champiñones a la griega
  base: "Rehoga {el onion+coriander} en {el oil} {time}. Añade {el wine+paste+lemon+bay+salt} y lleva a ebullición."
  simmer: "Agrega {el mushroom}, tapa y cocina {time}. Destapa y deja reducir {time2}, hasta que la salsa espese."
  cool: "Pasa {el mushroom} con su salsa a una fuente. {mushroom=Sírvelo} {mushroom=tibio} o {mushroom=déjalo} enfriar en la nevera."
  tips: "Este plato está aún mejor frío, al día siguiente."
pt:
  title: Cogumelos à grega
  base: "Refogue {o onion+coriander} {no oil} por {time}. Junte {o wine+paste+lemon+bay+salt} e deixe ferver."
  simmer: "Acrescente {o mushroom}, tampe e cozinhe por {time}. Destampe e deixe o molho reduzir por {time2}, até encorpar."
  cool: "Passe para uma travessa e sirva morno, ou leve à geladeira."
  tips: "O prato fica ainda melhor no dia seguinte, servido frio."
pt-PT:
  simmer: "Acrescente {o mushroom}, tape e cozinhe durante {time}. Destape e deixe o molho reduzir durante {time2}, até engrossar."
fr:
  title: Champignons à la grecque
  base: "Faites revenir {le onion+coriander} {time} dans {le oil}. Ajoutez {le wine+paste+lemon+bay+salt} et portez à ébullition."
  simmer: "Ajoutez {le mushroom} et laissez mijoter {time} à couvert. Faites réduire {time2} à découvert, jusqu'à ce que la sauce soit nappante."
  cool: "Versez dans un plat et servez tiède, ou mettez au frais."
  tips: "Ils sont encore meilleurs froids, le lendemain."
de:
  title: Champignons à la grecque
  base: "{Den onion+coriander} {im oil} {time} dünsten. {Den wine+paste+lemon+bay+salt} zugeben und aufkochen."
  simmer: "{Den mushroom} darin zugedeckt {time} köcheln lassen. Offen {time2} sämig einkochen."
  cool: "In eine flache Schale füllen und lauwarm servieren oder kalt stellen."
  tips: "Kalt schmecken die Pilze am nächsten Tag noch besser."
it:
  title: Funghi alla greca
  base: "Fate appassire {il onion+coriander} {nel oil} per {time}. Unite {il wine+paste+lemon+bay+salt} e portate a bollore."
  simmer: "Aggiungete {il mushroom}, coprite e cuocete per {time}. Togliete il coperchio e fate restringere per {time2}."
  cool: "Trasferite {il mushroom} in un piatto e serviteli tiepidi, oppure fateli raffreddare in frigo."
  tips: "Freddi, il giorno dopo, sono ancora più buoni."
