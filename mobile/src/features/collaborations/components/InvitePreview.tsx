import {useCurrentUser} from '@core/session';
import {formatInviteMessage} from '@porchnote/contracts';
import {Card, ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export function InvitePreview(): ReactNode {
  const {t} = useTranslation();
  const agent = useCurrentUser();
  return (
    <Card title={t('collaborations.preview')}>
      <View style={styles.bubble}>
        <ThemedText variant="detail">
          {formatInviteMessage(agent.name, t('collaborations.previewLink'))}
        </ThemedText>
      </View>
      <ThemedText variant="detail" color="textMuted">
        {t('collaborations.noReplyNotice')}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: space.md,
    borderRadius: radius.bubble,
    borderBottomLeftRadius: radius.tail,
    backgroundColor: palette.page,
  },
});
