import { hasRelayErrorCode, RelayError, type RelayErrorCode } from '../../api/relayError';
import { HandshakeError } from '../../crypto/errors';
import { createPrekeys } from '../../crypto/handshake';
import { isOwnIdentity } from '../../db/identityRepository';
import { findCodeIdentityId } from '../../db/pairingRepository';
import {
  deletePendingClaim,
  findClaimingAliasId,
  savePendingClaim,
} from '../../db/pendingClaimRepository';
import type { Reader } from '../../db/transaction';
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
import type { ServiceContext } from '../context';
import { claimCode, type ClaimResult } from './claimCode';
import type { PairingEndpoint, PairingEndpoints } from './pairingEndpoint';

export interface CreatedCode {
  code: string;
  expiresAt: number;
  qrPayload: string;
}

/**
 * With a nickname, pairing uses the device key, and without one a new alias. `createCode` and
 * `claimCode` reject with PairingError when the relay or the peer is at fault.
 */
export interface PairingService {
  createCode(nickname: string | null): Promise<CreatedCode>;
  cancelCode(code: string): Promise<void>;
  claimCode(invitation: Invitation, nickname: string | null): Promise<ClaimResult>;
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

/** After any other failure, the relay may hold a claim that a repetition can finish. */
function isFinalRefusal(error: unknown): boolean {
  return (
    hasRelayErrorCode(error, 'code_not_found', 'code_already_used', 'own_code') ||
    error instanceof HandshakeError ||
    error instanceof PairingError
  );
}

/** The relay cannot refuse it, because it does not know which identities share a phone. */
async function isOwnCode(reader: Reader, { code, initiatorId }: Invitation): Promise<boolean> {
  if ((await findCodeIdentityId(reader, code)) !== null) return true;
  return initiatorId !== null && isOwnIdentity(reader, initiatorId);
}

export function createPairingService(
  { database }: Pick<ServiceContext, 'database'>,
  endpoints: PairingEndpoints,
): PairingService {
  /** Runs `step` as `identityId`, or as a new alias if that is null. */
  async function runPairingStep<Result>(
    identityId: string | null,
    step: (endpoint: PairingEndpoint) => Promise<Result>,
  ): Promise<Result> {
    async function runStep(endpoint: PairingEndpoint): Promise<Result> {
      const { identity, pushRegistration, synchronizer, unpairQueue } = endpoint;
      // Until its unpair is sent, the relay refuses a removed contact as already paired.
      const hasUnpairs = await database.read((reader) =>
        hasPendingUnpairs(reader, identity.deviceId),
      );
      if (hasUnpairs && !(await synchronizer.flush())) throw new RelayError('network');
      const result = await unpairQueue.pauseDuring(() => step(endpoint));
      pushRegistration.renew();
      // A claim is announced on the socket, which may be new or waiting to reconnect.
      void endpoint.ensureConnected();
      return result;
    }

    try {
      // A full disk fails this write, before the relay has used up a code.
      await database.write(async () => undefined);
      if (identityId === null) return await endpoints.withNewAlias(runStep);
      return await runStep(endpoints.get(identityId));
    } catch (error) {
      throw toPairingError(error);
    }
  }

  async function createCode(
    { claimCollector, http, identity }: PairingEndpoint,
    nickname: string | null,
  ): Promise<CreatedCode> {
    const { prekeyBundle, prekeySecrets } = createPrekeys(identity);
    const { code, expiresAt } = await http.createCode({
      nickname,
      prekeyBundle: encodeBase64(prekeyBundle),
    });
    await claimCollector.addCode(code, prekeySecrets);
    return { code, expiresAt, qrPayload: createQrPayload(code, identity.deviceId) };
  }

  async function runClaim(
    endpoint: PairingEndpoint,
    invitation: Invitation,
    nickname: string | null,
  ): Promise<ClaimResult> {
    const { http, identity, inbox } = endpoint;
    async function pullEnvelopes(): Promise<void> {
      const hasPulled = (await endpoint.ensureConnected()) && (await inbox.pull());
      if (!hasPulled) throw new RelayError('network');
    }

    const key = { code: invitation.code, identityId: identity.deviceId };
    const endClaim = () => database.write((transaction) => deletePendingClaim(transaction, key));
    await database.write((transaction) => savePendingClaim(transaction, key));
    try {
      const context = { database, http, identity, pullEnvelopes };
      const result = await claimCode(context, invitation, nickname);
      await endClaim();
      return result;
    } catch (error) {
      if (isFinalRefusal(error)) await endClaim();
      throw error;
    }
  }

  return {
    createCode(input) {
      const nickname = parseNickname(input ?? '');
      const identityId = nickname === null ? null : endpoints.deviceKeyId;
      return runPairingStep(identityId, (endpoint) => createCode(endpoint, nickname));
    },

    async cancelCode(code) {
      const identityId = await database.read((reader) => findCodeIdentityId(reader, code));
      if (identityId !== null) await endpoints.get(identityId).claimCollector.cancelCode(code);
    },

    async claimCode(invitation, input) {
      const nickname = parseNickname(input ?? '');
      const identityId = await database.read(async (reader) => {
        if (await isOwnCode(reader, invitation)) throw new PairingError('ownCode');
        if (nickname !== null) return endpoints.deviceKeyId;
        return findClaimingAliasId(reader, invitation.code);
      });
      return runPairingStep(identityId, (endpoint) => runClaim(endpoint, invitation, nickname));
    },
  };
}
