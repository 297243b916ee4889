home: [ES]
family: drink
classic: true
serves: 4
prep: 3
aka: [tinto de verano]
items:
  wine: red-wine 500 ml, core, cold
  soda: lemon-soda 500 ml, core, cold
  lemon: 1, optional, sliced
  ice: 300 g
steps: { pour: 2 }
en:
  title: Tinto de verano
  pour: "Divide {the ice+lemon} between tall glasses. Pour in {the wine}, top up with {the soda} and stir just once, to keep the fizz."
es:
  title: Tinto de verano
  pour: "Reparte {el ice+lemon} en vasos altos. Vierte {el wine}, completa con {el soda} y remueve una sola vez, para no perder el gas."
pt:
  title: Tinto de verano
  pour: "Distribua {o ice+lemon} em copos altos. Despeje {o wine}, complete com {o soda} e mexa uma só vez, para não perder o gás."
pt-PT:
  pour: "Distribua {o ice+lemon} por copos altos. Deite {o wine}, acabe de encher com {o soda} e mexa uma só vez, para não perder o gás."
fr:
  title: Tinto de verano
  pour: "Répartissez {le ice+lemon} dans de grands verres. Versez {le wine}, complétez avec {le soda} et remuez une seule fois, pour garder les bulles."
de:
  title: Tinto de verano
  pour: "{Den ice+lemon} auf hohe Gläser verteilen. {Den wine} eingießen, mit {dem soda} auffüllen und nur einmal umrühren, damit die Kohlensäure erhalten bleibt."
it:
  title: Tinto de verano
  pour: "Distribuite {il ice+lemon} in bicchieri alti. Versate {il wine}, colmate con {il soda} e mescolate una volta sola, per non perdere le bollicine."
