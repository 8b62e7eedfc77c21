import '../../test/native/mocks/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { VideoPlayer } from './VideoPlayer';

describe('VideoPlayer', () => {
  it('keeps the video off external screens', () => {
    render(<VideoPlayer uri="file:///video.mp4" />);

    expect(screen.root.props.allowsExternalPlayback).toBe(false);
  });

  it('reports the position in milliseconds', () => {
    const onProgress = jest.fn();
    render(<VideoPlayer uri="file:///video.mp4" onProgress={onProgress} />);

    fireEvent(screen.root, 'progress', { currentTime: 1.5 });

    expect(onProgress).toHaveBeenCalledWith(1500);
  });

  it('seeks in seconds', () => {
    const ref = createRef();
    const seek = jest.fn();
    render(<VideoPlayer ref={ref} uri="file:///video.mp4" />, { createNodeMock: () => ({ seek }) });

    ref.current.seek(1500);

    expect(seek).toHaveBeenCalledWith(1.5);
  });
});
