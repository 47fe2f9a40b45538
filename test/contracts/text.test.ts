import {
  foldForSearch,
  normalizeLine,
  removeDuplicateLabels,
  removeUnstorableCharacters,
} from '@porchnote/contracts';
import {expect, test} from 'vitest';

test('normalizeLine collapses whitespace and control characters', () => {
  expect(normalizeLine(' Ann\r\n\tLee\0 ')).toBe('Ann Lee');
});

test('normalizeLine removes direction marks and zero-width spaces', () => {
  expect(normalizeLine('\u202Aann\u200B@example.com\u202C')).toBe(
    'ann@example.com',
  );
});

test('normalizeLine keeps the joiners of an emoji sequence', () => {
  expect(normalizeLine('👩‍👩‍👧')).toBe('👩‍👩‍👧');
});

test('removeUnstorableCharacters removes only NUL and unpaired surrogates', () => {
  expect(removeUnstorableCharacters('a\0\uD83C\n🏠')).toBe('a\n🏠');
});

test('foldForSearch ignores case, accents and curly apostrophes', () => {
  expect(foldForSearch('José O’BRIEN')).toBe("jose o'brien");
});

test('removeDuplicateLabels keeps the first spelling', () => {
  expect(removeDuplicateLabels(['VIP', 'Buyer', 'vip'])).toEqual([
    'VIP',
    'Buyer',
  ]);
});
