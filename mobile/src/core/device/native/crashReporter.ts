import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../crashReporter';

// Matches from the first URL, path, email address, phone number, JSON or quoted value to
// the end of the message, because a file name or a quotation can contain any delimiter.
const PRIVATE_SUFFIX_PATTERN = /(^|\s)\S*[/@+{"“`][\s\S]*/;

function redactMessage(message: string | undefined): string | undefined {
  return message?.replace(PRIVATE_SUFFIX_PATTERN, '$1[redacted]');
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // `extra` holds the serialized form of a thrown object, such as a request with its headers and body.
  delete event.extra;
  delete event.breadcrumbs;
  delete event.request;
  event.message = redactMessage(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value = redactMessage(exception.value);
  }
  return event;
}

/** Without `dsn`, reports are discarded. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      // Breadcrumbs hold URLs and console output, and a native crash report bypasses beforeSend.
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
