home: [BR, PT]
family: mousse
serves: 6
prep: 5
aka: [mousse de maracujá, musse de maracujá]
items:
  fruit: passion-fruit 600 g, core
  condensed: condensed-milk 395 g, core
  cream: cream or cooking-cream 300 ml, core, cold, keep
steps: { juice: 5, blend: 4, chill: 4h }
en:
  title: "Brazilian {fruit.sg} mousse"
  aka: [passion fruit mousse]
  juice: "Scoop out the pulp of {the fruit} and set a little aside for the top. Pulse the rest just enough to free the seeds, then press through a sieve."
  blend: "Blend {the condensed+cream} with the juice for {time}, until thick and airy. Pour into glasses and spoon on the reserved pulp."
  tips: "The acid in the juice is what sets the mousse, so never dilute it."
es:
  title: "Mousse de {fruit.sg}"
  aka: [mousse de maracuyá, mousse de fruta de la pasión, mousse de parchita]
  juice: "Saca la pulpa {del fruit} y reserva dos cucharadas. Tritura el resto solo un instante, para soltar las semillas, y cuela el zumo."
  blend: "Bate {el condensed+cream} con el zumo durante {time}, hasta que la mezcla espese y esté aireada. Reparte en vasos y decora con la pulpa reservada."
  tips: "La mousse cuaja gracias a la acidez, así que no diluyas el zumo."
pt:
  title: Mousse de maracujá
  aka: [mousse de maracujá simples, creme de maracujá]
  juice: "Retire a polpa {do fruit} e reserve duas colheradas. Triture rapidamente o restante no liquidificador, só para soltar as sementes, e passe pela peneira."
  blend: "Bata {o condensed+cream} com o suco por {time}, até ficar espesso e aerado. Distribua em taças e decore com a polpa reservada."
  tips: "É a acidez que firma a mousse: não dilua o suco."
pt-PT:
  juice: "Retire a polpa {do fruit} e reserve duas colheradas. Triture rapidamente o resto na liquidificadora, só para soltar as sementes, e coe por um passador."
  blend: "Bata {o condensed+cream} com o sumo durante {time}, até obter um creme espesso e fofo. Distribua por taças e decore com a polpa reservada."
  tips: "É a acidez que dá consistência à mousse: não dilua o sumo."
fr:
  title: Mousse aux fruits de la passion
  aka: [mousse passion]
  juice: "Prélevez la pulpe {du fruit} et réservez-en deux cuillerées. Mixez le reste un instant, pour détacher les graines, puis filtrez."
  blend: "Mixez {le condensed+cream} avec le jus pendant {time}, jusqu'à ce que le mélange soit épais et aéré. Répartissez en verrines et décorez de la pulpe réservée."
  tips: "C'est l'acidité qui fait prendre la mousse : ne diluez pas le jus."
de:
  title: Maracujamousse
  aka: [Passionsfruchtmousse, Maracujacreme]
  juice: "{Den fruit} auskratzen und zwei Löffel Mark beiseitestellen. Den Rest nur kurz anmixen, damit sich die Kerne lösen, und durch ein Sieb streichen."
  blend: "{Den condensed+cream} mit dem Saft {time} mixen, bis die Creme dick und luftig ist. In Gläser füllen und das übrige Mark daraufgeben."
  tips: "Die Säure macht die Creme fest, deshalb den Saft nie verdünnen."
it:
  title: Mousse al frutto della passione
  aka: [mousse di maracujá]
  juice: "Prelevate la polpa {del fruit} e tenetene da parte due cucchiaiate. Frullate il resto un istante, per staccare i semi, e filtrate."
  blend: "Frullate {il condensed+cream} con il succo per {time}, finché il composto è denso e arioso. Dividete in coppette e decorate con la polpa rimasta."
  tips: "È l'acidità della frutta a far rassodare la mousse: non diluite il succo."
