home: [US, CA, AU, BR, MX, DE]
family: roast
classic: true
serves: 4
prep: 5
aka: [BBQ ribs, barbecue ribs, spare ribs, baby back ribs]
items:
  rib: pork-rib 1600 g, core
  sugar: brown-sugar or sugar 2 tbsp, minor
  paprika: smoked-paprika or paprika 1 tbsp, minor
  garlic-powder: 2 tsp, optional
  salt: 1.5 tsp
  pepper: 1 tsp
  sauce: barbecue-sauce 250 g, core
steps: { heat-oven: 150C, rub: 8, bake: 150, glaze: "15, 230C" }
en:
  title: Oven-baked BBQ ribs
  aka: [sticky ribs]
  rub: "Pull the thin membrane off the bone side of {the rib}. Mix {the sugar+paprika+garlic-powder+salt+pepper} and rub all over."
  bake: "Wrap tightly in foil, place on a tray and bake for {time}, until the meat is cooked through and has shrunk back from the bones."
  glaze: "Turn the oven up to {temp}. Unwrap, brush with {the sauce} and bake for {time}, brushing again halfway through, until sticky."
  tips: "Grip the membrane with kitchen paper and it comes off in one piece."
es:
  title: Costillas a la barbacoa
  aka: [costillas BBQ, costillar barbacoa, ribs de cerdo]
  rub: "Retira la membrana que cubre {el rib} por el lado del hueso. Mezcla {el sugar+paprika+garlic-powder+salt+pepper} y frota toda la carne con este adobo."
  bake: "Envuélvela bien en papel de aluminio y hornea {time}, hasta que la carne esté bien cocida y se separe del hueso."
  glaze: "Sube el horno a {temp}. Destapa la carne, úntala con {el sauce} y hornéala {time}, hasta que se caramelice; vuelve a untarla a media cocción."
  tips: "Sujeta la membrana con papel de cocina al tirar de ella y saldrá entera."
es-419: { title: Costillas BBQ }
pt:
  title: Costelinha ao molho barbecue
  aka: [costelinha barbecue, costela barbecue, entrecosto barbecue]
  rub: "Retire a membrana que cobre os ossos {do rib}. Misture {o sugar+paprika+garlic-powder+salt+pepper}. Esfregue esse tempero na carne."
  bake: "Embrulhe bem em papel-alumínio e asse por {time}, até a carne estar bem cozida e se soltar do osso."
  glaze: "Aumente a temperatura do forno para {temp}. Abra o embrulho, pincele com {o sauce} e asse por {time}, até caramelizar, pincelando mais uma vez durante esse tempo."
  tips: "Segure a membrana com papel de cozinha para que saia inteira."
pt-PT: { title: Entrecosto com molho barbecue, bake: "Embrulhe bem a carne em papel de alumínio e leve-a ao forno durante {time}, até a carne estar bem cozida e se soltar do osso.", glaze: "Aumente a temperatura do forno para {temp}. Abra o embrulho, pincele a carne com {o sauce} e leve-a ao forno durante {time}, até caramelizar, pincelando-a mais uma vez durante esse tempo." }
fr:
  title: Ribs de porc sauce barbecue
  aka: [ribs, travers de porc sauce barbecue, côtes levées]
  rub: "Retirez la membrane qui recouvre les os {du rib}. Mélangez {le sugar+paprika+garlic-powder+salt+pepper}, puis frottez la viande avec ce mélange."
  bake: "Enveloppez hermétiquement la viande de papier d'aluminium et enfournez-la pour {time}, jusqu'à ce qu'elle soit cuite à cœur et se détache des os."
  glaze: "Montez la température du four à {temp}. Ouvrez la papillote, badigeonnez la viande {de sauce} et laissez-la caraméliser {time}, en la badigeonnant de nouveau à mi-cuisson."
  tips: "Attrapez la membrane avec du papier absorbant : elle se retirera d'un seul tenant."
de:
  title: Spareribs aus dem Ofen
  aka: [Spareribs, BBQ-Rippchen]
  rub: "{Den rib} auf der Knochenseite von der Silberhaut befreien. {Den sugar+paprika+garlic-powder+salt+pepper} mischen und das Fleisch damit einreiben."
  bake: "Fest in Alufolie wickeln und auf einem Blech {time} garen, bis das Fleisch durchgegart ist und sich von den Knochen zurückzieht."
  glaze: "Den Ofen auf {temp} stellen. Die Rippchen auspacken, mit {dem sauce} bestreichen und {time} karamellisieren lassen, zwischendurch nochmals bestreichen."
  tips: "Die Silberhaut mit Küchenpapier greifen, dann löst sie sich am Stück."
it:
  title: Costine in salsa barbecue
  aka: [costine BBQ, costine all'americana]
  rub: "Togliete {al rib} la membrana che ricopre le ossa. Mescolate {il sugar+paprika+garlic-powder+salt+pepper} e massaggiate la carne con questa miscela."
  bake: "Avvolgete bene nell'alluminio e infornate per {time}, finché la carne è ben cotta e si stacca dall'osso."
  glaze: "Portate il forno a {temp}. Aprite il cartoccio, spennellate la carne con {il sauce} e fatela caramellare per {time}, spennellandola di nuovo a metà cottura."
  tips: "Afferrate la membrana con carta da cucina: verrà via intera."
