home: [GB, IE, FR, AU, NZ, DE]
family: crumble
classic: true
serves: 6
least: 2
prep: 12
aka: [apple crumble]
items:
  apple: 900 g, core, peeled-chunks
  flour: or gluten-free-flour 200 g, core
  butter: 120 g, cold-cubed
  sugar: 130 g
  cinnamon: 1 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 190C, fruit: 3, rub: 5, bake: 35-40 }
en:
  title: Apple crumble
  fruit: "Toss {the apple+cinnamon} with a quarter of {the sugar} in a {pan 20x25} baking dish."
  rub: "Rub {the butter} into {the flour+salt} to make rough crumbs, then stir in the remaining sugar."
  bake: "Scatter the crumble over the fruit without pressing it down and bake for {time}, until golden and bubbling at the edges."
  tips: "Tart cooking varieties break down well and make the softest filling."
  serve: "Hot, with {custard}."
es:
  title: Crumble de manzana
  fruit: "Mezcla {el apple+cinnamon} con una cuarta parte {del sugar} en una fuente de {pan 20x25}."
  rub: "Mezcla {el butter} con {el flour+salt}, frotando con los dedos, hasta formar migas gruesas, y añade el resto del azúcar."
  bake: "Reparte las migas sobre la fruta, sin apretarlas, y hornea {time}, hasta que se doren y los bordes burbujeen."
  tips: "Con una variedad ácida de {apple.sg}, el relleno queda más tierno."
  serve: "Caliente, con {custard}."
pt:
  title: Crumble de maçã
  fruit: "Misture {o apple+cinnamon} com um quarto {do sugar} em uma travessa de forno de {pan 20x25}."
  rub: "Com a ponta dos dedos, misture {o butter} com {o flour+salt} até formar grumos. Junte o resto do açúcar."
  bake: "Espalhe essa mistura sobre a fruta, sem apertar, e asse por {time}, até a cobertura dourar e o recheio borbulhar nas bordas."
  tips: "Prefira uma variedade ácida de {apple.sg}, que deixa o recheio mais macio."
  serve: "Quente, com {custard}."
fr:
  title: Crumble aux pommes
  fruit: "Mélangez {le apple+cinnamon} avec un quart {du sugar} dans un plat de {pan 20x25}."
  rub: "Sablez {le butter} avec {le flour+salt} jusqu'à obtenir de grosses miettes, puis ajoutez le reste du sucre."
  bake: "Répartissez cette pâte sur les fruits sans la tasser et enfournez {time}, jusqu'à ce que le dessus soit doré."
  tips: "Choisissez {du apple.pl} acidulées : ce sont celles qui fondent le mieux à la cuisson."
  serve: "Chaud, avec {du custard}."
de:
  title: Apple Crumble
  aka: [Apfel-Crumble, Apfelcrumble]
  fruit: "{Den apple+cinnamon} in einer Auflaufform ({pan 20x25}) mit einem Viertel {vom sugar} mischen."
  rub: "{Den butter} mit {dem flour}, {dem salt} und dem übrigen Zucker zu Streuseln reiben."
  bake: "Die Streusel locker auf dem Obst verteilen und {time} backen, bis sie goldbraun sind und der Saft am Rand blubbert."
  tips: "Säuerliche Sorten wie Boskoop werden besonders weich."
  serve: "Heiß mit {custard}."
it:
  title: Crumble di mele
  fruit: "Mescolate {il apple+cinnamon} con un quarto {del sugar} in una pirofila da {pan 20x25}."
  rub: "Lavorate con la punta delle dita {il butter} con {il flour+salt} fino a ottenere grosse briciole, poi unite lo zucchero rimasto."
  bake: "Distribuite le briciole sulla frutta senza premere e infornate per {time}, finché sono dorate."
  tips: "Con {il apple} di una varietà acidula il ripieno viene più morbido."
  serve: "Caldo, con {custard}."
variants:
  rhubarb:
    drop: [cinnamon]
    items: { apple: "rhubarb 750 g, core, chunks", sugar: 200 g }
    en: { title: Rhubarb crumble, fruit: "Toss {the apple} with half of {the sugar} in a {pan 20x25} baking dish.", tips: "Use only the stalks: the leaves are poisonous." }
    es: { title: Crumble de ruibarbo, fruit: "Mezcla {el apple} con la mitad {del sugar} en una fuente de {pan 20x25}.", tips: "Usa solo los tallos: las hojas son tóxicas." }
    pt: { title: Crumble de ruibarbo, fruit: "Misture {o apple} com metade {do sugar} em um refratário de {pan 20x25}.", tips: "Use só os talos: as folhas são tóxicas." }
    fr: { title: Crumble à la rhubarbe, fruit: "Mélangez {le apple} avec la moitié {du sugar} dans un plat de {pan 20x25}.", tips: "N'utilisez que les tiges : les feuilles sont toxiques." }
    de: { title: Rhabarber-Crumble, fruit: "{Den apple} in einer Auflaufform ({pan 20x25}) mit der Hälfte {vom sugar} mischen.", tips: "Nur die Stangen verwenden, die Blätter sind giftig." }
    it: { title: Crumble al rabarbaro, fruit: "Mescolate {il apple} con metà {del sugar} in una pirofila da {pan 20x25}.", tips: "Usate solo le coste: le foglie sono tossiche." }
