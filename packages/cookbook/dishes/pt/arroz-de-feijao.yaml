home: [PT]
family: rice
serves: 4
prep: 6
aka: [arroz de feijão, arroz de feijão malandrinho]
items:
  rice: short-grain-rice or paella-rice or rice 220 g, core
  beans: kidney-bean 400 g, core, drained
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  tomato: passata 4 tbsp, minor
  bay: bay-leaf 1, optional
  chorizo: portuguese-chorizo or chorizo 60 g, optional, diced
  oil: olive-oil 3 tbsp
  water: 850 ml, boiling
  salt: 1 tsp
steps: { soften: 5, beans: 3, cook: 14 }
en:
  title: Portuguese bean rice
  soften: "Fry {the onion+garlic+bay+chorizo} in {the oil} over a medium heat for {time}, until pale gold."
  beans: "Add {the beans+tomato}, crush some of the beans to thicken the broth, and bring to the boil with {the water+salt}."
  cook: "Stir in {the rice} and simmer half covered for {time}, stirring now and then, until tender and still loose. Serve at once."
  tips: "If it dries out, stir in a ladleful of boiling water."
es:
  title: "Arroz con {beans} a la portuguesa"
  soften: "Sofríe {el onion+garlic+bay+chorizo} en {el oil} {time} a fuego medio."
  beans: "Añade {el beans+tomato} y aplasta unas cucharadas de {beans} para espesar el caldo. Agrega {el water+salt} y lleva a ebullición."
  cook: "Agrega {el rice} y cuece {time} con la olla medio tapada, removiendo a ratos, hasta que esté en su punto, pero aún caldoso. Sirve enseguida."
  tips: "Si se seca, añade un cucharón de agua hirviendo."
pt:
  title: Arroz de feijão malandrinho
  soften: "Refogue {o onion+garlic+bay+chorizo} {no oil} em fogo médio por {time}, até começar a dourar."
  beans: "Junte {o beans+tomato} e amasse algumas colheradas dos grãos, para engrossar o caldo. Acrescente {o water+salt} e deixe levantar fervura."
  cook: "Adicione {o rice} e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até ficar no ponto e ainda com caldo. Sirva logo."
  tips: "Se o caldo começar a secar, junte uma concha de água bem quente."
pt-PT:
  beans: "Junte {o beans+tomato} e esmague algumas colheradas de feijão, para engrossar o caldo. Acrescente {o water+salt} e deixe levantar fervura."
  cook: "Adicione {o rice} e deixe cozer em lume brando durante {time}, mexendo de vez em quando, até ficar no ponto e ainda com caldo. Sirva de imediato."
fr:
  title: Riz aux haricots à la portugaise
  soften: "Faites revenir {le onion+garlic+bay+chorizo} {time} dans {le oil} à feu moyen."
  beans: "Ajoutez {le beans+tomato}, puis écrasez quelques cuillerées {de beans} pour lier la sauce. Ajoutez {le water+salt}, puis portez à ébullition."
  cook: "Versez {le rice} et laissez mijoter {time} à demi couvert, en remuant parfois : il doit rester du jus. Servez aussitôt."
  tips: "Si le plat se dessèche, ajoutez une louche d'eau bouillante."
de:
  title: Portugiesischer Bohnenreis
  soften: "{Den onion+garlic+bay+chorizo} {im oil} bei mittlerer Hitze {time} hellgelb braten."
  beans: "{Den beans+tomato} zugeben, einige Löffel davon zum Binden zerdrücken und alles mit {dem water+salt} aufkochen."
  cook: "{Den rice} einrühren und halb zugedeckt {time} köcheln lassen, bis er gar, das Gericht aber noch leicht suppig ist. Sofort servieren."
  tips: "Wird das Gericht zu trocken, eine Kelle kochendes Wasser einrühren."
it:
  title: Riso e fagioli alla portoghese
  soften: "Soffriggete {il onion+garlic+bay+chorizo} {nel oil} per {time} a fuoco medio."
  beans: "Unite {il beans+tomato} e schiacciate qualche cucchiaiata di {beans} per legare il fondo. Aggiungete {il water+salt} e portate a bollore."
  cook: "Versate {il rice} e fate sobbollire {time}, mescolando ogni tanto, finché il tutto è cotto e ancora brodoso. Servite subito."
  tips: "Se si asciuga, unite un mestolo di acqua bollente."
