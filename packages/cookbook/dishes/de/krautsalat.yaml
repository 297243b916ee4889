home: [DE, AT]
family: salad
serves: 4
prep: 8
aka: [Krautsalat]
items:
  cabbage: or pointed-cabbage 700 g, core, shredded
  onion: 1, chopped-fine
  bacon: 80 g, optional, diced
  vinegar: 4 tbsp
  water: 80 ml
  oil: 3 tbsp
  sugar: 1 tbsp, minor
  caraway: 1 tsp, minor
  salt: 1 tsp
steps: { knead: 3, dress: 4, steep: 15 }
en:
  title: Bavarian cabbage salad
  aka: [German coleslaw]
  knead: "Knead {the cabbage} hard with {the salt} for {time}, until limp and juicy."
  dress: "Fry {the onion+bacon} in {the oil} for {time}. Add {the vinegar+water+sugar+caraway} and bring to the boil."
  steep: "Pour the hot dressing over the salad, toss and leave for at least {time}."
  tips: "It is milder and better after a night in the fridge."
es:
  title: "Ensalada bávara de {cabbage.sg}"
  knead: "Masajea con fuerza {el cabbage} con {el salt} durante {time}, hasta que se ablande."
  dress: "Sofríe {el onion+bacon} en {el oil} {time}. Añade {el vinegar+water+sugar+caraway} y lleva a ebullición."
  steep: "Vierte este aliño caliente sobre {el cabbage}, mezcla y deja reposar la ensalada al menos {time}."
  tips: "Mejora tras una noche en frío."
pt:
  title: "Salada bávara de {cabbage.sg}"
  knead: "Amasse com força {o cabbage} com {o salt} por {time}, até murchar."
  dress: "Refogue {o onion+bacon} {no oil} por {time}. Junte {o vinegar+water+sugar+caraway} e deixe ferver."
  steep: "Despeje o molho ainda quente sobre {o cabbage}, misture e deixe descansar por pelo menos {time}."
  tips: "A salada fica ainda melhor depois de uma noite na geladeira."
pt-PT:
  dress: "Refogue {o onion+bacon} {no oil} durante {time}. Junte {o vinegar+water+sugar+caraway} e deixe levantar fervura."
fr:
  title: Salade de chou bavaroise
  knead: "Malaxez vigoureusement {le cabbage} {time} avec {le salt}, pour l'attendrir."
  dress: "Faites revenir {le onion+bacon} {time} dans {le oil}. Ajoutez {le vinegar+water+sugar+caraway} et portez à ébullition."
  steep: "Versez cette sauce chaude sur la salade, mélangez et laissez reposer au moins {time}."
  tips: "Cette salade est plus douce après une nuit au frais."
de:
  title: Bayerischer Krautsalat
  aka: [Weißkrautsalat, Weißkohlsalat, Speckkrautsalat]
  knead: "{Den cabbage} mit {dem salt} {time} kräftig kneten, bis Saft austritt."
  dress: "{Den onion+bacon} {im oil} {time} anbraten. {Den vinegar+water+sugar+caraway} zugeben und aufkochen."
  steep: "Die Marinade heiß über {den cabbage} gießen, alles mischen und mindestens {time} ziehen lassen."
  tips: "Nach einer Nacht im Kühlschrank schmeckt der Salat noch besser."
it:
  title: Insalata di cavolo alla bavarese
  knead: "Massaggiate con forza {il cabbage} con {il salt} per {time}, finché le foglie si ammorbidiscono."
  dress: "Rosolate {il onion+bacon} {nel oil} per {time}. Unite {il vinegar+water+sugar+caraway} e portate a bollore."
  steep: "Versate il condimento bollente sull'insalata, mescolate e fate riposare almeno {time}."
  tips: "Dopo una notte in frigorifero è ancora più buona."
