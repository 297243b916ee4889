home: [GB, IE, CA, AU, NZ, US]
family: cookie
classic: true
serves: 10
prep: 3
aka: [shortbread]
items:
  butter: 200 g, core, softened
  sugar: 100 g, core
  flour: or gluten-free-flour 300 g, core
  salt: 1 pinch
steps: { mix: 6, shape: 4 + 30, heat-oven: 160C, bake: 35-40 + 30 }
en:
  title: Scottish shortbread
  mix: "Beat {the butter+sugar} until smooth, then work in {the flour+salt} just until the dough holds together."
  shape: "Press evenly into a lined {pan 20x20} tin, prick all over and chill for {time2}."
  bake: "Bake for {time}, until pale gold. Cut into fingers while hot and cool in the tin for {time2}."
  tips: "Handle the dough as little as you can, or it turns tough."
es:
  title: Shortbread escocés
  aka: [galletas escocesas]
  mix: "Bate {el butter} con {el sugar}, añade {el flour+salt} y mezcla lo justo para unir la masa."
  shape: "Extiéndela en un molde forrado de {pan 20x20}, presionando con los dedos, pínchala con un tenedor y refrigérala {time2}."
  bake: "Hornea {time}, hasta que esté apenas dorada. Córtala en barritas aún caliente y déjalas enfriar {time2} en el molde."
  tips: "Trabaja la masa lo menos posible para que no se endurezca."
pt:
  title: Shortbread escocês
  aka: [biscoito escocês]
  mix: "Bata {o butter+sugar} e incorpore {o flour+salt} só até a massa ligar."
  shape: "Pressione a massa em uma forma forrada de {pan 20x20}, fure com um garfo e leve à geladeira por {time2}."
  bake: "Asse por {time}, até dourar de leve. Corte o shortbread ainda quente em barras e deixe esfriar na forma por {time2}."
  tips: "Trabalhe a massa o mínimo possível, para o shortbread não ficar duro."
pt-PT:
  shape: "Calque a massa numa forma forrada de {pan 20x20}, pique-a com um garfo e leve-a ao frigorífico durante {time2}."
fr:
  title: Shortbreads écossais
  aka: [sablés écossais]
  mix: "Travaillez {le butter+sugar} en pommade, puis incorporez {le flour+salt} en mélangeant juste assez pour former une pâte."
  shape: "Tassez la pâte dans un moule de {pan 20x20} tapissé de papier cuisson, piquez-la et réservez-la {time2} au frais."
  bake: "Enfournez pour {time}, jusqu'à ce que la pâte blondisse. Découpez-la en bâtonnets pendant qu'elle est chaude et laissez-les refroidir {time2} dans le moule."
  tips: "Travaillez la pâte le moins possible, sinon elle durcit."
de:
  title: Schottisches Shortbread
  mix: "{Den butter+sugar} glatt rühren und {den flour+salt} nur kurz unterkneten."
  shape: "Den Teig in eine mit Backpapier ausgelegte Form ({pan 20x20}) drücken, einstechen und {time2} kalt stellen."
  bake: "{time} hellgolden backen. Heiß in Streifen schneiden und {time2} in der Form abkühlen lassen."
  tips: "So wenig wie möglich kneten, sonst wird das Gebäck hart."
it:
  title: Shortbread scozzesi
  aka: [biscotti scozzesi]
  mix: "Lavorate {il butter} con {il sugar}, poi incorporate {il flour+salt}, mescolando solo quanto basta per compattare l'impasto."
  shape: "Pressate l'impasto in una teglia foderata da {pan 20x20}, bucherellatelo e lasciatelo in frigorifero per {time2}."
  bake: "Infornate per {time}, fino a leggera doratura. Tagliate il dolce ancora caldo a bastoncini e fateli raffreddare per {time2} nella teglia."
  tips: "Lavorate l'impasto il meno possibile, o diventa duro."
