home: [PT]
family: saute
classic: true
serves: 4
prep: 15
aka: [carne de porco à alentejana, porco à alentejana]
items:
  pork: pork-neck or pork-loin 600 g, core, cubed
  clam: 600 g, core, scrubbed
  potato: 800 g, peeled-diced
  wine: white-wine 200 ml
  paste: red-pepper-paste or paprika 1.5 tbsp, minor
  garlic: 4 clove, minor, crushed
  bay: bay-leaf 2, optional
  fat: olive-oil or lard 7 tbsp
  cilantro: 1 handful, optional, chopped
  salt: to-taste
steps: { marinate: 4h, potatoes: 22, brown: "8 + 12, during", clams: 5 }
en:
  title: Porco à alentejana
  aka: [Portuguese pork and clams, pork and clams]
  marinate: "Marinate {the pork} with {the paste+garlic+bay+wine} in the fridge for {time}."
  potatoes: "Fry {the potato} in two thirds of {the fat} over a medium-high heat for {time}, until crisp and golden."
  brown: "Drain the meat, reserving the marinade. Pat it dry and brown it in the rest of {the fat} for {time}. Add the marinade, bring to the boil, cover and simmer for {time2}, until the meat is tender and cooked through."
  clams: "Add {the clam}, cover and cook for {time}, until open; discard any that stay shut. Taste for {salt} and toss with {the potato+cilantro}."
  tips: "Soak {the clam} in cold salted water while the meat marinates, to draw out the sand."
es:
  title: Cerdo a la alentejana
  aka: [cerdo con almejas]
  marinate: "Adoba {el pork} con {el paste+garlic+bay+wine} y {pork=déjalo} {time} en la nevera."
  potatoes: "Fríe {el potato} en dos tercios {del fat} {time} a fuego medio-alto, hasta que {potato=se dore/doren}."
  brown: "Escurre y seca la carne y dórala {time} en el resto {del fat}. Añade el adobo, lleva a ebullición y cuece {time2} con tapa, hasta que esté tierna y bien hecha."
  clams: "Agrega {el clam}, tapa y cuece {time}; desecha las que no se abran. Ajusta de {salt} e incorpora {el potato+cilantro}."
  tips: "Mientras se adoba la carne, deja {el clam} en agua fría con sal para que {clam=suelte/suelten} la arena."
pt:
  title: Carne de porco à alentejana
  aka: [carne à alentejana, carne de porco com amêijoas]
  marinate: "Tempere {o pork} com {o paste+garlic+bay+wine} e deixe marinar na geladeira por {time}."
  potatoes: "Frite {o potato} em dois terços {do fat}, em fogo médio-alto, por {time}, até dourar."
  brown: "Escorra e seque a carne e doure-a no resto {do fat} por {time}. Junte a marinada, deixe ferver e cozinhe com tampa por {time2}, até ficar tenra e bem passada."
  clams: "Junte {o clam}, tampe e cozinhe por {time}; descarte as conchas que não abrirem. Acerte {o salt}, junte {o potato+cilantro} e misture."
  tips: "Enquanto a carne marina, deixe {o clam} em água fria com sal, para tirar a areia."
pt-PT:
  marinate: "Tempere {o pork} com {o paste+garlic+bay+wine} e {pork=deixe-o} marinar no frigorífico durante {time}."
  potatoes: "Frite {o potato} em dois terços {do fat}, em lume médio-forte, durante {time}, até {potato=alourar/alourarem}."
  tips: "Enquanto a carne marina, deixe {o clam} em água fria com sal, para {clam=largar/largarem} a areia."
fr:
  title: Porc à l'alentejana
  aka: [porc aux palourdes]
  marinate: "Faites mariner {le pork} {time} au réfrigérateur avec {le paste+garlic+bay+wine}."
  potatoes: "Faites rissoler {le potato} {time} à feu assez vif dans les deux tiers {du fat}."
  brown: "Égouttez et séchez la viande, puis faites-la dorer {time} dans le reste {du fat}. Versez la marinade, portez à ébullition et laissez mijoter {time2} à couvert, jusqu'à ce que la viande soit cuite à cœur."
  clams: "Ajoutez {le clam}, couvrez et laissez cuire {time}, puis jetez les coquillages restés fermés. Goûtez, ajoutez {du salt} si nécessaire et mélangez le tout avec {le potato+cilantro}."
  tips: "Faites dégorger {le clam} dans de l'eau froide salée pendant que la viande marine."
de:
  title: Porco à alentejana
  aka: [Schweinefleisch mit Venusmuscheln]
  marinate: "{Den pork} mit {dem paste+garlic+bay+wine} im Kühlschrank {time} marinieren."
  potatoes: "{Den potato} in zwei Dritteln {vom fat} bei kräftiger Hitze {time} knusprig braten."
  brown: "Das Fleisch trocken tupfen und im Rest {vom fat} {time} anbraten. Die Marinade zugießen, aufkochen und das Fleisch zugedeckt in {time2} gar schmoren."
  clams: "{Den clam} zugeben und zugedeckt {time} garen, geschlossene Exemplare wegwerfen. Mit {salt} abschmecken und {den potato+cilantro} untermischen."
  tips: "Während das Fleisch mariniert, {den clam} in kaltes Salzwasser legen, damit sich der Sand löst."
it:
  title: Maiale all'alentejana
  aka: [maiale con le vongole]
  marinate: "Marinate {il pork} con {il paste+garlic+bay+wine} per {time} in frigorifero."
  potatoes: "Rosolate {il potato} in due terzi {del fat} per {time} a fuoco medio-alto, fino a doratura."
  brown: "Scolate la carne, asciugatela e rosolatela per {time} nel resto {del fat}. Unite la marinata, portate a bollore e cuocete per {time2} con il coperchio, finché la carne è tenera e ben cotta."
  clams: "Unite {il clam}, coprite e cuocete per {time}; scartate {clam|quello rimasto chiuso|quella rimasta chiusa|quelli rimasti chiusi|quelle rimaste chiuse}. Regolate di {salt}, aggiungete {il potato+cilantro} e mescolate."
  tips: "Fate spurgare {il clam} in acqua fredda salata durante la marinatura."
