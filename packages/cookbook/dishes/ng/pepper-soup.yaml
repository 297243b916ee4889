home: [NG]
family: soup
classic: true
serves: 4
prep: 10
aka: [pepper soup, goat meat pepper soup]
items:
  meat: goat or lamb-neck 900 g, core, bite-size
  onion: 1, chopped
  hot: habanero 2, core, chopped-fine
  ginger: 20 g, minor, grated
  garlic: 3 clove, optional, crushed
  nutmeg: 0.5 tsp, minor
  peppercorn: 1 tsp, minor
  allspice: 0.5 tsp, optional
  basil: 15 g, optional, shredded
  water: 1.4 l
  salt: 1.5 tsp
steps: { sweat: 10, simmer: 60, spice: 15 }
en:
  title: Nigerian pepper soup
  sweat: "Cook {the meat+onion+salt} in a covered pot over a medium-low heat for {time}, until the juices run."
  simmer: "Add {the water+ginger+garlic} and bring to the boil. Skim, then simmer for {time}, until nearly tender."
  spice: "Pound {the peppercorn+nutmeg+allspice}, add with {the hot} and simmer for {time}. The soup should stay thin.[ Stir in {the basil} off the heat.]"
  tips: "If you can, use ehuru and uda for the spices, and finish with scent leaf."
es:
  title: Sopa picante nigeriana
  sweat: "Cocina {el meat} con {el onion+salt} en una olla tapada durante {time}, a fuego medio-bajo, hasta que la carne suelte su jugo."
  simmer: "Añade {el water+ginger+garlic}, retira la espuma cuando hierva y cuece {time}, hasta que la carne esté casi tierna."
  spice: "Machaca {el peppercorn+nutmeg+allspice}, añade estas especias a la olla junto con {el hot} y cuece {time}. La sopa debe quedar ligera.[ Agrega {el basil} fuera del fuego.]"
  tips: "Si las encuentras, usa ehuru y uda, las especias nigerianas tradicionales de esta sopa."
pt:
  title: Sopa picante nigeriana
  sweat: "Cozinhe {o meat} com {o onion+salt} em uma panela tampada, em fogo baixo, por {time}, até a carne soltar líquido."
  simmer: "Junte {o water+ginger+garlic}, deixe ferver e retire a espuma. Cozinhe por {time}, até a carne ficar quase macia."
  spice: "Soque {o peppercorn+nutmeg+allspice} no pilão. Junte à panela essas especiarias e {o hot} e cozinhe por {time}. A sopa deve ficar rala.[ Fora do fogo, acrescente {o basil}.]"
  tips: "Se encontrar, use ehuru e uda, as especiarias nigerianas tradicionais desta sopa."
pt-PT:
  simmer: "Junte {o water+ginger+garlic}, deixe levantar fervura e retire a espuma. Coza durante {time}, até a carne ficar quase tenra."
  spice: "Pise {o peppercorn+nutmeg+allspice} no almofariz. Junte à panela estas especiarias e {o hot} e cozinhe durante {time}. A sopa deve ficar bastante líquida.[ Fora do lume, acrescente {o basil}.]"
  tips: "Se as encontrar, use ehuru e uda, as especiarias nigerianas tradicionais desta sopa."
fr:
  title: Pépé soupe nigériane
  aka: [pépé soupe]
  sweat: "Faites suer {le meat+onion} avec {le salt} pendant {time}, à couvert et à feu moyen-doux."
  simmer: "Ajoutez {le water+ginger+garlic}, écumez et laissez frémir {time}, jusqu'à ce que la viande soit presque tendre."
  spice: "Pilez {le peppercorn+nutmeg+allspice}, ajoutez ces épices avec {le hot} et laissez frémir {time}. La soupe doit rester claire.[ Ajoutez {le basil} hors du feu.]"
  tips: "Si vous en trouvez, utilisez de l'ehuru (pèbè) et de l'uda, deux épices d'Afrique de l'Ouest."
de:
  title: Nigerianische Pfeffersuppe
  sweat: "{Den meat+onion+salt} zugedeckt bei mäßiger Hitze {time} dünsten, bis Saft austritt."
  simmer: "{Den water+ginger+garlic} zugeben, aufkochen und abschäumen. {time} köcheln lassen, bis das Fleisch fast weich ist."
  spice: "{Den peppercorn+nutmeg+allspice} mörsern, mit {dem hot} zugeben und {time} köcheln lassen. Die Suppe bleibt dünn.[ Zuletzt {den basil} einrühren.]"
  tips: "Wer die westafrikanischen Gewürze Ehuru und Uda bekommt, würzt die Suppe damit."
it:
  title: Zuppa piccante nigeriana
  sweat: "Stufate {il meat+onion} con {il salt} per {time} a fuoco medio-basso, con il coperchio."
  simmer: "Unite {il water+ginger+garlic}, schiumate e fate sobbollire per {time}, finché la carne è quasi tenera."
  spice: "Pestate {il peppercorn+nutmeg+allspice}, versate le spezie in pentola con {il hot} e cuocete per {time}. La zuppa deve restare brodosa.[ Aggiungete {il basil} a fuoco spento.]"
  tips: "Se le trovate, usate ehuru e uda, le spezie nigeriane della ricetta tradizionale."
