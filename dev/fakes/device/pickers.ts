import type {PickedFile, Pickers, PickResult} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';
import type {FakeFileStore} from './files';

export interface FileChoice extends Partial<Omit<PickedFile, 'uri'>> {
  fileName: string;
  content?: Blob | string;
}

export interface FakePickers extends Pickers, Fallible {
  /** What every picker resolves. */
  result: PickResult;
  calls: (keyof Pickers)[];
  createPickedFile(choice: FileChoice): PickedFile;
  /** Creates temporary files and makes them the `result`. */
  chooseFiles(choices: FileChoice[]): PickedFile[];
}

export function createFakePickers(fileStore: FakeFileStore): FakePickers {
  function createPickedFile({
    content = 'content',
    ...fields
  }: FileChoice): PickedFile {
    const blob = new Blob([content]);
    const uri = fileStore.createTemporaryFile(blob);
    return {uri, byteCount: blob.size, width: null, height: null, ...fields};
  }

  async function openPicker(name: keyof Pickers): Promise<PickResult> {
    pickers.calls.push(name);
    throwIfFailing(pickers);
    return pickers.result;
  }

  const pickers: FakePickers = {
    result: {status: 'cancelled'},
    calls: [],
    isFailing: false,
    createPickedFile,
    chooseFiles(choices) {
      const files = choices.map(createPickedFile);
      pickers.result = {status: 'picked', files};
      return files;
    },
    takePhoto: () => openPicker('takePhoto'),
    pickPhotos: () => openPicker('pickPhotos'),
    pickFiles: () => openPicker('pickFiles'),
  };
  return pickers;
}
