home: [US, CA]
family: sweets
serves: 4
prep: 2
aka: ["s'mores", smores]
items:
  biscuit: plain-biscuit 16, core
  chocolate: milk-chocolate 100 g, core
  marshmallow: 60 g, core
steps: { lay: 2, toast: 4 }
en:
  title: "S'mores"
  lay: "Lay out half of {the biscuit} and divide {the chocolate} between them."
  toast: "Toast {the marshmallow} on skewers over embers, turning, until golden and soft. Set them on {the chocolate}, cover with the remaining {biscuit} and press gently as you pull out the skewers."
  tips: "Wait a minute before taking a bite, as the middle will be very hot."
es:
  title: "S'mores"
  lay: "Coloca la mitad {del biscuit} en un plato y reparte encima {el chocolate}."
  toast: "Ensarta {el marshmallow} en unos palitos y {marshmallow=tuéstalo} sobre las brasas, sin dejar de {marshmallow=girarlo}, hasta que se {marshmallow=dore/doren}. {marshmallow=Colócalo} sobre {el chocolate}, tapa con el resto {del biscuit} y retira los palitos."
  tips: "Espera un minuto antes de dar el primer bocado, porque el relleno quema."
pt:
  title: "S'mores"
  lay: "Disponha metade {do biscuit} em um prato e distribua {o chocolate} por cima."
  toast: "Toste {o marshmallow} em espetos sobre a brasa, girando, até {marshmallow=dourar/dourarem}. {marshmallow=Ponha-o} sobre {o chocolate}, feche com o restante {do biscuit} e puxe o espeto."
  tips: "Espere um minuto antes de morder: o recheio fica muito quente."
pt-PT:
  toast: "Toste {o marshmallow} em espetos sobre as brasas, rodando-os, até {marshmallow=dourar/dourarem}. {marshmallow=Ponha-o} sobre {o chocolate}, feche com o resto {do biscuit} e puxe o espeto."
  tips: "Espere um minuto antes de trincar: o recheio fica muito quente."
fr:
  title: "S'mores"
  lay: "Disposez la moitié {du biscuit} sur un plat et répartissez {le chocolate} dessus."
  toast: "Enfilez {le marshmallow} sur des brochettes et {marshmallow=faites-le} dorer au-dessus des braises, en tournant régulièrement. {marshmallow=Posez-le} sur {le chocolate}, couvrez avec le reste {du biscuit} et retirez les brochettes."
  tips: "Patientez avant de croquer : le cœur est brûlant."
de:
  title: "S'mores"
  lay: "Die Hälfte {vom biscuit} auslegen und {den chocolate} darauf verteilen."
  toast: "{Den marshmallow} auf Spieße stecken und über der Glut rundum goldbraun rösten. Auf {den chocolate} legen, mit dem Rest {vom biscuit} bedecken und die Spieße herausziehen."
  tips: "Vor dem Abbeißen kurz warten, die Mitte ist sehr heiß."
it:
  title: "S'mores"
  lay: "Disponete metà {del biscuit} su un piatto e distribuitevi {il chocolate}."
  toast: "Infilzate {il marshmallow} su degli spiedini e {marshmallow=tostatelo} sopra la brace, {marshmallow=girandolo}, finché la superficie è dorata. {marshmallow=Adagiatelo} {sul chocolate}, chiudete con il resto {del biscuit} e sfilate gli spiedini."
  tips: "Aspettate un minuto prima di mordere: il cuore scotta."
