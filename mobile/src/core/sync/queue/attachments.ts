import {NetworkError} from '@core/api';
import type {PickedFile} from '@core/device';
import {
  endpoints,
  MAX_UPLOAD_BYTES,
  type MediaKind,
} from '@porchnote/contracts';
import {CodedError} from '@shared/utils/CodedError';
import {v4 as generateUuid} from 'uuid';
import {
  getMediaPath,
  sanitizeFileName,
  saveMediaRecord,
} from '../storage/mediaFiles';
import {getUserPath, throwStorageError} from '../storage/userStorage';
import type {SyncContext} from '../syncContext';
import type {Attachment} from './queueEntry';
import {setUploadProgress} from './queueSlice';

function createSizeError(byteCount: number): CodedError {
  return new CodedError(
    'too_large',
    `The file has ${byteCount} bytes; the limit is ${MAX_UPLOAD_BYTES}`,
  );
}

/** A copy that fills the disk leaves a truncated file, which would later pass for a complete one. */
async function copyFile(
  {device: {files}}: SyncContext,
  uri: string,
  relativePath: string,
): Promise<{byteCount: number}> {
  try {
    return await files.importFile(uri, relativePath);
  } catch (error) {
    await files.deletePath(relativePath);
    return throwStorageError(error as Error);
  }
}

/** Copies a temporary file into app storage, where it survives a restart. */
export async function importAttachment(
  sync: SyncContext,
  kind: MediaKind,
  {uri, ...file}: PickedFile,
): Promise<Attachment> {
  if (file.byteCount !== null && file.byteCount > MAX_UPLOAD_BYTES) {
    throw createSizeError(file.byteCount);
  }
  const relativePath = `${getUserPath(sync.userId)}/queue/${generateUuid()}/${sanitizeFileName(file.fileName)}`;
  // A picker may not know the size, which the copy then reveals.
  const {byteCount} = await copyFile(sync, uri, relativePath);
  const attachment = {...file, kind, relativePath, byteCount, mediaKey: null};
  if (byteCount > MAX_UPLOAD_BYTES) {
    await deleteAttachment(sync, attachment);
    throw createSizeError(byteCount);
  }
  return attachment;
}

export function deleteAttachment(
  sync: SyncContext,
  {relativePath}: Attachment,
): Promise<void> {
  const directory = relativePath.slice(0, relativePath.lastIndexOf('/'));
  return sync.device.files.deletePath(directory).catch(sync.reportError);
}

/** Resolves the `mediaKey`. Rejects with `upload_interrupted` if the upload broke although the API is reachable. */
export async function uploadAttachment(
  sync: SyncContext,
  entryId: string,
  {kind, fileName, relativePath}: Attachment,
): Promise<string> {
  const controller = new AbortController();
  const {signal} = controller;

  function onProgress(fraction: number): void {
    if (!signal.aborted) {
      sync.dispatch(setUploadProgress({entryId, fraction}));
    }
  }

  sync.runningUploads.set(entryId, controller);
  try {
    const {mediaKey} = await sync.api.uploadMedia(
      {querystring: {kind, fileName}},
      {relativePath, signal, onProgress},
    );
    return mediaKey;
  } catch (error) {
    onProgress(0);
    if (error instanceof NetworkError && !signal.aborted) {
      // This rejects with the connection's own error if the API is unreachable.
      await sync.api.callEndpoint(endpoints.getServerConfig, {});
      throw new CodedError('upload_interrupted', error.message);
    }
    throw error;
  } finally {
    sync.runningUploads.delete(entryId);
  }
}

/** Keeps a sent attachment as if it had been downloaded, so that its sender can open it offline. */
export async function cacheAttachment(
  sync: SyncContext,
  attachment: Attachment | null,
): Promise<void> {
  if (attachment?.mediaKey) {
    const {mediaKey, fileName, kind, relativePath} = attachment;
    // The server's copy of a photo is the one without GPS data, so the local one serves only as its thumbnail.
    const mediaPath = getMediaPath(sync.userId, {
      mediaKey,
      fileName,
      variant: kind === 'photo' ? 'thumbnail' : 'original',
    });
    await saveMediaRecord(sync, mediaKey);
    await copyFile(sync, sync.device.files.getUri(relativePath), mediaPath);
  }
}
