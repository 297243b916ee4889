home: [PT]
family: soup
classic: true
serves: 6
prep: 15
aka: [sopa de legumes à portuguesa]
items:
  potato: 350 g, core, peeled-chunks
  carrot: 3, core, peeled-chunks
  pumpkin: or zucchini 350 g, peeled-chunks
  onion: 1, quartered
  turnip: 1, optional, peeled-chunks
  greens: cabbage or spinach 200 g, shredded
  water: 1.6 l
  oil: olive-oil 3 tbsp
  salt: 1.5 tsp
steps: { boil: 25, blend: 3, finish: 8 }
en:
  title: Portuguese vegetable soup
  boil: "Simmer {the potato+carrot+pumpkin+onion+turnip} in {the water} with {the salt}, covered, for {time}, until very soft."
  blend: "Blend until silky, thinning with hot water if needed, and bring back to the boil."
  finish: "Add {the greens} and cook for up to {time}, until tender. Stir in {the oil} off the heat."
  tips: "The oil is added at the very end, so that it keeps its fresh flavour."
es:
  title: Sopa de verduras portuguesa
  boil: "Pon {el potato+carrot+pumpkin+onion+turnip} en una olla con {el water+salt}. Tapa y cuece {time}, hasta que todo esté muy tierno."
  blend: "Tritura bien la sopa, aligérala con agua caliente si hace falta y llévala de nuevo a ebullición."
  finish: "Añade {el greens} y cuece {time} como máximo, lo justo para ablandar las hojas. Agrega {el oil} fuera del fuego."
  tips: "El aceite se añade en crudo, al final, para que se note su sabor."
pt:
  title: Sopa de legumes à portuguesa
  aka: [sopa de legumes, sopa de hortaliça, sopa de couve]
  boil: "Cozinhe {o potato+carrot+pumpkin+onion+turnip} {no water}, com {o salt}, por {time}, com tampa, até tudo ficar bem macio."
  blend: "Triture até obter um creme aveludado, junte água quente se for preciso e deixe levantar fervura."
  finish: "Adicione {o greens} e cozinhe por {time} no máximo, até as folhas ficarem tenras. Regue com {o oil} fora do fogo."
  tips: "Junte o azeite só no fim, sem o cozinhar, para realçar o sabor."
pt-PT:
  boil: "Coza {o potato+carrot+pumpkin+onion+turnip} {no water}, com {o salt}, durante {time}, com a panela tapada, até tudo ficar bem macio."
  finish: "Adicione {o greens} e deixe cozer durante {time} no máximo, até as folhas ficarem tenras. Regue com {o oil} fora do lume."
fr:
  title: Soupe de légumes portugaise
  boil: "Faites cuire {le potato+carrot+pumpkin+onion+turnip} {time} à couvert dans {le water} avec {le salt}, jusqu'à ce que tout soit très tendre."
  blend: "Mixez finement la soupe, allongez-la d'eau chaude au besoin et ramenez-la à ébullition."
  finish: "Ajoutez {le greens} et laissez cuire {time} au plus, pour attendrir les feuilles. Versez {le oil} hors du feu."
  tips: "L'huile s'ajoute crue, à la fin, pour garder tout son goût."
de:
  title: Portugiesische Gemüsesuppe
  boil: "{Den potato+carrot+pumpkin+onion+turnip} {im water} mit {dem salt} zugedeckt {time} sehr weich kochen."
  blend: "Die Suppe fein pürieren, bei Bedarf mit heißem Wasser verdünnen und wieder aufkochen."
  finish: "{Den greens} darin höchstens {time} weich garen. Vom Herd nehmen und {den oil} einrühren."
  tips: "Das Öl kommt erst zum Schluss dazu, damit man es schmeckt."
it:
  title: Zuppa di verdure portoghese
  boil: "Lessate {il potato+carrot+pumpkin+onion+turnip} {nel water} con {il salt} per {time}, con il coperchio, finché tutto è tenerissimo."
  blend: "Frullate finemente, allungate con acqua calda se serve e riportate a bollore."
  finish: "Unite {il greens} e cuocete al massimo {time}, finché le foglie sono tenere. Aggiungete {il oil} a fuoco spento."
  tips: "Aggiungete l'olio solo alla fine, a crudo, perché se ne senta tutto il sapore."
