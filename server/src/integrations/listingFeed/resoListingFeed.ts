import {hashToken} from '../../tokens';
import {
  ListingFeedError,
  type ListingFeed,
  type ListingFeedPage,
} from './listingFeed';
import {mapResoRecord} from './resoRecord';
import {fetchResoPage, type RequestOptions, type ResoPage} from './resoRequest';

// Key order, unlike timestamp order, has no ties and does not shift when a record changes between two pages.
const DEFAULT_QUERY_OPTIONS = {$expand: 'Media', $orderby: 'ListingKey'};

interface ResoFeedOptions extends Omit<RequestOptions, 'signal'> {
  url: string;
  ratingField?: string;
}

/** A query option in `feedUrl` replaces its default, and an empty one removes it. */
function buildFirstPageUrl(feedUrl: string, modifiedSince: Date | null): URL {
  const url = new URL(feedUrl);
  const queryOptions: Record<string, string> = {
    ...DEFAULT_QUERY_OPTIONS,
    ...Object.fromEntries(url.searchParams),
  };
  if (modifiedSince) {
    const changeFilter = `ModificationTimestamp ge ${modifiedSince.toISOString()}`;
    queryOptions.$filter = queryOptions.$filter
      ? `(${queryOptions.$filter}) and ${changeFilter}`
      : changeFilter;
  }
  // URLSearchParams would encode a space as "+", which OData does not define.
  url.search = Object.entries(queryOptions)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return url;
}

function getNextPageUrl(page: ResoPage, pageUrl: URL): URL | null {
  const nextLink = page['@odata.nextLink'];
  if (!nextLink) {
    return null;
  }
  const url = URL.parse(nextLink, pageUrl.href);
  if (url?.origin !== pageUrl.origin) {
    throw new ListingFeedError(
      `LISTING_FEED_URL answered with an @odata.nextLink outside its origin ${pageUrl.origin}.`,
    );
  }
  return url;
}

function mapPage(page: ResoPage, ratingField?: string): ListingFeedPage {
  const results = page.value.map(record => mapResoRecord(record, ratingField));
  return {
    changes: results.filter(result => 'listing' in result),
    invalidRecords: results.filter(result => 'reason' in result),
  };
}

async function* followNextLinks(
  firstPageUrl: URL,
  options: ResoFeedOptions & RequestOptions,
): AsyncGenerator<ListingFeedPage> {
  const visitedUrls = new Set<string>();
  let pageUrl: URL | null = firstPageUrl;
  while (pageUrl) {
    if (visitedUrls.has(pageUrl.href)) {
      throw new ListingFeedError(
        'LISTING_FEED_URL answered with an @odata.nextLink to an earlier page.',
      );
    }
    visitedUrls.add(pageUrl.href);
    const page = await fetchResoPage(pageUrl, options);
    yield mapPage(page, options.ratingField);
    pageUrl = getNextPageUrl(page, pageUrl);
  }
}

/** Requests each page while the caller stores the previous one. */
async function* prefetchPages(
  pages: AsyncGenerator<ListingFeedPage>,
): AsyncGenerator<ListingFeedPage> {
  let result = await pages.next();
  while (!result.done) {
    const nextResult = pages.next();
    // A failure is thrown by the await below. Until then it must not count as an unhandled rejection.
    nextResult.catch(() => {});
    yield result.value;
    result = await nextResult;
  }
}

export function createResoListingFeed(options: ResoFeedOptions): ListingFeed {
  return {
    // The URL's query can hold an access token.
    id: hashToken(options.url),
    readPages: (modifiedSince, signal) =>
      prefetchPages(
        followNextLinks(buildFirstPageUrl(options.url, modifiedSince), {
          ...options,
          signal,
        }),
      ),
  };
}
