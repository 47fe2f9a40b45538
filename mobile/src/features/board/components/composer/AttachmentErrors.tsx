import {useDevice} from '@core/device';
import {Banner, IconButton} from '@shared/components';
import {palette, radius} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {AttachmentError} from '../../hooks/useAttachments';

interface AttachmentErrorsProps {
  errors: AttachmentError[];
  onClose: () => void;
}

export function AttachmentErrors({
  errors,
  onClose,
}: AttachmentErrorsProps): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} style={styles.list}>
        {errors.map(({message, isPermissionDenied}, index) => (
          <Banner
            key={index}
            tone="error"
            message={message}
            action={isPermissionDenied ? settingsAction : undefined}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        color="error"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.errorTint,
  },
  list: {flex: 1, maxHeight: 160},
});
