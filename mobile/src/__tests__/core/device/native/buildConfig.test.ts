import {readBuildConfig} from '@core/device/native/buildConfig';
import Config from 'react-native-config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    SERVER_URL: '',
    MAPBOX_ACCESS_TOKEN: '',
    SENTRY_DSN: ' ',
  });
});

test('a debug build defaults to the local server', () => {
  expect(readBuildConfig({isDebug: true}).serverUrl).toBe(
    'http://localhost:3000',
  );
});

test.each(['', 'http://example.com'])(
  'a release build rejects SERVER_URL %p',
  serverUrl => {
    Config.SERVER_URL = serverUrl;
    expect(() => readBuildConfig({isDebug: false})).toThrow('https://');
  },
);

test('strips whitespace and a trailing slash from SERVER_URL', () => {
  Config.SERVER_URL = 'https://example.com/ ';
  expect(readBuildConfig({isDebug: false}).serverUrl).toBe(
    'https://example.com',
  );
});

test('treats a blank setting as unset', () => {
  expect(readBuildConfig({isDebug: true})).toMatchObject({
    mapboxAccessToken: undefined,
    sentryDsn: undefined,
  });
});
