home: [IN, PK, NP, BD, GB]
family: dal
classic: true
serves: 4
prep: 3
aka: [dal tadka, tarka dal, dal, dhal, daal, dahl, masoor dal, dal fry]
items:
  lentil: red-lentil 250 g, core, rinsed
  water: 900 ml
  turmeric: 1 tsp, minor
  ghee: or oil 3 tbsp
  cumin: cumin-seed or cumin 2 tsp, minor
  onion: 1, chopped-fine
  garlic: 4 clove, minor, sliced-thin
  hot: dried-chilli 2, optional
  tomato: 2, chopped
  cilantro: 1 handful, optional, chopped
  salt: 1 tsp
steps: { simmer: 22, tadka: "7 + 4, during", finish: 2 }
en:
  title: Dal tadka
  aka: [red lentil dal, lentil dal, lentil curry]
  simmer: "Bring {the lentil+turmeric} to the boil in {the water}. Skim, then simmer, half covered, for {time}, until collapsed. Whisk in {the salt}."
  tadka: "Meanwhile, let {the cumin+hot} sizzle in {the ghee}. Add {the onion+garlic} and fry for {time}, until golden, then add {the tomato} and cook for {time2}."
  finish: "Tip the sizzling mixture into the dal and cover for {time}.[ Finish with {the cilantro}.]"
  tips: "It thickens as it stands: loosen it with hot water."
  serve: "With {basmati-rice} or {chapati}."
es:
  title: Dal tadka de lentejas rojas
  aka: [dal de lentejas, curry de lentejas]
  simmer: "Lleva a ebullición {el water} con {el lentil+turmeric}. Retira la espuma y cuece {time} con la olla medio tapada, hasta que {el lentil} {lentil=se deshaga/deshagan}. Añade {el salt} y bate."
  tadka: "Mientras, fríe {el cumin+hot} en {el ghee} hasta que empiece a oírse el chisporroteo. Agrega {el onion+garlic} y dóralos {time}; añade {el tomato} y cocina {time2}."
  finish: "Vierte el sofrito bien caliente sobre el dal, tapa y deja reposar {time}.[ Termina con {el cilantro}.]"
  tips: "Espesa al reposar: aligéralo con agua caliente."
  serve: "Con {basmati-rice} o {chapati}."
pt:
  title: Dal tadka de lentilha vermelha
  aka: [dal de lentilha, curry de lentilha]
  simmer: "Ferva {o lentil+turmeric} com {o water}. Retire a espuma e cozinhe em fogo baixo por {time}, até obter um creme. Junte {o salt} e mexa vigorosamente."
  tadka: "Enquanto isso, frite {o cumin+hot} {no ghee} por alguns segundos. Acrescente {o onion+garlic} e deixe dourar por {time}. Junte {o tomato} e cozinhe por {time2}."
  finish: "Despeje o refogado bem quente no dal e abafe por {time}.[ Finalize com {o cilantro}.]"
  tips: "O dal engrossa ao descansar: dilua-o com água quente."
  serve: "Com {basmati-rice} ou {chapati}."
pt-PT:
  title: "Dal tadka de lentilhas vermelhas"
fr:
  title: "Dal tadka {au lentil.pl}"
  aka: [dahl de lentilles corail, dahl de lentilles, curry de lentilles]
  simmer: "Portez à ébullition {le lentil+turmeric} avec {le water}. Écumez et laissez mijoter {time}, en couvrant à demi. Ajoutez {le salt} et fouettez pour obtenir un dal crémeux."
  tadka: "Pendant ce temps, faites grésiller {le cumin+hot} dans {le ghee}. Faites-y dorer {le onion+garlic} {time}, puis faites fondre {le tomato} {time2}."
  finish: "Versez ce mélange brûlant sur le dal et laissez reposer {time} à couvert.[ Parsemez {de cilantro}.]"
  tips: "Le dal épaissit en reposant : détendez-le à l'eau chaude."
  serve: "Avec {du basmati-rice} ou {du chapati}."
de:
  title: Dal Tadka aus roten Linsen
  aka: [Linsen-Dal, Rote-Linsen-Dal, Linsencurry]
  simmer: "{Den lentil+turmeric} mit {dem water} aufkochen, abschäumen und halb zugedeckt {time} köcheln lassen, bis alles zerfällt. {Den salt} zugeben und kräftig umrühren."
  tadka: "Inzwischen {den cumin+hot} {im ghee} anrösten. {Den onion+garlic} darin {time} goldbraun braten, dann {den tomato} {time2} mitschmoren."
  finish: "Die heiße Mischung ins Dal geben und zugedeckt {time} ziehen lassen.[ Mit {dem cilantro} bestreuen.]"
  tips: "Das Dal dickt beim Stehen nach und lässt sich mit heißem Wasser wieder verdünnen."
  serve: "Mit {basmati-rice} oder {chapati}."
it:
  title: Dal tadka di lenticchie rosse
  aka: [dahl di lenticchie, curry di lenticchie]
  simmer: "Portate a bollore {il lentil+turmeric} con {il water}. Schiumate e cuocete per {time} a fuoco basso, finché {il lentil} {lentil=si sfalda/sfaldano}. Unite {il salt} e mescolate energicamente con una frusta."
  tadka: "Intanto fate sfrigolare {il cumin+hot} {nel ghee}. Dorate {il onion+garlic} per {time}, unite {il tomato} e cuocete per {time2}."
  finish: "Versate il soffritto bollente sul dal, coprite e lasciate insaporire per {time}.[ Completate con {il cilantro}.]"
  tips: "Riposando, il dal si addensa: allungatelo con un po' di acqua calda."
  serve: "Con {basmati-rice} o {chapati}."
