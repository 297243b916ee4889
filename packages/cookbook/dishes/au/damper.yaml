home: [AU]
family: bread
serves: 6
prep: 5
aka: [damper]
items:
  flour: 450 g, core
  baking-powder: 5 tsp, core
  salt: 1 tsp
  butter: 60 g, cold-cubed
  milk: or water 280 ml
steps: { heat-oven: 200C, mix: 6, bake: 30-35 }
en:
  title: Australian damper
  mix: "Mix {the flour+baking-powder+salt}, rub in {the butter} and stir in {the milk} with a knife. Knead briefly and pat into a round {5 cm} high on a lined tray."
  bake: "Score the top into wedges and bake for {time}, until the loaf is golden and sounds hollow when tapped underneath."
  tips: "Eat it warm, on the day it is baked."
  serve: "With {golden-syrup}."
es:
  title: Damper (pan australiano)
  mix: "Mezcla {el flour+baking-powder+salt}. Incorpora {el butter} frotando con los dedos y añade {el milk}. Amasa lo justo y forma una hogaza de {5 cm} de alto sobre papel de horno."
  bake: "Marca las porciones con un cuchillo y hornea la hogaza {time}, hasta que se dore y suene a hueco al golpearla."
  tips: "Cómelo tibio, el mismo día en que lo hagas."
  serve: "Con {golden-syrup}."
pt:
  title: Damper (pão australiano do campo)
  mix: "Misture {o flour+baking-powder+salt}. Incorpore {o butter} com a ponta dos dedos e junte {o milk}. Amasse rapidamente, forme um disco de {5 cm} de altura e ponha-o em uma assadeira forrada."
  bake: "Marque as fatias com uma faca e asse por {time}, até o pão dourar e soar oco quando se bate na base."
  tips: "Sirva o pão ainda morno, no dia em que for feito."
  serve: "Com {golden-syrup}."
fr:
  title: Damper (pain du bush australien)
  mix: "Mélangez {le flour+baking-powder+salt}, sablez avec {le butter} et ajoutez {le milk}. Pétrissez à peine et formez une miche de {5 cm} de haut sur une plaque chemisée."
  bake: "Entaillez-la en étoile et enfournez-la {time}, jusqu'à ce qu'elle soit dorée et sonne creux."
  tips: "Dégustez le damper tiède, le jour même."
  serve: "Avec {du golden-syrup}."
de:
  title: Damper (australisches Buschbrot)
  mix: "{Den flour+baking-powder+salt} mischen, mit {dem butter} verreiben und {den milk} einrühren. Den Teig kurz kneten und auf Backpapier zu einem {5 cm} hohen Laib formen."
  bake: "Den Laib sternförmig einschneiden und {time} backen, bis er goldbraun ist und beim Klopfen auf die Unterseite hohl klingt."
  tips: "Am besten warm und am selben Tag essen."
  serve: "Mit {golden-syrup}."
it:
  title: Damper (pane australiano)
  mix: "Mescolate {il flour+baking-powder+salt}, incorporate {il butter} con la punta delle dita e unite {il milk}. Impastate brevemente e formate una pagnotta alta {5 cm} su una teglia foderata di carta forno."
  bake: "Incidetela a spicchi e infornatela per {time}, finché è dorata e, battuta sul fondo, suona vuota."
  tips: "Mangiatelo tiepido, in giornata."
  serve: "Con {golden-syrup}."
