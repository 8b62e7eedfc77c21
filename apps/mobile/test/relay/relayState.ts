import type { ClaimResponse, Envelope, Peer, WipeRequest } from '../../src/api/types';
import { DAY_MS, MINUTE_MS } from '../../src/model/timer';

export const RETENTION_MS = 7 * DAY_MS;
const WIPE_MEMORY_MS = 10 * MINUTE_MS;

export interface StoredCode {
  code: string;
  initiator: ClaimResponse;
  joiner: Peer | null;
  /** From the claim of an invitation. */
  proof?: string | null;
  isCollected: boolean;
  expiresAt: number;
  purgeAt: number;
}

export interface StoredEnvelope {
  envelope: Envelope;
  purgeAt: number;
}

export interface StoredMedia {
  id: string;
  ownerId: string;
  recipientId: string;
  fragments: Map<number, Uint8Array>;
  purgeAt: number;
}

/** What the real relay keeps in PostgreSQL and on disk. */
export class RelayState {
  codes: StoredCode[] = [];
  pairings: string[][] = [];
  /** In order of acceptance. */
  envelopes: StoredEnvelope[] = [];
  media: StoredMedia[] = [];
  readonly pushTokens = new Map<string, string>();
  /** Until when each device has needed a push token. */
  private readonly tokenNeededUntil = new Map<string, number>();
  private readonly wipeTimes = new Map<string, number>();

  constructor(private readonly onPairingEnded: (deviceId: string) => void) {}

  savePushToken(deviceId: string, token: string, now: number): void {
    if (!this.pushTokens.has(deviceId)) this.extendPushToken(deviceId, now);
    this.pushTokens.set(deviceId, token);
  }

  /** Null while the device has a pairing, and without a token. */
  getPushTokenExpiry(deviceId: string): number | null {
    const isPaired = this.pairings.some((pairing) => pairing.includes(deviceId));
    if (isPaired || !this.pushTokens.has(deviceId)) return null;
    return (this.tokenNeededUntil.get(deviceId) ?? 0) + RETENTION_MS;
  }

  extendPushToken(deviceId: string, neededUntil: number): void {
    const previousTime = this.tokenNeededUntil.get(deviceId) ?? 0;
    this.tokenNeededUntil.set(deviceId, Math.max(previousTime, neededUntil));
  }

  wasRecentlyWiped(deviceId: string, now: number): boolean {
    return now < (this.wipeTimes.get(deviceId) ?? -Infinity) + WIPE_MEMORY_MS;
  }

  isPaired(deviceId: string, peerId: string): boolean {
    return this.pairings.some((pairing) => isPairOf(pairing, deviceId, peerId));
  }

  listPeerIds(deviceId: string): string[] {
    const pairings = this.pairings.filter((pairing) => pairing.includes(deviceId));
    return pairings.flat().filter((id) => id !== deviceId);
  }

  getEnvelopes(recipientId: string): Envelope[] {
    return this.envelopes.map(({ envelope }) => envelope).filter(({ to }) => to === recipientId);
  }

  deleteEnvelopes(predicate: (envelope: Envelope) => boolean): void {
    this.envelopes = this.envelopes.filter(({ envelope }) => !predicate(envelope));
  }

  /** The envelopes from `deviceId` stay, so that its last deletion request arrives. */
  deletePairing(deviceId: string, peerId: string): void {
    const isThisPair = (ids: unknown[]) => isPairOf(ids, deviceId, peerId);
    this.endPairings(isThisPair);
    this.codes = this.codes.filter(
      (code) => !isThisPair(getCodeDeviceIds(code)) || this.isNeededClaim(code, deviceId),
    );
    this.media = this.media.filter((media) => !isThisPair([media.ownerId, media.recipientId]));
    this.deleteEnvelopes(({ from, to }) => from === peerId && to === deviceId);
  }

  deletePairCodes(deviceId: string, peerId: string): void {
    this.codes = this.codes.filter((code) => !isPairOf(getCodeDeviceIds(code), deviceId, peerId));
  }

  deleteDevice(deviceId: string, request: WipeRequest, now: number): void {
    const isKept = (id: string) =>
      request.keepSentEnvelopes || request.keepEnvelopeIds?.includes(id);
    this.wipeTimes.set(deviceId, now);
    this.endPairings((pairing) => pairing.includes(deviceId));
    this.codes = this.codes.filter(
      (code) =>
        !getCodeDeviceIds(code).includes(deviceId) ||
        (request.keepSentEnvelopes && this.isNeededClaim(code, deviceId)),
    );
    this.media = this.media.filter((media) => !isMediaParty(media, deviceId));
    this.deleteEnvelopes(
      ({ id, from, to }) => to === deviceId || (from === deviceId && !isKept(id)),
    );
    this.pushTokens.delete(deviceId);
  }

  /** Runs before each operation, and so sees every pairing at the time that it ends. */
  purgeExpiredData(now: number): void {
    this.pairings.flat().forEach((deviceId) => this.extendPushToken(deviceId, now));
    for (const deviceId of this.pushTokens.keys()) {
      if ((this.getPushTokenExpiry(deviceId) ?? Infinity) <= now) this.pushTokens.delete(deviceId);
    }
    for (const { initiator, joiner, isCollected, purgeAt } of this.codes) {
      if (joiner && !isCollected && purgeAt <= now) {
        this.deletePairing(initiator.deviceId, joiner.deviceId);
      }
    }
    this.codes = this.codes.filter(({ purgeAt }) => purgeAt > now);
    this.envelopes = this.envelopes.filter(({ purgeAt }) => purgeAt > now);
    this.media = this.media.filter(({ purgeAt }) => purgeAt > now);
  }

  /** An invitation's claim, without which the joiner's stored envelopes cannot be opened. */
  private isNeededClaim(code: StoredCode, joinerId: string): boolean {
    if (!code.proof || code.joiner?.deviceId !== joinerId || code.isCollected) return false;
    return this.getEnvelopes(code.initiator.deviceId).some(({ from }) => from === joinerId);
  }

  private endPairings(predicate: (pairing: string[]) => boolean): void {
    const deviceIds = new Set(this.pairings.filter(predicate).flat());
    this.pairings = this.pairings.filter((pairing) => !predicate(pairing));
    deviceIds.forEach((deviceId) => this.onPairingEnded(deviceId));
  }
}

export function getCodeDeviceIds({ initiator, joiner }: StoredCode): (string | undefined)[] {
  return [initiator.deviceId, joiner?.deviceId];
}

export function isMediaParty(media: StoredMedia, deviceId: string): boolean {
  return media.ownerId === deviceId || media.recipientId === deviceId;
}

function isPairOf(ids: unknown[], firstId: string, secondId: string): boolean {
  return firstId !== secondId && ids.includes(firstId) && ids.includes(secondId);
}
