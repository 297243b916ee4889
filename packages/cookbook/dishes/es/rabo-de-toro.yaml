home: [ES]
family: braise
classic: true
serves: 4
prep: 15
aka: [rabo de toro, rabo de toro a la cordobesa]
items:
  oxtail: 1500 g, core, chunks
  flour: or cornstarch 2 tbsp, minor
  oil: olive-oil 4 tbsp
  onion: 2, chopped
  carrot: 3, sliced
  garlic: 4 clove, minor, chopped
  tomato: 2, chopped
  wine: red-wine 500 ml, core
  water: 500 ml
  bay: bay-leaf 2, optional
  salt: 1.5 tsp
steps: { brown: 12, soften: 15, braise: 5 + 210, sauce: 10 }
en:
  title: "Rabo de toro"
  aka: [Spanish oxtail stew]
  brown: "Dust {the oxtail} with {the flour+salt}. Brown well on all sides in {the oil} in a large, heavy pot over a medium-high heat, then lift out."
  soften: "Soften {the onion+carrot+garlic+tomato} in the same pot for {time}."
  braise: "Return the meat to the pot with {the wine} and boil for {time}. Add {the water+bay}, cover and simmer for {time2}, until the meat falls from the bone."
  sauce: "Lift out the meat and skim off the fat. Press the sauce through a sieve, boil it down until glossy and pour it over the meat."
  tips: "Chill it overnight and the fat lifts off easily."
es:
  title: "Rabo de toro a la cordobesa"
  aka: [rabo de toro estofado]
  brown: "Sazona {el oxtail} con {el salt} y {oxtail=pásalo} por {el flour}. {oxtail=Dóralo} bien en {el oil} y {oxtail=retíralo}."
  soften: "Sofríe {el onion+carrot+garlic+tomato} {time} en la misma olla."
  braise: "Devuelve la carne a la olla, vierte {el wine} y deja que hierva {time}. Añade {el water+bay}, tapa y cuece {time2} a fuego suave, hasta que la carne se despegue del hueso."
  sauce: "Saca la carne y desgrasa la salsa. Pásala por el pasapurés, redúcela y viértela sobre la carne."
  tips: "Si dejas el guiso una noche en la nevera, podrás retirar la grasa sin esfuerzo."
pt:
  title: "Rabo de toro à espanhola"
  brown: "Tempere {o oxtail} com {o salt}, passe {no flour}, doure bem {no oil} e retire."
  soften: "Refogue {o onion+carrot+garlic+tomato} na mesma panela por {time}."
  braise: "Devolva a carne à panela, junte {o wine} e ferva por {time}. Acrescente {o water+bay}, tampe e cozinhe em fogo baixo por {time2}, até a carne se soltar do osso."
  sauce: "Retire a carne e descarte a gordura da superfície. Coe o molho, deixe reduzir e despeje sobre a carne."
  tips: "Depois de uma noite na geladeira, a gordura sai com facilidade."
pt-PT:
  title: "Rabo de boi à espanhola"
  brown: "Tempere {o oxtail} com {o salt}, {oxtail=passe-o} {pelo flour}, {oxtail=aloure-o} bem {no oil} e {oxtail=retire-o}."
  sauce: "Retire a carne e elimine a gordura da superfície. Coe o molho, deixe-o reduzir e deite-o sobre a carne."
fr:
  title: "Queue de taureau à la cordouane"
  brown: "Passez {le oxtail} dans {le flour+salt}. Dans une cocotte, faites dorer la viande dans {le oil}, puis réservez-la."
  soften: "Faites fondre {le onion+carrot+garlic+tomato} {time} dans la même cocotte."
  braise: "Remettez la viande avec {le wine} et faites bouillir {time}. Ajoutez {le water+bay}, couvrez et laissez mijoter {time2}, jusqu'à ce qu'elle se détache de l'os."
  sauce: "Retirez la viande. Dégraissez la sauce, passez-la, faites-la réduire et nappez-en la viande."
  tips: "Après une nuit au froid, le gras s'enlève facilement."
de:
  title: "Rabo de toro"
  aka: [spanischer Ochsenschwanz]
  brown: "{Den oxtail} mit {dem salt} würzen, mit {dem flour} bestäuben, {im oil} kräftig anbraten und herausnehmen."
  soften: "{Den onion+carrot+garlic+tomato} im selben Topf {time} dünsten."
  braise: "Das Fleisch und {den wine} zugeben und {time} kochen lassen. {Den water+bay} hinzufügen und das Fleisch zugedeckt {time2} schmoren, bis es vom Knochen fällt."
  sauce: "Das Fleisch herausheben. Die Sauce entfetten, passieren, einkochen und darübergießen."
  tips: "Nach einer Nacht im Kühlschrank lässt sich das Fett leicht abheben."
it:
  title: "Coda di toro alla cordovese"
  brown: "Passate {il oxtail} {nel flour+salt}, {oxtail=rosolatelo} bene {nel oil} e {oxtail=toglietelo} dalla pentola."
  soften: "Fate appassire {il onion+carrot+garlic+tomato} nella stessa pentola per {time}."
  braise: "Rimettete la carne con {il wine} e fate bollire per {time}. Unite {il water+bay}, coprite e cuocete piano per {time2}, finché la polpa si stacca dall'osso."
  sauce: "Togliete la carne. Sgrassate il fondo, passatelo al passaverdure, fatelo restringere e versatelo sulla carne."
  tips: "Dopo una notte in frigorifero, il grasso in superficie si toglie facilmente."
