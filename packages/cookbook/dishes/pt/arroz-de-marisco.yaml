home: [PT]
family: rice
serves: 4
prep: 15
aka: [arroz de marisco]
items:
  rice: short-grain-rice or paella-rice or rice 300 g, core
  shrimp: 500 g, core
  clam: or mussel 600 g, scrubbed
  onion: 1, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  tomato: canned-tomato 300 g
  wine: white-wine 100 ml, optional
  cilantro: 1 handful, optional, chopped
  oil: olive-oil 4 tbsp
  water: 1.4 l
  salt: 1 tsp
steps: { broth: 15, base: "10, during", rice: 11, finish: 5 }
en:
  title: Arroz de marisco
  aka: [Portuguese seafood rice]
  broth: "Peel {the shrimp}. Simmer the heads and shells in {the water} for {time}, crush them and strain."
  base: "Soften {the onion+garlic} in {the oil}, add {the tomato+wine} and cook down to a thick sauce."
  rice: "Stir in {the rice+salt} with the hot broth. Simmer for {time}, stirring now and then."
  finish: "Add {the clam+shrimp}, cover and cook for {time}, until the shells open; discard any that stay shut.[ Stir in {the cilantro}.] Serve at once, while the dish is still soupy."
  tips: "Call everyone to the table before it is ready, as the grains soak up the broth within minutes."
es:
  title: "Arroz de {seafood} portugués"
  aka: [arroz caldoso portugués]
  broth: "Pela {el shrimp}. Cuece las cabezas y las cáscaras en {el water} {time}, aplástalas bien y cuela el caldo."
  base: "Pocha {el onion+garlic} en {el oil}, añade {el tomato+wine} y cocina hasta que el sofrito espese."
  rice: "Agrega {el rice+salt} con el caldo caliente. Cuece {time}, removiendo de vez en cuando."
  finish: "Añade {el clam+shrimp}, tapa y cuece {time}; desecha {el clam} que no se {clam=haya/hayan} abierto.[ Agrega {el cilantro}.] Sirve el arroz enseguida, bien caldoso."
  tips: "Procura que todos estén ya sentados a la mesa, porque el arroz absorbe el caldo en pocos minutos."
pt:
  title: Arroz de marisco
  aka: [arroz de marisco malandrinho, arroz de frutos do mar]
  broth: "Descasque {o shrimp}. Ferva as cabeças e as cascas {no water} por {time}, esmague-as e coe o caldo."
  base: "Refogue {o onion+garlic} {no oil}, junte {o tomato+wine} e deixe apurar até engrossar."
  rice: "Adicione {o rice+salt} com o caldo quente. Cozinhe em fogo médio por {time}, mexendo de vez em quando."
  finish: "Junte {o clam+shrimp}, tampe e cozinhe por {time}; descarte as conchas que não abrirem.[ Misture {o cilantro}.] Sirva logo, ainda com bastante caldo."
  tips: "Sirva o arroz assim que ficar pronto, pois ele absorve o caldo em poucos minutos."
pt-PT:
  rice: "Adicione {o rice+salt} com o caldo quente. Deixe cozer em lume médio durante {time}, mexendo de vez em quando."
  finish: "Junte {o clam+shrimp}, tape e cozinhe durante {time}; deite fora as conchas que não abrirem.[ Envolva {o cilantro}.] Sirva logo, ainda com bastante caldo."
  tips: "Sirva o arroz assim que ficar pronto, porque absorve o caldo em poucos minutos."
fr:
  title: Riz aux fruits de mer à la portugaise
  broth: "Décortiquez {le shrimp}. Faites frémir les têtes et les carapaces {time} dans {le water}, écrasez-les, puis filtrez le bouillon."
  base: "Faites fondre {le onion+garlic} dans {le oil}, ajoutez {le tomato+wine} et laissez réduire."
  rice: "Ajoutez {le rice+salt} avec le bouillon chaud. Laissez mijoter {time} en remuant de temps en temps."
  finish: "Ajoutez {le clam+shrimp}, couvrez et laissez cuire {time} ; jetez les coquilles restées fermées.[ Ajoutez {le cilantro}.] Servez aussitôt, avec beaucoup de jus."
  tips: "Servez sans attendre : {le rice} absorbe le jus en quelques minutes."
de:
  title: Portugiesischer Meeresfrüchtereis
  broth: "{Den shrimp} schälen. Die Köpfe und Schalen {im water} {time} auskochen und zerdrücken, dann den Sud abseihen."
  base: "{Den onion+garlic} {im oil} dünsten, {den tomato+wine} zugeben und dick einkochen."
  rice: "{Den rice+salt} mit dem heißen Sud einrühren. {time} köcheln lassen, ab und zu rühren."
  finish: "{Den clam+shrimp} zugeben und zugedeckt {time} garen. {clam.pl}, die sich nicht geöffnet haben, wegwerfen.[ {Den cilantro} einrühren.] Sofort servieren, solange {der rice} noch suppig ist."
  tips: "Die Gäste rechtzeitig zu Tisch bitten, denn der Sud ist in wenigen Minuten aufgesogen."
it:
  title: Riso ai frutti di mare alla portoghese
  broth: "Sgusciate {il shrimp}. Bollite teste e gusci {nel water} per {time}, schiacciateli e filtrate."
  base: "Fate appassire {il onion+garlic} {nel oil}, unite {il tomato+wine} e fate restringere."
  rice: "Aggiungete {il rice+salt} con il brodo caldo. Cuocete {time}, mescolando ogni tanto."
  finish: "Unite {il clam+shrimp}, coprite e cuocete per {time}; scartate i molluschi rimasti chiusi.[ Aggiungete {il cilantro}.] Servite subito il riso, ancora ben brodoso."
  tips: "Chiamate tutti a tavola prima che sia pronto: il riso assorbe il brodo in pochi minuti."
