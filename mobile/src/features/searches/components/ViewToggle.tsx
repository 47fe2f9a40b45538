import {Button} from '@shared/components';
import {boxShadow, palette, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

const ICONS = {list: 'format-list-bulleted', map: 'map-outline'} as const;

interface ViewToggleProps {
  targetView: keyof typeof ICONS;
  onPress: () => void;
}

export function ViewToggle({targetView, onPress}: ViewToggleProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      icon={ICONS[targetView]}
      label={t(`searches.view.${targetView}`)}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    borderColor: palette.text,
    backgroundColor: palette.text,
    boxShadow: boxShadow.floating,
  },
});
