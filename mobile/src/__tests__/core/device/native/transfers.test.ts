import {downloadToPath, uploadFromPath} from '@core/device/native/transfers';
import {blobUtilMock, mockTransferTask} from './blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('./blobUtilMock').blobUtilMock,
);

const REQUEST = {
  url: 'https://example.com/media',
  headers: {Authorization: 'Bearer token'},
  relativePath: 'offer.pdf',
};
let task: ReturnType<typeof mockTransferTask>;

beforeEach(() => {
  jest.useFakeTimers();
  task = mockTransferTask();
});
afterEach(() => jest.useRealTimers());

test('posts the file as the multipart field "file"', async () => {
  task.sendResponse(201);
  await uploadFromPath(REQUEST, '/offer.pdf');
  expect(blobUtilMock.fetch).toHaveBeenCalledWith(
    'POST',
    REQUEST.url,
    {Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data'},
    [{name: 'file', filename: 'upload', data: 'wrapped:/offer.pdf'}],
  );
});

test('resolves an error status with its body', async () => {
  task.sendResponse(413, '{}');
  expect(await uploadFromPath(REQUEST, '/offer.pdf')).toEqual({
    statusCode: 413,
    body: '{}',
  });
});

test('an upload that makes progress for an hour does not time out', async () => {
  const upload = uploadFromPath(REQUEST, '/offer.pdf');
  for (let byteCount = 1; byteCount <= 72; byteCount++) {
    jest.advanceTimersByTime(50_000);
    task.reportProgress(byteCount, 72);
  }
  task.sendResponse(201);
  expect((await upload).statusCode).toBe(201);
});

test.each([uploadFromPath, downloadToPath])(
  '%p rejects after 60 seconds without progress',
  async startTransfer => {
    const transfer = startTransfer(REQUEST, '/offer.pdf');
    task.reportProgress(1, 4);
    jest.advanceTimersByTime(60_000);
    await expect(transfer).rejects.toThrow('canceled');
  },
);

test('reports a fraction only when the total is known', () => {
  const onProgress = jest.fn();
  downloadToPath({...REQUEST, onProgress}, '/offer.pdf');
  task.reportProgress(0, -1);
  task.reportProgress(1, 4);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('an abort cancels the transfer', async () => {
  const controller = new AbortController();
  const upload = uploadFromPath(
    {...REQUEST, signal: controller.signal},
    '/offer.pdf',
  );
  controller.abort();
  await expect(upload).rejects.toThrow('canceled');
});

test('an already aborted signal starts no request', async () => {
  const signal = {aborted: true} as AbortSignal;
  await expect(
    uploadFromPath({...REQUEST, signal}, '/offer.pdf'),
  ).rejects.toThrow('aborted');
  expect(blobUtilMock.fetch).not.toHaveBeenCalled();
});
