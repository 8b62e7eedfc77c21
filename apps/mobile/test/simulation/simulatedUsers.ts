import type { Message } from '../../src/model/message';
import type { Timer } from '../../src/model/timer';
import type { CorrectedClock } from '../../src/services/time/correctedClock';
import type { TestEnvironment } from '../testEnvironment';
import { MessageModel } from './messageModel';
import { pickRecent } from './schedule';

/** Performs the two users' actions, and records in `models` each one that succeeds. */
export class SimulatedUsers {
  readonly models: MessageModel[] = [];
  readonly deviceIds: string[];

  private sendCount = 0;
  /** For each device, the clock changes since it last stored the relay's time. */
  private readonly uncorrectedShiftsMs = [0, 0];

  constructor(
    private readonly environment: TestEnvironment,
    private readonly contactIds: string[],
  ) {
    this.deviceIds = environment.devices.map(({ deviceId }) => deviceId);
  }

  async sendText(deviceIndex: number, timer: Timer): Promise<void> {
    const { contacts, messages } = this.environment.devices[deviceIndex].services;
    const contactId = this.contactIds[deviceIndex];
    const body = `message ${(this.sendCount += 1)}`;
    await contacts.setTimer(contactId, timer);
    await messages.sendText({ contactId, body, replyToId: null });
    const model = new MessageModel(body, deviceIndex, timer, this.environment.clock.getTime());
    this.uncorrectedShiftsMs.forEach((shiftMs) => (model.toleranceMs += shiftMs));
    this.models.push(model);
  }

  async readAll(deviceIndex: number): Promise<void> {
    const { platform, services } = this.environment.devices[deviceIndex];
    const incoming = (await this.listMessages(deviceIndex)).filter(
      ({ direction }) => direction === 'in',
    );
    const ids = incoming.map(({ id }) => id);
    await services.messages.markRead(this.contactIds[deviceIndex], ids);
    if (platform.appState.getState() === 'active') {
      for (const message of incoming) {
        this.getModel(message).readAt ??= this.environment.clock.getTime();
      }
    }
  }

  async resendFailed(deviceIndex: number): Promise<void> {
    const { messages } = this.environment.devices[deviceIndex].services;
    for (const message of await this.listMessages(deviceIndex)) {
      if (message.status === 'failed') {
        await messages.resend(message);
        this.getModel(message).resentAt = this.environment.clock.getTime();
      }
    }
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
    model.mustArrive = message.status !== 'pending' && message.status !== 'failed';
    if (method === 'deleteForBoth') {
      model.deletedOn.add(model.recipientIndex);
    }
  }

  shiftClock(deviceIndex: number, deltaMs: number): void {
    this.environment.devices[deviceIndex].platform.clock.shiftWallClock(deltaMs);
    this.uncorrectedShiftsMs[deviceIndex] += Math.abs(deltaMs);
    this.models.forEach((model) => (model.toleranceMs += Math.abs(deltaMs)));
  }

  recordClockCorrections(): void {
    for (const [deviceIndex, device] of this.environment.devices.entries()) {
      const isOnline = !device.isKilled && device.services.connection.getStatus() === 'online';
      if (isOnline && (device.services.clock as CorrectedClock).isVerified()) {
        this.uncorrectedShiftsMs[deviceIndex] = 0;
      }
    }
  }

  async listMessages(deviceIndex: number): Promise<Message[]> {
    const device = this.environment.devices[deviceIndex];
    const messages = await device.listMessages(this.contactIds[deviceIndex]);
    return messages.filter(({ kind }) => kind !== 'notice');
  }

  private getModel(message: Message): MessageModel {
    return this.models.find(({ body }) => body === message.body)!;
  }
}
