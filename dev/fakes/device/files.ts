import type {FileStore} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';

/** `isFailing` imitates a full disk: it affects imports and downloads. */
export interface FakeFileStore extends FileStore, Fallible {
  /** By relative path. */
  storedFiles: Map<string, Blob>;
  /** By URI. */
  temporaryFiles: Map<string, Blob>;
  /** Changing it invalidates every URI that `getUri` has returned. */
  appDirectory: string;
  hasViewer: boolean;
  openedFiles: {relativePath: string; mimeType: string}[];
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  /** Returns the file's URI. */
  createTemporaryFile(content: Blob): string;
}

export function createFakeFileStore(): FakeFileStore {
  let temporaryFileCount = 0;

  function getUri(relativePath: string): string {
    return encodeURI(`file://${files.appDirectory}/${relativePath}`);
  }

  function readUri(uri: string): Blob {
    const content =
      files.temporaryFiles.get(uri) ??
      [...files.storedFiles].find(([path]) => getUri(path) === uri)?.[1];
    if (!content) {
      throw new Error(`No file exists at ${uri}`);
    }
    return content;
  }

  function writeFile(relativePath: string, content: Blob): void {
    throwIfFailing(files);
    files.storedFiles.set(relativePath, content);
  }

  const files: FakeFileStore = {
    storedFiles: new Map(),
    temporaryFiles: new Map(),
    appDirectory: '/app',
    isFailing: false,
    hasViewer: true,
    openedFiles: [],
    fetch: (url, options) => fetch(url, options),
    getUri,
    hasFile: async relativePath => files.storedFiles.has(relativePath),

    createTemporaryFile(content) {
      const uri = `file:///tmp/${++temporaryFileCount}`;
      files.temporaryFiles.set(uri, content);
      return uri;
    },

    async importFile(sourceUri, relativePath) {
      const content = readUri(sourceUri);
      writeFile(relativePath, content);
      return {byteCount: content.size};
    },

    async deletePath(relativePath) {
      [...files.storedFiles.keys()]
        .filter(path => `${path}/`.startsWith(`${relativePath}/`))
        .forEach(path => files.storedFiles.delete(path));
    },

    async uploadFile({url, headers, relativePath, signal, onProgress}) {
      const body = new FormData();
      // Like the phone's, this part has neither the file's name nor its type.
      body.append('file', new Blob([readUri(getUri(relativePath))]), 'upload');
      // fetch reports no progress, so a running transfer counts as half done.
      onProgress?.(0.5);
      const response = await files.fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
      });
      onProgress?.(1);
      return {statusCode: response.status, body: await response.text()};
    },

    async downloadFile({url, headers, relativePath, signal, onProgress}) {
      onProgress?.(0.5);
      const response = await files.fetch(url, {method: 'GET', headers, signal});
      const content = await response.blob();
      if (response.status === 200) {
        writeFile(relativePath, content);
        onProgress?.(1);
      }
      return {statusCode: response.status};
    },

    async openFile(relativePath, mimeType) {
      readUri(getUri(relativePath));
      if (files.hasViewer) {
        files.openedFiles.push({relativePath, mimeType});
      }
      return files.hasViewer;
    },
  };
  return files;
}
