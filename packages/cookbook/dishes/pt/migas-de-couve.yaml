home: [PT]
family: vegetables
serves: 4
prep: 8
aka: [migas de couve, migas de broa, migas à beirã, migas com feijão-frade]
items:
  greens: collard-greens or kale 300 g, core, shredded
  bread: broa or bread 250 g, core, stale
  beans: black-eyed-pea 300 g, drained
  garlic: 4 clove, minor, chopped-fine
  oil: olive-oil 7 tbsp
  salt: 0.75 tsp
steps: { blanch: 5, fry: 5, toss: 4 }
en:
  title: Portuguese migas with greens
  blanch: "Boil {the greens} for {time}, until just tender, and drain. Crumble {the bread} coarsely."
  fry: "Warm {the garlic} in {the oil} in a wide pan, add the crumbs and stir over a medium heat for {time}, until lightly toasted."
  toss: "Add {the greens+beans+salt} and toss for {time}, until hot, moist and loose."
  tips: "If you can find it, use broa, the dense Portuguese country loaf."
es:
  title: Migas portuguesas con verdura
  blanch: "Hierve {el greens} {time} y {greens=escúrrelo}. Desmenuza {el bread} en migas gruesas."
  fry: "Calienta {el garlic} en {el oil} en una sartén amplia, añade las migas y remueve {time} a fuego medio, hasta tostarlas un poco."
  toss: "Agrega {el greens+beans+salt} y saltea {time}, hasta que todo esté caliente, jugoso y suelto."
  tips: "Si la encuentras, usa broa, una hogaza portuguesa de miga densa."
pt:
  title: Migas de couve
  aka: [migas, migas de couve e feijão]
  blanch: "Escalde {o greens} por {time} e escorra. Esfarele {o bread} grosseiramente."
  fry: "Aqueça {o garlic} {no oil} em uma frigideira larga, junte {o bread} {bread=esfarelado} e mexa em fogo médio por {time}, até tostar de leve."
  toss: "Junte {o greens+beans+salt} e salteie por {time}, até as migas ficarem quentes, úmidas e soltas."
  tips: "O ideal é usar o miolo de uma broa de milho da véspera."
pt-PT:
  blanch: "Escalde {o greens} durante {time} e {greens=escorra-o}. Esfarele {o bread} grosseiramente."
fr:
  title: Migas portugaises au chou
  blanch: "Faites cuire {le greens} {time} à l'eau bouillante, puis {greens=égouttez-le}. Émiettez grossièrement {le bread}."
  fry: "Dans une sauteuse, faites chauffer {le oil} avec {le garlic}, puis ajoutez {le bread} {bread=émietté} et {bread=faites-le} blondir {time} à feu moyen."
  toss: "Ajoutez {le greens+beans+salt} et faites sauter {time}, jusqu'à ce que tout soit chaud et moelleux."
  tips: "Si vous en trouvez, utilisez de la broa, une miche portugaise à la mie dense."
de:
  title: Portugiesische Migas
  blanch: "{Den greens} {time} knapp gar kochen und abgießen. {Den bread} grob zerbröseln."
  fry: "{Den garlic} in einer großen Pfanne {im oil} andünsten und {den bread} darin bei mittlerer Hitze {time} leicht rösten."
  toss: "{Den greens+beans+salt} zugeben und {time} schwenken, bis alles heiß, saftig und locker ist."
  tips: "Am besten passt Broa, das feste portugiesische Maisbrot."
it:
  title: Migas portoghesi al cavolo
  blanch: "Lessate {il greens} per {time} e scolate. Sbriciolate grossolanamente {il bread}."
  fry: "Scaldate {il garlic} {nel oil} in una padella larga, unite le briciole e tostatele {time} a fuoco medio."
  toss: "Aggiungete {il greens+beans+salt} e saltate per {time}, finché le migas sono calde, morbide e ben sgranate."
  tips: "Se la trovate, usate la broa, una pagnotta portoghese dalla mollica compatta."
