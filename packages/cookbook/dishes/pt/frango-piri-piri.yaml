home: [PT, GB]
family: grill
classic: true
serves: 4
least: 4
prep: 15
aka: [frango piri-piri, frango de churrasco, frango da Guia, piri piri, peri peri]
items:
  chicken: whole-chicken 1.3 kg, core
  chilli: birds-eye-chilli or red-chilli 4, core
  garlic: 6 clove
  lemon: 1, juiced
  paprika: 1 tbsp, minor
  bay: bay-leaf 2, optional
  oil: olive-oil 6 tbsp
  salt: 2 tsp
steps: { paste: 5, marinate: 4h, grill: "40-45, by-size", brush: 5 }
en:
  title: Piri-piri chicken
  aka: [peri-peri chicken, Portuguese chicken]
  paste: "Blend {the chilli+garlic+paprika+salt+oil} with the juice of {the lemon} to make a paste. Put a third of it aside in the fridge for glazing."
  marinate: "Cut {the chicken} along the backbone, press it flat and slash the legs. Rub it with the remaining two thirds of the paste[, add {the bay}] and chill for {time}."
  grill: "Barbecue over medium-hot coals for {time}, starting bone side down and turning often, until the skin is charred in spots and the juices run clear when you pierce a thigh."
  brush: "Simmer the reserved paste for a minute and spread it over the meat with a clean brush. Leave to rest for {time}, then chop into pieces."
  tips: "If you do not have a barbecue, roast the bird skin side up in a hot oven for about the same length of time."
  serve: "With chips and a {tomato.sg} salad."
en-US:
  serve: "With {fries} and a {tomato.sg} salad."
es:
  title: Pollo piri-piri
  aka: [pollo peri peri, pollo a la brasa portugués]
  paste: "Tritura {el chilli+garlic+paprika+salt+oil} con el zumo {del lemon}. Guarda un tercio de este adobo en la nevera para el final."
  marinate: "Abre {el chicken} por el espinazo, {chicken=aplánalo} y haz cortes en los muslos. {chicken=Úntalo} con el resto del adobo[, añade {el bay}] y refrigera {time}."
  grill: "Asa la carne {time} sobre brasas a fuego medio, primero por el lado del hueso y dándole la vuelta a menudo, hasta que la piel se tueste y el jugo del muslo salga transparente."
  brush: "Hierve un minuto el adobo reservado y úntalo sobre el pollo con un pincel limpio. Deja reposar el pollo {time} y trocéalo."
  tips: "Si no tienes parrilla, asa la carne en el horno fuerte, con la piel hacia arriba, durante un tiempo parecido."
  serve: "Con {fries} y ensalada de {tomato.sg}."
pt:
  title: Frango de churrasco com piri-piri
  aka: [frango no churrasco, frango assado na brasa]
  paste: "Triture {o chilli+garlic+paprika+salt+oil} com o suco {do lemon}. Reserve um terço desse molho na geladeira, para usar no final."
  marinate: "Abra {o chicken} pelas costas, achate-o e faça alguns cortes nas coxas. Esfregue-o com o restante do molho[, junte {o bay}] e deixe marinar na geladeira por {time}."
  grill: "Asse na brasa, em calor médio, por {time}, começando pelo lado dos ossos e virando várias vezes, até a pele tostar e sair um líquido transparente ao furar a coxa."
  brush: "Ferva o molho reservado por um minuto e espalhe-o sobre {o chicken} com um pincel limpo. Deixe repousar por {time} e corte em pedaços."
  tips: "Se não tiver churrasqueira, asse em forno bem quente, com a pele para cima, por mais ou menos o mesmo tempo."
  serve: "Com {fries} e salada de {tomato.sg}."
pt-PT:
  grill: "Asse na brasa, com calor médio, durante {time}, começando pelo lado dos ossos e virando {o chicken} várias vezes, até a pele tostar e sair um líquido transparente ao furar a coxa."
  brush: "Ferva o molho reservado durante um minuto e espalhe-o sobre {o chicken} com um pincel limpo. Deixe repousar durante {time} e {chicken=corte-o} em pedaços."
  tips: "Se não tiver grelhador, asse {o chicken} no forno bem quente, com a pele para cima, durante sensivelmente o mesmo tempo."
fr:
  title: Poulet piri-piri
  aka: [poulet grillé à la portugaise, poulet portugais]
  paste: "Mixez {le chilli+garlic+paprika+salt+oil} avec le jus {du lemon}. Réservez un tiers de cette marinade au frais pour la fin de la cuisson."
  marinate: "Fendez {le chicken} par le dos, {chicken=aplatissez-le} et entaillez les cuisses. Enduisez la volaille du reste de la marinade[, ajoutez {le bay}] et réfrigérez {time}."
  grill: "Faites griller la volaille {time} sur des braises modérées, en commençant par le côté des os et en la retournant souvent, jusqu'à ce que le jus qui s'écoule de la cuisse soit clair."
  brush: "Faites bouillir une minute la marinade réservée et badigeonnez-en la volaille avec un pinceau propre. Laissez reposer {time} avant de découper."
  tips: "Sans barbecue, faites rôtir la volaille à four chaud, peau vers le haut, pendant à peu près le même temps."
  serve: "Avec {du fries} et une salade {de tomato}."
de:
  title: "Piri-Piri-{chicken}"
  aka: [Piri-Piri-Hähnchen, Peri-Peri-Hähnchen]
  paste: "{Den chilli+garlic+paprika+salt+oil} mit dem Saft {vom lemon} zu einer Paste pürieren. Ein Drittel davon zum späteren Bestreichen kalt stellen."
  marinate: "{Den chicken} am Rückgrat aufschneiden, flach drücken und die Keulen einritzen. Mit der übrigen Paste einreiben[, {den bay} zugeben] und {time} kalt stellen."
  grill: "Das Fleisch über mittlerer Glut {time} grillen, bis an der Keule klarer Saft austritt. Mit der Knochenseite beginnen und oft wenden."
  brush: "Die beiseitegestellte Paste eine Minute kochen und mit einem sauberen Pinsel auf das Fleisch streichen. {Den chicken} {time} ruhen lassen und zerteilen."
  tips: "Wer keinen Grill hat, brät {den chicken} mit der Haut nach oben etwa ebenso lange im heißen Ofen."
  serve: "Mit {fries} und {tomato~salat}."
it:
  title: Pollo piri-piri
  aka: [pollo alla portoghese]
  paste: "Frullate {il chilli+garlic+paprika+salt+oil} con il succo {del lemon}. Tenete in frigorifero un terzo di questa marinata, da usare alla fine."
  marinate: "Aprite {il chicken} lungo la schiena, {chicken=appiattitelo} e incidete le cosce. {chicken=Spalmatelo} con il resto della marinata[, unite {il bay}] e {chicken=lasciatelo} in frigorifero per {time}."
  grill: "Grigliate {il chicken} per {time} sulla brace a calore medio, cominciando dal lato delle ossa e {chicken=girandolo} spesso, finché dalla coscia esce un succo limpido."
  brush: "Fate bollire per un minuto la marinata tenuta da parte e spalmatela sulla carne con un pennello pulito. Fate riposare {time} e tagliate a pezzi."
  tips: "Se non avete la griglia, cuocete {il chicken} in forno caldo con la pelle verso l'alto, all'incirca per lo stesso tempo."
  serve: "Con {fries} e insalata di {tomato}."
