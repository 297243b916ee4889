home: [PT, BR]
family: fritter
classic: true
serves: 6
difficulty: medium
prep: 10
aka: [pastéis de bacalhau, bolinhos de bacalhau, bolinho de bacalhau]
items:
  cod: salt-cod 350 g, core, desalted
  potato: 450 g, core, unpeeled
  egg: 3
  onion: 0.5, chopped-fine
  parsley: 3 tbsp, minor, chopped-fine
  pepper: to-taste
  oil: for-frying
steps: { boil-until-tender: "25, of potato", poach: "8, during", mix: 15, heat-frying-oil: "5, 180C, of oil", fry: 4 + 8 }
en:
  title: Portuguese salt cod fritters
  aka: [salt cod cakes, cod croquettes]
  poach: "Simmer {the cod} for {time}. Skin and bone it, then rub hard inside a tea towel until it falls into fine threads."
  mix: "Peel and mash {the potato}. Mix with {the cod+onion+parsley+pepper}, then beat in {the egg} gradually, keeping the mixture firm. Shape into ovals between two spoons."
  fry: "Fry a few at a time for {time}, turning, until deep golden. Drain on kitchen paper."
  tips: "A wet mixture bursts in the pan, so let everything steam dry before mixing."
es:
  title: Buñuelos de bacalao portugueses
  aka: [bolitas de bacalao]
  poach: "Cuece {el cod} en agua {time}. Quítale la piel y las espinas y frótalo dentro de un paño hasta obtener hebras finas."
  mix: "Pela y aplasta {el potato}. Mezcla el puré con {el cod+onion+parsley+pepper} y añade {el egg} poco a poco, sin que la masa pierda firmeza. Con dos cucharas, forma buñuelos ovalados."
  fry: "Fríelos por tandas {time}, girándolos, hasta que estén bien dorados. Escurre sobre papel de cocina."
  tips: "Si la masa está húmeda, los buñuelos revientan al freírse: deja que {el potato+cod} suelten todo el vapor antes de mezclarlos."
pt:
  title: Bolinhos de bacalhau
  aka: [pastel de bacalhau]
  poach: "Cozinhe {o cod} em água por {time}. Retire a pele e as espinhas, embrulhe as lascas em um pano e esfregue até ficarem bem desfiadas."
  mix: "Descasque e amasse {o potato}. Misture com {o cod+onion+parsley+pepper}. Junte {o egg} aos poucos, sem deixar a massa amolecer demais. Molde os bolinhos com duas colheres."
  fry: "Frite poucos de cada vez por {time}, virando, até ficarem bem dourados. Escorra em papel-toalha."
  tips: "Deixe sair todo o vapor {do potato} antes de misturar: se a massa ficar úmida, os bolinhos se abrem na fritura."
pt-PT:
  title: Pastéis de bacalhau
  poach: "Coza {o cod} em água durante {time}. Retire a pele e as espinhas, embrulhe as lascas num pano e esfregue-as até ficarem bem desfiadas."
  mix: "Descasque {o potato} e {potato=reduza-o} a puré. Misture-o com {o cod+onion+parsley+pepper}. Junte {o egg} aos poucos, sem deixar a massa amolecer demasiado. Molde os pastéis com duas colheres."
  fry: "Frite os pastéis, poucos de cada vez, durante {time}, virando-os, até ficarem bem dourados. Escorra-os em papel de cozinha."
  tips: "Deixe sair todo o vapor {do potato} antes de fazer a massa: se ficar húmida, os pastéis abrem ao fritar."
fr:
  title: Beignets de morue portugais
  aka: [croquettes de morue]
  poach: "Pochez {le cod} {time}. Ôtez peau et arêtes, puis frottez la chair dans un torchon pour obtenir de fins filaments."
  mix: "Pelez et écrasez {le potato}. Mélangez la purée avec {le cod+onion+parsley+pepper}, puis ajoutez {le egg} peu à peu : la pâte doit rester ferme. Formez des quenelles à l'aide de deux cuillères."
  fry: "Faites frire les quenelles {time}, par petites quantités, jusqu'à ce qu'elles soient bien dorées. Égouttez-les."
  tips: "Une pâte humide éclate à la friture : laissez la vapeur s'échapper avant de mélanger."
de:
  title: Portugiesische Stockfischbällchen
  aka: [Stockfischkroketten]
  poach: "{Den cod} {time} sanft kochen. Von Haut und Gräten befreien und in einem Küchentuch zu feinen Fasern reiben."
  mix: "{Den potato} pellen und zerdrücken. Mit {dem cod+onion+parsley+pepper} mischen und {den egg} nach und nach einarbeiten, die Masse soll fest bleiben. Mit zwei Löffeln Nocken formen."
  fry: "Die Nocken portionsweise {time} goldbraun frittieren und auf Küchenpapier abtropfen lassen."
  tips: "Ist die Masse zu feucht, platzen die Nocken beim Frittieren. Deshalb {den potato+cod} gut ausdampfen lassen."
it:
  title: Crocchette di baccalà portoghesi
  aka: [polpette di baccalà portoghesi]
  poach: "Lessate {il cod} per {time}. Togliete pelle e lische e strofinate la polpa in un canovaccio fino a sfilacciarla finemente."
  mix: "Pelate e schiacciate {il potato}. Mescolate con {il cod+onion+parsley+pepper} e unite {il egg} poco alla volta, mantenendo il composto sodo. Formate quenelle con due cucchiai."
  fry: "Friggete le crocchette, poche alla volta, per {time}, finché sono ben dorate, e scolatele su carta da cucina."
  tips: "Se l'impasto è umido, le crocchette si aprono in frittura: fate asciugare bene gli ingredienti prima di mescolarli."
