import type {ImportSkipReason} from '@porchnote/contracts';
import {StatusTag} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface SkipReasonTagProps {
  reason: ImportSkipReason;
}

export function SkipReasonTag({reason}: SkipReasonTagProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <StatusTag
        label={t(`contacts.skipReason.${reason}`)}
        tone={reason === 'duplicate' ? 'warning' : 'error'}
      />
    </View>
  );
}

const styles = StyleSheet.create({line: {flexDirection: 'row'}});
