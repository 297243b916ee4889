home: [BR]
family: custard
serves: 10
difficulty: medium
prep: 10
aka: [quindim, quindins, quindão]
items:
  yolk: egg-yolk 12, core
  sugar: 250 g, core, keep
  coconut: desiccated-coconut 80 g, core
  liquid: coconut-milk 150 ml
  butter: 40 g, melted
steps: { mix: 5 + 30, heat-oven: 170C, fill: 5, bake: 40, turn: 2h }
en:
  title: Quindim
  aka: [Brazilian coconut custard]
  mix: "Pass {the yolk} through a sieve without scraping. Stir in {the coconut+liquid}, nearly all of {the sugar} and half of {the butter}, and rest for {time2}."
  fill: "Brush small moulds thickly with the rest of {the butter} and coat with the rest of {the sugar}. Stir the mixture and pour it into the moulds."
  bake: "Bake in a roasting tin half full of hot water for {time}, until firm and golden on top."
  turn: "Cool until just warm, loosen the edges and turn out. Chill for {time}."
  tips: "Stir rather than whisk: air bubbles spoil the shine."
es:
  title: Quindim
  aka: [flan de coco y yemas brasileño]
  mix: "Pasa {el yolk} por un colador, sin presionar. {yolk=Mézclalo} con {el coconut+liquid}. Añade casi todo {el sugar} y la mitad {del butter}, y deja reposar {time2}."
  fill: "Unta unos moldes pequeños con el resto {del butter} y espolvoréalos con el resto {del sugar}. Remueve la mezcla y repártela en los moldes."
  bake: "Hornea los quindins al baño maría {time}, hasta que estén firmes y dorados."
  turn: "Cuando estén tibios, despega los bordes y desmóldalos. Refrigéralos {time}."
  tips: "Mezcla sin batir, porque las burbujas le quitan brillo al dulce."
pt:
  title: Quindim
  aka: [quindim de coco]
  mix: "Passe {o yolk} pela peneira, sem raspar. Junte quase todo {o sugar}, metade {do butter}, {o coconut+liquid}. Misture e deixe descansar por {time2}."
  fill: "Unte bem as forminhas com o resto {do butter} e polvilhe com o resto {do sugar}. Mexa a massa e distribua-a pelas forminhas."
  bake: "Asse em banho-maria por {time}, até firmar e dourar por cima."
  turn: "Deixe amornar, solte as bordas e desenforme. Leve à geladeira por {time}."
  tips: "Misture sem bater: as bolhas de ar tiram o brilho."
pt-PT:
  mix: "Passe {o yolk} por um passador, sem raspar. Junte quase todo {o sugar}, metade {do butter}, {o coconut+liquid}. Misture e deixe repousar durante {time2}."
  bake: "Leve ao forno em banho-maria durante {time}, até os quindins ficarem firmes e dourados por cima."
fr:
  title: Quindim
  aka: [flan coco brésilien]
  mix: "Laissez {le yolk} s'écouler à travers un tamis, sans le racler. Ajoutez {le coconut+liquid}, presque tout {le sugar} et la moitié {du butter}, puis laissez reposer {time2}."
  fill: "Graissez de petits moules avec le reste {du butter} et saupoudrez-les du reste {du sugar}. Remuez la préparation et répartissez-la dans les moules."
  bake: "Enfournez {time} au bain-marie, jusqu'à ce que les flans soient fermes et dorés."
  turn: "Laissez tiédir les flans, décollez-en les bords et démoulez-les. Placez-les {time} au réfrigérateur."
  tips: "Mélangez sans fouetter : les bulles d'air rendraient les flans moins brillants."
de:
  title: Quindim
  aka: [brasilianische Kokostörtchen]
  mix: "{Den yolk} durch ein Sieb laufen lassen. {Den coconut+liquid} sowie den Großteil {vom sugar} und die Hälfte {vom butter} einrühren. Die Masse {time2} ruhen lassen."
  fill: "Förmchen dick mit dem Rest {vom butter} fetten und mit dem Rest {vom sugar} ausstreuen. Die Masse umrühren und einfüllen."
  bake: "Die Masse im Wasserbad {time} backen, bis sie fest und oben goldbraun ist."
  turn: "Die Quindins lauwarm vom Rand lösen, stürzen und {time} kalt stellen."
  tips: "Die Masse nur rühren und nicht aufschlagen, denn Luftblasen nehmen den Quindins ihren Glanz."
it:
  title: Quindim
  aka: [budino al cocco brasiliano]
  mix: "Passate {il yolk} attraverso un colino, senza raschiarlo. Unite {il coconut+liquid}, poi quasi tutto {il sugar} e metà {del butter}. Fate riposare per {time2}."
  fill: "Ungete degli stampini con il resto {del butter} e spolverateli con il resto {del sugar}. Mescolate il composto e versatelo negli stampini."
  bake: "Infornate a bagnomaria per {time}, finché i dolcetti sono sodi e dorati."
  turn: "Fate intiepidire, staccate i bordi e sformate. Tenete in frigorifero per {time}."
  tips: "Mescolate il composto senza montarlo: le bolle d'aria renderebbero i dolcetti meno lucidi."
