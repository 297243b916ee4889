home: [GB, IE, AU]
family: toast
classic: true
serves: 2
prep: 1
aka: [beans on toast]
items:
  beans: baked-beans 400 g, core
  bread: sandwich-bread or bread 4 slice, core
  butter: 20 g, minor
  cheese: cheddar 40 g, optional, grated
  pepper: to-taste
steps: { warm: 6, toast: 3 }
en:
  title: Beans on toast
  warm: "Simmer {the beans} gently in a small pan for {time}, stirring, until the sauce thickens."
  toast: "Toast {the bread} well and spread with {the butter}. Spoon {the beans} on top and finish with {the cheese+pepper}."
  tips: "A thicker sauce keeps the toast from going soggy."
es:
  title: Beans on toast
  warm: "Calienta {el beans} {time} a fuego suave, removiendo, hasta que la salsa espese."
  toast: "Tuesta bien {el bread} y {bread=úntalo} con {el butter}. Reparte {el beans} sobre las tostadas y termina con {el cheese+pepper}."
  tips: "Deja que la salsa se reduzca bien para que no empape las tostadas."
pt:
  title: Beans on toast
  warm: "Aqueça {o beans} em fogo baixo por {time}, mexendo, até o molho engrossar."
  toast: "Toste bem {o bread} e passe {o butter}. Cubra com {o beans} e finalize com {o cheese+pepper}."
  tips: "Deixe o molho engrossar bem, para não encharcar as torradas."
pt-PT:
  toast: "Torre bem {o bread} e {bread=barre-o} com {o butter}. Cubra com {o beans} e termine com {o cheese+pepper}."
fr:
  title: Beans on toast
  warm: "Faites frémir {le beans} {time} en remuant, jusqu'à ce que la sauce épaississe."
  toast: "Faites bien griller {le bread} et {bread=tartinez-le} {de butter}. Répartissez {le beans} par-dessus et terminez par {le cheese+pepper}."
  tips: "Laissez bien réduire la sauce pour qu'elle ne détrempe pas les tartines."
de:
  title: Beans on Toast
  warm: "{Den beans} unter Rühren {time} sanft köcheln lassen, bis die Sauce dicklich ist."
  toast: "{Den bread} kräftig rösten und mit {dem butter} bestreichen. {Den beans} daraufgeben und mit {dem cheese+pepper} bestreuen."
  tips: "Die Sauce gut einkochen lassen, dann weicht der Toast nicht durch."
it:
  title: Beans on toast
  warm: "Fate sobbollire {il beans} per {time}, mescolando, finché la salsa si addensa."
  toast: "Tostate bene {il bread} e {bread=spalmatelo} con {il butter}. Coprite con {il beans} e completate con {il cheese+pepper}."
  tips: "Fate restringere bene la salsa, così il pane non si inzuppa."
