home: [IT]
family: risotto
serves: 4
difficulty: medium
prep: 20
aka: [risotto alla pescatora, risotto ai frutti di mare]
items:
  mussel: or clam 800 g, core, scrubbed
  squid: 250 g, rings
  shrimp: 200 g, shelled
  rice: risotto-rice 320 g, core
  garlic: 2 clove, minor, chopped-fine
  wine: white-wine 100 ml
  stock: fish-stock 900 ml, hot
  oil: olive-oil 4 tbsp
  parsley: 1 handful, optional, chopped
steps: { open: 5, toast: 5 + 3, cook: 14 + 3 }
en:
  title: "Risotto alla pescatora (seafood risotto)"
  aka: [seafood risotto]
  open: "Steam {the mussel} in a covered pan until open, discarding any that stay shut. Shell most of them and strain the juices."
  toast: "Fry {the garlic+squid} in half of {the oil} for {time}. Stir in {the rice} to toast it briefly, then add {the wine} and let it evaporate."
  cook: "Stir in the strained juices, then add {the stock} a ladleful at a time, stirring, for {time}, until {the rice} is nearly tender. Add {the shrimp} and cook for {time2}, until opaque, then stir in {the mussel+parsley} with the remaining {oil}."
  tips: "The shellfish juices are salty, so taste before seasoning."
es:
  title: "Risotto a la pescadora"
  aka: [risotto de marisco]
  open: "Abre {el mussel} al vapor en una olla tapada y desecha {mussel|el|la|los|las} que {mussel=siga/sigan} {mussel=cerrado}. Quita casi todas las conchas y cuela el jugo."
  toast: "Sofríe {el garlic+squid} en la mitad {del oil} {time}. Rehoga {el rice}, añade {el wine} y deja que se evapore."
  cook: "Agrega el jugo y luego {el stock} poco a poco, removiendo, durante {time}. Añade {el shrimp} y cuece {time2} más. Por último, incorpora {el mussel+parsley} junto con el resto {del oil}."
  tips: "El jugo {del mussel} ya es salado, así que prueba el arroz antes de sazonarlo."
pt:
  title: "Risoto à pescadora"
  aka: [risoto de frutos do mar]
  open: "Aqueça {o mussel} em uma panela tampada até as conchas se abrirem e descarte as que ficarem fechadas. Retire o miolo de quase todas as outras. Coe o líquido da panela e reserve."
  toast: "Refogue {o garlic+squid} em metade {do oil} por {time}. Junte {o rice}, regue com {o wine} e deixe evaporar."
  cook: "Acrescente o líquido reservado e depois {o stock}, aos poucos, e cozinhe por {time}, mexendo sempre. Junte {o shrimp} e cozinhe por mais {time2}. Finalize com o restante {do oil}, {o mussel+parsley}."
  tips: "O líquido {do mussel} já é salgado: prove antes de temperar."
pt-PT:
  title: "Risotto de marisco"
  open: "Leve {o mussel} ao lume num tacho tapado até as conchas abrirem e deite fora as que ficarem fechadas. Retire o miolo de quase todas as outras. Coe o líquido do tacho e reserve-o."
fr:
  title: "Risotto alla pescatora"
  aka: [risotto aux fruits de mer]
  open: "Faites ouvrir {le mussel} à couvert et jetez les coquillages restés fermés. Décoquillez la plupart des autres et filtrez le jus de cuisson."
  toast: "Faites revenir {le garlic+squid} {time} dans la moitié {du oil}. Nacrez {le rice}, versez {le wine} et laissez évaporer."
  cook: "Versez le jus filtré, puis ajoutez {le stock} louche par louche pendant {time}. Incorporez {le shrimp} et laissez cuire {time2}, puis ajoutez {le mussel+parsley}, ainsi que le reste {du oil}."
  tips: "Le jus des coquillages est déjà salé : goûtez avant d'assaisonner."
de:
  title: "Risotto alla pescatora"
  aka: [Meeresfrüchterisotto]
  open: "{Den mussel} zugedeckt dämpfen, bis sie sich öffnen. Geschlossene Exemplare wegwerfen. Den Großteil {vom mussel} aus den Schalen lösen und den Sud abseihen."
  toast: "{Den garlic+squid} in der Hälfte {vom oil} {time} braten. {Den rice} mitdünsten, mit {dem wine} ablöschen."
  cook: "Erst den Sud, dann {den stock} innerhalb von {time} kellenweise einrühren. {Den shrimp} {time2} mitgaren, dann {den mussel+parsley} sowie den Rest {vom oil} unterrühren."
  tips: "Der Sud ist salzig, also vor dem Würzen probieren."
it:
  title: "Risotto alla pescatora"
  open: "Scaldate {il mussel} in un tegame coperto finché i gusci si aprono, e scartate quelli rimasti chiusi. Sgusciate quasi tutti i molluschi e filtrate il liquido di cottura."
  toast: "Rosolate {il garlic+squid} in metà {del oil} per {time}. Tostate {il rice} e sfumate con {il wine}."
  cook: "Unite il liquido filtrato e cuocete per {time}, aggiungendo {il stock} un mestolo alla volta. Aggiungete {il shrimp} e proseguite per {time2}, poi unite {il mussel+parsley} e mantecate con il resto {del oil}."
  tips: "Il liquido dei molluschi è già sapido: assaggiate prima di salare."
