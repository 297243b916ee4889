home: [PT]
family: dessert
classic: true
serves: 6
prep: 2
aka: [serradura]
items:
  cream: 400 ml, core, cold, keep
  condensed: condensed-milk 250 g, core
  biscuit: plain-biscuit 200 g, core
steps: { crush: 3, whip: 5, layer: 6, chill: 3h }
en:
  title: Serradura
  aka: [sawdust pudding]
  crush: "Grind {the biscuit} until as fine as sawdust."
  whip: "Whip {the cream} to firm peaks and fold in {the condensed}."
  layer: "Spoon the whipped mixture and the crumbs into glasses in alternating layers, finishing with crumbs."
es:
  title: Serradura portuguesa
  crush: "Tritura {el biscuit} hasta obtener un polvo fino."
  whip: "Bate {el cream} hasta formar picos firmes e incorpora {el condensed} con suavidad."
  layer: "Reparte en vasos capas alternas de la mezcla y de {biscuit}, y termina con una capa de {biscuit}."
pt:
  title: Serradura
  aka: [doce de serradura]
  crush: "Triture {o biscuit} até obter um pó fino."
  whip: "Bata {o cream} até formar picos firmes e incorpore delicadamente {o condensed}."
  layer: "Em taças, alterne camadas de creme e de {biscuit} {biscuit=triturado}, terminando com {o biscuit}."
fr:
  title: Serradura
  crush: "Mixez {le biscuit} en une poudre aussi fine que de la sciure."
  whip: "Montez {le cream} en chantilly bien ferme et incorporez délicatement {le condensed}."
  layer: "Dans des verres, alternez les couches {de cream} et {de biscuit.pl} en poudre, en terminant par {le biscuit.pl}."
de:
  title: Serradura
  crush: "{Den biscuit} fein wie Sägespäne mahlen."
  whip: "{Den cream} steif schlagen und {den condensed} unterheben."
  layer: "Creme und Krümel abwechselnd in Gläser schichten, mit Krümeln abschließen."
it:
  title: Serradura
  crush: "Tritate {il biscuit} fino a ottenere una polvere fine."
  whip: "Montate {il cream} a neve ferma e incorporate {il condensed}."
  layer: "Alternate nei bicchieri crema e briciole, finendo con le briciole."
