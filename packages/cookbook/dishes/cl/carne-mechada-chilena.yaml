home: [CL]
family: braise
classic: true
serves: 6
least: 4
prep: 15
aka: [carne mechada, carne mechada chilena, mechada]
items:
  beef: beef-roast or beef-chuck 1200 g, core, keep
  carrot: 3, sticks
  garlic: 4 clove, minor, halved
  onion: 2, sliced
  wine: red-wine 250 ml
  stock: 500 ml
  oregano: 1 tsp, minor
  bay: bay-leaf 2 leaf, optional
  oil: 2 tbsp
  salt: 1 tsp
steps: { stud: 8, brown: 12, braise: 150, slice: 15 }
en:
  title: "Chilean carne mechada"
  aka: [Chilean pot roast]
  stud: "Pierce {the beef} deeply all over and push in {the garlic} and half of {the carrot}. Rub with {the salt}."
  brown: "Brown the meat on all sides in {the oil} in a heavy pot over a high heat, then add {the onion} and the rest of {the carrot}."
  braise: "Add {the wine+stock+oregano+bay}. Cover and simmer for {time}, turning now and then, until very tender."
  slice: "Rest the meat while the sauce boils down, then slice it and warm it through in the sauce."
  tips: "Shred what is left for sandwiches with {avocado.sg}."
  serve: "With {mashed-potato} or {spaghetti}."
es:
  title: "Carne mechada chilena"
  stud: "Haz cortes profundos en {el beef} e introduce en ellos {el garlic} y la mitad {del carrot}. Frota la carne con {el salt}."
  brown: "Sella la carne por todos lados en {el oil} a fuego fuerte y añade {el onion} y el resto {del carrot}."
  braise: "Agrega {el wine+stock+oregano+bay}. Tapa y cocina la carne {time} a fuego suave, dándole la vuelta de vez en cuando, hasta que esté muy tierna."
  slice: "Saca la carne y déjala reposar mientras reduces la salsa. Córtala en rodajas y caliéntalas en la salsa."
  tips: "Si sobra carne, deshiláchala y úsala para preparar un sándwich con {avocado.sg}."
  serve: "Con {mashed-potato} o {spaghetti}."
pt:
  title: "Carne mechada chilena"
  stud: "Faça furos fundos {no beef} e enfie neles {o garlic} e metade {do carrot}. Esfregue a peça com {o salt}."
  brown: "Sele a carne de todos os lados {no oil}, em fogo alto. Junte {o onion} e o restante {do carrot}."
  braise: "Acrescente {o wine+stock+oregano+bay}. Tampe e cozinhe em fogo baixo por {time}, virando a carne de vez em quando, até ela ficar bem macia."
  slice: "Retire a carne e deixe-a descansar enquanto o molho reduz. Corte-a em fatias e aqueça-as no molho."
  tips: "Desfie as sobras para um sanduíche com {avocado.sg}."
  serve: "Com {mashed-potato} ou {spaghetti}."
pt-PT:
  braise: "Acrescente {o wine+stock+oregano+bay}. Tape e cozinhe em lume brando durante {time}, virando a carne de vez em quando, até ficar bem tenra."
fr:
  title: "Carne mechada chilienne"
  stud: "Incisez profondément {le beef} et glissez-y {le garlic} et la moitié {du carrot}. Frottez avec {le salt}."
  brown: "Saisissez la viande sur toutes les faces dans {le oil}, puis ajoutez {le onion} et le reste {du carrot}."
  braise: "Ajoutez {le wine+stock+oregano+bay}. Couvrez et laissez mijoter {time} en retournant la viande de temps en temps, jusqu'à ce qu'elle soit fondante."
  slice: "Laissez-la reposer pendant que la sauce réduit, puis tranchez-la et réchauffez-la dans la sauce."
  tips: "Effilochez les restes et servez-les en sandwich, avec {du avocado.sg}."
  serve: "Avec {du mashed-potato} ou {du spaghetti}."
de:
  title: "Carne mechada (chilenischer Spickbraten)"
  stud: "{Den beef} rundum tief einstechen, mit {dem garlic} und der Hälfte {vom carrot} spicken und mit {dem salt} einreiben."
  brown: "Den Braten {im oil} rundum scharf anbraten, dann {den onion} und den Rest {vom carrot} zugeben."
  braise: "{Den wine+stock+oregano+bay} zugeben. Zugedeckt {time} sehr weich schmoren, ab und zu wenden."
  slice: "Das Fleisch ruhen lassen und die Sauce einkochen. Den Braten aufschneiden und in der Sauce erwärmen."
  tips: "Übriges Fleisch zerzupfen und mit {avocado.sg} als Belag für ein Sandwich verwenden."
  serve: "Mit {mashed-potato} oder {spaghetti}."
it:
  title: "Carne mechada cilena"
  stud: "Praticate dei tagli profondi {nel beef} e inseritevi {il garlic} e metà {del carrot}. Strofinate la superficie con {il salt}."
  brown: "Rosolate la carne su ogni lato {nel oil} a fuoco vivo, poi unite {il onion} e il resto {del carrot}."
  braise: "Aggiungete {il wine+stock+oregano+bay}. Coprite e stufate {time}, girando ogni tanto, finché la carne è tenerissima."
  slice: "Togliete la carne dalla pentola e fatela riposare mentre il sugo si restringe, poi affettatela e scaldatela nel sugo."
  tips: "Sfilacciate gli avanzi per un sandwich con {avocado.sg}."
  serve: "Con {mashed-potato} o {spaghetti}."
