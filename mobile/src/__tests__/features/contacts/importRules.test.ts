import {
  indexEntries,
  searchEntries,
} from '@features/contacts/utils/localSearch';
import {planImport} from '@features/contacts/utils/importPlan';

function buildEntries(...entries) {
  return indexEntries(
    entries.map((fields, index) => ({
      id: String(index),
      name: `Entry ${index}`,
      company: null,
      emails: [],
      phones: [],
      ...fields,
    })),
  );
}

test.each([
  [{phones: ['425-555-0100', '1-206-555-0142']}, 'duplicate'],
  [{emails: ['work@example.com', ' ANN@Example.com']}, 'duplicate'],
  [{}, 'no_email_or_phone'],
  [{phones: ['*86']}, 'invalid_phone'],
  [{emails: ['ann@']}, 'invalid_email'],
  [{phones: ['*86', '425-555-0100']}, undefined],
])('the skip reason of %j is %s', (fields, expectedReason) => {
  const [entry] = buildEntries(fields);

  expect(
    planImport([], ['+12065550142', 'ann@example.com']).getSkipReason(entry),
  ).toBe(expectedReason);
});

test('the request carries the stored number of a duplicate', () => {
  const entries = buildEntries({phones: ['425-555-0100', '(206) 555-0142']});

  expect(planImport(entries, ['+12065550142']).contacts).toMatchObject([
    {phone: '+12065550142'},
  ]);
});

test('selecting an entry flags another entry with the same number', () => {
  const entries = buildEntries(
    {phones: ['(206) 555-0142']},
    {phones: ['+1 206 555 0142']},
  );
  const {getSkipReason} = planImport(entries.slice(0, 1), []);

  expect(entries.map(getSkipReason)).toEqual([undefined, 'duplicate']);
});

test('entries are sorted by name or company, with unnamed ones last', () => {
  const entries = buildEntries(
    {name: null},
    {name: 'zoe'},
    {name: 'Émile'},
    {name: ' ', company: 'Acme'},
  );

  expect(entries.map(entry => entry.name)).toEqual([
    'Acme',
    'Émile',
    'zoe',
    '',
  ]);
});

test.each([
  'dubois CHLOE',
  'cd@example',
  '(206) 555',
  '+1 206 555 0142',
  '12065550142',
])('the query %s matches one entry', query => {
  const entries = buildEntries(
    {
      name: 'Chloé Dubois',
      emails: ['CD@example.com'],
      phones: ['206.555.0142'],
    },
    {name: 'Ben', phones: ['425-555-0100']},
  );

  expect(searchEntries(entries, query)).toMatchObject([{name: 'Chloé Dubois'}]);
});
