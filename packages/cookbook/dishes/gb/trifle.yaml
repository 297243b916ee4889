home: [GB, IE, AU, NZ]
family: dessert
classic: true
serves: 8
prep: 5
aka: [trifle, sherry trifle]
items:
  sponge: sponge-cake or ladyfinger 250 g, core
  jam: raspberry-jam 100 g, minor
  sherry: or orange-juice 90 ml
  raspberry: or strawberry 350 g
  custard: 600 g, core, cold
  cream: 350 ml, core, keep, cold
  almond: flaked-almond 25 g, optional, toasted
steps: { base: 6, layer: 3 + 4h, top: 6 }
en:
  title: English trifle
  base: "Spread {the sponge} with {the jam}, break it into pieces and put them in a glass bowl. Sprinkle with {the sherry}."
  layer: "Scatter with {the raspberry}, cover with {the custard} and chill for {time2}."
  top: "Whip {the cream} to soft peaks and spoon on top.[ Finish with {the almond}.]"
  tips: ["The {custard} must be thick enough to hold the top layer.", "You can assemble the trifle the day before and add the top layer just before serving."]
es:
  title: Trifle inglés
  base: "Unta {el sponge} con {el jam}, {sponge=córtalo} en trozos, ponlos en un bol de cristal y rocíalos con {el sherry}."
  layer: "Reparte {el raspberry}, cubre con {el custard} y refrigera {time2}."
  top: "Bate {el cream} hasta formar picos suaves y extiende una capa por encima.[ Termina con {el almond}.]"
  tips:
    - "La capa de {custard} debe ser espesa para sostener la cobertura."
    - "Prepáralo la víspera y añade la última capa justo antes de servir."
pt:
  title: Trifle inglês
  base: "Passe {o jam} {no sponge}, {sponge=parta-o} em pedaços, distribua no fundo de uma taça de vidro e regue com {o sherry}."
  layer: "Espalhe {o raspberry}, cubra com {o custard} e leve à geladeira por {time2}."
  top: "Bata {o cream} até formar picos suaves e espalhe por cima.[ Finalize com {o almond}.]"
  tips:
    - "A camada de {custard} precisa ser grossa para sustentar a cobertura."
    - "Monte na véspera e ponha a última camada só antes de servir."
pt-PT:
  base: "Barre {o sponge} com {o jam}, {sponge=parta-o} em pedaços, distribua-os pelo fundo de uma taça de vidro e regue com {o sherry}."
  top: "Bata {o cream} até obter picos suaves e {cream=espalhe-o} por cima.[ Termine com {o almond}.]"
  tips: ["A camada de {custard} tem de ser espessa para aguentar a cobertura.", "Monte na véspera e ponha a última camada só antes de servir."]
fr:
  title: Trifle anglais
  base: "Tartinez {le sponge} avec {le jam}, disposez le tout en morceaux dans une coupe en verre et arrosez avec {le sherry}."
  layer: "Répartissez {le raspberry}, couvrez avec {le custard} et réservez {time2} au frais."
  top: "Montez {le cream} en chantilly souple et déposez celle-ci sur le dessus.[ Parsemez {de almond}.]"
  tips:
    - "La couche {de custard} doit être bien épaisse pour soutenir le dessus."
    - "Montez le trifle la veille et ajoutez la dernière couche au moment de servir."
de:
  title: Englisches Trifle
  base: "{Den sponge} mit {dem jam} bestreichen, in Stücke schneiden, in eine Glasschüssel legen und mit {dem sherry} tränken."
  layer: "{Den raspberry} darauf verteilen, mit {dem custard} bedecken und {time2} kalt stellen."
  top: "{Den cream} halbsteif schlagen und daraufgeben.[ Mit {dem almond} bestreuen.]"
  tips: ["{Der custard} muss puddingdick sein, sonst sinkt die oberste Schicht ein.", "Das Trifle am besten am Vortag einschichten und {den cream} erst kurz vor dem Servieren daraufgeben."]
it:
  title: Trifle inglese
  base: "Spalmate {il jam} {sul sponge}, {sponge=spezzettatelo} in una coppa di vetro e bagnate con {il sherry}."
  layer: "Distribuite {il raspberry}, coprite con {il custard} e lasciate in frigorifero per {time2}."
  top: "Montate {il cream} senza {cream=renderlo} troppo {cream=sodo} e {cream=distribuitelo} sul dolce.[ Completate con {il almond}.]"
  tips:
    - "Lo strato di {custard} deve essere ben denso per reggere la copertura."
    - "Preparatelo il giorno prima e aggiungete l'ultimo strato prima di servire."
