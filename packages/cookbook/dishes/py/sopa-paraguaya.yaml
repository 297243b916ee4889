home: [PY, AR]
family: bread
classic: true
serves: 8
prep: 10
aka: [sopa paraguaya]
items:
  cornmeal: 350 g, core
  onion: 3, core, sliced-thin
  cheese: fresh-cheese or cremoso-cheese or mozzarella 350 g, core, crumbled
  egg: 4
  milk: 550 ml
  fat: butter or lard 90 g
  salt: 1.5 tsp
steps: { soften: 12 + 10, heat-oven: 200C, mix: 6, bake: 40-45 + 10 }
en:
  title: Sopa paraguaya
  aka: [Paraguayan cornbread]
  soften: "Cook {the onion} gently in {the fat} with {the salt} for {time}, until soft but pale. Cool for {time2}."
  mix: "Whisk {the egg} until foamy and stir in {the onion+cheese}. Add {the cornmeal+milk} alternately, to make a loose batter."
  bake: "Pour into a greased {pan 20x30} tin and bake for {time}, until golden and just firm. Rest for {time2} and cut into squares."
  tips: "Don't worry if the batter looks too runny: that is what keeps the sopa moist."
es:
  title: Sopa paraguaya
  soften: "Rehoga {el onion} en {el fat} con {el salt} {time} a fuego bajo, sin que {onion=se dore/doren}. Deja templar {time2}."
  mix: "Bate {el egg} hasta que {egg=esté espumoso} y agrega {el onion+cheese}. Incorpora {el cornmeal+milk} de forma alternada, hasta obtener una mezcla fluida."
  bake: "Viértela en un molde engrasado de {pan 20x30} y hornea {time}, hasta que esté dorada y apenas firme. Déjala reposar {time2} y córtala en cuadrados."
  tips: "No te preocupes si la mezcla parece demasiado líquida: así quedará húmeda después de hornearla."
pt:
  title: Sopa paraguaia
  soften: "Refogue {o onion} {no fat} com {o salt} em fogo baixo por {time}, sem dourar. Deixe amornar por {time2}."
  mix: "Bata {o egg} até espumar e junte {o onion+cheese}. Acrescente {o cornmeal+milk}, alternando, até obter uma massa mole."
  bake: "Despeje em uma assadeira untada de {pan 20x30} e asse por {time}, até dourar e firmar. Espere {time2} e corte em quadrados."
  tips: "É normal a massa parecer líquida demais: é isso que deixa a sopa paraguaia úmida depois de assada."
pt-PT:
  soften: "Refogue {o onion} {no fat} com {o salt} em lume brando durante {time}, sem deixar alourar. Deixe amornar durante {time2}."
  bake: "Deite a massa num tabuleiro untado de {pan 20x30} e leve ao forno durante {time}, até dourar e ganhar firmeza. Espere {time2} e corte em quadrados."
  tips: "É normal a massa parecer demasiado líquida: é isso que deixa a sopa paraguaia húmida depois de cozida."
fr:
  title: Sopa paraguaya
  soften: "Faites fondre {le onion} dans {le fat} avec {le salt} {time}, sans coloration. Laissez tiédir {time2}."
  mix: "Fouettez {le egg} jusqu'à ce {egg=qu'il soit} {egg|mousseux|mousseuse|mousseux|mousseuses}, puis ajoutez {le onion+cheese}. Incorporez en alternance {le cornmeal+milk}."
  bake: "Versez la pâte dans un moule graissé de {pan 20x30} et enfournez pour {time}, jusqu'à ce que la sopa soit dorée et tout juste prise. Attendez {time2} avant de la couper en carrés."
  tips: "La pâte doit sembler trop liquide : c'est le secret du moelleux."
de:
  title: Sopa paraguaya
  soften: "{Den onion} mit {dem salt} {im fat} {time} glasig dünsten. {time2} abkühlen lassen."
  mix: "{Den egg} schaumig schlagen und {den onion+cheese} einrühren. Abwechselnd {den cornmeal+milk} zugeben."
  bake: "Den Teig in einer gefetteten Form ({pan 20x30}) {time} goldbraun backen. {time2} ruhen lassen und in Stücke schneiden."
  tips: "Der Teig darf ruhig sehr flüssig wirken, so bleibt die Sopa saftig."
it:
  title: Sopa paraguaya
  soften: "Stufate {il onion} {nel fat} con {il salt} per {time}, senza far colorire. Fate intiepidire {time2}."
  mix: "Montate {il egg} e unite {il onion+cheese}. Incorporate {il cornmeal} poco alla volta, {cornmeal=alternandolo} {al milk}."
  bake: "Versate in una teglia unta da {pan 20x30} e infornate {time}, finché la torta è dorata e appena soda. Attendete {time2} e tagliate a quadrotti."
  tips: "Non preoccupatevi se l'impasto sembra troppo liquido: è così che la torta resta umida."
