// What a user does through the API, for the seed and the end-to-end tests.
import {randomUUID} from 'node:crypto';
import {
  endpoints,
  findLinkToken,
  type BoardItem,
  type EndpointRequest,
  type MediaKind,
  type NewBoardItem,
  type Session,
} from '@porchnote/contracts';
import {createHttpClient, type HttpClient} from './httpClient';

export const TEST_PASSWORD = 'porchnote-dev';

type AccountFields = Omit<
  EndpointRequest<typeof endpoints.signUp>['body'],
  'password'
>;
export type ContactFields = EndpointRequest<
  typeof endpoints.createContact
>['body'];

export type Account = Session & HttpClient;

export interface InvitedBoard {
  id: string;
  params: {collaborationId: string};
  contactId: string;
  inviteUrl: string;
  agent: Account;
}

export interface Board extends InvitedBoard {
  client: Account;
}

export async function createAccount(
  serverUrl: string,
  fields: AccountFields,
): Promise<Account> {
  const session = await createHttpClient(serverUrl).callEndpoint(
    endpoints.signUp,
    {
      body: {password: TEST_PASSWORD, ...fields},
    },
  );
  return {...session, ...createHttpClient(serverUrl, session.sessionToken)};
}

export async function inviteNewContact(
  agent: Account,
  fields: ContactFields,
): Promise<InvitedBoard> {
  const contact = await agent.callEndpoint(endpoints.createContact, {
    body: fields,
  });
  const {id, inviteUrl} = await agent.callEndpoint(endpoints.inviteContact, {
    params: {contactId: contact.id},
    body: {channel: contact.email ? 'email' : 'sms'},
  });
  return {
    id,
    params: {collaborationId: id},
    contactId: contact.id,
    inviteUrl: inviteUrl!,
    agent,
  };
}

/** Adds `client` as a contact of `agent`, invites them and joins. */
export async function createJoinedBoard(
  agent: Account,
  client: Account,
  contactFields?: Partial<ContactFields>,
): Promise<Board> {
  const {name, email, phone} = client.user;
  const board = await inviteNewContact(agent, {
    name,
    email,
    phone,
    ...contactFields,
  });
  await client.callEndpoint(endpoints.joinInvite, {
    params: {inviteToken: findLinkToken(board.inviteUrl, 'invite')!},
  });
  return {...board, client};
}

/** `kind` defaults to `message`. */
export function postItem(
  author: Account,
  {params}: InvitedBoard,
  fields: Partial<NewBoardItem>,
): Promise<BoardItem> {
  const body = {id: randomUUID(), kind: 'message', ...fields} as NewBoardItem;
  return author.callEndpoint(endpoints.createBoardItem, {params, body});
}

/** Resolves the `mediaKey`. */
export async function uploadMedia(
  owner: Account,
  kind: MediaKind,
  fileName: string,
  content: Blob,
): Promise<string> {
  const body = new FormData();
  body.append('file', content);
  const request = {querystring: {kind, fileName}, body};
  const {mediaKey} = await owner.callEndpoint(endpoints.uploadMedia, request);
  return mediaKey;
}
