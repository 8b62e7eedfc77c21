import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceSettings, DeviceState } from '../../dev/deviceState';
import { captureScreenshot } from './screenshot';

const READ_DELAY_MS = 1000;

export type Visibility = 'With nickname' | 'Without name';

/** One phone: a browser context that runs the preview at full size. */
export class Device {
  readonly pageErrors: string[] = [];
  readonly requestedUrls: string[] = [];
  /** The identity that last signed in, which is the device key unless the phone has aliases. */
  deviceId = '';
  private sentEnvelopeCount = 0;

  constructor(
    readonly page: Page,
    private readonly relayUrl: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    page.on('websocket', (socket) => {
      this.requestedUrls.push(socket.url());
      socket.on('framesent', ({ payload }) => {
        this.sentEnvelopeCount += Number(payload.includes('envelope:send'));
      });
    });
    page.context().on('request', (request) => {
      this.requestedUrls.push(request.url());
      if (request.url() === `${relayUrl}/auth/nonce`) {
        this.deviceId = request.postDataJSON().deviceId;
      }
    });
  }

  // The process and its environment

  /** Starts the app, or kills and restarts it. Storage and earlier settings are kept. */
  async launch(settings: Partial<DeviceSettings> = {}): Promise<void> {
    const parameters = new URLSearchParams({
      device: 'test',
      relay: this.relayUrl,
      settings: JSON.stringify(settings),
    });
    await this.page.goto(`${process.env.PREVIEW_URL}?${parameters}`);
    await this.page.waitForFunction(() => window.deviceControls !== undefined, null, {
      timeout: 60_000,
    });
  }

  async kill(): Promise<void> {
    await this.page.goto('about:blank');
  }

  async configure(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((state) => window.deviceControls!.store.setState(state), settings);
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.deviceControls!.store.getState());
  }

  /** A killed app reads the offset from the relay at its next start. */
  async setClockOffset(offsetMs: number): Promise<void> {
    await this.page.evaluate((offset) => window.deviceControls?.setClockOffset(offset), offsetMs);
  }

  /** Restarts the app with a network but no route to the relay. The result restores the route. */
  async blockRelay(): Promise<() => void> {
    let isBlocked = true;
    await this.page.route(`${this.relayUrl}/auth/nonce`, (route) =>
      isBlocked ? route.abort() : route.continue(),
    );
    await this.launch();
    return () => (isBlocked = false);
  }

  /** Sets a screenshot of `other` as this device's camera image. */
  async pointCameraAt(other: Device): Promise<void> {
    const image = await other.page.screenshot({ scale: 'css' });
    await this.configure({ cameraImageUrl: `data:image/png;base64,${image.toString('base64')}` });
  }

  /** Writes build/screenshots/NAME-{dark,light}.png and checks both with axe-core. */
  captureScreenshot(name: string): Promise<void> {
    return captureScreenshot(this.page, name);
  }

  // Elements. Screens lower in the stack stay in the DOM, so each locator is limited to visible ones.

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Finds a button, radio button or switch whose accessible name starts with `name`. */
  getControl(name: string): Locator {
    const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?!\\w)`);
    return (['button', 'radio', 'switch', 'checkbox', 'link'] as const)
      .map((role) => this.page.getByRole(role, { name: pattern }))
      .reduce((first, second) => first.or(second));
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name });
  }

  getSheet(title: string | RegExp): Locator {
    return this.page.getByRole('dialog', { name: title });
  }

  getBubble(text: string | RegExp): Locator {
    return this.getTestId('message-bubble').filter({ hasText: text });
  }

  /** The whole row of a list whose title is `title`. */
  getRow(title: string): Locator {
    return this.getText(title).locator('../..');
  }

  /** `status` is "Pending", "Sent", "Delivered" or "Read". */
  getStatusIcon(text: string, status: string): Locator {
    return this.getBubble(text).getByLabel(status, { exact: true });
  }

  // Actions

  /** Taps the controls in order. Of several matches, a sheet's is the last. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).last().click();
    }
  }

  /** Taps a button in the sheet titled `title`, and waits for the sheet to close. */
  async confirm(title: string | RegExp, buttonName: string): Promise<void> {
    const sheet = this.getSheet(title);
    await sheet.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  /** For a test that expects no read: waits longer than the chat takes to mark a message read. */
  async waitPastReadDelay(): Promise<void> {
    await this.page.waitForTimeout(READ_DELAY_MS);
  }

  async longPress(text: string): Promise<void> {
    await this.getBubble(text).hover();
    await this.page.mouse.down();
    await expect(this.getSheet('Message actions')).toBeVisible();
    await this.page.mouse.up();
  }

  /** From First launch to Chats. */
  async onboard(nickname = ''): Promise<void> {
    await this.getField(/nickname/i).fill(nickname);
    await this.tap('Get started');
    await expect(this.getText('No connections yet')).toBeVisible();
  }

  /** From Chats to Show Code. Resolves to the code. */
  async createCode(visibility?: Visibility): Promise<string> {
    await this.tap('Pair', ...(visibility ? [visibility] : []), 'Create code');
    const code = this.getTestId('pairing-code');
    await expect(code).toHaveText(/^\w{4}\W\w{4}$/);
    return (await code.innerText()).replace(/\W/, '');
  }

  /** From Chats to Join, where it submits `code`. */
  async enterCode(code: string, visibility?: Visibility): Promise<void> {
    await this.tap('Pair', ...(visibility ? [visibility] : []), 'Enter code');
    await this.getField(/code/i).fill(code);
    await this.tap('Join');
  }

  /** From Chats to the new chat, on both devices. This device is the initiator. */
  async pairWith(joiner: Device): Promise<void> {
    const { sentEnvelopeCount } = joiner;
    await joiner.enterCode(await this.createCode());
    // The initiator can send only after the joiner's first envelope, which no screen shows.
    await expect.poll(() => joiner.sentEnvelopeCount).toBeGreaterThan(sentEnvelopeCount);
    await Promise.all([this.openPairedChat(), joiner.openPairedChat()]);
    await expect(this.getField('Message')).toBeVisible();
    await expect(joiner.getField('Message')).toBeVisible();
  }

  /** From Paired to the chat. After a first pairing, keeps the default for new messages. */
  async openPairedChat(): Promise<void> {
    await this.tap('Open chat');
    const deliverySheet = this.getSheet('New messages');
    await expect(deliverySheet.or(this.getControl('Chat menu'))).toBeVisible();
    if (await deliverySheet.isVisible()) await this.confirm('New messages', 'Done');
  }

  /** From Chats to the chat. */
  async openChat(contactName: string): Promise<void> {
    await this.tap(contactName);
    await expect(this.getControl('Chat menu')).toBeVisible();
  }

  /** Kills the app, starts it again and opens the chat. */
  async relaunchIntoChat(contactName: string, settings?: Partial<DeviceSettings>): Promise<void> {
    await this.launch(settings);
    await this.openChat(contactName);
  }

  /** From the chat to Chats. Waits until the relay has deleted the pairing. */
  async removeContact(): Promise<void> {
    const unpairResponse = this.page.waitForResponse(
      (response) =>
        response.request().method() === 'DELETE' && response.url().includes('/pairings/'),
    );
    await this.tap('Chat menu', 'Remove contact');
    await this.confirm(/^Remove/, 'Remove contact');
    await unpairResponse;
  }

  async setTimer(label: string): Promise<void> {
    await this.tap('Disappearing timer:', label);
    await expect(this.getControl(`Disappearing timer: ${label}`)).toBeVisible();
  }

  async send(text: string): Promise<void> {
    await this.getField('Message').fill(text);
    await this.tap('Send');
    await expect(this.getBubble(text)).toBeVisible();
  }

  /** Sends "Message 1." to "Message `count`.". */
  async sendNumberedTexts(count: number): Promise<void> {
    for (let number = 1; number <= count; number++) {
      await this.send(`Message ${number}.`);
    }
  }

  /** Sends `text` and waits until `recipient`, whose chat is open, has read it. */
  async sendUntilRead(text: string, recipient: Device): Promise<void> {
    await this.send(text);
    await expect(recipient.getBubble(text)).toBeVisible();
    await expect(this.getStatusIcon(text, 'Read')).toBeVisible();
  }
}
