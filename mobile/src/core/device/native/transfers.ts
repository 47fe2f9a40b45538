import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {TransferRequest, TransferResponse} from '../files';

// The library sets no write timeout on Android, and no read timeout for a download.
const STALL_TIMEOUT_MS = 60_000;

/** Cancels the task, which rejects it, on an abort or after STALL_TIMEOUT_MS without progress. */
async function runTransfer(
  {signal, onProgress}: TransferRequest,
  progressMethod: 'progress' | 'uploadProgress',
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const task = startTask();
  function cancelTask(): void {
    task.cancel();
  }

  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', cancelTask);
  task[progressMethod]((byteCount, totalByteCount) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
    // totalByteCount is -1 for a response without Content-Length.
    if (totalByteCount > 0) {
      onProgress?.(byteCount / totalByteCount);
    }
  });

  try {
    return await task;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

export async function uploadFromPath(
  request: TransferRequest,
  path: string,
): Promise<TransferResponse> {
  const response = await runTransfer(request, 'uploadProgress', () =>
    BlobUtil.fetch(
      'POST',
      request.url,
      {...request.headers, 'Content-Type': 'multipart/form-data'},
      // The library does not escape `filename`. The real name is in the URL's query.
      [{name: 'file', filename: 'upload', data: BlobUtil.wrap(path)}],
    ),
  );
  return {statusCode: response.info().status, body: await response.text()};
}

/** Writes the body of any response to `path` and resolves its status code. */
export async function downloadToPath(
  request: TransferRequest,
  path: string,
): Promise<number> {
  const response = await runTransfer(request, 'progress', () =>
    BlobUtil.config({path}).fetch('GET', request.url, request.headers),
  );
  return response.info().status;
}
