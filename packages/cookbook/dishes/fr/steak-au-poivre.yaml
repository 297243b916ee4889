home: [FR, BE, CH]
family: steak
serves: 2
prep: 5
aka: [steak au poivre]
items:
  steak: beef-steak or beef-fillet or sirloin-steak or ribeye-steak or rump-steak 360 g, core, keep
  corns: peppercorn 1 tbsp, minor, crushed
  cream: 120 ml, core
  brandy: 3 tbsp, optional
  stock: beef-stock 100 ml, minor
  butter: 20 g, minor
  oil: 1 tbsp
  salt: 0.5 tsp
steps: { coat: 2, sear: 3, rest: 4, sauce: 5 }
en:
  title: Steak au poivre
  aka: [pepper steak, steak with peppercorn sauce, peppercorn sauce]
  coat: "Dry {the steak}, season with {the salt} and press {the corns} into both sides."
  sear: "Heat {the oil+butter} in a heavy frying pan until foaming. Sear the meat for about {time} a side for medium-rare."
  rest: "Transfer the meat to a warm plate to rest, and pour the fat out of the pan.[ Off the heat, add {the brandy}, standing back as it may flare up.]"
  sauce: "Set the pan over a medium-high heat, add {the stock} and boil it down by half, scraping up the browned bits. Add {the cream} and the resting juices, simmer until thick and spoon over the meat."
  serve: "With frites."
es:
  title: Filete a la pimienta
  aka: [solomillo a la pimienta, lomo a la pimienta, salsa de pimienta]
  coat: "Seca {el steak}, {steak=sazónalo} con {el salt} y {steak=cúbrelo} por ambas caras con {el corns}, presionando bien."
  sear: "Calienta bien {el oil+butter} en una sartén gruesa. Marca la carne {time} por lado para que quede rosada."
  rest: "Pásala a un plato caliente y retira la grasa de la sartén.[ Fuera del fuego, vierte {el brandy} en la sartén; hazlo con cuidado y sin acercar la cara, porque puede prenderse.]"
  sauce: "Con la sartén a fuego medio-alto, vierte {el stock} y deja que se reduzca a la mitad, raspando el fondo. Añade {el cream} y el jugo que haya soltado la carne, deja espesar la salsa y sírvela por encima."
  serve: "Con {potato.pl} fritas."
pt:
  title: Filé au poivre
  aka: [bife pimenta, filé ao molho de pimenta]
  coat: "Seque {o steak}, tempere com {o salt} e cubra os dois lados com {o corns}, pressionando bem."
  sear: "Aqueça bem {o oil+butter} em uma frigideira de fundo grosso. Sele a carne por {time} de cada lado, para que fique rosada por dentro."
  rest: "Passe a carne para um prato quente e descarte a gordura da frigideira.[ Fora do fogo, despeje {o brandy} na frigideira e afaste-se, pois o álcool pode pegar fogo.]"
  sauce: "Com a frigideira em fogo médio-alto, junte {o stock} e deixe reduzir à metade, raspando o fundo. Acrescente {o cream} e o líquido que a carne soltou no prato. Deixe o molho engrossar e despeje-o sobre a carne."
  serve: "Com batata frita."
pt-PT: { title: Bife pimenta, coat: "Seque {o steak}, {steak=tempere-o} com {o salt} e cubra os dois lados com {o corns}, pressionando bem.", sauce: "Com a frigideira em lume médio-forte, junte {o stock} e deixe reduzir para metade, raspando o fundo. Acrescente {o cream} e os sucos que a carne largou no prato. Deixe o molho engrossar e deite-o sobre a carne." }
fr:
  title: Steak au poivre
  aka: [pavé au poivre, sauce au poivre]
  coat: "Épongez {le steak}, {steak=assaisonnez-le} avec {le salt} et faites adhérer {le corns} sur les deux faces."
  sear: "Faites mousser {le oil+butter} dans une poêle épaisse. Saisissez la viande environ {time} par face pour une cuisson saignante."
  rest: "Réservez la viande sur une assiette chaude et jetez le gras de cuisson.[ Hors du feu, déglacez la poêle avec {le brandy} en vous tenant à distance : l'alcool peut s'enflammer.]"
  sauce: "Versez {le stock} dans la poêle et faites réduire de moitié à feu assez vif, en grattant les sucs. Ajoutez {le cream} et le jus rendu par la viande, laissez épaissir la sauce et nappez-en les steaks."
  serve: "Avec {du fries}."
de:
  title: Pfeffersteak
  aka: [Steak mit Pfeffersauce, Pfeffersauce]
  coat: "{Den steak} trocken tupfen, mit {salt} würzen und {den corns} auf beiden Seiten andrücken."
  sear: "{Den oil+butter} in einer schweren Pfanne aufschäumen lassen. Das Fleisch je Seite etwa {time} rosa braten."
  rest: "Das Fleisch auf einem warmen Teller ruhen lassen und das Fett aus der Pfanne abgießen.[ Die Pfanne vom Herd nehmen und den Bratensatz mit {dem brandy} ablöschen. Dabei Abstand halten, denn der Alkohol kann sich entzünden.]"
  sauce: "{Den stock} angießen und bei kräftiger Hitze auf die Hälfte einkochen. {Den cream} und den Fleischsaft zugeben, sämig kochen und die Sauce über das Fleisch geben."
  serve: "Mit {fries}."
it:
  title: Bistecca al pepe
  aka: [filetto al pepe]
  coat: "Asciugate {il steak}, {steak=conditelo} con {il salt} e fate aderire {il corns} sui due lati."
  sear: "Scaldate {il oil+butter} in una padella dal fondo spesso. Quando il condimento spumeggia, rosolate la carne circa {time} per lato, per una cottura al sangue."
  rest: "Trasferite la carne su un piatto caldo ed eliminate il grasso dalla padella.[ Fuori dal fuoco versatevi {il brandy}, tenendovi a distanza perché può infiammarsi.]"
  sauce: "Versate {il stock} nella padella e fatelo ridurre della metà a fuoco medio-alto, raschiando il fondo. Unite {il cream} e i succhi rilasciati dalla carne, fate addensare la salsa e versatela sulla carne."
  serve: "Con patatine fritte."
