family: dessert
serves: 4
prep: 3
needs: [fruit]
slots:
  fruit:
    pick: 1-2
    role: core
    from:
      strawberry: 400 g, sliced
      raspberry: 300 g
      blueberry: or blackberry 300 g
      peach: or canned-peach 450 g, diced
      mango: 450 g, peeled-diced
      banana: 3, sliced
      cherry: 400 g, pitted, halved
      apricot: 400 g, diced
      redcurrant: 300 g
      fig: 400 g, quartered
      pear: 400 g, ripe, peeled-diced
      apple: 400 g, cored, diced-small
      plum: 400 g, ripe, diced
      orange: or mandarin 450 g, peeled-diced
  creamy:
    pick: 1-2
    role: core
    from: { yogurt: greek-yogurt 500 g, quark: 500 g, mascarpone: 250 g, ricotta: 400 g }
  sweet: { pick: 1, role: minor, from: { sugar: or icing-sugar or brown-sugar 3 tbsp, honey: 3 tbsp } }
  spice: { pick: 0-1, seasoning: true, use: [dessert-spices] }
  crunch: { pick: 0-1, usually: 1, role: minor, use: [dessert-nuts], from: { granola: or muesli 80 g, plain-biscuit: "or speculoos or amaretti 80 g, crumbled", oats: "50 g, toasted" } }
steps: { steep: 10, beat: "2, during", layer: 3 }
en:
  title: "{fruit.sg} pots with {creamy}"
  aka: [parfait]
  steep: "Toss {the fruit} with half of {the sweet} and leave for {time}."
  beat: "Meanwhile, beat {the creamy+spice} with the rest of {the sweet} until smooth."
  layer: "Spoon the mixture into glasses in layers, alternating with the fruit and any juices.[ Top with {the crunch}.]"
  tips: "They can wait a few hours in the fridge. Add anything crunchy at the last moment."
es:
  title: "Vasitos de {creamy} con {fruit}"
  steep: "Mezcla {el fruit} con la mitad {del sweet} y deja macerar la fruta {time}."
  beat: "Mientras tanto, bate {el creamy+spice} con el resto {del sweet} hasta obtener una crema lisa."
  layer: "Reparte la crema y la fruta en vasitos, en capas alternas.[ Decora con {el crunch}.]"
  tips: "Los vasitos se conservan unas horas en la nevera. Si les pones algo crujiente, añádelo justo antes de servirlos."
pt:
  title: "Taças de {creamy} com {fruit.sg}"
  steep: "Misture {o fruit} com metade {do sweet} e deixe descansar por {time}."
  beat: "Enquanto isso, bata {o creamy+spice} com o restante {do sweet}, até obter um creme liso."
  layer: "Monte as taças, alternando camadas de creme e de fruta.[ Finalize com {o crunch}.]"
  tips: "As taças podem ficar algumas horas na geladeira. Se usar uma cobertura crocante, junte-a só na hora de servir."
fr:
  title: "Verrines {de fruit} {au creamy}"
  steep: "Mélangez {le fruit} avec la moitié {du sweet} et laissez macérer {time}."
  beat: "Pendant ce temps, fouettez {le creamy+spice} avec le reste {du sweet} jusqu'à obtenir une crème lisse."
  layer: "Dans des verrines, alternez les couches de crème et de fruits.[ Parsemez {de crunch}.]"
  tips: "Vous pouvez préparer ces verrines quelques heures à l'avance et les garder au réfrigérateur.[ Dans ce cas, ajoutez {le crunch} au dernier moment.]"
de:
  title: "{creamy~creme} mit {fruit}"
  aka: [Schichtdessert]
  steep: "{Den fruit} mit der Hälfte {vom sweet} mischen und {time} ziehen lassen."
  beat: "Inzwischen {den creamy+spice} mit dem Rest {vom sweet} zu einer glatten Creme verrühren."
  layer: "Die Creme und das Obst abwechselnd in ein Glas pro Portion schichten.[ Zum Schluss mit {crunch} bestreuen.]"
  tips: "Das Dessert lässt sich einige Stunden im Voraus zubereiten und kalt stellen. Knusprige Zutaten erst kurz vor dem Servieren darüberstreuen."
it:
  title: "Coppette di {creamy} con {fruit}"
  steep: "Mescolate {il fruit} con metà {del sweet} e lasciate macerare per {time}."
  beat: "Nel frattempo lavorate {il creamy+spice} con il resto {del sweet} fino a ottenere una crema liscia."
  layer: "Alternate nelle coppette strati di crema e di frutta.[ Guarnite con {il crunch}.]"
  tips: "Potete preparare le coppette con qualche ora di anticipo e tenerle in frigorifero.[ Aggiungete {il crunch} solo al momento di servire.]"
