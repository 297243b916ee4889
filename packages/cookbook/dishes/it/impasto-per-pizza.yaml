home: [IT, US, GB, FR, DE, ES, BR, AR, PT, MX, AT, CH]
family: pizza
classic: true
component: true
serves: 4
prep: 3
aka: [impasto pizza, impasto per pizza]
items:
  flour: bread-flour or flour 500 g, core, keep
  water: 325 ml, lukewarm
  yeast: 1 tsp, core
  salt: 2 tsp
  oil: olive-oil 1 tbsp
steps: { mix: 15, knead: 10, rise: 2h, ball: 45, bake: "8-10, 250C" }
en:
  title: "Homemade pizza dough"
  aka: [pizza dough, pizza base, pizza crust]
  mix: "Stir {the yeast} into {the water} and mix in {the flour} until no dry patches remain. Cover and leave for {time}."
  knead: "Add {the salt+oil} and knead for {time}, until the dough is smooth and stretches without tearing."
  ball: "Divide the dough into one piece per person and shape each into a tight ball. Cover and leave to rest for {time}."
  bake: "Stretch by hand from the centre outwards and add your toppings. Bake on a preheated tray at {temp} for {time}, until the rim is brown."
  tips: "For more flavour, let the dough rise overnight in the fridge."
es:
  title: "Masa de pizza casera"
  aka: [masa de pizza, masa para pizza, prepizza]
  mix: "Disuelve {el yeast} en {el water}, añade {el flour} y mezcla hasta que no queden partes secas. Tapa y deja reposar {time}."
  knead: "Añade {el salt+oil} y amasa {time}, hasta que la masa esté lisa y se estire sin romperse."
  ball: "Forma una bola bien tensa por persona, tapa y deja reposar {time}."
  bake: "Estira cada bola con las manos, del centro hacia fuera, y cúbrela a tu gusto. Hornea {time} a {temp} sobre una bandeja precalentada, hasta que el borde se dore."
  tips: "Tendrá más sabor si leva toda la noche en la nevera."
pt:
  title: "Massa de pizza caseira"
  aka: [massa de pizza, massa para pizza]
  mix: "Dissolva {o yeast} {no water} e misture {o flour} até não restar parte seca. Cubra e espere {time}."
  knead: "Junte {o salt+oil} e amasse por {time}, até a massa ficar lisa e esticar sem rasgar."
  ball: "Forme uma bola bem firme por pessoa, cubra e deixe descansar por {time}."
  bake: "Estenda a massa com as mãos, do centro para fora, e cubra a gosto. Asse a {temp} por {time}, em uma assadeira já quente, até a borda dourar."
  tips: "A massa fica mais saborosa se crescer na geladeira de um dia para o outro."
pt-PT:
  mix: "Dissolva {o yeast} {no water} e misture {o flour} até não restarem partes secas. Tape e espere {time}."
  bake: "Estenda a massa com as mãos, do centro para fora, e cubra-a a gosto. Leve ao forno a {temp} durante {time}, num tabuleiro já quente, até o rebordo dourar."
  tips: "A massa fica mais saborosa se levedar no frigorífico de um dia para o outro."
fr:
  title: "Pâte à pizza maison"
  aka: [pâte à pizza, pâte à pizza italienne]
  mix: "Délayez {le yeast} dans {le water}, puis ajoutez {le flour} et mélangez jusqu'à obtenir une pâte homogène. Couvrez et laissez reposer {time}."
  knead: "Ajoutez {le salt+oil} et pétrissez {time}, jusqu'à ce que la pâte soit lisse et s'étire sans se déchirer."
  ball: "Façonnez une boule bien serrée par personne, couvrez et laissez reposer {time}."
  bake: "Étirez chaque boule à la main, du centre vers le bord, et garnissez-la à votre goût. Faites cuire {time} à {temp} sur une plaque préchauffée, jusqu'à ce que le bord soit doré."
  tips: "La pâte aura plus de goût si elle lève une nuit au réfrigérateur."
de:
  title: "Italienischer Pizzateig"
  aka: [Pizzateig, Pizzaboden]
  mix: "{Den yeast} {im water} auflösen und {den flour} untermischen, bis keine trockenen Stellen mehr zu sehen sind. Zugedeckt {time} stehen lassen."
  knead: "{Den salt+oil} zugeben und {time} kneten, bis der Teig glatt ist und sich dehnen lässt, ohne zu reißen."
  ball: "Pro Person eine straffe Kugel formen und zugedeckt {time} ruhen lassen."
  bake: "Die Kugeln mit den Händen von innen nach außen zu dünnen Fladen ziehen und nach Belieben belegen. Auf einem vorgeheizten Blech bei {temp} {time} backen, bis der Rand gebräunt ist."
  tips: "Noch aromatischer wird der Teig, wenn er über Nacht im Kühlschrank geht."
it:
  title: "Impasto per la pizza"
  aka: [pasta per pizza]
  mix: "Sciogliete {il yeast} {nel water} e unite {il flour}, mescolando finché non restano parti asciutte. Coprite e fate riposare per {time}."
  knead: "Aggiungete {il salt+oil} e impastate per {time}, finché l'impasto è liscio e si allunga senza strapparsi."
  ball: "Formate un panetto ben teso per persona, coprite e lasciate riposare per {time}."
  bake: "Stendete ogni panetto con le mani, dal centro verso il bordo, e condite la pizza a piacere. Cuocetela per {time} a {temp} su una teglia già calda, finché il cornicione è dorato."
  tips: "L'impasto sarà più saporito se lievita tutta la notte in frigorifero."
