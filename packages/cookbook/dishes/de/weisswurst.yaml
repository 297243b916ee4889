home: [DE, AT]
family: sausage
classic: true
serves: 4
prep: 1
aka: [Weißwurst, Weisswurst]
items:
  wurst: weisswurst 8, core
  mustard: sweet-mustard 4 tbsp
  pretzel: 4
steps: { boil: 8, steep: 12-15 }
en:
  title: Weisswurst with pretzels
  boil: "Bring a large pot of lightly salted water to the boil, take it off the heat and let the bubbling stop."
  steep: "Add {the wurst}, cover and leave for {time}, until piping hot and cooked through. Do not let the water boil, or the skins will split. To eat, slit each one lengthways, peel off the skin and enjoy with {the mustard+pretzel}."
es:
  title: Weisswurst con pretzels
  boil: "Hierve abundante agua ligeramente salada, retírala del fuego y espera a que deje de burbujear."
  steep: "Sumerge {el wurst} en el agua, tapa y deja reposar {time}, hasta que {wurst=esté} bien {wurst=caliente} por dentro. El agua no debe hervir, porque la piel reventaría. Abre {el wurst} a lo largo, {wurst=pélalo} y {wurst=sírvelo} con {el mustard+pretzel}."
pt:
  title: Weisswurst com pretzel
  boil: "Ferva bastante água levemente salgada, tire do fogo e espere parar de borbulhar."
  steep: "Junte {o wurst}, tampe e deixe por {time}, até {wurst=ficar/ficarem} bem {wurst=quente/quentes} por dentro; a água não deve voltar a ferver, senão a pele se rompe. {wurst=Corte-o} ao comprido, tire a pele e sirva com {o mustard+pretzel}."
pt-PT:
  boil: "Ferva bastante água com um pouco de sal, retire-a do lume e espere que pare de borbulhar."
  steep: "Junte {o wurst}, tape e {wurst=deixe-o} na água durante {time}, até {wurst=ficar/ficarem} bem {wurst=quente/quentes} por dentro; a água não deve voltar a ferver, senão a pele rebenta. {wurst=Corte-o} ao comprido, retire a pele e {wurst=sirva-o} com {o mustard+pretzel}."
fr:
  title: Weisswurst et bretzels
  boil: "Portez à ébullition une grande casserole d'eau légèrement salée, retirez-la du feu et attendez que l'eau ne bouille plus."
  steep: "Plongez-y {le wurst}, couvrez et {wurst=laissez-le} chauffer à cœur pendant {time}, sans faire bouillir, sinon la peau éclaterait. {wurst=Fendez-le}, retirez la peau et servez avec {le mustard+pretzel}."
de:
  title: Weißwurstfrühstück
  aka: [Weißwürste, Münchner Weißwurst]
  boil: "Reichlich leicht gesalzenes Wasser aufkochen, vom Herd nehmen und warten, bis es nicht mehr sprudelt."
  steep: "{Den wurst} darin zugedeckt {time} ziehen lassen, bis {wurst=er} durch und durch heiß {wurst=ist/sind}. Das Wasser darf nicht kochen, sonst platzt die Haut. Jede Wurst längs einschneiden, häuten und mit {dem mustard+pretzel} essen."
it:
  title: Weisswurst con brezel
  boil: "Portate a bollore abbondante acqua poco salata, togliete dal fuoco e aspettate che smetta di bollire."
  steep: "Immergete {il wurst}, coprite e {wurst=lasciatelo} scaldare per {time} a fuoco spento, perché il bollore spaccherebbe la pelle. Quando {wurst=è caldo} fino al cuore, {wurst=incidetelo}, {wurst=spellatelo} e {wurst=servitelo} con {il mustard+pretzel}."
