home: [GB, IE]
family: porridge
classic: true
serves: 2
prep: 0
aka: [Scottish porridge, porridge]
items:
  oats: 100 g, core
  water: 350 ml
  milk: 300 ml
  salt: 1 pinch
  syrup: golden-syrup or honey or brown-sugar 1 tbsp, optional
steps: { toast: 2, simmer: 7 + 2 }
en:
  title: Scottish porridge
  toast: "Toast {the oats} in a dry saucepan over a medium heat for {time}, until fragrant."
  simmer: "Add {the water+milk+salt} and simmer for {time}, stirring, until thick and creamy. Cover and leave to stand for {time2}.[ Top with {the syrup}.]"
  tips: "Stir with the handle of a wooden spoon, the nearest thing to a spurtle."
es:
  title: Porridge escocés
  aka: [gachas de avena]
  toast: "Tuesta {el oats} {time} en un cazo seco a fuego medio."
  simmer: "Añade {el water+milk+salt} y cuece {time}, removiendo, hasta que la mezcla quede cremosa. Tapa y deja reposar {time2}.[ Sirve con {el syrup} por encima.]"
  tips: "En Escocia lo preparan removiendo con un palo de madera; puedes usar el mango de una cuchara."
pt:
  title: Porridge escocês
  toast: "Toste {o oats} em uma panela seca, em fogo médio, por {time}."
  simmer: "Junte {o water+milk+salt} e cozinhe por {time}, mexendo, até ficar cremoso. Tampe e deixe descansar por {time2}.[ Finalize com {o syrup}.]"
  tips: "Na Escócia, o porridge é mexido com um bastão de madeira, mas você pode usar o cabo de uma colher de pau."
pt-PT:
  title: "Papas de aveia escocesas"
  toast: "Toste {o oats} num tacho, sem gordura, em lume médio, durante {time}."
  simmer: "Junte {o water+milk+salt} e cozinhe durante {time}, mexendo, até as papas ficarem cremosas. Tape e deixe repousar durante {time2}.[ Termine com {o syrup}.]"
  tips: "Na Escócia, as papas mexem-se com uma vareta de madeira, mas pode usar o cabo de uma colher de pau."
fr:
  title: Porridge écossais
  toast: "Faites griller {le oats} {time} à sec dans une casserole, à feu moyen."
  simmer: "Ajoutez {le water+milk+salt} et laissez frémir {time} en remuant, jusqu'à ce que le porridge soit crémeux. Couvrez et attendez {time2}.[ Terminez par {le syrup}.]"
  tips: "Les Écossais remuent avec un bâton ; le manche d'une cuillère en bois fait l'affaire."
de:
  title: Schottisches Porridge
  toast: "{Den oats} in einem Topf ohne Fett bei mittlerer Hitze {time} anrösten."
  simmer: "{Den water+milk+salt} zugeben und unter Rühren {time} cremig köcheln. Zugedeckt {time2} quellen lassen.[ {Den syrup} darübergeben.]"
  tips: "In Schottland rührt man mit einem Holzstab, ein Kochlöffelstiel tut es auch."
it:
  title: Porridge scozzese
  toast: "Tostate {il oats} a secco in un pentolino per {time} a fuoco medio."
  simmer: "Unite {il water+milk+salt} e cuocete {time} mescolando, finché il porridge è cremoso. Coprite e attendete {time2}.[ Completate con {il syrup}.]"
  tips: "In Scozia si mescola con un bastoncino: va bene il manico di un cucchiaio di legno."
