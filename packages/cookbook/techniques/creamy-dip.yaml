family: dip
serves: 4
prep: 2
needs: [star, herb, clove]
apart: [[fish, feta]]
items:
  oil: olive-oil or oil 1 tbsp, minor
  acid: lemon-juice or lime-juice or vinegar 2 tsp, optional
  salt: to-taste
  pepper: to-taste
slots:
  creamy:
    pick: 1-2
    role: core
    from: { yogurt: greek-yogurt 250 g, cream-cheese: 200 g, quark: 300 g, sour-cream: 250 g, ricotta: or cottage-cheese 250 g, labneh: 250 g, feta: "200 g, crumbled" }
  star:
    pick: 0-1
    role: core
    from:
      tuna: 160 g, drained, as fish
      smoked-salmon: or smoked-mackerel 120 g, chopped-fine, as fish
      sardine: 160 g, drained, as fish
      cucumber: 200 g, grated-coarse, squeezed-dry
      radish: 120 g, grated-coarse
      roasted-pepper: 120 g, chopped-fine
      sun-dried-tomato: or olive 60 g, chopped-fine
  clove: { pick: 0-1, role: minor, from: { garlic: "1 clove, grated-fine" } }
  herb: { pick: 0-2, usually: 1, seasoning: true, use: [salad-herbs], from: { chives: "3 tbsp, chopped-fine", spring-onion: "2, chopped-fine" } }
steps: { beat: 2, mash: "2, if fish", stir: 3 }
en:
  title: "{creamy} dip with [{star}//{herb+clove}]"
  beat: "Beat {the creamy+acid} with a fork until smooth[{!fish}, adding a spoonful of water if it is stiff]."
  mash: "Mash {the fish} finely with a fork, removing any bones."
  stir: "Stir in {the star+clove+herb} and season with {salt+pepper}. Spread in a shallow bowl and drizzle with {the oil}."
  tips: "Half an hour in the fridge, well covered, rounds out the flavour."
  serve: "With toasted {bread} or sticks of {carrot.sg}."
es:
  title: "Dip de {creamy} con [{star}//{herb+clove.sg}]"
  beat: "Bate {el creamy+acid} con un tenedor hasta que no queden grumos[{!fish}, con una cucharada de agua si hace falta]."
  mash: "Aplasta bien {el fish} con un tenedor y retira las espinas que haya."
  stir: "Incorpora {el star+clove+herb} y sazona con {salt+pepper}. Extiende en un plato hondo y riega con {el oil}."
  tips: "Media hora en la nevera, bien tapado, redondea el sabor."
  serve: "Con {bread} o bastones de {carrot.sg}."
pt:
  title: "Patê de {creamy} com [{star.sg}//{herb+clove}]"
  beat: "Bata {o creamy+acid} com um garfo até ficar liso[{!fish}, com uma colher de água se for preciso]."
  mash: "Amasse bem {o fish} com um garfo e retire as espinhas que houver."
  stir: "Misture {o star+clove+herb} e tempere com {salt+pepper}. Espalhe em um prato fundo e regue com {o oil}."
  tips: "Meia hora na geladeira apura o sabor."
  serve: "Com {bread} ou palitos de {carrot.sg}."
fr:
  title: "Tartinade {de creamy} [{au star}//{au herb+clove}]"
  beat: "Lissez {le creamy+acid} à la fourchette[{!fish}, avec une cuillerée d'eau si besoin]."
  mash: "Écrasez finement {le fish} à la fourchette, en retirant les arêtes s'il y en a."
  stir: "Incorporez {le star+clove+herb} et assaisonnez {de salt+pepper}. Étalez dans une assiette creuse et arrosez avec {le oil}."
  tips: "Une demi-heure au frais, à couvert, arrondit les saveurs."
  serve: "Avec {du bread} ou des bâtonnets {de carrot}."
de:
  title: "{creamy~dip} mit [{star}//{herb+clove}]"
  beat: "{Den creamy+acid} mit der Gabel glatt rühren[{!fish}, bei Bedarf einen Löffel Wasser zugeben]."
  mash: "{Den fish} mit der Gabel fein zerdrücken, dabei alle Gräten entfernen."
  stir: "{Den star+clove+herb} unterrühren und mit {salt+pepper} abschmecken. In eine flache Schale streichen und mit {dem oil} beträufeln."
  tips: "Eine halbe Stunde gut abgedeckt im Kühlschrank rundet den Geschmack ab."
  serve: "Mit {bread} oder Gemüsesticks."
it:
  title: "Crema di {creamy} con [{star}//{herb+clove}]"
  beat: "Lavorate {il creamy+acid} con una forchetta fino a ottenere una crema liscia[{!fish}, con un cucchiaio d'acqua se serve]."
  mash: "Schiacciate bene {il fish} con una forchetta, togliendo le eventuali lische."
  stir: "Incorporate {il star+clove+herb} e regolate di {salt+pepper}. Stendete in un piatto fondo e irrorate con {il oil}."
  tips: "Lasciate la crema mezz'ora in frigorifero, ben coperta: sarà più saporita."
  serve: "Con {bread} o bastoncini di {carrot.sg}."
