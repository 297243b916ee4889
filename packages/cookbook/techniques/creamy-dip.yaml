family: dip
serves: 4
least: 2
prep: 2
needs: [star, herb, clove]
apart:
  [
    [fish, feta],
    [basil, dill],
    [basil, cilantro],
    [dill, cilantro],
    [bony, feta],
    [smoked, feta],
  ]
items:
  oil: olive-oil or oil 1 tbsp, minor
  acid: lemon-juice or lime-juice or vinegar 2 tsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  creamy:
    pick: 1-2
    role: core
    from: { yogurt: "greek-yogurt 250 g, as loose", cream-cheese: 200 g, quark: 300 g, sour-cream: "250 g, as loose", ricotta: 250 g, cottage-cheese: "250 g, as lumpy", labneh: 250 g, feta: "200 g, crumbled, as lumpy" }
  star:
    pick: 0-1
    role: core
    from:
      tuna: 160 g, drained, as fish
      smoked-salmon: 120 g, chopped-fine, as smoked
      smoked-mackerel: 150 g, skinless, as bony
      sardine: 160 g, drained, as bony
      cucumber: 200 g, grated-coarse, squeezed-dry
      radish: 150 g, grated-coarse, squeezed-dry
      roasted-pepper: 120 g, patted-dry, chopped-fine
      sun-dried-tomato: 60 g, chopped-fine
      olive: 60 g, pitted, chopped-fine
  clove: { pick: 0-1, role: minor, from: { garlic: "1 clove, grated-fine" } }
  herb: { pick: 0-2, usually: 1, seasoning: true, use: [salad-herbs], from: { chives: "3 tbsp, chopped-fine", spring-onion: "2, chopped-fine", basil: "2 tbsp, chopped" } }
steps: { mash: "2, if fish bony", beat: 2, stir: 3 }
en:
  title: "[{?fish+bony+smoked}{star.sg} dip with {creamy}//{creamy} dip with [{star}//{herb+clove}]]"
  beat: "[{?lumpy}Blend//In a bowl, whisk] {the creamy+acid} until smooth[{!loose}, adding a spoonful or two of cold water if the mixture is stiff]."
  mash: "Mash {the fish+bony} finely with a fork[{?bony}, removing any bones]."
  stir: "[Stir in {the star+herb}. ][Add {the clove} a little at a time, tasting as you go, and season//Season to taste] with {salt+pepper}. Spoon into a shallow bowl and drizzle with {the oil}."
  tips: "Half an hour in the fridge, well covered, rounds out the flavour."
  serve: "With toasted {bread} or raw vegetable sticks."
es:
  title: "[{?fish+bony+smoked}Dip de {star} con {creamy}//Dip de {creamy} con [{star}//{herb+clove.sg}]]"
  beat: "[{?lumpy}Tritura {el creamy} con {el acid} hasta que no queden grumos//En un bol, bate {el creamy} con {el acid} hasta obtener una crema lisa].[{!loose} Añade agua fría, cucharada a cucharada, hasta que la mezcla se pueda untar con facilidad.]"
  mash: "Aplasta bien {el fish+bony} con un tenedor[{?bony} y retira las espinas que haya]."
  stir: "[Incorpora {el star+herb}. ][Agrega {el clove} poco a poco, al gusto, y sazona//Sazona] con {salt+pepper}. Extiende el dip en un plato hondo y riégalo con {el oil}."
  tips: "El dip gana sabor si lo dejas reposar media hora en la nevera, bien tapado."
  serve: "Con {bread} o bastones de verduras crudas."
pt:
  title: "[{?fish+bony+smoked}Patê de {star.sg} com {creamy}//Patê de {creamy} com [{star.sg}//{herb+clove}]]"
  beat: "[{?lumpy}Triture {o creamy} com {o acid}//{?lumpy}Triture {o creamy}//Em uma tigela, bata {o creamy}[ com {o acid}]] até obter uma mistura lisa e cremosa.[{!loose} Se ficar muito espessa, junte uma ou duas colheres de água fria.]"
  mash: "Amasse bem {o fish+bony} com um garfo[{?bony}, retirando as espinhas que encontrar]."
  stir: "[Acrescente {o star+herb} e misture. ][Junte {o clove} aos poucos, a gosto, e tempere//Tempere] com {salt+pepper}. Passe a pasta para um prato fundo e regue com {o oil}."
  tips: "O sabor fica mais apurado depois de meia hora na geladeira, em um recipiente fechado."
  serve: "Com {bread} ou palitos de legumes crus."
pt-PT:
  mash: "Esmague bem {o fish+bony} com um garfo[{?bony}, retirando as espinhas que encontrar]."
  stir: "[Acrescente {o star+herb} e envolva. ][Junte {o clove} aos poucos, a gosto, e tempere//Tempere] com {salt+pepper}. Passe a pasta para uma taça e regue com {o oil}."
fr:
  title: "[{?fish+bony+smoked}Rillettes {de star} {au creamy}//[{?loose}Dip//Tartinade] {de creamy} [{au star.sg}//{au herb}//{au clove}]]"
  beat: "[{?lumpy}Mixez finement {le creamy}[ avec {le acid}]//Dans un bol, fouettez {le creamy}[ avec {le acid}]][{!loose}, en ajoutant de l'eau froide, cuillerée par cuillerée, jusqu'à obtenir une texture onctueuse]."
  mash: "Écrasez finement {le fish+bony} à la fourchette[{?bony}, en retirant les arêtes s'il y en a]."
  stir: "[Incorporez {le star+herb}. ][Ajoutez {le clove} peu à peu, selon votre goût, puis assaisonnez//Assaisonnez] {de salt+pepper}. Étalez la préparation dans une assiette creuse et arrosez-la {de oil}."
  tips: "Pour que les saveurs se développent, couvrez la préparation et laissez-la reposer une demi-heure au réfrigérateur."
  serve: "Avec {du bread} ou des bâtonnets de légumes crus."
fr-CA:
  title: "[{?fish+bony+smoked}Tartinade {de star} {au creamy}//Trempette [{?star}{au creamy+star}//{?herb}{au creamy+herb}//{au creamy+clove}]]"
de:
  title: "[{?fish+bony+smoked}{star~dip} mit {creamy}//{creamy~dip} mit [{star}//{herb+clove}]]"
  beat: "{Den creamy} mit {dem acid} [{?lumpy}fein pürieren//in einer Schüssel glatt rühren].[{!loose} Dabei löffelweise kaltes Wasser zugeben, bis eine geschmeidige Creme entsteht.]"
  mash: "{Den fish+bony} mit einer Gabel fein zerdrücken[{?bony} und dabei alle Gräten entfernen]."
  stir: "[{Den star+herb} unterrühren. ]Den Dip mit {salt+pepper+clove} abschmecken, in einer flachen Schale anrichten und mit {dem oil} beträufeln."
  tips: "Der Dip schmeckt noch besser, wenn er abgedeckt eine halbe Stunde im Kühlschrank durchzieht."
  serve: "Dazu passen {bread} oder Gemüsesticks."
it:
  title: "[{?fish+bony+smoked}Crema di {star} con {creamy}//Crema di {creamy}[ con {star}// {al herb}// {al clove}]]"
  beat: "[{?lumpy}Frullate//In una ciotola lavorate] {il creamy}[ con {il acid}] fino a ottenere una crema liscia.[{!loose} Se è troppo soda, ammorbiditela con uno o due cucchiai di acqua fredda.]"
  mash: "Schiacciate bene {il fish+bony} con una forchetta[{?bony}, togliendo le eventuali lische]."
  stir: "[Incorporate {il star+herb}. ][Unite {il clove} poco alla volta, assaggiando man mano, e regolate//Regolate] di {salt+pepper}. Trasferite la crema in una ciotola bassa e irroratela con {il oil}."
  tips: "Lasciate riposare la crema in frigorifero per mezz'ora, ben coperta: sarà più saporita."
  serve: "Con crostini di {bread} o bastoncini di verdure crude."
