home: [GB, US, AU, IE, CA, NZ]
family: bread
classic: true
serves: 4
prep: 5
aka: [garlic bread]
items:
  bread: baguette or ciabatta 250 g, core
  garlic: 4 clove, core, crushed
  butter: 80 g, softened
  parsley: 2 tbsp, optional, chopped-fine
  salt: 1 pinch
steps: { heat-oven: 200C, mix: 2, fill: 3, bake: 10 + 5 }
en:
  title: Garlic bread
  aka: [garlic baguette]
  mix: "Mash {the butter} with {the garlic+parsley+salt}."
  fill: "Slash {the bread} every {2 cm}, without cutting right through, and spread the mixture into the cuts."
  bake: "Wrap in foil and bake for {time}. Open the foil and bake for {time2} more, until crisp and golden."
  tips:
    - "If the loaf is ready sliced, spread the slices and stack them back together before wrapping."
    - "Freeze it filled and wrapped, and bake it from frozen for a little longer."
es:
  title: Pan de ajo
  aka: [pan con ajo, pan al ajo]
  mix: "Mezcla {el butter} con {el garlic+parsley+salt} usando un tenedor."
  fill: "Haz cortes en {el bread} cada {2 cm}, sin llegar a la base, y úntalos con la mezcla."
  bake: "Envuelve el pan en papel de aluminio y hornéalo {time}. Abre el papel y hornéalo {time2} más, hasta que se dore."
  tips:
    - "Si el pan ya viene en rebanadas, úntalas y vuelve a juntarlas antes de envolverlo."
    - "Puedes congelar el pan ya untado y hornearlo sin descongelar; solo necesitará un poco más de tiempo."
pt:
  title: Pão de alho de forno
  aka: [pão de alho]
  mix: "Amasse {o butter} com {o garlic+parsley+salt}."
  fill: "Faça cortes {no bread} a cada {2 cm}, sem chegar à base, e recheie com a pasta."
  bake: "Embrulhe em papel-alumínio e asse por {time}. Abra o papel e asse por mais {time2}, até dourar."
  tips:
    - "Se o pão já vier fatiado, espalhe a mistura nas fatias e junte-as de novo antes de embrulhar."
    - "Você pode congelar o pão já recheado e levá-lo direto ao forno, deixando um pouco mais de tempo."
pt-PT:
  title: "Pão de alho no forno"
  fill: "Faça cortes {no bread} a cada {2 cm}, sem chegar à base, e recheie-os com a pasta."
  bake: "Embrulhe o pão em papel de alumínio e leve-o ao forno durante {time}. Abra o papel e deixe tostar durante mais {time2}, até dourar."
  tips:
    - "Se o pão já vier fatiado, barre as fatias e volte a juntá-las antes de embrulhar."
    - "Pode congelar o pão já recheado e levá-lo diretamente ao forno, contando com um pouco mais de tempo."
fr:
  title: Pain à l'ail
  aka: [baguette à l'ail]
  mix: "Écrasez {le butter} avec {le garlic+parsley+salt}."
  fill: "Entaillez {le bread} tous les {2 cm} sans détacher les tranches, puis garnissez les fentes de ce mélange."
  bake: "Enveloppez {le bread} de papier d'aluminium et {bread=enfournez-le} pour {time}. Ouvrez le papier et laissez dorer {time2}."
  tips:
    - "Si le pain est déjà tranché, tartinez les tranches et reformez-le avant de l'emballer."
    - "Vous pouvez congeler {le bread} une fois {bread=garni et emballé} : il suffira de prolonger un peu la cuisson."
de:
  title: Knoblauchbrot
  aka: [Knoblauchbaguette]
  mix: "{Den butter} mit {dem garlic+parsley+salt} verkneten."
  fill: "{Den bread} alle {2 cm} tief einschneiden und die Mischung in die Einschnitte streichen."
  bake: "Das Brot in Alufolie wickeln und {time} backen. Die Folie öffnen und das Brot weitere {time2} knusprig backen."
  tips:
    - "Ist das Brot schon geschnitten, die Scheiben bestreichen und vor dem Einwickeln wieder zusammensetzen."
    - "Das gefüllte Brot lässt sich gut einfrieren. Dann unaufgetaut in den Ofen geben und etwas länger backen."
it:
  title: Pane all'aglio
  mix: "Lavorate {il butter} con {il garlic+parsley+salt}."
  fill: "Incidete {il bread} ogni {2 cm} senza arrivare in fondo e spalmate il composto nei tagli."
  bake: "Avvolgete {il bread} nell'alluminio e {bread=infornatelo} per {time}. Aprite il cartoccio e fate dorare per altri {time2}."
  tips:
    - "Se il pane è già a fette, spalmatele e ricomponetelo prima di avvolgerlo."
    - "Potete congelare il pane già farcito e infornarlo senza scongelarlo, prolungando un po' la cottura."
