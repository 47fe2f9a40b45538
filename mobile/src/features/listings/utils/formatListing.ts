import type {Listing} from '@porchnote/contracts';
import {i18n} from '@shared/i18n';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});

export function formatInteger(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatPrice(price: number): string {
  return `$${formatInteger(price)}`;
}

/** Three significant digits, as in "600k" or "1.25M". Hermes has no compact notation on iOS. */
export function formatCompactNumber(value: number): string {
  const roundedValue = Number(value.toPrecision(3));
  if (roundedValue >= 1e6) {
    return `${roundedValue / 1e6}M`;
  }
  return roundedValue >= 1e3 ? `${roundedValue / 1e3}k` : String(roundedValue);
}

export function formatCompactPrice(price: number): string {
  return `$${formatCompactNumber(price)}`;
}

/** Joins the truthy parts with a middle dot. */
export function joinParts(parts: unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatFacts({beds, baths, sqft, type}: Listing): string {
  return joinParts([
    beds === 0 && type === 'condo' && i18n.t('listings.studio'),
    beds && i18n.t('listings.beds', {value: beds}),
    baths && i18n.t('listings.baths', {value: baths}),
    sqft && i18n.t('listings.sqft', {value: formatInteger(sqft)}),
    !beds && !baths && i18n.t(`listings.type.${type}`),
  ]);
}
