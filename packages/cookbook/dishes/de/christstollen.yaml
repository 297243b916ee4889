home: [DE, AT, CH]
family: sweet-bread
serves: 12
difficulty: medium
prep: 10
aka: [Stollen, Christstollen]
items:
  flour: or bread-flour 500 g, core, keep
  yeast: 14 g, core
  milk: 170 ml, lukewarm
  sugar: 70 g
  butter: 200 g, softened
  raisin: 300 g, core
  peel: candied-peel 120 g
  almond: 100 g, chopped
  rum: or apple-juice 60 ml, minor
  cardamom: 1 tsp, optional
  salt: 0.75 tsp
  brush: butter 100 g, melted
  icing: icing-sugar 100 g
steps: { steep: 8h, knead: 10 + 90, shape: 8 + 40, heat-oven: 175C, bake: 50-60, coat: 2h }
en:
  title: Christmas stollen
  steep: "Steep {the raisin} in {the rum} for {time}."
  knead: "Knead {the flour+yeast+milk+sugar+cardamom+salt} with the softened {butter} for {time}. Cover and let rise for {time2}."
  shape: "Briefly work in {the raisin+peel+almond}. Roll out into a thick oval, fold one long side just past the middle and leave on a lined tray for {time2}."
  bake: "Bake for {time}, until a skewer comes out clean. Cover the loaf with foil if it browns too quickly."
  coat: "Brush the hot loaf all over with the melted {brush} and dust with half of {the icing}. Cool for {time} and dust with the rest."
  tips: "Wrap it well and let it mature somewhere cool for a couple of weeks."
es:
  title: Stollen de Navidad
  aka: [pan de Navidad alemán]
  steep: "Macera {el raisin} en {el rum} {time}."
  knead: "Amasa {el flour+yeast+milk+sugar+cardamom+salt} con {el butter} {time}. Tapa y deja crecer {time2}."
  shape: "Incorpora {el raisin+peel+almond}. Estira la masa en un óvalo grueso y dóblalo a lo largo, de modo que el borde sobrepase un poco el centro. Déjalo reposar {time2} en una bandeja forrada con papel de horno."
  bake: "Hornea el stollen {time}, hasta que, al pincharlo con un palillo, este salga limpio; cúbrelo si se oscurece demasiado."
  coat: "Empápalo en caliente con {el brush} {brush=derretido} y espolvorea la mitad {del icing}. Déjalo enfriar {time} y cúbrelo con el resto."
  tips: "Envuélvelo bien y déjalo madurar un par de semanas en un lugar fresco."
pt:
  title: Stollen de Natal
  steep: "Deixe {o raisin} de molho {no rum} por {time}."
  knead: "Sove {o flour+yeast+milk+sugar+cardamom+salt} com {o butter} por {time}. Cubra e deixe crescer por {time2}."
  shape: "Incorpore {o raisin+peel+almond}. Estenda a massa em formato oval, deixando-a grossa, e dobre um dos lados até passar um pouco do meio. Deixe crescer por {time2} em uma assadeira forrada."
  bake: "Asse por {time}, até um palito sair limpo. Se o stollen escurecer demais, cubra-o com papel-alumínio."
  coat: "Pincele o stollen ainda quente com {o brush} {brush=derretido} e polvilhe com metade {do icing}. Deixe esfriar por {time} e polvilhe com a outra metade."
  tips: "Embrulhe bem e deixe maturar por algumas semanas em lugar fresco."
fr:
  title: Stollen de Noël
  steep: "Faites macérer {le raisin} {time} dans {le rum}."
  knead: "Pétrissez {le flour+yeast+milk+sugar+cardamom+salt} {time} avec {le butter}. Laissez lever {time2} à couvert."
  shape: "Incorporez {le raisin+peel+almond}. Étalez la pâte en un ovale épais, rabattez un grand côté au-delà du milieu et laissez reposer {time2} sur une plaque chemisée."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche ; couvrez le stollen s'il brunit trop."
  coat: "Badigeonnez le stollen encore chaud avec {le brush} {brush=fondu} et saupoudrez-le de la moitié {du icing}. Laissez-le refroidir {time}, puis saupoudrez-le du reste {du icing}."
  tips: "Emballez bien le stollen et laissez-le reposer quelques semaines au frais : il n'en sera que meilleur."
de:
  title: Christstollen
  aka: [Weihnachtsstollen, Butterstollen, Dresdner Stollen]
  steep: "{Den raisin} {time} {im rum} ziehen lassen."
  knead: "{Den flour+yeast+milk+sugar+cardamom+salt} mit {dem butter} {time} kneten. Zugedeckt {time2} gehen lassen."
  shape: "{Den raisin+peel+almond} kurz unterkneten. Den Teig zu einem dicken Oval ausrollen, eine Längsseite bis über die Mitte klappen und auf Backpapier {time2} gehen lassen."
  bake: "Den Stollen {time} backen, bis an einem Holzstäbchen kein Teig mehr haftet. Falls er zu dunkel wird, mit Alufolie abdecken."
  coat: "Den Stollen noch heiß mit der geschmolzenen {brush} tränken und mit der Hälfte {vom icing} bestäuben. {time} auskühlen lassen und den Rest {vom icing} darübersieben."
  tips: "Gut verpackt ein paar Wochen kühl reifen lassen."
it:
  title: Stollen di Natale
  steep: "Fate macerare {il raisin} {nel rum} per {time}."
  knead: "Impastate {il flour+yeast+milk+sugar+cardamom+salt} con {il butter} per {time}. Coprite e fate lievitare per {time2}."
  shape: "Incorporate {il raisin+peel+almond}. Stendete l'impasto in un ovale spesso, ripiegatene un lato lungo poco oltre la metà e lasciate lievitare per {time2} su una teglia foderata di carta forno."
  bake: "Cuocete lo stollen per {time}, finché uno stecchino esce asciutto; copritelo se scurisce troppo."
  coat: "Spennellate il dolce ancora caldo con {il brush} {brush=fuso} e spolveratelo con metà {del icing}. Fatelo raffreddare per {time} e ricopritelo con il resto {del icing}."
  tips: "Avvolgetelo bene e fatelo maturare un paio di settimane al fresco."
