home: [MX, US]
family: sauce
serves: 6
least: 4
prep: 3
aka: [salsa roja, salsa de molcajete, salsa]
items:
  tomato: 4, core
  chilli: serrano-chilli or chilli 3, core
  garlic: 2 clove, minor, unpeeled
  onion: 0.5, minor
  cilantro: 1 handful, optional, chopped
  salt: 1 tsp
steps: { char: 15, grind: 3, finish: 3 }
en:
  title: Salsa roja
  aka: [Mexican salsa, roasted tomato salsa]
  char: "Char {the tomato+chilli+onion+garlic} in a dry pan over a medium-high heat for {time}, turning. Take each out once soft and blackened in patches."
  grind: "Peel {the garlic} and grind with {the chilli+onion+salt} in a mortar, or pulse in a blender."
  finish: "Add {the tomato}, skin and all, and crush, keeping the salsa chunky.[ Stir in {the cilantro}.]"
  tips: "It keeps for three days in the fridge."
es:
  title: Salsa roja
  aka: [salsa mexicana, salsa tatemada, salsa para tacos, salsa molcajeteada]
  char: "Asa {el tomato+chilli+onion+garlic} durante {time} en un comal o una sartén sin grasa, dándoles la vuelta de vez en cuando. Retira cada verdura cuando esté blanda y tenga manchas negras."
  grind: "Pela {el garlic} y {garlic=muélelo} con {el chilli+onion+salt} en el molcajete o, a intervalos cortos, en la batidora de vaso."
  finish: "Añade {el tomato} con su piel y {tomato=machácalo} dejando algunos trocitos.[ Incorpora {el cilantro}.]"
  tips: "Se conserva tres días en la nevera."
pt:
  title: Salsa roja mexicana
  aka: [molho mexicano]
  char: "Toste {o tomato+chilli+onion+garlic} em uma frigideira seca por {time}, virando de vez em quando. Retire cada ingrediente assim que estiver macio e chamuscado."
  grind: "Descasque {o garlic} e soque com {o chilli+onion+salt} no pilão, ou triture rapidamente no liquidificador."
  finish: "Junte {o tomato} com a pele e amasse, deixando pedacinhos.[ Misture {o cilantro}.]"
  tips: "Dura três dias na geladeira."
pt-PT:
  grind: "Descasque {o garlic} e {garlic=pise-o} com {o chilli+onion+salt} no almofariz, ou triture tudo rapidamente na liquidificadora."
  finish: "Junte {o tomato} com a pele e {tomato=esmague-o}, deixando pedacinhos.[ Misture {o cilantro}.]"
fr:
  title: Salsa roja
  aka: [sauce salsa, salsa mexicaine]
  char: "Faites griller {le tomato+chilli+onion+garlic} {time} dans une poêle sans matière grasse, en les retournant. Retirez chaque légume dès qu'il est tendre et noirci par endroits."
  grind: "Pelez {le garlic} et {garlic=pilez-le} au mortier avec {le chilli+onion+salt}, ou mixez le tout par à-coups."
  finish: "Écrasez-y {le tomato} avec la peau, en gardant des morceaux.[ Ajoutez {le cilantro}.]"
  tips: "Cette sauce se garde trois jours au frais."
de:
  title: Salsa roja
  aka: [mexikanische Salsa, Tomatensalsa]
  char: "{Den tomato+chilli+onion+garlic} in einer Pfanne ohne Fett {time} unter Wenden rösten. Die Zutaten jeweils herausnehmen, sobald sie weich und schwarz gefleckt sind."
  grind: "{Den garlic} schälen und mit {dem chilli+onion+salt} im Mörser zerreiben oder kurz mixen."
  finish: "{Den tomato} samt Haut zugeben und stückig zerdrücken.[ {Den cilantro} unterrühren.]"
  tips: "Im Kühlschrank hält sich die Salsa drei Tage."
it:
  title: Salsa roja
  aka: [salsa messicana]
  char: "Abbrustolite {il tomato+chilli+onion+garlic} in una padella senza grassi per {time}, girando spesso. Togliete le verdure man mano che diventano morbide e annerite a chiazze."
  grind: "Sbucciate {il garlic} e {garlic=pestatelo} con {il chilli+onion+salt} nel mortaio, o frullate a impulsi."
  finish: "Unite {il tomato} con la buccia e schiacciate grossolanamente.[ Aggiungete {il cilantro}.]"
  tips: "Si conserva tre giorni in frigo."
