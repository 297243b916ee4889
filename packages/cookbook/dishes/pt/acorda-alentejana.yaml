home: [PT]
family: soup
serves: 4
prep: 8
aka: [açorda alentejana, açorda à alentejana, sopa alentejana, açorda de alho]
items:
  bread: 350 g, core, stale
  garlic: 4 clove, core
  cilantro: 1 bunch, core
  oil: olive-oil 6 tbsp
  egg: 4, optional
  water: 1.4 l
  salt: 1.5 tsp
steps: { pound: 5, boil: 8, pour: 3 }
en:
  title: Açorda alentejana
  aka: [Portuguese bread and garlic soup]
  pound: "Pound {the garlic+cilantro+salt} to a paste. Scrape into a large serving bowl and stir in {the oil}."
  boil: "Bring {the water} to the boil.[ Lower the heat, poach {the egg} until the whites are set and lift out.]"
  pour: "Pour the boiling liquid over the paste and stir. Slice {the bread} and push the slices down into the broth, then cover and leave to stand for {time}.[ Serve with {the egg} on top.]"
  tips: "Use a dense country loaf: a soft one dissolves."
es:
  title: Açorda alentejana
  aka: [sopa de ajo y cilantro portuguesa]
  pound: "Machaca {el garlic+cilantro+salt} en el mortero. Pasa esta pasta a una sopera y mézclala con {el oil}."
  boil: "Lleva {el water} a ebullición.[ Baja el fuego, escalfa {el egg} hasta que cuaje la clara y {egg=resérvalo}.]"
  pour: "Vierte el agua hirviendo en la sopera y remueve. Corta {el bread} en rebanadas, sumérgelas en el caldo, tapa y espera {time}.[ Sirve con {el egg} encima.]"
  tips: "Usa una hogaza de miga densa: si es blanda, se deshace."
pt:
  title: Açorda à alentejana
  aka: [açorda, açorda de coentros]
  pound: "Soque {o garlic+cilantro+salt} até obter uma pasta. Passe para uma terrina e misture {o oil}."
  boil: "Ferva {o water}.[ Baixe o fogo, escalfe {o egg} até a clara firmar e retire.]"
  pour: "Despeje o líquido ainda bem quente na terrina e mexa. Corte {o bread} em fatias, mergulhe-as no caldo, tampe e espere {time}.[ Sirva com {o egg} por cima.]"
  tips: "Prefira um pão de miolo denso, à moda do Alentejo, que não se desfaça."
pt-PT:
  pound: "Pise {o garlic+cilantro+salt} até obter uma pasta. Passe-a para uma terrina e misture {o oil}."
  boil: "Ferva {o water}.[ Baixe o lume, escalfe {o egg} até a clara prender e {egg=retire-o}.]"
fr:
  title: Açorda alentejana
  aka: [soupe au pain portugaise]
  pound: "Pilez {le garlic+cilantro+salt} au mortier. Mettez cette pâte dans une soupière et ajoutez {le oil}."
  boil: "Portez {le water} à ébullition.[ Baissez le feu, pochez {le egg} jusqu'à ce que le blanc soit pris, puis {egg=réservez-le}.]"
  pour: "Versez {le water} bouillante dans la soupière et remuez. Tranchez {le bread}, plongez les tranches dans la soupe, couvrez et laissez reposer {time}.[ Servez avec {le egg}.]"
  tips: "Choisissez une miche à mie dense, qui ne se délite pas."
de:
  title: Açorda alentejana
  aka: [portugiesische Brotsuppe]
  pound: "{Den garlic+cilantro+salt} im Mörser zerstoßen. In einer Terrine mit {dem oil} verrühren."
  boil: "{Den water} aufkochen.[ Die Hitze reduzieren, {den egg} darin pochieren, bis das Eiweiß fest ist, und herausheben.]"
  pour: "Das kochende Wasser in die Terrine gießen und umrühren. {Den bread} in Scheiben schneiden, in die Suppe drücken und zugedeckt {time} ziehen lassen.[ Mit {dem egg} servieren.]"
  tips: "Am besten eignet sich Brot mit dichter Krume, denn es zerfällt in der Suppe nicht."
it:
  title: Açorda alentejana
  aka: [zuppa di pane portoghese]
  pound: "Pestate {il garlic+cilantro+salt} nel mortaio. Trasferite in una zuppiera e unite {il oil}."
  boil: "Portate a bollore {il water}.[ Abbassate la fiamma, cuocete {il egg} in camicia finché l'albume è sodo e {egg=prelevatelo}.]"
  pour: "Versate il liquido bollente nella zuppiera e mescolate. Affettate {il bread}, immergete le fette, coprite e aspettate {time}.[ Servite con {il egg}.]"
  tips: "Scegliete una pagnotta dalla mollica fitta, che non si disfa."
