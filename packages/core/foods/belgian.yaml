apple-pear-syrup:
  contains: []
  cupG: 330
  en: Liège syrup | apple and pear spread
  es: sirope de Lieja m | jarabe de Lieja
  pt: xarope de Liège m
  fr: sirop de Liège m
  de: Apfelkraut n | Lütticher Sirup, Birnenkraut
  it: sciroppo di Liegi m
