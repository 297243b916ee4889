home: [GB, IE, AU, NZ]
family: cookie
classic: true
serves: 12
prep: 5
aka: [millionaire's shortbread, caramel slice, caramel shortbread]
items:
  flour: or gluten-free-flour 225 g, core
  butter: 150 g, cold-cubed, for-dough
  sugar: 70 g
  milk: condensed-milk 397 g, core
  fat: butter 100 g, for-caramel
  brown: brown-sugar 100 g
  chocolate: dark-chocolate or milk-chocolate 200 g, core, melted
steps: { heat-oven: 170C, base: 6 + 25, boil: 3 + 6 + 45, top: 90 }
en:
  title: Millionaire's shortbread
  base: "Rub the cold {butter} into {the flour+sugar}. Press into a lined {pan 20x20} tin, prick and bake for {time2}, until pale gold."
  boil: "Melt {the fat} for the caramel in a saucepan with {the brown+milk}, then bubble gently for {time2}, stirring constantly, until thick and amber. Spread it over the base and leave to cool."
  top: "Cover with {the chocolate} and leave to set for {time}. Cut into squares with a hot knife."
  tips: "Score the top before it is fully hard, and cut at room temperature, so that it does not crack."
es:
  title: "Shortbread de caramelo y chocolate"
  base: "Mezcla {el butter} con {el flour+sugar} usando la punta de los dedos. Compacta la masa en un molde forrado de {pan 20x20}, pínchala con un tenedor y hornéala {time2}, hasta que tome color."
  boil: "Funde {el fat+brown} con {el milk} y hierve suavemente {time2}, sin dejar de remover, hasta que la mezcla espese y se dore. Extiéndela sobre la base y deja enfriar."
  top: "Cubre con {el chocolate} y deja que se endurezca durante {time}. Corta en cuadrados con un cuchillo caliente."
  tips: "Para que la cobertura no se agriete, marca los cuadrados antes de que se endurezca del todo y córtalos a temperatura ambiente."
pt:
  title: Shortbread milionário
  base: "Esfarele {o butter} com {o flour+sugar}. Pressione a massa no fundo de uma forma forrada de {pan 20x20}, fure-a com um garfo e asse por {time2}, até dourar de leve."
  boil: "Derreta {o fat+brown} com {o milk} e ferva em fogo baixo por {time2}, mexendo sempre, até obter um caramelo espesso e dourado. Espalhe-o sobre a massa assada e deixe esfriar."
  top: "Cubra com {o chocolate} e deixe firmar por {time}. Corte em quadrados com uma faca quente."
  tips: "Para a cobertura não rachar, marque os quadrados antes que ela endureça por completo e corte o doce à temperatura ambiente."
pt-PT:
  base: "Esfarele {o butter} com {o flour+sugar}. Pressione a massa no fundo de uma forma forrada de {pan 20x20}, pique-a com um garfo e leve-a ao forno durante {time2}, até dourar ligeiramente."
  boil: "Derreta {o fat+brown} com {o milk} e ferva em lume brando durante {time2}, mexendo sempre, até obter um caramelo espesso e dourado. Espalhe-o sobre a massa cozida e deixe arrefecer."
  tips: "Para a cobertura não rachar, marque os quadrados antes de esta endurecer por completo e corte o doce à temperatura ambiente."
fr:
  title: "Shortbread du millionnaire"
  base: "Sablez {le butter} avec {le flour+sugar}. Tassez la pâte dans un moule chemisé de {pan 20x20}, piquez-la à la fourchette et faites-la blondir {time2} au four."
  boil: "Faites fondre {le fat+brown} avec {le milk}, puis laissez bouillonner {time2} sans cesser de remuer, jusqu'à obtenir une teinte ambrée. Étalez ce caramel sur la pâte cuite et laissez refroidir."
  top: "Nappez avec {le chocolate} et laissez figer {time}. Coupez en carrés avec une lame chaude."
  tips: "Marquez les parts avant que le nappage ne durcisse et découpez-les à température ambiante : il ne se fendra pas."
de:
  title: Millionaire's Shortbread
  base: "{Den butter} mit {dem flour+sugar} verreiben. Den Teig in eine mit Backpapier ausgelegte Form ({pan 20x20}) drücken, mehrmals einstechen und {time2} hellgelb backen."
  boil: "{Den fat+brown} mit {dem milk} erhitzen und unter ständigem Rühren {time2} köcheln lassen, bis der Karamell dick und bernsteinfarben ist. Auf den Teigboden streichen und abkühlen lassen."
  top: "Mit {dem chocolate} überziehen und {time} fest werden lassen. Mit einem heißen Messer in Quadrate schneiden."
  tips: "Den Guss anritzen, bevor er ganz fest ist, und bei Zimmertemperatur schneiden, dann bricht er nicht."
it:
  title: "Millionaire's shortbread (quadrotti al caramello e cioccolato)"
  base: "Lavorate {il butter} con {il flour+sugar} fino a ottenere un composto sabbioso. Pressatelo in uno stampo foderato da {pan 20x20}, bucherellatelo e infornate per {time2}, finché la base è appena dorata."
  boil: "Sciogliete {il fat+brown} con {il milk} e fate sobbollire {time2}, mescolando sempre, finché il caramello è denso e ambrato. Stendetelo sulla base e fate raffreddare."
  top: "Coprite con {il chocolate} e fate solidificare {time}. Tagliate a quadrotti con una lama calda."
  tips: "Incidete la copertura prima che indurisca e tagliate il dolce a temperatura ambiente, così non si formano crepe."
