import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AccessibilityInfo, Image, View } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createConversation } from '../../../test/createTestEnvironment';
import { readMediaFixture } from '../../../test/fakes/mediaFakes';
import {
  getMessage,
  listTemporaryFiles,
  sendFile,
  sendFiles,
} from '../../../test/integration/mediaActions';
import { pressButtons, renderApp, runAccessibilityAction } from '../../../test/renderApp';
import { formatItemPosition } from '../Chat/media/albumLabels';

const FIXTURE_NAMES = { image: 'progressive.jpg', video: 'location.mp4' };

afterEach(cleanup);

async function openViewer(kind) {
  const conversation = await createConversation('afterRead');
  const { environment, recipient } = conversation;
  const bytes = readMediaFixture(FIXTURE_NAMES[kind]);
  const { incomingKey } = await sendFile(conversation, { kind, bytes });
  const seek = jest.fn();
  recipient.platform.views.VideoPlayer = function VideoPlayer({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View aria-label="Video" {...props} />;
  };
  await renderApp(recipient);
  await pressButtons(/1 new message/, /Tap to view/);

  return {
    recipient,
    seek,
    content: await screen.findByLabelText(kind === 'image' ? 'Photo' : 'Video'),
    getReadAt: async () => (await getMessage(recipient, incomingKey)).readAt,
    async leaveApp() {
      await act(async () => recipient.platform.appState.setState('background'));
      await act(() => environment.waitUntilIdle());
    },
  };
}

describe('an album', () => {
  async function openAlbum() {
    const conversation = await createConversation('afterRead');
    const { environment, recipient, senderId } = conversation;
    const photo = { kind: 'image', bytes: readMediaFixture(FIXTURE_NAMES.image) };
    await sendFiles(conversation, Array(5).fill(photo));
    await renderApp(recipient);
    await pressButtons(/5 new messages/, /5 photos/);
    async function loadPhotos() {
      await act(() => environment.waitUntilIdle());
      const photos = await screen.findAllByLabelText('Photo', { includeHiddenElements: true });
      photos.forEach((content) => fireEvent(content, 'load'));
      await act(() => environment.waitUntilIdle());
    }
    await loadPhotos();
    const listStatuses = async () =>
      (await recipient.listMessages(senderId)).map(({ status }) => status);
    return { recipient, loadPhotos, listStatuses };
  }

  it('does not read the neighbour that it has loaded', async () => {
    const { listStatuses } = await openAlbum();

    expect(await listStatuses()).toEqual(['read', ...Array(4).fill('delivered')]);
  });

  it('holds only the current photo and its neighbours as plaintext', async () => {
    const { recipient, loadPhotos } = await openAlbum();

    await pressButtons('Next', 'Next');
    await loadPhotos();

    expect(listTemporaryFiles(recipient)).toHaveLength(3);
  });
});

describe('paging', () => {
  async function openSecondItem(language) {
    const conversation = await createConversation('1h');
    const photo = { kind: 'image', bytes: readMediaFixture(FIXTURE_NAMES.image) };
    await sendFiles(conversation, [photo, photo, photo]);
    await renderApp(conversation.recipient);
    await pressButtons(/3 new messages/, /^Photo 2 of 3/);
    await act(() => conversation.recipient.runtime.setLanguageChoice(language));
    await screen.findByText(formatItemPosition(1, 3));
  }

  it.each([
    ['en', 0],
    ['ar', 2],
  ])('in %s, a swipe to the right shows the item at index %i', async (language, index) => {
    await openSecondItem(language);
    const swipe = createGestureController('pager-swipe');

    await act(async () => {
      swipe.begin();
      swipe.activate();
      swipe.end({ translationX: 100 });
    });

    expect(await screen.findByText(formatItemPosition(index, 3))).toBeOnTheScreen();
  });

  it.each([
    ['Previous', '1 of 3'],
    ['Next', '3 of 3'],
  ])('announces the position after %s', async (buttonName, expectedAnnouncement) => {
    await openSecondItem('en');

    await pressButtons(buttonName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expectedAnnouncement,
    );
  });
});

describe('screen reader actions', () => {
  async function openMeasuredPhoto() {
    const { content } = await openViewer('image');
    const layout = { width: 320, height: 240 };
    await act(async () => fireEvent(content, 'layout', { nativeEvent: { layout } }));
  }

  function getTransform() {
    return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomed-content')).transform);
  }

  it.each([
    [['zoomIn'], { scale: 2 }],
    [['zoomIn', 'zoomOut'], { scale: 1 }],
    [['zoomIn', 'moveLeft'], { translateX: 160 }],
    [['zoomIn', 'moveRight'], { translateX: -160 }],
    [['zoomIn', 'moveUp'], { translateY: 120 }],
    [['zoomIn', 'moveDown'], { translateY: -120 }],
  ])('%j transform a photo to %j', async (actionNames, expectedTransform) => {
    await openMeasuredPhoto();

    for (const actionName of actionNames) await runAccessibilityAction('Photo', actionName);

    await waitFor(() => expect(getTransform()).toMatchObject(expectedTransform));
  });

  it('are limited to "Zoom in" for a photo that fits the frame', async () => {
    await openMeasuredPhoto();

    expect(screen.getByLabelText('Photo')).toHaveProp('accessibilityActions', [
      { name: 'zoomIn', label: 'Zoom in' },
    ]);
  });

  it.each([
    ['increment', 6000],
    ['decrement', 4000],
  ])('"%s" seeks a video from 5000 ms to %i ms', async (actionName, expectedPositionMs) => {
    const { content, seek } = await openViewer('video');
    fireEvent(content, 'load', 10_000);
    fireEvent(content, 'progress', 5000);

    await runAccessibilityAction('Playback position', actionName);

    expect(seek).toHaveBeenLastCalledWith(expectedPositionMs);
  });
});

it('does not decode a photo above the pixel limit', async () => {
  const conversation = await createConversation('afterRead');
  await sendFile(conversation, { kind: 'image', bytes: readMediaFixture('animated.gif') });
  jest
    .spyOn(Image, 'getSize')
    .mockImplementationOnce((_uri, onSuccess) => onSuccess(65_535, 65_535));
  await renderApp(conversation.recipient);

  await pressButtons(/1 new message/, /Tap to view/);

  expect(await screen.findByText('This can’t be played')).toBeOnTheScreen();
});

describe('leaving the app', () => {
  it('starts the countdown of an open photo', async () => {
    const { content, getReadAt, leaveApp } = await openViewer('image');
    fireEvent(content, 'load');

    await leaveApp();

    await waitFor(async () => expect(await getReadAt()).not.toBeNull());
  });

  it('deletes the plaintext of a video that has played to its end', async () => {
    const { recipient, content, leaveApp } = await openViewer('video');
    fireEvent(content, 'end');

    await leaveApp();

    await waitFor(() => expect(listTemporaryFiles(recipient)).toEqual([]));
  });

  it('starts no countdown for an unfinished video', async () => {
    const { getReadAt, leaveApp } = await openViewer('video');

    await leaveApp();

    expect(await getReadAt()).toBeNull();
  });
});
