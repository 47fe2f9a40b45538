import {setTimeout as sleep} from 'node:timers/promises';
import {z} from 'zod';
import {ListingFeedError} from './listingFeed';

const DEFAULT_TIMEOUT_MS = 60_000;
const PREFERRED_PAGE_SIZE = 1000;
const MAX_RETRY_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const TOKEN_HINT = '; check LISTING_FEED_TOKEN';
const QUERY_HINT =
  '; if the feed rejects $expand or $orderby, add "$expand=" or "$orderby=" to the query of that URL';
const STATUS_HINTS: Record<number, string> = {
  400: QUERY_HINT,
  401: TOKEN_HINT,
  403: TOKEN_HINT,
  501: QUERY_HINT,
};

const pageSchema = z.object({
  value: z.array(z.unknown()),
  '@odata.nextLink': z.string().nullish(),
});
export type ResoPage = z.infer<typeof pageSchema>;

export interface RequestOptions {
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

async function sendRequest(
  url: URL,
  {token, timeoutMs = DEFAULT_TIMEOUT_MS, signal}: RequestOptions,
): Promise<{response: Response; body: string}> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      headers: {
        Accept: 'application/json',
        // $top is not used for this, because strict OData servers apply it to the total of all pages.
        Prefer: `odata.maxpagesize=${PREFERRED_PAGE_SIZE}`,
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    return {response, body: await response.text()};
  } catch (error) {
    const {name, cause} = error as Error & {cause?: NodeJS.ErrnoException};
    throw new ListingFeedError(
      timeoutSignal.aborted
        ? `LISTING_FEED_URL did not answer within ${timeoutMs} ms.`
        : `The request to LISTING_FEED_URL failed with ${cause?.code ?? cause?.message ?? name}.`,
    );
  }
}

/** Retry-After holds either seconds or an HTTP date. */
function getRetryDelayMs(response: Response): number {
  const retryAfter = response.headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, 0);
}

function parsePage(response: Response, body: string): ResoPage {
  if (!response.ok) {
    throw new ListingFeedError(
      `LISTING_FEED_URL answered with status ${response.status}${STATUS_HINTS[response.status] ?? ''}.`,
    );
  }
  try {
    return pageSchema.parse(JSON.parse(body));
  } catch {
    throw new ListingFeedError(
      'LISTING_FEED_URL answered with a body that is not JSON with a "value" array.',
    );
  }
}

/** Waits out a short rate limit or outage. Any other failure is left to the next run. */
export async function fetchResoPage(
  url: URL,
  options: RequestOptions,
): Promise<ResoPage> {
  for (let retryCount = 0; ; retryCount++) {
    const {response, body} = await sendRequest(url, options);
    const delayMs = getRetryDelayMs(response);
    const shouldRetry =
      [429, 503].includes(response.status) &&
      retryCount < MAX_RETRY_COUNT &&
      delayMs <= MAX_RETRY_DELAY_MS;
    if (!shouldRetry) {
      return parsePage(response, body);
    }
    await sleep(delayMs, undefined, {signal: options.signal});
  }
}
