home: [IT]
family: braise
serves: 6
least: 4
prep: 15
aka: [brasato al Barolo, brasato al vino rosso]
items:
  beef: beef-chuck or beef-brisket or beef-roast 1200 g, core, whole, keep
  wine: red-wine 750 ml, core
  onion: 1, chunks
  carrot: 2, chunks
  celery: 2 stalk, chunks
  rosemary: 1 sprig, optional
  clove: 3, optional
  oil: olive-oil 3 tbsp
  salt: 1.5 tsp
steps: { marinate: 12h, brown: 10 + 8, braise: "3h, by-size", sauce: 10 }
en:
  title: "Brasato al Barolo"
  aka: [beef braised in Barolo]
  marinate: "Marinate {the beef} in {the wine} with {the onion+carrot+celery+rosemary+clove} for {time} in the fridge."
  brown: "Lift out the meat and strain the marinade, keeping both the liquid and the vegetables. Dry the meat and brown it in {the oil} in a heavy pot for {time}, then add the vegetables and cook for {time2}."
  braise: "Add the marinade and {the salt}, bring to the boil, cover and simmer for {time}, turning now and then, until fork-tender."
  sauce: "Lift out the meat and discard any herbs and whole spices. Blend the vegetables with the cooking liquid and boil until the sauce thickens. Slice the meat thickly and spoon the sauce over it."
  tips: "The meat slices more neatly once it has cooled."
  serve: "With {polenta}."
es:
  title: "Brasato al Barolo"
  marinate: "Marina {el beef} en {el wine} con {el onion+carrot+celery+rosemary+clove} {time} en la nevera."
  brown: "Escurre la carne y las verduras y reserva la marinada. Seca la carne y dórala {time} en una olla con {el oil}. Añade las verduras y sofríelas {time2}."
  braise: "Añade la marinada y {el salt} y lleva a ebullición. Tapa y cuece {time} a fuego suave, girando la carne de vez en cuando, hasta que esté muy tierna."
  sauce: "Saca la carne y retira las hierbas y las especias. Tritura la salsa, déjala reducir y sírvela sobre la carne cortada en rodajas gruesas."
  tips: "La carne se corta mejor cuando está fría."
  serve: "Con {polenta}."
pt:
  title: "Brasato al Barolo"
  marinate: "Deixe marinar {o beef} {no wine} com {o onion+carrot+celery+rosemary+clove} por {time} na geladeira."
  brown: "Escorra a carne, reservando os legumes e o líquido da marinada. Seque-a e doure-a {no oil} por {time}. Junte os legumes e refogue por {time2}."
  braise: "Junte a marinada e {o salt}, ferva, tampe e cozinhe em fogo baixo por {time}, virando às vezes, até a carne ficar bem macia."
  sauce: "Retire a carne[ e descarte {o rosemary+clove}]. Triture o molho, deixe-o reduzir e sirva-o sobre a carne cortada em fatias grossas."
  tips: "Depois de fria, a carne é mais fácil de fatiar."
  serve: "Com polenta."
pt-PT:
  braise: "Junte a marinada e {o salt}, deixe levantar fervura, tape e estufe em lume brando durante {time}, virando a carne de vez em quando, até ficar bem tenra."
fr:
  title: "Bœuf braisé au barolo"
  marinate: "Faites mariner {le beef} {time} au frais dans {le wine} avec {le onion+carrot+celery+rosemary+clove}."
  brown: "Égouttez la viande en réservant la marinade et les légumes. Épongez-la et faites-la dorer {time} dans {le oil}, puis faites revenir les légumes {time2}."
  braise: "Ajoutez la marinade et {le salt}, portez à ébullition, couvrez et laissez mijoter {time}, en retournant la viande de temps en temps."
  sauce: "Quand la viande est fondante, sortez-la de la cocotte et retirez les aromates. Mixez la sauce et faites-la réduire, puis nappez-en la viande coupée en tranches épaisses."
  tips: "Refroidie, la viande se tranche mieux."
  serve: "Avec {du polenta}."
de:
  title: "Brasato al Barolo"
  aka: [Rinderbraten in Barolo]
  marinate: "{Den beef} mit {dem wine+onion+carrot+celery+rosemary+clove} {time} im Kühlschrank marinieren."
  brown: "Die Marinade abgießen und auffangen, das Gemüse aufheben. Das Fleisch abtupfen und {im oil} {time} anbraten, das Gemüse {time2} mitbraten."
  braise: "Die Marinade und {den salt} zugeben und aufkochen. Das Fleisch zugedeckt {time} weich schmoren und dabei ab und zu wenden."
  sauce: "Fleisch und Gewürze herausnehmen. Die Sauce pürieren und einkochen. Den Braten in dicke Scheiben schneiden und mit der Sauce übergießen."
  tips: "Abgekühlt lässt sich der Braten sauberer schneiden."
  serve: "Mit {polenta}."
it:
  title: "Brasato al Barolo"
  marinate: "Marinate {il beef} {nel wine} con {il onion+carrot+celery+rosemary+clove} per {time} in frigorifero."
  brown: "Scolate la carne e le verdure, conservando la marinata. Asciugate la carne, rosolatela {nel oil} per {time}, poi unite le verdure e fatele insaporire per {time2}."
  braise: "Aggiungete la marinata e {il salt}, portate a bollore, coprite e cuocete piano per {time}, girando ogni tanto."
  sauce: "Togliete la carne dalla casseruola ed eliminate gli aromi. Frullate il fondo di cottura e fatelo restringere finché vela il cucchiaio, poi versatelo sulla carne tagliata a fette spesse."
  tips: "Da freddo si affetta meglio."
  serve: "Con polenta."
