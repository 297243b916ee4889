home: [ES]
family: salad
classic: true
serves: 4
prep: 8
aka: [ensalada campera]
items:
  potato: waxy-potato or potato 700 g, core, peeled-chunks
  tomato: 2, core, chunks
  pepper: green-pepper 1, diced
  onion: 80 g, sliced-thin
  tuna: 160 g, optional, drained
  egg: 2, optional, hard-boiled, quartered
  olive: 60 g, optional
  oil: olive-oil 5 tbsp
  vinegar: sherry-vinegar or vinegar 2 tbsp, minor
  salt: 0.75 tsp
steps: { boil-until-tender: "15, of potato", dress: 30, mix: 2 }
en:
  title: Ensalada campera
  aka: [Spanish potato salad]
  dress: "Whisk {the oil+vinegar+salt}, pour over {the potato} while still warm and leave to cool for {time}."
  mix: "Gently fold in {the tomato+pepper+onion+tuna+olive}[ and top with {the egg}]."
  tips: "A couple of hours in the fridge improves it."
es:
  title: Ensalada campera
  dress: "Bate {el oil+vinegar+salt}, vierte el aliño sobre {el potato} aún {potato=caliente} y deja enfriar {time}."
  mix: "Incorpora con cuidado {el tomato+pepper+onion+tuna+olive}[ y corona con {el egg}]."
  tips: "La ensalada está aún mejor si reposa un par de horas en la nevera."
pt:
  title: Salada campera espanhola
  dress: "Bata {o oil+vinegar+salt}, despeje sobre {o potato} ainda {potato=morno} e deixe esfriar por {time}."
  mix: "Junte {ao potato} {o tomato+pepper+onion+tuna+olive} e misture com cuidado.[ Finalize com {o egg}.]"
  tips: "Fica melhor depois de algumas horas na geladeira."
pt-PT:
  dress: "Bata {o oil+vinegar+salt}, deite este molho sobre {o potato} ainda {potato=morno} e deixe arrefecer durante {time}."
  mix: "Envolva com cuidado {o tomato+pepper+onion+tuna+olive}[ e termine com {o egg}]."
fr:
  title: Salade campera espagnole
  dress: "Fouettez {le oil+vinegar+salt}. Versez cette vinaigrette sur {le potato} encore {potato=chaud} et laissez refroidir {time}."
  mix: "Incorporez délicatement {le tomato+pepper+onion+tuna+olive}[ et garnissez avec {le egg}]."
  tips: "Cette salade gagne à reposer quelques heures au frais."
de:
  title: Ensalada campera
  aka: [spanischer Kartoffelsalat]
  dress: "{Den oil+vinegar+salt} verrühren. {Den potato} noch warm damit übergießen und {time} abkühlen lassen."
  mix: "{Den tomato+pepper+onion+tuna+olive} vorsichtig unterheben[ und {den egg} darauflegen]."
  tips: "Der Salat schmeckt noch besser, wenn er im Kühlschrank durchgezogen ist."
it:
  title: Insalata campera spagnola
  dress: "Sbattete {il oil+vinegar+salt}, versate il condimento {sul potato} ancora {potato=caldo} e lasciate raffreddare per {time}."
  mix: "Unite con delicatezza {il tomato+pepper+onion+tuna+olive}[ e completate con {il egg}]."
  tips: "Migliora con un paio d'ore in frigorifero."
