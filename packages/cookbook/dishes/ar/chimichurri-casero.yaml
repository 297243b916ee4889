home: [AR, UY, PY]
family: sauce
classic: true
component: true
serves: 8
prep: 10
aka: [chimichurri, chimi]
items:
  parsley: 1 bunch, core, chopped-fine
  garlic: 3 clove, core, chopped-fine
  oregano: 1 tbsp, dried
  chilli-flakes: 2 tsp, optional
  water: 3 tbsp, hot
  vinegar: red-wine-vinegar or vinegar 3 tbsp
  oil: 120 ml
  salt: 1 tsp
steps: { steep: 5, mix: 10 }
en:
  title: Argentine chimichurri
  aka: [chimichurri sauce]
  steep: "Put {the oregano+chilli-flakes+salt} in a jar, add {the water} and leave to swell for {time}."
  mix: "Stir in {the parsley+garlic+vinegar}, then {the oil}. Rest for at least {time}, and keep in the fridge for up to four days."
  tips: "Chop by hand: a blender turns it into a bitter paste."
es:
  title: Chimichurri casero
  aka: [salsa chimichurri]
  steep: "Pon {el oregano+chilli-flakes+salt} en un frasco, agrega {el water} y deja hidratar {time}."
  mix: "Incorpora {el parsley+garlic+vinegar} y, al final, {el oil}. Deja reposar el chimichurri al menos {time}. En la nevera se conserva hasta cuatro días."
  tips: "Pica todo a cuchillo: si lo trituras, queda una pasta amarga."
pt:
  title: Molho chimichurri
  steep: "Coloque {o oregano+chilli-flakes+salt} em um pote, junte {o water} e deixe hidratar por {time}."
  mix: "Junte {o parsley+garlic+vinegar}. Por último, misture {o oil}. Deixe descansar por pelo menos {time}. O molho dura até quatro dias na geladeira."
  tips: "Pique tudo com a faca: triturado, o molho fica pastoso e amargo."
fr:
  title: Sauce chimichurri
  steep: "Mettez {le oregano+chilli-flakes+salt} dans un bocal, versez {le water} et laissez gonfler {time}."
  mix: "Incorporez {le parsley+garlic+vinegar}, puis {le oil}. Laissez reposer au moins {time} ; la sauce se garde quatre jours au frais."
  tips: "Hachez les herbes au couteau : au mixeur, vous obtiendriez une purée amère."
de:
  title: Argentinisches Chimichurri
  steep: "{Den oregano+chilli-flakes+salt} in einem Glas mit {dem water} übergießen und {time} quellen lassen."
  mix: "{Den parsley+garlic+vinegar} einrühren, zuletzt {den oil}. Mindestens {time} ziehen lassen. Im Kühlschrank hält sich das Chimichurri bis zu vier Tage."
  tips: "Die Zutaten von Hand hacken, denn im Mixer wird das Chimichurri bitter."
it:
  title: Salsa chimichurri
  steep: "Mettete {il oregano+chilli-flakes+salt} in un vasetto, versate {il water} e lasciate reidratare {time}."
  mix: "Unite {il parsley+garlic+vinegar}; per ultimo versate {il oil}. Fate riposare la salsa per almeno {time}; in frigorifero si conserva per quattro giorni."
  tips: "Tritate tutto al coltello: se frullata, la salsa diventa amara."
