home: [ES]
family: soup
serves: 4
prep: 8
aka: [salmorejo, salmorejo cordobés]
items:
  tomato: 1 kg, core, very-ripe, chunks
  bread: 200 g, core, stale, torn
  garlic: 1 clove, minor
  oil: olive-oil 100 ml
  salt: 1 tsp
  egg: 2, optional, hard-boiled, chopped
  ham: serrano-ham or cured-ham 60 g, optional, diced-small
steps: { puree: 4 + 10, blend: 4, cool: 2h }
en:
  title: Salmorejo
  puree: "Blend {the tomato}, pass the purée through a sieve onto {the bread} and leave to soak for {time2}."
  blend: "Blend again with {the garlic+salt} for {time}, trickling in {the oil}, until silky and thick enough for a spoon to leave a trail."
  cool: "Chill for {time} and serve in bowls[, topped with {the egg+ham}]."
  tips: "Add no water: if it is too thick, blend in more {tomato}."
es:
  title: Salmorejo cordobés
  puree: "Tritura {el tomato}, cuela el puré sobre {el bread} y deja que este se empape {time2}."
  blend: "Añade {el garlic+salt} y tritúralo todo durante {time}, incorporando {el oil} en un hilo fino, hasta obtener una crema lisa y espesa."
  cool: "Refrigera {time} y sirve en cuencos[, con {el egg+ham} por encima]."
  tips: "No lleva agua: si queda muy espeso, añade más {tomato.sg}."
pt:
  title: Salmorejo
  puree: "Triture {o tomato}, passe o purê por uma peneira sobre {o bread} e deixe amolecer por {time2}."
  blend: "Triture de novo com {o garlic+salt} por {time}, juntando {o oil} em fio, até ter um creme liso e espesso."
  cool: "Leve à geladeira por {time} e sirva em tigelas[, com {o egg+ham} por cima]."
  tips: "O salmorejo não leva água: se ficar muito grosso, junte mais {tomato.sg}."
pt-PT:
  puree: "Triture {o tomato}, coe o puré sobre {o bread} e deixe amolecer durante {time2}."
fr:
  title: Salmorejo
  puree: "Mixez {le tomato}, passez ce coulis au tamis et versez-le sur {le bread}. Laissez tremper {time2}."
  blend: "Mixez de nouveau {time} avec {le garlic+salt}, en versant {le oil} en filet, pour obtenir une crème lisse et épaisse."
  cool: "Réfrigérez {time} et servez dans des bols[, avec {le egg+ham} en garniture]."
  tips: "N'ajoutez pas d'eau : si le salmorejo est trop épais, détendez-le avec un peu {de tomato.sg}."
de:
  title: Salmorejo
  puree: "{Den tomato} pürieren und durch ein Sieb auf {den bread} passieren. {Den bread} {time2} darin einweichen."
  blend: "Alles mit {dem garlic+salt} {time} mixen und dabei {den oil} einlaufen lassen, bis eine dicke, samtige Creme entsteht."
  cool: "{time} kalt stellen und in Schalen anrichten[, mit {dem egg+ham} bestreuen]."
  tips: "Kein Wasser zugeben: Ist die Creme zu dick, mehr {tomato} untermixen."
it:
  title: Salmorejo
  puree: "Frullate {il tomato}, {tomato=passatelo} al setaccio {sul bread} e lasciate ammorbidire {time2}."
  blend: "Frullate di nuovo per {time} con {il garlic+salt}, versando {il oil} a filo, fino a ottenere una crema liscia e densa."
  cool: "Tenete in frigo per {time} e servite in ciotole[, guarnendo con {il egg+ham}]."
  tips: "Se il salmorejo è troppo denso, non allungatelo con acqua: aggiungete altro {tomato.sg}."
