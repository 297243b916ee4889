home: [TR, DE]
family: pastry
serves: 4
prep: 5
aka: [sigara böreği, sigara borek, börek, borek]
items:
  filo: filo-pastry 200 g, core
  feta: 200 g, core, crumbled
  parsley: or dill 0.5 bunch, chopped-fine
  pepper: 1 pinch
  oil: for-frying
steps: { mix: 2, roll: 15, fry: 3 + 4 }
en:
  title: "Sigara böreği"
  aka: [Turkish cheese rolls, cheese börek]
  mix: "Mash {the feta} with {the parsley+pepper}."
  roll: "Cut {the filo} into long triangles, using two layers if the sheets are very thin. Put a little filling along the wide end of each, fold in the sides, roll up tightly and seal the tip with water."
  fry: "Heat {1 cm} of {the oil} in a frying pan over a medium heat and fry the rolls in batches for {time}, turning them, until golden. Drain on kitchen paper."
  tips: "Keep the unused sheets under a damp cloth. Turkish yufka is the easiest to roll."
es:
  title: "Sigara böreği"
  aka: [rollitos turcos de queso]
  mix: "Aplasta {el feta} con {el parsley+pepper}."
  roll: "Corta {el filo} en triángulos largos; si las hojas son muy finas, superpón dos. Pon un poco de relleno en la base de cada triángulo, dobla los lados hacia dentro, enróllalo y pega la punta con agua."
  fry: "Calienta {1 cm} de {oil} en una sartén a fuego medio y fríe los rollitos por tandas durante {time}, girándolos, hasta que se doren. Escúrrelos sobre papel de cocina."
  tips: "Cubre las hojas de masa con un paño húmedo para que no se sequen. La masa yufka turca es la más fácil de enrollar."
pt:
  title: "Sigara böreği"
  aka: [rolinhos turcos de queijo]
  mix: "Amasse {o feta} com {o parsley+pepper}."
  roll: "Corte {o filo} em triângulos compridos; se as folhas forem muito finas, use duas sobrepostas. Ponha um pouco de recheio na base de cada triângulo, dobre as laterais, enrole e cole a ponta com água."
  fry: "Aqueça {1 cm} de {oil} em fogo médio e frite os rolinhos aos poucos por {time}, virando-os, até dourarem. Escorra em papel absorvente."
  tips: "Enquanto trabalha, mantenha as folhas cobertas com um pano úmido. Se encontrar yufka, a massa turca, prefira-a, pois é mais fácil de enrolar."
pt-PT:
  mix: "Esmague {o feta} e {feta=misture-o} com {o parsley+pepper}."
  fry: "Aqueça {1 cm} de {oil} em lume médio e frite os rolinhos, poucos de cada vez, durante {time}, virando-os, até dourarem. Escorra-os em papel absorvente."
fr:
  title: "Böreks au fromage"
  aka: [cigares turcs au fromage]
  mix: "Écrasez {le feta} avec {le parsley+pepper}."
  roll: "Coupez {le filo} en longs triangles, en superposant deux feuilles si elles sont très fines. Déposez un peu de farce à la base de chaque triangle, repliez les côtés, roulez bien serré et collez la pointe avec un peu d'eau."
  fry: "Chauffez {1 cm} {de oil} à feu moyen et faites-y dorer les rouleaux {time}, en plusieurs fois, en les retournant. Égouttez-les sur du papier absorbant."
  tips: "Gardez les feuilles sous un linge humide. La yufka turque est la plus facile à rouler."
de:
  title: "Sigara Böreği"
  aka: [Zigarrenbörek, Börek mit Schafskäse]
  mix: "{Den feta} mit {dem parsley+pepper} zerdrücken."
  roll: "{Den filo} in lange Dreiecke schneiden, sehr dünne Blätter doppelt legen. Etwas Füllung auf die breite Seite geben, die Ränder einschlagen, aufrollen und die Spitze mit Wasser ankleben."
  fry: "{Den oil} {1 cm} hoch in eine Pfanne füllen und auf mittlerer Stufe erhitzen. Die Röllchen darin portionsweise {time} goldbraun braten. Auf Küchenpapier abtropfen lassen."
  tips: "Den Teig mit einem feuchten Tuch abdecken. Türkische Yufka lässt sich am besten rollen."
it:
  title: "Sigara böreği"
  aka: [sigari turchi al formaggio]
  mix: "Schiacciate {il feta} con {il parsley+pepper}."
  roll: "Tagliate {il filo} a lunghi triangoli, doppi se i fogli sono sottilissimi. Mettete poco ripieno alla base, ripiegate i lati, arrotolate e sigillate la punta con acqua."
  fry: "Scaldate {1 cm} di {oil} a fuoco medio e friggete pochi rotolini alla volta per {time}, finché sono dorati. Scolate su carta da cucina."
  tips: "Tenete i fogli sotto un telo umido. La yufka turca è la più facile da arrotolare."
