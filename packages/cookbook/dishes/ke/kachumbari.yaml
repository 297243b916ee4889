home: [KE, TZ, UG]
family: salad
serves: 4
prep: 8
aka: [kachumbari]
items:
  tomato: 4, core, diced
  onion: red-onion 120 g, core, sliced-thin
  hot: green-chilli 1, optional, chopped-fine
  cilantro: 15 g, chopped
  lime: lime-juice or lemon-juice 2 tbsp
  salt: 0.75 tsp
steps: { tame: 10, toss: 2 }
en:
  title: Kachumbari
  tame: "Rub {the onion} with half of {the salt}, leave for {time}, then rinse and squeeze dry."
  toss: "Just before serving, toss with {the tomato+hot+cilantro+lime} and season with the remaining salt."
  tips: "If {the tomato} {tomato=is/are} very juicy, scoop out the seeds so that the salad stays crisp."
  serve: "With pilau or ugali."
es:
  title: Kachumbari
  tame: "Frota {el onion} con la mitad {del salt}, {onion=déjalo} reposar {time}, {onion=enjuágalo} y {onion=exprímelo}."
  toss: "Justo antes de servir, {onion=mézclalo} con {el tomato+hot+cilantro+lime} y añade el resto de la sal."
  tips: "Si {el tomato} {tomato=tiene/tienen} mucho jugo, {tomato=quítale/quítales} las semillas para que la ensalada no quede aguada."
  serve: "Con pilau o ugali."
pt:
  title: Kachumbari
  tame: "Esfregue {o onion} com metade {do salt}, espere {time}, lave e esprema."
  toss: "Na hora de servir, misture {o onion} com {o tomato+hot+cilantro+lime}. Tempere com o restante do sal."
  tips: "Retire as sementes {do tomato} se houver muito líquido, para a salada não ficar aguada."
  serve: "Com pilau ou ugali."
pt-PT:
  tame: "Esfregue {o onion} com metade {do salt}, espere {time}, {onion=passe-o} por água e {onion=esprema-o}."
fr:
  title: Kachumbari
  tame: "Frottez {le onion} avec la moitié {du salt} et {onion=laissez-le} dégorger {time}, puis {onion=rincez-le} et {onion=pressez-le}."
  toss: "Juste avant de servir, {onion=mélangez-le} avec {le tomato+hot+cilantro+lime}, puis ajoutez le reste du sel."
  tips: "Épépinez {le tomato} s'il y a beaucoup de jus, pour que la salade reste croquante."
  serve: "Avec un pilau ou de l'ugali."
de:
  title: Kachumbari
  tame: "{Den onion} mit der Hälfte {vom salt} kneten, {time} ziehen lassen, abspülen und ausdrücken."
  toss: "{Den onion} kurz vor dem Servieren mit {dem tomato+hot+cilantro+lime} mischen und das übrige Salz zugeben."
  tips: "Sehr saftige {tomato.pl} entkernen, damit der Salat nicht verwässert."
  serve: "Zu Pilau oder Ugali."
it:
  title: Kachumbari
  tame: "Massaggiate {il onion} con metà {del salt} e {onion=lasciatelo} riposare per {time}, poi {onion=sciacquatelo} e {onion=strizzatelo}."
  toss: "Poco prima di servire, mescolate {il onion} con {il tomato+hot+cilantro+lime} e unite il sale rimasto."
  tips: "Se c'è molto succo, togliete i semi {dal tomato}, perché l'insalata non si annacqui."
  serve: "Con pilau o ugali."
