import type {Listing} from '@porchnote/contracts';

export function flattenListings(
  data: {pages: {listings: Listing[]}[]} | undefined,
): Listing[] {
  return data?.pages.flatMap(page => page.listings) ?? [];
}
