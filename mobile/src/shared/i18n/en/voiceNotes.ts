export const voiceNotes = {};
