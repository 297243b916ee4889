home: [FR, BE, IT, ES, GB, DE, BR]
family: pastry
component: true
serves: 6
prep: 3
aka: [pâte brisée]
items:
  flour: 250 g, core
  butter: 125 g, core, cold-cubed
  water: 60 ml, ice-cold
  salt: 0.5 tsp
steps: { rub: 4, bind: 2, chill: 30, roll: 5 }
en:
  title: Homemade shortcrust pastry
  aka: [shortcrust pastry, pie crust, pie dough, quiche pastry]
  rub: "Rub {the butter} into {the flour+salt} with your fingertips, until the mixture looks like coarse sand."
  bind: "Add {the water} and bring together without kneading. Smear the dough once with the heel of your hand and shape into a disc."
  roll: "Roll out the dough until {3 mm} thick, use it to line a {pan 26} tart tin and prick the base. Fill and bake according to your recipe."
  tips: "The less you work the dough, the less it shrinks in the oven."
es:
  title: Masa quebrada casera
  aka: [masa quebrada, masa brisa, pasta brisa, masa para quiche]
  rub: "Mezcla {el butter} con {el flour+salt}, frotando con los dedos, hasta obtener una textura de arena gruesa."
  bind: "Añade {el water} y mezcla lo justo, sin amasar. Aplasta la masa una vez con la palma de la mano y forma un disco."
  roll: "Estira la masa hasta que tenga {3 mm} de grosor, forra con ella un molde de {pan 26} y pincha el fondo. Rellénala y hornéala según indique tu receta."
  tips: "Cuanto menos trabajes la masa, menos encogerá en el horno."
pt:
  title: Massa brisée
  aka: [massa podre, massa quebrada, massa para quiche]
  rub: "Com a ponta dos dedos, misture {o butter} com {o flour+salt} até obter uma textura de areia grossa."
  bind: "Junte {o water} e misture sem sovar. Esmague a massa uma vez com a palma da mão e forme um disco."
  roll: "Estenda a massa com {3 mm} de espessura, forre uma forma de {pan 26} e fure o fundo. Recheie e asse conforme a receita que escolher."
  tips: "Quanto menos trabalhar a massa, menos ela encolhe no forno."
pt-PT:
  title: "Massa quebrada caseira"
  roll: "Estenda a massa com {3 mm} de espessura, forre uma tarteira de {pan 26} e pique o fundo. Recheie e leve ao forno conforme a receita que escolher."
  tips: "Quanto menos trabalhar a massa, menos encolherá no forno."
fr:
  title: Pâte brisée maison
  aka: [pâte à tarte, pâte à quiche]
  rub: "Sablez {le butter} avec {le flour+salt} du bout des doigts."
  bind: "Ajoutez {le water} et rassemblez la pâte sans la pétrir. Fraisez-la une fois avec la paume de la main et formez un disque."
  roll: "Étalez la pâte sur {3 mm}, foncez un moule de {pan 26} et piquez le fond. Garnissez et faites cuire selon votre recette."
  tips: "Moins la pâte est travaillée, moins elle se rétracte à la cuisson."
de:
  title: Herzhafter Mürbeteig
  aka: [Quicheteig, Tarteteig]
  rub: "{Den butter} mit {dem flour+salt} zwischen den Fingern zu groben Bröseln verreiben."
  bind: "{Den water} zugeben und alles rasch zu einem Teig zusammendrücken, ohne zu kneten. Den Teig einmal mit dem Handballen über die Arbeitsfläche streichen und zu einer Scheibe formen."
  roll: "Den Teig {3 mm} dick ausrollen, eine Tarteform ({pan 26}) damit auslegen und den Boden einstechen. Nach Rezept belegen und backen."
  tips: "Je weniger der Teig bearbeitet wird, desto weniger schrumpft er."
it:
  title: Pasta brisée fatta in casa
  aka: [pasta brisée, pasta brisè]
  rub: "Lavorate {il butter} con {il flour+salt} con la punta delle dita, fino a ottenere un composto sabbioso."
  bind: "Unite {il water} e compattate senza impastare. Schiacciate una volta con il palmo e formate un disco."
  roll: "Stendete la pasta a uno spessore di {3 mm}, foderate uno stampo da {pan 26} e bucherellate il fondo. Farcite e cuocete secondo la ricetta scelta."
  tips: "Meno lavorate la pasta, meno si ritirerà in forno."
