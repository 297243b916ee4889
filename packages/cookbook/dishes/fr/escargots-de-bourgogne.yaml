home: [FR]
family: snack
serves: 4
prep: 10
aka: [escargots de Bourgogne, escargots, escargots à la bourguignonne]
items:
  snail: 250 g, core, drained-rinsed
  butter: 150 g, core, softened
  garlic: 3 clove, core, chopped-fine
  shallot: 1, minor, chopped-fine
  parsley: 4 tbsp, chopped-fine
  salt: 0.5 tsp
steps: { heat-oven: 210C, mix: 3, fill: 6, bake: 8 }
en:
  title: "Snails in garlic butter"
  mix: "Mash {the butter} with {the garlic+shallot+parsley+salt}."
  fill: "Use ready-cooked {snail.pl}, sold in cans or jars. Tuck them into clean shells or the hollows of a snail dish, and seal each one in with the mixture."
  bake: "Bake with the openings facing up for {time}, until bubbling but not brown."
  tips: "A bed of coarse salt keeps the shells upright."
  serve: "With {baguette.sg}."
es:
  title: "Caracoles a la borgoñona"
  mix: "Trabaja {el butter} con {el garlic+shallot+parsley+salt}."
  fill: "Reparte {el snail} (en conserva) en conchas limpias o en una fuente con huecos y {snail=cúbrelo} con {el butter} que has preparado."
  bake: "Coloca las conchas con la abertura hacia arriba y hornea {time}, hasta que {el butter} burbujee sin tostarse."
  tips: "Una cama de sal gruesa mantiene derechas las conchas."
  serve: "Con {bread}."
pt:
  title: "Escargots à moda da Borgonha"
  mix: "Amasse {o butter} com {o garlic+shallot+parsley+salt}."
  fill: "Distribua {o snail} em conserva por conchas limpas ou pelas cavidades de um prato próprio e cubra com a mistura de {butter}."
  bake: "Asse por {time}, com a abertura das conchas para cima, até {o butter} borbulhar, sem escurecer."
  tips: "Uma cama de sal grosso mantém as conchas em pé."
  serve: "Com {baguette.sg}."
fr:
  title: "Escargots de Bourgogne"
  aka: [escargots au beurre persillé]
  mix: "Travaillez {le butter} avec {le garlic+shallot+parsley+salt}."
  fill: "Prenez {du snail} en conserve. Glissez chacun d'eux dans une coquille propre ou un godet, puis comblez l'ouverture avec {le butter} ainsi préparé."
  bake: "Enfournez {time}, ouverture vers le haut, jusqu'à ce que le beurre mousse sans brunir."
  tips: "Posez les coquilles sur un lit de gros sel pour les caler."
  serve: "Avec {du baguette.sg}."
de:
  title: "Schnecken auf Burgunder Art"
  aka: [Weinbergschnecken]
  mix: "{Den butter} mit {garlic+shallot+parsley+salt} verkneten."
  fill: "{Den snail} (vorgegart, aus der Dose) in saubere Häuschen oder in die Mulden eines Schneckenpfännchens setzen und die Öffnungen mit der Buttermischung verschließen."
  bake: "Mit der Öffnung nach oben {time} backen, bis die Butter schäumt, aber nicht bräunt."
  tips: "Auf grobem Salz kippen die Häuschen nicht um."
  serve: "Mit {baguette.sg}."
it:
  title: "Lumache alla borgognona"
  mix: "Lavorate {il butter} con {garlic+shallot+parsley+salt}."
  fill: "Per questa ricetta usate {snail} in conserva. {snail=Inseritelo} in gusci puliti o negli incavi dell'apposito tegamino e {snail=copritelo} con il burro aromatizzato."
  bake: "Infornate per {time}, tenendo l'apertura dei gusci verso l'alto, finché il burro spumeggia, senza farlo scurire."
  tips: "Un letto di sale grosso tiene dritti i gusci."
  serve: "Con {bread}."
