home: [IN]
family: grain
classic: true
serves: 3
prep: 5
aka: [upma, rava upma, uppittu, suji upma]
items:
  semolina: 180 g, core, keep
  onion: 1, chopped-fine
  seed: mustard-seed 1 tsp, minor
  leaf: curry-leaf 10, optional
  cashew: or peanut 25 g, optional
  ginger: 10 g, optional, grated
  hot: green-chilli 1, optional, sliced
  oil: 3 tbsp
  water: 700 ml
  salt: 1 tsp
steps: { toast: 4, fry: 4, cook: 3 + 5 }
en:
  title: Upma
  toast: "Stir {the semolina} in a dry pan over a medium heat for {time}, until fragrant but still pale. Tip into a bowl."
  fry: "Let {the seed} pop in {the oil}, then fry {the cashew+onion+ginger+hot+leaf} for {time}. Add {the water+salt} and bring to the boil."
  cook: "Pour in {the semolina} in a thin stream, stirring constantly. Cover and cook over a low heat for {time}, rest for {time2} and fluff up."
  tips: "Roast a large batch of semolina and store it in an airtight container once cool: upma then takes only minutes."
es:
  title: Upma
  toast: "Tuesta {el semolina} en una sartén sin grasa {time} a fuego medio, sin que tome color, y {semolina=resérvalo}."
  fry: "Calienta {el oil} y fríe {el seed} hasta que {seed=empiece/empiecen} a saltar. Agrega {el cashew+onion+ginger+hot+leaf} y sofríe {time}. Añade {el water+salt} y lleva a ebullición."
  cook: "Echa {el semolina} en forma de lluvia, sin dejar de remover. Tapa y cuece {time} a fuego suave. Deja reposar el upma {time2} y suelta los granos con un tenedor."
  tips: "Tuesta una buena cantidad de {semolina} y, cuando se enfríe, {semolina=guárdalo} en un recipiente hermético: así podrás preparar upma en pocos minutos."
pt:
  title: Upma
  toast: "Toste {o semolina} a seco em fogo médio por {time}, sem deixar corar, e reserve."
  fry: "Frite {o seed} {no oil} até começarem a estalar. Acrescente {o cashew+onion+ginger+hot+leaf} e refogue por {time}. Junte {o water+salt} e deixe ferver."
  cook: "Despeje {o semolina} aos poucos, mexendo sempre. Tampe, cozinhe em fogo baixo por {time}, espere {time2} e solte com um garfo."
  tips: "Toste uma boa quantidade de {semolina}, deixe esfriar e guarde em um recipiente bem fechado: assim, o próximo upma fica pronto em poucos minutos."
pt-PT:
  toast: "Toste {o semolina} a seco em lume médio durante {time}, sem {semolina=o} deixar alourar, e {semolina=reserve-o}."
  cook: "Deite {o semolina} aos poucos, mexendo sempre. Tape, cozinhe em lume brando durante {time}, espere {time2} e solte o upma com um garfo."
  tips: "Toste uma boa quantidade de {semolina}, {semolina=deixe-o} arrefecer e {semolina=guarde-o} num recipiente bem fechado: assim, o próximo upma fica pronto em poucos minutos."
fr:
  title: Upma
  toast: "Torréfiez {le semolina} à sec {time} à feu moyen, sans coloration, puis réservez."
  fry: "Faites éclater {le seed} dans {le oil}, puis faites revenir {le cashew+onion+ginger+hot+leaf} {time}. Ajoutez {le water+salt} et portez à ébullition."
  cook: "Versez {le semolina} en pluie sans cesser de remuer. Couvrez, cuisez {time} à feu doux, laissez reposer {time2} et égrenez."
  tips: "Torréfiez une bonne quantité de semoule et gardez-la en bocal une fois froide : l'upma sera prêt en quelques minutes."
de:
  title: Upma
  toast: "{Den semolina} ohne Fett bei mittlerer Hitze {time} hell rösten und herausnehmen."
  fry: "{Den seed} {im oil} erhitzen, bis es in der Pfanne knistert. Dann {den cashew+onion+ginger+hot+leaf} {time} mitbraten. {Den water+salt} zugeben und aufkochen."
  cook: "{Den semolina} unter Rühren einrieseln lassen. Zugedeckt {time} sanft garen, {time2} ruhen lassen und auflockern."
  tips: "Gleich eine größere Menge {semolina} auf Vorrat rösten, abkühlen lassen und luftdicht aufbewahren, dann ist Upma in wenigen Minuten fertig."
it:
  title: Upma
  toast: "Tostate {il semolina} a secco per {time} a fuoco medio, senza far colorire, e tenete da parte."
  fry: "Fate scoppiettare {il seed} {nel oil} e rosolate {il cashew+onion+ginger+hot+leaf} per {time}. Unite {il water+salt} e portate a bollore."
  cook: "Versate {il semolina} a pioggia, mescolando. Coprite, cuocete {time} a fuoco basso, fate riposare {time2} e sgranate."
  tips: "Tostate in anticipo una buona scorta di {semolina} e, una volta fredda, conservatela in un barattolo ben chiuso: l'upma sarà pronto in pochi minuti."
