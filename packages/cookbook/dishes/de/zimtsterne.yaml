home: [DE, CH, AT]
family: cookie
serves: 10
difficulty: medium
prep: 3
aka: [Zimtsterne]
items:
  white: egg-white 3, core
  icing: icing-sugar 250 g
  almond: ground-almond or ground-hazelnut 400 g, core
  cinnamon: 1 tbsp, core
  salt: 1 pinch
steps: { whisk: 6, mix: 4, set: 60, heat-oven: 140C, cut: 30, bake: 15-18 }
en:
  title: Zimtsterne
  aka: [cinnamon stars]
  whisk: "Whisk {the white+salt} until stiff, then gradually whisk in {the icing} until glossy. Set a quarter aside for the glaze."
  mix: "Fold {the almond+cinnamon} into the rest to make a firm dough."
  set: "Wrap the dough and chill for at least {time}."
  cut: "Roll the dough out between sheets of baking paper to a thickness of {1 cm}. Cut out stars with a wet cutter, set them on lined trays and brush with the glaze."
  bake: "Bake on the lowest shelf for {time}: the tops should stay white and the centres soft."
  tips: "If the dough is too sticky to roll, work in a little more {almond}."
es:
  title: Estrellas de canela
  whisk: "Bate {el white} a punto de nieve con {el salt} y añade poco a poco {el icing}, hasta obtener un merengue brillante. Reserva una cuarta parte para el glaseado."
  mix: "Mezcla el resto del merengue con {el almond+cinnamon} hasta obtener una masa firme."
  set: "Envuelve la masa y refrigérala al menos {time}."
  cut: "Estira la masa entre dos hojas de papel de horno hasta que tenga {1 cm} de grosor. Corta estrellas con un cortador mojado, pásalas a bandejas forradas con papel y píntalas con el glaseado."
  bake: "Hornea las estrellas {time} en la parte baja del horno: deben quedar blancas por arriba y tiernas por dentro."
  tips: "Si la masa se pega demasiado, añade más {almond}."
pt:
  title: Estrelas de canela
  whisk: "Bata {o white} em neve com {o salt} e junte aos poucos {o icing}, até obter um merengue brilhante. Reserve um quarto dele para a cobertura."
  mix: "Misture o resto do merengue com {o almond+cinnamon}, até obter uma massa firme."
  set: "Embrulhe a massa e leve-a à geladeira por pelo menos {time}."
  cut: "Abra a massa com {1 cm} de espessura entre duas folhas de papel-manteiga. Corte estrelas com um cortador molhado, passe-as para assadeiras forradas e pincele com a cobertura."
  bake: "Asse na parte baixa do forno por {time}. As estrelas devem ficar brancas por cima e macias por dentro."
  tips: "Se a massa ficar muito pegajosa, junte mais {almond}."
pt-PT:
  set: "Embrulhe a massa e leve-a ao frigorífico durante pelo menos {time}."
  whisk: "Bata {o white} em castelo com {o salt} e junte aos poucos {o icing}, até obter um merengue brilhante. Reserve um quarto para a cobertura."
  cut: "Estenda a massa com {1 cm} de espessura entre duas folhas de papel vegetal. Corte estrelas com um cortador molhado, passe-as para tabuleiros forrados e pincele-as com a cobertura."
  bake: "Coza na parte de baixo do forno durante {time}. As estrelas devem ficar brancas por cima e macias por dentro."
fr:
  title: Étoiles à la cannelle
  whisk: "Montez {le white} en neige avec {le salt}, puis ajoutez peu à peu {le icing} sans cesser de fouetter. Réservez un quart de cette meringue pour le glaçage."
  mix: "Incorporez {le almond+cinnamon} au reste de la meringue pour obtenir une pâte ferme."
  set: "Emballez la pâte et réservez-la au moins {time} au réfrigérateur."
  cut: "Abaissez la pâte sur {1 cm} d'épaisseur entre deux feuilles de papier cuisson. Découpez des étoiles avec un emporte-pièce mouillé, posez-les sur des plaques tapissées de papier cuisson et badigeonnez-les de la meringue réservée."
  bake: "Faites cuire les étoiles {time} dans le bas du four : le dessus doit rester blanc et le cœur moelleux."
  tips: "Si la pâte colle trop, ajoutez un peu {de almond}."
de:
  title: Zimtsterne
  whisk: "{Den white.sg} mit {dem salt} steif schlagen und {den icing} nach und nach unterschlagen, bis die Masse glänzt. Ein Viertel für den Guss abnehmen."
  mix: "{Den almond+cinnamon} unter den übrigen Eischnee arbeiten, bis ein fester Teig entsteht."
  set: "Den Teig einwickeln und mindestens {time} kalt stellen."
  cut: "Den Teig zwischen Backpapier {1 cm} dick ausrollen. Mit einem nassen Förmchen Sterne ausstechen, auf Bleche mit Backpapier setzen und mit dem Guss bestreichen."
  bake: "Auf der unteren Schiene {time} backen. Der Guss soll weiß und das Innere weich bleiben."
  tips: "Klebt der Teig zu sehr, noch etwas {almond} unterkneten."
it:
  title: Stelle alla cannella
  whisk: "Montate a neve {il white} con {il salt}, poi unite poco per volta {il icing}. Tenete da parte un quarto del composto per la glassa."
  mix: "Incorporate al composto rimasto {il almond+cinnamon}, fino a ottenere un impasto sodo."
  set: "Avvolgete l'impasto e lasciatelo in frigorifero per almeno {time}."
  cut: "Stendete l'impasto a {1 cm} di spessore tra due fogli di carta forno. Ritagliate delle stelle con uno stampino bagnato, mettetele su teglie foderate e glassatele."
  bake: "Cuocete {time} nella parte bassa del forno: devono restare bianche sopra e morbide dentro."
  tips: "Se l'impasto appiccica troppo, aggiungete un po' di {almond}."
