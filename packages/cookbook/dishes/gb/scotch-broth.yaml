home: [GB]
family: soup
serves: 6
least: 4
prep: 15
aka: [Scotch broth]
items:
  barley: pearl-barley 100 g, core, rinsed
  lamb: lamb-neck 500 g, optional
  peas: split-pea 60 g, optional, rinsed
  carrot: 3, core, diced
  swede: or turnip 300 g, peeled-diced
  leek: 1, sliced
  kale: or cabbage 100 g, optional, shredded
  stock: 2.2 l
  salt: to-taste
steps: { simmer: 10 + 60, veg: 30, finish: 8 }
en:
  title: Scotch broth
  simmer: "Boil {the lamb+barley+peas} in {the stock} for {time}, skimming off any foam. Cover and simmer for {time2}."
  veg: "Add {the carrot+swede+leek} and simmer for {time}, until everything is soft."
  finish: "[Lift out {the lamb}, shred and return to the pot. ][Add {the kale}. ]Simmer for a final {time} and season with {salt}."
  tips: "It thickens a lot overnight, so loosen it with water when reheating."
es:
  title: Sopa escocesa de cebada
  simmer: "Hierve {el lamb+barley+peas} en {el stock} {time}, retirando la espuma. Tapa y cuece {time2} a fuego suave."
  veg: "Añade {el carrot+swede+leek} y cuece {time}, hasta que todo esté tierno."
  finish: "[Saca {el lamb}, desmenuza la carne y devuélvela a la olla. ][Agrega {el kale}. ]Cuece {time} más y ajusta de {salt}."
  tips: "La sopa espesa mucho de un día para otro: aligérala con agua al recalentarla."
pt:
  title: Sopa escocesa de cevada
  simmer: "Ferva {o lamb+barley+peas} {no stock} por {time}, retirando a espuma. Tampe e cozinhe em fogo baixo por {time2}."
  veg: "Junte {o carrot+swede+leek} e cozinhe por {time}, até tudo ficar macio."
  finish: "[Retire {o lamb}, desfie e devolva à panela. ][Junte {o kale}. ]Cozinhe por mais {time} e acerte {o salt}."
  tips: "A sopa engrossa muito de um dia para o outro: junte água ao reaquecer."
pt-PT:
  simmer: "Ferva {o lamb+barley+peas} {no stock} durante {time}, retirando a espuma. Tape e deixe cozer em lume brando durante {time2}."
  veg: "Junte {o carrot+swede+leek} e deixe cozer durante {time}, até tudo ficar macio."
  finish: "[Retire {o lamb}, {lamb=desfie-o} e volte a pôr a carne na panela. ][Junte {o kale}. ]Deixe cozer mais {time} e retifique {o salt}."
  tips: "A sopa engrossa muito de um dia para o outro: junte água quando a reaquecer."
fr:
  title: Soupe écossaise à l'orge
  simmer: "Faites bouillir {le lamb+barley+peas} {time} dans {le stock} en écumant. Couvrez et laissez frémir {time2}."
  veg: "Ajoutez {le carrot+swede+leek} et cuisez {time}, jusqu'à ce que tout soit tendre."
  finish: "[Sortez {le lamb}, effilochez la viande et remettez-la dans la soupe. ][Ajoutez {le kale}. ]Laissez cuire encore {time}, puis goûtez et ajoutez {du salt} si nécessaire."
  tips: "La soupe épaissit beaucoup en une nuit : allongez-la d'eau en la réchauffant."
de:
  title: Schottische Graupensuppe
  simmer: "{Den lamb+barley+peas} {im stock} {time} kochen und abschäumen. Zugedeckt {time2} köcheln lassen."
  veg: "{Den carrot+swede+leek} zugeben und {time} weich köcheln."
  finish: "[{Den lamb} herausheben, zerzupfen und wieder in die Suppe geben. ][{Den kale} zugeben. ]Noch {time} köcheln und mit {salt} abschmecken."
  tips: "Über Nacht dickt die Suppe stark nach, deshalb beim Aufwärmen mit Wasser verdünnen."
it:
  title: "Zuppa d'orzo scozzese"
  simmer: "Fate bollire {il lamb+barley+peas} {nel stock} per {time}, schiumando. Coprite e fate sobbollire per {time2}."
  veg: "Unite {il carrot+swede+leek} e cuocete per {time}, finché tutto è tenero."
  finish: "[Prelevate {il lamb}, sfilacciate la carne e rimettetela in pentola. ][Unite {il kale}. ]Cuocete per altri {time} e regolate di {salt}."
  tips: "Durante la notte la zuppa si addensa molto: allungatela con acqua quando la scaldate."
