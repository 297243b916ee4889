home: [PA]
family: flatbread
classic: true
serves: 4
prep: 3
aka: [hojaldras, hojaldres panameños, hojaldra]
items:
  flour: 300 g, core
  powder: baking-powder 2 tsp
  sugar: 2 tsp, minor
  salt: 1 tsp
  water: 175 ml, lukewarm
  fat: oil 2 tbsp, for-dough
  oil: for-frying
steps: { knead: 8 + 60, heat-frying-oil: "5, 185C, of oil", fry: 12 }
en:
  title: "Hojaldras (Panamanian fry bread)"
  knead: "Knead {the flour+powder+sugar+salt+water+fat} for {time}, until soft and smooth. Divide into small balls, cover and rest for {time2}."
  fry: "Stretch each ball by hand into a thin round and cut a slit in the middle. Fry the rounds one at a time, turning once, until blistered and golden."
  tips: "If the dough springs back, let it rest longer."
es:
  title: "Hojaldras panameñas"
  knead: "Amasa {el flour+powder+sugar+salt+water+fat} {time}, hasta tener una masa suave. Forma bolas pequeñas, tapa y deja reposar {time2}."
  fry: "Estira cada bola con las manos hasta dejarla fina y hazle un corte en el centro. Fríe las hojaldras de una en una, dándoles la vuelta una vez, hasta que se inflen y se doren."
  tips: "Si la masa se encoge al estirarla, déjala reposar un poco más."
pt:
  title: "Hojaldras do Panamá"
  knead: "Sove {o flour+powder+sugar+salt+water+fat} por {time}, até a massa ficar macia. Divida em bolinhas, cubra e deixe descansar por {time2}."
  fry: "Estique cada bolinha com as mãos, até obter um disco fino, e faça um corte no meio. Frite os discos um a um, virando-os, até formarem bolhas e dourarem."
  tips: "Se a massa encolher ao ser esticada, deixe-a descansar mais um pouco."
pt-PT:
  knead: "Amasse {o flour+powder+sugar+salt+water+fat} durante {time}, até a massa ficar macia. Divida-a em bolinhas, tape-as e deixe-as repousar durante {time2}."
fr:
  title: "Hojaldras du Panama"
  knead: "Pétrissez {le flour+powder+sugar+salt+water+fat} {time}, jusqu'à obtenir une pâte souple. Divisez en petites boules, couvrez et laissez reposer {time2}."
  fry: "Étirez chaque boule à la main en un disque fin et fendez-le au centre. Faites frire les galettes une à une, en les retournant, jusqu'à ce qu'elles soient boursouflées et dorées."
  tips: "Si la pâte se rétracte, laissez-la reposer encore."
de:
  title: "Hojaldras aus Panama"
  knead: "{Den flour+powder+sugar+salt+water+fat} {time} zu einem weichen, glatten Teig kneten. Zu eigroßen Kugeln formen und zugedeckt {time2} ruhen lassen."
  fry: "Die Kugeln von Hand zu dünnen Fladen ausziehen und mittig einschneiden. Einzeln unter Wenden frittieren, bis sie Blasen werfen und goldgelb sind."
  tips: "Zieht sich der Teig zusammen, muss er länger ruhen."
it:
  title: "Hojaldras di Panama"
  knead: "Impastate {il flour+powder+sugar+salt+water+fat} per {time}, finché l'impasto è morbido. Dividete in palline, coprite e fate riposare {time2}."
  fry: "Allargate a mano le palline in dischi sottili e incideteli al centro. Friggeteli uno alla volta, girando, finché fanno le bolle e si dorano."
  tips: "Se l'impasto si ritira, fatelo riposare ancora."
