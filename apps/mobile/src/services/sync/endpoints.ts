import mitt from 'mitt';

import { RelayError } from '../../api/relayError';
import { createIdentity, generatePrivateKey, type Identity } from '../../crypto/keys';
import {
  deleteAlias,
  insertAlias,
  listAliases,
  listUnusedAliasIds,
} from '../../db/identityRepository';
import { MAX_ALIAS_COUNT } from '../../model/alias';
import { PairingError } from '../../model/pairingCode';
import { BackgroundTask, yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { InboxEvents } from '../inbox/inbox';
import { Endpoint, type EndpointDependencies } from './endpoint';

/** Holds an Endpoint for each identity, creates aliases, and deletes those that nothing uses. */
export class Endpoints {
  /** The events of every inbox. `drained` is withheld while a full disk blocks another inbox. */
  readonly inboxEvents = mitt<InboxEvents>();
  readonly deviceKeyId: string;

  private readonly endpointsById = new Map<string, Endpoint>();
  /** The new aliases whose first pairing step is running. They may have no referencing row yet. */
  private readonly newAliasIds = new Set<string>();
  private readonly blockedEndpoints = new Set<Endpoint>();
  private readonly deletionTask: BackgroundTask;

  constructor(
    private readonly context: ServiceContext,
    private readonly deviceKey: Identity,
    private readonly dependencies: EndpointDependencies,
  ) {
    this.deviceKeyId = deviceKey.deviceId;
    this.deletionTask = new BackgroundTask(context.scope, () => this.deleteAliases());
  }

  /** Waits for no network. The identities sign in when the app connects, in this order. */
  async start(): Promise<void> {
    const { database, events } = this.context;
    for (const identity of [this.deviceKey, ...(await database.read(listAliases))]) {
      this.addEndpoint(identity);
    }
    await this.updateEndpoints();
    database.onCommit(['identityReleased'], this.deletionTask.request);
    events.on('connectionChanged', this.deletionTask.request);
  }

  get(identityId: string): Endpoint {
    const endpoint = this.endpointsById.get(identityId);
    if (!endpoint) throw new Error('No identity has the requested identityId');
    return endpoint;
  }

  listAll(): Endpoint[] {
    return [...this.endpointsById.values()];
  }

  /** The started endpoints. The others are in their first pairing step or about to be deleted. */
  listRunning(): Endpoint[] {
    return this.listAll().filter(({ isRunning }) => isRunning);
  }

  countAliases(): number {
    return this.listAll().filter(({ identity }) => identity !== this.deviceKey).length;
  }

  /**
   * Runs `step` as a new alias, which is deleted again unless `step` stores a row that references
   * it.
   */
  async withNewAlias<Result>(step: (endpoint: Endpoint) => Promise<Result>): Promise<Result> {
    const { database, platform } = this.context;
    // An alias is deleted only after the relay has purged it, so each offline attempt would leave
    // one.
    if (!platform.network.isConnected()) throw new RelayError('network');
    if (this.countAliases() >= MAX_ALIAS_COUNT) throw new PairingError('tooManyAliases');

    const alias = createIdentity(generatePrivateKey());
    this.newAliasIds.add(alias.deviceId);
    try {
      await database.write((transaction) => insertAlias(transaction, alias));
      const endpoint = this.addEndpoint(alias);
      await yieldToUi(platform.appState);
      return await step(endpoint);
    } finally {
      this.newAliasIds.delete(alias.deviceId);
      this.deletionTask.request();
    }
  }

  /** Resolves after one attempt. Never rejects: a failure is retried. */
  async deleteUnusedAliases(): Promise<void> {
    await this.deletionTask.run();
  }

  private addEndpoint(identity: Identity): Endpoint {
    const endpoint = new Endpoint(this.context, identity, this.dependencies);
    endpoint.inbox.events.on('*', (name, event) => {
      if (name === 'diskFull') this.blockedEndpoints.add(endpoint);
      if (name === 'drained') this.blockedEndpoints.delete(endpoint);
      if (name !== 'drained' || this.blockedEndpoints.size === 0)
        this.inboxEvents.emit(name, event);
    });
    this.endpointsById.set(identity.deviceId, endpoint);
    return endpoint;
  }

  /** Starts the identities that are in use, stops the others, and returns the others' IDs. */
  private updateEndpoints(): Promise<string[]> {
    // Inside the read, so that no step can commit its row and end in between.
    return this.context.database.read(async (reader) => {
      const unusedIds = (await listUnusedAliasIds(reader)).filter(
        (id) => !this.newAliasIds.has(id),
      );
      for (const [id, endpoint] of this.endpointsById) {
        if (unusedIds.includes(id)) endpoint.stop();
        else if (!this.newAliasIds.has(id)) endpoint.start();
      }
      return unusedIds;
    });
  }

  private async deleteAliases(): Promise<void> {
    const { database } = this.context;
    for (const identityId of await this.updateEndpoints()) {
      if (!this.dependencies.connection.isAnyConnected()) return;
      await this.get(identityId).http.deleteDevice({ keepSentEnvelopes: true });
      await database.write((transaction) => deleteAlias(transaction, identityId));
      this.endpointsById.delete(identityId);
    }
  }
}
