home: [MX]
family: drink
classic: true
serves: 4
least: 2
prep: 1
aka: [café de olla]
items:
  water: 1 l
  sugar: panela or brown-sugar 80 g
  cinnamon: cinnamon-stick 1
  clove: 2, optional
  coffee: ground-coffee 40 g, core
steps: { simmer: 10, steep: 5 }
en:
  title: Café de olla
  aka: [Mexican coffee]
  simmer: "Bring {the water} to the boil with {the sugar+cinnamon+clove} and simmer for {time}, until {the sugar} has dissolved and the liquid is fragrant."
  steep: "Off the heat, stir in {the coffee}. Cover, leave for {time} and pour through a fine sieve. Do not boil again, or it turns bitter."
es:
  title: Café de olla
  simmer: "Pon a hervir {el water} con {el sugar+cinnamon+clove} y cocina {time} a fuego suave, hasta que se disuelva {el sugar}."
  steep: "Fuera del fuego, añade {el coffee}. Tapa la olla, déjalo reposar {time} y pásalo por un colador fino. No lo hiervas de nuevo, porque amarga."
pt:
  title: Café de olla mexicano
  simmer: "Ferva {o water} com {o sugar+cinnamon+clove} por {time}, em fogo baixo, até {o sugar} se dissolver e a água ficar perfumada."
  steep: "Fora do fogo, junte {o coffee}. Tampe, espere {time} e coe. Não ferva de novo, para não amargar."
fr:
  title: Café de olla
  aka: [café mexicain]
  simmer: "Portez {le water} à ébullition avec {le sugar+cinnamon+clove} et laissez frémir {time}."
  steep: "Hors du feu, ajoutez {le coffee}. Couvrez, laissez infuser {time} et filtrez. Ne refaites pas bouillir la boisson : elle deviendrait amère."
de:
  title: Café de olla
  aka: [mexikanischer Kaffee]
  simmer: "{Den water} mit {dem sugar+cinnamon+clove} aufkochen und {time} köcheln lassen."
  steep: "Vom Herd nehmen und {den coffee} einrühren. Zugedeckt {time} ziehen lassen und durch ein feines Sieb gießen. Nicht mehr aufkochen, sonst wird das Getränk bitter."
it:
  title: Café de olla
  aka: [caffè messicano]
  simmer: "Portate a bollore {il water} con {il sugar+cinnamon+clove} e lasciate sobbollire {time}."
  steep: "Fuori dal fuoco unite {il coffee}. Coprite, lasciate in infusione {time} e filtrate. Non fate più bollire, o la bevanda diventa amara."
