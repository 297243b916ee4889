home: [MX, US]
family: sauce
serves: 4
prep: 10
aka: [pico de gallo, salsa bandera, salsa fresca]
items:
  tomato: 4, core, diced-small
  onion: 0.5, core, chopped-fine
  chilli: serrano-chilli or chilli 1, chopped-fine
  cilantro: 1 handful, chopped
  lime: 1, minor
  salt: 0.5 tsp
steps: { steep: 5, mix: 10 }
en:
  title: Pico de gallo
  aka: [fresh tomato salsa]
  steep: "Squeeze {the lime} over {the onion+chilli}, add {the salt} and leave for {time} to take off the raw edge."
  mix: "Fold in {the tomato+cilantro} and leave for {time} before serving."
  tips: "Chop by hand with a sharp knife: a food processor makes it watery."
es:
  title: Pico de gallo
  steep: "Exprime {el lime} sobre {el onion+chilli}, añade {el salt} y deja macerar {time} para suavizar el sabor."
  mix: "Incorpora {el tomato+cilantro} y deja reposar {time} antes de servir."
  tips: "Pica todo a cuchillo: con la picadora, las verduras sueltan demasiada agua."
pt:
  title: Pico de gallo
  aka: [vinagrete mexicano]
  steep: "Esprema {o lime} sobre {o onion+chilli}, junte {o salt} e espere {time} para suavizar o sabor."
  mix: "Misture {o tomato+cilantro} e deixe descansar por {time} antes de servir."
  tips: "Pique tudo à faca: no processador, a mistura fica aguada."
fr:
  title: Pico de gallo
  steep: "Pressez {le lime} sur {le onion+chilli}, ajoutez {le salt} et laissez reposer {time} pour atténuer le piquant."
  mix: "Incorporez {le tomato+cilantro} et attendez {time} avant de servir."
  tips: "Taillez tout au couteau : au robot, les légumes rendent de l'eau."
de:
  title: Pico de gallo
  aka: [frische Tomatensalsa]
  steep: "{Den lime} über {dem onion+chilli} auspressen, {den salt} zugeben und {time} ziehen lassen, das nimmt die Schärfe."
  mix: "{Den tomato+cilantro} unterheben und vor dem Servieren {time} stehen lassen."
  tips: "Die Zutaten von Hand schneiden, denn im Mixer wird die Salsa wässrig."
it:
  title: Pico de gallo
  steep: "Spremete {il lime} su {onion+chilli}, unite {il salt} e lasciate riposare {time}, così il sapore si addolcisce."
  mix: "Incorporate {il tomato+cilantro} e fate riposare {time} prima di servire."
  tips: "Tagliate tutto al coltello: nel mixer la salsa diventa acquosa."
