home: [US, CA]
family: roast
classic: true
serves: 10
least: 8
difficulty: medium
prep: 15
aka: [Thanksgiving turkey]
items:
  turkey: whole-turkey 5 kg, core, patted-dry
  salt: 4 tsp
  butter: 100 g, softened
  sage: or thyme 2 tbsp, optional, chopped
  pepper: 1 tsp
  onion: 2, quartered
  stock: chicken-stock 800 ml
  flour: or gluten-free-flour 50 g, minor
steps: { cure: 12h, heat-oven: 220C, dress: 10, roast: "30 + 135, 165C, by-size", gravy: 30 }
en:
  title: Thanksgiving turkey with gravy
  aka: [roast turkey]
  cure: "Rub {the turkey} with {the salt} and refrigerate uncovered for at least {time}."
  dress: "Mash {the butter+sage+pepper} and spread under and over the breast skin. Put {the onion} inside, tie the legs and set on a rack in a roasting tin with a third of {the stock}."
  roast: "Roast for {time}, then lower the oven to {temp} and roast for about {time2}, until cooked through and the juices at the thigh joint run clear."
  gravy: "Rest the bird for {time}. Meanwhile, brown {the flour} in a little of its fat, whisk in the skimmed juices and the remaining {stock} and simmer until thick."
  tips: "A frozen bird needs several days to thaw in the fridge."
es:
  title: Pavo de Acción de Gracias
  aka: [pavo de Thanksgiving]
  cure: "Frota {el turkey} con {el salt} y {turkey=refrigéralo} sin tapar al menos {time}."
  dress: "Mezcla {el butter+sage+pepper} y unta la mezcla por debajo y por encima de la piel. Mete {el onion} dentro, ata las patas y coloca el ave en una rejilla, sobre una fuente con un tercio {del stock}."
  roast: "Asa {el turkey} {time}. Baja la temperatura a {temp} y {turkey=ásalo} unas {time2} más, hasta que la carne esté bien cocida y, al pinchar el muslo, el jugo salga transparente."
  gravy: "Deja reposar {el turkey} {time}. Mientras, tuesta {el flour} en unas cucharadas de la grasa del asado. Añade los jugos de la fuente, ya desgrasados, y el resto {del stock}, y deja que la salsa espese."
  tips: "Si compras {el turkey} congelado, necesitará varios días en la nevera para descongelarse."
pt:
  title: Peru de Ação de Graças
  cure: "Esfregue {o turkey} com {o salt} e deixe na geladeira, sem cobrir, por pelo menos {time}."
  dress: "Misture {o butter+sage+pepper} e espalhe por baixo e por cima da pele. Ponha {o onion} na cavidade da ave e amarre as coxas. Despeje um terço {do stock} em uma assadeira, encaixe nela uma grade e ponha a ave por cima."
  roast: "Asse por {time}. Baixe o forno para {temp} e asse por cerca de {time2}, até a carne ficar bem cozida e sair um líquido claro ao furar a coxa."
  gravy: "Deixe a ave descansar por {time}. Enquanto isso, faça o molho: doure {o flour} em um pouco da gordura do assado, junte o líquido da assadeira e o restante {do stock} e deixe engrossar."
  tips: "Se comprar a ave congelada, lembre-se de que ela leva vários dias para descongelar na geladeira."
pt-PT:
  cure: "Esfregue {o turkey} com {o salt} e {turkey=deixe-o} no frigorífico, sem tapar, durante pelo menos {time}."
  dress: "Misture {o butter+sage+pepper} e barre a ave por baixo e por cima da pele. Ponha {o onion} na cavidade e ate as pernas. Deite um terço {do stock} num tabuleiro, encaixe nele uma grelha e ponha a ave por cima."
  tips: "Se comprar a ave congelada, lembre-se de que demora vários dias a descongelar no frigorífico."
fr:
  title: Dinde de Thanksgiving
  aka: [dinde de l'Action de grâce]
  cure: "Frottez {le turkey} avec {le salt} et {turkey=laissez-le} reposer au moins {time} au réfrigérateur, à découvert."
  dress: "Mélangez {le butter+sage+pepper}, puis étalez ce mélange sur et sous la peau. Glissez {le onion} à l'intérieur de la volaille et ficelez les pattes. Posez-la sur une grille, dans un plat à rôtir, et versez un tiers {du stock} au fond."
  roast: "Faites rôtir la volaille {time}, puis baissez le four à {temp} et poursuivez la cuisson environ {time2}, jusqu'à ce qu'elle soit cuite à cœur et que le jus qui s'écoule de la cuisse soit clair."
  gravy: "Laissez reposer {time}. Pendant ce temps, faites blondir {le flour} dans un peu de graisse de cuisson, ajoutez le jus dégraissé et le reste {du stock}, et laissez épaissir."
  tips: "Une volaille surgelée demande plusieurs jours de décongélation au réfrigérateur."
de:
  title: Thanksgiving-Truthahn
  cure: "{Den turkey} mit {dem salt} einreiben und offen mindestens {time} kalt stellen."
  dress: "{Den butter+sage+pepper} mischen und an der Brust unter und auf die Haut streichen. {Den onion} in die Bauchhöhle geben und die Keulen zusammenbinden. Ein Drittel {vom stock} in einen Bräter gießen, einen Rost darauflegen und {den turkey} daraufsetzen."
  roast: "{Den turkey} {time} braten, dann bei {temp} etwa {time2} weiterbraten, bis das Fleisch durchgegart ist und beim Einstechen in die Keule klarer Saft austritt."
  gravy: "{Den turkey} {time} ruhen lassen. Inzwischen {den flour} in etwas Bratfett bräunen, den entfetteten Bratensaft und den Rest {vom stock} einrühren und die Sauce sämig kochen."
  tips: "Ein tiefgekühlter Vogel braucht im Kühlschrank mehrere Tage zum Auftauen."
it:
  title: Tacchino del Ringraziamento
  cure: "Strofinate {il turkey} con {il salt} e {turkey=lasciatelo} in frigorifero, senza {turkey=coprirlo}, per almeno {time}."
  dress: "Mescolate {il butter+sage+pepper} e spalmate il composto sotto e sopra la pelle. Inserite {il onion} nella cavità, legate le cosce e adagiate {il turkey} su una griglia, dentro una teglia in cui avrete versato un terzo {del stock}."
  roast: "Infornate per {time}, poi abbassate la temperatura a {temp} e proseguite per circa {time2}, finché la carne è ben cotta e, pungendo la coscia, esce un liquido limpido."
  gravy: "Fate riposare l'arrosto per {time}. Intanto tostate {il flour} in qualche cucchiaio del suo grasso, unite il fondo di cottura sgrassato e il resto {del stock} e cuocete finché la salsa si addensa."
  tips: "Se {il turkey} è {turkey=surgelato}, servono alcuni giorni per {turkey=scongelarlo} in frigorifero."
