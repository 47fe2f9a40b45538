import {tokenize} from 'linkifyjs';

const SAFE_URL_PATTERN = /^(https?|mailto):/i;
// The Hebrew, Arabic, Syriac, Thaana and N'Ko blocks, with their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u05D0-\u08C9\uFB1D-\uFDFB\uFE70-\uFEFC]/;

interface TextSegment {
  text: string;
  /** Null for plain text, and for a link whose scheme is not safe to open. */
  url: string | null;
}

export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map(token => {
    const url = token.isLink ? token.toHref('https') : '';
    return {
      text: token.toString(),
      url: SAFE_URL_PATTERN.test(url) ? url : null,
    };
  });
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
