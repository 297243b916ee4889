home: [FR, BE]
family: custard
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [île flottante, îles flottantes, œufs à la neige]
items:
  milk: 500 ml, core
  yolk: egg-yolk 4, core
  white: egg-white 4
  sugar: 110 g
  vanilla: vanilla-pod 1, minor, halved-lengthwise
  caramel: sugar 80 g, for-caramel, keep
  almond: flaked-almond 20 g, optional, toasted
steps: { custard: 10, poach: 5 + 4, set: 2h, finish: 6 }
en:
  title: "Floating islands"
  custard: "Heat {the milk} with {the vanilla}. Setting aside the amount listed for the caramel, beat two thirds of {the sugar} with {the yolk}, then whisk in the hot liquid. Stir over a low heat, without letting it boil, until the custard coats the spoon, then strain."
  poach: "Whisk {the white} with the remaining sugar until stiff. Poach large spoonfuls in barely simmering water for {time2}, turning once, and drain on a cloth."
  set: "Cover the custard and the meringues separately and chill for at least {time}."
  finish: "Melt {the caramel} for the caramel in a dry pan until amber. Float the islands on the custard and drizzle the caramel over them[, then scatter with {the almond}]."
  tips: "Do not let the water boil, or the islands will swell and then collapse."
es:
  title: "Isla flotante"
  aka: [huevos a la nieve]
  custard: "Calienta {el milk} con {el vanilla}. Bate {el yolk} con dos tercios {del sugar} y vierte encima {el milk}, sin dejar de batir. Cocina la crema a fuego suave, removiendo y sin que hierva, hasta que cubra el dorso de una cuchara, y cuélala."
  poach: "Bate {el white} a punto de nieve con el resto del azúcar. Escalfa cucharadas grandes de este merengue durante {time2} en agua que apenas hierva, dándoles la vuelta una vez, y escúrrelas sobre un paño."
  set: "Tapa la crema y los merengues por separado y refrigéralos al menos {time}."
  finish: "Funde {el caramel} en seco hasta que tome color ámbar. Pon las islas de merengue sobre la crema y termina con el caramelo[ y {el almond}] por encima."
  tips: "Si el agua hierve con fuerza, las islas se hinchan y después se desinflan."
pt:
  title: "Ovos nevados"
  aka: [ilha flutuante]
  custard: "Aqueça {o milk} com {o vanilla}. Misture {o yolk} com dois terços {do sugar} e junte {o milk} quente, batendo. Leve ao fogo baixo e mexa, sem deixar ferver, até o creme cobrir as costas da colher. Coe."
  poach: "Bata {o white} em neve firme com o açúcar restante. Cozinhe colheradas desse merengue em água quase fervente por {time2}, virando-as uma vez, e escorra-as sobre um pano."
  set: "Cubra o creme e os merengues separadamente e leve-os à geladeira por pelo menos {time}."
  finish: "Derreta {o caramel} até obter uma calda cor de âmbar. Disponha as claras cozidas sobre o creme e regue com a calda.[ Polvilhe com {o almond}.]"
  tips: "Não deixe a água ferver, senão as claras incham e depois murcham."
pt-PT:
  set: "Tape o creme e os merengues separadamente e leve-os ao frigorífico durante pelo menos {time}."
  title: "Farófias à francesa (île flottante)"
  poach: "Bata {o white} em castelo firme com o açúcar restante. Coza colheradas deste merengue em água quase a ferver durante {time2}, virando-as uma vez, e escorra-as sobre um pano."
  finish: "Derreta {o caramel} até obter um caramelo cor de âmbar. Disponha as farófias sobre o creme e regue-as com o caramelo.[ Polvilhe com {o almond}.]"
  tips: "Não deixe a água ferver, senão as farófias incham e depois abatem."
fr:
  title: "Île flottante"
  custard: "Faites chauffer {le milk} avec {le vanilla}. {milk=Versez-le} en fouettant sur {le yolk} et les deux tiers {du sugar}, puis faites cuire à feu doux, sans laisser bouillir, jusqu'à ce que la crème nappe la cuillère. Filtrez-la."
  poach: "Montez {le white} en neige ferme avec le reste du sucre. Pochez-en de grosses cuillerées {time2} dans de l'eau à peine frémissante, en les retournant une fois. Égouttez-les sur un linge."
  set: "Couvrez séparément la crème et les blancs pochés, puis réservez-les au moins {time} au réfrigérateur."
  finish: "Faites fondre {le caramel} à sec jusqu'à obtenir une couleur ambrée. Posez les îles sur la crème et arrosez-les de caramel[, puis parsemez-les {de almond}]."
  tips: "Si l'eau bout, les îles gonflent puis retombent."
de:
  title: "Île flottante (Schnee-Eier)"
  aka: [Schneeeier]
  custard: "{Den milk} mit {dem vanilla} erhitzen. {Den yolk.sg} mit zwei Dritteln {vom sugar} verrühren und {den milk} nach und nach unterrühren. Im Topf bei milder Hitze rühren, bis die Creme andickt, aber nicht kochen lassen. Durch ein Sieb gießen."
  poach: "{Den white.sg} mit dem übrigen Zucker steif schlagen. Vom Eischnee große Nocken abstechen und in heißem, nicht kochendem Wasser {time2} ziehen lassen, dabei einmal wenden. Abtropfen lassen."
  set: "Die Creme und die Nocken getrennt abdecken und mindestens {time} kalt stellen."
  finish: "{Den caramel} bernsteinfarben schmelzen. Die Nocken auf die Creme setzen und mit dem Karamell beträufeln[, dann mit {almond} bestreuen]."
  tips: "Kocht das Wasser, fallen die Nocken zusammen."
de-AT:
  custard: "{Den milk} mit {dem vanilla} erhitzen. {Den yolk} mit zwei Dritteln {vom sugar} verrühren und {den milk} nach und nach unterrühren. Im Topf bei milder Hitze rühren, bis die Creme andickt, aber nicht kochen lassen. Durch ein Sieb gießen."
it:
  title: "Île flottante (uova alla neve)"
  aka: [isola galleggiante]
  custard: "Scaldate {il milk} con {il vanilla}. Sbattete {il yolk} con due terzi {del sugar} e versate a filo {il milk}, continuando a sbattere. Cuocete a fuoco dolce, mescolando, finché la crema vela il cucchiaio, senza farla bollire, poi filtratela."
  poach: "Montate {il white} a neve con lo zucchero rimasto. Formate le isole calando grosse cucchiaiate di composto in acqua che sobbolle appena; cuocetele per {time2}, girandole una volta, e scolatele su un telo."
  set: "Coprite separatamente la crema e le meringhe e lasciatele in frigorifero per almeno {time}."
  finish: "Sciogliete {il caramel} a secco fino a ottenere un colore ambrato. Posate le isole sulla crema e irrorate di caramello[, poi cospargete di {almond}]."
  tips: "Se l'acqua bolle, le isole si gonfiano e crollano."
