home: [BR]
family: vegetables
serves: 4
prep: 5
aka: [couve à mineira, couve refogada]
items:
  greens: collard-greens or kale 350 g, core, washed
  garlic: 4 clove, sliced-thin
  oil: olive-oil 2 tbsp
  salt: 0.5 tsp
steps: { shred: 5, fry: 1, toss: 2 }
en:
  title: Brazilian garlicky greens
  aka: [Brazilian collard greens]
  shred: "Cut the thick stalks from {the greens}. Stack the leaves, roll them into a tight cigar and slice into the thinnest ribbons you can."
  fry: "Fry {the garlic} in {the oil} in a wide pan for {time}, until pale gold."
  toss: "Add {the greens} and toss over a high heat for {time}, until just wilted and bright green. Season with {the salt} off the heat."
  tips: "Dry the leaves well, so that they fry instead of steaming."
es:
  title: Couve à mineira
  aka: [col salteada a la brasileña]
  shred: "Quita los tallos gruesos {del greens}. Apila las hojas, enróllalas apretadas y córtalas en tiras finísimas."
  fry: "En una sartén amplia, dora ligeramente {el garlic} en {el oil} durante {time}."
  toss: "Añade {el greens} y saltea {time} a fuego fuerte, hasta que las hojas se ablanden y estén de un verde vivo. Agrega {el salt} fuera del fuego."
  tips: "Seca bien las hojas para que se salteen y no se cuezan."
pt:
  title: Couve à mineira
  aka: [couve refogada com alho, couve mineira]
  shred: "Retire os talos grossos {do greens}. Empilhe as folhas, enrole como um charuto e fatie o mais fino que conseguir."
  fry: "Doure de leve {o garlic} {no oil} por {time}, em uma frigideira larga."
  toss: "Junte {o greens} e mexa em fogo alto por {time}, só até murchar e ganhar um tom verde-vivo. Tempere com {o salt} fora do fogo."
  tips: "Seque bem as folhas, para que não soltem água ao refogar."
pt-PT:
  shred: "Retire os talos grossos {do greens}. Sobreponha as folhas, enrole-as como um charuto e corte-as em tiras o mais finas possível."
  tips: "Seque bem as folhas, para que não larguem água ao saltear."
fr:
  title: Chou sauté à la brésilienne
  shred: "Ôtez les grosses côtes {du greens}. Empilez les feuilles, roulez-les serré et taillez-les en très fins rubans."
  fry: "Dans une grande poêle, faites blondir {le garlic} {time} dans {le oil}."
  toss: "Ajoutez {le greens} et faites sauter {time} à feu vif, juste pour assouplir les feuilles. Ajoutez {le salt} hors du feu."
  tips: "Séchez bien les feuilles pour qu'elles ne rendent pas d'eau à la cuisson."
de:
  title: Brasilianischer Knoblauchkohl
  shred: "{Den greens} von den dicken Stielen befreien. Die Blätter stapeln, fest aufrollen und in feinste Streifen schneiden."
  fry: "{Den garlic} in einer großen Pfanne {im oil} {time} hellgelb braten."
  toss: "{Den greens} zugeben und bei starker Hitze {time} schwenken, bis die Blätter gerade zusammenfallen. Vom Herd nehmen und mit {dem salt} würzen."
  tips: "Die Blätter gut trocknen, damit sie in der Pfanne braten, statt zu dünsten."
it:
  title: Cavolo saltato alla brasiliana
  shred: "Togliete le coste grosse {al greens}. Impilate le foglie, arrotolatele strette e tagliatele a nastri sottilissimi."
  fry: "Fate imbiondire {il garlic} {nel oil} per {time}, in una padella larga."
  toss: "Unite {il greens} e saltate per {time} a fuoco vivo, finché le foglie sono appena appassite. Aggiungete {il salt} fuori dal fuoco."
  tips: "Asciugate bene le foglie, altrimenti in padella si lessano."
