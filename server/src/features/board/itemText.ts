import {
  foldForSearch,
  normalizeLine,
  type BoardItem,
} from '@porchnote/contracts';

const MAX_PREVIEW_LENGTH = 160;

type TextSource = Pick<BoardItem, 'kind'> &
  Partial<Pick<BoardItem, 'text' | 'media' | 'reactionValue'>>;

export function replaceBlankWithNull(
  text: string | null | undefined,
): string | null {
  return text?.trim() ? text : null;
}

export function formatSearchText({text, media}: TextSource): string {
  return foldForSearch(`${text ?? ''} ${media?.fileName ?? ''}`);
}

function getKindLabel({kind, media, reactionValue}: TextSource): string {
  return {
    message: '',
    note: 'Added a note',
    listing: 'Shared a home',
    search: 'Shared a search',
    photo: 'Sent a photo',
    file: `Sent ${media?.fileName}`,
    feedback: reactionValue === 'like' ? 'Liked a home' : 'Disliked a home',
  }[kind];
}

export function formatNotificationBody(item: TextSource): string {
  const body = [getKindLabel(item), normalizeLine(item.text ?? '')]
    .filter(Boolean)
    .join(': ');
  // normalizeLine also removes half a surrogate pair at the cut.
  return body.length > MAX_PREVIEW_LENGTH
    ? `${normalizeLine(body.slice(0, MAX_PREVIEW_LENGTH))}…`
    : body;
}
