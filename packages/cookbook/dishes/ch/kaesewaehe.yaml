home: [CH]
family: quiche
classic: true
serves: 6
prep: 8
aka: [Käsewähe, Chäschüechli, Chäswähe]
items:
  pastry: shortcrust-pastry 270 g, core
  cheese: gruyere or emmental 300 g, core, grated
  egg: 3, core
  milk: 200 ml
  cream: 100 ml
  flour: or cornstarch 1 tbsp, minor
  nutmeg: 1 pinch, optional
steps: { heat-oven: 220C, line: 5, mix: 3, bake: 30 }
en:
  title: "Swiss cheese tart"
  line: "Line a {pan 28} tart tin with {the pastry}, prick all over and scatter with {the cheese}."
  mix: "Whisk {the flour+milk+cream+egg+nutmeg} until smooth and pour the mixture into the tin."
  bake: "Bake on the lowest shelf for {time}, until puffed and well browned."
  tips: "Mix a mature cheese with a mild one."
es:
  title: "Tarta salada suiza de queso"
  line: "Forra un molde de {pan 28} con {el pastry}, pincha el fondo y reparte {el cheese}."
  mix: "Bate {el flour+milk+cream+egg+nutmeg} hasta que no haya grumos y vierte la mezcla sobre el queso."
  bake: "Hornea la tarta {time} en la parte baja del horno, hasta que suba y se dore bien."
  tips: "Combina un queso curado con otro suave."
pt:
  title: "Torta suíça de queijo"
  line: "Forre uma forma de {pan 28} com {o pastry}, fure o fundo e espalhe {o cheese}."
  mix: "Bata {o flour+milk+cream+egg+nutmeg} até obter uma mistura lisa e despeje-a sobre {o cheese}."
  bake: "Asse na parte baixa do forno por {time}, até crescer e dourar bem."
  tips: "Combine um queijo curado com outro suave."
pt-PT:
  line: "Forre uma forma de {pan 28} com {o pastry}, pique o fundo e espalhe {o cheese}."
  bake: "Leve ao forno, na prateleira de baixo, durante {time}, até crescer e dourar bem."
fr:
  title: "Tarte suisse au fromage"
  aka: [ramequins au fromage]
  line: "Foncez un moule de {pan 28} avec {le pastry}, piquez le fond et répartissez-y {le cheese}."
  mix: "Fouettez {le flour+milk+cream+egg+nutmeg}, puis versez cet appareil sur {le cheese}."
  bake: "Faites cuire la tarte {time} dans le bas du four, jusqu'à ce que le dessus soit gonflé et bien doré."
  tips: "Pour plus de goût, associez un fromage corsé et un fromage doux."
fr-CA: { title: "Tarte suisse au fromage" }
de:
  title: "Käsewähe"
  aka: [Käsefladen]
  line: "Ein Wähenblech ({pan 28}) mit {dem pastry} auslegen, den Boden dicht einstechen und {den cheese} darauf verteilen."
  mix: "{Den flour+milk+cream+egg+nutmeg} glatt verquirlen und darübergießen."
  bake: "Auf der untersten Schiene {time} backen, bis der Guss aufgeht und schön bräunt."
  tips: "Am besten würzigen und milden Käse mischen."
it:
  title: "Torta svizzera al formaggio"
  line: "Foderate una tortiera da {pan 28} con {il pastry}, bucherellate il fondo e distribuite {il cheese}."
  mix: "Sbattete {il flour+milk+cream+egg+nutmeg} e versate il composto {sul cheese}."
  bake: "Cuocete nella parte bassa del forno per {time}, finché la torta è gonfia e ben dorata."
  tips: "Per un gusto più ricco, mescolate un formaggio stagionato e uno dolce."
