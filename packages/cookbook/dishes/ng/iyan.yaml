home: [NG]
family: mash
serves: 4
prep: 10
aka: [iyan, pounded yam]
items:
  yam: 1 kg, core, peeled-chunks
  water: 1.5 l
steps: { boil: 25, pound: 8 }
en:
  title: Pounded yam
  boil: "Boil {the yam} in {the water}, unsalted, for {time}, until completely soft. Drain, keeping some of the liquid."
  pound: "While the pieces are still very hot, pound them in a mortar or blend them in a food processor, adding spoonfuls of the cooking liquid, until smooth and stretchy. Shape into balls with wet hands."
  tips: "Work out every lump before adding any liquid: once the mixture is wet, the lumps will not break down."
  serve: "With egusi or efo riro."
es:
  title: Iyan (ñame machacado)
  boil: "Cuece {el yam} en {el water} durante {time}, sin sal, hasta que {yam=esté} muy {yam=tierno}. {yam=Escúrrelo} y reserva un poco del agua de cocción."
  pound: "Sin dejar que se enfríe, machaca {el yam} en un mortero o con un robot de cocina, añadiendo el agua reservada a cucharadas, hasta obtener una masa lisa y elástica. Forma bolas con las manos mojadas."
  tips: "Deshaz todos los grumos antes de añadir agua: una vez que la masa está húmeda, ya no se pueden eliminar."
  serve: "Con egusi o efo riro."
pt:
  title: "Iyan ({yam.sg} pilado)"
  boil: "Cozinhe {o yam} {no water} por {time}, sem sal, até os pedaços ficarem bem macios. Escorra e reserve um pouco da água do cozimento."
  pound: "Soque {o yam} ainda {yam=quente} no pilão ou triture no processador, juntando colheradas da água reservada, até obter uma massa lisa e elástica. Faça bolas com as mãos molhadas."
  tips: "Desfaça todos os grumos antes de juntar a água, pois depois fica muito difícil eliminá-los."
  serve: "Com egusi ou efo riro."
pt-PT:
  boil: "Coza {o yam} {no water} durante {time}, sem sal, até os pedaços ficarem bem macios. Escorra-os e reserve um pouco da água da cozedura."
  pound: "Pise {o yam} ainda {yam=quente} no almofariz ou {yam=triture-o} no robô de cozinha, juntando colheradas da água reservada, até obter uma massa lisa e elástica. Faça bolas com as mãos molhadas."
fr:
  title: Igname pilée
  aka: [foutou igname]
  boil: "Faites cuire {le yam} {time} dans {le water}, sans saler, jusqu'à ce {yam=qu'il soit} bien {yam=tendre}. {yam=Égouttez-le} en réservant un peu d'eau de cuisson."
  pound: "Pilez {le yam} encore {yam=chaud} au mortier ou {yam=passez-le} au robot, en ajoutant quelques cuillerées d'eau de cuisson, jusqu'à obtenir une pâte lisse et élastique. Formez des boules avec les mains mouillées."
  tips: "Écrasez tous les grumeaux avant d'ajouter de l'eau : une fois la pâte détendue, il est impossible de les éliminer."
  serve: "Avec une sauce egusi ou un efo riro."
de:
  title: Iyan (gestampfter Yams)
  boil: "{Den yam} {im water} ungesalzen {time} ganz weich kochen. Abgießen und etwas Kochwasser aufheben."
  pound: "{Den yam} noch heiß im Mörser stampfen oder im Zerkleinerer mixen und löffelweise Kochwasser zugeben, bis die Masse glatt und zäh ist. Mit nassen Händen Kugeln formen."
  tips: "Alle Klümpchen zerstampfen, bevor das Kochwasser dazukommt, denn danach lösen sie sich nicht mehr auf."
  serve: "Zu Egusi oder Efo Riro."
it:
  title: Iyan (igname pestato)
  boil: "Lessate {il yam} {nel water} per {time}, senza salare, finché la polpa è tenerissima. Scolate tenendo da parte un po' di liquido."
  pound: "Pestate {il yam} ancora {yam=caldo} nel mortaio, oppure {yam=lavoratelo} nel mixer, unendo il liquido di cottura a cucchiaiate, fino a ottenere un impasto liscio ed elastico. Formate delle palle con le mani bagnate."
  tips: "Eliminate tutti i grumi prima di unire il liquido: nell'impasto bagnato non si sciolgono più."
  serve: "Con egusi o efo riro."
