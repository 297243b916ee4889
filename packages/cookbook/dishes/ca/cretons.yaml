home: [CA]
family: dip
serves: 8
least: 4
prep: 5
aka: [cretons, creton]
items:
  pork: ground-pork 450 g, core
  onion: 1, chopped-fine
  milk: 300 ml
  breadcrumbs: 40 g
  cinnamon: 0.25 tsp, minor
  allspice: or mixed-spice 0.25 tsp, minor
  salt: 1 tsp
  pepper: to-taste
steps: { simmer: 60, thicken: 5, chill: 4h }
en:
  title: Cretons (Quebec pork spread)
  simmer: "Mash {the pork+onion+cinnamon+allspice+salt+pepper} into {the milk} in a cold pan. Cover and simmer very gently for {time}, stirring often, until cooked through but not browned."
  thicken: "Stir in {the breadcrumbs} and cook uncovered for {time}. Mash well, pack into pots and cool."
  tips: "Season well, as chilling dulls the flavour. Eat within four days, or freeze in small pots."
  serve: "For breakfast, on toasted {bread} with {mustard}."
es:
  title: Cretons de Quebec
  simmer: "En una olla, aún fuera del fuego, mezcla {el pork+onion+cinnamon+allspice+salt+pepper} con {el milk}, deshaciendo bien la carne. Tapa y cuece {time} a fuego mínimo, removiendo a menudo, hasta que la carne esté bien hecha, pero sin que llegue a dorarse."
  thicken: "Añade {el breadcrumbs} y cuece {time} sin tapa. Aplasta bien la mezcla, repártela en frascos y déjala enfriar."
  tips: "Sazona bien los cretons, porque en frío el sabor se nota menos. Consúmelos en un plazo de cuatro días o congélalos en porciones."
  serve: "En el desayuno, sobre {bread} con {mustard}."
pt:
  title: Cretons do Quebec
  simmer: "Ainda fora do fogo, misture {o pork+onion+cinnamon+allspice+salt+pepper} com {o milk}, soltando bem a carne. Tampe e deixe em fogo mínimo por {time}, mexendo com frequência, até a carne cozinhar por completo, sem dourar."
  thicken: "Junte {o breadcrumbs} e cozinhe sem tampa por {time}. Amasse bem, distribua em tigelinhas, apertando, e deixe esfriar."
  tips: "Tempere bem, pois o frio atenua o sabor. Consuma em até quatro dias ou congele em porções."
  serve: "De manhã, sobre {bread} com {mustard}."
pt-PT:
  title: "Cretons do Quebeque"
  thicken: "Junte {o breadcrumbs} e cozinhe sem tampa durante {time}. Esmague bem o preparado, distribua-o por tigelinhas, calcando, e deixe arrefecer."
  tips: "Tempere bem, pois o frio atenua o sabor. Consuma no prazo de quatro dias ou congele em porções."
fr:
  title: Cretons
  simmer: "Dans une casserole, mélangez à froid {le pork+onion+cinnamon+allspice+salt+pepper} avec {le milk}, en égrenant bien la viande. Couvrez et laissez mijoter {time} à feu très doux en remuant souvent, jusqu'à ce qu'elle soit cuite à cœur, sans coloration."
  thicken: "Ajoutez {le breadcrumbs} et cuisez {time} à découvert. Écrasez bien, tassez dans des ramequins et laissez refroidir."
  tips: "Assaisonnez bien, car le froid atténue le goût. Consommez les cretons dans les quatre jours ou congelez-les en petits pots."
  serve: "Le matin, sur des rôties, avec {du mustard}."
de:
  title: Cretons aus Québec
  simmer: "{Den pork+onion+cinnamon+allspice+salt+pepper} im kalten Topf mit {dem milk} verrühren. Zugedeckt {time} ganz leise köcheln lassen und oft rühren, bis das Fleisch durchgegart, aber nicht gebräunt ist."
  thicken: "{Den breadcrumbs} einrühren und offen {time} kochen. Gut zerdrücken, in Töpfchen füllen und abkühlen lassen."
  tips: "Kräftig würzen, denn kalt schmeckt der Aufstrich milder. Innerhalb von vier Tagen verbrauchen oder portionsweise einfrieren."
  serve: "Zum Frühstück auf {bread} mit {mustard}."
it:
  title: Cretons del Québec
  simmer: "Stemperate a freddo {il pork+onion+cinnamon+allspice+salt+pepper} {nel milk}. Coprite e cuocete per {time} a fuoco minimo, mescolando spesso, finché la carne è ben cotta ma non rosolata."
  thicken: "Unite {il breadcrumbs} e cuocete per {time} senza coperchio. Schiacciate bene il composto, pressatelo nei vasetti e fatelo raffreddare."
  tips: "Condite bene, perché il freddo smorza il sapore. Consumate entro quattro giorni o congelate in porzioni."
  serve: "A colazione, su {bread} con {mustard}."
