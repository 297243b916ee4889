home: [ES]
family: roast
classic: true
serves: 4
least: 2
prep: 5
aka: [cordero asado, lechazo asado, paletilla de cordero al horno]
items:
  lamb: lamb-shoulder or lamb-leg 1600 g, core, bone-in, keep
  lard: or olive-oil 2 tbsp
  salt: 2 tsp
  garlic: 4 clove, minor, crushed
  water: 250 ml
  wine: white-wine 100 ml, optional
steps: { heat-oven: 160C, roast: "60 + 90, by-size", crisp: "15, 220C" }
en:
  title: "Castilian roast lamb"
  aka: [Spanish roast lamb]
  roast: "Rub {the lamb} with {the lard+salt+garlic} and lay skin side down in a roasting dish with {the water+wine}. Roast for {time}, then turn and roast for another {time2}, basting now and then, until the meat pulls away from the bone."
  crisp: "Turn the oven up to {temp} and roast for {time}, until the skin is crisp. Serve with the juices."
  tips: "Add water whenever the dish looks dry."
es:
  title: "Cordero asado a la castellana"
  aka: [cordero al horno, lechazo]
  roast: "Unta {el lamb} con {el lard+salt+garlic} y pon la carne con la piel hacia abajo en una fuente con {el water+wine}. Ásala {time}, dale la vuelta y ásala {time2} más, regándola con su jugo, hasta que se despegue del hueso."
  crisp: "Sube el horno a {temp} y hornea {time}, hasta que la piel esté crujiente. Sirve con su jugo."
  tips: "Añade agua siempre que la fuente se seque."
pt:
  title: "{lamb} assado à castelhana"
  aka: [cordeiro assado]
  roast: "Esfregue {o lamb} com {o lard+salt+garlic}. Ponha a carne em uma assadeira, com a pele para baixo, e despeje em volta {o water+wine}. Asse por {time}, vire e asse por mais {time2}, regando de vez em quando, até a carne se soltar do osso."
  crisp: "Aumente a temperatura do forno para {temp} e asse por {time}, até a pele tostar. Sirva com o molho da assadeira."
  tips: "Junte água sempre que a assadeira secar."
pt-PT:
  roast: "Esfregue {o lamb} com {o lard+salt+garlic}. Ponha a carne num tabuleiro, com a pele para baixo, e deite à volta {o water+wine}. Leve ao forno durante {time}, vire a carne e deixe-a assar mais {time2}, regando-a de vez em quando, até se soltar do osso."
  crisp: "Aumente a temperatura do forno para {temp} e deixe assar durante {time}, até a pele tostar. Sirva com o molho do tabuleiro."
fr:
  title: "Agneau rôti à la castillane"
  roast: "Frottez {le lamb} avec {le lard+salt+garlic}, puis {lamb=posez-le} côté peau dans un plat, avec {le water+wine}. Enfournez pour {time}, puis retournez la viande et poursuivez la cuisson {time2} en l'arrosant, jusqu'à ce qu'elle se détache de l'os."
  crisp: "Montez le four à {temp} et prolongez la cuisson de {time} pour rendre la peau croustillante. Servez avec le jus de cuisson."
  tips: "Ajoutez un peu d'eau dès que le fond du plat commence à sécher."
de:
  title: "Kastilischer Lammbraten"
  roast: "{Den lamb} mit {dem lard+salt+garlic} einreiben und mit der Hautseite nach unten in einen Bräter legen. {Den water+wine} angießen. {time} braten, wenden und {time2} weiterbraten, bis sich das Fleisch vom Knochen löst. Dabei immer wieder mit dem Bratensaft begießen."
  crisp: "Die Temperatur auf {temp} erhöhen und das Fleisch {time} knusprig bräunen. Mit dem Bratensaft servieren."
  tips: "Etwas Wasser nachgießen, sobald die Flüssigkeit im Bräter verdampft ist."
it:
  title: "Agnello arrosto alla castigliana"
  roast: "Massaggiate {il lamb} con {il lard+salt+garlic}, {lamb=mettetelo} in una teglia con la pelle verso il basso e aggiungete {il water+wine}. Infornate per {time}, poi girate la carne e cuocetela ancora per {time2}, bagnandola con il fondo, finché si stacca dall'osso."
  crisp: "Alzate il forno a {temp} e cuocete ancora per {time}, finché la pelle è croccante. Servite la carne con il suo fondo di cottura."
  tips: "Aggiungete acqua quando la teglia si asciuga."
