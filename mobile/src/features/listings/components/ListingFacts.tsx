import {useDevice} from '@core/device';
import type {Listing} from '@porchnote/contracts';
import {Button, Card, ThemedText, useToast} from '@shared/components';
import {i18n} from '@shared/i18n';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPrice} from '../utils/formatListing';
import {FactRow} from './FactRow';

function listFacts({
  type,
  price,
  sqft,
  taxAnnual,
  hoaMonthly,
  mlsNumber,
}: Listing): {label: string; value: string}[] {
  const facts = [
    ['type', i18n.t(`listings.type.${type}`)],
    ['pricePerSqft', sqft && formatPrice(price / sqft)],
    [
      'tax',
      taxAnnual &&
        i18n.t('listings.detail.perYear', {amount: formatPrice(taxAnnual)}),
    ],
    [
      'hoa',
      hoaMonthly &&
        i18n.t('listings.detail.perMonth', {amount: formatPrice(hoaMonthly)}),
    ],
    ['mlsNumber', mlsNumber],
  ] as const;
  return facts.flatMap(([name, value]) =>
    value ? [{label: i18n.t(`listings.detail.${name}`), value}] : [],
  );
}

interface ListingFactsProps {
  listing: Listing;
}

export function ListingFacts({listing}: ListingFactsProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showError} = useToast();
  const {description, tourUrl, officeName} = listing;
  return (
    <Card title={t('listings.detail.about')}>
      {description !== '' && <ThemedText selectable>{description}</ThemedText>}
      {listFacts(listing).map(fact => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {tourUrl !== null && (
        <Button
          role="link"
          variant="secondary"
          icon="open-in-new"
          label={t('listings.detail.openTour')}
          onPress={() => links.openUrl(tourUrl).catch(showError)}
        />
      )}
      {officeName !== null && (
        <ThemedText variant="detail" color="textMuted">
          {t('listings.detail.listedBy', {officeName})}
        </ThemedText>
      )}
    </Card>
  );
}
