home: [IT]
family: pastry
classic: true
serves: 8
difficulty: hard
prep: 10
aka: [cannoli, cannoli siciliani, cannolo]
items:
  flour: 200 g, core
  lard: or butter 25 g
  marsala: or white-wine 85 ml
  cocoa: 1 tsp, optional
  ricotta: 600 g, core, drained
  sugar: icing-sugar 160 g
  chips: chocolate-chip 50 g, optional
  peel: candied-peel 30 g, optional
  oil: for-frying
steps: { knead: 10 + 60, cream: "10, during", roll: 20, heat-frying-oil: "5, 175C, of oil", fry: 12 + 20, fill: 8 }
en:
  title: "Sicilian cannoli"
  knead: "Knead {the flour+lard+marsala+cocoa} with a little of {the sugar} for {time} to make a firm dough. Wrap and rest for {time2}."
  cream: "Sieve {the ricotta}, mix with the remaining {sugar}[ and {the chips}] and chill."
  roll: "Roll out the dough until {1 mm} thick and cut out {10 cm} rounds. Wrap each around a metal cannoli tube, then wet the overlapping edges and press them firmly together."
  fry: "Fry the shells a few at a time until blistered and brown. Let them cool for {time2}, then slide them off the tubes."
  fill: "Pipe in the filling from both ends[ and decorate with {the peel}]."
  tips: "Fill just before serving to keep the shells crisp."
es:
  title: "Cannoli sicilianos"
  knead: "Amasa durante {time} {el flour+lard+marsala+cocoa} con una cucharada {del sugar}, hasta obtener una masa firme. Envuélvela y déjala reposar {time2}."
  cream: "Tamiza {el ricotta} y {ricotta=mézclalo} con el resto {del sugar}[ y {el chips}]. Guarda este relleno en la nevera."
  roll: "Estira la masa hasta que tenga {1 mm} de grosor y corta discos de {10 cm}. Enróllalos alrededor de tubos metálicos, mojando y apretando bien la unión."
  fry: "Fríe los cannoli por tandas hasta que estén dorados y con burbujas. Déjalos enfriar {time2} y saca los tubos."
  fill: "Rellénalos por ambos extremos con una manga pastelera[ y decóralos con {el peel}]."
  tips: "Rellénalos justo antes de servir para que sigan crujientes."
pt:
  title: "Cannoli sicilianos"
  knead: "Sove {o flour+lard+marsala+cocoa} com uma colher {do sugar} por {time}, até obter uma massa firme. Embrulhe e deixe descansar por {time2}."
  cream: "Peneire {o ricotta}, misture com o restante {do sugar}[ e {o chips}] e leve à geladeira."
  roll: "Estenda a massa com {1 mm} de espessura e corte discos de {10 cm}. Enrole-os em tubos de metal, umedeça a emenda e aperte-a bem."
  fry: "Frite poucos canudos de cada vez, até dourarem e formarem bolhas. Deixe esfriar por {time2} e retire os tubos."
  fill: "Recheie pelas duas pontas[ e decore com {o peel}]."
  tips: "Recheie os cannoli só na hora de servir, para que continuem crocantes."
pt-PT:
  knead: "Amasse {o flour+lard+marsala+cocoa} com uma colher {do sugar} durante {time}, até obter uma massa firme. Embrulhe-a e deixe-a repousar durante {time2}."
  cream: "Passe {o ricotta} por um passador, {ricotta=misture-o} com o resto {do sugar}[ e {o chips}] e leve ao frigorífico."
  roll: "Estenda a massa com {1 mm} de espessura e corte discos de {10 cm}. Enrole-os em tubos de metal, humedeça a união e aperte-a bem."
  fry: "Frite poucos canudos de cada vez, até dourarem e formarem bolhas. Deixe-os arrefecer durante {time2} e retire os tubos."
  fill: "Recheie os cannoli pelas duas pontas[ e decore-os com {o peel}]."
  tips: "Recheie os cannoli só no momento de servir, para que continuem estaladiços."
fr:
  title: "Cannoli siciliens"
  knead: "Pétrissez {le flour+lard+marsala+cocoa} {time} avec une cuillerée {de sugar}, jusqu'à obtenir une pâte ferme. Filmez et laissez reposer {time2}."
  cream: "Passez {le ricotta} au tamis, {ricotta=mélangez-le} avec le reste {du sugar}[ et {le chips}], puis réservez au frais."
  roll: "Étalez la pâte sur {1 mm} d'épaisseur et découpez des disques de {10 cm}. Enroulez-les sur des tubes en métal, puis humectez les bords et pressez-les pour les souder."
  fry: "Faites frire les cannoli en plusieurs fois, jusqu'à ce qu'ils soient dorés et cloqués. Laissez-les refroidir {time2} et retirez les tubes."
  fill: "Garnissez-les à la poche à douille par les deux bouts[ et décorez-les avec {le peel}]."
  tips: "Garnissez les cannoli au dernier moment pour qu'ils restent croustillants."
de:
  title: "Sizilianische Cannoli"
  knead: "{Den flour+lard+marsala+cocoa} mit einem Löffel {sugar} {time} zu einem festen Teig kneten. Eingewickelt {time2} ruhen lassen."
  cream: "{Den ricotta} durch ein Sieb streichen, mit dem Rest {vom sugar}[ und {dem chips}] verrühren und kalt stellen."
  roll: "Den Teig {1 mm} dünn ausrollen und Kreise von {10 cm} Durchmesser ausstechen. Um Metallröhrchen wickeln, die Naht befeuchten und fest andrücken."
  fry: "Die Rollen portionsweise frittieren, bis sie goldbraun sind und Blasen werfen. {time2} abkühlen lassen und von den Röhrchen ziehen."
  fill: "Die Creme von beiden Seiten in die Rollen spritzen[ und die Enden mit {dem peel} verzieren]."
  tips: "Erst kurz vor dem Servieren füllen, so bleiben die Cannoli knusprig."
it:
  title: "Cannoli siciliani"
  knead: "Impastate {il flour+lard+marsala+cocoa} con un cucchiaio di {sugar} per {time}, fino a ottenere un panetto sodo. Avvolgetelo e fatelo riposare per {time2}."
  cream: "Passate {il ricotta} al setaccio e {ricotta=lavoratelo} con il resto {del sugar} finché la crema è liscia.[ Unite {il chips}.] Tenete in frigorifero fino al momento di farcire."
  roll: "Tirate la sfoglia a {1 mm} e ritagliate dischi di {10 cm}. Avvolgeteli sui cilindri di metallo, bagnando e premendo bene la giuntura."
  fry: "Friggete poche scorze alla volta, finché sono dorate e piene di bolle. Fate raffreddare per {time2} e sfilatele."
  fill: "Con una tasca da pasticciere riempite di crema i cannoli da entrambe le estremità[ e decorate con {il peel}]."
  tips: "Riempiteli solo al momento di servire, così restano croccanti."
