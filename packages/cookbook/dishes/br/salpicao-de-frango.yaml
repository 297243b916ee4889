home: [BR]
family: salad
serves: 6
prep: 15
aka: [salpicão, salpicão de frango]
items:
  chicken: cooked-chicken 400 g, core, pulled
  carrot: 2, grated-coarse
  apple: tart-apple 1, optional, diced-small
  corn: sweetcorn 150 g
  raisin: 60 g, optional
  mayo: mayonnaise 180 g, core
  lime: or lemon 0.5, minor, juiced
  sticks: potato-sticks 100 g
  salt: to-taste
  pepper: to-taste
steps: { dress: 2, mix: 3, top: 10 }
en:
  title: Salpicão
  aka: [Brazilian chicken salad]
  dress: "Mix {the mayo} with the juice of {the lime} and season with {salt+pepper}."
  mix: "Squeeze {the carrot} dry and fold into the dressing with {the chicken+corn+apple+raisin}."
  top: "Chill for at least {time}, and cover with {the sticks} just before serving."
  tips: "Make it the day before if you like, but add the topping only at the table."
es:
  title: Salpicão brasileño
  aka: [ensalada de pollo brasileña]
  dress: "Mezcla {el mayo} con el zumo {del lime} y sazona con {salt+pepper}."
  mix: "Escurre {el carrot} {carrot=apretándolo} con las manos y {carrot=mézclalo} con la salsa, {el chicken+corn+apple+raisin}."
  top: "Refrigera al menos {time} y cubre con {el sticks} justo antes de servir."
  tips: "Puedes prepararlo la víspera, pero añade {el sticks} en el momento de servir."
pt:
  title: Salpicão de frango
  aka: [salpicão de Natal, salpicão simples]
  dress: "Misture {o mayo} com o suco {do lime} e tempere com {salt+pepper}."
  mix: "Esprema {o carrot} para tirar a água e {carrot=misture-o} ao molho, com {o chicken+corn+apple+raisin}."
  top: "Leve à geladeira por pelo menos {time} e cubra com {o sticks} na hora de servir."
  tips: "O salpicão pode ser feito na véspera, mas só junte {o sticks} na hora de servir."
pt-PT:
  title: "Salada de frango à brasileira (salpicão)"
  mix: "Esprema {o carrot} para retirar a água e {carrot=envolva-o} no molho, com {o chicken+corn+apple+raisin}."
  tips: "A salada pode ser feita de véspera, mas junte {o sticks} só no momento de servir."
fr:
  title: Salpicão
  aka: [salade de poulet brésilienne]
  dress: "Mélangez {le mayo} et le jus {du lime}, puis assaisonnez {de salt+pepper}."
  mix: "Pressez {le carrot} entre vos mains et {carrot=mélangez-le} à la sauce avec {le chicken+corn+apple+raisin}."
  top: "Réfrigérez au moins {time} et couvrez {de sticks} juste avant de servir."
  tips: "Préparez la salade la veille si vous voulez, mais ajoutez la garniture croustillante à table."
de:
  title: Salpicão
  aka: [brasilianischer Geflügelsalat]
  dress: "{Den mayo} mit dem Saft {vom lime} verrühren und mit {salt+pepper} würzen."
  mix: "{Den carrot} ausdrücken und mit {dem chicken+corn+apple+raisin} unter die Sauce heben."
  top: "Mindestens {time} kalt stellen und erst zum Servieren mit {dem sticks} bedecken."
  tips: "Der Salat lässt sich am Vortag machen, nur der knusprige Belag kommt zuletzt darauf."
it:
  title: Salpicão
  aka: [insalata di pollo brasiliana]
  dress: "Mescolate {il mayo} con il succo {del lime} e insaporite con {salt+pepper}."
  mix: "Strizzate {il carrot} e {carrot=unitelo} alla salsa con {il chicken+corn+apple+raisin}."
  top: "Tenete in frigorifero per almeno {time} e coprite con {il sticks} al momento di servire."
  tips: "Potete preparare l'insalata il giorno prima, ma aggiungete {il sticks} solo al momento di servire."
