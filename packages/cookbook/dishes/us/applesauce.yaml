home: [US, CA]
family: compote
serves: 6
prep: 10
aka: [applesauce]
items:
  apple: 1300 g, core, peeled-chunks
  water: or apple-juice 180 ml
  lemon: lemon-juice 1 tbsp, minor
  sugar: brown-sugar or sugar 50 g, optional
  cinnamon: 1 tsp, minor
  salt: 1 pinch
steps: { simmer: 3 + 15-20, mash: 3, cool: 10 }
en:
  title: "Cinnamon applesauce"
  aka: [apple sauce, homemade applesauce, chunky applesauce]
  simmer: "Bring {the apple+water+lemon+salt} to the boil in a heavy pan. Cover and simmer over a low heat for {time2}, stirring now and then, until the fruit falls apart."
  mash: "Mash for a chunky sauce, or blend for a smooth one. Stir in {the cinnamon}.[ Taste, then sweeten with as much of {the sugar} as it needs.]"
  cool: "Leave to cool for {time}: it thickens as it stands. Serve warm or chilled."
  tips: "It keeps for five days in the fridge, and freezes well."
  serve: "As a snack, or with {pork-chop.pl}."
es:
  title: "Puré de manzana con canela"
  aka: [compota de manzana con canela, salsa de manzana]
  simmer: "Lleva a ebullición {el apple+water+lemon+salt} en una olla de fondo grueso. Tapa y cuece {time2} a fuego suave, removiendo de vez en cuando, hasta que la fruta se deshaga."
  mash: "Aplástala si quieres el puré con trozos, o tritúrala si lo prefieres fino. Incorpora {el cinnamon}.[ Prueba y endulza al gusto con {el sugar}.]"
  cool: "Deja templar el puré {time}; espesará al reposar. Sírvelo tibio o frío."
  tips: "Dura cinco días en la nevera y se congela bien."
  serve: "De merienda o con {pork-chop.pl}."
pt:
  title: "Purê de maçã com canela"
  aka: [molho de maçã, compota de maçã com canela]
  simmer: "Leve {o apple+water+lemon+salt} ao fogo em uma panela de fundo grosso. Quando ferver, tampe e cozinhe em fogo baixo por {time2}, mexendo de vez em quando, até a fruta se desfazer."
  mash: "Amasse a fruta, se quiser um purê com pedaços, ou triture-a, se o preferir liso. Junte {o cinnamon} e misture.[ Prove e adoce a gosto com {o sugar}.]"
  cool: "Espere {time}, para engrossar um pouco. Sirva morno ou frio."
  tips: "O purê dura cinco dias na geladeira e pode ser congelado."
  serve: "Como lanche ou com {pork-chop.pl}."
pt-PT: { title: Puré de maçã com canela, mash: "Esmague a fruta, se quiser um puré com pedaços, ou triture-a, se o preferir liso. Junte {o cinnamon} e misture.[ Prove e adoce a gosto com {o sugar}.]", serve: "Ao lanche ou com {pork-chop.pl}." }
fr:
  title: "Compote de pommes à la cannelle"
  aka: [compote pomme cannelle]
  simmer: "Portez {le apple+water+lemon+salt} à ébullition dans une casserole à fond épais. Couvrez et laissez mijoter {time2} à feu doux, en remuant de temps en temps, jusqu'à ce que les fruits se défassent."
  mash: "Écrasez les fruits pour une compote avec des morceaux, ou mixez-les pour une compote lisse. Incorporez {le cinnamon}.[ Goûtez, puis ajoutez {du sugar} si nécessaire.]"
  cool: "Laissez tiédir la compote {time} : elle épaissit en reposant. Servez-la tiède ou bien froide."
  tips: "Cette compote se conserve cinq jours au réfrigérateur et se congèle bien."
  serve: "En collation, ou avec {du pork-chop.pl}."
de:
  title: "Apfelmus mit Zimt"
  aka: [amerikanisches Apfelmus, Zimt-Apfelmus]
  simmer: "{Den apple+water+lemon+salt} in einem schweren Topf aufkochen. Zugedeckt bei kleiner Hitze {time2} köcheln lassen und ab und zu umrühren, bis die Stücke zerfallen."
  mash: "Grob zerstampfen oder fein pürieren. {Den cinnamon} einrühren.[ Probieren und nach Geschmack mit {dem sugar} süßen.]"
  cool: "{time} abkühlen lassen, dabei dickt das Mus nach. Warm oder gekühlt servieren."
  tips: "Im Kühlschrank hält sich das Mus fünf Tage, und es lässt sich gut einfrieren."
  serve: "Für zwischendurch oder mit {pork-chop.pl}."
it:
  title: "Composta di mele alla cannella"
  aka: [salsa di mele, purea di mele alla cannella]
  simmer: "Portate a bollore {il apple+water+lemon+salt} in una casseruola dal fondo spesso. Coprite e cuocete a fuoco dolce per {time2}, mescolando di tanto in tanto, finché la frutta si disfa."
  mash: "Schiacciate la frutta per una composta rustica, oppure frullatela se la preferite liscia. Unite {il cinnamon}.[ Assaggiate e addolcite a piacere con {il sugar}.]"
  cool: "Lasciate intiepidire la composta per {time}: riposando si addensa. Servitela tiepida o fredda."
  tips: "Si conserva in frigorifero per cinque giorni e si può congelare."
  serve: "A merenda, oppure con {pork-chop.pl}."
