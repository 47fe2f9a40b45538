import {useEndpointMutation} from '@core/api';
import {endpoints} from '@porchnote/contracts';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {evictSavedSearch} from './savedSearchQueries';

export interface SearchDeletion {
  deleteSearch: (savedSearchId: string) => void;
  isDeleting: boolean;
  error: Error | null;
}

/** Afterwards it closes the editor and the search's results, from which the editor was opened. */
export function useDeleteSearch(): SearchDeletion {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {mutate, isPending, isSuccess, error} = useEndpointMutation(
    endpoints.deleteSavedSearch,
    {
      onSuccess: (_response, {params}) =>
        evictSavedSearch(queryClient, params.savedSearchId),
    },
  );

  useEffect(() => {
    if (isSuccess) {
      navigation.dispatch(StackActions.pop(2));
    }
  }, [isSuccess, navigation]);

  return {
    deleteSearch: savedSearchId => mutate({params: {savedSearchId}}),
    isDeleting: isPending || isSuccess,
    error,
  };
}
