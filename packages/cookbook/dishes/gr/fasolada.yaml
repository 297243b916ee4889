home: [GR, CY]
family: soup
serves: 4
prep: 10
aka: [fasolada, fassolada, fasolatha]
items:
  beans: dried-white-bean 350 g, core
  carrot: 3, rounds
  celery: 2 stalk, sliced
  onion: 1, chopped
  paste: tomato-paste 3 tbsp
  oil: olive-oil 100 ml
  water: 1.6 l
  chilli: chilli-flakes 1 pinch, optional
  salt: 1.25 tsp
steps: { soak: "10h, of beans", boil: 10, simmer: 60, thicken: 20 }
en:
  title: "Fasolada"
  aka: [Greek bean soup, Greek white bean soup]
  boil: "Cover {the beans} with fresh water, boil hard for {time} and drain."
  simmer: "Return to the pan with {the water+carrot+celery+onion}. Simmer half covered for {time}, until soft."
  thicken: "Add {the paste+oil+salt+chilli}. Let the soup bubble uncovered over a medium heat for {time}, stirring now and then, until it turns creamy."
  tips: "This soup tastes even better the next day. Thin it with a little water as you reheat it."
  serve: "With {olive}, {feta} and {bread}."
es:
  title: "Fasolada"
  aka: [sopa griega de alubias, sopa griega de frijoles]
  boil: "Cubre {el beans} con agua limpia, {beans=hiérvelo} {time} a fuego fuerte y {beans=escúrrelo}."
  simmer: "{beans=Devuélvelo} a la olla con {el water+carrot+celery+onion}. Cuece {time} a fuego suave, con la olla medio tapada, hasta que todo esté tierno."
  thicken: "Añade {el paste+oil+salt+chilli}. Cuece {time} a fuego medio sin tapar, removiendo de vez en cuando, hasta que el caldo espese."
  tips: "Esta sopa está aún mejor al día siguiente. Aligérala con un poco de agua al recalentarla."
  serve: "Con {olive}, {feta} y {bread}."
pt:
  title: "Fasolada"
  aka: [sopa grega de feijão branco]
  boil: "Cubra {o beans} com água limpa, ferva em fogo alto por {time} e escorra."
  simmer: "Devolva {o beans} à panela, com {o water+carrot+celery+onion}. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até os grãos ficarem macios."
  thicken: "Junte {o paste+oil+salt+chilli}. Deixe ferver sem tampa por {time} em fogo médio, mexendo de vez em quando, até a sopa ficar cremosa."
  tips: "Esta sopa fica ainda melhor no dia seguinte. Junte um pouco de água ao reaquecê-la."
  serve: "Com {olive}, {feta} e {bread}."
pt-PT:
  simmer: "Volte a pôr {o beans} na panela, com {o water+carrot+celery+onion}. Deixe cozer em lume brando durante {time}, com a tampa entreaberta, até o feijão ficar tenro."
  tips: "Esta sopa fica ainda melhor no dia seguinte. Junte um pouco de água quando a aquecer."
fr:
  title: "Fasolada"
  aka: [soupe grecque aux haricots blancs]
  boil: "Couvrez {le beans} d'eau fraîche, {beans=faites-le} cuire {time} à gros bouillons, puis {beans=égouttez-le}."
  simmer: "{beans=Remettez-le} dans la casserole avec {le water+carrot+celery+onion}. Couvrez à demi et laissez mijoter {time}, jusqu'à ce que tout soit tendre."
  thicken: "Ajoutez {le paste+oil+salt+chilli}. Laissez bouillonner {time} à découvert, en remuant de temps en temps, jusqu'à ce que la soupe soit liée."
  tips: "Cette soupe est encore meilleure le lendemain. Allongez-la d'un peu d'eau en la réchauffant."
  serve: "Avec {du olive}, {du feta} et {du bread}."
de:
  title: "Fasolada"
  aka: [griechische Bohnensuppe]
  boil: "{Den beans} mit frischem Wasser bedecken, {time} sprudelnd kochen und abgießen."
  simmer: "Mit {dem water+carrot+celery+onion} zurück in den Topf geben und halb zugedeckt in {time} weich köcheln."
  thicken: "{Den paste+oil+salt+chilli} zugeben. Offen bei mittlerer Hitze {time} sämig kochen, ab und zu umrühren."
  tips: "Die Suppe schmeckt am nächsten Tag noch besser. Beim Aufwärmen mit etwas Wasser verdünnen."
  serve: "Mit {olive}, {feta} und {bread}."
it:
  title: "Fasolada"
  aka: [zuppa greca di fagioli]
  boil: "Coprite {il beans} di acqua pulita, fate bollire {time} a fuoco vivo e scolate."
  simmer: "Rimettete {il beans} in pentola con {il water+carrot+celery+onion}. Fate sobbollire per {time} con il coperchio socchiuso, finché tutto è tenero."
  thicken: "Unite {il paste+oil+salt+chilli}. Cuocete {time} a fuoco medio senza coperchio, mescolando ogni tanto, finché la zuppa è cremosa."
  tips: "Questa zuppa è ancora più buona il giorno dopo. Allungatela con un po' d'acqua quando la riscaldate."
  serve: "Con {olive}, {feta} e {bread}."
variants:
  quick:
    prep: 5
    items:
      beans: white-bean 750 g, core, drained
      water: 800 ml
      carrot: 3, sliced-thin
      salt: 0.5 tsp
    steps: { simmer: 12, thicken: 12 }
    en:
      title: "Quick fasolada"
      simmer: "Bring {the water+carrot+celery+onion} to the boil and cook covered for {time}. Add {the beans}, mashing a few."
    es:
      title: "Fasolada rápida"
      simmer: "Hierve {el water} con {el carrot+celery+onion} {time} con la olla tapada. Añade {el beans} y aplasta una parte."
    pt:
      title: "Fasolada rápida"
      simmer: "Ferva {o water} com {o carrot+celery+onion} por {time}, com a panela tampada. Junte {o beans} e amasse parte dos grãos."
    fr:
      title: "Fasolada express"
      simmer: "Faites bouillir {le water} avec {le carrot+celery+onion} {time} à couvert. Ajoutez {le beans} et écrasez-en une partie."
    de:
      title: "Schnelle Fasolada"
      simmer: "{Den carrot+celery+onion} {im water} zugedeckt {time} kochen. {Den beans} zugeben und einen Teil zerdrücken."
    it:
      title: "Fasolada veloce"
      simmer: "Fate bollire {il water} con {il carrot+celery+onion} per {time}, con il coperchio. Unite {il beans} e schiacciatene una parte."
