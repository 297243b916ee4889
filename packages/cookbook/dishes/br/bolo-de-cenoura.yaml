home: [BR]
family: cake
classic: true
serves: 12
prep: 10
aka: [bolo de cenoura]
items:
  carrot: 270 g, core, peeled-chunks
  egg: 3, core
  oil: 180 ml
  sugar: 300 g
  flour: or gluten-free-flour 260 g, core
  powder: baking-powder 1 tbsp, minor
  chocolate: dark-chocolate 150 g, chopped
  cream: cooking-cream 120 ml, minor
steps: { heat-oven: 180C, blend: 3, mix: 3, bake: 40, top: 20 }
en:
  title: Brazilian carrot cake
  blend: "Blend {the carrot+egg+oil+sugar} for {time}, until perfectly smooth."
  mix: "Pour into a bowl, whisk in {the flour} just until combined, then fold in {the powder}."
  bake: "Bake in a greased {pan 20x30} tin for {time}, until a skewer comes out clean."
  top: "Leave to cool for {time}.[ Melt {the chocolate+cream} over a very low heat and spread over the top.]"
  tips: "Weigh {the carrot}, as too large a quantity will make the cake sink."
es:
  title: Bizcocho de zanahoria brasileño
  aka: [pastel de zanahoria brasileño, torta de zanahoria brasileña]
  blend: "Tritura {el carrot+egg+oil+sugar} {time}, hasta obtener una crema muy fina."
  mix: "Pasa la crema a un bol e incorpora {el flour}, sin batir demasiado. Por último, añade {el powder}."
  bake: "Vierte la masa en un molde engrasado de {pan 20x30} y hornéala {time}, hasta que al pincharla con un palillo este salga limpio."
  top: "Deja templar el bizcocho {time}.[ Funde {el chocolate} con {el cream} a fuego muy bajo y extiende esta cobertura por encima.]"
  tips: "Pesa {el carrot}: si pones demasiada cantidad, el bizcocho se hundirá."
pt:
  title: Bolo de cenoura com cobertura
  aka:
    [
      bolo de cenoura com chocolate,
      bolo de cenoura de liquidificador,
      bolo de cenoura com cobertura de chocolate,
    ]
  blend: "Bata {o carrot+egg+oil+sugar} no liquidificador por {time}, até obter um creme bem liso."
  mix: "Passe o creme para uma tigela e incorpore {o flour} com uma espátula, sem bater demais. Por último, junte {o powder}."
  bake: "Asse em uma forma untada de {pan 20x30} por {time}, até o palito sair limpo."
  top: "Deixe o bolo amornar por {time}.[ Derreta {o chocolate} com {o cream} em fogo bem baixo e espalhe a cobertura por cima.]"
  tips: "Pese {o carrot}: se passar da quantidade indicada, o bolo fica pesado e não cresce."
pt-PT:
  blend: "Triture {o carrot+egg+oil+sugar} na liquidificadora durante {time}, até obter um creme bem liso."
  mix: "Passe o creme para uma tigela e incorpore {o flour} com uma espátula, sem bater demasiado. Por último, junte {o powder}."
  tips: "Pese {o carrot}: se ultrapassar a quantidade indicada, o bolo fica pesado e não cresce."
fr:
  title: Gâteau à la carotte brésilien
  blend: "Mixez {le carrot+egg+oil+sugar} {time}, jusqu'à obtenir une crème bien lisse."
  mix: "Versez-la dans un saladier et incorporez {le flour} sans trop travailler la pâte, puis ajoutez {le powder}."
  bake: "Versez la pâte dans un moule graissé de {pan 20x30} et enfournez pour {time} : la lame d'un couteau doit ressortir sèche."
  top: "Laissez tiédir {time}.[ Faites fondre {le chocolate+cream} à feu très doux et nappez-en le gâteau.]"
  tips: "Pesez bien {le carrot} : si vous en mettez trop, le gâteau retombera."
de:
  title: Brasilianischer Karottenkuchen
  aka: [brasilianischer Möhrenkuchen]
  blend: "{Den carrot+egg+oil+sugar} im Mixer {time} ganz glatt pürieren."
  mix: "Die Masse in eine Schüssel gießen, {den flour} nur kurz unterrühren und zuletzt {den powder} unterziehen."
  bake: "Den Teig in einer gefetteten Form ({pan 20x30}) {time} backen, bis ein Holzstäbchen sauber bleibt."
  top: "{time} abkühlen lassen.[ {Den chocolate+cream} bei kleinster Hitze schmelzen und auf den Kuchen streichen.]"
  tips: "{Den carrot} abwiegen: Zu viel davon macht den Kuchen speckig."
it:
  title: Torta di carote brasiliana
  blend: "Frullate {il carrot+egg+oil+sugar} per {time}, fino ad avere una crema liscissima."
  mix: "Versate la crema in una ciotola e incorporate {il flour}, senza lavorare troppo l'impasto; unite infine {il powder}."
  bake: "Infornate per {time} in una teglia unta da {pan 20x30}, finché uno stecchino esce asciutto."
  top: "Fate intiepidire la torta per {time}.[ Sciogliete {il chocolate} con {il cream} a fuoco bassissimo e spalmate la glassa sulla superficie.]"
  tips: "Pesate {il carrot}: un eccesso fa afflosciare la torta."
