home: [CN]
family: braise
classic: true
serves: 4
prep: 8
aka: [hong shao rou, hongshaorou]
items:
  pork: pork-belly 700 g, core, cubed
  sugar: 3 tbsp
  soy: soy-sauce 4 tbsp, core
  wine: rice-wine or sherry 4 tbsp, minor
  ginger: 20 g, minor, sliced
  anise: star-anise 2, optional
  green: spring-onion 2, optional, chunks
  oil: 1 tbsp
  water: 500 ml, hot
steps: { blanch: 8, caramel: 3 + 4, braise: 70, reduce: 10 }
en:
  title: "Red-braised pork belly"
  aka: [Chinese braised pork belly]
  blanch: "Cover {the pork} with cold water, bring to the boil and skim. Drain, rinse and pat dry."
  caramel: "Melt {the sugar} in {the oil} over a low heat for {time}, until amber. Add the meat, standing back as it will spit, and cook for {time2}, turning it until browned all over."
  braise: "Add {the wine+soy+ginger+anise+green+water}. Cover and simmer very gently for {time}, until a chopstick slides through the tender meat."
  reduce: "Remove the aromatics and boil uncovered for {time}, turning the pieces, until the sauce is a sticky glaze."
  tips: "Leave the skin on: it gives the sauce its body."
  serve: "With {rice} and {pak-choi}."
es:
  title: "Panceta china caramelizada"
  aka: [panceta estofada china, cerdo estofado en rojo]
  blanch: "Cubre {el pork} con agua fría, lleva a ebullición y retira la espuma. Escurre, enjuaga y seca la carne."
  caramel: "Funde {el sugar} en {el oil} {time} a fuego suave, hasta lograr un color ámbar. Añade la carne, con cuidado porque salpica, y dórala {time2}."
  braise: "Agrega {el wine+soy+ginger+anise+green+water}. Tapa y cuece {time} a fuego muy lento, hasta que la carne esté tierna."
  reduce: "Retira los ingredientes aromáticos y deja reducir la salsa {time} sin tapa, dando vueltas a la carne, hasta obtener un glaseado pegajoso."
  tips: "No quites la piel: da cuerpo a la salsa."
  serve: "Con {rice} y {pak-choi}."
pt:
  title: "Porco caramelizado à chinesa"
  aka: [porco vermelho chinês]
  blanch: "Cubra {o pork} com água fria, ferva e retire a espuma. Escorra, lave e seque."
  caramel: "Derreta {o sugar} {no oil} por {time} em fogo baixo, até ficar cor de âmbar. Junte a carne, com cuidado para não respingar, e doure por {time2}."
  braise: "Acrescente {o wine+soy+ginger+anise+green+water}. Tampe e cozinhe em fogo bem baixo por {time}, até a carne ficar macia."
  reduce: "Retire {o ginger+anise+green} e cozinhe sem tampa por {time}, virando a carne, até o molho ficar com consistência de calda."
  tips: "Não tire a pele da carne: é ela que dá corpo ao molho."
  serve: "Com {rice} e {pak-choi}."
pt-PT:
  blanch: "Cubra {o pork} com água fria, deixe levantar fervura e retire a espuma. Escorra a carne, lave-a e seque-a."
  caramel: "Derreta {o sugar} {no oil} durante {time} em lume brando, até ficar cor de âmbar. Junte a carne, com cuidado por causa dos salpicos, e aloure-a durante {time2}."
  braise: "Acrescente {o wine+soy+ginger+anise+green+water}. Tape e cozinhe em lume muito brando durante {time}, até a carne ficar tenra."
fr:
  title: "Porc braisé à la chinoise"
  aka: [poitrine de porc braisée à la chinoise, porc braisé au rouge]
  blanch: "Couvrez {le pork} d'eau froide, portez à ébullition et écumez. Égouttez la viande, rincez-la et séchez-la."
  caramel: "Faites fondre {le sugar} dans {le oil} {time} à feu doux, jusqu'à obtenir une couleur ambrée. Ajoutez la viande en prenant garde aux projections, et dorez-la {time2}."
  braise: "Ajoutez {le wine+soy+ginger+anise+green+water}. Couvrez et laissez mijoter {time} tout doucement, jusqu'à ce que la viande soit fondante."
  reduce: "Retirez les aromates et faites réduire {time} à découvert, en retournant les morceaux pour les laquer."
  tips: "Gardez la couenne : elle donne du corps à la sauce."
  serve: "Avec {du rice} et {du pak-choi}."
de:
  title: "Rotgeschmorter Schweinebauch"
  aka: [chinesischer Schweinebauch]
  blanch: "{Den pork} mit kaltem Wasser aufkochen und abschäumen. Abgießen, abspülen und trocken tupfen."
  caramel: "{Den sugar} {im oil} bei milder Hitze {time} bernsteinfarben schmelzen. Das Fleisch zugeben (Vorsicht, es spritzt) und {time2} bräunen."
  braise: "{Den wine+soy+ginger+anise+green+water} zufügen. Zugedeckt {time} ganz sanft schmoren, bis das Fleisch weich ist."
  reduce: "Die Gewürze entfernen und die Sauce offen {time} zu einer sirupartigen Glasur einkochen, dabei das Fleisch darin wenden."
  tips: "Die Schwarte dranlassen, sie macht die Sauce sämig."
  serve: "Mit {rice} und {pak-choi}."
it:
  title: "Maiale brasato alla cinese"
  aka: [pancetta brasata alla cinese, maiale brasato rosso]
  blanch: "Coprite {il pork} di acqua fredda, portate a bollore e schiumate. Scolate la carne, sciacquatela e asciugatela."
  caramel: "Sciogliete {il sugar} {nel oil} per {time} a fuoco dolce, fino a ottenere un colore ambrato. Unite la carne, facendo attenzione agli schizzi, e rosolatela {time2}."
  braise: "Aggiungete {il wine+soy+ginger+anise+green+water}. Coprite e cuocete pianissimo per {time}, finché la carne è tenera."
  reduce: "Togliete gli aromi e fate ridurre {time} senza coperchio, rigirando i pezzi per glassarli."
  tips: "Lasciate la cotenna: dà corpo alla salsa."
  serve: "Con {rice} e {pak-choi}."
