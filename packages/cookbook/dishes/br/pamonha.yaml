home: [BR]
family: tamale
classic: true
serves: 6
difficulty: medium
prep: 25
aka: [pamonha, pamonha doce]
items:
  corn: corn-cob 8, core
  milk: or coconut-milk 120 ml
  sugar: 150 g
  butter: 40 g, melted
  salt: 1 pinch
steps: { blend: 12, wrap: 20, boil: 45 }
en:
  title: "Pamonha"
  blend: "Shuck {the corn} and scald the widest husks in boiling water. Cut off the kernels and blend them with {the milk+sugar+butter+salt} to a thick paste."
  wrap: "Roll a husk into a cup, fold up the bottom and fill it with some of the paste. Cover with a second husk and tie tightly with string. Repeat with the remaining husks and paste."
  boil: "Lower the parcels into a large pot of boiling water and cook for {time}, until they feel firm and the husks have turned yellow. Drain and let them cool a little before opening."
  tips: "Use starchy, mature ears: if the kernels are very juicy, the filling will not set."
es:
  title: "Pamonha"
  blend: "Quita las hojas {al corn} y escalda las más anchas. Separa los granos con un cuchillo y tritúralos con {el milk+sugar+butter+salt} hasta obtener una masa espesa."
  wrap: "Enrolla una hoja en forma de vaso, dobla la base y rellénala con la masa. Cierra el paquete con otra hoja y átalo bien. Repite la operación con el resto de la masa."
  boil: "Cuece las pamonhas en agua hirviendo {time}, hasta que estén firmes y las hojas se pongan amarillas. Escúrrelas y deja que se entibien antes de abrirlas."
  tips: "Elige {corn.pl} de grano maduro y harinoso: si el grano es muy jugoso, la masa no cuaja."
pt:
  title: "Pamonha doce"
  aka: [pamonha de milho]
  blend: "Descasque {o corn} e escalde as palhas mais largas. Corte os grãos e triture com {o milk+sugar+butter+salt} até obter uma pasta grossa."
  wrap: "Enrole uma palha em forma de copo, dobre o fundo e encha com a massa. Feche com outra palha e amarre bem."
  boil: "Cozinhe as pamonhas em água fervente por {time}, até firmarem e a palha amarelar. Escorra e deixe amornar antes de abrir."
  tips: "Use espigas de grãos bem formados: se estiverem muito aguados, a massa não firma."
pt-PT:
  blend: "Retire as folhas {do corn} e escalde as mais largas. Corte os grãos e triture-os com {o milk+sugar+butter+salt} até obter uma pasta grossa."
  wrap: "Enrole uma folha em forma de copo, dobre o fundo e encha-a com a massa. Feche com outra folha e ate bem."
  boil: "Coza as pamonhas em água a ferver durante {time}, até ficarem firmes e as folhas amarelecerem. Escorra-as e deixe-as amornar antes de as abrir."
  tips: "Use maçarocas de grãos bem formados: se estiverem muito aguados, a massa não ganha consistência."
fr:
  title: "Pamonha"
  blend: "Épluchez {le corn} et ébouillantez les feuilles les plus larges. Détachez les grains et mixez-les avec {le milk+sugar+butter+salt}, jusqu'à obtenir une pâte épaisse."
  wrap: "Roulez une feuille en forme de gobelet, repliez-en la base et remplissez-la de pâte. Fermez ce paquet avec une autre feuille et ficelez-le. Continuez jusqu'à épuisement de la pâte."
  boil: "Faites cuire les paquets {time} à l'eau bouillante, jusqu'à ce qu'ils soient fermes et jaunes. Égouttez-les et laissez-les tiédir avant de les ouvrir."
  tips: "Choisissez des épis mûrs et farineux : s'ils sont trop juteux, la pâte ne prendra pas."
de:
  title: "Pamonha"
  blend: "{Den corn} schälen und die breitesten Blätter überbrühen. Die Körner abschneiden und mit {dem milk+sugar+butter+salt} zu einer dicken Masse pürieren."
  wrap: "Jeweils ein Blatt zu einem Becher rollen, unten umknicken und mit dem Püree füllen. Mit einem zweiten Blatt verschließen und fest zubinden."
  boil: "In kochendem Wasser {time} garen, bis die Päckchen fest und gelb sind. Abtropfen und vor dem Öffnen etwas abkühlen lassen."
  tips: "Reife Kolben mit mehligen Körnern nehmen. Sind die Körner sehr saftig, wird die Masse nicht fest."
it:
  title: "Pamonha"
  blend: "Sfogliate {il corn} e sbollentate le foglie più larghe. Staccate i chicchi e frullateli con {il milk+sugar+butter+salt} fino a ottenere un composto denso."
  wrap: "Arrotolate una foglia a forma di bicchiere, piegatene la base e riempitela. Chiudete con un'altra foglia e legate stretto."
  boil: "Lessate gli involtini per {time}, finché sono sodi e le foglie ingialliscono. Scolateli e fateli intiepidire prima di aprirli."
  tips: "Usate chicchi maturi e farinosi: se sono acquosi, il composto non si rassoda."
