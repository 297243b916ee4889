home: [CL]
family: salad
serves: 4
prep: 10
aka: [ensalada chilena, ensalada a la chilena]
items:
  tomato: 4, core, ripe, keep
  onion: 160 g, core, sliced-thin
  cilantro: 5 sprig, minor, chopped
  chilli: green-chilli 1, minor, seeded-chopped
  oil: 3 tbsp
  salt: 1 tsp
steps: { mellow: 10, toss: 3 }
en:
  title: Ensalada chilena
  aka: [Chilean tomato and onion salad]
  mellow: "Rub {the onion} with half {the salt}, soak in hot water for {time}, then rinse in cold water and squeeze dry."
  toss: "Peel and slice {the tomato}. Toss with {the onion+cilantro+chilli+oil}, then season with the remaining salt just before serving."
  serve: "With humitas or anything from the barbecue."
es:
  title: Ensalada chilena
  mellow: "Frota {el onion} con la mitad {del salt}, {onion=déjalo} {time} en agua caliente, {onion=enjuágalo} con agua fría y {onion=estrújalo}."
  toss: "Pela {el tomato}, {tomato=córtalo} en rodajas y {tomato=mézclalo} con {el onion+cilantro+chilli+oil}. Sazona con el resto de la sal justo antes de servir."
  serve: "Con humitas o con un asado."
pt:
  title: Salada chilena
  mellow: "Esfregue {o onion} com metade {do salt} e {onion=deixe-o} de molho em água quente por {time}. Enxágue e esprema."
  toss: "Descasque e fatie {o tomato}. Misture com {o onion+cilantro+chilli+oil}. Tempere com o resto do sal na hora de servir."
  serve: "Com humitas ou churrasco."
pt-PT:
  mellow: "Esfregue {o onion} com metade {do salt} e {onion=deixe-o} de molho em água quente durante {time}. {onion=Passe-o} por água e {onion=esprema-o}."
  toss: "Pele {o tomato}, {tomato=corte-o} às rodelas e {tomato=misture-o} com {o onion+cilantro+chilli+oil}. Tempere com o resto do sal no momento de servir."
fr:
  title: Salade chilienne
  mellow: "Frottez {le onion} avec la moitié {du salt} et {onion=faites-le} tremper {time} dans de l'eau chaude. {onion=Rincez-le} à l'eau froide et {onion=pressez-le} bien."
  toss: "Pelez et tranchez {le tomato}. {tomato=Mélangez-le} avec {le onion+cilantro+chilli+oil}, puis ajoutez le reste du sel au moment de servir."
  serve: "Avec des humitas ou des grillades."
de:
  title: Ensalada chilena
  aka: [chilenischer Tomatensalat]
  mellow: "{Den onion} mit der Hälfte {vom salt} durchkneten, {time} in heißes Wasser legen, kalt abspülen und ausdrücken."
  toss: "{Den tomato} häuten und in Scheiben schneiden. Erst kurz vor dem Essen mit {dem onion+cilantro+chilli+oil} sowie dem übrigen Salz mischen."
  serve: "Zu Humitas oder Gegrilltem."
it:
  title: Insalata cilena
  mellow: "Strofinate {il onion} con metà {del salt}, {onion=copritelo} di acqua calda per {time}, poi {onion=sciacquatelo} e {onion=strizzatelo}."
  toss: "Pelate e affettate {il tomato}. Condite con {il onion+cilantro+chilli+oil}, poi unite il sale rimasto al momento di servire."
  serve: "Con humitas o una grigliata."
