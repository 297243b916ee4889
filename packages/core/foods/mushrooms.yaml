mushroom:
  contains: []
  alike: true
  pieceG: 20
  en: mushroom/mushrooms | button mushrooms, white mushrooms, closed cup mushrooms, mushies
  es: champiñón/champiñones m | hongos, champiñón blanco, champis, champiñones de París
  pt: cogumelo/cogumelos m | champignon, cogumelo paris, cogumelos de Paris, cogumelos brancos
  fr: champignon de Paris/champignons de Paris m > champignon/champignons m | champignons, champignons blancs
  fr-CA: champignon blanc/champignons blancs m > champignon/champignons m
  de: Champignon/Champignons m | Pilze, Pilz, weiße Champignons, Schwammerl, Champignons aus der Dose, Champignons aus dem Glas
  it: fungo champignon/funghi champignon m > fungo/funghi m | funghi, champignon, prataioli, funghi sott'olio
chestnut-mushroom:
  is: mushroom
  contains: []
  pieceG: 20
  en: chestnut mushroom/chestnut mushrooms > mushroom/mushrooms | brown mushrooms
  en-US: cremini mushroom/cremini mushrooms > mushroom/mushrooms | cremini, baby bella mushrooms, crimini
  en-AU: Swiss brown mushroom/Swiss brown mushrooms > mushroom/mushrooms
  es: champiñón marrón/champiñones marrones m > champiñón/champiñones m | cremini
  pt: cogumelo marrom/cogumelos marrons m > cogumelo/cogumelos m | cogumelos castanhos
  fr: champignon brun/champignons bruns m > champignon/champignons m | champignons rosés
  de: brauner Champignon/braune Champignons m > Champignon/Champignons m ^Champignon | Egerlinge
  it: champignon crema/champignon crema m > fungo/funghi m | funghi cremini
portobello:
  is: mushroom
  contains: []
  pieceG: 85
  en: portobello mushroom/portobello mushrooms > mushroom/mushrooms | portobello, portabella, flat mushrooms, field mushrooms
  es: champiñón portobello/champiñones portobello m > portobello/portobellos m = portobellos mp
  pt: cogumelo portobello/cogumelos portobello m > cogumelo/cogumelos m = cogumelos mp | portobello
  fr: champignon portobello/champignons portobello m > champignon/champignons m | portobello
  de: Portobello/Portobellos m | Riesenchampignons, Portobello-Pilze
  it: fungo portobello/funghi portobello m > fungo/funghi m | portobello
oyster-mushroom:
  is: mushroom
  contains: []
  safety: cook
  en: oyster mushroom/oyster mushrooms > mushroom/mushrooms = oyster mushroom/oyster mushrooms
  es: seta de ostra/setas de ostra f > seta/setas f = setas fp | pleurotus
  es-MX: seta/setas f
  es-AR: gírgola/gírgolas f
  es-CO: orellana/orellanas f
  es-CL: champiñón ostra/champiñones ostra m
  pt: cogumelo-ostra/cogumelos-ostra m > cogumelo/cogumelos m = cogumelos mp | pleurotus, hiratake
  fr: pleurote/pleurotes m
  de: Austernpilz/Austernpilze m > Pilz/Pilze m = Austernpilz/Austernpilze m | Austernseitlinge
  it: fungo pleurotus/funghi pleurotus m > fungo/funghi m = fungo pleurotus/funghi pleurotus m | pleurotus, orecchioni
king-oyster-mushroom:
  is: mushroom
  contains: []
  pieceG: 70
  safety: cook
  en: king oyster mushroom/king oyster mushrooms > mushroom/mushrooms | king trumpet mushrooms, eryngii
  es: seta de cardo/setas de cardo f > seta/setas f = setas fp
  pt: cogumelo eryngui/cogumelos eryngui m > cogumelo/cogumelos m = cogumelos mp | eryngii
  fr: pleurote du panicaut/pleurotes du panicaut m > pleurote/pleurotes m | eryngii
  de: Kräuterseitling/Kräuterseitlinge m > Pilz/Pilze m
  it: cardoncello/cardoncelli m | funghi cardoncelli
shiitake:
  is: mushroom
  contains: []
  pieceG: 18
  safety: cook
  en: shiitake mushroom/shiitake mushrooms > mushroom/mushrooms = shiitake | shiitake, shitake
  es: seta shiitake/setas shiitake f > seta/setas f = shiitake m | shiitake, hongos shiitake
  es-419: hongo shiitake/hongos shiitake m > hongo/hongos m = shiitake m
  pt: shiitake/shiitakes m | shitake, cogumelo shiitake
  pt-PT: cogumelo shiitake/cogumelos shiitake m > cogumelo/cogumelos m = shiitake m
  fr: shiitaké/shiitakés m | lentin du chêne
  de: Shiitakepilz/Shiitakepilze m > Pilz/Pilze m = Shiitake m | Shiitake
  it: fungo shiitake/funghi shiitake m > fungo/funghi m = shiitake mp | shiitake
shimeji:
  is: mushroom
  contains: []
  safety: cook
  en: shimeji mushrooms p > mushrooms p = mushroom/mushrooms | shimeji, beech mushrooms
  es: setas shimeji fp > setas fp | shimeji
  es-419: hongos shimeji mp > hongos mp
  pt: shimeji m | cogumelo shimeji
  fr: shimeji mp
  de: Buchenpilz/Buchenpilze m > Pilz/Pilze m | Shimeji
  it: funghi shimeji mp > funghi mp
enoki:
  contains: []
  safety: cook
  en: enoki mushrooms p > enoki | enokitake
  es: setas enoki fp > enoki m
  es-419: hongos enoki mp > enoki m
  pt: cogumelo enoki m > enoki m
  fr: enoki mp
  de: Enoki p | Enoki-Pilze
  it: funghi enoki mp > enoki mp
wild-mushroom:
  is: mushroom
  contains: []
  safety: cook
  en: mixed wild mushrooms p > mushrooms p = wild mushroom/wild mushrooms | wild mushrooms, mixed mushrooms, exotic mushrooms
  es: setas variadas fp > setas fp | setas, setas silvestres, mezcla de setas
  es-419: hongos variados mp > hongos mp
  pt: cogumelos variados mp > cogumelos mp | mix de cogumelos, cogumelos silvestres
  fr: champignons des bois mp > champignons mp = champignons des bois mp | mélange forestier, champignons sauvages, trompettes de la mort, pieds de mouton
  de: Waldpilz/Waldpilze m > Pilz/Pilze m = Waldpilz/Waldpilze m | Mischpilze, gemischte Pilze
  it: funghi misti mp > funghi mp | misto funghi, funghi di bosco, chiodini
porcini:
  is: mushroom
  contains: []
  pieceG: 60
  safety: cook
  en: porcini mushroom/porcini mushrooms > mushroom/mushrooms = porcini | porcini, ceps
  es: boletus/boletus m | boletus edulis, boletos
  pt: cogumelo porcini/cogumelos porcini m > cogumelo/cogumelos m = porcini m | porcini
  fr: cèpe/cèpes m | bolets
  de: Steinpilz/Steinpilze m | Herrenpilze
  it: fungo porcino/funghi porcini m > porcino/porcini m
chanterelle:
  is: mushroom
  contains: []
  safety: cook
  en: chanterelle/chanterelles | girolles, chanterelle mushrooms
  es: rebozuelo/rebozuelos m | chantarelas
  pt: cantarelo/cantarelos m | chanterelle
  fr: girolle/girolles f | chanterelles
  de: Pfifferling/Pfifferlinge m
  de-AT: Eierschwammerl/Eierschwammerln n
  de-CH: Eierschwämmli/Eierschwämmli n
  it: finferlo/finferli m | gallinacci
saffron-milk-cap:
  is: mushroom
  contains: []
  safety: cook
  sold: [ES]
  en: saffron milk cap/saffron milk caps > mushroom/mushrooms
  es: níscalo/níscalos m | rovellones, robellones
  pt: sancha/sanchas f
  fr: lactaire délicieux/lactaires délicieux m > lactaire/lactaires m
  de: Edelreizker/Edelreizker m | Reizker
  it: sanguinello/sanguinelli m
pioppino:
  is: mushroom
  contains: []
  safety: cook
  en: pioppino mushrooms p > mushrooms p = mushroom/mushrooms
  es: seta de chopo/setas de chopo f > seta/setas f = setas fp
  pt: cogumelo pioppino/cogumelos pioppino m > cogumelo/cogumelos m = cogumelos mp
  fr: pholiote du peuplier/pholiotes du peuplier f > pholiote/pholiotes f
  de: Pioppino-Pilz/Pioppino-Pilze m > Pilz/Pilze m
  it: pioppino/pioppini m | funghi pioppini
morel:
  contains: []
  safety: cook
  en: morel/morels | morel mushrooms, dried morels
  es: colmenilla/colmenillas f | morillas
  pt: cogumelo morel/cogumelos morel m | morilles
  fr: morille/morilles f | morilles séchées
  de: Morchel/Morcheln f | getrocknete Morcheln
  it: spugnola/spugnole f
dried-porcini:
  contains: []
  safety: cook
  en: dried porcini p > porcini p | dried mushrooms, dried porcini mushrooms, dried ceps
  es: boletus secos mp > boletus mp | setas secas, setas deshidratadas, boletus deshidratados
  es-419: hongos secos mp > hongos mp
  es-CL: callampas secas fp > callampas fp
  pt: funghi secchi m > funghi m | cogumelos secos, funghi seco, porcini seco
  pt-PT: cogumelos porcini secos mp > cogumelos mp
  fr: cèpes séchés mp > cèpes mp | champignons séchés
  de: getrocknete Steinpilze p > Steinpilze p ^Steinpilz | getrocknete Pilze, Trockenpilze
  it: porcini secchi mp > porcini mp | funghi secchi, funghi porcini secchi
dried-shiitake:
  contains: []
  pieceG: 4
  safety: cook
  en: dried shiitake mushroom/dried shiitake mushrooms > mushroom/mushrooms | dried shiitake, dried Chinese mushrooms
  es: seta shiitake seca/setas shiitake secas f > seta/setas f | shiitake seco, shiitake deshidratado
  es-419: hongo shiitake seco/hongos shiitake secos m > hongo/hongos m
  pt: shiitake seco/shiitakes secos m > shiitake/shiitakes m | shiitake desidratado
  fr: shiitaké séché/shiitakés séchés m > shiitaké/shiitakés m | champignons parfumés
  de: getrockneter Shiitakepilz/getrocknete Shiitakepilze m > Pilz/Pilze m | getrocknete Shiitake
  it: fungo shiitake secco/funghi shiitake secchi m > fungo/funghi m | shiitake secchi
wood-ear:
  contains: []
  safety: cook
  en: dried wood ear mushrooms p > wood ears p | wood ear, black fungus, cloud ear
  es: setas oreja de Judas secas fp > setas fp | oreja de Judas, hongo negro
  es-419: hongos oreja de Judas secos mp > hongos mp
  pt: cogumelo orelha-de-judas seco m > cogumelo m | kikurage
  fr: champignons noirs séchés mp > champignons noirs mp | oreilles de Judas
  de: getrocknete Mu-Err-Pilze p > Pilze p ^Pilz | Mu-Err, Judasohren
  it: orecchie di Giuda secche fp > funghi mp | funghi neri cinesi
truffle:
  contains: []
  pieceG: 20
  en: black truffle/black truffles > truffle/truffles | summer truffle
  es: trufa negra/trufas negras f > trufa/trufas f
  pt: trufa negra/trufas negras f > trufa/trufas f
  fr: truffe noire/truffes noires f > truffe/truffes f
  de: schwarzer Trüffel/schwarze Trüffel m > Trüffel/Trüffel m | Sommertrüffel
  it: tartufo nero/tartufi neri m > tartufo/tartufi m | scorzone
huitlacoche:
  contains: []
  safety: cook
  sold: [MX]
  en: huitlacoche | corn truffle
  es: huitlacoche m | cuitlacoche
  pt: huitlacoche m
  fr: huitlacoche m
  de: Huitlacoche m
  it: huitlacoche m
