import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test, type Device } from './fixtures';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type AttachOption = 'Photos and videos' | 'Document';

export async function readMediaFixture(name: string, mimeType: string): Promise<TestFile> {
  const buffer = await readFile(path.resolve(__dirname, '../../test/fixtures/media', name));
  return { name, mimeType, buffer };
}

export function createDocument(name: string, content: string | Buffer): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

/** Encodes an H.264 MP4 with FFmpeg. `options` name the input and the rate control. */
export async function generateVideo(options: string[]): Promise<TestFile> {
  const outputPath = test.info().outputPath('video.mp4');
  const encoding = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];
  await promisify(execFile)('ffmpeg', ['-y', '-v', 'error', ...options, ...encoding, outputPath]);
  return { name: 'video.mp4', mimeType: 'video/mp4', buffer: await readFile(outputPath) };
}

/** From the chat to the attachment preview. */
export async function pickFile(
  device: Device,
  option: AttachOption,
  file: TestFile | TestFile[] | string,
) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tap('Attach', option);
  await (await fileChooser).setFiles(file);
}

export async function sendFile(
  device: Device,
  option: AttachOption,
  file: TestFile | TestFile[],
  caption = '',
) {
  await pickFile(device, option, file);
  await device.getField('Add a caption').fill(caption);
  await device.tap('Send');
  await expect(device.getControl('Chat menu')).toBeVisible({ timeout: 60_000 });
}

/** Holds the microphone until the recorder shows `seconds`. Returns a function that drags. */
export async function holdMicrophone(device: Device, seconds: number) {
  const { page } = device;
  const microphone = device.getControl('Record voice message');
  await microphone.hover();
  const box = (await microphone.boundingBox())!;
  await page.mouse.down();
  await waitForRecordedSeconds(device, seconds);
  return (deltaX: number, deltaY: number) =>
    page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, { steps: 8 });
}

export async function waitForRecordedSeconds(device: Device, seconds: number): Promise<void> {
  const duration = device.getTestId('recording-duration');
  await expect
    .poll(async () => Number((await duration.innerText()).split(':')[1]), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function sendVoiceMessage(device: Device, seconds: number): Promise<void> {
  await holdMicrophone(device, seconds);
  await device.page.mouse.up();
  await expect(device.getControl('Play voice message').last()).toBeVisible();
}

export function getVideoTime(device: Device): Promise<number> {
  return device.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Makes every later attempt to play audio or video fail, as an unsupported codec does. */
export async function breakPlayback(device: Device): Promise<void> {
  await device.page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new Error('Unsupported codec'));
  });
}
