import {createCrashReporter} from '@core/device/native/crashReporter';
import * as Sentry from '@sentry/react-native';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

function getOptions() {
  createCrashReporter('https://key@sentry.example.com/1');
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

async function processEvent(fields: Partial<Sentry.ErrorEvent>) {
  return getOptions().beforeSend?.({type: undefined, ...fields}, {});
}

beforeEach(() => jest.clearAllMocks());

test('does not initialize Sentry without a DSN', () => {
  createCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('disables breadcrumbs in the JavaScript and native SDKs', () => {
  expect(getOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
  });
});

test('removes request data from an event', async () => {
  const event = await processEvent({
    level: 'error',
    extra: {__serialized__: {headers: {Authorization: 'Bearer secret'}}},
    request: {url: 'https://example.com/invite/secret'},
    breadcrumbs: [{message: 'Offer by 5?'}],
  });
  expect(event).toEqual({level: 'error'});
});

test.each([
  [
    "Could not open URL 'porchnote://reset-password/secret'",
    'Could not open URL [redacted]',
  ],
  ['GET /api/v1/contacts?query=Ann Lee failed', 'GET [redacted]'],
  ['/data/files/Ann Lee offer.pdf: open failed', '[redacted]'],
  ['The file “Ann Lee offer.pdf” doesn’t exist.', 'The file [redacted]'],
  ['Invalid payload {\n"text":"Offer by 5?"}', 'Invalid payload [redacted]'],
  [
    'Unable to open URL: mailto:ann@example.com',
    'Unable to open URL: [redacted]',
  ],
  ['Unable to open URL: tel:+12065550142', 'Unable to open URL: [redacted]'],
  ["Cannot read property 'id' of null", "Cannot read property 'id' of null"],
])('sends the exception message %p as %p', async (value, expected) => {
  const event = await processEvent({exception: {values: [{value}]}});
  expect(event?.exception?.values).toEqual([{value: expected}]);
});
