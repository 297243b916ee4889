home: [DE, AT, CH]
family: vegetables
serves: 4
prep: 4
aka: [Sauerkraut]
items:
  kraut: sauerkraut 750 g, core, drained
  onion: 1, chopped
  apple: 1, optional, peeled-grated
  bacon: 80 g, optional, diced
  fat: oil or lard 2 tbsp
  stock: vegetable-stock or apple-juice 250 ml
  bay: bay-leaf 2, minor
  juniper: juniper-berry 5, optional
  caraway: 0.5 tsp, optional
  sugar: 2 tsp, minor
steps: { fry: 4, braise: 20, finish: 2 }
en:
  title: German braised sauerkraut
  fry: "Fry {the onion+bacon} in {the fat} over a medium heat for {time}, until pale gold."
  braise: "Loosen {the kraut} with a fork and add with {the apple+stock+bay+juniper+caraway}. Cover and simmer for {time}, until tender with a little bite."
  finish: "Boil off most of the liquid, balance the flavour with {the sugar} and remove {the bay}."
  serve: "With {sausage.pl} and {mashed-potato}."
es:
  title: Chucrut estofado a la alemana
  fry: "Sofríe {el onion+bacon} en {el fat} {time} a fuego medio."
  braise: "Suelta {el kraut} con un tenedor y {kraut=añádelo} junto con {el apple+stock+bay+juniper+caraway}. Tapa y estofa {time} a fuego suave."
  finish: "Deja que se evapore casi todo el líquido, suaviza la acidez con {el sugar} y retira {el bay}."
  serve: "Con {sausage.pl} y {mashed-potato}."
pt:
  title: Chucrute refogado à alemã
  fry: "Refogue {o onion+bacon} {no fat} por {time}, em fogo médio."
  braise: "Solte {o kraut} com um garfo e junte ao refogado. Acrescente {o apple+stock+bay+juniper+caraway}. Tampe e cozinhe em fogo baixo por {time}."
  finish: "Deixe secar quase todo o líquido, corrija a acidez com {o sugar} e retire {o bay}."
  serve: "Com {sausage.pl} e {mashed-potato}."
pt-PT:
  braise: "Solte {o kraut} com um garfo e {kraut=junte-o} ao refogado. Acrescente {o apple+stock+bay+juniper+caraway}. Tape e cozinhe em lume brando durante {time}."
fr:
  title: Choucroute braisée à l'allemande
  fry: "Faites blondir {le onion+bacon} {time} dans {le fat}, à feu moyen."
  braise: "Démêlez {le kraut} à la fourchette et {kraut=ajoutez-le} avec {le apple+stock+bay+juniper+caraway}. Couvrez et laissez mijoter {time}."
  finish: "Faites évaporer presque tout le liquide, adoucissez avec {le sugar} et retirez {le bay}."
  serve: "Avec {du sausage.pl} et {du mashed-potato}."
de:
  title: Geschmortes Sauerkraut
  aka: [Sauerkraut kochen]
  fry: "{Den onion+bacon} {im fat} bei mittlerer Hitze {time} goldgelb dünsten."
  braise: "{Den kraut} mit einer Gabel lockern und mit {dem apple+stock+bay+juniper+caraway} zugeben. Zugedeckt {time} bissfest schmoren."
  finish: "Die Flüssigkeit fast ganz einkochen, mit {dem sugar} abrunden und {den bay} entfernen."
  serve: "Mit {sausage.pl} und {mashed-potato}."
it:
  title: Crauti stufati
  fry: "Fate imbiondire {il onion+bacon} {nel fat} per {time} a fuoco medio."
  braise: "Sgranate {il kraut} con una forchetta e {kraut=aggiungetelo} insieme {al apple+stock+bay+juniper+caraway}. Coprite e stufate {time}."
  finish: "Fate evaporare quasi tutto il liquido, addolcite con {il sugar} ed eliminate {il bay}."
  serve: "Con {sausage.pl} e {mashed-potato}."
