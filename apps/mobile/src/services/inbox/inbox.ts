import mitt from 'mitt';

import type { Envelope, PullAck } from '../../api/types';
import type { MessageKey } from '../../model/message';
import { DiskFullError } from '../../platform/errors';
import { BackgroundTask, yieldToUi } from '../backgroundTask';
import type { ConnectionManager } from '../connection/connectionManager';
import type { IdentityContext } from '../context';
import type { ClaimCollector } from '../pairing/claimCollector';
import { EnvelopeOpener } from './envelopeOpener';
import { InboxBatch, type EnvelopeOutcome } from './inboxBatch';
import { OfferQueue } from './offerQueue';

const PULL_LIMIT = 200;
const MAX_BATCH_SIZE = 50;
/** How long a batch may block the UI's queries. Each batch costs a commit and a receipt. */
const BATCH_BUDGET_MS = 100;

type ProcessedEnvelope = EnvelopeOutcome & { envelope: Envelope };

type InboxContext = Pick<
  IdentityContext,
  'database' | 'identityId' | 'platform' | 'scope' | 'socket'
>;

export type InboxEvents = {
  /** A pull or an offer has ended, and it stored these messages. */
  received: MessageKey[];
  /** A pull has left no envelope on the relay that this app can open. */
  drained: undefined;
  /** A pull has left its envelopes on the relay, because the disk is full. */
  diskFull: undefined;
};

/**
 * Pulls stored envelopes in the relay's order, commits them, and then deletes them from the relay.
 * While none is stored, it commits the envelopes that the relay offers directly.
 */
export class Inbox {
  readonly events = mitt<InboxEvents>();

  private readonly task: BackgroundTask;
  private readonly opener: EnvelopeOpener;
  /** `checking`: a pull is in flight, and no envelope is known to have been stored since it began. */
  private backlog: 'possible' | 'checking' | 'none' = 'possible';

  constructor(
    private readonly context: InboxContext,
    private readonly connection: ConnectionManager,
    private readonly claimCollector: ClaimCollector,
  ) {
    this.opener = new EnvelopeOpener(context);
    this.task = new BackgroundTask(context.scope, () => this.pullEnvelopes());
    const { scope, socket } = context;
    socket.events.on('disconnected', () => (this.backlog = 'possible'));
    socket.events.on('envelopeNew', () => {
      this.backlog = 'possible';
      this.task.request();
    });
    // Resolves the pending `drain` calls when the identity is deleted.
    scope.addCleanup(() => this.events.emit('drained'));
    const offers = new OfferQueue(scope, (...parameters) => this.commitOffers(...parameters));
    // An accepted envelope would be applied before the backlog.
    socket.setOfferHandler(async (envelope) => this.backlog === 'none' && offers.add(envelope));
  }

  /** Resolves to whether a pull that started after this call succeeded. Never rejects. */
  pull(): Promise<boolean> {
    return this.task.run();
  }

  /** Resolves when a pull has succeeded, after any number of retries, or when `signal` aborts. */
  drain(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const stopWaiting = (): void => {
        this.events.off('drained', stopWaiting);
        resolve();
      };
      this.events.on('drained', stopWaiting);
      signal.addEventListener('abort', stopWaiting);
      this.task.request();
    });
  }

  private async pullEnvelopes(): Promise<void> {
    const { socket } = this.context;
    const newMessages: MessageKey[] = [];
    try {
      let hasMore = true;
      while (hasMore && socket.isConnected()) {
        const page = await this.pullPage();
        const committedIds: string[] = [];
        try {
          await this.processPage(page.envelopes, committedIds, newMessages);
        } finally {
          if (committedIds.length > 0) await socket.deleteEnvelopes(committedIds);
        }
        // The relay offers envelopes again only after a pull that returns none.
        const isQueueEmpty = !page.hasMore && committedIds.length === page.envelopes.length;
        if (isQueueEmpty && page.envelopes.length > 0) this.task.request();
        hasMore = page.hasMore && committedIds.length > 0;
      }
      if (!hasMore && socket.isConnected()) this.events.emit('drained');
    } catch (error) {
      if (error instanceof DiskFullError) this.events.emit('diskFull');
      throw error;
    } finally {
      if (newMessages.length > 0) this.events.emit('received', newMessages);
    }
  }

  private async pullPage(): Promise<PullAck> {
    if (this.backlog === 'possible') this.backlog = 'checking';
    const page = await this.context.socket.pullEnvelopes(PULL_LIMIT);
    if (page.envelopes.length > 0) this.backlog = 'possible';
    else if (this.backlog === 'checking') this.backlog = 'none';
    return page;
  }

  /** Leaves an envelope that no current session opens to the pull, which collects claims first. */
  private async commitOffers(envelopes: Envelope[], committedIds: string[]): Promise<void> {
    const newMessages: MessageKey[] = [];
    try {
      await this.applyEnvelopes(envelopes, committedIds, newMessages);
    } finally {
      if (newMessages.length > 0) this.events.emit('received', newMessages);
    }
  }

  /**
   * Appends to `committedIds` and `newMessages`, so that the caller has both even if this rejects.
   */
  private async processPage(
    envelopes: Envelope[],
    committedIds: string[],
    newMessages: MessageKey[],
  ): Promise<void> {
    const unopenedEnvelopes = await this.applyEnvelopes(envelopes, committedIds, newMessages);
    if (unopenedEnvelopes.length === 0) return;
    // A joiner's first envelopes can arrive before its claim has been collected. The rest of the
    // page was applied first, because the claim can replace the session that opens it.
    await this.claimCollector.collectClaims({ hasPulled: true });
    const invalidEnvelopes = await this.applyEnvelopes(
      unopenedEnvelopes,
      committedIds,
      newMessages,
    );
    committedIds.push(...invalidEnvelopes.map(({ id }) => id));
  }

  /** Returns the envelopes that no current session opens. */
  private async applyEnvelopes(
    envelopes: Envelope[],
    committedIds: string[],
    newMessages: MessageKey[],
  ): Promise<Envelope[]> {
    const unopenedEnvelopes: Envelope[] = [];
    let remainingEnvelopes = envelopes;
    // With a wrong clock, a live message would be discarded as expired.
    while (remainingEnvelopes.length > 0 && this.connection.verifyClock()) {
      const result = await this.commitBatch(remainingEnvelopes.slice(0, MAX_BATCH_SIZE));
      remainingEnvelopes = remainingEnvelopes.slice(result.outcomes.length);
      newMessages.push(...result.newMessages);
      // After a programming error the envelope stays on the relay, for a corrected app to open.
      for (const { type, envelope } of result.outcomes) {
        if (type === 'applied') committedIds.push(envelope.id);
        if (type === 'invalid') unopenedEnvelopes.push(envelope);
      }

      const { largeGap } = result;
      if (largeGap) await this.opener.skipGap(largeGap.envelope, largeGap.gap);
      if (remainingEnvelopes.length > 0) await yieldToUi(this.context.platform.appState);
    }
    return unopenedEnvelopes;
  }

  /** Stops before an envelope that follows a large gap. */
  private commitBatch(envelopes: Envelope[]) {
    const { clock } = this.context.platform;
    return this.context.database.write(async (transaction) => {
      const deadline = clock.getMonotonicTime() + BATCH_BUDGET_MS;
      const batch = new InboxBatch(transaction, this.context.identityId, this.opener);
      const outcomes: ProcessedEnvelope[] = [];
      let largeGap: (ProcessedEnvelope & { type: 'largeGap' }) | null = null;
      for (const envelope of envelopes) {
        const outcome = { ...(await batch.applyEnvelope(envelope)), envelope };
        if (outcome.type === 'largeGap') largeGap = outcome;
        else outcomes.push(outcome);
        if (largeGap || clock.getMonotonicTime() >= deadline) break;
      }
      return { outcomes, largeGap, newMessages: await batch.finish() };
    });
  }
}
