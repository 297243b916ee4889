home: [GB, IE, AU, US, FR]
family: jam
serves: 10
least: 5
prep: 8
aka: [lemon curd]
items:
  lemon: 4, core, zested-juiced
  sugar: 200 g, core
  egg: 4, core, beaten
  butter: 100 g, cubed
steps: { melt: 5, thicken: 10-12, chill: 2h }
en:
  title: Lemon curd
  melt: "Stir the zest and juice of {the lemon} with {the sugar+butter} in a bowl over simmering water until melted."
  thicken: "Whisk in {the egg} and stir for {time}, without letting it boil, until the curd thickly coats the spoon. Sieve into clean jars and leave to cool."
  tips: "Keep it in the fridge and use it within a week."
es:
  title: Lemon curd
  aka: [crema de limón inglesa]
  melt: "Calienta al baño maría {el sugar+butter} con la ralladura y el zumo {del lemon}, hasta que todo se derrita."
  thicken: "Añade {el egg} sin dejar de batir y remueve {time}, evitando que hierva, hasta que la crema cubra el dorso de una cuchara. Cuélala, repártela en frascos limpios y déjala enfriar."
  tips: "Guarda el lemon curd en la nevera y consúmelo en el plazo de una semana."
pt:
  title: Lemon curd
  aka: [curd de limão]
  melt: "Derreta em banho-maria {o sugar+butter} com as raspas e o suco {do lemon}."
  thicken: "Junte {o egg}, batendo sempre, e cozinhe por {time}, sem parar de mexer e sem deixar ferver, até o creme cobrir as costas de uma colher. Coe para frascos limpos e deixe esfriar."
  tips: "Guarde na geladeira e consuma em uma semana."
pt-PT:
  melt: "Derreta em banho-maria {o sugar+butter} com a raspa e o sumo {do lemon}."
  tips: "Guarde no frigorífico e consuma no prazo de uma semana."
fr:
  title: Lemon curd
  aka: [crème au citron]
  melt: "Faites fondre {le sugar+butter} au bain-marie avec le zeste et le jus {du lemon}."
  thicken: "Ajoutez {le egg} en fouettant et remuez {time} sans laisser bouillir, jusqu'à ce que la préparation nappe bien la cuillère. Filtrez-la, versez-la dans des pots propres et laissez-la refroidir."
  tips: "Gardez-le au frais et consommez-le dans la semaine."
de:
  title: Lemon Curd
  aka: [englische Zitronencreme]
  melt: "{Den sugar+butter} mit dem Abrieb und dem Saft {vom lemon} über dem heißen Wasserbad schmelzen."
  thicken: "{Den egg} einrühren und {time} weiterrühren, bis die Masse den Löffel dick überzieht. Nicht kochen lassen. In saubere Gläser passieren und abkühlen lassen."
  tips: "Im Kühlschrank lagern und innerhalb einer Woche aufbrauchen."
it:
  title: Lemon curd
  melt: "Sciogliete a bagnomaria {il sugar+butter} con la scorza e il succo {del lemon}."
  thicken: "Incorporate {il egg} con la frusta e mescolate per {time} senza far bollire, finché la crema vela bene il cucchiaio. Versatela in vasetti puliti attraverso un colino e fatela raffreddare."
  tips: "Conservate la crema in frigorifero e consumatela entro una settimana."
