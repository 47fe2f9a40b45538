import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {ApiError} from '../../errors';
import {getReadableMedia} from './queries';
import {storeUpload} from './storeUpload';
import {openUploadedFile} from './uploadedFile';

function registerUploadRoute(api: HttpServer, context: ServerContext): void {
  api.route({
    ...endpoints.uploadMedia,
    // Discarding the rest of a refused body lets the client finish writing and read the response.
    onError: async request => request.raw.unpipe().resume(),
    async handler(request, reply) {
      const {kind, fileName} = request.query;
      const file = await openUploadedFile(request, fileName);
      const upload = await storeUpload(
        context,
        request.session.userId,
        kind,
        file,
      );
      return reply.status(201).send(upload);
    },
  });
}

function registerDownloadRoute(
  api: HttpServer,
  {database, integrations}: ServerContext,
): void {
  api.route({
    ...endpoints.downloadMedia,
    async handler({session, params: {mediaKey}, query: {variant}}, reply) {
      const {kind, mime, fileName} = await getReadableMedia(
        database,
        session.userId,
        mediaKey,
      );
      if (variant === 'thumbnail' && kind !== 'photo') {
        throw new ApiError(
          'not_found',
          `Media of kind ${kind} has no thumbnail`,
        );
      }
      const filePath = integrations.mediaStorage.getFilePath(mediaKey, variant);
      return reply
        .type(variant === 'thumbnail' ? 'image/jpeg' : mime)
        .download(filePath, fileName);
    },
  });
}

export function registerMediaRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  // A scope of their own keeps these plugins' hooks off every other route.
  api.register(async scope => {
    await scope.register(helmet);
    await scope.register(multipart);
    await scope.register(fastifyStatic, {
      serve: false,
      // MEDIA_DIRECTORY may be inside a hidden directory.
      dotfiles: 'allow',
      contentType: false,
      cacheControl: false,
    });
    registerUploadRoute(scope, context);
    registerDownloadRoute(scope, context);
  });
}
