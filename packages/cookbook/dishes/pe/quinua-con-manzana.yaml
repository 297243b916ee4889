home: [PE, BO]
family: drink
classic: true
serves: 4
prep: 5
aka: [quinua con manzana, quinua carretillera]
items:
  quinoa: 100 g, core, rinsed
  apple: 2, core, peeled-diced
  cinnamon: cinnamon-stick 1, minor
  clove: 2, optional
  sugar: or panela 50 g
  starch: potato-starch or cornstarch 1 tbsp, optional
  water: 1200 ml
steps: { simmer: 20, finish: 3 }
en:
  title: Peruvian quinoa and apple drink
  simmer: "Simmer {the quinoa+apple+cinnamon+clove} in {the water} for {time}, until the grains burst."
  finish: "Remove the spices and stir in {the sugar}.[ Mix {the starch} with a little cold water, stir it into the pan and boil until the drink thickens slightly.] Serve hot, in glasses."
  tips: "Rinse the grains until the water stops foaming, or they will taste bitter."
es:
  title: Quinua con manzana
  simmer: "Hierve {el quinoa+apple+cinnamon+clove} en {el water} {time} a fuego suave, hasta que el grano reviente."
  finish: "Retira las especias y endulza con {el sugar}.[ Disuelve {el starch} en un poco de agua fría, añade la mezcla a la olla y deja hervir hasta que la bebida tome cuerpo.] Sirve caliente, en vasos."
  tips: "Lava {el quinoa} hasta que deje de hacer espuma; si no, la bebida quedará amarga."
pt:
  title: Bebida peruana de quinoa e maçã
  simmer: "Cozinhe {o quinoa+apple+cinnamon+clove} {no water} por {time} em fogo baixo, até os grãos abrirem."
  finish: "Retire as especiarias e adoce com {o sugar}.[ Dissolva {o starch} em um pouco de água fria, junte à panela e ferva até encorpar.] Sirva quente, em copos."
  tips: "Lave {o quinoa} até a água parar de fazer espuma, senão a bebida fica amarga."
pt-PT:
  simmer: "Coza {o quinoa+apple+cinnamon+clove} {no water} durante {time}, em lume brando, até os grãos abrirem."
  finish: "Retire as especiarias e adoce com {o sugar}.[ Dissolva {o starch} num pouco de água fria, {starch=junte-o} à panela e deixe ferver até engrossar.] Sirva quente, em copos."
fr:
  title: Boisson péruvienne au quinoa et à la pomme
  simmer: "Faites frémir {le quinoa+apple+cinnamon+clove} {time} dans {le water}, jusqu'à ce que les grains éclatent."
  finish: "Retirez les épices et ajoutez {le sugar}.[ Délayez {le starch} dans un peu d'eau froide, {starch=versez-le} dans la casserole et laissez épaissir légèrement.] Servez la boisson chaude, dans des verres."
  tips: "Rincez {le quinoa} jusqu'à ce que l'eau ne mousse plus, pour en ôter l'amertume."
de:
  title: Peruanisches Quinoa-Apfel-Getränk
  simmer: "{Den quinoa+apple+cinnamon+clove} {im water} {time} köcheln lassen, bis die Körner aufplatzen."
  finish: "Die Gewürze entfernen und {den sugar} einrühren.[ {Den starch} kalt anrühren, zugeben und kurz aufkochen.] Heiß in Gläsern servieren."
  tips: "{Den quinoa} so lange abspülen, bis das Wasser nicht mehr schäumt, sonst schmeckt das Getränk bitter."
it:
  title: Bevanda peruviana di quinoa e mela
  simmer: "Fate sobbollire {il quinoa+apple+cinnamon+clove} {nel water} per {time}, finché i chicchi si aprono."
  finish: "Togliete le spezie e unite {il sugar}.[ Stemperate {il starch} in poca acqua fredda, {starch=versatelo} in pentola e fate addensare appena.] Servite la bevanda calda, nei bicchieri."
  tips: "Sciacquate i chicchi finché non fanno più schiuma, o saranno amari."
