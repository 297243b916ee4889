home: [BR]
family: drink
serves: 8
prep: 8
aka: [quentão, quentão de cachaça]
items:
  sugar: 200 g
  ginger: 50 g, core, sliced-thin
  cinnamon: cinnamon-stick 2, minor
  clove: 6, optional
  orange: 1, sliced
  water: 700 ml, hot
  cachaca: 450 ml, core
steps: { melt: 6, simmer: 10 + 5 }
en:
  title: "Quentão"
  melt: "Melt {the sugar} in a deep saucepan over a medium heat until amber, then stir in {the ginger+cinnamon+clove+orange}."
  simmer: "Standing well back, as it will spit, add {the water} and simmer for {time}. Off the heat, add {the cachaca}, then warm gently for {time2}. Strain into mugs and serve hot."
  tips: "Never pour spirits near a lit flame."
es:
  title: "Quentão"
  melt: "Funde {el sugar} en una olla a fuego medio hasta que se dore y añade {el ginger+cinnamon+clove+orange}."
  simmer: "Vierte {el water} con cuidado y cuece {time}. Fuera del fuego, añade {el cachaca}; calienta suavemente {time2}, cuela y sirve caliente."
  tips: "Nunca viertas licor junto al fuego."
pt:
  title: "Quentão"
  melt: "Derreta {o sugar} em uma panela funda, em fogo médio, até dourar e junte {o ginger+cinnamon+clove+orange}."
  simmer: "Despeje {o water} com cuidado e ferva por {time}. Fora do fogo, junte {o cachaca}; aqueça em fogo baixo por {time2}, coe e sirva quente."
  tips: "Nunca despeje {o cachaca} perto da chama acesa."
fr:
  title: "Quentão"
  melt: "Faites blondir {le sugar} à feu moyen dans une casserole haute et ajoutez {le ginger+cinnamon+clove+orange}."
  simmer: "Versez {le water} avec prudence et laissez frémir {time}. Hors du feu, ajoutez {le cachaca}, puis remettez à chauffer {time2} à feu doux. Filtrez et servez chaud."
  tips: "Ne versez jamais d'alcool près d'une flamme."
de:
  title: "Quentão"
  melt: "{Den sugar} in einem hohen Topf bei mittlerer Hitze goldbraun schmelzen, dann {den ginger+cinnamon+clove+orange} einrühren."
  simmer: "Vorsichtig {den water} zugießen und {time} köcheln lassen. Den Topf vom Herd nehmen und {den cachaca} zugeben. Noch {time2} sanft erwärmen, abseihen und heiß servieren."
  tips: "Hochprozentiges nie neben offener Flamme eingießen."
it:
  title: "Quentão"
  melt: "Fate dorare {il sugar} in una casseruola a fuoco medio e unite {il ginger+cinnamon+clove+orange}."
  simmer: "Versate {il water} con cautela e fate sobbollire per {time}. Fuori dal fuoco unite {il cachaca}, poi rimettete sul fornello e scaldate piano per {time2}. Filtrate e servite ben caldo."
  tips: "Non versate mai alcolici vicino alla fiamma."
