family: dessert
serves: 4
prep: 3
needs: [fruit]
slots:
  fruit:
    pick: 1-2
    role: core
    from:
      strawberry: 400 g, sliced, as juicy
      raspberry: 300 g, as juicy
      blueberry: or blackberry 300 g, as juicy
      peach: or canned-peach 450 g, diced, as juicy
      mango: 450 g, peeled-diced, as juicy
      banana: 3, sliced
      cherry: 400 g, pitted, halved, as juicy
      apricot: 400 g, diced, as juicy
      redcurrant: 300 g, as juicy
      fig: 400 g, quartered, as juicy
      pear: 400 g, ripe, peeled-diced
      apple: 400 g, cored, diced-small
      plum: 400 g, ripe, diced, as juicy
      orange: 450 g, peeled-diced, as juicy
      mandarin: 450 g, peeled-segmented, as juicy
  creamy:
    pick: 1-2
    role: core
    from: { yogurt: greek-yogurt 500 g, quark: 500 g, mascarpone: 250 g, ricotta: 400 g }
  sweet: { pick: 1, role: minor, from: { sugar: or icing-sugar or brown-sugar 3 tbsp, honey: 3 tbsp } }
  spice: { pick: 0-1, seasoning: true, use: [dessert-spices] }
  crunch: { pick: 0-1, usually: 1, role: minor, use: [dessert-nuts], from: { granola: or muesli 80 g, plain-biscuit: "or speculoos or amaretti 80 g, crumbled", oats: "50 g, toasted" } }
steps: { steep: "10, if juicy", beat: "2, during", layer: 3 }
en:
  title: "Layered {creamy} with [{!juicy}{fruit.sg}//{fruit}]"
  aka: [parfait]
  steep: "Toss {the juicy} with half of {the sweet} and leave for {time}."
  beat: "[{?juicy}Meanwhile, beat {the creamy+spice} with the rest of {the sweet}//Beat {the creamy+spice} with {the sweet}] until smooth.[{?quark+ricotta} Loosen with a splash of water if the mixture is stiff.]"
  layer: "Spoon the mixture into [{?single}a glass//glasses] in layers, alternating with {the fruit}[{?juicy} and any juices].[ Top with {the crunch}.]"
  tips: "{?juicy}The dessert can wait a few hours in the fridge. Add anything crunchy at the last moment."
en-US:
  title: "{fruit.sg} parfait with {creamy}"
es:
  title: "Crema de {creamy} con [{!juicy}{fruit.sg}//{fruit}]"
  steep: "Mezcla {el juicy} con la mitad {del sweet} y deja macerar la fruta {time}."
  beat: "[{?juicy}Mientras tanto, bate {el creamy+spice} con el resto {del sweet}//Bate {el creamy+spice} con {el sweet}] hasta obtener una crema lisa.[{?quark+ricotta} Si queda muy espesa, aligérala con un chorrito de agua.]"
  layer: "[{?single}Pon la crema en un vasito//Reparte la crema en vasitos], alternándola en capas con {el fruit}.[ Decora con {el crunch}.]"
  tips: "{?juicy}Este postre se conserva unas horas en la nevera. Si le pones algo crujiente, añádelo justo antes de servirlo."
pt:
  title: "Creme de {creamy} com {fruit.sg}"
  steep: "Misture {o juicy} com metade {do sweet} e deixe descansar por {time}."
  beat: "[{?juicy}Enquanto isso, bata {o creamy+spice} com o restante {do sweet}//Bata {o creamy+spice} com {o sweet}], até obter um creme liso.[{?quark+ricotta} Se ficar muito espesso, junte um pouco de água.]"
  layer: "Monte [{?single}a taça//as taças], alternando camadas de creme com {o fruit}.[ Finalize com {o crunch}.]"
  tips: "{?juicy}A sobremesa pode ficar algumas horas na geladeira. Se usar uma cobertura crocante, junte-a só na hora de servir."
fr:
  title: "Verrine {de fruit} {au creamy}"
  steep: "Mélangez {le juicy} avec la moitié {du sweet} et laissez macérer {time}."
  beat: "[{?juicy}Pendant ce temps, fouettez {le creamy+spice} avec le reste {du sweet}//Fouettez {le creamy+spice} avec {le sweet}] jusqu'à obtenir une crème lisse.[{?quark+ricotta} Si elle est trop épaisse, détendez-la avec un filet d'eau.]"
  layer: "Dans [{?single}une verrine//des verrines], disposez la crème en couches, en alternant avec {le fruit}.[ Parsemez {de crunch}.]"
  tips: "{?juicy}Vous pouvez préparer ce dessert quelques heures à l'avance et le garder au réfrigérateur.[ Dans ce cas, ajoutez {le crunch} au dernier moment.]"
de:
  title: "{creamy~creme} mit [{!juicy}{fruit.sg}//{fruit}]"
  aka: [Schichtdessert]
  steep: "{Den juicy} mit der Hälfte {vom sweet} mischen und {time} ziehen lassen."
  beat: "[{?juicy}Inzwischen {den creamy+spice} mit dem Rest {vom sweet}//{Den creamy+spice} mit {dem sweet}] zu einer glatten Creme verrühren.[{?quark+ricotta} Ist sie zu fest, einen Schuss Wasser unterrühren.]"
  layer: "Die Creme abwechselnd mit {dem fruit} in [{?single}ein Glas//Gläser] schichten.[ Zum Schluss mit {crunch} bestreuen.]"
  tips: "{?juicy}Das Dessert lässt sich einige Stunden im Voraus zubereiten und kalt stellen. Knusprige Zutaten erst kurz vor dem Servieren darüberstreuen."
it:
  title: "Crema di {creamy} con [{!juicy}{fruit.sg}//{fruit}]"
  steep: "Mescolate {il juicy} con metà {del sweet} e lasciate macerare per {time}."
  beat: "[{?juicy}Nel frattempo lavorate {il creamy+spice} con il resto {del sweet}//Lavorate {il creamy+spice} con {il sweet}] fino a ottenere una crema liscia.[{?quark+ricotta} Se è troppo soda, ammorbiditela con un goccio d'acqua.]"
  layer: "Disponete la crema a strati [{?single}in una coppetta//nelle coppette], alternandola con {il fruit}.[ Guarnite con {il crunch}.]"
  tips: "{?juicy}Potete preparare il dolce con qualche ora di anticipo e tenerlo in frigorifero.[ Aggiungete {il crunch} solo al momento di servire.]"
