import {useCurrentUser} from '@core/session';
import {formatPhone} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {
  Avatar,
  cardStyles,
  Glyph,
  ListRow,
  Screen,
  ScrollContent,
  ThemedText,
} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteAccountButton} from '../components/DeleteAccountButton';
import {NotificationSettingsCard} from '../components/NotificationSettingsCard';
import {SignOutButton} from '../components/SignOutButton';
import {SupportLinks} from '../components/SupportLinks';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, email, phone} = useCurrentUser();

  return (
    <Screen title={t('profile.title')}>
      <ScrollContent>
        <ListRow
          title={name}
          subtitle={email}
          accessibilityHint={t('profile.edit')}
          leading={<Avatar name={name} size={56} />}
          trailing={<Glyph name="pencil-outline" color="primary" />}
          style={cardStyles.surface}
          onPress={() => navigation.navigate('EditProfile')}>
          {phone !== null && (
            <ThemedText variant="detail" color="textMuted">
              {formatPhone(phone)}
            </ThemedText>
          )}
        </ListRow>
        <NotificationSettingsCard />
        <SupportLinks />
        <SignOutButton />
        <DeleteAccountButton />
      </ScrollContent>
    </Screen>
  );
}
