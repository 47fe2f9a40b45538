import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {publishCollaborationUpdate} from '../collaborations/events';
import {importContacts} from './importContacts';
import {createContact, deleteContact, updateContact} from './mutations';
import {getContact, listContactAddresses, listContactTags} from './queries';
import {searchContacts} from './searchContacts';

// Fastify's default of 1 MiB is about 100 bytes for each of 10,000 entries.
const IMPORT_BODY_LIMIT_BYTES = 5 * 1024 * 1024;

export function registerContactRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database} = context;

  api.route({
    ...endpoints.createContact,
    async handler({session, body}, reply) {
      const contact = await createContact(database, session.userId, body);
      return reply.status(201).send(contact);
    },
  });

  api.route({
    ...endpoints.listContacts,
    async handler({session, query}) {
      const page = await searchContacts(database, session.userId, query);
      return {contacts: page.rows, nextCursor: page.nextCursor};
    },
  });

  api.route({
    ...endpoints.listContactTags,
    handler: async ({session}) => ({
      tags: await listContactTags(database, session.userId),
    }),
  });

  api.route({
    ...endpoints.listContactAddresses,
    handler: ({session}) => listContactAddresses(database, session.userId),
  });

  api.route({
    ...endpoints.importContacts,
    bodyLimit: IMPORT_BODY_LIMIT_BYTES,
    handler: ({session, body}) =>
      importContacts(database, session.userId, body.contacts),
  });

  api.route({
    ...endpoints.getContact,
    handler: ({session, params}) =>
      getContact(database, session.userId, params.contactId),
  });

  api.route({
    ...endpoints.updateContact,
    async handler({session: {userId: agentId}, params, body}) {
      const contact = await updateContact(
        database,
        agentId,
        params.contactId,
        body,
      );
      // Until the client joins, the list row shows the contact's name and invite link.
      if (contact.collaboration?.memberState === 'invited') {
        const {id} = contact.collaboration;
        publishCollaborationUpdate(context, {id, agentId, clientUserId: null});
      }
      return contact;
    },
  });

  api.route({
    ...endpoints.deleteContact,
    async handler({session, params}, reply) {
      await deleteContact(context, session.userId, params.contactId);
      return reply.status(204).send(null);
    },
  });
}
