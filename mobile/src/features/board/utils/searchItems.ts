import {
  foldForSearch,
  type BoardItem,
  type BoardItemKind,
} from '@porchnote/contracts';

// A token is a word or the space after it.
const SNIPPET_TOKEN_COUNT = 80;
const TOKEN_COUNT_BEFORE_MATCH = 12;

export interface SearchCriteria {
  kind?: BoardItemKind;
  query?: string;
}

function getQueryWords(query = ''): string[] {
  return foldForSearch(query).split(' ').filter(Boolean);
}

/** Applies the server's search rule to the items on the phone. The newest match comes first. */
export function searchItems(
  items: BoardItem[],
  {kind, query}: SearchCriteria,
): BoardItem[] {
  const words = getQueryWords(query);
  return items
    .filter(item => !item.deletedAt && (!kind || item.kind === kind))
    .filter(({text, media}) => {
      const searchText = foldForSearch([text, media?.fileName].join(' '));
      return words.every(word => searchText.includes(word));
    })
    .reverse();
}

/** Returns the part of `line` that starts shortly before its first match, with each matching word marked. */
export function createSnippet(
  line: string,
  query: string | undefined,
): {text: string; isMatch: boolean}[] {
  const words = getQueryWords(query);
  const tokens = line.split(/( )/).map(text => ({
    text,
    isMatch: words.some(word => foldForSearch(text).includes(word)),
  }));
  const startIndex = Math.max(
    0,
    tokens.findIndex(token => token.isMatch) - TOKEN_COUNT_BEFORE_MATCH,
  );
  const snippet = tokens.slice(startIndex, startIndex + SNIPPET_TOKEN_COUNT);
  return startIndex > 0 ? [{text: '…', isMatch: false}, ...snippet] : snippet;
}
