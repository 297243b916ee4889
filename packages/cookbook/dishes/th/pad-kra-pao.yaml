home: [TH]
family: stir-fry
classic: true
serves: 2
prep: 6
aka: [pad kra pao, pad krapow, pad kaprao, phat kaphrao]
items:
  meat: ground-pork or ground-chicken 300 g, core
  basil: thai-basil or basil 2 handful, core, leaves
  garlic: 5 clove
  chilli: birds-eye-chilli or chilli 3
  oyster: oyster-sauce 1 tbsp, minor
  soy: soy-sauce 2 tsp, minor
  fish: fish-sauce 2 tsp, minor
  sugar: 1 tsp, minor
  egg: 2, optional
  oil: 3 tbsp
steps: { pound: 4, fry: 5, finish: 1 }
en:
  title: "Pad kra pao"
  aka: [Thai basil pork, Thai basil chicken]
  pound: "Pound {the garlic+chilli} to a rough paste. Heat {the oil} in a wok over a high heat.[ Fry {the egg} until crisp at the edges and lift out, then carefully pour off about half of the oil.]"
  fry: "Fry the paste for a few seconds, add {the meat} and stir-fry for {time}, breaking it up, until cooked through."
  finish: "Add {the oyster+soy+fish+sugar}, plus a splash of water. Turn off the heat and fold in {the basil}.[ Top with {the egg}.]"
  tips: "Use peppery holy basil if you can find it."
  serve: "Over {jasmine-rice}."
es:
  title: "Pad kra pao"
  aka: [salteado tailandés con albahaca]
  pound: "Machaca {el garlic+chilli} en un mortero. Calienta {el oil} en un wok a fuego fuerte.[ Fríe {el egg} hasta que los bordes estén crujientes y {egg=retíralo}. Quita con cuidado la mitad del aceite del wok.]"
  fry: "Sofríe unos segundos la mezcla del mortero, añade {el meat} y saltea {time}, deshaciendo los grumos, hasta que la carne esté bien cocida."
  finish: "Agrega {el oyster+soy+fish+sugar} junto con un chorrito de agua. Apaga el fuego e incorpora {el basil}.[ Sirve con {el egg} encima.]"
  tips: "Si la encuentras, usa {basil} de la variedad sagrada (kaphrao), que es más picante."
  serve: "Sobre {jasmine-rice}."
pt:
  title: "Pad kra pao"
  aka: [salteado tailandês com manjericão]
  pound: "Soque {o garlic+chilli} em um pilão até formar uma pasta. Aqueça {o oil} em uma wok em fogo alto.[ Frite {o egg} até as bordas dourarem e {egg=retire-o}. Escorra com cuidado cerca de metade da gordura.]"
  fry: "Frite a pasta por alguns segundos, junte {o meat} e salteie por {time}, desfazendo os grumos, até cozinhar por completo."
  finish: "Acrescente {o oyster+soy+fish+sugar} com um pouco de água. Desligue o fogo e misture {o basil}.[ Cubra com {o egg}.]"
  tips: "Se encontrar, use o manjericão-sagrado (kaphrao), que é mais picante."
  serve: "Sobre {jasmine-rice}."
pt-PT:
  pound: "Pise {o garlic+chilli} num almofariz até obter uma pasta. Aqueça {o oil} num wok, em lume forte.[ Estrele {o egg} até as bordas dourarem e {egg=retire-o}. Escorra com cuidado cerca de metade da gordura.]"
  tips: "Se o encontrar, use manjericão-sagrado (kaphrao), que é mais picante."
fr:
  title: "Pad kra pao"
  aka: [porc au basilic thaï, poulet au basilic thaï]
  pound: "Pilez grossièrement {le garlic+chilli}. Faites chauffer {le oil} dans un wok, à feu vif.[ Faites-y frire {le egg} jusqu'à ce que les bords soient croustillants, puis {egg=réservez-le}. Retirez prudemment la moitié de la matière grasse.]"
  fry: "Faites revenir le mélange pilé quelques secondes, ajoutez {le meat} et {meat=faites-le} sauter {time} en {meat|l'émiettant|l'émiettant|les émiettant|les émiettant}, jusqu'à ce {meat=qu'il soit cuit} à cœur."
  finish: "Ajoutez {le oyster+soy+fish+sugar}, ainsi qu'un filet d'eau. Hors du feu, incorporez {le basil}.[ Posez {le egg} dessus.]"
  tips: "Si vous en trouvez, prenez du basilic sacré, plus poivré."
  serve: "Sur {du jasmine-rice}."
de:
  title: "Pad Kra Pao"
  aka: [Thai-Basilikum-Pfanne]
  pound: "{Den garlic+chilli} im Mörser zu einer groben Paste zerstoßen. {Den oil} im Wok stark erhitzen.[ {Den egg} darin braten, bis der Rand knusprig ist, und herausnehmen. Etwa die Hälfte des Bratfetts vorsichtig abgießen.]"
  fry: "Die Paste kurz anbraten, {den meat} zugeben und {time} krümelig braten, bis alles durchgegart ist."
  finish: "{Den oyster+soy+fish+sugar} sowie einen Schuss Wasser zufügen. Den Herd ausschalten und {den basil} unterheben.[ {Den egg} daraufsetzen.]"
  tips: "Am besten passt das pfeffrige Heilige Basilikum (Kra Pao) aus dem Asialaden."
  serve: "Auf {jasmine-rice}."
it:
  title: "Pad kra pao"
  aka: [maiale al basilico thai, pollo al basilico thai]
  pound: "Pestate {il garlic+chilli} nel mortaio. Scaldate {il oil} nel wok a fuoco vivo.[ Friggete {il egg} finché i bordi sono croccanti e {egg=toglietelo} dal wok. Eliminate con cautela circa metà del grasso di frittura.]"
  fry: "Soffriggete per pochi secondi {il garlic+chilli} pestati, unite {il meat} e {meat=saltatelo} per {time}, {meat=sgranandolo}, fino a cottura completa."
  finish: "Aggiungete {il oyster+soy+fish+sugar} con un goccio d'acqua. Spegnete e unite {il basil}.[ Completate con {il egg}.]"
  tips: "Se lo trovate, usate il basilico sacro, più pepato."
  serve: "Con {jasmine-rice}."
