home: [US, DE, GB, CA]
family: salad
classic: true
serves: 4
prep: 5
aka: [egg salad]
items:
  egg: 8, core
  mayo: mayonnaise 80 g, core
  mustard: 2 tsp, minor
  celery: 60 g, optional, diced-small
  chives: 2 tbsp, optional, chopped
  salt: to-taste
  pepper: to-taste
steps: { hard-boil: "10, of egg", mix: 8 }
en:
  title: Classic egg salad
  aka: [egg salad sandwich, egg mayonnaise, egg mayo]
  mix: "Once the eggs are cold, mash the yolks with {the mayo+mustard}. Chop the whites, fold in with {the celery+chives+pepper} and season with {salt}. Keep chilled."
  serve: "Between slices of {sandwich-bread}, with {lettuce}."
es:
  title: Ensalada de huevo
  mix: "Separa las yemas, ya frías, y aplástalas con {el mayo+mustard}. Pica las claras, incorpóralas con {el celery+chives+pepper} y ajusta de {salt}. Guarda la ensalada en la nevera."
  serve: "Entre rebanadas de {sandwich-bread}, con {lettuce}."
pt:
  title: Salada de ovo
  aka: [patê de ovo]
  mix: "Amasse as gemas, já frias, com {o mayo+mustard}. Pique as claras e junte-as às gemas, com {o celery+chives+pepper}. Misture, acerte {o salt} e guarde na geladeira."
  serve: "Entre fatias de {sandwich-bread}, com {lettuce}."
pt-PT:
  mix: "Esmague as gemas, já frias, com {o mayo+mustard}. Pique as claras e junte-as às gemas, com {o celery+chives+pepper}. Misture, retifique {o salt} e guarde no frigorífico."
fr:
  title: Salade aux œufs à l'américaine
  aka: [salade d'œufs]
  mix: "Séparez les jaunes refroidis des blancs et écrasez-les avec {le mayo+mustard}. Hachez les blancs et incorporez-les avec {le celery+chives+pepper}. Goûtez, ajoutez {du salt} si nécessaire et réservez au frais."
  serve: "Entre des tranches {de sandwich-bread}, avec {du lettuce}."
de:
  title: Eiersalat
  mix: "Das abgekühlte Eigelb herauslösen und mit {dem mayo+mustard} zerdrücken. Das Eiweiß hacken und mit {dem celery+chives+pepper} unterheben. Den Salat mit {salt} abschmecken und kühl aufbewahren."
  serve: "Auf {sandwich-bread}, mit {lettuce}."
it:
  title: Insalata di uova
  mix: "Schiacciate i tuorli, ormai freddi, con {il mayo+mustard}. Tritate gli albumi, uniteli al composto con {il celery+chives+pepper} e regolate di {salt}. Conservate al fresco."
  serve: "Tra fette di {sandwich-bread}, con {lettuce}."
