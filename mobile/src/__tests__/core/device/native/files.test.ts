import {files} from '@core/device/native/files';
import {viewDocument} from '@react-native-documents/viewer';
import {blobUtilMock, contentByPath, mockTransferTask} from './blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('./blobUtilMock').blobUtilMock,
);
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));

const RELATIVE_PATH = 'media/offer.pdf';
const ABSOLUTE_PATH = '/documents/porchnote/media/offer.pdf';
const REQUEST = {
  url: 'https://example.com/media/1',
  headers: {},
  relativePath: RELATIVE_PATH,
};

beforeEach(() => contentByPath.clear());

test('getUri percent-encodes each path segment', () => {
  expect(files.getUri('media/Unit #4 100%.pdf')).toBe(
    'file:///documents/porchnote/media/Unit%20%234%20100%25.pdf',
  );
});

test.each([
  ['file:///cache/Unit%20%234.pdf', '/cache/Unit #4.pdf'],
  ['content://documents/primary%3A4', 'content://documents/primary%3A4'],
])('importFile reads %s from %s', async (sourceUri, source) => {
  contentByPath.set(source, 'abc');
  expect(await files.importFile(sourceUri, RELATIVE_PATH)).toEqual({
    byteCount: 3,
  });
});

test('importFile replaces an existing file', async () => {
  contentByPath.set('/source', 'new').set(ABSOLUTE_PATH, 'old');
  blobUtilMock.fs.mkdir.mockRejectedValueOnce({code: 'EEXIST', message: ''});
  await files.importFile('file:///source', RELATIVE_PATH);
  expect(contentByPath.get(ABSOLUTE_PATH)).toBe('new');
});

test('deletePath resolves for a missing path', async () => {
  await expect(files.deletePath(RELATIVE_PATH)).resolves.toBeUndefined();
});

test('uploadFile rejects a missing file', async () => {
  await expect(files.uploadFile(REQUEST)).rejects.toThrow('does not exist');
});

test.each([
  [200, [ABSOLUTE_PATH]],
  [404, []],
])(
  'downloadFile with status %i leaves the paths %j',
  async (statusCode, expectedPaths) => {
    mockTransferTask().sendResponse(statusCode);
    expect(await files.downloadFile(REQUEST)).toEqual({statusCode});
    expect([...contentByPath.keys()]).toEqual(expectedPaths);
  },
);

test('an interrupted download leaves no partial file', async () => {
  mockTransferTask().resetConnection();
  await expect(files.downloadFile(REQUEST)).rejects.toThrow('connection reset');
  expect(contentByPath.size).toBe(0);
});

test('openFile resolves true when the viewer opens', async () => {
  jest.mocked(viewDocument).mockResolvedValue(null);
  expect(await files.openFile(RELATIVE_PATH, 'application/pdf')).toBe(true);
});

test('openFile resolves false when no app handles the type', async () => {
  jest
    .mocked(viewDocument)
    .mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE', message: ''});
  expect(await files.openFile(RELATIVE_PATH, 'application/pdf')).toBe(false);
});
