home: [FR, BE, PT, ES, DE, CH, GB, BR, IT]
family: mousse
classic: true
serves: 6
prep: 5
aka: [mousse au chocolat]
items:
  chocolate: dark-chocolate 200 g, core, chopped
  egg: 6, core
  sugar: 2 tbsp, minor
  salt: 1 pinch
steps: { melt: 8, whip: 4, fold: 3, chill: 4h }
en:
  title: Chocolate mousse
  melt: "Melt {the chocolate} over barely simmering water and cool until just warm. Separate {the egg} and beat the yolks into {the chocolate}."
  whip: "Whisk the whites with {the salt+sugar} to soft, glossy peaks."
  fold: "Beat a third of the foam into the chocolate to loosen it, then gently fold in the rest. Spoon into glasses."
  tips: "It is not cooked: eat it within a day, and use pasteurised {egg.pl} for young children and anyone pregnant or frail."
es:
  title: Mousse de chocolate
  melt: "Funde {el chocolate} al baño maría y déjalo entibiar. Separa las claras de las yemas {del egg} y mezcla las yemas con {el chocolate}."
  whip: "Bate las claras con {el salt+sugar} hasta que formen picos suaves y brillantes."
  fold: "Mezcla un tercio de las claras batidas con el chocolate para aligerarlo y añade el resto con movimientos envolventes. Reparte la mousse en vasos."
  tips: "Como esta mousse no se cocina, consúmela en el plazo de un día. Si es para niños, embarazadas o personas de salud delicada, usa {egg.pl} pasteurizados."
pt:
  title: Mousse de chocolate
  aka: [musse de chocolate]
  melt: "Derreta {o chocolate} em banho-maria e deixe amornar. Quebre {o egg}, separando as gemas das claras, e misture as gemas {ao chocolate}."
  whip: "Bata as claras em neve com {o salt+sugar}, até ficarem firmes e brilhantes."
  fold: "Misture um terço das claras ao chocolate e incorpore o restante delicadamente. Distribua em taças."
  tips: "Como a mousse não vai ao fogo, consuma-a em até um dia e use {egg.pl} pasteurizados se for servi-la a crianças, grávidas ou pessoas de saúde frágil."
pt-PT:
  fold: "Junte um terço das claras ao chocolate, misture e envolva delicadamente as restantes. Distribua por taças."
  tips: "Como a mousse não vai ao lume, consuma-a no prazo de um dia e use {egg.pl} pasteurizados se a for servir a crianças, grávidas ou pessoas de saúde frágil."
  melt: "Derreta {o chocolate} em banho-maria e deixe amornar. Parta {o egg}, separando as gemas das claras, e misture as gemas com {o chocolate}."
  whip: "Bata as claras em castelo com {o salt+sugar}, até ficarem firmes e brilhantes."
fr:
  title: Mousse au chocolat
  melt: "Faites fondre {le chocolate} au bain-marie et {chocolate=laissez-le} tiédir. Cassez {le egg} en séparant les blancs des jaunes, puis incorporez les jaunes {au chocolate}."
  whip: "Montez les blancs en neige souple avec {le salt+sugar}."
  fold: "Détendez le chocolat avec un tiers des blancs, puis incorporez le reste délicatement à la maryse. Répartissez dans des ramequins."
  tips: "Cette mousse n'est pas cuite : consommez-la dans les vingt-quatre heures, et utilisez des {egg.pl} pasteurisés pour les jeunes enfants, les femmes enceintes et les personnes fragiles."
de:
  title: Mousse au Chocolat
  aka: [Schokoladenmousse, Schokomousse]
  melt: "{Den chocolate} über dem Wasserbad schmelzen und lauwarm abkühlen lassen. {Den egg} trennen und die Eigelbe unterrühren."
  whip: "Das Eiweiß mit {salt+sugar} cremig-steif schlagen."
  fold: "Ein Drittel des Schnees unter die Schokolade rühren, den Rest behutsam unterheben. In Gläser füllen."
  tips: "Die Mousse enthält rohe {egg.pl} und sollte innerhalb eines Tages gegessen werden. Für Kleinkinder, Schwangere und geschwächte Personen pasteurisierte {egg.pl} nehmen."
it:
  title: Mousse al cioccolato
  melt: "Fondete {il chocolate} a bagnomaria e {chocolate=fatelo} intiepidire. Rompete {il egg} separando i tuorli dagli albumi, poi incorporate i tuorli {al chocolate}."
  whip: "Montate gli albumi a neve morbida con {il salt+sugar}."
  fold: "Ammorbidite il cioccolato con un terzo del composto montato a neve, poi incorporate il resto mescolando dal basso verso l'alto. Distribuite la mousse nelle coppette."
  tips: "La mousse contiene {egg.pl} crude: consumatela entro un giorno e, se la servite a bambini, donne incinte o persone fragili, sceglietele pastorizzate."
variants:
  vegan:
    drop: [egg]
    items:
      aquafaba: 200 ml, core
    en: { title: Vegan chocolate mousse, melt: "Melt {the chocolate} over barely simmering water and cool until just warm.", whip: "Whip {the aquafaba} with {the salt+sugar} in a mixer until very stiff.", tips: "Have the foam at room temperature, or the chocolate sets in flecks." }
    es: { title: Mousse de chocolate vegana, melt: "Funde {el chocolate} al baño maría y déjalo entibiar.", whip: "Con una batidora de varillas, bate {el aquafaba} con {el salt+sugar} hasta obtener una espuma muy firme.", tips: "La espuma debe estar a temperatura ambiente para que no salgan grumos.", fold: "Mezcla un tercio de la espuma con el chocolate para aligerarlo y añade el resto con movimientos envolventes. Reparte la mousse en vasos." }
    pt: { title: Mousse de chocolate vegana, melt: "Derreta {o chocolate} em banho-maria e deixe amornar.", whip: "Bata {o aquafaba} com {o salt+sugar} na batedeira até ficar bem firme.", tips: "A espuma deve estar em temperatura ambiente, senão o chocolate forma grumos.", fold: "Misture um terço da espuma ao chocolate e incorpore o restante delicadamente. Distribua em taças." }
    pt-PT:
      title: "Mousse de chocolate vegan"
      melt: "Derreta {o chocolate} em banho-maria e deixe amornar."
      whip: "Bata {o aquafaba} com {o salt+sugar} na batedeira até ficar bem firme."
      fold: "Junte um terço da espuma ao chocolate, misture e envolva delicadamente o resto. Distribua por taças."
    fr: { title: Mousse au chocolat végane, melt: "Faites fondre {le chocolate} au bain-marie et laissez tiédir.", whip: "Au batteur, montez {le aquafaba} en neige très ferme avec {le salt+sugar}.", tips: "Utilisez {le aquafaba} à température ambiante, sinon la mousse deviendra granuleuse.", fold: "Détendez le chocolat avec un tiers {du aquafaba} en neige, puis incorporez le reste délicatement à la maryse. Répartissez la mousse dans des ramequins." }
    de: { title: Vegane Mousse au Chocolat, melt: "{Den chocolate} über dem Wasserbad schmelzen und lauwarm abkühlen lassen.", whip: "{Den aquafaba+salt+sugar} mit dem Mixer zu sehr steifem Schnee schlagen.", tips: "Der Schnee soll zimmerwarm sein, sonst wird die Masse grießig." }
    it: { title: Mousse al cioccolato vegana, melt: "Fondete {il chocolate} a bagnomaria e fate intiepidire.", whip: "Con le fruste elettriche montate {il aquafaba} a neve fermissima con {il salt+sugar}.", tips: "La spuma deve essere a temperatura ambiente, altrimenti si formano grumi." }
