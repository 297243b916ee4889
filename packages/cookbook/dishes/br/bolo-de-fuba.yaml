home: [BR]
family: cake
classic: true
serves: 12
least: 8
prep: 5
aka: [bolo de fubá]
items:
  cornmeal: 200 g, core
  flour: or gluten-free-flour 130 g
  egg: 3, core
  sugar: 250 g
  milk: 240 ml
  oil: 150 ml
  powder: baking-powder 1 tbsp, minor
  aniseed: or fennel-seed 1 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 180C, blend: 3, mix: 3, bake: 40, cool-in-tin: 15 }
en:
  title: Bolo de fubá
  aka: [Brazilian cornmeal cake]
  blend: "Blend {the egg+sugar+milk+oil+cornmeal+salt} for {time}, until smooth."
  mix: "Pour into a bowl, whisk in {the flour}, then fold in {the powder+aniseed}. The batter will be runny."
  bake: "Bake in a well-greased {pan 24} ring tin for {time}, until the cake is golden and a skewer comes out clean."
  tips: "For a traditional variation, drop floured cubes of {guava-paste} into the batter just before baking."
es:
  title: Bolo de fubá
  aka: [bizcocho de harina de maíz brasileño]
  blend: "Tritura {el egg+sugar+milk+oil+cornmeal+salt} {time}, hasta que no queden grumos."
  mix: "Pasa la mezcla a un bol, incorpora {el flour} y añade {el powder+aniseed}. La masa quedará bastante líquida."
  bake: "Viértela en un molde de corona de {pan 24} bien engrasado y hornéala {time}, hasta que se dore y, al pincharla, el palillo salga limpio."
  tips: "Reparte cubitos de {guava-paste} enharinados sobre la masa antes de hornear."
pt:
  title: Bolo de fubá
  aka: [bolo de fubá fofinho, bolo de fubá com erva-doce, bolo de fubá simples]
  blend: "Bata {o egg+sugar+milk+oil+cornmeal+salt} no liquidificador por {time}, até obter uma mistura lisa."
  mix: "Passe para uma tigela, misture {o flour} e, por último, {o powder+aniseed}. A massa é bem líquida."
  bake: "Despeje a massa em uma forma de {pan 24} com furo no meio, bem untada, e asse por {time}, até o bolo dourar e um palito sair limpo."
  tips: "Espalhe cubinhos de {guava-paste} enfarinhados sobre a massa antes de assar."
pt-PT:
  title: "Bolo de milho brasileiro"
  mix: "Passe a mistura para uma tigela, envolva {o flour} e, por último, {o powder+aniseed}. A massa fica bastante líquida."
  bake: "Deite a massa numa forma de chaminé de {pan 24}, bem untada, e leve ao forno durante {time}, até o bolo dourar e um palito sair limpo."
  tips: "Espalhe cubinhos de {guava-paste} enfarinhados sobre a massa antes de a levar ao forno."
fr:
  title: Bolo de fubá
  aka: [gâteau brésilien à la farine de maïs]
  blend: "Mixez {le egg+sugar+milk+oil+cornmeal+salt} pendant {time}, jusqu'à obtenir une préparation lisse."
  mix: "Versez-la dans un saladier et incorporez {le flour}, puis {le powder+aniseed}. Il est normal que la pâte soit liquide."
  bake: "Versez la pâte dans un moule à couronne de {pan 24} bien graissé et enfournez pour {time} : la lame d'un couteau doit ressortir sèche."
  tips: "Avant d'enfourner, parsemez le gâteau de dés {de guava-paste} légèrement farinés."
de:
  title: Bolo de fubá
  aka: [brasilianischer Maismehlkuchen]
  blend: "{Den egg+sugar+milk+oil+cornmeal+salt} im Mixer {time} glatt mixen."
  mix: "Die Masse in eine Schüssel gießen. Zuerst {den flour}, dann {den powder+aniseed} unterrühren. Der Teig ist recht dünnflüssig."
  bake: "In einer gut gefetteten Kranzform ({pan 24}) {time} goldbraun backen, bis ein Holzstäbchen sauber bleibt."
  tips: "Nach Belieben etwas {guava-paste} würfeln, in {flour} wenden und vor dem Backen auf dem Teig verteilen."
it:
  title: Bolo de fubá
  aka: [ciambella di mais brasiliana]
  blend: "Frullate {il egg+sugar+milk+oil+cornmeal+salt} per {time}, finché il composto è liscio."
  mix: "Versate il composto in una ciotola e incorporate prima {il flour}, poi {il powder+aniseed}. L'impasto deve restare liquido."
  bake: "Infornate per {time} in uno stampo a ciambella da {pan 24} ben unto, finché uno stecchino esce asciutto."
  tips: "Prima di infornare, potete distribuire sull'impasto dei cubetti di {guava-paste} leggermente infarinati."
