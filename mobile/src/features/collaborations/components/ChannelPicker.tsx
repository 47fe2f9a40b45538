import type {InviteChannel} from '@porchnote/contracts';
import {Card, Glyph, ListRow} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ChannelOption} from '../utils/inviteChannels';

interface ChannelPickerProps {
  options: ChannelOption[];
  selectedChannel: InviteChannel;
  onSelect: (channel: InviteChannel) => void;
}

export function ChannelPicker({
  options,
  selectedChannel,
  onSelect,
}: ChannelPickerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card title={t('collaborations.sendBy')} role="radiogroup">
      {options.map(({channel, address}) => (
        <ListRow
          key={channel}
          role="radio"
          aria-checked={channel === selectedChannel}
          title={t(`collaborations.channel.${channel}`)}
          subtitle={address}
          leading={
            channel === selectedChannel ? (
              <Glyph name="radiobox-marked" color="primary" />
            ) : (
              <Glyph name="radiobox-blank" />
            )
          }
          onPress={() => onSelect(channel)}
          style={styles.option}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {paddingHorizontal: 0, paddingVertical: 0},
});
