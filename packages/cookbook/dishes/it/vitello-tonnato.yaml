home: [IT, CH, DE]
family: roast
serves: 6
least: 4
prep: 10
difficulty: medium
aka: [vitello tonnato, vitel tonnè]
items:
  veal: veal-roast 800 g, core
  tuna: 160 g, core, drained
  mayonnaise: 200 g
  anchovy: 4, optional
  caper: 3 tbsp, minor, rinsed
  onion: 1, halved
  carrot: 1, optional, chunks
  celery: 1 stalk, optional, chunks
  wine: white-wine 200 ml, optional
  lemon: lemon-juice 1 tbsp, minor
  salt: 1 tsp
steps: { poach: "10 + 45, by-size", cool: 30 + 3h, sauce: 5, plate: 10 }
en:
  title: "Vitello tonnato"
  aka: [veal with tuna sauce]
  poach: "Put {the onion+carrot+celery+wine+salt} in a pot with enough water to cover the meat, and bring to the boil. Add {the veal} and poach at a bare simmer for {time2}, until firm and barely pink in the centre."
  cool: "Cool in the liquid for {time}, then lift out and chill for {time2}. Keep some of the liquid."
  sauce: "Blend {the tuna+anchovy+lemon} with half of {the caper} and a little of the liquid until smooth. Fold in {the mayonnaise}."
  plate: "Slice the meat as thinly as you can and lay on a platter. Cover with the sauce and the rest of {the caper}."
  tips: "The dish tastes even better if the meat is left in its sauce in the fridge for a few hours."
es:
  title: "Vitello tonnato"
  aka: [ternera con salsa de atún]
  poach: "Hierve {el onion+carrot+celery+wine+salt} con agua suficiente para cubrir después la carne. Añade {el veal} y cuece {time2} a fuego mínimo, hasta que la carne esté firme y el centro, apenas rosado."
  cool: "Deja templar la carne {time} en el caldo, sácala y refrigérala {time2}. Guarda una taza del caldo."
  sauce: "Tritura {el tuna+anchovy+lemon} con la mitad {del caper} y unas cucharadas del caldo reservado. Incorpora {el mayonnaise}."
  plate: "Corta la carne en lonchas lo más finas posible y extiéndelas en una fuente. Cúbrelas con la salsa y el resto {del caper}."
  tips: "La carne queda aún mejor si reposa unas horas en la nevera, ya cubierta con la salsa."
pt:
  title: "Vitello tonnato"
  aka: [vitela com molho de atum]
  poach: "Ferva {o onion+carrot+celery+wine+salt} com água suficiente para cobrir a carne. Junte {o veal} e cozinhe em fogo bem baixo por {time2}, até a carne ficar firme e só levemente rosada no centro."
  cool: "Deixe a carne amornar no líquido do cozimento por {time}, retire-a e leve-a à geladeira por {time2}. Reserve uma concha do líquido."
  sauce: "Triture {o tuna+anchovy+lemon} com metade {do caper} e algumas colheres do líquido reservado. Incorpore {o mayonnaise}."
  plate: "Fatie a carne o mais fino possível e disponha-a em uma travessa. Cubra com o molho e o resto {do caper}."
  tips: "Fica melhor depois de algumas horas na geladeira, já com o molho."
pt-PT:
  poach: "Ferva {o onion+carrot+celery+wine+salt} com água suficiente para cobrir a carne. Junte {o veal} e deixe cozer em lume muito brando durante {time2}, até a carne ficar firme e só ligeiramente rosada no centro."
  plate: "Corte a carne em fatias o mais finas possível e disponha-as numa travessa. Cubra-as com o molho e o resto {do caper}."
fr:
  title: "Vitello tonnato"
  aka: [veau à la sauce au thon]
  poach: "Faites bouillir {le onion+carrot+celery+wine+salt} avec assez d'eau pour couvrir la viande. Plongez-y {le veal} et {veal=pochez-le} {time2} à tout petits frémissements, jusqu'à ce que le cœur soit à peine rosé."
  cool: "Laissez tiédir la viande {time} dans son bouillon, puis égouttez-la et placez-la {time2} au frais. Réservez une louche de bouillon."
  sauce: "Mixez {le tuna+anchovy+lemon} avec la moitié {du caper} et quelques cuillerées de bouillon. Incorporez {le mayonnaise}."
  plate: "Tranchez la viande le plus finement possible et étalez-la sur un plat. Nappez de sauce et parsemez du reste {du caper}."
  tips: "Ce plat gagne à passer quelques heures au frais sous sa sauce."
de:
  title: "Vitello tonnato"
  aka: [Kalbfleisch mit Thunfischsauce]
  poach: "{Den onion+carrot+celery+wine+salt} mit so viel Wasser aufkochen, dass das Fleisch später bedeckt ist. {Den veal} darin {time2} knapp unter dem Siedepunkt garen, bis der Kern nur noch zartrosa ist."
  cool: "Das Fleisch im Sud {time} abkühlen lassen, herausheben und {time2} kalt stellen. Eine Kelle Sud aufheben."
  sauce: "{Den tuna+anchovy+lemon} mit der Hälfte {vom caper} und ein paar Löffeln Sud fein pürieren. {Den mayonnaise} unterziehen."
  plate: "Das Fleisch hauchdünn aufschneiden und auf eine Platte legen. Die Sauce und den Rest {vom caper} daraufgeben."
  tips: "Das Fleisch schmeckt noch besser, wenn es mit der Sauce bedeckt ein paar Stunden im Kühlschrank durchzieht."
it:
  title: "Vitello tonnato"
  aka: [vitello in salsa tonnata]
  poach: "Portate a bollore {il onion+carrot+celery+wine+salt} con acqua sufficiente a coprire la carne. Immergete {il veal} e fate sobbollire piano per {time2}, finché il cuore è appena rosato."
  cool: "Lasciate intiepidire la carne nel suo liquido di cottura per {time}, poi scolatela e tenetela in frigorifero per {time2}. Conservate un mestolo di liquido."
  sauce: "Frullate {il tuna+anchovy+lemon} con metà {del caper} e qualche cucchiaio di liquido. Incorporate {il mayonnaise}."
  plate: "Tagliate la carne a fette sottilissime e disponetela su un vassoio. Coprite con la salsa e il resto {del caper}."
  tips: "Migliora dopo qualche ora in frigorifero sotto la sua salsa."
