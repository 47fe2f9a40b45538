import {hash, randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {endpoints, MAX_UPLOAD_BYTES} from '@porchnote/contracts';
import {describe, expect, onTestFinished, test} from 'vitest';
import {sendItem} from '../../support/boardActions';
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
const {agent, client} = board;

const MULTIPART_TYPE = 'multipart/form-data; boundary=X';
const PART_HEADER =
  '--X\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';

function openUploadRequest(headers) {
  const request = http.request(`${server.url}/api/v1/media?kind=file`, {
    method: 'POST',
    headers: {...agent.headers, 'Content-Type': MULTIPART_TYPE, ...headers},
  });
  onTestFinished(() => {
    request.destroy();
  });
  return request;
}

async function getStatus(request) {
  const [response] = await once(request, 'response');
  return response.statusCode;
}

describe('files', () => {
  test.each([0, MAX_UPLOAD_BYTES])(
    'a file of %i bytes arrives unchanged',
    async byteCount => {
      const bytes = randomBytes(byteCount);
      const item = await postMedia(agent, board, {bytes});

      const download = await downloadMedia(server, client, item.mediaKey);

      expect([item.media.byteCount, hash('sha256', download.bytes)]).toEqual([
        byteCount,
        hash('sha256', bytes),
      ]);
    },
  );

  test.each([
    [{name: 'Договор 契約 🏠.pdf'}, 'Договор 契約 🏠.pdf'],
    [{fileName: '50% "final"; v2.pdf'}, '50% "final"; v2.pdf'],
    [{fileName: '../a\\b.pdf'}, '.._a_b.pdf'],
    [{fileName: '..'}, 'file'],
  ])('the name in %j is stored as %j', async (upload, expectedName) => {
    expect((await postMedia(agent, board, upload)).media.fileName).toBe(
      expectedName,
    );
  });

  test('a name is escaped in Content-Disposition', async () => {
    const {mediaKey} = await postMedia(agent, board, {
      fileName: '契"\r\nX: 1.pdf',
    });

    const {headers} = await downloadMedia(server, client, mediaKey);

    expect(headers['content-disposition']).toContain(
      "filename*=UTF-8''%E5%A5%91%22%20X%3A%201.pdf",
    );
  });

  test('an HTML file is served as a download', async () => {
    const {mediaKey} = await postMedia(agent, board, {
      bytes: '<p>',
      name: 'a.html',
      type: 'text/html',
    });

    expect(
      (await downloadMedia(server, client, mediaKey)).headers,
    ).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment;/),
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['Offer.PDF', 'application/pdf'],
    ['offer', 'application/octet-stream'],
  ])('the name %s gives the type %s', async (fileName, expectedMime) => {
    const {body} = await uploadMedia(agent, {fileName, type: ''});

    expect(body.mediaMime).toBe(expectedMime);
  });
});

describe('audio', () => {
  test.each([
    ['M4A ', 'audio/x-m4a'],
    ['mp42', 'audio/mp4'],
  ])(
    'an MP4 recording of brand %j has type %s',
    async (brand, expectedMime) => {
      const {body} = await uploadMedia(agent, {
        kind: 'audio',
        bytes: `\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`,
      });

      expect(body.mediaMime).toBe(expectedMime);
    },
  );

  test('other bytes answer unsupported_audio', async () => {
    const {body} = await uploadMedia(agent, {kind: 'audio', type: 'audio/mp4'});

    expect(body.code).toBe('unsupported_audio');
  });
});

describe('refusals', () => {
  test('one byte over the limit answers 413 and names the limit', async () => {
    expect(
      await uploadMedia(agent, {bytes: Buffer.alloc(MAX_UPLOAD_BYTES + 1)}),
    ).toEqual({
      status: 413,
      body: {code: 'too_large', message: expect.stringContaining('25 MB')},
    });
  });

  test('an oversized Content-Length answers 413 before the body is sent', async () => {
    const request = openUploadRequest({'Content-Length': 2 * MAX_UPLOAD_BYTES});

    request.flushHeaders();

    expect(await getStatus(request)).toBe(413);
  });

  test('an oversized chunked body answers 413 before it ends', async () => {
    const request = openUploadRequest();

    request.write(PART_HEADER);
    request.write(Buffer.alloc(MAX_UPLOAD_BYTES + 1024));

    expect(await getStatus(request)).toBe(413);
  });

  test('a client can finish writing an oversized chunked body', async () => {
    const request = openUploadRequest();
    const status = getStatus(request);

    request.write(PART_HEADER);
    await once(request.end(Buffer.alloc(2 * MAX_UPLOAD_BYTES)), 'finish');

    expect(await status).toBe(413);
  });

  test.each([
    ['JSON', 'application/json', '{}'],
    ['no boundary', 'multipart/form-data', PART_HEADER],
    ['no part', MULTIPART_TYPE, '--X--\r\n'],
    ['no content', MULTIPART_TYPE, ''],
    ['no closing boundary', MULTIPART_TYPE, `${PART_HEADER}content`],
  ])('a body with %s answers 400', async (_name, contentType, body) => {
    const request = openUploadRequest({'Content-Type': contentType});

    expect(await getStatus(request.end(body))).toBe(400);
  });

  test('a file in another field gets a field error', async () => {
    const body = new FormData();
    body.append('attachment', new Blob(['content']), 'a.txt');

    const response = await agent.sendRequest(endpoints.uploadMedia, {
      querystring: {kind: 'file'},
      body,
    });

    expect(response.body.fieldErrors).toEqual({file: 'required'});
  });

  test('a reset connection leaves no partial file', async () => {
    const request = openUploadRequest();
    request.write(`${PART_HEADER}content`);
    await expect.poll(() => listStagedUploads(server)).toHaveLength(1);

    await once(request.destroy(), 'error');

    await expect.poll(() => listStagedUploads(server)).toEqual([]);
  });

  test('a stalled upload does not delay a message', async () => {
    const request = openUploadRequest();
    request.write(`${PART_HEADER}content`);
    await expect.poll(() => listStagedUploads(server)).toHaveLength(1);

    const {status} = await sendItem(agent, board);

    expect([status, await getStatus(request.end('\r\n--X--\r\n'))]).toEqual([
      201, 201,
    ]);
  });
});
