home: [CH, FR, DE, LI, BE, AT]
family: grill
classic: true
serves: 4
prep: 5
aka: [raclette, raclette valaisanne]
items:
  cheese: raclette 800 g, core, sliced
  potato: waxy-potato or potato 1 kg, core, scrubbed
  gherkin: 120 g, optional
  onion: pickled-onion 100 g, optional
  ham: cured-ham or bresaola 150 g, optional
  paprika: 1 pinch, optional
  pepper: to-taste
steps: { boil-until-tender: "20, of potato", table: "10, during", melt: 3-5 }
en:
  title: "Raclette"
  aka: [Swiss raclette]
  table: "Heat the raclette machine at the table and set out {the cheese+gherkin+onion+ham}. Keep {the potato} hot in a basket lined with a cloth."
  melt: "Melt the cheese in the little pans, one slice at a time, for {time}, until bubbling. Scrape it over {the potato} and season with {pepper+paprika}."
  tips: "If you have no machine, melt the slices in a small ovenproof dish under a hot grill."
es:
  title: "Raclette"
  aka: [raclette suiza]
  table: "Calienta el aparato de raclette en la mesa y coloca alrededor {el cheese+gherkin+onion+ham}. Guarda {el potato} en una cesta con un paño para conservar el calor."
  melt: "Funde el queso por porciones en las sartencitas {time}, hasta que burbujee. Deslízalo sobre {el potato} y sazona con {pepper+paprika}."
  tips: "Si no tienes aparato de raclette, funde el queso en una fuente pequeña con el gratinador del horno."
pt:
  title: "Raclette"
  aka: [raclete]
  table: "Aqueça o aparelho de raclette na mesa e disponha em volta {o cheese+gherkin+onion+ham}. Coloque {o potato} em um cesto coberto com um pano, para manter o calor."
  melt: "Derreta {o cheese} nas espátulas do aparelho, uma fatia de cada vez, por {time}, até borbulhar. Despeje sobre {o potato} e tempere com {pepper+paprika}."
  tips: "Se não tiver o aparelho, derreta as fatias em uma travessa pequena, na parte mais alta do forno bem quente."
fr:
  title: "Raclette"
  aka: [raclette suisse, raclette savoyarde]
  table: "Faites chauffer l'appareil au centre de la table et disposez {le cheese+gherkin+onion+ham} tout autour. Gardez {le potato} au chaud dans un panier garni d'un linge."
  melt: "Déposez une tranche {de cheese} dans chaque poêlon et laissez-la fondre {time}, jusqu'à ce qu'elle bouillonne. Faites-la glisser sur {le potato} et assaisonnez {de pepper+paprika}."
  tips: "Sans appareil, faites fondre les tranches dans un petit plat sous le gril du four."
de:
  title: "Raclette"
  aka: [Schweizer Raclette]
  table: "Das Raclettegerät auf dem Tisch aufheizen und {den cheese+gherkin+onion+ham} bereitstellen. {Den potato} in einem Korb mit Tuch warm halten."
  melt: "Je eine Scheibe Käse im Pfännchen {time} schmelzen, bis sie Blasen wirft. Über {den potato} schieben und mit {pepper+paprika} würzen."
  tips: "Wer kein Raclettegerät hat, schmilzt den Käse in einer kleinen Form unter dem Backofengrill."
it:
  title: "Raclette"
  aka: [raclette svizzera]
  table: "Portate in tavola l'apparecchio da raclette, fatelo scaldare e disponetevi intorno {il cheese+gherkin+onion+ham}. Tenete {il potato} in caldo in un cestino foderato con un panno."
  melt: "Fate fondere {il cheese} nei tegamini, una fetta alla volta, per {time}, finché fa le bolle. {cheese=Fatelo} scivolare {sul potato} e insaporite con {pepper+paprika}."
  tips: "Se non avete l'apparecchio, fate fondere {il cheese} in una pirofila sotto il grill del forno."
