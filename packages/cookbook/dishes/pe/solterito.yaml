home: [PE]
family: salad
serves: 4
prep: 12
aka: [solterito, solterito arequipeño, soltero de queso]
items:
  beans: broad-bean or edamame 300 g, core, shelled
  corn: sweetcorn 200 g, core
  cheese: fresh-cheese or feta 200 g, optional, diced
  tomato: 2, diced
  onion: red-onion 1, diced-small
  rocoto: 0.5, optional, seeded-chopped
  olive: black-olive 50 g, optional
  parsley: 4 sprig, minor, chopped
  vinegar: red-wine-vinegar 3 tbsp
  oil: olive-oil 3 tbsp
  salt: 0.75 tsp
steps: { boil: 5 + 5, toss: 5 }
en:
  title: Solterito
  boil: "Boil {the beans+corn} for {time}, until tender. Cool under running water and slip off any tough skins."
  toss: "Toss with {the tomato+onion+rocoto+cheese+olive+parsley}, dress with {the vinegar+oil+salt} and leave for {time}."
  serve: "With boiled {potato.pl}."
es:
  title: Solterito arequipeño
  boil: "Hierve {el beans+corn} {time}, hasta que los granos estén tiernos. Enfríalos con agua y quita la piel dura {al beans}."
  toss: "Mezcla {el beans+corn} con {el tomato+onion+rocoto+cheese+olive+parsley}, condimenta con {el vinegar+oil+salt} y deja reposar {time}."
  serve: "Con {potato.pl} cocidas."
pt:
  title: Solterito
  boil: "Cozinhe {o beans+corn} em água fervente por {time}, até os grãos ficarem macios. Passe por água fria e tire a pele dura {do beans}."
  toss: "Misture os grãos com {o tomato+onion+rocoto+cheese+olive+parsley}. Tempere com {o vinegar+oil+salt} e espere {time} antes de servir."
  serve: "Com {potato.pl} cozidas."
pt-PT:
  boil: "Coza {o beans+corn} em água a ferver durante {time}, até os grãos ficarem tenros. Passe-os por água fria e tire a pele dura {do beans}."
fr:
  title: Solterito
  boil: "Faites cuire {le beans+corn} {time} à l'eau bouillante. Passez-les sous l'eau froide et ôtez la peau {du beans} si elle est épaisse."
  toss: "Mélangez le tout avec {le tomato+onion+rocoto+cheese+olive+parsley}. Assaisonnez avec {le vinegar+oil+salt}, puis laissez reposer {time}."
  serve: "Avec {du potato.pl} à l'eau."
de:
  title: Solterito
  boil: "{Den beans+corn} in {time} weich kochen und abschrecken. {Den beans} aus der Haut drücken, falls diese hart ist."
  toss: "Mit {dem tomato+onion+rocoto+cheese+olive+parsley} mischen, mit {dem vinegar+oil+salt} anmachen und {time} ziehen lassen."
  serve: "Mit gekochten {potato.pl}."
it:
  title: Solterito
  boil: "Lessate {il beans+corn} per {time} e raffreddate il tutto sotto l'acqua. Togliete la pellicina {al beans}."
  toss: "Mescolate {il beans+corn} con {il tomato+onion+rocoto+cheese+olive+parsley}, condite con {il vinegar+oil+salt} e fate riposare per {time}."
  serve: "Con {potato.pl} lesse."
