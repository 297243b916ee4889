home: [MX]
family: taco
classic: true
serves: 4
prep: 10
aka: [sopes, sope, picaditas, pellizcadas]
items:
  masa: masa-harina 250 g, core
  water: 330 ml, lukewarm
  salt: 0.5 tsp
  oil: 3 tbsp
  beans: refried-beans 300 g, core, hot
  salsa: or salsa-verde 150 g
  lettuce: 100 g, optional, shredded
  cheese: fresh-cheese 100 g, optional, crumbled
  cream: sour-cream 80 g, optional
steps: { knead: 8, griddle: 12, top: 6 }
en:
  title: "Sopes"
  knead: "Knead {the masa+water+salt} to make a soft dough. Pat into rounds {8 cm} wide and {6 mm} thick."
  griddle: "Cook in batches on a dry griddle over a medium heat until flecked with brown on both sides. While the sopes are still warm, pinch up a rim around each one."
  top: "Fry the sopes in {the oil} until crisp underneath. Spread with {the beans} and top with {the salsa+lettuce+cheese+cream}."
  tips: "If the edges crack, work a little more water into the dough."
es:
  title: "Sopes"
  knead: "Amasa {el masa+water+salt} hasta tener una masa suave. Forma discos de {8 cm} de diámetro y {6 mm} de grosor."
  griddle: "Cuécelos por tandas en un comal a fuego medio, hasta que tengan manchas tostadas por ambos lados. Mientras aún están calientes, pellizca la orilla para formar un borde."
  top: "Dora los sopes por la base en {el oil}. Úntalos con {el beans} y termina con {el salsa+lettuce+cheese+cream}."
  tips: "Si las orillas se agrietan, añade un poco más de agua a la masa."
pt:
  title: "Sopes mexicanos"
  knead: "Amasse {o masa+water+salt} até obter uma massa macia. Faça discos de {8 cm} com {6 mm} de espessura."
  griddle: "Asse os discos aos poucos em uma chapa seca, em fogo médio, até ganharem pintas dos dois lados. Enquanto ainda estão quentes, belisque toda a volta de cada um para formar uma borda."
  top: "Doure a base dos sopes {no oil}. Espalhe {o beans} por cima e cubra com {o salsa+lettuce+cheese+cream}."
  tips: "Se as bordas racharem, junte um pouco mais de água à massa."
pt-PT:
  griddle: "Coza os discos, poucos de cada vez, numa chapa sem gordura, em lume médio, até ganharem pintas dos dois lados. Enquanto ainda estão quentes, aperte-os com os dedos a toda a volta, para formar um rebordo."
fr:
  title: "Sopes mexicains"
  knead: "Pétrissez {le masa+water+salt} jusqu'à obtenir une pâte souple. Formez des disques de {8 cm} de diamètre et de {6 mm} d'épaisseur."
  griddle: "Faites-les cuire à sec dans une poêle, à feu moyen et en plusieurs fois, jusqu'à ce que les deux faces soient tachetées de brun. Pendant qu'ils sont encore chauds, pincez-en le pourtour pour former un rebord."
  top: "Faites dorer le dessous des sopes dans {le oil}. Tartinez-les {de beans} et garnissez-les avec {le salsa+lettuce+cheese+cream}."
  tips: "Si les bords se fendent, ajoutez un peu d'eau à la pâte."
de:
  title: "Sopes"
  knead: "{Den masa+water+salt} zu einem weichen Teig verkneten und diesen zu {8 cm} großen, {6 mm} dicken Fladen drücken."
  griddle: "Die Fladen portionsweise in einer Pfanne ohne Fett bei mittlerer Hitze backen, bis beide Seiten braune Flecken haben. Solange sie noch warm sind, rundum mit den Fingern einen Rand hochziehen."
  top: "Die Böden {im oil} knusprig braten. Mit {dem beans} bestreichen und {den salsa+lettuce+cheese+cream} daraufgeben."
  tips: "Reißen die Ränder, etwas mehr Wasser einkneten."
it:
  title: "Sopes messicani"
  knead: "Lavorate {il masa+water+salt} fino a ottenere un impasto morbido. Formate dischi di {8 cm}, spessi {6 mm}."
  griddle: "Cuoceteli su una piastra a fuoco medio, pochi alla volta, finché compaiono delle macchioline scure su entrambi i lati. Mentre sono ancora caldi, pizzicateli tutt'intorno per formare un bordo rialzato."
  top: "Dorate la base dei sopes {nel oil}. Spalmatevi sopra {il beans} e completate con {il salsa+lettuce+cheese+cream}."
  tips: "Se i bordi si crepano, aggiungete poca acqua all'impasto."
