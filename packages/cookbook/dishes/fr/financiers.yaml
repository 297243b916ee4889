home: [FR, CH]
family: cake
serves: 6
prep: 3
aka: [financiers, financier]
items:
  butter: 100 g, core, keep
  almond: ground-almond 80 g, core
  sugar: icing-sugar 120 g
  flour: or gluten-free-flour 40 g
  white: egg-white 3, core
steps: { heat-oven: 200C, brown: 6, mix: 4, bake: 12 }
en:
  title: "Financiers"
  brown: "Cook {the butter} over a medium heat for {time}, until nut brown. Pour into a bowl to cool a little."
  mix: "Mix {the almond+sugar+flour}, stir in {the white} (there is no need to whisk), then add {the butter}."
  bake: "Fill greased financier moulds three-quarters full and bake for {time}, until brown at the edges."
  tips: "A small muffin tin works too."
es:
  title: "Financiers"
  aka: [financieros]
  brown: "Calienta {el butter} {time} a fuego medio, hasta que se dore y desprenda un aroma tostado. {butter=Pásalo} a un bol y deja que se temple."
  mix: "Mezcla {el almond+sugar+flour}, añade {el white} sin montar y después {el butter}."
  bake: "Reparte la masa en moldes pequeños engrasados, llenándolos hasta tres cuartos de su altura, y hornea {time}, hasta que se doren los bordes."
  tips: "Si no tienes molde para financiers, puedes usar cualquier otro de cavidades pequeñas."
pt:
  title: "Financiers"
  brown: "Aqueça {o butter} em fogo médio por {time}, até ganhar um tom castanho. Passe para uma tigela e deixe amornar."
  mix: "Misture {o almond+sugar+flour}, junte {o white} sem bater e depois {o butter}."
  bake: "Distribua a massa em forminhas untadas, enchendo três quartos de cada uma, e asse por {time}, até as bordas dourarem."
  tips: "Qualquer forminha pequena serve."
pt-PT:
  brown: "Aqueça {o butter} em lume médio durante {time}, até ganhar um tom castanho. {butter=Passe-o} para uma tigela e {butter=deixe-o} amornar."
  mix: "Misture {o almond+sugar+flour}, junte {o white} sem {white=o} bater e depois {o butter}."
  bake: "Distribua a massa por forminhas untadas, enchendo três quartos de cada uma, e leve ao forno durante {time}, até as bordas dourarem."
fr:
  title: "Financiers"
  aka: [financiers aux amandes]
  brown: "Faites chauffer {le butter} {time} à feu moyen, jusqu'à obtenir une couleur ambrée. {butter=Versez-le} dans un bol et {butter=laissez-le} tiédir."
  mix: "Mélangez {le almond+sugar+flour}, ajoutez {le white} sans les monter, puis {le butter}."
  bake: "Remplissez aux trois quarts des moules à financiers graissés et enfournez {time}, jusqu'à ce que les bords brunissent."
  tips: "Des moules à mini-muffins conviennent aussi."
de:
  title: "Financiers"
  brown: "{Den butter} bei mittlerer Hitze {time} nussbraun werden lassen. Umfüllen und etwas abkühlen lassen."
  mix: "{Den almond+sugar+flour} mischen. Erst {den white} ungeschlagen unterrühren, dann {den butter}."
  bake: "Gefettete Förmchen zu drei Vierteln mit Teig füllen und {time} backen, bis die Ränder bräunen."
  tips: "Statt der Förmchen eignet sich auch ein Blech für Mini-Muffins."
it:
  title: "Financier"
  brown: "Scaldate {il butter} per {time} a fuoco medio, finché prende un colore ambrato. {butter=Versatelo} in una ciotola e {butter=fatelo} intiepidire."
  mix: "Mescolate {il almond+sugar+flour}, unite {il white} senza {white=montarlo}, poi incorporate {il butter}."
  bake: "Riempite per tre quarti gli stampini unti e infornate per {time}, finché i bordi si dorano."
  tips: "Vanno bene anche stampi da mini muffin."
