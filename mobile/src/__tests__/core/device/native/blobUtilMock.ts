type ProgressListener = (byteCount: number, totalByteCount: number) => void;

export const contentByPath = new Map<string, string>();

async function copyFile(sourcePath: string, destinationPath: string) {
  const content = contentByPath.get(sourcePath);
  // iOS refuses to replace a file.
  if (content === undefined || contentByPath.has(destinationPath)) {
    throw new Error(`Cannot copy ${sourcePath} to ${destinationPath}`);
  }
  contentByPath.set(destinationPath, content);
}

export const blobUtilMock = {
  wrap: (path: string) => `wrapped:${path}`,
  config: jest.fn(),
  fetch: jest.fn(),
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: async (path: string) => contentByPath.has(path),
    stat: async (path: string) => ({size: contentByPath.get(path)?.length}),
    mkdir: jest.fn(async () => {}),
    cp: copyFile,
    async mv(sourcePath: string, destinationPath: string) {
      await copyFile(sourcePath, destinationPath);
      contentByPath.delete(sourcePath);
    },
    async unlink(path: string) {
      // Android rejects for a missing path.
      if (!contentByPath.delete(path)) {
        throw new Error(`Failed to delete ${path}`);
      }
    },
  },
};

/** Makes the next request return a task that the test settles. */
export function mockTransferTask() {
  let resolveTask: (response: object) => void;
  let rejectTask: (error: Error) => void;
  let progressListener: ProgressListener;
  const task = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  function setListener(listener: ProgressListener) {
    progressListener = listener;
  }

  Object.assign(task, {
    progress: setListener,
    uploadProgress: setListener,
    cancel: () => rejectTask(new Error('canceled')),
  });
  blobUtilMock.fetch.mockReset().mockReturnValue(task);
  blobUtilMock.config.mockImplementation(({path}) => {
    contentByPath.set(path, 'response body');
    return blobUtilMock;
  });

  return {
    sendResponse: (status: number, body = '') =>
      resolveTask({info: () => ({status}), text: () => body}),
    resetConnection: () => rejectTask(new Error('connection reset')),
    reportProgress: (byteCount: number, totalByteCount: number) =>
      progressListener(byteCount, totalByteCount),
  };
}
