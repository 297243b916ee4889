home: [CH, DE, FR]
family: sweet-bread
classic: true
serves: 4
prep: 5
aka: [Grittibänz, Grättimaa]
items:
  flour: 500 g, core
  milk: 280 ml, lukewarm
  yeast: 7 g, core
  butter: 70 g, softened
  sugar: 50 g
  salt: 1.5 tsp
  egg: 1, beaten
  raisin: 20 g, optional
  pearl: pearl-sugar 2 tbsp, optional
steps: { knead: 10, rise: 90, shape: 15 + 20, heat-oven: 180C, bake: 25 }
en:
  title: "Grittibänz (St Nicholas bread men)"
  knead: "Knead {the flour+milk+yeast+butter+sugar+salt} for {time}, until smooth and elastic."
  shape: "Roll the dough into one thick log per person and pinch each near one end to form a head and neck. Place on a lined tray, then snip with scissors to make arms and legs and spread them apart.[ Press in {the raisin} for eyes and buttons.] Leave to rise for {time2}."
  bake: "Brush with {the egg}[, sprinkle with {the pearl}] and bake for {time}, until golden."
  tips: "Keep the figures slim when you shape them, as they plump up in the oven."
es:
  title: "Grittibänz (muñecos de San Nicolás)"
  knead: "Amasa {el flour+milk+yeast+butter+sugar+salt} {time}, hasta tener una masa lisa y elástica."
  shape: "Forma un cilindro de masa por persona y estréchalo cerca de un extremo para marcar la cabeza. Pon los muñecos en una bandeja forrada con papel de horno, haz unos cortes con tijeras para los brazos y las piernas y sepáralos del cuerpo.[ Hunde {el raisin} en la masa a modo de ojos y botones.] Deja reposar {time2}."
  bake: "Pinta los muñecos con {el egg}[, espolvoréalos con {el pearl}] y hornéalos {time}, hasta que se doren."
  tips: "Hazlos delgados: engordan en el horno."
pt:
  title: "Grittibänz (bonecos de São Nicolau)"
  knead: "Sove {o flour+milk+yeast+butter+sugar+salt} por {time}, até a massa ficar lisa e elástica."
  shape: "Faça um rolo de massa por pessoa e aperte-o perto de uma das pontas, para formar a cabeça do boneco. Passe para uma assadeira forrada e, com uma tesoura, corte os braços e as pernas, afastando-os do corpo.[ Faça os olhos e os botões com {o raisin}.] Deixe crescer por {time2}."
  bake: "Pincele com {o egg}[, polvilhe com {o pearl}] e asse por {time}, até dourar."
  tips: "Modele bonecos bem finos, pois eles crescem bastante no forno."
pt-PT:
  shape: "Faça um rolo de massa por pessoa e aperte-o perto de uma das pontas, para formar a cabeça do boneco. Passe os bonecos para um tabuleiro forrado e, com uma tesoura, corte os braços e as pernas, afastando-os do corpo.[ Faça os olhos e os botões com {o raisin}.] Deixe levedar durante {time2}."
  bake: "Pincele os bonecos com {o egg}[, polvilhe-os com {o pearl}] e leve-os ao forno durante {time}, até dourarem."
  tips: "Molde bonecos bem finos, porque crescem bastante no forno."
fr:
  title: "Bonshommes de Saint-Nicolas"
  aka: [mannele, manala]
  knead: "Pétrissez {le flour+milk+yeast+butter+sugar+salt} {time}, jusqu'à obtenir une pâte lisse et élastique."
  shape: "Façonnez un pâton allongé par personne et pincez-le pour former le cou. Découpez les bras et les jambes aux ciseaux, posez les bonshommes sur une plaque chemisée et écartez leurs membres.[ Enfoncez {le raisin} dans la pâte pour faire les yeux et les boutons.] Laissez lever {time2}."
  bake: "Badigeonnez les bonshommes avec {le egg}[, parsemez-les {de pearl}] et enfournez-les pour {time}, jusqu'à ce qu'ils soient bien dorés."
  tips: "Façonnez des bonshommes assez minces : ils gonflent au four."
de:
  title: "Grittibänz"
  aka: [Weckmann, Stutenkerl]
  knead: "{Den flour+milk+yeast+butter+sugar+salt} {time} zu einem glatten, elastischen Teig kneten."
  shape: "Pro Person eine dicke Rolle formen, an einem Ende einen Kopf abteilen und die Rolle auf Backpapier legen. Den Teig für Arme und Beine einschneiden und diese etwas abspreizen.[ {Den raisin} als Augen und Knöpfe eindrücken.] {time2} gehen lassen."
  bake: "Mit {dem egg} bestreichen[, mit {pearl} bestreuen] und {time} goldbraun backen."
  tips: "Die Figuren eher schlank formen, denn im Ofen gehen sie noch auf."
it:
  title: "Grittibänz (omini di San Nicolao)"
  knead: "Impastate {il flour+milk+yeast+butter+sugar+salt} per {time}, finché l'impasto è liscio ed elastico."
  shape: "Formate un filoncino per persona e stringetelo in alto per ricavare il collo e la testa. Ritagliate braccia e gambe con le forbici e disponete gli omini su una teglia foderata, allargando bene gli arti.[ Fate gli occhi e i bottoni con {il raisin}, premendo bene.] Lasciate lievitare per {time2}."
  bake: "Spennellate con {il egg}[, cospargete di {pearl}] e infornate per {time}, fino a doratura."
  tips: "Modellate omini piuttosto sottili, perché in forno si gonfiano molto."
