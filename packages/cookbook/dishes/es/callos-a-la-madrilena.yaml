home: [ES]
family: stew
classic: true
serves: 6
least: 4
prep: 20
aka: [callos, callos a la madrileña]
items:
  tripe: 1200 g, core, cleaned, bite-size
  trotter: pig-trotter 400 g
  bay: bay-leaf 2, minor
  chorizo: 200 g, core
  pudding: black-pudding 150 g, optional
  ham: serrano-ham 80 g, diced
  onion: 1, chopped-fine
  garlic: 4 clove, minor, chopped
  paprika: smoked-paprika 1 tbsp, minor
  oil: olive-oil 3 tbsp
  salt: to-taste
steps: { blanch: 10 + 3h, fry: 12, finish: 40 }
en:
  title: "Callos a la madrileña"
  aka: [Madrid tripe stew]
  blanch: "Boil {the tripe+trotter} for {time} and drain. Add just enough fresh water to cover, along with {the bay}, and simmer for {time2}, until tender and cooked through. Remove the bones from {the trotter} and chop the meat."
  fry: "Soften {the onion+garlic+ham} in {the oil} for {time}. Stir in {the paprika} off the heat."
  finish: "Tip this mixture into the pot, add {the chorizo+pudding} and simmer uncovered for {time}, until the sauce is sticky. Lift out the sausages, slice them and stir them back in, then season with {salt}."
  tips: "Make it a day ahead for a richer sauce."
es:
  title: "Callos a la madrileña"
  blanch: "Hierve {el tripe+trotter} {time} y escurre. Añade agua limpia, la justa para cubrir, agrega {el bay} y cuece {time2} a fuego suave, hasta que todo esté tierno y bien cocido. Deshuesa y trocea {el trotter}."
  fry: "Sofríe {el onion+garlic+ham} en {el oil} {time}. Añade {el paprika} fuera del fuego."
  finish: "Vierte el sofrito en la olla con {el chorizo+pudding} y cuece {time} sin tapar, hasta que la salsa esté melosa. Corta el embutido en rodajas y ajusta de {salt}."
  tips: "Este guiso está mucho mejor de un día para otro."
pt:
  title: "Dobradinha à madrilena"
  blanch: "Ferva {o tripe+trotter} por {time} e escorra. Cubra com água limpa, junte {o bay} e cozinhe em fogo baixo por {time2}, até tudo ficar macio e bem cozido. Desosse e pique {o trotter}."
  fry: "Refogue {o onion+garlic+ham} {no oil} por {time}. Misture {o paprika} fora do fogo."
  finish: "Despeje o refogado na panela {do tripe}, junte {o chorizo+pudding} e cozinhe sem tampa por {time}, até o molho encorpar. Corte os embutidos em rodelas e acerte {o salt}."
  tips: "Fica ainda melhor no dia seguinte."
pt-PT:
  title: "Dobrada à madrilena"
  blanch: "Ferva {o tripe+trotter} durante {time} e escorra. Cubra com água limpa, junte {o bay} e deixe cozer em lume brando durante {time2}, até tudo ficar tenro e bem cozido. Desosse e pique {o trotter}."
  finish: "Deite o refogado na panela {do tripe}, junte {o chorizo+pudding} e cozinhe sem tampa durante {time}, até o molho engrossar. Corte os enchidos em rodelas e retifique {o salt}."
fr:
  title: "Tripes à la madrilène"
  blanch: "Faites blanchir {le tripe+trotter} {time}, puis égouttez-les. Couvrez-les d'eau à hauteur dans une marmite, ajoutez {le bay} et laissez mijoter {time2}, jusqu'à ce que tout soit tendre et cuit à cœur. Désossez {le trotter} et coupez la chair en morceaux."
  fry: "Faites revenir {le onion+garlic+ham} {time} dans {le oil}. Ajoutez {le paprika} hors du feu."
  finish: "Versez ce mélange dans la marmite, ajoutez {le chorizo+pudding} et laissez réduire {time}, jusqu'à ce que la sauce nappe la cuillère. Tranchez la charcuterie, goûtez et ajoutez {du salt} si nécessaire."
  tips: "Ce plat est encore meilleur le lendemain."
de:
  title: "Kutteln nach Madrider Art"
  blanch: "{Den tripe+trotter} {time} kochen und abgießen. Knapp mit frischem Wasser bedecken und mit {dem bay} {time2} köcheln lassen, bis alles weich und durchgegart ist. {Den trotter} auslösen und klein schneiden."
  fry: "{Den onion+garlic+ham} in einer Pfanne {im oil} {time} dünsten. Vom Herd nehmen und {den paprika} einrühren."
  finish: "Den Pfanneninhalt mit {dem chorizo+pudding} in den Topf geben und alles offen {time} köcheln lassen, bis die Sauce sämig ist. Die Wurst in Scheiben schneiden und den Eintopf mit {salt} abschmecken."
  tips: "Am nächsten Tag schmecken die Kutteln noch besser."
it:
  title: "Trippa alla madrilena"
  blanch: "Sbollentate {il tripe+trotter} per {time} e scolateli. Copriteli a filo con acqua pulita, unite {il bay} e fate sobbollire per {time2}, finché tutto è tenero e ben cotto. Disossate {il trotter} e {trotter=tagliatelo} a pezzetti."
  fry: "Soffriggete {il onion+garlic+ham} {nel oil} per {time}. Unite {il paprika} fuori dal fuoco."
  finish: "Versate il soffritto nella pentola, aggiungete {il chorizo+pudding} e fate restringere il sugo per {time}. Affettate gli insaccati, rimetteteli in pentola e regolate di {salt}."
  tips: "Il giorno dopo è ancora più buona."
