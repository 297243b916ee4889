home: [BR]
family: pancake
serves: 1
prep: 1
aka: [crepioca]
items:
  egg: 1, core
  starch: hydrated-tapioca or tapioca-starch 2 tbsp, core
  water: 1 tbsp
  cheese: mozzarella or fresh-cheese 30 g, optional, sliced
  oil: 0.5 tsp
  salt: to-taste
steps: { mix: 1, cook: 2, fold: 1 + 6 }
en:
  title: Crepioca
  aka: [tapioca omelette]
  mix: "Beat {the egg+starch+water+salt} with a fork until no lumps remain."
  cook: "Wipe a small non-stick frying pan with {the oil}, pour in one portion of batter at a time and cook over a medium-low heat for {time}, until set."
  fold: "Flip[, add {the cheese}] and fold in half. Cover and cook for {time} more. Repeat with any remaining batter."
  tips: "Stir the batter again just before pouring, as the starch sinks to the bottom."
es:
  title: Crepioca
  aka: [crepe de huevo y tapioca]
  mix: "Bate {el egg+starch+water+salt} con un tenedor hasta que no haya grumos."
  cook: "Unta una sartén antiadherente pequeña con {el oil}, vierte una ración de mezcla cada vez y cuájala {time} a fuego medio-bajo."
  fold: "Dale la vuelta[, añade {el cheese}] y dóblala. Tapa y cocina {time} más. Si queda mezcla, repite la operación."
  tips: "Remueve la mezcla justo antes de verterla, porque el almidón se va al fondo."
pt:
  title: Crepioca
  aka: [crepioca de queijo, crepioca simples]
  mix: "Bata {o egg+starch+water+salt} com um garfo até não haver grumos."
  cook: "Unte uma frigideira antiaderente pequena com {o oil}, despeje uma porção de massa de cada vez e cozinhe em fogo médio-baixo por {time}, até firmar."
  fold: "Vire[, recheie com {o cheese}] e dobre ao meio. Tampe e deixe por mais {time}. Se sobrar massa, repita o processo."
  tips: "Mexa a massa de novo antes de despejá-la, pois {o starch} se deposita no fundo da tigela."
pt-PT:
  fold: "Vire a crepioca[, recheie-a com {o cheese}] e dobre-a ao meio. Tape e deixe cozinhar durante mais {time}. Se sobrar massa, repita o processo."
  tips: "Mexa a massa de novo antes de a deitar na frigideira, porque {o starch} assenta no fundo da tigela."
fr:
  title: Crepioca
  aka: [omelette au tapioca]
  mix: "Battez {le egg+starch+water+salt} à la fourchette, sans laisser de grumeaux."
  cook: "Graissez une petite poêle antiadhésive avec {le oil}, versez une portion de pâte à la fois et laissez prendre {time} à feu moyen-doux."
  fold: "Retournez la crepioca[, ajoutez {le cheese}] et pliez-la en deux. Couvrez et poursuivez la cuisson {time}. Recommencez s'il reste de la pâte."
  tips: "Remuez la pâte juste avant de la verser, car l'amidon se dépose au fond."
de:
  title: Crepioca
  aka: [Tapioka-Omelett]
  mix: "{Den egg+starch+water+salt} mit einer Gabel klümpchenfrei verquirlen."
  cook: "Eine kleine beschichtete Pfanne mit {dem oil} ausreiben, jeweils eine Portion Teig hineingießen und bei mäßiger Hitze {time} stocken lassen."
  fold: "Die Crepioca wenden[, mit {dem cheese} belegen] und zusammenklappen. Zugedeckt noch {time} backen. Übrigen Teig ebenso backen."
  tips: "Den Teig kurz vor dem Eingießen noch einmal umrühren, denn {der starch} setzt sich am Boden ab."
it:
  title: Crepioca
  aka: [omelette di tapioca]
  mix: "Sbattete {il egg+starch+water+salt} con una forchetta, eliminando i grumi."
  cook: "Ungete un padellino antiaderente con {il oil}, versate una porzione di pastella alla volta e fate rapprendere {time} a fuoco medio-basso."
  fold: "Girate la crepioca[, farcitela con {il cheese}] e piegatela a metà. Coprite e cuocete ancora per {time}. Ripetete con l'eventuale pastella rimasta."
  tips: "Mescolate la pastella subito prima di versarla, perché l'amido si deposita sul fondo."
