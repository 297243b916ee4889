# Correct words that the spelling dictionaries lack.

en: >-
  bintje caballo canelé chifa chincha churro cochabamba copha debeard deglaze dente ehuru
  fribourgeois fufu ganache gremolata hoppy injera köftelik ladlefuls lingonberries lunchboxes
  malsouka pegao ricer rouille seasonings sofrito spoonable spurtle trancapecho unburst unmoulding
  unsliced vacherin valparaíso
es: >-
  achar afrutado agujeritos amani antiadherente antisalpicaduras assam bara bogotá bolita borbotee
  borbotones budare budinera buñuelo canelé cazuelitas chiclosa chifa chorrito chorritos cochabamba
  comal compango contrafibra coronta corontas cremosidad cuadraditos cuadritos cucharitas dangmyeon
  descongelación desgasifica desglasa desmecha dublineses ehuru especiada figurita flambea flanera
  flaneras fribourgeois fufu ganache gofrera golpecito gratinador gremolata grill halloween huesitos
  infusiona infusionar injera kebabs licúa licúes limu lupuladas malsuka manchitas masajea
  moldecitos montoncitos nápoles néré paellera paquetito parrillada pasapurés pegao pizzera
  precalentada procesadora quítale quítales rouille roux russet sartencitas semicongelada socarrat
  tartaleta tartaletas trancapecho vacherin valparaíso vaporera vasito vasitos wafflera wantanes
  yufka
pt: >-
  aerar atta caballo canelé crocância crostinha dangmyeon ehuru fribourgeois ganache grill halloween
  injera kebabs ladoos limu lupuladas malsouka mixer néré paellera pururucar ramequins rouille roux
  réchaud semitampada trancapecho vacherin yufka zague zigue
fr: >-
  agria amani angostura assam atta baras caballo cachopos cassole chincha cochabamba compoter
  dangmyeon dublinois décoquillez ehuru fribourgeois gremolata injera lahmacuns limou macaronnez
  malsouka nappante pegao prédécouper prédécoupez puris pèbè rebouillie soumbala trancapecho
  valparaíso yufka écalage
de: >-
  abgeflämmt abhebeln abschäumen abseihen agria amani anmixen anmixt anschwitzen antippen atta
  ausrädeln bara bemehlte bemehltem bemehlten bemehlter bintje bogotá caballo cachopos cannelé
  caquelon chipas chipolatas cochabamba cremigsten dangmyeon darüberseihen dazuraffeln dazuseihen
  dickt dunkelt ehuru eimasse fleckerl fufu ganache gepalte gremolata grießig holzspießchen injera
  knusper köftelik limu malsouka mehlieren musig mürb mürbsten néré pattys pegao pfannenwender
  pistous puris raffeln rouille saftigsten schroten seihen shaker simmern spießchen stückig suds
  suppig sämigere tamarindenchutney tamarindenpasten trancapecho tumbler törtchen unaufgetaut
  ungebacken ungewürzt vacherin valparaíso verkneten verkochen verkocht wähenblech zerblättert
  zerkleinerer zerzupfen zufalten
it: >-
  agria amani antillana assam bintje caballo cannelé caquelon chincha ciambelline ciotolina
  cochabamba cocotte cocottine controfibra coppapasta cordoncini couscoussiera croccantezza
  dangmyeon dublinesi ehuru friburghese frittatina fufu ganache gratinatura halloween impiattate
  injera julienne limu listarelle malsouka mandolina mestolini mestolino nappate nappatela paellera
  panatura paraschizzi paraspruzzi passaverdure pegao piccantezza piccantissimo piegoline pirottini
  pirottino quenelle riarrotolate riarrotolatela riassaggiate risottate rouille roux schiumarola
  semicongelata semicongelate semicongelato semimontate smolla sobbolle sobbollire sobbollono
  sughetto trancapecho vacherin valparaíso yufka
