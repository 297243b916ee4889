home: [UA, PL, RU, LT]
family: soup
classic: true
serves: 6
prep: 20
aka: [borscht, borshch, borsch, barszcz ukraiński]
items:
  beet: beetroot 500 g, core, peeled-grated
  cabbage: 300 g, shredded
  potato: 400 g, peeled-diced
  carrot: 1, grated
  onion: 1, chopped
  paste: tomato-paste 2 tbsp
  vinegar: 1 tbsp, minor
  stock: beef-stock 2 l
  oil: 3 tbsp
  garlic: 3 clove, minor, crushed
  dill: 0.5 bunch, optional, chopped
  cream: sour-cream or yogurt 120 g, optional
  salt: to-taste
steps: { fry: 5 + 15, simmer: "10 + 8, during", join: 5, rest: 15 }
en:
  title: Ukrainian borscht
  aka: [beetroot soup]
  fry: "Soften {the onion+carrot} in {the oil} for {time}. Add {the beet+paste+vinegar}, plus a little water, cover and stew gently for {time2}."
  simmer: "Meanwhile, simmer {the potato} in {the stock} for {time}. Add {the cabbage} and cook for {time2}."
  join: "Tip in the stewed vegetables and simmer very gently for {time}. Stir in {the garlic} and season with {salt}."
  rest: "Cover and leave off the heat for {time}.[ Serve with {the cream+dill}.]"
  tips: "Do not let the soup boil hard at the end, or it will lose its red colour and turn brown."
es:
  title: Borsch ucraniano
  aka: [sopa de remolacha]
  fry: "Sofríe {el onion+carrot} en {el oil} {time}. Añade {el beet+paste+vinegar} junto con un cucharón de agua, tapa y cocina {time2}."
  simmer: "Mientras, cuece {el potato} en {el stock} {time}. Agrega {el cabbage} y cuece {time2}."
  join: "Incorpora el sofrito al caldo y cuece {time} a fuego muy suave. Añade {el garlic} y ajusta de {salt}."
  rest: "Tapa y deja reposar {time} fuera del fuego.[ Sirve con {el cream+dill}.]"
  tips: "No dejes que la sopa hierva a borbotones al final, o perderá su color rojo."
pt:
  title: Borsch ucraniano
  aka: [sopa de beterraba]
  fry: "Refogue {o onion+carrot} {no oil} por {time}. Junte {o beet+paste+vinegar} com uma concha de água, tampe e cozinhe por {time2}."
  simmer: "Enquanto isso, cozinhe {o potato} {no stock} por {time}. Acrescente {o cabbage} e cozinhe por mais {time2}."
  join: "Junte o refogado e cozinhe em fogo baixo por {time}. Misture {o garlic} e acerte {o salt}."
  rest: "Tampe e deixe descansar por {time} fora do fogo.[ Sirva com {o cream+dill}.]"
  tips: "Não deixe ferver com força no fim, ou a sopa perde a cor vermelha."
pt-PT:
  simmer: "Entretanto, coza {o potato} {no stock} durante {time}. Acrescente {o cabbage} e deixe cozer durante mais {time2}."
fr:
  title: Bortsch ukrainien
  aka: [bortsch, bortch]
  fry: "Faites revenir {le onion+carrot} {time} dans {le oil}. Ajoutez {le beet+paste+vinegar}, puis une louche d'eau, couvrez et laissez étuver {time2}."
  simmer: "Pendant ce temps, cuisez {le potato} {time} dans {le stock}. Ajoutez {le cabbage} et comptez encore {time2}."
  join: "Ajoutez les légumes étuvés à la soupe et laissez à peine frémir {time}. Incorporez {le garlic}, goûtez et ajoutez {du salt} si nécessaire."
  rest: "Laissez reposer {time} à couvert, hors du feu.[ Servez avec {le cream+dill}.]"
  tips: "Évitez de faire bouillir la soupe en fin de cuisson : sa belle couleur rouge virerait au brun."
de:
  title: Ukrainischer Borschtsch
  aka: [Borschtsch, Borscht]
  fry: "{Den onion+carrot} {im oil} {time} andünsten. {Den beet+paste+vinegar} sowie eine Kelle Wasser zugeben und zugedeckt {time2} schmoren."
  simmer: "Inzwischen {den potato} {time} {im stock} kochen. {Den cabbage} zugeben und {time2} mitgaren."
  join: "Das geschmorte Gemüse einrühren und {time} ganz leise köcheln lassen. {Den garlic} zugeben und mit {salt} abschmecken."
  rest: "Zugedeckt neben dem Herd {time} ziehen lassen.[ {Den cream+dill} darauf anrichten.]"
  tips: "Die Suppe zum Schluss nicht mehr sprudelnd kochen lassen, sonst verliert sie ihre rote Farbe und wird bräunlich."
it:
  title: Borsch ucraino
  aka: [zuppa di barbabietole]
  fry: "Soffriggete {il onion+carrot} {nel oil} per {time}. Unite {il beet+paste+vinegar} con un mestolo d'acqua, coprite e stufate per {time2}."
  simmer: "Intanto lessate {il potato} {nel stock} per {time}. Aggiungete {il cabbage} e cuocete per {time2}."
  join: "Versate nel brodo le verdure stufate e fate sobbollire piano per {time}. Unite {il garlic} e regolate di {salt}."
  rest: "Coprite e lasciate riposare per {time} a fuoco spento.[ Servite con {il cream+dill}.]"
  tips: "Alla fine non fatelo bollire forte, altrimenti il rosso vira al marrone."
