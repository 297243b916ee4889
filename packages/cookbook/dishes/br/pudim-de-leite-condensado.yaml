home: [BR, PT]
family: custard
classic: true
serves: 8
least: 6
difficulty: medium
prep: 5
aka: [pudim, pudim de leite condensado, pudim de leite]
items:
  sugar: 180 g, for-caramel, keep
  water: 80 ml, hot
  condensed: condensed-milk 395 g, core
  milk: 500 ml, core
  egg: 4, core
steps: { heat-oven: 160C, caramel: 10, mix: 3, bake: 70-80, set: 6h }
en:
  title: Brazilian flan
  aka: [condensed milk flan, Brazilian condensed milk pudding]
  caramel: "Melt {the sugar} over a medium-low heat until amber. Add {the water}, standing back as it spits, and stir until smooth. Coat a {pan 20} ring mould with the caramel."
  mix: "Blend {the condensed+milk+egg} briefly and strain into the mould."
  bake: "Cover the mould with foil, stand it in a roasting tin half full of hot water and bake for {time}, until the flan is set but still wobbles slightly."
  set: "Cool, then chill for {time}. Dip the base in hot water, loosen the edge and turn out onto a deep plate."
  tips: "For a smooth flan with no holes, do not let the water bath boil."
es:
  title: Flan brasileño de leche condensada
  aka: [pudín de leche condensada, flan brasileño]
  caramel: "Funde {el sugar} a fuego medio-bajo hasta que tome color ámbar. Añade {el water} con cuidado, porque salpica, y remueve hasta que se disuelva el caramelo. Carameliza un molde de corona de {pan 20}."
  mix: "Bate un momento {el condensed+milk+egg}. Cuela la mezcla y viértela en el molde."
  bake: "Tapa el molde con papel de aluminio y hornea el flan al baño maría {time}, hasta que cuaje y apenas tiemble."
  set: "Déjalo enfriar y refrigéralo {time}. Sumerge la base del molde en agua caliente, despega el borde y desmolda el flan en un plato hondo."
  tips: "Para que el flan no tenga agujeros, el agua del baño maría no debe hervir."
pt:
  title: Pudim de leite condensado
  aka: [pudim de leite moça, pudim sem furinhos]
  caramel: "Derreta {o sugar} em fogo médio-baixo até ficar cor de âmbar. Junte {o water} com cuidado, pois a calda pode espirrar, e mexa até o caramelo se dissolver. Espalhe a calda em uma forma de pudim de {pan 20}."
  mix: "Bata rapidamente {o condensed+milk+egg}. Passe a mistura por uma peneira e despeje-a na forma."
  bake: "Cubra com papel-alumínio e asse em banho-maria por {time}, até firmar, com o centro ainda tremendo de leve."
  set: "Deixe esfriar e leve à geladeira por {time}. Mergulhe o fundo da forma em água quente, solte as bordas do pudim e desenforme-o em um prato fundo."
  tips: "Para um pudim sem furinhos, não deixe a água do banho-maria ferver."
pt-PT:
  caramel: "Derreta {o sugar} em lume médio-brando até ficar cor de âmbar. Junte {o water} com cuidado, pois pode salpicar, e mexa até o caramelo se dissolver. Barre com ele uma forma de pudim de {pan 20}."
  mix: "Bata rapidamente {o condensed+milk+egg}. Coe a mistura por um passador e deite-a na forma."
  bake: "Tape com papel de alumínio e leve ao forno em banho-maria durante {time}, até o pudim estar firme, mas com o centro ainda a tremer ligeiramente."
  set: "Deixe arrefecer e leve ao frigorífico durante {time}. Mergulhe o fundo da forma em água quente, solte as bordas do pudim e desenforme-o para um prato fundo."
fr:
  title: Flan brésilien au lait concentré
  aka: [flan brésilien, flan au lait concentré]
  caramel: "Faites fondre {le sugar} à feu moyen-doux jusqu'à obtenir une couleur ambrée. Ajoutez {le water}, en prenant garde aux projections, et remuez pour lisser le caramel. Chemisez-en un moule à savarin de {pan 20}."
  mix: "Mixez brièvement {le condensed+milk+egg}, puis versez la préparation dans le moule à travers une passoire fine."
  bake: "Couvrez d'aluminium et enfournez {time} au bain-marie, jusqu'à ce que le flan soit pris et à peine tremblotant."
  set: "Laissez refroidir, puis réfrigérez {time}. Trempez le fond du moule dans l'eau chaude, décollez le bord et démoulez sur un plat creux."
  tips: "Pour un flan sans trous, l'eau du bain-marie ne doit pas bouillir."
de:
  title: Brasilianischer Karamellpudding
  aka: [brasilianischer Flan, Kondensmilchpudding]
  caramel: "{Den sugar} bei mäßiger Hitze bernsteinfarben schmelzen. {Den water} vorsichtig zugießen (es spritzt) und den Karamell glatt rühren. Eine Ringform ({pan 20}) damit ausschwenken."
  mix: "{Den condensed+milk+egg} kurz mixen und durch ein Sieb in die Form gießen."
  bake: "Mit Alufolie abdecken und im Wasserbad {time} backen, bis die Masse gestockt ist und nur noch leicht wackelt."
  set: "Abkühlen lassen und {time} kalt stellen. Die Form kurz in heißes Wasser tauchen, den Pudding vom Rand lösen und auf einen tiefen Teller stürzen."
  tips: "Das Wasserbad darf nicht kochen, sonst bilden sich Löcher im Pudding."
it:
  title: Budino brasiliano al latte condensato
  aka: [budino al latte condensato]
  caramel: "Sciogliete {il sugar} a fuoco medio-basso fino a ottenere un colore ambrato. Unite {il water}, facendo attenzione agli schizzi, e mescolate. Caramellate uno stampo a ciambella da {pan 20}."
  mix: "Frullate brevemente {il condensed+milk+egg} e filtrate nello stampo."
  bake: "Coprite con alluminio e infornate a bagnomaria per {time}, finché il budino è rappreso e trema appena."
  set: "Fate raffreddare il budino e tenetelo in frigorifero per {time}. Immergete la base dello stampo in acqua calda, staccate i bordi con un coltello e sformate su un piatto fondo."
  tips: "Per un budino senza buchi, l'acqua del bagnomaria non deve bollire."
