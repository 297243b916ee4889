home: [AU, NZ]
family: sweets
serves: 12
least: 6
prep: 3
aka: [chocolate crackles]
items:
  puffed: puffed-rice 120 g, core
  fat: coconut-oil 220 g, core
  cocoa: 30 g, core, sifted
  sugar: icing-sugar 150 g, sifted
  coconut: desiccated-coconut 80 g
steps: { mix: 5, spoon: 6, chill: 1h }
en:
  title: Chocolate crackles
  mix: "Mix {the puffed+cocoa+sugar+coconut} in a large bowl. Melt {the fat} gently and stir in until everything is coated."
  spoon: "Spoon into paper cases, stirring from the bottom as you go."
  tips: "Copha is the traditional fat for this recipe. Keep the crackles in the fridge, as they soften in a warm room."
es:
  title: "Bocaditos crujientes australianos de cacao"
  mix: "Mezcla {el puffed+cocoa+sugar+coconut} en un bol grande. Funde {el fat} a fuego suave, {fat=viértelo} por encima y remueve hasta que todo quede bien impregnado."
  spoon: "Reparte la mezcla en cápsulas de papel, removiéndola de vez en cuando desde el fondo."
  tips: "Guarda los bocaditos en la nevera, porque se ablandan con el calor."
pt:
  title: Crocantes australianos de cacau
  mix: "Misture {o puffed+cocoa+sugar+coconut} em uma tigela grande. Derreta {o fat} em fogo baixo, despeje na tigela e mexa bem."
  spoon: "Distribua a mistura em forminhas de papel, mexendo-a de vez em quando para incorporar o que se acumula no fundo da tigela."
  tips: "Guarde os docinhos na geladeira, porque amolecem com o calor."
pt-PT:
  mix: "Misture {o puffed+cocoa+sugar+coconut} numa tigela grande. Derreta {o fat} em lume brando, {fat=deite-o} na tigela e mexa bem."
  spoon: "Distribua a mistura por forminhas de papel, mexendo-a de vez em quando para incorporar o que se acumula no fundo da tigela."
fr:
  title: Croustillants australiens au cacao
  mix: "Mélangez {le puffed+cocoa+sugar+coconut} dans un grand bol. Faites fondre {le fat} à feu doux, {fat=versez-le} dans le bol et remuez pour bien enrober le tout."
  spoon: "Répartissez la préparation dans des caissettes en papier, en la remuant régulièrement jusqu'au fond du bol."
  tips: "Gardez les croustillants au frais : ils ramollissent à la chaleur."
de:
  title: Australische Schoko-Crackles
  mix: "{Den puffed+cocoa+sugar+coconut} in einer großen Schüssel mischen. {Den fat} sanft schmelzen und gründlich unterrühren."
  spoon: "Die Masse in Papierförmchen füllen und zwischendurch immer wieder gründlich umrühren."
  tips: "Die Crackles kühl lagern, denn in der Wärme werden sie weich."
it:
  title: Croccantini australiani al cacao
  mix: "Mescolate {il puffed+cocoa+sugar+coconut} in una ciotola grande. Sciogliete {il fat} a fuoco dolce, {fat=versatelo} nella ciotola e amalgamate bene."
  spoon: "Distribuite il composto nei pirottini, rimescolandolo ogni tanto dal fondo della ciotola."
  tips: "Teneteli in frigorifero: al caldo si ammorbidiscono."
