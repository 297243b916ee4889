# Correct words that the spelling dictionaries lack.

en: >-
  bintje caballo cachopos canelé chifa chincha chipas churro cochabamba copha debeard deglaze dente
  ehuru fribourgeois fufu ganache gremolata hoppy injera köftelik ladlefuls lahmacuns leveling
  lingonberries lunchboxes malsouka pegao rasgullas ricer rouille seasonings shuck sofrito spoonable
  spurtle trancapecho unburst unmoulding unsliced vacherin valparaíso
es: >-
  achar afrutado agujeritos amani antiadherente antisalpicaduras assam bara bogotá bolita borbotee
  borbotones briks budare budinera buñuelo cachopos canelé capacillos cazuelitas chiclosa chifa
  chifas chorrito chorritos cochabamba comal compango contrafibra coronta corontas cremosidad
  cuadraditos cuadritos cucharitas dangmyeon descongelación desgasifica desglasa desmecha dublineses
  ehuru especiada figurita flambea flanera flaneras fribourgeois fufu ganache gofrera golpecito
  gratinador gremolata grill halloween huesitos humedécete infusiona infusionar injera kebabs kulfis
  ladoos licúa licúes limu lupuladas malsuka manchitas masajea medallones moldecitos montoncitos
  nápoles néré okonomiyakis paellera paelleras pamonhas paquetito parrillada pasapurés pastelito
  patanisca pegao pescadería picadora pirotines pizzera precalentada precalienta procesadora puris
  pásale quítale quítales rosquitas rouille roux russet sartencitas semicongelada socarrat tartaleta
  tartaletas tikkis trancapecho vacherin valparaíso vaporera vasito vasitos waffle wafflera waflera
  wantanes wrap yufka
pt: >-
  aerar antirrespingos antissalpicos atta caballo canelé chipas crocância crostinha dangmyeon ehuru
  estaladiça fribourgeois ganache grill halloween injera kebabs ladoos limu lupuladas malsouka
  mandazis mixer néré paellera picarón pururucar ramequins rouille roux réchaud semitampada shaker
  shawarmas tarteira tarteletes trancapecho vacherin vents wraps yufka zague zigue
fr: >-
  agria amani angostura assam atta baras caballo cachopos cassole chawarmas chincha cocadas
  cochabamba compoter dangmyeon dublinois décoquillez ehuru fleckerl fribourgeois gremolata injera
  jalebis kulfis lahmacuns limou macaronnez malsouka nappante pegao prédécouper prédécoupez puris
  pèbè rasgullas rebouillie shortcakes soumbala trancapecho valparaíso wrap yufka écalage
de: >-
  abgeflämmt abhebeln abschäumen abseihen agria amani anmixen anmixt anschwitzen antippen atta
  ausrädeln bara bemehlte bemehltem bemehlten bemehlter bintje bogotá caballo cachopos cannelé
  caquelon chipas chipolatas cochabamba cremigsten dangmyeon darüberseihen dazuraffeln dazuseihen
  dickt dunkelt ehuru eihälften eimasse eischaum entkörnten fleckerl fufu ganache gepalte gremolata
  grießig holzspießchen injera knusper köftelik limu malsouka mehlieren musig mürb mürbsten néré
  pattys pegao pfannenwender pistous puris raffeln repostero rouille saftigsten schroten seihen
  seiht shaker simmern smoothie spießchen stückig suds suppig sämigere tamarindenchutney
  tamarindenpasten tans tome trancapecho tumbler törtchen unaufgetaut ungebacken ungewürzt
  unterzukneten vacherin valparaíso verkneten verkochen verkocht wähenblech würzöl zerblättert
  zerkleinerer zerzupfen zufalten
it: >-
  agria amani antillana assam bintje caballo cannelé caquelon chincha ciambellina ciambelline
  ciotolina cochabamba cocotte cocottine controfibra coppapasta cordoncini couscoussiera
  croccantezza cupoletta cupolette dangmyeon disferà dublinesi ehuru farcendole fleckerl friburghese
  frittatina fufu ganache gratinatura halloween impiattate injera julienne limu listarelle malsouka
  mandolina mestolini mestolino nappate nappatela paellera panatura paraschizzi paraspruzzi
  passaverdure pegao piccantezza piccantissimo piegoline pirottini pirottino quenelle riarrotolate
  riarrotolatela riassaggiate risottate rouille roux schiumarola semicongelata semicongelate
  semicongelato semimontate smolla sobbolle sobbollire sobbollirà sobbollono sughetto tartellette
  trancapecho vacherin valparaíso yufka
