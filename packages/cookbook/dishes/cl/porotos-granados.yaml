home: [CL]
family: beans
serves: 4
prep: 12
aka: [porotos granados, porotos con mazamorra]
items:
  beans: borlotti-bean or white-bean 720 g, core, drained
  pumpkin: 400 g, core, peeled-diced
  corn: sweetcorn 450 g, core
  onion: 1, chopped-fine
  garlic: 2 clove, optional, crushed
  paprika: 2 tsp, minor
  basil: 10 leaf, minor
  water: 750 ml
  oil: 3 tbsp
  salt: 1.25 tsp
steps: { base: 7, simmer: 15, thicken: 12 }
en:
  title: Porotos granados
  aka: [Chilean bean and corn stew]
  base: "Soften {the onion+garlic} in {the oil} for {time} and stir in {the paprika}."
  simmer: "Add {the pumpkin+beans+water+salt} and simmer for {time}, until everything is soft."
  thicken: "Blend {the corn+basil} with a ladleful of the liquid and stir into the pot. Cook gently for {time}, stirring often, until thick and creamy."
  tips: "In summer use freshly shelled beans, boiled until tender first."
  serve: "With ensalada chilena."
es:
  title: Porotos granados
  base: "Sofríe {el onion+garlic} en {el oil} {time} y agrega {el paprika}."
  simmer: "Añade {el pumpkin+beans+water+salt} y cocina {time}, hasta que todo esté blando."
  thicken: "Muele {el corn+basil} con un cucharón del líquido de cocción y vierte la mezcla en la olla. Cocina {time} a fuego bajo, revolviendo a menudo, hasta que el guiso quede cremoso."
  tips: "En verano usa porotos recién desgranados y hiérvelos antes hasta que estén blandos."
  serve: "Con ensalada chilena."
pt:
  title: Porotos granados
  base: "Refogue {o onion+garlic} {no oil} por {time} e junte {o paprika}."
  simmer: "Acrescente {o pumpkin+beans+water+salt} e cozinhe por {time}, até tudo ficar macio."
  thicken: "Triture {o corn+basil} com uma concha do líquido e despeje na panela. Cozinhe em fogo baixo por {time}, mexendo sempre, até ficar cremoso."
  tips: "No verão, prefira {o beans} {beans=fresco}; nesse caso, {beans=cozinhe-o} antes, até os grãos ficarem macios."
  serve: "Com salada chilena."
pt-PT:
  thicken: "Triture {o corn+basil} com uma concha do líquido e deite este puré na panela. Cozinhe em lume brando durante {time}, mexendo sempre, até ficar cremoso."
  tips: "No verão, prefira {o beans} {beans=fresco}; nesse caso, {beans=coza-o} antes, até os grãos ficarem macios."
fr:
  title: Porotos granados
  base: "Faites fondre {le onion+garlic} dans {le oil} {time} et ajoutez {le paprika}."
  simmer: "Ajoutez {le pumpkin+beans+water+salt} et laissez mijoter {time}, jusqu'à ce que tout soit tendre."
  thicken: "Mixez {le corn+basil} avec une louche de jus de cuisson et versez cette purée dans la cocotte. Faites épaissir {time} à feu doux en remuant souvent."
  tips: "En été, utilisez {du corn} tout juste {corn=égrené}, que vous ferez d'abord cuire à l'eau."
  serve: "Avec une ensalada chilena."
de:
  title: Porotos granados
  base: "{Den onion+garlic} {im oil} {time} dünsten und {den paprika} einrühren."
  simmer: "{Den pumpkin+beans+water+salt} zugeben und in {time} weich köcheln."
  thicken: "{Den corn+basil} mit einer Kelle Sud pürieren und einrühren. Unter häufigem Rühren {time} sanft köcheln lassen, bis der Eintopf cremig ist."
  tips: "Im Sommer frisch gepalte Bohnenkerne nehmen und vorher weich kochen."
  serve: "Mit Ensalada chilena."
it:
  title: Porotos granados
  base: "Fate appassire {il onion+garlic} {nel oil} per {time} e unite {il paprika}."
  simmer: "Aggiungete {il pumpkin+beans+water+salt} e fate sobbollire per {time}, finché tutto è tenero."
  thicken: "Frullate {il corn+basil} con un mestolo di liquido di cottura e versate la crema in pentola. Fate addensare per {time} a fuoco basso, mescolando spesso."
  tips: "D'estate usate legumi freschi appena sgranati, lessandoli prima finché sono teneri."
  serve: "Con ensalada chilena."
