home: [AT, HU, CZ, HR, RS]
family: pancake
classic: true
serves: 4
prep: 0
aka: [Palatschinken, Marillenpalatschinken, palacsinta, palačinke]
items:
  flour: 150 g, core
  milk: 300 ml, core
  egg: 2, core
  salt: 1 pinch
  butter: or oil 30 g, minor, for-frying
  jam: apricot-jam or jam 200 g
  icing: icing-sugar 1 tbsp, optional
steps: { mix: 10, fry: 1 + 30s, fill: 15 }
en:
  title: Austrian palatschinken
  aka: [Austrian jam pancakes]
  mix: "Whisk {the flour+milk+salt} until smooth, beat in {the egg} and rest for {time}."
  fry: "Heat a little of {the butter} in a frying pan over a medium-high heat and swirl in a very thin layer of batter. Cook for {time}, flip and cook for {time2}."
  fill: "Repeat with the remaining batter, then spread each pancake with {the jam} and roll up.[ Dust with {the icing}.]"
  tips: "Slice any leftover unfilled pancakes into ribbons and serve them in a clear soup."
es:
  title: Palatschinken
  aka: [crepes austriacas]
  mix: "Bate {el flour+milk+salt} hasta que no queden grumos, añade {el egg} y deja reposar {time}."
  fry: "Calienta un poco {del butter} en una sartén a fuego medio-alto y extiende una capa muy fina de masa. Cocínala {time}, dale la vuelta y déjala {time2} más."
  fill: "Repite la operación con el resto de la masa. Unta los palatschinken con {el jam} y enróllalos.[ Espolvoréalos con {el icing}.]"
  tips: "Si te sobran palatschinken sin rellenar, córtalos en tiras y sírvelos en una sopa."
pt:
  title: Palatschinken
  aka: [panquecas austríacas]
  mix: "Bata {o flour+milk+salt} até obter uma massa lisa, junte {o egg} e deixe descansar por {time}."
  fry: "Aqueça um pouco {do butter} em uma frigideira, em fogo médio-alto, e espalhe uma camada bem fina de massa. Cozinhe por {time}, vire e deixe {time2}."
  fill: "Repita com o resto da massa. Espalhe {o jam} sobre as panquecas e enrole-as.[ Polvilhe com {o icing}.]"
  tips: "Se sobrarem panquecas sem recheio, corte-as em tiras e use-as em uma sopa."
fr:
  title: Palatschinken
  aka: [crêpes autrichiennes]
  mix: "Fouettez {le flour+milk+salt}, ajoutez {le egg} et laissez reposer {time}."
  fry: "Faites chauffer un peu {de butter} dans une poêle à feu assez vif et étalez-y une très fine couche de pâte. Laissez-la cuire {time}, retournez-la et poursuivez la cuisson {time2}."
  fill: "Faites cuire le reste de la pâte de la même façon, puis tartinez les Palatschinken {de jam} et roulez-les.[ Saupoudrez-les {de icing}.]"
  tips: "S'il vous reste des Palatschinken nature, taillez-les en lanières pour garnir un potage."
de:
  title: Wiener Palatschinken
  aka: [Marmeladepalatschinken]
  mix: "{Den flour+milk+salt} glatt rühren, {den egg} unterschlagen und den Teig {time} ruhen lassen."
  fry: "Etwas {butter} in einer Pfanne gut erhitzen und eine Kelle Teig hauchdünn darin verlaufen lassen. {time} backen, wenden und noch {time2} backen."
  fill: "Den übrigen Teig ebenso backen, die Palatschinken mit {dem jam} bestreichen und einrollen.[ Mit {icing} bestäuben.]"
  tips: "Ungefüllte Reste in Streifen schneiden und als Frittaten in die Suppe geben."
it:
  title: Palatschinken
  aka: [palacinche]
  mix: "Sbattete {il flour+milk+salt}, unite {il egg} e fate riposare per {time}."
  fry: "Scaldate un po' di {butter} in padella a fuoco medio-alto e distribuitevi un velo di pastella. Cuocete la crespella per {time}, giratela e cuocetela ancora per {time2}."
  fill: "Cuocete le altre crespelle, spalmatele con {il jam} e arrotolatele.[ Spolverate con {il icing}.]"
  tips: "Se avanzano delle crespelle non farcite, tagliatele a striscioline e servitele in brodo."
