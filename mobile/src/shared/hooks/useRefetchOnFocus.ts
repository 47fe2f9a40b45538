import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

/** Refetches when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        refetch();
      }
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
