home: [JP]
family: soup
classic: true
serves: 4
prep: 5
aka: [miso shiru, misoshiru]
items:
  dashi: or vegetable-stock 800 ml
  miso: 3 tbsp, core
  tofu: silken-tofu or tofu 200 g, diced-small
  wakame: 5 g, optional
  green: spring-onion 1, optional, sliced-thin
steps: { heat: 5, warm: 2, finish: 1 }
en:
  title: "Miso soup"
  heat: "Bring {the dashi} to a gentle simmer in a saucepan."
  warm: "Slip in {the tofu+wakame} and warm through for {time} over a low heat."
  finish: "Turn off the heat. Whisk {the miso} with a ladleful of the broth until smooth and stir it into the pan.[ Scatter with {the green}.]"
  tips: "Do not let the soup boil again, or it loses its aroma."
es:
  title: "Sopa de miso"
  aka: [sopa miso]
  heat: "Calienta {el dashi} en un cazo hasta que empiece a hervir."
  warm: "Añade {el tofu+wakame} y calienta {time} a fuego suave."
  finish: "Apaga el fuego. Disuelve {el miso} en un cucharón del caldo e incorpóralo a la sopa.[ Reparte {el green} por encima.]"
  tips: "No dejes que la sopa vuelva a hervir: perdería el aroma."
pt:
  title: "Missoshiru"
  aka: [sopa de missô, sopa miso]
  heat: "Aqueça {o dashi} em uma panela até começar a ferver."
  warm: "Junte {o tofu+wakame} e aqueça por {time} em fogo baixo."
  finish: "Desligue o fogo. Dissolva {o miso} em uma concha do caldo e junte à sopa.[ Finalize com {o green}.]"
  tips: "Não deixe a sopa ferver de novo, ou ela perde o aroma."
pt-PT:
  title: "Sopa de miso"
  finish: "Apague o lume. Dissolva {o miso} numa concha do caldo e {miso=junte-o} à sopa.[ Termine com {o green}.]"
  tips: "Não deixe a sopa ferver de novo, senão perde o aroma."
fr:
  title: "Soupe miso"
  heat: "Portez {le dashi} à frémissement dans une casserole."
  warm: "Ajoutez {le tofu+wakame} et laissez chauffer {time} à feu doux."
  finish: "Hors du feu, délayez {le miso} dans une louche de bouillon et reversez le tout dans la casserole.[ Parsemez {de green}.]"
  tips: "Une fois {le miso} ajouté, ne faites plus bouillir la soupe : elle perdrait son parfum."
de:
  title: "Misosuppe"
  heat: "{Den dashi} in einem Topf zum Sieden bringen."
  warm: "{Den tofu+wakame} zugeben und {time} bei milder Hitze ziehen lassen."
  finish: "Vom Herd nehmen. {Den miso} in einer Kelle Sud glatt rühren und untermischen.[ Mit {dem green} bestreuen.]"
  tips: "Die Suppe nicht mehr aufkochen, sonst verliert sie ihr Aroma."
it:
  title: "Zuppa di miso"
  heat: "Portate {il dashi} a leggero bollore in un pentolino."
  warm: "Unite {il tofu+wakame} e scaldate {time} a fuoco dolce."
  finish: "Spegnete il fuoco, sciogliete {il miso} in un mestolo di brodo e {miso=versatelo} nella zuppa.[ Completate con {il green}.]"
  tips: "Dopo aver aggiunto {il miso} non fate più bollire la zuppa: perderebbe il suo profumo."
