home: [KR]
family: pickle
classic: true
serves: 12
least: 6
prep: 20
aka: [kimchi, mak kimchi, baechu kimchi, kimchee]
items:
  cabbage: napa-cabbage 1 kg, core, chunks
  salt: 60 g
  chilli: gochugaru 40 g, core
  daikon: or carrot 150 g, matchsticks
  green: spring-onion 4, chunks
  garlic: 6 clove, grated
  ginger: 15 g, minor, grated
  fish: fish-sauce or soy-sauce 2 tbsp, minor
  sugar: 2 tsp, minor
steps: { brine: 2h, rinse: 20, pack: 10, ferment: 48h }
en:
  title: "Homemade kimchi"
  aka: [cabbage kimchi]
  brine: "Wet {the cabbage}, toss with {the salt} and leave under a weighted plate for {time}, turning now and then, until the ribs bend without snapping."
  rinse: "Rinse in several changes of water and drain for {time}."
  pack: "Mix {the chilli+garlic+ginger+fish+sugar} to a paste. Wearing gloves, massage it into {the cabbage+daikon+green}. Pack into a very clean jar, pressing down until the juices cover the vegetables, and leave some room at the top."
  ferment: "Leave loosely covered at cool room temperature for {time}, pressing down daily, until bubbly and tangy. Then refrigerate."
  tips: "It keeps for a month in the fridge as long as it stays covered by its juices. Throw it away if mould appears."
es:
  title: "Kimchi casero"
  aka: [kimchi coreano]
  brine: "Moja {el cabbage}, {cabbage=mézclalo} con {el salt} y {cabbage=déjalo} reposar {time} bajo un plato con peso, removiendo a ratos, hasta que los tallos se doblen sin partirse."
  rinse: "Enjuaga {el cabbage} varias veces y {cabbage=déjalo} escurrir {time}."
  pack: "Haz una pasta con {el chilli+garlic+ginger+fish+sugar}. Ponte guantes y unta con ella {el cabbage+daikon+green}. Pásalo todo a un frasco muy limpio, sin llenarlo hasta arriba, y presiona hasta que el líquido cubra la verdura."
  ferment: "Deja el frasco {time} en un lugar fresco, sin cerrarlo del todo, y presiona la verdura a diario, hasta que el kimchi burbujee y sepa ácido. Después, guárdalo en la nevera."
  tips: "Dura un mes en la nevera, cubierto por su líquido. Deséchalo si aparece moho."
pt:
  title: "Kimchi caseiro"
  aka: [kimchi coreano]
  brine: "Molhe {o cabbage}, misture com {o salt} e deixe por {time} sob um prato com peso, virando às vezes, até os talos dobrarem sem quebrar."
  rinse: "Lave as folhas várias vezes, trocando a água, e deixe escorrer por {time}."
  pack: "Faça uma pasta com {o chilli+garlic+ginger+fish+sugar}. Usando luvas, misture essa pasta com {o cabbage+daikon+green}. Passe para um frasco bem limpo, sem encher até a boca, e aperte até o líquido cobrir tudo."
  ferment: "Deixe fermentar por {time} em lugar fresco, com a tampa apenas apoiada, até o kimchi borbulhar e ficar ácido. Pressione os legumes todos os dias, para que fiquem submersos. Depois, leve à geladeira."
  tips: "O kimchi dura um mês na geladeira, desde que fique coberto pelo líquido. Descarte-o se aparecer bolor."
pt-PT:
  brine: "Molhe {o cabbage}, {cabbage=misture-o} com {o salt} e {cabbage=deixe-o} durante {time} debaixo de um prato com um peso, {cabbage=virando-o} de vez em quando, até os talos dobrarem sem partir."
  pack: "Faça uma pasta com {o chilli+garlic+ginger+fish+sugar}. Usando luvas, misture essa pasta com {o cabbage+daikon+green}. Passe tudo para um frasco bem limpo, sem o encher até acima, e calque até o líquido cobrir os legumes."
  ferment: "Deixe fermentar durante {time} num local fresco, com a tampa apenas pousada, até o kimchi borbulhar e ficar ácido. Pressione os legumes todos os dias, para que fiquem submersos. Depois, guarde no frigorífico."
  tips: "O kimchi dura um mês no frigorífico, desde que fique coberto pelo líquido. Deite-o fora se aparecer bolor."
fr:
  title: "Kimchi maison"
  aka: [kimchi coréen]
  brine: "Mouillez {le cabbage}, {cabbage=mélangez-le} avec {le salt} et {cabbage=laissez-le} dégorger {time} sous une assiette lestée, en remuant de temps en temps, jusqu'à ce que les côtes plient sans casser."
  rinse: "Rincez {le cabbage} dans plusieurs eaux et {cabbage=laissez-le} s'égoutter {time}."
  pack: "Mélangez {le chilli+garlic+ginger+fish+sugar}. Enfilez des gants et enduisez de cette pâte {le cabbage+daikon+green}. Tassez les légumes dans un bocal très propre jusqu'à ce que le jus les recouvre, sans remplir à ras bord."
  ferment: "Laissez fermenter {time} dans une pièce fraîche, couvercle simplement posé, en tassant chaque jour, jusqu'à ce que le kimchi pétille. Réfrigérez ensuite."
  tips: "Il se garde un mois au frais, sous son jus. Jetez-le s'il moisit."
de:
  title: "Selbst gemachtes Kimchi"
  aka: [Kimchi selber machen]
  brine: "{Den cabbage} anfeuchten, mit {dem salt} mischen und beschwert {time} ziehen lassen. Ab und zu wenden, bis sich die Rippen biegen, ohne zu brechen."
  rinse: "Mehrmals in frischem Wasser spülen und {time} abtropfen lassen."
  pack: "{Den chilli+garlic+ginger+fish+sugar} zu einer Paste verrühren. Handschuhe anziehen und die Paste unter {den cabbage+daikon+green} kneten. Alles fest in ein sehr sauberes Glas drücken, bis das Gemüse mit Saft bedeckt ist, und oben etwas Platz lassen."
  ferment: "Das Glas locker verschließen und das Kimchi {time} in einem kühlen Raum gären lassen, bis es Bläschen bildet und säuerlich schmeckt. Dabei das Gemüse täglich wieder unter den Saft drücken. Danach kalt stellen."
  tips: "Mit Saft bedeckt hält sich das Kimchi gekühlt einen Monat. Bei Schimmel wegwerfen."
it:
  title: "Kimchi fatto in casa"
  aka: [kimchi coreano]
  brine: "Bagnate {il cabbage}, {cabbage=mescolatelo} con {il salt} e {cabbage=lasciatelo} riposare per {time} sotto un peso, rigirando ogni tanto, finché le coste si piegano senza spezzarsi."
  rinse: "Sciacquate più volte {il cabbage} e {cabbage=fatelo} sgocciolare per {time}."
  pack: "Amalgamate {il chilli+garlic+ginger+fish+sugar}. Indossate i guanti e massaggiate {il cabbage+daikon+green} con questa pasta. Pressate le verdure in un barattolo pulitissimo finché sono coperte dal loro liquido, lasciando un po' di spazio sotto il bordo."
  ferment: "Lasciate il barattolo socchiuso in un luogo fresco per {time}, pressando le verdure ogni giorno, finché il kimchi è acidulo e leggermente frizzante. Poi mettetelo in frigorifero."
  tips: "Dura un mese in frigorifero, coperto dal suo liquido. Buttatelo se compare muffa."
