home: [AT, DE, CZ]
family: baked-pasta
serves: 4
prep: 8
aka: [Schinkenfleckerl, überbackene Schinkenfleckerl]
items:
  pasta: short-pasta 300 g, core
  ham: 250 g, core, diced-small
  onion: 1, chopped-fine
  egg: 3
  cream: sour-cream 250 g
  cheese: 80 g, optional, grated
  butter: 30 g, minor
  nutmeg: 1 pinch, minor
  salt: 0.5 tsp
  pepper: to-taste
steps: { heat-oven: 180C, boil-pasta: "12, of pasta", fry: "5, during", mix: 3, bake: 30-35 }
en:
  title: Austrian ham and pasta bake
  aka: [ham noodle casserole]
  fry: "Meanwhile, gently fry {the onion+ham} in {the butter} for {time}."
  mix: "Whisk {the egg+cream+nutmeg+salt+pepper}, fold in {the pasta} and the contents of the pan, and spread in a greased {pan 20x30} dish."
  bake: "[Scatter with {the cheese}. ]Bake for {time}, until set and golden."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Small, flat pasta squares are the traditional shape."
  serve: "With {lettuce} in a sharp dressing."
es:
  title: Pasta con jamón al horno a la vienesa
  fry: "Mientras, rehoga {el onion+ham} en {el butter} {time}."
  mix: "Bate {el egg+cream+nutmeg+salt+pepper}. Incorpora {el pasta} y el sofrito, y extiende la mezcla en una fuente engrasada de {pan 20x30}."
  bake: "[Reparte {el cheese} por encima. ]Hornea {time}, hasta que la mezcla cuaje y se dore."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "La pasta tradicional tiene forma de cuadraditos planos."
  serve: "Con ensalada de {lettuce}."
pt:
  title: Massa de forno com presunto à vienense
  fry: "Enquanto isso, refogue {o onion+ham} {no butter} por {time}."
  mix: "Bata {o egg+cream+nutmeg+salt+pepper}, misture com {o pasta} e o refogado e espalhe em uma travessa untada de {pan 20x30}."
  bake: "[Polvilhe com {o cheese}. ]Asse por {time}, até firmar e dourar."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "A receita tradicional leva uma massa cortada em quadradinhos."
  serve: "Com salada de {lettuce}."
pt-PT:
  title: "Massa no forno com fiambre à vienense"
  mix: "Bata {o egg+cream+nutmeg+salt+pepper}, junte {o pasta} e o refogado e espalhe tudo numa travessa untada de {pan 20x30}."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
fr:
  title: Gratin viennois de pâtes au jambon
  fry: "Pendant ce temps, faites revenir {le onion+ham} {time} dans {le butter}."
  mix: "Fouettez {le egg+cream+nutmeg+salt+pepper}, ajoutez {le pasta} et le contenu de la poêle, puis étalez le tout dans un plat graissé de {pan 20x30}."
  bake: "[Parsemez {de cheese}. ]Enfournez {time}, jusqu'à ce que le dessus soit pris et doré."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "À Vienne, ce gratin se prépare avec des Fleckerl, de petites pâtes plates et carrées."
  serve: "Avec une salade {de lettuce}."
de:
  title: Überbackene Schinkenfleckerl
  aka: [Schinkennudeln, Nudelauflauf mit Schinken, Nudel-Schinken-Auflauf, Nudelauflauf]
  fry: "Inzwischen {den onion+ham} {im butter} {time} andünsten."
  mix: "{Den egg+cream+nutmeg+salt+pepper} verquirlen. {Den pasta+onion+ham} untermischen und alles in eine gefettete Form ({pan 20x30}) füllen."
  bake: "[Mit {dem cheese} bestreuen. ]{time} backen, bis der Guss gestockt und goldbraun ist."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "Klassisch nimmt man Fleckerl, also kleine, flache Nudelquadrate."
  serve: "Dazu passt ein Blattsalat."
it:
  title: Pasta al forno con prosciutto alla viennese
  fry: "Intanto fate appassire {il onion+ham} {nel butter} per {time}."
  mix: "Sbattete {il egg+cream+nutmeg+salt+pepper}, unite {il pasta} e il soffritto e versate in una pirofila unta da {pan 20x30}."
  bake: "[Cospargete con {il cheese}. ]Infornate per {time}, finché tutto è rappreso e dorato."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "La tradizione vuole i Fleckerl, una pasta a forma di quadretti."
  serve: "Con un'insalata di {lettuce}."
