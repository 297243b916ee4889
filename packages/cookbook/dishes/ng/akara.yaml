home: [NG, GH]
family: fritter
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [akara, kosai, koose]
items:
  beans: dried-black-eyed-pea 250 g, core
  onion: 1, chopped
  hot: habanero or chilli 1, minor
  water: ice-cold
  salt: 1 tsp
  oil: for-frying
steps: { peel: 2h + 15, blend: 5 + 5, heat-frying-oil: "5, 170C, of oil, during", fry: 6 + 10 }
en:
  title: Akara
  aka: [Nigerian bean cakes]
  peel: "Soak {the beans} for {time}, then rub them hard between your palms to loosen the skins. Rinse in several changes of water, pouring off the skins as they float to the top."
  blend: "Blend with {the onion+hot}, adding as little {water} as possible, to make a thick, smooth paste. Whisk for {time2}, until fluffy, then add {the salt}."
  fry: "Fry spoonfuls in batches for {time}, turning once, until deep gold and cooked through. Drain on kitchen paper."
  tips: "To loosen the skins faster, pulse {the beans} briefly in a blender with plenty of water."
es:
  title: Akara
  peel: "Remoja {el beans} {time}. Después, {beans=frótalo} con fuerza entre las manos y retira las pieles, cambiando el agua varias veces."
  blend: "Tritura {el beans} con {el onion+hot}, añadiendo la menor cantidad posible de {water}, hasta obtener una masa espesa y lisa. Bátela {time2} para airearla y añade {el salt}."
  fry: "Echa cucharadas de masa en el aceite y fríe los buñuelos por tandas durante {time}, dándoles la vuelta una vez, hasta que estén dorados y hechos por dentro. Escúrrelos sobre papel de cocina."
  tips: "Para que las pieles se suelten más rápido, pasa {el beans} por la batidora de vaso con abundante agua, con pulsaciones muy cortas."
pt:
  title: Akara nigeriano
  peel: "Deixe {o beans} de molho por {time}, esfregue os grãos entre as mãos e retire as cascas, trocando a água várias vezes."
  blend: "Triture com {o onion+hot}, usando o mínimo de {water}, até obter uma pasta grossa e lisa. Bata por {time2}, até ficar fofa, e junte {o salt}."
  fry: "Frite a massa às colheradas por {time}, virando uma vez, até os bolinhos dourarem e cozinharem por dentro. Escorra em papel absorvente."
  tips: "Para soltar as cascas mais depressa, triture {o beans} rapidamente no liquidificador com bastante água."
pt-PT:
  blend: "Triture os grãos com {o onion+hot}, usando o mínimo de {water}, até obter uma pasta grossa e lisa. Bata-a durante {time2}, até ficar fofa, e junte {o salt}."
  fry: "Frite colheradas de massa durante {time}, virando-as uma vez, até os bolinhos ficarem dourados e cozidos por dentro. Escorra-os em papel absorvente."
fr:
  title: Akara
  peel: "Faites tremper {le beans} {time}, puis frottez les grains entre vos paumes et rincez-les plusieurs fois pour éliminer les peaux."
  blend: "Mixez {le beans} avec {le onion+hot}, en ajoutant le moins {de water} possible, jusqu'à obtenir une pâte épaisse et lisse. Fouettez-la {time2} pour l'aérer, puis ajoutez {le salt}."
  fry: "Déposez quelques cuillerées de pâte à la fois dans la friture et faites cuire les beignets {time} en les retournant, jusqu'à ce qu'ils soient dorés et cuits à cœur. Égouttez-les."
  tips: "Pour décoller les peaux plus vite, mixez {le beans} par très brefs à-coups dans beaucoup d'eau."
de:
  title: Akara
  peel: "{Den beans} {time} einweichen, kräftig zwischen den Händen reiben und die gelösten Häutchen mit reichlich Wasser abspülen."
  blend: "{Den beans} mit {dem onion+hot} sowie möglichst wenig {water} zu einem dicken, glatten Teig pürieren. {time2} luftig schlagen, dann {den salt} zugeben."
  fry: "Den Teig löffelweise ins heiße Öl geben und {time} frittieren, bis die Bällchen goldbraun und durchgegart sind, dabei einmal wenden. Abtropfen lassen."
  tips: "Die Häute lösen sich schneller, wenn man {den beans} mit viel Wasser ganz kurz anmixt."
it:
  title: Akara
  peel: "Ammollate {il beans} per {time}, {beans=strofinatelo} tra le mani ed eliminate le bucce cambiando più volte l'acqua."
  blend: "{beans=Frullatelo} con {il onion+hot}, usando meno {water} possibile, fino a ottenere un composto denso e liscio. Montatelo per {time2}, poi unite {il salt}."
  fry: "Versate il composto nell'olio a cucchiaiate e friggete per {time}, girando le frittelle una volta, finché sono dorate e cotte all'interno. Scolatele su carta da cucina."
  tips: "Per staccare più in fretta le bucce, frullate {il beans} a brevissimi impulsi con molta acqua."
