// Node has these and Hermes does not, so a use of one would otherwise crash on phones alone.
for (const name of [
  "PluralRules",
  "DisplayNames",
  "ListFormat",
  "RelativeTimeFormat",
  "Segmenter",
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
