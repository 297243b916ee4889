home: [FR, IT, ES, BE, BR, AR, GB, DE]
family: sauce
classic: true
component: true
serves: 4
least: 2
prep: 0
aka: [béchamel, sauce béchamel]
items:
  butter: 40 g
  flour: or gluten-free-flour 40 g, core
  milk: 500 ml, core
  nutmeg: 1 pinch, optional
  salt: 0.5 tsp
steps: { roux: 2, whisk: 3, simmer: 6 }
en:
  title: Béchamel sauce
  aka: [white sauce]
  roux: "Melt {the butter} over a medium heat, add {the flour} and stir for {time} without letting it brown."
  whisk: "Whisk in {the milk} a little at a time, beating until smooth after each addition."
  simmer: "Simmer gently for {time}, stirring, until the sauce coats a spoon. Season with {the salt+nutmeg}."
  tips: "If lumps form, blend the sauce or push it through a sieve."
es:
  title: Salsa bechamel
  aka: [besamel, salsa blanca]
  roux: "Derrite {el butter} a fuego medio, añade {el flour} y remueve {time} sin que tome color."
  whisk: "Vierte {el milk} poco a poco, batiendo bien cada vez para que no salgan grumos."
  simmer: "Cuece la salsa {time} a fuego suave, removiendo, hasta que cubra el dorso de una cuchara. Sazónala con {el salt+nutmeg}."
  tips: "Si quedan grumos, tritúrala o cuélala."
pt:
  title: Molho bechamel
  aka: [molho branco]
  roux: "Derreta {o butter} em fogo médio, junte {o flour} e mexa por {time} sem deixar dourar."
  whisk: "Acrescente {o milk} aos poucos, batendo bem a cada adição para não formar grumos."
  simmer: "Cozinhe em fogo baixo por {time}, mexendo, até o molho cobrir as costas de uma colher. Tempere com {o salt+nutmeg}."
  tips: "Se o molho não ficar liso, passe-o por uma peneira."
pt-PT:
  title: "Molho béchamel"
  tips: "Se o molho não ficar liso, passe-o por um passador."
fr:
  title: Sauce béchamel
  aka: [sauce blanche]
  roux: "Faites fondre {le butter} à feu moyen, ajoutez {le flour} et remuez {time} sans laisser colorer."
  whisk: "Versez {le milk} petit à petit, en fouettant bien à chaque ajout."
  simmer: "Laissez épaissir {time} à feu doux en remuant, jusqu'à ce que la sauce nappe la cuillère. Ajoutez {le salt+nutmeg}."
  tips: "Des grumeaux ? Un coup de mixeur les fait disparaître."
de:
  title: Béchamelsauce
  aka: [Bechamelsoße, weiße Soße, helle Mehlschwitze]
  roux: "{Den butter} bei mittlerer Hitze zerlassen und {den flour} darin {time} farblos anschwitzen."
  whisk: "{Den milk} nach und nach zugießen und jedes Mal mit dem Schneebesen glatt rühren."
  simmer: "Unter Rühren {time} sanft köcheln lassen, bis die Sauce den Löffel überzieht. Mit {salt+nutmeg} würzen."
  tips: "Falls sich Klümpchen bilden, die Sauce kurz mit dem Stabmixer pürieren."
it:
  title: Besciamella
  aka: [salsa besciamella]
  roux: "Sciogliete {il butter} a fuoco medio, unite {il flour} e mescolate {time} senza far colorire."
  whisk: "Versate {il milk} poco alla volta, lavorando bene con la frusta."
  simmer: "Cuocete {time} a fuoco dolce, mescolando, finché la salsa vela il cucchiaio. Condite con {salt+nutmeg}."
  tips: "Se restano grumi, frullatela o passatela al colino."
