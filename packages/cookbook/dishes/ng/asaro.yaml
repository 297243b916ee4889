home: [NG]
family: stew
serves: 4
prep: 12
aka: [asaro, yam porridge, yam pottage]
items:
  yam: 1 kg, core, peeled-chunks
  capsicum: red-pepper 2, core, chopped
  tomato: 2, chopped
  onion: 1, chopped
  hot: habanero 1, minor
  palm: palm-oil 5 tbsp
  fish: smoked-mackerel 150 g, optional, torn
  spinach: 100 g, optional, shredded
  stock: 650 ml
  salt: 0.5 tsp
steps: { boil: 25, mash: 5 }
en:
  title: Asaro (yam porridge)
  boil: "Blend {the capsicum+tomato+onion+hot} and pour over {the yam} in a pot. Add {the stock+palm+salt}, cover and boil gently for {time}, until soft."
  mash: "Crush about a third of the pieces into the sauce.[ Stir in {the fish+spinach}.] Cook over a low heat for {time}, until thick."
  tips: "Use the white West African tuber with bark-like skin, and wear gloves to peel it, as the raw flesh can make your hands itch."
es:
  title: Asaro (guiso de ñame)
  boil: "Tritura {el capsicum+tomato+onion+hot} y vierte el puré sobre {el yam} en una olla. Añade {el stock+palm+salt}, tapa y cuece {time}, hasta que {el yam} {yam=se ablande/ablanden}."
  mash: "Aplasta un tercio {del yam} en la salsa.[ Incorpora {el fish+spinach}.] Deja espesar {time} a fuego suave."
  tips: "Usa {yam.sg} de la variedad africana, de pulpa blanca y piel leñosa, y pélalo con guantes: en crudo puede irritar las manos."
pt:
  title: "Asaro (ensopado de {yam.sg})"
  boil: "Triture {o capsicum+tomato+onion+hot}. Ponha {o yam} em uma panela e cubra com esse molho. Junte {o stock+palm+salt}, tampe e cozinhe por {time}, até os pedaços ficarem macios."
  mash: "Amasse um terço {do yam} no próprio molho.[ Junte {o fish+spinach}.] Deixe engrossar em fogo baixo por {time}."
  tips: "Prefira {o yam} de polpa branca e casca grossa. Use luvas para descascar, pois a polpa crua pode irritar as mãos."
pt-PT:
  mash: "Esmague um terço {do yam} no próprio molho.[ Junte {o fish+spinach}.] Deixe engrossar em lume brando durante {time}."
fr:
  title: Asaro (ragoût d'igname)
  boil: "Mixez {le capsicum+tomato+onion+hot}, puis versez cette purée sur {le yam} dans une cocotte. Ajoutez {le stock+palm+salt}, couvrez et faites cuire {time}, jusqu'à ce que les morceaux {de yam} soient tendres."
  mash: "Écrasez un tiers {du yam} dans la sauce.[ Incorporez {le fish+spinach}.] Laissez épaissir {time} à feu doux."
  tips: "Choisissez {du yam.sg} blanche d'Afrique de l'Ouest et pelez-la avec des gants : crue, elle peut irriter les mains."
de:
  title: Asaro (Yamseintopf)
  boil: "{Den capsicum+tomato+onion+hot} pürieren. {Den yam} in einen Topf geben und das Püree darübergießen. {Den stock+palm+salt} zugeben und alles zugedeckt {time} kochen, bis {der yam} weich {yam=ist/sind}."
  mash: "Ein Drittel {vom yam} in der Sauce zerdrücken.[ {Den fish+spinach} unterrühren.] Den Eintopf bei milder Hitze {time} eindicken lassen."
  tips: "Am besten eignet sich die weiße westafrikanische Sorte. Beim Schälen Handschuhe tragen, denn die rohe Knolle kann die Haut reizen."
it:
  title: Asaro (stufato di igname)
  boil: "Mettete {il yam} in una pentola. Frullate {il capsicum+tomato+onion+hot} e versatevi sopra la salsa ottenuta. Unite {il stock+palm+salt}, coprite e cuocete per {time}, finché tutto è tenero."
  mash: "Schiacciate nel sugo un terzo {del yam}.[ Incorporate {il fish+spinach}.] Fate addensare per {time} a fuoco basso."
  tips: "Usate la varietà di {yam.sg} a polpa bianca dell'Africa occidentale e sbucciatela con i guanti: da cruda può irritare le mani."
