home: [GR, CY, AU, US]
family: pie
classic: true
serves: 6
prep: 15
difficulty: medium
aka: [spanakopita, spanakotiropita]
items:
  spinach: 800 g, core, chopped-rough
  filo: filo-pastry 350 g, core
  cheese: feta 300 g, core, crumbled
  binder: egg 3, beaten
  onion: spring-onion 6, sliced
  dill: 1 bunch, minor, chopped
  oil: olive-oil 150 ml
  pepper: 0.5 tsp
steps: { wilt: 4 + 10, heat-oven: 180C, fill: 3, layer: 15, bake: 50-55 + 15 }
en:
  title: "Spanakopita"
  aka: [Greek spinach pie, spinach and feta pie, spinach and feta filo pie]
  wilt: "Soften {the onion} in a little of {the oil} for {time}. Wilt {the spinach} in the same pan, cool in a colander and squeeze dry."
  fill: "Mix the greens with {the cheese+binder+dill+pepper}."
  layer: "Line an oiled {pan 23x33} tin with half of {the filo}, oiling each sheet and letting the edges overhang. Add the filling, fold in the edges and cover with the other sheets, oiling each."
  bake: "Score the top into squares and sprinkle with water. Bake in the lower part of the oven for {time}, until deep golden, then leave to rest, uncovered, for {time2}."
  tips: "Keep the unused sheets under a damp cloth, as they dry out in moments."
es:
  title: "Spanakopita"
  aka: [pastel griego de espinacas, empanada griega de espinacas y feta]
  wilt: "Sofríe {el onion} {time} en un poco {del oil}. Añade {el spinach} y remueve hasta que {spinach=pierda/pierdan} volumen. Deja enfriar la verdura en un colador y exprímela bien."
  fill: "Mezcla la verdura con {el cheese+binder+dill+pepper}."
  layer: "Forra un molde aceitado de {pan 23x33} con la mitad {del filo}, pintando cada hoja con aceite y dejando que sobresalga. Extiende el relleno, dobla los bordes hacia dentro y cubre con las demás hojas, también aceitadas."
  bake: "Marca cuadrados en la superficie y salpícala con agua. Hornea la spanakopita {time} en la parte baja del horno, hasta que se dore bien, y déjala reposar {time2} sin tapar."
  tips: "Mantén las hojas de masa cubiertas con un paño húmedo, porque se secan enseguida."
pt:
  title: "Spanakopita"
  aka: [torta grega de espinafre, folhado grego de espinafres]
  wilt: "Refogue {o onion} em um pouco {do oil} por {time}. Junte {o spinach} e mexa até {spinach=murchar/murcharem}. Deixe o refogado amornar em um escorredor e esprema-o bem."
  fill: "Misture o refogado com {o cheese+binder+dill+pepper}."
  layer: "Forre uma forma untada de {pan 23x33} com metade {do filo}, pincelando cada folha com azeite e deixando a massa ultrapassar as bordas. Espalhe o recheio, dobre as sobras de massa sobre ele e cubra com as outras folhas, também pinceladas."
  bake: "Risque quadrados na superfície e borrife com água. Asse na parte baixa do forno por {time}, até dourar bem, e espere {time2} sem cobrir."
  tips: "Mantenha as folhas de massa sob um pano úmido, porque elas secam depressa."
pt-PT:
  bake: "Risque quadrados na superfície e borrife com água. Leve ao forno, na prateleira de baixo, durante {time}, até dourar bem, e espere {time2} sem tapar."
  tips: "Mantenha as folhas de massa sob um pano húmido, porque secam depressa."
fr:
  title: "Spanakopita"
  aka: [feuilleté grec aux épinards, tourte épinards feta]
  wilt: "Faites fondre {le onion} {time} dans un peu {de oil}. Faites-y tomber {le spinach}, puis laissez tiédir les légumes dans une passoire et pressez-les bien."
  fill: "Mélangez les légumes avec {le cheese+binder+dill+pepper}."
  layer: "Tapissez un moule huilé de {pan 23x33} avec la moitié {du filo}, en huilant chaque feuille et en la laissant déborder. Étalez la farce, rabattez les bords et couvrez avec les autres feuilles, huilées elles aussi."
  bake: "Entaillez le dessus en carrés et aspergez-le d'un peu d'eau. Faites cuire {time} dans le bas du four, jusqu'à ce que la spanakopita soit bien dorée, puis laissez-la reposer {time2} sans la couvrir."
  tips: "Gardez les feuilles de pâte sous un linge humide : elles sèchent très vite."
de:
  title: "Spanakopita"
  aka: [griechischer Spinatkuchen, Spinat-Feta-Pita]
  wilt: "{Den onion} in etwas {oil} {time} dünsten. {Den spinach} darin zusammenfallen lassen, im Sieb abkühlen lassen und gut ausdrücken."
  fill: "Das Gemüse mit {dem cheese+binder+dill+pepper} mischen."
  layer: "Eine geölte Form ({pan 23x33}) so mit der Hälfte {vom filo} auslegen, dass die Ränder überhängen, dabei jedes Blatt mit Öl bestreichen. Die Füllung darauf verteilen, die Ränder einschlagen und alles mit den übrigen geölten Blättern bedecken."
  bake: "Quadrate in die Oberfläche ritzen und den Teig mit Wasser besprenkeln. Unten im Ofen in {time} goldbraun backen und dann offen {time2} ruhen lassen."
  tips: "Die Teigblätter unter einem feuchten Tuch bereithalten, sie trocknen schnell aus."
it:
  title: "Spanakopita"
  aka: [torta greca di spinaci e feta]
  wilt: "Fate appassire {il onion} in poco {oil} per {time}. Unite {il spinach} e {spinach=fatelo} ridurre di volume, poi lasciate intiepidire le verdure in un colino e strizzatele bene."
  fill: "Mescolate le verdure con {il cheese+binder+dill+pepper}."
  layer: "Foderate una teglia unta da {pan 23x33} con metà {del filo}, ungendo ogni foglio e lasciandolo sbordare. Distribuitevi il ripieno, ripiegate i bordi e coprite con gli altri fogli, ungendoli allo stesso modo."
  bake: "Incidete la superficie a quadrati e spruzzate d'acqua. Cuocete {time} nella parte bassa del forno, fino a doratura, e fate riposare {time2} senza coprire."
  tips: "Tenete i fogli di {filo} sotto un panno umido: si seccano in un attimo."
variants:
  vegan:
    drop: [cheese, binder]
    aka: [spanakopita nistisimi]
    items:
      leek: 2, sliced-thin
      semolina: 3 tbsp, minor
      salt: 1 tsp
    en:
      title: "Lenten spanakopita"
      fill: "Rub {the leek} with {the salt} until limp. Add to the greens with {the semolina+dill+pepper}."
    es:
      title: "Spanakopita de Cuaresma"
      fill: "Frota {el leek} con {el salt} hasta que {leek=se ablande/ablanden}. {leek=Mézclalo} con la verdura escurrida y añade {el semolina+dill+pepper}."
    pt:
      title: "Spanakopita da Quaresma"
      fill: "Esfregue {o leek} com {o salt} até {leek=murchar/murcharem}. Junte o refogado, {o semolina+dill+pepper} e misture."
    fr:
      title: "Spanakopita de carême"
      fill: "Malaxez {le leek} avec {le salt} pour {leek|l'attendrir|l'attendrir|les attendrir|les attendrir}. {leek=Mélangez-le} aux autres légumes, puis ajoutez {le semolina+dill+pepper}."
    de:
      title: "Fasten-Spanakopita"
      fill: "{Den leek} mit {dem salt} weich kneten. Mit dem Gemüse sowie {dem semolina+dill+pepper} mischen."
    it:
      title: "Spanakopita di Quaresima"
      fill: "Strofinate {il leek} con {il salt} per {leek=ammorbidirlo}. {leek=Mescolatelo} con le altre verdure e unite {il semolina+dill+pepper}."
