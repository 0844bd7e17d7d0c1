const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;

const foldText = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().normalize('NFC');

/** Splits text into `{text, isMatch}` parts. A match is the start of a word that query also holds. */
export function splitMatches(text, query) {
  const queryWords = foldText(query)
    .split(WORD_PATTERN)
    .filter((part) => WORD_PATTERN.test(part));
  return text
    .split(WORD_PATTERN)
    .flatMap((part) => {
      const matchedWords = queryWords.filter((word) => foldText(part).startsWith(word));
      const length = Math.max(0, ...matchedWords.map((word) => word.length));
      return [
        { text: part.slice(0, length), isMatch: true },
        { text: part.slice(length), isMatch: false },
      ];
    })
    .filter((part) => part.text !== '');
}
