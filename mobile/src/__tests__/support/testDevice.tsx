import {Pressable, Text, View} from 'react-native';
import {createFakeDevice} from '../../../../dev/fakes/device';

function ListingMap(props) {
  return (
    <View testID="listing-map" {...props}>
      {props.pins.map((pin, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={() => props.onPinPress(pin)}>
          <Text>{pin.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

function VideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}

/** The fake device, with native views whose props a test can read and fire. */
export function createTestDevice() {
  return {...createFakeDevice(), ListingMap, VideoPlayer};
}
