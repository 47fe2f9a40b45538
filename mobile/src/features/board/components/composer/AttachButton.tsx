import type {Pickers} from '@core/device';
import type {ItemContent} from '@core/sync';
import {ListingPickerSheet, SavedSearchPickerSheet} from '@features/searches';
import {ActionSheet, IconButton, type SheetAction} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

const DEVICE_PICKERS = [
  {pickerName: 'pickPhotos', icon: 'image-multiple-outline'},
  {pickerName: 'takePhoto', icon: 'camera-outline'},
  {pickerName: 'pickFiles', icon: 'paperclip'},
] as const;

interface AttachButtonProps {
  onOpenPicker: (pickerName: keyof Pickers) => void;
  onPickContent: (content: ItemContent) => void;
  onStartNote: () => void;
}

export function AttachButton({
  onOpenPicker,
  onPickContent,
  onStartNote,
}: AttachButtonProps): ReactNode {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'listing' | 'search' | null
  >(null);
  const actions: SheetAction[] = [
    {
      label: t('board.composer.pickListing'),
      icon: 'home-outline',
      onPress: () => setOpenSheet('listing'),
    },
    {
      label: t('board.composer.pickSearch'),
      icon: 'home-search-outline',
      onPress: () => setOpenSheet('search'),
    },
    ...DEVICE_PICKERS.map(({pickerName, icon}) => ({
      label: t(`board.composer.${pickerName}`),
      icon,
      onPress: () => onOpenPicker(pickerName),
    })),
    {
      label: t('board.composer.writeNote'),
      icon: 'note-text-outline',
      onPress: onStartNote,
    },
  ];

  function openMenu(): void {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon="plus"
        color="primary"
        label={t('board.composer.attach')}
        onPress={openMenu}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('board.composer.attach')}
        actions={actions}
        onClose={closeSheet}
      />
      <ListingPickerSheet
        isVisible={openSheet === 'listing'}
        onClose={closeSheet}
        onPick={listingId => onPickContent({kind: 'listing', listingId})}
      />
      <SavedSearchPickerSheet
        isVisible={openSheet === 'search'}
        onClose={closeSheet}
        onPick={savedSearchId => onPickContent({kind: 'search', savedSearchId})}
      />
    </>
  );
}
