home: [FR, BE, CH]
family: steak
classic: true
serves: 2
prep: 10
aka: [steak tartare, tartare de bœuf, filet américain]
items:
  beef: beef-fillet 300 g, core, cold, keep
  yolk: egg-yolk 2
  mustard: dijon-mustard 2 tsp, minor
  shallot: 30 g, chopped-fine
  caper: 1 tbsp, chopped
  gherkin: 30 g, optional, chopped-fine
  worcester: worcestershire-sauce 1 tsp, optional
  oil: 2 tbsp
  salt: to-taste
  pepper: to-taste
steps: { cut: 6, dress: 3, mix: 2 }
en:
  title: "Steak tartare"
  aka: [beef tartare]
  cut: "Trim the outside off {the beef} and cut the rest into {4 mm} dice with a clean, sharp knife."
  dress: "Whisk {the yolk+mustard+worcester}, trickle in {the oil}, then add {the shallot+caper+gherkin}."
  mix: "Fold in the meat, season with {salt+pepper}, shape on cold plates and serve at once."
  tips: "This dish is eaten raw, so buy the meat on the day you serve it and check that it is suitable for eating raw. Do not serve it to children or to anyone who is pregnant, elderly or frail."
es:
  title: "Steak tartar"
  aka: [tartar de ternera]
  cut: "Recorta y desecha la capa exterior {del beef}. Corta el resto en dados de {4 mm} con un cuchillo limpio y afilado."
  dress: "Bate {el yolk+mustard+worcester} y añade {el oil} en un hilo fino, sin dejar de batir. Después, incorpora {el shallot+caper+gherkin}."
  mix: "Incorpora la carne y sazona con {salt+pepper}. Reparte el tartar en platos fríos, dale forma y sírvelo al momento."
  tips: "Este plato se come crudo: compra la carne el mismo día, asegúrate de que sea apta para consumir sin cocinar y no lo sirvas a niños, embarazadas, personas mayores ni personas de salud delicada."
pt:
  title: "Steak tartare"
  aka: [bife tártaro]
  cut: "Com uma faca limpa e afiada, retire a camada externa {do beef} e corte o interior em cubos de {4 mm}."
  dress: "Bata {o yolk+mustard+worcester}, junte {o oil} em fio e depois {o shallot+caper+gherkin}."
  mix: "Misture a carne com esse molho, tempere com {salt+pepper}, molde as porções em pratos frios e sirva na hora."
  tips: "Como o prato é servido cru, compre a carne no mesmo dia e confirme que ela é própria para esse consumo. Não o sirva a crianças, grávidas, idosos ou pessoas com imunidade baixa."
pt-PT:
  tips: "Como o prato é servido cru, compre a carne no mesmo dia e confirme que é própria para comer crua. Não o sirva a crianças, grávidas, idosos ou pessoas com o sistema imunitário debilitado."
fr:
  title: "Steak tartare"
  aka: [tartare]
  cut: "Parez {le beef} sur toutes ses faces et {beef=taillez-le} en dés de {4 mm} avec un couteau propre et bien affûté."
  dress: "Fouettez {le yolk+mustard+worcester}, versez {le oil} en filet, puis ajoutez {le shallot+caper+gherkin}."
  mix: "Incorporez la viande, assaisonnez {de salt+pepper}, dressez sur des assiettes froides et servez aussitôt."
  tips: "Le tartare se mange cru : achetez le jour même une viande prévue à cet effet et n'en servez pas aux enfants, aux femmes enceintes ni aux personnes âgées ou fragiles."
de:
  title: "Beefsteak Tatar"
  aka: [Tatar, Rindertatar]
  cut: "{Den beef} rundum parieren und mit einem sauberen, scharfen Messer in Würfel von {4 mm} schneiden."
  dress: "{Den yolk+mustard+worcester} verrühren, {den oil} einlaufen lassen und {den shallot+caper+gherkin} zugeben."
  mix: "Das Fleisch untermischen, mit {salt+pepper} würzen und sofort auf kalten Tellern anrichten."
  tips: "Tatar ist roh: zum Rohverzehr geeignetes Fleisch am selben Tag kaufen und das Gericht nicht Kindern, Schwangeren, Älteren oder geschwächten Personen servieren."
it:
  title: "Tartare di manzo"
  cut: "Rifilate {il beef} su ogni lato e {beef=tagliatelo} a dadini di {4 mm} con un coltello pulito e affilato."
  dress: "Sbattete {il yolk+mustard+worcester}, versate {il oil} a filo e unite {il shallot+caper+gherkin}."
  mix: "Incorporate la carne, condite con {salt+pepper}, date forma alla tartare su piatti freddi e servite subito."
  tips: "Si mangia cruda: comprate in giornata carne adatta al consumo a crudo e non servitela a bambini, donne incinte, anziani o persone fragili."
