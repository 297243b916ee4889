canned-tomato:
  contains: []
  alike: true
  en: tinned tomatoes p > tomatoes p = tomato/tomatoes | tinned chopped tomatoes, chopped tomatoes, tinned plum tomatoes, peeled tomatoes, crushed tomatoes, whole peeled tomatoes, San Marzano tomatoes
  en-US: canned tomatoes p > tomatoes p = tomato/tomatoes | diced tomatoes, canned diced tomatoes, fire-roasted tomatoes, stewed tomatoes
  en-AU: canned tomatoes p > tomatoes p = tomato/tomatoes
  es: tomate en conserva m > tomate m = tomate m | tomate en lata, tomate de lata, tomate de bote, tomate pelado, tomate entero pelado, tomate troceado en lata
  es-419: tomate en lata m > tomate m = tomate m | tomate enlatado, tomate perita en lata
  es-MX: jitomate en lata m > jitomate m = jitomate m | jitomate enlatado
  pt: tomate pelado m > tomate m = tomate m | tomate em lata, tomate enlatado, tomate pelado em cubos, tomate em conserva
  fr: tomates concassées fp > tomates fp = tomates fp | tomates pelées, tomates en boîte, tomates en conserve, pulpe de tomate, chair de tomate, tomates en canne
  fr-CA: tomates en conserve fp > tomates fp = tomates fp | tomates en dés, tomates broyées
  de: gehackte Dosentomaten p > Tomaten p = Tomaten p | Dosentomaten, Tomaten aus der Dose, stückige Tomaten, gehackte Tomaten, geschälte Tomaten, Pizzatomaten, Schältomaten
  de-CH: Pelati p = Tomaten p ^Tomaten
  de-AT: gehackte Paradeiser aus der Dose p > Paradeiser p = Paradeiser p ^Paradeiser
  it: pomodori pelati mp > pelati mp = pomodoro/pomodori m | polpa di pomodoro, pomodori in scatola, pomodori a pezzettoni, pomodorini in scatola
passata:
  is: canned-tomato
  contains: []
  cupG: 250
  en: passata = tomato/tomatoes | tomato passata, sieved tomatoes, strained tomatoes
  en-US: tomato puree = tomato/tomatoes
  es: tomate triturado m > tomate m = tomate m | tomate tamizado, passata, tomate natural triturado
  es-419: puré de tomate m = tomate m | pulpa de tomate
  es-MX: puré de tomate m = jitomate m | puré de jitomate
  pt: passata de tomate f > passata f = tomate m | polpa de tomate, purê de tomate
  pt-PT: polpa de tomate f = tomate m
  fr: coulis de tomate m > coulis m = tomates fp | purée de tomate, passata
  de: passierte Tomaten p = Tomaten p ^Tomaten | Passata, Tomatenpassata
  it: passata di pomodoro f > passata f = pomodoro m | passata rustica, passato di pomodoro
tomato-sauce:
  is: canned-tomato
  contains: []
  cupG: 250
  en: tomato pasta sauce > tomato sauce | pasta sauce, marinara sauce, marinara, pizza sauce, spaghetti sauce, arrabbiata sauce
  en-US: tomato sauce
  en-AU: tomato pasta sauce > pasta sauce | napoletana sauce
  es: tomate frito m | salsa de tomate, salsa para pasta, salsa para pizza, sofrito de tomate, hogao
  es-419: salsa de tomate f | salsa pomarola, salsa fileto
  es-CO: salsa napolitana f | salsa de tomate para pasta
  pt: molho de tomate m | molho de tomate pronto, molho ao sugo, molho para pizza, pomarola
  fr: sauce tomate f | sauce tomate basilic, sauce napolitaine, sauce à pizza, sauce marinara
  de: Tomatensauce f | Pastasauce, Pizzasoße, Nudelsoße, Sugo, Tomatensoße
  de-AT: Tomatensauce f | Paradeissauce
  it: sugo di pomodoro m > sugo m | salsa di pomodoro, sugo pronto, sugo al pomodoro, sugo al basilico
tomato-paste:
  contains: []
  en: tomato purée | tomato concentrate, double concentrate tomato puree
  en-US: tomato paste
  en-AU: tomato paste
  es: concentrado de tomate m | tomate concentrado
  es-419: pasta de tomate f
  es-AR: extracto de tomate m
  es-CL: concentrado de tomate m
  pt: extrato de tomate m | massa de tomate
  pt-PT: concentrado de tomate m
  fr: concentré de tomate m | double concentré de tomate
  fr-CA: pâte de tomate f
  de: Tomatenmark n | Tomatenkonzentrat, Tomatenmark 3-fach konzentriert, Tomatenmark dreifach konzentriert
  de-AT: Tomatenmark n | Paradeismark
  de-CH: Tomatenpüree n
  it: concentrato di pomodoro m | doppio concentrato di pomodoro, triplo concentrato di pomodoro
sun-dried-tomato:
  contains: []
  pieceG: 6
  cupG: 110
  en: sun-dried tomato/sun-dried tomatoes | sundried tomatoes, dried tomatoes, semi-dried tomatoes, sun-dried tomatoes in oil
  es: tomate seco/tomates secos m | tomates deshidratados, tomates secos en aceite
  es-MX: jitomate deshidratado/jitomates deshidratados m
  pt: tomate seco/tomates secos m
  fr: tomate séchée/tomates séchées f | tomates confites, tomates séchées à l'huile
  de: getrocknete Tomate/getrocknete Tomaten f ^Tomaten | Softtomaten, Dörrtomaten, sonnengetrocknete Tomaten, getrocknete Tomaten in Öl
  it: pomodoro secco/pomodori secchi m | pomodori secchi sott'olio, pomodorini secchi
olive:
  contains: []
  alike: true
  pieceG: 4
  cupG: 135
  en: olive/olives | pitted olives, mixed olives
  es: aceituna/aceitunas f | olivas, aceitunas sin hueso, aceitunas deshuesadas, aceitunas descarozadas
  pt: azeitona/azeitonas f | azeitonas sem caroço, azeitonas descaroçadas
  fr: olive/olives f | olives dénoyautées
  de: Olive/Oliven f | entsteinte Oliven
  it: oliva/olive f | olive denocciolate, olive snocciolate
black-olive:
  is: olive
  contains: []
  pieceG: 4
  cupG: 135
  en: black olive/black olives > olive/olives | Kalamata olives, pitted black olives, Niçoise olives
  es: aceituna negra/aceitunas negras f > aceituna/aceitunas f | olivas negras, aceitunas kalamata, aceitunas de botija
  pt: azeitona preta/azeitonas pretas f > azeitona/azeitonas f | azeitona kalamata, azeitona azapa
  fr: olive noire/olives noires f > olive/olives f | olives de Kalamata, olives de Nice, olives à la grecque
  de: schwarze Olive/schwarze Oliven f > Olive/Oliven f ^Oliven | Kalamata-Oliven
  it: oliva nera/olive nere f > oliva/olive f | olive taggiasche, olive di Gaeta, olive kalamata
green-olive:
  is: olive
  contains: []
  pieceG: 4
  cupG: 135
  en: green olive/green olives > olive/olives | pitted green olives, manzanilla olives, Castelvetrano olives
  es: aceituna verde/aceitunas verdes f > aceituna/aceitunas f | olivas verdes, aceitunas manzanilla, aceitunas gordal
  pt: azeitona verde/azeitonas verdes f > azeitona/azeitonas f
  fr: olive verte/olives vertes f > olive/olives f | picholines
  de: grüne Olive/grüne Oliven f > Olive/Oliven f ^Oliven
  it: oliva verde/olive verdi f > oliva/olive f | olive di Cerignola, olive di Castelvetrano
caper:
  contains: []
  en: caper/capers | baby capers, caperberries, salted capers
  es: alcaparra/alcaparras f | alcaparrones
  pt: alcaparra/alcaparras f
  fr: câpre/câpres f | câprons
  de: Kaper/Kapern f ^Kapern | Kapernäpfel
  it: cappero/capperi m | capperi sotto sale, capperi sott'aceto, capperi dissalati, cucunci
gherkin:
  contains: []
  pieceG: 30
  en: gherkin/gherkins | cornichons, pickled cucumbers, pickled gherkins
  en-US: dill pickle/dill pickles > pickle/pickles
  es: pepinillo/pepinillos m | pepinillos en vinagre, pepinillos encurtidos, pepinillos agridulces
  es-AR: pepinillo/pepinillos m | pepinitos
  pt: pepino em conserva/pepinos em conserva m | picles, picles de pepino, pepininho
  pt-PT: cornichon/cornichons m
  fr: cornichon/cornichons m | cornichons aigres-doux, cornichons à l'aneth
  de: Gewürzgurke/Gewürzgurken f | saure Gurken, Cornichons, eingelegte Gurken, Salzgurken
  de-AT: Essiggurkerl/Essiggurkerln n | Gurkerl
  de-CH: Essiggurke/Essiggurken f
  it: cetriolino sott'aceto/cetriolini sott'aceto m > cetriolino/cetriolini m | cetriolini sottaceto
pickled-onion:
  contains: []
  pieceG: 10
  en: pickled onion/pickled onions | cocktail onions, silverskin onions
  es: cebollita en vinagre/cebollitas en vinagre f | cebolletas en vinagre, cebolla encurtida
  pt: cebolinha em conserva/cebolinhas em conserva f
  fr: oignon au vinaigre/oignons au vinaigre m | oignons marinés
  de: Silberzwiebel/Silberzwiebeln f | eingelegte Zwiebeln
  it: cipollina sott'aceto/cipolline sott'aceto f | cipolline sottaceto
pickled-vegetable:
  contains: []
  en: pickled vegetables p = pickled vegetable/pickled vegetables | mixed pickles, giardiniera
  es: encurtidos mp | verduras encurtidas, variantes
  es-AR: pickles mp
  pt: legumes em conserva mp | picles mistos
  pt-PT: pickles mp
  fr: légumes au vinaigre mp | pickles
  de: Mixed Pickles p | Essiggemüse
  it: giardiniera f | sottaceti
pickled-chilli:
  contains: []
  pieceG: 12
  en: pickled chilli/pickled chillies | pickled jalapeños, jarred jalapeños, pepperoncini
  en-US: pickled chile/pickled chiles | pickled jalapeño
  es: guindilla en vinagre/guindillas en vinagre f | piparras, jalapeños en vinagre, jalapeños encurtidos
  es-419: ají en vinagre/ajíes en vinagre m
  es-MX: chile en vinagre/chiles en vinagre m | chiles en escabeche, jalapeños en escabeche
  pt: pimenta em conserva/pimentas em conserva f | jalapeño em conserva
  pt-PT: malagueta em conserva/malaguetas em conserva f
  fr: piment au vinaigre/piments au vinaigre m | jalapeños marinés
  de: eingelegte Peperoni/eingelegte Peperoni f | eingelegte Jalapeños, Pfefferoni
  it: peperoncino sott'aceto/peperoncini sott'aceto m | jalapeños sott'aceto
pickled-beetroot:
  contains: []
  en: pickled beetroot
  en-US: pickled beets p
  es: remolacha encurtida f | remolacha en vinagre
  es-MX: betabel encurtido m
  es-CL: betarraga encurtida f
  es-PE: beterraga encurtida f
  pt: beterraba em conserva f
  fr: betterave au vinaigre f | betteraves marinées
  de: eingelegte rote Bete f ^Rote-Bete- | Rote Bete aus dem Glas
  de-CH: eingelegte Randen p
  de-AT: eingelegte rote Rüben p ^Rote-Rüben-
  it: barbabietola sott'aceto f
pickled-ginger:
  contains: []
  en: pickled ginger | sushi ginger
  es: jengibre encurtido m
  pt: gengibre em conserva m
  fr: gingembre mariné m | gingembre vinaigré
  de: eingelegter Ingwer m | Sushi-Ingwer
  it: zenzero marinato m | zenzero in agrodolce
sauerkraut:
  contains: []
  cupG: 145
  en: sauerkraut
  es: chucrut m | col fermentada
  pt: chucrute m
  fr: choucroute f | choucroute crue, chou à choucroute
  de: Sauerkraut n | Weinsauerkraut, Sauerkohl, Fasskraut
  it: crauti mp
kimchi:
  contains: []
  maybe: [fish, gluten]
  cupG: 150
  en: kimchi | kimchee, cabbage kimchi
  es: kimchi m
  pt: kimchi m
  fr: kimchi m
  de: Kimchi n
  it: kimchi m
roasted-pepper:
  contains: []
  pieceG: 70
  en: roasted red pepper/roasted red peppers > roasted pepper/roasted peppers | jarred peppers, piquillo peppers, pimientos
  es: pimiento asado/pimientos asados m | pimientos del piquillo, piquillos, pimientos en conserva, pimientos rojos asados
  es-AR: morrón en conserva/morrones en conserva m | morrones asados
  es-CL: pimentón asado/pimentones asados m
  pt: pimentão assado/pimentões assados m | pimentão em conserva
  pt-PT: pimento assado/pimentos assados m | pimentos em conserva
  fr: poivron grillé/poivrons grillés m | poivrons marinés, poivrons en bocal, piquillos, poivrons rôtis
  de: geröstete Paprika/geröstete Paprika f = geröstete Paprika f ^Paprika | eingelegte Paprika, gegrillte Paprika, Paprika aus dem Glas
  de-CH: geröstete Peperoni/geröstete Peperoni f ^Peperoni
  de-AT: gerösteter Paprika/geröstete Paprika m ^Paprika
  it: peperone arrostito/peperoni arrostiti m | peperoni sott'olio, peperoni grigliati
artichoke-heart:
  contains: []
  pieceG: 30
  en: artichoke heart/artichoke hearts = artichoke/artichokes | marinated artichokes, jarred artichokes, canned artichokes, tinned artichokes
  es: corazón de alcachofa/corazones de alcachofa m = alcachofas fp | alcachofas en conserva, alcachofas de bote, fondos de alcachofa
  es-AR: corazón de alcaucil/corazones de alcaucil m
  pt: coração de alcachofra/corações de alcachofra m = alcachofra f | alcachofra em conserva, fundo de alcachofra
  fr: cœur d'artichaut/cœurs d'artichaut m | artichauts marinés, fonds d'artichaut
  de: Artischockenherz/Artischockenherzen n ^Artischocken | eingelegte Artischocken, Artischockenböden
  it: carciofino/carciofini m | carciofini sott'olio, cuori di carciofo, carciofi sott'olio
palm-heart:
  contains: []
  pieceG: 35
  en: heart of palm/hearts of palm | palm hearts
  es: palmito/palmitos m | corazones de palmito
  pt: palmito m | palmito pupunha, palmito em conserva, palmito de açaí
  fr: cœur de palmier/cœurs de palmier m
  de: Palmherz/Palmherzen n ^Palmherzen | Palmenherzen
  it: cuore di palma/cuori di palma m
bamboo-shoot:
  contains: []
  en: bamboo shoots p
  es: brotes de bambú mp | bambú
  pt: broto de bambu m
  pt-PT: rebentos de bambu mp
  fr: pousses de bambou fp
  de: Bambussprossen p
  it: germogli di bambù mp
water-chestnut:
  contains: []
  pieceG: 9
  en: water chestnut/water chestnuts
  es: castaña de agua/castañas de agua f
  pt: castanha-d'água/castanhas-d'água f
  fr: châtaigne d'eau/châtaignes d'eau f
  de: Wasserkastanie/Wasserkastanien f
  it: castagna d'acqua/castagne d'acqua f
baked-beans:
  contains: []
  maybe: [meat, gluten]
  cupG: 255
  en: baked beans p | beans in tomato sauce
  es: alubias en salsa de tomate fp | baked beans, alubias con tomate
  es-419: frijoles en salsa de tomate mp
  es-AR: porotos en salsa de tomate mp
  es-CL: porotos en salsa de tomate mp
  pt: feijão em molho de tomate m | baked beans
  fr: haricots à la sauce tomate mp | baked beans, haricots blancs à la tomate
  de: Baked Beans p | Bohnen in Tomatensoße, gebackene Bohnen
  it: fagioli in salsa di pomodoro mp | baked beans
preserved-lemon:
  contains: []
  pieceG: 50
  en: preserved lemon/preserved lemons
  es: limón en conserva/limones en conserva m | limón encurtido
  pt: limão em conserva/limões em conserva m
  fr: citron confit/citrons confits m | citron beldi
  de: Salzzitrone/Salzzitronen f | eingelegte Zitronen
  it: limone sotto sale/limoni sotto sale m
vine-leaf:
  contains: []
  pieceG: 4
  en: vine leaf/vine leaves
  en-US: grape leaf/grape leaves
  es: hoja de parra/hojas de parra f
  pt: folha de uva/folhas de uva f
  pt-PT: folha de videira/folhas de videira f
  fr: feuille de vigne/feuilles de vigne f
  de: Weinblatt/Weinblätter n
  it: foglia di vite/foglie di vite f
stuffed-olive:
  contains: []
  maybe: [fish, milk]
  en: stuffed olive/stuffed olives > olive/olives
  es: aceituna rellena/aceitunas rellenas f > aceituna/aceitunas f
  pt: azeitona recheada/azeitonas recheadas f > azeitona/azeitonas f
  fr: olive farcie/olives farcies f > olive/olives f
  de: gefüllte Olive/gefüllte Oliven f > Olive/Oliven f
  it: oliva farcita/olive farcite f > oliva/olive f
