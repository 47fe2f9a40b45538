import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {buildCollaboration} from '../../support';

export const FIRST_BOARD = buildCollaboration({
  otherMember: {name: 'Ann Agent'},
});
export const SECOND_BOARD = buildCollaboration({
  id: randomUUID(),
  otherMember: {name: 'Bea Broker'},
});

export function buildBoardList(...collaborations) {
  return {collaborations, nextCursor: null, totalUnreadCount: 0};
}

export function buildListingPage(...listings) {
  return {listings, nextCursor: null};
}

export function createPendingResponse() {
  return new Promise(() => {});
}

export function waitForLastRequest(server, endpointName, expectedRequest) {
  return waitFor(() =>
    expect(server.getRequests(endpointName).at(-1)).toMatchObject(
      expectedRequest,
    ),
  );
}
