# The words that stand around food names, per language: those that leave a food what it is, food
# names that usually mean something else, household things, and the labels of each diet.

en:
  neutral: >-
    a, an, the, some, any, my, our, few, several, couple, lot, lots, plenty, bit, little, half,
    halves, quarter, third, one, two, three, four, five, six, seven, eight, nine, ten, eleven,
    twelve, dozen, about, approx, around, more, g, gr, gram, gramme, kg, kilo, kilogram, mg, ml, cl,
    dl, l, litre, liter, millilitre, milliliter, oz, ounce, lb, lbs, pound, fl, pint, quart, gallon,
    cup, mug, glass, tbsp, tbs, tablespoon, tsp, teaspoon, spoon, spoonful, pinch, dash, splash,
    drizzle, drop, handful, knob, dollop, scoop, heaped, heaping, level, x, pc, pcs, can, tin, jar,
    bag, bunch, clove, head, slice, piece, leaf, leaves, sprig, stalk, fillet, filet, floret, cube,
    pack, packet, package, pkg, box, bottle, carton, tub, pot, punnet, sachet, tube, tray, block,
    bar, stick, sheet, loaf, loaves, bulb, rasher, strip, chunk, wedge, ring, round, ball, portion,
    serving, spear, stem, fresh, freshly, frozen, organic, ripe, overripe, unripe, raw, cooked,
    precooked, uncooked, leftover, dried, dry, canned, tinned, jarred, bottled, ground, whole,
    boneless, skinless, seedless, lean, light, lite, unsalted, salted, unsweetened, plain, extra,
    virgin, homemade, natural, pure, regular, ordinary, normal, good, quality, old, stale, day,
    soft, firm, hard, softened, melted, cold, chilled, warm, hot, boiled, steamed, roasted, toasted,
    grilled, baked, thawed, defrosted, drained, rinsed, washed, unwaxed, unpeeled, free, range,
    farm, local, mild, mature, aged, skimmed, skim, semi, low, reduced, full, open, opened, spare,
    remaining, mixed, assorted, chopped, sliced, grated, peeled, diced, cubed, minced, crushed,
    shredded, mashed, torn, halved, quartered, trimmed, pitted, stoned, deseeded, seeded, cored,
    shelled, deveined, crumbled, shaved, beaten, sifted, squeezed, cut, finely, roughly, thinly,
    thickly, coarsely, small, medium, large, big, huge, jumbo, giant, mini, baby, tiny, thin, thick,
    fine, coarse, long, short, size, sized, young, red, green, yellow, white, black, brown, purple,
    pink, golden, dark, skin-on, bone-in, sustainable, wild, premium, homegrown, creamy, crunchy,
    smooth, iodised, refined, unrefined, pasteurised, sweetened, flaked, wilted, wilting, limp,
    floppy, bendy, tired, sad, wrinkly, wrinkled, shrivelled, shriveled, bruised, spotty, browning,
    squishy, mushy, soggy, manky, over, very, too, slightly, from, yesterday's, last, night, left,
    rest, end, bottom, dregs, heel, scraps
  homonyms: >-
    mash, toast, roll, rolls, wrap, wraps, mince, chop, chops, batter, crumble, skate, game, dough,
    pastry, heart, hearts, leg, legs, breast, crackling, ice, caramel, juice, seeds, savory, relish,
    joint, rib, ribs, wings, shell, shells, custard, meringue, sponge, dumpling, dumplings, biscuit,
    biscuits, cookie, cookies, crisps, sweets, fries, chips, pancake, pancakes, bun, buns, loaf,
    crust, tail, skin, fillet, fillets, patty, patties, syrup, cake, cakes, curd, curds, white
    sauce, bechamel, bechamel sauce, starter, wrapper, wrappers, wing, nugget, nuggets, dripping,
    drippings, greens, fondant, tortilla, tortillas, crusts, pizza tin, pizza pan, pizza stone,
    snail, sheets, egg sized
  inedible: >-
    baby oil, baby milk, body butter, soap, bleach, detergent, shampoo, conditioner, toothpaste,
    toothbrush, deodorant, lotion, perfume, razor, battery, batteries, paper, foil, towel, tissue,
    napkin, nappy, diaper, broom, mop, bucket, polish, paint, glue, tape, nail, screw, bolt, hammer,
    cable, wire, brick, cement, candle, litter, kitten, puppy, cat, dog, horse, mouse, hamster,
    parrot, money, phone, sock, shoe, boot, shirt, plate, fork, knife, bowl, pen, pencil, book,
    beach, beard, lamp, silk, petrol, poison
  vegan: >-
    vegan, plant-based, suitable for vegans, dairy-free, non-dairy, nondairy
  vegetarian: >-
    vegetarian, veggie, meat-free, meatless, rennet-free, suitable for vegetarians
  glutenFree: >-
    gluten-free, glutenfree, gf, without gluten, no gluten, free from gluten
  lactoseFree: >-
    lactose-free, lactosefree, lactofree, without lactose, no lactose, free from lactose
  uncooked: raw, uncooked, dry, dried, soaked
  negations: no, non, not, without, free

es:
  neutral: >-
    un, uno, una, unos, unas, el, la, los, las, mi, algo, algún, alguno, alguna, poco, poca,
    poquito, mucho, mucha, varios, varias, par, medio, media, mitad, cuarto, tercio, dos, tres,
    cuatro, cinco, seis, siete, ocho, nueve, diez, doce, docena, aprox, aproximadamente, más, muy,
    bien, g, gr, grs, gramo, kg, kilo, kilogramo, ml, cl, dl, l, lt, litro, mililitro, libra, onza,
    taza, tacita, vaso, vasito, cucharada, cucharadita, cucharón, cda, cdta, cdita, sopera, colmada,
    rasa, pizca, pellizco, chorro, chorrito, gota, puñado, unidad, ud, uds, lata, bote, tarro,
    frasco, bolsa, manojo, atado, ramo, ramillete, diente, cabeza, rodaja, rebanada, loncha, lonja,
    feta, tajada, trozo, trocito, pedazo, pieza, hoja, rama, ramita, tallo, penca, filete, florete,
    arbolito, cubo, cubito, dado, taquito, tira, gajo, aro, lámina, paquete, caja, botella, brik,
    cartón, tarrina, bandeja, sobre, pastilla, tableta, barra, malla, porción, ración, resto, sobra,
    fresco, fresca, congelado, congelada, ultracongelado, ultracongelada, descongelado,
    descongelada, ecológico, ecológica, orgánico, orgánica, eco, bio, maduro, madura, crudo, cruda,
    cocido, cocida, cocinado, cocinada, precocido, precocida, hervido, hervida, asado, asada,
    tostado, sobrante, seco, seca, deshidratado, deshidratada, enlatado, enlatada, envasado,
    envasada, conserva, molido, molida, entero, entera, deshuesado, deshuesada, magro, magra,
    ligero, ligera, light, natural, extra, virgen, casero, casera, puro, pura, normal, común, bueno,
    buena, viejo, vieja, duro, dura, blando, blanda, tierno, tierna, firme, suave, frío, fría,
    caliente, tibio, tibia, templado, templada, derretido, derretida, fundido, fundida, escurrido,
    escurrida, lavado, lavada, limpio, limpia, desnatado, desnatada, semidesnatado, semidesnatada,
    descremado, descremada, campero, campera, variado, variada, abierto, abierta, recién, picado,
    picada, troceado, troceada, cortado, cortada, laminado, laminada, rebanado, fileteado,
    fileteada, loncheado, loncheada, rallado, rallada, pelado, pelada, machacado, machacada,
    triturado, triturada, desmenuzado, desmenuzada, deshebrado, deshebrada, desmigado, desmigada,
    batido, batida, exprimido, exprimida, tamizado, tamizada, juliana, finamente, pequeño, pequeña,
    chico, chica, mediano, mediana, grande, gordo, gorda, mini, baby, fino, fina, grueso, gruesa,
    largo, larga, corto, corta, rojo, roja, verde, amarillo, amarilla, blanco, blanca, negro, negra,
    morado, morada, rosado, rosada, oscuro, oscura, marino, marina, refinado, refinada, yodada,
    pasteurizado, pasteurizada, azucarado, ibérico, ibérica, artesano, selecto, desgranado,
    remojado, salvaje, temporada, tipo, mustio, mustia, marchito, marchita, lacio, lacia, pocho,
    pocha, pasado, pasada, arrugado, arrugada, magullado, magullada, blandito, blandita, demasiado,
    ayer, anoche, día, anterior, que, sobró, sobraron, quedó, queda, último, última, final, fondo,
    culo, culín, restito, empezado, empezada
  homonyms: >-
    dorada, doradas, dorado, dorados, pasta, masa, crema, bonito, mero, tostada, tostadas, caramelo,
    jugo, zumo, hielo, corazón, pecho, lomo, paleta, aguja, falda, semillas, dulces, cocido, raya,
    tapa, tortilla, tortillas, vainilla, galleta, galletas, bizcocho, bollo, bollos, filete,
    filetes, panqueque, panqueques, tortita, tortitas, merengue, cola, morro, pella, disco, discos,
    oblea, obleas, tapas, bocadillo, bocadillos, bechamel, salsa bechamel, salsa blanca, puré,
    espinas, lengua, tinta, galletita, galletitas, helado, oreja, cogollo, masas, papel manteca,
    papel mantequilla, hueso, huesos, clara, claras, caracol, agujas, espirales, fetas, hojas,
    láminas
  inedible: >-
    aceite de bebé, aceite baby, jabón, lejía, lavandina, cloro, detergente, suavizante, champú,
    dentífrico, desodorante, colonia, perfume, cepillo, esponja, escoba, fregona, trapo, toalla,
    pañal, papel, servilleta, pila, bombilla, vela, pintura, pegamento, cola blanca, tornillo,
    tuerca, martillo, cable, cemento, madera, arena, gato, gata, perro, perra, loro, caballo, ratón,
    pelo, polvo, plato, tenedor, cuchillo, mesa, silla, cama, casa, hueco, techo, gasolina, veneno,
    pasta de dientes, pasta dental, crema dental
  vegan: >-
    vegano, vegana, veganos, veganas, apto para veganos, apta para veganos, aptos para veganos,
    aptas para veganos, de origen vegetal, plant-based, sin lácteos
  vegetarian: >-
    vegetariano, vegetariana, vegetarianos, vegetarianas, veggie, sin carne, apto para vegetarianos,
    apta para vegetarianos, aptos para vegetarianos, aptas para vegetarianos
  glutenFree: >-
    sin gluten, sin tacc, libre de gluten, libres de gluten, para celíacos, apto para celíacos, apta
    para celíacos, aptos para celíacos, aptas para celíacos, gluten free
  lactoseFree: >-
    sin lactosa, deslactosado, deslactosada, deslactosados, deslactosadas, libre de lactosa, libres
    de lactosa, cero lactosa
  uncooked: crudo, cruda, seco, seca, remojado, remojada
  negations: no, sin

pt:
  neutral: >-
    um, uma, uns, umas, o, a, os, as, meu, minha, algum, alguma, alguns, pouco, pouca, pouquinho,
    muito, muita, vários, várias, par, meio, meia, metade, quarto, terço, dois, duas, três, quatro,
    cinco, seis, sete, oito, nove, dez, doze, dúzia, cerca, aproximadamente, mais, bem, g, gr,
    grama, kg, quilo, kilo, quilograma, ml, cl, dl, l, lt, litro, mililitro, xícara, xíc, chávena,
    copo, caneca, colher, colherada, colherzinha, col, sopa, chá, sobremesa, concha, cheio, cheia,
    raso, rasa, pitada, fio, gota, punhado, unidade, un, und, lata, latinha, pote, vidro, frasco,
    saco, saquinho, maço, ramo, raminho, dente, cabeça, pé, fatia, rodela, pedaço, pedacinho, peça,
    posta, folha, talo, galho, filé, filete, florete, buquê, cubo, cubinho, tira, tirinha, gomo,
    lasca, pacote, caixa, caixinha, garrafa, embalagem, bandeja, sachê, saqueta, envelope, tablete,
    barra, porção, resto, sobra, fresco, fresca, congelado, congelada, ultracongelado,
    ultracongelada, descongelado, descongelada, orgânico, orgânica, biológico, biológica, bio,
    maduro, madura, cru, crua, cozido, cozida, pré, assado, assada, grelhado, grelhada, torrado,
    tostado, tostada, seco, seca, desidratado, desidratada, enlatado, enlatada, conserva, moído,
    moída, inteiro, inteira, desossado, desossada, magro, magra, leve, light, natural, extra,
    virgem, extravirgem, caseiro, caseira, puro, pura, normal, comum, bom, boa, velho, velha,
    amanhecido, amanhecida, duro, dura, mole, macio, macia, firme, frio, fria, gelada, quente,
    morno, morna, derretido, derretida, amolecido, amolecida, escorrido, escorrida, lavado, lavada,
    limpo, limpa, desnatado, desnatada, semidesnatado, semidesnatada, caipira, variado, variada,
    aberto, aberta, picado, picada, picadinho, picadinha, cortado, cortada, fatiado, fatiada,
    laminado, laminada, ralado, ralada, descascado, descascada, amassado, amassada, esmagado,
    esmagada, triturado, triturada, desfiado, desfiada, esfarelado, esfarelada, batido, batida,
    espremido, espremida, peneirado, peneirada, descaroçado, descaroçada, finamente, grosseiramente,
    pequeno, pequena, médio, média, grande, graúdo, graúda, miúdo, miúda, mini, baby, fino, fina,
    grosso, grossa, comprido, comprida, curto, curta, vermelho, vermelha, verde, amarelo, amarela,
    branco, branca, preto, preta, roxo, roxa, escuro, escura, claro, refinado, refinada, iodado,
    pasteurizado, açucarado, tradicional, artesanal, nacional, demolhado, debulhado, higienizado,
    selvagem, bebé, tipo, murcho, murcha, murchinho, murchinha, passado, passada, enrugado,
    enrugada, machucado, machucada, tocado, tocada, dormido, demais, demasiado, ontem, dia,
    anterior, que, sobrou, sobraram, restinho, fim, final, finzinho, fundo, último, última
  homonyms: >-
    massa, dourada, douradas, dourado, dourados, creme, pasta, torrada, torradas, caramelo, suco,
    sumo, gelo, coração, peito, coxa, lombo, pá, agulha, sementes, doces, clara, claras, gelado,
    cozido, cravo, tortilha, biscoito, biscoitos, bolo, filé, filés, panqueca, panquecas, goma,
    merengue, disco, discos, bechamel, molho branco, molho bechamel, purê, puré, espinhas, asa,
    asas, tinta, língua, orelha, papel-manteiga, osso, ossos, gelados, gelada, geladas, frios,
    caracol, espirais, folha, folhas, purês, purés
  inedible: >-
    óleo de bebê, óleo baby, sabão, sabonete, detergente, amaciante, alvejante, lixívia,
    desinfetante, xampu, champô, condicionador, desodorante, perfume, esmalte, escova, esponja,
    vassoura, rodo, pano, toalha, fralda, papel, guardanapo, pilha, lâmpada, vela, prego, martelo,
    cabo, cimento, madeira, areia, gato, gata, cachorro, cão, cavalo, rato, prato, garfo, faca,
    panela, mesa, cama, casa, olho, gasolina, veneno, pasta de dente, pasta de dentes, creme dental
  vegan: >-
    vegano, vegana, veganos, veganas, vegan, vegans, de origem vegetal, plant-based, sem laticínios,
    sem lacticínios
  vegetarian: >-
    vegetariano, vegetariana, vegetarianos, vegetarianas, veggie, sem carne
  glutenFree: >-
    sem glúten, zero glúten, livre de glúten, livres de glúten, isento de glúten, isenta de glúten,
    isentos de glúten, isentas de glúten, não contém glúten, gluten free
  lactoseFree: >-
    sem lactose, zero lactose, deslactosado, deslactosada, deslactosados, deslactosadas, livre de
    lactose, livres de lactose, isento de lactose, isenta de lactose, isentos de lactose, isentas de
    lactose, lacfree
  uncooked: cru, crua, seco, seca, demolhado, demolhada
  negations: não, sem

fr:
  neutral: >-
    un, une, le, la, les, l, du, des, mon, ma, mes, quelque, plusieurs, peu, beaucoup, demi, demie,
    moitié, quart, tiers, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, douze, douzaine,
    environ, très, bien, g, gr, gramme, kg, kilo, kilogramme, ml, cl, dl, litre, millilitre,
    centilitre, livre, once, tasse, verre, bol, cuillère, cuiller, cuillerée, soupe, c, cs, cc, càs,
    càc, cuil, louche, rase, bombée, pincée, trait, goutte, poignée, unité, boîte, conserve, bocal,
    bocaux, pot, sachet, sac, botte, bouquet, gousse, tête, tranche, morceau, morceaux, pièce,
    feuille, brin, branche, tige, filet, pavé, fleurette, cube, dé, lamelle, lanière, rondelle,
    quartier, bâtonnet, copeaux, paquet, bouteille, brique, barquette, tube, tablette, plaquette,
    boule, bloc, portion, part, reste, restant, restante, bout, frais, fraîche, fraîchement,
    surgelé, surgelée, congelé, congelée, décongelé, décongelée, bio, biologique, mûr, cru, crue,
    cuit, cuite, précuit, précuite, bouilli, bouillie, grillé, grillée, rôtie, torréfié, torréfiée,
    sec, sèche, séché, séchée, déshydraté, déshydratée, moulu, moulue, entier, entière, désossé,
    désossée, maigre, léger, légère, allégé, allégée, doux, douce, nature, naturel, naturelle,
    extra, vierge, maison, pur, pure, ordinaire, bon, bonne, beau, belle, vieux, vieille, rassis,
    dur, dure, mou, molle, tendre, ferme, froid, froide, chaud, chaude, tiède, fondu, ramolli,
    ramollie, égoutté, égouttée, rincé, rincée, lavé, lavée, nettoyé, nettoyée, écrémé, écrémée,
    fermier, fermière, entamé, entamée, varié, variée, jeune, haché, hachée, émincé, émincée,
    ciselé, ciselée, coupé, coupée, tranché, tranchée, râpé, râpée, pelé, pelée, épluché, épluchée,
    écrasé, écrasée, concassé, concassée, pilé, pilée, émietté, émiettée, effiloché, effilochée,
    effilé, effilée, dénoyauté, dénoyautée, épépiné, épépinée, décortiqué, décortiquée, équeuté,
    équeutée, battu, battue, pressé, pressée, tamisé, tamisée, finement, grossièrement, petit,
    petite, moyen, moyenne, grand, grande, gros, grosse, mini, fin, fine, épais, épaisse, long,
    longue, court, courte, rouge, vert, verte, jaune, blanc, blanche, noir, noire, brun, brune,
    violet, violette, rose, marin, iodé, raffiné, pasteurisé, artisanal, sauvage, supérieur, émondé,
    mondé, écossé, dessalé, type, flétri, flétrie, fané, fanée, défraîchi, défraîchie, fatigué,
    fatiguée, ramollo, ridé, ridée, fripé, fripée, ratatiné, ratatinée, abîmé, abîmée, noirci,
    noircie, mûre, trop, hier, veille, soir, fond, dernier, dernière, ouvert, ouverte, canne,
    cannage
  homonyms: >-
    moule, moules, pâte, lieu, bar, crème, glace, jus, caramel, blanc, blancs, cœur, côte, côtes,
    noix, noisette, mûre, mûres, sole, farce, rôti, graines, fond, café, sucre, sale, biscuit,
    biscuits, galette, galettes, filet, filets, pavé, pavés, meringue, tortilla, mou, disque,
    disques, bâtonnet, bâtonnets, doré, dorés, couteau, boulette, boulettes, béchamel, sauce
    béchamel, purée, coulis, marron, arêtes, aile, ailes, joue, langue, rôtis, boudin, boudins, os,
    travers, plie, plies, cul de poule, chips, coque, coques, feuille, feuilles
  inedible: >-
    huile bébé, huile de bébé, savon, lessive, javel, détergent, adoucissant, shampoing, shampooing,
    dentifrice, déodorant, parfum, vernis, rasoir, brosse, éponge, balai, serpillière, torchon,
    serviette, mouchoir, couche, papier, pile, ampoule, bougie, peinture, colle, vis, clou, marteau,
    câble, ciment, bois, litière, chat, chien, chiot, souris, poubelle, assiette, fourchette, gomme,
    pompe, bain, laine, essence, poison, boulon
  vegan: >-
    vegan, végane, véganes, vegans, végétalien, végétalienne, végétaliens, végétaliennes, sans
    produits laitiers, sans produit laitier
  vegetarian: >-
    végétarien, végétarienne, végétariens, végétariennes, végé, végés, veggie, sans viande, sans
    présure
  glutenFree: >-
    sans gluten, gluten free, exempt de gluten, exempte de gluten, exempts de gluten, exemptes de
    gluten
  lactoseFree: >-
    sans lactose, délactosé, délactosée, délactosés, délactosées, zéro lactose
  uncooked: cru, crue, sec, sèche, trempé
  negations: non, pas, sans

de:
  neutral: >-
    ein, eine, einen, einem, einer, eins, der, die, das, mein, etwas, einige, paar, wenig, viel,
    bisschen, halb, hälfte, viertel, drittel, anderthalb, zwei, drei, vier, fünf, sechs, sieben,
    acht, neun, zehn, zwölf, dutzend, ca, circa, etwa, ungefähr, noch, sehr, g, gr, gramm, kg, kilo,
    kilogramm, dag, dkg, deka, ml, cl, dl, l, liter, milliliter, pfund, tasse, becher, glas, gläser,
    el, tl, esslöffel, teelöffel, löffel, gehäuft, gestrichen, prise, msp, messerspitze, schuss,
    spritzer, tropfen, handvoll, stk, st, pck, pkg, dose, dosen, konserve, tüte, beutel, sack,
    sackerl, netz, bund, zehe, zehen, kopf, köpfe, scheibe, scheiben, stück, stücke, stückchen,
    blatt, blätter, blättchen, zweig, zweige, stange, stangen, stängel, stiel, stiele, staude,
    knolle, knollen, filet, filets, röschen, würfel, streifen, ringe, spalten, stifte, hälften,
    raspel, packung, päckchen, paket, schachtel, flasche, tube, tafel, riegel, block, kugel, laib,
    schälchen, portion, rest, reste, frisch, tk, tiefkühl, tiefgekühlt, tiefgefroren, gefroren,
    eingefroren, aufgetaut, bio, öko, freiland, reif, überreif, unreif, roh, gekocht, vorgekocht,
    gegart, vorgegart, gedünstet, gebraten, gegrillt, geröstet, übrig, restlich, getrocknet,
    trocken, gemahlen, ganz, entbeint, ausgelöst, kernlos, mager, leicht, light, fettarm,
    ungesalzen, gesalzen, ungesüßt, natur, naturbelassen, extra, nativ, kaltgepresst, hausgemacht,
    selbstgemacht, rein, normal, einfach, gut, alt, altbacken, weich, fest, hart, zart, mild, kalt,
    warm, lauwarm, heiß, zimmerwarm, geschmolzen, zerlassen, abgetropft, gewaschen, geputzt,
    küchenfertig, unbehandelt, ungeschält, angebrochen, offen, gemischt, bunt, regional, jung,
    gehackt, geschnitten, gewürfelt, gerieben, geraspelt, gehobelt, geschält, zerdrückt, gepresst,
    zerkleinert, zerbröselt, gezupft, gerebelt, halbiert, geviertelt, entkernt, entsteint,
    verquirlt, gesiebt, stückig, klein, mittel, mittelgroß, groß, riesig, mini, baby, dünn, dick,
    fein, grob, lang, kurz, rot, grün, gelb, weiß, schwarz, braun, lila, violett, rosa, hell,
    dunkel, sonnengetrocknet, sonnengereift, naturtrüb, pasteurisiert, haltbar, jodiert, raffiniert,
    blanchiert, eingeweicht, konzentriert, Größe, Type, gestückelt, frei, welk, verwelkt, angewelkt,
    schlapp, labbrig, schrumpelig, runzlig, verschrumpelt, angeschlagen, matschig, älter, zu, von,
    vom, aus, gestern, gestrig, Vortag, Abend, letzt, geblieben, übriggeblieben, Restchen, Resten,
    geöffnet
  homonyms: >-
    brat, braten, hack, teig, wild, saft, eis, creme, herz, brust, keule, schale, karamell, toast,
    kerne, samen, pasta, masse, paste, kugeln, fond, keks, kekse, plätzchen, kuchen, knödel, klöße,
    laibchen, filet, filets, tortilla, suppe, suppen, püree, kloß, teigblatt, teigblätter, béchamel,
    béchamelsauce, kraut, knochen, butterweich, oberseite, biskuit, blätter, nieren, fruchtfleisch,
    töpfen
  inedible: >-
    Babyöl, Babycreme, Seife, Spülmittel, Waschmittel, Weichspüler, Reiniger, Bleiche, Shampoo,
    Duschgel, Zahnpasta, Deo, Parfüm, Nagellack, Bürste, Schwamm, Besen, Lappen, Handtuch, Windel,
    Papier, Klopapier, Folie, Batterie, Kerze, Farbe, Leim, Kleber, Nagel, Schraube, Hammer, Kabel,
    Gabel, Messer, Teller, Eimer, Tisch, Holz, Sand, Katze, Hund, Maus, Laus, Hose, Socke, Buch,
    Mutter, Futter, Benzin, Gift
  vegan: >-
    vegan, vegane, veganer, veganes, veganen, veganem, pflanzlich, pflanzliche, pflanzlicher,
    pflanzliches, pflanzlichen, pflanzlichem, rein pflanzlich, rein pflanzliche, rein pflanzlicher,
    rein pflanzliches, rein pflanzlichen, rein pflanzlichem, milchfrei, milchfreie, milchfreier,
    milchfreies, milchfreien, milchfreiem, ohne Milchprodukte
  vegetarian: >-
    vegetarisch, vegetarische, vegetarischer, vegetarisches, vegetarischen, vegetarischem, veggie,
    vegi, fleischlos, fleischlose, fleischloser, fleischloses, fleischlosen, fleischlosem,
    fleischfrei, fleischfreie, fleischfreier, fleischfreies, fleischfreien, fleischfreiem, ohne
    Fleisch, ohne tierisches Lab
  glutenFree: >-
    glutenfrei, glutenfreie, glutenfreier, glutenfreies, glutenfreien, glutenfreiem, ohne Gluten
  lactoseFree: >-
    laktosefrei, laktosefreie, laktosefreier, laktosefreies, laktosefreien, laktosefreiem,
    lactosefrei, lactosefreie, lactosefreier, lactosefreies, lactosefreien, lactosefreiem, ohne
    Laktose, ohne Lactose, MinusL
  uncooked: roh, ungekocht, trocken, getrocknet, eingeweicht
  negations: nicht, kein, keine, ohne, frei

it:
  neutral: >-
    un, uno, una, il, lo, la, i, gli, le, l, del, dello, della, dei, degli, delle, mio, mia,
    qualche, alcuni, alcune, po, poco, poca, molto, molta, paio, mezzo, mezza, metà, quarto, terzo,
    due, tre, quattro, cinque, sei, sette, otto, nove, dieci, dodici, dozzina, circa, ben, qb, g,
    gr, grammo, kg, chilo, chilogrammo, hg, etto, ml, cl, dl, lt, litro, millilitro, tazza, tazzina,
    bicchiere, bicchierino, cucchiaio, cucchiai, cucchiaino, cucchiaiata, mestolo, colmo, raso,
    pizzico, presa, filo, goccio, goccia, manciata, pugno, pz, lattina, latta, scatola, scatoletta,
    barattolo, vasetto, busta, bustina, sacchetto, mazzo, mazzetto, ciuffo, spicchio, spicchi,
    testa, cespo, fetta, fettina, pezzo, pezzetto, trancio, foglia, fogliolina, foglio, rametto,
    gambo, costa, filetto, cimetta, cubetto, dadino, striscia, listarella, rondella, scaglia,
    confezione, pacco, pacchetto, bottiglia, brick, vaschetta, tubetto, tavoletta, panetto,
    porzione, avanzo, resto, fresco, fresca, freschi, fresche, surgelato, surgelata, congelato,
    congelata, scongelato, scongelata, biologico, biologica, bio, maturo, matura, crudo, cruda,
    cotto, cotta, precotto, precotta, lesso, lessa, lessato, lessata, bollito, bollita, grigliato,
    grigliata, tostato, tostata, avanzato, avanzata, secco, secca, secchi, secche, essiccato,
    essiccata, disidratato, disidratata, macinato, macinata, intero, intera, disossato, disossata,
    magro, magra, leggero, leggera, light, naturale, extra, vergine, extravergine, casalingo,
    casalinga, casereccio, casereccia, puro, pura, normale, comune, buono, buona, vecchio, vecchia,
    raffermo, rafferma, duro, dura, morbido, morbida, tenero, tenera, sodo, soda, freddo, fredda,
    caldo, calda, tiepido, tiepida, fuso, fusa, ammorbidito, ammorbidita, sgocciolato, sgocciolata,
    scolato, scolata, lavato, lavata, pulito, pulita, scremato, scremata, parzialmente, stagionato,
    stagionata, misto, mista, aperto, aperta, tritato, tritata, tagliato, tagliata, affettato,
    affettata, grattugiato, grattugiata, sbucciato, sbucciata, pelato, pelata, schiacciato,
    schiacciata, sminuzzato, sminuzzata, spezzettato, spezzettata, sbriciolato, sbriciolata,
    sfilacciato, sfilacciata, denocciolato, denocciolata, snocciolato, snocciolata, sgusciato,
    sgusciata, sbattuto, sbattuta, spremuto, spremuta, setacciato, setacciata, finemente,
    grossolanamente, piccolo, piccola, medio, media, grande, grosso, grossa, mini, baby, fine, fino,
    sottile, spesso, spessa, lungo, lunga, corto, corta, rosso, rossa, verde, giallo, gialla,
    bianco, bianca, bianchi, bianche, nero, nera, viola, rosa, scuro, scura, chiaro, chiara, marino,
    iodato, raffinato, pastorizzato, nostrano, scelto, artigianale, sgranato, ammollato, novello,
    tipo, dop, igp, spellato, appassito, appassita, avvizzito, avvizzita, moscio, moscia, mosce,
    floscio, floscia, molle, ammaccato, ammaccata, annerito, annerita, raggrinzito, stramaturo,
    troppo, ieri, sera, giorno, prima, rimasto, rimasta, rimasuglio, ultimo, ultima, fondo
  homonyms: >-
    schiacciata, pasta, impasto, crema, polpa, coppa, rombo, succo, ghiaccio, caramello, cuore,
    petto, coscia, noce, semi, dolci, grana, fondo, cotto, crudo, macinato, arrosto, sfoglia, pesca,
    razza, dado, biscotto, biscotti, filetto, filetti, fettine, tortilla, spalla, disco, dischi,
    base, basi, besciamella, fettina, sugo, erbe, lische, lingua, purè, purea, gelato, tagliata,
    tagliate, osso, ossa, girandole, pasta frolla, frolla, crepe, affettati, crespella, crespelle,
    foglio, fogli
  inedible: >-
    olio baby, olio da bagno, sapone, detersivo, candeggina, ammorbidente, sgrassatore, shampoo,
    bagnoschiuma, dentifricio, deodorante, profumo, smalto, rasoio, spazzola, spugna, scopa,
    straccio, asciugamano, pannolino, carta, tovagliolo, pila, lampadina, candela, vernice, colla,
    vite, chiodo, martello, cavo, cemento, legno, sabbia, gatto, cane, topo, criceto, piatto,
    forchetta, coltello, tavolo, letto, palla, panno, sole, vela, benzina, veleno
  vegan: >-
    vegano, vegana, vegani, vegane, vegan, veg, plant-based, di origine vegetale, senza latticini
  vegetarian: >-
    vegetariano, vegetariana, vegetariani, vegetariane, veggie, senza carne, senza caglio animale
  glutenFree: >-
    senza glutine, gluten free, privo di glutine, priva di glutine, privi di glutine, prive di
    glutine, per celiaci
  lactoseFree: >-
    senza lattosio, delattosato, delattosata, delattosati, delattosate, privo di lattosio, priva di
    lattosio, privi di lattosio, prive di lattosio, zero lattosio
  uncooked: crudo, secco, essiccato, ammollato
  negations: non, senza
