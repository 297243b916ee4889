home: [CO]
family: braise
serves: 6
least: 4
prep: 10
aka: [posta negra, posta cartagenera, posta negra cartagenera]
items:
  beef: beef-roast or picanha 1200 g, core, keep
  panela: or brown-sugar 80 g, core, grated
  garlic: 4 clove, minor, crushed
  worcester: worcestershire-sauce 3 tbsp
  onion: 1, chopped
  tomato: 2, chopped
  cola: or red-wine 300 ml
  clove: 3, optional
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { marinate: 8h, brown: 12, braise: "135, by-size", reduce: 10 }
en:
  title: "Posta negra (Cartagena pot roast)"
  marinate: "Rub {the beef} with {the garlic+worcester+salt} and chill for {time}."
  brown: "Melt {the panela} in {the oil} over a medium heat. Pat the meat dry and turn it in the caramel for {time}, until very dark all over."
  braise: "Add {the onion+tomato+cola+clove}, with the marinade and enough water to come halfway up. Cover and simmer for {time}, turning now and then, until tender."
  reduce: "Slice the meat. Strain the sauce, boil for {time} until glossy and pour it over the slices."
  tips: "Aim for dark brown: burnt sugar makes the sauce bitter."
es:
  title: "Posta negra cartagenera"
  marinate: "Frota {el beef} con {el garlic+worcester+salt} y refrigera {time}."
  brown: "Derrite {el panela} en {el oil} a fuego medio. Seca la carne y séllala {time} en el caramelo, hasta que esté muy oscura."
  braise: "Añade {el onion+tomato+cola+clove}, el adobo y agua suficiente para cubrir la carne hasta la mitad. Tapa y cocina {time} a fuego suave, girando la carne de vez en cuando, hasta que esté tierna."
  reduce: "Corta la carne en tajadas. Cuela la salsa, redúcela {time} hasta que brille y viértela encima."
  tips: "El caramelo debe quedar oscuro, pero sin llegar a quemarse, o la salsa quedará amarga."
pt:
  title: "Posta negra de Cartagena"
  marinate: "Esfregue {o beef} com {o garlic+worcester+salt} e deixe na geladeira por {time}."
  brown: "Derreta {o panela} {no oil} em fogo médio. Seque a carne e sele no caramelo por {time}, até escurecer bem."
  braise: "Junte {o onion+tomato+cola+clove}, com a marinada, e acrescente água até a metade da altura da carne. Tampe e cozinhe em fogo baixo por {time}, virando de vez em quando, até a carne ficar macia."
  reduce: "Fatie a carne. Coe o molho, deixe-o reduzir por {time}, até ficar brilhante, e despeje-o sobre as fatias."
  tips: "Deixe o caramelo escurecer, mas sem queimar, senão o molho fica amargo."
pt-PT:
  brown: "Derreta {o panela} {no oil} em lume médio. Seque a carne e sele-a no caramelo durante {time}, até escurecer bem."
  braise: "Junte {o onion+tomato+cola+clove}, com a marinada, e acrescente água até meia altura da carne. Tape e deixe estufar em lume brando durante {time}, virando a carne de vez em quando, até ficar tenra."
fr:
  title: "Posta negra de Carthagène"
  marinate: "Frottez {le beef} avec {le garlic+worcester+salt} et laissez mariner {time} au frais."
  brown: "Faites fondre {le panela} dans {le oil} à feu moyen. Épongez la viande et faites-la brunir {time} dans ce caramel, sur toutes les faces."
  braise: "Ajoutez {le onion+tomato+cola+clove}, puis la marinade et de l'eau jusqu'à mi-hauteur. Couvrez et laissez mijoter {time}, en retournant la viande de temps en temps, jusqu'à ce qu'elle soit tendre."
  reduce: "Tranchez la viande. Filtrez la sauce, réduisez-la {time} et nappez-en les tranches."
  tips: "Le caramel doit être brun foncé, sans brûler, sinon la sauce sera amère."
de:
  title: "Posta negra (Schmorbraten aus Cartagena)"
  marinate: "{Den beef} mit {garlic+worcester+salt} einreiben und {time} kühlen."
  brown: "{Den panela} {im oil} bei mittlerer Hitze schmelzen. Das Fleisch trocken tupfen und darin {time} rundum sehr dunkel anbraten."
  braise: "{Den onion+tomato+cola+clove} samt Marinade zugeben und Wasser angießen, bis das Fleisch halb bedeckt ist. Zugedeckt {time} weich schmoren, ab und zu wenden."
  reduce: "Das Fleisch aufschneiden. Die Sauce durchsieben, {time} einkochen und darübergießen."
  tips: "{Den panela} nur dunkelbraun werden lassen, denn verbrannter Zucker macht die Sauce bitter."
it:
  title: "Posta negra di Cartagena"
  marinate: "Strofinate {il beef} con {garlic+worcester+salt} e tenete in frigo per {time}."
  brown: "Sciogliete {il panela} {nel oil} a fuoco medio. Asciugate la carne e rosolatela {time} nel caramello, finché è molto scura."
  braise: "Unite {il onion+tomato+cola+clove}, poi versate la marinata e tanta acqua da arrivare a metà altezza della carne. Coprite e stufate per {time}, girandola ogni tanto, finché è tenera."
  reduce: "Affettate la carne. Filtrate il sugo, fatelo restringere per {time} e versatelo sulle fette."
  tips: "Il caramello deve diventare bruno scuro, ma senza bruciare, altrimenti sarà amaro."
