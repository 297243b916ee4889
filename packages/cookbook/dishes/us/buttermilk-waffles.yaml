home: [US, CA]
family: waffle
classic: true
serves: 4
prep: 5
aka: [American waffles, buttermilk waffles]
items:
  flour: 250 g, core
  sugar: 2 tbsp, minor
  powder: baking-powder 1 tbsp, minor
  salt: 0.5 tsp
  egg: 2, core
  buttermilk: or milk 400 ml
  butter: 90 g, melted
  syrup: maple-syrup 80 ml, optional
steps: { mix: 5, cook: 18 }
en:
  title: "American buttermilk waffles"
  aka: [waffles]
  mix: "Heat the waffle iron. Whisk {the egg+buttermilk+butter} and stir into {the flour+sugar+powder+salt}, leaving a few lumps."
  cook: "Grease the iron and cook a ladleful of batter at a time, until the waffle is golden and the steam dies down.[ Serve with {the syrup}.]"
  tips: "Keep the waffles warm on a rack in a low oven, as they go soft if stacked."
es:
  title: "Waffles americanos"
  aka: [gofres americanos, wafles]
  mix: "Calienta la gofrera. Bate {el egg+buttermilk+butter}. Añade {el flour+sugar+powder+salt} y mezcla lo justo; no importa que quede algún grumo."
  cook: "Engrasa las placas, vierte un cucharón de masa y cocina hasta que el waffle esté dorado y apenas salga vapor. Repite la operación con el resto de la masa.[ Sirve los waffles con {el syrup}.]"
  tips: "Mantén los waffles calientes sobre una rejilla, con el horno a baja temperatura; si los apilas, se ablandan."
pt:
  title: "Waffles americanos"
  mix: "Aqueça a máquina de waffles. Bata {o egg+buttermilk+butter}. Junte {o flour+sugar+powder+salt} e misture pouco, deixando alguns grumos."
  cook: "Unte as chapas e asse uma concha de massa de cada vez, até dourar e quase não sair vapor.[ Sirva com {o syrup}.]"
  tips: "Mantenha os waffles prontos sobre uma grade, no forno em temperatura baixa; se forem empilhados, eles amolecem."
pt-PT:
  cook: "Unte as placas e coza uma concha de massa de cada vez, até o waffle ficar dourado e quase não sair vapor.[ Sirva com {o syrup}.]"
  tips: "Mantenha os waffles prontos sobre uma grelha, no forno a baixa temperatura; se os empilhar, amolecem."
fr:
  title: "Gaufres américaines"
  mix: "Faites chauffer le gaufrier. Fouettez {le egg+buttermilk+butter}, puis incorporez {le flour+sugar+powder+salt}, sans chercher à obtenir une pâte lisse."
  cook: "Graissez les plaques, versez-y une louche de pâte et faites cuire jusqu'à ce que la gaufre soit dorée et qu'il ne s'échappe plus de vapeur. Recommencez avec le reste de la pâte.[ Servez avec {le syrup}.]"
  tips: "Gardez les gaufres sur une grille à four doux ; empilées, elles ramollissent."
de:
  title: "Amerikanische Waffeln"
  aka: [Buttermilchwaffeln]
  mix: "Das Waffeleisen vorheizen. {Den egg+buttermilk+butter} verquirlen und nur kurz mit {dem flour+sugar+powder+salt} verrühren."
  cook: "Das Eisen fetten und je eine Kelle Teig backen, bis die Waffel goldbraun ist und kaum noch dampft.[ Mit {dem syrup} servieren.]"
  tips: "Die Waffeln auf dem Rost im Ofen warm halten, gestapelt werden sie weich."
it:
  title: "Waffle americani"
  mix: "Scaldate la piastra. Sbattete {il egg+buttermilk+butter} e mescolate con {il flour+sugar+powder+salt}, lasciando qualche grumo."
  cook: "Ungete la piastra e cuocete un mestolo di pastella alla volta, finché il waffle è dorato e non esce quasi più vapore.[ Servite con {il syrup}.]"
  tips: "Tenete in caldo i waffle su una griglia nel forno tiepido: se li impilate, si ammorbidiscono."
