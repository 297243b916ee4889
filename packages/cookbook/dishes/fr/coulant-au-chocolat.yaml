home: [FR, ES, BR, IT, BE, GB, US, DE, PT]
family: cake
serves: 4
prep: 3
aka: [coulant au chocolat, fondant au chocolat]
items:
  chocolate: dark-chocolate 120 g, core, chopped
  butter: 100 g
  egg: 3, core
  sugar: 70 g
  flour: or gluten-free-flour 40 g, minor
steps: { heat-oven: 200C, melt: 4, mix: 4, bake: 9-11 + 1 }
en:
  title: Chocolate fondant
  aka: [lava cake, chocolate lava cake, molten chocolate cake]
  melt: "Grease one ramekin per person with a little of {the butter}. Gently melt the rest with {the chocolate}."
  mix: "Whisk {the egg} with {the sugar} until frothy. Fold in the melted mixture and {the flour}, and fill the ramekins three quarters full."
  bake: "Bake for {time}, until the edges are set and the centre still wobbles. Wait {time2}, then loosen the edges with a knife and turn out onto plates."
  tips: "Ovens vary and a minute matters, so bake one as a test if you can."
en-US: { title: Chocolate lava cake }
es:
  title: Coulant de chocolate
  aka: [volcán de chocolate, coulant]
  melt: "Engrasa un molde individual por persona con un poco {del butter}. Funde el resto con {el chocolate} a fuego suave."
  mix: "Bate {el egg} con {el sugar} hasta obtener una mezcla espumosa. Incorpora {el chocolate} derretido y {el flour} y llena los moldes hasta tres cuartos de su altura."
  bake: "Hornea {time}, hasta que los bordes estén cuajados y el centro aún tiemble. Espera {time2} antes de desmoldar."
  tips: "Un minuto de horno de más o de menos cambia el resultado: si puedes, haz primero una prueba con un solo molde."
es-419: { title: Volcán de chocolate }
pt:
  title: Petit gâteau
  aka: [petit gateau de chocolate, fondant de chocolate]
  melt: "Unte forminhas individuais com um pouco {do butter}. Derreta o restante com {o chocolate} em fogo baixo."
  mix: "Bata {o egg} com {o sugar} até espumar. Incorpore {o chocolate} {chocolate=derretido} e {o flour}. Encha as forminhas até três quartos da altura."
  bake: "Asse por {time}, até as bordas ficarem firmes, mas com o centro ainda mole. Espere {time2} e desenforme."
  tips: "Um minuto de forno faz diferença: se puder, asse primeiro um só bolinho, para testar."
pt-PT:
  tips: "Um minuto de forno faz diferença: se puder, leve primeiro ao forno um só bolinho, para testar."
fr:
  title: "Fondant au chocolat"
  aka: [moelleux au chocolat, mi-cuit au chocolat, cœur coulant au chocolat]
  melt: "Graissez un ramequin par personne avec un peu {de butter}. Faites fondre le reste à feu doux avec {le chocolate}."
  mix: "Fouettez {le egg} avec {le sugar}. Incorporez {le chocolate} {chocolate=fondu} et {le flour}, puis remplissez les ramequins aux trois quarts."
  bake: "Enfournez {time} : le bord doit être pris et le centre tremblotant. Attendez {time2} et démoulez."
  tips: "Tout se joue à une minute près : faites d'abord un essai avec un seul fondant si possible."
de:
  title: Schokoküchlein mit flüssigem Kern
  aka: [Lava Cake, Lavakuchen, Schokofondant]
  melt: "Pro Person ein Förmchen mit etwas {butter} fetten. Den Rest {vom butter} mit {dem chocolate} bei schwacher Hitze schmelzen."
  mix: "{Den egg} mit {dem sugar} schaumig schlagen. Die Schokoladenmasse und {den flour} unterheben und die Förmchen zu drei Vierteln mit dem Teig füllen."
  bake: "{time} backen, bis der Rand fest ist und die Mitte noch wackelt. Die Küchlein {time2} ruhen lassen und stürzen."
  tips: "Es kommt auf die Minute an, deshalb am besten ein Küchlein zur Probe backen."
it:
  title: Tortino al cioccolato dal cuore morbido
  aka: [tortino al cioccolato, tortino cuore fondente]
  melt: "Ungete gli stampini, uno per persona, con un po' di {butter}. Fondete il resto {del butter} con {il chocolate} a fuoco dolce."
  mix: "Sbattete {il egg} con {il sugar}. Incorporate il composto di {chocolate} e {il flour}, poi riempite gli stampini per tre quarti."
  bake: "Infornate per {time}, finché il bordo è sodo e il centro trema ancora. Aspettate {time2} e sformate."
  tips: "Un minuto fa la differenza: se potete, cuocete prima un tortino di prova."
