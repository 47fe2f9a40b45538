import {normalizeLine} from './text';

const MAX_SENDER_NAME_LENGTH = 40;

/** Cuts after the last whole word that fits, unless the first word is too long. */
function truncateName(name: string): string {
  const characters = [...name, ' '];
  const spaceIndex = characters.lastIndexOf(' ', MAX_SENDER_NAME_LENGTH);
  return characters
    .slice(0, spaceIndex === -1 ? MAX_SENDER_NAME_LENGTH : spaceIndex)
    .join('');
}

/**
 * Anyone can sign up as an agent, so the name that strangers receive is short
 * and has none of the punctuation that makes a link or a phone number.
 */
export function formatSenderName(name: string): string {
  const linkFreeName = name
    .normalize('NFKC')
    .replace(/[^\p{L}\p{M}'’&,. -]/gu, ' ')
    .replace(/\.(?=\S)/g, '. ');
  return truncateName(normalizeLine(linkFreeName)) || 'Your agent';
}

/** The text of an invite. The server sends it, and the Invite screen previews it. */
export function formatInviteMessage(
  agentName: string,
  inviteUrl: string,
): string {
  return [
    `${formatSenderName(agentName)} invited you to share your home search on Porchnote. Join here: ${inviteUrl}`,
    'This message was sent automatically. Please do not reply.',
  ].join('\n\n');
}
