home: [DE]
family: braise
classic: true
serves: 2
least: 2
prep: 5
aka: [Eisbein]
items:
  hock: ham-hock 1 kg, core, rinsed
  onion: 1, halved
  bay: bay-leaf 2, minor
  allspice: 0.5 tsp, optional
  kraut: sauerkraut 350 g, core
steps: { simmer: 150, kraut: "30, during" }
en:
  title: Eisbein with sauerkraut
  simmer: "Cover {the hock} with cold water, bring to the boil and skim. Add {the onion+bay+allspice} and simmer very gently, covered, for {time}, until the meat is tender and comes away from the bone. The meat is cured, so the water needs no seasoning."
  kraut: "Towards the end of the cooking time, simmer {the kraut} in a separate pan for {time} with a ladleful of the cooking liquid. Serve the meat on top."
  serve: "With {boiled-potato} and {mustard}."
es:
  title: Eisbein (codillo cocido con chucrut)
  aka: [codillo con chucrut]
  simmer: "Cubre {el hock} con agua fría, lleva a ebullición y retira la espuma. Añade {el onion+bay+allspice} y cuece {time} con tapa a fuego muy suave, hasta que la carne se separe del hueso. Al ser curada, no hace falta sazonarla."
  kraut: "Cuando a la carne le falte poco, estofa {el kraut} {time} en otra olla, con un cucharón del líquido de cocción. Sirve la carne encima."
  serve: "Con {boiled-potato} y {mustard}."
pt:
  title: Eisbein com chucrute
  simmer: "Cubra {o hock} com água fria, deixe ferver e retire a espuma. Junte {o onion+bay+allspice} e cozinhe com tampa por {time} em fogo baixo, até a carne se soltar do osso. Por ser curada, a carne dispensa mais tempero."
  kraut: "Perto do fim, cozinhe {o kraut} por {time} com uma concha do líquido da panela. Sirva a carne por cima."
  serve: "Com {boiled-potato} e {mustard}."
pt-PT:
  simmer: "Cubra {o hock} com água fria, deixe ferver e retire a espuma. Junte {o onion+bay+allspice} e deixe cozer, com tampa, durante {time} em lume brando, até a carne se soltar do osso. Por ser curada, a carne dispensa mais tempero."
fr:
  title: Eisbein (jarret à la berlinoise)
  simmer: "Couvrez {le hock} d'eau froide, portez à ébullition et écumez. Ajoutez {le onion+bay+allspice} et laissez frémir {time} à couvert, sans saler, jusqu'à ce que la viande se détache de l'os."
  kraut: "Vers la fin de la cuisson, faites étuver {le kraut} {time} avec une louche de bouillon. Servez la viande par-dessus."
  serve: "Avec {du potato.pl} à l'eau et {du mustard}."
de:
  title: Eisbein mit Sauerkraut
  aka: [Berliner Eisbein, Surhaxe]
  simmer: "{Den hock} mit kaltem Wasser bedecken, aufkochen und abschäumen. {Den onion+bay+allspice} zugeben und zugedeckt {time} leise sieden lassen, bis sich das Fleisch vom Knochen löst. Nicht salzen, es ist gepökelt."
  kraut: "Gegen Ende {den kraut} mit einer Kelle Sud {time} schmoren. Das Fleisch darauf anrichten."
  serve: "Dazu passen {boiled-potato} und {mustard}."
it:
  title: Eisbein (stinco bollito con crauti)
  simmer: "Coprite {il hock} di acqua fredda, portate a bollore e schiumate. Unite {il onion+bay+allspice} e fate sobbollire per {time} con il coperchio, senza salare, finché la carne si stacca dall'osso."
  kraut: "Verso fine cottura stufate a parte {il kraut} per {time} con un mestolo di brodo della carne. Servite la carne {sul kraut}."
  serve: "Con {boiled-potato} e {mustard}."
