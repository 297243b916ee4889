home: [IT]
family: ice-cream
classic: true
serves: 2
prep: 3
aka: [affogato, affogato al caffè]
items:
  gelato: ice-cream 200 g, core
  espresso: or coffee 80 ml, core, hot
  amaretti: 20 g, optional, crumbled
steps: { scoop: 10, pour: 1 }
en:
  title: Affogato
  scoop: "Scoop {the gelato} into small heatproof cups and freeze for {time}, so that it melts slowly."
  pour: "At the table, pour {the espresso} over the top[, scatter with {the amaretti}] and eat at once."
es:
  title: Affogato
  scoop: "Forma bolas con {el gelato}, repártelas en tazas pequeñas y congélalas {time} para que tarden más en derretirse."
  pour: "Ya en la mesa, vierte encima {el espresso}[, esparce {el amaretti}] y sirve al momento."
pt:
  title: Affogato
  scoop: "Faça bolas com {o gelato}, distribua-as em xícaras pequenas e leve ao freezer por {time}, para que derretam mais devagar."
  pour: "À mesa, despeje {o espresso} por cima[, espalhe {o amaretti}] e sirva na hora."
pt-PT:
  scoop: "Faça bolas com {o gelato}, distribua-as por chávenas pequenas e leve-as ao congelador durante {time}, para que derretam mais devagar."
fr:
  title: Affogato
  scoop: "Répartissez {le gelato} en boules dans de petites tasses et placez-les {time} au congélateur."
  pour: "À table, versez {le espresso} dessus[, parsemez {de amaretti}] et dégustez aussitôt."
de:
  title: Affogato
  scoop: "{Den gelato} in Kugeln auf kleine Tassen verteilen und {time} ins Gefrierfach stellen."
  pour: "Am Tisch mit {dem espresso} übergießen[, mit {dem amaretti} bestreuen] und sofort löffeln."
it:
  title: Affogato al caffè
  scoop: "Distribuite {il gelato} a palline nelle tazze e mettetele in congelatore per {time}: così si scioglierà più lentamente."
  pour: "A tavola versate sopra {il espresso}[, cospargete con {il amaretti}] e servite subito."
