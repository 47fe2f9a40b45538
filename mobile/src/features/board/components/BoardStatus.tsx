import {selectConnectionState} from '@core/sync';
import {ThemedText} from '@shared/components';
import {
  COMPACT_FONT_SCALE,
  palette,
  radius,
  space,
} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsOtherMemberTyping} from '../hooks/useTyping';

const INDICATOR_COLORS = {
  online: palette.successFill,
  connecting: palette.controlBorder,
  offline: palette.warningFill,
};

interface BoardStatusProps {
  collaborationId: string;
}

export function BoardStatus({collaborationId}: BoardStatusProps): ReactNode {
  const {t} = useTranslation();
  const connectionState = useSelector(selectConnectionState);
  const isTyping = useIsOtherMemberTyping(collaborationId);
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.indicator,
          {backgroundColor: INDICATOR_COLORS[connectionState]},
        ]}
      />
      <ThemedText
        variant="caption"
        color={isTyping ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(isTyping ? 'board.typing' : `board.connection.${connectionState}`)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  indicator: {width: space.sm, height: space.sm, borderRadius: radius.pill},
});
