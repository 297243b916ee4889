home: [CO, PE]
family: rice
serves: 4
prep: 2
aka: [arroz con fideos, arroz con fideos colombiano]
items:
  rice: 250 g, core
  noodles: vermicelli 60 g, core
  onion: spring-onion 1, optional, chopped-fine
  water: 600 ml, hot
  oil: 2 tbsp
  salt: 1 tsp
steps: { toast: 3, boil: 5, steam: 15 }
en:
  title: Colombian rice with toasted vermicelli
  toast: "Break {the noodles} into short pieces and fry in {the oil} over a medium heat for {time}, stirring, until nut brown."
  boil: "Stir in {the rice+onion}, add {the water+salt} and boil uncovered until holes appear on the surface."
  steam: "Cover and cook over the lowest heat for {time}, until tender, then fluff with a fork."
  tips: "The strands go from brown to burnt in seconds, so keep stirring."
es:
  title: Arroz con fideos colombiano
  toast: "Parte {el noodles} en trozos cortos y dóralos en {el oil} {time} a fuego medio, removiendo."
  boil: "Añade {el rice+onion}, luego {el water+salt}, y hierve sin tapar hasta que se formen huecos en la superficie."
  steam: "Tapa, cocina {time} a fuego mínimo y suelta los granos con un tenedor."
  tips: "No dejes de remover {el noodles} al {noodles=dorarlo}: {noodles=se quema/queman} en cuestión de segundos."
pt:
  title: Arroz colombiano com aletria
  toast: "Quebre {o noodles} em pedaços curtos e doure {no oil} por {time} em fogo médio, mexendo."
  boil: "Junte {o rice+onion}, depois {o water+salt}, e ferva sem tampa até surgirem furos na superfície."
  steam: "Tampe, cozinhe em fogo baixo por {time} e solte com um garfo."
  tips: "Não pare de mexer enquanto doura {o noodles}, porque os fios queimam em segundos."
pt-PT:
  toast: "Parta {o noodles} em pedaços curtos e {noodles=aloure-o} {no oil} durante {time} em lume médio, mexendo."
  boil: "Junte {o rice+onion}, depois {o water+salt}, e deixe ferver sem tampa até surgirem furos na superfície."
  steam: "Tape, deixe cozer em lume brando durante {time} e solte {o rice} com um garfo."
  tips: "Não pare de mexer enquanto aloura {o noodles}, porque os fios se queimam em segundos."
fr:
  title: Riz colombien aux vermicelles
  toast: "Brisez {le noodles} et {noodles=faites-le} bien dorer {time} dans {le oil} à feu moyen, en remuant."
  boil: "Ajoutez {le rice+onion}, puis {le water+salt}, et faites bouillir à découvert jusqu'à ce que des trous se forment en surface."
  steam: "Couvrez et faites cuire {time} à tout petit feu, puis égrenez {le rice} à la fourchette."
  tips: "Les vermicelles brûlent en quelques secondes : remuez sans cesse."
de:
  title: Kolumbianischer Reis mit Fadennudeln
  toast: "{Den noodles} in kleine Stücke brechen und {im oil} bei mittlerer Hitze {time} unter Rühren braun rösten."
  boil: "{Den rice+onion} einrühren, {den water+salt} zugeben und offen kochen, bis sich an der Oberfläche kleine Löcher bilden."
  steam: "Zugedeckt bei kleinster Hitze {time} garen und mit einer Gabel lockern."
  tips: "Die Nudeln beim Rösten ständig umrühren, denn sie verbrennen in Sekunden."
it:
  title: Riso colombiano con capellini
  toast: "Spezzettate {il noodles} e {noodles=doratelo} {nel oil} per {time} a fuoco medio, mescolando."
  boil: "Unite {il rice+onion}, poi {il water+salt}, e fate bollire senza coperchio finché in superficie si formano dei buchi."
  steam: "Coprite, cuocete per {time} con la fiamma al minimo e sgranate {il rice} con la forchetta."
  tips: "I capellini bruciano in pochi secondi: mescolate sempre."
