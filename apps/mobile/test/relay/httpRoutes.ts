import { randomInt } from 'node:crypto';

import type { DeviceReport, StoredItems } from '../../src/api/types';
import { decodeBase64 } from '../../src/model/encoding';
import { FRAGMENT_BYTES, MAX_FRAGMENT_COUNT } from '../../src/model/media';
import { MINUTE_MS } from '../../src/model/timer';
import { type Caller, createNonce } from './authentication';
import { Refusal } from './refusal';
import {
  getCodeDeviceIds,
  isMediaParty,
  type RelayState,
  RETENTION_MS,
  type StoredCode,
  type StoredEnvelope,
  type StoredMedia,
} from './relayState';

const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_OPEN_CODES = 10;
const MAX_FRAGMENT_WIRE_BYTES = FRAGMENT_BYTES + 16;

export interface RouteContext {
  state: RelayState;
  now: number;
  caller: Caller;
  /** Path and query parameters. */
  parameters: Record<string, string>;
  json: Record<string, string>;
  fragment: Uint8Array;
  emit(deviceId: string, name: string, payload: object): void;
  closeSockets(deviceId: string): void;
}

/** A handler returns the response body, or nothing for 204. */
export const HTTP_ROUTES = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/nonce': ({ json, now }) => createNonce(json.deviceId, now),
  'POST /codes': createCode,
  'POST /codes/:code/claim': claimCode,
  'POST /codes/:code/confirm': confirmClaim,
  'GET /codes/:code': getCode,
  'DELETE /codes/:code': cancelCode,
  'POST /codes/:code/collect': collectClaim,
  'DELETE /pairings/:deviceId': ({ state, caller, parameters }) =>
    state.deletePairing(caller.deviceId, parameters.deviceId),
  'PUT /media/:id/:index': uploadFragment,
  'GET /media/:id/:index': downloadFragment,
  'GET /media/:id': (context) => ({ fragmentCount: findMedia(context)?.fragments.size ?? 0 }),
  'DELETE /media/:id': deleteMedia,
  'PUT /device/push-token': registerPushToken,
  'GET /device': getDeviceReport,
  'DELETE /device': wipeDevice,
} satisfies Record<string, (context: RouteContext) => unknown>;

export type HttpRoute = keyof typeof HTTP_ROUTES;

export function matchRoute(method: string, target: string) {
  const [path, query] = target.split('?');
  for (const route of Object.keys(HTTP_ROUTES) as HttpRoute[]) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${path}`);
    if (match) {
      const parameters = { ...Object.fromEntries(new URLSearchParams(query)), ...match.groups };
      return { route, parameters };
    }
  }
  throw new Error(`No route matches method=${method} path=${path}`);
}

function refuseIfWiped({ state, now, caller }: RouteContext) {
  if (state.wasRecentlyWiped(caller.deviceId, now)) {
    throw new Refusal('unauthenticated');
  }
}

function registerPushToken(context: RouteContext) {
  const { state, now, caller, json } = context;
  refuseIfWiped(context);
  state.savePushToken(caller.deviceId, json.token, now);
}

function wipeDevice({ state, now, caller, json, closeSockets }: RouteContext) {
  state.deleteDevice(caller.deviceId, json ?? {}, now);
  closeSockets(caller.deviceId);
}

function createCode(context: RouteContext) {
  const { state, now, caller, json } = context;
  refuseIfWiped(context);
  const openCodes = state.codes.filter(
    ({ initiator, joiner }) => initiator.deviceId === caller.deviceId && !joiner,
  );
  if (openCodes.length >= MAX_OPEN_CODES) {
    throw new Refusal('too_many_codes');
  }
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const code = Array.from({ length: 8 }, pickCharacter).join('');
  const expiresAt = now + CODE_LIFETIME_MS;
  state.codes.push({
    code,
    initiator: { ...caller, nickname: json.nickname, prekeyBundle: json.prekeyBundle },
    joiner: null,
    isCollected: false,
    expiresAt,
    purgeAt: expiresAt,
  });
  state.extendPushToken(caller.deviceId, expiresAt);
  return { code, expiresAt };
}

function claimCode(context: RouteContext) {
  const { state, now, caller, parameters, json, emit } = context;
  refuseIfWiped(context);
  if (json.publicKey !== caller.publicKey) {
    throw new Refusal('invalid_request');
  }
  const stored = state.codes.find(({ code }) => code === parameters.code);
  if (stored?.joiner?.deviceId === caller.deviceId) {
    return stored.initiator;
  }
  if (!stored || stored.expiresAt <= now) {
    throw new Refusal('code_not_found');
  }
  const initiatorId = stored.initiator.deviceId;
  if (initiatorId === caller.deviceId) {
    throw new Refusal('own_code');
  }
  if (stored.joiner) {
    throw new Refusal('code_already_used');
  }
  if (state.isPaired(caller.deviceId, initiatorId)) {
    throw new Refusal('already_paired', initiatorId);
  }
  stored.joiner = { ...caller, nickname: json.nickname };
  stored.purgeAt = now + RETENTION_MS;
  state.pairings.push([initiatorId, caller.deviceId]);
  emit(initiatorId, 'code:claimed', { code: stored.code });
  return stored.initiator;
}

function confirmClaim({ state, caller, parameters }: RouteContext) {
  const stored = state.codes.find(({ code }) => code === parameters.code);
  if (stored?.joiner?.deviceId !== caller.deviceId) {
    throw new Refusal('code_not_found');
  }
  stored.initiator = { ...stored.initiator, nickname: null };
}

function getOwnCode({ state, caller, parameters }: RouteContext): StoredCode {
  const stored = state.codes.find(({ code }) => code === parameters.code);
  if (stored?.initiator.deviceId !== caller.deviceId) {
    throw new Refusal('code_not_found');
  }
  return stored;
}

function getCode(context: RouteContext) {
  const { expiresAt, joiner } = getOwnCode(context);
  return { state: joiner ? 'claimed' : 'open', expiresAt, joiner };
}

function cancelCode(context: RouteContext) {
  const stored = getOwnCode(context);
  if (stored.joiner) {
    throw new Refusal('code_already_used');
  }
  context.state.codes = context.state.codes.filter((code) => code !== stored);
}

function collectClaim(context: RouteContext) {
  const stored = getOwnCode(context);
  if (!stored.joiner) {
    throw new Refusal('code_not_claimed');
  }
  stored.isCollected = true;
  stored.joiner = { ...stored.joiner, nickname: null };
  stored.purgeAt = stored.expiresAt;
}

function findMedia({ state, caller, parameters }: RouteContext): StoredMedia | undefined {
  return state.media.find(
    (media) => media.id === parameters.id && isMediaParty(media, caller.deviceId),
  );
}

function uploadFragment({ state, now, caller, parameters, fragment }: RouteContext) {
  const { id, index, to } = parameters;
  if (Number(index) >= MAX_FRAGMENT_COUNT || fragment.length === 0) {
    throw new Refusal('invalid_request');
  }
  if (fragment.length > MAX_FRAGMENT_WIRE_BYTES) {
    throw new Refusal('payload_too_large');
  }
  if (!state.isPaired(caller.deviceId, to)) {
    throw new Refusal('not_paired');
  }
  let media = state.media.find((stored) => stored.id === id);
  if (!media) {
    const purgeAt = now + RETENTION_MS;
    media = { id, ownerId: caller.deviceId, recipientId: to, fragments: new Map(), purgeAt };
    state.media.push(media);
  }
  if (media.ownerId !== caller.deviceId || media.recipientId !== to) {
    throw new Refusal('media_not_found');
  }
  media.fragments.set(Number(index), fragment);
}

function downloadFragment(context: RouteContext) {
  const media = findMedia(context);
  const fragment = media?.fragments.get(Number(context.parameters.index));
  if (!fragment || media?.recipientId !== context.caller.deviceId) {
    throw new Refusal('media_not_found');
  }
  return fragment;
}

function deleteMedia(context: RouteContext) {
  const target = findMedia(context);
  context.state.media = context.state.media.filter((media) => media !== target);
}

function getDeviceReport({ state, caller: { deviceId } }: RouteContext): DeviceReport {
  const summarizeEnvelopes = (field: 'from' | 'to') =>
    summarizeItems(
      state.envelopes.filter(({ envelope }) => envelope[field] === deviceId),
      ({ envelope }: StoredEnvelope) => decodeBase64(envelope.ciphertext).length,
    );
  const summarizeMedia = (field: 'ownerId' | 'recipientId') =>
    summarizeItems(
      state.media.filter((media) => media[field] === deviceId),
      ({ fragments }) => [...fragments.values()].reduce((sum, { length }) => sum + length, 0),
    );
  const tokenExpiry = state.getPushTokenExpiry(deviceId);
  const pairings = state.pairings.filter((pairing) => pairing.includes(deviceId));
  const token = state.pushTokens.get(deviceId);
  return {
    connections: {
      count: pairings.length,
      sizeBytes: 0,
      firstExpiresAt: null,
      lastExpiresAt: null,
    },
    codes: summarizeItems(
      state.codes.filter((code) => getCodeDeviceIds(code).includes(deviceId)),
      ({ initiator }) => decodeBase64(initiator.prekeyBundle).length,
    ),
    incomingEnvelopes: summarizeEnvelopes('to'),
    outgoingEnvelopes: summarizeEnvelopes('from'),
    incomingMedia: summarizeMedia('recipientId'),
    outgoingMedia: summarizeMedia('ownerId'),
    pushToken: {
      count: token ? 1 : 0,
      sizeBytes: token?.length ?? 0,
      firstExpiresAt: tokenExpiry,
      lastExpiresAt: tokenExpiry,
    },
  };
}

function summarizeItems<Item extends { purgeAt: number }>(
  items: Item[],
  getSizeBytes: (item: Item) => number,
): StoredItems {
  const expiryTimes = items.map(({ purgeAt }) => purgeAt).sort((first, second) => first - second);
  return {
    count: items.length,
    sizeBytes: items.reduce((sum, item) => sum + getSizeBytes(item), 0),
    firstExpiresAt: expiryTimes.at(0) ?? null,
    lastExpiresAt: expiryTimes.at(-1) ?? null,
  };
}
