import '../../test/native/mocks/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { VideoPlayer } from './VideoPlayer';

const DURATION_SECONDS = 90;

/** The library's view counts in seconds, and reports its position after a seek. */
function renderPlayer() {
  const props = { ref: createRef(), onLoad: jest.fn(), onProgress: jest.fn() };
  const seek = (seconds) =>
    fireEvent(screen.root, 'progress', { currentTime: Math.min(seconds, DURATION_SECONDS) });
  render(<VideoPlayer uri="file:///video.mp4" {...props} />, { createNodeMock: () => ({ seek }) });
  fireEvent(screen.root, 'load', { duration: DURATION_SECONDS });
  return props;
}

it('is 45,000 ms into a 90-second video after a seek to half its reported duration', () => {
  const { ref, onLoad, onProgress } = renderPlayer();
  const [durationMs] = onLoad.mock.lastCall;

  ref.current.seek(durationMs / 2);

  expect(onProgress).toHaveBeenLastCalledWith(45_000);
});
