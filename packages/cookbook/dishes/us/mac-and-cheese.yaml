home: [US, CA, GB, AU]
family: pasta
classic: true
serves: 4
prep: 5
aka: [mac and cheese, mac n cheese, mac & cheese]
items:
  macaroni: or short-pasta 350 g, core
  butter: 40 g
  flour: or gluten-free-flour 3 tbsp, minor
  milk: 600 ml
  cheddar: or gouda or cheese 250 g, core, grated
  mustard: 1 tsp, optional
  paprika: 0.5 tsp, optional
  salt: to-taste
steps: { boil-pasta: "15, of macaroni", sauce: "2 + 6, during", melt: 2, toss: 2 }
en:
  title: Mac and cheese
  aka: [macaroni and cheese, macaroni cheese]
  sauce: "Melt {the butter} over a medium heat and cook {the flour} in it for {time}. Gradually whisk in {the milk} and simmer for {time2}, until the sauce coats a spoon."
  melt: "Off the heat, stir in {the cheddar} a handful at a time, then season with {mustard+paprika+salt}."
  toss: "Fold in {the macaroni} and leave for {time} to thicken."
  tips: "Never let the sauce boil after the cheese goes in, or it turns grainy."
es:
  title: Mac and cheese (macarrones con queso)
  aka: [macarrones con queso]
  sauce: "Derrite {el butter} a fuego medio y cocina {el flour} {time}. Vierte {el milk} poco a poco, batiendo, y cuece {time2}, hasta que la salsa cubra la cuchara."
  melt: "Fuera del fuego, incorpora {el cheddar} a puñados y sazona con {mustard+paprika+salt}."
  toss: "Mezcla la salsa con {el macaroni} y deja reposar {time} para que espese."
  tips: "La salsa no debe hervir una vez añadido el queso, o quedará granulosa."
pt:
  title: Mac and cheese (macarrão com queijo)
  aka: [macarrão com queijo, macarrão com cheddar]
  sauce: "Derreta {o butter} em fogo médio e cozinhe {o flour} por {time}. Junte {o milk} aos poucos, mexendo, e cozinhe por {time2}, até o molho cobrir a colher."
  melt: "Fora do fogo, junte {o cheddar} aos punhados e tempere com {mustard+paprika+salt}."
  toss: "Misture {o macaroni} ao molho e espere {time}, para que encorpe."
  tips: "Não ferva o molho depois de juntar o queijo, senão ele talha."
pt-PT: { title: Mac and cheese (massa com queijo), toss: "Envolva {o macaroni} no molho e espere {time}, para que engrosse.", tips: "Não ferva o molho depois de juntar o queijo, senão talha." }
fr:
  title: Mac and cheese
  aka: [macaroni au fromage, macaronis au cheddar]
  sauce: "Faites fondre {le butter} à feu moyen et faites-y cuire {le flour} {time}. Versez {le milk} peu à peu en fouettant et laissez épaissir {time2}."
  melt: "Hors du feu, incorporez {le cheddar} par poignées, puis assaisonnez avec {le mustard+paprika+salt}."
  toss: "Ajoutez {le macaroni}, mélangez et laissez reposer {time}."
  tips: "Ne faites plus bouillir la sauce après l'ajout du fromage : elle deviendrait granuleuse."
de:
  title: Mac and Cheese
  aka: [Käsemakkaroni, Makkaroni mit Käse]
  sauce: "{Den butter} bei mittlerer Hitze zerlassen und {den flour} darin {time} anschwitzen. Nach und nach {den milk} einrühren und die Sauce {time2} köcheln lassen, bis sie sämig ist."
  melt: "Vom Herd nehmen, {den cheddar} portionsweise einrühren und mit {mustard+paprika+salt} würzen."
  toss: "{Den macaroni} untermischen und {time} ziehen lassen."
  tips: "Sobald der Käse in der Sauce ist, darf sie nicht mehr kochen, sonst wird sie grießig."
it:
  title: Mac and cheese
  aka: [maccheroni al formaggio]
  sauce: "Sciogliete {il butter} a fuoco medio e tostatevi {il flour} per {time}. Versate {il milk} a filo, mescolando con la frusta, e fate addensare per {time2}."
  melt: "Fuori dal fuoco incorporate {il cheddar} poco alla volta e insaporite con {mustard+paprika+salt}."
  toss: "Unite {il macaroni}, mescolate e lasciate riposare per {time}."
  tips: "Dopo aver unito il formaggio, non fate più bollire la salsa, altrimenti diventa granulosa."
