import {MAX_VOICE_NOTE_SECONDS} from '@porchnote/contracts';

export const voiceNotes = {
  title: 'Voice note',
  emptyTitle: 'No voice notes yet',
  emptyMessage:
    'Talk through what they’re looking for while it’s fresh. Only you can hear these notes.',
  recordedAt: '{{day}}, {{time}}',
  state: {
    queued: 'Waiting to upload',
    uploading: 'Uploading',
    uploadFailed: 'Upload failed',
    transcribing: 'Transcribing',
    done: 'Done',
    failed: 'Transcription failed',
  },

  prompt: 'What are they looking for?',
  promptHint:
    'Mention their budget, areas, bedrooms and timeline. Only you can hear this note.',
  limit: `Up to ${MAX_VOICE_NOTE_SECONDS / 60} minutes`,
  remaining: 'Recording · {{duration}} left',
  record: 'Record',
  stop: 'Stop',
  stopped: 'Recording stopped. Your note is saved.',
  microphoneDenied:
    'Porchnote needs the microphone to record your note. Allow it in Settings.',
  recordingFailed:
    'Couldn’t record. A call or another app may be using the microphone.',
  unsaved: 'This recording isn’t saved yet.',
  offline: 'You’re offline. New notes will upload later.',

  play: 'Play',
  stopPlayback: 'Stop playing',
  processingHint:
    'You can leave this screen. Your note will be under Voice notes.',
  uploadFailed: 'This note is only on your phone. {{reason}}',
  transcriptionFailed:
    'We couldn’t transcribe this note. The audio is safe: try again, or type the details below.',
  transcriptionUnavailable:
    'Transcription isn’t set up on your Porchnote server. Play the note and type the details below.',
  transcript: 'Transcript',
  mergeHint: 'Fields you leave blank keep what the contact already has.',
  save: 'Save to contact',
  saved: 'Saved to the contact’s preferences',
  delete: 'Delete voice note',
  deleteTitle: 'Delete this voice note?',
  deleteMessage:
    'Its audio and transcript will be gone for good. Preferences you already saved stay.',
};
