import { t } from '@lingui/core/macro';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createConversation } from '../../../test/createTestEnvironment';
import { readMediaFixture } from '../../../test/fakes/mediaFakes';
import { pressButtons, renderApp } from '../../../test/renderApp';
import { DiskFullError } from '../../platform/errors';

const PHOTO = { kind: 'image', bytes: readMediaFixture('progressive.jpg') };

async function openPreview({ environment, sender }, selections) {
  await sender.platform.picker.selectFiles(selections);
  await renderApp(sender);
  await pressButtons(/Joiner/);
  await pressButtons('Camera');
  await screen.findByLabelText('Add a caption');
  await act(() => environment.waitUntilIdle());
}

it('tells a screen reader which item is selected', async () => {
  await openPreview(await createConversation(), [PHOTO, PHOTO]);

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Photo 2' })));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Photo 2');
});

it('keeps the picked items when the language changes', async () => {
  const conversation = await createConversation();
  const { environment, sender, recipientId } = conversation;
  await openPreview(conversation, [PHOTO, PHOTO]);

  await act(() => sender.runtime.setLanguageChoice('es'));
  await act(() => environment.waitUntilIdle());
  await pressButtons(t`Send`);
  await act(() => environment.waitUntilIdle());

  expect(await sender.listMessages(recipientId)).toHaveLength(2);
});

it('prepares every item again on "Try again" after a full disk', async () => {
  const conversation = await createConversation();
  const { compressor } = conversation.sender.platform;
  const compressImage = jest
    .spyOn(compressor, 'compressImage')
    .mockRejectedValue(new DiskFullError());
  await openPreview(conversation, [PHOTO, PHOTO]);
  compressImage.mockRestore();

  await pressButtons('Try again');

  expect(await screen.findByRole('radio', { name: 'Photo 2' })).toBeOnTheScreen();
});
