egg:
  contains: [egg]
  covers: [egg-yolk, egg-white]
  pieceG: 55
  en: egg/eggs | hen's eggs, chicken eggs, free-range eggs, whole eggs, brown eggs, white eggs, boiled eggs, hard-boiled eggs, googs, googies
  es: huevo/huevos m | huevos de gallina, huevos camperos, huevos enteros, huevo duro, huevos duros, huevos cocidos, blanquillos, huevos M, huevos XL, huevos de corral
  pt: ovo/ovos m | ovos de galinha, ovo caipira, ovos caipiras, ovos inteiros, ovos brancos, ovos vermelhos, ovos cozidos
  fr: œuf/œufs m | oeuf, oeufs, œufs de poule, œufs entiers, œufs de plein air, œufs durs
  de: Ei/Eier n = Ei n ^Eier | Hühnerei, Hühnereier, Freilandeier, Vollei, gekochte Eier, hartgekochte Eier, Eier Größe M, Eier Größe L, Eier aus Bodenhaltung, Eier aus Freilandhaltung
  it: uovo/uova m | uova di gallina, uova intere, uovo intero, uova sode, uovo sodo
egg-yolk:
  contains: [egg]
  pieceG: 18
  en: egg yolk/egg yolks > yolk/yolks
  es: yema de huevo/yemas de huevo f > yema/yemas f
  pt: gema/gemas f | gema de ovo, gemas de ovo
  fr: jaune d'œuf/jaunes d'œufs m | jaune d'oeuf, jaunes d'oeufs, jaunes d'œuf
  de: Eigelb/Eigelb n > Eigelb/Eigelbe n | Eigelbe, Eidotter
  de-AT: Dotter/Dotter m
  it: tuorlo/tuorli m | tuorlo d'uovo, tuorli d'uovo, rosso d'uovo, rossi d'uovo
egg-white:
  contains: [egg]
  pieceG: 33
  en: egg white/egg whites | liquid egg whites, albumen
  es: clara de huevo/claras de huevo f > clara/claras f | claras pasteurizadas
  pt: clara/claras f | clara de ovo, claras de ovo, claras em neve
  fr: blanc d'œuf/blancs d'œufs m | blanc d'oeuf, blancs d'oeufs, blancs d'œuf, blancs en neige
  de: Eiweiß/Eiweiß n > Eiweiß n | Eiweiße, Eischnee, Hühnereiweiß
  de-AT: Eiklar/Eiklar n
  it: albume/albumi m | albume d'uovo, bianco d'uovo, chiara d'uovo
quail-egg:
  contains: [egg]
  pieceG: 10
  en: quail egg/quail eggs | quail's eggs
  es: huevo de codorniz/huevos de codorniz m
  pt: ovo de codorna/ovos de codorna m
  pt-PT: ovo de codorniz/ovos de codorniz m
  fr: œuf de caille/œufs de caille m
  de: Wachtelei/Wachteleier n ^Wachteleier
  it: uovo di quaglia/uova di quaglia m
duck-egg:
  contains: [egg]
  pieceG: 70
  safety: cook
  en: duck egg/duck eggs
  es: huevo de pato/huevos de pato m | huevo de pata
  pt: ovo de pata/ovos de pata m | ovo de pato
  fr: œuf de cane/œufs de cane m
  de: Entenei/Enteneier n ^Enteneier
  it: uovo d'anatra/uova d'anatra m | uova di anatra
milk:
  contains: [milk]
  soldAs: [lactoseFree]
  twin: { vegan: plant-milk }
  en: milk | whole milk, full-fat milk, full cream milk, semi-skimmed milk, skimmed milk, skim milk, low-fat milk, nonfat milk, cow's milk, UHT milk, long-life milk, dairy milk, 2% milk
  es: leche f | leche entera, leche semidesnatada, leche desnatada, leche descremada, leche semidescremada, leche de vaca, leche UHT, leche de caja
  pt: leite m | leite integral, leite desnatado, leite semidesnatado, leite de vaca, leite meio-gordo, leite magro, leite gordo, leite UHT, leite longa vida
  fr: lait m | lait entier, lait demi-écrémé, lait écrémé, lait de vache, lait UHT, lait de ferme
  de: Milch f | Vollmilch, fettarme Milch, Magermilch, H-Milch, Frischmilch, Kuhmilch, entrahmte Milch, Halbfettmilch, Heumilch, Weidemilch
  it: latte m | latte intero, latte parzialmente scremato, latte scremato, latte vaccino, latte UHT, latte a lunga conservazione, latte di mucca
goat-milk:
  is: milk
  contains: [milk]
  twin: { vegan: plant-milk }
  en: goat's milk | goat milk
  es: leche de cabra f
  pt: leite de cabra m
  fr: lait de chèvre m
  de: Ziegenmilch f
  it: latte di capra m
buttermilk:
  contains: [milk]
  en: buttermilk | cultured buttermilk
  es: suero de mantequilla m | buttermilk, mazada
  es-AR: buttermilk m | suero de manteca
  pt: leitelho m | buttermilk
  fr: lait fermenté m | lait ribot, buttermilk, lben
  fr-CA: babeurre m | lait de beurre
  de: Buttermilch f
  it: latticello m
kefir:
  contains: [milk]
  soldAs: [lactoseFree]
  en: kefir | milk kefir
  es: kéfir m | kéfir de leche
  pt: kefir m | quefir, kefir de leite
  fr: kéfir m | kéfir de lait
  de: Kefir m | Milchkefir
  it: kefir m | kefir di latte
soured-milk:
  contains: [milk]
  en: soured milk | cultured milk, filmjölk
  es: leche fermentada f | kumis
  pt: coalhada f | coalhada fresca
  fr: lait caillé m
  de: Dickmilch f | Setzmilch, Ayran
  de-AT: Sauermilch f
  it: latte fermentato m | latte acido
milk-powder:
  contains: [milk]
  cupG: 120
  en: milk powder | dried milk, skimmed milk powder, whole milk powder
  en-US: powdered milk | dry milk, nonfat dry milk
  es: leche en polvo f | leche desnatada en polvo, leche entera en polvo
  pt: leite em pó m | leite em pó integral, leite em pó desnatado, leite Ninho
  fr: lait en poudre m | poudre de lait, lait écrémé en poudre
  de: Milchpulver n | Magermilchpulver, Vollmilchpulver, Trockenmilch
  it: latte in polvere m | latte scremato in polvere
condensed-milk:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 306
  en: condensed milk
  en-US: sweetened condensed milk
  es: leche condensada f | leche condensada azucarada, lechera
  pt: leite condensado m | leite Moça
  fr: lait concentré sucré m
  fr-CA: lait condensé sucré m | lait condensé
  de: gezuckerte Kondensmilch f | Milchmädchen, süße Kondensmilch
  it: latte condensato m | latte condensato zuccherato
evaporated-milk:
  contains: [milk]
  en: evaporated milk | unsweetened condensed milk
  es: leche evaporada f | leche Ideal
  pt: leite evaporado m
  fr: lait concentré non sucré m | lait concentré
  fr-CA: lait évaporé m
  de: ungezuckerte Kondensmilch f | Dosenmilch, Kondensmilch
  it: latte evaporato m | latte concentrato
dulce-de-leche:
  contains: [milk]
  cupG: 304
  en: dulce de leche | tinned caramel, milk caramel
  es: dulce de leche m | dulce de leche repostero, cajeta
  es-CL: manjar m
  es-CO: arequipe m
  es-PE: manjar blanco m | manjarblanco
  pt: doce de leite m | doce de leite cremoso
  fr: confiture de lait f | dulce de leche
  de: Dulce de Leche f ^Karamell | Milchkaramell
  it: dulce de leche m
cream:
  contains: [milk]
  soldAs: [lactoseFree]
  twin: { vegan: plant-cream }
  en: double cream > cream | whipping cream, pouring cream, full-fat cream
  en-US: heavy cream > cream | heavy whipping cream
  en-AU: thickened cream > cream | pure cream
  es: nata para montar f > nata f | nata líquida, nata de montar, nata, crema, crema fresca
  es-419: crema de leche f > crema f | crema de batir, crema doble
  es-MX: crema para batir f > crema f
  pt: creme de leite fresco m > creme de leite m | nata, creme de leite para bater
  pt-PT: natas para bater fp > natas fp | natas frescas
  fr: crème liquide entière f > crème f | crème liquide, crème fleurette, crème entière, crème fraîche liquide
  fr-CA: crème à fouetter f > crème f
  de: Sahne f ^Sahne | Rahm, Schlagsahne, süße Sahne, H-Sahne, Konditorsahne, Crème double
  de-AT: Schlagobers n > Obers n | Schlagrahm
  de-CH: Vollrahm m > Rahm m
  it: panna fresca f > panna f | panna da montare, panna liquida, panna fresca liquida, crema, crema di latte
cooking-cream:
  contains: [milk]
  soldAs: [lactoseFree]
  twin: { vegan: plant-cream }
  en: single cream > cream | table cream, half-and-half, coffee cream
  en-US: light cream > cream
  en-AU: cooking cream > cream
  es: nata para cocinar f > nata f | nata de cocina, nata ligera, nata de cocinar
  es-419: crema para cocinar f > crema f | crema liviana, crema ligera
  es-MX: media crema f > crema f
  pt: creme de leite m | creme de leite de caixinha, creme de leite em lata, creme de leite leve, creme culinário
  pt-PT: natas para culinária fp > natas fp | natas de cozinha, natas para cozinhar
  fr: crème liquide légère f > crème f | crème légère, crème semi-épaisse, crème allégée
  fr-CA: crème à cuisson f > crème f | crème à cuisiner
  de: Kochsahne f > Sahne f ^Sahne | Cremefine, Kaffeesahne, Kochcreme
  de-AT: Kochobers n > Obers n | Kaffeeobers
  de-CH: Halbrahm m > Rahm m | Saucenrahm, Kaffeerahm
  it: panna da cucina f > panna f | panna per cucinare, panna leggera
sour-cream:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 230
  en: soured cream
  en-US: sour cream
  en-AU: sour cream
  es: nata agria f | suero costeño
  es-419: crema agria f
  es-MX: crema ácida f
  es-CL: crema ácida f
  pt: creme azedo m | sour cream, creme de leite azedo
  pt-PT: natas ácidas fp | natas azedas
  fr: crème aigre f | smetana
  fr-CA: crème sure f
  de: saure Sahne f ^Sauerrahm | Sour Cream
  de-AT: Sauerrahm m
  de-CH: Sauerrahm m | saurer Halbrahm
  it: panna acida f
mexican-crema:
  is: sour-cream
  contains: [milk]
  soldAs: [lactoseFree]
  covers: [cooking-cream]
  cupG: 230
  sold: [MX, US]
  en: Mexican crema > crema
  es: crema mexicana f > crema f
  es-MX: crema f | crema de rancho, crema de mesa, crema entera
  pt: creme de leite mexicano m > creme de leite m
  fr: crème mexicaine f > crème f
  de: mexikanische Crema f > Crema f ^Crema
  it: panna acida messicana f > panna acida f
creme-fraiche:
  is: sour-cream
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 230
  en: crème fraîche | half-fat crème fraîche
  es: crème fraîche f | nata espesa
  es-419: crema fresca f
  pt: crème fraîche m
  fr: crème fraîche f | crème épaisse, crème fraîche épaisse, crème crue, crème d'Isigny
  de: Crème fraîche f | Crème légère
  it: crème fraîche f
clotted-cream:
  contains: [milk]
  sold: [GB, IE]
  en: clotted cream | Cornish cream, Devon cream
  es: clotted cream f | nata cuajada
  pt: clotted cream m
  fr: clotted cream f | crème caillée
  de: Clotted Cream f | Streichrahm
  it: clotted cream f | panna rappresa
whipped-cream:
  contains: [milk]
  en: whipped cream | squirty cream, spray cream, Chantilly cream
  es: nata montada f | nata en spray, chantilly
  es-419: crema batida f | crema chantilly
  pt: chantili m | chantilly
  pt-PT: chantilly m
  fr: chantilly f | crème chantilly, crème fouettée
  de: geschlagene Sahne f | Sprühsahne
  de-AT: geschlagenes Obers n
  de-CH: geschlagener Rahm m
  it: panna montata f | panna spray
yogurt:
  contains: [milk]
  alike: true
  soldAs: [lactoseFree]
  twin: { vegan: plant-yogurt }
  cupG: 245
  en: natural yogurt > yogurt | yoghurt, plain yoghurt, natural yoghurt, low-fat yogurt, whole milk yogurt, live yogurt, dahi
  en-US: plain yogurt > yogurt
  en-AU: natural yoghurt > yoghurt
  es: yogur natural m > yogur m | yogures, yogures naturales, yogurt, yoghurt, yogur desnatado, yogurt natural, yogur descremado, yogur natural azucarado, yogur de oveja, yogur de cabra
  pt: iogurte natural m > iogurte m | iogurte integral, iogurte desnatado, iogurte natural integral, iogurte magro, iogurte natural açucarado
  fr: yaourt nature m > yaourt m | yaourt brassé, yoghourt, yaourt au lait entier, yaourt de brebis, yaourt de chèvre
  fr-CA: yogourt nature m > yogourt m
  de: Naturjoghurt m > Joghurt m | Jogurt, Joghurt natur, Vollmilchjoghurt, Magerjoghurt, fettarmer Joghurt, Schafjoghurt
  de-AT: Naturjoghurt n > Joghurt n
  de-CH: Joghurt nature n > Joghurt n
  it: yogurt bianco m > yogurt m | yogurt naturale, yogurt intero, yogurt magro, yogurt bianco naturale, iogurt
greek-yogurt:
  is: yogurt
  contains: [milk]
  soldAs: [lactoseFree]
  twin: { vegan: plant-yogurt }
  cupG: 260
  en: Greek yogurt > yogurt | Greek-style yogurt, Greek-style yoghurt, strained yogurt, Turkish yogurt
  en-AU: Greek yoghurt > yoghurt
  es: yogur griego m > yogur m | yogurt griego, yogur griego natural, yogures griegos
  pt: iogurte grego m > iogurte m | iogurte grego natural
  fr: yaourt grec m > yaourt m | yaourt à la grecque
  fr-CA: yogourt grec m > yogourt m
  de: griechischer Joghurt m > Joghurt m ^Joghurt | Joghurt griechischer Art, Sahnejoghurt, türkischer Joghurt
  de-AT: griechisches Joghurt n > Joghurt n ^Joghurt
  de-CH: griechisches Joghurt n > Joghurt n ^Joghurt
  it: yogurt greco m > yogurt m | yogurt alla greca, yogurt colato
skyr:
  is: yogurt
  contains: [milk]
  soldAs: [lactoseFree]
  twin: { vegan: plant-yogurt }
  cupG: 250
  en: skyr | Icelandic yogurt
  es: skyr m | yogur islandés
  pt: skyr m | iogurte islandês
  fr: skyr m | yaourt islandais
  de: Skyr m
  it: skyr m | yogurt islandese
fruit-yogurt:
  contains: [milk]
  maybe: [meat]
  soldAs: [lactoseFree]
  cupG: 245
  en: fruit yogurt | strawberry yogurt, flavoured yogurt, fruit yoghurt
  es: yogur de frutas m | yogur de fresa, yogur de sabores, yogur de limón
  pt: iogurte de frutas m | iogurte de morango, iogurte de aromas
  fr: yaourt aux fruits m | yaourt à la fraise, yaourt aromatisé
  fr-CA: yogourt aux fruits m
  de: Fruchtjoghurt m | Erdbeerjoghurt
  de-AT: Fruchtjoghurt n
  de-CH: Fruchtjoghurt n
  it: yogurt alla frutta m | yogurt alla fragola
labneh:
  contains: [milk]
  en: labneh | labne, yogurt cheese
  es: labneh m | queso de yogur
  pt: coalhada seca f | labneh
  pt-PT: labneh m
  fr: labné m | labneh
  de: Labneh m | Labne
  it: labneh m
whey:
  contains: [milk]
  maybe: [rennet]
  en: whey | liquid whey
  es: suero de leche m | lactosuero
  pt: soro de leite m
  fr: petit-lait m | lactosérum
  de: Molke f ^Molke | Süßmolke
  it: siero di latte m
whey-protein:
  contains: [milk]
  maybe: [rennet]
  en: whey protein | protein powder, whey powder
  es: proteína de suero f | proteína en polvo, proteína whey
  pt: whey protein m | whey, proteína em pó
  pt-PT: proteína whey f
  fr: whey f | protéine en poudre, protéine de lactosérum
  de: Proteinpulver n | Molkenprotein, Eiweißpulver, Whey
  it: proteine del siero di latte fp | proteine in polvere, proteine whey
ice-cream:
  contains: [milk]
  maybe: [egg, gluten]
  soldAs: [lactoseFree, vegan]
  cupG: 135
  en: vanilla ice cream > ice cream | gelato
  es: helado de vainilla m > helado m | helado de nata, helado de crema
  pt: sorvete de creme m > sorvete m | sorvete de baunilha
  pt-PT: gelado de baunilha m > gelado m | gelado de nata
  fr: glace à la vanille f > glace f | glace vanille
  fr-CA: crème glacée à la vanille f > crème glacée f
  de: Vanilleeis n | Eiscreme, Speiseeis, Milcheis
  de-CH: Vanilleglace f ^Vanilleglace | Glace
  it: gelato alla vaniglia m > gelato m | gelato alla crema, gelato fiordilatte
custard:
  contains: [milk]
  maybe: [egg, gluten]
  en: custard | ready-made custard, vanilla custard, crème anglaise
  es: natillas fp | crema inglesa
  es-419: crema inglesa f
  pt: creme inglês m | creme de baunilha
  fr: crème anglaise f
  de: Vanillesauce f | Vanillepudding, Vanillesoße
  it: crema inglese f | salsa alla vaniglia
sheep-milk:
  is: milk
  contains: [milk]
  twin: { vegan: plant-milk }
  en: sheep's milk | sheep milk
  es: leche de oveja f
  pt: leite de ovelha m
  fr: lait de brebis m
  de: Schafmilch f | Schafsmilch
  it: latte di pecora m
schmand:
  is: creme-fraiche
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 230
  sold: [DE]
  en: schmand
  es: schmand m
  pt: schmand m
  fr: schmand m
  de: Schmand m | Schmant
  it: schmand m
