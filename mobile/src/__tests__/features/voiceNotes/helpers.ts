import {randomUUID} from 'node:crypto';
import {AGENT_ID, CONTACT_ID, TIMESTAMP} from '../../support';

export function buildVoiceNote(fields = {}) {
  return {
    id: randomUUID(),
    agentId: AGENT_ID,
    contactId: CONTACT_ID,
    audioKey: randomUUID(),
    durationSec: 30,
    state: 'transcribing',
    transcript: null,
    extracted: null,
    createdAt: TIMESTAMP,
    ...fields,
  };
}
