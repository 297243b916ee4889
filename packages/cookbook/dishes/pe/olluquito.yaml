home: [PE]
family: stew
serves: 4
prep: 15
aka: [olluquito, olluquito con carne, olluquito con charqui]
items:
  ulluco: 750 g, core, matchsticks
  beef: beef-steak 300 g, optional, strips
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  panca: aji-panca-paste 2 tbsp
  cumin: 0.5 tsp, minor
  parsley: 2 tbsp, optional, chopped
  oil: 3 tbsp
  salt: 1 tsp
steps: { fry: 10, simmer: 20 }
en:
  title: "Olluquito"
  fry: "Heat {the oil}[ and brown {the beef}]. Add {the onion+garlic+panca+cumin} and fry over a medium heat for {time}."
  simmer: "Rinse {the ulluco} and add with {the salt} and a splash of water. Cover and cook gently for {time}, until tender.[ Stir in {the parsley}.]"
  tips: "Go easy on the water, as the tubers release plenty of liquid as they cook."
  serve: "With {rice}."
es:
  title: "Olluquito"
  fry: "Calienta {el oil}[ y dora {el beef}]. Añade {el onion+garlic+panca+cumin} y sofríe {time} a fuego medio."
  simmer: "Enjuaga {el ulluco} y {ulluco=agrégalo} a la olla con {el salt} y un chorrito de agua. Tapa y cocina {time} a fuego suave, hasta que todo esté tierno.[ Incorpora {el parsley}.]"
  tips: "Añade poca agua, porque {el ulluco} {ulluco=suelta/sueltan} bastante líquido."
  serve: "Con {rice}."
pt:
  title: "Olluquito"
  fry: "Aqueça {o oil}[ e doure {o beef}]. Junte {o onion+garlic+panca+cumin} e refogue por {time} em fogo médio."
  simmer: "Lave {o ulluco} e {ulluco=junte-o} ao refogado, com {o salt} e um pouco de água. Tampe e cozinhe em fogo baixo por {time}, até {ulluco=ficar/ficarem} {ulluco=macio}.[ Misture {o parsley}.]"
  tips: "Use pouca água, pois {o ulluco} {ulluco=solta/soltam} bastante líquido ao cozinhar."
  serve: "Com {rice}."
pt-PT:
  simmer: "Lave {o ulluco} e {ulluco=junte-o} ao refogado, com {o salt} e um pouco de água. Tape e cozinhe em lume brando durante {time}, até {ulluco=ficar/ficarem} {ulluco=macio}.[ Envolva {o parsley}.]"
  tips: "Use pouca água, pois {o ulluco} {ulluco=larga/largam} bastante líquido ao cozinhar."
fr:
  title: "Olluquito"
  fry: "Chauffez {le oil}[ et faites dorer {le beef}]. Ajoutez {le onion+garlic+panca+cumin} et faites revenir {time} à feu moyen."
  simmer: "Rincez {le ulluco} et {ulluco=ajoutez-le} avec {le salt} et un filet d'eau. Couvrez et cuisez {time} à feu doux, jusqu'à ce que tout soit tendre.[ Incorporez {le parsley}.]"
  tips: "Ajoutez très peu d'eau : les tubercules en rendent beaucoup à la cuisson."
  serve: "Avec {du rice}."
de:
  title: "Olluquito"
  fry: "{Den oil} erhitzen[ und {den beef} anbraten]. {Den onion+garlic+panca+cumin} zugeben und bei mittlerer Hitze {time} braten."
  simmer: "{Den ulluco} abspülen und mit {dem salt} und einem Schuss Wasser zugeben. Zugedeckt {time} sanft weich garen.[ {Den parsley} einrühren.]"
  tips: "Wenig Wasser nehmen, die Knollen geben viel Flüssigkeit ab."
  serve: "Mit {rice}."
it:
  title: "Olluquito"
  fry: "Scaldate {il oil}[ e rosolate {il beef}]. Unite {il onion+garlic+panca+cumin} e soffriggete {time} a fuoco medio."
  simmer: "Sciacquate {il ulluco} e {ulluco=aggiungetelo} con {il salt} e un goccio d'acqua. Coprite e cuocete {time} a fuoco dolce, finché tutto è tenero.[ Unite {il parsley}.]"
  tips: "Mettete poca acqua: i tuberi ne rilasciano molta."
  serve: "Con {rice}."
