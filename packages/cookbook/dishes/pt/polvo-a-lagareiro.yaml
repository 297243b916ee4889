home: [PT, BR]
family: seafood
serves: 4
least: 4
difficulty: medium
prep: 10
aka: [polvo à lagareiro]
items:
  octopus: 1.6 kg, core, cleaned
  potato: new-potato or potato 800 g, core, scrubbed
  onion: 1, optional, peeled
  garlic: 8 clove, bruised
  oil: olive-oil 180 ml
  bay: bay-leaf 2, optional
  cilantro: or parsley 2 tbsp, optional, chopped
  salt: 1 tsp
steps: { simmer: "50, by-size", heat-oven: 200C, potatoes: "40, during", roast: 18 }
en:
  title: Polvo à lagareiro
  aka: [Portuguese roast octopus]
  simmer: "Lower {the octopus+onion} into unsalted boiling water, cover and simmer for {time}, until a fork slides into the thickest part. Drain and separate the tentacles."
  potatoes: "Toss {the potato} with {the salt} and roast for {time}, until soft. Cover with a cloth and press each one with your fist to split it."
  roast: "Add the tentacles with {the garlic+bay}, pour {the oil} over everything and roast for {time}, basting once, until the tips are crisp.[ Scatter with {the cilantro}.]"
  tips: "Buy the octopus frozen: freezing makes it tender."
es:
  title: Pulpo a lagareiro
  aka: [pulpo al horno portugués]
  simmer: "Cuece {el octopus+onion} {time} en una olla tapada, con agua hirviendo sin sal, hasta que un tenedor entre con facilidad en la parte más gruesa. Escurre {el octopus} y separa los tentáculos."
  potatoes: "Mezcla {el potato} con {el salt} y {potato=hornéalo} {time}. Después, {potato=ábrelo} de un golpe con el puño, protegiéndote la mano con un paño."
  roast: "Añade los tentáculos con {el garlic+bay}, riega con {el oil} y hornea {time}, hasta que las puntas estén crujientes.[ Termina con {el cilantro}.]"
  tips: "Compra {el octopus} congelado, porque queda más tierno."
pt:
  title: Polvo à lagareiro
  aka: [polvo assado no forno, polvo com batatas a murro]
  simmer: "Cozinhe {o octopus+onion} em água sem sal por {time}, com a panela tampada, até um garfo entrar com facilidade na parte mais grossa dos tentáculos. Escorra e separe os tentáculos."
  potatoes: "Envolva {o potato} {no salt} e asse por {time}. Com um pano, dê um murro leve em cada uma."
  roast: "Junte à assadeira os tentáculos, {o garlic+bay}. Cubra com {o oil} e leve ao forno por {time}, regando uma vez, até as pontas dos tentáculos tostarem.[ Polvilhe com {o cilantro}.]"
  tips: "Compre o polvo congelado: fica mais tenro."
pt-PT:
  simmer: "Coza {o octopus} com {o onion} em água sem sal durante {time}, com a panela tapada, até um garfo entrar com facilidade na parte mais grossa dos tentáculos. Escorra {o octopus} e separe os tentáculos."
  potatoes: "Envolva {o potato} {no salt} e {potato=leve-o} ao forno, num tabuleiro, durante {time}. Com um pano, dê um ligeiro murro em cada uma."
  roast: "Junte ao tabuleiro os tentáculos, {o garlic+bay}. Regue com {o oil} e leve ao forno durante {time}, voltando a regar uma vez, até as pontas dos tentáculos tostarem.[ Polvilhe com {o cilantro}.]"
fr:
  title: Polvo à lagareiro
  aka: [poulpe à la lagareiro, poulpe au four à la portugaise]
  simmer: "Faites cuire {le octopus+onion} {time} à couvert dans de l'eau frémissante non salée, jusqu'à ce qu'une fourchette s'enfonce facilement dans la partie la plus épaisse. Égouttez {le octopus} et séparez les tentacules."
  potatoes: "Roulez {le potato} dans {le salt} et enfournez-les pour {time}. Couvrez-les d'un torchon et fendez-les d'un léger coup de poing."
  roast: "Ajoutez les tentacules avec {le garlic+bay}, arrosez {de oil} et faites rôtir {time}, jusqu'à ce que les pointes croustillent.[ Parsemez {de cilantro}.]"
  tips: "La congélation attendrit la chair : achetez du poulpe surgelé."
de:
  title: Polvo à lagareiro
  aka: [portugiesischer Oktopus aus dem Ofen]
  simmer: "{Den octopus+onion} in ungesalzenem Wasser zugedeckt {time} köcheln lassen, bis eine Gabel leicht in die dickste Stelle gleitet. Abgießen und die Arme abtrennen."
  potatoes: "{Den potato} in einer Auflaufform mit {dem salt} mischen und {time} weich backen. Ein Tuch darüberlegen und {den potato} mit der Faust andrücken, bis die Schale aufplatzt."
  roast: "Die Arme {vom octopus} mit {dem garlic+bay} in die Form geben, {den oil} darübergießen und alles {time} backen, bis die Spitzen knusprig sind.[ Mit {dem cilantro} bestreuen.]"
  tips: "Tiefgekühlter {octopus} wird beim Garen zarter als frischer."
it:
  title: Polpo alla lagareiro
  aka: [polpo al forno alla portoghese]
  simmer: "Lessate {il octopus+onion} in acqua non salata per {time}, a pentola coperta, finché una forchetta entra facilmente nella parte più spessa dei tentacoli. Scolate {il octopus} e separate i tentacoli."
  potatoes: "Mescolate {il potato} con {il salt} e {potato=infornatelo} per {time}. {potato=Copritelo} con un telo e {potato=schiacciatelo} leggermente con il pugno."
  roast: "Unite i tentacoli con {il garlic+bay}, irrorate con {il oil} e infornate per {time}, finché le punte sono croccanti.[ Completate con {il cilantro}.]"
  tips: "Comprate il polpo surgelato: è più tenero."
