home: [JP]
family: rice
serves: 4
prep: 8
aka: [gyudon, gyūdon]
items:
  rice: short-grain-rice or rice 320 g, core, rinsed
  beef: beef-steak 450 g, core, sliced-thin
  onion: 2, sliced
  dashi: or stock 250 ml
  soy: soy-sauce 4 tbsp
  mirin: or sake 4 tbsp, minor
  sugar: 1.5 tbsp, minor
  pickle: pickled-ginger 30 g, optional
steps: { cook-rice: "12 + 8, of rice", base: "6, during", simmer: "8, during", bowl: 1 }
en:
  title: "Gyudon"
  aka: [Japanese beef bowl]
  base: "Bring {the dashi+soy+mirin+sugar} to the boil in a wide pan. Add {the onion} and simmer for {time}, until translucent."
  simmer: "Add {the beef}, separating the slices. Skim and simmer gently for {time}."
  bowl: "Pile onto bowls of {rice} and spoon over some broth.[ Top with {the pickle}.]"
  tips: "Half-frozen meat is easy to slice paper-thin."
es:
  title: "Gyudon"
  aka: [bol japonés de carne y arroz]
  base: "Hierve {el dashi+soy+mirin+sugar} en una sartén honda. Añade {el onion} y cuece {time}, hasta que se transparente."
  simmer: "Agrega {el beef}, separando las láminas. Espuma y cuece {time} a fuego suave."
  bowl: "Sirve sobre cuencos de {rice} y riega con un poco de caldo.[ Corona con {el pickle}.]"
  tips: "La carne semicongelada se corta finísima sin esfuerzo."
pt:
  title: "Gyudon"
  aka: [guiudon]
  base: "Ferva {o dashi+soy+mirin+sugar} em uma panela larga. Junte {o onion} e cozinhe por {time}, até murchar."
  simmer: "Acrescente {o beef}, separando as fatias. Retire a espuma e cozinhe por {time} em fogo baixo."
  bowl: "Sirva sobre tigelas de {rice} e regue com um pouco do caldo.[ Finalize com {o pickle}.]"
  tips: "A carne meio congelada é fácil de fatiar bem fino."
fr:
  title: "Gyudon"
  aka: [donburi au bœuf]
  base: "Portez {le dashi+soy+mirin+sugar} à ébullition dans une sauteuse. Ajoutez {le onion} et laissez fondre {time}."
  simmer: "Ajoutez {le beef} en séparant les tranches. Écumez et laissez frémir {time}."
  bowl: "Dressez sur des bols {de rice} et arrosez d'un peu de jus.[ Garnissez {de pickle}.]"
  tips: "À demi congelée, la viande se tranche très finement."
de:
  title: "Gyudon"
  aka: [japanische Reisschale mit Rind]
  base: "{Den dashi+soy+mirin+sugar} in einer weiten Pfanne aufkochen. {Den onion} darin {time} glasig köcheln."
  simmer: "{Den beef} Scheibe für Scheibe zugeben, abschäumen und {time} sanft köcheln lassen."
  bowl: "In Schalen auf {dem rice} anrichten und mit etwas Sud beträufeln.[ Mit {dem pickle} garnieren.]"
  tips: "Angefroren lässt sich das Fleisch hauchdünn schneiden."
it:
  title: "Gyudon"
  aka: [ciotola di riso e manzo giapponese]
  base: "Portate a bollore {il dashi+soy+mirin+sugar} in un tegame. Unite {il onion} e fate appassire {time}."
  simmer: "Aggiungete {il beef} separando le fettine. Schiumate e fate sobbollire {time}."
  bowl: "Servite su ciotole di {rice} con un po' di brodo.[ Completate con {il pickle}.]"
  tips: "La carne semicongelata si affetta sottilissima."
