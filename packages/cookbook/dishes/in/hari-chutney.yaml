home: [IN, PK]
family: sauce
component: true
serves: 6
least: 4
prep: 7
aka: [hari chutney, pudina chutney]
items:
  cilantro: 80 g, core, chopped-rough
  mint: 1 bunch, core, leaves
  hot: green-chilli or chilli 2, minor
  ginger: 10 g, optional, chopped
  lemon: lemon-juice 2 tbsp
  cumin: 0.5 tsp, optional
  water: 4 tbsp, ice-cold
  salt: 0.5 tsp
steps: { pack: 1, blend: 2 }
en:
  title: Green chutney
  aka: [mint chutney, coriander chutney, cilantro chutney]
  pack: "Put {the lemon+water+hot+ginger+cumin+salt} in a blender and pack {the cilantro+mint} on top."
  blend: "Blend in short bursts, scraping down the sides, until smooth. Keep chilled."
  serve: "With samosas, pakoras or kebabs."
es:
  title: Chutney verde
  aka: [chutney de menta, chutney de cilantro]
  pack: "Pon {el lemon+water+hot+ginger+cumin+salt} en la batidora y, encima, {el cilantro+mint}."
  blend: "Tritura a intervalos cortos, raspando las paredes del vaso, hasta que el chutney quede fino. Guárdalo en la nevera."
  serve: "Con samosas, pakoras o kebabs."
pt:
  title: Chutney verde
  aka: [chutney de hortelã, chutney de coentro]
  pack: "Ponha {o lemon+water+hot+ginger+cumin+salt} no liquidificador e, por cima, {o cilantro+mint}."
  blend: "Bata usando a função pulsar e raspando as laterais do copo, até obter um molho liso. Guarde na geladeira."
  serve: "Com samosas, pakoras ou kebabs."
pt-PT:
  blend: "Triture por impulsos, raspando os lados do copo, até obter um molho liso. Guarde no frigorífico."
  serve: "Com chamuças, pakoras ou kebabs."
fr:
  title: Chutney vert
  aka: [chutney à la menthe, chutney de coriandre]
  pack: "Mettez {le lemon+water+hot+ginger+cumin+salt} dans un mixeur et tassez {le cilantro+mint} par-dessus."
  blend: "Mixez par à-coups en raclant les parois, jusqu'à ce que le chutney soit lisse. Gardez-le au frais."
  serve: "Avec des samoussas, des pakoras ou des kebabs."
de:
  title: Grünes Chutney
  aka: [Minz-Chutney, Koriander-Chutney]
  pack: "{Den lemon+water+hot+ginger+cumin+salt} in den Mixer geben, darauf {den cilantro+mint}."
  blend: "Alles in kurzen Intervallen fein pürieren und die Masse zwischendurch vom Rand nach unten schieben. Das Chutney kalt stellen."
  serve: "Zu Samosas, Pakoras oder Kebabs."
it:
  title: Chutney verde
  aka: [chutney alla menta, chutney al coriandolo]
  pack: "Mettete nel frullatore {il lemon+water+hot+ginger+cumin+salt} e, sopra, {il cilantro+mint}."
  blend: "Frullate a impulsi, pulendo le pareti, finché il chutney è liscio. Tenete al fresco."
  serve: "Con samosa, pakora o kebab."
