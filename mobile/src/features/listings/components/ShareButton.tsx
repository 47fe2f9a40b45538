import {useApi} from '@core/api';
import {useDevice} from '@core/device';
import {formatPublicLink, type Listing} from '@porchnote/contracts';
import {IconButton, useToast} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPrice} from '../utils/formatListing';

interface ShareButtonProps {
  listing: Listing;
  onShared: () => void;
}

export function ShareButton({listing, onShared}: ShareButtonProps): ReactNode {
  const {t} = useTranslation();
  const {serverUrl} = useApi();
  const {shareSheet} = useDevice();
  const {showError} = useToast();
  const text = t('listings.detail.shareText', {
    address: listing.address,
    price: formatPrice(listing.price),
    link: formatPublicLink(serverUrl, 'listing', listing.id),
  });

  async function shareListing(): Promise<void> {
    if (await shareSheet.shareText(text)) {
      onShared();
    }
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('listings.detail.share')}
      onPress={() => shareListing().catch(showError)}
    />
  );
}
