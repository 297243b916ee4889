# The cuisine of every country (ISO 3166-1 alpha-2, and XK), with its nearest cuisines, its
# palette, and the eight foods that homes there most often hold.

iberian:
  countries: [ES, AD, GI]
  near: [portuguese, italian, french]
  palette: spanish
  starters: [egg, potato, onion, rice, tomato, chicken, chickpea, tuna]

portuguese:
  countries: [PT, CV]
  near: [iberian, brazilian, italian]
  palette: portuguese
  starters: [egg, potato, onion, rice, tomato, chicken, tuna, carrot]

french:
  countries: [FR, BE, MC, GF, PF, NC, WF, PM, BL, TF]
  near: [italian, iberian, german]
  palette: french
  starters: [egg, potato, onion, pasta, tomato, chicken, carrot, cheese]

italian:
  countries: [IT, SM, VA, MT]
  near: [french, iberian, balkan]
  palette: italian
  starters: [pasta, tomato, egg, onion, parmesan, zucchini, potato, tuna]

german:
  countries: [DE, AT, CH, LI, LU, NL]
  near: [east-european, french, italian]
  palette: german
  starters: [potato, egg, onion, pasta, carrot, cheese, tomato, milk]

british:
  countries: [GB, IE, IM, JE, GG, FK, GS, SH, IO]
  near: [north-american, south-asian, italian]
  palette: british
  starters: [egg, potato, onion, chicken, pasta, cheddar, carrot, bread]

nordic:
  countries: [SE, "NO", DK, FI, IS, FO, AX, GL, SJ, BV]
  near: [german, british, east-european]
  palette: nordic
  starters: [potato, egg, onion, salmon, carrot, milk, pasta, cheese]

east-european:
  countries: [PL, CZ, SK, HU, RO, MD, UA, BY, RU, LT, LV, EE]
  near: [german, balkan, nordic]
  palette: east-european
  starters: [potato, egg, onion, cabbage, carrot, chicken, sour-cream, beetroot]

balkan:
  countries: [GR, CY, AL, BA, BG, HR, ME, MK, RS, SI, XK]
  near: [turkish, italian, east-european]
  palette: greek
  starters: [tomato, onion, egg, potato, feta, bell-pepper, yogurt, chicken]

turkish:
  countries: [TR, AM, AZ, GE]
  near: [middle-eastern, balkan, central-asian]
  palette: levantine
  starters: [tomato, onion, egg, yogurt, eggplant, rice, lentil, chicken]

middle-eastern:
  countries: [AE, BH, IL, IQ, IR, JO, KW, LB, OM, PS, QA, SA, SY, YE]
  near: [turkish, north-african, south-asian]
  palette: levantine
  starters: [rice, tomato, onion, chicken, chickpea, yogurt, egg, lemon]

north-african:
  countries: [MA, DZ, TN, LY, EG, EH, MR, SD]
  near: [middle-eastern, french, turkish]
  palette: maghreb
  starters: [tomato, onion, egg, potato, chicken, couscous, chickpea, carrot]

west-african:
  countries:
    [NG, GH, SN, GM, GN, GW, SL, LR, CI, ML, BF, NE, TG, BJ, CM, TD, CF, GQ, GA, CG, CD, ST, AO]
  near: [east-african, north-african, caribbean]
  palette: west-african
  starters: [rice, tomato, onion, chicken, plantain, egg, yam, chilli]

east-african:
  countries: [ET, ER, DJ, SO, KE, UG, TZ, RW, BI, SS, KM, MG, MU, SC, RE, YT]
  near: [southern-african, south-asian, west-african]
  palette: west-african
  starters: [rice, tomato, onion, potato, egg, cabbage, chicken, kale]

southern-african:
  countries: [ZA, NA, BW, ZW, ZM, MW, MZ, LS, SZ]
  near: [east-african, british, south-asian]
  palette: british
  starters: [chicken, onion, tomato, potato, rice, egg, cabbage, carrot]

south-asian:
  countries: [IN, PK, BD, LK, NP, BT, MV]
  near: [middle-eastern, southeast-asian, central-asian]
  palette: indian
  starters: [rice, onion, tomato, potato, lentil, yogurt, flour, chilli]

central-asian:
  countries: [KZ, KG, TJ, TM, UZ, AF, MN]
  near: [turkish, east-european, south-asian]
  palette: east-european
  starters: [rice, onion, carrot, potato, lamb, flour, egg, tomato]

chinese:
  countries: [CN, TW, HK, MO]
  near: [japanese, korean, southeast-asian]
  palette: chinese
  starters: [rice, egg, pork, tofu, spring-onion, tomato, soy-sauce, napa-cabbage]

japanese:
  countries: [JP]
  near: [korean, chinese, southeast-asian]
  palette: japanese
  starters: [rice, egg, tofu, onion, cabbage, chicken, soy-sauce, carrot]

korean:
  countries: [KR, KP]
  near: [japanese, chinese, southeast-asian]
  palette: korean
  starters: [rice, egg, kimchi, tofu, spring-onion, pork, garlic, soy-sauce]

southeast-asian:
  countries: [TH, VN, LA, KH, MM, MY, SG, ID, BN, PH, TL, CX, CC]
  near: [chinese, south-asian, japanese]
  palette: thai
  starters: [rice, egg, chicken, garlic, chilli, coconut-milk, soy-sauce, tomato]

oceanian:
  countries:
    [AU, NZ, PG, FJ, SB, VU, WS, AS, TO, TV, KI, NR, FM, MH, PW, GU, MP, CK, NU, TK, NF, PN, HM, AQ]
  near: [british, southeast-asian, north-american]
  palette: british
  starters: [egg, chicken, potato, onion, rice, pasta, tomato, carrot]

north-american:
  countries: [US, CA, BM, UM]
  near: [mexican, italian, british]
  palette: american
  starters: [egg, chicken, potato, onion, pasta, cheddar, rice, tomato]

mexican:
  countries: [MX]
  near: [central-american, north-american, caribbean]
  palette: mexican
  starters: [egg, tomato, onion, corn-tortilla, chicken, rice, black-bean, chilli]

central-american:
  countries: [GT, BZ, SV, HN, NI, CR, PA]
  near: [mexican, caribbean, andean]
  palette: mexican
  starters: [rice, black-bean, egg, tomato, onion, chicken, plantain, corn-tortilla]

caribbean:
  countries: [CU, DO, PR, HT, JM, TT, BB, BS, AG, DM, GD, KN, LC, VC, AI, AW, BQ, CW, SX, MF, GP, MQ, KY, MS, TC, VG, VI, GY, SR]
  near: [central-american, andean, west-african]
  palette: caribbean
  starters: [rice, chicken, plantain, onion, egg, tomato, kidney-bean, bell-pepper]

andean:
  countries: [PE, CO, EC, BO, VE]
  near: [southern-cone, caribbean, central-american]
  palette: andean
  starters: [rice, potato, chicken, egg, onion, tomato, plantain, carrot]

southern-cone:
  countries: [AR, CL, UY, PY]
  near: [italian, iberian, andean]
  palette: argentine
  starters: [egg, potato, onion, beef, tomato, pasta, chicken, rice]

brazilian:
  countries: [BR]
  near: [portuguese, southern-cone, italian]
  palette: brazilian
  starters: [rice, black-bean, egg, chicken, onion, tomato, potato, pasta]
