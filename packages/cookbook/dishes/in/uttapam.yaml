home: [IN]
family: pancake
serves: 4
least: 2
prep: 10
aka: [uttapam, uthappam, uttappa, onion uttapam]
items:
  rice: parboiled-rice or rice 250 g, core
  dal: urad-dal 80 g, core
  water: 300 ml
  salt: 1 tsp
  onion: 1, chopped-fine
  tomato: 2, diced-small
  chilli: green-chilli 1, optional, chopped-fine
  cilantro: 2 tbsp, optional, chopped
  oil: 3 tbsp
steps: { steep: 5h, grind: 10 + 10h, spread: 12, turn: 8 }
en:
  title: Uttapam
  steep: "Rinse {the rice+dal} and soak in plenty of water for {time}. Drain."
  grind: "Blend with {the water+salt} to a thick, smooth batter. Cover and leave somewhere warm for {time2}, until risen and bubbly."
  spread: "Grease a pan with a little of {the oil}, pour in a ladleful of batter and spread it {1 cm} thick. Press in some of {the onion+tomato+chilli+cilantro} and cook over a medium heat until golden underneath."
  turn: "Drizzle with more oil, turn and cook until the topping browns and the middle is set. Repeat with the remaining batter and toppings."
  tips: "Leftover dosa batter that has turned a little sour is ideal for uttapam."
es:
  title: Uttapam
  steep: "Lava {el rice+dal}, déjalos en remojo {time} en abundante agua y escúrrelos."
  grind: "Tritúralos con {el water+salt} hasta obtener una masa espesa y lisa. Tápala y déjala fermentar {time2} en un lugar templado, hasta que suba y burbujee."
  spread: "Engrasa una sartén con un poco {del oil} y extiende un cucharón de masa en un disco de {1 cm} de grosor. Reparte encima parte {del onion+tomato+chilli+cilantro}, presiona ligeramente y deja que la base se dore a fuego medio."
  turn: "Rocía el uttapam con un poco más de aceite, dale la vuelta y cocínalo hasta que se dore y el centro cuaje. Repite la operación con el resto de la masa."
  tips: "Si te ha sobrado masa de dosa y ya está algo ácida, es ideal para esta receta."
pt:
  title: Uttapam
  steep: "Lave {o rice+dal} e deixe de molho em bastante água por {time}. Escorra."
  grind: "Triture com {o water+salt} até obter uma massa grossa e lisa. Cubra e deixe fermentar em lugar morno por {time2}, até crescer e formar bolhas."
  spread: "Unte uma frigideira com um pouco {do oil} e espalhe uma concha de massa, formando um disco de {1 cm} de altura. Cubra com parte {do onion+tomato+chilli+cilantro}, aperte de leve e doure a base em fogo médio."
  turn: "Regue com mais um fio de óleo, vire e deixe dourar e firmar no centro. Repita com o restante da massa."
  tips: "Se tiver sobras de massa de dosa, já um pouco ácida, aproveite: são ideais para esta receita."
pt-PT:
  steep: "Lave {o rice+dal} e {rice+dal=deixe-o} de molho em bastante água durante {time}. Escorra."
  grind: "Triture {o rice+dal} com {o water+salt} até obter uma massa espessa e lisa. Tape-a e deixe-a fermentar num local morno durante {time2}, até crescer e formar bolhas."
  spread: "Unte uma frigideira com um pouco {do oil} e espalhe nela uma concha de massa, formando um disco de {1 cm} de altura. Cubra-o com parte {do onion+tomato+chilli+cilantro}, aperte ligeiramente e aloure a base em lume médio."
  turn: "Regue com mais um fio de óleo, vire o uttapam e deixe-o dourar e ganhar firmeza no centro. Repita com o resto da massa."
  tips: "Se tiver sobras de massa de dosa, já um pouco ácida, aproveite-as: são ideais para esta receita."
fr:
  title: Uttapam
  steep: "Rincez {le rice+dal}, laissez-les tremper {time} dans un grand volume d'eau, puis égouttez-les."
  grind: "Mixez-les avec {le water+salt}, jusqu'à obtenir une pâte épaisse et lisse. Couvrez-la et laissez-la fermenter {time2} au chaud, jusqu'à ce qu'elle gonfle et fasse des bulles."
  spread: "Graissez une poêle avec un peu {de oil} et étalez-y une louche de pâte sur {1 cm} d'épaisseur. Parsemez d'une partie {du onion+tomato+chilli+cilantro}, appuyez légèrement sur cette garniture et faites dorer le dessous à feu moyen."
  turn: "Arrosez la galette d'un filet d'huile, retournez-la et laissez-la dorer jusqu'à ce que le centre soit pris. Recommencez avec le reste de la pâte et de la garniture."
  tips: "Un reste de pâte à dosa, devenu un peu acide, convient parfaitement pour cette recette."
de:
  title: Uttapam
  steep: "{Den rice+dal} waschen, {time} in reichlich Wasser einweichen und abgießen."
  grind: "Beides mit {dem water+salt} zu einem dicken, glatten Teig mixen. Zugedeckt {time2} warm stellen, bis er aufgeht und Blasen wirft."
  spread: "Eine Pfanne mit etwas {oil} fetten und eine Kelle Teig {1 cm} dick verstreichen. Etwas {onion+tomato+chilli+cilantro} hineindrücken und die Unterseite bei mittlerer Hitze goldbraun backen."
  turn: "Den Fladen mit Öl beträufeln, wenden und backen, bis der Belag bräunt und die Mitte fest ist. Mit dem übrigen Teig ebenso verfahren."
  tips: "Uttapam ist ideal, um übrig gebliebenen, schon leicht säuerlichen Dosa-Teig zu verwerten."
it:
  title: Uttapam
  steep: "Sciacquate {il rice+dal}, lasciateli in ammollo per {time} in abbondante acqua e scolateli."
  grind: "Frullate con {il water+salt} fino a ottenere una pastella densa e liscia. Coprite e fate fermentare {time2} al caldo, finché è gonfia e piena di bolle."
  spread: "Ungete una padella con un po' di {oil} e stendetevi un mestolo di pastella a uno spessore di {1 cm}. Cospargete con parte {del onion+tomato+chilli+cilantro}, premete e dorate la base a fuoco medio."
  turn: "Irrorate con un filo d'olio, girate l'uttapam e cuocetelo finché è dorato e sodo al centro. Preparate gli altri allo stesso modo."
  tips: "Se vi avanza della pastella per dosa, ormai un po' acidula, è ideale per gli uttapam."
