import removeAccents from 'remove-accents';

const MAX_QUERY_LENGTH = 160;
const MAX_QUERY_WORD_COUNT = 16;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** A decimal number, or a run of letters of any script. Everything else separates words. */
const WORD_PATTERN = /\d+(?:\.\d+)?|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

const PERCENT_WORD_PATTERN = /(\d) ?(?:p(?:er|our|or) ?ci?ento?|prozent)\b/g;

/** Articles, prepositions and conjunctions of the six languages that name no food in any. */
const STOP_WORDS = new Set(
  [
    'a an and for in n of on or with',
    'am auf aus fur im mit nach oder und vom von',
    'au aux avec d de des du en et l la le les ou pour',
    'al con del el las los o para y',
    'agli ai all alla alle allo da dei dell della di e il per',
    'ao com do dos em na',
  ].flatMap(line => line.split(' ')),
);

/** Lower-cases `text` and removes its accents. It avoids `normalize`, which varies by engine. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(NON_ASCII_CHARACTERS, character => removeAccents(character));
}

/** Splits `text` into folded words: "Milch 1,5%" gives `milch` and `1.5`. */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text)
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(PERCENT_WORD_PATTERN, '$1%')
    .replace(/['’]s\b/g, 's');
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Like `splitWords`, but ignores whatever exceeds the limits of a query. */
export function splitQuery(query: string): string[] {
  return splitWords(query.trim().slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
}

/** Returns `name` and, if it has umlauts, its spelling with "ae", "oe" and "ue". */
export function listSpellings(name: string): string[] {
  const expandedName = name.replace(/[äöü]/gi, '$&e');
  return expandedName === name ? [name] : [name, expandedName];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Keeps all of `words` if they are all stop words, since "la" is also the start of "lait". */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter(word => !isStopWord(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns a string that sorts after every word that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\ue000`;
}
