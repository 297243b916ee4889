home: [DE, DK]
family: compote
serves: 4
prep: 5
aka: [Rote Grütze, rødgrød]
items:
  berries: 600 g, core
  juice: grape-juice or cranberry-juice or apple-juice 300 ml
  sugar: 70 g
  starch: cornstarch 30 g, core
  vanilla: 1 tsp, optional
  cream: 150 ml, optional
steps: { mix: 3, thicken: 1, fruit: 2, chill: 2h, pour: 1 }
en:
  title: Rote Grütze
  aka: [red berry pudding]
  mix: "Mix {the starch} with a little of {the juice} until smooth. Bring the rest of {the juice} to the boil with {the sugar+vanilla}."
  thicken: "Whisk the cold mixture into the boiling liquid and boil for {time}, until clear and thick."
  fruit: "Fold in {the berries}, bring just back to the boil and pour into a bowl."
  pour: "Serve cold[, with {the cream} poured over]."
  tips: "Frozen fruit can go in without thawing; just boil it briefly."
es:
  title: Rote Grütze
  aka: [compota alemana de frutos rojos]
  mix: "Disuelve {el starch} en un poco {del juice}. Lleva a ebullición el resto {del juice} con {el sugar+vanilla}."
  thicken: "Añade {el starch} {starch=disuelto}, sin dejar de batir, y hierve {time}, hasta que el líquido espese y se vuelva translúcido."
  fruit: "Incorpora {el berries}, deja que vuelva a hervir y pasa la compota a un bol."
  pour: "Sirve la compota fría[, con {el cream} por encima]."
  tips: "Si usas fruta congelada, añádela sin descongelar y deja que hierva bien."
pt:
  title: Rote Grütze
  aka: [compota alemã de frutas vermelhas]
  mix: "Dissolva {o starch} em um pouco {do juice}. Ferva o resto com {o sugar+vanilla}."
  thicken: "Junte {o starch} {starch=dissolvido}, mexendo, e ferva por {time}, até engrossar."
  fruit: "Acrescente {o berries}, espere voltar a ferver e passe para uma tigela."
  pour: "Sirva bem frio[, com {o cream} por cima]."
  tips: "Se usar fruta congelada, junte-a sem descongelar e deixe ferver bem."
pt-PT:
  fruit: "Acrescente {o berries}, deixe levantar fervura de novo e passe o doce para uma tigela."
  tips: "Se usar fruta congelada, junte-a sem a descongelar e deixe ferver bem."
fr:
  title: Rote Grütze
  aka: [compotée de fruits rouges à l'allemande]
  mix: "Délayez {le starch} dans un peu {de juice}. Portez le reste à ébullition avec {le sugar+vanilla}."
  thicken: "Versez-y {le starch} {starch=délayé} en fouettant et faites épaissir {time}."
  fruit: "Ajoutez {le berries}, donnez un bouillon et versez dans un saladier."
  pour: "Servez bien frais[, avec {le cream}]."
  tips: "Inutile de décongeler les fruits surgelés : veillez simplement à les faire bouillir un instant."
de:
  title: Rote Grütze
  aka: [Beerengrütze]
  mix: "{Den starch} mit etwas {juice} glatt rühren. Den übrigen Saft mit {dem sugar+vanilla} aufkochen."
  thicken: "{Den starch} in den kochenden Saft rühren und {time} köcheln lassen, bis die Flüssigkeit klar und dick ist."
  fruit: "{Den berries} unterheben, einmal aufwallen lassen und in eine Schüssel füllen."
  pour: "Kalt servieren[ und {den cream} darübergießen]."
  tips: "Tiefgekühlte Früchte unaufgetaut zugeben und kurz durchkochen."
it:
  title: Rote Grütze
  aka: [composta tedesca di frutti rossi]
  mix: "Sciogliete {il starch} in un po' di {juice}. Portate a bollore il resto {del juice} con {il sugar+vanilla}."
  thicken: "Versate {il starch} {starch=sciolto} nel liquido bollente, mescolando con la frusta, e fate addensare per {time}."
  fruit: "Aggiungete {il berries}, fate riprendere il bollore e versate in una ciotola."
  pour: "Servite la composta ben fredda[, con {il cream}]."
  tips: "Potete usare la frutta surgelata senza scongelarla: in tal caso fatela bollire per qualche istante."
