import {describe, expect, test} from 'vitest';
import {createHttpTranscriber} from '../../../server/src/integrations/transcriber';
import {FAKE_FIELDS, FAKE_TRANSCRIPT} from '../../fakes/transcriber';
import {startStubServer} from '../../support/stubServer';

const AUDIO = new File(['audio bytes'], 'note.m4a', {type: 'audio/mp4'});

async function createTranscriber(response) {
  const {url, requests} = await startStubServer(response);
  return {...createHttpTranscriber(url, url), requests};
}

function createCompletion(content) {
  return {body: {choices: [{message: {role: 'assistant', content}}]}};
}

describe('transcribeAudio', () => {
  test('posts the audio as the multipart field file', async () => {
    const {transcribeAudio, requests} = await createTranscriber({
      body: {text: ''},
    });

    await transcribeAudio(AUDIO);

    const file = (await requests[0].formData()).get('file');
    expect([file.name, await file.text()]).toEqual(['note.m4a', 'audio bytes']);
  });

  test("returns the response's text", async () => {
    const {transcribeAudio} = await createTranscriber({body: {text: 'Hello'}});

    expect(await transcribeAudio(AUDIO)).toBe('Hello');
  });

  test('rejects when signal is aborted', async () => {
    const {transcribeAudio} = await createTranscriber({body: {text: 'Hello'}});

    await expect(
      transcribeAudio(AUDIO, AbortSignal.abort()),
    ).rejects.toMatchObject({name: 'AbortError'});
  });

  test.each([200, 500])('rejects an error that has status %i', async status => {
    const {transcribeAudio} = await createTranscriber({
      status,
      body: {error: 'FFmpeg conversion failed.'},
    });

    await expect(transcribeAudio(AUDIO)).rejects.toThrow(
      `TRANSCRIPTION_URL answered with status ${status} and error "FFmpeg conversion failed."`,
    );
  });
});

describe('extractFields', () => {
  test('sends the transcript as the user message, with a JSON schema', async () => {
    const {extractFields, requests} = await createTranscriber(
      createCompletion('{}'),
    );

    await extractFields(FAKE_TRANSCRIPT);

    expect(await requests[0].json()).toMatchObject({
      messages: [{role: 'system'}, {role: 'user', content: FAKE_TRANSCRIPT}],
      response_format: {
        type: 'json_schema',
        json_schema: {schema: {required: Object.keys(FAKE_FIELDS)}},
      },
    });
  });

  test("returns the completion's fields", async () => {
    const {extractFields} = await createTranscriber(
      createCompletion(JSON.stringify(FAKE_FIELDS)),
    );

    expect(await extractFields(FAKE_TRANSCRIPT)).toEqual(FAKE_FIELDS);
  });

  test('drops a blank area', async () => {
    const {extractFields} = await createTranscriber(
      createCompletion('{"areas": [""]}'),
    );

    expect(await extractFields(FAKE_TRANSCRIPT)).toEqual({areas: []});
  });

  test('rejects malformed content without quoting it', async () => {
    const {extractFields} = await createTranscriber(
      createCompletion('Their budget is private'),
    );

    await expect(extractFields(FAKE_TRANSCRIPT)).rejects.toEqual(
      new Error(
        'EXTRACTION_URL answered with content that is not the requested JSON',
      ),
    );
  });

  test('returns no fields without EXTRACTION_URL', async () => {
    const {url} = await startStubServer({status: 500});

    expect(
      await createHttpTranscriber(url, undefined).extractFields(
        FAKE_TRANSCRIPT,
      ),
    ).toEqual({});
  });
});
