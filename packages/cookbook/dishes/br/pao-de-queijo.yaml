home: [BR, PT]
family: bread
classic: true
serves: 6
prep: 10
aka: [pão de queijo, pão de queijo mineiro, pães de queijo]
items:
  starch: sour-tapioca-starch or tapioca-starch 250 g, core
  cheese: meia-cura-cheese or parmesan or cheddar 180 g, core, grated
  milk: 150 ml
  oil: 60 ml
  egg: 2
  salt: 0.5 tsp
steps: { scald: 5 + 10, heat-oven: 200C, knead: 5, bake: 25 }
en:
  title: Pão de queijo
  aka: [Brazilian cheese bread, Brazilian cheese balls, cheese bread]
  scald: "Bring {the milk+oil+salt} to the boil, pour over {the starch} and stir until damp and lumpy. Leave to cool for {time2}."
  knead: "Beat {the egg} and knead {egg=it/them} into the mixture a little at a time, stopping when the dough is soft and slightly sticky. Work in {the cheese}."
  bake: "With oiled hands, roll into {4 cm} balls and space them out on a baking tray. Bake for {time}, until puffed and speckled with gold."
  tips: "Freeze the balls raw and bake them straight from the freezer, for a few minutes longer."
es:
  title: Pão de queijo
  aka: [pan de queso brasileño, panecillos de queso, pan de queso]
  scald: "Lleva a ebullición {el milk} con {el oil+salt}. Vierte la mezcla sobre {el starch} y remueve hasta que se formen grumos húmedos. Deja templar {time2}."
  knead: "Bate {el egg} e {egg=incorpóralo} poco a poco mientras amasas; añade solo la cantidad necesaria para obtener una masa blanda y algo pegajosa. Agrega {el cheese}."
  bake: "Con las manos aceitadas, forma bolas de {4 cm} y ponlas separadas en una bandeja de horno. Hornea {time}, hasta que se inflen y tengan motas doradas."
  tips: "Puedes congelar las bolas crudas y hornearlas sin descongelar; solo necesitarán unos minutos más."
pt:
  title: Pão de queijo
  aka: [pãozinho de queijo, pão de queijo caseiro]
  scald: "Ferva {o milk+oil+salt}, despeje sobre {o starch} para escaldar e mexa até obter uma mistura úmida e granulosa. Deixe amornar por {time2}."
  knead: "Bata {o egg} e {egg=junte-o} aos poucos, sovando, só até a massa ficar macia e um pouco pegajosa. Incorpore {o cheese}."
  bake: "Com as mãos untadas, faça bolinhas de {4 cm} e disponha em uma assadeira, com espaço entre elas. Asse por {time}, até crescerem e ganharem pintinhas douradas."
  tips: "Congele as bolinhas cruas e asse sem descongelar, por alguns minutos a mais."
pt-PT:
  scald: "Ferva {o milk+oil+salt}, deite tudo sobre {o starch} para escaldar e mexa até obter uma mistura húmida e granulosa. Deixe amornar durante {time2}."
  bake: "Com as mãos untadas, faça bolinhas de {4 cm} e disponha-as num tabuleiro, com espaço entre elas. Leve ao forno durante {time}, até crescerem e ganharem pintinhas douradas."
  tips: "Congele as bolinhas cruas e leve-as ao forno sem as descongelar, contando com mais alguns minutos de cozedura."
fr:
  title: Pão de queijo
  aka: [petits pains au fromage brésiliens, pain au fromage brésilien]
  scald: "Portez {le milk+oil+salt} à ébullition, versez ce mélange sur {le starch} et remuez pour former des grumeaux humides. Laissez tiédir {time2}."
  knead: "Battez {le egg} et {egg=incorporez-le} peu à peu en pétrissant ; n'en mettez que ce qu'il faut pour obtenir une pâte souple et un peu collante. Ajoutez {le cheese}."
  bake: "Les mains huilées, roulez des boules de {4 cm} et espacez-les sur une plaque. Enfournez {time}, jusqu'à ce qu'elles soient gonflées et légèrement dorées."
  tips: "Vous pouvez congeler les boules crues et les enfourner sans décongélation, en prolongeant la cuisson de quelques minutes."
de:
  title: Pão de queijo
  aka: [brasilianische Käsebällchen, brasilianische Käsebrötchen]
  scald: "{Den milk+oil+salt} aufkochen, über {den starch} gießen und alles zu feuchten Krümeln verrühren. {time2} abkühlen lassen."
  knead: "{Den egg} verquirlen und nach und nach nur so viel unterkneten, dass der Teig weich und leicht klebrig ist. {Den cheese} einarbeiten."
  bake: "Aus dem Teig mit geölten Händen {4 cm} große Kugeln rollen und mit Abstand auf ein Blech setzen. {time} backen, bis sie aufgegangen und goldgelb gesprenkelt sind."
  tips: "Die Kugeln lassen sich roh einfrieren. Dann unaufgetaut in den Ofen geben und ein paar Minuten länger backen."
it:
  title: Pão de queijo
  aka: [panini al formaggio brasiliani, pane al formaggio brasiliano]
  scald: "Portate a bollore {il milk+oil+salt}, versate il liquido {sul starch} e mescolate fino a ottenere un composto umido e grumoso. Fate intiepidire per {time2}."
  knead: "Sbattete {il egg} e {egg=incorporatelo} poco alla volta, quanto basta per ottenere un impasto morbido e un po' appiccicoso. Unite {il cheese}."
  bake: "Con le mani unte formate delle palline di {4 cm} e disponetele ben distanziate su una teglia. Infornatele per {time}, finché sono gonfie e leggermente dorate."
  tips: "Congelate le palline crude e infornatele senza scongelarle, cuocendole qualche minuto in più."
