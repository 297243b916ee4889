home: [IT]
family: ice-cream
serves: 4
prep: 8
aka: [granita, granita al limone, granita siciliana]
items:
  water: 500 ml
  sugar: 170 g, core, keep
  lemon: 5, core, juiced
steps: { syrup: 4 + 30, freeze: 3h }
en:
  title: "Sicilian lemon granita"
  syrup: "Warm {the water+sugar} until the sugar has dissolved, then leave to cool for {time2}. Strain in the juice of {the lemon}."
  freeze: "Freeze in a shallow tub for about {time}, whisking hard every half hour, until fine and slushy."
  tips: "If it freezes solid, break it up and pulse in a blender."
es:
  title: "Granizado siciliano de limón"
  aka: [granizado de limón]
  syrup: "Calienta {el water+sugar} hasta obtener un almíbar y déjalo enfriar {time2}. Añade el zumo {del lemon}, colado."
  freeze: "Congela la mezcla unas {time} en un recipiente poco profundo, batiéndola cada media hora, hasta que tenga la textura de la nieve fina."
  tips: "Si se endurece, trocéalo y tritúralo unos segundos."
pt:
  title: "Granita de limão"
  aka: [raspadinha de limão]
  syrup: "Aqueça {o water} com {o sugar} até {o sugar} se dissolver e deixe esfriar por {time2}. Junte o suco {do lemon}, coado."
  freeze: "Congele em um recipiente raso por cerca de {time}, mexendo bem a cada meia hora, até a granita ficar com textura de neve fina."
  tips: "Se a granita endurecer, parta-a em pedaços e triture-a por alguns segundos."
pt-PT:
  title: "Granizado de limão"
  freeze: "Congele num recipiente baixo durante cerca de {time}, mexendo bem de meia em meia hora, até o granizado ficar com textura de neve fina."
  tips: "Se o granizado endurecer, parta-o em pedaços e triture-o durante alguns segundos."
fr:
  title: "Granité sicilien au citron"
  aka: [granité au citron]
  syrup: "Chauffez {le water+sugar} jusqu'à dissolution et laissez refroidir {time2}. Ajoutez le jus {du lemon}, filtré."
  freeze: "Congelez environ {time} dans un bac plat, en fouettant toutes les demi-heures, jusqu'à obtenir une neige fine."
  tips: "Si le granité durcit, cassez-le et mixez-le quelques secondes."
de:
  title: "Sizilianische Zitronengranita"
  syrup: "{Den water+sugar} erwärmen, bis alles gelöst ist, und {time2} abkühlen lassen. Den Saft {vom lemon} durch ein Sieb dazugießen."
  freeze: "Die Mischung in einer flachen Schale etwa {time} gefrieren lassen und halbstündlich kräftig durchrühren, bis feiner Schnee entsteht."
  tips: "Zu hart gewordene Granita in Stücke brechen und kurz mixen."
it:
  title: "Granita al limone"
  syrup: "Scaldate {il water} con {il sugar} finché lo sciroppo è limpido, poi fatelo raffreddare per {time2}. Unite il succo {del lemon}, filtrandolo con un colino."
  freeze: "Congelate in una vaschetta bassa per circa {time}, mescolando con la frusta ogni mezz'ora, finché la granita è fine e cremosa."
  tips: "Se si indurisce, spezzatela e frullatela per pochi secondi."
