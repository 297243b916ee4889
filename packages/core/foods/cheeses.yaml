cheese:
  contains: [milk]
  maybe: [rennet]
  alike: true
  covers: [parmesan, mozzarella]
  soldAs: [lactoseFree]
  cupG: 113
  en: cheese | grated cheese, shredded cheese, melting cheese, cheese blend, Mexican cheese blend, semi-hard cheese, hard cheese, Wensleydale, Double Gloucester, Cheshire cheese, Lancashire cheese, Muenster, string cheese, Babybel
  es: queso m | queso rallado, queso para fundir, queso para gratinar, queso semicurado, queso tierno, mezcla de quesos, queso de barra, queso duro, queso tetilla, queso Mahón, queso de vaca, queso mezcla, queso en hebras
  pt: queijo m | queijo ralado, queijo amarelo, queijo para gratinar, mistura de queijos, queijo duro, queijo curado, queijo de vaca
  fr: fromage m | fromage râpé, fromage à gratiner, fromage à pâte dure, Babybel, fromage de vache
  de: Käse m | geriebener Käse, Reibekäse, Streukäse, Gratinkäse, Schnittkäse, Pizzakäse, Raspelkäse, Hartkäse, Babybel, Käsescheiben
  it: formaggio m | formaggio grattugiato, formaggio filante, formaggio semistagionato, formaggio a pasta filata, formaggio stagionato, formaggio a pasta dura, Galbanino
cheddar:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 113
  en: cheddar | cheddar cheese, mature cheddar, sharp cheddar, mild cheddar, white cheddar, tasty cheese, extra mature cheddar
  es: queso cheddar m > queso m | cheddar
  pt: queijo cheddar m > queijo m | cheddar
  fr: cheddar m | cheddar fort, fromage cheddar
  de: Cheddar m | Cheddarkäse, Chester
  it: cheddar m | formaggio cheddar
red-leicester:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  cupG: 113
  en: Red Leicester | Red Leicester cheese
  es: queso red leicester m > queso m
  pt: queijo red leicester m > queijo m
  fr: red leicester m
  de: Red Leicester m
  it: red leicester m
gouda:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 113
  en: Gouda | gouda cheese, smoked gouda
  es: queso gouda m > queso m | gouda, queso gauda
  pt: queijo gouda m > queijo m | gouda
  fr: gouda m
  de: Gouda m | junger Gouda, mittelalter Gouda, Goudakäse
  it: gouda m | formaggio gouda
edam:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 113
  en: Edam | edam cheese
  es: queso edam m > queso m | edam, queso de bola
  pt: queijo edam m > queijo m | edam, queijo do reino
  pt-PT: queijo flamengo m > queijo m | flamengo
  fr: édam m
  de: Edamer m | Edamer Käse
  it: edamer m | edam
emmental:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 108
  en: Emmental | emmenthal, emmental cheese, emmentaler
  en-US: Swiss cheese > cheese
  es: queso emmental m > queso m | emmental, emmenthal, queso suizo
  pt: queijo emmental m > queijo m | emmental, queijo suíço
  fr: emmental m | emmental râpé, emmenthal, fromage suisse
  de: Emmentaler m | Emmentaler Käse, Schweizer Käse
  it: emmental m | emmentaler, emmenthal
maasdam:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 108
  en: maasdam | Leerdammer, Jarlsberg
  es: queso maasdam m > queso m | maasdam
  pt: queijo maasdam m > queijo m | maasdam
  fr: maasdam m | Leerdammer
  de: Maasdamer m | Leerdammer
  it: maasdam m | Leerdammer
gruyere:
  is: cheese
  contains: [milk, rennet]
  soldAs: [lactoseFree]
  twin: { vegetarian: cheese }
  cupG: 108
  en: Gruyère | Gruyère cheese
  es: queso gruyer m > gruyer m | gruyer, gruyère, queso gruyère
  pt: queijo gruyère m > gruyère m | gruyère
  fr: gruyère m | gruyère râpé
  de: Gruyère m | Greyerzer
  it: groviera m | gruviera, gruyère
comte:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  cupG: 108
  en: Comté | Comté cheese
  es: queso comté m > queso m | comté
  pt: queijo comté m > queijo m | comté
  fr: comté m | comté râpé
  de: Comté m
  it: comté m
beaufort:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  cupG: 108
  en: Beaufort | Beaufort cheese
  es: queso beaufort m > queso m | beaufort
  pt: queijo beaufort m > queijo m | beaufort
  fr: beaufort m
  de: Beaufort m
  it: beaufort m
cantal:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  en: Cantal | Cantal cheese
  es: queso cantal m > queso m | cantal
  pt: queijo cantal m > queijo m | cantal
  fr: cantal m | cantal entre-deux, salers, laguiole
  de: Cantal m
  it: cantal m
tomme:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  en: tomme | tomme cheese
  es: queso tomme m > queso m
  pt: queijo tomme m > queijo m
  fr: tomme f | tomme de Savoie, tomme de montagne, saint-nectaire, tome des Bauges
  de: Tomme m
  it: toma f | toma piemontese
morbier:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  en: Morbier | Morbier cheese
  es: queso morbier m > queso m | morbier
  pt: queijo morbier m > queijo m | morbier
  fr: morbier m
  de: Morbier m
  it: morbier m
mimolette:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  en: mimolette
  es: queso mimolette m > queso m | mimolette
  pt: queijo mimolette m > queijo m | mimolette
  fr: mimolette f
  de: Mimolette m
  it: mimolette f
alpine-cheese:
  is: cheese
  contains: [milk, rennet]
  soldAs: [lactoseFree]
  twin: { vegetarian: cheese }
  cupG: 108
  en: Alpine cheese > cheese | mountain cheese, Bergkäse, Appenzeller
  es: queso alpino m > queso m | appenzeller
  pt: queijo alpino m > queijo m | appenzeller
  fr: fromage d'alpage m > fromage m | appenzeller, appenzell, fromage d'Abondance
  de: Bergkäse m | Alpkäse, Almkäse, Appenzeller, Allgäuer Bergkäse
  it: formaggio di malga m > formaggio m | formaggio d'alpeggio, appenzeller, montasio, bitto, casera, castelmagno
raclette:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  en: raclette cheese > raclette | raclette
  es: queso raclette m > raclette m | raclette
  pt: queijo raclette m > raclette m | raclette
  pt-PT: queijo raclette m
  fr: fromage à raclette m | raclette
  de: Raclettekäse m | Raclette
  it: formaggio da raclette m > formaggio m = raclette f | raclette
tilsit:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  en: Tilsit | Tilsit cheese
  es: queso tilsit m > queso m | tilsit
  pt: queijo tilsit m > queijo m | tilsit
  fr: tilsit m
  de: Tilsiter m
  it: tilsiter m | tilsit
havarti:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 113
  en: havarti | havarti cheese, butterkäse
  es: queso havarti m > queso m | havarti
  es-CL: queso mantecoso m > queso m | queso chanco
  pt: queijo havarti m > queijo m | havarti
  fr: havarti m
  de: Butterkäse m | Havarti
  it: havarti m
monterey-jack:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  cupG: 113
  en: Monterey Jack | Monterey Jack cheese, jack cheese, pepper jack, Colby, Colby Jack
  es: queso monterey jack m > queso m | monterey jack
  pt: queijo monterey jack m > queijo m | monterey jack
  fr: monterey jack m
  de: Monterey Jack m
  it: monterey jack m
prato-cheese:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  sold: [BR]
  en: prato cheese > cheese
  es: queso prato m > queso m
  pt: queijo prato m > queijo m | queijo lanche
  fr: fromage prato m > fromage m
  de: Prato-Käse m > Käse m
  it: formaggio prato m > formaggio m
meia-cura-cheese:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  sold: [BR]
  en: meia cura cheese > cheese | Canastra cheese
  es: queso minas semicurado m > queso m
  pt: queijo meia cura m > queijo m | queijo canastra, queijo minas padrão, queijo minas curado, queijo colonial
  fr: fromage meia cura m > fromage m
  de: Meia-Cura-Käse m > Käse m
  it: formaggio meia cura m > formaggio m
sao-jorge-cheese:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  sold: [PT]
  en: São Jorge cheese > cheese
  es: queso de São Jorge m > queso m
  pt: queijo da ilha m > queijo m | queijo São Jorge, queijo de São Jorge
  fr: fromage de São Jorge m > fromage m
  de: São-Jorge-Käse m > Käse m
  it: formaggio São Jorge m > formaggio m
oaxaca-cheese:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  cupG: 113
  sold: [MX, US]
  en: Oaxaca cheese > cheese | queso Oaxaca, asadero
  es: queso Oaxaca m > queso m | queso de hebra, queso asadero
  es-MX: queso Oaxaca m > queso m | quesillo
  pt: queijo oaxaca m > queijo m
  fr: fromage d'Oaxaca m > fromage m
  de: Oaxaca-Käse m > Käse m
  it: formaggio Oaxaca m > formaggio m
chihuahua-cheese:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  cupG: 113
  sold: [MX, US]
  en: Chihuahua cheese > cheese | queso Chihuahua, quesadilla cheese
  es: queso Chihuahua m > queso m | queso menonita, queso tipo manchego
  es-MX: queso Chihuahua m > queso m | queso manchego, manchego
  pt: queijo chihuahua m > queijo m
  fr: fromage de Chihuahua m > fromage m
  de: Chihuahua-Käse m > Käse m
  it: formaggio Chihuahua m > formaggio m
cremoso-cheese:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  sold: [AR, UY]
  en: cremoso cheese > cheese
  es: queso cuartirolo m > queso m | cuartirolo, queso port salut
  es-AR: queso cremoso m > queso m | queso mantecoso, queso fresco
  pt: queijo quartirolo m > queijo m
  fr: fromage cremoso m > fromage m
  de: Cremoso-Käse m > Käse m
  it: formaggio cremoso argentino m > formaggio m
provolone:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  cupG: 113
  en: provolone | provolone cheese
  es: queso provolone m > queso m | provolone, provoleta
  pt: provolone m | queijo provolone
  fr: provolone m
  de: Provolone m
  it: provolone m | provolone dolce, provolone piccante
caciocavallo:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  en: caciocavallo
  es: caciocavallo m
  pt: queijo caciocavallo m > queijo m | caciocavallo
  fr: caciocavallo m
  de: Caciocavallo m
  it: caciocavallo m | caciocavallo silano
scamorza:
  is: cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  en: scamorza | smoked mozzarella, smoked scamorza
  es: scamorza f | queso scamorza
  pt: scamorza f | queijo scamorza
  fr: scamorza f | scamorza fumée
  de: Scamorza m
  it: scamorza f | scamorza affumicata, provola, provola affumicata
fontina:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  cupG: 108
  en: fontina | fontina cheese
  es: queso fontina m > queso m | fontina
  pt: queijo fontina m > queijo m | fontina
  fr: fontina f | fontine
  de: Fontina m
  it: fontina f | fontal
asiago:
  is: cheese
  contains: [milk]
  maybe: [rennet, egg]
  en: Asiago | Asiago cheese
  es: queso asiago m > queso m | asiago
  pt: queijo asiago m > queijo m | asiago
  fr: asiago m
  de: Asiago m
  it: asiago m
manchego:
  is: cheese
  contains: [milk, rennet]
  maybe: [egg]
  twin: { vegetarian: cheese }
  en: Manchego | Manchego cheese
  es: queso manchego m > queso m | manchego, queso curado, queso de oveja curado
  es-MX: queso manchego español m > queso m
  pt: queijo manchego m > queijo m | manchego
  fr: manchego m
  de: Manchego m
  it: manchego m
idiazabal:
  is: cheese
  contains: [milk, rennet]
  maybe: [egg]
  twin: { vegetarian: cheese }
  en: Idiazabal | Idiazabal cheese
  es: queso Idiazábal m > queso m | idiazábal
  pt: queijo idiazábal m > queijo m
  fr: idiazabal m
  de: Idiazábal m
  it: idiazabal m
processed-cheese:
  contains: [milk]
  soldAs: [lactoseFree]
  pieceG: 20
  en: cheese slice/cheese slices = cheese | processed cheese, burger cheese, cheese singles
  en-US: American cheese slice/American cheese slices = American cheese | American cheese
  es: loncha de queso fundido/lonchas de queso fundido f > queso m = queso m | tranchetes, queso en lonchas, lonchas de queso
  es-419: rebanada de queso americano/rebanadas de queso americano f > queso m = queso americano m | queso americano, queso amarillo
  es-AR: feta de queso fundido/fetas de queso fundido f > queso m = queso m | queso en fetas
  pt: fatia de queijo processado/fatias de queijo processado f = queijo processado m | queijo processado
  fr: tranche de fromage fondu/tranches de fromage fondu f > fromage m = fromage m | toastinette, fromage à burger, fromage pour croque-monsieur
  de: Schmelzkäsescheibe/Schmelzkäsescheiben f = Schmelzkäse m | Scheibletten, Scheiblettenkäse, Toastkäse
  it: sottiletta/sottilette f | formaggio fuso a fette
cheese-spread:
  contains: [milk]
  soldAs: [lactoseFree]
  en: cheese spread | cheese triangles, Laughing Cow, Dairylea
  es: queso fundido en porciones m > queso m | quesitos, queso en porciones
  pt: queijo fundido m | Polenguinho
  fr: fromage fondu m | Vache qui rit, crème de gruyère
  de: Schmelzkäse m | Sahneschmelzkäse, Kräuterschmelzkäse, Streichkäse
  it: formaggino/formaggini m | formaggio fuso
hard-cheese:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 90
  en: vegetarian hard cheese > cheese | Italian-style hard cheese, vegetarian parmesan, lactose-free vegetarian hard cheese
  es: queso duro vegetariano m > queso m | queso curado vegetariano, parmesano vegetariano, queso duro vegetariano sin lactosa
  pt: queijo duro vegetariano m > queijo m | parmesão vegetariano, queijo duro vegetariano sem lactose
  fr: fromage à pâte dure végétarien m > fromage m | parmesan végétarien, fromage à pâte dure végétarien sans lactose
  de: vegetarischer Hartkäse m > Hartkäse m ^Hartkäse | vegetarischer Parmesan, Montello, laktosefreier vegetarischer Hartkäse
  it: formaggio stagionato a caglio vegetale m > formaggio m | parmigiano vegetariano
parmesan:
  contains: [milk, rennet]
  soldAs: [lactoseFree]
  twin: { vegetarian: hard-cheese }
  cupG: 90
  en: parmesan | parmesan cheese, Parmigiano Reggiano, parmigiano, parm
  es: queso parmesano m > parmesano m | parmigiano, parmigiano reggiano, reggianito, queso reggianito, queso sardo
  pt: queijo parmesão m > parmesão m | parmesão ralado, parmigiano reggiano
  fr: parmesan m | parmigiano reggiano, parmigiano, copeaux de parmesan, fromage parmesan
  de: Parmesan m | Parmesankäse, Parmigiano Reggiano, Parmigiano, Sbrinz
  it: parmigiano m | parmigiano reggiano, formaggio parmigiano, scaglie di parmigiano
parmesan-rind:
  contains: [milk, rennet]
  pieceG: 30
  en: parmesan rind/parmesan rinds
  es: corteza de parmesano/cortezas de parmesano f
  pt: casca de parmesão/cascas de parmesão f
  fr: croûte de parmesan/croûtes de parmesan f
  de: Parmesanrinde/Parmesanrinden f
  it: crosta di parmigiano/croste di parmigiano f | crosta di grana
grana-padano:
  is: parmesan
  contains: [milk, rennet, egg]
  soldAs: [lactoseFree]
  twin: { vegetarian: hard-cheese }
  cupG: 90
  en: Grana Padano | grana, Grana Padano cheese
  es: grana padano m | queso grana padano
  pt: grana padano m | queijo grana padano
  fr: grana padano m | grana
  de: Grana Padano m | Grana
  it: grana padano m > grana m | formaggio grana, scaglie di grana, grana
pecorino:
  is: parmesan
  contains: [milk, rennet]
  twin: { vegetarian: hard-cheese }
  cupG: 90
  en: pecorino | pecorino romano, pecorino cheese, Romano cheese
  es: queso pecorino m > pecorino m | pecorino romano
  pt: queijo pecorino m > pecorino m | pecorino romano
  fr: pecorino m | pecorino romano
  de: Pecorino m | Pecorino Romano
  it: pecorino m | pecorino romano, pecorino sardo, pecorino toscano, pecorino stagionato
cotija:
  contains: [milk]
  maybe: [rennet]
  cupG: 120
  sold: [MX, US]
  en: cotija | cotija cheese, queso añejo
  es: queso Cotija m > queso m | cotija, queso añejo
  pt: queijo cotija m > queijo m
  fr: cotija m
  de: Cotija m
  it: cotija m
mozzarella:
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  pieceG: 125
  en: mozzarella | mozzarella cheese, mozzarella ball, bocconcini, mini mozzarella, low-moisture mozzarella, fior di latte
  es: mozzarella f | queso mozzarella, mozarela, mozzarela, muzzarella, muzarela, bola de mozzarella
  pt: muçarela f | mussarela, mozarela, mozzarella, queijo muçarela, queijo mussarela
  pt-PT: mozarela f | queijo mozzarella
  fr: mozzarella f | mozza, boule de mozzarella, billes de mozzarella, bocconcini
  de: Mozzarella m | Mozzarellakugeln, Mini-Mozzarella, Mozzarellakäse
  it: mozzarella f | fior di latte, fiordilatte, mozzarelline, mozzarella per pizza, ciliegine di mozzarella, mozzarelle, mozzarella fiordilatte, mozzarella fior di latte
buffalo-mozzarella:
  is: mozzarella
  contains: [milk, rennet]
  soldAs: [lactoseFree]
  twin: { vegetarian: mozzarella }
  pieceG: 125
  en: buffalo mozzarella > mozzarella | mozzarella di bufala
  es: mozzarella de búfala f > mozzarella f
  pt: muçarela de búfala f > muçarela f | mussarela de búfala
  pt-PT: mozarela de búfala f > mozarela f
  fr: mozzarella di bufala f > mozzarella f | mozzarella de bufflonne
  de: Büffelmozzarella m > Mozzarella m
  it: mozzarella di bufala f > mozzarella f | mozzarella di bufala campana
burrata:
  contains: [milk]
  maybe: [rennet]
  pieceG: 125
  en: burrata | burrata cheese
  es: burrata f | queso burrata
  pt: burrata f
  fr: burrata f
  de: Burrata f
  it: burrata f | burratina, stracciatella di burrata
feta:
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 150
  en: feta | feta cheese, Greek-style salad cheese, salad cheese, fetta
  es: queso feta m > feta m
  pt: queijo feta m > feta m
  fr: feta f | fromage feta, fromage grec
  de: Feta m | Fetakäse, Schafskäse, Schafkäse, Hirtenkäse, Salzlakenkäse, Balkankäse
  it: feta f | formaggio feta, feta greca
goat-cheese:
  contains: [milk]
  maybe: [rennet]
  en: goat's cheese | chèvre, soft goat's cheese, goat's cheese log
  en-US: goat cheese
  es: queso de cabra m | rulo de cabra, queso de rulo
  pt: queijo de cabra m | chèvre
  fr: fromage de chèvre m > chèvre m | bûche de chèvre, chèvre frais, crottin de chèvre
  de: Ziegenkäse m | Ziegenfrischkäse, Ziegenrolle, Ziegenweichkäse, Geisskäse
  it: caprino m | formaggio di capra, formaggio caprino
blue-cheese:
  contains: [milk]
  maybe: [rennet]
  alike: true
  cupG: 135
  en: blue cheese | Danish blue, bleu cheese
  es: queso azul m
  pt: queijo azul m
  fr: fromage bleu m | bleu d'Auvergne, fourme d'Ambert, bleu de Bresse, fromage à pâte persillée
  de: Blauschimmelkäse m | Edelpilzkäse
  it: formaggio erborinato m | erborinato, formaggio blu
gorgonzola:
  is: blue-cheese
  contains: [milk, rennet]
  soldAs: [lactoseFree]
  twin: { vegetarian: blue-cheese }
  cupG: 135
  en: Gorgonzola | Gorgonzola cheese, Gorgonzola dolce
  es: queso gorgonzola m > gorgonzola m
  pt: gorgonzola m | queijo gorgonzola
  fr: gorgonzola m
  de: Gorgonzola m
  it: gorgonzola m | gorgonzola dolce, gorgonzola piccante
roquefort:
  is: blue-cheese
  contains: [milk, rennet]
  twin: { vegetarian: blue-cheese }
  cupG: 135
  en: Roquefort | Roquefort cheese
  es: queso roquefort m > roquefort m
  pt: queijo roquefort m > roquefort m
  fr: roquefort m
  de: Roquefort m
  it: roquefort m
stilton:
  is: blue-cheese
  contains: [milk]
  maybe: [rennet]
  cupG: 135
  en: Stilton | blue Stilton, Stilton cheese
  es: queso stilton m > stilton m
  pt: queijo stilton m > stilton m
  fr: stilton m
  de: Stilton m
  it: stilton m
cabrales:
  is: blue-cheese
  contains: [milk, rennet]
  twin: { vegetarian: blue-cheese }
  sold: [ES]
  en: Cabrales | Cabrales cheese
  es: queso de Cabrales m > cabrales m | queso cabrales
  pt: queijo cabrales m > cabrales m
  fr: cabrales m
  de: Cabrales m
  it: cabrales m
brie:
  contains: [milk]
  maybe: [rennet]
  alike: true
  soldAs: [lactoseFree]
  en: Brie | brie cheese
  es: queso brie m > brie m
  pt: queijo brie m > brie m
  fr: brie m | brie de Meaux, coulommiers, saint-marcellin, saint-félicien, chaource, Caprice des Dieux
  de: Brie m | Briekäse, Weichkäse
  it: brie m | tomino, tomini
camembert:
  is: brie
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  pieceG: 250
  en: Camembert | camembert cheese
  es: queso camembert m > camembert m
  pt: queijo camembert m > camembert m
  fr: camembert m
  de: Camembert m
  it: camembert m
reblochon:
  contains: [milk, rennet]
  twin: { vegetarian: brie }
  pieceG: 450
  en: Reblochon | Reblochon cheese
  es: queso reblochon m > reblochon m
  pt: queijo reblochon m > reblochon m
  fr: reblochon m | fromage à tartiflette, mont d'or, vacherin
  de: Reblochon m
  it: reblochon m
taleggio:
  contains: [milk, rennet]
  twin: { vegetarian: brie }
  en: Taleggio | Taleggio cheese
  es: queso taleggio m > taleggio m
  pt: queijo taleggio m > taleggio m
  fr: taleggio m
  de: Taleggio m
  it: taleggio m
maroilles:
  contains: [milk, rennet]
  twin: { vegetarian: brie }
  sold: [FR, BE]
  en: Maroilles
  es: queso maroilles m > maroilles m
  pt: queijo maroilles m > maroilles m
  fr: maroilles m | munster, époisses, livarot, pont-l'évêque
  de: Maroilles m | Limburger, Romadur
  it: maroilles m
stracchino:
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  sold: [IT, CH]
  en: stracchino | crescenza
  es: queso stracchino m > stracchino m
  pt: queijo stracchino m > stracchino m
  fr: stracchino m
  de: Stracchino m
  it: stracchino m | crescenza, squacquerone, robiola
cream-cheese:
  contains: [milk]
  soldAs: [lactoseFree, vegan]
  en: cream cheese | soft cheese, full-fat soft cheese, Philadelphia, light cream cheese
  es: queso crema m | queso de untar, queso para untar, queso untable, queso Philadelphia, Philadelphia, crema de queso
  pt: cream cheese m | Philadelphia, queijo cremoso
  pt-PT: queijo-creme m | queijo para barrar
  fr: fromage frais à tartiner m > fromage frais m | cream cheese, Philadelphia, St Môret, fromage à tartiner, Kiri, Carré Frais
  fr-CA: fromage à la crème m
  de: Frischkäse m | Doppelrahmfrischkäse, Philadelphia, Rahmfrischkäse, Frischkäse natur, Exquisa, Almette
  it: formaggio spalmabile m | Philadelphia, formaggio fresco spalmabile, formaggio cremoso
herb-cream-cheese:
  contains: [milk]
  soldAs: [lactoseFree]
  en: garlic and herb cream cheese > cream cheese | Boursin, herb cream cheese
  es: queso crema a las finas hierbas m > queso crema m | queso a las finas hierbas
  pt: cream cheese com ervas m > cream cheese m
  pt-PT: queijo-creme com ervas m > queijo-creme m
  fr: fromage ail et fines herbes m > fromage m | Boursin
  de: Kräuterfrischkäse m > Frischkäse m | Frischkäse mit Kräutern
  it: formaggio spalmabile alle erbe m > formaggio spalmabile m
requeijao:
  contains: [milk]
  soldAs: [lactoseFree]
  sold: [BR]
  en: requeijão | Brazilian cream cheese, Catupiry
  es: requeijão m | Catupiry
  pt: requeijão m | requeijão cremoso, Catupiry, requeijão culinário
  pt-PT: requeijão cremoso brasileiro m > requeijão cremoso m
  fr: requeijão m
  de: Requeijão m
  it: requeijão m
ricotta:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 246
  en: ricotta | ricotta cheese, whole milk ricotta
  es: requesón m | ricotta, queso ricotta, mató
  es-419: ricota f | queso ricota
  es-MX: requesón m
  pt: ricota f | ricotta, queijo ricota, creme de ricota
  pt-PT: requeijão m
  fr: ricotta f | brousse, brocciu
  de: Ricotta m
  it: ricotta f | ricotta vaccina, ricotta di pecora, ricotta romana, ricotta di mucca, ricotta di bufala
ricotta-salata:
  contains: [milk]
  maybe: [rennet]
  en: ricotta salata | salted ricotta
  es: ricotta salata f | ricota salada
  pt: ricota salgada f | ricotta salata
  fr: ricotta salata f | ricotta salée
  de: Ricotta salata m
  it: ricotta salata f | ricotta stagionata, ricotta dura, cacioricotta
mascarpone:
  contains: [milk]
  soldAs: [lactoseFree]
  en: mascarpone | mascarpone cheese
  es: mascarpone m | queso mascarpone
  pt: mascarpone m | queijo mascarpone
  fr: mascarpone m
  de: Mascarpone m
  it: mascarpone m
quark:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 245
  en: quark | fromage frais, fromage blanc, curd cheese
  es: queso fresco batido m > queso batido m = queso batido m | quark, queso quark
  es-419: queso quark m
  es-AR: queso blanco descremado m > queso blanco m
  pt: queijo quark m > quark m | queijo fresco batido
  fr: fromage blanc m | quark, faisselle, séré, petit-suisse
  de: Quark m | Magerquark, Speisequark, Sahnequark, Halbfettquark, Kräuterquark
  de-AT: Topfen m | Magertopfen
  it: quark m | formaggio quark
cottage-cheese:
  contains: [milk]
  soldAs: [lactoseFree]
  cupG: 225
  en: cottage cheese
  es: queso cottage m | cottage
  pt: queijo cottage m > cottage m
  fr: cottage cheese m | cottage
  fr-CA: fromage cottage m
  de: Hüttenkäse m | körniger Frischkäse, Cottage Cheese
  it: fiocchi di latte mp | cottage cheese, Jocca
fresh-cheese:
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 122
  en: queso fresco | fresh cheese, queso blanco
  es: queso fresco m | queso de Burgos, queso blanco, queso ranchero, queso campesino, queso doble crema, queso de mano
  es-AR: queso blanco fresco m
  es-CL: quesillo m
  pt: queijo minas frescal m > queijo minas m | queijo branco, queijo frescal
  pt-PT: queijo fresco m
  fr: queso fresco m
  de: Queso fresco m
  it: primo sale m | queso fresco, primosale, formaggio fresco
panela-cheese:
  is: fresh-cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 122
  sold: [MX]
  en: panela cheese > cheese
  es: queso panela m > queso m
  pt: queijo panela m > queijo m
  fr: fromage panela m > fromage m
  de: Panela-Käse m > Käse m
  it: formaggio panela m > formaggio m
costeno-cheese:
  is: fresh-cheese
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  cupG: 122
  sold: [CO]
  en: costeño cheese > cheese
  es: queso costeño m > queso m
  pt: queijo costeño m > queijo m
  fr: fromage costeño m > fromage m
  de: Costeño-Käse m > Käse m
  it: formaggio costeño m > formaggio m
paneer:
  contains: [milk]
  en: paneer | paneer cheese, panir
  es: paneer m | queso paneer, panir
  pt: paneer m | queijo paneer
  fr: paneer m | panir
  de: Paneer m | Panir
  it: paneer m
halloumi:
  contains: [milk]
  maybe: [rennet]
  en: halloumi | halloumi cheese, haloumi, grilling cheese
  es: queso halloumi m > halloumi m | queso para asar, queso para freír
  pt: queijo halloumi m > halloumi m
  fr: halloumi m | fromage à griller
  de: Halloumi m | Grillkäse, Bratkäse
  it: halloumi m | formaggio da grigliare
coalho-cheese:
  is: halloumi
  contains: [milk]
  maybe: [rennet]
  soldAs: [lactoseFree]
  sold: [BR]
  en: coalho cheese > cheese | queijo coalho
  es: queso coalho m > queso m
  pt: queijo coalho m > queijo m | queijo de coalho
  fr: fromage coalho m > fromage m
  de: Coalho-Käse m > Käse m
  it: formaggio coalho m > formaggio m
cheese-curd:
  contains: [milk]
  maybe: [rennet]
  sold: [CA, US]
  en: cheese curds p | squeaky cheese
  es: queso en grano m
  pt: queijo em grãos m
  fr: fromage en grains m | fromage à poutine
  de: Käsebruch m | Cheese Curds
  it: cagliata in pezzi f
sheep-cheese:
  is: cheese
  contains: [milk, rennet]
  twin: { vegetarian: cheese }
  en: sheep's cheese > cheese | sheep cheese, ewe's milk cheese, Ossau-Iraty
  es: queso de oveja m > queso m | queso de Roncal, queso zamorano
  pt: queijo de ovelha m > queijo m | queijo de Nisa
  fr: fromage de brebis m > fromage m | ossau-iraty, tomme de brebis, Etorki
  de: Schafhartkäse m > Käse m
  it: formaggio di pecora m > formaggio m | caciotta
serra-cheese:
  contains: [milk]
  maybe: [rennet]
  sold: [PT, ES]
  en: Serra da Estrela cheese > cheese
  es: queso de la Serra da Estrela m > queso m | torta del Casar
  pt: queijo da Serra m > queijo m | queijo Serra da Estrela, queijo de Azeitão, queijo amanteigado
  fr: fromage Serra da Estrela m > fromage m
  de: Serra-da-Estrela-Käse m > Käse m
  it: formaggio Serra da Estrela m > formaggio m
harzer-cheese:
  contains: [milk]
  sold: [DE, AT]
  en: Harzer cheese > cheese
  es: queso harzer m > queso m
  pt: queijo harzer m > queijo m
  fr: fromage du Harz m > fromage m
  de: Harzer Käse m > Käse m | Handkäse, Harzer Roller, Sauermilchkäse
  it: formaggio Harzer m > formaggio m
