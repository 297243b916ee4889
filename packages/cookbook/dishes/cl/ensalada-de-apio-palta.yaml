home: [CL]
family: salad
classic: true
serves: 4
prep: 5
aka: [ensalada de apio palta, apio palta, ensalada de apio con palta]
items:
  celery: 6 stalk, core
  avocado: 2, core, peeled-diced
  lemon: lemon-juice 3 tbsp
  oil: 2 tbsp
  salt: 0.5 tsp
steps: { crisp: 10, toss: 2 }
en:
  title: Chilean celery and avocado salad
  crisp: "Pull the strings from {the celery} and slice thinly. Leave in very cold water for {time}, then drain and dry."
  toss: "Toss with {the lemon+oil+salt} and gently fold in {the avocado}."
  tips: "The pale inner stalks are the sweetest."
es:
  title: "Ensalada chilena de apio y {avocado.sg}"
  crisp: "Quita las hebras {del celery} y corta los tallos en rodajas finas. Déjalas {time} en agua muy fría, escúrrelas y sécalas."
  toss: "Aliña {el celery} con {el lemon+oil+salt} e incorpora {el avocado} con cuidado."
  tips: "Los tallos claros del centro son los más dulces."
es-CL: { title: Ensalada de apio palta }
pt:
  title: Salada chilena de aipo e abacate
  crisp: "Tire os fios {do celery} e fatie fino. Deixe em água bem fria por {time}, escorra e seque."
  toss: "Tempere com {o lemon+oil+salt}, junte {o avocado} e misture com cuidado."
  tips: "Os talos claros do centro são os mais doces."
pt-PT:
  crisp: "Retire os fios {do celery} e {celery=corte-o} em fatias finas. Deixe-as em água bem fria durante {time}, escorra-as e seque-as."
fr:
  title: Salade chilienne de céleri et d'avocat
  crisp: "Retirez les fils {du celery} et {celery=émincez-le} finement. {celery=Laissez-le} tremper {time} dans de l'eau très froide, puis {celery=égouttez-le} et {celery=séchez-le}."
  toss: "Assaisonnez avec {le lemon+oil+salt} et incorporez délicatement {le avocado}."
  tips: "Les branches pâles du cœur sont les plus douces."
de:
  title: Chilenischer Sellerie-Avocado-Salat
  crisp: "{Den celery} entfädeln und fein schneiden. {time} in eiskaltes Wasser legen, abgießen und trocknen."
  toss: "Mit {lemon+oil+salt} anmachen und {den avocado} vorsichtig unterheben."
  tips: "Die hellen inneren Stangen sind am mildesten."
it:
  title: Insalata cilena di sedano e avocado
  crisp: "Togliete i fili {al celery} e {celery=tagliatelo} a fettine sottili. Lasciatele per {time} in acqua gelata, scolatele e asciugatele."
  toss: "Condite con {il lemon+oil+salt} e unite con delicatezza {il avocado}."
  tips: "Le coste chiare del cuore sono le più dolci."
