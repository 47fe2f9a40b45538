import {formatCompactPrice, joinParts} from '@features/listings';
import {
  DEFAULT_LISTING_STATUSES,
  type ListingFilters,
} from '@porchnote/contracts';
import {i18n} from '@shared/i18n';

export const DEFAULT_FILTERS: ListingFilters = {
  statuses: DEFAULT_LISTING_STATUSES,
};

export function describePriceRange({
  minPrice,
  maxPrice,
}: ListingFilters): string {
  if (minPrice && maxPrice) {
    return `${formatCompactPrice(minPrice)}–${formatCompactPrice(maxPrice)}`;
  }
  if (maxPrice) {
    return i18n.t('searches.filters.atMost', {
      price: formatCompactPrice(maxPrice),
    });
  }
  return minPrice
    ? i18n.t('searches.filters.atLeast', {price: formatCompactPrice(minPrice)})
    : '';
}

function describeMinimum(unit: 'beds' | 'baths', count = 0): string {
  const value = i18n.t('searches.filters.minCount', {count});
  return count > 0 ? i18n.t(`listings.${unit}`, {value}) : '';
}

function listOptionalFilters(filters: ListingFilters): string[] {
  return [
    describePriceRange(filters),
    describeMinimum('beds', filters.minBeds),
    describeMinimum('baths', filters.minBaths),
    (filters.types ?? [])
      .map(type => i18n.t(`listings.type.${type}`))
      .join(', '),
  ].filter(Boolean);
}

/** One line for every filter but the area, such as "≤ $600k · 3+ bd · Active, Coming Soon". */
export function describeFilters(filters: ListingFilters): string {
  const statuses = filters.statuses?.map(status =>
    i18n.t(`listings.status.${status}`),
  );
  return (
    joinParts([...listOptionalFilters(filters), statuses?.join(', ')]) ||
    i18n.t('searches.filters.none')
  );
}

/** Counts the filters that differ from DEFAULT_FILTERS. */
export function countChangedFilters(filters: ListingFilters): number {
  const {statuses = []} = filters;
  const hasDefaultStatuses =
    statuses.length === DEFAULT_LISTING_STATUSES.length &&
    DEFAULT_LISTING_STATUSES.every(status => statuses.includes(status));
  return listOptionalFilters(filters).length + (hasDefaultStatuses ? 0 : 1);
}
