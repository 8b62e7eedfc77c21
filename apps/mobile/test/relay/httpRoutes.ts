import type { DeviceReport, StoredItems } from '../../src/api/types';
import { decodeBase64 } from '../../src/model/encoding';
import { FRAGMENT_BYTES, MAX_FRAGMENT_COUNT } from '../../src/model/media';
import { createNonce } from './authentication';
import * as codeRoutes from './codeRoutes';
import { Refusal } from './refusal';
import {
  getCodeDeviceIds,
  isMediaParty,
  RETENTION_MS,
  type StoredEnvelope,
  type StoredMedia,
} from './relayState';
import { refuseIfWiped, type RouteContext } from './routeContext';

const MAX_FRAGMENT_WIRE_BYTES = FRAGMENT_BYTES + 16;

/** A handler returns the response body, or nothing for 204. */
export const HTTP_ROUTES = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/nonce': ({ json, now }) => createNonce(json.deviceId, now),
  'POST /codes': codeRoutes.createCode,
  'POST /codes/:code/claim': codeRoutes.claimCode,
  'POST /codes/:code/confirm': codeRoutes.confirmClaim,
  'GET /codes/:code': codeRoutes.getCode,
  'DELETE /codes/:code': codeRoutes.cancelCode,
  'POST /codes/:code/collect': codeRoutes.collectClaim,
  'GET /codes/:code/claim': codeRoutes.getClaim,
  'POST /invitations': codeRoutes.createInvitation,
  'POST /invitations/:code/claim': codeRoutes.claimInvitation,
  'GET /pairings': ({ state, caller }) => ({ peerIds: state.listPeerIds(caller.deviceId) }),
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

function registerPushToken(context: RouteContext) {
  const { state, now, caller, json } = context;
  refuseIfWiped(context);
  state.savePushToken(caller.deviceId, json.token, now);
}

function wipeDevice({ state, now, caller, json, closeSockets }: RouteContext) {
  state.deleteDevice(caller.deviceId, json ?? {}, now);
  closeSockets(caller.deviceId);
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
  const aggregateEnvelopes = (field: 'from' | 'to') =>
    aggregateItems(
      state.envelopes.filter(({ envelope }) => envelope[field] === deviceId),
      ({ envelope }: StoredEnvelope) => decodeBase64(envelope.ciphertext).length,
    );
  const aggregateMedia = (field: 'ownerId' | 'recipientId') =>
    aggregateItems(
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
    codes: aggregateItems(
      state.codes.filter((code) => getCodeDeviceIds(code).includes(deviceId)),
      ({ initiator }) => decodeBase64(initiator.prekeyBundle).length,
    ),
    incomingEnvelopes: aggregateEnvelopes('to'),
    outgoingEnvelopes: aggregateEnvelopes('from'),
    incomingMedia: aggregateMedia('recipientId'),
    outgoingMedia: aggregateMedia('ownerId'),
    pushToken: {
      count: token ? 1 : 0,
      sizeBytes: token?.length ?? 0,
      firstExpiresAt: tokenExpiry,
      lastExpiresAt: tokenExpiry,
    },
  };
}

function aggregateItems<Item extends { purgeAt: number }>(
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
