home: [IT, PT]
family: sweets
classic: true
serves: 8
prep: 10
aka: [salame di cioccolato, salame al cioccolato]
items:
  chocolate: dark-chocolate 200 g, core, chopped
  butter: 100 g
  milk: 80 ml
  biscuit: plain-biscuit 250 g, core
  hazelnut: 50 g, optional, chopped
  sugar: icing-sugar 50 g
steps: { melt: 5, shape: 10, chill: 4h, slice: 3 }
en:
  title: "Chocolate salami"
  melt: "Melt {the chocolate+butter} with {the milk} over a very low heat. Stir in most of {the sugar} and cool to lukewarm."
  shape: "Break {the biscuit} into small pieces and fold in[ with {the hazelnut}]. Roll tightly in baking paper into a log {6 cm} thick."
  slice: "Unwrap, rub with the remaining {sugar} and slice."
  tips: "For nicely marbled slices, keep the broken pieces chunky rather than crushing them to crumbs."
es:
  title: "Salchichón de chocolate"
  aka: [salame de chocolate]
  melt: "Funde {el chocolate+butter} con {el milk} a fuego muy suave. Añade la mayor parte {del sugar} y deja templar."
  shape: "Trocea {el biscuit} e {biscuit=incorpóralo}[ junto con {el hazelnut}]. Enrolla la mezcla en papel de horno, apretando, hasta formar un cilindro de {6 cm} de grosor."
  slice: "Desenvuélvelo, frótalo con el resto {del sugar} y córtalo en rodajas."
  tips: "No desmenuces demasiado {el biscuit}: los trozos deben verse al cortar las rodajas."
pt:
  title: "Salame de chocolate"
  melt: "Derreta {o chocolate+butter} com {o milk} em fogo bem baixo. Misture {o sugar}, reservando um pouco, e deixe amornar."
  shape: "Quebre {o biscuit} em pedacinhos e {biscuit=misture-o} ao creme[, junto com {o hazelnut}]. Embrulhe a massa em papel-manteiga, formando um rolo bem apertado com {6 cm} de espessura."
  slice: "Desembrulhe, passe no restante {do sugar} e corte em fatias."
  tips: "Não triture {o biscuit}: os pedacinhos devem aparecer nas fatias."
pt-PT:
  shape: "Parta {o biscuit} em pedacinhos e {biscuit=envolva-o} no creme[, juntamente com {o hazelnut}]. Embrulhe a massa em papel vegetal, formando um rolo bem apertado com {6 cm} de espessura."
  slice: "Desembrulhe o rolo, passe-o pelo resto {do sugar} e corte-o em fatias."
fr:
  title: "Saucisson au chocolat"
  melt: "Faites fondre {le chocolate+butter} avec {le milk} à feu très doux. Ajoutez l'essentiel {du sugar} et laissez tiédir."
  shape: "Cassez {le biscuit} en petits morceaux et {biscuit=incorporez-le}[ avec {le hazelnut}]. Roulez la préparation bien serré dans du papier cuisson, pour former un boudin de {6 cm} de diamètre."
  slice: "Déballez le boudin, frottez-le avec le reste {du sugar} et coupez-le en tranches."
  tips: "N'émiettez pas trop {le biscuit} : ce sont les morceaux qui donnent aux tranches leur aspect marbré."
de:
  title: "Schokoladensalami"
  aka: [Schokosalami]
  melt: "{Den chocolate+butter} mit {dem milk} bei kleinster Hitze schmelzen. {Den sugar} bis auf einen Löffel einrühren und lauwarm abkühlen lassen."
  shape: "{Den biscuit} klein brechen und[ mit {dem hazelnut}] unterheben. Die Masse in Backpapier straff zu einer {6 cm} dicken Rolle wickeln."
  slice: "Die Rolle auswickeln, mit dem Rest {vom sugar} einreiben und aufschneiden."
  tips: "{Den biscuit} nicht zu fein zerbröseln, denn erst gröbere Stückchen sorgen im Anschnitt für das typische Muster."
it:
  title: "Salame di cioccolato"
  aka: [salame dolce, salame turco]
  melt: "Sciogliete {il chocolate+butter} con {il milk} a fuoco bassissimo. Unite gran parte {del sugar} e fate intiepidire."
  shape: "Spezzettate {il biscuit} e {biscuit=incorporatelo}[ insieme {al hazelnut}]. Avvolgete il composto nella carta forno, stringendo bene, in modo da formare un cilindro di {6 cm} di diametro."
  slice: "Togliete la carta, passate il rotolo nel resto {del sugar} e tagliatelo a fette al momento di servire."
  tips: "Spezzettate i biscotti senza ridurli in briciole: le fette risulteranno ben marmorizzate."
