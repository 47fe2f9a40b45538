import {palette} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface CoveredViewProps {
  cover: ReactNode;
  children: ReactNode;
}

/** Shows `cover`, if any, over `children`. They stay mounted, so a map keeps its camera and a list its scroll offset. */
export function CoveredView({cover, children}: CoveredViewProps): ReactNode {
  const isCovered = Boolean(cover);
  return (
    <View style={styles.layer}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>{cover}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1},
  cover: {backgroundColor: palette.page},
});
