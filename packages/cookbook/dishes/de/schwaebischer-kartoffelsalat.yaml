home: [DE, AT, CH]
family: salad
classic: true
serves: 4
prep: 5
aka: [Kartoffelsalat, schwäbischer Kartoffelsalat]
items:
  potato: waxy-potato or potato 1 kg, core, unpeeled
  onion: 1, chopped-fine
  stock: beef-stock or vegetable-stock 250 ml
  vinegar: 4 tbsp
  mustard: 2 tsp, minor
  oil: 4 tbsp
  salt: 1 tsp
  pepper: to-taste
  chives: 0.5 bunch, optional, chopped
steps: { boil-until-tender: "25, of potato", slice: 10, dress: 3, steep: 30 }
en:
  title: Swabian potato salad
  aka: [German potato salad]
  slice: "Peel {the potato} while still warm and slice thinly into a bowl."
  dress: "Simmer {the onion} in {the stock} for {time}. Stir in {the vinegar+mustard+salt+pepper}, pour the hot dressing over the slices and turn gently."
  steep: "Leave for {time} to soak up the liquid, and only then fold in {the oil+chives}."
  tips: "The salad should be glossy and very moist; if it looks dry, add a little hot water."
es:
  title: "Ensalada alemana de {potato}"
  aka: [ensalada alemana]
  slice: "Pela {el potato} aún en caliente y {potato=córtalo} en rodajas finas sobre un bol."
  dress: "Hierve {el onion} en {el stock} {time}. Añade {el vinegar+mustard+salt+pepper}, vierte este aliño bien caliente sobre {el potato} y mezcla con cuidado."
  steep: "Deja reposar la ensalada {time} para que absorba el aliño y solo entonces incorpora {el oil+chives}."
  tips: "Debe quedar brillante y jugosa; si la ves seca, añade un poco de agua caliente."
pt:
  title: Salada de batata alemã
  slice: "Descasque {o potato} ainda {potato=quente} e corte em rodelas finas sobre uma tigela."
  dress: "Ferva {o onion} {no stock} por {time}. Junte {o vinegar+mustard+salt+pepper}, despeje bem quente sobre as rodelas e misture com cuidado."
  steep: "Deixe a salada absorver o tempero por {time} e só então acrescente {o oil+chives}."
  tips: "A salada deve ficar brilhante e cremosa; se parecer seca, junte um pouco de água quente."
pt-PT:
  slice: "Descasque {o potato} ainda {potato=quente} e {potato=corte-o} em rodelas finas para uma taça."
  dress: "Ferva {o onion} {no stock} durante {time}. Junte {o vinegar+mustard+salt+pepper}, deite este molho bem quente sobre {o potato} e envolva com cuidado."
fr:
  title: Salade de pommes de terre souabe
  aka: [salade de pommes de terre allemande]
  slice: "Pelez {le potato} encore {potato=chaud} et {potato=coupez-le} en fines rondelles au-dessus d'un saladier."
  dress: "Faites frémir {le onion} {time} dans {le stock}. Ajoutez {le vinegar+mustard+salt+pepper}, versez ce mélange bien chaud sur {le potato} et remuez délicatement."
  steep: "Laissez reposer {time} pour que le liquide soit absorbé, avant d'incorporer {le oil+chives}."
  tips: "La salade doit être brillante et onctueuse ; si elle paraît sèche, ajoutez un peu d'eau chaude."
de:
  title: Schwäbischer Kartoffelsalat
  aka: [Kartoffelsalat mit Brühe, bayerischer Kartoffelsalat, Kartoffelsalat mit Essig und Öl]
  slice: "{Den potato} noch warm pellen und in dünnen Scheiben in eine Schüssel schneiden."
  dress: "{Den onion} {time} {im stock} köcheln lassen. {Den vinegar+mustard+salt+pepper} einrühren. Die Marinade heiß über {den potato} gießen und vorsichtig mischen."
  steep: "{time} durchziehen lassen und erst dann {den oil+chives} unterheben."
  tips: "Der Salat soll glänzen und beim Rühren schmatzen. Wirkt er trocken, etwas heißes Wasser zugeben."
it:
  title: Insalata di patate tedesca
  slice: "Pelate {il potato} ancora {potato=caldo} e {potato=tagliatelo} a fette sottili in una ciotola."
  dress: "Fate sobbollire {il onion} {nel stock} per {time}. Unite {il vinegar+mustard+salt+pepper}, versate il tutto bollente sulle fette e mescolate con delicatezza."
  steep: "Lasciate assorbire il condimento per {time} e solo allora incorporate {il oil+chives}."
  tips: "L'insalata deve risultare lucida e morbida: se è asciutta, aggiungete poca acqua calda."
