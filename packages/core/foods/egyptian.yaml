cooked-fava-bean:
  contains: []
  covers: [dried-fava-bean]
  cupG: 170
  en: cooked brown fava bean/cooked brown fava beans > fava bean/fava beans | canned ful beans, ful beans
  es: haba seca cocida/habas secas cocidas f > haba/habas f
  pt: fava seca cozida/favas secas cozidas f > fava/favas f
  fr: fève brune cuite/fèves brunes cuites f > fève/fèves f
  de: gekochte Ackerbohne/gekochte Ackerbohnen f > Bohne/Bohnen f
  it: fava lessata/fave lessate f > fava/fave f | fava secca lessata
