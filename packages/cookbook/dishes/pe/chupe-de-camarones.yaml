home: [PE]
family: soup
serves: 4
prep: 15
aka: [chupe de camarones, chupe arequipeño]
items:
  shrimp: 500 g, core, shelled
  potato: 400 g, core, peeled-chunks
  rice: 50 g
  corn: corn-cob 1, sliced-thick
  pea: or broad-bean 120 g, optional
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  panca: aji-panca-paste 2 tbsp
  stock: fish-stock 1.4 l
  milk: evaporated-milk 200 ml
  cheese: fresh-cheese 120 g, optional, diced
  egg: 4, optional
  oregano: or huacatay 1 tsp, minor
  oil: 2 tbsp
  salt: to-taste
steps: { base: 8, simmer: 20, poach: 4, finish: 2 }
en:
  title: Chupe de camarones
  aka: [Peruvian prawn chowder]
  base: "Fry {the onion+garlic+panca+oregano} gently in {the oil} for {time}."
  simmer: "Add {the stock+potato+rice+corn} and simmer for {time}, until tender."
  poach: "Add {the shrimp+pea}.[ Crack in {the egg}, spacing {egg=it/them} well apart.] Simmer without stirring for {time}, until everything is just cooked through."
  finish: "Stir in {the milk+cheese}, heat without boiling and season with {salt}."
  tips: "If you have the heads and shells, simmer them in the stock first for a deeper flavour."
es:
  title: Chupe de camarones
  base: "Sofríe {el onion+garlic+panca+oregano} en {el oil} durante {time} a fuego bajo."
  simmer: "Agrega {el stock+potato+rice+corn} y cocina {time}, hasta que todo esté tierno."
  poach: "Añade {el shrimp+pea}.[ Casca {el egg} sobre la sopa, dejando espacio entre uno y otro.] Cocina {time} sin remover, hasta que todo esté cocido."
  finish: "Incorpora {el milk+cheese}, calienta sin que hierva y ajusta de {salt}."
  tips: "Para darle más sabor al caldo, hierve antes en él las cabezas y las cáscaras {del shrimp}."
es-AR:
  title: "Chupe de {shrimp.pl}"
pt:
  title: Chupe de camarones
  aka: [chupe de camarão]
  base: "Refogue {o onion+garlic+panca+oregano} {no oil} em fogo baixo por {time}."
  simmer: "Junte {o stock+potato+rice+corn} e cozinhe por {time}, até tudo ficar macio."
  poach: "Acrescente {o shrimp+pea}.[ Quebre {o egg} diretamente na sopa, em pontos diferentes da panela.] Cozinhe sem mexer por {time}, até tudo estar cozido."
  finish: "Misture {o milk+cheese}, aqueça sem ferver e acerte {o salt}."
  tips: "Para dar mais sabor, ferva antes no caldo as cabeças e as cascas {do shrimp}."
pt-PT:
  simmer: "Junte {o stock+potato+rice+corn} e deixe cozer durante {time}, até tudo ficar tenro."
  poach: "Acrescente {o shrimp+pea}.[ Parta {o egg} diretamente para a sopa, em pontos diferentes da panela.] Cozinhe sem mexer durante {time}, até tudo estar cozido."
fr:
  title: Chupe de camarones
  base: "Faites fondre {le onion+garlic+panca+oregano} dans {le oil} {time} à feu doux."
  simmer: "Ajoutez {le stock+potato+rice+corn} et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  poach: "Ajoutez {le shrimp+pea}.[ Cassez {le egg} dans la soupe, en laissant de l'espace autour de chaque jaune.] Laissez pocher {time} sans remuer."
  finish: "Incorporez {le milk+cheese}, réchauffez sans faire bouillir et rectifiez l'assaisonnement en {salt}."
  tips: "Si vous avez gardé les têtes et les carapaces, faites-les d'abord infuser dans le bouillon."
de:
  title: Chupe de camarones
  base: "{Den onion+garlic+panca+oregano} {im oil} {time} sanft braten."
  simmer: "{Den stock+potato+rice+corn} zugeben und in {time} weich köcheln."
  poach: "{Den shrimp+pea} zufügen.[ {Den egg} mit etwas Abstand zueinander in die Suppe schlagen.] Alles {time} gar ziehen lassen, ohne zu rühren."
  finish: "{Den milk+cheese} einrühren. Die Suppe erhitzen, aber nicht mehr kochen lassen, und mit {salt} abschmecken."
  tips: "Für mehr Aroma die Köpfe und Schalen der {shrimp.pl} vorher {im stock} auskochen."
it:
  title: Chupe de camarones
  base: "Soffriggete {il onion+garlic+panca+oregano} {nel oil} per {time} a fuoco dolce."
  simmer: "Unite {il stock+potato+rice+corn} e fate sobbollire {time}, finché tutto è tenero."
  poach: "Aggiungete {il shrimp+pea}.[ Rompete {il egg} nella zuppa, lasciando spazio tra i tuorli.] Cuocete per {time} senza mescolare."
  finish: "Incorporate {il milk+cheese}, scaldate senza far bollire e regolate di {salt}."
  tips: "Fate prima bollire teste e gusci nel brodo, per insaporirlo."
