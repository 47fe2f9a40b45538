import {ThemedText} from '@shared/components';
import {radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import logo from '../../../../assets/logo.png';

export function Wordmark(): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.column}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <ThemedText variant="display">{t('common.appName')}</ThemedText>
      <ThemedText color="textMuted" style={styles.tagline}>
        {t('auth.tagline')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: space.xs},
  logo: {width: 56, height: 56, borderRadius: radius.card},
  tagline: {textAlign: 'center'},
});
