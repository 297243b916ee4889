home: [US]
family: polenta
serves: 4
prep: 5
aka: [shrimp and grits]
items:
  grits: or polenta 180 g, core
  water: 950 ml
  salt: 0.75 tsp
  butter: 50 g
  cheddar: or gouda or cheese 100 g, grated
  bacon: 100 g, optional, diced
  shrimp: 500 g, core, peeled
  garlic: 2 clove, minor, chopped-fine
  spice: cajun-seasoning or paprika 1.5 tsp, minor
  lemon: lemon-juice 1 tbsp, optional
  spring-onion: 3, optional, sliced-thin
steps: { simmer: 22, sear: "4 + 4, during", plate: 2 }
en:
  title: Shrimp and grits
  simmer: "Boil {the water} with {the salt}, whisk in {the grits} and cook over a low heat for {time}, stirring often, until soft. Beat in {the cheddar} and half of {the butter}."
  sear: "Meanwhile, melt the remaining {butter} in a frying pan over a medium-high heat[ and crisp {the bacon} in it]. Add {the shrimp+garlic+spice} and fry for {time}, until pink and opaque."
  plate: "Deglaze the pan with a splash of water[ and {the lemon}] and spoon everything over {the grits}.[ Scatter with {the spring-onion}.]"
  tips: "Use stone-ground grits if you can find them, and cook them for as long as the packet says."
es:
  title: "{shrimp.pl} con grits al estilo sureño"
  simmer: "Hierve {el water} con {el salt}, añade {el grits} en forma de lluvia y cuece {time} a fuego suave, removiendo. Incorpora {el cheddar} y la mitad {del butter}."
  sear: "Derrite el resto {del butter} a fuego medio-alto[ y dora {el bacon}]. Añade {el shrimp+garlic+spice} y saltea {time}, hasta que {shrimp=esté opaco}."
  plate: "Desglasa la sartén con un chorrito de agua[ y {el lemon}] y sirve el salteado con su jugo sobre {el grits}.[ Termina con {el spring-onion}.]"
  tips: "Si encuentras grits auténticos, cuécelos el tiempo que indique el paquete."
pt:
  title: Camarão com grits
  simmer: "Ferva {o water} com {o salt}, junte {o grits} aos poucos e cozinhe em fogo baixo por {time}, mexendo. Misture {o cheddar} e metade {do butter}."
  sear: "Derreta o restante {do butter} em fogo médio[ e doure {o bacon}]. Junte {o shrimp+garlic+spice} e salteie por {time}, até {shrimp=ficar/ficarem} {shrimp=rosado}."
  plate: "Junte um pouco de água[ e {o lemon}], raspe o fundo da frigideira para formar um molho e sirva tudo sobre {o grits}.[ Finalize com {o spring-onion}.]"
  tips: "Se encontrar grits de verdade, siga o tempo indicado na embalagem."
pt-PT:
  simmer: "Ferva {o water} com {o salt}, junte {o grits} aos poucos e deixe cozer em lume brando durante {time}, mexendo. Misture {o cheddar} e metade {do butter}."
  tips: "Se encontrar grits autênticos, siga o tempo indicado na embalagem."
fr:
  title: Crevettes et grits à la mode du Sud
  simmer: "Faites bouillir {le water} avec {le salt}, versez {le grits} en pluie et laissez cuire {time} à feu doux en remuant. Incorporez {le cheddar} et la moitié {du butter}."
  sear: "Faites fondre le reste {du butter} dans une poêle à feu assez vif[ et faites-y dorer {le bacon}]. Ajoutez {le shrimp+garlic+spice}, puis faites sauter {time}, jusqu'à ce que la chair {du shrimp} soit opaque."
  plate: "Déglacez avec un trait d'eau[ et {le lemon}], puis servez {le shrimp} et la sauce sur {le grits}.[ Parsemez {de spring-onion}.]"
  tips: "Si vous trouvez de vrais grits, suivez le temps indiqué sur le paquet."
de:
  title: Shrimp and Grits
  simmer: "{Den water} mit {dem salt} aufkochen, {den grits} einrieseln lassen und bei kleiner Hitze unter Rühren {time} garen. {Den cheddar} und die Hälfte {vom butter} einrühren."
  sear: "Den Rest {vom butter} in einer Pfanne erhitzen[ und {den bacon} darin knusprig braten]. {Den shrimp+garlic+spice} zugeben und {time} braten, bis {der shrimp} nicht mehr glasig {shrimp=ist/sind}."
  plate: "Mit einem Schuss Wasser[ und {dem lemon}] ablöschen und auf {dem grits} anrichten.[ Mit {dem spring-onion} bestreuen.]"
  tips: "Wer original amerikanische Grits verwendet, richtet sich nach der Garzeit auf der Packung."
it:
  title: Gamberi e grits
  simmer: "Fate bollire {il water} con {il salt}, versate {il grits} a pioggia e cuocete per {time} a fuoco basso, mescolando. Incorporate {il cheddar} e metà {del butter}."
  sear: "Sciogliete il resto {del butter} a fuoco medio-alto[ e rosolatevi {il bacon}]. Unite {il shrimp+garlic+spice} e saltate per {time}, finché la polpa è opaca."
  plate: "Deglassate con un goccio d'acqua[ e {il lemon}] e servite {il shrimp} con il fondo di cottura {sul grits}.[ Completate con {il spring-onion}.]"
  tips: "Se trovate i veri grits, seguite i tempi della confezione."
