import { RelayError, type RelayErrorCode } from '../../api/relayError';
import { HandshakeError } from '../../crypto/errors';
import { createPrekeys } from '../../crypto/handshake';
import type { Identity } from '../../crypto/keys';
import { hasPendingUnpairs } from '../../db/unpairRepository';
import { encodeBase64 } from '../../model/encoding';
import { parseNickname } from '../../model/nickname';
import {
  createQrPayload,
  PairingError,
  type Invitation,
  type PairingFailure,
} from '../../model/pairingCode';
import { DiskFullError } from '../../platform/errors';
import type { ConnectionManager } from '../connection/connectionManager';
import type { ServiceContext } from '../context';
import { claimCode, type ClaimResult } from './claimCode';
import type { ClaimCollector } from './claimCollector';
import type { UnpairQueue } from './unpairQueue';

export interface CreatedCode {
  code: string;
  expiresAt: number;
  qrPayload: string;
}

/** `createCode` and `claimCode` reject with PairingError when the relay or the peer is at fault. */
export interface PairingService {
  createCode(nickname: string | null): Promise<CreatedCode>;
  cancelCode(code: string): Promise<void>;
  claimCode(invitation: Invitation, nickname: string | null): Promise<ClaimResult>;
}

interface PairingDependencies {
  connection: Pick<ConnectionManager, 'ensureConnected'>;
  inbox: { pull(): Promise<boolean> };
  claimCollector: ClaimCollector;
  unpairQueue: UnpairQueue;
  synchronizer: { flush(): Promise<boolean> };
}

const FAILURES: Partial<Record<RelayErrorCode, PairingFailure>> = {
  network: 'offline',
  code_not_found: 'notFound',
  code_already_used: 'alreadyUsed',
  own_code: 'ownCode',
  rate_limited: 'rateLimited',
  too_many_codes: 'tooManyCodes',
};

function toPairingError(error: unknown): unknown {
  if (error instanceof RelayError) return new PairingError(FAILURES[error.code] ?? 'relayError');
  if (error instanceof DiskFullError) return new PairingError('diskFull');
  return error instanceof HandshakeError ? new PairingError('keyMismatch') : error;
}

export function createPairingService(
  context: Pick<ServiceContext, 'database' | 'events' | 'http'>,
  identity: Identity,
  { connection, inbox, claimCollector, unpairQueue, synchronizer }: PairingDependencies,
): PairingService {
  const { database, events, http } = context;

  async function pullEnvelopes(): Promise<void> {
    const hasPulled = (await connection.ensureConnected()) && (await inbox.pull());
    if (!hasPulled) throw new RelayError('network');
  }

  async function runPairingStep<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      // A full disk fails this write, before the relay has used up a code.
      await database.write(async () => undefined);
      // Until its unpair is sent, the relay refuses a removed contact as already paired.
      const hasUnpairs = await database.read(hasPendingUnpairs);
      if (hasUnpairs && !(await synchronizer.flush())) throw new RelayError('network');
      const result = await unpairQueue.pauseDuring(step);
      events.emit('pairingStarted');
      return result;
    } catch (error) {
      throw toPairingError(error);
    }
  }

  return {
    createCode: (nickname) =>
      runPairingStep(async () => {
        const { prekeyBundle, prekeySecrets } = createPrekeys(identity);
        const { code, expiresAt } = await http.createCode({
          nickname: parseNickname(nickname ?? ''),
          prekeyBundle: encodeBase64(prekeyBundle),
        });
        await claimCollector.addCode(code, prekeySecrets);
        // The claim is announced on the socket, which may be waiting to reconnect.
        void connection.ensureConnected();
        return { code, expiresAt, qrPayload: createQrPayload(code, identity.deviceId) };
      }),
    cancelCode: (code) => claimCollector.cancelCode(code),
    claimCode: (invitation, nickname) =>
      runPairingStep(() =>
        claimCode(
          { database, http, identity, pullEnvelopes },
          invitation,
          parseNickname(nickname ?? ''),
        ),
      ),
  };
}
