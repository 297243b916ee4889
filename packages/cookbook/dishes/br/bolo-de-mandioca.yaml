home: [BR]
family: cake
classic: true
serves: 10
prep: 20
aka: [bolo de mandioca, bolo de aipim, bolo de macaxeira]
items:
  cassava: 800 g, core, peeled-grated
  egg: 3, core
  sugar: 250 g
  butter: 80 g, melted
  milk: coconut-milk 250 ml
  coconut: desiccated-coconut 80 g
  salt: 1 pinch
steps: { heat-oven: 180C, mix: "8, during", bake: 55-60, cool-in-tin: 30 }
en:
  title: "Brazilian cassava cake"
  mix: "Wrap {the cassava} in a cloth and squeeze out the liquid. Whisk together {the egg+sugar+butter+milk+salt}, then stir in {the cassava+coconut}."
  bake: "Bake in a greased {pan 20x30} tin for {time}, until deep golden and set in the middle."
  tips: "It is meant to be moist and cuts best when cold."
es:
  title: "Bizcocho brasileño de {cassava}"
  mix: "Envuelve {el cassava} en un paño y aprieta para extraer el líquido. Bate {el egg+sugar+butter+milk+salt} y añade {el cassava+coconut}."
  bake: "Vierte la masa en un molde engrasado de {pan 20x30} y hornea {time}, hasta que el bizcocho esté bien dorado y firme en el centro."
  tips: "Este bizcocho queda húmedo, así que se corta mejor cuando está frío."
pt:
  title: "Bolo de mandioca"
  mix: "Esprema {o cassava} em um pano. Bata {o egg+sugar+butter+milk+salt} e misture {o cassava+coconut}."
  bake: "Asse em forma untada de {pan 20x30} por {time}, até dourar bem e firmar no centro."
  tips: "É normal o bolo ficar úmido. Depois de frio, fica mais fácil de cortar."
pt-PT:
  bake: "Leve ao forno numa forma untada de {pan 20x30} durante {time}, até o bolo ficar bem dourado e firme no centro."
fr:
  title: "Gâteau de manioc brésilien"
  mix: "Pressez {le cassava} dans un torchon. Fouettez {le egg+sugar+butter+milk+salt}, puis ajoutez {le cassava+coconut}."
  bake: "Versez la pâte dans un moule graissé de {pan 20x30} et enfournez pour {time}, jusqu'à ce que le gâteau soit bien doré et pris au centre."
  tips: "Ce gâteau reste très moelleux et se découpe mieux une fois refroidi."
de:
  title: "Brasilianischer Maniokkuchen"
  mix: "{Den cassava} in einem Tuch ausdrücken. {Den egg+sugar+butter+milk+salt} verquirlen und {den cassava+coconut} einrühren."
  bake: "In einer gefetteten Form ({pan 20x30}) {time} backen, bis der Kuchen goldbraun und in der Mitte fest ist."
  tips: "Der Kuchen bleibt innen saftig und lässt sich kalt am besten schneiden."
it:
  title: "Torta brasiliana di manioca"
  mix: "Strizzate {il cassava} in un canovaccio. Sbattete {il egg+sugar+butter+milk+salt} e unite {il cassava+coconut}."
  bake: "Infornate in una teglia unta da {pan 20x30} per {time}, finché la torta è ben dorata e soda al centro."
  tips: "Resta umida e si taglia meglio da fredda."
