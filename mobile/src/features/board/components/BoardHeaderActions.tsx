import {useDevice} from '@core/device';
import type {Collaboration} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {ActionSheet, IconButton, useToast} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useMute} from '../hooks/useMute';

interface BoardHeaderActionsProps {
  collaboration: Collaboration;
}

export function BoardHeaderActions({
  collaboration,
}: BoardHeaderActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useDevice();
  const {showToast} = useToast();
  const {isMuted, toggleMute} = useMute(collaboration);
  const {name, phone} = collaboration.otherMember;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  return (
    <>
      {phone !== null && (
        <IconButton
          icon="phone-outline"
          label={t('board.call', {name})}
          onPress={() =>
            links
              .openUrl(`tel:${phone}`)
              .catch(() => showToast(t('board.callFailed', {phone})))
          }
        />
      )}
      <IconButton
        icon="magnify"
        label={t('board.search.title')}
        onPress={() =>
          navigation.navigate('BoardSearch', {
            collaborationId: collaboration.id,
          })
        }
      />
      <IconButton
        icon="dots-vertical"
        label={t('board.options')}
        onPress={openMenu}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={name}
        actions={[
          {
            label: t(isMuted ? 'board.unmute' : 'board.mute'),
            icon: isMuted ? 'bell-ring-outline' : 'bell-off-outline',
            onPress: toggleMute,
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
