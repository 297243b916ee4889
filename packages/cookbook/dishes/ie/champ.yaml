home: [IE, GB]
family: mash
serves: 4
prep: 6
aka: [Irish champ, poundies]
items:
  potato: 1 kg, core, peeled-chunks
  spring-onion: 8, core, sliced-thin
  milk: 250 ml
  butter: 70 g
  salt: to-taste
steps: { boil-until-tender: "20, of potato", infuse: "4, during", mash: 4 }
en:
  title: Champ
  infuse: "Meanwhile, simmer {the spring-onion} gently in {the milk} for {time} and leave to infuse."
  mash: "Mash {the potato} until smooth, beat in the hot mixture and season with {salt}. Serve with {the butter} melting in a hollow in the middle."
  tips: "Eat from the outside in, dipping each forkful in the pool of butter."
es:
  title: Champ irlandés
  infuse: "Mientras tanto, cuece {el spring-onion} en {el milk} {time} a fuego suave. Aparta del fuego y deja infusionar."
  mash: "Aplasta bien {el potato}, incorpora {el milk} caliente con {el spring-onion} y ajusta de {salt}. Al servir, haz un hueco en el centro del puré y pon dentro {el butter}."
  tips: "Se come desde el borde del plato hacia el centro, mojando cada bocado en {el butter}."
pt:
  title: Champ irlandês
  infuse: "Enquanto isso, cozinhe {o spring-onion} {no milk} em fogo baixo por {time} e deixe em infusão."
  mash: "Amasse bem {o potato}, incorpore {o milk} quente com {o spring-onion} e acerte {o salt}. Para servir, abra uma cavidade no centro do purê e ponha nela {o butter}."
  tips: "Coma das bordas para o centro, molhando cada garfada {no butter} {butter=derretido}."
pt-PT:
  infuse: "Entretanto, coza {o spring-onion} {no milk} em lume brando durante {time} e deixe em infusão."
  mash: "Esmague bem {o potato}, incorpore {o milk} quente com {o spring-onion} e retifique {o salt}. Para servir, abra uma cavidade no centro do puré e ponha nela {o butter}."
fr:
  title: Champ irlandais
  infuse: "Pendant ce temps, faites frémir {le spring-onion} {time} dans {le milk} et laissez infuser."
  mash: "Écrasez finement {le potato}, incorporez le mélange chaud et rectifiez l'assaisonnement en {salt}. Creusez un puits au centre, déposez-y {le butter} et servez."
  tips: "Cette purée se déguste du bord vers le centre, en trempant chaque bouchée dans {le butter} {butter=fondu}."
de:
  title: Champ
  aka: [irisches Kartoffelpüree]
  infuse: "Inzwischen {den spring-onion} {time} {im milk} sanft köcheln und ziehen lassen."
  mash: "{Den potato} fein stampfen, {den milk} samt {spring-onion} heiß unterrühren und mit {salt} abschmecken. Eine Mulde in die Mitte drücken und {den butter} darin schmelzen lassen."
  tips: "Champ isst man von außen nach innen und tunkt dabei jeden Bissen in {den butter}."
it:
  title: Champ irlandese
  infuse: "Intanto fate sobbollire {il spring-onion} {nel milk} per {time} e lasciate in infusione."
  mash: "Schiacciate bene {il potato}, incorporate {il milk} {milk=caldo} con {il spring-onion} e regolate di {salt}. Formate un incavo al centro del purè, mettetevi {il butter} e servite."
  tips: "Si mangia dal bordo verso il centro, intingendo ogni boccone {nel butter} {butter=fuso}."
