home: [TH]
family: soup
classic: true
serves: 4
prep: 10
aka: [tom yum, tom yum goong, tom yam, tom yam kung]
items:
  shrimp: king-prawn or shrimp 400 g, core, deveined
  grass: lemongrass 3 stalk, core, bruised
  galangal: or ginger 30 g, sliced
  leaf: makrut-lime-leaf 5, optional, torn
  chilli: birds-eye-chilli or chilli 3, minor, bruised
  mushroom: oyster-mushroom or mushroom 200 g, bite-size
  tomato: 2, optional, wedges
  fish: fish-sauce 3 tbsp
  lime: lime-juice 4 tbsp
  sugar: 1 tsp, minor
  cilantro: 1 handful, optional
  stock: or water 1.1 l
steps: { infuse: 10, simmer: 3 + 2, finish: 1 }
en:
  title: "Tom yum soup"
  aka: [Thai hot and sour soup]
  infuse: "Simmer {the stock} with {the grass+galangal+leaf+chilli} for {time}, until fragrant."
  simmer: "Add {the mushroom+tomato} and simmer for {time}. Add {the shrimp} and cook for {time2}, until just opaque."
  finish: "Off the heat, season with {the fish+sugar+lime} until the soup tastes boldly sour and salty.[ Add {the cilantro}.] The woody aromatics are there only for flavour and are not meant to be eaten."
  tips: "If you have the heads and shells, simmer them in the broth first and strain."
es:
  title: "Sopa tom yum"
  aka: [sopa tailandesa picante]
  infuse: "Cuece {el stock} {time} con {el grass+galangal+leaf+chilli}."
  simmer: "Añade {el mushroom+tomato} y cuece {time}. Agrega {el shrimp} y {shrimp=cocínalo} {time2}, solo hasta que {shrimp=cambie/cambien} de color."
  finish: "Fuera del fuego, sazona con {el fish+sugar+lime}, hasta que la sopa quede bien ácida y sabrosa.[ Añade {el cilantro}.] Ten en cuenta que {el grass+galangal+leaf} solo dan aroma y no se comen."
  tips: "Si tienes las cabezas y las cáscaras {del shrimp}, hiérvelas antes en el caldo y luego cuélalo."
pt:
  title: "Sopa tom yum"
  aka: [sopa tailandesa picante]
  infuse: "Ferva {o stock} com {o grass+galangal+leaf+chilli} por {time} em fogo baixo."
  simmer: "Junte {o mushroom+tomato} e cozinhe por {time}. Acrescente {o shrimp} e cozinhe por {time2}, só até {shrimp|mudar|mudar|mudarem|mudarem} de cor."
  finish: "Fora do fogo, tempere com {o fish+sugar+lime}, até a sopa ficar bem ácida e saborosa.[ Junte {o cilantro}.] Ao comer, deixe de lado {o grass+galangal+leaf}, que servem só para perfumar o caldo."
  tips: "Se tiver as cabeças e as cascas {do shrimp}, ferva-as antes no caldo e coe."
fr:
  title: "Soupe tom yum"
  aka: [soupe thaïe aux crevettes, soupe de crevettes à la citronnelle]
  infuse: "Faites frémir {le stock} {time} avec {le grass+galangal+leaf+chilli}."
  simmer: "Ajoutez {le mushroom+tomato} et comptez {time}. Ajoutez {le shrimp} et laissez cuire {time2}, le temps que la chair devienne opaque."
  finish: "Hors du feu, assaisonnez avec {le fish+sugar+lime} : la soupe doit être franchement acidulée.[ Ajoutez {le cilantro}.] Les aromates fibreux ne se mangent pas."
  tips: "Si vous avez gardé les têtes et les carapaces, faites-les d'abord infuser dans le bouillon."
de:
  title: "Tom-Yum-Suppe"
  aka: [scharfe Thai-Suppe]
  infuse: "{Den stock} mit {dem grass+galangal+leaf+chilli} {time} köcheln lassen."
  simmer: "{Den mushroom+tomato} {time} mitköcheln. {Den shrimp} zugeben und {time2} gar ziehen lassen."
  finish: "Vom Herd nehmen und mit {dem fish+sugar+lime} kräftig sauer und salzig abschmecken.[ {Den cilantro} zugeben.] Die holzigen Gewürze isst man nicht mit."
  tips: "Wer ungeschälte {shrimp} kauft, kocht zuerst Köpfe und Schalen {im stock} aus und seiht den Sud dann ab."
it:
  title: "Zuppa tom yum"
  aka: [zuppa thailandese piccante]
  infuse: "Fate sobbollire {il stock} per {time} con {il grass+galangal+leaf+chilli}."
  simmer: "Unite {il mushroom+tomato} e cuocete per {time}. Aggiungete {il shrimp} e proseguite per {time2}, finché la polpa non è più traslucida."
  finish: "A fuoco spento condite con {il fish+sugar+lime}: la zuppa deve essere decisamente acidula.[ Unite {il cilantro}.] Le radici, i gambi e le foglie coriacee servono solo a profumare il brodo e non si mangiano."
  tips: "Se avete le teste e i gusci {del shrimp}, fateli prima bollire nel brodo, poi filtratelo."
