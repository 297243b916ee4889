home: [PH]
family: braise
classic: true
serves: 4
prep: 8
aka: [adobong manok, chicken adobo]
items:
  chicken: chicken-pieces 1 kg, core
  soy: soy-sauce 80 ml, core
  vinegar: 100 ml, core
  garlic: 8 clove, crushed
  bay: bay-leaf 3, minor
  peppercorn: 1 tsp, minor
  sugar: brown-sugar or sugar 2 tsp, optional
  water: 200 ml
  oil: 1 tbsp
steps: { brown: 8 + 1, simmer: 3 + 30, reduce: 10 }
en:
  title: "Chicken adobo"
  aka: [Filipino adobo, adobo]
  brown: "Brown {the chicken} in {the oil} over a medium-high heat for {time}. Add {the garlic} and fry for {time2}."
  simmer: "Add {the soy+vinegar+water+bay+peppercorn} and boil uncovered for {time}, without stirring. Cover and simmer for {time2}, until tender and cooked through."
  reduce: "Uncover[, add {the sugar}] and reduce for {time}, basting, until the sauce is glossy."
  tips: "It tastes even better the next day."
  serve: "With plenty of {rice}."
es:
  title: "Adobo filipino de pollo"
  aka: [adobo filipino, pollo adobo]
  brown: "Dora {el chicken} en {el oil} {time} a fuego medio-alto. Añade {el garlic} y sofríe {time2}."
  simmer: "Agrega {el soy+vinegar+water+bay+peppercorn} y hierve {time} sin tapar ni remover. Tapa y cuece {time2} a fuego suave, hasta que la carne esté tierna y bien hecha."
  reduce: "Destapa[, añade {el sugar}] y deja reducir la salsa {time}, bañando la carne con ella, hasta que esté brillante."
  tips: "Al día siguiente está aún mejor."
  serve: "Con abundante {rice}."
pt:
  title: "Adobo filipino de frango"
  aka: [frango adobo, adobo filipino]
  brown: "Doure {o chicken} {no oil} por {time} em fogo médio-alto. Junte {o garlic} e refogue por {time2}."
  simmer: "Acrescente {o soy+vinegar+water+bay+peppercorn} e ferva por {time} sem tampar nem mexer. Tampe e deixe em fogo baixo por {time2}, até a carne ficar macia e bem cozida."
  reduce: "Destampe[, junte {o sugar}] e deixe o molho reduzir por {time}, regando a carne com ele, até ficar brilhante."
  tips: "No dia seguinte fica ainda melhor."
  serve: "Com bastante {rice}."
pt-PT:
  simmer: "Acrescente {o soy+vinegar+water+bay+peppercorn} e ferva durante {time} sem tapar nem mexer. Tape e deixe em lume brando durante {time2}, até a carne ficar tenra e bem cozida."
fr:
  title: "Poulet adobo"
  aka: [adobo philippin]
  brown: "Dorez {le chicken} dans {le oil} {time} à feu assez vif. Ajoutez {le garlic} et faites revenir {time2}."
  simmer: "Ajoutez {le soy+vinegar+water+bay+peppercorn} et faites bouillir {time} sans couvrir ni remuer. Couvrez et laissez mijoter {time2}, jusqu'à ce que la viande soit tendre et cuite à cœur."
  reduce: "Retirez le couvercle[, ajoutez {le sugar}] et faites réduire {time} en arrosant la viande, jusqu'à ce que la sauce soit brillante."
  tips: "Ce plat est encore meilleur le lendemain."
  serve: "Avec beaucoup {de rice}."
de:
  title: "Philippinisches Adobo"
  aka: [Hähnchen Adobo]
  brown: "{Den chicken} {im oil} bei kräftiger Hitze {time} anbraten. {Den garlic} {time2} mitbraten."
  simmer: "{Den soy+vinegar+water+bay+peppercorn} zugeben und offen ohne Rühren {time} kochen. Zugedeckt {time2} schmoren, bis das Fleisch weich und durchgegart ist."
  reduce: "Den Deckel abnehmen[, {den sugar} zufügen] und die Sauce {time} einkochen, bis sie glänzt. Dabei das Fleisch immer wieder damit begießen."
  tips: "Am nächsten Tag schmeckt das Adobo noch besser."
  serve: "Mit reichlich {rice}."
it:
  title: "Pollo adobo"
  aka: [adobo filippino]
  brown: "Rosolate {il chicken} {nel oil} per {time} a fuoco vivace. Unite {il garlic} e soffriggete {time2}."
  simmer: "Aggiungete {il soy+vinegar+water+bay+peppercorn} e fate bollire {time} senza coprire né mescolare. Coprite e fate sobbollire {time2}, finché la carne è tenera e ben cotta."
  reduce: "Togliete il coperchio[, unite {il sugar}] e fate restringere la salsa per {time}, versandola spesso sulla carne, finché è lucida."
  tips: "Il giorno dopo è ancora più buono."
  serve: "Con abbondante {rice}."
