home: [CO]
family: sauce
component: true
serves: 8
prep: 10
aka: [ají colombiano, ají casero, ají para empanadas, ají pique]
items:
  scallion: spring-onion 4, core, chopped-fine
  cilantro: 0.5 bunch, core, chopped-fine
  chilli: 1, core, chopped-fine
  tomato: 1, diced-small
  vinegar: 3 tbsp
  lime: 1, optional, juiced
  water: 80 ml
  salt: 0.75 tsp
steps: { pound: 2, mix: 15 }
en:
  title: Colombian ají sauce
  pound: "Pound {the chilli} with {the salt} and stir in {the vinegar+water}.[ Add the juice of {the lime}.]"
  mix: "Mix in {the scallion+cilantro+tomato} and leave for {time}. It should be runny enough to spoon into an empanada."
  tips: "It keeps for three days in a jar in the fridge."
es:
  title: Ají colombiano
  pound: "Machaca {el chilli} con {el salt} y añade {el vinegar+water}.[ Exprime {el lime} por encima.]"
  mix: "Agrega {el scallion+cilantro+tomato} y deja reposar {time}. La salsa debe quedar líquida, para poder echarla a cucharaditas en las empanadas."
  tips: "Refrigerado en un frasco dura tres días."
pt:
  title: Ají colombiano
  pound: "Amasse {o chilli} com {o salt}. Junte {o vinegar+water} e misture.[ Esprema {o lime} por cima.]"
  mix: "Junte {o scallion+cilantro+tomato} e deixe descansar por {time}. O molho deve ficar líquido, bom para regar empanadas."
  tips: "Dura três dias em pote fechado na geladeira."
pt-PT:
  pound: "Esmague {o chilli} com {o salt}. Junte {o vinegar+water} e misture.[ Esprema {o lime} por cima.]"
fr:
  title: Ají colombien
  pound: "Pilez {le chilli} avec {le salt} et délayez avec {le vinegar+water}.[ Pressez-y {le lime}.]"
  mix: "Ajoutez {le scallion+cilantro+tomato} et laissez reposer {time}. La sauce doit rester assez liquide pour arroser une empanada."
  tips: "Cette sauce se garde trois jours au frais, dans un bocal."
de:
  title: Kolumbianisches Ají
  pound: "{Den chilli} mit {dem salt} zerstoßen und mit {dem vinegar+water} verrühren.[ {Den lime} dazupressen.]"
  mix: "{Den scallion+cilantro+tomato} untermischen und {time} ziehen lassen. Die Sauce soll so flüssig sein, dass man sie in Empanadas löffeln kann."
  tips: "In einem verschlossenen Glas hält sich die Sauce im Kühlschrank drei Tage."
it:
  title: Ají colombiano
  pound: "Pestate {il chilli} con {il salt} e diluite con {il vinegar+water}.[ Spremetevi {il lime}.]"
  mix: "Unite {il scallion+cilantro+tomato} e fate riposare per {time}. La salsa deve restare abbastanza liquida da poterla versare nelle empanadas."
  tips: "In un vasetto dura tre giorni in frigorifero."
