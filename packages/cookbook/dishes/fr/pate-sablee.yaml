home: [FR, BE]
family: pastry
component: true
serves: 8
least: 8
prep: 3
aka: [pâte sablée, pâte sucrée]
items:
  flour: 250 g, core
  butter: 125 g, core, cold-cubed
  sugar: icing-sugar or sugar 90 g, core
  egg: 1
  salt: 1 pinch
steps: { rub: 4, bind: 2, chill: 1h, heat-oven: 175C, bake: 15 + 10 }
en:
  title: French sweet tart pastry
  aka: [sweet shortcrust pastry, sweet pastry, tart shell]
  rub: "Rub {the butter} into {the flour+sugar+salt} until the mixture looks like fine sand."
  bind: "Add {the egg}, mix just until the dough holds together and flatten into a disc."
  bake: "Roll out the dough until {3 mm} thick, use it to line a {pan 26} tart tin and prick the base. Cover with baking paper, fill with weights and bake for {time}. Remove the paper and weights and bake for another {time2}, until golden."
  tips: "The dough is fragile: roll it between sheets of baking paper, and patch cracks with your fingers."
es:
  title: Masa sablé
  aka: [masa sablée, masa dulce para tartas]
  rub: "Mezcla {el flour+sugar+salt} e incorpora {el butter} con la punta de los dedos, hasta obtener una textura de arena fina."
  bind: "Añade {el egg}, mezcla lo justo para que la masa se una y forma un disco."
  bake: "Estira la masa hasta que tenga {3 mm} de grosor, forra con ella un molde de {pan 26} y pincha el fondo. Cúbrela con papel de horno, pon peso encima y hornéala {time}. Retira el papel y el peso y hornéala {time2} más, hasta que se dore."
  tips: "Esta masa es frágil: estírala entre dos hojas de papel de horno y cierra las grietas con los dedos."
pt:
  title: Massa sablée
  aka: [massa areada, massa para torta doce]
  rub: "Com a ponta dos dedos, misture {o butter} com {o flour+sugar+salt} até obter uma textura de areia fina."
  bind: "Junte {o egg}, misture só até ligar e forme um disco."
  bake: "Estenda a massa com {3 mm} de espessura, forre com ela uma forma de {pan 26} e fure o fundo com um garfo. Cubra com papel-manteiga, ponha pesos por cima e asse por {time}. Retire o papel e os pesos e asse por mais {time2}, até dourar."
  tips: "A massa é frágil: estenda-a entre folhas de papel-manteiga e remende com os dedos."
pt-PT:
  tips: "A massa é frágil: estenda-a entre folhas de papel vegetal e remende-a com os dedos."
fr:
  title: Pâte sablée maison
  aka: [fond de tarte sucré]
  rub: "Sablez finement {le butter} avec {le flour+sugar+salt} du bout des doigts."
  bind: "Ajoutez {le egg}, mélangez juste assez pour amalgamer la pâte, puis aplatissez-la en disque."
  bake: "Étalez la pâte sur {3 mm} d'épaisseur, foncez-en un moule de {pan 26} et piquez le fond. Couvrez-le de papier cuisson et de billes de cuisson et enfournez pour {time}. Retirez le papier et les billes, puis poursuivez la cuisson {time2}, jusqu'à ce que la pâte soit dorée."
  tips: "Cette pâte est fragile : étalez-la entre deux feuilles de papier cuisson et refermez les fissures du bout des doigts."
de:
  title: Französischer süßer Mürbeteig
  aka: [süßer Tarteteig, Tarteboden]
  rub: "{Den butter} mit {dem flour+sugar+salt} zu feinen Bröseln verreiben."
  bind: "{Den egg} zugeben, alles nur kurz zu einem Teig verkneten und diesen flach drücken."
  bake: "Den Teig {3 mm} dick ausrollen, eine Tarteform ({pan 26}) damit auslegen und den Boden einstechen. Mit Backpapier belegen, beschweren und {time} blindbacken, dann offen {time2} goldgelb backen."
  tips: "Den zarten Teig zwischen Backpapier ausrollen und Risse mit den Fingern schließen."
it:
  title: Pasta sablée
  aka: [frolla sablé]
  rub: "Lavorate {il butter} con {il flour+sugar+salt} fino a ottenere un composto sabbioso."
  bind: "Unite {il egg}, impastate il minimo indispensabile e formate un disco."
  bake: "Stendete l'impasto a uno spessore di {3 mm}, foderatevi uno stampo da {pan 26} e bucherellate il fondo. Coprite con carta forno e pesi e cuocete per {time}, poi toglieteli e proseguite per {time2}, fino a doratura."
  tips: "L'impasto è fragile: stendetelo tra due fogli di carta forno e chiudete le crepe con le dita."
