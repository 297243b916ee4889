home: [CO, VE, EC]
family: drink
classic: true
serves: 4
prep: 1
aka: [aguapanela, agua de panela, papelón con limón]
items:
  panela: 120 g, core
  water: 1 l
  cinnamon: cinnamon-stick 1, optional
  lime: 1, optional, juiced
steps: { boil: 10, finish: 1 }
en:
  title: "Aguapanela"
  boil: "Simmer {the panela+water+cinnamon} for {time}, stirring, until dissolved."
  finish: "Strain[, stir in the juice of {the lime}] and serve hot or well chilled."
  tips: "Break the block into small pieces first, so that it dissolves in half the time."
es:
  title: "Aguapanela"
  boil: "Hierve {el water} con {el panela+cinnamon} {time} a fuego medio, removiendo, hasta que {el panela} se disuelva."
  finish: "Cuela la bebida[, añade el zumo {del lime}] y sírvela caliente o bien fría."
  tips: "Si partes antes {el panela} en trozos, se disolverá en la mitad de tiempo."
pt:
  title: "Aguapanela"
  boil: "Ferva {o panela+water+cinnamon} por {time}, mexendo, até dissolver."
  finish: "Coe[, junte o suco {do lime}] e sirva quente ou bem gelada."
  tips: "Quebre {o panela} em pedaços antes de levar ao fogo: assim, {panela=ele} se dissolve na metade do tempo."
pt-PT:
  boil: "Ferva {o panela+water+cinnamon} durante {time}, mexendo, até {o panela} se {panela=dissolver/dissolverem}."
  tips: "Parta {o panela} em pedaços antes de {panela=o} levar ao lume: assim, dissolve-se em metade do tempo."
fr:
  title: "Aguapanela"
  boil: "Faites frémir {le water} avec {le panela+cinnamon} {time} en remuant, jusqu'à ce que {le panela} {panela|soit dissous|soit dissoute|soient dissous|soient dissoutes}."
  finish: "Filtrez[, ajoutez le jus {du lime}] et servez chaud ou bien frais."
  tips: "Concassez d'abord {le panela} : les morceaux fondront deux fois plus vite."
de:
  title: "Aguapanela"
  boil: "{Den panela+water+cinnamon} {time} unter Rühren köcheln lassen, bis sich der Zucker gelöst hat."
  finish: "Abseihen[, den Saft {vom lime} einrühren] und heiß oder gut gekühlt servieren."
  tips: "{Den panela} vorher zerkleinern, dann {panela=löst/lösen} {panela=er} sich doppelt so schnell auf."
it:
  title: "Aguapanela"
  boil: "Fate sobbollire {il panela+water+cinnamon} per {time}, mescolando, finché lo zucchero è sciolto."
  finish: "Filtrate[, unite il succo {del lime}] e servite la bevanda calda o ben fredda."
  tips: "Spezzettate {il panela} prima di iniziare: si scioglierà in metà tempo."
