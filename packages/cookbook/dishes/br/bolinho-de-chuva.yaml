home: [BR]
family: doughnut
serves: 6
prep: 3
aka: [bolinho de chuva, bolinhos de chuva]
items:
  flour: 260 g, core
  egg: 2, core
  sugar: 140 g
  milk: 160 ml
  powder: baking-powder 2 tsp, minor
  cinnamon: 2 tsp, minor
  oil: for-frying
  salt: 1 pinch
steps: { batter: 5, heat-frying-oil: "5, 170C, of oil, during", fry: 4 + 10, roll: 2 }
en:
  title: Bolinhos de chuva
  aka: [Brazilian raindrop doughnuts, Brazilian rain cakes]
  batter: "Whisk {the egg+milk+salt} with half of {the sugar}. Stir in {the flour+powder} to make a thick batter that falls slowly from the spoon."
  fry: "Push teaspoonfuls into the hot oil with a second spoon and fry in batches for {time}, turning, until golden and cooked in the middle."
  roll: "Drain on kitchen paper and roll, while warm, in the rest of {the sugar} mixed with {the cinnamon}."
  tips: "Keep them small and the heat moderate, or they brown while still raw inside."
es:
  title: Bolinhos de chuva
  aka: [buñuelos de lluvia, buñuelos brasileños]
  batter: "Bate {el egg+milk+salt} con la mitad {del sugar}. Añade {el flour+powder} y mezcla hasta obtener una masa que caiga despacio de la cuchara."
  fry: "Echa cucharaditas de masa en el aceite y fríe los buñuelos por tandas {time}, dándoles la vuelta, hasta que estén dorados y cocidos por dentro."
  roll: "Mezcla el resto {del sugar} con {el cinnamon}. Escurre los buñuelos y pásalos por esta mezcla mientras aún están calientes."
  tips: "Haz los buñuelos pequeños y fríelos a fuego moderado, o quedarán crudos por dentro."
pt:
  title: Bolinho de chuva
  aka: [bolinho de chuva simples]
  batter: "Bata {o egg+milk+salt} com metade {do sugar}. Junte {o flour+powder} e misture até obter uma massa que caia devagar da colher."
  fry: "Forme os bolinhos com duas colheres e frite-os aos poucos por {time}, virando, até dourarem e cozinharem por dentro."
  roll: "Escorra em papel absorvente e passe-os, ainda quentes, no resto {do sugar} com {o cinnamon}."
  tips: "Faça bolinhos pequenos e frite-os em fogo moderado, senão douram por fora e ficam crus por dentro."
pt-PT:
  title: "Bolinhos de chuva"
  fry: "Forme os bolinhos com duas colheres e frite-os aos poucos durante {time}, virando-os, até dourarem e cozerem por dentro."
  roll: "Escorra-os em papel absorvente e passe-os, ainda quentes, pelo resto {do sugar} com {o cinnamon}."
fr:
  title: Bolinhos de chuva
  aka: [beignets de pluie, beignets brésiliens]
  batter: "Fouettez {le egg+milk+salt} avec la moitié {du sugar}. Incorporez {le flour+powder} : la pâte doit tomber lentement de la cuillère."
  fry: "Déposez quelques petites cuillerées de pâte à la fois dans la friture et faites cuire les beignets {time} en les retournant, jusqu'à ce qu'ils soient dorés et cuits à cœur."
  roll: "Mélangez le reste {du sugar} avec {le cinnamon}. Égouttez les beignets et roulez-les encore chauds dans ce mélange."
  tips: "Faites de petits beignets et cuisez-les à feu modéré, sinon le centre reste cru."
de:
  title: Bolinhos de chuva
  aka: [brasilianische Regenkrapfen]
  batter: "{Den egg+milk+salt} mit der Hälfte {vom sugar} verquirlen. {Den flour+powder} einrühren, bis der Teig schwer vom Löffel fällt."
  fry: "Mit einem Teelöffel Teig abstechen und die Bällchen portionsweise {time} unter Wenden frittieren, bis sie goldbraun und innen gar sind."
  roll: "Den Rest {vom sugar} mit {dem cinnamon} mischen. Die Bällchen abtropfen lassen und noch warm darin wälzen."
  tips: "Die Bällchen nicht zu groß abstechen und nicht zu heiß ausbacken, sonst bleiben sie innen roh."
it:
  title: Bolinhos de chuva
  aka: [frittelle dolci brasiliane]
  batter: "Sbattete {il egg+milk+salt} con metà {del sugar}. Unite {il flour+powder}: la pastella deve cadere lenta dal cucchiaio."
  fry: "Friggete la pastella a piccole cucchiaiate, in più riprese, per {time}, finché le frittelle sono dorate e cotte all'interno."
  roll: "Scolatele e passatele ancora calde nel resto {del sugar} mescolato con {il cinnamon}."
  tips: "Fate delle frittelle piccole e friggetele a fuoco moderato, altrimenti resteranno crude all'interno."
