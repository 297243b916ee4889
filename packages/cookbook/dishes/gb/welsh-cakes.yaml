home: [GB]
family: cookie
serves: 8
prep: 3
aka: [Welsh cakes, picau ar y maen]
items:
  flour: 225 g, core
  baking-powder: 2 tsp
  butter: 110 g, core, cold-cubed
  sugar: 85 g
  currant: or sultana 70 g
  spice: mixed-spice 0.5 tsp, optional
  egg: 1, beaten
steps: { dough: 8, cut: 5, griddle: 3 + 9 }
en:
  title: Welsh cakes
  dough: "Rub {the butter} into {the flour+baking-powder+spice}. Add {the currant} and most of {the sugar}, and bind with {the egg}."
  cut: "Roll the dough out to a thickness of {7 mm} and cut out {6 cm} rounds."
  griddle: "Cook in batches in a lightly greased heavy pan over a medium-low heat for {time} a side, until brown and set. Dust with the rest of {the sugar}."
  tips: "Cook one first and break it open: if it is dark outside and doughy inside, lower the heat."
es:
  title: Pastelitos galeses
  dough: "Mezcla {el butter} con {el flour+baking-powder+spice} con la punta de los dedos, hasta obtener una textura arenosa. Añade {el currant} y tres cuartas partes {del sugar}. Incorpora {el egg} y une la masa."
  cut: "Estira la masa hasta que tenga {7 mm} de grosor y corta discos de {6 cm}."
  griddle: "Cocina los pastelitos por tandas en una sartén de fondo grueso ligeramente engrasada, a fuego medio-bajo, {time} por lado, hasta que se doren. Espolvoréalos con el resto {del sugar}."
  tips: "Haz un pastelito de prueba y ábrelo: si está oscuro por fuera y crudo por dentro, baja el fuego."
pt:
  title: Bolinhos galeses
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+baking-powder+spice}. Junte {o currant} e três quartos {do sugar}. Acrescente {o egg} e amasse só até dar liga."
  cut: "Estenda a massa com {7 mm} de espessura e corte discos de {6 cm}."
  griddle: "Unte uma frigideira de fundo grosso e doure os bolinhos em fogo baixo, poucos de cada vez, por {time} de cada lado. Polvilhe com o restante {do sugar}."
  tips: "Faça primeiro um bolinho e parta-o ao meio: se estiver escuro por fora e cru por dentro, abaixe o fogo."
fr:
  title: Welsh cakes
  dough: "Sablez {le butter} avec {le flour+baking-powder+spice}. Ajoutez {le currant} et les trois quarts {du sugar}, puis liez avec {le egg}."
  cut: "Abaissez la pâte à {7 mm} et découpez des disques de {6 cm}."
  griddle: "Faites-les dorer en plusieurs fois dans une poêle épaisse à peine graissée, à feu moyen-doux, {time} par face. Saupoudrez-les du reste {du sugar}."
  tips: "Faites d'abord cuire une seule galette et ouvrez-la : si elle est foncée à l'extérieur et pâteuse à l'intérieur, baissez le feu."
de:
  title: Welsh Cakes
  dough: "{Den butter} mit {dem flour+baking-powder+spice} verreiben. {Den currant} und drei Viertel {vom sugar} zugeben und alles mit {dem egg} zu einem Teig verkneten."
  cut: "Den Teig {7 mm} dick ausrollen und Kreise von {6 cm} Durchmesser ausstechen."
  griddle: "Portionsweise in einer leicht gefetteten Pfanne bei mäßiger Hitze {time} pro Seite braun backen. Mit dem Rest {vom sugar} bestreuen."
  tips: "Zuerst einen Welsh Cake zur Probe backen: Ist er außen dunkel und innen noch teigig, die Hitze reduzieren."
it:
  title: Welsh cakes
  dough: "Sabbiate {il butter} con {il flour+baking-powder+spice}. Unite {il currant} e tre quarti {del sugar} e legate con {il egg}."
  cut: "Stendete l'impasto a uno spessore di {7 mm} e ricavate dei dischi di {6 cm}."
  griddle: "Dorateli pochi alla volta in una padella dal fondo spesso appena unta, a fuoco medio-basso, {time} per lato. Spolverateli con il resto {del sugar}."
  tips: "Cuocetene uno di prova e apritelo: se è scuro fuori e crudo dentro, abbassate il fuoco."
