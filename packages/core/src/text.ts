const LIGATURES: Record<string, string> = { ß: "ss", œ: "oe", æ: "ae", ø: "o", ł: "l", ı: "i" };

/** Text without case or accents. */
export const foldLetters = (text: string): string =>
  !/[\u0080-\uffff]/.test(text)
    ? text.toLowerCase()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[ßœæøłı]/g, (letter) => LIGATURES[letter] ?? letter);

/** The words of a text, without case, accents or punctuation, for comparing what people type. */
export const wordsOf = (text: string): string[] => foldLetters(text).match(/[\p{L}\d]+/gu) ?? [];

export const fold = (text: string): string => wordsOf(text).join(" ");

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Whether French drops the vowel of "le" or "de" before this word. Most food h's are aspirated. */
export const elidesInFrench = (word: string): boolean =>
  /^(?:[aeiou]|huil|huitr|herb|hibisc|yeu)/.test(fold(word.slice(0, 6)));
