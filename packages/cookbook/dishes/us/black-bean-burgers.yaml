home: [US, CA]
family: burger
serves: 4
prep: 7
aka: [black bean burgers]
items:
  beans: black-bean or kidney-bean 480 g, core, drained-rinsed
  breadcrumbs: or oats 70 g
  onion: 0.5, minor, grated
  ketchup: or barbecue-sauce 2 tbsp, minor
  cumin: 1 tsp, minor
  paprika: smoked-paprika 1 tsp, optional
  salt: 0.5 tsp
  oil: 3 tbsp
  bun: burger-bun or bread-roll 4, halved
  lettuce: 4 leaf, optional
  tomato: 1, optional, sliced
steps: { shape: 5 + 5, fry: 4 + 4, build: 3 }
en:
  title: Black bean burgers
  aka: [bean burger, veggie burgers]
  shape: "Dry {the beans} well and mash roughly. Mix in {the breadcrumbs+onion+ketchup+cumin+paprika+salt}, press into one firm patty per person and rest for {time2}."
  fry: "Fry in {the oil} over a medium heat for {time} a side, turning only once, until crusty."
  build: "Toast {the bun} and fill with the patties[, adding {the lettuce+tomato}]."
  tips: "If the mixture sticks to your hands, add more {breadcrumbs}."
es:
  title: "Hamburguesas de {black-bean}"
  aka: [hamburguesa vegetariana, hamburguesa vegana]
  shape: "Seca bien {el beans} y {beans=aplástalo} con un tenedor. {beans=Mézclalo} con {el breadcrumbs+onion+ketchup+cumin+paprika+salt}. Forma una hamburguesa bien compacta por persona y déjalas reposar {time2}."
  fry: "Dora las hamburguesas en {el oil} a fuego medio, {time} por lado, girándolas una sola vez."
  build: "Tuesta {el bun} y {bun=rellénalo} con las hamburguesas.[ Añade {el lettuce+tomato}.]"
  tips: "Si la mezcla se pega a las manos, añade más {breadcrumbs}."
pt:
  title: Hambúrguer de feijão-preto
  aka: [hambúrguer de feijão, hambúrguer vegetariano]
  shape: "Seque bem {o beans} e amasse com um garfo. Junte {o breadcrumbs+onion+ketchup+cumin+paprika+salt} e misture. Molde um hambúrguer firme por pessoa e deixe descansar por {time2}."
  fry: "Doure os hambúrgueres {no oil}, em fogo médio, por {time} de cada lado, virando uma só vez."
  build: "Toste {o bun} e monte os hambúrgueres[, juntando {o lettuce+tomato}]."
  tips: "Se a mistura ficar pegajosa, junte mais {breadcrumbs}."
pt-PT:
  title: "Hambúrgueres de feijão preto"
  shape: "Seque bem {o beans} e {beans=esmague-o} com um garfo. Junte {o breadcrumbs+onion+ketchup+cumin+paprika+salt} e misture. Molde um hambúrguer firme por pessoa e deixe repousar durante {time2}."
  fry: "Aloure os hambúrgueres {no oil}, em lume médio, durante {time} de cada lado, virando-os uma só vez."
fr:
  title: Burgers de haricots noirs
  aka: [burger végétarien]
  shape: "Séchez bien {le beans} et {beans=écrasez-le} grossièrement. Ajoutez {le breadcrumbs+onion+ketchup+cumin+paprika+salt}, façonnez une galette bien tassée par personne et laissez reposer {time2}."
  fry: "Faites dorer les galettes dans {le oil} à feu moyen, {time} par face, sans trop les manipuler."
  build: "Faites griller {le bun} et {bun=garnissez-le} avec les galettes[, puis avec {le lettuce+tomato}]."
  tips: "Si le mélange colle aux mains, ajoutez un peu {de breadcrumbs}."
de:
  title: Burger aus schwarzen Bohnen
  aka: [Bohnenburger, Veggie-Burger]
  shape: "{Den beans} gut abtrocknen und grob zerdrücken. Mit {dem breadcrumbs+onion+ketchup+cumin+paprika+salt} mischen, pro Person ein festes Patty formen und {time2} ruhen lassen."
  fry: "Die Pattys {im oil} bei mittlerer Hitze pro Seite {time} knusprig braten, nur einmal wenden."
  build: "{Den bun} rösten und mit den Pattys[ sowie {dem lettuce+tomato}] belegen."
  tips: "Klebt die Masse an den Händen, mehr {breadcrumbs} zugeben."
it:
  title: Burger di fagioli neri
  aka: [burger di fagioli, hamburger vegetariano]
  shape: "Asciugate bene {il beans} e {beans=schiacciatelo} con la forchetta. Unite {il breadcrumbs+onion+ketchup+cumin+paprika+salt}, formate dei burger compatti, uno per persona, e fateli riposare per {time2}."
  fry: "Dorate i burger {nel oil} a fuoco medio {time} per lato, girandoli una sola volta."
  build: "Tostate {il bun} per qualche istante e {bun=farcitelo} con i burger[, aggiungendo {il lettuce+tomato}]."
  tips: "Se il composto si attacca alle mani, unite un po' di {breadcrumbs}."
