import type { Contact } from '../../src/model/contact';
import type { Message, Reaction } from '../../src/model/message';
import type { Timer } from '../../src/model/timer';
import type { CorrectedClock } from '../../src/services/time/correctedClock';
import type { TestEnvironment } from '../testEnvironment';
import { getOriginalBody, MessageModel } from './messageModel';
import type { PairingModel } from './pairingModel';
import { pickRecent } from './schedule';

/** Performs the two users' actions, and records in `models` each one that succeeds. */
export class SimulatedUsers {
  readonly models: MessageModel[] = [];

  private sendCount = 0;
  /** For each device, the clock changes since it last stored the relay's time. */
  private readonly uncorrectedShiftsMs = [0, 0];

  constructor(
    private readonly environment: TestEnvironment,
    private readonly pairing: PairingModel,
    /** For each device, the identity that it has paired. */
    readonly deviceIds: string[],
  ) {}

  async sendText(deviceIndex: number, timer: Timer): Promise<void> {
    const { contacts, messages } = this.environment.devices[deviceIndex].services;
    const contact = await this.findContact(deviceIndex);
    if (!contact) return;
    const contactId = contact.id;
    const body = `message ${(this.sendCount += 1)}`;
    await contacts.setTimer(contactId, timer);
    await messages.sendText({ contactId, body, replyToId: null });
    const model = new MessageModel(body, deviceIndex, timer, this.environment.clock.getTime());
    this.uncorrectedShiftsMs.forEach((shiftMs) => (model.toleranceMs += shiftMs));
    model.mustArrive = !this.pairing.wasInterrupted;
    this.models.push(model);
  }

  async readAll(deviceIndex: number): Promise<void> {
    const { platform, services } = this.environment.devices[deviceIndex];
    const incomingMessages = (await this.listMessages(deviceIndex)).filter(
      ({ direction }) => direction === 'in',
    );
    if (incomingMessages.length === 0) return;
    const ids = incomingMessages.map(({ id }) => id);
    await services.messages.markRead(incomingMessages[0].contactId, ids);
    if (platform.appState.getState() === 'active') {
      for (const message of incomingMessages) {
        this.getModel(message).readAt ??= this.environment.clock.getTime();
      }
    }
  }

  async resendFailed(deviceIndex: number): Promise<void> {
    const { messages } = this.environment.devices[deviceIndex].services;
    const failedMessages = (await this.listMessages(deviceIndex)).filter(
      ({ status }) => status === 'failed',
    );
    if (failedMessages.length === 0) return;
    await messages.resendAll(failedMessages[0].contactId);
    failedMessages.forEach(
      (message) => (this.getModel(message).resentAt = this.environment.clock.getTime()),
    );
  }

  async react(deviceIndex: number, index: number, reaction: Reaction | null): Promise<void> {
    const candidates = await this.listMessages(deviceIndex);
    if (candidates.length === 0) return;
    const { messages } = this.environment.devices[deviceIndex].services;
    await messages.setReaction(pickRecent(candidates, index), reaction);
  }

  async editMessage(deviceIndex: number, index: number): Promise<void> {
    const candidates = (await this.listMessages(deviceIndex)).filter(
      ({ direction }) => direction === 'out',
    );
    if (candidates.length === 0) return;
    const message = pickRecent(candidates, index);
    const model = this.getModel(message);
    const { messages } = this.environment.devices[deviceIndex].services;
    await messages.editMessage(message, model.getBodyAfterEdits(model.editCount + 1));
    model.editCount += 1;
  }

  async removeContact(deviceIndex: number): Promise<void> {
    const contact = await this.findContact(deviceIndex);
    if (!contact) return;
    await this.environment.devices[deviceIndex].services.contacts.removeContact(contact.id);
    this.pairing.contactIds[deviceIndex] = null;
    this.detachMessages(deviceIndex);
  }

  /** Records a contact that has expired, is hidden, or comes from a new pairing. */
  recordContact(deviceIndex: number, contact: Contact | undefined): void {
    const previousId = this.pairing.contactIds[deviceIndex];
    if (previousId !== null && previousId !== contact?.id) this.detachMessages(deviceIndex);
    this.pairing.contactIds[deviceIndex] = contact?.id ?? previousId;
  }

  async deleteMessage(
    deviceIndex: number,
    method: 'deleteForMe' | 'deleteForBoth',
    index: number,
  ): Promise<void> {
    const candidates = (await this.listMessages(deviceIndex)).filter(
      ({ direction }) => method === 'deleteForMe' || direction === 'out',
    );
    if (candidates.length === 0) {
      return;
    }
    const message = pickRecent(candidates, index);
    await this.environment.devices[deviceIndex].services.messages[method](message);

    const model = this.getModel(message);
    model.deletedOn.add(deviceIndex);
    model.mustArrive &&= message.status !== 'pending' && message.status !== 'failed';
    if (method === 'deleteForBoth') {
      model.deletedOn.add(model.recipientIndex);
      model.isDeletedForBoth = true;
    }
  }

  shiftClock(deviceIndex: number, deltaMs: number): void {
    this.environment.devices[deviceIndex].platform.clock.shiftWallClock(deltaMs);
    this.uncorrectedShiftsMs[deviceIndex] += Math.abs(deltaMs);
    this.models.forEach((model) => (model.toleranceMs += Math.abs(deltaMs)));
  }

  hasWrongClock(deviceIndex: number): boolean {
    return this.uncorrectedShiftsMs[deviceIndex] > 0;
  }

  recordClockCorrections(): void {
    for (const [deviceIndex, device] of this.environment.devices.entries()) {
      const isOnline = !device.isKilled && device.services.connection.getStatus() === 'online';
      if (isOnline && (device.services.clock as CorrectedClock).isVerified()) {
        this.uncorrectedShiftsMs[deviceIndex] = 0;
      }
    }
  }

  async findContact(deviceIndex: number): Promise<Contact | undefined> {
    return (await this.environment.devices[deviceIndex].services.contacts.listContacts())[0];
  }

  async listMessages(deviceIndex: number): Promise<Message[]> {
    const contact = await this.findContact(deviceIndex);
    if (!contact) return [];
    const messages = await this.environment.devices[deviceIndex].listMessages(contact.id);
    return messages.filter(({ kind }) => kind !== 'notice');
  }

  private detachMessages(deviceIndex: number): void {
    this.pairing.wasInterrupted = true;
    for (const model of this.models) {
      model.detachedOn.add(deviceIndex);
      model.mustArrive = false;
    }
  }

  private getModel(message: Message): MessageModel {
    return this.models.find(({ body }) => body === getOriginalBody(message))!;
  }
}
