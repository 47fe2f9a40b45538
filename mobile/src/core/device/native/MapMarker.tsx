import {MarkerView} from '@rnmapbox/maps';
import {ThemedText} from '@shared/components/ThemedText';
import {Touchable} from '@shared/components/Touchable';
import {
  boxShadow,
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  palette,
  radius,
  space,
} from '@shared/constants/theme.config';
import {i18n} from '@shared/i18n';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LabeledMapPin} from '../views';

interface MapMarkerProps {
  pin: LabeledMapPin;
  isSelected: boolean;
  onPress: (pin: LabeledMapPin) => void;
}

export function MapMarker({
  pin,
  isSelected,
  onPress,
}: MapMarkerProps): ReactElement {
  const isCluster = pin.listingId === null;
  const accessibilityLabel = isCluster
    ? i18n.t('device.clusterPin', {count: pin.listingCount})
    : i18n.t('device.listingPin', {price: pin.label});

  return (
    <MarkerView
      coordinate={[pin.lng, pin.lat]}
      isSelected={isSelected}
      allowOverlap>
      <Touchable
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        onPress={() => onPress(pin)}>
        <View
          style={[
            styles.marker,
            isCluster ? styles.countCircle : styles.pricePill,
            isSelected && styles.selected,
          ]}>
          <ThemedText
            variant="label"
            color={isCluster || isSelected ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {pin.label}
          </ThemedText>
        </View>
      </Touchable>
    </MarkerView>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    boxShadow: boxShadow.floating,
  },
  countCircle: {height: MIN_TOUCH_SIZE, backgroundColor: palette.primary},
  pricePill: {paddingVertical: space.xs, backgroundColor: palette.surface},
  selected: {backgroundColor: palette.text},
});
