home: [MX, US]
family: soup
classic: true
serves: 6
prep: 15
aka: [pozole, pozole rojo, posole]
items:
  meat: pork-shoulder 900 g, core, chunks
  hominy: 900 g, core, drained-rinsed
  guajillo: guajillo-chilli or ancho-chilli 6, core, seeded
  onion: 1, halved
  garlic: 4 clove, minor
  oregano: 2 tsp, minor
  lettuce: 200 g, optional, shredded
  radish: 6, optional, sliced-thin
  lime: 3, optional, halved
  water: 2.5 l
  salt: 3 tsp
steps: { broth: 80, paste: "20, during", simmer: 35, finish: 3 }
en:
  title: Pozole rojo
  aka: [red pozole, hominy soup]
  broth: "Simmer {the meat+onion+garlic+salt} in {the water} for {time}, skimming the foam."
  paste: "Soak {the guajillo} in hot water for {time}. Blend with {the onion+garlic} from the pot and a little broth."
  simmer: "Sieve the purée into the pot, add {the hominy} and simmer for {time}, until everything is very tender."
  finish: "Shred the meat, return it to the pot and ladle the soup into bowls. Crumble {the oregano} over the top[ and serve with {the lettuce+radish+lime}]."
  tips: "Make it a day ahead: the broth deepens overnight in the fridge."
es:
  title: Pozole rojo
  aka: [pozole de puerco]
  broth: "Cuece {el meat+onion+garlic+salt} en {el water} durante {time}, retirando la espuma."
  paste: "Remoja {el guajillo} {time} en agua caliente. {guajillo=Licúalo} con {el onion+garlic} de la olla y un cucharón de caldo."
  simmer: "Cuela la salsa sobre la olla, añade {el hominy} y cuece {time}, hasta que todo esté muy tierno."
  finish: "Deshebra la carne, devuélvela a la olla y sirve el pozole en platos hondos. Desmenuza {el oregano} con los dedos por encima[ y acompaña con {el lettuce+radish+lime}]."
  tips: "Recalentado al día siguiente sabe aún mejor."
pt:
  title: Pozole vermelho
  broth: "Cozinhe {o meat+onion+garlic+salt} {no water} por {time}, retirando a espuma."
  paste: "Deixe {o guajillo} de molho em água quente por {time}. Retire {o onion+garlic} da panela e triture-os com {o guajillo} e uma concha do caldo."
  simmer: "Coe esse molho para dentro da panela, junte {o hominy} e cozinhe por {time}, até tudo ficar bem macio."
  finish: "Desfie a carne, devolva-a à panela e sirva em tigelas. Esfarele {o oregano} por cima[ e acompanhe com {o lettuce+radish+lime}]."
  tips: "O pozole fica ainda melhor reaquecido no dia seguinte."
pt-PT:
  broth: "Coza {o meat} {no water}, com {o onion+garlic+salt}, durante {time}, retirando a espuma."
  finish: "Desfie a carne, volte a pô-la na panela e sirva em tigelas. Esfarele {o oregano} por cima[ e acompanhe com {o lettuce+radish+lime}]."
fr:
  title: Pozole rouge
  broth: "Mettez {le meat+onion+garlic+salt} dans une marmite avec {le water} et laissez frémir {time}, en écumant."
  paste: "Faites tremper {le guajillo} {time} dans de l'eau chaude. Retirez {le onion+garlic} de la marmite et mixez-les avec {le guajillo} et une louche de bouillon."
  simmer: "Passez cette purée au tamis au-dessus de la marmite, ajoutez {le hominy} et laissez mijoter {time}, jusqu'à ce que tout soit très tendre."
  finish: "Effilochez la viande et remettez-la dans la marmite. Répartissez le pozole dans des bols, émiettez {le oregano} dessus et servez[ avec {le lettuce+radish+lime}]."
  tips: "Le pozole est encore meilleur réchauffé le lendemain."
de:
  title: Pozole rojo
  aka: [mexikanischer Maiseintopf]
  broth: "{Den meat+onion+garlic+salt} {im water} {time} köcheln lassen, dabei abschäumen."
  paste: "{Den guajillo} {time} in heißem Wasser einweichen. Mit {dem onion+garlic} aus dem Topf und einer Kelle Sud pürieren."
  simmer: "Das Püree in den Topf passieren, {den hominy} zugeben und {time} köcheln lassen, bis alles ganz weich ist."
  finish: "Das Fleisch zerzupfen, zurück in den Topf geben und die Suppe in Schalen füllen. {Den oregano} darüberreiben[ und {den lettuce+radish+lime} dazu reichen]."
  tips: "Aufgewärmt schmeckt der Eintopf noch besser."
it:
  title: Pozole rosso
  broth: "Fate sobbollire {il meat+onion+garlic+salt} {nel water} per {time}, schiumando."
  paste: "Ammollate {il guajillo} in acqua calda per {time}. Prelevate dalla pentola {il onion+garlic} e frullateli con {il guajillo} e un mestolo di brodo."
  simmer: "Filtrate la salsa con un colino direttamente nella pentola, unite {il hominy} e cuocete per {time}, finché tutto è tenerissimo."
  finish: "Sfilacciate la carne, rimettetela in pentola e servite in ciotole. Sbriciolate sopra {il oregano}[ e accompagnate con {il lettuce+radish+lime}]."
  tips: "Riscaldato il giorno dopo è ancora più buono."
variants:
  vegan:
    items: { meat: "oyster-mushroom or mushroom 700 g, core, torn", water: 2 l, salt: 2 tsp }
    steps: { broth: 20, paste: "20, during", simmer: 25, finish: 3 }
    en: { title: Mushroom pozole, finish: "Ladle the soup into bowls. Crumble {the oregano} over the top[ and serve with {the lettuce+radish+lime}]." }
    es: { title: "Pozole de {meat}", finish: "Sirve el pozole en platos hondos. Desmenuza {el oregano} con los dedos por encima[ y acompaña con {el lettuce+radish+lime}]." }
    pt: { title: Pozole de cogumelos, finish: "Sirva em tigelas. Esfarele {o oregano} por cima[ e acompanhe com {o lettuce+radish+lime}]." }
    fr: { title: Pozole aux champignons, finish: "Répartissez le pozole dans des bols, émiettez {le oregano} dessus et servez[ avec {le lettuce+radish+lime}]." }
    de: { title: Pozole mit Pilzen, finish: "Die Suppe in Schalen füllen. {Den oregano} darüberreiben[ und {den lettuce+radish+lime} dazu reichen]." }
    it: { title: Pozole ai funghi, finish: "Servite in ciotole. Sbriciolate sopra {il oregano}[ e accompagnate con {il lettuce+radish+lime}]." }
