import {createImportClassifier} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';

describe('classifying one entry', () => {
  function classifyEntry(entry) {
    return createImportClassifier([])(entry);
  }

  test.each([
    ['text', 'invalid_entry'],
    [{name: ['Ann'], email: 'ann@example.com'}, 'invalid_entry'],
    [{name: 'Ann', email: ' ', phone: null}, 'no_email_or_phone'],
    [{name: 'Ann', email: 'ann at home'}, 'invalid_email'],
    [{name: 'Ann', phone: '411'}, 'invalid_phone'],
  ])('skips %j as %s', (entry, skipReason) => {
    expect(classifyEntry(entry)).toEqual({skipReason});
  });

  test.each([
    [
      {email: 'ANN@example.com', phone: '411'},
      {email: 'ann@example.com', phone: null},
    ],
    [
      {email: 'ann@', phone: '206 555 0142'},
      {email: null, phone: '+12065550142'},
    ],
  ])('keeps the valid address of %j', (addresses, expected) => {
    expect(classifyEntry({name: 'Ann', ...addresses}).contact).toEqual({
      name: 'Ann',
      ...expected,
    });
  });

  test.each([
    [{name: '\u200E', email: 'ann@example.com'}, 'ann@example.com'],
    [{phone: '+12065550142'}, '(206) 555-0142'],
  ])('names %j after its address', (entry, expectedName) => {
    expect(classifyEntry(entry).contact.name).toBe(expectedName);
  });

  test('truncates a long name without splitting a surrogate pair', () => {
    const {contact} = classifyEntry({
      name: `${'a'.repeat(99)}🏠`,
      email: 'ann@example.com',
    });

    expect(contact.name).toBe('a'.repeat(99));
  });
});

describe('duplicates', () => {
  function getSkipReasons(storedAddresses, entries) {
    return entries
      .map(createImportClassifier(storedAddresses))
      .map(({skipReason}) => skipReason);
  }

  test('one stored address makes an entry a duplicate', () => {
    const entries = [{email: 'new@example.com', phone: '(206) 555-0142'}];

    expect(getSkipReasons(['+12065550142'], entries)).toEqual(['duplicate']);
  });

  test('an accepted entry makes a later one a duplicate', () => {
    const entries = [{email: 'ann@example.com'}, {email: 'Ann@Example.com'}];

    expect(getSkipReasons([], entries)).toEqual([undefined, 'duplicate']);
  });

  test('a skipped entry reserves none of its addresses', () => {
    const entries = [
      {email: 'ann@example.com', phone: '206 555 0142'},
      {phone: '206 555 0142'},
    ];

    expect(getSkipReasons(['ann@example.com'], entries)).toEqual([
      'duplicate',
      undefined,
    ]);
  });
});
