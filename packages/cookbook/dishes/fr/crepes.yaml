home: [FR, BE, CH, CA, IT, ES, DE, MX]
family: pancake
classic: true
serves: 4
prep: 0
aka: [crêpes, crêpe]
items:
  flour: or gluten-free-flour 250 g, core
  egg: 4, core
  milk: 550 ml, core
  butter: 40 g, minor, melted
  sugar: 2 tbsp, optional
  salt: 1 pinch
  oil: 1 tbsp
steps: { mix: 4, thin: 2, cook: 24 }
en:
  title: "Crêpes"
  aka: [crepe batter, French pancakes, thin pancakes]
  mix: "Put {the flour+sugar+salt} in a bowl, add {the egg} and a third of {the milk} and whisk until smooth."
  thin: "Gradually whisk in the rest of {the milk}, then {the butter}. The batter should barely coat the ladle."
  cook: "Wipe a frying pan with {the oil} and set it over a medium-high heat. Swirl in a small ladleful of batter and cook until the edge browns and lifts, then flip and cook the other side briefly. Repeat, stacking the crêpes as you go."
  tips: "If you have time, rest the batter for an hour in the fridge for softer crêpes."
es:
  title: "{crepe.pl} al estilo francés"
  aka: [crepas, panqueques, creps, masa de crepes, crepes franceses]
  mix: "Pon {el flour+sugar+salt} en un bol, añade {el egg} y un tercio {del milk} y bate hasta que no queden grumos."
  thin: "Incorpora poco a poco el resto {del milk} y {el butter}. La masa debe quedar muy fluida."
  cook: "Unta una sartén con {el oil} y ponla a fuego medio-alto. Vierte un cucharón pequeño de masa y extiéndela. Cuando el borde se dore y se despegue, dale la vuelta y cocínala un momento por el otro lado. Repite con el resto de la masa."
  tips: "Si tienes tiempo, deja reposar la masa una hora en frío: la textura mejora."
pt:
  title: Crepe francês
  aka: [massa de crepe, crepes franceses]
  mix: "Coloque {o flour+sugar+salt} em uma tigela, junte {o egg} e um terço {do milk} e bata até ficar liso."
  thin: "Acrescente aos poucos o restante {do milk} e {o butter}. A massa deve ficar bem fluida."
  cook: "Unte uma frigideira com {o oil} e aqueça bem. Espalhe uma concha pequena de massa e espere a borda dourar e se soltar. Vire o crepe e deixe o outro lado cozinhar por alguns segundos. Repita com o restante da massa."
  tips: "Se tiver tempo, deixe a massa uma hora na geladeira: os crepes ficam mais macios."
pt-PT:
  title: "Crepes franceses"
  cook: "Unte uma frigideira com {o oil} e aqueça-a bem. Espalhe uma concha pequena de massa e espere que as bordas alourem e se soltem. Vire o crepe e deixe cozinhar o outro lado durante alguns segundos. Repita com o resto da massa."
fr:
  title: Crêpes
  aka: [pâte à crêpes, crêpes sucrées, crêpes de la Chandeleur]
  mix: "Mettez {le flour+sugar+salt} dans un saladier, ajoutez {le egg} et un tiers {du milk}, et fouettez jusqu'à ce que la pâte soit lisse."
  thin: "Délayez peu à peu avec le reste {du milk}, puis ajoutez {le butter}. La pâte doit à peine napper la louche."
  cook: "Graissez une poêle avec {le oil} et chauffez-la à feu assez vif. Étalez une petite louche de pâte, attendez que le bord dore et se décolle, puis retournez la crêpe et laissez-la cuire quelques secondes. Empilez les crêpes au fur et à mesure."
  tips: "Si vous avez le temps, laissez reposer la pâte une heure au frais : les crêpes seront plus moelleuses."
de:
  title: Crêpes
  aka: [Crêpeteig, französische Pfannkuchen]
  mix: "{Den flour+sugar+salt} mit {dem egg} und einem Drittel {vom milk} in einer Schüssel glatt rühren."
  thin: "Nach und nach den Rest {vom milk} und {den butter} einrühren. Der Teig soll dünnflüssig sein."
  cook: "Eine Pfanne mit {dem oil} ausreiben und gut erhitzen. Eine kleine Kelle Teig darin verteilen und backen, bis der Rand bräunt und sich löst. Wenden und die zweite Seite kurz backen. Mit dem übrigen Teig ebenso verfahren."
  tips: "Ruht der Teig eine Stunde im Kühlschrank, werden die Crêpes zarter."
it:
  title: Crêpes
  aka: [crespelle, impasto per crêpes, crepes dolci]
  mix: "Mettete {il flour+sugar+salt} in una ciotola, unite {il egg} e un terzo {del milk} e lavorate con la frusta fino a eliminare i grumi."
  thin: "Aggiungete a filo il resto {del milk} e {il butter}. La pastella deve essere molto fluida."
  cook: "Ungete una padella con {il oil} e scaldatela bene. Distribuite un mestolino di pastella, aspettate che il bordo si dori e si stacchi, poi girate la crêpe e cuocetela per pochi secondi. Continuate così, impilando le crêpes."
  tips: "Se avete tempo, fate riposare la pastella in frigo per un'ora: le crêpes verranno più morbide."
