import { RelayError, type RelayErrorCode } from '../../api/relayError';
import { HandshakeError } from '../../crypto/errors';
import { deriveLookupId } from '../../crypto/invitationKeys';
import { findCode, setCodeNote } from '../../db/pairingRepository';
import { renewAliasClaim } from '../../db/pendingClaimRepository';
import { hasPendingUnpairs } from '../../db/unpairRepository';
import {
  isInvitation,
  type InvitationLifetimeDays,
  type OpenInvitation,
  type PairingOffer,
} from '../../model/invitation';
import { parseNickname } from '../../model/nickname';
import { PairingError, type CreatedCode, type PairingFailure } from '../../model/pairingCode';
import { DiskFullError } from '../../platform/errors';
import type { ServiceContext } from '../context';
import { createCode, createInvitation, findOpenCode, listInvitations } from './ownCodes';
import type { PairingEndpoint, PairingEndpoints } from './pairingEndpoint';
import type { ClaimResult } from './storeInitiator';

/**
 * With a nickname, pairing uses the device key, and without one a new alias. Creating and claiming
 * reject with PairingError when the relay or the peer is at fault.
 */
export interface PairingService {
  createCode(nickname: string | null): Promise<CreatedCode>;
  /** The code that was on screen when the app was closed, if it is still valid. */
  findOpenCode(): Promise<CreatedCode | null>;
  /** Resolves to the lookup ID. */
  createInvitation(nickname: string | null, lifetimeDays: InvitationLifetimeDays): Promise<string>;
  /** Newest first. */
  listInvitations(): Promise<OpenInvitation[]>;
  setInvitationNote(lookupId: string, input: string): Promise<void>;
  /** Cancels a code, or revokes an invitation by its lookup ID. Works offline. */
  cancelCode(code: string): Promise<void>;
  /** Claims a code or an invitation. */
  claimCode(offer: PairingOffer, nickname: string | null): Promise<ClaimResult>;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<RelayErrorCode, PairingFailure>> = {
  network: 'offline',
  unavailable: 'relayUnreachable',
  code_not_found: 'notFound',
  code_already_used: 'alreadyUsed',
  own_code: 'ownCode',
  rate_limited: 'rateLimited',
  too_many_codes: 'tooManyCodes',
};

function toPairingError(error: unknown): unknown {
  if (error instanceof DiskFullError) return new PairingError('diskFull');
  if (error instanceof HandshakeError) return new PairingError('keyMismatch');
  if (!(error instanceof RelayError)) return error;
  if (error.hasTimedOut) return new PairingError('relayUnreachable');
  return new PairingError(FAILURES_BY_ERROR_CODE[error.code] ?? 'relayError');
}

export function createPairingService(
  { database, platform }: Pick<ServiceContext, 'database' | 'platform'>,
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
      if (hasUnpairs && !(await synchronizer.flush())) throw new RelayError('unavailable');
      const result = await unpairQueue.pauseDuring(() => step(endpoint));
      pushRegistration.renew();
      // `code:claimed` arrives on the socket, which may be new or waiting to reconnect.
      void endpoint.ensureConnected();
      return result;
    }

    if (!platform.network.isConnected()) throw new PairingError('offline');
    try {
      // A full disk fails this write, before the relay has marked a code as used.
      await database.write(async () => undefined);
      if (identityId === null) return await endpoints.withNewAlias(runStep);
      return await runStep(endpoints.get(identityId));
    } catch (error) {
      throw toPairingError(error);
    }
  }

  function runCreation<Result>(
    input: string | null,
    create: (endpoint: PairingEndpoint, nickname: string | null) => Promise<Result>,
  ): Promise<Result> {
    const nickname = parseNickname(input ?? '');
    const identityId = nickname === null ? null : endpoints.deviceKeyId;
    return runPairingStep(identityId, (endpoint) => create(endpoint, nickname));
  }

  /** Null means a new alias. A repeated claim without a name reuses the first one's. */
  async function selectClaimingIdentityId(
    code: string,
    nickname: string | null,
  ): Promise<string | null> {
    try {
      return await database.write(async (transaction) => {
        // The relay cannot refuse it, because it does not know which identities share a phone. The
        // link's `initiatorId` is not checked: a peer could forge it to test for a known alias.
        if (await findCode(transaction, code)) throw new PairingError('ownCode');
        return nickname === null ? renewAliasClaim(transaction, code) : endpoints.deviceKeyId;
      });
    } catch (error) {
      throw toPairingError(error);
    }
  }

  return {
    createCode: (input) => runCreation(input, createCode),
    findOpenCode: () => database.read(findOpenCode),
    createInvitation: (input, lifetimeDays) =>
      runCreation(input, (endpoint, nickname) =>
        createInvitation(endpoint, nickname, lifetimeDays),
      ),
    listInvitations: () => database.read(listInvitations),
    setInvitationNote: (lookupId, input) =>
      database.write((transaction) => setCodeNote(transaction, lookupId, parseNickname(input))),

    async cancelCode(code) {
      const row = await database.read((reader) => findCode(reader, code));
      if (row) await endpoints.get(row.identityId).claimCollector.cancelCode(code);
    },

    async claimCode(offer, input) {
      const nickname = parseNickname(input ?? '');
      const code = isInvitation(offer) ? deriveLookupId(offer.secret) : offer.code;
      const identityId = await selectClaimingIdentityId(code, nickname);
      return runPairingStep(identityId, ({ claimSender, identity }) =>
        claimSender.sendClaim({ code, identityId: identity.deviceId, offer, nickname }),
      );
    },
  };
}
