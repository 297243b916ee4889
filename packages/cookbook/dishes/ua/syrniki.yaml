home: [UA, RU, BY]
family: pancake
serves: 2
prep: 2
aka: [syrniki, syrnyky, sirniki]
items:
  quark: or ricotta or cottage-cheese 400 g, core, drained
  egg: 1, core
  flour: or rice-flour 70 g
  sugar: 2 tbsp
  raisin: 30 g, optional
  salt: 1 pinch
  oil: 3 tbsp
steps: { mix: 4, shape: 6, fry: 4-5 + 4 }
en:
  title: Syrniki
  aka: [curd cheese pancakes]
  mix: "Squeeze {the quark} dry in a cloth and mash with {the egg+sugar+salt+raisin}, plus two thirds of {the flour}."
  shape: "Shape into patties {2 cm} thick and dust with the rest of {the flour}."
  fry: "Fry in {the oil} over a medium-low heat for {time}. Turn, cover and cook for {time2}, until golden and springy.[{?single}// If the pan will not hold everything in one layer, work in batches.]"
  serve: "With {sour-cream} and {jam}."
es:
  title: Syrniki
  aka: [tortitas de requesón]
  mix: "Escurre bien {el quark} {quark=apretándolo} en un paño. {quark=Mézclalo} con {el egg+sugar+salt+raisin} e incorpora dos tercios {del flour}."
  shape: "Forma discos de {2 cm} de grosor y pásalos por el resto {del flour}."
  fry: "Dóralos en {el oil} {time} a fuego medio-bajo. Dales la vuelta, tapa y cocínalos {time2} más, hasta que estén firmes.[{?single}// Si no cabe todo en la sartén en una sola capa, trabaja por tandas.]"
  serve: "Con {sour-cream} y {jam}."
pt:
  title: Syrniki
  aka: [panquecas de ricota]
  mix: "Esprema {o quark} em um pano e amasse com {o egg+sugar+salt+raisin}, juntando dois terços {do flour}."
  shape: "Molde discos de {2 cm} de altura e passe no resto {do flour}."
  fry: "Doure os syrniki {no oil} por {time} em fogo baixo. Vire-os, tampe e cozinhe por mais {time2}, até firmarem.[{?single}// Se não couber tudo na frigideira em uma só camada, faça em etapas.]"
  serve: "Com {sour-cream} e {jam}."
pt-PT:
  mix: "Esprema {o quark} num pano e {quark=amasse-o} com {o egg+sugar+salt+raisin}, juntando dois terços {do flour}."
  shape: "Molde discos de {2 cm} de altura e passe-os pelo resto {do flour}."
fr:
  title: Syrniki
  aka: [galettes au fromage blanc]
  mix: "Pressez {le quark} dans un torchon, puis {quark=travaillez-le} à la fourchette avec {le egg+sugar+salt+raisin}. Incorporez les deux tiers {du flour}."
  shape: "Formez des palets de {2 cm} d'épaisseur et passez-les dans le reste {du flour}."
  fry: "Faites-les dorer {time} dans {le oil}, à feu moyen-doux. Retournez-les, couvrez et poursuivez la cuisson {time2}.[{?single}// Si tout ne tient pas dans la poêle en une seule couche, procédez en plusieurs fois.]"
  serve: "Avec {du sour-cream} et {du jam}."
de:
  title: Syrniki
  aka: [Quarkpuffer, Quarktaler]
  mix: "{Den quark} in einem Tuch ausdrücken und mit {dem egg+sugar+salt+raisin} sowie zwei Dritteln {vom flour} vermengen."
  shape: "Aus der Masse {2 cm} dicke Taler formen und im Rest {vom flour} wenden."
  fry: "Die Taler {im oil} bei mäßiger Hitze {time} goldbraun braten. Wenden und zugedeckt {time2} fertig garen.[{?single}// Passt nicht alles nebeneinander in die Pfanne, portionsweise braten.]"
  serve: "Mit {sour-cream} und {jam}."
it:
  title: Syrniki
  aka: [frittelle di ricotta russe]
  mix: "Strizzate {il quark} in un telo e {quark=amalgamatelo} con {il egg+sugar+salt+raisin}, unendo due terzi {del flour}."
  shape: "Formate dischi alti {2 cm} e passateli nel resto {del flour}."
  fry: "Dorateli {nel oil} per {time} a fuoco medio-basso. Girateli, coprite e cuocete per altri {time2}.[{?single}// Se la padella non contiene tutto in un solo strato, procedete in più riprese.]"
  serve: "Con {sour-cream} e {jam}."
