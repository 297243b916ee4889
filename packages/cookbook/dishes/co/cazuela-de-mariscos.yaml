home: [CO]
family: stew
serves: 4
prep: 12
aka: [cazuela de mariscos, cazuela de mariscos colombiana]
items:
  seafood: seafood-mix 600 g, core, thawed
  fish: white-fish 300 g, cubed
  coconut: coconut-milk 400 ml, core
  stock: fish-stock 400 ml
  onion: 1, chopped-fine
  red-pepper: 1, chopped-fine
  carrot: 1, grated
  garlic: 3 clove, minor, crushed
  paste: tomato-paste 1 tbsp, minor
  cilantro: 2 tbsp, optional, chopped
  oil: 2 tbsp
  salt: to-taste
steps: { fry: 8, simmer: 12, finish: 6 }
en:
  title: "Cazuela de mariscos"
  aka: [Colombian seafood stew]
  fry: "Soften {the onion+red-pepper+carrot+garlic} in {the oil} over a medium heat for {time}."
  simmer: "Add {the paste+stock+coconut} and simmer for {time}. Blend half of the soup and return it to the pan to thicken the broth."
  finish: "Add {the seafood+fish} and simmer gently for {time}, until opaque and cooked through. Season with {salt}[ and scatter with {the cilantro}]."
  tips: "Do not let it boil hard, or the seafood will toughen."
es:
  title: "Cazuela de mariscos"
  fry: "Sofríe {el onion+red-pepper+carrot+garlic} en {el oil} {time} a fuego medio."
  simmer: "Añade {el paste+stock+coconut} y cocina {time}. Para espesar la sopa, tritura la mitad y devuélvela a la olla."
  finish: "Agrega {el seafood+fish} y cocina {time} a fuego suave, hasta que todo esté opaco y bien cocido. Ajusta de {salt}[ y termina con {el cilantro}]."
  tips: "No dejes que la sopa hierva con fuerza, o los mariscos se endurecerán."
pt:
  title: "Cazuela de mariscos colombiana"
  fry: "Refogue {o onion+red-pepper+carrot+garlic} {no oil} por {time} em fogo médio."
  simmer: "Junte {o paste+stock+coconut} e cozinhe por {time}. Para engrossar o caldo, triture metade dele com os legumes e devolva à panela."
  finish: "Acrescente {o seafood+fish} e cozinhe em fogo baixo por {time}, até tudo ficar opaco e bem cozido. Acerte {o salt}[ e polvilhe com {o cilantro}]."
  tips: "Evite a fervura forte, senão {o seafood} {seafood=fica/ficam} {seafood=borrachudo}."
pt-PT:
  simmer: "Junte {o paste+stock+coconut} e cozinhe durante {time}. Para engrossar o caldo, triture metade com os legumes e volte a deitar tudo no tacho."
  tips: "Não deixe ferver em cachão, senão {o seafood} {seafood=fica/ficam} {seafood=rijo}."
fr:
  title: "Cazuela de mariscos"
  aka: [cassolette colombienne]
  fry: "Faites fondre {le onion+red-pepper+carrot+garlic} {time} dans {le oil} à feu moyen."
  simmer: "Ajoutez {le paste+stock+coconut}, puis laissez mijoter {time}. Mixez la moitié de la soupe pour la lier."
  finish: "Ajoutez {le seafood+fish}, puis laissez frémir {time}, jusqu'à ce que leur chair soit opaque et cuite à cœur. Goûtez et ajoutez {du salt} si nécessaire.[ Parsemez {de cilantro}.]"
  tips: "Évitez la forte ébullition, qui durcit les fruits de mer."
de:
  title: "Cazuela de mariscos"
  fry: "{Den onion+red-pepper+carrot+garlic} {im oil} bei mittlerer Hitze {time} dünsten."
  simmer: "{Den paste+stock+coconut} zugeben und {time} köcheln lassen. Die Hälfte pürieren und zum Binden wieder einrühren."
  finish: "{Den seafood+fish} darin {time} sanft ziehen lassen, bis alles durchgegart ist. Mit {salt} abschmecken[ und mit {cilantro} bestreuen]."
  tips: "Nicht sprudelnd kochen, sonst werden die Meeresfrüchte zäh."
it:
  title: "Cazuela de mariscos"
  fry: "Fate appassire {il onion+red-pepper+carrot+garlic} {nel oil} per {time} a fuoco medio."
  simmer: "Unite {il paste+stock+coconut} e fate sobbollire per {time}. Frullate metà della zuppa per renderla più densa."
  finish: "Aggiungete {il seafood+fish} e cuocete {time} a fuoco dolce, finché tutto è opaco e ben cotto. Regolate di {salt}[ e cospargete di {cilantro}]."
  tips: "Non fate bollire forte, o i frutti di mare induriscono."
