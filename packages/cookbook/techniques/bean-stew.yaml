family: beans
serves: 4
prep: 2
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil 3 tbsp, minor
  liquid: water or stock 500 ml, minor
  base: onion or shallot 1, minor, chopped
  salt: to-taste
  pepper: to-taste
slots:
  pulse:
    pick: 1
    role: core
    from:
      white-bean: 720 g, drained-rinsed, as tinned
      chickpea: 720 g, drained-rinsed, as tinned
      black-bean: 720 g, drained-rinsed, as tinned
      kidney-bean: 720 g, drained-rinsed, as tinned
      pinto-bean: 720 g, drained-rinsed, as tinned
      black-eyed-pea: 720 g, drained-rinsed, as tinned
      pigeon-pea: 720 g, drained-rinsed, as tinned
      dried-white-bean: 320 g, 75 min, as soaked
      dried-black-bean: 320 g, 75 min, as soaked
      dried-kidney-bean: 320 g, 75 min, as soaked
      dried-pinto-bean: 320 g, 75 min, as soaked
      dried-chickpea: 320 g, 75 min, as soaked
      dried-black-eyed-pea: 320 g, 45 min, as soaked
      adzuki-bean: 320 g, 45 min, as soaked
      dried-fava-bean: 320 g, 45 min, as soaked
  tomatoes:
    pick: 0-1
    role: minor
    usually: 1
    use: [simmer-tomato]
  protein:
    pick: 0-1
    use: [simmer-sausage]
    from:
      boneless-chicken: 350 g, diced
      pork-belly: 350 g, diced
      smoked-tofu: 200 g, diced
      veggie-sausage: 200 g, diced
  veg:
    pick: 0-1
    use: [simmer-veg]
  more:
    pick: 0-2
    use: [simmer-extra]
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [aromatics]
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [spices]
    from:
      bay-leaf: 1
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  soak: 8h, of soaked, if soaked
  boil: soaked + 10, if soaked
  brown: 5, if protein
  soften: 5
  start: 10
  simmer: firm, if firm
  greens: green, if green
  last: quick, if quick
  finish: 3
en:
  aka: ["stew", "stewed"]
  title: "{pulse.sg} stew[ with {protein+veg}]"
  boil: "Cover {the soaked} with plenty of fresh water and boil hard for {time2}. Lower the heat, simmer for about {time}, until soft, and drain."
  brown: "Heat {the oil} in a large, heavy pan. Brown {the protein} over a medium-high heat for {time}, stirring now and then."
  soften: "[{!protein}Heat {the oil} in a large, heavy pan. ]Add {the base} and soften for {time} over a medium heat."
  start: "[Add {the aromatic+spice} and stir for a minute. ]Add {the pulse+tomatoes+liquid} and simmer for {time}[, until {the protein} {protein=is/are} cooked through]."
  simmer: "Add {the firm}, cover and simmer for {time}, until tender."
  greens: "Add {the green} and simmer for {time}, until just tender."
  last: "Add {the quick} and cook for {time}."
  finish: "Crush a few spoonfuls of {the pulse} against the side of the pan and simmer for {time} to thicken. Season with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic+paprika} in the fat before the liquid goes in.", "It tastes even better the next day, and keeps for three days in the fridge."]
  serve: "With rice or {bread}."
es:
  aka: ["guiso", "potaje", "guisado"]
  title: "Guiso de {pulse}[ con {protein.sg} y {veg}// con {protein.sg}// con {veg}]"
  boil: "Cubre {el soaked} con abundante agua limpia y hierve a borbotones {time2}. Baja el fuego, cuece unos {time}, hasta que {soaked=esté tierno}, y escurre."
  brown: "Calienta {el oil} en una cazuela. Dora {el protein} {time} a fuego medio-alto, removiendo."
  soften: "[{!protein}Calienta {el oil} en una cazuela. ]Añade {el base} y sofríe {time} a fuego medio."
  start: "[Añade {el aromatic+spice} y remueve un minuto. ]Agrega {el pulse+tomatoes+liquid} y cuece {time} a fuego suave[, hasta que {el protein} {protein=esté} bien {protein=hecho}]."
  simmer: "Incorpora {el firm}, tapa y cuece {time} a fuego suave, hasta que {firm=esté tierno}."
  greens: "Agrega {el green} y cuece {time}, hasta que {green=esté tierno}."
  last: "Añade {el quick} y cocina {time}."
  finish: "Aplasta unas cucharadas de {pulse} y cuece {time} más para que espese. Sazona con {salt+pepper}.[ Termina con {el herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe un poco de {garlic+paprika} antes de añadir el líquido.", "Está aún mejor al día siguiente y aguanta tres días en la nevera."]
  serve: "Con arroz o {bread}."
pt:
  aka: ["ensopado", "guisado", "estufado"]
  title: "{pulse} {pulse=ensopado}[ com {protein+veg.sg}]"
  boil: "Cubra {o soaked} com bastante água limpa e ferva em fogo alto por {time2}. Abaixe o fogo, cozinhe por cerca de {time}, até {soaked=ficar macio}, e escorra."
  brown: "Aqueça {o oil} em uma panela grande. Doure {o protein} por {time} em fogo médio-alto, mexendo."
  soften: "[{!protein}Aqueça {o oil} em uma panela grande. ]Junte {o base} e refogue por {time} em fogo médio."
  start: "[Junte {o aromatic+spice} e mexa por um minuto. ]Acrescente {o pulse+tomatoes+liquid} e cozinhe por {time} em fogo baixo[, até {o protein} {protein=estar} bem {protein=cozido}]."
  simmer: "Acrescente {o firm}, tampe e cozinhe por {time} em fogo baixo, até {firm=ficar macio}."
  greens: "Junte {o green} e cozinhe por {time}, até {green=ficar macio}."
  last: "Acrescente {o quick} e cozinhe por {time}."
  finish: "Amasse algumas colheradas de {pulse} e deixe apurar por {time} para engrossar. Tempere com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic+paprika} antes de juntar o líquido.", "Fica ainda melhor no dia seguinte e dura três dias na geladeira."]
  serve: "Com arroz ou {bread}."
fr:
  aka: ["mijoté", "ragoût"]
  title: "Mijoté {de pulse}[ {au protein+veg}]"
  boil: "Couvrez largement {le soaked} d'eau fraîche et faites bouillir {time2} à gros bouillons. Baissez le feu, laissez frémir environ {time}, jusqu'à ce {soaked=qu'il soit tendre}, puis égouttez."
  brown: "Faites chauffer {le oil} dans une cocotte. Faites-y dorer {le protein} {time} à feu assez vif, en remuant."
  soften: "[{!protein}Faites chauffer {le oil} dans une cocotte. ]Ajoutez {le base} et faites fondre {time} à feu moyen."
  start: "[Ajoutez {le aromatic+spice} et remuez une minute. ]Versez {le pulse+tomatoes+liquid} et laissez mijoter {time}[, jusqu'à ce que {le protein} {protein=soit/soient} {protein=cuit} à cœur]."
  simmer: "Ajoutez {le firm}, couvrez et laissez mijoter {time}, jusqu'à ce {firm=qu'il soit tendre}."
  greens: "Ajoutez {le green} et laissez frémir {time}, jusqu'à ce {green=qu'il soit tendre}."
  last: "Ajoutez {le quick} et laissez cuire {time}."
  finish: "Écrasez quelques cuillerées {de pulse} contre la paroi et laissez épaissir {time}. Assaisonnez {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites revenir un peu {de garlic+paprika} avant de verser le liquide.", "C'est encore meilleur réchauffé, et cela se garde trois jours au réfrigérateur."]
  serve: "Avec du riz ou {du bread}."
de:
  aka: ["Eintopf"]
  title: "{pulse~eintopf}[ mit {protein.sg} und {veg}// mit {protein.sg}// mit {veg}]"
  boil: "{Den soaked} mit reichlich frischem Wasser {time2} sprudelnd kochen. Dann bei kleiner Hitze etwa {time} weich garen und abgießen."
  brown: "{Den oil} in einem großen Topf erhitzen. {Den protein} darin bei kräftiger Hitze {time} unter Wenden anbraten."
  soften: "[{!protein}{Den oil} in einem großen Topf erhitzen. ]{Den base} zugeben und bei mittlerer Hitze {time} dünsten."
  start: "[{Den aromatic+spice} zugeben und eine Minute rühren. ]{Den pulse+tomatoes+liquid} zugeben und {time} köcheln lassen[, bis {der protein} durchgegart {protein=ist/sind}]."
  simmer: "{Den firm} zugeben und zugedeckt {time} weich köcheln lassen."
  greens: "{Den green} zugeben und {time} mitköcheln lassen."
  last: "{Den quick} zugeben und {time} garen."
  finish: "Ein paar Löffel {pulse} am Topfrand zerdrücken und {time} sämig einkochen. Mit {salt+pepper} würzen.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic+paprika}: kurz mitdünsten, bevor die Flüssigkeit dazukommt.", "Aufgewärmt schmeckt es noch besser, im Kühlschrank hält es sich drei Tage."]
  serve: "Mit Reis oder {bread}."
it:
  aka: ["in umido", "stufato"]
  title: "{pulse} in umido[ con {protein.sg} e {veg}// con {protein.sg}// con {veg}]"
  boil: "Coprite {il soaked} con abbondante acqua pulita e fate bollire forte per {time2}. Abbassate la fiamma, cuocete per circa {time}, finché {soaked=è tenero}, e scolate."
  brown: "Scaldate {il oil} in una casseruola. Rosolate {il protein} per {time} a fuoco vivace, mescolando."
  soften: "[{!protein}Scaldate {il oil} in una casseruola. ]Unite {il base} e fate appassire per {time} a fuoco medio."
  start: "[Unite {il aromatic+spice} e mescolate per un minuto. ]Aggiungete {il pulse+tomatoes+liquid} e fate sobbollire per {time}[, finché {il protein} {protein=è} ben {protein=cotto}]."
  simmer: "Aggiungete {il firm}, coprite e fate sobbollire per {time}, finché {firm=è tenero}."
  greens: "Unite {il green} e cuocete per {time}, finché {green=è tenero}."
  last: "Aggiungete {il quick} e cuocete per {time}."
  finish: "Schiacciate qualche cucchiaiata di {pulse} contro il bordo e fate addensare per {time}. Regolate di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate soffriggere un po' di {garlic+paprika} prima di versare il liquido.", "Il giorno dopo è ancora meglio, e si conserva tre giorni in frigorifero."]
  serve: "Con riso o {bread}."
pt-PT:
  title: "Guisado de {pulse}[ com {protein.sg} e {veg}// com {protein.sg}// com {veg}]"
es-MX:
  serve: "Con arroz y tortillas calientes."
