home: [MX]
family: stuffed
classic: true
serves: 6
difficulty: hard
prep: 30
aka: [chiles en nogada, chile en nogada]
items:
  poblano: or green-pepper 6, core
  meat: ground-pork or ground-beef 500 g, core
  onion: 1, chopped-fine
  tomato: 3, chopped-fine
  apple: or pear 1, peeled-diced
  peach: 2, optional, peeled-diced
  raisin: 40 g, optional
  cinnamon: 0.5 tsp, minor
  walnut: 200 g, core
  cheese: goat-cheese or fresh-cheese 100 g
  milk: 250 ml
  sugar: 1 tbsp, minor
  seeds: pomegranate-seed 120 g
  parsley: 1 handful, optional, chopped
  oil: 2 tbsp
  salt: 1 tsp
steps: { char: 12 + 15, fry: 10 + 20, nogada: 35, fill: 8 }
en:
  title: "Chiles en nogada"
  char: "Char {the poblano} over a flame for {time} and leave covered for {time2}. Peel, slit down one side and remove the seeds."
  fry: "Fry {the onion+meat} in {the oil} for {time}, until cooked through with no pink left. Add {the tomato+apple+peach+raisin+cinnamon+salt} and simmer for {time2}, until nearly dry."
  nogada: "Scald {the walnut} and rub off the skins. Blend with {the cheese+milk+sugar} to a thick, smooth sauce."
  fill: "Stuff {the poblano}, coat with the cold sauce and scatter with {the seeds+parsley}."
  tips: "Blend the sauce at the last moment so that it stays white."
es:
  title: "Chiles en nogada"
  char: "Asa {el poblano} sobre la llama {time} y {poblano=déjalo} sudar {time2} en un recipiente tapado. {poblano=Pélalo}, {poblano=ábrelo} por un costado y quita las semillas."
  fry: "Sofríe {el onion+meat} en {el oil} {time}, hasta que la carne esté bien cocida. Añade {el tomato+apple+peach+raisin+cinnamon+salt} y cocina {time2}, hasta que el relleno quede casi seco."
  nogada: "Escalda {el walnut} y {walnut=pélalo}. {walnut=Tritúralo} con {el cheese+milk+sugar} hasta obtener una salsa espesa y lisa: la nogada."
  fill: "Rellena {el poblano}, {poblano=báñalo} con la nogada fría y {poblano=adórnalo} con {el seeds+parsley}."
  tips: "Prepara la nogada al final para que no se oscurezca."
pt:
  title: "Chiles en nogada"
  char: "Toste {o poblano} diretamente na chama por {time} e {poblano=deixe-o} em uma tigela tampada por {time2}. Tire a pele, faça um corte lateral e retire as sementes."
  fry: "Refogue {o onion+meat} {no oil} por {time}, até a carne ficar bem cozida. Junte {o tomato+apple+peach+raisin+cinnamon+salt} e cozinhe por {time2}, até quase secar."
  nogada: "Escalde {o walnut} e tire a pele. Triture com {o cheese+milk+sugar} até obter um molho grosso e liso."
  fill: "Recheie {o poblano} com o refogado, cubra com o molho frio e decore com {o seeds+parsley}."
  tips: "Triture o molho só no último momento, para não escurecer."
pt-PT:
  nogada: "Escalde {o walnut} e {walnut=retire-lhe/retire-lhes} a pele. {walnut=Triture-o} com {o cheese+milk+sugar} até obter um molho espesso e liso."
  fill: "Recheie {o poblano} com o refogado, {poblano=cubra-o} com o molho frio e decore com {o seeds+parsley}."
  fry: "Refogue {o onion+meat} {no oil} durante {time}, até a carne ficar bem cozinhada. Junte {o tomato+apple+peach+raisin+cinnamon+salt} e cozinhe durante {time2}, até o líquido quase secar."
fr:
  title: "Chiles en nogada"
  char: "Faites griller {le poblano} {time} sur la flamme et {poblano=laissez-le} reposer {time2} à couvert. {poblano=Pelez-le}, {poblano=fendez-le} d'un côté et retirez les graines."
  fry: "Faites revenir {le onion+meat} {time} dans {le oil}, jusqu'à ce que la viande soit cuite à cœur. Ajoutez {le tomato+apple+peach+raisin+cinnamon+salt} et laissez réduire {time2}."
  nogada: "Ébouillantez et pelez {le walnut}. {walnut=Mixez-le} avec {le cheese+milk+sugar} jusqu'à obtenir une sauce épaisse et lisse."
  fill: "Farcissez {le poblano}, {poblano=nappez-le} de sauce froide et décorez avec {le seeds+parsley}."
  tips: "Mixez la sauce au dernier moment pour qu'elle reste blanche."
de:
  title: "Chiles en nogada"
  char: "{Den poblano} {time} über der Flamme rösten und {time2} abgedeckt ruhen lassen. Häuten, seitlich aufschlitzen und entkernen."
  fry: "{Den onion+meat} {im oil} {time} braten, bis das Fleisch durchgegart ist. {Den tomato+apple+peach+raisin+cinnamon+salt} zugeben und {time2} einkochen."
  nogada: "{Den walnut} überbrühen und häuten. Mit {dem cheese+milk+sugar} zu einer dicken, glatten Sauce mixen."
  fill: "{Den poblano} mit der Masse aus der Pfanne füllen, mit der kalten Sauce überziehen und mit {dem seeds+parsley} bestreuen."
  tips: "Die Sauce erst zuletzt mixen, damit sie hell bleibt."
it:
  title: "Chiles en nogada"
  char: "Abbrustolite {il poblano} sulla fiamma per {time} e lasciate riposare in una ciotola coperta per {time2}. {poblano=Spellatelo}, {poblano=incidetelo} su un lato e togliete i semi."
  fry: "Rosolate {il onion+meat} {nel oil} per {time}, finché la carne è ben cotta. Unite {il tomato+apple+peach+raisin+cinnamon+salt} e fate asciugare {time2}."
  nogada: "Sbollentate e spellate {il walnut}, poi {walnut=frullatelo} con {il cheese+milk+sugar} fino a ottenere una salsa densa e liscia."
  fill: "Farcite {il poblano} con il ripieno, {poblano=copritelo} con la salsa fredda e decorate con {il seeds+parsley}."
  tips: "Frullate la salsa all'ultimo, così resta bianca."
