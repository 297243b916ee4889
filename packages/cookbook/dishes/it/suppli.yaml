home: [IT]
family: fritter
serves: 6
difficulty: medium
prep: 10
aka: [supplì, supplì al telefono]
items:
  rice: risotto-rice 300 g, core
  passata: 400 g, core
  stock: vegetable-stock 650 ml, hot
  butter: 30 g
  parmesan: 50 g, grated
  mozzarella: 150 g, core, sticks
  egg: 2, beaten
  breadcrumbs: 150 g
  oil: for-frying
steps: { cook: 20 + 60, shape: 20, heat-frying-oil: "5, 175C, of oil", fry: 12 }
en:
  title: "Roman supplì"
  cook: "Toast {the rice} in {the butter}, then add {the passata}. Cook for {time}, stirring in {the stock} a ladleful at a time, until the grains are al dente and the mixture is stiff. Stir in {the parmesan}, spread the mixture out and leave to cool for {time2}, moving it to the fridge once it stops steaming."
  shape: "Shape into ovals with {the mozzarella} sealed inside. Dip in {the egg}, then in {the breadcrumbs}."
  fry: "Fry a few at a time until deep golden, and drain."
  tips: "Eat the supplì at once, while the centre is still melted and stretchy."
es:
  title: "Supplì romanos"
  cook: "Rehoga {el rice} en {el butter}, añade {el passata} y agrega {el stock} poco a poco durante {time}, hasta que {el rice} quede al dente y seco. Incorpora {el parmesan}, extiende la mezcla en una fuente y enfríala {time2} en la nevera."
  shape: "Forma con {el rice} croquetas ovaladas, con un trozo de {mozzarella} en el centro. Pásalas por {el egg} y por {el breadcrumbs}."
  fry: "Fríe los supplì por tandas hasta que estén bien dorados y escúrrelos."
  tips: "Cómelos enseguida, mientras el queso esté fundido y haga hilos."
pt:
  title: "Supplì romanos"
  cook: "Refogue {o rice} {no butter} e junte {o passata}. Cozinhe por {time}, acrescentando {o stock} aos poucos, até os grãos ficarem al dente e o líquido secar. Misture {o parmesan}, espalhe em uma travessa e leve à geladeira por {time2}."
  shape: "Modele croquetes ovais com {o mozzarella} no centro. Passe {no egg} e {no breadcrumbs}."
  fry: "Frite poucos de cada vez, até dourarem bem, e escorra."
  tips: "Sirva na hora, enquanto o queijo do recheio ainda está derretido."
pt-PT:
  shape: "Molde croquetes ovais com {o mozzarella} no centro. Passe-os {pelo egg} e {pelo breadcrumbs}."
  fry: "Frite os croquetes, poucos de cada vez, até ficarem bem dourados, e escorra-os."
fr:
  title: "Supplì romains"
  cook: "Nacrez {le rice} dans {le butter} et ajoutez {le passata}. Versez {le stock} louche par louche et laissez cuire {time}, jusqu'à ce que les grains soient al dente et aient absorbé tout le liquide. Incorporez {le parmesan}, étalez la préparation dans un plat et réservez-la {time2} au frais."
  shape: "Façonnez des croquettes ovales en enfermant {le mozzarella} au centre. Passez-les dans {le egg}, puis dans {le breadcrumbs}."
  fry: "Faites frire les supplì en plusieurs fois, jusqu'à ce qu'ils soient bien dorés, puis égouttez-les."
  tips: "Dégustez les supplì aussitôt, tant que leur cœur est encore filant."
de:
  title: "Römische Supplì"
  cook: "{Den rice} {im butter} andünsten und {den passata} zugeben. Nach und nach {den stock} einrühren und {den rice} {time} garen, bis {rice=er} bissfest und die Flüssigkeit aufgesogen ist. {Den parmesan} unterrühren, die Masse ausbreiten und {time2} kühlen."
  shape: "Aus der Masse längliche Bällchen formen und {den mozzarella} darin einschließen. {Im egg}, dann {im breadcrumbs} wenden."
  fry: "Die Bällchen portionsweise goldbraun frittieren und abtropfen lassen."
  tips: "Die Supplì sofort essen, solange {der mozzarella} noch Fäden zieht."
it:
  title: "Supplì al telefono"
  cook: "Tostate {il rice} {nel butter}, unite {il passata} e cuocete per {time}, aggiungendo {il stock} un mestolo alla volta, finché il risotto è al dente e asciutto. Mantecatelo con {il parmesan}, allargatelo su un vassoio e fatelo raffreddare in frigorifero per {time2}."
  shape: "Con le mani umide formate delle crocchette ovali, racchiudendo al centro {il mozzarella}. Per impanarle, passatele prima {nel egg} e poi {nel breadcrumbs}."
  fry: "Friggete pochi supplì alla volta, finché sono ben dorati, e scolateli."
  tips: "Mangiateli subito, finché filano."
