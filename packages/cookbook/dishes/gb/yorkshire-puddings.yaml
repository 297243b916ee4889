home: [GB, IE, CA]
family: bread
classic: true
serves: 6
prep: 2
aka: [Yorkshire pudding, Yorkshire puddings, yorkies]
items:
  flour: 140 g, core
  egg: 4, core
  milk: 200 ml, core
  fat: oil or beef-dripping 4 tbsp
  salt: 0.5 tsp
steps: { batter: 3 + 30, heat-oven: 230C, heat: 10, bake: 20-25 }
en:
  title: Yorkshire puddings
  batter: "Whisk {the egg} into {the flour+salt} until smooth, then whisk in {the milk} little by little. Rest in a jug for {time2}."
  heat: "Divide {the fat} between the holes of a muffin tin, using about a teaspoonful for each, and heat in the oven for {time}, until smoking hot."
  bake: "Quickly and carefully fill each hole halfway with batter. Bake for {time} without opening the door, until tall and deep golden."
  tips: "The batter must sizzle as it goes in, or it will not rise."
es:
  title: Yorkshire pudding
  aka: [pudin de Yorkshire]
  batter: "Bate {el egg} con {el flour+salt} hasta que no haya grumos y añade {el milk} poco a poco. Pasa la masa a una jarra y déjala reposar {time2}."
  heat: "Reparte {el fat} en un molde para muffins, a razón de una cucharadita por hueco, y calienta el molde {time} en el horno."
  bake: "Rápidamente, pero con cuidado, llena de masa cada hueco hasta la mitad. Hornea {time} sin abrir el horno, hasta que los puddings suban y se doren bien."
  tips: "La masa debe chisporrotear al caer en el molde; de lo contrario, no subirá."
pt:
  title: Yorkshire pudding
  aka: [pudim de Yorkshire]
  batter: "Bata {o egg} com {o flour+salt} até obter uma massa lisa e junte {o milk} aos poucos. Deixe descansar por {time2}."
  heat: "Distribua {o fat} pelas cavidades de uma forma de muffins, cerca de uma colher de chá em cada uma, e aqueça no forno por {time}."
  bake: "Com cuidado e sem demora, encha cada cavidade com massa até a metade. Asse por {time}, sem abrir o forno, até a massa crescer e dourar bem."
  tips: "A massa tem de chiar ao cair na forma, senão não cresce."
fr:
  title: Yorkshire puddings
  batter: "Fouettez {le egg} avec {le flour+salt}, puis délayez peu à peu avec {le milk}. Versez la pâte dans un pichet et laissez-la reposer {time2}."
  heat: "Répartissez {le fat} dans un moule à muffins, à raison d'une cuillerée à café par alvéole, et faites chauffer le moule {time} au four."
  bake: "Remplissez rapidement les alvéoles de pâte jusqu'à mi-hauteur, en prenant garde aux projections. Faites cuire {time} sans ouvrir le four, jusqu'à ce que les puddings soient gonflés et bien dorés."
  tips: "La pâte doit grésiller dans le moule, sinon elle ne montera pas."
de:
  title: Yorkshire Pudding
  batter: "{Den egg} mit {dem flour+salt} glatt rühren und nach und nach {den milk} einrühren. Den Teig in einem Krug {time2} ruhen lassen."
  heat: "Je etwa einen Teelöffel {fat} in die Mulden eines Muffinblechs geben und {time} im Ofen erhitzen."
  bake: "Die Mulden zügig und vorsichtig zur Hälfte mit Teig füllen. {time} backen, ohne die Ofentür zu öffnen, bis die Puddings hoch aufgegangen und goldbraun sind."
  tips: "Der Teig muss beim Eingießen zischen, sonst geht er nicht auf."
it:
  title: Yorkshire pudding
  batter: "Sbattete {il egg} con {il flour+salt} e unite {il milk} a filo. Fate riposare per {time2} in una caraffa."
  heat: "Distribuite {il fat} in uno stampo da muffin, circa un cucchiaino per cavità, e scaldatelo in forno per {time}."
  bake: "Con cautela, ma rapidamente, riempite le cavità fino a metà con la pastella. Infornate per {time}, senza aprire il forno, finché i pudding sono gonfi e ben dorati."
  tips: "La pastella deve sfrigolare nello stampo, altrimenti non si gonfia."
