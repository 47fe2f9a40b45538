import {preferencesSchema, type Preferences} from '@porchnote/contracts';
import {Card, ThemedText} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const PREFERENCE_KEYS = preferencesSchema.keyof().options;

interface PreferencesCardProps {
  preferences: Preferences;
}

export function PreferencesCard({
  preferences,
}: PreferencesCardProps): ReactNode {
  const {t} = useTranslation();
  const texts = {...preferences, areas: preferences.areas?.join(', ')};
  const statedKeys = PREFERENCE_KEYS.filter(key => texts[key]);
  return (
    <Card title={t('contacts.preferences')}>
      {statedKeys.length === 0 && (
        <ThemedText variant="detail" color="textMuted">
          {t('contacts.noPreferences')}
        </ThemedText>
      )}
      {statedKeys.map(key => (
        <View key={key} accessible>
          <ThemedText variant="detail" color="textMuted">
            {t(`contacts.preference.${key}`)}
          </ThemedText>
          <ThemedText>{texts[key]}</ThemedText>
        </View>
      ))}
    </Card>
  );
}
