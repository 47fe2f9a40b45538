import {useDevice, type Coordinates} from '@core/device';
import {
  BottomSheet,
  Button,
  cardStyles,
  IconButton,
  ThemedText,
  useToast,
} from '@shared/components';
import {
  boxShadow,
  palette,
  radius,
  space,
} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLocateUser} from '../hooks/useLocateUser';

interface LocateButtonProps {
  onLocated: (position: Coordinates) => void;
}

export function LocateButton({onLocated}: LocateButtonProps): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const {showError} = useToast();
  const {locateUser, isLocating, isBlocked, dismissBlocked} =
    useLocateUser(onLocated);

  function openSettings(): void {
    dismissBlocked();
    permissions.openSettings().catch(showError);
  }

  return (
    <>
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t('searches.position.locate')}
        aria-busy={isLocating}
        disabled={isLocating}
        style={styles.button}
        onPress={locateUser}
      />
      <BottomSheet
        isVisible={isBlocked}
        title={t('searches.position.locate')}
        onClose={dismissBlocked}>
        <View style={cardStyles.content}>
          <ThemedText>{t('searches.position.denied')}</ThemedText>
          <Button label={t('common.openSettings')} onPress={openSettings} />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    margin: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.floating,
  },
});
