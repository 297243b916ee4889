home: [CH, LI]
family: tart
serves: 8
prep: 12
aka: [Wähe, Apfelwähe, Öpfelwähe]
items:
  pastry: shortcrust-pastry 270 g, core
  apple: 700 g, core, peeled-wedges
  nuts: ground-hazelnut or ground-almond 40 g, optional
  egg: 2
  cream: 200 ml
  sugar: 50 g
  cinnamon: 0.5 tsp, optional
steps: { heat-oven: 220C, line: 8, custard: 2, bake: 30-35 + 15 }
en:
  title: "Swiss apple tart (Apfelwähe)"
  aka: [Swiss fruit tart]
  line: "Line a {pan 28} tart tin with {the pastry} and prick all over.[ Scatter with {the nuts}.] Arrange {the apple} on top in tight circles."
  custard: "Whisk {the egg+cream+sugar+cinnamon} and pour over the fruit."
  bake: "Bake on the bottom shelf for {time}, until the filling is set and browned in patches. Slide onto a rack and cool for {time2}."
  tips: "In summer, make the tart with halved {apricot.pl} or {plum.pl}, arranged cut side up."
es:
  title: "Tarta suiza de manzana (Apfelwähe)"
  line: "Forra un molde de {pan 28} con {el pastry} y pincha el fondo.[ Espolvorea con {el nuts}.] Coloca {el apple} en círculos apretados."
  custard: "Bate {el egg+cream+sugar+cinnamon} y vierte la mezcla sobre la fruta."
  bake: "Hornea {time} en la parte baja del horno, hasta que el relleno cuaje y se dore. Pasa la tarta a una rejilla y déjala templar {time2}."
  tips: "En verano, hazla con {apricot.pl} o {plum.pl}, con el corte hacia arriba."
pt:
  title: "Torta suíça de maçã (Apfelwähe)"
  aka: [tarte suíça de maçã]
  line: "Forre uma forma baixa de {pan 28} com {o pastry} e fure o fundo.[ Polvilhe com {o nuts}.] Disponha {o apple} em círculos apertados."
  custard: "Bata {o egg+cream+sugar+cinnamon} e despeje sobre a fruta."
  bake: "Asse na parte baixa do forno por {time}, até o recheio firmar e dourar. Passe para uma grade e deixe amornar por {time2}."
  tips: "No verão, faça a torta com metades de {apricot.pl} ou de {plum.pl}, dispostas com o lado cortado para cima."
pt-PT:
  title: "Tarte suíça de maçã (Apfelwähe)"
  line: "Forre uma tarteira baixa de {pan 28} com {o pastry} e pique o fundo.[ Polvilhe com {o nuts}.] Disponha {o apple} em círculos apertados."
  tips: "No verão, faça a tarte com metades de {apricot.pl} ou de {plum.pl}, dispostas com o lado cortado para cima."
fr:
  title: "Tarte aux pommes suisse"
  aka: [gâteau aux pommes suisse]
  line: "Foncez un moule de {pan 28} avec {le pastry} et piquez le fond.[ Parsemez {de nuts}.] Rangez {le apple} en rosace serrée."
  custard: "Fouettez {le egg+cream+sugar+cinnamon} et versez sur les fruits."
  bake: "Faites cuire {time} tout en bas du four, jusqu'à ce que l'appareil soit pris et doré. Faites glisser la tarte sur une grille et laissez-la tiédir {time2}."
  tips: "En été, préparez cette tarte avec {du apricot.pl} ou {du plum.pl}, face coupée vers le haut."
de:
  title: "Apfelwähe"
  aka: [Früchtewähe, Apfelfladen, Apfeldünne]
  line: "Ein rundes Blech ({pan 28}) mit {dem pastry} auslegen und den Boden dicht einstechen.[ Mit {dem nuts} bestreuen.] {Den apple} eng im Kreis darauflegen."
  custard: "{Den egg+cream+sugar+cinnamon} zum Guss verquirlen und über die Früchte gießen."
  bake: "Ganz unten im Ofen {time} backen, bis der Guss fest und stellenweise gebräunt ist. Auf ein Gitter schieben und {time2} abkühlen lassen."
  tips: "Im Sommer schmeckt die Wähe auch mit {apricot.pl} oder {plum.pl}. Die Früchte dann mit der Schnittfläche nach oben auf den Teig legen."
it:
  title: "Crostata svizzera di mele (Apfelwähe)"
  line: "Foderate una tortiera da {pan 28} con {il pastry} e bucherellate il fondo.[ Cospargete con {il nuts}.] Disponete {il apple} in cerchi concentrici ben fitti."
  custard: "Sbattete {il egg+cream+sugar+cinnamon} e versate la crema sulla frutta."
  bake: "Cuocete {time} sul ripiano più basso, finché la crema è rappresa e dorata. Fate intiepidire {time2} su una gratella."
  tips: "D'estate preparatela con {apricot.pl} o {plum.pl} divise a metà, disponendole con la parte tagliata verso l'alto."
