home: [GB, IE, US, AU, IT, FR, DE]
family: roast
classic: true
serves: 6
least: 4
prep: 5
aka: [roast beef, Sunday roast]
items:
  beef: beef-roast 1.3 kg, core, room-temperature
  onion: 1, minor, sliced-thick
  mustard: mustard-powder or mustard 2 tsp, optional
  flour: or gluten-free-flour 2 tbsp, minor
  stock: beef-stock 500 ml, minor
  oil: 1 tbsp
  salt: 1.5 tsp
  pepper: 1 tsp
steps: { heat-oven: 230C, rub: 3, roast: "15 + 40-50, 180C, 55C, by-size", rest: 25, gravy: "8, during" }
en:
  title: Roast beef with gravy
  rub: "Rub {the beef} with {the oil+mustard+salt+pepper} and sit it on {the onion} in a roasting tin."
  roast: "Roast for {time}, then turn the oven down to {temp} and roast for another {time2}. For pink meat, a thermometer pushed into the centre should read {temp2}."
  rest: "Move to a board, cover loosely and rest for {time} before carving thinly."
  gravy: "Meanwhile, set the tin over a medium heat and stir in {the flour}, then {the stock}. Simmer for {time} and strain."
  tips: "The cooking time depends on the shape of the meat, so trust a thermometer rather than the clock."
es:
  title: Rosbif con su salsa
  aka: [rosbif]
  rub: "Frota {el beef} con {el oil+mustard+salt+pepper} y coloca la pieza sobre {el onion} en una bandeja metálica."
  roast: "Asa la carne {time}, baja el horno a {temp} y sigue asándola {time2}, hasta que el centro alcance {temp2}, si la quieres rosada."
  rest: "Pasa la carne a una tabla, cúbrela y déjala reposar {time} antes de cortarla en lonchas finas."
  gravy: "Mientras, pon la bandeja a fuego medio, añade {el flour} a los jugos del asado y luego vierte {el stock}. Cuece la salsa {time} y cuélala."
  tips: "El tiempo depende de la forma de la pieza: confía más en el termómetro que en el reloj."
pt:
  title: Rosbife com molho
  aka: [rosbife]
  rub: "Esfregue {o beef} com {o oil+mustard+salt+pepper} e ponha sobre {o onion} em uma assadeira."
  roast: "Asse por {time}, baixe o forno para {temp} e asse por mais {time2}, até o termômetro marcar {temp2} no centro da peça, para a carne ficar rosada."
  rest: "Passe a carne para uma tábua, cubra-a e espere {time} antes de cortar em fatias finas."
  gravy: "Enquanto isso, faça o molho: leve a assadeira ao fogo médio, junte {o flour}, mexa e acrescente {o stock}. Ferva por {time} e coe."
  tips: "O tempo varia com o formato da peça: confie mais no termômetro do que no relógio."
pt-PT:
  rub: "Esfregue {o beef} com {o oil+mustard+salt+pepper} e {beef=coloque-o} num tabuleiro, sobre {o onion}."
  rest: "Passe a carne para uma tábua, tape-a e espere {time} antes de a cortar em fatias finas."
fr:
  title: Rosbif à l'anglaise
  aka: [rosbif]
  rub: "Frottez {le beef} avec {le oil+mustard+salt+pepper} et posez la viande sur {le onion} dans un plat en métal."
  roast: "Enfournez le rôti pour {time}, puis baissez le four à {temp} et poursuivez la cuisson {time2} : pour une viande rosée, la température à cœur doit atteindre {temp2}."
  rest: "Posez le rôti sur une planche, couvrez-le et laissez-le reposer {time} avant de le trancher finement."
  gravy: "Pendant ce temps, posez le plat sur feu moyen et ajoutez {le flour}, puis {le stock}. Laissez frémir la sauce {time} et filtrez-la."
  tips: "Le temps de cuisson dépend de la forme du rôti : fiez-vous au thermomètre."
de:
  title: Englischer Sonntagsbraten (Roast Beef)
  aka: [Roastbeef]
  rub: "{Den beef} mit {dem oil+mustard+salt+pepper} einreiben und im Bräter auf {den onion} setzen."
  roast: "Das Fleisch {time} braten. Den Ofen auf {temp} herunterschalten und den Braten weitere {time2} garen, bis er eine Kerntemperatur von {temp2} hat und innen rosa ist."
  rest: "Locker abgedeckt {time} ruhen lassen und dünn aufschneiden."
  gravy: "Inzwischen den Bräter auf den Herd stellen, erst {den flour}, dann {den stock} einrühren. Die Sauce {time} köcheln lassen und abseihen."
  tips: "Die Garzeit hängt von der Form des Bratens ab, deshalb am besten ein Bratenthermometer verwenden."
it:
  title: Roast beef all'inglese
  rub: "Massaggiate {il beef} con {il oil+mustard+salt+pepper}, poi {beef=adagiatelo} in una teglia sopra {il onion}."
  roast: "Infornate per {time}, poi abbassate la temperatura a {temp} e proseguite per {time2}: per una cottura rosata la carne deve raggiungere {temp2} al cuore."
  rest: "Coprite la carne e fatela riposare per {time} su un tagliere prima di tagliarla a fette sottili."
  gravy: "Intanto mettete la teglia sul fuoco e unite al fondo di cottura {il flour}, poi {il stock}. Fate sobbollire per {time} e filtrate la salsa."
  tips: "Il tempo dipende dalla forma del pezzo: fidatevi del termometro."
