import type { TestDevice } from '../../createTestDevice';
import { readOpenedFile } from '../mediaActions';

export async function findContactId(
  device: TestDevice,
  nickname: string,
): Promise<string | undefined> {
  const contacts = await device.listContacts();
  return contacts.find((contact) => contact.nickname === nickname)?.id;
}

/** `label` is the message's text or file name. */
export async function findMessage(device: TestDevice, nickname: string, label: string) {
  const messages = await device.listMessages(await findContactId(device, nickname));
  return messages.find(({ body, media }) => body === label || media?.fileName === label);
}

export async function readDocument(
  device: TestDevice,
  nickname: string,
  fileName: string,
): Promise<string> {
  return (await readOpenedFile(device, await findMessage(device, nickname, fileName))).toString();
}
