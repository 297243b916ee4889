home: [CA]
family: drink
serves: 2
prep: 2
aka: [Bloody Caesar, Caesar cocktail]
items:
  vodka: 90 ml, core
  juice: tomato-juice 260 ml, core
  clam: canned-clam 100 g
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
  stir: "Drain {the clam} over a bowl and keep the meat for another dish. Divide the liquid among the glasses with {the vodka+juice+sauce+hot}. Stir well[ and garnish with {the celery}]."
  tips: "Stir rather than shake: shaking makes it frothy and thin."
es:
  title: Cóctel Bloody Caesar
  edge: "Moja el borde de unos vasos altos con {el lime}, pásalo por {el rim} y llena los vasos con {el ice}."
  stir: "Añade {el vodka+juice+sauce+hot}. Cuela el líquido {del clam} y agrégalo a los vasos, sin {el clam}. Remueve bien[ y decora con {el celery}]."
  tips: "Mezcla el cóctel con una cuchara: en la coctelera queda espumoso y aguado."
pt:
  title: Bloody Caesar
  edge: "Escolha copos altos, molhe as bordas com {o lime} e passe-as {no rim}. Encha os copos com {o ice}."
  stir: "Junte {o vodka+juice+sauce+hot}. Coe a conserva {do clam} e acrescente só o líquido. Mexa bem[ e decore com {o celery}]."
  tips: "Misture com uma colher: se for batida na coqueteleira, a bebida fica espumosa e aguada."
pt-PT:
  edge: "Escolha copos altos, molhe as bordas com {o lime} e passe-as {pelo rim}. Encha os copos com {o ice}."
  tips: "Misture com uma colher: se for batida no shaker, a bebida fica espumosa e aguada."
fr:
  title: Bloody César
  edge: "Humectez le bord de grands verres avec {le lime}, passez-le dans {le rim} et ajoutez {le ice}."
  stir: "Versez {le vodka+juice+sauce+hot}, ainsi que le jus filtré {du clam}. Remuez bien[ et décorez avec {le celery}]."
  tips: "Mélangez le cocktail à la cuillère : au shaker, il devient mousseux et se dilue trop."
de:
  title: Bloody Caesar
  edge: "Die Ränder hoher Gläser mit {dem lime} anfeuchten und in {den rim} tauchen. {Den ice} in die Gläser geben."
  stir: "{Den vodka+juice+sauce+hot} zugießen. {Den clam} abseihen und nur den Sud zugeben. Gut umrühren[ und mit {dem celery} garnieren]."
  tips: "Rühren statt schütteln, sonst wird der Drink schaumig und wässrig."
it:
  title: Bloody Caesar
  edge: "Prendete dei bicchieri alti, inumiditene il bordo con {il lime} e passatelo {nel rim}, poi riempiteli con {il ice}."
  stir: "Versate {il vodka+juice+sauce+hot}, poi aggiungete il liquido di conservazione {del clam}, filtrato, senza i molluschi. Mescolate bene[ e decorate con {il celery}]."
  tips: "Mescolate con il cucchiaio: nello shaker il cocktail diventa schiumoso e acquoso."
