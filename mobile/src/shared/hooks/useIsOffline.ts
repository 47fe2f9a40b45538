import {createContext, useContext} from 'react';

export const OfflineContext = createContext(false);

/** True while a signed-in user's connection to the server is down. */
export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
