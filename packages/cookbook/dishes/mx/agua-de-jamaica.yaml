home: [MX, US]
family: drink
serves: 6
prep: 2
aka: [agua de jamaica]
items:
  hibiscus: 40 g, core, rinsed
  sugar: 100 g
  water: 1.6 l
  ice: 300 g, minor
steps: { boil: 5 + 5, steep: 15, dilute: 3 }
en:
  title: Agua de jamaica
  aka: [hibiscus iced tea]
  boil: "Bring {the hibiscus} to the boil in a third of {the water} and simmer for {time2}."
  steep: "Off the heat, stir in {the sugar}, cover and steep for {time}."
  dilute: "Strain into a jug, then add the remaining cold water and {the ice}."
  tips: "Do not boil the flowers any longer, or the drink will be bitter."
es:
  title: Agua de jamaica
  aka: [agua fresca de jamaica]
  boil: "Lleva a ebullición {el hibiscus} con un tercio {del water} y cuece {time2} a fuego suave."
  steep: "Retira del fuego, añade {el sugar} y remueve hasta que se disuelva. Tapa y deja reposar {time}."
  dilute: "Cuela la infusión en una jarra y añade el resto del agua, bien fría, con {el ice}."
  tips: "No hiervas la infusión más tiempo del indicado, porque se pone amarga."
pt:
  title: Refresco mexicano de hibisco
  aka: [chá gelado de hibisco]
  boil: "Ferva {o hibiscus} com um terço {do water} e cozinhe em fogo baixo por {time2}."
  steep: "Fora do fogo, junte {o sugar} e mexa até dissolver. Tampe e deixe em infusão por {time}."
  dilute: "Coe a infusão para uma jarra e junte o restante da água, bem fria, e {o ice}."
  tips: "Não deixe ferver por mais tempo, senão a bebida fica amarga."
pt-PT:
  boil: "Leve {o hibiscus} ao lume com um terço {do water} e deixe ferver em lume brando durante {time2}."
  steep: "Fora do lume, junte {o sugar} e mexa até se dissolver. Tape e deixe em infusão durante {time}."
  dilute: "Coe a infusão para um jarro e junte o resto da água, bem fria, e {o ice}."
fr:
  title: Agua de jamaica
  aka: [infusion glacée d'hibiscus]
  boil: "Mettez {le hibiscus} dans une casserole avec un tiers {du water}, portez à ébullition et laissez frémir {time2}."
  steep: "Hors du feu, ajoutez {le sugar}, couvrez et laissez infuser {time}."
  dilute: "Filtrez dans un pichet et ajoutez le reste d'eau, bien froide, avec {le ice}."
  tips: "Une ébullition plus longue rend la boisson amère."
de:
  title: Agua de Jamaica
  aka: [Hibiskus-Eistee]
  boil: "{Den hibiscus} mit einem Drittel {vom water} aufkochen und {time2} köcheln lassen."
  steep: "Vom Herd nehmen, {den sugar} einrühren und zugedeckt {time} ziehen lassen."
  dilute: "In einen Krug seihen, das übrige Wasser kalt zugießen und {den ice} zugeben."
  tips: "Längeres Kochen macht das Getränk bitter."
it:
  title: Agua de jamaica
  aka: [karkadè freddo]
  boil: "Portate a bollore {il hibiscus} con un terzo {del water} e fate sobbollire {time2}."
  steep: "Fuori dal fuoco unite {il sugar} e mescolate per {sugar=scioglierlo}, poi coprite e lasciate in infusione per {time}."
  dilute: "Filtrate in una caraffa e unite l'acqua rimasta, ben fredda, con {il ice}."
  tips: "Se bolle più a lungo, la bevanda diventa amara."
