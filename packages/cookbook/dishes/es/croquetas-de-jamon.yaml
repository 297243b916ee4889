home: [ES]
family: fritter
classic: true
serves: 6
difficulty: medium
prep: 10
aka: [croquetas, croquetas de jamón, croquetas caseras]
items:
  ham: serrano-ham or cured-ham or cooked-chicken 150 g, core, chopped-fine
  milk: 750 ml, core, hot
  butter: 80 g
  flour: 90 g
  onion: 0.5, optional, chopped-fine
  nutmeg: 1 pinch, optional
  egg: 2, beaten
  breadcrumbs: 150 g
  oil: for-frying
  salt: to-taste
steps: { roux: 5 + 3, sauce: 15, chill: 4h, shape: 20, heat-frying-oil: "5, 180C, of oil, during", fry: 2 + 8 }
en:
  title: Spanish croquetas
  aka: [ham croquettes, Spanish croquettes]
  roux: "Melt {the butter} over a low heat[ and soften {the onion} for {time}]. Add {the ham+flour} and stir for {time2}."
  sauce: "Gradually beat in {the milk} and stir for {time}, until the mixture comes away from the pan. Season with {salt+nutmeg} and spread in a dish."
  shape: "Shape spoonfuls of the chilled mixture into short logs. Coat them in {the egg}, then in {the breadcrumbs}, leaving no gaps."
  fry: "Fry a few at a time for {time}, until golden, and drain on kitchen paper."
  tips: "Do not crowd the pan, or the oil will cool and the croquetas will burst."
es:
  title: Croquetas caseras
  aka: [croquetas de jamón serrano, croquetas de pollo]
  roux: "Derrite {el butter} a fuego suave[ y pocha {el onion} {time}]. Añade {el ham+flour} y rehoga {time2}."
  sauce: "Incorpora {el milk} poco a poco y remueve {time}, hasta que la masa se despegue de las paredes. Sazónala con {salt+nutmeg} y extiéndela en una fuente."
  shape: "Forma las croquetas con dos cucharas. Pásalas por {el egg} y luego por {el breadcrumbs}, sin dejar huecos."
  fry: "Fríelas en tandas pequeñas {time}, hasta que se doren, y escúrrelas sobre papel de cocina."
  tips: "Si echas muchas a la vez, el aceite se enfría y revientan."
pt:
  title: Croquetes espanhóis
  aka: [croquete de jamón]
  roux: "Derreta {o butter} em fogo baixo[ e refogue {o onion} por {time}]. Junte {o ham+flour} e mexa por {time2}."
  sauce: "Acrescente {o milk} aos poucos e mexa por {time}, até a massa se soltar da panela. Tempere com {salt+nutmeg} e espalhe em uma travessa."
  shape: "Molde os croquetes e passe-os {no egg} e depois {no breadcrumbs}, sem deixar falhas."
  fry: "Frite poucos croquetes de cada vez por {time}, até dourarem, e escorra em papel absorvente."
  tips: "Não frite muitos croquetes de uma vez, senão o óleo esfria e eles se abrem."
pt-PT:
  shape: "Molde os croquetes e passe-os {pelo egg} e depois {pelo breadcrumbs}, sem deixar falhas."
  tips: "Não frite muitos de uma vez, senão o óleo arrefece e os croquetes abrem-se."
fr:
  title: Croquetas espagnoles
  aka: [croquettes au jambon, croquettes espagnoles]
  roux: "Faites fondre {le butter} à feu doux[ et faites suer {le onion} {time}]. Ajoutez {le ham+flour} et remuez {time2}."
  sauce: "Versez {le milk} peu à peu et remuez {time}, jusqu'à ce que la pâte se détache des parois. Assaisonnez avec {du salt+nutmeg} et étalez dans un plat."
  shape: "Façonnez la pâte en petits boudins. Passez-les dans {le egg}, puis dans {le breadcrumbs}, en les enrobant entièrement."
  fry: "Faites dorer les croquettes {time}, par petites quantités, puis égouttez-les sur du papier absorbant."
  tips: "Trop nombreuses, les croquettes refroidissent l'huile et éclatent."
de:
  title: Spanische Croquetas
  aka: [Schinkenkroketten, spanische Kroketten]
  roux: "{Den butter} bei milder Hitze zerlassen[ und {den onion} {time} andünsten]. {Den ham+flour} zugeben und {time2} anschwitzen."
  sauce: "Nach und nach {den milk} zugießen und {time} rühren, bis sich die Masse vom Topf löst. Mit {salt+nutmeg} würzen und in eine Form streichen."
  shape: "Aus der Masse kurze Röllchen formen. Erst {im egg}, dann lückenlos {im breadcrumbs} wenden."
  fry: "In kleinen Portionen {time} goldbraun frittieren und auf Küchenpapier abtropfen lassen."
  tips: "Nicht zu viele auf einmal frittieren, sonst kühlt das Öl ab und die Croquetas platzen."
it:
  title: Croquetas spagnole
  aka: [crocchette al prosciutto]
  roux: "Sciogliete {il butter} a fuoco dolce[ e fate appassire {il onion} per {time}]. Unite {il ham+flour} e mescolate {time2}."
  sauce: "Versate {il milk} poco alla volta e mescolate per {time}, finché il composto si stacca dalle pareti. Conditelo con {salt+nutmeg} e stendetelo in una pirofila."
  shape: "Formate dei cilindretti. Passateli {nel egg} e poi {nel breadcrumbs}, coprendoli bene."
  fry: "Friggete le crocchette, poche alla volta, per {time}, finché sono dorate, e scolatele su carta da cucina."
  tips: "Non friggete troppe crocchette insieme: l'olio si raffredderebbe e rischierebbero di aprirsi."
