import {discardEntry, retryEntry, useSync, type QueueEntry} from '@core/sync';
import {
  Button,
  ConfirmationDialog,
  ThemedText,
  useToast,
} from '@shared/components';
import {MIN_TOUCH_SIZE, space} from '@shared/constants/theme.config';
import {describeErrorCode} from '@shared/utils/describeError';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCopyText} from '../hooks/useCopyText';

interface FailedEntryNoticeProps {
  entry: QueueEntry;
  /** What Copy puts on the clipboard. */
  text: string | null | undefined;
}

/** In a recycled row, give it the entry's id as its key. */
export function FailedEntryNotice({
  entry,
  text,
}: FailedEntryNoticeProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const copyText = useCopyText();
  const {showError} = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeletion = entry.type === 'delete';

  function discardFailedEntry(): void {
    setIsConfirming(false);
    discardEntry(sync, entry).catch(showError);
  }

  return (
    <View style={styles.notice}>
      <ThemedText variant="detail" color="error" role="alert">
        {t(`board.unsent.failures.${entry.type}`)}{' '}
        {describeErrorCode(entry.failureCode ?? 'unknown')}
      </ThemedText>
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('common.retry')}
          style={styles.action}
          onPress={() => retryEntry(sync, entry).catch(showError)}
        />
        {text ? (
          <Button
            variant="link"
            label={t('common.copy')}
            style={styles.action}
            onPress={() => copyText(text)}
          />
        ) : null}
        <Button
          variant={isDeletion ? 'link' : 'dangerLink'}
          label={t(isDeletion ? 'board.unsent.undoDeletion' : 'common.delete')}
          style={styles.action}
          onPress={
            isDeletion ? discardFailedEntry : () => setIsConfirming(true)
          }
        />
      </View>
      {isConfirming && (
        <ConfirmationDialog
          title={t('board.unsent.discardTitle')}
          message={t('board.unsent.discardMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={discardFailedEntry}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingTop: space.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  action: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.md},
});
