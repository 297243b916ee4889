home: [AU, NZ, US, GB]
family: toast
classic: true
serves: 2
prep: 4
aka: [smashed avo, avocado toast]
items:
  avocado: 2, core, ripe
  bread: sourdough-bread or bread 4 slice, core
  lemon: lemon-juice or lime-juice 1 tbsp, minor
  oil: olive-oil 1 tbsp
  feta: 50 g, optional, crumbled
  chilli-flakes: 1 pinch, optional
  salt: to-taste
  pepper: to-taste
steps: { toast: 3, smash: 3 }
en:
  title: Smashed avocado on toast
  toast: "Toast {the bread} until crisp and drizzle with {the oil}."
  smash: "Roughly crush the flesh of {the avocado} with {the lemon+salt}, pile on top and finish with {the feta+chilli-flakes+pepper}."
  tips: "Keep the topping chunky, and make it at the last moment so that it stays green."
es:
  title: "Tostada de {avocado.sg}"
  aka: [tostada de aguacate, tostada con palta]
  toast: "Tuesta {el bread} y {bread=rocíalo} con {el oil}."
  smash: "Aplasta la pulpa {del avocado} con {el lemon+salt} y extiéndela sobre las tostadas. Reparte por encima {el feta+chilli-flakes+pepper}."
  tips: "No aplastes {el avocado} del todo y prepara las tostadas justo antes de servirlas, para que la pulpa no se oscurezca."
pt:
  title: Torrada com abacate
  aka: [tosta de abacate]
  toast: "Toste {o bread} e regue com {o oil}."
  smash: "Amasse a polpa {do avocado} com {o lemon+salt}, espalhe sobre as torradas e finalize com {o feta+chilli-flakes+pepper}."
  tips: "Não amasse demais {o avocado.sg} e prepare só na hora de servir, para que não escureça."
pt-PT:
  toast: "Toste {o bread} e {bread=regue-o} com {o oil}."
  smash: "Esmague a polpa {do avocado} com {o lemon+salt}, espalhe-a sobre as torradas e termine com {o feta+chilli-flakes+pepper}."
  tips: "Não esmague demasiado {o avocado.sg} e {avocado.sg=prepare-o} só no momento de servir, para que não escureça."
fr:
  title: Avocado toast
  aka: [tartine à l'avocat, toast à l'avocat]
  toast: "Faites griller {le bread} et {bread=arrosez-le} {de oil}."
  smash: "Écrasez grossièrement la chair {du avocado} avec {le lemon+salt}, répartissez-la sur les tartines et terminez par {le feta+chilli-flakes+pepper}."
  tips: "Ne réduisez pas la garniture en purée lisse, et préparez-la au dernier moment pour qu'elle reste bien verte."
de:
  title: Avocado-Toast
  aka: [Avocadobrot]
  toast: "{Den bread} knusprig rösten und mit {dem oil} beträufeln."
  smash: "{Den avocado} schälen, entkernen und mit {dem lemon+salt} grob zerdrücken. Das Mus auf {dem bread} verteilen und mit {dem feta+chilli-flakes+pepper} bestreuen."
  tips: "Das Mus stückig lassen und erst kurz vor dem Essen zubereiten, damit es grün bleibt."
it:
  title: Avocado toast
  toast: "Tostate {il bread} e {bread=irroratelo} con {il oil}."
  smash: "Schiacciate grossolanamente la polpa {del avocado} con {il lemon+salt}, distribuitela sulle fette e completate con {il feta+chilli-flakes+pepper}."
  tips: "Lasciate qualche pezzetto intero e preparate il composto all'ultimo, perché resti verde."
