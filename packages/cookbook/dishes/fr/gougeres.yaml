home: [FR]
family: snack
serves: 6
least: 3
prep: 5
aka: [gougères, gougère]
items:
  water: 250 ml
  butter: 80 g
  flour: 150 g, core
  egg: 4, core
  cheese: comte or gruyere or emmental 150 g, core, grated
  nutmeg: 1 pinch, optional
  salt: 0.5 tsp
steps: { heat-oven: 190C, paste: 5, beat: 8, bake: 25 }
en:
  title: "Gougères"
  aka: [cheese puffs]
  paste: "Boil {the water+butter+salt}. Tip in {the flour} and stir over a low heat until the paste leaves the sides of the pan."
  beat: "Cool a little, then beat in {the egg} gradually, until glossy. Add {the cheese+nutmeg}, keeping a little of the cheese back."
  bake: "Spoon small mounds well apart on a lined tray and sprinkle with the reserved cheese. Bake for {time}, until puffed and well browned."
  tips: "Keep the oven shut, or they will sink."
es:
  title: "Gougères de queso"
  paste: "Hierve {el water} con {el butter+salt}. Echa {el flour} de golpe y remueve a fuego suave hasta que la masa se despegue de las paredes."
  beat: "Deja templar la masa e incorpora {el egg} poco a poco, hasta que quede brillante. Añade {el cheese+nutmeg}, reservando un puñado de queso."
  bake: "Forma montoncitos separados en una bandeja con papel de horno y espolvoréalos con el queso reservado. Hornéalos {time}, hasta que se inflen y se doren bien."
  tips: "No abras el horno durante la cocción, o las gougères se desinflarán."
pt:
  title: "Gougères de queijo"
  aka: [carolinas de queijo]
  paste: "Ferva {o water+butter+salt}. Junte {o flour} de uma vez e mexa em fogo baixo até a massa se soltar da panela."
  beat: "Deixe amornar e incorpore {o egg} aos poucos, até a massa ficar brilhante. Junte {o cheese+nutmeg}, reservando um punhado de queijo."
  bake: "Faça montinhos espaçados em uma assadeira forrada e polvilhe com o queijo reservado. Asse por {time}, até crescerem e dourarem bem."
  tips: "Não abra o forno enquanto as gougères assam, senão elas murcham."
pt-PT:
  paste: "Ferva {o water+butter+salt}. Junte {o flour} de uma só vez e mexa em lume brando até a massa se descolar do tacho."
  bake: "Faça montinhos espaçados num tabuleiro forrado e polvilhe-os com o queijo reservado. Leve ao forno durante {time}, até crescerem e ficarem bem dourados."
  tips: "Não abra o forno enquanto as gougères cozem, senão abatem."
fr:
  title: "Gougères au fromage"
  paste: "Portez à ébullition {le water+butter+salt}. Versez {le flour} d'un coup, puis desséchez la pâte à feu doux en remuant, jusqu'à ce qu'elle se détache des parois."
  beat: "Laissez tiédir et incorporez {le egg} peu à peu, jusqu'à ce que la pâte brille. Ajoutez {le cheese+nutmeg} en réservant une poignée de fromage."
  bake: "Dressez de petits tas de pâte bien espacés sur une plaque chemisée et parsemez-les du fromage réservé. Enfournez pour {time}, jusqu'à ce qu'ils soient gonflés et bien dorés."
  tips: "N'ouvrez pas le four, les gougères retomberaient."
de:
  title: "Gougères"
  aka: [Käsewindbeutel]
  paste: "{Den water+butter+salt} aufkochen. {Den flour} auf einmal zugeben und bei milder Hitze rühren, bis sich der Teig vom Topf löst."
  beat: "Etwas abkühlen lassen und {den egg} nach und nach einarbeiten, bis der Teig glänzt. {Den cheese+nutmeg} zugeben, eine Handvoll Käse zurückbehalten."
  bake: "Den Teig in kleinen Häufchen mit etwas Abstand auf ein mit Backpapier belegtes Blech setzen und mit dem übrigen Käse bestreuen. {time} goldbraun backen."
  tips: "Den Ofen nicht öffnen, sonst fallen die Gougères zusammen."
it:
  title: "Gougères"
  aka: [bignè al formaggio]
  paste: "Portate a bollore {il water+butter+salt}. Versate {il flour} in un colpo solo e mescolate a fuoco dolce finché l'impasto si stacca."
  beat: "Fate intiepidire e incorporate {il egg} poco alla volta, finché il composto è lucido. Unite {il cheese+nutmeg}, tenendo da parte una manciata di formaggio."
  bake: "Formate mucchietti distanziati su una teglia foderata e cospargeteli con il formaggio rimasto. Infornate per {time}, finché sono gonfi e ben dorati."
  tips: "Non aprite il forno durante la cottura, altrimenti le gougères si sgonfiano."
