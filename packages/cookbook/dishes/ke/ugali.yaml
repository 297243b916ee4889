home: [KE, TZ, UG, ZA, ZW, ZM, MW, MZ]
family: polenta
classic: true
serves: 4
prep: 0
aka: [ugali, sadza, nshima, posho, xima, mieliepap]
items:
  meal: cornmeal 400 g, core
  water: 1 l
steps: { start: 6 + 3, beat: 6, steam: 8 }
en:
  title: Ugali
  aka: [pap, stiff maize porridge]
  start: "Bring {the water} to the boil, whisk in a quarter of {the meal} and let it bubble for {time2}."
  beat: "Over a medium heat, add the rest a handful at a time, pressing out any lumps against the side of the pot with a wooden spoon, until the mixture is very stiff."
  steam: "Cover and cook over a low heat for {time}, turning once, until it smells toasted. Turn out and shape into a dome."
  serve: "With greens or stew, pinching off pieces of ugali to scoop them up."
es:
  title: Ugali
  start: "Pon a hervir {el water}, añade un cuarto {del meal} sin dejar de batir y deja que hierva {time2}."
  beat: "A fuego medio, agrega el resto {del meal} a puñados, aplastando los grumos con una cuchara de madera, hasta que la masa esté muy firme."
  steam: "Tapa y cocina la masa {time} a fuego suave, dándole la vuelta una vez, hasta que huela a tostado. Vuélcala en un plato y dale forma de cúpula."
  serve: "Con verduras o guisos; se come con la mano, en pequeñas porciones."
pt:
  title: Ugali
  start: "Ferva {o water}, junte um quarto {do meal}, mexendo com vigor, e deixe borbulhar por {time2}."
  beat: "Em fogo médio, acrescente o restante {do meal} aos punhados, desfazendo os grumos com uma colher de pau, até a massa ficar bem firme."
  steam: "Tampe e cozinhe em fogo baixo por {time}, virando a massa uma vez, até sentir um aroma tostado. Passe o ugali para um prato e molde-o em forma de cúpula."
  serve: "Com verduras ou guisados, para comer com as mãos."
pt-PT:
  serve: "Com legumes ou guisados, para comer com as mãos."
fr:
  title: Ugali
  aka: [ougali]
  start: "Faites bouillir {le water}, versez-y un quart {du meal} en fouettant et laissez cuire {time2}."
  beat: "À feu moyen, ajoutez le reste {du meal} par poignées, en écrasant les grumeaux à la cuillère en bois, jusqu'à obtenir une pâte très ferme."
  steam: "Couvrez et laissez cuire {time} à feu doux, en retournant la pâte une fois, jusqu'à ce qu'une odeur de grillé se dégage. Renversez l'ugali sur un plat et façonnez-le en dôme."
  serve: "À manger avec les doigts, accompagné de légumes ou d'un ragoût."
de:
  title: Ugali
  aka: [afrikanischer Maisbrei]
  start: "{Den water} aufkochen, ein Viertel {vom meal} einrühren und {time2} blubbern lassen."
  beat: "Bei mittlerer Hitze nach und nach den Rest {vom meal} einrühren, bis der Brei sehr fest ist. Klümpchen dabei mit dem Holzlöffel zerdrücken."
  steam: "Zugedeckt bei kleiner Hitze {time} garen, bis der Brei leicht geröstet duftet, dabei einmal wenden. Stürzen und zur Kuppel formen."
  serve: "Mit den Fingern kleine Stücke abzupfen und damit Gemüse oder Eintopf auftunken."
it:
  title: Ugali
  start: "Portate a bollore {il water}, versate un quarto {del meal} mescolando e fate sobbollire per {time2}."
  beat: "A fuoco medio unite il resto {del meal} a manciate, schiacciando i grumi con un cucchiaio di legno, finché l'impasto è molto sodo."
  steam: "Coprite e cuocete per {time} a fuoco basso, rigirando l'impasto una volta, finché profuma di tostato. Rovesciatelo su un piatto e modellatelo a cupola."
  serve: "Con verdure o stufati: si mangia con le mani, staccandone un boccone alla volta."
