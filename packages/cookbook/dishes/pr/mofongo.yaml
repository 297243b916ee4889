home: [PR, DO]
family: mash
classic: true
serves: 4
prep: 8
aka: [mofongo]
items:
  plantain: green-plantain 4, core, peeled-chunks
  garlic: 5 clove, core
  crackling: pork-crackling 80 g, optional, crumbled
  olive: olive-oil 3 tbsp
  stock: chicken-stock 200 ml, hot
  salt: 0.75 tsp
  oil: for-frying
steps: { heat-frying-oil: "5, 160C, of oil", fry: 10-12, pound: "2, during", mash: 5 }
en:
  title: "Mofongo"
  aka: [Puerto Rican mashed plantains]
  fry: "Fry {the plantain} for {time}, until golden and tender but not browned. Drain."
  pound: "Pound {the garlic+salt} to a paste in a large mortar and stir in {the olive}."
  mash: "Add the hot fried pieces to the mortar in batches and pound them[ with {the crackling}], adding spoonfuls of {stock} until the mash holds together. Pack it into cups, turn out onto plates and serve the remaining broth alongside."
  tips: "Mash the pieces while they are hot and serve at once, because mofongo hardens as it cools."
es:
  title: "Mofongo"
  aka: [mofongo puertorriqueño]
  fry: "Fríe {el plantain} {time}, hasta que {plantain=esté tierno} y apenas {plantain=dorado}, y {plantain=escúrrelo}."
  pound: "Maja {el garlic+salt} en un pilón o mortero grande y añade {el olive}."
  mash: "En el mismo mortero, machaca por tandas {el plantain} aún {plantain=caliente}[ con {el crackling}], añadiendo cucharadas de {stock} hasta obtener una masa compacta. Moldéala en tazas, desmóldala y sírvela con el caldo restante."
  tips: "Prepara el mofongo con {el plantain} recién {plantain=frito} y cómelo enseguida, porque se endurece al enfriarse."
pt:
  title: "Mofongo"
  aka: [mofongo porto-riquenho]
  fry: "Frite {o plantain} por {time}, até os pedaços ficarem macios e só um pouco dourados. Escorra."
  pound: "Soque {o garlic+salt} em um pilão grande e junte {o olive}."
  mash: "Junte ao pilão, aos poucos, {o plantain} ainda {plantain=quente/quentes}[, com {o crackling},] e soque, acrescentando colheradas de {stock}, até obter uma massa homogênea. Pressione-a em tigelinhas, desenforme e sirva com o caldo restante."
  tips: "Soque {o plantain} logo depois de fritar e sirva em seguida: o mofongo endurece ao esfriar."
pt-PT:
  fry: "Frite {o plantain} durante {time}, até os pedaços ficarem macios e só um pouco dourados. Escorra-os."
  mash: "Junte ao almofariz, aos poucos, {o plantain} ainda {plantain=quente/quentes}[, com {o crackling},] e pise, acrescentando colheradas de {stock}, até obter uma massa homogénea. Calque-a em tigelas pequenas, desenforme-a e sirva-a com o caldo restante."
  tips: "Pise {o plantain} logo depois de {plantain=o} fritar e sirva de imediato: o mofongo endurece ao arrefecer."
fr:
  title: "Mofongo"
  aka: [purée de plantain portoricaine]
  fry: "Faites frire {le plantain} {time}, jusqu'à ce que les morceaux soient tendres et blonds. Égouttez."
  pound: "Pilez {le garlic+salt} dans un grand mortier et ajoutez {le olive}."
  mash: "Ajoutez les morceaux {de plantain} encore chauds et pilez-les en plusieurs fois[, avec {le crackling}], en mouillant de quelques cuillerées {de stock} pour lier. Tassez la préparation dans de petits bols, démoulez et servez avec le reste du bouillon."
  tips: "Pilez à chaud et mangez aussitôt : le mofongo durcit en refroidissant."
de:
  title: "Mofongo"
  aka: [Kochbananenstampf]
  fry: "{Den plantain} {time} frittieren, bis die Stücke weich und goldgelb sind. Abtropfen lassen."
  pound: "{Den garlic+salt} in einem großen Mörser zerreiben und {den olive} einrühren."
  mash: "{Den plantain} noch heiß portionsweise[ mit {dem crackling}] im Mörser zerstampfen und löffelweise {stock} zugeben, bis die Masse zusammenhält. In Tassen drücken, auf Teller stürzen und den Rest {vom stock} dazu reichen."
  tips: "{Den plantain} heiß zerstampfen und das Mofongo sofort essen, denn beim Abkühlen wird es hart."
it:
  title: "Mofongo"
  aka: [purè di platano portoricano]
  fry: "Friggete {il plantain} per {time}, finché i pezzi sono teneri e appena dorati, poi scolateli."
  pound: "Pestate {il garlic+salt} in un grande mortaio e unite {il olive}."
  mash: "Aggiungete poco per volta {il plantain} ancora {plantain=caldo} e {plantain=pestatelo}[ con {il crackling}], bagnando con qualche cucchiaiata di {stock}, finché il composto è ben legato. Pressatelo in alcune tazze, sformatelo e servitelo con il brodo rimasto."
  tips: "Pestate {il plantain} ancora {plantain=caldo} e servite subito: raffreddandosi, il mofongo si indurisce."
