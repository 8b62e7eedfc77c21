import assert from 'node:assert/strict';

import { RelayError } from '../../src/api/relayError';
import type { Contact } from '../../src/model/contact';
import type { Message } from '../../src/model/message';
import { SendError } from '../../src/model/sendError';
import { MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { exhaustRetries, REFUSE_SENDS, reverseQueue } from '../integration/helpers';
import type { Latency } from '../relay/latency';
import { TestEnvironment } from '../testEnvironment';
import { waitForNextTask } from '../waitUntil';
import type { Action } from './actions';
import { InvariantChecker, type Observation } from './invariants';
import { CLOCK_TOLERANCE_MS } from './messageModel';
import { PairingModel } from './pairingModel';
import { pickRecent, type Schedule, type Step } from './schedule';
import { SimulatedPairing } from './simulatedPairing';
import { SimulatedUsers } from './simulatedUsers';

/** Longer than any one timeout or retry delay. */
const RECOVERY_STEP_MS = MINUTE_MS + SECOND_MS;

/** The app refuses to send once it knows that the pairing has ended. */
function ignoreSendError(error: unknown): void {
  if (!(error instanceof SendError)) throw error;
}

/** Two real clients and the in-memory relay, driven by one schedule. */
export class Simulation {
  private readonly environment = new TestEnvironment();
  private readonly checker = new InvariantChecker();
  private pairingModel!: PairingModel;
  private pairing!: SimulatedPairing;
  private users!: SimulatedUsers;
  private readonly removePullFaults: (() => void)[] = [];
  private readonly removeSendFaults: (() => void)[] = [];
  private isRelayReachable = true;
  private hasHandshakeFault = false;

  /** Rejects with the first invariant that is violated. */
  async run({ latencies, usesAlias, steps }: Schedule): Promise<void> {
    try {
      await this.pairDevices(latencies, usesAlias);
      for (const step of steps) {
        await this.runStep(step);
      }
      await this.resendOnBothDevices();
      await this.removeAllFaults();
      const observation = await this.createObservation();
      this.checker.checkConvergence(observation);
      this.checkIdleState(observation);
    } finally {
      this.environment.stop();
    }
  }

  private async pairDevices(latencies: Latency[], usesAlias: boolean[]): Promise<void> {
    const { environment } = this;
    for (const latency of latencies) {
      await environment.createDevice({ transport: environment.relay.createTransport(latency) });
    }
    const [initiator, joiner] = environment.devices.map(({ services }) => services);
    const nicknames = usesAlias.map((isAlias) => (isAlias ? null : 'Kite'));
    const { code } = await initiator.pairing.createCode(nicknames[0]);
    await joiner.pairing.claimCode({ code, initiatorId: null }, nicknames[1]);
    await environment.waitUntilIdle();
    const contacts = [
      ...(await initiator.contacts.listContacts()),
      ...(await joiner.contacts.listContacts()),
    ];
    this.pairingModel = new PairingModel(contacts.map(({ id }) => id));
    this.pairing = new SimulatedPairing(environment, this.pairingModel, usesAlias.includes(true));
    const identityIds = contacts.map(({ identityId }) => identityId);
    this.users = new SimulatedUsers(environment, this.pairingModel, identityIds);
  }

  private async runStep({ deviceIndex, action, taskCount }: Step): Promise<void> {
    await this.tolerateKill(deviceIndex, () =>
      this.applyAction(deviceIndex, action).catch(ignoreSendError),
    );
    this.recordOfflineDevices();
    if (taskCount === null) {
      await this.environment.waitUntilIdle();
      this.users.recordClockCorrections();
    }
    for (let taskIndex = 0; taskIndex < (taskCount ?? 0); taskIndex += 1) {
      await waitForNextTask();
    }
    this.checker.checkStep(await this.createObservation());
  }

  private async applyAction(deviceIndex: number, action: Action): Promise<unknown> {
    const { relay, devices } = this.environment;
    const device = devices[deviceIndex];
    const deviceId = this.users.deviceIds[deviceIndex];
    const { appState, network } = device.platform;

    switch (action.type) {
      case 'send':
        return this.users.sendText(deviceIndex, action.timer);
      case 'readAll':
        return this.users.readAll(deviceIndex);
      case 'resendFailed':
        return this.resendFailed(deviceIndex);
      case 'deleteForMe':
      case 'deleteForBoth':
        return this.users.deleteMessage(deviceIndex, action.type, action.index);
      case 'react':
        return this.users.react(deviceIndex, action.index, action.reaction);
      case 'edit':
        return this.users.editMessage(deviceIndex, action.index);
      case 'removeContact':
        return this.users.removeContact(deviceIndex);
      case 'createCode':
      case 'claimCode':
        return this.pairing[action.type](deviceIndex);
      case 'setPairingLifetime':
        return this.pairing.setLifetime(deviceIndex, action.lifetime);
      case 'reorderQueue':
        return reverseQueue(this.environment, deviceId);
      case 'refuseSends':
        return this.removeSendFaults.push(relay.injectFault({ ...REFUSE_SENDS, deviceId }));
      case 'allowSends':
        return this.removeSendFaults.pop()();
      case 'waitForRetries':
        return exhaustRetries(this.environment);
      case 'duplicateEnvelope':
        return relay.deliverEnvelope(pickRecent(relay.acceptedEnvelopes, action.index));
      case 'injectFault':
        this.hasHandshakeFault ||= action.operation === 'POST /auth/nonce';
        return relay.injectFault({ ...action.fault, operation: action.operation, deviceId });
      case 'exhaustRetries':
        return this.exhaustRetries(deviceIndex);
      case 'closeSocket':
        return relay.closeSockets(deviceId);
      case 'makeSocketUnresponsive':
        return relay.makeSocketsUnresponsive(deviceId);
      case 'toggleNetwork':
        return network.setConnected(!network.isConnected());
      case 'toggleRelay':
        this.isRelayReachable = !this.isRelayReachable;
        return relay.setReachable(this.isRelayReachable);
      case 'toggleBackground':
        return appState.setState(appState.getState() === 'active' ? 'background' : 'active');
      case 'restart':
        return device.restart();
      case 'killAfterWrites':
        return device.killAfterWrites(action.writeCount);
      case 'shiftClock':
        return this.users.shiftClock(deviceIndex, action.deltaMs);
      case 'advanceTime':
        return this.environment.advance(action.durationMs);
    }
  }

  private recordOfflineDevices(): void {
    for (const [deviceIndex, { platform }] of this.environment.devices.entries()) {
      const isOnline =
        platform.network.isConnected() && this.isRelayReachable && !this.hasHandshakeFault;
      if (!isOnline && this.users.hasWrongClock(deviceIndex)) {
        this.pairingModel.offlineWithWrongClock.add(deviceIndex);
      }
    }
  }

  /**
   * Makes a message fail although it arrives: the relay stores it but reports a failure, and
   * withholds the receipts until the user resends it.
   */
  private async exhaustRetries(deviceIndex: number): Promise<void> {
    const { relay } = this.environment;
    const target = { deviceId: this.users.deviceIds[deviceIndex], count: Infinity };
    const code = 'unavailable';
    this.removePullFaults.push(
      relay.injectFault({ ...target, operation: 'envelope:pull', effect: 'refuse', code }),
      relay.injectFault({ ...target, operation: 'envelope:new', effect: 'refuse', code }),
    );
    const removeSendFault = relay.injectFault({
      ...target,
      operation: 'envelope:send',
      effect: 'alterResponse',
      alter: () => ({ accepted: false, code }),
    });
    try {
      await this.users.sendText(deviceIndex, '1h');
      await exhaustRetries(this.environment);
    } finally {
      removeSendFault();
    }
  }

  private async resendFailed(deviceIndex: number): Promise<void> {
    await this.users.resendFailed(deviceIndex);
    this.removePullFaults.splice(0).forEach((removeFault) => removeFault());
  }

  /** Removes every fault. The clocks stay wrong. */
  private async removeAllFaults(): Promise<void> {
    const { relay, devices } = this.environment;
    relay.clearFaults();
    relay.setReachable(true);
    for (const [deviceIndex, device] of devices.entries()) {
      device.killAfterWrites(Infinity);
      // Simulates Socket.IO's heartbeat, which closes an unresponsive socket that is otherwise
      // idle.
      relay.closeSockets(this.users.deviceIds[deviceIndex]);
      device.platform.appState.setState('active');
      if (!device.platform.network.isConnected()) {
        device.platform.network.setConnected(true);
      }
    }
    const advanceAction: Action = { type: 'advanceTime', durationMs: RECOVERY_STEP_MS };
    // The first step times out a stalled request, and the second ends the backoff that follows.
    await this.runStep({ deviceIndex: 0, action: advanceAction, taskCount: null });
    await this.runStep({ deviceIndex: 0, action: advanceAction, taskCount: null });
    await this.resendOnBothDevices();
  }

  private async resendOnBothDevices(): Promise<void> {
    for (const deviceIndex of this.environment.devices.keys()) {
      await this.runStep({ deviceIndex, action: { type: 'resendFailed' }, taskCount: null });
    }
  }

  private checkIdleState({ contacts }: Observation): void {
    const { clock, devices, relay } = this.environment;
    for (const [deviceIndex, device] of devices.entries()) {
      const identityId = this.users.deviceIds[deviceIndex];
      if (identityId === device.deviceId || contacts[deviceIndex]) {
        assert.deepEqual(relay.getEnvelopes(identityId), [], 'The relay still holds envelopes');
      } else {
        assert(!relay.state.pushTokens.has(identityId), 'An alias outlived its contact');
      }
      const clockErrorMs = Math.abs(device.services.clock.getTime() - clock.getTime());
      assert(clockErrorMs <= CLOCK_TOLERANCE_MS, `clockErrorMs=${clockErrorMs} was not corrected`);
      const unexpectedErrors = device.taskErrors.filter((error) => !(error instanceof RelayError));
      assert.deepEqual(unexpectedErrors, [], `A task failed: ${unexpectedErrors[0]}`);
    }
  }

  private async createObservation(): Promise<Observation> {
    const conversations: Message[][] = [];
    const contacts: (Contact | undefined)[] = [];
    for (const [deviceIndex, device] of this.environment.devices.entries()) {
      while (!conversations[deviceIndex]) {
        await this.tolerateKill(deviceIndex, async () => {
          if (device.isKilled) {
            await device.start();
          }
          const messages = await this.users.listMessages(deviceIndex);
          contacts[deviceIndex] = await this.users.findContact(deviceIndex);
          this.users.recordContact(deviceIndex, contacts[deviceIndex]);
          conversations[deviceIndex] = messages;
        });
      }
    }
    const isInForeground = this.environment.devices.map(
      ({ platform }) => platform.appState.getState() === 'active',
    );
    return {
      conversations,
      isInForeground,
      contacts,
      isPairedOnRelay: this.environment.relay.state.pairings.length > 0,
      pairing: this.pairingModel,
      models: this.users.models,
      now: this.environment.clock.getTime(),
    };
  }

  /** A kill can interrupt any call. The call then has no effect, and the model does not change. */
  private async tolerateKill(deviceIndex: number, work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!this.environment.devices[deviceIndex].isKilled) {
        throw error;
      }
    }
  }
}
