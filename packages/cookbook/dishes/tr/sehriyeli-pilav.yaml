home: [TR, LB]
family: rice
serves: 4
prep: 3
aka: [şehriyeli pilav, pilav, pirinç pilavı]
items:
  rice: 300 g, core
  orzo: or vermicelli 40 g
  butter: or olive-oil 40 g
  stock: chicken-stock or water 560 ml, hot
  salt: 0.5 tsp
steps: { toast: 3 + 2, simmer: 12, rest: 10 }
en:
  title: "Turkish rice pilaf"
  aka: [Turkish rice, rice pilaf, vermicelli rice, Lebanese rice]
  toast: "Wash {the rice} until the water runs clear and drain well. Stir {the orzo} in {the butter} over a medium heat for {time}, until nut-brown, then add the rice and stir for {time2}."
  simmer: "Add {the stock+salt} and bring to the boil. Cover and cook on the lowest heat for {time}, until the liquid is absorbed."
  rest: "Put a cloth under the lid and rest off the heat for {time}. Fluff with a fork."
  tips: "Do not stir once the liquid is in, or the grains stick together."
es:
  title: "Arroz pilaf turco"
  aka: [arroz pilaf, arroz árabe, arroz con fideos]
  toast: "Lava {el rice} hasta que el agua salga limpia y escúrrelo. Tuesta {el orzo} en {el butter} {time} a fuego medio; añade el arroz y rehoga {time2}."
  simmer: "Agrega {el stock+salt} y lleva a ebullición. Tapa y cuece {time} al mínimo, hasta que se absorba el líquido."
  rest: "Pon un paño bajo la tapa y deja reposar {time} fuera del fuego. Suelta los granos con un tenedor."
  tips: "No remuevas tras añadir el líquido o los granos se pegarán."
pt:
  title: "Arroz pilaf turco"
  aka: [arroz com aletria, arroz sírio, arroz árabe, arroz pilaf]
  toast: "Lave {o rice} até a água sair limpa e escorra. Toste {o orzo} {no butter} por {time} em fogo médio; junte o arroz e refogue por {time2}."
  simmer: "Acrescente {o stock+salt} e deixe ferver. Tampe e cozinhe em fogo mínimo por {time}, até o líquido secar."
  rest: "Ponha um pano sob a tampa e deixe descansar por {time}. Solte com um garfo."
  tips: "Não mexa depois de juntar o líquido, ou os grãos ficam colados."
pt-PT:
  rest: "Ponha um pano por baixo da tampa e deixe repousar durante {time}. Solte os grãos com um garfo."
fr:
  title: "Riz pilaf à la turque"
  aka: [riz turc, riz aux vermicelles, riz libanais]
  toast: "Lavez {le rice} jusqu'à ce que l'eau soit claire et égouttez. Faites brunir {le orzo} dans {le butter} {time} à feu moyen, puis nacrez-y le riz {time2}."
  simmer: "Ajoutez {le stock+salt} et portez à ébullition. Couvrez et laissez cuire {time} à feu très doux, jusqu'à ce que le liquide soit absorbé."
  rest: "Glissez un linge sous le couvercle et laissez reposer {time}. Égrenez à la fourchette."
  tips: "Ne remuez plus une fois le liquide versé : les grains colleraient."
de:
  title: "Türkischer Reis"
  aka: [Pilaw, Reis mit Nudeln türkisch]
  toast: "{Den rice} waschen, bis das Wasser klar bleibt, und abtropfen lassen. {Den orzo} {im butter} bei mittlerer Hitze {time} bräunen, dann den Reis {time2} mitrösten."
  simmer: "{Den stock+salt} zugeben und aufkochen. Zugedeckt bei kleinster Hitze {time} garen, bis die Flüssigkeit aufgesogen ist."
  rest: "Den Topf vom Herd nehmen, ein Tuch unter den Deckel legen und den Reis {time} ruhen lassen. Mit einer Gabel auflockern."
  tips: "Nach dem Angießen nicht mehr rühren, sonst kleben die Körner."
it:
  title: "Riso pilaf alla turca"
  aka: [riso turco, riso pilaf]
  toast: "Lavate {il rice} finché l'acqua è limpida e scolatelo. Tostate {il orzo} {nel butter} per {time} a fuoco medio, poi unite il riso e mescolate per {time2}."
  simmer: "Aggiungete {il stock+salt} e portate a bollore. Coprite e cuocete per {time} a fuoco minimo, finché il liquido è assorbito."
  rest: "Mettete un telo sotto il coperchio e fate riposare per {time}. Sgranate con una forchetta."
  tips: "Non mescolate dopo aver versato il liquido, altrimenti i chicchi si attaccano."
