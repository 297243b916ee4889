home: [GB, IE]
family: dessert
serves: 4
prep: 8
aka: [Eton mess]
items:
  strawberry: or raspberry 400 g, core, hulled
  meringue: 70 g, core
  cream: 300 ml, core, keep, cold
  sugar: 1 tbsp, minor
steps: { crush: 4, fold: 5 }
en:
  title: Eton mess
  crush: "Crush half of {the strawberry} with {the sugar} and cut the rest in two."
  fold: "Whip {the cream} to soft peaks. Break in {the meringue}, gently fold in all of the fruit and its juice to make a ripple, and spoon into glasses."
  tips: "Put it together at the last minute, so that it keeps its crunch."
es:
  title: Eton mess
  crush: "Aplasta la mitad {del strawberry} con {el sugar} y trocea el resto."
  fold: "Bate {el cream} hasta que forme picos suaves. Desmenuza encima {el meringue}, añade la fruta sin mezclar del todo y reparte en copas."
  tips: "Prepáralo en el último momento para que siga crujiente."
pt:
  title: Eton mess
  crush: "Amasse metade {do strawberry} com {o sugar} e corte o resto em pedaços."
  fold: "Bata {o cream} até formar picos suaves. Esfarele {o meringue} por cima, junte a fruta sem misturar muito e distribua em taças."
  tips: "Monte a sobremesa pouco antes de servir, para que {o meringue} não {meringue=amoleça/amoleçam}."
pt-PT:
  crush: "Esmague metade {do strawberry} com {o sugar} e corte o resto em pedaços."
fr:
  title: Eton mess
  crush: "Écrasez la moitié {du strawberry} avec {le sugar} et coupez le reste en morceaux."
  fold: "Montez {le cream} en chantilly souple. Émiettez-y {le meringue}, incorporez les fruits sans trop mélanger pour obtenir un effet marbré, puis répartissez le tout dans des verres."
  tips: "Assemblez ce dessert à la dernière minute pour qu'il garde son croquant."
de:
  title: Eton Mess
  crush: "Die Hälfte {vom strawberry} mit {dem sugar} zerdrücken, die übrigen Früchte halbieren."
  fold: "{Den cream} halbsteif schlagen. {Den meringue} hineinbröckeln, die Früchte locker unterziehen und alles in Gläser füllen."
  tips: "Erst kurz vor dem Essen mischen, damit das Baiser knusprig bleibt."
it:
  title: Eton mess
  crush: "Schiacciate metà {del strawberry} con {il sugar} e tagliate il resto a pezzi."
  fold: "Semimontate {il cream} e sbriciolatevi {il meringue}. Unite la frutta, mescolando appena per ottenere un effetto variegato, e distribuite il dolce nei bicchieri."
  tips: "Componetelo all'ultimo, perché resti croccante."
