import {pickers} from '@core/device/native/pickers';
import {MAX_UPLOAD_BYTES} from '@porchnote/contracts';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const sourceUri = 'content://documents/1';

function mockDocument(fields: {name: string | null; size: number | null}) {
  jest.mocked(pick).mockResolvedValue([{uri: sourceUri, ...fields}] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', sourceUri, localUri: 'file:///cache/1'},
    ]);
}

describe('photos', () => {
  test('requests re-encoding within 2048 pixels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});
    await pickers.pickPhotos();
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({maxWidth: 2048, maxHeight: 2048, quality: 0.8}),
    );
  });

  test('returns a converted HEIC asset under a JPEG name', async () => {
    const photo = {uri: 'file:///cache/1.jpg', width: 1536, height: 2048};
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{...photo, fileName: 'IMG_1.HEIC', fileSize: 900}],
    });
    expect(await pickers.pickPhotos()).toEqual({
      status: 'picked',
      files: [{...photo, fileName: 'IMG_1.jpg', byteCount: 900}],
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ] as const)('maps the response %j to %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await pickers.takePhoto()).toEqual({status});
  });

  test('rejects for the error code "others"', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});
    await expect(pickers.takePhoto()).rejects.toThrow('Activity error');
  });

  test('returns denied when the iOS camera permission is blocked', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');
    expect(await pickers.takePhoto()).toEqual({status: 'denied'});
  });
});

describe('documents', () => {
  test('returns the local copy under the original name', async () => {
    mockDocument({name: 'Offer 1/2.pdf', size: 900});
    expect(await pickers.pickFiles()).toMatchObject({
      files: [
        {uri: 'file:///cache/1', fileName: 'Offer 1/2.pdf', byteCount: 900},
      ],
    });
  });

  test('accepts null metadata', async () => {
    mockDocument({name: null, size: null});
    expect(await pickers.pickFiles()).toMatchObject({
      files: [{fileName: 'file', byteCount: null}],
    });
  });

  test.each([0, MAX_UPLOAD_BYTES + 1])(
    'does not copy a document of %i bytes',
    async size => {
      mockDocument({name: 'tour.mov', size});
      expect(await pickers.pickFiles()).toMatchObject({
        files: [{uri: sourceUri, byteCount: size}],
      });
    },
  );

  test('rejects when the copy fails', async () => {
    mockDocument({name: 'offer.pdf', size: 900});
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri, copyError: 'ENOSPC'}]);
    await expect(pickers.pickFiles()).rejects.toThrow('ENOSPC');
  });

  test('maps OPERATION_CANCELED to cancelled', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue({code: 'OPERATION_CANCELED', message: ''});
    expect(await pickers.pickFiles()).toEqual({status: 'cancelled'});
  });
});
