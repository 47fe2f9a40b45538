import {setTimeout} from 'node:timers/promises';
import type {Preferences} from '@porchnote/contracts';
import type {Transcriber} from '../../server/src/integrations/transcriber';

export const FAKE_TRANSCRIPT =
  'Just finished the second showing. They are pre-approved up to six hundred fifty thousand and want at least three bedrooms, ideally in Ballard or Green Lake. They hope to move before school starts in September. A fenced yard is a must for the dog, and they would love a home office.';

export const FAKE_FIELDS: Preferences = {
  budget: 'Up to $650,000',
  areas: ['Ballard', 'Green Lake'],
  bedrooms: '3 or more',
  timeline: 'Before school starts in September',
  other: 'Needs a fenced yard for the dog. Would like a home office.',
};

export interface FakeTranscriber extends Transcriber {
  /** While true, each transcription is refused. */
  isFailing: boolean;
}

/** `delayMs` keeps a voice note in the `transcribing` state long enough to be seen. */
export function createFakeTranscriber({
  delayMs = 0,
}: {delayMs?: number} = {}): FakeTranscriber {
  return {
    isFailing: false,
    async transcribeAudio() {
      await setTimeout(delayMs);
      if (this.isFailing) {
        throw new Error(
          'The fake transcriber refused the audio because isFailing is true',
        );
      }
      return FAKE_TRANSCRIPT;
    },
    extractFields: async () => FAKE_FIELDS,
  };
}
