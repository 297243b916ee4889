home: [VN, FR]
family: wrap
classic: true
serves: 4
prep: 8
aka: [goi cuon, gỏi cuốn]
items:
  paper: rice-paper 12, core
  shrimp: cooked-shrimp 250 g, halved-lengthwise
  noodles: rice-noodles 100 g
  lettuce: 8 leaf, torn
  carrot: or cucumber 1, optional, matchsticks
  mint: or cilantro 1 bunch, leaves
  hoisin: hoisin-sauce 4 tbsp
  peanut: peanut-butter 2 tbsp, optional
  water: 4 tbsp, hot
steps: { boil-noodles: "5, of noodles", sauce: "2, during", fill: 8, roll: 8 }
en:
  title: "Vietnamese summer rolls"
  aka: [summer rolls, rice paper rolls, fresh spring rolls]
  sauce: "Whisk {the hoisin+peanut} with {the water} for the dip."
  fill: "Dip {the paper.pl} briefly in warm water, one at a time, and lay on a damp board. Pile a little of {the lettuce+noodles+carrot+mint} along the edge nearest you and arrange a row of {shrimp} just above the pile."
  roll: "Fold the near edge over the filling, tuck in the sides and roll up snugly. Keep the rolls apart under a damp cloth and serve with the dip."
  tips: "Take each sheet out of the water while it is still a little stiff, as it keeps softening while you fill it."
es:
  title: "Rollitos vietnamitas"
  aka: [rollitos de verano, rollitos de papel de arroz]
  sauce: "Para la salsa, bate {el hoisin+peanut} con {el water}."
  fill: "Moja {el paper.pl} un instante en agua tibia, de una en una, y extiéndelas en una tabla húmeda. Pon en la parte inferior de cada una un poco de {lettuce+noodles+carrot+mint} y, más arriba, una fila de {shrimp}."
  roll: "Dobla el borde inferior sobre el relleno, cierra los lados y enrolla apretando bien. Guarda los rollitos bajo un paño húmedo, sin que se toquen, y sírvelos con la salsa."
  tips: "Saca {el paper.pl} del agua cuando aún estén algo rígidas: terminan de ablandarse mientras las rellenas."
pt:
  title: "Rolinhos vietnamitas"
  aka: [rolinho de papel de arroz, rolinhos de verão]
  sauce: "Para o molho, misture bem {o hoisin+peanut} com {o water}."
  fill: "Molhe {o paper.pl} rapidamente em água morna, uma de cada vez, e estenda em uma tábua úmida. Ponha junto à borda um pouco de {lettuce+noodles+carrot+mint} e, mais acima, uma fileira de {shrimp}."
  roll: "Dobre a borda sobre o recheio, feche os lados e enrole, apertando bem. Mantenha os rolinhos separados sob um pano úmido e sirva com o molho."
  tips: "Tire cada folha da água enquanto ainda estiver firme, pois ela termina de amolecer na tábua."
pt-PT:
  fill: "Molhe {o paper.pl} rapidamente em água morna, uma de cada vez, e estenda-as numa tábua húmida. Ponha junto à borda um pouco de {lettuce+noodles+carrot+mint} e, mais acima, uma fila de {shrimp}."
  roll: "Dobre a borda sobre o recheio, feche os lados e enrole, apertando bem. Mantenha os rolinhos separados sob um pano húmido e sirva-os com o molho."
  tips: "Tire cada folha da água enquanto ainda estiver firme, porque acaba de amolecer na tábua."
fr:
  title: "Rouleaux de printemps"
  aka: [rouleaux d'été]
  sauce: "Pour la sauce, fouettez {le hoisin+peanut} avec {le water}."
  fill: "Trempez {le paper.pl} un instant dans de l'eau tiède, une à une, et posez-les sur une planche humide. Sur le bas de chacune, disposez un peu {de lettuce+noodles+carrot+mint}, puis ajoutez une rangée {de shrimp} un peu plus haut."
  roll: "Rabattez le bord inférieur sur la garniture, repliez les côtés et roulez serré. Gardez les rouleaux espacés sous un linge humide et servez-les avec la sauce."
  tips: "Sortez {le paper.pl} de l'eau quand elles sont encore un peu raides : elles continueront de s'assouplir."
de:
  title: "Sommerrollen"
  aka: [vietnamesische Sommerrollen, Glücksrollen]
  sauce: "{Den hoisin+peanut} mit {dem water} zum Dip verrühren."
  fill: "{Den paper.pl} einzeln kurz in lauwarmes Wasser tauchen und auf ein feuchtes Brett legen. Auf das vordere Drittel etwas {lettuce+noodles+carrot+mint} geben und dahinter eine Reihe {shrimp} legen."
  roll: "Den vorderen Rand über die Füllung schlagen, die Seiten einklappen und straff aufrollen. Die Rollen mit Abstand unter einem feuchten Tuch aufbewahren und mit dem Dip servieren."
  tips: "Die Blätter aus dem Wasser nehmen, solange sie noch etwas steif sind. Sie werden auf dem Brett von selbst weich."
it:
  title: "Involtini vietnamiti"
  aka: [involtini estivi, involtini di carta di riso]
  sauce: "Preparate la salsa sbattendo {il hoisin+peanut} con {il water}."
  fill: "Bagnate {il paper.pl} un istante in acqua tiepida, uno alla volta, e stendete ogni foglio su un tagliere umido. Disponete sul lato più vicino a voi un po' di {lettuce+noodles+carrot+mint} e, più in alto, una fila di {shrimp}."
  roll: "Ripiegate il bordo sul ripieno, chiudete i lati e arrotolate stretto. Tenete gli involtini distanziati sotto un telo umido e serviteli con la salsa."
  tips: "Togliete ogni foglio dall'acqua quando è ancora un po' rigido: si ammorbidisce mentre lo farcite."
variants:
  vegan:
    items:
      shrimp: smoked-tofu or tofu 250 g, strips
    en: { title: "Tofu summer rolls" }
    es: { title: "Rollitos vietnamitas de tofu" }
    pt: { title: "Rolinhos vietnamitas de tofu" }
    fr: { title: "Rouleaux de printemps au tofu" }
    de: { title: "Sommerrollen mit Tofu" }
    it: { title: "Involtini vietnamiti al tofu" }
