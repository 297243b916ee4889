home: [IT]
family: salad
serves: 4
prep: 5
aka: [insalata di riso, riso freddo]
items:
  rice: parboiled-rice or rice 280 g, core
  pickles: pickled-vegetable 200 g, drained
  tomato: cherry-tomato 200 g, quartered
  olive: 70 g, pitted
  pea: 100 g, optional
  tuna: 160 g, optional, drained
  cheese: emmental or gouda or cheese 100 g, optional, diced-small
  egg: 2, optional, hard-boiled
  oil: olive-oil 4 tbsp
  salt: to-taste
steps: { boil: 18, cut: "6, during", toss: 3, chill: 1h }
en:
  title: "Italian rice salad"
  aka: [cold rice salad]
  boil: "Boil {the rice} in plenty of salted water until just tender[, adding {the pea} for the last few minutes]. Drain, cool under cold water and drain well again."
  cut: "Meanwhile, cut {the pickles+olive+egg} into small pieces and put in a large bowl with {the tomato+tuna+cheese}."
  toss: "Add {the rice+oil}, toss and season with {salt}."
  tips: "Keep it in the fridge and eat it by the next day."
es:
  title: "Ensalada de arroz italiana"
  aka: [arroz frío a la italiana]
  boil: "Hierve {el rice} en abundante agua con sal hasta que esté al dente[; añade {el pea} en los últimos minutos]. Escúrrelo, enfríalo con agua y vuelve a escurrirlo bien."
  cut: "Mientras, trocea {el pickles+olive+egg} y ponlo todo en un bol grande con {el tomato+tuna+cheese}."
  toss: "Añade {el rice+oil}, mezcla y ajusta de {salt}."
  tips: "Guarda la ensalada en la nevera y consúmela, como máximo, al día siguiente."
pt:
  title: "Salada de arroz italiana"
  aka: [salada fria de arroz]
  boil: "Cozinhe {o rice} em bastante água com sal até ficar al dente[, juntando {o pea} nos últimos minutos]. Passe por água fria e escorra bem."
  cut: "Enquanto isso, pique {o pickles+olive+egg} e ponha em uma tigela grande com {o tomato+tuna+cheese}."
  toss: "Junte {o rice+oil}, misture e acerte {o salt}."
  tips: "Guarde na geladeira e consuma até o dia seguinte."
pt-PT:
  boil: "Coza {o rice} em bastante água com sal até ficar al dente[, juntando {o pea} nos últimos minutos]. Passe por água fria e escorra bem."
  cut: "Entretanto, pique {o pickles+olive+egg} e ponha tudo numa taça grande com {o tomato+tuna+cheese}."
  tips: "Guarde a salada no frigorífico e consuma-a até ao dia seguinte."
fr:
  title: "Salade de riz à l'italienne"
  aka: [salade de riz italienne]
  boil: "Faites cuire {le rice} al dente dans un grand volume d'eau salée[, en ajoutant {le pea} quelques minutes avant la fin]. Rafraîchissez-le à l'eau froide et égouttez-le bien."
  cut: "Pendant ce temps, coupez {le pickles+olive+egg} en petits morceaux et mettez le tout dans un saladier avec {le tomato+tuna+cheese}."
  toss: "Ajoutez {le rice+oil}, puis mélangez. Goûtez et ajoutez {du salt} si nécessaire."
  tips: "Gardez la salade au frais et mangez-la au plus tard le lendemain."
de:
  title: "Italienischer Reissalat"
  boil: "{Den rice} in reichlich Salzwasser bissfest kochen[, {den pea} in den letzten Minuten mitgaren]. Kalt abspülen und gut abtropfen lassen."
  cut: "Inzwischen {den pickles+olive+egg} klein schneiden und mit {dem tomato+tuna+cheese} in eine große Schüssel geben."
  toss: "{Den rice+oil} untermischen und mit {salt} abschmecken."
  tips: "Im Kühlschrank aufbewahren und spätestens am nächsten Tag essen."
it:
  title: "Insalata di riso"
  boil: "Lessate {il rice} al dente in abbondante acqua salata[, unendo {il pea} negli ultimi minuti]. Raffreddate sotto l'acqua corrente e scolate bene."
  cut: "Intanto tagliate a pezzetti {il pickles+olive+egg} e raccogliete il tutto in un'insalatiera capiente con {il tomato+tuna+cheese}."
  toss: "Unite {il rice+oil}, mescolate e regolate di {salt}."
  tips: "Tenetela in frigorifero e consumatela entro il giorno dopo."
