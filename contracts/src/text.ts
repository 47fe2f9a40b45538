// Address books and pasted text carry zero-width spaces and direction marks.
// The joiners U+200C and U+200D are kept, because emoji and some scripts need them.
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Returns `text` on one line, trimmed, with single spaces and without invisible marks. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '');
}

/** Returns the form in which two texts are compared without regard to case and accents. */
export function foldForSearch(text: string): string {
  return normalizeLine(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Keeps the first of the labels that differ only in case. */
export function removeDuplicateLabels(labels: string[]): string[] {
  const keys = labels.map(label => label.toLowerCase());
  return labels.filter(
    (label, index) => keys.indexOf(label.toLowerCase()) === index,
  );
}
