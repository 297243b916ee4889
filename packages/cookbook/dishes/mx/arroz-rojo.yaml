home: [MX, US]
family: rice
classic: true
serves: 4
least: 2
prep: 5
aka: [arroz rojo, arroz a la mexicana]
items:
  rice: 250 g, core, rinsed
  tomato: 2, core, chunks
  onion: 0.5, minor
  garlic: 1 clove, minor
  carrot: 1, optional, diced-small
  pea: 70 g, optional
  stock: 450 ml, hot
  oil: 3 tbsp
  salt: 0.5 tsp
steps: { toast: 6, blend: "2, during", fry: 3, steam: 18 + 5 }
en:
  title: Mexican red rice
  aka: [Mexican rice, Spanish rice]
  toast: "Drain {the rice} well and fry in {the oil} for {time}, stirring, until pale gold."
  blend: "Blend {the tomato+onion+garlic+salt} until smooth."
  fry: "Pour the purée into the pan and cook for {time}, until absorbed."
  steam: "Add {the stock+carrot+pea}, cover and cook over a very low heat for {time}. Rest for {time2}, then fluff with a fork."
  tips: "Do not stir once the lid is on, or it will turn sticky."
es:
  title: Arroz rojo a la mexicana
  aka: [arroz mexicano, sopa de arroz]
  toast: "Escurre bien {el rice} y fríelo {time} en {el oil}, removiendo, hasta que esté apenas dorado."
  blend: "Licúa {el tomato+onion+garlic+salt}."
  fry: "Vierte esta salsa sobre {el rice} y cocina {time}, hasta que se absorba."
  steam: "Añade {el stock+carrot+pea}, tapa y cuece {time} a fuego mínimo. Deja reposar {el rice} {time2} y suelta los granos con un tenedor."
  tips: "Una vez tapada la olla, no remuevas {el rice}, o se apelmazará."
pt:
  title: Arroz vermelho mexicano
  aka: [arroz mexicano]
  toast: "Escorra bem {o rice} e frite {no oil} por {time}, mexendo, até dourar de leve."
  blend: "Triture {o tomato+onion+garlic+salt} no liquidificador."
  fry: "Despeje esse molho sobre o arroz e cozinhe por {time}, até o líquido secar."
  steam: "Junte {o stock+carrot+pea}, tampe e cozinhe em fogo baixo por {time}. Deixe descansar por {time2} e solte com um garfo."
  tips: "Não mexa depois de tampar, senão o arroz fica empapado."
pt-PT:
  toast: "Escorra bem {o rice} e {rice=frite-o} {no oil} durante {time}, mexendo, até alourar ligeiramente."
  steam: "Junte {o stock+carrot+pea}, tape e deixe cozer em lume brando durante {time}. Deixe repousar durante {time2} e solte o arroz com um garfo."
fr:
  title: Riz rouge à la mexicaine
  aka: [riz mexicain]
  toast: "Égouttez bien {le rice} et {rice=faites-le} blondir {time} dans {le oil}, en remuant."
  blend: "Mixez finement {le tomato+onion+garlic+salt}."
  fry: "Versez le coulis dans la casserole et cuisez {time}, jusqu'à absorption."
  steam: "Ajoutez {le stock+carrot+pea}, couvrez et cuisez {time} à feu très doux. Laissez reposer {time2} et égrainez."
  tips: "Ne remuez plus après avoir couvert, sinon les grains collent."
de:
  title: Mexikanischer roter Reis
  aka: [mexikanischer Reis]
  toast: "{Den rice} gut abtropfen lassen und {im oil} unter Rühren in {time} hellgelb rösten."
  blend: "{Den tomato+onion+garlic+salt} fein pürieren."
  fry: "Das Püree {zum rice} gießen und {time} einkochen lassen."
  steam: "{Den stock+carrot+pea} zugeben und zugedeckt bei kleinster Hitze {time} garen. {Den rice} {time2} ruhen lassen und mit einer Gabel auflockern."
  tips: "Nach dem Zudecken nicht mehr rühren, sonst verkleben die Körner."
it:
  title: Riso rosso alla messicana
  aka: [riso messicano]
  toast: "Scolate bene {il rice} e tostatelo {nel oil} per {time}, finché è appena dorato."
  blend: "Frullate {il tomato+onion+garlic+salt}."
  fry: "Versate la salsa {sul rice} e fatela assorbire per {time}."
  steam: "Unite {il stock+carrot+pea}, coprite e cuocete per {time} con la fiamma al minimo. Fate riposare per {time2} e sgranate {il rice} con una forchetta."
  tips: "Dopo aver coperto non mescolate, o il riso diventa colloso."
