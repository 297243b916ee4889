home: [IT, FR, DE, GB, US, ES, AT, CH, BR, AR]
family: dessert
classic: true
serves: 8
least: 4
prep: 5
aka: [tiramisù]
items:
  mascarpone: 500 g, core
  ladyfinger: 300 g, core
  coffee: espresso or coffee 300 ml, core, cold
  egg: 4
  sugar: 100 g
  marsala: or amaretto or rum 2 tbsp, optional
  cocoa: 2 tbsp, minor
steps: { cream: 8, fold: 5, layer: 10, chill: 6h, dust: 1 }
en:
  title: "Tiramisu"
  cream: "Separate {the egg} and whisk the whites with half of {the sugar} to firm peaks. In another bowl, whisk the yolks with the remaining sugar until pale and thick."
  fold: "Beat {the mascarpone} into the yolks just until smooth, then fold in the whites."
  layer: "Dip {the ladyfinger} briefly in {the coffee}[ mixed with {the marsala}] and lay half of them in a {pan 20x30} dish. Spread with half of the creamy mixture, then repeat both layers."
  dust: "Sift {the cocoa} over the top just before serving."
  tips: "The eggs stay raw, so use pasteurised ones for children and anyone pregnant, elderly or unwell."
es:
  title: "Tiramisú"
  cream: "Separa las claras y las yemas {del egg}. Bate las claras a punto de nieve con la mitad {del sugar}. Aparte, bate las yemas con la otra mitad hasta que blanqueen y espesen."
  fold: "Mezcla {el mascarpone} con las yemas, solo hasta que no haya grumos, e incorpora las claras con movimientos envolventes."
  layer: "Moja un instante {el ladyfinger} en {el coffee}[ mezclado con {el marsala}] y coloca la mitad en el fondo de una fuente de {pan 20x30}. Extiende encima la mitad de la crema y repite las dos capas."
  dust: "Tamiza {el cocoa} por encima justo antes de servir."
  tips: "El huevo queda crudo: úsalo pasteurizado para niños, embarazadas y personas mayores o enfermas."
pt:
  title: "Tiramisù"
  cream: "Separe as claras das gemas {do egg}. Bata as claras com metade {do sugar} até formarem picos firmes. À parte, bata as gemas com o restante {do sugar} até obter um creme claro e espesso."
  fold: "Misture {o mascarpone} ao creme de gemas, só até ficar liso, e incorpore as claras delicadamente."
  layer: "Molhe rapidamente {o ladyfinger} {no coffee}[ misturado com {o marsala}] e use metade {ladyfinger|dele|dela|deles|delas} para forrar uma travessa de {pan 20x30}. Espalhe por cima metade do creme e repita as camadas."
  dust: "Peneire {o cocoa} por cima na hora de servir."
  tips: "A receita leva ovos crus: use ovos pasteurizados se for servir a crianças, grávidas, idosos ou pessoas doentes."
pt-PT:
  fold: "Junte {o mascarpone} ao creme de gemas, mexa só até ficar liso e envolva as claras delicadamente."
fr:
  title: "Tiramisu"
  aka: [tiramisu au café]
  cream: "Cassez {le egg} en séparant les blancs des jaunes et montez les blancs en neige ferme avec la moitié {du sugar}. À part, fouettez les jaunes avec le reste jusqu'à ce qu'ils blanchissent."
  fold: "Mélangez {le mascarpone} aux jaunes, juste pour lisser, puis incorporez délicatement les blancs."
  layer: "Trempez rapidement {le ladyfinger} dans {le coffee}[ mêlé {au marsala}] et rangez-en la moitié dans un plat de {pan 20x30}. Étalez la moitié de la crème et recommencez."
  dust: "Tamisez {le cocoa} dessus au moment de servir."
  tips: "Les œufs restent crus : prenez-les pasteurisés pour les enfants, les femmes enceintes et les personnes fragiles."
de:
  title: "Tiramisu"
  cream: "{Den egg} trennen und das Eiweiß mit der Hälfte {vom sugar} steif schlagen. Das Eigelb mit dem Rest {vom sugar} zu einer hellen, dicken Creme aufschlagen."
  fold: "{Den mascarpone} kurz unter die Creme rühren, dann den Eischnee unterheben."
  layer: "[{Den marsala} in {den coffee} rühren. ]Die Hälfte {vom ladyfinger} kurz in {den coffee} tauchen und eine Form ({pan 20x30}) damit auslegen. Die Hälfte der Creme daraufstreichen und beide Schichten wiederholen."
  dust: "Erst vor dem Servieren {den cocoa} darübersieben."
  tips: "Die Eier bleiben roh. Für Kinder, Schwangere, Ältere und Kranke deshalb pasteurisierte Eier verwenden."
it:
  title: "Tiramisù"
  aka: [tiramisù classico]
  cream: "Separate {il egg} e montate gli albumi a neve ferma con metà {del sugar}. A parte montate i tuorli con il resto, finché sono chiari e spumosi."
  fold: "Amalgamate {il mascarpone} ai tuorli senza lavorarlo troppo, poi incorporate gli albumi dal basso verso l'alto."
  layer: "Inzuppate per un attimo {il ladyfinger} {nel coffee}[ corretto con {il marsala}] e disponetene metà in una pirofila da {pan 20x30}. Coprite con metà della crema e ripetete."
  dust: "Setacciate {il cocoa} in superficie al momento di servire."
  tips: "Le uova restano crude: usatele pastorizzate per bambini, donne incinte e persone fragili."
