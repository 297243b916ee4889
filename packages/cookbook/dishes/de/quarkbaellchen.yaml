home: [DE, AT]
family: doughnut
serves: 6
prep: 3
aka: [Quarkbällchen]
items:
  quark: or ricotta 250 g, core
  flour: 250 g, core
  egg: 2, core
  sugar: 70 g
  powder: baking-powder 2 tsp, minor
  coat: sugar 60 g, for-coating
  cinnamon: 1 tsp, optional
  oil: for-frying
steps: { mix: 5, heat-frying-oil: "5, 165C, of oil, during", fry: 5-6 + 12, coat: 2 }
en:
  title: Quarkbällchen
  aka: [quark doughnuts]
  mix: "Whisk {the egg+sugar} until frothy. Stir in {the quark}, then {the flour+powder}, to make a sticky dough."
  fry: "Drop heaped teaspoonfuls into the hot oil, a few at a time, and fry for {time}, turning, until deep golden. Split one to check that the middle is dry."
  coat: "Drain the balls and, while they are still warm, roll them in the remaining {coat}[ mixed with {the cinnamon}]."
es:
  title: Quarkbällchen (buñuelos alemanes)
  mix: "Bate {el egg+sugar} hasta que la mezcla esté espumosa. Añade {el quark} y luego {el flour+powder}; la masa quedará pegajosa."
  fry: "Echa en el aceite cucharaditas colmadas de masa, pocas cada vez, y fríe los buñuelos {time}, dándoles la vuelta, hasta que estén bien dorados. Abre uno para comprobar que está cocido por dentro."
  coat: "Escurre los buñuelos y pásalos, aún calientes, por una mezcla de {coat+cinnamon}."
pt:
  title: Quarkbällchen (bolinhos fritos alemães)
  mix: "Bata {o egg+sugar} até espumar. Junte {o quark} e depois {o flour+powder}; a massa fica pegajosa."
  fry: "Coloque pequenas colheradas de massa no óleo, poucas de cada vez, e frite por {time}, virando, até dourarem bem. Abra um bolinho para ver se o centro está cozido."
  coat: "Escorra e passe os bolinhos ainda quentes por uma mistura feita com {o coat+cinnamon}."
fr:
  title: Quarkbällchen (beignets allemands)
  mix: "Fouettez {le egg+sugar} jusqu'à ce que le mélange soit mousseux. Ajoutez {le quark}, puis {le flour+powder} : la pâte doit rester collante."
  fry: "Faites frire de petites cuillerées de pâte {time}, en plusieurs fois, en les retournant. Ouvrez un beignet bien doré pour vérifier la cuisson."
  coat: "Égouttez les beignets et roulez-les encore chauds dans {le coat+cinnamon}."
de:
  title: "{Quark~bällchen}"
  aka: [Topfenbällchen, Quarkini]
  mix: "{Den egg+sugar} schaumig schlagen. {Den quark}, dann {den flour+powder} unterrühren, bis ein zäher Teig entsteht."
  fry: "Mit einem Teelöffel Bällchen vom Teig abstechen und portionsweise unter Wenden {time} goldbraun ausbacken. Zur Garprobe ein Bällchen aufschneiden."
  coat: "Abtropfen lassen und noch warm in {coat+cinnamon} wälzen."
it:
  title: Quarkbällchen (frittelle tedesche)
  mix: "Montate {il egg+sugar}. Unite {il quark}, poi {il flour+powder}: l'impasto resta appiccicoso."
  fry: "Tuffate l'impasto nell'olio a cucchiaini, pochi alla volta, e cuocete le frittelle per {time}, girandole, finché sono dorate. Apritene una per controllare che sia cotta al centro."
  coat: "Scolatele e passatele ancora calde in {coat+cinnamon}."
