import type {FakeDevice} from '../../fakes/device';
import type {FileChoice} from '../../fakes/device/pickers';

const INPUT_ATTRIBUTES = [
  ['takePhoto', {accept: 'image/*'}],
  ['pickPhotos', {accept: 'image/*', multiple: true}],
  ['pickFiles', {multiple: true}],
] as const;

function openFileInput(attributes: object): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...attributes,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files!]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function describeFile(file: File): Promise<FileChoice> {
  const {width, height} = await createImageBitmap(file).catch(() => ({
    width: null,
    height: null,
  }));
  return {fileName: file.name, content: file, width, height};
}

/** Each picker is a file input, unless a test has set the fake's `result`. */
export function connectPickers({pickers}: FakeDevice): void {
  for (const [name, attributes] of INPUT_ATTRIBUTES) {
    const getPresetResult = pickers[name];
    pickers[name] = async () => {
      const result = await getPresetResult();
      const files =
        result.status === 'cancelled' ? await openFileInput(attributes) : [];
      const choices = await Promise.all(files.map(describeFile));
      return files.length > 0
        ? {status: 'picked', files: choices.map(pickers.createPickedFile)}
        : result;
    };
  }
}
