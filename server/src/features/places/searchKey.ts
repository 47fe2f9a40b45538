import {foldForSearch} from '@porchnote/contracts';

const ABBREVIATIONS = new Map(
  Object.entries({
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
    saint: 'st',
    sainte: 'ste',
    fort: 'ft',
    mount: 'mt',
    heights: 'hts',
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    highway: 'hwy',
    lane: 'ln',
    parkway: 'pkwy',
    place: 'pl',
    road: 'rd',
    square: 'sq',
    street: 'st',
    terrace: 'ter',
    trail: 'trl',
  }),
);

/** The words hold only letters and digits, so they need no escaping in a regular expression. */
function splitWords(text: string): string[] {
  return foldForSearch(text)
    .replace(/\b(\p{L})\.(\p{L})\b/gu, '$1$2') // N.W.
    .replace(/['ʻ]/g, '')
    .replace(/(\d)(st?|nd?|rd?|th?)\b/g, '$1') // 56th, also half typed
    .replace(/\b(\d{5})-\d{0,4}$/, '$1') // ZIP+4
    .replace(/ (apt|apartment|unit|suite|usa|united states)\b/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

function abbreviateWord(word: string): string {
  return `${ABBREVIATIONS.get(word) ?? word} `;
}

/** "Saint Paul, MN" and "St. Paul MN" both become "st paul mn ". Each word ends with a space. */
export function createSearchKey(text: string): string {
  return splitWords(text).map(abbreviateWord).join('');
}

/** People leave out the letters that some listing services put before the number. */
export function createMlsKey(mlsNumber: string): string {
  return mlsNumber.replace(/\D/g, '');
}

/**
 * Returns regular expressions, valid in JavaScript and PostgreSQL, for the search keys that start
 * with the first word of `query` and hold its other words in order. The last word may be incomplete.
 */
export function createSearchPatterns(query: string): string[] {
  const words = splitWords(query);
  const lastWord = words.pop();
  if (lastWord === undefined) {
    return [];
  }
  const prefix = words.map(word => `${abbreviateWord(word)}(?:.* )?`).join('');
  const completions = [...ABBREVIATIONS.keys()]
    .filter(word => word.startsWith(lastWord))
    .map(abbreviateWord)
    .filter(abbreviation => !abbreviation.startsWith(lastWord));
  return [lastWord, ...completions].map(ending => `^${prefix}${ending}`);
}
