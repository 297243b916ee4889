home: [FR]
family: salad
serves: 4
prep: 10
aka: [céleri rémoulade]
items:
  celeriac: 500 g, core, peeled-grated
  lemon: 0.5, juiced
  mayo: mayonnaise 120 g, core
  mustard: dijon-mustard 1 tbsp
  parsley: 1 tbsp, optional, chopped
  salt: 0.5 tsp
steps: { rest: 15, mix: 3 }
en:
  title: "Celeriac remoulade"
  rest: "Toss {the celeriac} at once with {the salt} and the juice of {the lemon}. Leave for {time} to soften, then squeeze lightly."
  mix: "Stir together {the mayo+mustard} and mix this dressing into the salad[, then scatter with {the parsley}]."
  tips: "It is better still after a few hours in the fridge."
en-US:
  title: "Celery root remoulade"
es:
  title: "{celeriac} en rémoulade"
  rest: "En cuanto ralles {el celeriac}, {celeriac=mézclalo} con {el salt} y el zumo {del lemon}. Deja que se ablande {time} y {celeriac=escúrrelo} apretando un poco."
  mix: "Mezcla {el mayo+mustard}, aliña {el celeriac} con esta salsa[ y espolvorea con {el parsley}]."
  tips: "Mejora tras unas horas en la nevera."
pt:
  title: "{celeriac} com molho rémoulade"
  rest: "Logo depois de ralar {o celeriac}, {celeriac=misture-o} com {o salt} e o suco {do lemon}. Deixe amaciar por {time} e esprema de leve."
  mix: "Misture {o mayo+mustard} e envolva {o celeriac} nesse molho.[ Polvilhe com {o parsley}.]"
  tips: "Fica ainda melhor após algumas horas na geladeira."
pt-PT:
  rest: "Logo depois de ralar {o celeriac}, {celeriac=misture-o} com {o salt} e o sumo {do lemon}. {celeriac=Deixe-o} amolecer durante {time} e {celeriac=esprema-o} ligeiramente."
fr:
  title: "Céleri rémoulade"
  rest: "Sitôt {le celeriac} {celeriac=râpé}, {celeriac=mélangez-le} avec {le salt} et le jus {du lemon}. {celeriac=Laissez-le} dégorger {time}, puis {celeriac=pressez-le} légèrement."
  mix: "Mélangez {le mayo+mustard}, puis enrobez {le celeriac} de cette sauce[ et parsemez {de parsley}]."
  tips: "Cette salade est encore meilleure après quelques heures au frais."
de:
  title: "Französischer Selleriesalat"
  aka: [Sellerie-Remoulade]
  rest: "{Den celeriac} sofort mit {dem salt} und {lemon~saft} mischen. {time} ziehen lassen und leicht ausdrücken."
  mix: "{Den mayo+mustard} verrühren und untermischen[, mit {parsley} bestreuen]."
  tips: "Nach ein paar Stunden im Kühlschrank schmeckt der Salat noch besser."
it:
  title: "Sedano rapa in rémoulade"
  rest: "Mescolate subito {il celeriac} con {il salt} e il succo {del lemon}. Lasciate ammorbidire {time} e strizzate appena."
  mix: "Amalgamate {il mayo+mustard}, condite l'insalata[ e cospargete di {parsley}]."
  tips: "Dopo qualche ora in frigo è ancora più buono."
