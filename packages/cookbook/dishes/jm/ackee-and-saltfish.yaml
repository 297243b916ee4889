home: [JM]
family: fish
classic: true
serves: 4
prep: 10
aka: [ackee and saltfish, ackee]
items:
  ackee: 350 g, core, drained
  cod: salt-cod 250 g, core
  onion: 1, sliced
  capsicum: bell-pepper 1, diced
  tomato: 2, chopped
  hot: habanero 1, optional, seeded-chopped
  thyme: 3 sprig, minor
  oil: 3 tbsp
  pepper: to-taste
steps: { desalt: 12h + 15, fry: 5 + 3, fold: 4 }
en:
  title: Ackee and saltfish
  desalt: "Soak {the cod} in the fridge for {time}, changing the water twice. Simmer in fresh water for {time2}, drain and flake, discarding skin and bones."
  fry: "Soften {the onion+capsicum+hot+thyme} in {the oil} over a medium heat for {time}. Add {the tomato} and the fish and fry for {time2}."
  fold: "Lay {the ackee} on top, cover and heat gently for {time}. Fold just once, to keep the pieces whole, and season with {pepper}."
  tips: "Use only the canned fruit: fresh ackee is poisonous unless fully ripe and properly cleaned."
es:
  title: Akí con bacalao
  desalt: "Remoja {el cod} {time} en agua fría, cambiando el agua dos veces. Cuece el pescado {time2} en agua limpia, escúrrelo y desmígalo, sin piel ni espinas."
  fry: "Sofríe {el onion+capsicum+hot+thyme} en {el oil} {time} a fuego medio. Añade {el tomato} y el pescado y cocina {time2}."
  fold: "Pon encima {el ackee}, tapa y calienta {time} a fuego suave. Mezcla una sola vez, para que {el ackee} no {ackee=se deshaga/deshagan}, y sazona con {pepper}."
  tips: "Usa solo {ackee} en conserva: la fruta fresca es tóxica si no está bien madura y limpia."
pt:
  title: Ackee com bacalhau
  desalt: "Deixe {o cod} de molho na geladeira por {time}, trocando a água duas vezes. Cozinhe em água limpa por {time2}, escorra e desfie, descartando a pele e as espinhas."
  fry: "Refogue {o onion+capsicum+hot+thyme} {no oil} em fogo médio por {time}. Junte {o tomato} e o peixe e cozinhe por {time2}."
  fold: "Ponha {o ackee} por cima, tampe e aqueça em fogo baixo por {time}. Misture uma só vez, para a fruta não se desfazer, e tempere com {pepper}."
  tips: "Use apenas ackee em conserva: a fruta fresca é tóxica se não estiver bem madura e limpa."
pt-PT:
  desalt: "Demolhe {o cod} no frigorífico durante {time}, mudando a água duas vezes. {cod=Coza-o} em água limpa durante {time2}, {cod=escorra-o} e {cod=desfie-o}, retirando a pele e as espinhas."
fr:
  title: Akée à la morue
  desalt: "Dessalez {le cod} {time} au réfrigérateur en changeant l'eau deux fois. Pochez le poisson {time2}, égouttez-le et effeuillez-le en retirant la peau et les arêtes."
  fry: "Faites fondre {le onion+capsicum+hot+thyme} {time} dans {le oil} à feu moyen. Ajoutez {le tomato} et le poisson et faites revenir {time2}."
  fold: "Déposez {le ackee} par-dessus, couvrez et laissez chauffer {time} à feu doux. Mélangez une seule fois, sans briser les morceaux, et assaisonnez {de pepper}."
  tips: "N'utilisez ce fruit qu'en conserve : frais, il est toxique s'il n'est pas bien mûr et correctement préparé."
de:
  title: Ackee mit Salzfisch
  desalt: "{Den cod} {time} im Kühlschrank wässern, dabei das Wasser zweimal wechseln. In frischem Wasser {time2} köcheln lassen und abgießen. Haut und Gräten entfernen und den Fisch zerpflücken."
  fry: "{Den onion+capsicum+hot+thyme} {im oil} bei mittlerer Hitze {time} dünsten. {Den tomato} und den Fisch {time2} mitbraten."
  fold: "{Den ackee} darauflegen und zugedeckt {time} sanft erhitzen. Nur einmal vorsichtig durchmischen, damit nichts zerfällt, und mit {pepper} würzen."
  tips: "Nur Dosenware verwenden, denn frische Früchte sind giftig, wenn sie unreif sind oder falsch geputzt werden."
it:
  title: Ackee e baccalà
  desalt: "Lasciate {il cod} in ammollo in frigorifero per {time}, cambiando l'acqua due volte. {cod=Lessatelo} per {time2}, {cod=scolatelo} e sfaldate la polpa, eliminando pelle e lische."
  fry: "Fate appassire {il onion+capsicum+hot+thyme} {nel oil} per {time} a fuoco medio. Unite {il tomato} e il pesce e rosolate {time2}."
  fold: "Adagiate sopra {il ackee}, coprite e scaldate {time} a fuoco dolce. Mescolate una sola volta, senza rompere i pezzi, e condite con {pepper}."
  tips: "Usate solo il frutto in scatola: quello fresco è tossico se non è ben maturo e pulito con cura."
