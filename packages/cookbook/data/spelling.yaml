# Correct words that the spelling dictionaries lack.

en: ""
es: ""
pt: ""
fr: ""
de: ""
it: ""
