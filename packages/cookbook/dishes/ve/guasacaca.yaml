home: [VE]
family: sauce
serves: 8
least: 4
prep: 8
aka: [guasacaca]
items:
  avocado: 2, core, ripe
  cilantro: 0.5 bunch, core
  parsley: 0.5 bunch, optional
  bell: green-pepper 0.5, chopped
  onion: 0.5, chopped
  garlic: 2 clove, minor
  vinegar: 3 tbsp
  oil: 5 tbsp
  salt: 1 tsp
steps: { blend: 2, finish: 2 }
en:
  title: Guasacaca
  aka: [Venezuelan avocado sauce]
  blend: "Blend {the onion+bell+garlic+cilantro+parsley+vinegar+salt} until very fine."
  finish: "Add {the avocado} and blend again, trickling in {the oil} and enough water to make a spoonable sauce."
  serve: "With anything grilled, or with boiled {cassava}."
es:
  title: Guasacaca
  blend: "Tritura {el onion+bell+garlic+cilantro+parsley+vinegar+salt} hasta obtener una mezcla muy fina."
  finish: "Agrega {el avocado} y vuelve a triturar, echando {el oil} en un hilo fino y el agua necesaria para obtener una salsa cremosa."
  serve: "Con una parrillada o con {cassava}."
pt:
  title: Guasacaca
  blend: "Triture {o onion+bell+garlic+cilantro+parsley+vinegar+salt} até obter uma pasta fina."
  finish: "Junte {o avocado} e triture de novo, acrescentando {o oil} em fio e água suficiente para obter um molho cremoso."
  serve: "Com grelhados ou {cassava} cozida."
fr:
  title: Guasacaca
  blend: "Mixez très finement {le onion+bell+garlic+cilantro+parsley+vinegar+salt}."
  finish: "Ajoutez {le avocado} et mixez de nouveau en versant {le oil} en filet, avec assez d'eau pour obtenir une sauce onctueuse."
  serve: "Avec des grillades ou {du cassava} bouilli."
de:
  title: Guasacaca
  blend: "{Den onion+bell+garlic+cilantro+parsley+vinegar+salt} sehr fein pürieren."
  finish: "{Den avocado} zugeben und weitermixen, dabei {den oil} und so viel Wasser einlaufen lassen, dass eine cremige Sauce entsteht."
  serve: "Zu Gegrilltem oder gekochtem {cassava}."
it:
  title: Guasacaca
  blend: "Frullate molto finemente {il onion+bell+garlic+cilantro+parsley+vinegar+salt}."
  finish: "Unite {il avocado} e frullate ancora, versando {il oil} a filo e tanta acqua quanta ne serve per ottenere una salsa cremosa."
  serve: "Con le grigliate o con {cassava} lessa."
