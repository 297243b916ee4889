home: [IT, FR, DE, CH, AT, GB]
family: pudding
classic: true
serves: 6
least: 2
prep: 3
aka: [panna cotta, pannacotta]
items:
  cream: 600 ml, core
  sugar: 80 g
  gelatine: 8 g, core
  water: 3 tbsp, cold
  vanilla: 1 tsp, minor
  berries: 200 g, optional, to-serve
steps: { bloom: 8, heat: "5, during", pour: 20, chill: 5h, turn: 3 }
en:
  title: "Panna cotta"
  aka: [vanilla panna cotta]
  bloom: "Soften {the gelatine} in {the water} for {time}."
  heat: "Heat {the cream+sugar+vanilla} gently until steaming, without boiling."
  pour: "Off the heat, stir in {the gelatine} until dissolved. Cool for {time}, stir again and pour into small moulds."
  turn: "Dip the moulds briefly in hot water and turn out onto plates.[ Serve with {the berries}.]"
  tips: "If you would rather not turn the panna cotta out, let it set in glasses and serve it in them."
es:
  title: "Panna cotta"
  aka: [panacota, panna cotta de vainilla]
  bloom: "Hidrata {el gelatine} en {el water} {time}."
  heat: "Calienta {el cream+sugar+vanilla} a fuego suave hasta que humee, sin que hierva."
  pour: "Fuera del fuego, disuelve bien {el gelatine} en la mezcla. Deja templar {time}, remueve y reparte en moldes individuales."
  turn: "Sumerge un instante los moldes en agua caliente y desmolda.[ Sirve con {el berries}.]"
  tips: "Si la preparas en vasos, no hace falta desmoldarla."
pt:
  title: "Panna cotta"
  aka: [panacota, panna cotta de baunilha]
  bloom: "Hidrate {o gelatine} {no water} por {time}."
  heat: "Aqueça {o cream+sugar+vanilla} em fogo baixo até a mistura soltar vapor, sem deixar ferver."
  pour: "Fora do fogo, dissolva bem {o gelatine} na mistura. Deixe amornar por {time}, mexa e distribua em forminhas."
  turn: "Mergulhe as forminhas rapidamente em água quente e desenforme.[ Sirva com {o berries}.]"
  tips: "Se usar copos, não é preciso desenformar."
pt-PT:
  heat: "Aqueça {o cream+sugar+vanilla} em lume brando até a mistura começar a fumegar, sem deixar ferver."
fr:
  title: "Panna cotta"
  aka: [panna cotta à la vanille]
  bloom: "Faites ramollir {le gelatine} {time} dans {le water}."
  heat: "Chauffez doucement {le cream+sugar+vanilla} jusqu'à ce que le mélange fume, sans faire bouillir."
  pour: "Hors du feu, faites-y fondre {le gelatine} en remuant. Laissez tiédir {time}, remuez et versez dans des ramequins."
  turn: "Trempez un instant les ramequins dans l'eau chaude et démoulez.[ Servez avec {le berries}.]"
  tips: "Vous pouvez aussi la servir en verrines : vous n'aurez rien à démouler."
de:
  title: "Panna cotta"
  bloom: "{Den gelatine} {time} {im water} quellen lassen."
  heat: "{Den cream+sugar+vanilla} sanft erhitzen, bis die Flüssigkeit dampft. Sie darf nicht kochen."
  pour: "Vom Herd nehmen und {den gelatine} darin auflösen. {time} abkühlen lassen, umrühren und in Förmchen füllen."
  turn: "Die Förmchen kurz in heißes Wasser tauchen und die Creme auf Teller stürzen.[ Mit {dem berries} servieren.]"
  tips: "Wer die Creme in Gläser füllt, spart sich das Stürzen."
it:
  title: "Panna cotta"
  aka: [panna cotta alla vaniglia]
  bloom: "Ammollate {il gelatine} {nel water} per {time}."
  heat: "Scaldate {il cream+sugar+vanilla} in un pentolino a fuoco dolce, finché il composto sfiora il bollore."
  pour: "Fuori dal fuoco scioglietevi {il gelatine}, mescolando bene. Fate intiepidire per {time}, mescolate ancora e versate negli stampini."
  turn: "Per sformare, immergete un attimo gli stampini in acqua calda e capovolgeteli sui piatti.[ Servite con {il berries}.]"
  tips: "Se preparate il dolce nei bicchierini, non c'è bisogno di sformarlo."
variants:
  vegan:
    drop: [water]
    items:
      cream: coconut-milk 600 ml, core
      gelatine: agar 1 tsp, core
    steps: { heat: 4 + 2, pour: 2, chill: 2h, turn: 3 }
    en:
      title: "Coconut panna cotta"
      heat: "Whisk {the gelatine} into {the cream+sugar+vanilla} while cold. Bring to the boil, stirring, and simmer for {time2}."
      pour: "Pour the mixture into small moulds straight away, as it starts to set while still warm."
    es:
      title: "Panna cotta de coco"
      heat: "Mezcla en frío {el gelatine} con {el cream+sugar+vanilla}. Lleva a ebullición removiendo y cuece {time2}."
      pour: "Reparte enseguida la mezcla en moldes individuales, porque empieza a cuajar cuando aún está tibia."
    pt:
      title: "Panna cotta de coco"
      heat: "Misture a frio {o gelatine} com {o cream+sugar+vanilla}. Leve ao fogo, mexendo, e deixe ferver por {time2}."
      pour: "Distribua logo em forminhas, porque a mistura começa a firmar enquanto ainda está morna."
    pt-PT:
      heat: "Misture a frio {o gelatine} com {o cream+sugar+vanilla}. Leve ao lume, mexendo, e deixe ferver durante {time2}."
      pour: "Distribua logo por forminhas, porque a mistura começa a solidificar enquanto ainda está morna."
    fr:
      title: "Panna cotta à la noix de coco"
      heat: "Fouettez à froid {le gelatine} avec {le cream+sugar+vanilla}. Portez à ébullition en remuant et laissez frémir {time2}."
      pour: "Versez aussitôt dans des ramequins, car le mélange prend alors qu'il est encore tiède."
    de:
      title: "Kokos-Panna-cotta"
      heat: "{Den gelatine} kalt mit {dem cream+sugar+vanilla} verrühren. Unter Rühren aufkochen und {time2} köcheln lassen."
      pour: "Sofort in Förmchen füllen, denn die Masse wird schon lauwarm fest."
    it:
      title: "Panna cotta al cocco"
      heat: "Stemperate a freddo {il gelatine} con {il cream+sugar+vanilla}. Portate a bollore mescolando e cuocete per {time2}."
      pour: "Versate subito il composto negli stampini, perché si rapprende già da tiepido."
