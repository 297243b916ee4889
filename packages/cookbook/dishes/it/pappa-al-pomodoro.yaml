home: [IT]
family: soup
serves: 4
prep: 4
aka: [pappa al pomodoro, pappa col pomodoro]
items:
  bread: 280 g, core, stale
  tomato: canned-tomato or tomato 800 g, core
  garlic: 3 clove, minor, sliced-thin
  basil: 1 handful, minor, torn
  stock: vegetable-stock or water 600 ml, hot
  oil: olive-oil 6 tbsp
  salt: 0.5 tsp
steps: { sauce: 12, pap: 10, finish: 4 }
en:
  title: "Pappa al pomodoro"
  aka: [Tuscan tomato and bread soup]
  sauce: "Gently fry {the garlic} in half of {the oil}, without letting it brown. Add {the tomato+salt}, crush with a spoon and simmer for {time}."
  pap: "Slice {the bread} thinly and add to the pan with {the stock}. Cook over a low heat for {time}, beating with a whisk until the soup is thick and soft."
  finish: "Stir in {the basil}, cover and rest for {time}. Serve warm, drizzled with the remaining oil."
  tips: "Use a dense country loaf that is a few days old."
es:
  title: "Pappa al pomodoro"
  aka: [sopa toscana de tomate y pan]
  sauce: "Sofríe {el garlic} en la mitad {del oil} sin que se dore. Añade {el tomato+salt} y cuece {time}, aplastando {el tomato} con la cuchara."
  pap: "Agrega {el bread} en rebanadas finas y {el stock}. Cuece {time} a fuego suave, batiendo hasta obtener una papilla espesa."
  finish: "Incorpora {el basil}, tapa y deja reposar {time}. Sirve la sopa tibia, con el resto del aceite por encima."
  tips: "Hace falta una hogaza de miga densa, de hace unos días."
pt:
  title: "Pappa al pomodoro"
  aka: [sopa toscana de tomate e pão]
  sauce: "Refogue {o garlic} em metade {do oil}, sem dourar. Junte {o tomato+salt}, esmague e cozinhe por {time}."
  pap: "Acrescente {o bread} em fatias finas e {o stock}. Cozinhe em fogo baixo por {time}, mexendo com vigor, até obter um creme grosso."
  finish: "Misture {o basil}, tampe e espere {time}. Sirva a sopa morna, com o azeite restante."
  tips: "Use um pão rústico, de miolo denso, que já tenha alguns dias."
fr:
  title: "Pappa al pomodoro"
  aka: [soupe toscane à la tomate et au pain]
  sauce: "Faites revenir {le garlic} sans coloration dans la moitié {du oil}. Ajoutez {le tomato+salt}, écrasez le tout à la fourchette et laissez mijoter {time}."
  pap: "Ajoutez {le bread} en fines tranches et {le stock}. Faites cuire {time} à feu doux, en fouettant jusqu'à obtenir une bouillie épaisse."
  finish: "Incorporez {le basil}, couvrez et laissez reposer {time}. Servez tiède avec le reste d'huile."
  tips: "Choisissez une miche à la mie dense, rassise depuis quelques jours."
de:
  title: "Pappa al pomodoro"
  aka: [toskanische Tomaten-Brot-Suppe]
  sauce: "{Den garlic} in der Hälfte {vom oil} hell andünsten. {Den tomato} zugeben und zerdrücken, mit {dem salt} würzen und {time} köcheln lassen."
  pap: "{Den bread} in dünne Scheiben schneiden und mit {dem stock} zugeben. Bei kleiner Hitze {time} garen und mit dem Schneebesen zu einem dicken Brei verrühren."
  finish: "{Den basil} einrühren und zugedeckt {time} ruhen lassen. Lauwarm mit dem übrigen Öl servieren."
  tips: "Am besten gelingt die Suppe mit festem, einige Tage altem Brot."
it:
  title: "Pappa al pomodoro"
  sauce: "Soffriggete {il garlic} in metà {del oil} senza far colorire. Unite {il tomato+salt}, schiacciate e cuocete per {time}."
  pap: "Aggiungete {il bread} a fette sottili e {il stock}. Cuocete per {time} a fuoco dolce, lavorando con la frusta fino a ottenere una pappa densa."
  finish: "Unite {il basil}, coprite e fate riposare per {time}. Servite la pappa tiepida, condita con l'olio rimasto."
  tips: "Ci vuole una pagnotta toscana di qualche giorno."
