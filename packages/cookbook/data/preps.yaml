# Preparation notes printed after an ingredient: "2 onions, finely chopped".
# {x=word} is a masculine singular word that is made to agree with the food.

chopped: { en: chopped, es: "{x=picado}", pt: "{x=picado}", fr: "{x=haché}", de: gehackt, it: "{x=tritato}" }
chopped-fine: { en: finely chopped, es: "{x=picado} finamente", pt: "bem {x=picado}", fr: "finement {x=haché}", de: fein gehackt, it: "{x=tritato} finemente" }
chopped-rough: { en: roughly chopped, es: "{x=troceado}", pt: "{x=picado} grosseiramente", fr: "grossièrement {x=haché}", de: grob gehackt, it: "{x=tritato} grossolanamente", en-US: coarsely chopped }
diced: { en: diced, es: en dados, pt: em cubos, fr: "{x=coupé} en dés", de: gewürfelt, it: a dadini }
diced-small: { en: finely diced, es: en dados pequeños, pt: em cubinhos, fr: "{x=coupé} en petits dés", de: fein gewürfelt, it: a dadini piccoli }
cubed: { en: cubed, es: en cubos, pt: em cubos, fr: "{x=coupé} en cubes", de: in Würfel geschnitten, it: a cubetti }
chunks: { en: cut into chunks, es: en trozos, pt: em pedaços, fr: en morceaux, de: in groben Stücken, it: a pezzi }
bite-size: { en: cut into bite-size pieces, es: en trozos pequeños, pt: em pedaços pequenos, fr: "{x=coupé} en petits morceaux", de: in mundgerechte Stücke geschnitten, it: a bocconcini }
sliced:
  { en: sliced, es: en rodajas, pt: "{x=fatiado}", fr: en tranches, de: in Scheiben geschnitten, it: a fette }
sliced-thin: { en: thinly sliced, es: en láminas finas, pt: em fatias finas, fr: en fines tranches, de: in dünnen Scheiben, it: a fette sottili }
sliced-thick: { en: thickly sliced, es: en rodajas gruesas, pt: em fatias grossas, fr: en tranches épaisses, de: in dicken Scheiben, it: a fette spesse }
rings: { en: cut into rings, es: en aros, pt: em anéis, fr: en anneaux, de: in Ringen, it: ad anelli, pt-PT: em argolas }
rounds: { en: sliced into rounds, es: en rodajas, pt: em rodelas, fr: en rondelles, de: in Scheiben, it: a rondelle }
half-moons: { en: sliced into half-moons, es: en medias lunas, pt: em meias-luas, fr: en demi-rondelles, de: halbiert und in Scheiben geschnitten, it: a mezzelune }
strips: { en: cut into strips, es: en tiras, pt: em tiras, fr: en lanières, de: in Streifen, it: a listarelle }
matchsticks: { en: cut into matchsticks, es: en juliana, pt: em palitos finos, fr: en julienne, de: in feine Stifte geschnitten, it: a fiammifero }
sticks: { en: cut into sticks, es: en bastones, pt: em palitos, fr: "{x=coupé} en bâtonnets", de: in Stifte geschnitten, it: a bastoncini }
wedges: { en: cut into wedges, es: en gajos, pt: em gomos, fr: "{x=coupé} en quartiers", de: in Spalten geschnitten, it: a spicchi }
halved: { en: halved, es: "{x=cortado} por la mitad", pt: "{x=cortado} ao meio", fr: "{x=coupé} en deux", de: halbiert, it: "{x=tagliato} a metà" }
halved-lengthwise: { en: halved lengthways, es: "{x=cortado} por la mitad a lo largo", pt: "{x=cortado} ao meio no comprimento", fr: "{x=coupé} en deux dans la longueur", de: längs halbiert, it: "{x=tagliato} a metà per il lungo", en-US: halved lengthwise, pt-PT: "{x=cortado} ao meio no sentido do comprimento" }
quartered: { en: quartered, es: en cuartos, pt: "{x=cortado} em quatro", fr: "{x=coupé} en quatre", de: geviertelt, it: "{x=tagliato} in quarti" }
florets: { en: cut into florets, es: en ramilletes, pt: em floretes, fr: en fleurettes, de: in Röschen, it: a cimette, pt-PT: em raminhos }
shredded: { en: shredded, es: en tiras finas, pt: em tiras finas, fr: "finement {x=émincé}", de: in feinen Streifen, it: a striscioline }
pulled: { en: shredded, es: "{x=desmenuzado}", pt: "{x=desfiado}", fr: "{x=effiloché}", de: zerzupft, it: "{x=sfilacciato}" }
torn: { en: torn, es: "{x=troceado} a mano", pt: "{x=rasgado}", fr: en morceaux, de: zerpflückt, it: "{x=spezzettato}" }
grated: { en: grated, es: "{x=rallado}", pt: "{x=ralado}", fr: "{x=râpé}", de: gerieben, it: "{x=grattugiato}" }
grated-fine: { en: finely grated, es: "{x=rallado} {x=fino}", pt: "finamente {x=ralado}", fr: "finement {x=râpé}", de: fein gerieben, it: "{x=grattugiato} finemente" }
grated-coarse: { en: coarsely grated, es: "{x=rallado} {x=grueso}", pt: "{x=ralado} grosso", fr: "grossièrement {x=râpé}", de: grob geraspelt, it: "{x=grattugiato} grossolanamente", pt-PT: "{x=ralado} grosseiramente" }
shaved: { en: shaved, es: en lascas, pt: em lascas, fr: en copeaux, de: gehobelt, it: a scaglie }
crumbled: { en: crumbled, es: "{x=desmenuzado}", pt: "{x=esfarelado}", fr: "{x=émietté}", de: zerbröselt, it: "{x=sbriciolato}" }
crushed: { en: crushed, es: "{x=machacado}", pt: "{x=amassado}", fr: "{x=écrasé}", de: zerdrückt, it: "{x=schiacciato}", pt-PT: "{x=esmagado}" }
bruised: { en: bruised, es: "ligeramente {x=aplastado}", pt: "levemente {x=amassado}", fr: "légèrement {x=écrasé}", de: angedrückt, it: "leggermente {x=schiacciato}", pt-PT: "ligeiramente {x=esmagado}" }
ground: { en: ground, es: "{x=molido}", pt: "{x=moído}", fr: "{x=moulu}", de: gemahlen, it: "{x=macinato}" }
mashed: { en: mashed, es: "{x=aplastado} con un tenedor", pt: "{x=amassado}", fr: "{x=écrasé} en purée", de: zerdrückt, it: "{x=ridotto} in purea", pt-PT: "{x=esmagado}" }
peeled: { en: peeled, es: "{x=pelado}", pt: "{x=descascado}", fr: "{x=épluché}", de: geschält, it: "{x=sbucciato}" }
peeled-diced: { en: peeled and diced, es: "{x=pelado} y en dados", pt: "{x=descascado} e em cubos", fr: "{x=épluché} et {x=coupé} en dés", de: geschält und gewürfelt, it: "{x=sbucciato} e a dadini" }
peeled-chunks: { en: peeled and cut into chunks, es: "{x=pelado} y en trozos", pt: "{x=descascado} e em pedaços", fr: "{x=épluché} et {x=coupé} en morceaux", de: geschält und in Stücke geschnitten, it: "{x=sbucciato} e a pezzi" }
peeled-sliced: { en: peeled and sliced, es: "{x=pelado} y en rodajas", pt: "{x=descascado} e {x=fatiado}", fr: "{x=épluché} et {x=tranché}", de: geschält und in Scheiben geschnitten, it: "{x=sbucciato} e a fette" }
peeled-sliced-thin: { en: peeled and thinly sliced, es: "{x=pelado} y en láminas finas", pt: "{x=descascado} e em fatias finas", fr: "{x=épluché} et finement {x=tranché}", de: geschält und in dünne Scheiben geschnitten, it: "{x=sbucciato} e a fette sottili" }
peeled-grated: { en: peeled and grated, es: "{x=pelado} y {x=rallado}", pt: "{x=descascado} e {x=ralado}", fr: "{x=épluché} et {x=râpé}", de: geschält und gerieben, it: "{x=sbucciato} e {x=grattugiato}" }
peeled-halved: { en: peeled and halved, es: "{x=pelado} y {x=cortado} por la mitad", pt: "{x=descascado} e {x=cortado} ao meio", fr: "{x=épluché} et {x=coupé} en deux", de: geschält und halbiert, it: "{x=sbucciato} e {x=tagliato} a metà" }
peeled-wedges: { en: peeled and cut into wedges, es: "{x=pelado} y en gajos", pt: "{x=descascado} e em gomos", fr: "{x=épluché} et {x=coupé} en quartiers", de: geschält und in Spalten geschnitten, it: "{x=sbucciato} e a spicchi" }
peeled-segmented: { en: peeled and segmented, es: "{x=pelado} y en gajos", pt: "{x=descascado} e em gomos", fr: "{x=épluché} et en quartiers", de: geschält und in Spalten geteilt, it: "{x=sbucciato} e a spicchi" }
pared-sliced: { en: trimmed to the heart and thinly sliced, es: "sin las hojas duras, en láminas finas", pt: "só o coração, em fatias finas", fr: "{x=tourné} et finement {x=émincé}", de: "geputzt, das Herz in dünnen Scheiben", it: "{x=pulito} e a fettine" }
pulp-only: { en: pulp only, es: solo la pulpa, pt: só a polpa, fr: pour la pulpe, de: nur das Mark, it: solo la polpa }
pared-quartered: { en: trimmed to the heart and quartered, es: "sin las hojas duras, en cuartos", pt: "só o coração, em quartos", fr: "{x=tourné} et {x=coupé} en quatre", de: "geputzt, das Herz geviertelt", it: "{x=pulito} e a spicchi" }
scalded-peeled: { en: "slit, scalded and peeled", es: "{x=escaldado} y {x=pelado}", pt: "{x=escaldado} e {x=descascado}", fr: "{x=ébouillanté} et {x=épluché}", de: "eingeritzt, überbrüht und geschält", it: "{x=sbollentato} e {x=sbucciato}" }
unpeeled: { en: unpeeled, es: sin pelar, pt: com casca, fr: avec la peau, de: ungeschält, it: con la buccia }
scrubbed: { en: scrubbed, es: "bien {x=lavado}", pt: "bem {x=lavado}", fr: "{x=brossé}", de: abgebürstet, it: "ben {x=lavato}" }
washed: { en: washed, es: "{x=lavado}", pt: "{x=lavado}", fr: "{x=lavé}", de: gewaschen, it: "{x=lavato}" }
trimmed: { en: trimmed, es: "{x=limpio}", pt: "{x=aparado}", fr: "{x=paré}", de: geputzt, it: "{x=mondato}", pt-PT: "{x=arranjado}" }
cleaned: { en: cleaned, es: "{x=limpio}", pt: "{x=limpo}", fr: "{x=nettoyé}", de: küchenfertig, it: "{x=pulito}" }
cored:
  { en: cored, es: sin corazón, pt: sem o miolo, fr: sans le cœur, de: entkernt, it: senza torsolo }
seeded: { en: deseeded, es: sin semillas, pt: sem sementes, fr: "{x=épépiné}", de: entkernt, it: senza semi, en-US: seeded }
seeded-chopped: { en: deseeded and chopped, es: "sin semillas y {x=picado}", pt: "sem sementes e {x=picado}", fr: "{x=épépiné} et {x=haché}", de: entkernt und gehackt, it: "senza semi e {x=tritato}", en-US: seeded and chopped }
pitted: { en: pitted, es: sin hueso, pt: sem caroço, fr: "{x=dénoyauté}", de: entsteint, it: "{x=denocciolato}", es-AR: sin carozo }
hulled: { en: hulled, es: sin el tallo, pt: sem o cabinho, fr: "{x=équeuté}", de: geputzt, it: senza picciolo, pt-PT: sem o pé }
shelled: { en: shelled, es: "{x=pelado}", pt: sem casca, fr: "{x=décortiqué}", de: ohne Schale, it: "{x=sgusciato}" }
deveined: { en: peeled and deveined, es: "{x=pelado} y {x=desvenado}", pt: "{x=descascado} e {x=limpo}", fr: "{x=décortiqué} et {x=déveiné}", de: geschält und entdarmt, it: "{x=sgusciato} e {x=privato} del filo intestinale" }
skinless:
  { en: skinless, es: sin piel, pt: sem pele, fr: sans peau, de: ohne Haut, it: senza pelle }
boneless: { en: boneless, es: "{x=deshuesado}", pt: sem osso, fr: "{x=désossé}", de: ausgelöst, it: "{x=disossato}" }
bone-in: { en: on the bone, es: con hueso, pt: com osso, fr: avec os, de: mit Knochen, it: con l'osso, en-US: bone-in }
jointed: { en: jointed, es: "{x=troceado}", pt: "{x=cortado} nas juntas", fr: "{x=découpé} en morceaux", de: in Teile zerlegt, it: "{x=tagliato} in pezzi", en-US: cut into pieces, pt-PT: "{x=cortado} em pedaços" }
pounded: { en: pounded thin, es: "{x=aplanado}", pt: "{x=batido} com o martelo", fr: "{x=aplati}", de: flach geklopft, it: "{x=battuto}" }
leaves: { en: leaves only, es: solo las hojas, pt: só as folhas, fr: "{x=effeuillé}", de: nur die Blätter, it: solo le foglie }
drained: { en: drained, es: "{x=escurrido}", pt: "{x=escorrido}", fr: "{x=égoutté}", de: abgetropft, it: "{x=sgocciolato}" }
rinsed: { en: rinsed, es: "{x=enjuagado}", pt: "{x=lavado}", fr: "{x=rincé}", de: abgespült, it: "{x=sciacquato}" }
drained-rinsed: { en: drained and rinsed, es: "{x=escurrido} y {x=enjuagado}", pt: "{x=escorrido} e {x=lavado}", fr: "{x=égoutté} et {x=rincé}", de: abgespült und abgetropft, it: "{x=sgocciolato} e {x=sciacquato}" }
patted-dry: { en: patted dry, es: "{x=secado} con papel de cocina", pt: "{x=enxuto} com papel-toalha", fr: "{x=épongé}", de: trocken getupft, it: "ben {x=asciugato}", pt-PT: "{x=seco} com papel de cozinha" }
squeezed-dry: { en: squeezed dry, es: "bien {x=escurrido}", pt: "bem {x=espremido}", fr: "bien {x=essoré}", de: gut ausgedrückt, it: "ben {x=strizzato}" }
thawed: { en: defrosted, es: "{x=descongelado}", pt: "{x=descongelado}", fr: "{x=décongelé}", de: aufgetaut, it: "{x=scongelato}", en-US: thawed }
frozen: { en: frozen, es: "{x=congelado}", pt: "{x=congelado}", fr: "{x=surgelé}", de: tiefgekühlt, it: "{x=surgelato}" }
desalted: { en: soaked to remove the salt, es: "{x=desalado}", pt: "{x=dessalgado}", fr: "{x=dessalé}", de: gewässert, it: "{x=dissalato}", pt-PT: "{x=demolhado}" }
beaten: { en: beaten, es: "{x=batido}", pt: "{x=batido}", fr: "{x=battu}", de: verquirlt, it: "{x=sbattuto}" }
separated: { en: separated, es: separando la clara de la yema, pt: com clara e gema separadas, fr: "{x|blanc et jaune|blanc et jaune|blancs et jaunes|blancs et jaunes} séparés", de: getrennt, it: con tuorlo e albume separati }
hard-boiled: { en: hard-boiled, es: "{x=duro}", pt: "{x=cozido}", fr: "{x=dur}", de: hart gekocht, it: "{x=sodo}" }
softened: { en: softened, es: "{x=blando}", pt: "{x=amolecido}", fr: "{x=ramolli}", de: weich, it: "{x=ammorbidito}" }
melted: { en: melted, es: "{x=derretido}", pt: "{x=derretido}", fr: "{x=fondu}", de: geschmolzen, it: "{x=fuso}" }
cold: { en: cold, es: "{x=frío}", pt: "{x=gelado}", fr: "{x=froid}", de: kalt, it: "{x=freddo}", pt-PT: "{x=frio}" }
cold-cubed: { en: cold and cubed, es: "{x=frío} y en dados", pt: "{x=gelado} e em cubos", fr: "{x=froid} et en dés", de: kalt und gewürfelt, it: "{x=freddo} e a cubetti", pt-PT: "{x=frio} e em cubos" }
ice-cold: { en: ice-cold, es: "muy {x=frío}", pt: "bem {x=gelado}", fr: "très {x=froid}", de: eiskalt, it: "{x=ghiacciato}" }
room-temperature: { en: at room temperature, es: a temperatura ambiente, pt: em temperatura ambiente, fr: à température ambiante, de: zimmerwarm, it: a temperatura ambiente, pt-PT: à temperatura ambiente }
lukewarm: { en: lukewarm, es: "{x=tibio}", pt: "{x=morno}", fr: "{x=tiède}", de: lauwarm, it: "{x=tiepido}" }
hot: { en: hot, es: "{x=caliente}", pt: "{x=quente}", fr: "{x=chaud}", de: heiß, it: "{x=caldo}" }
strong-cold: { en: strong and cold, es: "{x=cargado} y {x=frío}", pt: "forte e {x=frio}", fr: "{x=fort} et {x=froid}", de: stark und kalt, it: "forte e {x=freddo}" }
boiling: { en: boiling, es: hirviendo, pt: "{x=fervente}", fr: "{x=bouillant}", de: kochend heiß, it: "{x=bollente}", pt-PT: a ferver }
sifted: { en: sifted, es: "{x=tamizado}", pt: "{x=peneirado}", fr: "{x=tamisé}", de: gesiebt, it: "{x=setacciato}" }
toasted: { en: toasted, es: "{x=tostado}", pt: "{x=tostado}", fr: "{x=grillé}", de: geröstet, it: "{x=tostato}" }
stale: { en: stale, es: del día anterior, pt: "{x=amanhecido}", fr: de la veille, de: vom Vortag, it: "{x=raffermo}", pt-PT: da véspera }
ripe: { en: ripe, es: "{x=maduro}", pt: "{x=maduro}", fr: "{x=mûr}", de: reif, it: "{x=maturo}" }
very-ripe: { en: very ripe, es: "muy {x=maduro}", pt: "bem {x=maduro}", fr: "bien {x=mûr}", de: sehr reif, it: "molto {x=maturo}" }
unripe: { en: unripe, es: "{x=verde}", pt: "{x=verde}", fr: "encore {x=vert}", de: unreif, it: "{x=acerbo}" }
fresh:
  { en: fresh, es: "{x=fresco}", pt: "{x=fresco}", fr: "{x=frais}", de: frisch, it: "{x=fresco}" }
dried: { en: dried, es: "{x=seco}", pt: "{x=seco}", fr: "{x=séché}", de: getrocknet, it: "{x=essiccato}" }
whole:
  { en: whole, es: "{x=entero}", pt: "{x=inteiro}", fr: "{x=entier}", de: ganz, it: "{x=intero}" }
juiced: { en: juiced, es: "{x=exprimido}", pt: "{x=espremido}", fr: "{x=pressé}", de: ausgepresst, it: "{x=spremuto}" }
zested: { en: zested, es: solo la ralladura, pt: só as raspas, fr: pour le zeste, de: nur die abgeriebene Schale, it: solo la scorza grattugiata, pt-PT: só a raspa }
zested-juiced: { en: zested and juiced, es: ralladura y zumo, pt: raspas e suco, fr: pour le zeste et le jus, de: Abrieb und Saft, it: scorza e succo, es-419: ralladura y jugo, pt-PT: raspa e sumo }
to-taste: { en: to taste, es: al gusto, pt: a gosto, fr: selon le goût, de: nach Geschmack, it: quanto basta }
to-serve: { en: to serve, es: para servir, pt: para servir, fr: pour servir, de: zum Servieren, it: per servire, en-US: for serving }
to-garnish: { en: to garnish, es: para decorar, pt: para decorar, fr: pour décorer, de: zum Garnieren, it: per guarnire, en-US: for garnish }
for-frying: { en: for frying, es: para freír, pt: para fritar, fr: pour la cuisson, de: zum Ausbacken, it: per friggere }
for-greasing: { en: for greasing, es: para engrasar, pt: para untar, fr: pour graisser, de: zum Einfetten, it: per ungere }
for-dusting: { en: for dusting, es: para espolvorear, pt: para polvilhar, fr: pour saupoudrer, de: zum Bestäuben, it: per spolverare }
for-brushing: { en: for brushing, es: para pincelar, pt: para pincelar, fr: pour badigeonner, de: zum Bestreichen, it: per spennellare }
for-coating: { en: for coating, es: para rebozar, pt: para empanar, fr: pour enrober, de: zum Wenden, it: per impanare, pt-PT: para panar }
for-dough: { en: for the dough, es: para la masa, pt: para a massa, fr: pour la pâte, de: für den Teig, it: per l'impasto }
for-filling: { en: for the filling, es: para el relleno, pt: para o recheio, fr: pour la garniture, de: für die Füllung, it: per il ripieno }
for-sauce: { en: for the sauce, es: para la salsa, pt: para o molho, fr: pour la sauce, de: für die Sauce, it: per la salsa }
for-topping: { en: for the topping, es: para cubrir, pt: para a cobertura, fr: pour le dessus, de: für den Belag, it: per la copertura }
for-crosses: { en: for the crosses, es: para las cruces, pt: para as cruzes, fr: pour les croix, de: für die Kreuze, it: per le croci }
for-crumble: { en: for the crumb topping, es: para las migas, pt: para a farofa, fr: pour le streusel, de: für die Streusel, it: per le briciole, pt-PT: para a cobertura }
for-buttercream: { en: for the buttercream, es: para la crema, pt: para o creme, fr: pour la crème, de: für die Creme, it: per la crema, en-US: for the frosting }
for-marinade: { en: for the marinade, es: para el adobo, pt: para a marinada, fr: pour la marinade, de: für die Marinade, it: per la marinata }
for-syrup: { en: for the syrup, es: para el almíbar, pt: para a calda, fr: pour le sirop, de: für den Sirup, it: per lo sciroppo }
for-caramel: { en: for the caramel, es: para el caramelo, pt: para o caramelo, fr: pour le caramel, de: für den Karamell, it: per il caramello }
for-dressing: { en: for the dressing, es: para el aliño, pt: para o molho, fr: pour la vinaigrette, de: für das Dressing, it: per il condimento, es-419: para el aderezo }
for-batter: { en: for the batter, es: para la masa, pt: para a massa, fr: pour la pâte, de: für den Teig, it: per la pastella }
for-icing: { en: for the icing, es: para el glaseado, pt: para a cobertura, fr: pour le glaçage, de: für die Glasur, it: per la glassa, en-US: for the frosting }
