import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {getRequestPlatform} from '../../plugins/authentication';
import {sendJsonText} from '../../plugins/serialization';
import {deleteOwnItem, editOwnItem} from './changeOwnItem';
import {listHomes} from './homes';
import {postItem} from './postItem';
import {
  getBoardItem,
  getItemBatch,
  getTimelinePageJson,
  listChangedItems,
  searchItems,
} from './queries';
import {advanceReadCursor} from './readState';

export function registerBoardRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database} = context;

  api.route({
    ...endpoints.createBoardItem,
    async handler(request, reply) {
      const {item, isNew} = await postItem(context, {
        userId: request.session.userId,
        collaborationId: request.params.collaborationId,
        newItem: request.body,
        platform: getRequestPlatform(request),
      });
      reply.status(isNew ? 201 : 200);
      return item;
    },
  });

  api.route({
    ...endpoints.listBoardItems,
    async handler({session: {userId}, params, query}, reply) {
      const request = {userId, ...params, ...query};
      return query.kind || query.query
        ? searchItems(database, request)
        : sendJsonText(reply, await getTimelinePageJson(database, request));
    },
  });

  api.route({
    ...endpoints.listBoardChanges,
    handler: ({session: {userId}, params, query}) =>
      listChangedItems(database, {userId, ...params, ...query}),
  });

  api.route({
    ...endpoints.getBoardItem,
    handler: ({session: {userId}, params}) =>
      getBoardItem(database, {userId, ...params}),
  });

  api.route({
    ...endpoints.getBoardItemBatch,
    handler: ({session: {userId}, params, query}) =>
      getItemBatch(database, {userId, ...params, ...query}),
  });

  api.route({
    ...endpoints.editBoardItem,
    handler: ({session: {userId}, params, body}) =>
      editOwnItem(context, {userId, ...params, ...body}),
  });

  api.route({
    ...endpoints.deleteBoardItem,
    handler: ({session: {userId}, params}) =>
      deleteOwnItem(context, {userId, ...params}),
  });

  api.route({
    ...endpoints.setReadCursor,
    async handler({session, params, body}, reply) {
      await advanceReadCursor(
        context,
        session.userId,
        params.collaborationId,
        body.lastReadSequenceNumber,
      );
      return reply.status(204).send(null);
    },
  });

  api.route({
    ...endpoints.listBoardHomes,
    handler: ({session: {userId}, params, query}) =>
      listHomes(database, {userId, ...params, ...query}),
  });
}
