home: [PE]
family: ceviche
serves: 4
prep: 10
aka: [tiradito, tiradito de pescado]
items:
  fish: corvina or sea-bass or sole 450 g, core, skinless
  lime: 8, core, juiced
  amarillo: aji-amarillo-paste 3 tbsp, core
  garlic: 1 clove, minor
  ginger: 5 g, optional
  oil: 2 tbsp
  cilantro: 1 tbsp, optional, chopped-fine
  salt: 1 tsp
steps: { blend: 3, slice: 8 }
en:
  title: "Tiradito"
  blend: "Blend the juice of {the lime} with {the amarillo+garlic+ginger+oil}, plus half of {the salt}. Strain and keep cold."
  slice: "Slice {the fish} on the slant, {3 mm} thick, and lay on cold plates. Sprinkle with the remaining salt, pour over the sauce[, add {the cilantro}] and serve at once."
  tips: "The fish is served raw, so buy fish that has been frozen and is suitable for eating raw. Do not serve it to children or to anyone who is pregnant or frail."
es:
  title: "Tiradito de pescado"
  blend: "Tritura el zumo {del lime} con {el amarillo+garlic+ginger+oil}, más la mitad {del salt}. Cuela la salsa y guárdala en la nevera."
  slice: "Corta {el fish} al sesgo en láminas de {3 mm} y extiéndelas en platos fríos. Sazónalas con la sal restante, báñalas con la salsa[, añade {el cilantro}] y sirve al momento."
  tips: "El pescado queda crudo: cómpralo congelado y apto para comer sin cocinar, y no se lo sirvas a niños, embarazadas ni personas delicadas de salud."
pt:
  title: "Tiradito"
  blend: "Triture o suco {do lime} com {o amarillo+garlic+ginger+oil} e junte metade {do salt}. Coe e mantenha gelado."
  slice: "Fatie {o fish} na diagonal, com {3 mm} de espessura, e disponha em pratos frios. Tempere com o sal restante, regue com o molho[, salpique {o cilantro}] e sirva na hora."
  tips: "Como o peixe é servido cru, compre-o congelado e próprio para esse tipo de consumo. Não sirva o prato a crianças, grávidas ou pessoas de saúde frágil."
pt-PT:
  blend: "Triture o sumo {do lime} com {o amarillo+garlic+ginger+oil} e junte metade {do salt}. Coe o molho e reserve-o no frigorífico."
  slice: "Corte {o fish} na diagonal, em fatias com {3 mm} de espessura, e disponha-as em pratos frios. Tempere com o sal restante, regue com o molho[, polvilhe com {o cilantro}] e sirva de imediato."
fr:
  title: "Tiradito"
  blend: "Mixez le jus {du lime} avec {le amarillo+garlic+ginger+oil}, ainsi que la moitié {du salt}. Filtrez cette sauce et gardez-la au frais."
  slice: "Coupez {le fish} en biais, en tranches de {3 mm} d'épaisseur, et disposez-les sur des assiettes froides. Saupoudrez-les du reste du sel, nappez-les de sauce[, parsemez-les {de cilantro}] et servez aussitôt."
  tips: "Le poisson reste cru : choisissez-le préalablement congelé, et n'en servez pas aux enfants, aux femmes enceintes ni aux personnes fragiles."
de:
  title: "Tiradito"
  blend: "Den Saft {vom lime} mit {amarillo+garlic+ginger+oil} sowie der Hälfte {vom salt} pürieren. Die Sauce durch ein Sieb streichen und kalt stellen."
  slice: "{Den fish} schräg in Scheiben von {3 mm} schneiden und auf kalte Teller legen. Mit dem übrigen Salz würzen, mit der Sauce übergießen[, mit {cilantro} bestreuen] und sofort servieren."
  tips: "Der Fisch bleibt roh, deshalb tiefgekühlte Ware kaufen, die für den Rohverzehr geeignet ist. Kinder, Schwangere und Menschen mit geschwächtem Immunsystem sollten auf das Gericht verzichten."
it:
  title: "Tiradito"
  blend: "Frullate il succo {del lime} con {il amarillo+garlic+ginger+oil}, unendo metà {del salt}. Filtrate la salsa e tenetela in frigorifero."
  slice: "Tagliate {il fish} di sbieco a fettine spesse {3 mm} e stendetele su piatti freddi. Conditele con il sale rimasto, irroratele con la salsa[, cospargetele con {il cilantro}] e servite subito."
  tips: "Il pesce resta crudo: compratelo abbattuto e non servitelo a bambini, donne incinte o persone fragili."
