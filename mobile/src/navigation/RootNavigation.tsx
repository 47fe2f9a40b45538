import {
  selectConnectionState,
  SyncProvider,
  type SyncContext,
} from '@core/sync';
import {LoadingView} from '@shared/components';
import {OfflineContext} from '@shared/hooks/useIsOffline';
import {PendingDestinationProvider} from '@shared/hooks/usePendingDestination';
import type {Destination} from '@shared/types/navigation';
import {useState, type ReactNode} from 'react';
import {useSelector} from 'react-redux';
import {SignedInStack} from './SignedInStack';
import {SignedOutStack} from './SignedOutStack';
import {StackContainer} from './StackContainer';
import {useLinkDestinations} from './useLinkDestinations';

interface RootNavigationProps {
  /** Null while no user's data is loaded. */
  sync: SyncContext | null;
  isSignedOut: boolean;
}

export function RootNavigation({
  sync,
  isSignedOut,
}: RootNavigationProps): ReactNode {
  const isOffline = useSelector(selectConnectionState) === 'offline';
  const [destination, setDestination] = useState<Destination | null>(null);
  useLinkDestinations(setDestination);

  return (
    <PendingDestinationProvider value={[destination, setDestination]}>
      {isSignedOut && (
        <StackContainer>
          <SignedOutStack />
        </StackContainer>
      )}
      {sync && (
        <SyncProvider value={sync}>
          <OfflineContext value={isOffline}>
            <StackContainer>
              <SignedInStack />
            </StackContainer>
          </OfflineContext>
        </SyncProvider>
      )}
      {!isSignedOut && !sync && <LoadingView />}
    </PendingDestinationProvider>
  );
}
