home: [CA]
family: casserole
classic: true
serves: 6
prep: 15
aka: [pâté chinois]
items:
  potato: 1200 g, core, peeled-chunks
  meat: ground-beef 700 g, core
  corn: sweetcorn 600 g, core
  onion: 1, chopped-fine
  butter: 60 g
  milk: 250 ml
  salt: 1.5 tsp
  pepper: to-taste
  paprika: 0.5 tsp, optional
steps: { boil-until-tender: "20, of potato", brown: "10, during", heat-oven: 190C, mash: 7, bake: 30 + 10 }
en:
  title: Pâté chinois (Quebec shepherd's pie)
  aka: [Quebec shepherd's pie]
  brown: "Fry {the onion+meat} in a third of {the butter} over a high heat for {time}, until browned and cooked through. Season with {pepper} and half of {the salt} and press into a {pan 20x30} dish."
  mash: "Blend half of {the corn} with half of {the milk}, stir in the whole kernels and spread this in the dish as a second layer. Mash {the potato} with the remaining {milk+butter+salt} and spread over the top."
  bake: "[Dust with {the paprika}. ]Bake for {time}, until golden and bubbling, and rest for {time2}."
  tips: "Letting the pie rest helps the layers hold together when you cut it."
  serve: "With {ketchup}."
es:
  title: Pâté chinois de Quebec
  brown: "Dora {el onion+meat} {time} a fuego fuerte en un tercio {del butter}, hasta que todo esté bien cocido. Sazona con {pepper} y la mitad {del salt} y extiende la mezcla en una fuente de {pan 20x30}."
  mash: "Tritura la mitad {del corn} con la mitad {del milk}, añade los granos enteros y reparte esta crema en la fuente. Aplasta {el potato} con lo que queda de {milk+butter+salt} y cúbrelo todo con este puré."
  bake: "[Espolvorea con {el paprika}. ]Hornea {time}, hasta que se dore, y deja reposar {time2}."
  tips: "El reposo mantiene las capas separadas al cortar."
  serve: "Con {ketchup}."
pt:
  title: Pâté chinois do Quebec
  brown: "Doure {o onion+meat} em um terço {do butter} por {time}, em fogo alto, até estar tudo bem cozido. Tempere com {pepper} e metade {do salt} e espalhe em uma travessa de {pan 20x30}."
  mash: "Triture metade {do corn} com metade {do milk}, junte os grãos inteiros e espalhe na travessa. Amasse {o potato} com o restante {do milk+butter+salt} e cubra tudo com esse purê."
  bake: "[Polvilhe com {o paprika}. ]Asse por {time}, até dourar, e deixe descansar por {time2}."
  tips: "O descanso ajuda a manter as camadas no lugar na hora de cortar."
  serve: "Com {ketchup}."
pt-PT:
  title: "Pâté chinois do Quebeque"
  mash: "Triture metade {do corn} com metade {do milk}, junte os grãos inteiros e espalhe na travessa. Esmague {o potato} com o resto {do milk+butter+salt} e cubra tudo com este puré."
  tips: "O repouso ajuda a manter as camadas no sítio ao cortar."
fr:
  title: Pâté chinois
  brown: "Faites revenir {le onion+meat} {time} à feu vif dans le tiers {du butter}, jusqu'à ce que tout soit bien cuit. Ajoutez {du pepper} et la moitié {du salt}, puis tassez cette préparation dans un plat de {pan 20x30}."
  mash: "Mixez la moitié {du corn} avec la moitié {du milk}, ajoutez les grains entiers et étalez ce mélange dans le plat. Écrasez {le potato} avec le reste {du milk+butter+salt}, puis étalez cette purée par-dessus."
  bake: "[Saupoudrez {de paprika}. ]Faites dorer {time} au four et laissez reposer {time2}."
  tips: "Grâce au repos, les couches restent bien nettes à la découpe."
  serve: "Avec {du ketchup}."
de:
  title: Pâté chinois aus Québec
  brown: "{Den onion+meat} in einem Drittel {vom butter} {time} kräftig braten, bis alles durchgegart ist. Mit {pepper} und der Hälfte {vom salt} würzen und in eine Form ({pan 20x30}) drücken."
  mash: "{Den corn+milk} jeweils zur Hälfte in einen Mixer geben und pürieren. Das Püree mit den übrigen Körnern mischen und in der Form verteilen. {Den potato} mit dem Rest {vom milk+butter+salt} stampfen und darüberstreichen."
  bake: "[Mit {dem paprika} bestäuben. ]{time} goldbraun backen und {time2} ruhen lassen."
  tips: "Den Auflauf vor dem Anschneiden ruhen lassen, dann halten die Schichten besser zusammen."
  serve: "Mit {ketchup}."
it:
  title: Pâté chinois del Québec
  brown: "Rosolate {il onion+meat} in un terzo {del butter} per {time} a fuoco vivo, finché tutto è ben cotto. Condite con {pepper} e metà {del salt} e pressate in una pirofila da {pan 20x30}."
  mash: "Frullate metà {del corn} con metà {del milk}, unite i chicchi interi e distribuite il tutto sul primo strato. Schiacciate {il potato} con quel che resta di {milk+butter+salt} e stendete il purè in superficie."
  bake: "[Spolverate con {il paprika}. ]Fate dorare in forno per {time} e lasciate riposare {time2}."
  tips: "Non saltate il riposo: serve a mantenere gli strati ben distinti al taglio."
  serve: "Con {ketchup}."
variants:
  vegan:
    items: { meat: "cooked-lentil 650 g, core, drained" }
    en: { title: Lentil pâté chinois, brown: "Fry {the onion+meat} in a third of {the butter} over a medium heat for {time}, until {the onion} {onion=is/are} soft. Season with {pepper} and half of {the salt} and press into a {pan 20x30} dish." }
    es: { title: Pâté chinois de lentejas }
    pt: { title: Pâté chinois de lentilha }
    pt-PT:
      title: "Pâté chinois de lentilhas"
    fr: { title: Pâté chinois aux lentilles }
    de: { title: Pâté chinois mit Linsen }
    it: { title: Pâté chinois di lenticchie }
