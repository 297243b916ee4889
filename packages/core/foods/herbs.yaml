parsley:
  contains: []
  cupG: 60
  en: parsley | flat-leaf parsley, curly parsley, Italian parsley, dried parsley, parsley leaves, continental parsley
  es: perejil m | perejil seco, perejil liso, perejil rizado, hojas de perejil
  pt: salsinha f | salsa, salsinha seca, salsa desidratada, cheiro-verde
  pt-PT: salsa f
  fr: persil m | persil plat, persil frisé, persil séché
  de: Petersilie f ^Petersilien | glatte Petersilie, krause Petersilie, Blattpetersilie, getrocknete Petersilie
  de-CH: Peterli m
  it: prezzemolo m | prezzemolo secco, prezzemolo riccio
cilantro:
  contains: []
  cupG: 40
  en: fresh coriander > coriander | coriander, coriander leaves, dried coriander leaf, dhania
  en-US: cilantro | dried cilantro, cilantro leaves
  es: cilantro m | hojas de cilantro, cilantro seco
  es-PE: culantro m
  pt: coentro m | folhas de coentro, coentro seco
  pt-PT: coentros mp
  fr: coriandre f | coriandre fraîche, feuilles de coriandre, coriandre séchée
  de: Koriandergrün n > Koriander m | Koriander, Korianderblätter, frischer Koriander
  it: coriandolo fresco m > coriandolo m | coriandolo, foglie di coriandolo
basil:
  contains: []
  cupG: 25
  en: basil | basil leaves, dried basil, sweet basil
  es: albahaca f | hojas de albahaca, albahaca seca
  pt: manjericão m | folhas de manjericão, manjericão seco, basílico
  fr: basilic m | feuilles de basilic, basilic séché
  de: Basilikum n | Basilikumblätter, getrocknetes Basilikum
  it: basilico m | foglie di basilico, basilico secco
thai-basil:
  is: basil
  contains: []
  cupG: 25
  en: Thai basil > basil | holy basil
  es: albahaca tailandesa f > albahaca f
  pt: manjericão tailandês m > manjericão m
  fr: basilic thaï m > basilic m
  de: Thai-Basilikum n > Basilikum n
  it: basilico thai m > basilico m
mint:
  contains: []
  cupG: 30
  en: mint | mint leaves, dried mint, spearmint, peppermint
  es: menta f | hierbabuena, yerbabuena, hojas de menta, menta seca
  es-MX: hierbabuena f
  es-CO: hierbabuena f
  es-PE: hierbabuena f
  pt: hortelã f | folhas de hortelã, menta, hortelã seca, poejo
  fr: menthe f | feuilles de menthe, menthe séchée, menthe verte
  de: Minze f ^Minz | Pfefferminze, Minzblätter, getrocknete Minze
  it: menta f | foglie di menta, mentuccia, menta secca
dill:
  contains: []
  en: dill | dried dill, dill weed, dill fronds
  es: eneldo m | eneldo seco
  pt: endro m | dill, aneto, endro seco
  fr: aneth m | aneth séché
  de: Dill m | Dillspitzen, getrockneter Dill
  de-AT: Dille f ^Dill
  it: aneto m | aneto secco
chives:
  contains: []
  cupG: 48
  en: chives p | chive, dried chives
  es: cebollino m | cebollino seco
  es-AR: ciboulette f
  es-CL: ciboulette m
  es-MX: cebollín m
  es-CO: cebollín m
  pt: cebolinha-francesa f | ciboulette
  pt-PT: cebolinho m
  fr: ciboulette f | ciboulette séchée
  de: Schnittlauch m | Schnittlauchröllchen, getrockneter Schnittlauch
  it: erba cipollina f | erba cipollina secca
garlic-chives:
  is: chives
  contains: []
  en: garlic chives p > chives p | Chinese chives
  es: cebollino chino m
  es-AR: nirá m
  pt: nirá m
  pt-PT: cebolinho-chinês m
  fr: ciboulette chinoise f | ciboule de Chine
  de: Schnittknoblauch m
  it: erba cipollina cinese f
thyme:
  contains: []
  en: thyme | dried thyme, thyme leaves, thyme sprigs, lemon thyme
  es: tomillo m | tomillo seco, tomillo limón
  pt: tomilho m | tomilho seco, tomilho-limão
  fr: thym m | thym séché, thym citron, branche de thym
  de: Thymian m | getrockneter Thymian, Thymianzweig, Zitronenthymian
  it: timo m | timo secco, timo limone
rosemary:
  contains: []
  en: rosemary | dried rosemary, rosemary sprigs
  es: romero m | romero seco
  pt: alecrim m | alecrim seco
  fr: romarin m | romarin séché, branche de romarin
  de: Rosmarin m | getrockneter Rosmarin, Rosmarinzweig
  it: rosmarino m | rosmarino secco, aghi di rosmarino
sage:
  contains: []
  en: sage | sage leaves, dried sage, rubbed sage
  es: salvia f | hojas de salvia, salvia seca
  pt: sálvia f | folhas de sálvia, sálvia seca
  pt-PT: salva f
  fr: sauge f | feuilles de sauge, sauge séchée
  de: Salbei m | Salbeiblätter, getrockneter Salbei
  it: salvia f | foglie di salvia, salvia secca
oregano:
  contains: []
  en: oregano | dried oregano, Mexican oregano, oregano leaves
  es: orégano m | orégano seco, orégano molido, orégano en polvo
  pt: orégano m | orégano seco
  pt-PT: orégãos mp | orégão
  fr: origan m | origan séché
  de: Oregano m | getrockneter Oregano, gerebelter Oregano, Pizzagewürz
  it: origano m | origano secco
marjoram:
  contains: []
  en: marjoram | dried marjoram
  es: mejorana f | mejorana seca
  pt: manjerona f | manjerona seca
  fr: marjolaine f | marjolaine séchée
  de: Majoran m | getrockneter Majoran
  it: maggiorana f | maggiorana secca
bay-leaf:
  contains: []
  pieceG: 0.2
  en: bay leaf/bay leaves | bay, dried bay leaves, laurel leaves
  es: hoja de laurel/hojas de laurel f > laurel m | laurel, laurel seco, laurel en polvo
  pt: folha de louro/folhas de louro f > louro m | louro, louro seco, louro em pó
  fr: feuille de laurier/feuilles de laurier f > laurier m | laurier, laurier-sauce, laurier séché
  de: Lorbeerblatt/Lorbeerblätter n ^Lorbeer | Lorbeer, getrocknete Lorbeerblätter
  it: foglia di alloro/foglie di alloro f > alloro m | alloro, foglie d'alloro, lauro, alloro secco
tarragon:
  contains: []
  en: tarragon | dried tarragon
  es: estragón m | estragón seco
  pt: estragão m | estragão seco
  fr: estragon m | estragon séché
  de: Estragon m | getrockneter Estragon
  it: dragoncello m | dragoncello secco, estragone
chervil:
  contains: []
  en: chervil | dried chervil
  es: perifollo m
  pt: cerefólio m
  fr: cerfeuil m
  de: Kerbel m | getrockneter Kerbel
  it: cerfoglio m
savory:
  contains: []
  en: summer savory | dried savory, winter savory
  es: ajedrea f
  pt: segurelha f
  fr: sarriette f
  de: Bohnenkraut n | getrocknetes Bohnenkraut
  it: santoreggia f
lovage:
  contains: []
  en: lovage | dried lovage
  es: levístico m | apio de monte
  pt: levístico m
  fr: livèche f
  de: Liebstöckel m | Maggikraut
  it: levistico m | sedano di monte
lemon-balm:
  contains: []
  en: lemon balm
  es: melisa f | toronjil
  pt: erva-cidreira f | melissa
  fr: mélisse f
  de: Zitronenmelisse f | Melisse
  it: melissa f
lemon-verbena:
  contains: []
  en: lemon verbena
  es: hierbaluisa f | cedrón
  pt: lúcia-lima f | cidró
  fr: verveine citronnelle f | verveine
  de: Zitronenverbene f
  it: erba luisa f | cedrina
wild-garlic:
  contains: []
  en: wild garlic | ramsons, ramps
  es: ajo de oso m
  pt: alho-de-urso m
  fr: ail des ours m
  de: Bärlauch m
  it: aglio orsino m
wild-fennel:
  contains: []
  en: fennel fronds p | wild fennel
  es: hinojo silvestre m | hojas de hinojo
  pt: folhas de funcho fp
  fr: fenouil sauvage m
  de: Fenchelgrün n
  it: finocchietto m | finocchietto selvatico
lavender:
  contains: []
  en: culinary lavender > lavender | dried lavender
  es: lavanda f
  pt: lavanda f | alfazema
  fr: lavande f
  de: Lavendelblüten p ^Lavendel | Lavendel
  it: lavanda f
mixed-herbs:
  contains: []
  en: dried mixed herbs p > herbs p = herb/herbs | mixed herbs, herbs, dried herbs, Italian seasoning, Italian herbs
  en-US: Italian seasoning
  es: mezcla de hierbas f > hierbas fp | hierbas, hierbas aromáticas, hierbas secas, hierbas italianas, finas hierbas, hierbas de olor
  pt: ervas secas fp > ervas fp | ervas, ervas finas, ervas aromáticas, mix de ervas
  fr: mélange d'herbes séchées m > herbes séchées fp | herbes, herbes aromatiques, fines herbes, herbes italiennes, herbes séchées
  de: getrocknete Kräuter p > Kräuter p ^Kräuter | Kräuter, gemischte Kräuter, italienische Kräuter, Kräutermischung, TK-Kräuter
  it: erbe aromatiche miste fp > erbe aromatiche fp | erbe aromatiche, erbe miste, aromi misti
herbes-de-provence:
  is: mixed-herbs
  contains: []
  en: herbes de Provence p > herbs p | Provençal herbs
  es: hierbas provenzales fp > hierbas fp | hierbas de Provenza
  pt: ervas de Provence fp > ervas fp | ervas da Provença
  pt-PT: ervas da Provença fp > ervas fp
  fr: herbes de Provence fp
  de: Kräuter der Provence p > Kräuter p
  it: erbe di Provenza fp > erbe fp | erbe provenzali
bouquet-garni:
  contains: []
  pieceG: 5
  en: bouquet garni/bouquets garnis
  es: ramillete de hierbas/ramilletes de hierbas m | bouquet garni
  pt: bouquet garni/bouquets garnis m
  fr: bouquet garni/bouquets garnis m
  de: Kräutersträußchen/Kräutersträußchen n | Bouquet garni
  it: mazzetto aromatico/mazzetti aromatici m | bouquet garni
curry-leaf:
  contains: []
  pieceG: 0.1
  en: curry leaf/curry leaves | dried curry leaves
  es: hoja de curry/hojas de curry f
  pt: folha de curry/folhas de curry f
  pt-PT: folha de caril/folhas de caril f
  fr: feuille de curry/feuilles de curry f | caloupilé
  de: Curryblatt/Curryblätter n
  it: foglia di curry/foglie di curry f
makrut-lime-leaf:
  contains: []
  pieceG: 0.5
  en: makrut lime leaf/makrut lime leaves > lime leaf/lime leaves | kaffir lime leaves
  es: hoja de lima makrut/hojas de lima makrut f | hojas de lima kaffir, hojas de lima
  pt: folha de limão makrut/folhas de limão makrut f | folhas de limão kaffir
  pt-PT: folha de lima kaffir/folhas de lima kaffir f
  fr: feuille de combava/feuilles de combava f
  de: Makrut-Limettenblatt/Makrut-Limettenblätter n > Limettenblatt/Limettenblätter n | Kaffirlimettenblätter
  it: foglia di lime makrut/foglie di lime makrut f | foglie di lime kaffir, foglie di lime
fenugreek-leaf:
  contains: []
  en: dried fenugreek leaves p > fenugreek leaves p | kasuri methi, methi leaves
  es: hojas de fenogreco fp | kasuri methi
  pt: folhas de feno-grego fp | kasuri methi
  fr: feuilles de fenugrec fp | kasuri methi
  de: Bockshornkleeblätter p | Kasuri Methi
  it: foglie di fieno greco fp | kasuri methi
shiso:
  contains: []
  pieceG: 1
  en: shiso leaf/shiso leaves | shiso, perilla leaves
  es: hoja de shiso/hojas de shiso f | shiso
  pt: folha de shissô/folhas de shissô f | shiso
  fr: feuille de shiso/feuilles de shiso f | shiso
  de: Shisoblatt/Shisoblätter n | Shiso
  it: foglia di shiso/foglie di shiso f | shiso
pandan:
  contains: []
  pieceG: 4
  en: pandan leaf/pandan leaves | pandan
  es: hoja de pandano/hojas de pandano f
  pt: folha de pandano/folhas de pandano f
  fr: feuille de pandan/feuilles de pandan f
  de: Pandanblatt/Pandanblätter n
  it: foglia di pandan/foglie di pandan f
culantro:
  contains: []
  en: culantro | sawtooth coriander, recao
  es: cilantro cimarrón m | recao, culantro
  es-PE: sacha culantro m
  pt: chicória-do-pará f | coentrão
  pt-PT: coentro-bravo m
  fr: coriandre longue f
  de: langer Koriander m | Culantro
  it: coriandolo messicano m
epazote:
  contains: []
  sold: [MX, US]
  en: epazote | dried epazote
  es: epazote m
  es-PE: paico m
  es-CL: paico m
  es-AR: paico m
  pt: erva-de-santa-maria f | mastruz
  pt-PT: epazote m
  fr: épazote m
  de: Epazote n
  it: epazote m
huacatay:
  contains: []
  sold: [PE]
  en: huacatay | Peruvian black mint
  es: huacatay m
  pt: huacatay m
  fr: huacatay m
  de: Huacatay n
  it: huacatay m
guascas:
  contains: []
  sold: [CO]
  en: guascas p | dried guascas
  es: guascas fp | guasca
  pt: guascas fp | picão-branco
  fr: guascas fp
  de: Guascas p | Franzosenkraut
  it: guascas fp | galinsoga
