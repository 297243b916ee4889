home: [GR, CY]
family: stuffed
serves: 4
prep: 15
aka: [gemista, yemista]
items:
  tomato: 1 kg, core, keep
  sweet: bell-pepper 4
  rice: short-grain-rice or rice 250 g, core
  onion: 2, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  potato: 400 g, optional, peeled-wedges
  parsley: 0.5 bunch, minor, chopped
  mint: 4 sprig, optional, chopped
  oil: olive-oil 120 ml
  water: 400 ml
  salt: 1.5 tsp
steps: { hollow: 15, filling: 6 + 5, heat-oven: 180C, stuff: 8, bake: 50 + 30 }
en:
  title: "Gemista"
  aka: [Greek stuffed tomatoes and peppers, Greek stuffed peppers, Greek stuffed tomatoes]
  hollow: "Cut the tops off {the tomato+sweet} to make lids, and hollow out the insides. Discard the dry cores and seeds, and blend the juicy pulp."
  filling: "Soften {the onion+garlic} in half of {the oil} for {time}. Add {the rice}, most of the pulp, half of {the water} and most of {the salt}. Simmer for {time2} and stir in {the parsley+mint}."
  stuff: "Fill the vegetables three-quarters full, replace the lids and stand in a roasting tin[ with {the potato} in the gaps]. Pour over the remaining pulp, water and oil, and sprinkle with the last of the salt."
  bake: "Cover with foil and bake for {time}. Uncover and bake for {time2}, until the filling is tender and the tops are browned."
  tips: "They taste best at room temperature, or the next day."
es:
  title: "Gemista"
  aka: [verduras rellenas a la griega, tomates rellenos griegos]
  hollow: "Corta la parte superior {del tomato+sweet} y resérvala para usarla como tapa. Vacía las verduras, desecha las semillas {del sweet} y tritura la pulpa {del tomato}."
  filling: "Sofríe {el onion+garlic} en la mitad {del oil} {time}. Añade {el rice}, casi toda la pulpa, la mitad {del water} y la mayor parte {del salt}. Cuece {time2} e incorpora {el parsley+mint}."
  stuff: "Rellena las verduras hasta tres cuartos de su altura, ponles su tapa y colócalas en una fuente[, con {el potato} en los huecos]. Reparte por encima la pulpa, el agua, el aceite y la sal restantes."
  bake: "Cubre con papel de aluminio y hornea {time}. Destapa y hornea {time2} más, hasta que el relleno esté tierno y la superficie dorada."
  tips: "Las verduras rellenas están mejor a temperatura ambiente o al día siguiente."
pt:
  title: "Gemista"
  aka: [legumes recheados à grega, tomates recheados à grega]
  hollow: "Corte o topo {do tomato+sweet}, para servir de tampa, e retire o miolo. Descarte as sementes {do sweet} e triture a polpa {do tomato}."
  filling: "Refogue {o onion+garlic} em metade {do oil} por {time}. Junte {o rice}, quase toda a polpa, metade {do water} e quase todo {o salt}. Cozinhe por {time2} e misture {o parsley+mint}."
  stuff: "Recheie os legumes até três quartos, recoloque as tampas e disponha-os em uma assadeira[, com {o potato} nos espaços]. Espalhe por cima o resto da polpa, da água, do azeite e do sal."
  bake: "Cubra com papel-alumínio e asse por {time}. Descubra e asse por mais {time2}, até o recheio ficar macio e as tampas dourarem."
  tips: "Os legumes recheados ficam melhores em temperatura ambiente ou no dia seguinte."
pt-PT:
  filling: "Refogue {o onion+garlic} em metade {do oil} durante {time}. Junte {o rice}, quase toda a polpa, metade {do water} e quase todo {o salt}. Cozinhe durante {time2} e envolva {o parsley+mint}."
  stuff: "Recheie os legumes até três quartos, volte a pôr as tampas e disponha-os num tabuleiro[, com {o potato} nos espaços]. Espalhe por cima o resto da polpa, da água, do azeite e do sal."
  bake: "Cubra com papel de alumínio e leve ao forno durante {time}. Retire o papel e deixe assar mais {time2}, até o recheio ficar macio e as tampas dourarem."
fr:
  title: "Gemista"
  aka: [légumes farcis à la grecque, tomates farcies au riz]
  hollow: "Découpez un chapeau sur {le tomato+sweet}, puis évidez les légumes. Jetez les graines {du sweet} et mixez la pulpe {du tomato}."
  filling: "Faites fondre {le onion+garlic} {time} dans la moitié {du oil}. Ajoutez {le rice}, presque toute la pulpe, la moitié {du water} et presque tout {le salt}. Laissez mijoter {time2} et incorporez {le parsley+mint}."
  stuff: "Farcissez les légumes aux trois quarts, remettez les chapeaux et rangez le tout dans un plat[, en glissant {le potato} dans les intervalles]. Répartissez dessus le reste de pulpe, d'eau, d'huile et de sel."
  bake: "Couvrez de papier d'aluminium et enfournez {time}. Découvrez et poursuivez la cuisson {time2}, jusqu'à ce que la farce soit tendre et le dessus doré."
  tips: "Ces légumes farcis sont meilleurs à température ambiante, ou le lendemain."
de:
  title: "Gemista"
  aka: [griechisches gefülltes Gemüse, gefüllte Tomaten mit Reis]
  hollow: "{Vom tomato+sweet} jeweils einen Deckel abschneiden und das Gemüse aushöhlen. Das {tomato~fruchtfleisch} pürieren."
  filling: "{Den onion+garlic} in der Hälfte {vom oil} {time} dünsten. {Den rice}, fast das ganze Püree, die Hälfte {vom water} und den Großteil {vom salt} zugeben. {time2} köcheln lassen und {den parsley+mint} einrühren."
  stuff: "Das Gemüse zu drei Vierteln mit dem Reis füllen, in eine Form setzen und die Deckel auflegen.[ {Den potato} dazwischen verteilen.] Den Rest von Püree, Wasser, Öl und Salz darübergeben."
  bake: "Mit Alufolie bedeckt {time} backen, dann offen weitere {time2}, bis die Füllung weich ist und die Deckel gebräunt sind."
  tips: "Am besten schmeckt das Gemüse zimmerwarm oder am nächsten Tag."
it:
  title: "Gemista"
  aka: [verdure ripiene alla greca, ghemistà]
  hollow: "Tagliate la calotta {al tomato+sweet} e svuotate le verdure. Frullate la polpa succosa e scartate i semi rimasti."
  filling: "Fate appassire {il onion+garlic} in metà {del oil} per {time}. Unite {il rice}, quasi tutta la polpa, metà {del water} e quasi tutto {il salt}. Cuocete per {time2} e aggiungete {il parsley+mint}."
  stuff: "Riempite le verdure per tre quarti, richiudetele e sistematele in teglia[ con {il potato} negli spazi]. Distribuite sopra la polpa, l'acqua, l'olio e il sale rimasti."
  bake: "Coprite con alluminio e infornate per {time}. Togliete il coperchio e proseguite per {time2}, finché il ripieno è tenero e la superficie colorita."
  tips: "Le verdure ripiene sono più buone a temperatura ambiente o il giorno dopo."
