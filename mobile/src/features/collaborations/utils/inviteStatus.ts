import {INVITE_VALIDITY_DAYS, type Collaboration} from '@porchnote/contracts';
import {CodedError} from '@shared/utils/CodedError';
import {describeError, describeFieldError} from '@shared/utils/describeError';
import {differenceInDays} from 'date-fns/differenceInDays';

export function isInviteExpired({
  memberState,
  invitedAt,
}: Collaboration): boolean {
  return (
    memberState === 'invited' &&
    differenceInDays(Date.now(), invitedAt) >= INVITE_VALIDITY_DAYS
  );
}

export function describeInviteError(error: Error): string {
  return error instanceof CodedError && error.fieldErrors.channel
    ? describeFieldError(error.fieldErrors.channel)
    : describeError(error);
}
