import {useApi} from '@core/api';
import {useBoardPosting} from '@features/listings';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  endpoints,
  type Collaboration,
  type SavedSearch,
} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {useToast} from '@shared/components';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createDefaultName} from '../utils/defaultName';
import {parseFilterPrice} from '../utils/filterForm';
import {
  createSavedSearchFormValues,
  savedSearchFormSchema,
  type SavedSearchDraft,
  type SavedSearchFormOutput,
  type SavedSearchFormValues,
} from '../utils/savedSearchForm';
import {cacheSavedSearch, useSavedSearches} from './savedSearchQueries';

type SavedSearchForm = UseFormReturn<
  SavedSearchFormValues,
  unknown,
  SavedSearchFormOutput
>;

interface SaveRequest {
  fields: SavedSearchFormOutput;
  board?: Collaboration;
}

interface SavedSearchEditorState {
  form: SavedSearchForm;
  name: string;
  isSaving: boolean;
  saveError: Error | null;
  saveSearch: () => void;
  shareSearch: () => void;
  previewSearch: () => void;
  boardChooserSheet: ReactNode;
}

/** The name that the user typed, or else the default for the form's current filters. */
function useSearchName({control}: SavedSearchForm): string {
  const [name, {minBeds, maxPrice}, area] = useWatch({
    control,
    name: ['name', 'filters', 'area'],
  });
  const existingNames =
    useSavedSearches().data?.savedSearches.map(search => search.name) ?? [];
  return (
    name ??
    createDefaultName(
      {minBeds, maxPrice: parseFilterPrice(maxPrice)},
      area.label,
      existingNames,
    )
  );
}

export function useSavedSearchEditor(
  draft: SavedSearchDraft,
): SavedSearchEditorState {
  const {t} = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const {requestBoard, postItem, boardChooserSheet} = useBoardPosting();
  const form: SavedSearchForm = useForm({
    resolver: zodResolver(savedSearchFormSchema),
    values: createSavedSearchFormValues(draft),
    resetOptions: {keepDirtyValues: true},
  });
  const name = useSearchName(form);

  function storeSearch({fields}: SaveRequest): Promise<SavedSearch> {
    const body = {...fields, name: fields.name ?? name};
    return draft.id
      ? api.callEndpoint(endpoints.updateSavedSearch, {
          params: {savedSearchId: draft.id},
          body,
        })
      : api.callEndpoint(endpoints.createSavedSearch, {body});
  }

  const {mutate, isPending, isSuccess, error} = useMutation({
    mutationFn: storeSearch,
    async onSuccess(savedSearch, {board}) {
      cacheSavedSearch(queryClient, savedSearch);
      if (board) {
        await postItem(board, {kind: 'search', savedSearchId: savedSearch.id});
      } else {
        showToast(t('searches.editor.saved'));
      }
    },
  });

  // An effect, so that UnsavedChangesGuard has been turned off by then.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return {
    form,
    name,
    isSaving: isPending || isSuccess,
    saveError: error,
    saveSearch: form.handleSubmit(fields => mutate({fields})),
    shareSearch: form.handleSubmit(fields =>
      requestBoard(board => mutate({fields, board})),
    ),
    previewSearch: form.handleSubmit(({filters}) =>
      navigation.navigate('SearchResults', {title: name, filters}),
    ),
    boardChooserSheet,
  };
}
