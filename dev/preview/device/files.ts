import type {FakeDevice} from '../../fakes/device';
import {FILE_CACHE_NAME_KEY} from '../storageKeys';

function getCacheKey(relativePath: string): string {
  return `/?${new URLSearchParams({relativePath})}`;
}

/** Mirrors the stored files into a Cache Storage cache of this tab's own. */
export async function persistFiles({files}: FakeDevice): Promise<void> {
  const {storedFiles, importFile, downloadFile, deletePath} = files;
  sessionStorage[FILE_CACHE_NAME_KEY] ??= crypto.randomUUID();
  const cache = await caches.open(sessionStorage[FILE_CACHE_NAME_KEY]);

  async function mirrorFile(relativePath: string): Promise<void> {
    const content = storedFiles.get(relativePath);
    const key = getCacheKey(relativePath);
    await (content ? cache.put(key, new Response(content)) : cache.delete(key));
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    storedFiles.set(
      new URL(request.url).searchParams.get('relativePath')!,
      await response!.blob(),
    );
  }
  files.importFile = (sourceUri, relativePath) =>
    importFile(sourceUri, relativePath).finally(() => mirrorFile(relativePath));
  files.downloadFile = request =>
    downloadFile(request).finally(() => mirrorFile(request.relativePath));
  files.deletePath = async relativePath => {
    const initialPaths = [...storedFiles.keys()];
    await deletePath(relativePath);
    await Promise.all(
      initialPaths.filter(path => !storedFiles.has(path)).map(mirrorFile),
    );
  };
}

/** Gives each file a URI that the browser can display, and opens a file by downloading it. */
export function connectFileViewer({files}: FakeDevice): void {
  const {openFile} = files;
  const objectUrls = new Map<Blob, string>();
  const missingFile = new Blob();

  files.createTemporaryFile = content => {
    const url = objectUrls.get(content) ?? URL.createObjectURL(content);
    objectUrls.set(content, url);
    files.temporaryFiles.set(url, content);
    return url;
  };
  files.getUri = relativePath =>
    files.createTemporaryFile(
      files.storedFiles.get(relativePath) ?? missingFile,
    );
  files.openFile = async (relativePath, mimeType) => {
    const isOpened = await openFile(relativePath, mimeType);
    if (isOpened) {
      Object.assign(document.createElement('a'), {
        href: files.getUri(relativePath),
        download: relativePath.split('/').at(-1),
      }).click();
    }
    return isOpened;
  };
}
