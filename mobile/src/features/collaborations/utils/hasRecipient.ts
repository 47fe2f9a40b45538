import type {Collaboration} from '@porchnote/contracts';

/** False once the other member has deleted their account. A client cannot remove such a board. */
export function hasRecipient({otherMember}: Collaboration): boolean {
  return !otherMember.isAccountDeleted;
}
