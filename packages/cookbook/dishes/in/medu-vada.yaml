home: [IN]
family: fritter
serves: 4
difficulty: medium
prep: 5
aka: [medu vada, vada, vadai, ulundu vadai]
items:
  dal: urad-dal 200 g, core
  hot: green-chilli 2, minor, chopped-fine
  ginger: 15 g, optional, grated
  leaf: curry-leaf 10, optional, chopped
  peppercorn: 1 tsp, minor, crushed
  water: ice-cold
  salt: 0.75 tsp
  oil: for-frying
steps: { soak: "4h, of dal", grind: 10, heat-frying-oil: "5, 170C, of oil", fry: 5 + 10 }
en:
  title: Medu vada
  grind: "Grind {the dal} to a thick, smooth paste with just a little {water}. Beat until a blob floats in a bowl of water, then add {the hot+ginger+leaf+peppercorn+salt}."
  fry: "With wet hands, flatten a ball of batter, poke a hole through it and slide it into the oil. Fry in batches for {time}, turning, until crisp and golden."
  tips: "If the batter will not hold a ring shape, beat in a spoonful of {rice-flour}. Always make the hole, or the vadas may burst in the hot oil."
  serve: "With sambar and coconut chutney."
es:
  title: Medu vada
  grind: "Tritura {el dal} con solo unas cucharadas de {water} hasta obtener una masa espesa y lisa. Bátela hasta que, al echar un poquito en un vaso de agua, flote. Añade entonces {el hot+ginger+leaf+peppercorn+salt}."
  fry: "Con las manos mojadas, aplana una bola de masa, hazle un agujero y deslízala en el aceite. Repite con el resto y fríe las rosquillas por tandas durante {time}, dándoles la vuelta, hasta que se doren."
  tips: "Si la masa no mantiene la forma, añade una cucharada de {rice-flour}. No olvides hacer el agujero, o las rosquillas pueden reventar al freírse."
  serve: "Con sambar y chutney de coco."
pt:
  title: Medu vada
  grind: "Triture {o dal} com poucas colheradas de {water} até obter uma massa grossa e lisa. Bata-a até ficar tão leve que uma pequena porção boie em um copo de água. Junte {o hot+ginger+leaf+peppercorn+salt}."
  fry: "Com as mãos molhadas, achate uma bola de massa, faça um furo no centro e coloque-a com cuidado no óleo. Frite poucos bolinhos de cada vez, por {time}, virando-os, até dourarem."
  tips: "Se a massa não mantiver a forma, junte uma colher de {rice-flour}. Faça sempre o furo, ou os bolinhos podem estourar ao fritar."
  serve: "Com sambar e chutney de coco."
pt-PT:
  tips: "Se a massa não mantiver a forma, junte uma colher de {rice-flour}. Faça sempre o furo, senão os bolinhos podem rebentar ao fritar."
fr:
  title: Medu vada
  grind: "Mixez {le dal} avec quelques cuillerées {de water} pour obtenir une pâte épaisse et lisse. Battez-la jusqu'à ce qu'une petite boule de pâte flotte dans un verre d'eau, puis ajoutez {le hot+ginger+leaf+peppercorn+salt}."
  fry: "Les mains mouillées, aplatissez des boules de pâte, percez-les au centre et glissez-les dans l'huile, en plusieurs fois. Faites-les dorer {time} en les retournant."
  tips: "Si la pâte ne se tient pas, ajoutez une cuillerée {de rice-flour}. Percez toujours les beignets, sinon ils peuvent éclater à la friture."
  serve: "Avec du sambar et du chutney de coco."
de:
  title: Medu Vada
  grind: "{Den dal} mit wenigen Löffeln {water} zu einer dicken, glatten Paste mixen. Die Paste luftig aufschlagen, bis ein Klecks davon in einem Glas Wasser oben schwimmt. Dann {den hot+ginger+leaf+peppercorn+salt} zugeben."
  fry: "Mit nassen Händen Kugeln formen, flach drücken, ein Loch hineinstechen und die Kringel ins Öl gleiten lassen. Portionsweise {time} goldbraun frittieren, dabei wenden."
  tips: "Hält der Teig die Form nicht, einen Löffel {rice-flour} einrühren. Das Loch nie weglassen, sonst können die Kringel beim Frittieren platzen."
  serve: "Mit Sambar und Kokoschutney."
it:
  title: Medu vada
  grind: "Frullate {il dal} con pochi cucchiai di {water} fino a ottenere un composto denso e liscio. Sbattetelo finché è così soffice che un pezzetto, lasciato cadere in acqua, galleggia, poi unite {il hot+ginger+leaf+peppercorn+salt}."
  fry: "Con le mani bagnate appiattite una pallina di impasto, foratela al centro e fatela scivolare nell'olio. Friggete poche ciambelline alla volta per {time}, girandole, finché sono dorate."
  tips: "Se l'impasto non tiene la forma, unite un cucchiaio di {rice-flour}. Fate sempre il foro, o le frittelle possono scoppiare in cottura."
  serve: "Con sambar e chutney di cocco."
