home: [GB, BR, IE]
family: tart
serves: 10
prep: 8
aka: [banoffee, banoffee pie, banoffi]
items:
  biscuit: plain-biscuit 250 g, core, crushed
  butter: 110 g, melted
  toffee: dulce-de-leche 400 g, core
  banana: 3, core, sliced
  cream: 300 ml, keep, cold
  chocolate: dark-chocolate 20 g, optional, grated
steps: { base: 5 + 30, fill: 3 + 60, top: 8 }
en:
  title: Banoffee pie
  base: "Mix {the biscuit} with {the butter}, press over the base and sides of a {pan 23} loose-bottomed tin and chill for {time2}."
  fill: "Spread with {the toffee} and chill for {time2} more."
  top: "Cover with {the banana}. Whip {the cream} to soft peaks and pile on top.[ Finish with {the chocolate}.]"
  tips: "Cover the fruit completely and it will not turn brown."
es:
  title: Banoffee pie
  aka: [tarta banoffee]
  base: "Mezcla {el biscuit} con {el butter}. Cubre con esta mezcla el fondo y las paredes de un molde desmontable de {pan 23} y refrigera {time2}."
  fill: "Extiende {el toffee} sobre la base y refrigera {time2} más."
  top: "Coloca encima {el banana}. Bate {el cream} hasta que forme picos suaves y {cream=extiéndelo} sobre la fruta.[ Decora con {el chocolate}.]"
  tips: "Cubre bien la fruta con {el cream} para que no se oscurezca."
pt:
  title: Banoffee
  aka: [torta banoffee]
  base: "Misture {o biscuit} com {o butter}. Forre com essa massa a base e as laterais de uma forma de fundo removível de {pan 23} e leve à geladeira por {time2}."
  fill: "Espalhe {o toffee} sobre a base e leve à geladeira por mais {time2}."
  top: "Cubra com {o banana}. Bata {o cream} até formar picos suaves e espalhe por cima.[ Finalize com {o chocolate}.]"
  tips: "Cubra bem a fruta com o creme, para que ela não escureça."
pt-PT:
  base: "Misture {o biscuit} com {o butter}. Forre com essa massa o fundo e os lados de uma forma de aro amovível de {pan 23} e leve ao frigorífico durante {time2}."
  top: "Cubra com {o banana}. Bata {o cream} até obter picos suaves e {cream=espalhe-o} por cima.[ Termine com {o chocolate}.]"
  tips: "Cubra bem a fruta com o creme, para que não escureça."
fr:
  title: Banoffee pie
  aka: [tarte banoffee]
  base: "Mélangez {le biscuit} avec {le butter}, tassez cette préparation sur le fond et les bords d'un moule à fond amovible de {pan 23} et réservez {time2} au frais."
  fill: "Étalez {le toffee} sur le fond biscuité et remettez le moule {time2} au frais."
  top: "Disposez {le banana} sur la tarte. Montez {le cream} en chantilly souple et étalez-la par-dessus.[ Parsemez {de chocolate}.]"
  tips: "Recouvrez entièrement les fruits de chantilly pour éviter qu'ils ne noircissent."
de:
  title: Banoffee Pie
  base: "{Den biscuit} mit {dem butter} mischen, als Boden und Rand in eine Tarteform ({pan 23}) drücken und {time2} kalt stellen."
  fill: "Den Boden mit {dem toffee} bestreichen und nochmals {time2} kühlen."
  top: "Mit {dem banana} belegen. {Den cream} halbsteif schlagen und darauf verteilen.[ Mit {dem chocolate} bestreuen.]"
  tips: "{Den banana} vollständig mit {dem cream} bedecken, dann {banana=wird/werden} {banana=er} nicht braun."
it:
  title: Banoffee pie
  aka: [torta banoffee]
  base: "Mescolate {il biscuit} con {il butter}, pressate il composto sul fondo e sui bordi di uno stampo apribile da {pan 23} e lasciate in frigorifero per {time2}."
  fill: "Spalmate {il toffee} sulla base e rimettete in frigorifero per {time2}."
  top: "Coprite con {il banana}. Semimontate {il cream} e {cream=distribuitelo} sopra.[ Completate con {il chocolate}.]"
  tips: "Coprite bene {il banana} con {il cream}, così la frutta non annerisce."
