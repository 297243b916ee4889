home: [NG, GH]
family: stew
classic: true
serves: 6
least: 3
prep: 15
aka: [egusi, egusi soup, ofe egusi]
items:
  egusi: 200 g, core
  meat: stewing-beef or goat 700 g, core, chunks
  onion: 2, chopped
  capsicum: red-pepper 2, chopped
  hot: habanero 1, minor
  palm: palm-oil 100 ml
  shrimp: dried-shrimp 20 g, optional, ground
  fish: smoked-mackerel 150 g, optional, torn
  spinach: 250 g, shredded
  water: 1 l
  salt: 2 tsp
steps: { boil: 70, fry: 10, curds: 12, finish: 10 + 3 }
en:
  title: Egusi soup
  boil: "Simmer {the meat+salt} in {the water} with half of {the onion}, covered, for {time}, until tender. Keep the broth."
  fry: "Blend {the capsicum+hot} with the rest of {the onion} and fry in {the palm} over a medium heat for {time}. Add half of the broth."
  curds: "Mix {the egusi} with a little water to make a thick paste and drop in by the spoonful. Cover and simmer for {time} without stirring, so that it sets in curds."
  finish: "Add {the meat+shrimp+fish}, loosen with more broth and simmer for {time}. Stir in {the spinach} and cook for {time2}."
  tips: "The paste should be stiff enough to hold its shape on a spoon. A wet one dissolves instead of setting."
  serve: "With pounded yam or eba."
es:
  title: Sopa de egusi
  boil: "Pon {el meat} en una olla con {el water}, {el salt} y la mitad {del onion}. Tapa y cuece {time}, hasta que la carne esté tierna. Guarda el caldo."
  fry: "Tritura {el capsicum+hot} con el resto {del onion} y sofríe este puré {time} en {el palm} a fuego medio. Añade la mitad del caldo."
  curds: "Humedece {el egusi} hasta formar una masa espesa y échala a cucharadas en la salsa. Tapa y cuece {time} sin remover, para que cuaje en grumos."
  finish: "Agrega {el meat+shrimp+fish}, aligera con más caldo y cuece {time}. Incorpora {el spinach} y cocina {time2}."
  tips: "La masa debe sostenerse en la cuchara. Si queda muy húmeda, se disuelve en vez de cuajar."
  serve: "Con ñame machacado o eba."
pt:
  title: Sopa de egusi
  boil: "Cozinhe {o meat} com {o water}, {o salt} e metade {do onion} por {time}, com tampa, até amaciar. Guarde o caldo."
  fry: "Triture {o capsicum+hot} com o restante {do onion} e refogue {no palm} em fogo médio por {time}. Junte metade do caldo."
  curds: "Umedeça {o egusi} com um pouco de água até formar uma pasta grossa e junte-a à panela, às colheradas. Tampe e cozinhe por {time}, sem mexer, para que a pasta firme em pequenos grumos."
  finish: "Acrescente mais um pouco de caldo, {o meat+shrimp+fish} e cozinhe por {time}. Junte {o spinach} e cozinhe por mais {time2}."
  tips: "A pasta deve ficar firme na colher. Se estiver mole, desfaz-se em vez de formar grumos."
  serve: "Com inhame pilado ou eba."
pt-PT:
  boil: "Coza {o meat} com {o water}, {o salt} e metade {do onion} durante {time}, com a panela tapada, até {meat=ficar/ficarem} {meat=tenro}. Guarde o caldo."
  fry: "Triture {o capsicum+hot} com o resto {do onion} e refogue a mistura {no palm} em lume médio durante {time}. Junte metade do caldo."
  curds: "Humedeça {o egusi} com um pouco de água até formar uma pasta espessa e junte-a à panela, às colheradas. Tape e cozinhe durante {time}, sem mexer, para que a pasta solidifique em pequenos grumos."
fr:
  title: Sauce egusi
  aka: [soupe egusi, sauce pistache]
  boil: "Faites mijoter {le meat} {time} à couvert avec {le water}, {le salt} et la moitié {du onion}, jusqu'à ce que la viande soit tendre. Gardez le bouillon."
  fry: "Mixez {le capsicum+hot} avec le reste {du onion} et faites revenir cette purée {time} dans {le palm}, à feu moyen. Mouillez avec la moitié du bouillon."
  curds: "Humectez {le egusi} pour obtenir une pâte épaisse et déposez-la par cuillerées dans la sauce. Couvrez et laissez prendre {time} sans remuer."
  finish: "Ajoutez {le meat+shrimp+fish}, détendez la sauce avec du bouillon et laissez mijoter {time}. Incorporez {le spinach} et laissez cuire {time2}."
  tips: "La pâte doit tenir sur la cuillère. Trop humide, elle se dissout au lieu de prendre."
  serve: "Avec de l'igname pilée ou de l'eba."
de:
  title: Egusi-Suppe
  boil: "Die Hälfte {vom onion} mit {dem meat+water+salt} aufsetzen und zugedeckt {time} köcheln lassen, bis das Fleisch weich ist. Den Sud aufbewahren."
  fry: "Den Rest {vom onion} mit {dem capsicum+hot} pürieren und {im palm} bei mittlerer Hitze {time} braten. Die Hälfte des Suds angießen."
  curds: "{Den egusi} mit wenig Wasser zu einer dicken Paste verrühren und löffelweise in die Suppe setzen. Zugedeckt {time} ohne Rühren stocken lassen."
  finish: "{Den meat+shrimp+fish} sowie etwas Sud zugeben und {time} köcheln lassen. {Den spinach} noch {time2} mitgaren."
  tips: "Die Paste muss so fest sein, dass sie auf dem Löffel ihre Form behält. Ist sie zu feucht, löst sie sich auf, statt zu stocken."
  serve: "Mit gestampftem Yams oder Eba."
it:
  title: Zuppa di egusi
  boil: "Lessate {il meat} con {il water}, {il salt} e metà {del onion} per {time} con il coperchio, finché la carne si ammorbidisce. Tenete da parte il brodo."
  fry: "Frullate {il capsicum+hot} con il resto {del onion} e soffriggete {time} {nel palm} a fuoco medio. Unite metà del brodo."
  curds: "Inumidite {il egusi} con poca acqua fino a ottenere un composto denso e versatelo a cucchiaiate nel sugo. Coprite e fate rapprendere per {time} senza mescolare."
  finish: "Aggiungete {il meat+shrimp+fish} con altro brodo e cuocete {time}. Unite {il spinach} per gli ultimi {time2}."
  tips: "Il composto di {egusi} deve reggersi sul cucchiaio. Se è troppo umido, si scioglie invece di rapprendersi."
  serve: "Con igname pestato o eba."
