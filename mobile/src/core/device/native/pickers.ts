import {MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_BYTES} from '@porchnote/contracts';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {PickedFile, Pickers, PickResult} from '../pickers';
import {catchErrorCode} from './nativeError';

const MAX_PHOTO_COUNT = 30;
// A quality below 1 forces re-encoding, which converts HEIC to JPEG and drops GPS tags.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function convertAsset(asset: Asset): PickedFile {
  if (!asset.uri) {
    throw new Error('The image picker returned an asset without uri');
  }
  return {
    uri: asset.uri,
    // Android keeps the original name of a photo that it converted.
    fileName: asset.fileName?.replace(/\.hei[cf]$/i, '.jpg') ?? 'photo.jpg',
    byteCount: asset.fileSize ?? null,
    width: readDimension(asset.width),
    height: readDimension(asset.height),
  };
}

/** Android reports 0 or -1 for an image that it cannot decode. */
function readDimension(pixels: number | undefined): number | null {
  return pixels !== undefined && pixels > 0 ? pixels : null;
}

function convertPhotoResponse(response: ImagePickerResponse): PickResult {
  switch (response.errorCode) {
    case 'camera_unavailable':
      return {status: 'unavailable'};
    case 'permission':
      return {status: 'denied'};
    case 'others':
      throw new Error(`The image picker failed: ${response.errorMessage}`);
    default:
      return response.assets?.length
        ? {status: 'picked', files: response.assets.map(convertAsset)}
        : {status: 'cancelled'};
  }
}

/** The system can revoke or delete a picked document before the user sends it. */
async function copyToCache(uri: string): Promise<string> {
  // Each call gets a directory of its own, so fileName can be constant.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function convertDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  // keepLocalCopy fails for an empty file, and the caller refuses an oversized one unread.
  const shouldCopy = size === null || (size > 0 && size <= MAX_UPLOAD_BYTES);
  return {
    uri: shouldCopy ? await copyToCache(uri) : uri,
    fileName: name ?? 'file',
    byteCount: size,
    width: null,
    height: null,
  };
}

async function pickDocuments(): Promise<PickResult> {
  const documents = await pick({allowMultiSelection: true});
  return {
    status: 'picked',
    files: await Promise.all(documents.map(convertDocument)),
  };
}

export const pickers: Pickers = {
  async takePhoto() {
    // The iOS picker does not check this permission; without it the viewfinder is black.
    const status =
      Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : 'granted';
    if (status !== 'granted') {
      return {status: status === 'unavailable' ? 'unavailable' : 'denied'};
    }
    return convertPhotoResponse(await launchCamera(PHOTO_OPTIONS));
  },
  async pickPhotos() {
    return convertPhotoResponse(
      await launchImageLibrary({
        ...PHOTO_OPTIONS,
        selectionLimit: MAX_PHOTO_COUNT,
      }),
    );
  },
  pickFiles: () =>
    catchErrorCode(pickDocuments(), errorCodes.OPERATION_CANCELED, {
      status: 'cancelled',
    }),
};
