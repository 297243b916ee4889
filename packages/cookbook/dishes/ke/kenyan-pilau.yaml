home: [KE, TZ]
family: rice
serves: 4
prep: 15
aka: [pilau ya nyama, Swahili pilau, Kenyan pilau]
items:
  rice: basmati-rice 300 g, core, rinsed
  beef: stewing-beef or goat 450 g, core, bite-size
  onion: 2, sliced-thin
  paste: ginger-garlic-paste 1 tbsp, minor
  cumin: cumin-seed 2 tsp, minor
  cardamom: cardamom-pod 5, minor
  cinnamon: cinnamon-stick 1, minor
  clove: 4, optional
  oil: 4 tbsp
  water: 900 ml
  salt: 1.5 tsp
steps: { boil: 60, fry: "15 + 3, during", cook: 15 + 10 }
en:
  title: Kenyan pilau
  boil: "Simmer {the beef} in {the water} with {the salt}, covered, for {time}, until tender. Drain, keeping the liquid."
  fry: "Fry {the onion} in {the oil} for {time}, until deep brown: this gives the colour. Stir in {the cumin+cardamom+cinnamon+clove+paste} with the meat and fry for {time2}."
  cook: "Add {the rice} and enough of the liquid to cover it by {15 mm}. Bring to the boil, cover and cook over a very low heat for {time}, then rest for {time2}."
  tips: "If the cooking liquid runs short, make it up with hot water. Do not stir once the lid is on, or the grains break."
es:
  title: Pilau keniano
  boil: "Cuece {el beef} en {el water} con {el salt} durante {time}, con la olla tapada, hasta que {beef=esté tierno}. {beef=Escúrrelo} y guarda el líquido."
  fry: "Fríe {el onion} en {el oil} {time}, hasta que {onion=tome/tomen} un tono dorado oscuro, que es lo que da color al plato. Añade {el cumin+cardamom+cinnamon+clove+paste} con la carne y rehoga {time2}."
  cook: "Agrega {el rice} y cúbrelo con el líquido reservado, hasta {15 mm} por encima. Cuando hierva, tapa y cuece {time} a fuego mínimo. Deja reposar {time2}."
  tips: "Si falta líquido de cocción, completa con agua caliente. Una vez tapada la olla, no remuevas {el rice}, o se romperán los granos."
pt:
  title: Pilau queniano
  boil: "Cozinhe {o beef} {no water} com {o salt} por {time}, com a panela tampada, até a carne ficar macia. Escorra e reserve o caldo."
  fry: "Frite {o onion} {no oil} por {time}, até escurecer bem, pois é isso que dá cor ao prato. Junte a carne, {o cumin+cardamom+cinnamon+clove+paste} e refogue por {time2}."
  cook: "Acrescente {o rice} e cubra com o caldo reservado, até ficar {15 mm} acima dos grãos. Quando ferver, tampe e cozinhe em fogo mínimo por {time}. Deixe descansar por {time2}."
  tips: "Se faltar líquido, complete com água quente. Depois de tampar, não mexa, ou os grãos se partem."
pt-PT:
  boil: "Coza {o beef} {no water} com {o salt} durante {time}, com a panela tapada, até a carne ficar tenra. Escorra-a e reserve o caldo."
  fry: "Frite {o onion} {no oil} durante {time}, até {onion=escurecer/escurecerem} bem, pois é isso que dá cor ao prato. Junte a carne, {o cumin+cardamom+cinnamon+clove+paste} e refogue durante {time2}."
  cook: "Acrescente {o rice} e cubra com o caldo reservado, até ficar {15 mm} acima dos bagos. Quando ferver, tape e deixe cozer com o lume no mínimo durante {time}. Deixe repousar durante {time2}."
  tips: "Se faltar líquido, acrescente água quente. Depois de tapar, não mexa, senão os bagos partem-se."
fr:
  title: Pilau kényan
  boil: "Faites mijoter {le beef} {time} à couvert dans {le water} avec {le salt}, jusqu'à ce que la viande soit tendre. Égouttez-la en gardant le jus de cuisson."
  fry: "Faites bien brunir {le onion} {time} dans {le oil} : la couleur du plat en dépend. Ajoutez {le cumin+cardamom+cinnamon+clove+paste} avec la viande, et remuez {time2}."
  cook: "Ajoutez {le rice} et assez de jus de cuisson pour recouvrir les grains de {15 mm}. Dès l'ébullition, couvrez et faites cuire {time} à feu très doux, puis laissez reposer {time2}."
  tips: "S'il manque du liquide, complétez à l'eau chaude. Ne remuez plus après avoir couvert : les grains se briseraient."
de:
  title: Kenianischer Pilau
  boil: "{Den beef} {im water} mit {dem salt} zugedeckt {time} weich köcheln. Abgießen und den Sud auffangen."
  fry: "{Den onion} {im oil} {time} tiefbraun braten, so bekommt das Gericht seine Farbe. {Den cumin+cardamom+cinnamon+clove+paste} sowie das Fleisch {time2} mitbraten."
  cook: "{Den rice} zugeben und {15 mm} hoch mit Sud bedecken. Aufkochen, zugedeckt bei kleinster Hitze {time} garen und {time2} ruhen lassen."
  tips: "Reicht der Sud nicht, mit heißem Wasser ergänzen. Danach nicht mehr rühren, sonst brechen die Körner."
it:
  title: Pilau keniota
  boil: "Lessate {il beef} {nel water} con {il salt} per {time}, con il coperchio, finché la carne si ammorbidisce. Scolate tenendo da parte il liquido."
  fry: "Fate scurire bene {il onion} {nel oil} per {time}: è così che il pilau prende il suo colore. Unite la carne, {il cumin+cardamom+cinnamon+clove+paste} e rosolate per {time2}."
  cook: "Aggiungete {il rice} e tanto liquido da superare i chicchi di {15 mm}. Al bollore coprite, cuocete {time} al minimo e fate riposare {time2}."
  tips: "Se il liquido non basta, completate con acqua calda. Dopo aver coperto non mescolate, o i chicchi si spezzano."
