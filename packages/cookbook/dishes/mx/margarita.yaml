home: [MX, US]
family: drink
classic: true
serves: 2
prep: 5
aka: [margarita, coctel margarita]
items:
  tequila: 100 ml, core
  liqueur: orange-liqueur 40 ml
  lime: lime-juice 50 ml, core
  ice: 250 g, minor
  salt: to-taste
steps: { rim: 1, shake: 1 }
en:
  title: "Margarita"
  rim: "Wet the rims of the glasses with a little of {the lime} and dip them in {salt}."
  shake: "Shake {the tequila+liqueur+lime} hard with half of {the ice}, until the shaker frosts. Strain into the glasses over the remaining ice."
  tips: "Chill the glasses in the freezer first."
es:
  title: "Margarita"
  rim: "Moja el borde de las copas con un poco {del lime} y escárchalo con {salt}."
  shake: "Agita con fuerza {el tequila+liqueur+lime} con la mitad {del ice}, hasta que la coctelera se empañe. Reparte el resto {del ice} en las copas y cuela el cóctel por encima."
  tips: "Enfría antes las copas en el congelador."
pt:
  title: "Margarita"
  rim: "Umedeça a borda das taças com um pouco {do lime} e passe {no salt}."
  shake: "Agite {o tequila+liqueur+lime} na coqueteleira com metade {do ice}, até a bebida ficar bem gelada. Coe para as taças, sobre o gelo restante."
  tips: "Antes de começar, ponha as taças no congelador."
pt-PT:
  rim: "Humedeça o rebordo dos copos com um pouco {do lime} e passe-o {no salt}."
  shake: "Agite {o tequila+liqueur+lime} no shaker com metade {do ice}, até a bebida ficar bem gelada. Coe para os copos, sobre o gelo restante."
  tips: "Antes de começar, ponha os copos no congelador."
fr:
  title: "Margarita"
  rim: "Humectez le bord des verres avec un peu {de lime} et trempez-le dans {le salt}."
  shake: "Secouez vivement au shaker {le tequila+liqueur+lime} avec la moitié {du ice}, jusqu'à ce que les parois givrent. Répartissez le reste {du ice} dans les verres et filtrez le cocktail par-dessus."
  tips: "Passez d'abord les verres au congélateur."
de:
  title: "Margarita"
  rim: "Die Glasränder mit etwas {lime} befeuchten und in {salt} tauchen."
  shake: "{Den tequila+liqueur+lime} mit der Hälfte {vom ice} kräftig schütteln, bis der Shaker beschlägt. Den Rest {vom ice} auf die Gläser verteilen und den Drink durch ein Sieb hineingießen."
  tips: "Die Gläser vorher ins Gefrierfach stellen."
it:
  title: "Margarita"
  rim: "Inumidite il bordo dei bicchieri con un po' di {lime} e passatelo {nel salt}."
  shake: "Agitate con forza {il tequila+liqueur+lime} con metà {del ice}, finché lo shaker si appanna. Filtrate nei bicchieri, sui cubetti rimasti."
  tips: "Raffreddate prima i bicchieri nel congelatore."
