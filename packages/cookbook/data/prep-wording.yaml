# Where a language words a prep differently for some foods. `for` lists food ids (with their kinds)
# or file names of packages/core/foods. The first entry that fits and has the language wins.

chopped:
  - { for: [chocolate-chip], en: "", es: "", pt: "", fr: "", de: "", it: "" }
  - { for: [cherry-tomato], en: quartered, es: en cuartos, pt: "{x=cortado} em quatro", fr: "{x=coupé} en quatre", de: geviertelt, it: "{x=tagliato} in quarti" }
  - { for: [green-bean, runner-bean], en: cut into short lengths, de: in Stücken }
  - { for: [chives], fr: "{x=ciselé}" }
  - { for: [onion, spring-onion, garlic, chilli, ginger, spinach], fr: "{x=haché}", it: "{x=tritato}" }
  - { for: [vegetables, fruit, mushrooms, meat, fish, seafood, charcuterie], fr: en morceaux, it: a pezzetti }
chopped-rough:
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
  - { for: [spinach], fr: "grossièrement {x=haché}" }
  - { for: [vegetables, fruit, mushrooms, meat, fish, seafood, charcuterie], fr: en gros morceaux, it: a pezzi }
sliced:
  - { for: [chanterelle, wild-mushroom, pioppino, morel], en: "cleaned, large ones halved", es: "{x=limpio} y, si hace falta, por la mitad", pt: "{x=limpo} e, se preciso, ao meio", fr: "{x=nettoyé} et {x=coupé} en deux au besoin", de: "geputzt, große halbiert", it: "{x=pulito} e, se serve, {x=tagliato} a metà" }
  - { for: [shimeji, enoki], en: pulled apart, es: "{x=separado}", pt: "{x=separado}", fr: "{x=séparé}", de: zerpflückt, it: "{x=separato}" }
  - { for: [oyster-mushroom], en: torn into strips, es: en tiras, pt: em tiras, fr: en lanières, de: in Streifen, it: a listarelle }
  - { for: [roasted-pepper], en: cut into strips, es: en tiras, pt: em tiras, fr: en lanières, de: in Streifen, it: a listarelle }
  - { for: [pork-loin], es: en filetes }
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
  - { for: [onion], es: en juliana, es-419: en tiras, fr: "{x=émincé}", it: "{x=affettato}", de: in Streifen }
  - { for: [leek, spring-onion], es: en rodajas, pt: em rodelas, fr: "{x=émincé}", it: a rondelle, de: in Ringen }
  - { for: [mushrooms, garlic, cabbage, fennel, celery], fr: "{x=émincé}" }
  - { for: [carrot, zucchini, cucumber, banana, sausage, smoked-sausage, frankfurter, chorizo, black-pudding], es: en rodajas, pt: em rodelas, fr: en rondelles, it: a rondelle }
  - { for: [tomato, eggplant, potato, lemon, lime, orange], es: en rodajas }
  - { for: [bell-pepper], es: en tiras, pt: em tiras, fr: en lanières, it: a listarelle, de: in Streifen }
  - { for: [cheeses, charcuterie], es: en lonchas, es-419: en rebanadas, es-AR: en fetas }
  - { for: [meat, plant-based], es: en láminas }
  - { for: [breads], es: en rebanadas }
  - { for: [garlic, mushrooms, ginger], es: en láminas }
  - { for: [shallot], fr: "{x=émincé}" }
  - { for: [okra], es: en rodajas, pt: em rodelas, fr: en rondelles, it: a rondelle }
  - { for: [apricot, peach, nectarine, plum], de: in Spalten }
sliced-thin:
  - { for: [apple, pear], fr: "{x=coupé} en fines tranches" }
  - { for: [chanterelle, wild-mushroom, pioppino, morel], en: "cleaned, large ones halved", es: "{x=limpio} y, si hace falta, por la mitad", pt: "{x=limpo} e, se preciso, ao meio", fr: "{x=nettoyé} et {x=coupé} en deux au besoin", de: "geputzt, große halbiert", it: "{x=pulito} e, se serve, {x=tagliato} a metà" }
  - { for: [shimeji, enoki], en: pulled apart, es: "{x=separado}", pt: "{x=separado}", fr: "{x=séparé}", de: zerpflückt, it: "{x=separato}" }
  - { for: [oyster-mushroom], en: torn into strips, es: en tiras, pt: em tiras, fr: en lanières, de: in Streifen, it: a listarelle }
  - { for: [carrot, cucumber, radish], pt: em rodelas finas }
  - { for: [onion], es: en juliana fina, es-419: en tiras finas, fr: "finement {x=émincé}", it: "{x=affettato} finemente", de: in feinen Streifen }
  - { for: [leek, spring-onion, chilli], es: en rodajas finas, pt: em rodelas finas, fr: "finement {x=émincé}", it: a rondelle sottili, de: in feinen Ringen }
  - { for: [mushrooms, garlic, cabbage, fennel, celery], fr: "finement {x=émincé}" }
  - { for: [cheeses, charcuterie], es: en lonchas finas, es-419: en rebanadas finas, es-AR: en fetas finas }
  - { for: [shallot], fr: "finement {x=émincé}" }
wedges:
  - { for: [new-potato, andean-yellow-potato], en: quartered, es: en cuartos, pt: "{x=cortado} em quatro", fr: "{x=coupé} en quatre", de: geviertelt, it: "{x=tagliato} in quarti" }
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
diced:
  # Lardons come diced.
  - { for: [lardons], en: "", es: "", pt: "", fr: "", de: "", it: "" }
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
sliced-thick:
  - { for: [carrot], pt: em rodelas grossas }
  - { for: [sausage, smoked-sausage, frankfurter, chorizo, black-pudding], es: en rodajas gruesas, pt: em rodelas grossas, fr: en grosses rondelles, it: a rondelle spesse }
  - { for: [cheeses, charcuterie], es: en lonchas gruesas, es-419: en rebanadas gruesas }
  - { for: [meat, tofu], es: en filetes gruesos }
  - { for: [breads], es: en rebanadas gruesas }
peeled:
  - { for: [tomato], pt-PT: "{x=pelado}" }
  - { for: [almond], en: blanched, fr: "{x=mondé}", it: "{x=pelato}" }
  - { for: [seafood], fr: "{x=décortiqué}", it: "{x=sgusciato}" }
  - { for: [asparagus, white-asparagus], it: "{x=pelato}" }
  - { for: [tomato, peach], fr: "{x=pelé}", it: "{x=pelato}" }
shelled:
  - { for: [edamame], es: "{x=desgranado}", fr: "{x=écossé}", it: "{x=sgranato}" }
  - { for: [shrimp], en-US: peeled }
  - { for: [broad-bean, pea, pulses], es: "{x=desgranado}", pt: "{x=debulhado}", fr: "{x=écossé}", de: enthülst, it: "{x=sgranato}" }
trimmed:
  - { for: [meat], pt: "{x=limpo}", de: pariert, it: "{x=pulito}" }
  - { for: [green-bean], es: sin las puntas, pt: sem as pontas, fr: "{x=équeuté}", it: "{x=spuntato}" }
crushed:
  - { for: [peanut, almond, walnut, hazelnut, cashew, pistachio], pt: "{x=triturado}", fr: "{x=concassé}", de: grob zerstoßen }
  - { for: [plain-biscuit, breads], es: "{x=triturado}", pt: "{x=triturado}", fr: "{x=émietté}", de: zerbröselt, it: "{x=sbriciolato}" }
pitted:
  - { for: [fruit, preserves, vegetables], es-CL: sin cuesco, es-CO: sin semilla, es-PE: sin pepa }
rings:
  - { for: [apple], pt-PT: às rodelas }
  - { for: [onion, leek, spring-onion, chilli], fr: en rondelles }
for-frying:
  - { for: [butter], fr: pour la cuisson, de: zum Braten, it: per la padella }
  - { for: [fats], fr: pour la friture }
for-coating:
  - { for: [breadcrumbs], de: zum Panieren }
  - { for: [flour], es: para enharinar, it: per infarinare }
  - { for: [sugar, icing-sugar, cocoa, desiccated-coconut], es: para cubrir, pt: para envolver, it: per ricoprire }
desalted:
  - { for: [salt-cod], es: "previamente {x=remojado}", pt: "já {x=demolhado}", fr: "préalablement {x=trempé}" }
for-batter:
  - { for: [butter], it: per l'impasto }
pulled:
  - { for: [meat], es-MX: "{x=deshebrado}" }
chunks:
  - { for: [cherry-tomato], en: halved, es: por la mitad, pt: ao meio, fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
  - { for: [garlic-chives, spring-onion, green-bean, runner-bean, asparagus], en: cut into short lengths, fr: en tronçons, de: in Stücken }
washed:
  - { for: [tomatillo], en: husked and rinsed, es: "sin cáscara y {x=lavado}", pt: "sem a palha e {x=lavado}", fr: "sans l'enveloppe et {x=rincé}", de: ohne Hülle und gewaschen, it: "senza involucro e {x=lavato}", pt-PT: "sem a casca e {x=lavado}" }
whole:
  - { for: [clove], en: "" }
  - { for: [stewing-beef, beef-roast, beef-brisket, beef-fillet, pork-shoulder, pork-loin, pork-neck, pork-belly], en: in one piece, es: en una pieza, pt: em peça inteira, fr: en un seul morceau, de: am Stück, it: in un solo pezzo, pt-PT: numa só peça }
leaves:
  - { for: [rosemary], de: nur die Nadeln }
  - { for: [cabbage], en: leaves separated, es: con las hojas separadas, pt: com as folhas separadas, de: in Blätter zerteilt, it: a foglie intere }
grated:
  - { for: [cremoso-cheese], en: cubed, es: en cubos, pt: em cubos, fr: "{x=coupé} en cubes", de: in Würfel geschnitten, it: a cubetti }
  - { for: [desiccated-coconut], en: "", es: "", pt: "", fr: "", de: "", it: "" }
for-topping:
  - { for: [puff-pastry], en: for the top, es: para tapar, de: zum Abdecken }
chopped-fine:
  - { for: [chives], fr: "finement {x=ciselé}" }
peeled-diced:
  - { for: [new-potato, andean-yellow-potato], en: scrubbed and quartered, es: "{x=lavado} y en cuartos", pt: "{x=lavado} e {x=cortado} em quatro", fr: "{x=brossé} et {x=coupé} en quatre", de: abgebürstet und geviertelt, it: "{x=lavato} e {x=tagliato} in quarti" }
  - { for: [cassava], en: "peeled, cored and diced", es: "{x=pelado}, sin la vena y en dados", pt: "{x=descascado}, sem o fio central e em cubos", fr: "{x=épluché}, sans la fibre centrale et en dés", de: "geschält, ohne Mittelfaser und gewürfelt", it: "{x=sbucciato}, senza la fibra centrale e a dadini" }
  - { for: [tomato], pt-PT: "{x=pelado} e em cubos" }
cored:
  - { for: [apple, pear, quince], fr: "{x=épépiné}" }
  - { for: [apple, pear], pt-PT: sem caroço }
torn:
  - { for: [herbs], fr: "grossièrement {x=ciselé}" }
  - { for: [fish], pt: em lascas, fr: "{x=effeuillé}" }
  - { for: [charcuterie], fr: en chiffonnade, de: in Stücke gezupft }
  - { for: [cheeses], es: en trozos, pt: em pedaços }
pounded:
  - { for: [thin-beef-steak], en: pounded flat }
  - { for: [turkey-breast, pork-loin], en: sliced and pounded thin, es: en filetes aplanados, pt: em bifes finos, fr: en tranches aplaties, de: in Scheiben geschnitten und flach geklopft, it: a fette battute }
cold:
  - { for: [coffee, espresso, boiled-potato, mashed-potato, cooked-rice, cooked-quinoa, cooked-pasta, stocks], pt: "{x=frio}" }
seeded-chopped:
  - { for: [bell-pepper, watermelon, melon, cucumber], fr: "{x=épépiné} et {x=coupé} en dés", de: entkernt und gewürfelt, it: senza semi e a dadini }
cleaned:
  - { for: [fish], fr: "{x=vidé} et {x=écaillé}" }
peeled-sliced:
  - { for: [carrot, parsnip], fr: "{x=épluché} et {x=coupé} en rondelles" }
peeled-grated:
  - { for: [carrot, beetroot, celeriac, kohlrabi], de: geschält und geraspelt }
bite-size:
  - { for: [vegetables, mushrooms], it: a pezzetti }
patted-dry:
  - { for: [tofu], es: "bien {x=escurrido}" }
halved:
  - { for: [chanterelle, wild-mushroom, pioppino, morel], en: "cleaned, large ones halved", es: "{x=limpio} y, si hace falta, por la mitad", pt: "{x=limpo} e, se preciso, ao meio", fr: "{x=nettoyé} et {x=coupé} en deux au besoin", de: "geputzt, große halbiert", it: "{x=pulito} e, se serve, {x=tagliato} a metà" }
  - { for: [portobello], en: cut into chunks, es: en trozos, pt: em pedaços, fr: en morceaux, de: in groben Stücken, it: a pezzi }
  - { for: [shimeji, enoki], en: pulled apart, es: "{x=separado}", pt: "{x=separado}", fr: "{x=séparé}", de: zerpflückt, it: "{x=separato}" }
shaved:
  - { for: [zucchini, carrot, cucumber, asparagus], es: en láminas finas, pt: em fitas, fr: en rubans, it: a nastri sottili }
peeled-chunks:
  # Small potatoes stay peeled here, because mash uses this prep.
  - { for: [new-potato, andean-yellow-potato], en: peeled and halved, es: "{x=pelado} y por la mitad", pt: "{x=descascado} e {x=cortado} ao meio", fr: "{x=épluché} et {x=coupé} en deux", de: geschält und halbiert, it: "{x=sbucciato} e {x=tagliato} a metà" }
  - { for: [cassava], en: "peeled, cored and cut into chunks", es: "{x=pelado}, sin la vena y en trozos", pt: "{x=descascado}, sem o fio central e em pedaços", fr: "{x=épluché}, sans la fibre centrale et en morceaux", de: "geschält, ohne Mittelfaser und in Stücken", it: "{x=sbucciato}, senza la fibra centrale e a pezzi" }
quartered:
  - { for: [chanterelle, wild-mushroom, pioppino, morel], en: "cleaned, large ones halved", es: "{x=limpio} y, si hace falta, por la mitad", pt: "{x=limpo} e, se preciso, ao meio", fr: "{x=nettoyé} et {x=coupé} en deux au besoin", de: "geputzt, große halbiert", it: "{x=pulito} e, se serve, {x=tagliato} a metà" }
  - { for: [shimeji, enoki], en: pulled apart, es: "{x=separado}", pt: "{x=separado}", fr: "{x=séparé}", de: zerpflückt, it: "{x=separato}" }
  - { for: [oyster-mushroom], en: torn into strips, es: en tiras, pt: em tiras, fr: en lanières, de: in Streifen, it: a listarelle }
skinless:
  - { for: [fish], en: skinned }
very-ripe:
  - { for: [plantain], es-CO: con la cáscara casi negra }
