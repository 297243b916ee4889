home: [FR]
family: salad
serves: 4
prep: 5
items:
  lentil: 250 g, core, rinsed
  carrot: 1, minor, diced-small
  bay: bay-leaf 1, optional
  shallot: or red-onion 80 g, chopped-fine
  mustard: dijon-mustard or mustard 1 tbsp
  vinegar: red-wine-vinegar or vinegar 2 tbsp, minor
  parsley: 15 g, optional, chopped
  oil: 5 tbsp
  water: 900 ml
  salt: 0.75 tsp
steps: { simmer: 20-25, dress: "3, during", toss: 2 }
en:
  title: French lentil salad
  aka: [Puy lentil salad]
  simmer: "Simmer {the lentil+carrot+bay} in {the water} for {time}, until tender but whole. Drain.[ Discard {the bay}.]"
  dress: "Whisk {the mustard+vinegar+salt} with {the oil} and add {the shallot}."
  toss: "Toss {the lentil} with the dressing while still hot.[ Add {the parsley}.] Eat warm or cold."
  tips: "Small green Puy lentils hold their shape best."
es:
  title: Ensalada francesa de lentejas
  simmer: "Cuece {el lentil+carrot+bay} {time} en {el water}, hasta que {el lentil} {lentil=esté tierno}, pero sin que se {lentil=deshaga/deshagan}. Escurre bien.[ Retira {el bay}.]"
  dress: "Bate {el mustard+vinegar+salt} con {el oil} y añade {el shallot}."
  toss: "Mezcla {el lentil} aún {lentil=caliente} con el aliño.[ Añade {el parsley}.] Sirve la ensalada tibia o fría."
  tips: "La variedad verde de Puy es la que mejor conserva la forma."
pt:
  title: Salada francesa de lentilhas
  simmer: "Cozinhe {o lentil+carrot+bay} {no water} por {time}, até os grãos ficarem macios, mas inteiros. Escorra.[ Retire {o bay}.]"
  dress: "Bata {o mustard+vinegar+salt} com {o oil} e junte {o shallot}."
  toss: "Misture o molho com {o lentil} ainda {lentil=quente}.[ Junte {o parsley}.] Sirva a salada morna ou fria."
  tips: "As lentilhas verdes de Puy são as que melhor mantêm a forma."
pt-PT:
  simmer: "Coza {o lentil+carrot+bay} {no water} durante {time}, até os grãos ficarem macios, mas inteiros. Escorra.[ Retire {o bay}.]"
fr:
  title: Salade de lentilles à l'échalote
  aka: [salade de lentilles du Puy, lentilles vinaigrette]
  simmer: "Faites cuire {le lentil+carrot+bay} dans {le water} pendant {time}, à petits bouillons : {le lentil} {lentil=doit/doivent} être {lentil=tendre} sans se défaire. Égouttez.[ Retirez {le bay}.]"
  dress: "Fouettez {le mustard+vinegar+salt} avec {le oil} et ajoutez {le shallot}."
  toss: "Mélangez {le lentil} encore {lentil=chaud} avec la vinaigrette.[ Ajoutez {le parsley}.] Servez la salade tiède ou froide."
  tips: "Les lentilles vertes du Puy sont celles qui se tiennent le mieux."
de:
  title: Französischer Linsensalat
  simmer: "{Den lentil+carrot+bay} {im water} {time} köcheln lassen, bis die Linsen bissfest sind, und abgießen.[ {Den bay} entfernen.]"
  dress: "{Den mustard+vinegar+salt} mit {dem oil} verquirlen und {den shallot} zugeben."
  toss: "{Den lentil} noch heiß mit der Vinaigrette mischen.[ {Den parsley} unterheben.] Lauwarm oder kalt servieren."
  tips: "Grüne Puy-Linsen behalten ihre Form am besten."
it:
  title: Insalata di lenticchie alla francese
  simmer: "Lessate {il lentil+carrot+bay} {nel water} per {time}, a bollore leggero perché le lenticchie non si sfaldino. Scolate.[ Eliminate {il bay}.]"
  dress: "Sbattete {il mustard+vinegar+salt} con {il oil} e unite {il shallot}."
  toss: "Condite {il lentil} ancora {lentil=caldo} con la vinaigrette.[ Unite {il parsley}.] Servite l'insalata tiepida o fredda."
  tips: "Le lenticchie verdi di Puy tengono meglio la cottura."
