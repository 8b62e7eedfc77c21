// The Double Ratchet algorithm: https://signal.org/docs/specifications/doubleratchet/
// Comments give the specification's name for each variable and function. No function changes its
// arguments, so a message that fails authentication cannot change the stored state.

import { equalBytes } from '@noble/ciphers/utils.js';

import { skipGap, type SkippedGap } from './chainGap';
import { DecryptionError } from './errors';
import {
  advanceChainKey,
  advanceRootKey,
  deriveMessageKey,
  generateKeyPair,
  type KeyPair,
} from './ratchetPrimitives';
import { appendSkippedKeys, findSkippedKey, type SkippedKey } from './skippedKeys';

/** MAX_SKIP */
export const MAX_SKIP = 20_000;

export interface Chain {
  /** CKs or CKr */
  chainKey: Uint8Array;
  /** Ns or Nr */
  messageNumber: number;
}

export interface ReceivingChain extends Chain {
  /** DHr */
  ratchetKey: Uint8Array;
}

export interface RatchetState {
  /** DHs */
  keyPair: KeyPair;
  /** RK */
  rootKey: Uint8Array;
  sendingChain: Chain | null;
  receivingChain: ReceivingChain | null;
  /** PN */
  previousChainLength: number;
  /** MKSKIPPED, oldest first */
  skippedKeys: readonly SkippedKey[];
}

/** HEADER(dh_pair, pn, n) */
export interface RatchetHeader {
  ratchetKey: Uint8Array;
  previousChainLength: number;
  messageNumber: number;
}

export interface RatchetStep {
  state: RatchetState;
  messageKey: Uint8Array;
}

/** RatchetInitAlice */
export function initializeSender(sharedSecret: Uint8Array, remoteKey: Uint8Array): RatchetState {
  const keyPair = generateKeyPair();
  const { rootKey, chainKey } = advanceRootKey(sharedSecret, keyPair, remoteKey);
  return {
    keyPair,
    rootKey,
    sendingChain: { chainKey, messageNumber: 0 },
    receivingChain: null,
    previousChainLength: 0,
    skippedKeys: [],
  };
}

/** RatchetInitBob */
export function initializeReceiver(sharedSecret: Uint8Array, keyPair: KeyPair): RatchetState {
  return {
    keyPair,
    rootKey: sharedSecret,
    sendingChain: null,
    receivingChain: null,
    previousChainLength: 0,
    skippedKeys: [],
  };
}

/** RatchetEncrypt, up to its ENCRYPT call */
export function deriveSendingKey(state: RatchetState): RatchetStep & { header: RatchetHeader } {
  const chain = state.sendingChain;
  if (!chain) {
    throw new Error('sendingChain is null until the first message is received');
  }
  return {
    state: { ...state, sendingChain: advanceChain(chain) },
    messageKey: deriveMessageKey(chain.chainKey),
    header: {
      ratchetKey: state.keyPair.publicKey,
      previousChainLength: state.previousChainLength,
      messageNumber: chain.messageNumber,
    },
  };
}

/** RatchetDecrypt, up to its DECRYPT call. Keep the new state only if that call succeeds. */
export function deriveReceivingKey(
  state: RatchetState,
  header: RatchetHeader,
  now: number,
  skippedGaps: readonly SkippedGap[],
): RatchetStep {
  const skippedStep = takeSkippedKey(state, header);
  if (skippedStep) {
    return skippedStep;
  }

  let nextState = state;
  if (
    !nextState.receivingChain ||
    !equalBytes(header.ratchetKey, nextState.receivingChain.ratchetKey)
  ) {
    nextState = skipMessageKeys(nextState, header.previousChainLength, now, skippedGaps);
    nextState = performDhRatchet(nextState, header);
  }
  nextState = skipMessageKeys(nextState, header.messageNumber, now, skippedGaps);

  const chain = nextState.receivingChain;
  if (chain?.messageNumber !== header.messageNumber) {
    throw new DecryptionError(`The key of messageNumber=${header.messageNumber} has been erased`);
  }
  return {
    state: { ...nextState, receivingChain: advanceChain(chain) },
    messageKey: deriveMessageKey(chain.chainKey),
  };
}

/** TrySkippedMessageKeys */
function takeSkippedKey(state: RatchetState, header: RatchetHeader): RatchetStep | null {
  const skippedKey = findSkippedKey(state.skippedKeys, header.ratchetKey, header.messageNumber);
  if (!skippedKey) {
    return null;
  }
  return {
    state: { ...state, skippedKeys: state.skippedKeys.filter((key) => key !== skippedKey) },
    messageKey: skippedKey.messageKey,
  };
}

/** SkipMessageKeys */
function skipMessageKeys(
  state: RatchetState,
  until: number,
  now: number,
  skippedGaps: readonly SkippedGap[],
): RatchetState {
  const chain = state.receivingChain;
  if (!chain || until <= chain.messageNumber) {
    return state;
  }
  const { ratchetKey, messageNumber } = chain;
  const skipCount = until - messageNumber;
  if (skipCount > MAX_SKIP) {
    throw new DecryptionError(`skipCount=${skipCount} exceeds MAX_SKIP=${MAX_SKIP}`);
  }

  const gap = { chainKey: chain.chainKey, messageNumber, until };
  const { chainKey, keys } = skipGap(gap, skippedGaps);
  const newKeys = keys.map((key) => ({ ...key, ratchetKey, storedAt: now }));
  return {
    ...state,
    receivingChain: { ratchetKey, chainKey, messageNumber: until },
    skippedKeys: appendSkippedKeys(state.skippedKeys, newKeys),
  };
}

/** DHRatchet */
function performDhRatchet(state: RatchetState, { ratchetKey }: RatchetHeader): RatchetState {
  const receivingKeys = advanceRootKey(state.rootKey, state.keyPair, ratchetKey);
  const keyPair = generateKeyPair();
  const sendingKeys = advanceRootKey(receivingKeys.rootKey, keyPair, ratchetKey);
  return {
    keyPair,
    rootKey: sendingKeys.rootKey,
    sendingChain: { chainKey: sendingKeys.chainKey, messageNumber: 0 },
    receivingChain: { ratchetKey, chainKey: receivingKeys.chainKey, messageNumber: 0 },
    previousChainLength: state.sendingChain?.messageNumber ?? 0,
    skippedKeys: state.skippedKeys,
  };
}

function advanceChain<ChainType extends Chain>(chain: ChainType): ChainType {
  return {
    ...chain,
    chainKey: advanceChainKey(chain.chainKey),
    messageNumber: chain.messageNumber + 1,
  };
}
