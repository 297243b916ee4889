home: [IT]
family: pasta
serves: 4
prep: 5
aka: [gricia, pasta alla gricia, rigatoni alla gricia]
items:
  pasta: rigatoni or spaghetti 360 g, core
  guanciale: or pancetta 200 g, core, strips
  pecorino: 100 g, core, grated-fine
  pepper: 1 tsp
steps: { boil-pasta: "15, of pasta", render: "10, during", toss: 3 }
en:
  title: "Pasta alla gricia"
  render: "Meanwhile, fry {the guanciale} in a dry pan over a medium-low heat for {time}, until crisp. Transfer to a plate, then toast {the pepper} in the fat left in the pan."
  toss: "Toss {the pasta} in the fat with a ladle of cooking water until glossy. Off the heat, stir in {the pecorino} until creamy, then return {the guanciale} to the pan."
  tips: "Let the pan cool slightly before you finish the sauce, or it will turn stringy."
es:
  title: "Pasta a la gricia"
  render: "Mientras, dora {el guanciale} {time} en una sartén sin grasa, a fuego medio-bajo. {guanciale=Retíralo} y tuesta {el pepper} en la grasa que haya soltado."
  toss: "Saltea {el pasta} en la misma sartén con un cucharón del agua de cocción. Fuera del fuego, incorpora {el pecorino}, remueve hasta formar una salsa cremosa y añade {el guanciale}."
  tips: "Deja templar un poco la sartén antes de ligar la salsa, o saldrán grumos."
pt:
  title: "Massa à gricia"
  render: "Enquanto isso, doure {o guanciale} em uma frigideira seca, em fogo baixo, por {time}. {guanciale=Retire-o} e toste {o pepper} na gordura que ficou."
  toss: "Salteie {o pasta} nessa gordura com uma concha da água do cozimento. Fora do fogo, misture {o pecorino} até obter um molho cremoso e junte {o guanciale}."
  tips: "Deixe a frigideira amornar um pouco antes de juntar o queijo, senão o molho forma grumos."
pt-PT:
  title: "Massa alla gricia"
fr:
  title: "Pâtes alla gricia"
  render: "Pendant ce temps, faites dorer {le guanciale} {time} dans une poêle sans matière grasse, à feu moyen-doux. {guanciale=Réservez-le}, puis faites revenir {le pepper} dans la graisse rendue."
  toss: "Faites sauter {le pasta} dans la poêle avec une louche d'eau de cuisson. Hors du feu, liez avec {le pecorino}, puis remettez {le guanciale}."
  tips: "Laissez tiédir un peu la poêle avant d'ajouter {le pecorino}, sinon la sauce fait des fils."
de:
  title: "Pasta alla gricia"
  render: "Inzwischen {den guanciale} ohne Fett bei mäßiger Hitze {time} knusprig auslassen. Herausnehmen und {den pepper} im Fett anrösten."
  toss: "{Den pasta} mit einer Kelle Kochwasser im Fett schwenken. Vom Herd nehmen, {den pecorino} einrühren, bis eine cremige Sauce entsteht, und {den guanciale} zugeben."
  tips: "Die Pfanne kurz abkühlen lassen, bevor der Käse dazukommt, sonst klumpt die Sauce."
it:
  title: "Pasta alla gricia"
  render: "Intanto rosolate {il guanciale} in padella, senza aggiungere grassi, per {time} a fuoco medio-basso. {guanciale=Tenetelo} da parte e tostate {il pepper} nel grasso rimasto."
  toss: "Saltate {il pasta} nella stessa padella con un mestolo di acqua di cottura. Fuori dal fuoco mantecate con {il pecorino} e unite {il guanciale}."
  tips: "Lasciate intiepidire la padella prima di mantecare, altrimenti si formeranno grumi."
