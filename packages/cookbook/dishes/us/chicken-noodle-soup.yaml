home: [US, CA, AU, GB]
family: soup
classic: true
serves: 4
prep: 10
aka: [chicken noodle soup]
items:
  chicken: chicken-thigh or chicken-breast 450 g, core
  butter: or oil 2 tbsp, minor
  onion: 1, chopped
  carrot: 2, sliced
  celery: 2 stalk, optional, sliced
  stock: chicken-stock 1600 ml
  thyme: 2 sprig, optional
  noodles: egg-tagliatelle or soup-pasta or egg-noodles or short-pasta 150 g, core
  parsley: 2 tbsp, optional, chopped
  salt: to-taste
  pepper: to-taste
steps: { soften: 5, poach: 20, noodles: 8, finish: 2 }
en:
  title: American chicken noodle soup
  soften: "Soften {the onion+carrot+celery} in {the butter} over a medium heat for {time}."
  poach: "Add {the stock+chicken+thyme} and simmer gently for {time}, until the meat is cooked through. Lift it out."
  noodles: "Add {the noodles} and simmer for about {time}. Meanwhile, shred the meat."
  finish: "Return the meat to the pot and season with {salt+pepper+parsley}."
  tips: "If making it ahead, cook {the noodles} separately to avoid a mushy soup."
es:
  title: Sopa americana de pollo y fideos
  soften: "Sofríe {el onion+carrot+celery} en {el butter} {time} a fuego medio."
  poach: "Añade {el stock+chicken+thyme} y cuece {time} a fuego suave, hasta que la carne esté bien cocida. Sácala de la olla."
  noodles: "Agrega {el noodles} y cuece unos {time}, mientras desmenuzas la carne."
  finish: "Devuelve la carne a la olla y sazona con {salt+pepper+parsley}."
  tips: "Si preparas la sopa con antelación, cuece {el noodles} aparte."
pt:
  title: Sopa americana de frango com massa
  aka: [sopa de frango com macarrão]
  soften: "Refogue {o onion+carrot+celery} {no butter} por {time}, em fogo médio."
  poach: "Junte {o stock+chicken+thyme} e deixe em fogo baixo por {time}, até a carne estar bem cozida. Retire-a."
  noodles: "Acrescente {o noodles} e cozinhe por cerca de {time}, enquanto desfia a carne."
  finish: "Devolva a carne à panela e tempere com {salt+pepper+parsley}."
  tips: "Se fizer a sopa com antecedência, cozinhe {o noodles} à parte."
pt-PT:
  noodles: "Acrescente {o noodles} e deixe cozer durante cerca de {time}, enquanto desfia a carne."
  finish: "Volte a pôr a carne na panela e tempere com {salt+pepper+parsley}."
  tips: "Se fizer a sopa com antecedência, coza {o noodles} à parte."
fr:
  title: Soupe au poulet et aux nouilles
  aka: [soupe au poulet et aux nouilles]
  soften: "Faites suer {le onion+carrot+celery} {time} dans {le butter}, à feu moyen."
  poach: "Ajoutez {le stock+chicken+thyme} et laissez frémir {time}, jusqu'à ce que la viande soit cuite à cœur. Retirez-la."
  noodles: "Ajoutez {le noodles} et {noodles=faites-le} cuire environ {time}. Pendant ce temps, effilochez la viande."
  finish: "Remettez la viande et assaisonnez avec {le salt+pepper+parsley}."
  tips: "Si vous préparez la soupe à l'avance, faites cuire {le noodles} à part."
de:
  title: Amerikanische Hühner-Nudelsuppe
  soften: "{Den onion+carrot+celery} {im butter} bei mittlerer Hitze {time} andünsten."
  poach: "{Den stock+chicken+thyme} zugeben und {time} sanft köcheln, bis das Fleisch durchgegart ist. Das Fleisch herausheben."
  noodles: "{Den noodles} etwa {time} in der Suppe garen und inzwischen das Fleisch zerzupfen."
  finish: "Das Fleisch wieder zugeben und die Suppe mit {salt+pepper+parsley} abschmecken."
  tips: "Wird die Suppe vorgekocht, {den noodles} getrennt garen."
it:
  title: Zuppa americana di pollo e noodles
  aka: [zuppa di pollo americana]
  soften: "Fate appassire {il onion+carrot+celery} {nel butter} per {time} a fuoco medio."
  poach: "Unite {il stock+chicken+thyme} e fate sobbollire per {time}, finché la carne è ben cotta, poi toglietela dalla pentola."
  noodles: "Buttate {il noodles} e cuocete per circa {time}; intanto sfilacciate la carne."
  finish: "Rimettete la carne in pentola e completate con {salt+pepper+parsley}."
  tips: "Se preparate la zuppa in anticipo, cuocete {il noodles} a parte."
