home: [ES]
family: stew
serves: 4
prep: 12
aka: [marmitako, marmitako de bonito]
items:
  fish: tuna-steak 500 g, core, cubed
  potato: 800 g, core, peeled
  onion: 1, chopped-fine
  green-pepper: 2, diced
  tomato: 2, grated, keep
  garlic: 2 clove, minor, chopped
  paprika: 2 tsp, minor
  stock: fish-stock 900 ml
  oil: olive-oil 4 tbsp
  salt: 1 tsp
steps: { fry: 10 + 5, crack: 3, simmer: 25, finish: 5 }
en:
  title: Marmitako
  aka: [Basque tuna stew]
  fry: "Soften {the onion+green-pepper+garlic} in {the oil} for {time}. Add {the paprika+tomato} and cook for {time2}."
  crack: "Cut partway into {the potato}, snap off chunks and stir them in."
  simmer: "Add {the stock} and simmer for {time}, until tender. Crush a few chunks to thicken the broth."
  finish: "Stir in {the fish+salt}, cover and turn off the heat. Leave to stand for {time}, until the fish is just opaque."
  tips: "When reheating the stew, do not let it boil, or the fish will dry out."
es:
  title: Marmitako
  aka: [marmitako de atún]
  fry: "Pocha {el onion+green-pepper+garlic} {time} en {el oil}. Añade {el paprika+tomato} y cocina {time2}."
  crack: "Trocea {el potato} clavando el cuchillo y quebrando cada trozo, para que {potato=suelte/suelten} el almidón. {potato=Añádelo} a la olla y rehoga un momento."
  simmer: "Cubre con {el stock} y cuece {time}, hasta que todo esté tierno. Aplasta unos trozos de {potato.sg} para espesar el caldo."
  finish: "Incorpora {el fish+salt}, tapa y apaga el fuego. Deja reposar {time}: el pescado se hace con el calor del guiso."
  tips: "Al recalentar el guiso, no dejes que hierva, o el pescado quedará seco."
pt:
  title: Marmitako
  aka: [ensopado basco de atum]
  fry: "Refogue {o onion+green-pepper+garlic} {no oil} por {time}. Junte {o paprika+tomato} e cozinhe por {time2}."
  crack: "Parta {o potato} em pedaços irregulares, para que soltem o amido, e junte-os ao refogado."
  simmer: "Cubra com {o stock} e cozinhe por {time}, até {o potato} {potato=ficar macio}. Amasse alguns pedaços para engrossar o caldo."
  finish: "Junte {o fish+salt}, tampe e desligue o fogo. Espere {time}: o calor da panela basta para cozinhar o peixe."
  tips: "Ao reaquecer, não deixe ferver, senão o peixe fica seco."
pt-PT:
  simmer: "Cubra com {o stock} e deixe cozer durante {time}, até {o potato} {potato=ficar tenro}. Esmague alguns pedaços para engrossar o caldo."
  finish: "Junte {o fish+salt}, tape e apague o lume. Espere {time}: o calor do tacho basta para cozer o peixe."
fr:
  title: Marmitako
  aka: [ragoût de thon basque]
  fry: "Faites fondre {le onion+green-pepper+garlic} {time} dans {le oil}. Ajoutez {le paprika+tomato} et cuisez {time2}."
  crack: "Entaillez {le potato} et détachez des morceaux en cassant la chair, puis ajoutez-les."
  simmer: "Mouillez avec {le stock} et laissez mijoter {time}, jusqu'à ce que tout soit tendre. Écrasez quelques morceaux pour lier."
  finish: "Ajoutez {le fish+salt}, couvrez et coupez le feu. Laissez pocher {time}."
  tips: "Réchauffez sans faire bouillir, sinon le poisson sèche."
de:
  title: Marmitako
  aka: [baskischer Thunfischeintopf]
  fry: "{Den onion+green-pepper+garlic} {im oil} {time} dünsten. {Den paprika+tomato} zugeben und {time2} einkochen."
  crack: "{Den potato} einschneiden, in Stücke brechen und unterrühren."
  simmer: "{Den stock} zugießen und {den potato} {time} weich köcheln. Einige {potato~stücke} zerdrücken, um den Eintopf zu binden."
  finish: "{Den fish+salt} zugeben, den Herd ausschalten und zugedeckt {time} gar ziehen lassen."
  tips: "Den Eintopf beim Aufwärmen nicht kochen lassen, sonst wird der Fisch trocken."
it:
  title: Marmitako
  aka: [stufato basco di tonno]
  fry: "Fate appassire {il onion+green-pepper+garlic} {nel oil} per {time}. Unite {il paprika+tomato} e cuocete per {time2}."
  crack: "Riducete {il potato} a pezzi irregolari, {potato=incidendolo} con il coltello e facendo leva per {potato=spezzarlo}, poi {potato=unitelo} al soffritto."
  simmer: "Coprite con {il stock} e cuocete per {time}, finché tutto è tenero. Schiacciate qualche pezzo di {potato.sg} per addensare il sugo."
  finish: "Aggiungete {il fish+salt}, coprite e spegnete. Lasciate riposare per {time}: basta il calore della pentola."
  tips: "Riscaldatelo senza far bollire, altrimenti il pesce si asciuga."
