import type { Message } from '../src/model/message';
import type { Timer } from '../src/model/timer';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { FakeClock } from './fakes/fakeClock';
import { InMemoryRelay } from './relay/inMemoryRelay';
import { waitForNextTask } from './waitUntil';

/** More than the longest chain of yields that the app makes without a storage call. */
const IDLE_TASK_COUNT = 4;
const MAX_BUSY_TASK_COUNT = 20_000;

/** An in-memory relay and its devices. Each has its own clock, and `advance` moves them all. */
export class TestEnvironment {
  /** The true time. */
  readonly clock = new FakeClock();
  readonly relay = new InMemoryRelay(this.clock);
  readonly devices: TestDevice[] = [];

  async createDevice(options: Partial<TestDeviceOptions> = {}): Promise<TestDevice> {
    const device = await createTestDevice({
      transport: this.relay.createTransport(),
      clock: new FakeClock(this.clock.getTime()),
      ...options,
    });
    this.devices.push(device);
    await this.waitUntilIdle();
    return device;
  }

  /**
   * `sender` is the initiator and `recipient` the joiner. `timer` applies to both. `recipientId` is
   * the sender's contact ID for the recipient, and `senderId` the reverse.
   */
  async createPairedDevices(timer: Timer = 'afterRead') {
    const sender = await this.createDevice();
    const recipient = await this.createDevice();
    await this.pairDevices(sender, recipient);
    const recipientId = await sender.getContactId(recipient);
    const senderId = await recipient.getContactId(sender);
    await sender.services.contacts.setTimer(recipientId, timer);
    await recipient.services.contacts.setTimer(senderId, timer);
    return { sender, recipient, senderId, recipientId };
  }

  /** Pairs the two device keys. Each device shares its nickname, or a default one. */
  async pairDevices(initiator: TestDevice, joiner: TestDevice): Promise<void> {
    const { code } = await initiator.services.pairing.createCode(
      initiator.services.profile.getNickname() ?? 'Initiator',
    );
    await joiner.services.pairing.claimCode(
      { code, initiatorId: null },
      joiner.services.profile.getNickname() ?? 'Joiner',
    );
    await this.waitUntilIdle();
  }

  /**
   * `owner` pairs without a name, as the joiner by default. `contactId` is the owner's contact ID
   * for `peer`, and `ownerId` the reverse.
   */
  async pairWithAlias(
    owner: TestDevice,
    peer: TestDevice,
    role: 'initiator' | 'joiner' = 'joiner',
  ) {
    const [initiator, joiner] = role === 'joiner' ? [peer, owner] : [owner, peer];
    const getNickname = (device: TestDevice) => (device === owner ? null : 'Peer');
    const { code } = await initiator.services.pairing.createCode(getNickname(initiator));
    const offer = { code, initiatorId: null };
    const claim = await joiner.services.pairing.claimCode(offer, getNickname(joiner));
    await this.waitUntilIdle();

    const joinerContact = (await joiner.getContact(claim.contactId))!;
    const initiatorContact = (await initiator.listContacts()).find(
      ({ fingerprint }) => fingerprint === joinerContact.fingerprint,
    )!;
    const [contact, peerContact] =
      role === 'joiner' ? [joinerContact, initiatorContact] : [initiatorContact, joinerContact];
    return { peer, aliasId: contact.identityId, contactId: contact.id, ownerId: peerContact.id };
  }

  /**
   * Sends, waits until the devices are idle, and returns the message as it was when it was queued.
   */
  async sendText(
    sender: TestDevice,
    contactId: string,
    body: string,
    replyToId: string | null = null,
  ): Promise<Message> {
    await sender.services.messages.sendText({ contactId, body, replyToId });
    const { messages } = await sender.services.messages.loadPageBefore(contactId, null);
    await this.waitUntilIdle();
    return messages[messages.length - 1];
  }

  /** Resolves when nothing more happens until a clock advances. */
  async waitUntilIdle(): Promise<void> {
    let idleTaskCount = 0;
    for (let taskCount = 0; idleTaskCount < IDLE_TASK_COUNT; taskCount += 1) {
      if (taskCount > MAX_BUSY_TASK_COUNT) {
        throw new Error(
          `The devices are not idle after MAX_BUSY_TASK_COUNT=${MAX_BUSY_TASK_COUNT}`,
        );
      }
      const previousCount = this.countOperations();
      await waitForNextTask();
      const isIdle = this.countOperations() === previousCount && !this.relay.hasPacketsInFlight();
      idleTaskCount = isIdle ? idleTaskCount + 1 : 0;
    }
  }

  /** Advances every clock in one step. Waits until the devices are idle before and after it. */
  async advance(durationMs: number): Promise<void> {
    await this.waitUntilIdle();
    this.clock.advance(durationMs);
    this.devices.forEach((device) => device.platform.clock.advance(durationMs));
    await this.waitUntilIdle();
  }

  async setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
    device.platform.network.setConnected(isOnline);
    await this.waitUntilIdle();
  }

  stop(): void {
    this.devices.forEach((device) => device.kill());
  }

  private countOperations(): number {
    const counts = this.devices.map((device) => device.operationCount);
    return counts.reduce((total, count) => total + count, this.relay.requests.length);
  }
}
