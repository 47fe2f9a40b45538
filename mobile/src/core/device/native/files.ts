import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import type {FileStore} from '../files';
import {catchErrorCode} from './nativeError';
import {downloadToPath, uploadFromPath} from './transfers';

const FILE_SCHEME = 'file://';
const {fs} = BlobUtil;

function resolvePath(relativePath: string): string {
  return `${fs.dirs.DocumentDir}/porchnote/${relativePath}`;
}

function getUri(relativePath: string): string {
  const segments = resolvePath(relativePath).split('/');
  return FILE_SCHEME + segments.map(encodeURIComponent).join('/');
}

/** The library takes a decoded path, or an Android content URI as it is. */
function convertUriToSource(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

async function createParentDirectory(path: string): Promise<string> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  await catchErrorCode(fs.mkdir(directory), 'EEXIST', undefined);
  return directory;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const files: FileStore = {
  getUri,
  hasFile: relativePath => fs.exists(resolvePath(relativePath)),
  deletePath: relativePath => deleteIfPresent(resolvePath(relativePath)),

  async importFile(sourceUri, relativePath) {
    const path = resolvePath(relativePath);
    await createParentDirectory(path);
    // On iOS, cp and mv fail when the destination exists.
    await deleteIfPresent(path);
    await fs.cp(convertUriToSource(sourceUri), path);
    const {size} = await fs.stat(path);
    return {byteCount: size};
  },

  async uploadFile(request) {
    const path = resolvePath(request.relativePath);
    // Android would send a missing file as an empty part.
    if (!(await fs.exists(path))) {
      throw new Error(`relativePath does not exist: ${request.relativePath}`);
    }
    return uploadFromPath(request, path);
  },

  async downloadFile(request) {
    const path = resolvePath(request.relativePath);
    const directory = await createParentDirectory(path);
    const partialPath = `${directory}/${createUuid()}.part`;
    try {
      const statusCode = await downloadToPath(request, partialPath);
      if (statusCode === 200) {
        await deleteIfPresent(path);
        await fs.mv(partialPath, path);
      }
      return {statusCode};
    } finally {
      await deleteIfPresent(partialPath);
    }
  },

  openFile: (relativePath, mimeType) =>
    catchErrorCode(
      viewDocument({uri: getUri(relativePath), mimeType}).then(() => true),
      errorCodes.UNABLE_TO_OPEN_FILE_TYPE,
      false,
    ),
};
