home: [GB, IE, AU, NZ, CA]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [fish and chips, fish n chips]
items:
  fish: white-fish 600 g, core, patted-dry
  potato: 900 g, core, sticks
  flour: or gluten-free-flour 200 g
  powder: baking-powder 2 tsp, minor
  beer: or sparkling-water 275 ml, cold
  oil: for-frying
  salt: 1 tsp
steps: { blanch: "14, 140C", batter: 3, fry: "12, 185C", crisp: 5 }
en:
  title: Fish and chips
  aka: [beer-battered fish, battered cod]
  blanch: "Heat {the oil} to {temp} in a deep pan, no more than a third full. Rinse and dry {the potato} and fry in batches, about {time} in all, until soft but pale. Drain."
  batter: "Dust {the fish} with a little of {the flour}. Whisk the rest with {the powder}, {the beer} and half of {the salt}."
  fry: "Raise the heat to {temp}. Dip the fillets in the batter and fry in batches, about {time} in all, until deep golden. Drain on a rack."
  crisp: "Fry {the potato} again for {time}, until crisp, and sprinkle with the rest of {the salt}."
  tips: "Mix the batter at the last moment, while it is still fizzing."
  serve: "With {malt-vinegar} and {tartare-sauce}."
es:
  title: Fish and chips
  aka: [pescado con patatas fritas, pescado con papas fritas]
  blanch: "Calienta {el oil} a {temp} en una olla, sin llenarla más de un tercio. Lava y seca {el potato} y {potato=fríelo} por tandas, {time} en total, sin que {potato=se dore/doren}. {potato=Escúrrelo}."
  batter: "Pasa {el fish} por un poco {del flour}. Para la masa del rebozado, bate el resto {del flour} con {el powder}, {el beer} y la mitad {del salt}."
  fry: "Sube la temperatura del aceite a {temp}. Baña los filetes en la masa y fríelos por tandas, {time} en total, hasta que estén bien dorados. Escúrrelos en una rejilla."
  crisp: "Fríe de nuevo {el potato} {time}, hasta que {potato=esté crujiente}, y sazona con el resto {del salt}."
  tips: "Prepara la masa en el último momento, para que conserve las burbujas."
  serve: "Con {malt-vinegar} y {tartare-sauce}."
pt:
  title: Fish and chips
  aka: [peixe com batata frita]
  blanch: "Aqueça {o oil} a {temp} em uma panela funda, cheia só até um terço. Lave e seque {o potato} e {potato=frite-o} aos poucos, por {time} no total, sem deixar dourar. Escorra."
  batter: "Passe {o fish} em um pouco {do flour}. Para a massa, bata o restante {do flour} com {o powder}, {o beer} e metade {do salt}."
  fry: "Aumente a temperatura do óleo para {temp}. Mergulhe os filés na massa e frite-os aos poucos, por {time} no total, até dourarem bem. Escorra sobre uma grade."
  crisp: "Frite {o potato} de novo por {time}, até {potato=dourar/dourarem}, e tempere com o resto {do salt}."
  tips: "Prepare a massa só na hora de fritar, para que {o beer} não perca o gás."
  serve: "Com {malt-vinegar} e {tartare-sauce}."
pt-PT:
  batter: "Passe {o fish} por um pouco {do flour}. Para o polme, bata o resto {do flour} com {o powder}, {o beer} e metade {do salt}."
  fry: "Aumente a temperatura do óleo para {temp}. Mergulhe os filetes no polme e frite-os, poucos de cada vez, durante {time} no total, até ficarem bem dourados. Escorra-os sobre uma grelha."
  tips: "Prepare o polme só no momento de fritar, para que {o beer} não perca o gás."
fr:
  title: Fish and chips
  aka: [poisson-frites]
  blanch: "Chauffez {le oil} à {temp} dans un faitout rempli au tiers. Rincez et séchez {le potato}, puis {potato=faites-le} frire en plusieurs fois, {time} en tout, sans coloration. {potato=Égouttez-le}."
  batter: "Passez {le fish} dans un peu {de flour}. Fouettez le reste avec {le powder}, {le beer} et la moitié {du salt}."
  fry: "Montez l'huile à {temp}. Trempez les filets dans la pâte et faites-les bien dorer par fournées, {time} en tout. Égouttez sur une grille."
  crisp: "Replongez les frites {time} dans l'huile pour qu'elles croustillent, puis saupoudrez-les du reste {du salt}."
  tips: "Préparez la pâte au dernier moment pour qu'elle reste bien mousseuse."
  serve: "Avec {du malt-vinegar} et {du tartare-sauce}."
de:
  title: Fish and Chips
  aka: [Backfisch mit Pommes]
  blanch: "{Den oil} in einem hohen Topf auf {temp} erhitzen. Der Topf darf höchstens zu einem Drittel gefüllt sein. {Den potato} abspülen, abtrocknen und portionsweise insgesamt {time} vorfrittieren, ohne dass {potato=er} Farbe {potato=annimmt/annehmen}."
  batter: "{Den fish} leicht mit {flour} bestäuben. Den Rest {vom flour} mit {dem powder}, {dem beer} und etwas {salt} zu einem glatten Teig verrühren."
  fry: "Das Öl auf {temp} erhitzen. Die Filets durch den Teig ziehen und portionsweise in insgesamt {time} goldbraun ausbacken. Auf einem Gitter abtropfen lassen."
  crisp: "{Den potato} nochmals {time} knusprig frittieren und mit {salt} bestreuen."
  tips: "Den Teig erst im letzten Moment anrühren, damit die Kohlensäure erhalten bleibt."
  serve: "Mit {malt-vinegar} und {tartare-sauce}."
it:
  title: Fish and chips
  blanch: "Riempite una pentola per un terzo con {il oil} e scaldatelo a {temp}. Sciacquate e asciugate {il potato} e {potato=friggetelo} in più riprese, {time} in tutto, senza {potato=farlo} colorire, poi {potato=scolatelo}."
  batter: "Passate {il fish} in un po' di {flour}. Per la pastella, mescolate il resto {del flour} con metà {del salt}, poi unite {il powder+beer} sbattendo con la frusta."
  fry: "Portate {il oil} a {temp}. Immergete i filetti nella pastella e friggeteli pochi alla volta, {time} in tutto, finché sono ben dorati. Scolateli su una griglia."
  crisp: "Friggete di nuovo {il potato} per {time}, fino a doratura, e condite con il resto {del salt}."
  tips: "Preparate la pastella all'ultimo, così resta frizzante."
  serve: "Con {malt-vinegar} e {tartare-sauce}."
