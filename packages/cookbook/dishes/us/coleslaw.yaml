home: [US, GB, CA, AU, NZ]
family: salad
classic: true
serves: 4
prep: 12
aka: [coleslaw, cole slaw]
items:
  cabbage: 450 g, core, shredded
  carrot: 2, grated-coarse
  onion: 0.5, optional, chopped-fine
  mayonnaise: 120 g, core
  vinegar: cider-vinegar or vinegar 1.5 tbsp, minor
  mustard: 1 tsp, optional
  sugar: 2 tsp, minor
  salt: 0.5 tsp
steps: { draw: 10, dress: "2, during", toss: 2 }
en:
  title: Coleslaw
  draw: "Scrunch {the cabbage} with {the salt}, leave for {time} and squeeze out the liquid."
  dress: "Whisk {the mayonnaise+vinegar+mustard+sugar} in a large bowl."
  toss: "Add {the cabbage+carrot+onion}, toss well and keep cold until serving."
  tips: "Salting first stops the dressing from turning watery."
es:
  title: Coleslaw (ensalada americana)
  aka: [ensalada de col, ensalada de repollo americana]
  draw: "Frota {el cabbage} con {el salt}, {cabbage=déjalo} reposar {time} y {cabbage=escúrrelo} apretando con las manos."
  dress: "Bate {el mayonnaise+vinegar+mustard+sugar} en un bol grande."
  toss: "Añade {el cabbage+carrot+onion}, mezcla bien y guarda la ensalada en la nevera hasta el momento de servirla."
  tips: "Salar antes {el cabbage} evita que la salsa quede aguada."
pt:
  title: Salada coleslaw
  aka: [salada de repolho americana]
  draw: "Esfregue {o cabbage} com {o salt}, espere {time} e esprema bem, para tirar o líquido."
  dress: "Misture {o mayonnaise+vinegar+mustard+sugar} em uma tigela grande."
  toss: "Junte {o cabbage+carrot+onion}, misture bem e mantenha na geladeira até a hora de servir."
  tips: "Salgar {o cabbage} com antecedência evita que o molho fique aguado."
pt-PT:
  draw: "Esfregue {o cabbage} com {o salt}, espere {time} e {cabbage=esprema-o} bem, para tirar o líquido."
  toss: "Junte {o cabbage+carrot+onion}, misture bem e mantenha no frigorífico até ao momento de servir."
fr:
  title: Salade coleslaw
  aka: [salade de chou crémeuse]
  draw: "Malaxez {le cabbage} avec {le salt}, {cabbage=laissez-le} dégorger {time}, puis {cabbage=pressez-le} entre vos mains."
  dress: "Fouettez {le mayonnaise+vinegar+mustard+sugar} dans un saladier."
  toss: "Ajoutez {le cabbage+carrot+onion}, mélangez bien et gardez au frais jusqu'au service."
  tips: "Prenez le temps de faire dégorger {le cabbage} : la sauce restera ainsi bien onctueuse."
de:
  title: Coleslaw
  aka: [amerikanischer Krautsalat]
  draw: "{Den cabbage} mit {dem salt} verkneten, {time} ziehen lassen und ausdrücken."
  dress: "{Den mayonnaise+vinegar+mustard+sugar} in einer großen Schüssel verrühren."
  toss: "{Den cabbage+carrot+onion} untermischen und bis zum Servieren kalt stellen."
  tips: "Wird {der cabbage} vorab gesalzen und ausgedrückt, verwässert das Dressing nicht."
it:
  title: Insalata coleslaw
  aka: [insalata di cavolo americana]
  draw: "Massaggiate {il cabbage} con {il salt}, {cabbage=lasciatelo} riposare per {time} e {cabbage=strizzatelo}."
  dress: "Mescolate {il mayonnaise+vinegar+mustard+sugar} in una ciotola capiente."
  toss: "Unite {il cabbage+carrot+onion}, mescolate bene e tenete al fresco fino al momento di servire."
  tips: "Salare {il cabbage} in anticipo evita che la salsa si annacqui."
