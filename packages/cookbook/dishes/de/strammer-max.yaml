home: [DE, AT, NL]
family: toast
serves: 2
prep: 2
aka: [Strammer Max, uitsmijter]
items:
  bread: rye-bread or bread 2 slice, core
  ham: cured-ham or ham 80 g, core, sliced-thin
  egg: 4, core
  butter: 25 g, minor
  gherkin: 60 g, optional
  chives: 1 tbsp, optional, chopped
  pepper: to-taste
steps: { toast: 3, fry: 4 }
en:
  title: Strammer Max
  aka: [German ham and egg sandwich]
  toast: "Fry {the bread} in half of {the butter} over a medium heat for {time}, turning once. Put on plates and cover with {the ham}."
  fry: "Fry {the egg} in the rest of {the butter} for {time}, until the whites are set, and slide on top. Finish with {the pepper+chives}.[ Serve with {the gherkin}.]"
  tips: "Keep the yolks runny: they are the sauce."
es:
  title: Strammer Max
  aka: [tostada alemana de jamón y huevo]
  toast: "Dora {el bread} en la mitad {del butter} {time} a fuego medio, {bread=dándole/dándoles} la vuelta una vez. {bread=Pásalo} a los platos y {bread=cúbrelo} con {el ham}."
  fry: "Fríe {el egg} {time} en el resto {del butter}, hasta que cuaje la clara, y {egg=colócalo} encima. Termina con {el pepper+chives}.[ Sirve con {el gherkin}.]"
  tips: "Deja la yema líquida: hace de salsa."
pt:
  title: Strammer Max
  aka: [pão alemão com presunto e ovo]
  toast: "Doure {o bread} em metade {do butter} por {time}, em fogo médio, virando uma vez. Ponha nos pratos e cubra com {o ham}."
  fry: "Frite {o egg} no resto {do butter} por {time}, até a clara firmar, e ponha por cima. Finalize com {o pepper+chives}.[ Sirva com {o gherkin}.]"
  tips: "Deixe a gema mole: ela faz as vezes de molho."
pt-PT:
  toast: "Aloure {o bread} em metade {do butter} durante {time}, em lume médio, {bread=virando-o} uma vez. {bread=Ponha-o} nos pratos e {bread=cubra-o} com {o ham}."
  fry: "Estrele {o egg} no resto {do butter} durante {time}, até a clara prender, e {egg=ponha-o} por cima. Termine com {o pepper+chives}.[ Sirva com {o gherkin}.]"
  tips: "Deixe a gema mole, pois faz as vezes de molho."
fr:
  title: Strammer Max
  aka: [tartine allemande au jambon et à l'œuf]
  toast: "Faites dorer les tranches {de bread} {time} dans la moitié {du butter}, à feu moyen, en les retournant une fois. Posez-les sur les assiettes et couvrez-les {de ham}."
  fry: "Cuisez {le egg} au plat {time} dans le reste {du butter}, jusqu'à ce que le blanc soit pris, et garnissez-en les tartines. Terminez avec {le pepper+chives}.[ Servez avec {le gherkin}.]"
  tips: "Gardez le jaune coulant : il sert de sauce."
de:
  title: Strammer Max
  toast: "{Den bread} in der Hälfte {vom butter} bei mittlerer Hitze {time} rösten, dabei einmal wenden. Auf Teller legen und mit {dem ham} belegen."
  fry: "{Den egg} im Rest {vom butter} {time} braten, bis das Eiweiß fest ist, und auf die Brote setzen. Mit {pepper+chives} bestreuen.[ {Den gherkin} dazu reichen.]"
  tips: "Das Eigelb flüssig lassen, es ersetzt die Sauce."
it:
  title: Strammer Max
  aka: [crostone tedesco con prosciutto e uovo]
  toast: "Dorate {il bread} in metà {del butter} per {time} a fuoco medio, girando una volta. Mettete le fette nei piatti e copritele con {il ham}."
  fry: "Cuocete {il egg} al tegamino nel resto {del butter} per {time}, finché l'albume è rappreso, e {egg=adagiatelo} sopra. Completate con {il pepper+chives}.[ Servite con {il gherkin}.]"
  tips: "Lasciate il tuorlo morbido: fa da salsa."
