home: [IT, GB, US, FR, DE, AR]
family: bread
classic: true
serves: 8
prep: 5
aka: [focaccia, fugassa]
items:
  flour: bread-flour or flour 500 g, core, keep
  water: 350 ml, lukewarm
  yeast: 1.5 tsp, core
  oil: olive-oil 80 ml
  salt: 2 tsp
  rosemary: 2 sprig, optional, leaves
steps: { knead: 10, rise: 90, spread: 30, dimple: 45, heat-oven: 230C, bake: 18-20 }
en:
  title: "Focaccia"
  aka: [rosemary focaccia, focaccia bread]
  knead: "Mix {the flour+yeast+water}, then work in a third of {the oil} and most of {the salt}. Knead the soft dough for {time}, until elastic."
  spread: "Oil a {pan 30x40} tin generously, add the dough and press it out towards the corners. Cover and leave for {time}, then stretch it to fill the tin."
  dimple: "Dissolve the remaining salt in a little water and pour this brine over the dough, along with the remaining oil. Press deep dimples all over with your fingers[, scatter with {the rosemary}] and leave for {time}."
  bake: "Bake on the lowest shelf for {time}, until golden. Transfer to a wire rack so that the base stays crisp."
  tips: "It will look as if there is too much brine, but it keeps the dimples soft."
es:
  title: "Focaccia"
  aka: [focaccia de romero, pan focaccia]
  knead: "Mezcla {el flour+yeast+water} e incorpora un tercio {del oil} y la mayor parte {del salt}. Amasa {time}, hasta tener una masa blanda y elástica."
  spread: "Aceita bien un molde de {pan 30x40} y extiende en él la masa. Tápala, déjala reposar {time} y estírala hasta las esquinas."
  dimple: "Disuelve la sal restante en medio vasito de agua y vierte esta salmuera sobre la masa, junto con el resto del aceite. Hunde los dedos por toda la superficie[, reparte {el rosemary}] y deja levar {time}."
  bake: "Hornea la focaccia {time} en la parte baja del horno, hasta que se dore. Pásala a una rejilla para que la base siga crujiente."
  tips: "Parece demasiada salmuera, pero es lo que deja tiernos los hoyuelos."
pt:
  title: "Focaccia"
  aka: [focaccia de alecrim]
  knead: "Misture {o flour+yeast+water} e incorpore um terço {do oil} e quase todo {o salt}. Amasse por {time}, até a massa ficar macia e elástica."
  spread: "Unte bem uma assadeira de {pan 30x40} e espalhe a massa. Cubra, espere {time} e estique até os cantos."
  dimple: "Dissolva o sal restante em meio copo pequeno de água e regue a massa com essa salmoura e com o resto do azeite. Afunde os dedos por toda a superfície[, espalhe {o rosemary}] e deixe crescer por {time}."
  bake: "Asse na parte baixa do forno por {time}, até dourar. Passe para uma grade, para a base continuar crocante."
  tips: "Parece salmoura demais, mas é ela que deixa as covinhas macias."
pt-PT:
  spread: "Unte bem um tabuleiro de {pan 30x40} e espalhe nele a massa. Tape, espere {time} e estique-a até aos cantos."
  tips: "A salmoura parece demasiada, mas é ela que deixa as covinhas macias."
fr:
  title: "Focaccia"
  aka: [focaccia au romarin]
  knead: "Mélangez {le flour+yeast+water}, puis incorporez un tiers {du oil} et presque tout {le salt}. Pétrissez {time}, jusqu'à obtenir une pâte souple et élastique."
  spread: "Huilez bien une plaque à rebords de {pan 30x40} et étalez-y la pâte. Couvrez-la et laissez-la reposer {time}, puis étirez-la jusqu'aux coins."
  dimple: "Dissolvez le sel restant dans un demi-verre d'eau et versez sur la pâte avec le reste d'huile. Creusez toute la surface du bout des doigts[, répartissez {le rosemary}] et laissez lever {time}."
  bake: "Faites dorer {time} en bas du four. Glissez la focaccia sur une grille pour que le dessous reste croustillant."
  tips: "La quantité d'eau salée peut sembler excessive, mais c'est grâce à elle que les creux restent moelleux."
de:
  title: "Focaccia"
  aka: [Rosmarin-Focaccia]
  knead: "{Den flour+yeast+water} mischen, dann ein Drittel {vom oil} und den Großteil {vom salt} einarbeiten. {time} zu einem weichen, elastischen Teig kneten."
  spread: "Ein Blech ({pan 30x40}) gut ölen und den Teig darauf flach drücken. Zugedeckt {time} ruhen lassen, dann bis in die Ecken ziehen."
  dimple: "Das übrige Salz in einem halben kleinen Glas Wasser auflösen und mit dem restlichen Öl über den Teig gießen. Mit den Fingern tiefe Mulden eindrücken[, {den rosemary} darüberstreuen] und den Teig {time} gehen lassen."
  bake: "Die Focaccia auf der untersten Schiene in {time} goldgelb backen. Auf ein Gitter ziehen, damit der Boden knusprig bleibt."
  tips: "Auch wenn es nach zu viel Salzwasser aussieht: Es sorgt dafür, dass der Teig in den Mulden weich und saftig bleibt."
it:
  title: "Focaccia genovese"
  aka: [focaccia ligure, focaccia al rosmarino]
  knead: "Mescolate {il flour+yeast+water}, poi incorporate un terzo {del oil} e quasi tutto {il salt}. Lavorate per {time}, finché l'impasto è morbido ed elastico."
  spread: "Ungete bene una teglia da {pan 30x40} e allargatevi l'impasto. Coprite e fate riposare per {time}, poi stendetelo fino agli angoli."
  dimple: "Sciogliete il sale rimasto in mezzo bicchiere scarso d'acqua e versate la salamoia sull'impasto con il resto dell'olio. Affondate i polpastrelli su tutta la superficie[, spargete {il rosemary}] e fate lievitare per {time}."
  bake: "Cuocete nella parte bassa del forno per {time}, fino a doratura. Trasferite su una gratella, così il fondo resta croccante."
  tips: "La salamoia vi sembrerà troppa, ma serve a mantenere morbide le fossette."
