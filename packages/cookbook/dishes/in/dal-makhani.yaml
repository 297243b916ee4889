home: [IN, PK, GB]
family: dal
serves: 4
prep: 10
aka: [dal makhani, daal makhani, black dal]
items:
  dal: urad-dal or lentil 200 g, core, whole
  beans: kidney-bean 150 g, optional, drained
  water: 1 l
  butter: 60 g
  garlic: 5 clove, minor, grated
  ginger: 20 g, minor, grated
  tomato: passata 250 g, core
  masala: garam-masala 1.5 tsp, minor
  cream: 100 ml
  salt: 1 tsp
steps: { soak: "8h, of dal", boil: 10 + 60, base: "2 + 8, during", simmer: 45 }
en:
  title: Dal makhani
  boil: "Boil {the dal} hard in {the water} for {time}, then simmer, covered, for {time2}, until very soft."
  base: "Fry {the garlic+ginger} in {the butter} for {time}. Add {the tomato+masala+salt} and reduce for {time2}."
  simmer: "Stir this into the pot[ with {the beans}]. Simmer very gently for {time}, stirring and mashing often and adding hot water as needed. Stir in {the cream}."
  tips: "The creaminess comes from the long simmer; it is better still the next day."
es:
  title: Dal makhani
  boil: "Hierve {el dal} en {el water} {time} a fuego fuerte. Tapa y cuece {time2} a fuego suave, hasta que los granos se puedan aplastar con los dedos."
  base: "Sofríe {el garlic+ginger} en {el butter} {time}. Añade {el tomato+masala+salt} y deja reducir {time2}."
  simmer: "Pasa el sofrito a la olla[ y añade {el beans}]. Cuece {time} a fuego mínimo, removiendo a menudo y aplastando parte de los granos; agrega más agua caliente si hace falta. Incorpora {el cream}."
  tips: "Este plato debe su cremosidad a la cocción lenta, y al día siguiente está aún mejor."
pt:
  title: Dal makhani
  boil: "Ferva {o dal} {no water} em fogo alto por {time} e cozinhe com tampa, em fogo baixo, por {time2}, até os grãos ficarem bem macios."
  base: "Refogue {o garlic+ginger} {no butter} por {time}. Junte {o tomato+masala+salt} e reduza por {time2}."
  simmer: "Junte o refogado {ao dal}[ e acrescente {o beans}]. Cozinhe em fogo baixo por {time}, mexendo sempre e amassando os grãos; se for preciso, ponha mais água quente. Incorpore {o cream}."
  tips: "Quanto mais tempo o dal cozinhar em fogo baixo, mais cremoso fica. No dia seguinte, ele está ainda melhor."
pt-PT:
  boil: "Ferva {o dal} {no water} em lume forte durante {time} e deixe cozer com a panela tapada, em lume brando, durante {time2}, até os grãos ficarem bem macios."
  base: "Refogue {o garlic+ginger} {no butter} durante {time}. Junte {o tomato+masala+salt} e deixe reduzir durante {time2}."
  simmer: "Junte o refogado {ao dal}[ e acrescente {o beans}]. Cozinhe em lume brando durante {time}, mexendo sempre e esmagando os grãos; se for preciso, ponha mais água quente. Incorpore {o cream}."
  tips: "Quanto mais tempo o dal cozinhar em lume brando, mais cremoso fica. No dia seguinte, está ainda melhor."
fr:
  title: Dal makhani
  boil: "Faites cuire {le dal} {time} à gros bouillons dans {le water}, puis laissez mijoter {time2} à couvert, jusqu'à ce que les grains soient fondants."
  base: "Faites revenir {le garlic+ginger} {time} dans {le butter}. Ajoutez {le tomato+masala+salt} et laissez réduire {time2}."
  simmer: "Versez cette sauce sur le dal[ et ajoutez {le beans}]. Laissez frémir {time} en remuant souvent et en écrasant une partie des grains ; ajoutez un peu d'eau chaude au besoin. Incorporez {le cream}."
  tips: "Ce dal doit son onctuosité à la cuisson lente ; il est encore meilleur le lendemain."
de:
  title: Dal Makhani
  boil: "{Den dal} {im water} {time} sprudelnd kochen, dann zugedeckt {time2} sehr weich köcheln."
  base: "{Den garlic+ginger} {time} {im butter} anbraten. {Den tomato+masala+salt} zugeben und {time2} einkochen."
  simmer: "Die Sauce[ mit {dem beans}] zum Dal in den Topf geben und alles {time} ganz sanft köcheln lassen. Dabei oft rühren, einen Teil der Hülsenfrüchte zerdrücken und bei Bedarf heißes Wasser nachgießen. {Den cream} einrühren."
  tips: "Cremig wird das Dal durch das lange Köcheln, am nächsten Tag schmeckt es noch besser."
it:
  title: Dal makhani
  boil: "Fate bollire {il dal} {nel water} a fuoco vivo per {time}, poi coprite e fate sobbollire per {time2}, finché i legumi sono tenerissimi."
  base: "Soffriggete {il garlic+ginger} {nel butter} per {time}. Unite {il tomato+masala+salt} e fate restringere {time2}."
  simmer: "Versate il sugo nella pentola[ e unite {il beans}]. Cuocete per {time} a fuoco minimo, mescolando spesso e schiacciando i legumi; se serve, aggiungete altra acqua calda. Incorporate {il cream}."
  tips: "È la cottura lenta a rendere cremoso il dal, che il giorno dopo è ancora più buono."
