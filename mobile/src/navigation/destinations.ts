import type {LinkTarget} from '@porchnote/contracts';
import type {Destination} from '@shared/types/navigation';

const LINK_PATTERN = /\/(invite|board|listing|reset-password)\/([^/?#]+)/;

function decodeLinkId(encodedId: string): string {
  try {
    return decodeURIComponent(encodedId);
  } catch {
    return encodedId;
  }
}

/** Returns the screen that an app link or a public link opens, or null for any other URL. */
export function getLinkDestination(url: string): Destination | null {
  const [, target, encodedId = ''] = LINK_PATTERN.exec(url) ?? [];
  const id = decodeLinkId(encodedId);
  switch (target as LinkTarget | undefined) {
    case 'invite':
      return {name: 'JoinInvite', params: {inviteToken: id}};
    case 'board':
      return {name: 'Board', params: {collaborationId: id}};
    case 'listing':
      return {name: 'Listing', params: {listingId: id, source: 'results'}};
    case 'reset-password':
      return {name: 'ResetPassword', params: {resetToken: id}};
    case undefined:
      return null;
  }
}
