import {isRightToLeft, splitLinks} from '@features/board/utils/messageText';
import {createSnippet} from '@features/board/utils/searchItems';

test.each([
  [
    'See https://maps.example.com/@40.1,-75.2.',
    ['https://maps.example.com/@40.1,-75.2'],
  ],
  ['(www.example.com/home)', ['https://www.example.com/home']],
  ['Write to ann@example.com!', ['mailto:ann@example.com']],
  ['file:///etc/hosts and ftp://example.com/a', []],
])('the safe URLs of %j are %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({url}) => url ?? [])).toEqual(expectedUrls);
});

test('the segments reproduce the text', () => {
  const text = 'Two  lines 🏡\nExample.com/A, <b>ok</b>';

  expect(
    splitLinks(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

test.each([
  ['🎉 12 שלום!', true],
  ['Hello مرحبا', false],
  ['123', false],
])('isRightToLeft(%j) is %j', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('a snippet starts six words before a match that differs in case and accents', () => {
  const snippet = createSnippet('1 2 3 4 5 6 7 8 Café downstairs', 'cafe');

  expect(
    snippet.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe('…3 4 5 6 7 8 [Café] downstairs');
});
