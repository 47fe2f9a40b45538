import type {VideoPlayerProps} from '@core/device';
import type {ReactNode} from 'react';

export function VideoPlayer({url, onError}: VideoPlayerProps): ReactNode {
  return (
    <video
      controls
      className="fill"
      data-testid="video-player"
      src={url}
      onError={onError}
    />
  );
}
