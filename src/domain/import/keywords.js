const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s_\-–—.,:;!?/|*#'’"()[\]]+/g;

/** Reduces text to lowercase words without accents or punctuation: "Durée?" gives "duree". */
export function normalizeKeyword(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/**
 * Inverts a table of synonyms.
 * @param {Object<string, string>} synonymsByKey Comma-separated synonyms of each key.
 * @returns {Map<string, string>} The key of each synonym's keyword, in table order.
 */
export function createKeywordIndex(synonymsByKey) {
  return new Map(
    Object.entries(synonymsByKey).flatMap(([key, synonyms]) =>
      synonyms.split(',').map((synonym) => [normalizeKeyword(synonym), key]),
    ),
  );
}
