home: [NG, GH]
family: soup
serves: 4
prep: 12
aka: [okro soup, ila alasepo]
items:
  okra: 500 g, core, chopped-fine
  fish: smoked-mackerel 250 g, torn
  shrimp: 200 g, optional, peeled
  onion: 1, chopped-fine
  hot: habanero 1, minor, chopped-fine
  palm: palm-oil 4 tbsp
  spinach: 100 g, optional, shredded
  stock: 600 ml
steps: { base: 3 + 6, cook: 5 }
en:
  title: Nigerian okra soup
  aka: [okra soup]
  base: "Soften {the onion+hot} in {the palm} for {time}. Add {the stock+fish} and simmer for {time2}."
  cook: "Stir in {the okra+shrimp} and simmer uncovered for {time}, until the soup is thick and stretchy and everything is just cooked.[ Stir in {the spinach} until wilted.]"
  tips: "The more finely you chop the okra, the thicker the soup will be. Leave the lid off."
es:
  title: "Sopa nigeriana de {okra}"
  base: "Sofríe {el onion+hot} en {el palm} {time}. Añade {el stock+fish} y cuece {time2}."
  cook: "Agrega {el okra+shrimp} y cuece {time} sin tapa, hasta que todo esté hecho y la sopa quede espesa y algo gelatinosa.[ Incorpora {el spinach} al final.]"
  tips: "Cuanto más pequeños sean los trozos de {okra.sg}, más espesa quedará la sopa."
pt:
  title: Sopa de quiabo nigeriana
  base: "Refogue {o onion+hot} {no palm} por {time}. Junte {o stock+fish} e cozinhe por {time2}."
  cook: "Acrescente {o okra+shrimp} e cozinhe sem tampa por {time}, até a sopa ficar viscosa e tudo estar cozido.[ No final, junte {o spinach} e mexa.]"
  tips: "Quanto mais fino picar {o okra}, mais espessa fica a sopa."
pt-PT:
  title: "Sopa de quiabos nigeriana"
fr:
  title: Sauce gombo nigériane
  aka: [sauce gombo]
  base: "Faites fondre {le onion+hot} {time} dans {le palm}. Ajoutez {le stock+fish} et laissez frémir {time2}."
  cook: "Ajoutez {le okra+shrimp}, puis faites cuire {time} à découvert, jusqu'à ce que la sauce devienne filante et que tout soit juste cuit.[ Incorporez {le spinach} et {spinach=laissez-le} fondre.]"
  tips: "Plus vous hachez {le okra} finement, plus la sauce sera filante."
de:
  title: Nigerianische Okrasuppe
  base: "{Den onion+hot} {im palm} {time} dünsten. {Den stock+fish} zugeben und {time2} köcheln lassen."
  cook: "{Den okra+shrimp} einrühren und offen {time} köcheln, bis die Suppe Fäden zieht und alles gerade gar ist.[ {Den spinach} darin zusammenfallen lassen.]"
  tips: "Je feiner die Schoten gehackt sind, desto sämiger wird die Suppe."
it:
  title: Zuppa di okra nigeriana
  base: "Fate appassire {il onion+hot} {nel palm} per {time}. Unite {il stock+fish} e fate sobbollire {time2}."
  cook: "Aggiungete {il okra+shrimp} e cuocete per {time} senza coperchio, finché la zuppa diventa vischiosa e tutto è appena cotto.[ Unite infine {il spinach}.]"
  tips: "Più finemente tritate {il okra}, più la zuppa sarà densa e vischiosa."
