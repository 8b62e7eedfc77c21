import { randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '../../src/model/timer';
import { Refusal } from './refusal';
import { RETENTION_MS, type StoredCode } from './relayState';
import { refuseIfWiped, type RouteContext } from './routeContext';

const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_OPEN_CODES = 10;
const MAX_OPEN_INVITATIONS = 20;

/** Codes and invitations differ in length, and each kind has its own limit. */
function addCode(context: RouteContext, code: string, lifetimeMs: number, maxOpenCount: number) {
  const { state, now, caller, json } = context;
  refuseIfWiped(context);
  const openCodes = state.codes.filter(
    (storedCode) =>
      storedCode.initiator.deviceId === caller.deviceId &&
      !storedCode.joiner &&
      storedCode.code.length === code.length,
  );
  if (openCodes.length >= maxOpenCount) {
    throw new Refusal('too_many_codes');
  }
  const expiresAt = now + lifetimeMs;
  state.codes.push({
    code,
    initiator: { ...caller, nickname: json.nickname ?? null, prekeyBundle: json.prekeyBundle },
    joiner: null,
    isCollected: false,
    expiresAt,
    purgeAt: expiresAt,
  });
  state.extendPushToken(caller.deviceId, expiresAt);
  return expiresAt;
}

export function createCode(context: RouteContext) {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const code = Array.from({ length: 8 }, pickCharacter).join('');
  return { code, expiresAt: addCode(context, code, CODE_LIFETIME_MS, MAX_OPEN_CODES) };
}

export function createInvitation(context: RouteContext) {
  const { lookupId, lifetimeDays } = context.json;
  if (context.state.codes.some(({ code }) => code === lookupId)) {
    throw new Refusal('code_already_used');
  }
  const lifetimeMs = Number(lifetimeDays) * DAY_MS;
  return { expiresAt: addCode(context, lookupId, lifetimeMs, MAX_OPEN_INVITATIONS) };
}

export function claimCode(context: RouteContext) {
  if (context.json.publicKey !== context.caller.publicKey) {
    throw new Refusal('invalid_request');
  }
  return recordClaim(context, context.json.nickname, null);
}

export function claimInvitation(context: RouteContext) {
  return recordClaim(context, null, context.json.proof);
}

function isLiveClaim({ state, caller }: RouteContext, { initiator, joiner }: StoredCode): boolean {
  const { deviceId } = caller;
  return joiner?.deviceId === deviceId && state.isPaired(deviceId, initiator.deviceId);
}

function recordClaim(context: RouteContext, nickname: string | null, proof: string | null) {
  const { state, now, caller, parameters, emit } = context;
  refuseIfWiped(context);
  const storedCode = state.codes.find(({ code }) => code === parameters.code);
  if (storedCode && isLiveClaim(context, storedCode)) {
    return storedCode.initiator;
  }
  if (!storedCode || storedCode.expiresAt <= now) {
    throw new Refusal('code_not_found');
  }
  const initiatorId = storedCode.initiator.deviceId;
  if (initiatorId === caller.deviceId) {
    throw new Refusal('own_code');
  }
  if (storedCode.joiner) {
    throw new Refusal('code_already_used');
  }
  if (state.isPaired(caller.deviceId, initiatorId)) {
    throw new Refusal('already_paired', initiatorId);
  }
  state.deletePairCodes(caller.deviceId, initiatorId);
  storedCode.joiner = { ...caller, nickname };
  storedCode.proof = proof;
  storedCode.purgeAt = now + RETENTION_MS;
  state.pairings.push([initiatorId, caller.deviceId]);
  emit(initiatorId, 'code:claimed', { code: storedCode.code });
  return storedCode.initiator;
}

function getClaimedCode(context: RouteContext): StoredCode {
  const storedCode = context.state.codes.find(({ code }) => code === context.parameters.code);
  if (!storedCode || !isLiveClaim(context, storedCode)) {
    throw new Refusal('code_not_found');
  }
  return storedCode;
}

export function getClaim(context: RouteContext) {
  return getClaimedCode(context).initiator;
}

export function confirmClaim(context: RouteContext) {
  const storedCode = getClaimedCode(context);
  storedCode.initiator = { ...storedCode.initiator, nickname: null };
}

function getOwnCode({ state, caller, parameters }: RouteContext): StoredCode {
  const storedCode = state.codes.find(({ code }) => code === parameters.code);
  if (storedCode?.initiator.deviceId !== caller.deviceId) {
    throw new Refusal('code_not_found');
  }
  return storedCode;
}

export function getCode(context: RouteContext) {
  const { expiresAt, joiner, proof = null } = getOwnCode(context);
  return { state: joiner ? 'claimed' : 'open', expiresAt, joiner, proof };
}

export function cancelCode(context: RouteContext) {
  const storedCode = getOwnCode(context);
  if (storedCode.joiner) {
    throw new Refusal('code_already_used');
  }
  context.state.codes = context.state.codes.filter((code) => code !== storedCode);
}

export function collectClaim(context: RouteContext) {
  const storedCode = getOwnCode(context);
  if (!storedCode.joiner) {
    throw new Refusal('code_not_claimed');
  }
  storedCode.isCollected = true;
  storedCode.joiner = { ...storedCode.joiner, nickname: null };
  storedCode.purgeAt = storedCode.expiresAt;
}
