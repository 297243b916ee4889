home: [EC]
family: soup
classic: true
serves: 4
prep: 15
aka: [encebollado, encebollado de pescado]
items:
  fish: tuna-steak 600 g, core
  cassava: 600 g, core, peeled-chunks
  onion: red-onion 2, core, sliced-thin
  tomato: 2, chopped
  garlic: 3 clove, minor, crushed
  cumin: 2 tsp, minor
  paprika: 2 tsp, minor
  cilantro: 0.5 bunch, minor, chopped
  lime: 4
  water: 1.7 l
  oil: 2 tbsp
  salt: 2 tsp
steps: { base: 6, poach: 12, roots: 25, pickle: "15, during", plate: 4 }
en:
  title: Encebollado
  aka: [Ecuadorian fish soup]
  base: "Soften a quarter of {the onion} with {the tomato+garlic+cumin+paprika} in {the oil} for {time}."
  poach: "Add {the water} and most of {the salt}. Simmer {the fish} in this broth for {time}, then lift out and break into large flakes."
  roots: "Boil {the cassava} in the broth for {time}, until soft. Lift out and dice, discarding the cores; blend a few pieces into the broth."
  pickle: "Meanwhile, rinse the rest of {the onion} and steep in the juice of {the lime} with {the cilantro} and the remaining salt."
  plate: "Divide {the cassava+fish} among bowls, cover with the boiling broth and heap the pickled mixture on top."
es:
  title: Encebollado ecuatoriano
  base: "Sofríe un cuarto {del onion} con {el tomato+garlic+cumin+paprika} en {el oil} {time}."
  poach: "Agrega {el water} y la mayor parte {del salt}. Cocina {el fish} {time} en este caldo, {fish=retíralo} y {fish=sepáralo} en lascas."
  roots: "Hierve {el cassava} en el caldo {time}, hasta que {cassava=esté tierno}. {cassava=Sácalo}, {cassava=quítale/quítales} la fibra central y {cassava=pícalo}. Tritura una parte con el caldo para espesarlo."
  pickle: "Mientras tanto, prepara el curtido: enjuaga el resto {del onion}, exprime encima {el lime} y añade {el cilantro} y la sal restante."
  plate: "Reparte {el cassava+fish} en platos hondos, vierte el caldo hirviendo y pon el curtido por encima."
pt:
  title: Encebollado equatoriano
  base: "Refogue um quarto {do onion} com {o tomato+garlic+cumin+paprika} {no oil} por {time}."
  poach: "Junte {o water} e quase todo {o salt}. Cozinhe {o fish} nesse caldo por {time}; depois, {fish=retire-o} e {fish=separe-o} em lascas."
  roots: "Cozinhe {o cassava} no caldo por {time}, até ficar {cassava=macio}. {cassava=Retire-o} da panela, descarte a fibra central e corte em cubos. Triture alguns deles com o caldo, para engrossá-lo."
  pickle: "Enquanto isso, lave o resto {do onion}, esprema {o lime} por cima e misture com {o cilantro} e o sal restante."
  plate: "Distribua {o cassava+fish} em tigelas, cubra com o caldo fervente e finalize com {o onion} {onion=marinado}."
pt-PT:
  poach: "Junte {o water} e quase todo {o salt}. Coza {o fish} nesse caldo durante {time}; depois, {fish=retire-o} e {fish=separe-o} em lascas."
  roots: "Coza {o cassava} no caldo durante {time}, até ficar {cassava=macio}. {cassava=Retire-o} da panela, deite fora a fibra central e {cassava=corte-o} em cubos. Triture alguns deles com o caldo, para o engrossar."
  pickle: "Entretanto, lave o resto {do onion}, esprema {o lime} por cima e junte {o cilantro} e o sal restante."
  plate: "Distribua {o cassava+fish} por tigelas, cubra com o caldo a ferver e termine com {o onion} {onion=marinado}."
fr:
  title: Encebollado équatorien
  base: "Faites revenir {time} dans {le oil} un quart {du onion} avec {le tomato+garlic+cumin+paprika}."
  poach: "Ajoutez {le water} et presque tout {le salt}. Pochez-y {le fish} {time}, puis sortez le poisson et effeuillez-le."
  roots: "Faites cuire {le cassava} {time} dans le bouillon. Sortez les morceaux, ôtez-en la fibre centrale et coupez-les en dés ; mixez-en quelques-uns avec le bouillon."
  pickle: "Pendant ce temps, rincez le reste {du onion} et faites-le mariner dans le jus {du lime} avec {le cilantro} et le sel restant."
  plate: "Répartissez {le cassava+fish} dans des bols, couvrez de bouillon brûlant et garnissez {de onion} {onion=mariné}."
de:
  title: Encebollado
  base: "Ein Viertel {vom onion} mit {dem tomato+garlic+cumin+paprika} {im oil} {time} dünsten."
  poach: "{Den water} und den Großteil {vom salt} zugeben. {Den fish} darin {time} gar ziehen lassen, herausheben und grob zerteilen."
  roots: "{Den cassava} im Sud {time} weich kochen. Herausheben, vom holzigen Strang befreien und würfeln. Einige Stücke mit dem Sud pürieren."
  pickle: "Inzwischen den Rest {vom onion} abspülen, {den lime} darüber auspressen und alles mit {dem cilantro} und dem übrigen Salz mischen."
  plate: "{Den cassava+fish} auf Schalen verteilen, mit kochendem Sud übergießen und die marinierten Zwiebeln daraufhäufen."
it:
  title: Encebollado
  base: "Fate appassire un quarto {del onion} con {il tomato+garlic+cumin+paprika} {nel oil} per {time}."
  poach: "Unite {il water} e quasi tutto {il salt}. Lessatevi {il fish} per {time}, poi {fish=scolatelo} e {fish=dividetelo} a scaglie."
  roots: "Cuocete {il cassava} nel brodo per {time}. {cassava=Scolatelo}, eliminate la fibra centrale e {cassava=tagliatelo} a dadi; frullatene una parte con il brodo."
  pickle: "Intanto sciacquate {il onion} {onion=rimasto} e {onion=fatelo} marinare nel succo {del lime} con {il cilantro} e il resto del sale."
  plate: "Distribuite {il cassava+fish} nelle ciotole, coprite con il brodo bollente e completate con {il onion} {onion=marinato}."
