import {joinParts} from '@features/listings';
import {
  MAX_SEARCH_NAME_LENGTH,
  type ListingFilters,
} from '@porchnote/contracts';
import {i18n} from '@shared/i18n';
import {describePriceRange} from './describeFilters';

// Leaves room for the beds, the price and their separators.
const MAX_AREA_LENGTH = MAX_SEARCH_NAME_LENGTH - 22;

/** "Riverside, CA" becomes "Riverside", and "Riverside, CA 92501" its ZIP code. */
function shortenAreaLabel(areaLabel: string): string {
  const zipCode = /^\D+ (\d{5})$/.exec(areaLabel)?.[1];
  const name = zipCode ?? areaLabel.replace(/,.*/, '');
  return name.length > MAX_AREA_LENGTH
    ? `${name.slice(0, MAX_AREA_LENGTH - 1)}…`
    : name;
}

function createNumberedName(
  existingNames: string[],
  number = existingNames.length + 1,
): string {
  const name = i18n.t('searches.editor.numberedName', {number});
  return existingNames.includes(name)
    ? createNumberedName(existingNames, number + 1)
    : name;
}

export function createDefaultName(
  {minBeds, maxPrice}: ListingFilters,
  areaLabel: string | null,
  existingNames: string[],
): string {
  return (
    joinParts([
      minBeds && i18n.t('listings.beds', {value: minBeds}),
      areaLabel && shortenAreaLabel(areaLabel),
      describePriceRange({maxPrice}),
    ]) || createNumberedName(existingNames)
  );
}
