home: [IT, AR]
family: pasta
classic: true
serves: 4
prep: 2
difficulty: medium
aka: [pasta fresca, pasta all'uovo]
items:
  flour: or bread-flour 400 g, core, keep
  egg: 4, core
  semolina: durum-flour or semolina 2 tbsp, optional, for-dusting
steps: { knead: 12, rest: 30, roll: 20, cut: 10 + 5, boil: 2-3 }
en:
  title: "Fresh egg pasta"
  aka: [homemade pasta, pasta dough, fresh pasta, homemade tagliatelle]
  knead: "Heap {the flour} on the worktop, make a well and crack in {the egg}. Draw in the flour with a fork, then knead for {time}, until smooth and firm."
  rest: "Wrap and rest at room temperature for {time}."
  roll: "Roll out a piece at a time, by machine or with a rolling pin, to {1 mm} thick. Keep the rest covered."
  cut: "Let the sheets dry for {time}[ and dust with {the semolina}]. Roll up loosely, cut into ribbons {7 mm} wide and shake into nests."
  boil: "Cook in plenty of boiling salted water for {time}, and toss straight away with your sauce."
  tips: "If the dough crumbles, wet your hands and keep kneading; it softens as it rests."
es:
  title: "Pasta fresca al huevo"
  aka: [pasta casera, masa para pasta, tallarines caseros, fideos caseros]
  knead: "Forma un volcán con {el flour} y pon {el egg} en el centro. Mezcla con un tenedor y amasa {time}, hasta que la masa esté lisa y firme."
  rest: "Envuélvela y déjala reposar {time} a temperatura ambiente."
  roll: "Estírala por porciones, con máquina o rodillo, hasta que tenga {1 mm} de grosor. Mantén tapada la masa que no estés usando."
  cut: "Deja orear las láminas {time}[ y espolvoréalas con {el semolina}]. Enróllalas sin apretar, corta cintas de {7 mm} y forma nidos."
  boil: "Cuece la pasta {time} en abundante agua hirviendo con sal y mézclala enseguida con la salsa."
  tips: "Si la masa se desmiga, mójate las manos y sigue amasando; con el reposo se ablanda."
pt:
  title: "Massa fresca com ovos"
  aka: [massa caseira, macarrão caseiro, massa de macarrão, talharim caseiro]
  knead: "Faça um monte com {o flour}, abra uma cova e junte {o egg}. Misture com um garfo e amasse por {time}, até a massa ficar lisa e firme."
  rest: "Embrulhe e deixe descansar por {time} em temperatura ambiente."
  roll: "Abra um pedaço de massa de cada vez, na máquina ou com o rolo, até ficar com {1 mm} de espessura. Mantenha o restante coberto."
  cut: "Deixe as folhas secarem por {time}[ e polvilhe com {o semolina}]. Enrole sem apertar, corte tiras de {7 mm} e forme ninhos."
  boil: "Cozinhe a massa por {time} em bastante água fervente com sal. Escorra e misture logo com o molho que preferir."
  tips: "Se a massa se esfarelar, molhe as mãos e continue a amassar; ela fica mais macia com o descanso."
pt-PT:
  rest: "Embrulhe a massa e deixe-a repousar durante {time} à temperatura ambiente."
  roll: "Estenda um pedaço de massa de cada vez, na máquina ou com o rolo, até ficar com {1 mm} de espessura. Mantenha o resto tapado."
  cut: "Deixe secar as folhas durante {time}[ e polvilhe-as com {o semolina}]. Enrole-as sem apertar, corte-as em tiras de {7 mm} e forme ninhos."
  boil: "Coza a massa durante {time} em bastante água a ferver com sal. Escorra-a e envolva-a logo no molho que preferir."
  tips: "Se a massa se esfarelar, molhe as mãos e continue a amassar; ficará mais macia depois de repousar."
fr:
  title: "Pâtes fraîches aux œufs"
  aka: [pâtes maison, pâte à pâtes, tagliatelles maison]
  knead: "Versez {le flour} en fontaine et cassez-y {le egg}. Mélangez à la fourchette, puis pétrissez {time}, jusqu'à ce que la pâte soit lisse et ferme."
  rest: "Emballez-la et laissez-la reposer {time} à température ambiante."
  roll: "Abaissez un morceau à la fois, au laminoir ou au rouleau, à {1 mm} d'épaisseur. Gardez le reste couvert."
  cut: "Laissez sécher les feuilles {time}[ et saupoudrez {de semolina}]. Roulez-les sans serrer, coupez des rubans de {7 mm} et formez des nids."
  boil: "Faites cuire les pâtes {time} dans beaucoup d'eau bouillante salée et mélangez-les aussitôt à la sauce de votre choix."
  tips: "Si la pâte s'effrite, mouillez vos mains et continuez : elle s'assouplit au repos."
de:
  title: "Frische Eierpasta"
  aka: [Nudelteig, Pastateig, selbstgemachte Nudeln, frische Pasta]
  knead: "{Den flour} aufhäufen, eine Mulde formen und {den egg} hineinschlagen. Mit der Gabel verrühren, dann {time} zu einem glatten, festen Teig kneten."
  rest: "Den Teig einwickeln und {time} bei Zimmertemperatur ruhen lassen."
  roll: "Den Teig portionsweise mit der Maschine oder dem Nudelholz zu {1 mm} dünnen Bahnen ausrollen. Den übrigen Teig dabei abgedeckt lassen."
  cut: "Die Bahnen {time} antrocknen lassen[ und mit {dem semolina} bestreuen]. Locker aufrollen, in {7 mm} breite Streifen schneiden und zu Nestern legen."
  boil: "Die Nester in reichlich kochendem Salzwasser {time} garen, abgießen und sofort mit einer Sauce nach Wahl mischen."
  tips: "Bröselt der Teig, mit nassen Händen weiterkneten; beim Ruhen wird er weicher."
it:
  title: "Pasta fresca all'uovo"
  aka: [pasta fatta in casa, sfoglia all'uovo, tagliatelle fatte in casa]
  knead: "Disponete {il flour} a fontana e rompete al centro {il egg}. Amalgamate con la forchetta, poi impastate per {time}, finché il panetto è liscio e sodo."
  rest: "Avvolgetelo nella pellicola e lasciatelo riposare per {time} a temperatura ambiente."
  roll: "Tirate un pezzo alla volta, con la macchina o il matterello, a {1 mm} di spessore. Tenete coperto il resto."
  cut: "Fate asciugare le sfoglie per {time}[ e spolveratele con {il semolina}]. Arrotolatele senza stringere, tagliatele a strisce di {7 mm} e formate dei nidi."
  boil: "Cuocete la pasta per {time} in abbondante acqua bollente salata, poi scolatela e conditela subito con il sugo che preferite."
  tips: "Se l'impasto si sbriciola, bagnatevi le mani e continuate a lavorarlo: con il riposo si ammorbidirà."
