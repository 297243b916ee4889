home: [FR, BE, CH, GB]
family: gratin
classic: true
serves: 6
prep: 20
aka: [gratin dauphinois, dauphinoise]
items:
  potato: 1200 g, core, peeled-sliced-thin
  cream: 400 ml, core
  milk: 400 ml
  garlic: 2 clove, minor, crushed
  nutmeg: 1 pinch, optional
  butter: 15 g, minor
  salt: 1.5 tsp
steps: { heat-oven: 160C, simmer: 10, bake: 60 + 10 }
en:
  title: Dauphinoise potatoes
  aka: [potatoes dauphinoise, potatoes au gratin]
  simmer: "Bring {the milk+cream+garlic+nutmeg+salt} to a simmer. Add {the potato} and cook gently for {time}, stirring so that nothing sticks to the pan."
  bake: "Grease a {pan 20x30} dish with {the butter}, pour in the contents of the pan and level the surface. Bake for {time}, until the top is golden and a knife meets no resistance. Leave to rest for {time2}."
  tips: "Do not rinse the slices: their starch thickens the sauce."
es:
  title: Gratin dauphinois
  aka: [gratén delfinés, patatas a la crema, papas a la crema]
  simmer: "Lleva a ebullición {el milk+cream} con {el garlic+nutmeg+salt}. Añade {el potato} y cuece {time} a fuego suave, removiendo para que no se {potato=pegue/peguen}."
  bake: "Unta una fuente de {pan 20x30} con {el butter}, vierte en ella {el potato} con su salsa y nivela la superficie. Hornea {time}, hasta que el gratinado esté dorado y un cuchillo entre sin resistencia. Déjalo reposar {time2}."
  tips: "No laves {el potato} después de {potato=cortarlo}: su almidón espesa la salsa."
pt:
  title: Gratin dauphinois
  aka: [batata dauphinoise, batata gratinada francesa]
  simmer: "Aqueça {o milk+cream+garlic+nutmeg+salt} até ferver. Junte {o potato} e cozinhe em fogo baixo por {time}, mexendo para não pegar no fundo."
  bake: "Unte uma travessa de {pan 20x30} com {o butter}, despeje {o potato} com o molho e nivele. Asse por {time}, até a superfície dourar e uma faca entrar sem resistência. Espere {time2} para servir."
  tips: "Não lave {o potato} depois de fatiar: é o amido que engrossa o molho."
pt-PT:
  bake: "Unte uma travessa de {pan 20x30} com {o butter}, deite {o potato} com o molho e alise. Leve ao forno durante {time}, até a superfície dourar e uma faca entrar sem resistência. Espere {time2} antes de servir."
  tips: "Não lave {o potato} depois de {potato|o|a|os|as} cortar: é o amido que engrossa o molho."
fr:
  title: Gratin dauphinois
  aka: [pommes de terre dauphinoises]
  simmer: "Faites frémir {le milk+cream+garlic+nutmeg+salt}. Ajoutez {le potato} et laissez cuire {time} à feu doux, en remuant pour que rien n'attache."
  bake: "Graissez un plat de {pan 20x30} avec {le butter}, versez-y le tout et égalisez. Enfournez {time} : le dessus doit être doré et un couteau doit s'enfoncer sans résistance. Laissez reposer {time2}."
  tips: "Ne rincez pas les rondelles : leur amidon lie le gratin."
de:
  title: Gratin dauphinois
  aka: [französisches Kartoffelgratin]
  simmer: "{Den milk+cream+garlic+nutmeg+salt} aufkochen. {Den potato} darin {time} sanft köcheln lassen und rühren, damit nichts ansetzt."
  bake: "Eine Form ({pan 20x30}) mit {dem butter} fetten, alles einfüllen und glatt streichen. {time} backen, bis das Gratin goldbraun und weich ist. {time2} ruhen lassen."
  tips: "Die {potato~scheiben} nicht abspülen, denn ihre Stärke bindet die Sauce."
it:
  title: Gratin dauphinois
  aka: [patate alla delfinese, patate dauphinoise]
  simmer: "Portate a leggero bollore {il milk+cream+garlic+nutmeg+salt}. Unite {il potato} e cuocete {time} a fuoco dolce, mescolando perché il composto non si attacchi."
  bake: "Ungete una pirofila da {pan 20x30} con {il butter}, versate tutto e livellate. Infornate per {time}, finché il gratin è dorato e il coltello entra senza fatica. Fate riposare {time2}."
  tips: "Non sciacquate {il potato} dopo il taglio: l'amido serve ad addensare la salsa."
