home: [PT, BR]
family: salad
serves: 4
prep: 8
aka: [salada de feijão-frade, salada de feijão-fradinho, feijão-frade com atum]
items:
  beans: black-eyed-pea 600 g, core, drained-rinsed
  tuna: 200 g, optional, drained
  egg: 3, optional
  onion: 100 g, chopped-fine
  parsley: 4 tbsp, minor, chopped
  oil: olive-oil 5 tbsp
  vinegar: 2 tbsp
  salt: 0.5 tsp
  pepper: to-taste
steps: { steep: 12, mix: 3, rest: 5 }
en:
  title: Portuguese black-eyed pea salad
  aka: [black-eyed bean and tuna salad]
  steep: "Steep {the onion} in {the vinegar} with {the salt} for {time}.[ Meanwhile, hard-boil {the egg}, cool and peel.]"
  mix: "Stir in {the oil} and some {pepper}, then fold in {the beans+parsley}.[ Add {the tuna} in large flakes.]"
  rest: "Let the salad stand for {time} to soak up the dressing.[ Quarter {the egg} and arrange on top.]"
  tips: "It keeps well overnight in the fridge, but serve it at room temperature."
es:
  title: Salada de feijão-frade
  aka: [ensalada de carillas portuguesa]
  steep: "Macera {el onion} con {el vinegar+salt} {time}.[ Mientras, cuece {el egg} hasta que {egg=esté duro}, {egg=enfríalo} y {egg=pélalo}.]"
  mix: "Añade {al onion} {el oil} y un poco de {pepper}, y mézclalo todo con {el beans+parsley}.[ Incorpora {el tuna} en trozos grandes.]"
  rest: "Deja reposar la ensalada {time} para que tome sabor.[ Decora con {el egg} en cuartos.]"
  tips: "Aguanta bien una noche en la nevera, pero sírvela a temperatura ambiente."
pt:
  title: Salada de feijão-frade
  aka: [salada de feijão-frade com atum]
  steep: "Deixe {o onion} de molho {no vinegar}, com {o salt}, por {time}.[ Enquanto isso, cozinhe {o egg} até a gema ficar firme, {egg=passe-o} por água fria e descasque.]"
  mix: "Junte {ao onion} {o oil} e um pouco de {pepper}. Misture {o beans+parsley}.[ Acrescente {o tuna} em lascas.]"
  rest: "Deixe a salada descansar por {time}, para apurar o sabor.[ Decore com {o egg} em quartos.]"
  tips: "A salada pode passar a noite na geladeira, mas sirva-a em temperatura ambiente."
pt-PT:
  steep: "Deixe {o onion} a marinar {no vinegar}, com {o salt}, durante {time}.[ Entretanto, coza {o egg} até a gema ficar firme, {egg=passe-o} por água fria e {egg=descasque-o}.]"
fr:
  title: Salade de cornilles à la portugaise
  steep: "Faites macérer {le onion} {time} avec {le vinegar+salt}.[ Pendant ce temps, faites durcir {le egg} à l'eau bouillante, puis {egg=passez-le} sous l'eau froide et {egg=écalez-le}.]"
  mix: "Ajoutez {le oil} et un peu {de pepper} {au onion}, puis mélangez avec {le beans+parsley}.[ Incorporez {le tuna} en gros morceaux.]"
  rest: "Laissez reposer {time}.[ Garnissez avec {le egg} en quartiers.]"
  tips: "Cette salade se garde une nuit au frais, mais se sert à température ambiante."
de:
  title: Portugiesischer Augenbohnensalat
  steep: "{Den onion} mit {dem vinegar+salt} {time} ziehen lassen.[ Inzwischen {den egg} hart kochen, abschrecken und pellen.]"
  mix: "{Den oil} und etwas {pepper} einrühren, dann {den beans+parsley} unterheben.[ {Den tuna} in großen Stücken zugeben.]"
  rest: "{time} durchziehen lassen.[ {Den egg} vierteln und darauflegen.]"
  tips: "Der Salat hält sich über Nacht im Kühlschrank, schmeckt aber zimmerwarm am besten."
it:
  title: Insalata portoghese di fagioli dall'occhio
  steep: "Fate macerare {il onion} con {il vinegar+salt} per {time}.[ Intanto rassodate {il egg}, {egg=raffreddatelo} e {egg=sgusciatelo}.]"
  mix: "Unite {il oil} e poco {pepper}, poi {il beans+parsley}.[ Aggiungete {il tuna} a pezzi grossi.]"
  rest: "Fate insaporire {time}.[ Guarnite con {il egg} a spicchi.]"
  tips: "L'insalata si conserva per una notte in frigorifero, ma va servita a temperatura ambiente."
