home: [ES]
family: soup
serves: 6
least: 4
prep: 15
aka: [caldo gallego, caldo galego]
items:
  beans: dried-white-bean 200 g, core
  hock: ham-hock 600 g
  water: 2.5 l
  fat: salt-pork or lard 30 g, optional
  potato: 700 g, core, peeled-diced
  chorizo: 150 g, optional
  greens: turnip-greens or collard-greens or cabbage 400 g, core, chopped
  salt: to-taste
steps: { soak: "8h, of beans", boil: 10 + 75, finish: 30 }
en:
  title: "Caldo gallego"
  aka: [Galician broth]
  boil: "Boil {the beans+hock+fat} hard in {the water} for {time}. Skim and simmer for {time2}, until tender and cooked through."
  finish: "Add {the potato+chorizo+greens} and simmer uncovered for {time}. Cut up the meat, crush a few pieces of {potato.sg} to thicken the broth and season with {salt}."
  tips: "Blanch the leaves first if they are very bitter."
es:
  title: "Caldo gallego"
  boil: "Hierve {el beans+hock+fat} en {el water} {time} a fuego fuerte. Retira la espuma y cuece {time2} a fuego suave, hasta que todo esté tierno y bien cocido."
  finish: "Añade {el potato+chorizo+greens} y cuece {time} sin tapar. Trocea la carne, aplasta unos trozos de {potato.sg} para espesar y ajusta de {salt}."
  tips: "Si {el greens} {greens=amarga/amargan} mucho, {greens=escáldalo} antes."
pt:
  title: "Caldo galego"
  boil: "Ferva {o beans+hock+fat} {no water} em fogo alto por {time}. Retire a espuma e cozinhe em fogo baixo por {time2}, até tudo ficar macio e bem cozido."
  finish: "Junte {o potato+chorizo+greens} e cozinhe sem tampa por {time}. Pique a carne, amasse uns pedaços de {potato.sg} para engrossar e acerte {o salt}."
  tips: "Se {o greens} {greens=estiver/estiverem} muito {greens=amargo}, {greens=escalde-o} antes de usar."
pt-PT:
  boil: "Ferva {o beans+hock+fat} {no water} em lume forte durante {time}. Retire a espuma e deixe cozer em lume brando durante {time2}, até tudo ficar tenro e bem cozido."
  finish: "Junte {o potato+chorizo+greens} e deixe cozer sem tampa durante {time}. Corte a carne em pedacinhos, esmague uns pedaços de {potato.sg} para engrossar o caldo e retifique {o salt}."
  tips: "Se {o greens} {greens=for/forem} muito {greens=amargo}, {greens=escalde-o} antes de {greens|o|a|os|as} usar."
fr:
  title: "Soupe galicienne"
  boil: "Faites cuire {le beans+hock+fat} {time} à gros bouillons dans {le water}. Écumez et laissez mijoter {time2}, jusqu'à ce que tout soit tendre et cuit à cœur."
  finish: "Ajoutez {le potato+chorizo+greens}, puis laissez cuire {time} à découvert. Coupez la viande et écrasez quelques morceaux {de potato} pour lier la soupe. Goûtez et ajoutez {du salt} si nécessaire."
  tips: "Faites d'abord blanchir {le greens} pour en atténuer l'amertume, si elle est très prononcée."
de:
  title: "Galicischer Eintopf"
  boil: "{Den beans+hock+fat} {im water} {time} sprudelnd kochen. Abschäumen und {time2} köcheln lassen, bis alles weich und durchgegart ist."
  finish: "{Den potato+chorizo+greens} zugeben und offen {time} köcheln lassen. Das Fleisch klein schneiden. Einen Teil {vom potato} zerdrücken, damit der Eintopf sämig wird, und alles mit {salt} abschmecken."
  tips: "Wer es weniger bitter mag, blanchiert {den greens} vorher kurz."
it:
  title: "Zuppa galiziana"
  boil: "Fate bollire {il beans+hock+fat} {nel water} per {time} a fuoco vivo. Schiumate e fate sobbollire {time2}, finché tutto è tenero e ben cotto."
  finish: "Unite {il potato+chorizo+greens} e cuocete {time} senza coperchio. Tagliate la carne, schiacciate qualche pezzo di {potato.sg} per addensare e regolate di {salt}."
  tips: "Se {il greens} {greens=è/sono} molto {greens=amaro}, {greens=sbollentatelo} prima di {greens=unirlo} alla zuppa."
