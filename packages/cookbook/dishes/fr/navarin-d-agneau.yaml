home: [FR]
family: stew
serves: 6
prep: 20
aka: [navarin d'agneau, navarin, navarin printanier]
items:
  lamb: lamb-shoulder or lamb-neck 1200 g, core, chunks
  onion: 1, chopped
  flour: or cornstarch 2 tbsp, minor
  paste: tomato-paste 2 tbsp, minor
  stock: 750 ml
  bouquet: bouquet-garni 1, optional
  carrot: 4, chunks
  turnip: 400 g, core, peeled-wedges
  potato: new-potato 600 g
  pea: 200 g, optional
  oil: 2 tbsp
  salt: to-taste
steps: { brown: 12, simmer: 55, veg: 35 }
en:
  title: "Navarin of lamb"
  brown: "Brown {the lamb} in {the oil} in batches over a high heat. Add {the onion+flour+paste} and stir until lightly coloured."
  simmer: "Add {the stock+bouquet}, cover and simmer for {time}. Skim off the fat."
  veg: "Add {the carrot+turnip+potato} and cook for {time}, until everything is tender[, adding {the pea} for the last few minutes]. Season with {salt}."
  tips: "Small spring vegetables can be left whole."
es:
  title: "Navarin de cordero"
  brown: "Dora {el lamb} por tandas en {el oil} a fuego fuerte. Añade {el onion+flour+paste} y remueve hasta que todo tome color."
  simmer: "Agrega {el stock+bouquet}, tapa y guisa {time} a fuego suave. Retira la grasa de la superficie."
  veg: "Añade {el carrot+turnip+potato} y cocina {time}, hasta que todo esté tierno[; incorpora {el pea} en los últimos minutos]. Ajusta de {salt}."
  tips: "Las verduras pequeñas de primavera pueden ir enteras."
pt:
  title: "Navarin à francesa"
  brown: "Doure {o lamb} aos poucos {no oil} em fogo alto. Junte {o onion+flour+paste} e mexa até corar."
  simmer: "Acrescente {o stock+bouquet}, tampe e cozinhe em fogo baixo por {time}. Retire a gordura da superfície."
  veg: "Junte {o carrot+turnip+potato} e cozinhe por {time}, até tudo ficar macio[; acrescente {o pea} nos últimos minutos]. Acerte {o salt}."
  tips: "Legumes novos e pequenos podem ir inteiros."
pt-PT:
  tips: "Se os legumes forem novos e pequenos, pode deixá-los inteiros."
fr:
  title: "Navarin d'agneau"
  brown: "Saisissez {le lamb} en plusieurs fois dans {le oil} à feu vif. Ajoutez {le onion+flour+paste} et remuez jusqu'à légère coloration."
  simmer: "Ajoutez {le stock+bouquet}, couvrez et laissez mijoter {time}. Dégraissez."
  veg: "Ajoutez {le carrot+turnip+potato} et laissez cuire {time}, jusqu'à ce que tout soit tendre[ ; incorporez {le pea} quelques minutes avant la fin]. Rectifiez l'assaisonnement en {salt}."
  tips: "Laissez entiers les petits légumes nouveaux."
de:
  title: "Lamm-Navarin"
  aka: [Lammragout]
  brown: "{Den lamb} portionsweise {im oil} scharf anbraten. {Den onion+flour+paste} kurz mitrösten."
  simmer: "{Den stock+bouquet} zugeben und zugedeckt {time} schmoren. Das Fett abschöpfen."
  veg: "{Den carrot+turnip+potato} zugeben und {time} weich garen.[ {Den pea} in den letzten Minuten mitgaren.] Mit {salt} abschmecken."
  tips: "Kleines Frühlingsgemüse darf ganz bleiben."
it:
  title: "Navarin di agnello"
  brown: "Rosolate {il lamb} in più riprese {nel oil} a fuoco vivo. Unite {il onion+flour+paste} e fate colorire mescolando."
  simmer: "Aggiungete {il stock+bouquet}, coprite e stufate {time}. Sgrassate."
  veg: "Unite {il carrot+turnip+potato} e cuocete {time}, finché tutto è tenero[, aggiungendo {il pea} negli ultimi minuti]. Regolate di {salt}."
  tips: "Le verdure novelle piccole si lasciano intere."
