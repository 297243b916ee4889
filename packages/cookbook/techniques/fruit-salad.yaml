family: fruit-salad
serves: 4
prep: 2
apart: [[peach, canned-peach], [pineapple, canned-pineapple]]
slots:
  fruit: { pick: 2-3, role: core, use: [fruit-salad-fruit] }
  more: { pick: 0-3, use: [fruit-salad-more] }
  juice: { pick: 1, role: minor, from: { orange-juice: 100 ml, lemon-juice: 1 tbsp, lime-juice: 1 tbsp, apple-juice: or pineapple-juice 100 ml, passion-fruit: "2, pulp-only" } }
  sweet: { pick: 0-1, usually: 1, role: minor, use: [dessert-sweeteners] }
  scent: { pick: 0-1, seasoning: true, from: { mint: "1 tbsp, chopped", vanilla: 0.5 tsp, cinnamon: 1 pinch, ginger: "5 g, peeled-grated", orange-blossom-water: 1 tsp } }
  nut: { pick: 0-1, role: minor, use: [dessert-nuts], from: { granola: or muesli 60 g } }
  side: { pick: 0-1, role: minor, from: { yogurt: "300 g, to-serve", ice-cream: "250 g, to-serve", quark: "250 g, to-serve", whipped-cream: "100 g, to-serve" } }
steps: { gather: 2, chill: 10, finish: 1 }
en:
  title: "Fruit salad with {fruit}"
  gather: "Put {the fruit+more} in a bowl, along with any juices from the board. Add {the juice+sweet+scent} and toss gently."
  finish: "Stir once more and spoon into [{?single}a small bowl//bowls].[ Scatter with {the nut}.][ Serve with {the side}.]"
  tips: "Cut everything to a similar size, and add the softest fruit last so that it keeps its shape."
es:
  title: "Macedonia de {fruit}"
  gather: "Pon en un bol {el fruit+more}, con el jugo que haya soltado la fruta al cortarla. Añade {el juice+sweet+scent}. Mezcla con cuidado."
  finish: "Remueve de nuevo la fruta y [{?single}pásala a una copa//repártela en copas].[ Esparce por encima {el nut}.][ Sirve con {el side}.]"
  tips: "Corta la fruta en trozos de tamaño parecido y añade al final la más blanda para que no se deshaga."
es-419:
  title: "Ensalada de frutas con {fruit}"
pt:
  title: "Salada de frutas com {fruit.sg}"
  gather: "Coloque {o fruit+more} em uma tigela, aproveitando o líquido que a fruta soltou ao ser cortada. Junte {o juice+sweet+scent} e misture com cuidado."
  finish: "Mexa de novo a salada e [{?single}passe-a para uma taça//distribua-a em taças].[ Espalhe {o nut} por cima.][ Sirva com {o side}.]"
  tips: "Corte a fruta em pedaços de tamanho parecido e junte a mais macia por último, para não se desmanchar."
pt-PT:
  title: "Salada de fruta com {fruit.sg}"
  gather: "Coloque {o fruit+more} em uma taça grande, aproveitando o líquido que a fruta largou ao ser cortada. Junte {o juice+sweet+scent} e envolva com cuidado."
  finish: "Mexa de novo a salada e [{?single}passe-a para uma taça individual//distribua-a por taças].[ Espalhe {o nut} por cima.][ Sirva com {o side}.]"
fr:
  title: "[{?more}Salade de fruits {au fruit.sg}//Salade {de fruit}]"
  gather: "Réunissez {le fruit+more} dans un saladier, avec le jus rendu lors de la découpe. Ajoutez {le juice+sweet+scent}, puis mélangez délicatement."
  finish: "Mélangez une dernière fois et [{?single}versez les fruits dans une coupe//répartissez les fruits dans des coupes].[ Parsemez {de nut}.][ Servez avec {le side}.]"
  tips: "Coupez les fruits en morceaux de même taille et ajoutez les plus fragiles en dernier."
de:
  title: "Obstsalat mit {fruit}"
  gather: "{Den fruit+more} samt dem ausgetretenen Saft in eine Schüssel geben. {Den juice+sweet+scent} hinzufügen und alles vorsichtig mischen."
  finish: "Den Obstsalat noch einmal vorsichtig durchmischen und [{?single}in ein Schälchen füllen//auf Schälchen verteilen].[ Mit {dem nut} bestreuen[ und mit {dem side} servieren].// Mit {dem side} servieren.]"
  tips: "Die Früchte in etwa gleich große Stücke schneiden und die weichsten zuletzt zugeben, damit sie nicht zerdrückt werden."
it:
  title: "Macedonia di {fruit}"
  gather: "Raccogliete in una ciotola {il fruit+more}, con l'eventuale succo rimasto sul tagliere. Unite {il juice+sweet+scent}, poi mescolate con delicatezza."
  finish: "Mescolate ancora la macedonia e [{?single}trasferitela in una coppetta//distribuitela nelle coppette].[ Cospargetela con {il nut}[ e servitela con {il side}].// Servitela con {il side}.]"
  tips: "Tagliate la frutta a pezzi di grandezza simile e aggiungete per ultima quella più morbida, così non si disfa."
