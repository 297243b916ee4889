home: [CO, PA]
family: rice
serves: 4
least: 2
prep: 2
aka: [arroz con coco, arroz con coco titoté, arroz de coco]
items:
  rice: 300 g, core, rinsed
  coconut: coconut-milk 400 ml, core, keep
  sugar: panela or brown-sugar 2 tbsp, minor
  raisin: 40 g, optional
  water: 600 ml
  salt: 1 tsp
steps: { reduce: 20-25, boil: 8, steam: 15 + 5 }
en:
  title: Colombian coconut rice
  reduce: "Boil {the coconut} in a heavy pot for {time}, stirring more often as it reduces, until it splits into oil and nut-brown crumbs."
  boil: "Stir in {the sugar+raisin}, then carefully add {the water+salt+rice}. Boil uncovered for {time}, until holes appear on the surface."
  steam: "Cover and cook over the lowest heat for {time}. Leave to rest for {time2}, then fluff with a fork."
  tips: "Use full-fat {coconut-milk} without thickeners, or it will not split."
  serve: "With patacones and fried {fish}."
es:
  title: Arroz con coco
  aka: [arroz con coco costeño]
  reduce: "Hierve {el coconut} en una olla de fondo grueso {time}, removiendo cada vez más a menudo, hasta que suelte el aceite y se formen unos grumos dorados, llamados titoté."
  boil: "Agrega {el sugar+raisin} y, con cuidado, {el water+salt+rice}. Hierve {time} sin tapar, hasta que se formen huecos en la superficie."
  steam: "Tapa y cocina {time} a fuego mínimo. Deja reposar {time2} y suelta los granos con un tenedor."
  tips: "Usa {coconut-milk} con toda su grasa y sin espesantes, o no saldrá el titoté."
  serve: "Con patacones y {fish} frito."
pt:
  title: Arroz de coco colombiano
  reduce: "Ferva {o coconut} em uma panela de fundo grosso por {time}, mexendo com mais frequência à medida que reduz, até o óleo se separar e se formarem grumos dourados."
  boil: "Junte {o sugar+raisin} e, com cuidado, {o water+salt+rice}. Ferva sem tampa por {time}, até surgirem furos na superfície."
  steam: "Tampe e cozinhe em fogo mínimo por {time}. Deixe descansar por {time2} e solte os grãos com um garfo."
  tips: "Use {coconut-milk} integral e sem espessantes, ou o óleo não se separa."
  serve: "Com patacones e {fish} frito."
pt-PT:
  tips: "Use {coconut-milk} com toda a gordura e sem espessantes, senão o óleo não se separa."
fr:
  title: Riz coco colombien
  reduce: "Faites réduire {le coconut} {time} dans une cocotte en remuant, jusqu'à ce que l'huile se sépare et qu'il reste de petits grains couleur noisette."
  boil: "Ajoutez {le sugar+raisin} puis, prudemment, {le water+salt+rice}. Laissez bouillir {time} à découvert, jusqu'à ce que de petits trous se forment à la surface."
  steam: "Couvrez et laissez cuire {time} à feu très doux. Laissez reposer {time2}, puis égrenez {le rice} à la fourchette."
  tips: "Prenez {du coconut-milk} entier, sans épaississant, sinon l'huile ne se séparera pas."
  serve: "Avec des patacones et {du fish} frit."
de:
  title: Kolumbianischer Kokosreis
  reduce: "{Den coconut} in einem schweren Topf unter Rühren {time} einkochen, bis sich das Öl absetzt und nussbraune Krümel entstehen."
  boil: "{Den sugar+raisin} einrühren, dann vorsichtig {den water+salt+rice} zugeben. Offen {time} kochen, bis sich an der Oberfläche kleine Löcher bilden."
  steam: "Zugedeckt bei kleinster Hitze {time} garen, {time2} ruhen lassen und auflockern."
  tips: "Vollfette {coconut-milk} ohne Verdickungsmittel verwenden, sonst setzt sich das Öl nicht ab."
  serve: "Mit Patacones und gebratenem {fish}."
it:
  title: Riso al cocco colombiano
  reduce: "Fate ridurre {il coconut} in una pentola dal fondo spesso per {time}, mescolando, finché la parte oleosa si separa e si formano dei grumi color nocciola."
  boil: "Unite {il sugar+raisin} e, con cautela, {il water+salt+rice}. Fate bollire {time} senza coperchio, finché in superficie si formano dei buchi."
  steam: "Coprite e cuocete {time} al minimo. Fate riposare {time2} e sgranate."
  tips: "Scegliete {coconut-milk} intero e senza addensanti, o non si separa."
  serve: "Con patacones e {fish} fritto."
