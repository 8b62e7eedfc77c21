// A stored session is: JSON length (4 bytes) || JSON || skipped key records.
// Every message rewrites its session, and base64 for 2,000 skipped keys would take Hermes tens of
// milliseconds, so those keys are fixed-size binary records instead of JSON.

import { createView } from '@noble/hashes/utils.js';

import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../model/encoding';
import type { Session } from './session';
import type { SkippedKey } from './skippedKeys';

const JSON_OFFSET = 4;

const MESSAGE_KEY_OFFSET = 32;
const MESSAGE_NUMBER_OFFSET = 64;
const STORED_AT_OFFSET = 68;
const RECORD_BYTES = 76;

export function serializeSession(session: Session): Uint8Array {
  const json = encodeUtf8(JSON.stringify(session, replaceValue));
  const records = encodeSkippedKeys(session.phase === 'active' ? session.ratchet.skippedKeys : []);
  const bytes = new Uint8Array(JSON_OFFSET + json.length + records.length);
  createView(bytes).setUint32(0, json.length);
  bytes.set(json, JSON_OFFSET);
  bytes.set(records, JSON_OFFSET + json.length);
  return bytes;
}

export function deserializeSession(bytes: Uint8Array): Session {
  const recordsOffset = JSON_OFFSET + createView(bytes).getUint32(0);
  const json = decodeUtf8(bytes.subarray(JSON_OFFSET, recordsOffset));
  const session: Session = JSON.parse(json, reviveValue);
  if (session.phase === 'pending') {
    return session;
  }
  const skippedKeys = decodeSkippedKeys(bytes.subarray(recordsOffset));
  return { ...session, ratchet: { ...session.ratchet, skippedKeys } };
}

function replaceValue(this: Record<string, unknown>, key: string): unknown {
  if (key === 'skippedKeys') {
    return undefined;
  }
  // The replacer's second argument is the result of toJSON, which Buffer subclasses define.
  const value = this[key];
  return value instanceof Uint8Array ? { base64: encodeBase64(value) } : value;
}

function reviveValue(_key: string, value: { base64?: string } | null): unknown {
  return value?.base64 === undefined ? value : decodeBase64(value.base64);
}

function encodeSkippedKeys(skippedKeys: readonly SkippedKey[]): Uint8Array {
  const records = new Uint8Array(skippedKeys.length * RECORD_BYTES);
  const view = createView(records);
  skippedKeys.forEach((key, index) => {
    const offset = index * RECORD_BYTES;
    records.set(key.ratchetKey, offset);
    records.set(key.messageKey, offset + MESSAGE_KEY_OFFSET);
    view.setUint32(offset + MESSAGE_NUMBER_OFFSET, key.messageNumber);
    view.setFloat64(offset + STORED_AT_OFFSET, key.storedAt);
  });
  return records;
}

function decodeSkippedKeys(records: Uint8Array): SkippedKey[] {
  const view = createView(records);
  return Array.from({ length: records.length / RECORD_BYTES }, (_, index) => {
    const offset = index * RECORD_BYTES;
    return {
      ratchetKey: records.subarray(offset, offset + MESSAGE_KEY_OFFSET),
      messageKey: records.subarray(offset + MESSAGE_KEY_OFFSET, offset + MESSAGE_NUMBER_OFFSET),
      messageNumber: view.getUint32(offset + MESSAGE_NUMBER_OFFSET),
      storedAt: view.getFloat64(offset + STORED_AT_OFFSET),
    };
  });
}
