import {createLinks} from '@core/device/native/links';
import {Linking} from 'react-native';

const INVITE_URL = 'porchnote://invite/token';

function emitUrl() {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url: INVITE_URL});
}

test('delivers a URL that precedes the subscription exactly once', () => {
  const links = createLinks();
  const listener = jest.fn();
  emitUrl();
  links.onUrl(listener)();
  links.onUrl(listener);
  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('delivers URLs until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createLinks().onUrl(listener);
  emitUrl();
  unsubscribe();
  emitUrl();
  expect(listener).toHaveBeenCalledTimes(1);
});
