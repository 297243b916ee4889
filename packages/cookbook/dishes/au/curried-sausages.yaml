home: [AU, NZ]
family: sausage
serves: 4
prep: 5
aka: [curried sausages]
items:
  sausage: 600 g, core
  curry: curry-powder 1 tbsp, core
  onion: 1, sliced
  carrot: 2, sliced-thin
  pea: 150 g
  flour: or cornstarch 2 tbsp, minor
  stock: chicken-stock 500 ml
  oil: 1 tbsp
steps: { brown: 7, fry: 4, simmer: 11 + 3 }
en:
  title: Curried sausages
  brown: "Brown {the sausage} in {the oil} for {time}, lift out and slice thickly."
  fry: "Soften {the onion+carrot} in the fat for {time}. Stir in {the curry+flour}, then gradually add {the stock}."
  simmer: "Return the slices to the pan and simmer for {time}, until cooked through. Add {the pea} and cook for {time2}."
  tips: "Wait until the end to season, as the meat and the cooking liquid are already salty."
  serve: "Over {mashed-potato} or {rice}."
es:
  title: "{sausage} al curry a la australiana"
  brown: "Dora {el sausage} en {el oil} {time}, {sausage=sácalo} y {sausage=córtalo} en rodajas gruesas."
  fry: "Rehoga {el onion+carrot} {time} en esa grasa. Añade {el curry+flour} y, poco a poco, {el stock}."
  simmer: "Incorpora de nuevo {el sausage} y cuece {time}, hasta que {sausage=esté bien hecho}. Agrega {el pea} y cuece {time2} más."
  tips: "Sazona solo al final, porque {el sausage+stock} ya llevan sal."
  serve: "Sobre {mashed-potato} o {rice}."
pt:
  title: "{sausage} à australiana com {curry}"
  brown: "Doure {o sausage} {no oil} por {time}, retire e corte em rodelas grossas."
  fry: "Refogue {o onion+carrot} na mesma gordura por {time}. Misture {o curry+flour} e junte {o stock} aos poucos."
  simmer: "Devolva {o sausage} à panela e cozinhe por {time}, até {sausage=ficar/ficarem} bem {sausage=cozido}. Junte {o pea} e deixe por mais {time2}."
  tips: "Acerte o sal só no fim, pois {o sausage+stock} já têm bastante."
  serve: "Sobre {mashed-potato} ou {rice}."
pt-PT:
  brown: "Aloure {o sausage} {no oil} durante {time}, {sausage=retire-o} e {sausage=corte-o} em rodelas grossas."
  fry: "Refogue {o onion+carrot} na mesma gordura durante {time}. Envolva {o curry+flour} e junte {o stock} aos poucos."
  simmer: "Volte a pôr {o sausage} no tacho e cozinhe durante {time}, até {sausage=ficar/ficarem} bem {sausage=cozinhado}. Junte {o pea} e deixe cozer mais {time2}."
fr:
  title: Saucisses au curry à l'australienne
  brown: "Faites dorer {le sausage} {time} dans {le oil}, puis {sausage=retirez-le} de la poêle et {sausage=coupez-le} en tronçons."
  fry: "Faites fondre {le onion+carrot} {time} dans la graisse. Ajoutez {le curry+flour}, puis {le stock} peu à peu."
  simmer: "Remettez {le sausage} dans la sauce et laissez mijoter {time}, jusqu'à ce {sausage=qu'il soit cuit} à cœur. Ajoutez {le pea} et poursuivez la cuisson {time2}."
  tips: "Ne salez qu'à la fin : {le sausage+stock} contiennent déjà beaucoup de sel."
  serve: "Sur {du mashed-potato} ou {du rice}."
de:
  title: Australisches Bratwurstcurry
  brown: "{Den sausage} {im oil} {time} bräunen, herausnehmen und in dicke Scheiben schneiden."
  fry: "{Den onion+carrot} im Bratfett {time} dünsten. {Den curry+flour} einrühren, dann nach und nach {den stock}."
  simmer: "Die Wurstscheiben in der Sauce {time} köcheln lassen, bis sie durchgegart sind. {Den pea} {time2} mitgaren."
  tips: "Erst am Ende abschmecken, denn {der sausage} und {der stock} sind schon salzig."
  serve: "Mit {mashed-potato} oder {rice}."
it:
  title: Salsicce al curry australiane
  brown: "Rosolate {il sausage} {nel oil} per {time}, poi {sausage=toglietelo} dalla padella e {sausage=tagliatelo} a rondelle spesse."
  fry: "Fate appassire {il onion+carrot} nel fondo per {time}. Unite {il curry+flour} e, poco alla volta, {il stock}."
  simmer: "Rimettete in padella {il sausage} e fate sobbollire per {time}, finché {sausage=è/sono} ben {sausage=cotto}. Aggiungete {il pea} e cuocete per {time2}."
  tips: "Salate solo alla fine: {il sausage+stock} sono già saporiti."
  serve: "Con {mashed-potato} o {rice}."
