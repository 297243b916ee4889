home: [CL, PE]
family: custard
serves: 6
prep: 5
aka: [leche asada]
items:
  milk: 1 l, core, lukewarm
  egg: 6, core
  sugar: 120 g
  burnt: sugar 120 g, for-caramel, keep
  vanilla: 2 tsp, minor
steps: { heat-oven: 180C, melt: 7, mix: 4, bake: 45-50, chill: 4h }
en:
  title: Leche asada
  aka: [Chilean baked custard]
  melt: "For the caramel, melt {the burnt} in a small pan over a medium heat until amber, and pour into a {pan 20x30} baking dish."
  mix: "Whisk {the egg+sugar+vanilla} gently, so that the mixture does not froth. Stir in {the milk} and strain into the dish."
  bake: "Bake uncovered, with no water bath, for {time}, until the top has dark patches and the centre barely wobbles. Let it cool."
  tips: "Don't worry about small holes or a browned top: both are typical of this dessert."
es:
  title: Leche asada
  melt: "Para el caramelo, derrite {el burnt} en una olla pequeña a fuego medio hasta que tome color ámbar y viértelo en una fuente de {pan 20x30}."
  mix: "Bate {el egg+sugar+vanilla} sin hacer espuma y agrega {el milk}. Cuela la mezcla y viértela en la fuente."
  bake: "Hornea el postre {time}, sin tapar y sin baño maría, hasta que tenga manchas tostadas y el centro apenas tiemble. Déjalo enfriar."
  tips: "Los agujeritos y la capa tostada no son un defecto, sino lo típico de este postre."
pt:
  title: Leche asada
  melt: "Para o caramelo, derreta {o burnt} em fogo médio até ficar âmbar e despeje em uma travessa de {pan 20x30}."
  mix: "Bata {o egg+sugar+vanilla} sem fazer espuma, junte {o milk} e coe sobre a travessa."
  bake: "Asse sem cobrir e sem banho-maria por {time}, até ganhar manchas tostadas e o centro ficar quase firme. Deixe esfriar."
  tips: "Os furinhos e a película tostada são característicos deste doce."
pt-PT:
  melt: "Para o caramelo, derreta {o burnt} em lume médio até ficar cor de âmbar e deite-o numa travessa de {pan 20x30}."
  bake: "Leve ao forno, sem tapar e sem banho-maria, durante {time}, até o doce ganhar manchas tostadas e o centro ficar quase firme. Deixe arrefecer."
fr:
  title: Leche asada
  melt: "Pour le caramel, faites fondre {le burnt} à feu moyen jusqu'à obtenir une couleur ambrée, puis versez-le dans un plat de {pan 20x30}."
  mix: "Battez {le egg+sugar+vanilla} sans faire mousser, ajoutez {le milk}, puis versez la préparation dans le plat à travers une passoire."
  bake: "Enfournez {time}, sans bain-marie, jusqu'à ce que le dessus soit taché de brun et le centre à peine tremblotant. Laissez refroidir."
  tips: "Les petits trous et le dessus bien grillé sont typiques de ce dessert."
de:
  title: Leche asada
  melt: "Für den Karamell {den burnt} bei mittlerer Hitze bernsteinfarben schmelzen und in eine Form ({pan 20x30}) gießen."
  mix: "{Den egg+sugar+vanilla} verrühren, nicht schaumig schlagen. {Den milk} zugeben und die Mischung durch ein Sieb in die Form gießen."
  bake: "Offen und ohne Wasserbad {time} backen, bis die Oberfläche braun gefleckt ist und die Mitte kaum noch wackelt. Abkühlen lassen."
  tips: "Kleine Löcher und die gebräunte Haut gehören dazu."
it:
  title: Leche asada
  melt: "Per il caramello, sciogliete {il burnt} a fuoco medio finché è ambrato e versatelo in una pirofila da {pan 20x30}."
  mix: "Sbattete {il egg+sugar+vanilla} senza fare schiuma, unite {il milk} e filtrate nella pirofila."
  bake: "Infornate per {time}, senza bagnomaria, finché la superficie presenta delle macchie brune e il centro trema appena. Fate raffreddare."
  tips: "I forellini e la pellicina brunita sono il tratto distintivo di questo dolce."
