import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {boxShadow, palette, radius, space} from '../constants/theme.config';
import {describeError} from '../utils/describeError';
import {Banner} from './Banner';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {ThemedText} from './ThemedText';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  /** The confirmed action's failure, which the dialog shows while it stays open. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Render it only while it is open. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Overlay isVisible alignment="center" onClose={onCancel}>
      <ScrollView
        role="alertdialog"
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <ThemedText variant="title" role="heading" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText color="textMuted" style={styles.message}>
          {message}
        </ThemedText>
        {Boolean(error) && (
          <Banner tone="error" message={describeError(error)} />
        )}
        <Button
          variant="danger"
          label={confirmLabel}
          isBusy={isBusy}
          onPress={() => onConfirm()}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onCancel()}
        />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: 312,
    maxWidth: '90%',
    marginBottom: space.xxl,
    borderRadius: radius.dialog,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.floating,
  },
  content: {padding: space.xl, gap: space.sm},
  title: {textAlign: 'center'},
  message: {textAlign: 'center', marginBottom: space.md},
});
