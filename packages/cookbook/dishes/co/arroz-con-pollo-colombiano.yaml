home: [CO, CR, PA, VE]
family: rice
serves: 6
prep: 15
aka: [arroz con pollo colombiano, arroz con pollo]
items:
  chicken: chicken-breast 600 g, core
  rice: 400 g, core, rinsed
  onion: 1, chopped-fine
  bell: red-pepper 1, diced-small
  garlic: 3 clove, minor, crushed
  carrot: 1, diced-small
  pea: 150 g
  green: green-bean 100 g, optional, chopped
  paste: tomato-paste 1 tbsp, minor
  annatto: ground-annatto or turmeric 1 tsp, minor
  oil: 3 tbsp
  water: 1.2 l
  salt: 2 tsp
steps: { poach: 20, base: "6, during", boil: 8, steam: 15 + 5 }
en:
  title: Colombian arroz con pollo
  aka: [Colombian chicken and rice]
  poach: "Simmer {the chicken} in {the water} with {the salt} for {time}, until cooked through. Shred, keeping the broth."
  base: "Soften {the onion+bell+garlic} in {the oil} for {time} and stir in {the paste+annatto}."
  boil: "Add {the rice+carrot+green} with twice as much broth as rice by volume. Boil uncovered for {time}, until the surface is dry."
  steam: "Add {the pea}, cover and cook over the lowest heat for {time}. Stir in the meat with a fork and leave covered for {time2}."
  serve: "With {crisps} and {ketchup}, as it is served at Colombian birthday parties."
es:
  title: Arroz con pollo colombiano
  poach: "Cocina {el chicken} en {el water} con {el salt} {time}, hasta que la carne esté bien cocida. Desmenúzala y guarda el caldo."
  base: "Sofríe {el onion+bell+garlic} en {el oil} {time} y agrega {el paste+annatto}."
  boil: "Añade {el rice+carrot+green} con dos medidas de caldo por cada una de arroz. Hierve {time} sin tapar, hasta que se seque la superficie."
  steam: "Agrega {el pea}, tapa y cocina {time} a fuego mínimo. Incorpora el pollo con ayuda de un tenedor y deja reposar el arroz tapado {time2}."
  serve: "Con {crisps} y {ketchup}, como en los cumpleaños colombianos."
pt:
  title: Arroz com frango colombiano
  poach: "Cozinhe {o chicken} {no water} com {o salt} por {time}, até a carne estar bem cozida. Desfie e guarde o caldo."
  base: "Refogue {o onion+bell+garlic} {no oil} por {time} e junte {o paste+annatto}."
  boil: "Acrescente {o rice+carrot+green}. Junte o caldo reservado, na proporção de duas medidas de caldo para uma de arroz. Ferva sem tampa por {time}, até a superfície secar."
  steam: "Junte {o pea}, tampe e cozinhe em fogo mínimo por {time}. Acrescente a carne desfiada, misture com um garfo e deixe descansar por {time2}, com a panela tampada."
  serve: "Com {crisps} e {ketchup}, como nas festas de aniversário."
pt-PT:
  title: "Arroz de frango colombiano"
  poach: "Coza {o chicken} {no water} com {o salt} durante {time}, até a carne estar bem cozida. Desfie-a e guarde o caldo."
fr:
  title: Riz au poulet colombien
  poach: "Pochez {le chicken} {time} dans {le water} avec {le salt}, jusqu'à ce {chicken=qu'il soit cuit} à cœur. Effilochez la viande et réservez le bouillon."
  base: "Faites fondre {le onion+bell+garlic} {time} dans {le oil}, puis ajoutez {le paste+annatto}."
  boil: "Ajoutez {le rice+carrot+green} avec deux volumes de bouillon pour un de riz. Laissez bouillir {time} à découvert, jusqu'à ce que la surface soit sèche."
  steam: "Ajoutez {le pea}, couvrez et faites cuire {time} à feu très doux. Incorporez la viande et laissez reposer {time2} à couvert."
  serve: "Avec {du crisps} et {du ketchup}, comme dans les fêtes d'anniversaire en Colombie."
de:
  title: Kolumbianisches Arroz con pollo
  poach: "{Den chicken} {im water} mit {dem salt} {time} köcheln lassen, bis {chicken=er} durchgegart {chicken=ist/sind}. Das Fleisch herausnehmen und zerzupfen, den Sud aufheben."
  base: "{Den onion+bell+garlic} {im oil} {time} dünsten und {den paste+annatto} einrühren."
  boil: "{Den rice+carrot+green} sowie doppelt so viel Sud wie Reis zugeben. Offen {time} kochen, bis die Oberfläche trocken ist."
  steam: "{Den pea} zufügen und zugedeckt bei kleinster Hitze {time} garen. Das Fleisch unterheben und {time2} ziehen lassen."
  serve: "Mit {crisps} und {ketchup}, wie bei jeder kolumbianischen Geburtstagsfeier."
it:
  title: Riso con pollo colombiano
  poach: "Lessate {il chicken} {nel water} con {il salt} per {time}, finché la carne è ben cotta. Sfilacciatela e tenete da parte il brodo."
  base: "Fate appassire {il onion+bell+garlic} {nel oil} per {time} e unite {il paste+annatto}."
  boil: "Aggiungete {il rice+carrot+green}, poi versate una quantità di brodo pari al doppio del volume del riso. Fate bollire per {time} senza coperchio, finché la superficie è asciutta."
  steam: "Unite {il pea}, coprite e cuocete per {time} a fuoco minimo. Incorporate la carne e lasciate coperto per {time2}."
  serve: "Con {crisps} e {ketchup}, come alle feste di compleanno in Colombia."
