home: [ES]
family: paella
serves: 4
least: 2
prep: 10
aka: [fideuá, fideuà]
items:
  noodles: vermicelli or soup-pasta 350 g, core
  shrimp: 250 g, core
  squid: cuttlefish or squid 300 g, diced
  tomato: 2, grated
  garlic: 2 clove, minor, chopped-fine
  paprika: 1 tsp, minor
  saffron: 1 pinch, optional
  stock: fish-stock 800 ml, hot
  oil: olive-oil 5 tbsp
  salt: to-taste
steps: { toast: 2 + 3, fry: 5 + 5, cook: 8, rest: 4 }
en:
  title: Fideuà
  aka: [noodle paella]
  toast: "If necessary, break {the noodles} into short pieces. Sear {the shrimp} in half of {the oil} in a paella pan for {time}, then transfer to a plate. Toast {the noodles} in the same pan for {time2}, until golden, and set aside."
  fry: "Fry {the squid} in the remaining oil for {time}. Add {the garlic+paprika+tomato} and cook for {time2}."
  cook: "Return {the noodles} to the pan, add {the stock+saffron} and season with {salt}. Boil without stirring for {time}, until the liquid is absorbed, laying {the shrimp} on top halfway through."
  rest: "Cover with a cloth and rest off the heat for {time}."
  serve: "With {aioli}."
es:
  title: Fideuá
  aka: [fideuá de marisco]
  toast: "Si hace falta, parte {el noodles} en trozos cortos. Marca {el shrimp} {time} en una paellera con la mitad {del oil} y {shrimp=resérvalo}. Tuesta {el noodles} {time2}, hasta que {noodles=se dore/doren}, y {noodles=resérvalo} también."
  fry: "Sofríe {el squid} {time} en el resto del aceite. Añade {el garlic+paprika+tomato} y cocina {time2}."
  cook: "Incorpora {el noodles+stock+saffron} y ajusta de {salt}. Cuece {time} sin remover, hasta que se absorba el líquido; a media cocción, pon encima {el shrimp}."
  rest: "Cubre la fideuá con un paño y déjala reposar {time}, para que se levanten las puntas {del noodles}."
  serve: "Con {aioli}."
pt:
  title: Fideuá
  aka: [paella de macarrão]
  toast: "Se necessário, quebre {o noodles} em pedaços curtos. Sele {o shrimp} em metade {do oil} por {time}, em uma paellera, e reserve. Doure {o noodles} por {time2} e reserve também."
  fry: "Refogue {o squid} no restante do azeite por {time}. Junte {o garlic+paprika+tomato} e cozinhe por {time2}."
  cook: "Acrescente {o noodles+stock+saffron} e acerte {o salt}. Ferva sem mexer por {time}, até o líquido secar; na metade do tempo, ponha {o shrimp} por cima."
  rest: "Cubra com um pano e deixe descansar por {time}."
  serve: "Com {aioli}."
pt-PT:
  toast: "Se necessário, parta {o noodles} em pedaços curtos. Sele {o shrimp} em metade {do oil} durante {time}, numa frigideira para paella, e reserve. Aloure {o noodles} durante {time2} e reserve também."
fr:
  title: Fideuà
  aka: [paella de pâtes]
  toast: "Au besoin, cassez {le noodles} en petits tronçons. Dans une poêle à paella, saisissez {le shrimp} {time} dans la moitié {du oil}, puis {shrimp=réservez-le}. Faites-y dorer {le noodles} {time2} et {noodles=réservez-le} également."
  fry: "Faites revenir {le squid} {time} dans le reste d'huile. Ajoutez {le garlic+paprika+tomato} et cuisez {time2}."
  cook: "Ajoutez {le noodles+stock+saffron}, ainsi qu'un peu {de salt} si nécessaire. Laissez bouillir {time} sans remuer, jusqu'à ce que le liquide soit absorbé. À mi-cuisson, disposez {le shrimp} sur le dessus."
  rest: "Laissez reposer {time} sous un linge."
  serve: "Avec {du aioli}."
de:
  title: Fideuà
  aka: [Nudelpaella]
  toast: "{Den noodles} falls nötig in kurze Stücke brechen. {Den shrimp} in einer Paellapfanne in der Hälfte {vom oil} {time} anbraten und herausnehmen. {Den noodles} {time2} goldbraun rösten, ebenfalls herausnehmen."
  fry: "{Den squid} im übrigen Öl {time} braten. {Den garlic+paprika+tomato} zugeben und {time2} einkochen."
  cook: "{Den noodles+stock+saffron} zugeben, mit {salt} abschmecken und ohne Rühren {time} kochen, bis die Flüssigkeit aufgesogen ist. Nach der halben Zeit {den shrimp} auflegen."
  rest: "Unter einem Tuch {time} ruhen lassen."
  serve: "Mit {aioli}."
it:
  title: Fideuà
  aka: [paella di pasta]
  toast: "Se serve, spezzettate {il noodles}. Scottate {il shrimp} per {time} in una paellera con metà {del oil} e {shrimp=tenetelo} da parte. Dorate {il noodles} per {time2} e {noodles=toglietelo} dalla padella."
  fry: "Rosolate {il squid} nell'olio rimasto per {time}. Unite {il garlic+paprika+tomato} e cuocete {time2}."
  cook: "Aggiungete {il noodles+stock+saffron} e regolate di {salt}. Fate asciugare {time} senza mescolare; a metà cottura adagiate sopra {il shrimp}."
  rest: "Fate riposare {time} sotto un telo."
  serve: "Con {aioli}."
