home: [FR, BE]
family: vegetables
serves: 4
prep: 10
aka: [haricots verts persillés, haricots verts à l'ail]
items:
  beans: green-bean 700 g, core, trimmed
  garlic: 3 clove, chopped-fine
  parsley: 3 tbsp, chopped
  oil: olive-oil or butter 2 tbsp
  salt: to-taste
steps: { boil: 10, toss: 4 }
en:
  title: Green beans with garlic and parsley
  boil: "Boil {the beans} uncovered in salted water for {time}, until just tender. Cool in cold water and drain."
  toss: "Warm {the garlic} in {the oil} without browning. Add {the beans}, toss for {time} over a medium heat and finish with {the parsley+salt}."
  tips: "Plenty of fast-boiling water keeps the colour bright."
es:
  title: "{Beans} con ajo y perejil"
  boil: "Hierve {el beans} {time} en agua con sal, sin tapar, hasta que {beans=esté tierno}. {beans=Pásalo} por agua fría y {beans=escúrrelo}."
  toss: "Calienta {el garlic} en {el oil}, sin que {garlic=llegue/lleguen} a dorarse. Añade {el beans}, {beans=saltéalo} {time} a fuego medio y termina con {el parsley+salt}."
  tips: "Para que {el beans} {beans=conserve/conserven} el color, usa mucha agua y mantén un hervor fuerte."
pt:
  title: "{Beans} com alho à francesa"
  boil: "Cozinhe {o beans} em água fervente com sal por {time}, sem tampa, até {beans=ficar/ficarem} {beans=macio}. Passe por água fria e escorra."
  toss: "Aqueça {o garlic} {no oil} sem dourar. Junte {o beans}, salteie por {time} em fogo médio e finalize com {o parsley+salt}."
  tips: "Cozinhe {o beans} em bastante água, em fervura forte, para manter a cor viva."
pt-PT:
  boil: "Coza {o beans} em água a ferver com sal durante {time}, sem tapar, até {beans=ficar/ficarem} {beans=tenro}. {beans=Passe-o} por água fria e {beans=escorra-o}."
  toss: "Aqueça {o garlic} {no oil}, sem deixar alourar. Junte {o beans}, salteie durante {time} em lume médio e termine com {o parsley+salt}."
  tips: "Coza {o beans} em bastante água, a ferver em cachão, para manter a cor viva."
fr:
  title: Haricots verts persillés
  aka: [haricots verts en persillade]
  boil: "Faites cuire {le beans} {time} à l'eau bouillante salée, à découvert. {beans=Passez-le} sous l'eau froide et {beans=égouttez-le}."
  toss: "Faites suer {le garlic} dans {le oil}, sans coloration. Ajoutez {le beans}, {beans=faites-le} sauter {time} à feu moyen et terminez avec {le parsley+salt}."
  tips: "Pour préserver leur belle couleur, faites cuire {le beans} à gros bouillons dans beaucoup d'eau."
de:
  title: "Grüne {beans} mit Knoblauch und {parsley}"
  boil: "{Den beans} in Salzwasser offen {time} gar kochen, abschrecken und abtropfen lassen."
  toss: "{Den garlic} {im oil} farblos andünsten. {Den beans} darin bei mittlerer Hitze {time} schwenken und mit {parsley+salt} würzen."
  tips: "In reichlich sprudelnd kochendem Wasser behält das Gemüse seine grüne Farbe."
it:
  title: Fagiolini aglio e prezzemolo
  boil: "Lessate {il beans} per {time} in acqua salata, senza coperchio. {beans=Passatelo} in acqua fredda e {beans=scolatelo}."
  toss: "Scaldate {il garlic} {nel oil} senza {garlic=farlo} colorire. Unite {il beans}, {beans=saltatelo} per {time} a fuoco medio e completate con {il parsley+salt}."
  tips: "Lessate {il beans} in abbondante acqua a bollore vivace: così il colore resterà brillante."
