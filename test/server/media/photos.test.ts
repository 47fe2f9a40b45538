import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createBoard} from '../../support/fixtures';
import {
  downloadMedia,
  listStagedUploads,
  postMedia,
  uploadMedia,
} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const board = await createBoard(server);

/** The left half is black and the right half white. */
function createImage(width, height) {
  return sharp({
    create: {width: width / 2, height, channels: 3, background: 'black'},
  }).extend({right: width / 2, background: 'white'});
}

function createCameraJpeg(width, height) {
  return createImage(width, height)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '47/1 36/1 0/1'}})
    .jpeg()
    .toBuffer();
}

function postPhoto(bytes, upload) {
  return postMedia(board.agent, board, {
    kind: 'photo',
    name: 'porch.jpg',
    type: 'image/jpeg',
    bytes,
    ...upload,
  });
}

async function downloadImage({mediaKey}, variant) {
  return sharp(
    (await downloadMedia(server, board.client, mediaKey, {variant})).bytes,
  );
}

const smallJpeg = await createCameraJpeg(800, 600);
const photos = {
  800: await postPhoto(smallJpeg),
  4000: await postPhoto(await createCameraJpeg(4000, 3000)),
};

test.each([
  ['original', 800, {width: 600, height: 800}],
  ['original', 4000, {width: 1536, height: 2048}],
  ['thumbnail', 800, {width: 600, height: 800}],
  ['thumbnail', 4000, {width: 780, height: 1040}],
])(
  'the %s of a rotated %i px JPEG measures %j',
  async (variant, width, expectedSize) => {
    const image = await downloadImage(photos[width], variant);

    expect(await image.metadata()).toMatchObject(expectedSize);
  },
);

test('the item holds the stored dimensions', () => {
  expect(photos[4000].media).toMatchObject({width: 1536, height: 2048});
});

test.each([800, 4000])(
  'EXIF orientation 6 turns a %i px JPEG clockwise',
  async width => {
    const pixels = await (
      await downloadImage(photos[width])
    )
      .greyscale()
      .raw()
      .toBuffer();

    const topRightPixel = pixels[photos[width].media.width - 1];
    expect([topRightPixel, pixels.at(-1)]).toEqual([0, 255]);
  },
);

test.each([
  ['original', 800],
  ['original', 4000],
  ['thumbnail', 4000],
])(
  'the %s of a %i px JPEG with GPS tags has no EXIF data',
  async (variant, width) => {
    const image = await downloadImage(photos[width], variant);

    expect((await image.metadata()).exif).toBeUndefined();
  },
);

test.each([
  ['png', 'image/png', 'porch.png'],
  ['webp', 'image/jpeg', 'porch.jpg'],
])(
  '%s bytes that are declared as a GIF are stored as %s',
  async (format, mediaMime, fileName) => {
    const bytes = await createImage(20, 20).toFormat(format).toBuffer();

    expect(
      await postPhoto(bytes, {name: 'porch.gif', type: 'image/gif'}),
    ).toMatchObject({mediaMime, media: {fileName}});
  },
);

test.each([
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['a truncated JPEG', smallJpeg.subarray(0, -1000)],
])('%s answers unsupported_photo', async (_name, bytes) => {
  const {body} = await uploadMedia(board.agent, {
    kind: 'photo',
    type: 'image/jpeg',
    bytes,
  });

  expect(body.code).toBe('unsupported_photo');
});

test('a refused photo leaves no file', async () => {
  await uploadMedia(board.agent, {kind: 'photo'});

  expect(await listStagedUploads(server)).toEqual([]);
});
