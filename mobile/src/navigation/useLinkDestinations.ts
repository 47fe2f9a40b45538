import {useDevice} from '@core/device';
import type {Destination} from '@shared/types/navigation';
import {useEffect} from 'react';
import {getLinkDestination} from './destinations';

/** Reports the screen that each opened link asks for, including the link that launched the app. */
export function useLinkDestinations(
  onDestination: (destination: Destination) => void,
): void {
  const {links, crashReporter} = useDevice();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const destination = getLinkDestination(url ?? '');
      if (destination) {
        onDestination(destination);
      }
    }
    links
      .getInitialUrl()
      .then(handleUrl, error => crashReporter.reportError(error));
    return links.onUrl(handleUrl);
  }, [links, crashReporter, onDestination]);
}
