export {VoiceNoteScreen} from './screens/VoiceNoteScreen';
export {VoiceNotesScreen} from './screens/VoiceNotesScreen';
