home: [ES, MX, AR, CO, PE, CL, UY]
family: pudding
classic: true
serves: 4
prep: 3
aka: [arroz con leche]
items:
  rice: short-grain-rice or rice or jasmine-rice or basmati-rice 120 g, core, keep
  milk: 1 l, core
  sugar: 90 g
  stick: cinnamon-stick 1, minor
  lemon: 1, optional
  cinnamon: 0.5 tsp, optional
steps: { infuse: 6, simmer: 35-40, sweeten: 5, cool: 20 }
en:
  title: Arroz con leche
  aka: [Spanish rice pudding, Mexican rice pudding]
  infuse: "Bring {the milk} to a simmer with {the stick}[ and a few strips of peel from {the lemon}]."
  simmer: "Add {the rice} and cook over a very low heat for {time}, stirring often, until the grains are completely soft."
  sweeten: "Stir in {the sugar} and cook for {time} more. It should still be loose, as it thickens on cooling."
  cool: "Remove the aromatics and spoon into bowls[, then dust with {the cinnamon}]. Serve warm, or chill promptly."
  tips: "Sweeten the pudding only at the end, or it will catch on the bottom of the pan."
es:
  title: Arroz con leche
  infuse: "Calienta {el milk} con {el stick}[ y unas tiras de piel {del lemon}] hasta que empiece a hervir."
  simmer: "Añade {el rice} y cuece {time} a fuego muy suave, removiendo a menudo, hasta que el grano esté muy tierno."
  sweeten: "Incorpora {el sugar} y cuece {time} más. Debe quedar algo caldoso, porque espesa al enfriarse."
  cool: "Retira {el stick}[ y la piel {del lemon}] y reparte el arroz en cuencos.[ Espolvoréalo con {el cinnamon}.] Sírvelo tibio o refrigéralo pronto."
  tips: "Añade {el sugar} solo al final para que el arroz no se pegue al fondo."
pt:
  title: Arroz con leche
  aka: [arroz-doce espanhol]
  infuse: "Aqueça {o milk} com {o stick}[ e umas tiras da casca {do lemon}] até levantar fervura."
  simmer: "Junte {o rice} e cozinhe em fogo baixo por {time}, mexendo com frequência, até os grãos ficarem bem macios."
  sweeten: "Acrescente {o sugar} e cozinhe por mais {time}. O doce deve ficar bem cremoso, pois engrossa ao esfriar."
  cool: "Retire {o stick}[ e as tiras de casca {do lemon}]. Distribua o doce em tigelas[ e polvilhe com {o cinnamon}]. Sirva morno ou leve logo à geladeira."
  tips: "Adoce só no fim, para o doce não pegar no fundo da panela."
pt-PT:
  simmer: "Junte {o rice} e deixe cozer em lume brando durante {time}, mexendo com frequência, até os grãos ficarem bem macios."
  sweeten: "Acrescente {o sugar} e deixe cozer mais {time}. O doce deve ficar bem cremoso, pois engrossa ao arrefecer."
  cool: "Retire {o stick}[ e as tiras de casca {do lemon}]. Distribua o doce por taças[ e polvilhe-o com {o cinnamon}]. Sirva-o morno ou leve-o logo ao frigorífico."
  tips: "Adoce só no fim, para o doce não pegar ao fundo do tacho."
fr:
  title: Arroz con leche
  aka: [riz au lait espagnol, riz au lait à la cannelle]
  infuse: "Portez {le milk} à frémissement avec {le stick}[ et quelques rubans de zeste {de lemon.sg}]."
  simmer: "Versez {le rice} et cuisez {time} à feu très doux, en remuant souvent, jusqu'à ce que les grains soient fondants."
  sweeten: "Ajoutez {le sugar} et poursuivez {time}. Le mélange doit rester coulant : il épaissit en refroidissant."
  cool: "Retirez les aromates et répartissez dans des coupelles[, puis saupoudrez {de cinnamon}]. Servez tiède ou réfrigérez sans tarder."
  tips: "Ne sucrez qu'à la fin, sinon le fond attache."
de:
  title: Arroz con leche
  aka: [spanischer Milchreis]
  infuse: "{Den milk} mit {dem stick}[ und einigen Streifen Schale {vom lemon}] aufkochen."
  simmer: "{Den rice} zugeben und bei sehr schwacher Hitze {time} ganz weich garen, dabei oft rühren."
  sweeten: "{Den sugar} einrühren und noch {time} köcheln lassen. Der Milchreis soll noch etwas flüssig sein, denn er dickt beim Abkühlen nach."
  cool: "Die Gewürze entfernen, den Milchreis in Schälchen füllen[ und mit {dem cinnamon} bestäuben]. Lauwarm servieren oder zügig kalt stellen."
  tips: "Erst zum Schluss süßen, sonst setzt der Reis an."
it:
  title: Arroz con leche
  aka: [riso al latte spagnolo]
  infuse: "Portate a leggero bollore {il milk} con {il stick}[ e qualche striscia di scorza {del lemon}]."
  simmer: "Unite {il rice} e cuocete {time} a fuoco bassissimo, mescolando spesso, finché i chicchi sono morbidissimi."
  sweeten: "Aggiungete {il sugar} e cuocete per altri {time}. Il dolce deve restare fluido, perché raffreddandosi si addensa."
  cool: "Togliete gli aromi e distribuite il dolce nelle coppette[, poi spolveratelo con {il cinnamon}]. Servitelo tiepido oppure mettetelo subito in frigo."
  tips: "Zuccherate solo alla fine, altrimenti il riso si attacca."
