home: [MX]
family: drink
classic: true
serves: 2
prep: 2
aka: [michelada, micheladas]
items:
  beer: 660 ml, core, cold
  lime: lime-juice 60 ml, core
  hot: hot-sauce 1 tsp, minor
  dark: worcestershire-sauce or soy-sauce 2 tsp, minor
  tomato: tomato-juice 120 ml, optional
  ice: 150 g
  salt: 0.5 tsp
steps: { rim: 1, pour: 2 }
en:
  title: Michelada
  rim: "Wet the rims of tall glasses with a little of {the lime} and dip them in {the salt}."
  pour: "Stir the remaining juice in the glasses with {the hot+dark+tomato}. Add {the ice} and top up slowly with {the beer}."
es:
  title: Michelada
  rim: "Moja el borde de unos vasos altos con un poco {del lime} y escárchalo con {el salt}."
  pour: "Reparte el resto {del lime} en los vasos y {lime=mézclalo} con {el hot+dark+tomato}. Añade {el ice} y termina de llenarlos despacio con {el beer}."
pt:
  title: Michelada
  rim: "Escolha copos altos, molhe as bordas com um pouco {do lime} e passe-as {no salt}."
  pour: "Misture o resto do suco nos copos com {o hot+dark+tomato}. Junte {o ice} e complete devagar com {o beer}."
fr:
  title: Michelada
  rim: "Mouillez le bord de grands verres avec un peu {de lime} et trempez-le dans {le salt}."
  pour: "Répartissez le reste {du lime} dans les verres avec {le hot+dark+tomato}, puis mélangez. Ajoutez {le ice} et complétez doucement avec {le beer}."
de:
  title: Michelada
  rim: "Den Rand hoher Gläser mit etwas {lime} befeuchten und in {den salt} tauchen."
  pour: "Den Rest {vom lime} in den Gläsern mit {dem hot+dark+tomato} verrühren. {Den ice} zugeben und langsam mit {dem beer} auffüllen."
it:
  title: Michelada
  rim: "Bagnate il bordo di bicchieri alti con un po' di {lime} e passatelo {nel salt}."
  pour: "Versate nei bicchieri il succo rimasto e mescolatelo con {il hot+dark+tomato}. Unite {il ice} e colmate lentamente con {il beer}."
