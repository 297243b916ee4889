home: [ES]
family: vegetables
serves: 4
prep: 3
aka: [escalivada, escalibada]
items:
  eggplant: 2, core
  red-pepper: 3, core
  onion: 2, unpeeled
  garlic: 1 clove, optional, chopped-fine
  oil: olive-oil 5 tbsp
  salt: 1 tsp
steps: { heat-oven: 200C, roast: 50-60, sweat: 20, dress: 10 }
en:
  title: Escalivada
  aka: [Catalan roasted vegetables]
  roast: "Prick {the eggplant} and put on a tray with {the red-pepper+onion}. Rub the vegetables with a little of {the oil} and roast them whole for {time}, turning once, until charred and soft."
  sweat: "Put in a bowl, cover and leave for {time} to loosen the skins."
  dress: "Peel the vegetables, remove the seeds and tear the flesh into strips. Dress with {the salt}[, {the garlic}], the remaining oil and the roasting juices."
  tips: "Do not peel the vegetables under running water, as it washes away their flavour."
es:
  title: Escalivada
  roast: "Pincha {el eggplant}. {eggplant=Úntalo} con un poco {del oil}, igual que {el red-pepper+onion}, y asa las verduras enteras {time}, dándoles la vuelta una vez, hasta que todo esté tostado y tierno."
  sweat: "Deja sudar las verduras {time} en un recipiente tapado."
  dress: "Pélalas, quítales las semillas y sepáralas en tiras. Aliña con {el salt}[, {el garlic}], el resto del aceite y el jugo que hayan soltado."
  tips: "No peles la verdura bajo el agua: pierde sabor."
pt:
  title: Escalivada
  roast: "Fure {o eggplant}. Unte {o eggplant+red-pepper+onion} com um pouco {do oil} e asse os legumes inteiros por {time}, virando uma vez, até ficarem tostados e macios."
  sweat: "Deixe descansar em uma tigela tampada por {time}."
  dress: "Tire a pele e as sementes dos legumes e rasgue-os em tiras. Tempere com {o salt}[, {o garlic}], o restante do azeite e o líquido que eles soltaram."
  tips: "Não descasque os legumes em água corrente, para que não percam sabor."
pt-PT:
  roast: "Pique {o eggplant} com um garfo. Unte {o eggplant+red-pepper+onion} com um pouco {do oil} e asse os legumes inteiros durante {time}, virando-os uma vez, até ficarem tostados e macios."
  sweat: "Deixe-os repousar numa tigela tapada durante {time}."
  dress: "Tire a pele e as sementes dos legumes e rasgue-os em tiras. Tempere-os com {o salt}[, {o garlic}], o resto do azeite e o líquido que largaram."
fr:
  title: Escalivade
  roast: "Piquez {le eggplant} et {eggplant=posez-le} sur une plaque avec {le red-pepper+onion}. Enduisez les légumes d'un peu {de oil} et enfournez-les pour {time}, en les retournant une fois, jusqu'à ce qu'ils soient tendres et que leur peau ait noirci."
  sweat: "Laissez reposer les légumes {time} dans un saladier couvert."
  dress: "Pelez-les, épépinez-les et déchirez-les en lanières. Assaisonnez avec {le salt}[, {le garlic}], le reste d'huile et le jus de cuisson."
  tips: "Ne pelez pas les légumes sous le robinet : ils perdraient de leur goût."
de:
  title: Escalivada
  aka: [katalanisches Ofengemüse]
  roast: "{Den eggplant} einstechen und ebenso wie {den red-pepper+onion} mit etwas {oil} einreiben. Das Gemüse im Ganzen {time} rösten, bis es dunkel und weich ist, dabei einmal wenden."
  sweat: "Das Gemüse in einer Schüssel zugedeckt {time} ruhen lassen, damit sich die Haut löst."
  dress: "Das Gemüse häuten, entkernen und in Streifen zupfen. Mit {dem salt}[, {dem garlic}], dem übrigen Öl und dem Röstsaft anmachen."
  tips: "Das Gemüse nicht unter fließendem Wasser häuten, sonst geht das Röstaroma verloren."
it:
  title: Escalivada
  roast: "Bucherellate {il eggplant} e {eggplant=ungetelo} con poco {oil}; ungete anche {il red-pepper+onion}. Infornate le verdure per {time}, girandole una volta, finché sono morbide e abbrustolite."
  sweat: "Lasciate riposare le verdure per {time} in una ciotola coperta."
  dress: "Spellatele, togliete i semi e dividetele in falde. Conditele con {il salt}[, {il garlic}], l'olio rimasto e il succo di cottura."
  tips: "Non spellate le verdure sotto l'acqua, che porta via il sapore."
