home: [NI, CR]
family: salad
classic: true
serves: 4
prep: 12
aka: [vigorón, vigorón nicaragüense]
items:
  cassava: 800 g, core, peeled-chunks
  crackling: pork-crackling 200 g, core
  cabbage: 350 g, core, shredded
  tomato: 2, diced
  onion: 0.5, chopped-fine
  chilli: 1, optional, chopped-fine
  vinegar: 4 tbsp
  salt: 1 tsp
steps: { boil-until-tender: "25, of cassava", slaw: "15, during", plate: 3 }
en:
  title: "Vigorón"
  slaw: "Toss {the cabbage+tomato+onion+chilli} with {the vinegar+salt} and leave for {time}."
  plate: "Discard the woody cores from {the cassava} and pile the pieces on plates. Top with {the crackling}, then the salad and its juices."
  tips: "Assemble the dish at the last moment so that the topping stays crunchy."
es:
  title: "Vigorón"
  slaw: "Mezcla {el cabbage+tomato+onion+chilli} con {el vinegar+salt} y deja reposar {time}."
  plate: "Quita la fibra central {del cassava} y {cassava=repártelo} en los platos. Pon encima {el crackling} y la ensalada con su jugo."
  tips: "Arma el plato justo antes de servir para que {el crackling} {crackling=siga/sigan} {crackling=crujiente/crujientes}."
pt:
  title: "Vigorón"
  slaw: "Misture {o cabbage+tomato+onion+chilli} com {o vinegar+salt} e deixe descansar por {time}."
  plate: "Tire a fibra central {do cassava} e distribua os pedaços nos pratos. Cubra com {o crackling} e, por cima, ponha a salada com o seu molho."
  tips: "Monte os pratos só na hora de servir, para que tudo continue crocante."
pt-PT:
  plate: "Tire a fibra central {do cassava} e distribua os pedaços pelos pratos. Cubra-os com {o crackling} e, por cima, ponha a salada com o seu molho."
fr:
  title: "Vigorón"
  slaw: "Mélangez {le cabbage+tomato+onion+chilli} avec {le vinegar+salt} et laissez reposer {time}."
  plate: "Ôtez la fibre centrale {du cassava} et répartissez les morceaux dans les assiettes. Ajoutez {le crackling}, puis la salade et son jus."
  tips: "Dressez au dernier moment pour garder le croquant."
de:
  title: "Vigorón"
  slaw: "{Den cabbage+tomato+onion+chilli} mit {vinegar+salt} mischen und {time} ziehen lassen."
  plate: "{Den cassava} vom holzigen Kern befreien und auf Teller verteilen. {Den crackling} und den Salat samt Saft daraufgeben."
  tips: "Erst kurz vor dem Servieren anrichten, damit {der crackling} knusprig {crackling=bleibt/bleiben}."
it:
  title: "Vigorón"
  slaw: "Condite {il cabbage+tomato+onion+chilli} con {vinegar+salt} e lasciate riposare {time}."
  plate: "Distribuite {il cassava} nei piatti, dopo averne eliminato la fibra centrale. Aggiungete {il crackling} e l'insalata con il suo succo."
  tips: "Componete il piatto all'ultimo momento, perché tutto resti croccante."
