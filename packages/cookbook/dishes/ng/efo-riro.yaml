home: [NG]
family: stew
serves: 4
prep: 10
aka: [efo riro, efo]
items:
  greens: spinach or amaranth-greens 700 g, core, shredded
  capsicum: red-pepper 3, core, chopped
  onion: 1, chopped
  hot: habanero 1, minor
  palm: palm-oil 6 tbsp
  fish: smoked-mackerel 200 g, optional, pulled
  meat: cooked-beef 300 g, optional, bite-size
  stock: 150 ml
  salt: 0.5 tsp
steps: { blanch: 3, fry: 12, finish: 4 + 2 }
en:
  title: Efo riro
  aka: [Nigerian spinach stew]
  blanch: "Pour boiling water over {the greens}, cool in cold water and squeeze very dry."
  fry: "Blend {the capsicum+onion+hot} coarsely and fry in {the palm} over a medium-high heat for {time}, until the oil separates."
  finish: "Add {the stock+meat+fish+salt} and simmer for {time}. Stir in the leaves and cook uncovered for just {time2}."
  tips: "For an authentic flavour, add a spoonful of iru (fermented locust beans) to the sauce."
es:
  title: Efo riro
  blanch: "Escalda {el greens} con agua hirviendo, {greens=enfríalo} y {greens=escúrrelo} muy bien, apretando con las manos."
  fry: "Tritura ligeramente {el capsicum+onion+hot}. Sofríe la mezcla {time} en {el palm} a fuego medio-alto, hasta que se separe el aceite."
  finish: "Añade {el stock+meat+fish+salt} y cuece {time}. Incorpora {el greens} y cocina solo {time2}, sin tapar."
  tips: "Una cucharada de iru (semillas de néré fermentadas) le dará al guiso su sabor auténtico."
pt:
  title: Efo riro
  blanch: "Escalde {o greens} com água fervente, passe por água fria e esprema bem."
  fry: "Triture grosseiramente {o capsicum+onion+hot} e refogue {no palm} em fogo alto por {time}, até a gordura se separar."
  finish: "Junte {o stock+meat+fish+salt} e cozinhe por {time}. Acrescente {o greens}, misture e cozinhe só por mais {time2}, sem tampa."
  tips: "Para um sabor mais autêntico, junte uma colher de iru, um tempero nigeriano feito de sementes fermentadas."
pt-PT:
  blanch: "Escalde {o greens} com água a ferver, {greens=passe-o} por água fria e {greens=esprema-o} bem."
fr:
  title: Efo riro
  blanch: "Ébouillantez {le greens}, {greens=passez-le} sous l'eau froide et {greens=pressez-le} fortement."
  fry: "Mixez grossièrement {le capsicum+onion+hot}, puis faites revenir cette purée {time} dans {le palm} à feu assez vif, jusqu'à ce que l'huile se sépare."
  finish: "Ajoutez {le stock+meat+fish+salt} et laissez mijoter {time}. Incorporez {le greens} et laissez cuire seulement {time2}, à découvert."
  tips: "Une cuillerée d'iru (soumbala) donne au plat son goût authentique."
de:
  title: Efo Riro
  blanch: "{Den greens} mit kochendem Wasser übergießen, abschrecken und gut ausdrücken."
  fry: "{Den capsicum+onion+hot} grob mixen und {im palm} bei kräftiger Hitze {time} braten, bis sich das Öl absetzt."
  finish: "{Den stock+meat+fish+salt} zugeben und {time} köcheln lassen. {Den greens} unterrühren und ohne Deckel nur {time2} mitgaren."
  tips: "Ein Löffel Iru (fermentierte Néré-Samen) gibt den typischen Geschmack."
it:
  title: Efo riro
  blanch: "Scottate {il greens} con acqua bollente, poi raffreddate le foglie e strizzatele bene."
  fry: "Frullate grossolanamente {il capsicum+onion+hot} e soffriggete {time} {nel palm} a fuoco vivace, finché l'olio affiora."
  finish: "Unite {il stock+meat+fish+salt} e cuocete per {time}. Incorporate {il greens} e proseguite solo per {time2}, senza coperchio."
  tips: "Un cucchiaio di iru (semi di néré fermentati) dà il sapore autentico."
