home: [GB, IE, AU, NZ]
family: cake
serves: 12
least: 12
difficulty: medium
prep: 15
aka: [Christmas cake, rich fruit cake]
items:
  fruit: raisin or sultana 750 g, core
  cherry: glace-cherry 150 g, optional, halved
  brandy: or orange-juice 150 ml
  butter: 225 g, softened
  sugar: brown-sugar 225 g, core
  egg: 4
  flour: 225 g, core
  spice: mixed-spice 2 tsp, minor
  treacle: molasses 1 tbsp, optional
steps: { steep: 12h, heat-oven: 140C, mix: 12, bake: 210-240, feed: 2h }
en:
  title: Christmas cake
  steep: "Steep {the fruit+cherry} in two thirds of {the brandy} for {time}."
  mix: "Beat {the butter+sugar+treacle} until light, then gradually beat in {the egg}. Fold in {the flour+spice}, along with the soaked fruit. Spread the batter evenly in a deep, double-lined {pan 20} tin."
  bake: "Bake for {time}, until a skewer comes out clean, covering the top if it darkens."
  feed: "Prick the cake all over, spoon the rest of {the brandy} over it and leave to cool in the tin."
  tips: "Cover with {marzipan} and icing a few days before serving."
es:
  title: Pastel de Navidad inglés
  steep: "Macera {el fruit+cherry} {time} en dos tercios {del brandy}."
  mix: "Bate {el butter+sugar+treacle} y añade {el egg} poco a poco. Incorpora {el flour+spice} junto con la fruta macerada. Pasa la masa a un molde alto de {pan 20}, forrado con dos capas de papel de horno, y alísala."
  bake: "Hornea {time}, hasta que, al pinchar el centro con un palillo, este salga limpio. Si el pastel se oscurece demasiado, cúbrelo con papel de aluminio."
  feed: "Pincha el pastel, báñalo con el resto {del brandy} y déjalo enfriar en el molde."
  tips: "Cubre el pastel con {marzipan} y glaseado unos días antes de servirlo."
pt:
  title: Bolo de Natal inglês
  steep: "Deixe {o fruit+cherry} de molho em dois terços {do brandy} por {time}."
  mix: "Bata {o butter+sugar+treacle} e junte {o egg} aos poucos. Incorpore {o flour+spice} e, por fim, as frutas. Passe a massa para uma forma alta de {pan 20}, forrada com duas camadas de papel-manteiga, e alise a superfície."
  bake: "Asse por {time}, até um palito sair limpo. Se o bolo escurecer demais, cubra-o com papel-alumínio."
  feed: "Faça furinhos no bolo, regue-o com o restante {do brandy} e deixe esfriar na forma."
  tips: "Cubra com {marzipan} e glacê alguns dias antes de servir."
pt-PT:
  bake: "Leve ao forno durante {time}, até um palito sair limpo. Se o bolo escurecer demasiado, cubra-o com papel de alumínio."
  feed: "Faça furinhos no bolo, regue-o com o restante {do brandy} e deixe-o arrefecer na forma."
  tips: "Cubra o bolo com {marzipan} e glacé alguns dias antes de o servir."
fr:
  title: Gâteau de Noël anglais
  steep: "Faites macérer {le fruit+cherry} {time} dans les deux tiers {du brandy}."
  mix: "Battez {le butter+sugar+treacle}, puis ajoutez {le egg} peu à peu. Incorporez {le flour+spice}, puis les fruits macérés. Versez la pâte dans un moule haut de {pan 20}, chemisé d'une double épaisseur de papier cuisson, et lissez la surface."
  bake: "Enfournez pour {time}, jusqu'à ce qu'une pique ressorte sèche. Couvrez le gâteau s'il colore trop vite."
  feed: "Piquez le gâteau, arrosez-le du reste {du brandy} et laissez-le refroidir dans son moule."
  tips: "Recouvrez le gâteau {de marzipan} et de glaçage quelques jours avant de le servir."
de:
  title: Englischer Weihnachtskuchen
  steep: "{Den fruit+cherry} {time} in zwei Dritteln {vom brandy} ziehen lassen."
  mix: "{Den butter+sugar+treacle} cremig schlagen, {den egg} nach und nach zugeben. {Den flour+spice} sowie die Früchte unterheben. Den Teig in eine hohe, doppelt mit Backpapier ausgelegte Form ({pan 20}) streichen."
  bake: "{time} backen, bis ein Stäbchen sauber bleibt, bei Bedarf abdecken."
  feed: "Den Kuchen einstechen, mit dem Rest {vom brandy} tränken und in der Form abkühlen lassen."
  tips: "Den Kuchen einige Tage vor dem Fest mit {marzipan} und Zuckerguss überziehen."
it:
  title: Torta di Natale inglese
  steep: "Fate macerare {il fruit+cherry} per {time} in due terzi {del brandy}."
  mix: "Montate {il butter+sugar+treacle} e unite {il egg} poco alla volta. Incorporate {il flour+spice}, poi la frutta macerata. Versate l'impasto in uno stampo alto da {pan 20}, foderato con un doppio strato di carta forno, e livellatelo."
  bake: "Infornate per {time}, finché uno stecchino esce pulito, coprendo la torta se scurisce."
  feed: "Bucherellate la torta, bagnatela con il resto {del brandy} e fatela raffreddare nello stampo."
  tips: "Ricoprite la torta con {marzipan} e glassa qualche giorno prima di servirla."
