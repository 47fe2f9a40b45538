import type {Listing} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {i18n} from '@shared/i18n';

/** Says why a listing's query has no listing to show. */
export function describeMissingListing({
  data,
  error,
}: QueryState<Listing | null>): string {
  if (data === null) {
    return i18n.t('board.item.listingUnavailable');
  }
  return i18n.t(error ? 'board.item.listingFailed' : 'common.loading');
}
