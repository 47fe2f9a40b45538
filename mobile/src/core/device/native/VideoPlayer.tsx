import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {VideoPlayerProps} from '../views';

export function VideoPlayer({url, onError}: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{uri: url}}
      controls
      paused
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onError={() => onError()}
    />
  );
}
