home: [US]
family: fritter
serves: 4
prep: 10
aka: [crab cakes, crab cake]
items:
  egg: 1
  mayonnaise: 4 tbsp
  mustard: dijon-mustard 2 tsp, minor
  sauce: worcestershire-sauce 1 tsp, optional
  paprika: 1 tsp, minor
  crab: crab-meat 450 g, core, drained
  crumbs: cracker or breadcrumbs 50 g, crushed
  oil: 3 tbsp
  lemon: 1, optional, wedges
steps: { mix: 6, chill: 30, fry: 4 + 4 }
en:
  title: "Maryland crab cakes"
  mix: "Whisk {the egg+mayonnaise+mustard+sauce+paprika}. Fold in {the crab+crumbs} and shape into patties {2.5 cm} thick."
  fry: "Fry the patties in {the oil} over a medium heat for {time}, then turn them and fry for another {time2}, until golden and hot all the way through.[ Serve with {the lemon}.]"
  tips: "Fold the mixture gently so that the lumps of meat stay whole."
es:
  title: "Crab cakes de Maryland"
  aka: [pastelitos de cangrejo]
  mix: "Bate {el egg+mayonnaise+mustard+sauce+paprika}. Incorpora {el crab+crumbs} y forma discos de {2.5 cm} de grosor."
  fry: "Dora los discos en {el oil} a fuego medio, {time} por un lado y {time2} por el otro, hasta que estén bien calientes por dentro.[ Sirve con {el lemon}.]"
  tips: "Mezcla con suavidad para no deshacer demasiado {el crab}."
pt:
  title: "Crab cakes de Maryland"
  aka: [bolinho de caranguejo]
  mix: "Bata {o egg+mayonnaise+mustard+sauce+paprika}. Incorpore delicadamente {o crab+crumbs} e modele bolinhos achatados, com {2.5 cm} de espessura."
  fry: "Doure os bolinhos {no oil} em fogo médio, por {time} de um lado e {time2} do outro, até ficarem bem quentes por dentro.[ Sirva com {o lemon}.]"
  tips: "Misture com cuidado, para não desfazer os pedaços {do crab}."
fr:
  title: "Crab cakes du Maryland"
  aka: [galettes de crabe]
  mix: "Fouettez {le egg+mayonnaise+mustard+sauce+paprika}. Incorporez {le crab+crumbs} et formez des palets épais de {2.5 cm}."
  fry: "Faites dorer les palets dans {le oil} à feu moyen, {time} d'un côté et {time2} de l'autre.[ Servez-les avec {le lemon}.]"
  tips: "Mélangez délicatement pour garder de beaux morceaux {de crab}."
de:
  title: "Maryland Crab Cakes"
  aka: [Krabbenküchlein]
  mix: "{Den egg+mayonnaise+mustard+sauce+paprika} verquirlen. {Den crab+crumbs} unterheben und {2.5 cm} dicke Taler formen."
  fry: "Die Taler {im oil} bei mittlerer Hitze {time} braten, wenden und in {time2} goldbraun fertig braten.[ Mit {dem lemon} servieren.]"
  tips: "Die Masse nur behutsam mischen, damit {der crab} schön stückig {crab=bleibt/bleiben}."
it:
  title: "Crab cakes del Maryland"
  aka: [polpette di granchio]
  mix: "Sbattete {il egg+mayonnaise+mustard+sauce+paprika}. Incorporate {il crab+crumbs} e formate medaglioni spessi {2.5 cm}."
  fry: "Cuocete i medaglioni {nel oil} a fuoco medio per {time}, poi girateli e proseguite per {time2}, finché sono dorati e caldi al cuore.[ Servite con {il lemon}.]"
  tips: "Mescolate con delicatezza, per non sminuzzare {il crab}."
