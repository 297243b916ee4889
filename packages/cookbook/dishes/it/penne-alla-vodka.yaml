home: [IT, US]
family: pasta
serves: 4
prep: 5
aka: [penne alla vodka, pasta alla vodka]
items:
  pasta: penne or short-pasta 360 g, core
  tomato: passata 350 g, core
  vodka: 60 ml, core
  cream: 150 ml
  onion: 1, chopped-fine
  chilli: chilli-flakes 0.5 tsp, optional
  cheese: parmesan 40 g, optional, grated
  oil: olive-oil 2 tbsp
  salt: to-taste
steps: { fry: 5 + 2, sauce: 15, boil-pasta: "15, of pasta, during", toss: 1 }
en:
  title: Penne alla vodka
  aka: [vodka pasta, vodka sauce]
  fry: "Soften {the onion+chilli} in {the oil} for {time}. Add {the vodka} off the heat, away from any flame, then simmer for {time2}."
  sauce: "Add {the tomato} and simmer for {time}, until thick. Stir in {the cream} and season with {salt}."
  toss: "Toss {the pasta+cheese} in the sauce with a splash of cooking water, until well coated."
es:
  title: Pasta al vodka
  fry: "Pocha {el onion+chilli} en {el oil} {time}. Añade {el vodka} fuera del fuego, lejos de la llama, y deja reducir {time2}."
  sauce: "Agrega {el tomato} y cocina {time}, hasta que la salsa espese. Incorpora {el cream} y ajusta de {salt}."
  toss: "Mezcla {el pasta+cheese} con la salsa y un chorrito del agua de cocción."
pt:
  title: Penne alla vodka
  fry: "Refogue {o onion+chilli} {no oil} por {time}. Afaste a panela da chama e junte {o vodka}. Leve de volta ao fogo e deixe reduzir por {time2}."
  sauce: "Acrescente {o tomato} e cozinhe por {time}, até engrossar. Misture {o cream} e acerte {o salt}."
  toss: "Envolva {o pasta+cheese} no molho, com um pouco da água do cozimento."
pt-PT:
  fry: "Refogue {o onion+chilli} {no oil} durante {time}. Afaste o tacho do lume e junte {o vodka}. Leve de novo ao lume e deixe reduzir durante {time2}."
  sauce: "Acrescente {o tomato} e cozinhe durante {time}, até engrossar. Junte {o cream} e retifique {o salt}."
fr:
  title: Penne à la vodka
  fry: "Faites fondre {le onion+chilli} {time} dans {le oil}. Versez {le vodka} hors du feu, loin de toute flamme, puis laissez réduire {time2}."
  sauce: "Ajoutez {le tomato} et laissez épaissir {time}. Incorporez {le cream}, puis goûtez et ajoutez {du salt} si nécessaire."
  toss: "Mélangez {le pasta+cheese} à la sauce, avec un peu d'eau de cuisson."
de:
  title: Penne alla vodka
  fry: "{Den onion+chilli} {im oil} {time} dünsten. Die Pfanne vom Herd ziehen und {den vodka} zugießen. Wieder auf den Herd stellen und {time2} einkochen lassen."
  sauce: "{Den tomato} zugeben und {time} köcheln lassen, bis die Sauce eindickt. {Den cream} einrühren und mit {salt} abschmecken."
  toss: "{Den pasta+cheese} mit einem Schuss Kochwasser in der Sauce schwenken."
it:
  title: Penne alla vodka
  fry: "Fate appassire {il onion+chilli} {nel oil} per {time}. Versate {il vodka} lontano dalla fiamma, poi fate sfumare per {time2}."
  sauce: "Unite {il tomato} e fate restringere per {time}. Incorporate {il cream} e regolate di {salt}."
  toss: "Saltate {il pasta+cheese} nel sugo con un goccio di acqua di cottura."
