home: [PE, CL, CR, PA]
family: ceviche
classic: true
serves: 4
prep: 20
aka: [ceviche, cebiche, seviche, sebiche, ceviche de pescado, ceviche peruano, ceviche limeño]
items:
  fish: corvina or white-fish 600 g, core, cubed
  lime: 10, core
  onion: red-onion 1, sliced-thin
  chilli: aji-limo or red-chilli 1, minor, seeded-chopped
  cilantro: 4 sprig, minor, chopped
  garlic: 1 clove, optional, crushed
  salt: 1.5 tsp
steps: { rinse: 3, season: 2, cure: 3-5 }
en:
  title: Peruvian ceviche
  aka: [fish ceviche]
  rinse: "Rinse {the onion} in very cold water and drain well."
  season: "In a chilled bowl, toss {the fish} with {the salt+chilli+garlic} and leave for {time}."
  cure: "Squeeze {the lime} over the top, pressing gently so that the juice does not turn bitter. Stir for {time}, until the cubes turn white at the edges, then fold in {the onion+cilantro} and serve at once."
  tips: "The fish stays raw, so it should be sushi-grade and have been frozen. Do not serve it to young children or anyone pregnant or frail."
  serve: "With boiled {sweet-potato} and {corn-cob}."
es:
  title: Ceviche peruano
  aka: [cebiche de pescado, cebiche peruano, ceviche de corvina]
  rinse: "Enjuaga {el onion} con agua muy fría y {onion=escúrrelo} bien."
  season: "En un recipiente frío, mezcla {el fish} con {el salt+chilli+garlic} y deja reposar {time}."
  cure: "Exprime encima {el lime} sin apretar a fondo, para que el zumo no amargue. Remueve {time}, hasta que los bordes del pescado se pongan blancos, agrega {el onion+cilantro} y sirve enseguida."
  tips: "El pescado queda crudo, así que debe ser apto para comerse sin cocinar y haberse congelado antes. No lo sirvas a niños pequeños, embarazadas ni personas delicadas de salud."
  serve: "Hierve {sweet-potato.sg} y {corn-cob.sg} para acompañar."
pt:
  title: Ceviche peruano
  aka: [ceviche de peixe]
  rinse: "Lave {o onion} em água bem gelada e escorra."
  season: "Em uma tigela fria, misture {o fish} com {o salt+chilli+garlic} e espere {time}."
  cure: "Esprema {o lime} por cima sem apertar demais, para o suco não amargar. Mexa por {time}, até o peixe ficar branco nas bordas. Junte {o onion+cilantro} e sirva na hora."
  tips: "Como o peixe não vai ao fogo, deve ser próprio para consumo cru e ter sido congelado antes. Não sirva a crianças pequenas, grávidas ou pessoas de saúde frágil."
  serve: "Com {sweet-potato.sg} e {corn-cob.pl} de milho cozidas."
pt-PT:
  rinse: "Lave {o onion} em água bem gelada e {onion=escorra-o}."
  cure: "Esprema {o lime} por cima, sem apertar demasiado, para o sumo não amargar. Mexa durante {time}, até o peixe ficar branco nas bordas. Junte {o onion+cilantro} e sirva de imediato."
  tips: "Como o peixe não vai ao lume, deve ser próprio para consumo cru e ter sido congelado antes. Não sirva este prato a crianças pequenas, grávidas ou pessoas de saúde frágil."
fr:
  title: Ceviche péruvien
  aka: [ceviche de poisson]
  rinse: "Rincez {le onion} à l'eau très froide et {onion=égouttez-le}."
  season: "Dans un saladier froid, mélangez {le fish} avec {le salt+chilli+garlic} et attendez {time}."
  cure: "Pressez {le lime} par-dessus sans forcer, pour éviter l'amertume. Remuez {time}, jusqu'à ce que les bords des morceaux de poisson blanchissent. Ajoutez {le onion+cilantro}, puis servez aussitôt."
  tips: "Le poisson reste cru : choisissez-le de qualité sashimi et préalablement congelé. À éviter pour les jeunes enfants, les femmes enceintes et les personnes fragiles."
  serve: "Avec {du sweet-potato} et {du corn-cob}, cuits à l'eau."
de:
  title: Peruanisches Ceviche
  aka: [Fisch-Ceviche]
  rinse: "{Den onion} eiskalt abspülen und abtropfen lassen."
  season: "{Den fish} in einer gekühlten Schüssel mit {dem salt+chilli+garlic} mischen und {time} ziehen lassen."
  cure: "{Den lime} nur sanft darüber auspressen, sonst wird der Saft bitter. {time} rühren, bis die Fischwürfel an den Rändern weiß werden. {Den onion+cilantro} unterheben und sofort servieren."
  tips: "Der Fisch bleibt roh, deshalb nur zum Rohverzehr geeignete, zuvor tiefgekühlte Ware verwenden. Für Kleinkinder, Schwangere und Menschen mit geschwächtem Immunsystem ist das Gericht nicht geeignet."
  serve: "Dazu {sweet-potato} und {corn-cob} kochen."
it:
  title: Ceviche peruviano
  aka: [ceviche di pesce]
  rinse: "Sciacquate {il onion} in acqua gelata e scolate."
  season: "In una ciotola fredda mescolate {il fish} con {il salt+chilli+garlic} e attendete {time}."
  cure: "Spremete {il lime} sul pesce senza premere troppo, perché il succo non diventi amaro. Mescolate per {time}, finché i cubetti sbiancano ai bordi, unite {il onion+cilantro} e servite subito."
  tips: "Il pesce resta crudo: usatelo solo se è stato abbattuto e non servitelo a bambini piccoli, donne incinte e persone fragili."
  serve: "Con {sweet-potato} e {corn-cob}, da lessare a parte."
