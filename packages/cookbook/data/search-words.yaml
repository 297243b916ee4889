# Words in a dish search, per language: `filler` is what people add to a name without changing
# the dish, and `joiners` link a dish to its foods.

en:
  filler: >-
    people, servings, for,
    recipe, recipes, easy, easiest, homemade, home, classic, traditional, best, authentic, how, to,
    make, cook, prepare, grandma's, grandmas, grandma, granny's, nan's, mum's, mom's, quick, fast,
    simple, basic, perfect, ultimate, proper, real, original, delicious, tasty, yummy, good, great,
    favourite, favorite, famous, style, healthy, cheap, weeknight, family, ever, super, very,
    old-fashioned, a, an, the, my, some, i, want, do, for, please, idea, ideas, dish
  joiners: >-
    with, and, in, on, of, plus, n

es:
  filler: >-
    personas, para,
    receta, recetas, fácil, fáciles, casero, casera, caseros, caseras, clásico, clásica,
    clásicos, clásicas, tradicional, tradicionales, mejor, mejores, auténtico, auténtica,
    auténticos, auténticas, cómo, hacer, hace, se, preparar, cocinar, abuela, mamá, rápido,
    rápida, rápidos, rápidas, sencillo, sencilla, sencillos, sencillas, simple, simples,
    básico, básica, básicos, básicas, perfecto, perfecta, perfectos, perfectas, original,
    verdadero, verdadera, verdaderos, verdaderas, típico, típica, típicos, típicas,
    delicioso, deliciosa, deliciosos, deliciosas, rico, rica, ricos, ricas, sabroso,
    sabrosa, sabrosos, sabrosas, bueno, buena, buenos, buenas, favorito, favorita,
    favoritos, favoritas, famoso, famosa, famosos, famosas, estilo, saludable, sano, sana,
    sanos, sanas, económico, económica, económicos, económicas, exprés, súper, muy, un, una,
    el, la, los, las, mi, quiero, para, paso, plato, idea, ideas
  joiners: >-
    con, y, e, de, del, al, a, en

pt:
  filler: >-
    pessoas, para,
    receita, receitas, fácil, fáceis, caseiro, caseira, caseiros, caseiras, clássico,
    clássica, clássicos, clássicas, tradicional, tradicionais, melhor, melhores, autêntico,
    autêntica, autênticos, autênticas, como, fazer, faz, se, preparar, cozinhar, vovó, vó, avó,
    mãe, rápido, rápida, rápidos, rápidas, simples, prático, prática, práticos, práticas,
    básico, básica, básicos, básicas, perfeito, perfeita, perfeitos, perfeitas, original,
    verdadeiro, verdadeira, verdadeiros, verdadeiras, típico, típica, típicos, típicas,
    delicioso, deliciosa, deliciosos, deliciosas, gostoso, gostosa, gostosos, gostosas,
    saboroso, saborosa, saborosos, saborosas, bom, boa, favorito, favorita, favoritos,
    favoritas, famoso, famosa, famosos, famosas, estilo, moda, saudável, barato, barata,
    baratos, baratas, super, muito, um, uma, o, a, os, as, meu, minha, quero, para, passo, prato,
    ideia, ideias
  joiners: >-
    com, e, de, do, da, dos, das, ao, aos, à, às, em, no, na, nos, nas

fr:
  filler: >-
    personnes, pour,
    recette, recettes, facile, faciles, maison, classique, classiques, traditionnel, traditionnelle,
    traditionnels, traditionnelles, meilleur, meilleure, meilleurs, meilleures, authentique,
    authentiques, comment, faire, fait, faite, préparer, cuisiner, grand-mère, mamie, maman, rapide,
    rapides, simple, simples, express, inratable, inratables, parfait, parfaite, original,
    originale, vrai, vraie, véritable, typique, délicieux, délicieuse, savoureux, savoureuse, bon,
    bonne, gourmand, gourmande, préféré, préférée, fameux, fameuse, façon, sain, saine, économique,
    super, très, un, une, le, la, les, l, mon, ma, mes, je, veux, pour, plat, idée, idées
  joiners: >-
    avec, et, de, du, des, d, au, aux, à, en, sur

de:
  filler: >-
    Personen, Portionen, für,
    Rezept, Rezepte, Grundrezept, Originalrezept, einfach, einfache, einfacher, einfaches,
    einfachen, einfachem, hausgemacht, hausgemachte, hausgemachter, hausgemachtes, hausgemachten,
    hausgemachtem, selbstgemacht, selbstgemachte, selbstgemachter, selbstgemachtes, selbstgemachten,
    selbstgemachtem, selbst, selber, klassisch, klassische, klassischer, klassisches, klassischen,
    klassischem, traditionell, traditionelle, traditioneller, traditionelles, traditionellen,
    traditionellem, beste, bester, bestes, besten, authentisch, authentische, authentischer,
    authentisches, authentischen, authentischem, wie, man, macht, mache, machen, kochen, zubereiten,
    Oma, Omas, Großmutters, Mamas, schnell, schnelle, schneller, schnelles, schnellen, schnellem,
    perfekt, perfekte, perfekter, perfektes, perfekten, perfektem, original, originale, echt, echte,
    echter, echtes, echten, echtem, typisch, typische, typischer, typisches, typischen, typischem,
    lecker, leckere, leckerer, leckeres, leckeren, leckerem, gut, gute, guter, gutes, guten, gutem,
    saftig, saftige, saftiger, saftiges, saftigen, saftigem, gesund, gesunde, gesunder, gesundes,
    gesunden, gesundem, günstig, günstige, günstiger, günstiges, günstigen, günstigem, Art, super,
    sehr, ganz, ein, eine, einen, der, die, das, mein, meine, ich, möchte, für, Gericht, Idee, Ideen
  joiners: >-
    mit, und, in, im, auf, an, aus, vom, von, nach, dazu

it:
  filler: >-
    persone, per,
    ricetta, ricette, facile, facili, casalingo, casalinga, casalinghi, casalinghe, casereccio,
    casereccia, fatto, fatta, fatti, fatte, casa, classico, classica, classici, classiche,
    tradizionale, tradizionali, migliore, migliori, autentico, autentica, autentici, autentiche,
    come, fare, fa, si, preparare, cucinare, nonna, mamma, veloce, veloci, rapido, rapida,
    rapidi, rapide, semplice, semplici, base, perfetto, perfetta, perfetti, perfette,
    originale, originali, vero, vera, veri, vere, tipico, tipica, tipici, tipiche, delizioso,
    deliziosa, deliziosi, deliziose, gustoso, gustosa, gustosi, gustose, sfizioso,
    sfiziosa, sfiziosi, sfiziose, buono, buona, buoni, buone, preferito, preferita,
    preferiti, preferite, famoso, famosa, famosi, famose, stile, sano, sana, sani, sane,
    economico, economica, super, molto, un, uno, una, il, lo, la, i, gli, le, l, mio, mia, voglio,
    per, piatto, idea, idee
  joiners: >-
    con, e, ed, a, ad, al, allo, alla, ai, agli, alle, all, di, d, del, dello, della, dei, degli,
    delle, dell, col, coi, in, su, sul, sulla
