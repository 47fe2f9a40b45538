import {useServerConfig} from '@core/api';
import {useDevice} from '@core/device';
import {cardStyles, Glyph, ListRow, useToast} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function SupportLinks(): ReactNode {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showToast} = useToast();
  const {supportEmail, privacyPolicyUrl} = useServerConfig() ?? {};

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast(t('profile.noAppForLink')));
  }

  if (!supportEmail && !privacyPolicyUrl) {
    return null;
  }
  return (
    <View style={cardStyles.surface}>
      {supportEmail ? (
        <ListRow
          role="link"
          title={t('profile.support')}
          subtitle={supportEmail}
          leading={<Glyph name="lifebuoy" color="primary" />}
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
      ) : null}
      {privacyPolicyUrl ? (
        <ListRow
          role="link"
          title={t('profile.privacyPolicy')}
          leading={<Glyph name="shield-lock-outline" color="primary" />}
          onPress={() => openUrl(privacyPolicyUrl)}
        />
      ) : null}
    </View>
  );
}
