home: [AT, DE, CH, IT, HU, CZ]
family: pastry
classic: true
serves: 8
difficulty: medium
prep: 15
aka: [Apfelstrudel, strudel]
items:
  flour: 200 g, core
  water: 110 ml, lukewarm
  oil: 2 tbsp
  salt: 1 pinch
  apple: 1 kg, core, peeled-sliced-thin
  butter: 100 g, melted
  crumbs: breadcrumbs 80 g
  sugar: 90 g
  cinnamon: 1 tsp, minor
  raisin: 60 g, optional
steps: { knead: 8 + 30, filling: "5, during", heat-oven: 190C, stretch: 10, roll: 5, bake: 35-40 }
en:
  title: Apple strudel
  knead: "Knead {the flour+water+oil+salt} for {time}, until silky. Rest under a warm bowl for {time2}."
  filling: "Toast {the crumbs} in half of {the butter} until golden. Toss {the apple} with {the sugar+cinnamon+raisin}."
  stretch: "Roll out the dough on a floured cloth, then stretch it over the backs of your hands until you can see through it. Trim the thick edges."
  roll: "Brush the dough with some of {the butter} and heap {the crumbs}, then the filling, along one end. Fold in the sides, then lift the cloth to roll up the strudel."
  bake: "Lay seam down on a lined tray, brush with the rest of {the butter} and bake for {time}, until golden."
  serve: "Warm, dusted with {icing-sugar}."
es:
  title: Strudel de manzana
  knead: "Amasa {el flour+water+oil+salt} {time}, hasta obtener una masa sedosa. Cúbrela con un bol tibio y déjala reposar {time2}."
  filling: "Dora {el crumbs} en la mitad {del butter}. Mezcla {el apple} con {el sugar+cinnamon+raisin}."
  stretch: "Extiende la masa sobre un paño enharinado y estírala con el dorso de las manos hasta que se transparente. Recorta los bordes gruesos."
  roll: "Pinta la masa con parte {del butter}. Reparte {el crumbs} en un extremo y pon encima el relleno. Dobla los lados hacia dentro y enrolla el strudel con ayuda del paño."
  bake: "Pasa el strudel a una bandeja con papel de horno, con la unión hacia abajo. Píntalo con el resto {del butter} y hornéalo {time}, hasta que se dore."
  serve: "Tibio, con {icing-sugar}."
pt:
  title: Strudel de maçã
  knead: "Sove {o flour+water+oil+salt} por {time}, até a massa ficar sedosa. Deixe descansar por {time2} sob uma tigela morna."
  filling: "Doure {o crumbs} em metade {do butter}. Misture {o apple} com {o sugar+cinnamon+raisin}."
  stretch: "Estenda a massa sobre um pano enfarinhado e estique com as costas das mãos até ficar transparente. Apare as bordas grossas."
  roll: "Pincele a massa com parte {do butter}. Espalhe {o crumbs} ao longo de uma das bordas e ponha o recheio por cima. Dobre as laterais e enrole com a ajuda do pano."
  bake: "Passe para uma assadeira forrada, com a emenda para baixo, pincele com o resto {do butter} e asse por {time}, até dourar."
  serve: "Morno, polvilhado com {icing-sugar}."
pt-PT:
  stretch: "Estenda a massa sobre um pano enfarinhado e estique-a com as costas das mãos até ficar transparente. Apare as bordas grossas."
  bake: "Passe o strudel para um tabuleiro forrado, com a união virada para baixo, pincele-o com o resto {do butter} e leve-o ao forno durante {time}, até dourar."
fr:
  title: Strudel aux pommes
  knead: "Pétrissez {le flour+water+oil+salt} {time}, jusqu'à obtenir une pâte soyeuse. Laissez reposer {time2} sous un saladier tiède."
  filling: "Faites dorer {le crumbs} dans la moitié {du butter}. Mélangez {le apple} avec {le sugar+cinnamon+raisin}."
  stretch: "Abaissez la pâte sur un torchon fariné, puis étirez-la sur le dos de vos mains jusqu'à ce qu'elle soit presque transparente. Coupez les bords épais."
  roll: "Badigeonnez la pâte d'un peu {de butter}, puis répartissez {le crumbs} et la garniture à une extrémité. Rabattez les côtés et roulez le strudel en soulevant le torchon."
  bake: "Posez le strudel sur une plaque chemisée, soudure en dessous, badigeonnez-le du reste {de butter} et faites-le dorer {time} au four."
  serve: "Tiède, saupoudré {de icing-sugar}."
de:
  title: Wiener Apfelstrudel
  knead: "{Den flour+water+oil+salt} {time} zu einem glatten, geschmeidigen Teig kneten. Unter einer angewärmten Schüssel {time2} ruhen lassen."
  filling: "{Den crumbs} in der Hälfte {vom butter} goldgelb rösten. Für die Füllung {den apple} mit {dem sugar+cinnamon+raisin} mischen."
  stretch: "Den Teig auf einem bemehlten Tuch ausrollen und über die Handrücken ausziehen, bis er durchscheint. Dicke Ränder abschneiden."
  roll: "Den Teig mit etwas {butter} bestreichen. An einem Ende erst {den crumbs} und darauf die Füllung verteilen. Die Seiten einschlagen und den Strudel mithilfe des Tuchs aufrollen."
  bake: "Den Strudel mit der Naht nach unten auf ein Blech mit Backpapier legen, mit dem Rest {vom butter} bestreichen und {time} goldbraun backen."
  serve: "Lauwarm, mit {icing-sugar} bestäubt."
it:
  title: Strudel di mele
  knead: "Impastate {il flour+water+oil+salt} per {time}, finché l'impasto è setoso. Fate riposare {time2} sotto una ciotola tiepida."
  filling: "Dorate {il crumbs} in metà {del butter}. Mescolate {il apple} con {il sugar+cinnamon+raisin}."
  stretch: "Stendete l'impasto su un telo infarinato e tiratelo con il dorso delle mani finché è trasparente. Eliminate i bordi spessi."
  roll: "Spennellate con un po' di {butter} e disponete a un'estremità {il crumbs}, poi il ripieno. Ripiegate i lati e arrotolate sollevando il telo."
  bake: "Adagiate lo strudel su una teglia foderata, con la chiusura verso il basso, spennellatelo con il resto {del butter} e fatelo dorare in forno per {time}."
  serve: "Tiepido, con {icing-sugar}."
