home: [PE]
family: fried-rice
classic: true
serves: 4
prep: 12
aka: [arroz chaufa, chaufa, chaufa de pollo]
items:
  rice: cooked-rice 750 g, core, cold
  chicken: boneless-chicken 400 g, diced
  egg: 3, beaten
  scallion: spring-onion 6, sliced-thin
  bell: red-pepper 0.5, optional, diced-small
  ginger: 15 g, minor, grated
  garlic: 2 clove, minor, crushed
  soy-sauce: 4 tbsp, core
  sesame-oil: 2 tsp, optional
  oil: 3 tbsp
steps: { first: 3 + 6, fry: 1 + 4, finish: 1 }
en:
  title: Arroz chaufa
  aka: [Peruvian fried rice]
  first: "Heat {the oil} in a wok.[ Cook {the egg} as a thin omelette, lift out and chop.] Stir-fry {the chicken} over a high heat for {time2}, until browned and cooked through."
  fry: "Add {the ginger+garlic+bell} and fry for {time}, then add {the rice}. Toss for {time2}, pressing out lumps, until piping hot."
  finish: "Pour {the soy-sauce} down the side of the wok and toss with {the egg+scallion+sesame-oil}."
  tips: "Let the grains sit against the hot metal between tosses to get the smoky flavour you find in Peru's Chinese restaurants."
es:
  title: Arroz chaufa
  aka: [arroz frito peruano]
  first: "Calienta {el oil} en un wok.[ Cuaja {el egg} en una capa fina, {egg=retíralo} y {egg=pícalo}.] Saltea {el chicken} {time2} a fuego fuerte, hasta que {chicken=esté dorado} y bien {chicken=cocido}."
  fry: "Agrega {el ginger+garlic+bell} y, tras {time}, {el rice}. Saltea {time2}, deshaciendo los grumos, hasta que esté muy caliente."
  finish: "Vierte {el soy-sauce} por el borde del wok y mezcla con {el egg+scallion+sesame-oil}."
  tips: "Deja que el arroz se tueste un poco contra el wok antes de volver a moverlo: así tendrá el sabor ahumado de los chifas peruanos."
pt:
  title: Arroz chaufa
  first: "Aqueça {o oil} em uma wok.[ Frite {o egg} como uma omelete fina, retire e pique.] Salteie {o chicken} em fogo alto por {time2}, até dourar e cozinhar por completo."
  fry: "Junte {o ginger+garlic+bell} e, após {time}, {o rice}. Salteie por {time2}, desfazendo os grumos, até ficar bem quente."
  finish: "Despeje {o soy-sauce} pela borda da wok e misture {o egg+scallion+sesame-oil}."
  tips: "Deixe {o rice} alguns instantes no fundo quente da wok, sem mexer, para ganhar um sabor defumado."
pt-PT:
  first: "Aqueça {o oil} num wok.[ Frite {o egg} como uma omelete fina, retire-a e pique-a.] Salteie {o chicken} em lume forte durante {time2}, até {chicken=ficar/ficarem} {chicken=dourado} e bem {chicken=cozinhado}."
  fry: "Junte {o ginger+garlic+bell} e, ao fim de {time}, {o rice}. Salteie durante {time2}, desfazendo os grumos, até ficar bem quente."
  finish: "Deite {o soy-sauce} pela borda do wok e envolva {o egg+scallion+sesame-oil}."
  tips: "Deixe {o rice} alguns instantes no fundo quente do wok, sem mexer, para ganhar um sabor a fumado."
fr:
  title: Arroz chaufa
  aka: [riz sauté péruvien]
  first: "Chauffez {le oil} dans un wok.[ Faites-y cuire {le egg} en une fine omelette, retirez-la et hachez-la.] Saisissez {le chicken} {time2} à feu vif, jusqu'à cuisson complète."
  fry: "Ajoutez {le ginger+garlic+bell}, faites revenir {time}, puis ajoutez {le rice}. Faites sauter {time2} en séparant bien les grains, jusqu'à ce que tout soit très chaud."
  finish: "Versez {le soy-sauce} le long de la paroi du wok, puis incorporez {le egg+scallion+sesame-oil}."
  tips: "Laissez {le rice} griller un instant contre la paroi du wok : il prendra un léger goût fumé."
de:
  title: Arroz chaufa
  aka: [peruanischer Bratreis]
  first: "{Den oil} im Wok erhitzen.[ {Den egg} darin in einer dünnen Schicht stocken lassen, herausnehmen und hacken.] {Den chicken} {time2} scharf braten, bis {chicken=er} gebräunt und gar {chicken=ist/sind}."
  fry: "{Den ginger+garlic+bell} {time} mitbraten, dann {den rice} zugeben. {time2} schwenken, bis alles locker und dampfend heiß ist."
  finish: "{Den soy-sauce} am Rand angießen und {den egg+scallion+sesame-oil} untermischen."
  tips: "Den Reis zwischendurch am heißen Wokboden anrösten lassen."
it:
  title: Arroz chaufa
  aka: [riso saltato peruviano]
  first: "Scaldate {il oil} nel wok.[ Fate rapprendere {il egg} in uno strato sottile, poi togliete la frittatina e tritatela.] Saltate {il chicken} per {time2} a fuoco vivo, fino a completa cottura."
  fry: "Unite {il ginger+garlic+bell} e, dopo {time}, {il rice}. Saltate per {time2}, sgranando i chicchi, finché tutto è ben caldo."
  finish: "Versate {il soy-sauce} lungo il bordo del wok, unite {il egg+scallion+sesame-oil} e mescolate."
  tips: "Lasciate tostare i chicchi a contatto con il wok rovente: prenderanno il tipico sapore affumicato."
variants:
  vegan:
    drop: [egg]
    items:
      chicken: mushroom 400 g, core, quartered
    en: { title: "Chaufa with {mushroom.pl}" }
    es: { title: "Chaufa de {mushroom.pl}" }
    pt: { title: "Chaufa de {mushroom.pl}" }
    fr: { title: "Chaufa {au mushroom.pl}" }
    de: { title: "Chaufa mit {mushroom.pl}" }
    it: { title: "Chaufa {al mushroom.pl}" }
