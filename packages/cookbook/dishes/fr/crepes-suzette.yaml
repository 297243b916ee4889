home: [FR]
family: pancake
serves: 4
prep: 5
aka: [crêpes Suzette]
items:
  crepe: 8, core
  orange: 3, core, zested-juiced
  sugar: 80 g, keep
  butter: 60 g
  liqueur: orange-liqueur 50 ml, minor
steps: { sauce: 5 + 4, fold: 6 }
en:
  title: "Crêpes Suzette"
  sauce: "Melt {the sugar} in a wide pan over a medium heat until pale gold. Add {the butter}, then carefully add the zest and juice of {the orange}. Simmer for {time2}, until syrupy."
  fold: "Turn {the crepe} in the sauce one by one, folding each in four.[ Off the heat, with the extractor switched off, pour {the liqueur} over them and light it with a long match.]"
  tips: "If the caramel seizes, keep stirring: it will melt again."
es:
  title: "Crepes Suzette"
  sauce: "Funde {el sugar} en una sartén amplia a fuego medio hasta que tome un color dorado claro. Añade {el butter} y, con cuidado, la ralladura y el zumo {del orange}. Deja reducir la salsa {time2}, hasta que tenga consistencia de almíbar."
  fold: "Baña {el crepe} en la salsa y {crepe=dóblalo} en cuatro.[ Fuera del fuego y con la campana apagada, riega con {el liqueur} y flambea con una cerilla larga.]"
  tips: "Si el caramelo se endurece, sigue removiendo: volverá a fundirse."
pt:
  title: "Crepe Suzette"
  sauce: "Derreta {o sugar} em uma frigideira larga em fogo médio até dourar de leve. Junte {o butter} e, com cuidado, as raspas e o suco {do orange}. Ferva por {time2}, até formar uma calda."
  fold: "Passe {o crepe} pela calda e dobre em quatro.[ Fora do fogo e com o exaustor desligado, regue com {o liqueur} e flambe com um fósforo longo.]"
  tips: "Se a calda endurecer, continue a mexer: ela derrete de novo."
pt-PT:
  title: "Crepes Suzette"
  fold: "Passe {o crepe} pela calda e {crepe=dobre-o} em quatro.[ Fora do lume e com o exaustor desligado, regue com {o liqueur} e flameje com um fósforo comprido.]"
  tips: "Se a calda endurecer, continue a mexer, que volta a derreter."
fr:
  title: "Crêpes Suzette"
  sauce: "Faites blondir {le sugar} à feu moyen dans une grande poêle. Ajoutez {le butter}, puis, avec précaution, le zeste et le jus {du orange}. Faites réduire {time2}, jusqu'à obtenir un sirop."
  fold: "Passez {le crepe} une à une dans la sauce et pliez-les en quatre.[ Hors du feu, hotte éteinte, arrosez-les {de liqueur} et flambez-les avec une longue allumette.]"
  tips: "Si le caramel durcit, continuez de remuer : il va refondre."
de:
  title: "Crêpes Suzette"
  sauce: "{Den sugar} in einer großen Pfanne bei mittlerer Hitze hell karamellisieren. {Den butter} zugeben, dann vorsichtig den Abrieb und den Saft {vom orange} einrühren. {time2} sirupartig einkochen."
  fold: "{Den crepe} einzeln in der Sauce wenden und zu Vierteln falten.[ Vom Herd nehmen, den Dunstabzug ausschalten, {den liqueur} angießen und mit einem langen Streichholz entzünden.]"
  tips: "Wird der Karamell hart, weiterrühren: Er löst sich wieder."
it:
  title: "Crêpes Suzette"
  sauce: "Fate imbiondire {il sugar} a fuoco medio in una padella larga. Unite {il butter} e, con cautela, scorza e succo {del orange}. Fate restringere per {time2}, fino a ottenere uno sciroppo."
  fold: "Passate {il crepe} nella salsa e {crepe=piegatelo} in quattro.[ Fuori dal fuoco e a cappa spenta, bagnate con {il liqueur} e fiammeggiate con un fiammifero lungo.]"
  tips: "Se il caramello indurisce, continuate a mescolare: si scioglierà."
