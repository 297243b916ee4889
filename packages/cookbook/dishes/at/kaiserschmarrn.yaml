home: [AT, DE]
family: pancake
classic: true
serves: 2
prep: 3
aka: [Kaiserschmarrn, Kaiserschmarren]
items:
  egg: 4, core
  flour: 125 g, core
  milk: 200 ml
  sugar: 50 g
  butter: 40 g, minor
  raisin: 30 g, optional
  salt: 1 pinch
  icing-sugar: 1 tbsp, optional, for-dusting
steps: { mix: 3, fold: 4, cook: 6-7 + 3, tear: 2 }
en:
  title: Kaiserschmarrn
  aka: [Austrian shredded pancake]
  mix: "Whisk {the flour+milk} with the yolks until smooth."
  fold: "Beat the {egg.sg} whites with {the salt} and half of {the sugar} to firm peaks, and fold in."
  cook: "Melt half of {the butter} in a large frying pan (use two pans if you are serving more than two people) and pour in the batter[, then scatter with {the raisin}]. Cover and cook over a medium-low heat for {time}, then cut into quarters, turn them over and cook for another {time2}."
  tear: "Tear into pieces with forks. Add the rest of {the butter+sugar} and toss over a high heat for {time} to caramelise.[ Dust with {the icing-sugar}.]"
  tips: "Keep the heat gentle at first, or the underside will burn before the middle sets."
es:
  title: Kaiserschmarrn
  aka: [tortitas del emperador]
  mix: "Bate {el flour+milk} con las yemas hasta que no queden grumos."
  fold: "Bate las claras {del egg} a punto de nieve con {el salt} y la mitad {del sugar}, e incorpóralas con suavidad."
  cook: "Derrite la mitad {del butter} en una sartén grande y vierte la masa[, con {el raisin} por encima]. Tapa y cocina {time} a fuego medio-bajo. Corta la masa en cuartos, dales la vuelta y cocínalos {time2} más."
  tear: "Rompe la masa en trozos con dos tenedores. Añade el resto {del butter+sugar} y saltea los trozos {time} a fuego fuerte para que se caramelicen.[ Espolvoréalos con {el icing-sugar}.]"
  tips: "Empieza con poco fuego, o la base se quemará antes de que cuaje el centro."
pt:
  title: Kaiserschmarrn
  aka: [panqueca do imperador]
  mix: "Bata {o flour+milk} com as gemas {do egg} até obter uma massa lisa."
  fold: "Bata as claras em neve com {o salt} e metade {do sugar} e incorpore-as à massa com delicadeza."
  cook: "Derreta metade {do butter} em uma frigideira grande e despeje a massa[, com {o raisin} por cima]. Tampe e cozinhe por {time} em fogo baixo; corte em quartos, vire e deixe mais {time2}."
  tear: "Com dois garfos, parta a panqueca em pedaços. Junte o resto {do butter+sugar} e salteie por {time} em fogo alto para caramelizar.[ Polvilhe com {o icing-sugar}.]"
  tips: "Comece em fogo baixo, senão a base queima antes de o centro firmar."
pt-PT:
  fold: "Bata as claras em castelo com {o salt} e metade {do sugar} e envolva-as delicadamente na massa."
  cook: "Derreta metade {do butter} numa frigideira grande e deite a massa[, com {o raisin} por cima]. Tape e cozinhe durante {time} em lume brando; corte a panqueca em quartos, vire-os e deixe cozinhar mais {time2}."
fr:
  title: Kaiserschmarrn
  aka: [crêpe de l'empereur]
  mix: "Séparez les blancs et les jaunes {du egg}. Fouettez les jaunes avec {le flour+milk}, jusqu'à obtenir une pâte lisse."
  fold: "Montez les blancs en neige avec {le salt} et la moitié {du sugar}, puis incorporez-les délicatement à la pâte."
  cook: "Faites fondre la moitié {du butter} dans une grande poêle et versez-y la pâte[, puis ajoutez {le raisin}]. Couvrez et laissez cuire {time} à feu moyen-doux. Coupez la galette en quatre, retournez les quartiers et poursuivez la cuisson {time2}."
  tear: "Déchirez la galette en morceaux à la fourchette. Ajoutez le reste {du butter+sugar} et faites caraméliser {time} à feu vif.[ Saupoudrez {de icing-sugar}.]"
  tips: "Commencez la cuisson à feu modéré, sinon le dessous brûlera avant que le centre soit pris."
de:
  title: Kaiserschmarrn
  aka: [Schmarrn]
  mix: "{Den egg} trennen. Die Dotter mit {dem flour+milk} glatt rühren."
  fold: "Das Eiweiß mit {dem salt} steif schlagen, dabei die Hälfte {vom sugar} einrieseln lassen. Locker unter den Teig heben."
  cook: "Die Hälfte {vom butter} in einer großen Pfanne zerlassen und den Teig hineingießen.[ {Den raisin} darüberstreuen.] Zugedeckt bei mäßiger Hitze {time} backen, dann vierteln, wenden und noch {time2} backen."
  tear: "Den Schmarrn mit zwei Gabeln in Stücke reißen. Den Rest von {butter+sugar} zugeben und alles bei starker Hitze {time} karamellisieren lassen.[ Mit {dem icing-sugar} bestäuben.]"
  tips: "Anfangs nicht zu heiß backen, sonst verbrennt der Boden, bevor die Mitte stockt."
it:
  title: Kaiserschmarrn
  aka: [frittata dolce dell'imperatore]
  mix: "Sbattete {il flour+milk} con i tuorli fino a eliminare i grumi."
  fold: "Montate a neve gli albumi {del egg} con {il salt} e metà {del sugar}, poi incorporateli con delicatezza."
  cook: "Sciogliete metà {del butter} in una padella larga e versatevi l'impasto[, poi aggiungete {il raisin}]. Coprite e cuocete per {time} a fuoco medio-basso; dividete la frittata in quarti, girateli e cuocete per altri {time2}."
  tear: "Spezzettate la frittata con due forchette. Unite il resto {del butter+sugar} e fate caramellare per {time} a fuoco vivo.[ Spolverate con {il icing-sugar}.]"
  tips: "All'inizio tenete il fuoco basso, altrimenti il fondo brucia prima che il centro si rapprenda."
