home: [IN, PK, GB, US, DE]
family: drink
classic: true
serves: 2
prep: 5
aka: [mango lassi, lassi]
items:
  mango: 1, core, peeled-chunks
  yogurt: 250 g, core, cold
  milk: 120 ml, minor, cold
  sugar: or honey 1 tbsp, minor
  cardamom: 1 pinch, optional
steps: { blend: 1, pour: 1 }
en:
  title: Mango lassi
  blend: "Blend {the mango+yogurt+sugar+cardamom} for {time}, until completely smooth."
  pour: "Thin with {the milk}, blend again until frothy and pour into cold glasses."
  tips: "Out of season, frozen fruit has more flavour than hard fresh fruit."
es:
  title: Lassi de mango
  blend: "Tritura {el mango+yogurt+sugar+cardamom} {time}, hasta obtener una mezcla muy fina."
  pour: "Aligérala con {el milk}, bátela hasta que haga espuma y sírvela en vasos fríos."
  tips: "Fuera de temporada, la pulpa congelada tiene más sabor que la fruta poco madura."
pt:
  title: Lassi de manga
  blend: "Triture {o mango+yogurt+sugar+cardamom} no liquidificador por {time}, até ficar bem liso."
  pour: "Dilua com {o milk}, triture até espumar e sirva em copos frios."
  tips: "Fora da época {do mango.sg}, prefira a polpa congelada, que tem mais sabor do que a fruta ainda verde."
pt-PT:
  blend: "Triture {o mango+yogurt+sugar+cardamom} na liquidificadora durante {time}, até obter um creme bem liso."
fr:
  title: Lassi à la mangue
  blend: "Mixez {le mango+yogurt+sugar+cardamom} {time}, jusqu'à ce que le mélange soit bien lisse."
  pour: "Allongez avec {le milk}, mixez pour faire mousser et versez dans des verres froids."
  tips: "Hors saison, la pulpe surgelée a plus de goût qu'un fruit pas assez mûr."
de:
  title: Mango-Lassi
  blend: "{Den mango+yogurt+sugar+cardamom} {time} ganz fein pürieren."
  pour: "Mit {dem milk} schaumig aufmixen und in kalte Gläser füllen."
  tips: "Außerhalb der Saison ist tiefgekühltes Fruchtfleisch aromatischer als harte Früchte."
it:
  title: Lassi al mango
  blend: "Frullate {il mango+yogurt+sugar+cardamom} per {time}, finché il composto è ben liscio."
  pour: "Allungate con {il milk}, frullate finché si forma la schiuma e versate in bicchieri freddi."
  tips: "Fuori stagione conviene usare la polpa surgelata, più saporita dei frutti acerbi."
