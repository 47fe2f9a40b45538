import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {palette, space} from '../constants/theme.config';
import type {LabeledAction} from '../types/actions';
import {hasErrorCode} from '../utils/CodedError';
import {describeError} from '../utils/describeError';
import {Avatar} from './Avatar';
import {Button} from './Button';
import type {GlyphName} from './Glyph';
import {ThemedText} from './ThemedText';

export interface StatusViewProps {
  icon: GlyphName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

/** Fills a screen that has no content, and says what to do next. */
export function StatusView({
  icon,
  title,
  message,
  action,
}: StatusViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}>
      <Avatar icon={icon} size={72} />
      <ThemedText variant="title" style={styles.text}>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textMuted" style={styles.text}>
          {message}
        </ThemedText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingView(): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.centered}>
      <ActivityIndicator
        size="large"
        color={palette.primary}
        accessibilityLabel={t('common.loading')}
      />
    </View>
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({error, onRetry}: ErrorViewProps): ReactNode {
  const {t} = useTranslation();
  return hasErrorCode(error, 'not_found') ? (
    <StatusView icon="file-hidden" title={describeError(error)} />
  ) : (
    <StatusView
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{label: t('common.retry'), onPress: () => onRetry()}}
    />
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  text: {textAlign: 'center'},
  action: {marginTop: space.sm, paddingHorizontal: space.xl},
});
