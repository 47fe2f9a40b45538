import {ApiError} from '@core/api';
import {MAX_ENTRY_ERROR_COUNT} from '@shared/constants/sync.config';
import {CodedError} from '@shared/utils/CodedError';
import type {Attachment, EntryState, QueueEntry} from './queueEntry';

const UNLIMITED_RETRY_STATUS_CODES = [401, 429, 503];
const LIMITED_RETRY_ERROR_CODES = [
  'internal_error',
  'upload_interrupted',
  'media_missing',
  'unsupported_photo',
];

function repairAttachment(
  attachment: Attachment,
  errorCode: string,
): Attachment {
  switch (errorCode) {
    case 'media_missing':
      return {...attachment, mediaKey: null};
    case 'unsupported_photo':
      return {...attachment, kind: 'file'};
    default:
      return attachment;
  }
}

/** Returns how `error` changes its entry. An entry that gets no `failureCode` is attempted again. */
export function getErrorChanges(
  {attachment, errorCount}: QueueEntry,
  error: unknown,
): Partial<EntryState> {
  if (
    error instanceof CodedError &&
    LIMITED_RETRY_ERROR_CODES.includes(error.code)
  ) {
    return {
      errorCount: errorCount + 1,
      failureCode: errorCount + 1 >= MAX_ENTRY_ERROR_COUNT ? error.code : null,
      attachment: attachment && repairAttachment(attachment, error.code),
    };
  }
  if (
    error instanceof ApiError &&
    !UNLIMITED_RETRY_STATUS_CODES.includes(error.statusCode)
  ) {
    return {failureCode: error.code};
  }
  return {};
}
