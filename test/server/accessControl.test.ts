import {API_PREFIX, endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createFakeTranscriber} from '../fakes/transcriber';
import {downloadMedia} from '../support/mediaActions';
import {startTestServer} from '../support/testServer';
import {createScenario} from './accessControlScenario';

// The order of each row's statuses. The owner calls last, because their call may delete the resource.
const CALLERS = ['anonymous', 'otherClient', 'otherAgent', 'client', 'agent'];

const EXPECTED_STATUSES = {
  getServerConfig: [200, 200, 200, 200, 200],
  signUp: [201, 201, 201, 201, 201],
  // A session token replaces neither a password nor a reset token.
  signIn: [401, 401, 401, 401, 401],
  confirmPasswordReset: [410, 410, 410, 410, 410],
  requestPasswordReset: [204, 204, 204, 204, 204],
  // This server has no identity provider.
  signInWithSso: [501, 501, 501, 501, 501],
  signUpWithSso: [501, 501, 501, 501, 501],
  signOut: [401, 204, 204, 204, 204],
  setPushToken: [401, 204, 204, 204, 204],
  getCurrentUser: [401, 200, 200, 200, 200],
  updateCurrentUser: [401, 200, 200, 200, 200],
  deleteCurrentUser: [401, 204, 204, 204, 204],

  listCollaborations: [401, 200, 200, 200, 200],
  getCollaboration: [401, 404, 404, 200, 200],
  deleteCollaboration: [401, 403, 404, 403, 204],
  setBoardMuted: [401, 404, 404, 204, 204],
  createBoardItem: [401, 404, 404, 201, 201],
  listBoardItems: [401, 404, 404, 200, 200],
  listBoardChanges: [401, 404, 404, 200, 200],
  getBoardItem: [401, 404, 404, 200, 200],
  getBoardItemBatch: [401, 404, 404, 200, 200],
  editBoardItem: [401, 404, 404, 403, 200],
  deleteBoardItem: [401, 404, 404, 403, 200],
  setReadCursor: [401, 404, 404, 204, 204],
  listBoardHomes: [401, 404, 404, 200, 200],
  uploadMedia: [401, 201, 201, 201, 201],
  downloadMedia: [401, 404, 404, 200, 200],
  listNotifications: [401, 200, 200, 200, 200],
  markNotificationRead: [401, 404, 404, 404, 204],

  createContact: [401, 403, 201, 403, 201],
  listContacts: [401, 403, 200, 403, 200],
  listContactTags: [401, 403, 200, 403, 200],
  listContactAddresses: [401, 403, 200, 403, 200],
  importContacts: [401, 403, 200, 403, 200],
  getContact: [401, 403, 404, 403, 200],
  updateContact: [401, 403, 404, 403, 200],
  // The contact has a collaboration.
  deleteContact: [401, 403, 404, 403, 409],
  listActivityEvents: [401, 403, 404, 403, 200],
  inviteContact: [401, 403, 404, 403, 200],
  getInvite: [200, 200, 200, 200, 200],
  // The first client consumes the token.
  joinInvite: [401, 200, 403, 410, 403],

  createVoiceNote: [401, 403, 404, 403, 201],
  listVoiceNotes: [401, 403, 404, 403, 200],
  getVoiceNote: [401, 403, 404, 403, 200],
  saveVoiceNote: [401, 403, 404, 403, 200],
  retryTranscription: [401, 403, 404, 403, 200],
  deleteVoiceNote: [401, 403, 404, 403, 204],

  searchListings: [401, 200, 200, 200, 200],
  listMapPins: [401, 200, 200, 200, 200],
  getListingBatch: [401, 200, 200, 200, 200],
  getListing: [401, 200, 200, 200, 200],
  searchPlaces: [401, 200, 200, 200, 200],
  recordListingActivity: [401, 204, 403, 204, 403],
  setReaction: [401, 200, 403, 200, 403],
  listReactions: [401, 200, 403, 200, 403],
  getFeed: [401, 200, 403, 200, 403],
  createSavedSearch: [401, 201, 201, 201, 201],
  listSavedSearches: [401, 404, 404, 200, 200],
  getSavedSearch: [401, 404, 404, 200, 200],
  updateSavedSearch: [401, 404, 404, 200, 200],
  // Either member can delete a board's search, and the client calls first.
  deleteSavedSearch: [401, 404, 404, 204, 404],
};

const server = await startTestServer({
  integrations: {transcriber: createFakeTranscriber()},
});

function sendRequest(caller, endpointName, request) {
  return endpointName === 'downloadMedia'
    ? downloadMedia(server, caller, request.params.mediaKey)
    : caller.sendRequest(endpoints[endpointName], request);
}

test('the table has a row for each route in the OpenAPI document', async () => {
  const response = await fetch(`${server.url}${API_PREFIX}/openapi.json`);
  const {paths} = await response.json();

  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  const testedRoutes = Object.keys(EXPECTED_STATUSES).map(name => {
    const {method, url} = endpoints[name];
    return `${method} ${API_PREFIX}${url.replace(/:(\w+)/g, '{$1}')}`;
  });
  expect(testedRoutes.sort()).toEqual(documentedRoutes.sort());
});

test.each(Object.entries(EXPECTED_STATUSES))(
  '%s answers its callers with %j',
  async (endpointName, expectedStatuses) => {
    const scenario = await createScenario(server);

    const statuses = [];
    for (const callerName of CALLERS) {
      const request = scenario.createRequest(endpointName);
      const {status} = await sendRequest(
        scenario[callerName],
        endpointName,
        request,
      );
      statuses.push(status);
    }

    expect(statuses).toEqual(expectedStatuses);
  },
);

test.each(['downloadMedia', 'getSavedSearch'])(
  "%s hides an agent's private resource from their own client",
  async endpointName => {
    const {client, audioKey, privateSearchId} = await createScenario(server);
    const params = {mediaKey: audioKey, savedSearchId: privateSearchId};

    expect((await sendRequest(client, endpointName, {params})).status).toBe(
      404,
    );
  },
);
