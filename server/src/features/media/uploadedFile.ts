import type {MultipartFile} from '@fastify/multipart';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_MEGABYTES,
  normalizeLine,
} from '@porchnote/contracts';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../../errors';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_FILE_NAME_LENGTH = 255;

export interface UploadedFile {
  fileName: string;
  chunks: AsyncIterable<Buffer>;
}

function createTooLargeError(): ApiError {
  return new ApiError(
    'too_large',
    `The file exceeds the limit of ${MAX_UPLOAD_MEGABYTES} MB`,
  );
}

function rejectMalformedBody(error: unknown): never {
  throw new ApiError(
    'invalid_request',
    `Invalid multipart body: ${(error as Error).message}`,
  );
}

async function* readChunks({file}: MultipartFile): AsyncIterable<Buffer> {
  // By default, the parser reads an oversized file to its end before it reports the limit.
  file.once('limit', () => file.destroy());
  try {
    yield* file;
  } catch (error) {
    if (!file.truncated) {
      rejectMalformedBody(error);
    }
  }
  if (file.truncated) {
    throw createTooLargeError();
  }
}

/** The app saves a download under this name, so it holds no path. A cut keeps the extension. */
function sanitizeFileName(fileName: string): string {
  const name = normalizeLine(fileName.slice(-MAX_FILE_NAME_LENGTH)).replace(
    /[/\\]/g,
    '_',
  );
  return /^\.*$/.test(name) ? 'file' : name;
}

/** Opens the multipart field `file` as a stream. */
export async function openUploadedFile(
  request: FastifyRequest,
  fileName: string | undefined,
): Promise<UploadedFile> {
  if (
    Number(request.headers['content-length']) >
    MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
  ) {
    throw createTooLargeError();
  }
  const part = await request
    .file({limits: {fileSize: MAX_UPLOAD_BYTES, parts: 10, fieldSize: 1024}})
    .catch(rejectMalformedBody);
  if (part?.fieldname !== 'file') {
    throw new ApiError(
      'invalid_request',
      'The multipart field `file` is missing',
      {file: 'required'},
    );
  }
  return {
    fileName: sanitizeFileName(fileName || part.filename || ''),
    chunks: readChunks(part),
  };
}
