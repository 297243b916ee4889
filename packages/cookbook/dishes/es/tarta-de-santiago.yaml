home: [ES]
family: cake
serves: 8
prep: 5
aka: [tarta de Santiago]
items:
  almond: ground-almond 250 g, core
  egg: 5, core
  sugar: 250 g
  zest: lemon-zest 1 tsp, minor
  cinnamon: 0.5 tsp, optional
  icing: icing-sugar 2 tbsp, optional, for-dusting
steps: { heat-oven: 175C, mix: 4, fold: 2, bake: 30-35, cool: 60 }
en:
  title: Tarta de Santiago
  aka: [Spanish almond cake]
  mix: "Whisk {the egg} with {the sugar} just until blended, without beating in air."
  fold: "Fold in {the almond+zest+cinnamon} and scrape into a lined {pan 24} tin."
  bake: "Bake for {time}, until the cake is golden and a skewer comes out moist but clean."
  cool: "Let the cake cool in the tin, then turn it out.[ Lay a paper cross in the centre, dust with {the icing} and lift the cross off.]"
  tips: "Well wrapped, the cake stays moist for four days."
es:
  title: Tarta de Santiago
  aka: [tarta de almendra]
  mix: "Bate {el egg} con {el sugar} lo justo para que se mezclen, sin que lleguen a espumar."
  fold: "Incorpora {el almond+zest+cinnamon} y vierte la masa en un molde de {pan 24} forrado con papel de horno."
  bake: "Hornea {time}, hasta que la tarta esté dorada y, al pincharla con un palillo, este salga húmedo pero limpio."
  cool: "Deja enfriar la tarta y desmóldala.[ Pon en el centro una plantilla de papel con la cruz de Santiago, espolvorea {el icing} por encima y retira la plantilla.]"
  tips: "Bien envuelta, la tarta se mantiene jugosa durante cuatro días."
pt:
  title: Torta de Santiago
  aka: [tarte de Santiago]
  mix: "Bata {o egg} com {o sugar} só até misturar, sem incorporar ar."
  fold: "Incorpore {o almond+zest+cinnamon}. Despeje a massa em uma forma forrada de {pan 24}."
  bake: "Asse por {time}, até dourar e um palito sair limpo."
  cool: "Deixe esfriar e desenforme.[ Ponha um molde de papel em forma de cruz no centro, polvilhe com {o icing} e retire o molde.]"
  tips: "Bem embrulhada, continua macia por quatro dias."
fr:
  title: Tarte de Santiago
  aka: [gâteau de Saint-Jacques]
  mix: "Fouettez {le egg} avec {le sugar}, juste pour mélanger."
  fold: "Incorporez {le almond+zest+cinnamon} et versez dans un moule chemisé de {pan 24}."
  bake: "Enfournez {time} : le dessus doit être doré et une pique doit ressortir humide mais propre."
  cool: "Laissez refroidir la tarte et démoulez-la.[ Posez une croix en papier au centre, saupoudrez {de icing}, puis retirez la croix.]"
  tips: "Bien emballée, cette tarte reste moelleuse quatre jours."
de:
  title: Tarta de Santiago
  aka: [spanischer Mandelkuchen]
  mix: "{Den egg} mit {dem sugar} nur verrühren, nicht schaumig schlagen."
  fold: "{Den almond+zest+cinnamon} unterheben und den Teig in eine mit Backpapier ausgelegte Form ({pan 24}) füllen."
  bake: "{time} goldbraun backen, bis an einem Stäbchen kein Teig mehr klebt."
  cool: "Auskühlen lassen und aus der Form lösen.[ Ein Papierkreuz auflegen, den Kuchen mit {dem icing} bestäuben und das Kreuz abheben.]"
  tips: "Eingepackt bleibt der Kuchen vier Tage saftig."
it:
  title: Torta di Santiago
  mix: "Sbattete {il egg} con {il sugar} quanto basta ad amalgamare, senza montare."
  fold: "Incorporate {il almond+zest+cinnamon} e versate in uno stampo da {pan 24} foderato di carta forno."
  bake: "Infornate per {time}, finché la torta è dorata e uno stecchino esce umido ma pulito."
  cool: "Fate raffreddare e sformate.[ Appoggiate al centro una croce di carta, spolverate con {il icing} e sollevatela.]"
  tips: "Ben avvolta, resta morbida quattro giorni."
