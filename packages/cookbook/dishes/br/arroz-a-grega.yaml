home: [BR]
family: rice
classic: true
serves: 4
prep: 8
aka: [arroz à grega]
items:
  rice: 280 g, core
  carrot: 1, core, diced-small
  pepper: bell-pepper 1, diced-small
  pea: 100 g
  raisin: 50 g, optional
  onion: 0.5, chopped-fine
  butter: 30 g, minor
  water: 560 ml, boiling
  salt: 1 tsp
steps: { fry: 3, simmer: 14 + 5, saute: "5, during" }
en:
  title: Arroz à grega
  fry: "Soften {the onion} in half of {the butter} for {time}, then stir in {the rice+carrot}."
  simmer: "Add {the water+salt}, cover and cook over a low heat for {time}, until the water has been absorbed. Rest for {time2}."
  saute: "Fry {the pepper+pea+raisin} in the rest of {the butter} for {time}, and fork through {the rice}."
es:
  title: Arroz a la griega brasileño
  fry: "Pocha {el onion} {time} con la mitad {del butter}. Añade {el rice+carrot} y rehoga todo junto."
  simmer: "Añade {el water+salt}, tapa y cuece {time} a fuego suave, hasta que se absorba el líquido. Deja reposar {time2}."
  saute: "Saltea {el pepper+pea+raisin} {time} con el resto {del butter} y mézclalo todo con {el rice}, con ayuda de un tenedor."
pt:
  title: Arroz à grega
  fry: "Refogue {o onion} em metade {do butter} por {time} e junte {o rice+carrot}, mexendo."
  simmer: "Acrescente {o water+salt}, tampe e cozinhe em fogo baixo por {time}, até a água secar. Deixe descansar por {time2}."
  saute: "Salteie {o pepper+pea+raisin} no resto {do butter} por {time} e misture {ao rice} com um garfo."
pt-PT:
  simmer: "Acrescente {o water+salt}, tape e deixe cozer em lume brando durante {time}, até a água secar. Deixe repousar durante {time2}."
  saute: "Salteie {o pepper+pea+raisin} no resto {do butter} durante {time} e envolva tudo {no rice} com um garfo."
fr:
  title: Riz à la grecque brésilien
  fry: "Faites fondre {le onion} {time} dans la moitié {du butter}, puis ajoutez {le rice+carrot} en remuant."
  simmer: "Ajoutez {le water+salt}, couvrez et faites cuire {time} à feu doux, jusqu'à ce que le liquide soit absorbé. Laissez reposer {time2}."
  saute: "Faites sauter {le pepper+pea+raisin} {time} dans le reste {du butter}, puis incorporez cette garniture {au rice} à la fourchette."
de:
  title: Arroz à grega
  fry: "Die Hälfte {vom butter} zerlassen und {den onion} darin {time} dünsten. {Den rice+carrot} einrühren."
  simmer: "{Den water+salt} zugeben und {den rice} zugedeckt bei milder Hitze {time} garen, bis die Flüssigkeit aufgesogen ist. {time2} ruhen lassen."
  saute: "{Den pepper+pea+raisin} im Rest {vom butter} {time} schwenken und mit einer Gabel unter {den rice} heben."
it:
  title: Arroz à grega
  fry: "Fate appassire {il onion} in metà {del butter} per {time}, poi tostatevi {il rice+carrot}."
  simmer: "Unite {il water+salt}, coprite e cuocete per {time} a fuoco dolce, finché il liquido è assorbito. Fate riposare per {time2}."
  saute: "Saltate {il pepper+pea+raisin} nel resto {del butter} per {time} e mescolate il tutto {al rice} con una forchetta."
