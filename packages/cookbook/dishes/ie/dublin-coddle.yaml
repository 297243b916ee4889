home: [IE]
family: stew
serves: 4
prep: 15
aka: [coddle, Dublin coddle]
items:
  sausage: 450 g, core
  bacon: 200 g, chunks
  potato: 900 g, core, peeled-chunks
  onion: 2, sliced
  stock: chicken-stock 600 ml, minor
  parsley: 3 tbsp, optional, chopped
  pepper: to-taste
steps: { brown: 7, layer: 3, simmer: 75 }
en:
  title: Dublin coddle
  brown: "Fry {the bacon+sausage} in a heavy pot for {time}, until lightly coloured, and lift out."
  layer: "Layer {the onion}, the meats and {the potato} in the pot, seasoning with {pepper}. Pour in {the stock}."
  simmer: "Cover tightly and simmer very gently for {time}, until everything is tender and the broth has thickened.[ Scatter with {the parsley}.]"
  tips: "Many Dubliners skip the browning, as they prefer their coddle pale."
es:
  title: Coddle de Dublín
  brown: "Dora ligeramente {el bacon+sausage} {time} en una olla de fondo grueso. Retira las carnes y resérvalas."
  layer: "En la misma olla, coloca por capas {el onion}, las carnes y {el potato}, y sazona cada capa con {pepper}. Vierte {el stock}."
  simmer: "Tapa bien y cuece {time} a fuego muy suave, hasta que todo esté tierno y el caldo espese.[ Termina con {el parsley}.]"
  tips: "Muchos dublineses no doran la carne, porque prefieren que el guiso quede blanco."
pt:
  title: Coddle de Dublin
  brown: "Doure de leve {o bacon+sausage} por {time}, em uma panela de fundo grosso. Retire e reserve."
  layer: "Na mesma panela, faça camadas com {o onion}, as carnes e {o potato}, temperando com {pepper}. Junte {o stock}."
  simmer: "Tampe bem e cozinhe em fogo baixo por {time}, até tudo ficar macio e o caldo engrossar.[ Finalize com {o parsley}.]"
  tips: "Em Dublin, muita gente prefere não dourar as carnes, e o prato fica bem claro."
pt-PT:
  brown: "Aloure ligeiramente {o bacon+sausage} durante {time}, num tacho de fundo grosso. Retire e reserve."
  layer: "No mesmo tacho, faça camadas com {o onion}, as carnes e {o potato}, temperando com {pepper}. Junte {o stock}."
fr:
  title: Coddle de Dublin
  brown: "Faites légèrement dorer {le bacon+sausage} {time} dans une cocotte, puis réservez."
  layer: "Dans la cocotte, disposez en couches {le onion}, les viandes et {le potato}, en assaisonnant {de pepper}. Versez {le stock}."
  simmer: "Couvrez et laissez frémir {time}, jusqu'à ce que tout soit tendre et le bouillon lié.[ Parsemez {de parsley}.]"
  tips: "Bien des Dublinois préparent ce plat sans rien faire dorer : il reste alors tout blanc."
de:
  title: Dublin Coddle
  brown: "{Den bacon+sausage} in einem Schmortopf {time} leicht anbraten und herausnehmen."
  layer: "{Den onion+bacon+sausage+potato} in den Topf schichten und mit {pepper} würzen. {Den stock} angießen."
  simmer: "Zugedeckt {time} ganz sanft köcheln lassen, bis alles weich und sämig ist.[ Mit {dem parsley} bestreuen.]"
  tips: "Viele Dubliner verzichten aufs Anbraten und lassen den Eintopf hell."
it:
  title: Coddle di Dublino
  brown: "Rosolate appena {il bacon+sausage} in una pentola pesante per {time} e mettete da parte."
  layer: "Disponete a strati {il onion}, le carni e {il potato}, condendo con {pepper}. Versate {il stock}."
  simmer: "Coprite e fate sobbollire piano per {time}, finché tutto è tenero e il fondo denso.[ Completate con {il parsley}.]"
  tips: "Molti dublinesi saltano la rosolatura, perché preferiscono il coddle chiaro."
