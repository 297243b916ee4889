home: [GB, IE, AU, NZ]
family: pudding
serves: 4
prep: 2
aka: [baked rice pudding]
items:
  rice: short-grain-rice 100 g, core
  milk: 850 ml, core
  cream: 150 ml, optional
  sugar: 60 g
  butter: 20 g
  nutmeg: 0.5 tsp, minor
steps: { heat-oven: 150C, mix: 3, bake: 30 + 90 }
en:
  title: Baked rice pudding
  aka: [rice pudding]
  mix: "Grease a baking dish with {the butter}. Add {the rice+sugar+milk+cream}, stir together and dust with {the nutmeg}."
  bake: "Bake for {time}, stir once, then bake for {time2} more, until the pudding has a brown skin but still wobbles."
  tips: "Do not rinse the grains: their starch thickens the pudding, which firms up further as it cools."
  serve: "With a spoonful of {strawberry-jam}."
es:
  title: "Arroz con leche al horno a la inglesa"
  mix: "Unta una fuente con {el butter}, mezcla en ella {el rice+sugar+milk+cream} y espolvorea {el nutmeg}."
  bake: "Hornea {time}, remueve y hornea {time2} más, hasta que se forme una costra dorada y el centro aún tiemble un poco."
  tips: "No laves {el rice}: su almidón espesa el postre, que toma más cuerpo al enfriarse."
  serve: "Con una cucharada de {strawberry-jam}."
pt:
  title: Arroz-doce de forno inglês
  mix: "Unte uma travessa de forno com {o butter}, misture nela {o rice+sugar+milk+cream} e polvilhe com {o nutmeg}."
  bake: "Asse por {time}, mexa e deixe no forno por mais {time2}, até se formar uma película dourada. O centro ainda deve tremer um pouco."
  tips: "Não lave os grãos: o amido engrossa o doce, que ainda encorpa ao esfriar."
  serve: "Com uma colher de {strawberry-jam}."
pt-PT:
  bake: "Leve ao forno durante {time}, mexa e deixe cozer durante mais {time2}, até se formar uma película dourada. O centro ainda deve tremer um pouco."
  tips: "Não lave os grãos: o amido engrossa o doce, que fica ainda mais espesso ao arrefecer."
fr:
  title: Riz au lait au four à l'anglaise
  mix: "Graissez un plat avec {le butter}, mélangez-y {le rice+sugar+milk+cream}, puis saupoudrez {de nutmeg}."
  bake: "Enfournez {time}, remuez, puis laissez cuire encore {time2}, jusqu'à ce qu'une peau dorée se forme à la surface : le centre doit rester tremblotant."
  tips: "Ne rincez pas {le rice} : son amidon lie le dessert, qui épaissit encore en tiédissant."
  serve: "Avec une cuillerée {de strawberry-jam}."
de:
  title: Englischer Ofenmilchreis
  mix: "Eine Auflaufform mit {dem butter} fetten, {den rice+sugar+milk+cream} darin verrühren und mit {dem nutmeg} bestreuen."
  bake: "{time} backen, umrühren und noch {time2} garen, bis sich eine braune Haut bildet und die Mitte noch wackelt."
  tips: "{Den rice} nicht waschen, denn seine Stärke sorgt für die Bindung. Beim Abkühlen dickt der Milchreis noch nach."
  serve: "Mit einem Löffel {strawberry-jam}."
it:
  title: "Budino di riso all'inglese"
  mix: "Ungete una pirofila con {il butter}, mescolatevi {il rice+sugar+milk+cream} e spolverate con {il nutmeg}."
  bake: "Infornate per {time}, mescolate e proseguite per {time2}, finché il budino ha una pellicola dorata e trema ancora."
  tips: "Non sciacquate i chicchi: il loro amido addensa il dolce, che si rassoda ancora raffreddandosi."
  serve: "Con un cucchiaio di {strawberry-jam}."
