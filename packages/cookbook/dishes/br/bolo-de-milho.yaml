home: [BR]
family: cake
serves: 12
least: 8
prep: 5
aka: [bolo de milho, bolo de milho verde, bolo de milho de liquidificador]
items:
  corn: sweetcorn 300 g, core, drained
  cornmeal: or flaked-cornmeal 150 g, core
  egg: 3, core
  milk: or coconut-milk 250 ml
  sugar: 220 g
  oil: 100 ml
  coconut: desiccated-coconut 50 g, optional
  powder: baking-powder 1 tbsp, minor
steps: { heat-oven: 180C, blend: 4, mix: 2, bake: 45, cool-in-tin: 20 }
en:
  title: Bolo de milho
  aka: [Brazilian corn cake, sweetcorn cake]
  blend: "Blend {the corn+egg+milk+oil+sugar} for {time}, until completely smooth, with no bits of skin left."
  mix: "Blend in {the cornmeal}, then stir in {the powder+coconut}. The batter will be very thin."
  bake: "Bake in a well-greased {pan 22} ring tin for {time}, until the cake is golden and a skewer comes out moist but clean."
  tips: "It is fragile while hot, so do not rush to turn it out."
es:
  title: Bolo de milho
  aka: [pastel de maíz brasileño]
  blend: "Tritura {el corn+egg+milk+oil+sugar} {time}, hasta que no se note la piel de los granos."
  mix: "Añade {el cornmeal}, tritura de nuevo e incorpora {el powder+coconut}. La masa queda muy líquida."
  bake: "Vierte la masa en un molde de corona de {pan 22} bien engrasado y hornéala {time}, hasta que se dore y, al pincharla con un palillo, este salga húmedo pero limpio."
  tips: "En caliente es frágil: no te apresures a desmoldarlo."
pt:
  title: Bolo de milho
  aka: [bolo de milho cremoso, bolo de milho de lata]
  blend: "Bata {o corn+egg+milk+oil+sugar} no liquidificador por {time}, até as casquinhas dos grãos desaparecerem."
  mix: "Junte {o cornmeal} e bata de novo. Acrescente {o powder+coconut} e misture com uma colher. A massa fica bem líquida."
  bake: "Despeje a massa em uma forma de {pan 22} com furo no meio, bem untada, e asse por {time}, até o bolo dourar e um palito sair úmido, mas limpo."
  tips: "Enquanto está quente, o bolo é frágil: não tenha pressa de desenformar."
pt-PT:
  blend: "Triture {o corn+egg+milk+oil+sugar} na liquidificadora durante {time}, até não se notarem as peles dos grãos."
  bake: "Deite a massa numa forma de chaminé de {pan 22}, bem untada, e leve ao forno durante {time}, até o bolo ficar dourado e um palito sair húmido, mas limpo."
  tips: "Enquanto está quente, o bolo é frágil: não tenha pressa de o desenformar."
fr:
  title: Bolo de milho
  aka: [gâteau de maïs brésilien]
  blend: "Mixez {le corn+egg+milk+oil+sugar} {time}, jusqu'à ce que la peau des grains ne soit plus visible."
  mix: "Ajoutez {le cornmeal}, mixez encore, puis incorporez {le powder+coconut}. La pâte est très liquide."
  bake: "Versez la pâte dans un moule à couronne de {pan 22} bien graissé et enfournez {time} : la lame d'un couteau doit ressortir humide, mais propre."
  tips: "Ce gâteau est fragile tant qu'il est chaud : ne le démoulez pas trop tôt."
de:
  title: Bolo de milho
  aka: [brasilianischer Maiskuchen]
  blend: "{Den corn+egg+milk+oil+sugar} {time} mixen, bis die Masse ganz glatt ist und keine Stückchen mehr zu sehen sind."
  mix: "{Den cornmeal} untermixen, dann {den powder+coconut} einrühren. Der Teig ist sehr flüssig."
  bake: "Den Teig in einer gut gefetteten Kranzform ({pan 22}) {time} goldbraun backen, bis ein Holzstäbchen feucht, aber ohne Teigreste herauskommt."
  tips: "Den Kuchen nicht zu früh stürzen, denn heiß bricht er leicht."
it:
  title: Bolo de milho
  aka: [torta di mais brasiliana]
  blend: "Frullate {il corn+egg+milk+oil+sugar} per {time}, finché non si vedono più bucce."
  mix: "Unite {il cornmeal}, frullate ancora e incorporate {il powder+coconut}. L'impasto risulterà molto liquido."
  bake: "Infornate per {time} in uno stampo a ciambella da {pan 22} ben unto, finché uno stecchino esce umido ma pulito."
  tips: "Da calda la torta è fragile: non sformatela troppo presto."
