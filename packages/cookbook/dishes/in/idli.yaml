home: [IN]
family: dumpling
classic: true
serves: 6
least: 3
difficulty: medium
prep: 5
aka: [idli, idly, idlis]
items:
  rice: parboiled-rice or short-grain-rice 400 g, core, keep
  dal: urad-dal 130 g, core
  water: 480 ml, cold
  salt: 1.5 tsp
  oil: 1 tbsp, for-greasing
steps: { grind: 5h + 15, ferment: 10h, steam: 12 }
en:
  title: Idli
  grind: "Soak {the rice+dal} separately for {time} and drain. Blend {the dal} with half of {the water} until fluffy, then blend {the rice} with the other half to a slightly grainy paste."
  ferment: "Mix the two pastes together by hand with {the salt}. Cover and leave somewhere warm for {time}, until bubbly and nearly doubled."
  steam: "Grease idli moulds or ramekins with {the oil}, fill them two thirds full and steam for {time}, until a skewer comes out clean. Unmould with a wet spoon."
  tips: "If your kitchen is cool, let the batter ferment in the oven with only the light on. Once it has risen, stir it as little as you can."
  serve: "With sambar and coconut chutney."
es:
  title: Idli
  grind: "Remoja {el rice+dal} por separado durante {time} y escúrrelos. Tritura {el dal} con la mitad {del water} hasta obtener una masa espumosa. Aparte, tritura {el rice} con el resto del agua hasta obtener una masa de grano fino."
  ferment: "Junta las dos masas, añade {el salt} y mezcla con la mano. Tapa y deja fermentar {time} en un lugar cálido, hasta que la masa casi doble su volumen."
  steam: "Engrasa unos moldes pequeños con {el oil} y llénalos hasta dos tercios de su altura. Cuece los idlis al vapor {time}, hasta que al pincharlos con un palillo este salga limpio. Desmóldalos con una cuchara mojada."
  tips: "Si hace frío, deja fermentar la masa en el horno apagado, con la luz encendida. Una vez fermentada, mézclala lo menos posible."
  serve: "Con sambar y chutney de coco."
pt:
  title: Idli
  grind: "Deixe {o rice+dal} de molho separadamente por {time} e escorra. Triture {o dal} com metade {do water} até espumar. Depois, triture {o rice} com o restante {do water}, até obter uma pasta levemente granulada."
  ferment: "Misture as duas pastas e {o salt} com as mãos. Cubra e deixe fermentar em lugar morno por {time}, até a massa quase dobrar de volume."
  steam: "Unte forminhas com {o oil}, encha dois terços de cada uma com a massa e cozinhe no vapor por {time}, até um palito sair limpo. Desenforme os idlis com uma colher molhada."
  tips: "Em dias frios, deixe fermentar no forno só com a luz acesa. Depois, mexa a massa o mínimo possível."
  serve: "Com sambar e chutney de coco."
pt-PT:
  grind: "Demolhe separadamente {o rice+dal} durante {time} e escorra. Triture {o dal} com metade {do water} até fazer espuma. Depois, triture {o rice} com o resto {do water}, até obter uma pasta ligeiramente granulosa."
fr:
  title: Idli
  grind: "Faites tremper séparément {le rice+dal} {time}, puis égouttez-les. Mixez {le dal} avec la moitié {du water} jusqu'à obtenir une pâte mousseuse. Mixez ensuite {le rice} avec le reste {du water} pour obtenir une pâte finement granuleuse."
  ferment: "Mélangez les deux préparations à la main avec {le salt}. Couvrez et laissez fermenter {time} au chaud : la pâte doit presque doubler de volume."
  steam: "Graissez des ramequins avec {le oil}, remplissez-les de pâte aux deux tiers et faites cuire {time} à la vapeur, jusqu'à ce qu'une pique ressorte sèche. Démoulez les idlis à l'aide d'une cuillère mouillée."
  tips: "S'il fait frais, laissez fermenter la pâte dans le four éteint, lampe allumée. Remuez-la ensuite le moins possible."
  serve: "Avec du sambar et du chutney de coco."
de:
  title: Idli
  grind: "{Den rice+dal} getrennt {time} einweichen und abgießen. {Den dal} mit der Hälfte {vom water} luftig pürieren, {den rice} mit dem übrigen Wasser zu einem feinkörnigen Brei mixen."
  ferment: "Beides von Hand mit {dem salt} mischen. Zugedeckt {time} warm stellen, bis sich der Teig fast verdoppelt hat."
  steam: "Förmchen mit {dem oil} fetten und zu zwei Dritteln mit Teig füllen. Die Idli {time} dämpfen, bis an einem hineingesteckten Holzstäbchen nichts mehr haftet. Mit einem nassen Löffel herauslösen."
  tips: "Ist die Küche kühl, den Teig im Ofen gären lassen und dabei nur die Lampe einschalten. Den aufgegangenen Teig möglichst wenig umrühren."
  serve: "Mit Sambar und Kokoschutney."
it:
  title: Idli
  grind: "Ammollate separatamente {il rice+dal} per {time} e scolate. Frullate {il dal} con metà {del water} fino a ottenere una crema spumosa, poi frullate {il rice} con l'acqua rimasta, lasciando il composto leggermente granuloso."
  ferment: "Mescolate tutto a mano con {il salt}. Coprite e lasciate fermentare {time} al caldo, finché la pastella è quasi raddoppiata."
  steam: "Ungete degli stampini con {il oil}, riempiteli per due terzi e cuocete a vapore {time}, finché uno stecchino esce pulito. Sformate con un cucchiaio bagnato."
  tips: "Se in casa fa fresco, lasciate fermentare la pastella nel forno spento con la luce accesa. Dopo la fermentazione mescolatela il meno possibile."
  serve: "Con sambar e chutney di cocco."
