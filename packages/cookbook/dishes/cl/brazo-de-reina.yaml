home: [CL, CO, AR, UY, PE]
family: cake
classic: true
serves: 8
prep: 5
aka: [brazo de reina, pionono, pionono de dulce de leche, arrollado de dulce de leche]
items:
  egg: 5, core
  sugar: 110 g
  flour: or gluten-free-flour 110 g, core
  filling: dulce-de-leche 450 g, core
  icing: icing-sugar 1 tbsp, optional
steps: { heat-oven: 180C, whisk: 10, bake: 10 + 20, fill: 6 }
en:
  title: "Brazo de reina (dulce de leche roll)"
  whisk: "Whisk {the egg} with {the sugar} until tripled in volume. Sift {the flour} over the top and fold it in gently."
  bake: "Spread the batter in a shallow, lined {pan 30x40} tin and bake for {time}, until springy. Turn out onto a damp cloth, peel off the paper, roll up and cool for {time2}."
  fill: "Unroll, spread with {the filling} and roll up again. Trim the ends[ and dust with {the icing}]."
  tips: "Do not overbake the cake, or it will crack as you roll it."
es:
  title: "Brazo de reina"
  whisk: "Bate {el egg} con {el sugar} hasta que la mezcla triplique su volumen. Tamiza {el flour} e {flour=incorpóralo} con movimientos envolventes."
  bake: "Extiende la masa en una bandeja de {pan 30x40} con papel de horno y hornea {time}, hasta que el bizcocho esté esponjoso. Vuélcalo sobre un paño húmedo, quita el papel, enróllalo y déjalo enfriar {time2}."
  fill: "Desenrolla el bizcocho, úntalo con {el filling} y vuelve a enrollarlo. Recorta las puntas[ y espolvoréalo con {el icing}]."
  tips: "No hornees de más el bizcocho, o se quebrará al enrollarlo."
pt:
  title: "Rocambole de doce de leite"
  whisk: "Bata {o egg} com {o sugar} até a mistura triplicar de volume. Peneire {o flour} por cima e incorpore com delicadeza."
  bake: "Espalhe a massa em uma assadeira forrada de {pan 30x40} e asse por {time}, até firmar. Vire-a sobre um pano úmido, tire o papel, enrole-a com o pano e deixe esfriar por {time2}."
  fill: "Desenrole, espalhe {o filling} e enrole de novo. Apare as pontas[ e polvilhe com {o icing}]."
  tips: "Não asse demais, senão a massa racha ao enrolar."
pt-PT: { title: "Tarte de doce de leite", whisk: "Bata {o egg} com {o sugar} até a mistura triplicar de volume. Peneire {o flour} por cima e envolva delicadamente.", bake: "Espalhe a massa num tabuleiro forrado de {pan 30x40} e leve ao forno durante {time}, até ganhar firmeza. Vire-a sobre um pano húmido, tire o papel, enrole-a com o pano e deixe-a arrefecer durante {time2}.", fill: "Desenrole a torta, barre-a com {o filling} e volte a enrolá-la. Apare as pontas[ e polvilhe com {o icing}].", tips: "Não deixe a massa cozer demasiado, senão estala ao enrolar." }
fr:
  title: "Brazo de reina (roulé chilien)"
  whisk: "Fouettez {le egg} avec {le sugar} jusqu'à ce que le mélange triple de volume. Tamisez {le flour} et {flour=incorporez-le} délicatement."
  bake: "Étalez la pâte sur une plaque chemisée de {pan 30x40} et enfournez pour {time}. Retournez le biscuit sur un linge humide et ôtez le papier. Roulez le biscuit et laissez-le refroidir {time2}."
  fill: "Déroulez-le, tartinez-le {de filling} et roulez-le de nouveau. Égalisez les extrémités[ et saupoudrez {de icing}]."
  tips: "Ne faites pas trop cuire le biscuit : il se casserait au moment de le rouler."
de:
  title: "Brazo de reina (chilenische Biskuitrolle)"
  whisk: "{Den egg} mit {dem sugar} auf das dreifache Volumen aufschlagen. {Den flour} darübersieben und unterheben."
  bake: "Die Masse auf ein mit Backpapier belegtes Blech ({pan 30x40}) streichen und {time} hell backen. Auf ein feuchtes Tuch stürzen, das Papier abziehen, den Biskuit aufrollen und {time2} abkühlen lassen."
  fill: "Entrollen, mit {dem filling} bestreichen und wieder aufrollen. Die Enden abschneiden[ und die Rolle mit {icing} bestäuben]."
  tips: "Den Biskuit nicht zu lange backen, sonst bricht er beim Aufrollen."
it:
  title: "Brazo de reina (rotolo cileno)"
  whisk: "Montate {il egg} con {il sugar} fino a triplicare il volume. Setacciate {il flour} e {flour=incorporatelo} con delicatezza."
  bake: "Stendete l'impasto in una teglia foderata da {pan 30x40} e infornate per {time}. Capovolgete la base su un telo umido, togliete la carta, arrotolatela e fatela raffreddare per {time2}."
  fill: "Srotolate la base, spalmatevi {il filling} e arrotolatela di nuovo. Pareggiate le estremità del rotolo[ e spolveratelo con {il icing}]."
  tips: "Non cuocete troppo la base, altrimenti si spezza quando la arrotolate."
