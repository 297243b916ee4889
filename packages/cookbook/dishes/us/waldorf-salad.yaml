home: [US, GB, DE]
family: salad
serves: 4
prep: 10
aka: [Waldorf salad, Waldorf]
items:
  apple: 2, core, cored, diced
  celery: 3 stalk, core, sliced-thin
  walnut: 60 g, core
  grape: 150 g, optional, halved
  mayo: mayonnaise 80 g
  lemon: lemon-juice 1 tbsp, minor
  salt: to-taste
steps: { toast: 4 + 5, mix: 3 }
en:
  title: Waldorf salad
  toast: "Toast {the walnut} in a dry pan over a medium heat for {time}. Cool and break up."
  mix: "Toss {the apple} with {the lemon} to prevent browning. Fold in {the celery+grape+mayo}, season with {salt} and add {the walnut} just before serving."
es:
  title: Ensalada Waldorf
  toast: "Tuesta {el walnut} {time} en una sartén sin grasa, a fuego medio. {walnut=Déjalo} enfriar y {walnut=pícalo} en trozos grandes."
  mix: "Rocía {el apple} con {el lemon} para evitar que se {apple=oscurezca/oscurezcan}. {apple=Mézclalo} con {el celery+grape+mayo}, ajusta de {salt} y añade {el walnut} al servir."
pt:
  title: Salada Waldorf
  toast: "Toste {o walnut} em uma frigideira seca por {time}, em fogo médio. Deixe esfriar e parta em pedaços."
  mix: "Regue {o apple} com {o lemon}, para que não {apple=escureça/escureçam}. Misture {o celery+grape+mayo} e acerte {o salt}. Junte {o walnut} na hora de servir."
pt-PT:
  toast: "Toste {o walnut} numa frigideira sem gordura durante {time}, em lume médio. {walnut=Deixe-o} arrefecer e {walnut=parta-o} em pedaços."
fr:
  title: Salade Waldorf
  toast: "Faites griller {le walnut} {time} à sec, à feu moyen. {walnut=Laissez-le} refroidir et {walnut=concassez-le}."
  mix: "Arrosez {le apple} avec {le lemon}. Incorporez {le celery+grape+mayo}, ainsi qu'un peu {de salt} si nécessaire. Ajoutez {le walnut} au moment de servir."
de:
  title: Waldorfsalat
  toast: "{Den walnut} ohne Fett bei mittlerer Hitze {time} rösten. Abkühlen lassen und in grobe Stücke brechen."
  mix: "{Den apple} mit {dem lemon} mischen, damit {apple=er} nicht braun {apple=wird/werden}. {Den celery+grape+mayo} unterheben, den Salat mit {salt} abschmecken und {den walnut} erst zum Servieren zugeben."
it:
  title: Insalata Waldorf
  toast: "Tostate {il walnut} in padella per {time} a fuoco medio, poi {walnut=fatelo} raffreddare e {walnut=spezzettatelo}."
  mix: "Irrorate {il apple} con {il lemon}. Unite {il celery+grape+mayo}, regolate di {salt} e aggiungete {il walnut} al momento di servire."
