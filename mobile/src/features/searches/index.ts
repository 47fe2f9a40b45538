export {ListingPickerSheet} from './components/ListingPickerSheet';
export {SavedSearchPickerSheet} from './components/SavedSearchPickerSheet';
export {useBoardSavedSearch} from './hooks/savedSearchQueries';
export {SavedSearchEditorScreen} from './screens/SavedSearchEditorScreen';
export {SavedSearchesScreen} from './screens/SavedSearchesScreen';
export {SearchResultsScreen} from './screens/SearchResultsScreen';
export {SearchScreen} from './screens/SearchScreen';
export {describeFilters} from './utils/describeFilters';
