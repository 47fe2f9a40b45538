import {ApiProvider} from '@core/api';
import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'react-redux';

/** Mounts a hook on the runtime of `renderApp` in one commit, whereas a list mounts its rows over time. */
export function renderAppHook({api, queryClient, store}, useValue) {
  function Providers({children}) {
    return (
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ApiProvider value={api}>{children}</ApiProvider>
        </QueryClientProvider>
      </StoreProvider>
    );
  }
  return renderHook(useValue, {wrapper: Providers}).result;
}
