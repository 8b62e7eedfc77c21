import { createConversation } from '../../createTestEnvironment';
import { writeTemporaryFile } from '../../fakes/mediaFakes';
import { sendFile } from '../mediaActions';

export const ERASED_STORAGE = {
  privateKey: null,
  database: null,
  files: [],
  preferenceKeys: ['trial'],
};

export async function createDeviceWithData() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipientId } = conversation;
  await environment.sendText(sender, recipientId, 'hello');
  await sendFile(conversation, { bytes: Uint8Array.of(1, 2, 3) });
  await sender.runtime.setAppearance('dark');
  await writeTemporaryFile(sender.platform.files, Uint8Array.of(1));
  return conversation;
}

export function failWrites(
  device,
  shouldFail: (methodName: string, writeIndex: number) => boolean,
) {
  let writeIndex = 0;
  device.onWrite = (methodName) => {
    if (shouldFail(methodName, writeIndex++)) throw new Error(`Write failed: ${methodName}`);
  };
}
