home: [IT]
family: pasta
serves: 4
prep: 10
aka: [orecchiette alle cime di rapa, orecchiette con cime di rapa]
items:
  pasta: orecchiette or short-pasta 360 g, core
  greens: turnip-greens or broccolini or broccoli 600 g, core, trimmed
  garlic: 3 clove, minor, sliced-thin
  anchovy: 5, optional
  chilli: chilli-flakes 0.5 tsp, optional
  crumbs: breadcrumbs 30 g, optional
  oil: olive-oil 5 tbsp
steps: { boil: 17, sizzle: "5, during", toss: 2 }
en:
  title: "Orecchiette with cime di rapa"
  aka: [orecchiette with broccoli rabe, orecchiette with broccoli]
  boil: "Boil {the greens} in plenty of salted water for a couple of minutes. Add {the pasta} and cook together until al dente. Drain, saving a cup of the water."
  sizzle: "Meanwhile, [toast {the crumbs} in a large frying pan and set aside, then ]gently fry {the garlic+anchovy+chilli} in {the oil} until pale gold."
  toss: "Toss the pasta and greens in the oil over a high heat with a splash of the water, until the greens break down into a sauce.[ Scatter with {the crumbs}.]"
  tips: "Use the leaves, buds and thin stems only; thick stalks stay stringy."
es:
  title: "Orecchiette con cime di rapa"
  aka: [pasta con grelos, orecchiette con brócoli]
  boil: "Hierve {el greens} un par de minutos en abundante agua con sal. Añade {el pasta} y cuece todo junto hasta que la pasta esté al dente. Reserva una taza del agua de cocción y escurre."
  sizzle: "[Tuesta {el crumbs} en una sartén grande y {crumbs=resérvalo}. ]Mientras se hace la pasta, sofríe {el garlic+anchovy+chilli} en {el oil} a fuego suave, con cuidado de que nada se queme."
  toss: "Añade a la sartén la pasta y la verdura con un poco del agua de cocción y saltea a fuego fuerte, hasta que la verdura se deshaga y forme una salsa.[ Espolvorea con {el crumbs}.]"
  tips: "Usa solo las hojas, los brotes y los tallos finos de la verdura; los tallos gruesos quedan fibrosos."
pt:
  title: "Orecchiette com cime di rapa"
  aka: [massa com grelos, orecchiette com brócolis]
  boil: "Ferva {o greens} por uns minutos em bastante água com sal. Junte {o pasta} e cozinhe tudo até ficar al dente. Escorra e guarde uma concha da água."
  sizzle: "Enquanto isso, [toste {o crumbs} em uma frigideira grande, reserve e ]refogue {o garlic+anchovy+chilli} {no oil} em fogo baixo, sem deixar escurecer."
  toss: "Salteie a massa e {o greens} no azeite, em fogo alto, com um pouco da água reservada, até a verdura se desfazer e formar um molho.[ Polvilhe com {o crumbs}.]"
  tips: "Use só folhas, flores e talos finos; os grossos ficam fibrosos."
pt-PT:
  title: "Orecchiette com grelos"
  boil: "Coza {o greens} durante uns minutos em bastante água com sal. Junte {o pasta} e deixe cozer tudo até a massa ficar al dente. Reserve uma concha da água e escorra."
  toss: "Salteie a massa e {o greens} no azeite, em lume forte, com um pouco da água reservada, até {o greens} se {greens=desfazer/desfazerem} e {greens=formar/formarem} um molho.[ Polvilhe com {o crumbs}.]"
fr:
  title: "Orecchiette aux cime di rapa"
  aka: [orecchiette aux brocolis]
  boil: "Plongez {le greens} quelques minutes dans beaucoup d'eau bouillante salée. Ajoutez {le pasta} et cuisez le tout al dente. Égouttez en gardant une louche d'eau."
  sizzle: "Pendant ce temps, [faites griller {le crumbs} dans une grande poêle, réservez, puis ]faites blondir {le garlic+anchovy+chilli} à feu doux dans {le oil}."
  toss: "Ajoutez {le pasta+greens} dans la poêle et faites sauter à feu vif avec un peu d'eau de cuisson, jusqu'à ce que les légumes fondent et forment une sauce.[ Parsemez {de crumbs}.]"
  tips: "Ne gardez que les feuilles, les fleurs et les tiges fines : les grosses sont filandreuses."
de:
  title: "Orecchiette mit Cime di rapa"
  aka: [Orecchiette mit Stängelkohl, Orecchiette mit Brokkoli]
  boil: "{Den greens} in reichlich Salzwasser kurz vorkochen. {Den pasta} zugeben und alles zusammen bissfest garen. Abgießen und eine Kelle Wasser aufheben."
  sizzle: "Inzwischen [{den crumbs} in einer großen Pfanne rösten und herausnehmen, dann ]{den garlic+anchovy+chilli} {im oil} sanft hellgolden dünsten."
  toss: "{Den pasta+greens} mit etwas Kochwasser bei starker Hitze im Öl schwenken, bis das Gemüse zu einer Sauce zerfällt.[ Mit {dem crumbs} bestreuen.]"
  tips: "Nur Blätter, Knospen und dünne Stiele verwenden, dicke bleiben faserig."
it:
  title: "Orecchiette alle cime di rapa"
  aka: [pasta con le cime di rapa, orecchiette con i broccoli]
  boil: "Lessate {il greens} per un paio di minuti in abbondante acqua salata. Buttate {il pasta} e cuocete tutto insieme al dente. Scolate tenendo da parte un mestolo d'acqua."
  sizzle: "Intanto, in una padella larga, [tostate {il crumbs} e {crumbs=tenetelo} da parte, poi ]soffriggete dolcemente {il garlic+anchovy+chilli} {nel oil}."
  toss: "Saltate {il pasta+greens} nel soffritto a fuoco vivo con poca acqua di cottura, finché la verdura diventa cremosa.[ Cospargete con {il crumbs}.]"
  tips: "Usate solo foglie, cimette e gambi sottili: quelli grossi restano fibrosi."
