home: [NZ]
family: cookie
serves: 10
prep: 5
aka: [Afghan biscuits, Afghans]
items:
  butter: 200 g, core, softened
  sugar: 100 g
  flour: or gluten-free-flour 180 g
  cocoa: 30 g, core
  cornflakes: 60 g, core
  chocolate: dark-chocolate 100 g, melted
  walnut: 50 g, optional, halved
steps: { heat-oven: 180C, mix: 7, bake: 15-17 + 20 }
en:
  title: New Zealand Afghan biscuits
  aka: [Afghan cookies]
  mix: "Beat {the butter+sugar} until pale, stir in {the flour+cocoa} and fold in {the cornflakes}. Squeeze spoonfuls into mounds on a lined tray and flatten slightly."
  bake: "Bake for {time}, until set, and cool on the tray for {time2}.[ Spoon {the chocolate} on top[ and crown with {the walnut}].]"
  tips: "The Afghans are fragile while warm, so do not move them until they have cooled."
es:
  title: Galletas Afghan de Nueva Zelanda
  mix: "Bate {el butter} con {el sugar}, añade {el flour+cocoa} e incorpora {el cornflakes}. Forma montoncitos compactos en una bandeja con papel de horno y aplánalos un poco."
  bake: "Hornea las galletas {time}, hasta que estén firmes, y déjalas enfriar {time2} en la bandeja.[ Cúbrelas con {el chocolate}[ y decóralas con {el walnut}].]"
  tips: "Recién horneadas, las galletas son muy frágiles: no las muevas hasta que se enfríen."
pt:
  title: Biscoitos Afghan da Nova Zelândia
  mix: "Bata {o butter} com {o sugar}, junte {o flour+cocoa} e incorpore {o cornflakes}. Faça montinhos compactos de massa, disponha-os em uma assadeira forrada e achate-os um pouco."
  bake: "Asse por {time}, até firmar, e deixe esfriar na assadeira por {time2}.[ Cubra com {o chocolate}[ e enfeite com {o walnut}].]"
  tips: "Enquanto estão quentes, os biscoitos são frágeis: não mexa neles antes de esfriarem."
pt-PT:
  bake: "Leve ao forno durante {time}, até os biscoitos ficarem firmes, e deixe-os arrefecer no tabuleiro durante {time2}.[ Cubra-os com {o chocolate}[ e decore com {o walnut}].]"
  tips: "Enquanto estão quentes, os biscoitos são frágeis: não lhes mexa antes de arrefecerem."
fr:
  title: "Biscuits afghans de Nouvelle-Zélande"
  mix: "Battez {le butter+sugar}, ajoutez {le flour+cocoa}, puis {le cornflakes}. Formez de petits tas serrés sur une plaque chemisée et aplatissez-les un peu."
  bake: "Enfournez {time}, puis laissez refroidir les biscuits {time2} sur la plaque.[ Nappez-les {de chocolate}[ et décorez-les {de walnut}].]"
  tips: "Encore tièdes, les biscuits sont fragiles : ne les déplacez pas trop tôt."
de:
  title: Neuseeländische Afghan-Kekse
  mix: "{Den butter+sugar} hellcremig schlagen, {den flour+cocoa} einrühren und {den cornflakes} unterheben. Den Teig in kompakten Häufchen auf ein Blech mit Backpapier setzen und etwas flach drücken."
  bake: "{time} backen und {time2} auf dem Blech abkühlen lassen.[ {Den chocolate} daraufgeben[ und mit {dem walnut} verzieren].]"
  tips: "Die Kekse erst nach dem Abkühlen vom Blech nehmen, denn warm zerbrechen sie leicht."
it:
  title: Biscotti Afghan neozelandesi
  mix: "Montate {il butter+sugar}, unite {il flour+cocoa} e incorporate {il cornflakes}. Formate mucchietti compatti su una teglia foderata e appiattiteli un poco."
  bake: "Infornate i biscotti per {time} e fateli raffreddare per {time2} sulla teglia.[ Copriteli con {il chocolate}[ e decorateli con {il walnut}].]"
  tips: "Da caldi sono fragili: non spostateli troppo presto."
