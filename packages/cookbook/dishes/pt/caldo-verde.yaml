home: [PT, BR]
family: soup
classic: true
serves: 4
prep: 10
aka: [caldo verde]
items:
  potato: 600 g, core, peeled-chunks
  onion: 1, chopped
  garlic: 2 clove, minor
  water: 1.4 l
  chorizo: portuguese-chorizo or chorizo or paio or calabresa 120 g, optional
  greens: collard-greens or kale 200 g, core
  oil: olive-oil 4 tbsp
  salt: 1.25 tsp
steps: { boil: 25, shred: "5, during", blend: 3, finish: 6 }
en:
  title: Caldo verde
  aka: [Portuguese kale soup, Portuguese green soup]
  boil: "Simmer {the potato+onion+garlic+chorizo} in {the water} with {the salt} and half of {the oil} for {time}, until very tender."
  shred: "Meanwhile, strip the stalks from {the greens}, roll the leaves up tightly and slice as finely as you can."
  blend: "[Lift out and slice {the chorizo}. ]Blend the soup until smooth and bring it back to the boil."
  finish: "Add {the greens} and cook uncovered for {time}, until tender and still bright. Serve with the rest of {the oil}[ and the slices of {chorizo}]."
  tips: "Leave the lid off at the end, to keep the colour."
es:
  title: Caldo verde portugués
  aka: [sopa de col portuguesa]
  boil: "Cuece {el potato+onion+garlic+chorizo} en {el water} con {el salt} y la mitad {del oil} {time}, hasta que todo esté muy tierno."
  shred: "Mientras tanto, quita los tallos {del greens}, enrolla las hojas y córtalas en tiras muy finas."
  blend: "[Saca {el chorizo} y {chorizo=córtalo} en rodajas. ]Tritura la sopa y llévala de nuevo a ebullición."
  finish: "Añade {el greens} y cuece {time} sin tapar. Sirve con el resto {del oil}[ y las rodajas de {chorizo}]."
  tips: "No tapes la olla al final, para que {el greens} {greens=conserve/conserven} su color verde."
pt:
  title: Caldo verde
  aka: [sopa de caldo verde, caldo verde à portuguesa]
  boil: "Cozinhe {o potato+onion+garlic+chorizo} {no water}, com {o salt} e metade {do oil}, por {time}, até tudo ficar bem macio."
  shred: "Retire os talos {do greens}, enrole as folhas bem apertadas e corte-as em fios finíssimos."
  blend: "[Retire {o chorizo} e corte em rodelas. ]Triture a sopa até ficar lisa e deixe levantar fervura de novo."
  finish: "Junte {o greens} e cozinhe sem tampa por {time}. Sirva com o resto {do oil}[ e as rodelas de {chorizo}]."
  tips: "Não tampe a panela depois de juntar {o greens}, para que as folhas fiquem bem verdes."
pt-PT:
  boil: "Coza {o potato+onion+garlic+chorizo} {no water}, com {o salt} e metade {do oil}, durante {time}, até tudo ficar bem macio."
  blend: "[Retire {o chorizo} e {chorizo=corte-o} em rodelas. ]Triture a sopa até ficar lisa e deixe levantar fervura de novo."
  finish: "Junte {o greens} e deixe cozer sem tampa durante {time}. Sirva com o resto {do oil}[ e as rodelas de {chorizo}]."
fr:
  title: Caldo verde
  aka: [soupe au chou portugaise, soupe portugaise]
  boil: "Faites cuire {le potato+onion+garlic+chorizo} {time} dans {le water} avec {le salt} et la moitié {du oil}, jusqu'à ce que tout soit très tendre."
  shred: "Pendant ce temps, ôtez les côtes {du greens}, roulez les feuilles et émincez-les le plus finement possible."
  blend: "[Retirez et tranchez {le chorizo}. ]Mixez la soupe et ramenez-la à ébullition."
  finish: "Ajoutez {le greens} et laissez cuire {time} à découvert. Servez avec le reste {du oil}[ et les rondelles {de chorizo}]."
  tips: "Ne couvrez pas la casserole en fin de cuisson, pour préserver la belle couleur verte de la soupe."
de:
  title: Caldo verde
  aka: [portugiesische Kohlsuppe, portugiesische Grünkohlsuppe]
  boil: "{Den potato+onion+garlic+chorizo} {im water} mit {dem salt} und der Hälfte {vom oil} {time} sehr weich kochen."
  shred: "Inzwischen {den greens} entstielen, die Blätter fest aufrollen und haarfein schneiden."
  blend: "[{Den chorizo} herausnehmen und in Scheiben schneiden. ]Die Suppe glatt pürieren und wieder aufkochen."
  finish: "{Den greens} offen {time} darin garen. Mit dem Rest {vom oil}[ und {dem chorizo}] servieren."
  tips: "Zum Schluss ohne Deckel kochen, so bleibt die Farbe frisch."
it:
  title: Caldo verde
  aka: [zuppa di cavolo portoghese]
  boil: "Lessate {il potato+onion+garlic+chorizo} {nel water} con {il salt} e metà {del oil} per {time}, finché tutto è tenerissimo."
  shred: "Intanto togliete le coste {al greens}, arrotolate le foglie e tagliatele a fili sottilissimi."
  blend: "[Prelevate e affettate {il chorizo}. ]Frullate la zuppa e riportatela a bollore."
  finish: "Unite {il greens} e cuocete {time} senza coperchio. Servite con il resto {del oil}[ e le fette di {chorizo}]."
  tips: "Dopo aver unito {il greens}, non coprite la pentola: così le foglie resteranno di un verde vivo."
