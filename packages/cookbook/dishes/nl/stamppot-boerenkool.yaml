home: [NL, BE]
family: mash
classic: true
serves: 4
prep: 8
aka: [stamppot, boerenkoolstamppot, stamppot boerenkool]
items:
  potato: 1.2 kg, core, peeled-chunks
  kale: 500 g, core, chopped-fine
  sausage: smoked-sausage 350 g, optional
  milk: 150 ml, hot
  butter: 50 g
  vinegar: 1 tbsp, optional
  salt: 1.25 tsp
  pepper: to-taste
steps: { boil: 20, mash: 2 }
en:
  title: Dutch kale stamppot
  aka: [Dutch kale mash]
  boil: "Barely cover {the potato} with water in a large pot, add {the salt} and pile {the kale} on top[, then {the sausage}]. Cover and boil for {time}, until tender."
  mash: "Drain[, set {the sausage} aside] and mash the vegetables coarsely with {the milk+butter+vinegar+pepper}.[ Slice {the sausage} thickly and arrange on top.]"
  serve: "With {mustard} and {gherkin.pl}."
es:
  title: Stamppot holandés
  boil: "Cubre apenas {el potato} con agua en una olla grande, añade {el salt} y pon encima {el kale}[ y {el sausage}]. Tapa y hierve {time}, hasta que todo esté tierno."
  mash: "Escurre[, aparta {el sausage}] y aplasta las verduras con {el milk+butter+vinegar+pepper}, hasta obtener un puré rústico.[ Sirve con {el sausage} en rodajas.]"
  serve: "Con {mustard} y {gherkin.pl}."
pt:
  title: Stamppot holandês
  boil: "Ponha {o potato} em uma panela grande, com água apenas suficiente para cobrir, e junte {o salt}. Disponha por cima {o kale}[ e {o sausage}]. Tampe e cozinhe por {time}, até os legumes ficarem macios."
  mash: "Escorra[, retire {o sausage}] e amasse grosseiramente os legumes com {o milk+butter+vinegar+pepper}.[ Sirva com {o sausage} em rodelas.]"
  serve: "Com {mustard} e {gherkin.pl}."
fr:
  title: Stamppot hollandais
  boil: "Couvrez {le potato} d'eau à hauteur, ajoutez {le salt} et posez dessus {le kale}[, puis {le sausage}]. Laissez cuire {time} à couvert, jusqu'à ce que tout soit tendre."
  mash: "[Retirez {le sausage}. ]Égouttez les légumes et écrasez-les grossièrement avec {le milk+butter+vinegar+pepper}.[ Servez avec {le sausage} {sausage=coupé} en tranches.]"
  serve: "Avec {du mustard} et {du gherkin.pl}."
de:
  title: Holländischer Stamppot
  aka: [Grünkohlstampf]
  boil: "{Den potato} in einem großen Topf knapp mit Wasser bedecken, {den salt} zugeben und {den kale} darauf verteilen.[ {Den sausage} obenauf legen.] Zugedeckt {time} weich kochen."
  mash: "[{Den sausage} herausnehmen. ]Das Gemüse abgießen und mit {dem milk+butter+vinegar+pepper} grob stampfen.[ {Den sausage} in Scheiben schneiden und darauf anrichten.]"
  serve: "Mit {mustard} und {gherkin.pl}."
it:
  title: Stamppot olandese
  boil: "Mettete {il potato} in una pentola con acqua a filo, unite {il salt} e adagiatevi sopra {il kale}[, poi {il sausage}]. Coprite e lessate per {time}, finché le verdure sono tenere."
  mash: "Scolate[, tenete da parte {il sausage}] e schiacciate grossolanamente le verdure con {il milk+butter+vinegar+pepper}.[ Servite con {il sausage} a fette.]"
  serve: "Con {mustard} e {gherkin.pl}."
