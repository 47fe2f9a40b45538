import {randomUUID} from 'node:crypto';
import {MAX_UPLOAD_BYTES} from '@porchnote/contracts';
import {screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_PHOTO} from '../../support';
import {
  buildItems,
  buildMediaFields,
  chooseAttachAction,
  expectRequestBodies,
  pressButton,
  renderBoard,
  restartOnBoard,
  typeText,
} from './boardSupport';

let app;

describe('sending', () => {
  function listUploadedNames() {
    return app.server
      .getRequests('uploadMedia')
      .map(({querystring}) => querystring.fileName);
  }

  function choosePhotos(...fileNames) {
    app.device.pickers.chooseFiles(
      fileNames.map(fileName => ({fileName, ...SAMPLE_PHOTO})),
    );
    return chooseAttachAction('Choose photos');
  }

  beforeEach(async () => {
    app = await renderBoard({
      responses: {
        uploadMedia: () => ({mediaKey: randomUUID(), mediaMime: 'image/png'}),
      },
    });
  });

  test('the first of several photos carries the caption', async () => {
    await choosePhotos('a.png', 'b.png');

    await typeText('From the tour', 'Add a caption');
    await pressButton('Send');

    await expectRequestBodies(app.server, 'createBoardItem', [
      {kind: 'photo', text: 'From the tour'},
      {kind: 'photo'},
    ]);
  });

  test('a photo that is removed from the preview is not uploaded', async () => {
    await choosePhotos('a.png', 'b.png');

    await pressButton('Remove photo 1');
    await pressButton('Send');

    await screen.findByText('Sent');
    expect(listUploadedNames()).toEqual(['b.png']);
  });

  test("a pending photo shows the queue's copy", async () => {
    await app.setOnline(false);
    await choosePhotos('a.png');

    await pressButton('Send');

    expect((await screen.findByTestId('thumbnail')).props.source.uri).toMatch(
      /\/queue\/.*\/a\.png$/,
    );
  });

  test('an oversized file is refused by name while the others are sent', async () => {
    app.device.pickers.chooseFiles([
      {fileName: 'tour.mov', byteCount: MAX_UPLOAD_BYTES + 1},
      {fileName: 'offer.pdf'},
    ]);

    await chooseAttachAction('Send a file');

    await screen.findByText(
      '“tour.mov” wasn’t sent. That’s over the 25 MB limit.',
    );
    await waitFor(() => expect(listUploadedNames()).toEqual(['offer.pdf']));
  });

  test('cancelling a running upload removes its row', async () => {
    app.server.holdResponses('uploadMedia');
    app.device.pickers.chooseFiles([{fileName: 'offer.pdf'}]);
    await chooseAttachAction('Send a file');
    await screen.findByText('Uploading 50%');

    await pressButton('Cancel upload');

    expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
  });

  test('a denied camera is explained with a link to Settings', async () => {
    app.device.pickers.result = {status: 'denied'};
    await chooseAttachAction('Take a photo');
    await screen.findByText(/permission to use the camera/);

    await pressButton('Open Settings');

    expect(app.device.permissions.settingsOpenCount).toBe(1);
  });

  test('a missing camera is explained', async () => {
    app.device.pickers.result = {status: 'unavailable'};

    await chooseAttachAction('Take a photo');

    expect(await screen.findByText(/has no camera/)).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  async function openFile(expectedOpenCount) {
    await pressButton(/offer\.pdf/);
    await waitFor(() =>
      expect(app.device.files.openedFiles).toHaveLength(expectedOpenCount),
    );
  }

  beforeEach(async () => {
    app = await renderBoard({
      items: buildItems(
        buildMediaFields('photo', {
          fileName: 'porch.jpg',
          width: 800,
          height: 400,
        }),
        buildMediaFields('file', {fileName: 'offer.pdf'}),
      ),
      responses: {downloadMedia: 'bytes'},
    });
    await screen.findByTestId('thumbnail');
  });

  test('a file shows its download progress', async () => {
    app.server.holdResponses('downloadMedia');

    await pressButton(/offer\.pdf/);

    expect(await screen.findByText('Downloading 50%')).toBeOnTheScreen();
  });

  test('a downloaded file opens offline', async () => {
    await openFile(1);
    await app.setOnline(false);

    await openFile(2);

    expect(app.device.files.openedFiles[1].mimeType).toBe('application/pdf');
  });

  test('a file without a viewer goes to the share sheet', async () => {
    app.device.files.hasViewer = false;

    await pressButton(/offer\.pdf/);

    await waitFor(() =>
      expect(app.device.shareSheet.sharedFiles).toHaveLength(1),
    );
  });

  test('the viewer shares a downloaded original offline', async () => {
    await pressButton('Photo');
    await screen.findByRole('button', {name: 'Share photo', disabled: false});
    await pressButton('Close');
    await app.setOnline(false);
    const {device} = await restartOnBoard(app);

    await pressButton('Photo');
    await pressButton('Share photo');

    expect(device.shareSheet.sharedFiles).toMatchObject([
      {uri: expect.stringMatching(/original\/porch\.jpg$/)},
    ]);
  });

  test('the viewer reports an original that it cannot download', async () => {
    await app.setOnline(false);

    await pressButton('Photo');

    expect(
      await screen.findByText('Couldn’t download the full photo.'),
    ).toBeOnTheScreen();
  });
});
