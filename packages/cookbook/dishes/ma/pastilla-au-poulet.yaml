home: [MA]
family: pie
classic: true
serves: 6
least: 4
difficulty: medium
prep: 15
aka: [pastilla, bastilla, b'stilla, pastilla au poulet]
items:
  chicken: chicken-thigh 800 g, core
  pastry: brick-pastry or filo-pastry 10 sheet, core
  onion: 3, chopped-fine
  egg: 5, beaten
  almond: 150 g, core, toasted
  cilantro: 1 bunch, chopped
  spice: ras-el-hanout 3 tsp, minor
  cinnamon: 2 tsp, minor
  sugar: icing-sugar 50 g
  butter: 100 g, melted
  salt: 1.5 tsp
steps: { braise: 40, reduce: 15 + 15, heat-oven: 190C, build: 15, bake: 30 }
en:
  title: "Chicken pastilla"
  braise: "Put {the chicken+onion+cilantro+spice+salt} in a pot with a third of {the butter} and a little water. Cover and simmer for {time}, until cooked through. Lift out the meat and shred it."
  reduce: "Boil the sauce until almost dry, add {the egg} and stir until set, then leave to cool. Crush {the almond} with half each of {the sugar+cinnamon}."
  build: "Brush {the pastry} with the remaining butter. Set two sheets aside and overlap the rest in a {pan 26} tin, letting them hang over the sides. Layer in the meat, egg and nuts, fold the edges over and cover with the reserved sheets."
  bake: "Bake for {time}, until golden. Turn out and decorate with the rest of {the sugar+cinnamon}."
  tips: "The filling must be dry, or the base goes soggy."
es:
  title: "Pastela de pollo"
  aka: [pastela, pastela marroquí]
  braise: "Guisa {el chicken+onion+cilantro+spice+salt} {time} en una olla tapada, con un tercio {del butter} y un vaso de agua, hasta que la carne esté bien cocida. Sácala y desmenúzala."
  reduce: "Reduce la salsa casi del todo, cuaja en ella {el egg} y deja enfriar. Machaca {el almond} con la mitad {del sugar+cinnamon}."
  build: "Pinta {el pastry} con el resto {del butter}. Reserva dos hojas y forra con las demás un molde de {pan 26}, solapándolas y dejando que sobresalgan. Pon en capas la carne, el huevo y las almendras, dobla los bordes hacia dentro y cubre con las hojas reservadas."
  bake: "Hornea la pastela {time}, hasta que se dore. Desmóldala y decórala con el resto {del sugar+cinnamon}."
  tips: "El relleno debe quedar seco, o la base se ablanda."
pt:
  title: "Pastilla de frango"
  braise: "Ponha em uma panela {o chicken+onion+cilantro+spice+salt}. Junte um terço {do butter} e um copo de água, tampe e cozinhe por {time}, até a carne ficar bem cozida. Retire-a da panela e desfie."
  reduce: "Reduza o molho até quase secar, junte {o egg}, mexa até firmar e deixe esfriar. Triture {o almond} com metade {do sugar+cinnamon}."
  build: "Pincele {o pastry} com o resto {do butter}. Reserve duas folhas e forre uma forma de {pan 26} com as outras, sobrepondo-as e deixando a massa sobrar nas bordas. Disponha em camadas a carne, {o egg+almond}. Dobre as sobras de massa para dentro e cubra com as folhas reservadas."
  bake: "Asse por {time}, até dourar. Desenforme e decore com o resto {do sugar+cinnamon}."
  tips: "O recheio deve ficar bem seco, para não amolecer a massa de baixo."
pt-PT:
  braise: "Ponha num tacho {o chicken+onion+cilantro+spice+salt}. Junte um terço {do butter} e um copo de água, tape e deixe cozinhar durante {time}, até a carne ficar bem cozida. Retire-a do tacho e desfie-a."
fr:
  title: "Pastilla au poulet"
  braise: "Faites mijoter {le chicken+onion+cilantro+spice+salt} {time} à couvert, avec un tiers {du butter} et un verre d'eau, jusqu'à ce que la viande soit cuite à cœur. Retirez-la et effilochez-la."
  reduce: "Réduisez la sauce presque à sec, brouillez-y {le egg} et laissez refroidir. Concassez {le almond} avec la moitié {du sugar+cinnamon}."
  build: "Badigeonnez {le pastry} du reste {du butter}. Réservez deux feuilles et disposez les autres en rosace dans un moule de {pan 26}, en les laissant déborder. Superposez la viande, {le egg} et {le almond}, rabattez les bords et couvrez avec les feuilles réservées."
  bake: "Faites dorer {time} au four. Démoulez et décorez avec le reste {du sugar+cinnamon}."
  tips: "La farce doit être sèche, sinon le fond ramollit."
de:
  title: "Marokkanische Pastilla"
  braise: "{Den chicken+onion+cilantro+spice+salt} mit einem Drittel {vom butter} und einem Glas Wasser zugedeckt {time} schmoren, bis das Fleisch durchgegart ist. Herausnehmen und zerzupfen."
  reduce: "Die Sauce einkochen, bis die Flüssigkeit fast verdampft ist. {Den egg} darin stocken lassen und die Masse abkühlen lassen. {Den almond} mit der Hälfte von {sugar+cinnamon} zerstoßen."
  build: "{Den pastry} mit der übrigen Butter bestreichen. Zwei Blätter beiseitelegen und mit den anderen eine Form ({pan 26}) so auslegen, dass der Teig über den Rand hängt. Fleisch, Ei und Mandeln einschichten, den überhängenden Teig darüberklappen und mit den letzten Blättern bedecken."
  bake: "Die Pastilla {time} goldbraun backen. Stürzen und mit dem Rest von {sugar+cinnamon} verzieren."
  tips: "Die Füllung muss trocken sein, sonst weicht der Boden durch."
it:
  title: "Pastilla di pollo"
  braise: "Stufate in un tegame coperto {il chicken+onion+cilantro+spice+salt} per {time}, con un terzo {del butter} e un bicchiere d'acqua, finché la carne è ben cotta. Toglietela e sfilacciatela."
  reduce: "Fate restringere il fondo finché è quasi asciutto, unite {il egg}, {egg=fatelo} rapprendere e lasciate raffreddare. Pestate {il almond} con metà {del sugar+cinnamon}."
  build: "Spennellate {il pastry} con il resto {del butter}. Tenete da parte due fogli e sovrapponete gli altri in uno stampo da {pan 26}, lasciandoli sbordare. Disponete a strati la carne, le uova e le mandorle, ripiegate i lembi sul ripieno e coprite con i fogli tenuti da parte."
  bake: "Infornate per {time}, fino a doratura. Sformate la pastilla e decoratela con il resto {del sugar+cinnamon}."
  tips: "Il ripieno deve essere asciutto, o la base si inzuppa."
