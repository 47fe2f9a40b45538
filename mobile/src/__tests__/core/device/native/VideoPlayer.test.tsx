import {VideoPlayer} from '@core/device/native/VideoPlayer';
import {fireEvent, render, screen} from '@testing-library/react-native';

jest.mock('react-native-video', () => 'Video');

const VIDEO_URL = 'https://example.com/tour.mp4';

test('starts paused with the system controls', () => {
  render(<VideoPlayer url={VIDEO_URL} onError={jest.fn()} />);
  expect(screen.root.props).toMatchObject({
    source: {uri: VIDEO_URL},
    paused: true,
    controls: true,
  });
});

test('reports a playback error', () => {
  const onError = jest.fn();
  render(<VideoPlayer url={VIDEO_URL} onError={onError} />);
  fireEvent(screen.root, 'error', {error: {code: -1100}});
  expect(onError.mock.calls).toEqual([[]]);
});
