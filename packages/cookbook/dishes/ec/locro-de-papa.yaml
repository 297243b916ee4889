home: [EC]
family: soup
serves: 4
prep: 12
aka: [locro de papa, locro quiteño, locro de papas, locro]
items:
  potato: 1 kg, core, peeled-chunks
  onion: 1, chopped-fine
  garlic: 2 clove, minor, crushed
  annatto: ground-annatto or paprika 1 tsp, minor
  cumin: 0.5 tsp, minor
  milk: 250 ml
  cheese: fresh-cheese 150 g, crumbled
  avocado: 1, optional, sliced
  water: 1.1 l
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { base: 5 + 3, simmer: 30, finish: 5 }
en:
  title: Locro de papa
  aka: [Ecuadorian potato soup]
  base: "Soften {the onion+garlic+annatto+cumin} in {the oil} for {time}. Add {the potato} and stir for {time2}."
  simmer: "Add {the water+salt} and simmer for {time}, until the potato is falling apart. Mash about half in the pot."
  finish: "Stir in {the milk+cheese} and heat gently for {time}.[ Serve topped with {the avocado}.]"
  tips: "Cut some of the chunks small, so that they melt into the soup, and leave others large enough to hold their shape."
es:
  title: Locro de papa
  aka: [locro ecuatoriano]
  base: "Sofríe {el onion+garlic+annatto+cumin} en {el oil} durante {time}. Agrega {el potato} y remueve {time2}."
  simmer: "Añade {el water+salt} y cocina {time}, hasta que {el potato} {potato=empiece/empiecen} a deshacerse. Aplasta la mitad en la misma olla."
  finish: "Incorpora {el milk+cheese} y calienta {time} a fuego bajo.[ Sirve con {el avocado} encima.]"
  tips: "Corta {el potato} en trozos de dos tamaños: los pequeños espesan la sopa y los grandes quedan enteros."
pt:
  title: Locro de papa
  base: "Refogue {o onion+garlic+annatto+cumin} {no oil} por {time}. Junte {o potato} e mexa por {time2}."
  simmer: "Acrescente {o water+salt} e cozinhe por {time}, até {o potato} {potato=começar/começarem} a se desfazer. Amasse metade dos pedaços na própria panela."
  finish: "Misture {o milk+cheese} e aqueça em fogo baixo por {time}.[ Sirva com {o avocado} por cima.]"
  tips: "Corte {o potato} em tamanhos diferentes: os pedaços pequenos engrossam o caldo e os grandes ficam inteiros."
pt-PT:
  simmer: "Acrescente {o water+salt} e deixe cozer durante {time}, até {o potato} {potato=começar/começarem} a desfazer-se. Esmague metade {do potato} na própria panela."
  finish: "Junte {o milk+cheese} e aqueça em lume brando durante {time}.[ Sirva com {o avocado} por cima.]"
  tips: "Corte {o potato} em pedaços de tamanhos diferentes: os pequenos engrossam o caldo e os grandes ficam inteiros."
fr:
  title: Locro de papa
  base: "Faites revenir {le onion+garlic+annatto+cumin} {time} dans {le oil}. Ajoutez {le potato} et remuez {time2}."
  simmer: "Ajoutez {le water+salt}, puis laissez mijoter {time}, jusqu'à ce que {le potato.pl} se défassent. Écrasez-en la moitié."
  finish: "Incorporez {le milk+cheese} et chauffez {time} à feu doux.[ Servez avec {le avocado}.]"
  tips: "Coupez {le potato.pl} en morceaux inégaux : les petits lieront la soupe, les gros resteront entiers."
de:
  title: Locro de papa
  base: "{Den onion+garlic+annatto+cumin} {im oil} {time} dünsten. {Den potato} {time2} unter Rühren mitdünsten."
  simmer: "{Den water+salt} zugeben und {time} köcheln lassen, bis {der potato} {potato=zerfällt/zerfallen}. Etwa die Hälfte davon im Topf zerstampfen."
  finish: "{Den milk+cheese} einrühren und {time} sanft erhitzen.[ Mit {dem avocado} servieren.]"
  tips: "{Den potato} am besten unterschiedlich groß schneiden: Kleine Stücke zerfallen und binden die Suppe, große bleiben ganz."
it:
  title: Locro de papa
  base: "Fate appassire {il onion+garlic+annatto+cumin} {nel oil} per {time}. Unite {il potato} e mescolate {time2}."
  simmer: "Aggiungete {il water+salt} e cuocete per {time}, finché {il potato} {potato=comincia/cominciano} a disfarsi. Schiacciatene la metà."
  finish: "Incorporate {il milk+cheese} e scaldate {time} a fuoco dolce.[ Servite con {il avocado}.]"
  tips: "Tagliate {il potato} a pezzi di grandezza diversa: quelli piccoli addenseranno la zuppa, quelli grandi resteranno interi."
