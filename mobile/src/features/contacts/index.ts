export {PreferenceFields} from './components/PreferenceFields';
export {useContact} from './hooks/useContact';
export {ContactDetailScreen} from './screens/ContactDetailScreen';
export {ContactEditorScreen} from './screens/ContactEditorScreen';
export {ContactImportScreen} from './screens/ContactImportScreen';
export {ContactsScreen} from './screens/ContactsScreen';
export {createPreferenceValues} from './utils/contactForm';
