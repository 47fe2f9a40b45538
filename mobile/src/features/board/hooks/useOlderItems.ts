import {
  loadOlderItems,
  selectHasOlderItems,
  useSync,
  type SyncState,
} from '@core/sync';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

export interface OlderItems {
  isPending: boolean;
  isError: boolean;
  loadOlderPage: () => void;
}

export function useOlderItems(collaborationId: string): OlderItems {
  const sync = useSync();
  const hasOlderItems = useSelector((state: SyncState) =>
    selectHasOlderItems(state, collaborationId),
  );
  const {mutate, isPending, isError} = useMutation({
    mutationFn: () => loadOlderItems(sync, collaborationId),
    onError: sync.reportError,
  });

  useEffect(() => {
    if (isError) {
      return sync.socket.on('connect', () => mutate());
    }
  }, [isError, mutate, sync]);

  function loadOlderPage(): void {
    if (hasOlderItems && !isPending) {
      mutate();
    }
  }

  return {isPending, isError, loadOlderPage};
}
