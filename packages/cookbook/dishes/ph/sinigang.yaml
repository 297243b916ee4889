home: [PH]
family: soup
classic: true
serves: 4
prep: 12
aka: [sinigang, sinigang na baboy]
items:
  pork: pork-rib or pork-belly 800 g, core, chunks
  tamarind: tamarind-paste 4 tbsp, core
  tomato: 2, quartered
  onion: 1, quartered
  daikon: or taro 200 g, optional, peeled-sliced
  bean: yardlong-bean or green-bean 150 g, halved
  eggplant: 1, optional, sliced-thick
  greens: water-spinach or spinach 150 g
  fish: fish-sauce 3 tbsp, minor
  water: 1.8 l
steps: { simmer: 60, veg: 12, finish: 2 }
en:
  title: "Pork sinigang"
  aka: [Filipino sour soup]
  simmer: "Bring {the pork} to the boil in {the water} and skim well. Add {the onion+tomato}, cover and simmer for {time}, until tender."
  veg: "Add {the tamarind+daikon+bean+eggplant} and simmer for {time}, until the vegetables are just soft."
  finish: "Season with {the fish} and taste the broth: it should be distinctly sour. Stir in {the greens}, cover and leave off the heat for {time}."
  tips: "Tamarind pastes vary in strength, so add half first and taste."
  serve: "With {rice}."
es:
  title: "Sinigang de cerdo"
  aka: [sopa agria filipina]
  simmer: "Pon {el pork} en una olla con {el water}, lleva a ebullición y retira bien la espuma. Añade {el onion+tomato}, tapa y cuece {time}, hasta que la carne esté tierna."
  veg: "Agrega {el tamarind+daikon+bean+eggplant} y cuece {time}, hasta que las verduras estén en su punto."
  finish: "Sazona con {el fish} y prueba: la sopa debe quedar bien ácida. Sumerge {el greens}, tapa y deja reposar {time} fuera del fuego."
  tips: "La acidez {del tamarind} varía según la marca: añade primero la mitad y prueba la sopa."
  serve: "Con {rice}."
pt:
  title: "Sinigang de porco"
  aka: [sopa azeda filipina]
  simmer: "Ferva {o pork} com {o water} e retire bem a espuma. Junte {o onion+tomato}, tampe e cozinhe por {time}, até a carne ficar macia."
  veg: "Acrescente {o tamarind+daikon+bean+eggplant} e cozinhe por {time}, até os legumes amaciarem."
  finish: "Tempere com {o fish} e prove: a sopa deve ficar bem ácida. Junte {o greens}, tampe e deixe descansar por {time}, fora do fogo."
  tips: "A acidez do tamarindo varia com a marca: junte metade primeiro e prove."
  serve: "Com {rice}."
fr:
  title: "Sinigang de porc"
  aka: [soupe aigre philippine]
  simmer: "Portez {le pork} à ébullition dans {le water} et écumez bien. Ajoutez {le onion+tomato}, couvrez et laissez frémir {time}, jusqu'à ce que la viande soit tendre."
  veg: "Ajoutez {le tamarind+daikon+bean+eggplant} et poursuivez {time}, jusqu'à ce que les légumes soient juste cuits."
  finish: "Assaisonnez avec {le fish} et goûtez : la soupe doit être bien acide. Plongez-y {le greens}, couvrez et laissez reposer {time} hors du feu."
  tips: "L'acidité {du tamarind} varie selon les marques : n'en mettez d'abord que la moitié, puis goûtez."
  serve: "Avec {du rice}."
de:
  title: "Sinigang"
  aka: [philippinische saure Suppe]
  simmer: "{Den pork} mit {dem water} aufkochen und gut abschäumen. {Den onion+tomato} zugeben und zugedeckt {time} köcheln lassen, bis das Fleisch weich ist."
  veg: "{Den tamarind+daikon+bean+eggplant} zufügen und {time} köcheln lassen, bis das Gemüse gar ist."
  finish: "Die Suppe mit {dem fish} abschmecken, sie soll deutlich sauer sein. Den Topf vom Herd nehmen, {den greens} untermischen und zugedeckt {time} ziehen lassen."
  tips: "{tamarind} ist je nach Marke unterschiedlich sauer, deshalb zuerst nur die Hälfte zugeben und probieren."
  serve: "Mit {rice}."
it:
  title: "Sinigang di maiale"
  aka: [zuppa acida filippina]
  simmer: "Portate a bollore {il pork} con {il water} e schiumate bene. Unite {il onion+tomato}, coprite e fate sobbollire {time}, finché la carne è tenera."
  veg: "Aggiungete {il tamarind+daikon+bean+eggplant} e cuocete {time}, finché le verdure sono morbide."
  finish: "Condite con {il fish} e assaggiate: la zuppa deve essere ben acida. Immergete {il greens}, coprite e lasciate {time} a fuoco spento."
  tips: "L'acidità {del tamarind} cambia da una marca all'altra: cominciate con metà dose e assaggiate."
  serve: "Con {rice}."
