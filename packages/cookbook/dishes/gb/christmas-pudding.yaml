home: [GB, IE, AU]
family: pudding
classic: true
serves: 8
least: 8
difficulty: medium
prep: 15
aka: [Christmas pudding, plum pudding, figgy pudding]
items:
  fruit: raisin or sultana 450 g, core
  peel: candied-peel 50 g, optional
  apple: 1, peeled-grated
  brandy: or orange-juice 120 ml
  fat: suet or butter 110 g, core, grated
  sugar: brown-sugar 150 g
  breadcrumbs: 90 g
  flour: 70 g
  spice: mixed-spice 2 tsp, minor
  egg: 2, beaten
steps: { steep: 12h, mix: 10, steam: 6h }
en:
  title: Christmas pudding
  steep: "Steep {the fruit+peel+apple} in {the brandy} for {time}."
  mix: "Stir in {the fat+sugar+breadcrumbs+flour+spice+egg}. Pack into a greased {pan 18} pudding basin, cover with pleated baking paper and foil, and tie tightly."
  steam: "Stand the pudding on an upturned saucer in a deep pot and pour in boiling water to come halfway up its sides. Cover and simmer for {time}, topping up the water, until dark and firm. Turn out."
  tips: "You can make the pudding weeks ahead and keep it in the fridge. To serve, steam it again until piping hot."
en-US:
  mix: "Stir in {the fat+sugar+breadcrumbs+flour+spice+egg}. Pack into a greased {pan 18} pudding mold or deep heatproof bowl, cover with pleated parchment paper and foil, and tie tightly."
es:
  title: Pudin de Navidad inglés
  steep: "Macera {el fruit+peel+apple} en {el brandy} {time}."
  mix: "Incorpora {el fat+sugar+breadcrumbs+flour+spice+egg}. Pasa la mezcla a un molde hondo de {pan 18} engrasado y presiónala bien. Cúbrelo con papel de horno y papel de aluminio, haciéndoles un pliegue en el centro, y átalos con un cordel."
  steam: "Pon el molde en una olla, sobre un plato invertido, y añade agua hirviendo hasta la mitad de su altura. Tapa y cuece {time}, reponiendo el agua, hasta que el pudin esté oscuro y firme. Desmóldalo."
  tips: "Hazlo semanas antes, guárdalo en frío y recaliéntalo bien al vapor."
pt:
  title: Pudim de Natal inglês
  steep: "Deixe {o fruit+peel+apple} de molho {no brandy} por {time}."
  mix: "Junte às frutas {o fat+sugar+breadcrumbs+flour+spice+egg} e misture bem. Aperte a massa em uma tigela refratária untada de {pan 18}. Cubra com papel-manteiga e papel-alumínio, fazendo uma prega no meio, e amarre com barbante."
  steam: "Apoie a tigela sobre um pires virado, dentro de uma panela, e despeje água fervente até a metade da altura da tigela. Tampe e cozinhe por {time}, repondo a água, até o pudim ficar escuro e firme. Desenforme."
  tips: "Você pode fazer o pudim com semanas de antecedência: guarde-o na geladeira e reaqueça-o bem no vapor."
pt-PT:
  mix: "Junte à fruta {o fat+sugar+breadcrumbs+flour+spice+egg} e misture bem. Calque a massa numa tigela de {pan 18}, untada e resistente ao calor. Cubra com papel vegetal e papel de alumínio, fazendo uma prega ao meio, e ate com fio de cozinha."
  steam: "Pouse a tigela sobre um pires virado ao contrário, dentro de uma panela, e deite água a ferver até meia altura da tigela. Tape e deixe cozer durante {time}, repondo a água, até o pudim ficar escuro e firme. Desenforme."
  tips: "Pode fazer o pudim com semanas de antecedência: guarde-o no frigorífico e reaqueça-o bem a vapor."
fr:
  title: Christmas pudding
  aka: [pudding de Noël]
  steep: "Faites macérer {le fruit+peel+apple} {time} dans {le brandy}."
  mix: "Incorporez {le fat+sugar+breadcrumbs+flour+spice+egg}. Tassez dans un moule à pudding graissé de {pan 18}, couvrez de papier cuisson et d'aluminium plissés, et ficelez."
  steam: "Posez le moule sur une soucoupe retournée dans un faitout, avec de l'eau bouillante à mi-hauteur. Couvrez et laissez frémir {time} en rajoutant de l'eau au besoin, jusqu'à ce que le pudding soit foncé et ferme. Démoulez-le."
  tips: "Préparez le pudding plusieurs semaines à l'avance, gardez-le au frais et réchauffez-le bien à la vapeur avant de servir."
de:
  title: Christmas Pudding
  aka: [Plumpudding, englischer Weihnachtspudding]
  steep: "{Den fruit+peel+apple} {time} {im brandy} ziehen lassen."
  mix: "{Den fat+sugar+breadcrumbs+flour+spice+egg} unterrühren. Die Masse in eine gefettete Puddingform ({pan 18}) drücken, mit gefaltetem Backpapier und Alufolie abdecken und zubinden."
  steam: "Die Form auf einer umgedrehten Untertasse in einen Topf stellen und so viel kochendes Wasser angießen, dass sie zur Hälfte darin steht. Zugedeckt {time} garen, bis der Pudding dunkel und fest ist, dabei ab und zu Wasser nachfüllen. Dann den Pudding stürzen."
  tips: "Den Pudding am besten einige Wochen im Voraus zubereiten und im Kühlschrank lagern. Vor dem Servieren im Wasserbad gründlich erhitzen."
it:
  title: Christmas pudding
  aka: [pudding di Natale]
  steep: "Fate macerare {il fruit+peel+apple} {nel brandy} per {time}."
  mix: "Incorporate {il fat+sugar+breadcrumbs+flour+spice+egg}. Pressate il composto in uno stampo a cupola unto da {pan 18}. Copritelo con un foglio di carta forno e uno di alluminio, facendo una piega al centro, e fissateli con lo spago."
  steam: "Ponete lo stampo in una pentola, su un piattino capovolto, e versate acqua bollente fino a metà della sua altezza. Coprite e cuocete per {time}, rabboccando l'acqua, finché il dolce è scuro e sodo, quindi sformatelo."
  tips: "Potete prepararlo con qualche settimana di anticipo: conservatelo in frigorifero e riscaldatelo bene a vapore prima di servirlo."
