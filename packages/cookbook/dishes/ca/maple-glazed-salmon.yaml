home: [CA, US]
family: fish
serves: 4
prep: 5
items:
  salmon: or trout-fillet 600 g, core
  syrup: maple-syrup 4 tbsp, core
  soy: soy-sauce 2 tbsp
  mustard: dijon-mustard 1 tbsp, optional
  garlic: 1 clove, optional, grated
  pepper: to-taste
steps: { heat-oven: 200C, glaze: 4, bake: 10-12 }
en:
  title: Maple-glazed salmon
  aka: [maple salmon]
  glaze: "Simmer {the syrup+soy+mustard+garlic} for {time}, until syrupy. Lay {the salmon} on a lined tray, season with {pepper} and brush with half of the glaze."
  bake: "Bake for {time}, until the flesh just flakes, and spoon the rest of the glaze over."
  tips: "Pat the fish dry first, so that the glaze clings."
es:
  title: "Salmón glaseado con {maple-syrup}"
  aka: [salmón al maple]
  glaze: "Reduce {el syrup+soy+mustard+garlic} {time} a fuego suave. Pon {el salmon} en una bandeja con papel de horno, {salmon=sazónalo} con {pepper} y {salmon=píntalo} con la mitad del glaseado."
  bake: "Hornea {time}, hasta que el pescado se separe en lascas, y báñalo con el resto del glaseado."
  tips: "Seca bien el pescado para que el glaseado se adhiera."
pt:
  title: "Salmão com {maple-syrup}"
  glaze: "Reduza {o syrup+soy+mustard+garlic} em fogo baixo por {time}. Ponha {o salmon} em uma assadeira forrada, tempere com {pepper} e pincele com metade do molho."
  bake: "Asse por {time}, até o peixe se separar em lascas, e regue com o restante do molho."
  tips: "Seque bem o peixe para o molho aderir."
pt-PT:
  glaze: "Reduza {o syrup+soy+mustard+garlic} em lume brando durante {time}. Ponha {o salmon} num tabuleiro forrado, {salmon=tempere-o} com {pepper} e {salmon=pincele-o} com metade do molho."
fr:
  title: Saumon laqué à l'érable
  aka: [saumon à l'érable]
  glaze: "Faites réduire {le syrup+soy+mustard+garlic} {time} à feu doux. Posez {le salmon} sur une plaque tapissée de papier cuisson, {salmon=assaisonnez-le} {de pepper} et {salmon=badigeonnez-le} de la moitié de cette laque."
  bake: "Enfournez pour {time}, jusqu'à ce que la chair se détache à la fourchette, puis nappez {le salmon} du reste de laque."
  tips: "Épongez bien le poisson pour que la laque adhère."
de:
  title: Lachs mit Ahornglasur
  glaze: "{Den syrup+soy+mustard+garlic} {time} zu einer Glasur einkochen. {Den salmon} auf ein Blech mit Backpapier legen, mit {pepper} würzen und mit der Hälfte der Glasur bestreichen."
  bake: "{time} backen, bis sich der Fisch leicht zerteilen lässt, und die übrige Glasur darübergeben."
  tips: "Den Fisch trocken tupfen, damit die Glasur haftet."
it:
  title: Salmone glassato all'acero
  glaze: "Per la glassa, fate ridurre in un pentolino {il syrup+soy+mustard+garlic} per {time}. Adagiate {il salmon} su una teglia foderata di carta forno, {salmon=insaporitelo} con {il pepper} e {salmon=spennellatelo} con metà della glassa."
  bake: "Infornate per {time}, finché la polpa si sfalda, e irrorate il pesce con la glassa rimasta."
  tips: "Asciugate bene il pesce perché la glassa aderisca."
