home: [IT, CH, AR, BR]
family: polenta
classic: true
serves: 4
least: 2
prep: 1
aka: [polenta]
items:
  polenta: or cornmeal 250 g, core
  water: 1.25 l
  salt: 1.5 tsp
  butter: 30 g, optional
  cheese: parmesan or fontina 60 g, optional, grated
steps: { whisk: 10, cook: 45, finish: 2 }
en:
  title: "Italian polenta"
  aka: [creamy polenta, soft polenta]
  whisk: "Bring {the water+salt} to the boil in a heavy pan. Pour in {the polenta} in a thin stream, whisking until it thickens."
  cook: "Cook over a very low heat for {time}, stirring well every few minutes, until it pulls away from the sides and is no longer gritty. Add boiling water if it gets too stiff."
  finish: "[Beat in {the butter+cheese}. ]Serve soft straight away, or turn out onto a board to set and slice."
  tips: "The next day, slice any leftovers and grill or fry them."
es:
  title: "Polenta italiana"
  aka: [polenta cremosa]
  whisk: "Hierve {el water} con {el salt} en una olla de fondo grueso. Añade {el polenta} en forma de lluvia, batiendo hasta que espese."
  cook: "Cuece {time} a fuego mínimo, removiendo bien cada pocos minutos, hasta que se despegue de las paredes y no esté arenosa. Añade agua hirviendo si se endurece."
  finish: "[Incorpora {el butter+cheese}. ]Sirve {el polenta} enseguida, o {polenta=vuélcalo} sobre una tabla y {polenta=córtalo} cuando esté firme."
  tips: "Lo que sobre se corta al día siguiente y se dora a la plancha."
pt:
  title: "Polenta italiana"
  aka: [polenta cremosa, polenta mole]
  whisk: "Ferva {o water} com {o salt} em uma panela de fundo grosso. Junte {o polenta} aos poucos, mexendo sem parar, até engrossar."
  cook: "Cozinhe em fogo bem baixo por {time}, mexendo com frequência, até a polenta se soltar das laterais da panela e perder a textura arenosa. Se ficar dura demais, junte água fervente."
  finish: "[Incorpore {o butter+cheese}. ]Sirva na hora ou despeje sobre uma tábua e corte quando firmar."
  tips: "No dia seguinte, fatie o que sobrar e grelhe ou frite."
pt-PT:
  whisk: "Ferva {o water} com {o salt} num tacho de fundo grosso. Junte {o polenta} aos poucos, mexendo sem parar, até engrossar."
  cook: "Cozinhe em lume muito brando durante {time}, mexendo com frequência, até a polenta se soltar das paredes do tacho e perder a textura arenosa. Se ficar demasiado dura, junte água a ferver."
  finish: "[Incorpore {o butter+cheese}. ]Sirva de imediato ou deite a polenta sobre uma tábua e corte-a quando estiver firme."
  tips: "No dia seguinte, corte as sobras em fatias e grelhe-as ou frite-as."
fr:
  title: "Polenta à l'italienne"
  aka: [polenta crémeuse]
  whisk: "Portez {le water} à ébullition avec {le salt} dans une casserole à fond épais. Versez {le polenta} en pluie en fouettant jusqu'à épaississement."
  cook: "Laissez cuire {time} à feu très doux en remuant souvent, jusqu'à ce que la préparation se détache des parois et ne soit plus sableuse. Détendez à l'eau bouillante au besoin."
  finish: "[Incorporez {le butter+cheese}. ]Servez aussitôt, ou renversez la polenta sur une planche et tranchez-la une fois qu'elle est ferme."
  tips: "Le lendemain, tranchez les restes et faites-les griller."
de:
  title: "Italienische Polenta"
  aka: [cremige Polenta, Maisbrei]
  whisk: "{Den water} mit {dem salt} in einem schweren Topf aufkochen. {Den polenta} einrieseln lassen und mit dem Schneebesen rühren, bis die Masse andickt."
  cook: "Bei kleinster Hitze {time} garen und alle paar Minuten kräftig rühren, bis sich der Brei vom Rand löst und nicht mehr sandig ist. Bei Bedarf kochendes Wasser zugeben."
  finish: "[{Den butter+cheese} unterrühren. ]Sofort servieren oder auf ein Brett stürzen, fest werden lassen und schneiden."
  tips: "Reste am nächsten Tag in Scheiben grillen oder braten."
it:
  title: "Polenta"
  aka: [polenta morbida, polenta gialla]
  whisk: "Portate a bollore {il water} con {il salt} in un paiolo o in una pentola dal fondo spesso. Versate {il polenta} a pioggia, mescolando con la frusta."
  cook: "Cuocete per {time} a fuoco bassissimo, rimestando spesso, finché la polenta si stacca dalle pareti e non è più granulosa. Se indurisce troppo, unite acqua bollente."
  finish: "[Mantecate con {il butter+cheese}. ]Servite subito la polenta, oppure rovesciatela su un tagliere e affettatela quando è soda."
  tips: "Se avanza della polenta, il giorno dopo tagliatela a fette e abbrustolitela."
