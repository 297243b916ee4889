home: [MX, US]
family: drink
classic: true
serves: 6
prep: 5
aka: [horchata, agua de horchata, horchata de arroz]
items:
  rice: 180 g, core, rinsed
  cinnamon: cinnamon-stick 1
  water: 1.2 l
  milk: 400 ml
  sugar: 120 g
  vanilla: 1 tsp, optional
  ice: 300 g, optional
steps: { steep: 4h, blend: 5, finish: 2 }
en:
  title: "Mexican horchata"
  steep: "Bring half of {the water} to the boil and pour it over {the rice+cinnamon}. Cool, then leave to soak in the fridge for {time}."
  blend: "Blend until very fine and strain through a cloth into a jug."
  finish: "Stir in the remaining water with {the milk+sugar+vanilla}. Serve very cold[ over {ice}]."
  tips: "It settles as it stands, so stir before pouring."
es:
  title: "Agua de horchata"
  aka: [agua de arroz]
  steep: "Hierve la mitad {del water} y viértela sobre {el rice+cinnamon}. Cuando se enfríe, déjalo todo en remojo {time} en la nevera."
  blend: "Tritura la mezcla hasta que quede muy fina y cuélala con un paño sobre una jarra."
  finish: "Añade el resto del agua con {el milk+sugar+vanilla} y mezcla. Sirve la horchata bien fría[, con {ice}]."
  tips: "Se asienta al reposar: mézclala antes de servir."
pt:
  title: "Horchata mexicana"
  steep: "Ferva metade {do water} e despeje-a sobre {o rice+cinnamon}. Deixe esfriar e mantenha de molho na geladeira por {time}."
  blend: "Bata tudo no liquidificador até os grãos ficarem bem moídos e coe com um pano para uma jarra."
  finish: "Junte à jarra o restante da água, com {o milk+sugar+vanilla}, e misture. Sirva a horchata bem fria[, com {ice}]."
  tips: "Mexa antes de servir, porque se forma um depósito no fundo."
pt-PT:
  blend: "Triture tudo na liquidificadora até os grãos ficarem bem moídos e coe com um pano para um jarro."
  finish: "Junte ao jarro o resto da água, com {o milk+sugar+vanilla}, e misture. Sirva a horchata bem fresca[, com {ice}]."
fr:
  title: "Horchata mexicaine"
  steep: "Faites bouillir la moitié {du water} et versez-la sur {le rice+cinnamon}. Laissez refroidir, puis faites tremper {time} au réfrigérateur."
  blend: "Mixez très finement et filtrez dans un linge au-dessus d'une carafe."
  finish: "Ajoutez le reste de l'eau avec {le milk+sugar+vanilla}. Servez très frais[ avec {du ice}]."
  tips: "Un dépôt se forme au fond de la carafe : remuez avant de servir."
de:
  title: "Mexikanische Horchata"
  steep: "Die Hälfte {vom water} aufkochen und über {den rice+cinnamon} gießen. Abkühlen und {time} im Kühlschrank ziehen lassen."
  blend: "Sehr fein mixen und durch ein Tuch in einen Krug seihen."
  finish: "Das übrige Wasser mit {dem milk+sugar+vanilla} einrühren. Sehr kalt[ auf {ice}] servieren."
  tips: "Die Horchata vor dem Einschenken umrühren, denn der Reis setzt sich am Boden ab."
it:
  title: "Horchata messicana"
  steep: "Portate a bollore metà {del water} e versatela {sul rice+cinnamon}. Fate raffreddare e lasciate {time} in frigorifero."
  blend: "Frullate il tutto molto finemente e filtrate attraverso un telo, raccogliendo il liquido in una caraffa."
  finish: "Unite il resto dell'acqua, {il milk+sugar+vanilla}. Servite l'horchata ben fredda[, con {ice}]."
  tips: "Mescolate l'horchata prima di versarla, perché tende a formare un deposito sul fondo."
