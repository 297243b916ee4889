home: [IT]
family: pasta
serves: 4
prep: 5
aka: [pasta al tonno, spaghetti al tonno, pasta col tonno]
items:
  pasta: spaghetti or pasta 360 g, core
  tuna: 220 g, core, drained, keep
  tomato: canned-tomato or passata 400 g
  onion: 80 g, chopped-fine
  caper: 1 tbsp, optional, rinsed
  chilli: chilli-flakes 1 pinch, optional
  parsley: 3 sprig, optional, chopped
  oil: olive-oil 3 tbsp
  salt: 0.25 tsp
steps: { sauce: 4 + 12, boil-pasta: "15, of pasta, during", toss: 3 }
en:
  title: "Pasta al tonno"
  aka: [tuna pasta, tuna and tomato pasta, tuna spaghetti]
  sauce: "Soften {the onion+chilli} in {the oil} over a medium heat for {time}. Add {the tomato+caper+salt} and simmer for {time2}."
  toss: "Flake {the tuna} into the sauce and just warm through. Toss with {the pasta} and a splash of cooking water[, and finish with {the parsley}]."
  tips: "Add the fish last, as long cooking makes it dry."
es:
  title: "Pasta con atún a la italiana"
  aka: [pasta con atún, espaguetis con atún, fideos con atún]
  sauce: "Sofríe {el onion+chilli} en {el oil} {time} a fuego medio. Añade {el tomato+caper+salt} y cuece {time2}."
  toss: "Desmenuza {el tuna} en la salsa y caliéntala solo un momento. Mézclala con {el pasta} y un poco del agua de cocción[ y termina con {el parsley}]."
  tips: "Añade el pescado al final: si se cuece mucho, se seca."
pt:
  title: "Massa com atum à italiana"
  aka: [macarrão com atum, massa com atum, esparguete com atum]
  sauce: "Refogue {o onion+chilli} {no oil} por {time}, em fogo médio. Junte {o tomato+caper+salt} e cozinhe por {time2}."
  toss: "Desfaça {o tuna} no molho e deixe só aquecer. Misture com {o pasta} e um pouco da água do cozimento[ e finalize com {o parsley}]."
  tips: "Junte o peixe só no fim, para não secar."
fr:
  title: "Pâtes au thon à l'italienne"
  aka: [pâtes au thon, spaghettis au thon]
  sauce: "Faites fondre {le onion+chilli} {time} dans {le oil} à feu moyen. Ajoutez {le tomato+caper+salt} et laissez mijoter {time2}."
  toss: "Émiettez {le tuna} dans la sauce et {tuna=laissez-le} juste réchauffer. Mélangez la sauce avec {le pasta} et un peu d'eau de cuisson[, puis parsemez {de parsley}]."
  tips: "Ajoutez le poisson à la fin : trop cuit, il se dessèche."
de:
  title: "Pasta al tonno"
  aka: [Thunfischnudeln, Nudeln mit Thunfisch, Spaghetti mit Thunfisch]
  sauce: "{Den onion+chilli} {im oil} bei mittlerer Hitze {time} dünsten. {Den tomato+caper+salt} zugeben und {time2} köcheln lassen."
  toss: "{Den tuna} zerpflücken und in der Sauce nur kurz erwärmen. Die Sauce mit {dem pasta} und etwas Kochwasser mischen[ und alles mit {dem parsley} bestreuen]."
  tips: "Den Fisch zuletzt zugeben, langes Kochen macht ihn trocken."
it:
  title: "Pasta al tonno"
  aka: [pasta tonno e pomodoro]
  sauce: "Fate appassire {il onion+chilli} {nel oil} per {time} a fuoco medio. Unite {il tomato+caper+salt} e cuocete per {time2}."
  toss: "Sbriciolate {il tuna} nel sugo e fate appena scaldare. Saltatevi {il pasta} con poca acqua di cottura[ e completate con {il parsley}]."
  tips: "Unite il pesce alla fine: cuocendo a lungo diventa stopposo."
