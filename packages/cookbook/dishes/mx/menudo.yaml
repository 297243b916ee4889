home: [MX]
family: soup
serves: 6
prep: 20
aka: [menudo, pancita, menudo rojo]
items:
  tripe: 1400 g, core, cleaned, bite-size
  water: 3 l
  onion: 2, chopped
  garlic: 5 clove, minor
  salt: 2.5 tsp
  chilli: guajillo-chilli 7, core, seeded
  hominy: 400 g, optional, drained
  oregano: 1 tbsp, minor, dried
  lime: 3, wedges
steps: { boil: 10 + 3h, sauce: "20, during", finish: 30 }
en:
  title: "Menudo"
  aka: [Mexican tripe soup]
  boil: "Blanch {the tripe} for {time} and rinse. Simmer in {the water} with {the salt} and half of {the onion} for {time2}, skimming, until tender."
  sauce: "Soak {the chilli} in a little of the hot broth for {time} and blend with {the garlic}."
  finish: "Strain into the pot[, add {the hominy}] and simmer for {time}. Serve with {the oregano}, {lime} and remaining {onion}."
  tips: "It is even better reheated the next morning."
es:
  title: "Menudo rojo"
  boil: "Blanquea {el tripe} {time} y {tripe=enjuágalo}. {tripe=Cuécelo} en {el water} con {el salt} y la mitad {del onion} durante {time2}, retirando la espuma, hasta que la carne esté tierna."
  sauce: "Remoja {el chilli} {time} en un cucharón de caldo caliente y {chilli=tritúralo} con {el garlic}."
  finish: "Cuela la salsa sobre la olla[, añade {el hominy}] y cuece {time}. Sirve con {el oregano}, {el lime} y el resto {del onion}."
  tips: "Recalentado a la mañana siguiente sabe aún mejor."
pt:
  title: "Menudo mexicano"
  boil: "Ferva {o tripe} por {time} e lave. Cozinhe {no water} com {o salt} e metade {do onion} por {time2}, retirando a espuma, até amaciar."
  sauce: "Hidrate {o chilli} por {time} em uma tigela com uma concha do caldo quente e triture com {o garlic}."
  finish: "Coe esse molho sobre a panela[, junte {o hominy}] e cozinhe por {time}. Sirva com {o oregano}, {o lime} e o restante {do onion}."
  tips: "Reaquecido na manhã seguinte, fica ainda melhor."
pt-PT:
  boil: "Ferva {o tripe} durante {time} e {tripe=lave-o}. {tripe=Coza-o} {no water} com {o salt} e metade {do onion} durante {time2}, retirando a espuma, até {tripe=ficar/ficarem} {tripe=tenro}."
  sauce: "Hidrate {o chilli} durante {time} numa taça com uma concha do caldo quente e {chilli=triture-o} com {o garlic}."
fr:
  title: "Menudo mexicain"
  boil: "Faites blanchir {le tripe} {time} et {tripe=rincez-le}. {tripe=Laissez-le} mijoter {time2} dans {le water} avec {le salt} et la moitié {du onion}, en écumant."
  sauce: "Faites tremper {le chilli} {time} dans une louche de bouillon chaud, puis mixez le tout avec {le garlic}."
  finish: "Filtrez cette sauce au-dessus de la marmite[, ajoutez {le hominy}] et laissez cuire {time}. Servez avec {le oregano}, {le lime} et le reste {du onion}."
  tips: "Le menudo est encore meilleur réchauffé le lendemain."
de:
  title: "Menudo"
  aka: [mexikanische Kuttelsuppe]
  boil: "{Den tripe} {time} blanchieren und abspülen. {Im water} mit {dem salt} und der Hälfte {vom onion} {time2} weich köcheln, dabei abschäumen."
  sauce: "{Den chilli} {time} in etwas heißem Sud einweichen und dann mit {dem garlic} pürieren."
  finish: "Das Püree durch ein Sieb in den Topf streichen[, {den hominy} zugeben] und {time} köcheln. Mit {dem oregano}, {dem lime} und dem Rest {vom onion} servieren."
  tips: "Am nächsten Morgen aufgewärmt schmeckt die Suppe noch besser."
it:
  title: "Menudo messicano"
  boil: "Sbollentate {il tripe} per {time} e {tripe=sciacquatelo}. {tripe=Cuocetelo} {nel water} con {il salt} e metà {del onion} per {time2}, schiumando."
  sauce: "Ammollate {il chilli} in un mestolo di brodo caldo per {time}, poi {chilli=frullatelo} con il liquido di ammollo e {il garlic}."
  finish: "Versate la salsa nella pentola filtrandola con un colino[, unite {il hominy}] e cuocete per {time}. Servite con {il oregano}, {il lime} e il resto {del onion}."
  tips: "Riscaldato il mattino dopo è ancora più buono."
