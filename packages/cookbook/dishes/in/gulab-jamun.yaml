home: [IN, PK, BD, NP]
family: sweets
classic: true
serves: 6
least: 3
difficulty: medium
prep: 3
aka: [gulab jamun, gulab jamoon]
items:
  powder: milk-powder 120 g, core, keep
  flour: 35 g
  raising: baking-powder 0.5 tsp, minor
  ghee: or butter 1 tbsp, minor
  milk: 70 ml, minor
  sugar: 300 g, core
  water: 350 ml
  cardamom: cardamom-pod 4, minor, crushed
  rose: rose-water 1 tsp, optional
  oil: for-frying
steps: { syrup: 6, shape: 10, heat-frying-oil: "5, 145C, of oil", fry: 7, steep: 2h }
en:
  title: Gulab jamun
  syrup: "Boil {the sugar+cardamom} in {the water} for {time}, until slightly sticky.[ Add {the rose}.] Keep warm."
  shape: "Rub {the ghee} into {the powder+flour+raising} and bind with just enough of {the milk} for a soft dough. Roll into {25 mm} balls with no cracks."
  fry: "Fry the balls for {time}, turning them constantly, until deep brown all over."
  steep: "Drop into the warm syrup and leave for {time} to swell."
  tips: "If the balls brown quickly, the heat is too high and the centres will be raw."
es:
  title: Gulab jamun
  syrup: "Hierve {el sugar+cardamom} en {el water} {time}, hasta obtener un almíbar ligero.[ Añade {el rose}.] Mantén el almíbar caliente."
  shape: "Mezcla con los dedos {el ghee+powder+flour+raising}. Añade {el milk} poco a poco, hasta obtener una masa blanda, y forma bolas de {25 mm} sin grietas."
  fry: "Fríe las bolas {time} sin dejar de girarlas, hasta que estén bien doradas."
  steep: "Pásalas al almíbar tibio y déjalas {time} para que se hinchen."
  tips: "Si las bolas se doran enseguida, el aceite está demasiado caliente y quedarán crudas por dentro."
pt:
  title: Gulab jamun
  syrup: "Ferva {o sugar+cardamom} {no water} por {time}, até obter uma calda rala.[ Junte {o rose}.] Mantenha a calda morna."
  shape: "Com a ponta dos dedos, misture {o ghee} com {o powder+flour+raising}. Junte {o milk} aos poucos, até a massa ficar macia. Faça bolinhas bem lisas de {25 mm}."
  fry: "Frite as bolinhas por {time}, virando-as sempre, até ficarem bem douradas por igual."
  steep: "Passe-as para a calda morna e deixe-as de molho por {time}, para incharem."
  tips: "Se as bolinhas dourarem muito depressa, o óleo está quente demais e elas ficarão cruas por dentro."
pt-PT:
  syrup: "Ferva {o sugar+cardamom} {no water} durante {time}, até obter uma calda leve.[ Junte {o rose}.] Mantenha a calda morna."
  tips: "Se as bolinhas dourarem muito depressa, é sinal de que o óleo está demasiado quente e vão ficar cruas por dentro."
fr:
  title: Gulab jamun
  syrup: "Faites bouillir {le sugar+cardamom} {time} dans {le water}.[ Ajoutez {le rose}.] Gardez ce sirop au chaud."
  shape: "Sablez {le powder+flour+raising} avec {le ghee}, puis ajoutez peu à peu {le milk} pour obtenir une pâte souple. Façonnez des boules de {25 mm} bien lisses, sans fissure."
  fry: "Faites frire les boules {time} en les tournant sans cesse, jusqu'à ce qu'elles soient bien brunes."
  steep: "Plongez-les dans le sirop tiède et laissez-les gonfler {time}."
  tips: "Si les boules brunissent vite, baissez le feu, sinon leur cœur restera cru."
de:
  title: Gulab Jamun
  syrup: "{Den sugar+cardamom} {time} {im water} zu einem leichten Sirup kochen.[ {Den rose} zugeben.] Warm halten."
  shape: "{Den powder+flour+raising} mit {dem ghee} verreiben und nach und nach mit {dem milk} zu einem weichen Teig verarbeiten. Daraus glatte, {25 mm} große Kugeln rollen, die keine Risse haben."
  fry: "Die Kugeln unter ständigem Wenden {time} tiefbraun frittieren."
  steep: "In den warmen Sirup legen und {time} quellen lassen."
  tips: "Bräunen die Kugeln zu schnell, ist die Hitze zu hoch und der Kern bleibt roh."
it:
  title: Gulab jamun
  syrup: "Fate bollire {il sugar+cardamom} {nel water} per {time}.[ Unite {il rose}.] Tenete in caldo lo sciroppo."
  shape: "Sabbiate {il ghee} con {il powder+flour+raising} e unite {il milk} poco alla volta, fino a ottenere un impasto morbido. Formate palline di {25 mm} senza crepe."
  fry: "Friggete le palline per {time}, girandole di continuo, finché sono ben brunite."
  steep: "Immergetele nello sciroppo tiepido e lasciatele gonfiare per {time}."
  tips: "Se le palline scuriscono subito, il fuoco è troppo alto e resteranno crude all'interno."
