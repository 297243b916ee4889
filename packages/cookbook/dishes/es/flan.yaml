home: [ES, AR, MX, UY, CL, CO, PE]
family: custard
classic: true
serves: 6
least: 4
prep: 5
aka: [flan de huevo, flan casero]
items:
  egg: 5, core
  milk: 600 ml, core
  sugar: 120 g
  burnt: sugar 100 g, for-caramel, keep
  vanilla: 1 tsp, optional
steps: { heat-oven: 160C, caramel: 7, mix: 5, bake: 50-60, cool: 4h }
en:
  title: Spanish flan
  aka: [flan, caramel flan]
  caramel: "Melt {the burnt} for the caramel over a medium heat, swirling rather than stirring, until amber. Pour carefully into a {pan 18} mould and tilt to coat the base."
  mix: "Warm {the milk+vanilla}. Stir {the egg} with the remaining {sugar} without frothing, whisk in the warm liquid and strain into the mould."
  bake: "Cover the mould with foil, set it in a roasting tin of hot water and bake for {time}, until a knife inserted in the centre comes out clean."
  cool: "Let the flan cool, then chill it for {time}. Run a knife around the edge and turn it out onto a deep plate."
  tips: "The water must never boil, or the flan will be full of holes."
es:
  title: Flan de huevo
  aka: [flan, flan de vainilla]
  caramel: "Para el caramelo, funde {el burnt} a fuego medio, sin remover, hasta que tome color ámbar. Viértelo con cuidado en una flanera de {pan 18} y cubre el fondo."
  mix: "Calienta ligeramente {el milk+vanilla}. Mezcla {el egg} con el resto {del sugar} sin hacer espuma, añade {el milk} y vierte la mezcla en el molde a través de un colador."
  bake: "Tapa con papel de aluminio y hornea al baño maría {time}, hasta que, al pinchar el flan con un cuchillo, este salga limpio."
  cool: "Deja enfriar y refrigera {time}. Pasa un cuchillo por el borde y desmolda en un plato hondo."
  tips: "El agua del baño no debe hervir, o el flan saldrá con agujeros."
pt:
  title: Flan de ovos
  aka: [flan, pudim flan]
  caramel: "Para o caramelo, derreta {o burnt} em fogo médio, sem mexer, até ficar cor de âmbar. Despeje com cuidado em uma forma de {pan 18} e espalhe pelo fundo."
  mix: "Aqueça ligeiramente {o milk+vanilla}. Misture {o egg} com o restante {do sugar}, sem fazer espuma, e junte {o milk}. Passe a mistura por uma peneira e despeje-a na forma."
  bake: "Cubra com papel-alumínio e asse em banho-maria por {time}, até uma faca sair limpa."
  cool: "Deixe esfriar e leve à geladeira por {time}. Passe uma faca pela borda e desenforme em um prato fundo."
  tips: "A água do banho-maria não deve ferver, senão o flan fica com furinhos."
pt-PT:
  title: "Pudim flan"
  caramel: "Para o caramelo, derreta {o burnt} em lume médio, sem mexer, até ficar cor de âmbar. Deite-o com cuidado numa forma de {pan 18} e espalhe-o pelo fundo."
  mix: "Aqueça ligeiramente {o milk+vanilla}. Misture {o egg} com o resto {do sugar}, sem fazer espuma, e junte {o milk}. Passe a mistura por um passador e deite-a na forma."
  bake: "Cubra com papel de alumínio e leve ao forno, em banho-maria, durante {time}, até uma faca sair limpa."
  cool: "Deixe arrefecer o pudim e leve-o ao frigorífico durante {time}. Passe uma faca à volta da forma e desenforme-o para um prato fundo."
  tips: "A água do banho-maria não deve ferver, senão o pudim fica com buraquinhos."
fr:
  title: Flan aux œufs espagnol
  aka: [flan espagnol]
  caramel: "Faites fondre {le burnt} prévu pour le caramel à feu moyen, sans remuer, jusqu'à obtenir une couleur ambrée. Versez le caramel avec précaution dans un moule de {pan 18} et nappez-en le fond."
  mix: "Faites tiédir {le milk+vanilla}. Mélangez {le egg} et le reste {du sugar} sans faire mousser, délayez avec {le milk} tiède, puis versez la préparation dans le moule à travers une passoire fine."
  bake: "Couvrez le moule de papier d'aluminium et faites cuire le flan {time} au four, au bain-marie : la lame d'un couteau doit en ressortir propre."
  cool: "Laissez refroidir le flan, puis réfrigérez-le {time}. Décollez-en le bord au couteau et démoulez-le sur un plat creux."
  tips: "Le bain-marie ne doit pas bouillir, sinon le flan sera plein de petits trous."
de:
  title: Spanischer Flan
  aka: [Flan, Karamellflan]
  caramel: "{Den burnt} für den Karamell bei mittlerer Hitze ohne Rühren bernsteinfarben schmelzen. Vorsichtig in eine Form ({pan 18}) gießen und diese damit ausschwenken."
  mix: "{Den milk+vanilla} erwärmen. {Den egg} mit dem Rest {vom sugar} verrühren, nicht schaumig schlagen. Beides mischen und durch ein Sieb in die Form gießen."
  bake: "Mit Alufolie abdecken und im heißen Wasserbad {time} im Ofen garen, bis ein Messer sauber herauskommt."
  cool: "Abkühlen lassen und {time} kalt stellen. Den Rand lösen und den Flan auf einen tiefen Teller stürzen."
  tips: "Das Wasserbad darf nicht kochen, sonst bekommt der Flan Löcher."
it:
  title: Flan spagnolo
  aka: [flan di uova]
  caramel: "Per il caramello, sciogliete {il burnt} a fuoco medio, senza mescolare, finché è ambrato. Versatelo con cautela in uno stampo da {pan 18} e rivestite il fondo."
  mix: "Intiepidite {il milk+vanilla}. Mescolate {il egg} con il resto {del sugar} senza montare, unite {il milk} e versate il composto nello stampo attraverso un colino."
  bake: "Coprite con alluminio e infornate a bagnomaria per {time}, finché una lama esce pulita."
  cool: "Fate raffreddare il flan e tenetelo in frigo per {time}. Staccatelo dal bordo dello stampo e sformatelo su un piatto fondo."
  tips: "L'acqua del bagnomaria non deve bollire, o il flan si riempie di buchi."
