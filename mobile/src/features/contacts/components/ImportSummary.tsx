import {
  Avatar,
  Button,
  Card,
  ScreenFooter,
  ScrollContent,
  ThemedText,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportReport} from '../hooks/useContactImport';
import {describeEntry} from '../utils/describeEntry';
import {SkipReasonTag} from './SkipReasonTag';

interface ImportSummaryProps {
  report: ImportReport;
  onDone: () => void;
}

export function ImportSummary({
  report: {addedCount, skippedCount, skipped, entries},
  onDone,
}: ImportSummaryProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ScrollContent>
        <View style={styles.headline}>
          <Avatar
            icon={addedCount > 0 ? 'check' : 'information-outline'}
            size={72}
          />
          <ThemedText
            variant="title"
            role="heading"
            accessibilityLiveRegion="polite">
            {t('contacts.importResult', {addedCount, skippedCount})}
          </ThemedText>
        </View>
        {skippedCount > 0 && (
          <Card title={t('contacts.skipped')}>
            {skipped.map(({index, reason}) => (
              <View key={index} accessible style={styles.entry}>
                <ThemedText style={styles.name}>
                  {describeEntry(entries[index]!).title}
                </ThemedText>
                <SkipReasonTag reason={reason} />
              </View>
            ))}
          </Card>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', gap: space.md, paddingVertical: space.xl},
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: {flexShrink: 1},
});
