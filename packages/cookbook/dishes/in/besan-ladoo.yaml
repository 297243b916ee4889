home: [IN]
family: sweets
serves: 8
least: 4
prep: 2
aka: [besan ladoo, ladoo, laddu, besan laddu]
items:
  besan: chickpea-flour 220 g, core
  ghee: 110 g, core
  sugar: icing-sugar 140 g, core
  cardamom: 0.5 tsp, minor
  nuts: pistachio or cashew 20 g, optional, chopped
steps: { roast: 25, cool: 20, shape: 10 }
en:
  title: Besan ladoo
  roast: "Melt {the ghee}, add {the besan} and stir constantly over a low heat for {time}, until runny, deep gold and fragrant."
  cool: "Scrape into a bowl and leave for {time}, until barely warm."
  shape: "Work in {the sugar+cardamom+nuts} and press into {3 cm} balls. If they slump, chill briefly and roll again."
  tips: "Before you take the pan off the heat, cool a pinch of the mixture and taste it, as any raw flavour will remain in the finished ladoos. They keep for two weeks in an airtight container."
es:
  title: Besan ladoo
  roast: "Funde {el ghee}, añade {el besan} y tuesta {time} a fuego suave sin dejar de remover, hasta que la mezcla esté fluida, dorada y fragante."
  cool: "Pásala a un bol y deja que se entibie durante {time}."
  shape: "Incorpora {el sugar+cardamom+nuts} y forma bolas de {3 cm}. Si pierden la forma, enfríalas un poco y vuelve a redondearlas."
  tips: "Antes de apagar el fuego, deja enfriar una pizca de la mezcla y pruébala: si sabe a harina cruda, sigue tostándola. Los ladoos se conservan dos semanas en un recipiente hermético."
pt:
  title: Besan ladoo
  roast: "Derreta {o ghee}, junte {o besan} e toste em fogo baixo por {time}, mexendo sempre, até a mistura ficar fluida, dourada e perfumada."
  cool: "Passe para uma tigela e deixe amornar por {time}."
  shape: "Junte {o sugar+cardamom+nuts}, misture e faça bolinhas de {3 cm}. Se perderem a forma, deixe a massa esfriar um pouco e enrole-as de novo."
  tips: "Antes de desligar o fogo, deixe esfriar um pouquinho da mistura e prove: se ainda tiver gosto de farinha crua, toste mais. Os ladoos duram duas semanas em um recipiente bem fechado."
pt-PT:
  shape: "Junte {o sugar+cardamom+nuts}, misture e faça bolinhas de {3 cm}. Se perderem a forma, deixe a massa arrefecer um pouco e volte a moldá-las."
  tips: "Antes de apagar o lume, deixe arrefecer um bocadinho da mistura e prove: se ainda souber a farinha crua, toste-a mais. Os ladoos conservam-se duas semanas num recipiente bem fechado."
fr:
  title: Laddus au besan
  roast: "Faites fondre {le ghee}, ajoutez {le besan} et {besan=faites-le} griller {time} à feu doux sans cesser de remuer, jusqu'à obtenir une pâte fluide, dorée et parfumée."
  cool: "Versez la pâte dans un bol et laissez-la tiédir {time}."
  shape: "Incorporez {le sugar+cardamom+nuts} et formez des boules de {3 cm}. Si elles s'affaissent, passez-les au frais et roulez-les de nouveau."
  tips: "Avant d'arrêter la cuisson, faites refroidir un peu de pâte et goûtez-la : elle ne doit plus avoir un goût de cru. Les laddus se gardent deux semaines dans une boîte hermétique."
de:
  title: Besan Laddu
  roast: "{Den ghee} schmelzen und {den besan} darin bei milder Hitze {time} unter ständigem Rühren rösten, bis die Masse dickflüssig und goldbraun ist und duftet."
  cool: "In einer Schüssel {time} lauwarm abkühlen lassen."
  shape: "{Den sugar+cardamom+nuts} unterkneten und {3 cm} große Kugeln formen. Verlieren sie die Form, die Kugeln kurz kühlen und noch einmal rund rollen."
  tips: "Ein wenig Masse abkühlen lassen und kosten: Schmeckt sie noch roh, weiterrösten. Luftdicht verpackt halten die Kugeln zwei Wochen."
it:
  title: Besan laddu
  roast: "Sciogliete {il ghee}, unite {il besan} e tostate {time} a fuoco basso, mescolando sempre, finché il composto è fluido, dorato e profumato."
  cool: "Trasferite in una ciotola e fate intiepidire {time}."
  shape: "Incorporate {il sugar+cardamom+nuts} e formate palline di {3 cm}. Se si appiattiscono, raffreddatele un poco e arrotondatele di nuovo."
  tips: "Prima di spegnere il fuoco, fate raffreddare un pizzico di composto e assaggiatelo: se sa di crudo, tostatelo ancora. In un contenitore ben chiuso i laddu si conservano per due settimane."
