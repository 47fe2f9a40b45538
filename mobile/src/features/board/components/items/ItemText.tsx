import {useDevice} from '@core/device';
import type {TimelineItem} from '@core/sync';
import {ThemedText, useToast} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import {formatTimeOfDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useBoardContext} from '../../hooks/useBoardContext';
import {isRightToLeft, splitLinks} from '../../utils/messageText';
import {ItemTouchable} from './ItemTouchable';

interface ItemTextProps {
  item: TimelineItem;
  text: string;
  isOnPrimary: boolean;
}

export function ItemText({item, text, isOnPrimary}: ItemTextProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showToast} = useToast();
  const {otherMemberName, showItemMenu} = useBoardContext();
  const author = useAuthorName(item.authorId, otherMemberName);
  const segments = splitLinks(text);

  function openLink(url: string): void {
    links.openUrl(url).catch(() => showToast(t('board.item.linkFailed')));
  }

  return (
    <ItemTouchable
      item={item}
      role="article"
      aria-label={t('board.item.label', {
        author,
        text,
        time: formatTimeOfDay(item.createdAt),
      })}
      nestedActions={segments.flatMap(({text: link, url}) =>
        url
          ? {
              label: t('board.item.openLink', {link}),
              onPress: () => openLink(url),
            }
          : [],
      )}
      style={styles.container}>
      <ThemedText
        color={isOnPrimary ? 'onPrimary' : 'text'}
        style={isRightToLeft(text) && styles.rightToLeft}>
        {segments.map(({text: segmentText, url}, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              style={[styles.link, !isOnPrimary && styles.tintedLink]}
              onPress={() => openLink(url)}
              onLongPress={() => showItemMenu(item)}>
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
      </ThemedText>
    </ItemTouchable>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: space.md, paddingVertical: 10},
  rightToLeft: {writingDirection: 'rtl', textAlign: 'right'},
  link: {textDecorationLine: 'underline'},
  tintedLink: {color: palette.primary},
});
