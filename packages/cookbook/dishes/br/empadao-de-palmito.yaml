home: [BR]
family: pie
serves: 8
least: 4
difficulty: medium
prep: 12
aka: [empadão de palmito, torta de palmito, empadão]
items:
  flour: 450 g, core
  butter: 225 g, core, cold-cubed
  egg: 2
  filling: palm-heart 500 g, core, chopped
  onion: 1, chopped-fine
  tomato: 2, chopped
  olive: green-olive 60 g, optional, sliced
  starch: cornstarch 2 tbsp, minor
  milk: 250 ml
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { dough: 8 + 30, fry: "12 + 25, during", heat-oven: 180C, line: 12, bake: 45 + 15 }
en:
  title: Empadão de palmito
  aka: [Brazilian heart of palm pie]
  dough: "Rub {the butter} into {the flour} with two thirds of {the salt}. Beat {the egg}, save a little for glazing and press the rest in to make a dough, without kneading. Chill for {time2}."
  fry: "Soften {the onion+tomato} in {the oil} and add {the filling+olive}. Stir {the starch} into {the milk}, pour in and simmer until thick. Add the rest of {the salt} and cool."
  line: "Press two thirds of the dough over the base and sides of a {pan 24} springform tin and spoon in the filling. Roll out the remaining dough between sheets of cling film and lay it on top, then seal the edge and brush with the reserved glaze."
  bake: "Bake for {time}, until deep golden. Wait {time2} before removing the tin."
  tips: "The dough should be crumbly: patch any cracks with your fingers."
es:
  title: Empadão de palmito
  aka: [pastel de palmitos brasileño]
  dough: "Mezcla con los dedos {el butter}, {el flour} y dos tercios {del salt} hasta obtener una textura arenosa. Bate {el egg}, guarda una cucharada para la superficie y añade el resto para unir la masa, sin amasarla. Refrigérala {time2}."
  fry: "Sofríe {el onion+tomato} en {el oil} y añade {el filling+olive}. Disuelve {el starch} en {el milk}, vierte la mezcla sobre el sofrito y deja espesar. Agrega el resto {del salt} y deja enfriar."
  line: "Forra un molde desmontable de {pan 24} con dos tercios de la masa y añade el relleno. Estira el resto de la masa entre dos hojas de plástico, colócala encima, sella los bordes y pinta la superficie con el {egg.sg} reservado."
  bake: "Hornea el empadão {time}, hasta que esté bien dorado. Espera {time2} antes de desmoldarlo."
  tips: "La masa debe ser quebradiza: repara las grietas con los dedos."
pt:
  title: Empadão de palmito
  dough: "Esfarele {o butter} com {o flour} e dois terços {do salt}. Bata {o egg}, guarde uma colherada para pincelar e ligue a massa com o restante, sem sovar. Leve à geladeira por {time2}."
  fry: "Refogue {o onion+tomato} {no oil} e junte {o filling+olive}. Dissolva {o starch} {no milk}, despeje na panela e mexa até engrossar. Tempere com o resto {do salt} e deixe esfriar."
  line: "Forre uma forma de fundo removível de {pan 24} com dois terços da massa e espalhe o recheio. Estenda a massa restante entre duas folhas de plástico, cubra o empadão e feche as bordas. Pincele com a colherada de {egg.sg} que reservou."
  bake: "Asse por {time}, até dourar bem. Espere {time2} para desenformar."
  tips: "É normal esta massa rachar: remende-a com os dedos."
pt-PT:
  title: "Empada grande de palmito"
  line: "Forre uma forma de fundo amovível de {pan 24} com dois terços da massa e espalhe o recheio. Estenda a massa restante entre duas folhas de película aderente, cubra a empada e feche as bordas. Pincele com a colherada de {egg.sg} que reservou."
  bake: "Leve ao forno durante {time}, até a empada ficar bem dourada. Espere {time2} antes de a desenformar."
fr:
  title: Empadão de palmito
  aka: [tourte aux cœurs de palmier]
  dough: "Sablez {le butter} avec {le flour} et les deux tiers {du salt}. Battez {le egg}, gardez-en une cuillerée pour la dorure et liez la pâte avec le reste, sans la pétrir. Réfrigérez-la {time2}."
  fry: "Faites fondre {le onion+tomato} dans {le oil}, puis ajoutez {le filling+olive}. Délayez {le starch} dans {le milk}, versez ce mélange sur la garniture et laissez épaissir. Ajoutez le reste {du salt} et laissez refroidir."
  line: "Foncez un moule à charnière de {pan 24} avec les deux tiers de la pâte et versez-y la garniture. Étalez le reste de la pâte entre deux feuilles de film alimentaire et couvrez-en la tourte. Soudez les bords et badigeonnez le dessus de dorure."
  bake: "Enfournez pour {time}, jusqu'à ce que la tourte soit bien dorée. Attendez {time2} avant de la démouler."
  tips: "La pâte est friable : réparez les fissures du bout des doigts."
de:
  title: Empadão de palmito
  aka: [brasilianische Palmherzenpastete]
  dough: "{Den butter} mit {dem flour} und zwei Dritteln {vom salt} verreiben. {Den egg} verquirlen und einen Löffel davon zum Bestreichen aufheben. Den Rest zur Mehlmischung geben und alles rasch zu einem Teig zusammendrücken. {time2} kalt stellen."
  fry: "Für die Füllung {den onion+tomato} {im oil} dünsten und {den filling+olive} zugeben. {Den starch} mit {dem milk} anrühren, zugießen und alles dick einkochen. Mit dem Rest {vom salt} würzen und abkühlen lassen."
  line: "Eine Springform ({pan 24}) mit zwei Dritteln des Teigs auskleiden und die Füllung hineingeben. Den übrigen Teig zwischen Folie ausrollen, als Deckel auflegen, am Rand andrücken und mit dem aufgehobenen {egg.sg} bestreichen."
  bake: "{time} goldbraun backen und erst nach {time2} aus der Form lösen."
  tips: "Der Teig ist brüchig, Risse einfach mit den Fingern flicken."
it:
  title: Empadão de palmito
  aka: [torta salata ai cuori di palma]
  dough: "Sabbiate {il butter} con {il flour} e due terzi {del salt}. Sbattete {il egg}, tenetene da parte un cucchiaio per spennellare e usate il resto per legare l'impasto, senza lavorarlo troppo. Fatelo riposare in frigorifero per {time2}."
  fry: "Fate appassire {il onion+tomato} {nel oil} e unite {il filling+olive}. Stemperate {il starch} {nel milk}, versate sul ripieno e fate addensare. Unite il resto {del salt} e fate raffreddare."
  line: "Foderate uno stampo a cerniera da {pan 24} con due terzi dell'impasto e versatevi il ripieno. Stendete l'impasto rimasto tra due fogli di pellicola e usatelo per coprire la torta. Sigillate i bordi e spennellate con l'uovo tenuto da parte."
  bake: "Infornate per {time}, finché l'empadão è ben dorato. Aspettate {time2} prima di sformare."
  tips: "L'impasto è friabile: chiudete le crepe con le dita."
variants:
  chicken:
    aka: [empadão de frango]
    items:
      filling: cooked-chicken 500 g, core, pulled
    en:
      title: Empadão de frango
    es:
      title: Empadão de frango
    pt:
      title: Empadão de frango
    pt-PT:
      title: "Empada grande de frango"
    fr:
      title: Empadão de frango
    de:
      title: Empadão de frango
    it:
      title: Empadão de frango
