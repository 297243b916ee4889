home: [IT]
family: ice-cream
classic: true
serves: 6
prep: 3
aka: [gelato, gelato fiordilatte, fior di latte gelato]
items:
  milk: 500 ml, core
  sugar: 150 g, keep
  starch: cornstarch 15 g, minor
  powder: milk-powder 30 g, optional
  cream: 250 ml, core
steps: { cook: 8, chill: 4h, churn: 30 + 2h }
en:
  title: "Fior di latte gelato"
  aka: [homemade ice cream]
  cook: "Whisk {the sugar+starch+powder} into {the milk} and stir over a medium heat until it just bubbles and thickens slightly. Stir in {the cream} and leave to cool."
  churn: "Churn in a machine for about {time}, until thick, then firm up in the freezer for {time2}."
  tips: "If you do not have a machine, freeze the mixture in a shallow container and beat it every half hour."
es:
  title: "Helado fior di latte"
  aka: [helado casero, helado de nata]
  cook: "Disuelve {el sugar+starch+powder} en {el milk} y remueve a fuego medio hasta que empiece a hervir y espese un poco. Añade {el cream} y deja enfriar."
  churn: "Vierte la mezcla en la máquina heladora y bátela durante {time}, hasta que espese. Después, congélala {time2}."
  tips: "Si no tienes máquina, congela la mezcla en un recipiente poco profundo y bátela cada media hora."
pt:
  title: "Gelato fior di latte"
  aka: [sorvete caseiro, sorvete de nata]
  cook: "Dissolva {o sugar+starch+powder} {no milk} e mexa em fogo médio até começar a ferver e encorpar. Junte {o cream} e deixe esfriar."
  churn: "Bata na sorveteira por cerca de {time}, até firmar, e congele por {time2}."
  tips: "Se não tiver sorveteira, congele a mistura em um recipiente raso e bata-a a cada meia hora."
pt-PT:
  cook: "Dissolva {o sugar+starch+powder} {no milk} e mexa em lume médio até começar a ferver e a engrossar. Junte {o cream} e deixe arrefecer."
  churn: "Bata o creme na máquina de gelados durante cerca de {time}, até ganhar firmeza, e leve-o ao congelador durante {time2}."
  tips: "Se não tiver máquina de gelados, congele a mistura num recipiente raso e bata-a de meia em meia hora."
fr:
  title: "Glace fior di latte"
  aka: [glace maison, glace au lait]
  cook: "Délayez {le sugar+starch+powder} dans {le milk} et remuez à feu moyen jusqu'aux premiers bouillons. Ajoutez {le cream} et laissez refroidir."
  churn: "Faites prendre la préparation environ {time} en sorbetière, puis laissez-la raffermir {time2} au congélateur."
  tips: "Sans sorbetière, congelez la préparation dans un bac peu profond et fouettez-la toutes les demi-heures."
de:
  title: "Fior-di-Latte-Eis"
  aka: [Milcheis]
  cook: "{Den sugar+starch+powder} {im milk} auflösen und bei mittlerer Hitze unter Rühren kurz aufkochen. {Den cream} einrühren und abkühlen lassen."
  churn: "Die Masse in der Eismaschine etwa {time} cremig rühren, dann {time2} gefrieren lassen."
  tips: "Ohne Maschine die Masse in einer flachen Form einfrieren und halbstündlich durchrühren."
it:
  title: "Gelato fiordilatte"
  aka: [gelato fatto in casa]
  cook: "Sciogliete {il sugar+starch+powder} {nel milk} e scaldate a fuoco medio, mescolando, finché il composto accenna a bollire e si addensa un poco. Unite {il cream} e fate raffreddare."
  churn: "Mantecate in gelatiera per circa {time}, poi fate rassodare per {time2} nel congelatore."
  tips: "Se non avete la gelatiera, congelate il composto in una vaschetta bassa e mescolatelo ogni mezz'ora."
