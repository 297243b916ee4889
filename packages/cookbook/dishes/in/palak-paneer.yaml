home: [IN, PK, GB]
family: curry
classic: true
serves: 4
prep: 7
aka: [palak paneer, saag paneer]
items:
  spinach: 500 g, core, washed
  main: paneer 300 g, core, cubed
  onion: 1, chopped-fine
  garlic: 4 clove, minor, chopped-fine
  ginger: 15 g, optional, grated
  hot: green-chilli or chilli 1, optional
  cumin: cumin-seed 1 tsp, minor
  masala: garam-masala 1 tsp, minor
  cream: 3 tbsp, optional
  ghee: or oil 2 tbsp
  salt: 1 tsp
steps: { blanch: 2 + 5, fry: 7 + 1, simmer: 5 }
en:
  title: Palak paneer
  blanch: "Drop {the spinach} into boiling water for {time} and cool in cold water. Blend[ with {the hot}] to a purée, adding a splash of water."
  fry: "Let {the cumin} sizzle in {the ghee}, add {the onion} and fry for {time}, until golden. Stir in {the garlic+ginger} and cook for {time2}."
  simmer: "Add the purée with {the main+masala+salt} and simmer gently for {time}.[ Swirl in {the cream}.]"
  tips: "Leave the pan uncovered so that the sauce stays bright green."
es:
  title: Palak paneer
  blanch: "Escalda {el spinach} {time} y {spinach=refréscalo} en agua fría. {spinach=Tritúralo}[ con {el hot}] hasta obtener un puré, añadiendo un chorrito de agua."
  fry: "Deja chisporrotear {el cumin} en {el ghee} y dora {el onion} {time}. Añade {el garlic+ginger} y remueve {time2}."
  simmer: "Agrega el puré junto con {el main+masala+salt} y cuece {time} a fuego suave.[ Termina con {el cream}.]"
  tips: "Cocina sin tapar y la salsa seguirá bien verde."
pt:
  title: Palak paneer
  blanch: "Escalde {o spinach} por {time} e passe por água fria. Triture[ com {o hot}] até obter um purê, juntando um pouco de água."
  fry: "Frite {o cumin} {no ghee} até chiar, acrescente {o onion} e doure por {time}. Junte {o garlic+ginger} e mexa por {time2}."
  simmer: "Acrescente o purê, junte {o main+masala+salt} e cozinhe em fogo baixo por {time}.[ Finalize com {o cream}.]"
  tips: "Cozinhe sem tampa para o molho continuar bem verde."
pt-PT:
  blanch: "Escalde {o spinach} durante {time} e {spinach=passe-o} por água fria. {spinach=Triture-o}[ com {o hot}] até obter um puré, juntando um pouco de água."
  fry: "Frite {o cumin} {no ghee} até {cumin=crepitar/crepitarem}, acrescente {o onion} e deixe alourar durante {time}. Junte {o garlic+ginger} e mexa durante {time2}."
fr:
  title: Palak paneer
  blanch: "Faites blanchir {le spinach} {time}, puis {spinach=rafraîchissez-le} à l'eau froide. {spinach=Mixez-le} en purée[ avec {le hot}], en ajoutant un peu d'eau."
  fry: "Faites grésiller {le cumin} dans {le ghee} et faites-y dorer {le onion} {time}. Ajoutez {le garlic+ginger} et remuez {time2}."
  simmer: "Ajoutez la purée, puis {le main+masala+salt}, et laissez frémir {time}.[ Terminez par {le cream}.]"
  tips: "Ne couvrez pas : la sauce restera bien verte."
de:
  title: Palak Paneer
  blanch: "{Den spinach} {time} blanchieren und kalt abschrecken. Mit[ {dem hot} und] einem Schuss Wasser pürieren."
  fry: "{Den cumin} {im ghee} anrösten und {den onion} darin {time} goldgelb braten. {Den garlic+ginger} {time2} mitbraten."
  simmer: "Das Püree mit {dem main+masala+salt} zugeben und {time} sanft köcheln lassen.[ {Den cream} unterziehen.]"
  tips: "Ohne Deckel köcheln lassen, dann bleibt die Sauce leuchtend grün."
it:
  title: Palak paneer
  blanch: "Sbollentate {il spinach} per {time} e {spinach=passatelo} in acqua fredda. {spinach=Frullatelo} con[ {il hot} e] un goccio d'acqua."
  fry: "Fate sfrigolare {il cumin} {nel ghee} e dorate {il onion} per {time}. Unite {il garlic+ginger} e mescolate {time2}."
  simmer: "Aggiungete la purea con {il main+masala+salt} e fate sobbollire {time}.[ Completate con {il cream}.]"
  tips: "Cuocete senza coperchio e la salsa resterà verde brillante."
variants:
  vegan:
    items: { main: "tofu 400 g, core, cubed" }
    en: { title: Palak tofu }
    es: { title: Palak tofu }
    pt: { title: Palak tofu }
    fr: { title: Palak tofu }
    de: { title: Palak Tofu }
    it: { title: Palak tofu }
