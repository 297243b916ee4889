home: [FR, BE]
family: roast
serves: 4
least: 4
prep: 10
aka: [poulet rôti]
items:
  chicken: whole-chicken 1500 g, core
  butter: 40 g, minor, softened
  garlic: 8 clove, minor, unpeeled
  thyme: 4 sprig, optional
  water: 150 ml
  salt: 1.5 tsp
  pepper: to-taste
steps: { heat-oven: 200C, rub: 4, sides: "30, by-size", breast: "45-50, by-size", jus: 15 }
en:
  title: French roast chicken with garlic
  rub: "Rub {the chicken} with {the butter+salt+pepper} and lay on one side in a snug roasting tin with {the garlic+thyme}."
  sides: "Roast for {time}, turning onto the other side halfway through and basting."
  breast: "Turn breast up and roast for {time} more, until the juices run clear from the thickest part of the thigh."
  jus: "Move the bird to a board and rest it for {time}. Spoon some of the fat out of the tin, pour in {the water} and bring to the boil, scraping up the browned bits. Serve this jus with the carved meat."
  tips: "Squeeze the soft roasted cloves out of their skins and stir them into the jus."
es:
  title: Pollo asado a la francesa
  rub: "Unta {el chicken} con {el butter+salt+pepper} y {chicken=colócalo} de lado en una fuente donde quepa justo, junto con {el garlic+thyme}."
  sides: "Asa el pollo {time}; a media cocción, ponlo sobre el otro lado y báñalo con su grasa."
  breast: "Colócalo con la pechuga hacia arriba y ásalo {time} más, hasta que al pinchar el muslo salga un líquido claro."
  jus: "Saca el pollo de la fuente y déjalo reposar {time}. Retira parte de la grasa, añade {el water}, raspa bien el fondo y hierve este jugo para hacer la salsa."
  tips: "Pela los dientes de ajo asados y aplástalos en la salsa."
pt:
  title: Frango assado à francesa
  rub: "Esfregue {o chicken} com {o butter+salt+pepper} e {chicken=deite-o} de lado em uma assadeira não muito grande, com {o garlic+thyme}."
  sides: "Asse por {time}; na metade do tempo, vire {o chicken} para o outro lado e regue com o líquido da assadeira."
  breast: "Vire {o chicken} com o peito para cima e asse por mais {time}, até sair um líquido claro ao furar a coxa."
  jus: "Deixe {o chicken} descansar por {time}. Retire parte da gordura da assadeira, junte {o water}, raspe bem o fundo e ferva para fazer o molho."
  tips: "Esprema a polpa {do garlic} {garlic=assado} no molho."
pt-PT:
  sides: "Asse durante {time}; a meio do tempo, vire {o chicken} para o outro lado e {chicken=regue-o} com o molho do tabuleiro."
fr:
  title: "Poulet rôti"
  aka: [poulet au four]
  rub: "Massez {le chicken} avec {le butter+salt+pepper} et couchez la volaille sur une cuisse dans un plat à sa taille, avec {le garlic+thyme}."
  sides: "Enfournez la volaille pour {time} ; au bout de la moitié de ce temps, retournez-la sur l'autre cuisse et arrosez-la."
  breast: "Mettez la volaille sur le dos et poursuivez la cuisson {time}, jusqu'à ce que le jus qui s'écoule de la cuisse soit clair."
  jus: "Laissez reposer la volaille {time}. Dégraissez en partie le plat, déglacez-le avec {le water} et faites bouillir ce jus."
  tips: "Pressez les gousses {de garlic} confites pour mêler leur pulpe au jus."
de:
  title: Französisches Brathuhn
  aka: [französisches Brathähnchen]
  rub: "{Den chicken} mit {butter+salt+pepper} einreiben und auf der Seite liegend mit {dem garlic+thyme} in einen nicht zu großen Bräter geben."
  sides: "{time} braten, nach der Hälfte der Zeit auf die andere Seite drehen und begießen."
  breast: "Mit der Brust nach oben noch {time} braten, bis an der Keule klarer Saft austritt."
  jus: "{time} ruhen lassen. Etwas Fett abschöpfen, den Bratensatz mit {dem water} loskochen und als Sauce dazu reichen."
  tips: "Die weich gegarten {garlic~zehen} aus der Schale drücken und in den Bratensaft rühren."
it:
  title: Pollo arrosto alla francese
  rub: "Massaggiate {il chicken} con {butter+salt+pepper} e {chicken=adagiatelo} su un fianco in una teglia stretta con {il garlic+thyme}."
  sides: "Infornate per {time}; a metà cottura girate {il chicken} sull'altro fianco e {chicken=irroratelo} con il fondo di cottura."
  breast: "Rivolgete il petto verso l'alto e cuocete ancora {time}, finché dalla coscia esce un succo chiaro."
  jus: "Fate riposare {il chicken} su un tagliere per {time}. Eliminate parte del grasso dalla teglia, deglassate con {il water} e fate bollire il sugo."
  tips: "Spremete nel sugo la polpa degli spicchi di {garlic} arrostiti."
