home: [CA]
family: drink
serves: 2
prep: 2
aka: [Bloody Caesar, Caesar cocktail]
items:
  vodka: 90 ml, core
  juice: tomato-juice 260 ml, core
  clam: clam-juice 60 ml
  sauce: worcestershire-sauce 1 tsp, minor
  hot: hot-sauce 0.5 tsp, minor
  lime: 1, minor, wedges
  rim: seasoned-salt or salt 0.5 tsp, minor
  celery: 2 stalk, optional
  ice: 200 g
steps: { edge: 2, stir: 2 }
en:
  title: Bloody Caesar
  edge: "Rub the rims of tall glasses with {the lime} and dip them in {the rim}, then fill the glasses with {the ice}."
  stir: "Divide {the vodka+juice+clam+sauce+hot} among the glasses. Stir well[ and garnish with {the celery}]."
  tips: "Stir rather than shake: shaking makes it frothy and thin."
es:
  title: Cóctel Bloody Caesar
  edge: "Moja el borde de unos vasos altos con {el lime}, pásalo por {el rim} y llena los vasos con {el ice}."
  stir: "Reparte {el vodka+juice+clam+sauce+hot} entre los vasos. Remueve bien[ y decora con {el celery}]."
  tips: "Mezcla el cóctel con una cuchara: en la coctelera queda espumoso y aguado."
pt:
  title: Bloody Caesar
  edge: "Escolha copos altos, molhe as bordas com {o lime} e passe-as {no rim}. Encha os copos com {o ice}."
  stir: "Distribua {o vodka+juice+clam+sauce+hot} pelos copos. Mexa bem[ e decore com {o celery}]."
  tips: "Misture com uma colher: se for batida na coqueteleira, a bebida fica espumosa e aguada."
pt-PT:
  edge: "Escolha copos altos, molhe as bordas com {o lime} e passe-as {pelo rim}. Encha os copos com {o ice}."
  tips: "Misture com uma colher: se for batida no shaker, a bebida fica espumosa e aguada."
fr:
  title: Bloody César
  edge: "Humectez le bord de grands verres avec {le lime}, passez-le dans {le rim} et ajoutez {le ice}."
  stir: "Répartissez {le vodka+juice+clam+sauce+hot} dans les verres. Remuez bien[ et décorez avec {le celery}]."
  tips: "Mélangez le cocktail à la cuillère : au shaker, il devient mousseux et se dilue trop."
de:
  title: Bloody Caesar
  edge: "Die Ränder hoher Gläser mit {dem lime} anfeuchten und in {den rim} tauchen. {Den ice} in die Gläser geben."
  stir: "{Den vodka+juice+clam+sauce+hot} auf die Gläser verteilen. Gut umrühren[ und mit {dem celery} garnieren]."
  tips: "Rühren statt schütteln, sonst wird der Drink schaumig und wässrig."
it:
  title: Bloody Caesar
  edge: "Prendete dei bicchieri alti, inumiditene il bordo con {il lime} e passatelo {nel rim}, poi riempiteli con {il ice}."
  stir: "Distribuite {il vodka+juice+clam+sauce+hot} nei bicchieri. Mescolate bene[ e decorate con {il celery}]."
  tips: "Mescolate con il cucchiaio: nello shaker il cocktail diventa schiumoso e acquoso."
