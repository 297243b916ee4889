home: [DE, AT, CH]
family: vegetables
serves: 4
prep: 8
aka: [Rahmspinat, Cremespinat]
items:
  spinach: 800 g, core, washed
  onion: 1, chopped-fine
  garlic: 1 clove, optional, crushed
  butter: 30 g
  flour: or gluten-free-flour 1 tbsp, minor
  cream: 200 ml
  nutmeg: 1 pinch, minor
  salt: 0.75 tsp
  pepper: to-taste
steps: { wilt: 6, sauce: 4 + 3, finish: 3 }
en:
  title: German creamed spinach
  wilt: "Wilt {the spinach} in a large covered pot over a high heat. Cool under cold running water, squeeze dry and chop finely."
  sauce: "Soften {the onion+garlic} in {the butter} for {time}. Stir in {the flour}, then {the cream} and a little water, and simmer for {time2}."
  finish: "Add the leaves, heat for {time} and season with {the salt+pepper+nutmeg}. Blend briefly for a smoother finish."
  serve: "With boiled {potato.pl} and fried {egg.pl}."
es:
  title: "Espinacas a la crema al estilo alemán"
  wilt: "Cocina {el spinach} en una olla tapada a fuego fuerte hasta que {spinach=pierda/pierdan} volumen. {spinach=Enfríalo} con agua, {spinach=escúrrelo} apretando con las manos y {spinach=pícalo} finamente."
  sauce: "Rehoga {el onion+garlic} en {el butter} {time}. Añade {el flour}, luego {el cream} y un cucharón de agua, y cuece {time2}."
  finish: "Incorpora {el spinach}, calienta {time} y sazona con {el salt+pepper+nutmeg}. Si prefieres una textura más fina, tritura un poco la mezcla."
  serve: "Con {potato.pl} cocidas y {egg.pl} fritos."
pt:
  title: Creme de espinafre à alemã
  wilt: "Deixe murchar {o spinach} em uma panela grande tampada, em fogo alto. Passe por água fria, esprema e pique bem."
  sauce: "Refogue {o onion+garlic} {no butter} por {time}. Junte {o flour}, depois {o cream} e uma concha de água, e cozinhe por {time2}."
  finish: "Acrescente {o spinach}, aqueça por {time} e tempere com {o salt+pepper+nutmeg}. Triture um pouco se quiser um creme mais liso."
  serve: "Com {potato.pl} cozidas e {egg.pl} fritos."
pt-PT:
  title: "Creme de espinafres à alemã"
  wilt: "Deixe murchar {o spinach} numa panela grande tapada, em lume forte. {spinach=Passe-o} por água fria, {spinach=esprema-o} e {spinach=pique-o} bem."
  serve: "Com {potato.pl} cozidas e {egg.pl} estrelados."
fr:
  title: Épinards à la crème à l'allemande
  wilt: "Faites tomber {le spinach} à feu vif dans une marmite couverte. {spinach=Passez-le} sous l'eau froide, {spinach=pressez-le} et {spinach=hachez-le} finement."
  sauce: "Faites fondre {le onion+garlic} {time} dans {le butter}. Ajoutez {le flour}, puis {le cream} et une louche d'eau, et laissez frémir {time2}."
  finish: "Ajoutez {le spinach}, chauffez {time} et assaisonnez avec {le salt+pepper+nutmeg}. Mixez un instant pour plus de finesse."
  serve: "Avec {du potato.pl} à l'eau et {du egg.pl} au plat."
de:
  title: Rahmspinat
  aka: [Spinat mit Kartoffeln und Ei, Spinat mit Spiegelei]
  wilt: "{Den spinach} in einem großen Topf zugedeckt bei starker Hitze zusammenfallen lassen. Kalt abschrecken, ausdrücken und fein hacken."
  sauce: "{Den onion+garlic} {im butter} {time} glasig dünsten. Mit {dem flour} bestäuben, {den cream} und eine Kelle Wasser einrühren und {time2} köcheln lassen."
  finish: "{Den spinach} darin {time} erhitzen und mit {salt+pepper+nutmeg} würzen. Nach Belieben kurz pürieren."
  serve: "Dazu gekochte {potato.pl} und gebratene {egg.pl}."
it:
  title: Spinaci alla panna alla tedesca
  wilt: "Fate appassire {il spinach} a fuoco vivo in una pentola coperta. {spinach=Raffreddatelo} sotto l'acqua, {spinach=strizzatelo} e {spinach=tritatelo}."
  sauce: "Stufate {il onion+garlic} {nel butter} per {time}. Unite {il flour}, poi {il cream} e un mestolo d'acqua, e fate sobbollire {time2}."
  finish: "Aggiungete {il spinach}, scaldate per {time} e condite con {il salt+pepper+nutmeg}. Se preferite una consistenza più fine, frullate brevemente."
  serve: "Con {potato.pl} lesse e {egg.pl} al tegamino."
