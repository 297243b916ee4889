home: [TH]
family: soup
serves: 4
prep: 10
aka: [tom kha gai, tom kha, tom kha kai]
items:
  chicken: boneless-chicken 400 g, core, sliced-thin
  coconut: coconut-milk 400 ml, core
  stock: chicken-stock 500 ml
  galangal: or ginger 40 g, core, sliced
  grass: lemongrass 2 stalk, bruised
  leaf: makrut-lime-leaf 4, optional, torn
  mushroom: oyster-mushroom or mushroom 200 g, bite-size
  chilli: birds-eye-chilli or chilli 2, optional, bruised
  fish: fish-sauce 2.5 tbsp, minor
  lime: lime-juice 3 tbsp, minor
  sugar: 1 tsp, minor
  cilantro: 1 handful, optional
steps: { infuse: 8, simmer: 8, finish: 1 }
en:
  title: "Tom kha gai"
  aka: [Thai coconut soup, Thai coconut chicken soup]
  infuse: "Simmer {the stock} with {the galangal+grass+leaf+chilli} for {time}."
  simmer: "Add {the coconut+chicken+mushroom} and simmer very gently for {time}, until cooked through."
  finish: "Off the heat, season with {the fish+sugar+lime}.[ Scatter with {the cilantro}.] The woody aromatics are there only to flavour the soup and are not meant to be eaten."
  tips: "Do not let the soup boil hard, or it will split."
es:
  title: "Tom kha gai"
  aka: [sopa tailandesa de coco]
  infuse: "Cuece {el stock} {time} con {el galangal+grass+leaf+chilli}."
  simmer: "Añade {el coconut+chicken+mushroom} y cuece {time} a fuego muy suave, hasta que todo esté bien cocido."
  finish: "Fuera del fuego, sazona con {el fish+sugar+lime}.[ Esparce {el cilantro} por encima.] Al comer, aparta {el galangal+grass+leaf}, que solo sirven para aromatizar."
  tips: "No dejes que la sopa hierva a borbotones, porque se corta."
pt:
  title: "Tom kha gai"
  aka: [sopa tailandesa de coco]
  infuse: "Ferva {o stock} com {o galangal+grass+leaf+chilli} por {time}."
  simmer: "Junte {o coconut+chicken+mushroom} e deixe em fogo bem baixo por {time}, até tudo estar bem cozido."
  finish: "Fora do fogo, tempere com {o fish+sugar+lime}.[ Salpique {o cilantro}.] Os temperos fibrosos servem só para perfumar a sopa e não devem ser comidos."
  tips: "Se ferver com força, a sopa talha."
pt-PT:
  finish: "Fora do lume, tempere com {o fish+sugar+lime}.[ Polvilhe com {o cilantro}.] Os temperos fibrosos servem só para perfumar a sopa e não devem ser comidos."
fr:
  title: "Tom kha kaï"
  aka: [soupe thaïe au lait de coco]
  infuse: "Faites frémir {le stock} {time} avec {le galangal+grass+leaf+chilli}."
  simmer: "Ajoutez {le coconut+chicken+mushroom}, puis laissez mijoter {time} à tout petit feu, jusqu'à ce que tout soit cuit."
  finish: "Hors du feu, assaisonnez avec {le fish+sugar+lime}.[ Parsemez {de cilantro}.] Les aromates fibreux ne se mangent pas."
  tips: "Évitez les gros bouillons : la soupe trancherait."
de:
  title: "Tom Kha Gai"
  aka: [thailändische Kokossuppe]
  infuse: "{Den stock} mit {dem galangal+grass+leaf+chilli} {time} köcheln lassen."
  simmer: "{Den coconut+chicken+mushroom} zugeben und {time} ganz sanft durchgaren."
  finish: "Vom Herd nehmen und mit {dem fish+sugar+lime} abschmecken.[ Mit {dem cilantro} bestreuen.] Die holzigen Gewürze isst man nicht mit."
  tips: "Nicht sprudelnd kochen, sonst flockt die Suppe aus."
it:
  title: "Tom kha gai"
  aka: [zuppa thailandese al cocco]
  infuse: "Fate sobbollire {il stock} per {time} con {il galangal+grass+leaf+chilli}."
  simmer: "Unite {il coconut+chicken+mushroom} e proseguite per {time} a fuoco bassissimo, fino a cottura completa."
  finish: "A fuoco spento condite con {il fish+sugar+lime}.[ Cospargete con {il cilantro}.] Gli aromi legnosi non si mangiano."
  tips: "Se bolle forte, la zuppa si separa."
variants:
  vegan:
    items:
      chicken: tofu 300 g, cubed
      fish: soy-sauce 3 tbsp, minor
    en: { title: "Tom kha with tofu" }
    es: { title: "Tom kha con tofu" }
    pt: { title: "Tom kha com tofu" }
    fr: { title: "Tom kha au tofu" }
    de: { title: "Tom Kha mit Tofu" }
    it: { title: "Tom kha con tofu" }
