home: [PE, BO]
family: potatoes
classic: true
serves: 4
prep: 5
aka: [papa a la huancaína, huancaína, salsa huancaína]
items:
  potato: 700 g, core, peeled-halved
  aji: aji-amarillo 4, core, seeded-chopped
  cheese: fresh-cheese or feta 200 g, core
  milk: evaporated-milk or milk 150 ml
  cracker: 25 g
  garlic: 1 clove, optional
  oil: 3 tbsp
  egg: 2, optional
  olive: black-olive 8, optional
  lettuce: 4 leaf, optional
  salt: to-taste
steps: { boil-until-tender: "20, of potato", hard-boil: "10, of egg, if egg, during", blend: "5, during", plate: 5 }
en:
  title: Papa a la huancaína
  blend: "Fry {the aji+garlic} in {the oil} over a medium heat for {time}. Transfer to a blender, add {the cheese+milk+cracker} and blend to a smooth sauce that coats a spoon. Season with {salt}."
  plate: "Cool {the potato} a little, slice thickly and arrange on plates[ over {the lettuce}]. Cover with the sauce.[ Quarter {the egg}.][ Garnish with {the egg+olive}.]"
  tips: "For a milder sauce, scrape all the white membrane out of {the aji} along with the seeds."
es:
  title: Papa a la huancaína
  blend: "Saltea {el aji+garlic} en {el oil} {time} a fuego medio. Licúa este sofrito con {el cheese+milk+cracker} hasta obtener una salsa lisa que cubra la cuchara, y ajusta de {salt}."
  plate: "Deja entibiar {el potato}, {potato=córtalo} en rodajas gruesas y repártelas en los platos[ sobre {el lettuce}]. Baña con la salsa.[ Corta {el egg} en cuartos.][ Decora con {el egg+olive}.]"
  tips: "Para que la salsa pique menos, quita bien las venas y las semillas {del aji}."
pt:
  title: Papa a la huancaína
  aka: [batata à huancaína]
  blend: "Refogue {o aji+garlic} {no oil} em fogo médio por {time}. Triture com {o cheese+milk+cracker} até obter um molho liso e espesso e acerte {o salt}."
  plate: "Espere que {o potato} {potato=amorne/amornem}, {potato=corte-o} em rodelas grossas e disponha nos pratos[, sobre {o lettuce}]. Cubra com o molho.[ Corte {o egg} em quartos.][ Decore com {o egg+olive}.]"
  tips: "Para o molho ficar menos picante, retire bem as nervuras e as sementes {do aji}."
pt-PT:
  plate: "Deixe amornar {o potato}, {potato=corte-o} em rodelas grossas e distribua-as pelos pratos[, sobre {o lettuce}]. Cubra com o molho.[ Corte {o egg} em quartos.][ Decore com {o egg+olive}.]"
fr:
  title: Papa a la huancaína
  blend: "Faites revenir {le aji+garlic} dans {le oil} {time} à feu moyen. Mixez le tout avec {le cheese+milk+cracker}, jusqu'à obtenir une sauce lisse et onctueuse. Goûtez et ajoutez {du salt} si nécessaire."
  plate: "Laissez tiédir {le potato}, {potato=coupez-le} en rondelles épaisses et disposez celles-ci dans les assiettes[, sur {le lettuce}]. Nappez-les de sauce.[ Coupez {le egg} en quartiers.][ Décorez avec {le egg+olive}.]"
  tips: "Pour une sauce plus douce, ôtez bien les membranes blanches {du aji}."
de:
  title: Papa a la huancaína
  blend: "{Den aji+garlic} {im oil} bei mittlerer Hitze {time} anbraten. Mit {dem cheese+milk+cracker} zu einer dicklichen Sauce pürieren und mit {salt} abschmecken."
  plate: "{Den potato} etwas abkühlen lassen, in dicke Scheiben schneiden und[ auf {dem lettuce}] anrichten. Mit der Sauce überziehen.[ {Den egg} vierteln und dazulegen.][ Mit {dem olive} garnieren.]"
  tips: "Ohne die weißen Trennwände der Schoten wird die Sauce milder."
it:
  title: Papa a la huancaína
  blend: "Rosolate {il aji+garlic} {nel oil} per {time} a fuoco medio. Frullate il soffritto con {il cheese+milk+cracker} fino a ottenere una salsa liscia che veli il cucchiaio, poi regolate di {salt}."
  plate: "Fate intiepidire {il potato}, {potato=tagliatelo} a fette spesse e disponetele nei piatti[ {sul lettuce}]. Coprite con la salsa.[ Tagliate {il egg} a spicchi.][ Decorate con {il egg+olive}.]"
  tips: "Per una salsa meno piccante, eliminate con cura i filamenti bianchi {del aji}."
