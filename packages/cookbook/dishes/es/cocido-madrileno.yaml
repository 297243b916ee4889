home: [ES]
family: stew
classic: true
serves: 6
least: 4
prep: 15
aka: [cocido madrileño]
items:
  chickpeas: dried-chickpea 400 g, core
  beef: beef-shin or stewing-beef 500 g, core
  chicken: chicken-leg 1
  bone: ham-bone 150 g, optional
  pork: pancetta or salt-pork 120 g, optional, whole, keep
  chorizo: 200 g, whole
  potato: 3, peeled-halved
  carrot: 3, peeled
  cabbage: 500 g, shredded
  vermicelli: 120 g, optional
  water: 3.5 l
  salt: to-taste
steps: { soak: "12h, of chickpeas", boil: 10 + 2h, roots: 40, greens: "25, during", soup: 5 }
en:
  title: Cocido madrileño
  aka: [cocido, Madrid chickpea stew]
  boil: "Bring {the beef+bone+pork} to the boil in {the water} and skim. Add {the chickpeas}, boil hard for {time}, then simmer for {time2}."
  roots: "Add {the chicken+potato+carrot} and simmer for {time}, until everything is tender and cooked through. Season with {salt}."
  greens: "Meanwhile, simmer {the cabbage+chorizo} in a separate pan of water for {time} and drain."
  soup: "Strain the broth[ and cook {the vermicelli} in it for {time}]. Serve the soup first, then the vegetables and sliced meats on a platter."
  tips: "If the pot needs more liquid, add only boiling water, as cold water toughens the pulses."
es:
  title: Cocido madrileño
  aka: [cocido, cocido de garbanzos]
  boil: "Pon {el beef+bone+pork} en una olla con {el water}, lleva a ebullición y retira la espuma. Añade {el chickpeas}, hierve {time} a fuego fuerte y cuece {time2} a fuego suave."
  roots: "Agrega {el chicken+potato+carrot} y cuece {time}, hasta que todo esté tierno y bien cocido. Ajusta de {salt}."
  greens: "Mientras tanto, cuece {el cabbage+chorizo} {time} en otra olla con agua y escúrrelos."
  soup: "Cuela el caldo[ y cuece en él {el vermicelli} durante {time}]. Sirve primero la sopa, después {el chickpeas} con las verduras y, al final, las carnes."
  tips: "Si falta líquido, añade agua hirviendo: el agua fría endurece {el chickpeas}."
pt:
  title: Cozido madrilenho
  boil: "Ferva {o beef+bone+pork} com {o water} e retire a espuma. Junte {o chickpeas}, ferva em fogo alto por {time} e cozinhe em fogo baixo por {time2}."
  roots: "Acrescente {o chicken+potato+carrot} e cozinhe por {time}, até tudo ficar macio e bem cozido. Acerte {o salt}."
  greens: "Enquanto isso, cozinhe {o cabbage+chorizo} em outra panela com água por {time} e escorra."
  soup: "Coe o caldo[ e cozinhe nele {o vermicelli} por {time}]. Sirva primeiro a sopa, depois os legumes e as carnes em uma travessa."
  tips: "Se precisar de mais água, junte-a fervente: a água fria endurece os grãos."
pt-PT:
  boil: "Ferva {o beef+bone+pork} com {o water} e retire a espuma. Junte {o chickpeas}, deixe ferver em lume forte durante {time} e depois cozer em lume brando durante {time2}."
  roots: "Acrescente {o chicken+potato+carrot} e deixe cozer durante {time}, até tudo ficar macio e bem cozido. Retifique {o salt}."
  greens: "Entretanto, coza {o cabbage+chorizo} noutra panela com água durante {time} e escorra."
  soup: "Coe o caldo[ e coza nele {o vermicelli} durante {time}]. Sirva primeiro a sopa, depois os legumes e as carnes numa travessa."
  tips: "Se for preciso de mais água, junte-a a ferver: a água fria endurece os grãos."
fr:
  title: Cocido madrilène
  aka: [cocido, pot-au-feu espagnol]
  boil: "Mettez {le beef+bone+pork} dans une marmite avec {le water}, portez à ébullition et écumez. Ajoutez {le chickpeas}, faites cuire {time} à gros bouillons, puis laissez mijoter {time2}."
  roots: "Ajoutez {le chicken+potato+carrot}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit tendre et cuit à cœur. Goûtez et ajoutez {du salt} si nécessaire."
  greens: "Pendant ce temps, faites cuire {le cabbage+chorizo} {time} dans une autre casserole d'eau, puis égouttez le tout."
  soup: "Filtrez le bouillon[ et cuisez-y {le vermicelli} {time}]. Servez-le d'abord, puis apportez les légumes et les viandes tranchées."
  tips: "Si vous devez rajouter de l'eau, utilisez de l'eau bouillante : l'eau froide durcit les légumes secs."
de:
  title: Cocido madrileño
  aka: [Cocido, Madrider Eintopf]
  boil: "{Den beef+bone+pork} {im water} aufkochen und abschäumen. {Den chickpeas} zugeben, {time} sprudelnd kochen, dann {time2} köcheln lassen."
  roots: "{Den chicken+potato+carrot} zugeben und {time} köcheln lassen, bis alles weich und durchgegart ist. Mit {salt} abschmecken."
  greens: "Inzwischen {den cabbage+chorizo} in einem zweiten Topf {time} in Wasser garen und abgießen."
  soup: "Den Sud abseihen[ und {den vermicelli} darin {time} garen]. Zuerst die Suppe servieren, danach Gemüse und Fleisch auf einer Platte."
  tips: "Nur kochendes Wasser nachgießen, kaltes macht die Hülsenfrüchte hart."
it:
  title: Cocido madrileno
  aka: [cocido, bollito spagnolo]
  boil: "Portate a bollore {il beef+bone+pork} {nel water} e schiumate. Unite {il chickpeas}, fate bollire {time} a fuoco vivo e poi lasciate sobbollire per {time2}."
  roots: "Aggiungete {il chicken+potato+carrot} e cuocete {time}, finché tutto è tenero e ben cotto. Regolate di {salt}."
  greens: "Intanto lessate a parte {il cabbage+chorizo} per {time} e scolate."
  soup: "Filtrate il brodo[ e cuocetevi {il vermicelli} per {time}]. Servite prima la minestra, poi le verdure e le carni affettate."
  tips: "Rabboccate solo con acqua bollente: quella fredda indurisce i legumi."
