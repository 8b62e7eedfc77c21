import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, View } from 'react-native';
import { createConversation } from '../../../test/createTestEnvironment';
import { readMediaFixture } from '../../../test/fakes/mediaFakes';
import {
  getMessage,
  listTemporaryFiles,
  sendFile,
  sendFiles,
} from '../../../test/integration/mediaActions';
import { pressButtons, renderApp } from '../../../test/renderApp';

const FIXTURE_NAMES = { image: 'progressive.jpg', video: 'location.mp4' };

afterEach(cleanup);

async function openViewer(kind) {
  const conversation = await createConversation('afterRead');
  const { environment, recipient } = conversation;
  const bytes = readMediaFixture(FIXTURE_NAMES[kind]);
  const { incomingKey } = await sendFile(conversation, { kind, bytes });
  recipient.platform.views.VideoPlayer = (props) => <View aria-label="Video" {...props} />;
  await renderApp(recipient);
  await pressButtons(/1 new message/, /Tap to view/);

  return {
    recipient,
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
