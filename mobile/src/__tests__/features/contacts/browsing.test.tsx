import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {
  buildCollaboration,
  buildContact,
  CLIENT_ID,
  CONTACT_ID,
  enterText,
  pressControl,
  TIMESTAMP,
} from '../../support';
import {openContact, openContacts} from './helpers';

function buildEvent(fields) {
  return {
    id: randomUUID(),
    contactId: CONTACT_ID,
    userId: CLIENT_ID,
    type: 'login',
    platform: 'ios',
    listingId: null,
    listingAddress: null,
    reactionValue: null,
    at: TIMESTAMP,
    ...fields,
  };
}

function listParameterValues(server, name) {
  return server
    .getRequests('listContacts')
    .flatMap(({querystring}) => querystring[name] ?? []);
}

test('the search text is sent normalized', async () => {
  const {server} = await openContacts();

  await enterText('Search contacts', ' carl  c ');

  await waitFor(() =>
    expect(listParameterValues(server, 'query')).toEqual(['carl c']),
  );
});

test('a tag chip filters the list', async () => {
  const {server} = await openContacts({
    listContactTags: {tags: ['Buyer', 'Seller']},
  });

  await pressControl('Seller', 'radio');

  await waitFor(() =>
    expect(listParameterValues(server, 'tag')).toEqual(['Seller']),
  );
});

describe('offline', () => {
  async function openCachedContacts(nextCursor = null) {
    const contacts = [
      buildContact(),
      buildContact({
        id: randomUUID(),
        name: 'Zoë O’Brien',
        email: null,
        phone: '+12065550142',
        tags: ['seller'],
      }),
    ];
    const {setOnline} = await openContacts({
      listContacts: ({querystring}) =>
        querystring.cursor ? new Promise(() => {}) : {contacts, nextCursor},
      listContactTags: {tags: ['Seller']},
    });
    await screen.findByText('Carl Client');
    await screen.findByText('Seller');
    await setOnline(false);
  }

  test.each(['zoe obrien', '(206) 555-01'])(
    'the search text %j filters the cached list',
    async text => {
      await openCachedContacts();

      await enterText('Search contacts', text);

      await waitFor(() => expect(screen.queryByText('Carl Client')).toBeNull());
      expect(screen.getByText('Zoë O’Brien')).toBeOnTheScreen();
    },
  );

  test('a tag chip filters the cached list', async () => {
    await openCachedContacts();

    await pressControl('Seller', 'radio');

    await waitFor(() => expect(screen.queryByText('Carl Client')).toBeNull());
    expect(screen.getByText('Zoë O’Brien')).toBeOnTheScreen();
  });

  test('an empty result says that the cache lacks some pages', async () => {
    await openCachedContacts('page-2');

    await enterText('Search contacts', 'nobody');

    expect(
      await screen.findByText(/Connect to search them all/),
    ).toBeOnTheScreen();
  });
});

test('a contact whose account is deleted explains how to invite them again', async () => {
  const collaboration = buildCollaboration({
    otherMember: {isAccountDeleted: true},
  });
  await openContact(
    buildContact({
      collaboration: {id: collaboration.id, memberState: 'member'},
    }),
    {getCollaboration: collaboration},
  );

  expect(
    await screen.findByText(/They deleted their account/),
  ).toBeOnTheScreen();
});

test('the detail screen renders from the list row while its request is pending', async () => {
  const contact = buildContact({preferences: {areas: ['Ballard', 'Fremont']}});
  await openContact(contact, {getContact: () => new Promise(() => {})});

  expect(await screen.findByText('Ballard, Fremont')).toBeOnTheScreen();
});

test('an activity event names its listing and platform', async () => {
  const event = buildEvent({
    type: 'reaction',
    reactionValue: 'like',
    platform: 'android',
    listingId: '1',
    listingAddress: '12 Alder St',
  });
  await openContact(buildContact(), {
    listActivityEvents: {events: [event], nextCursor: null},
  });

  expect(
    await screen.findByRole('button', {name: 'Liked 12 Alder St'}),
  ).toHaveTextContent(/Android/);
});

test('Show more appends the next page of activity', async () => {
  await openContact(buildContact(), {
    listActivityEvents: ({querystring}) => ({
      events: [buildEvent({})],
      nextCursor: querystring.cursor ? null : 'page-2',
    }),
  });

  await pressControl('Show more');

  await waitFor(() => expect(screen.getAllByText('Signed in')).toHaveLength(2));
});
