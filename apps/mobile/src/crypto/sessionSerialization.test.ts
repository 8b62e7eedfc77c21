import { Buffer } from 'node:buffer';

import { concatBytes } from '@noble/hashes/utils.js';

import { createEstablishedSessions, createSessions } from '../../test/createSessions';
import { deserializeSession, serializeSession } from './sessionSerialization';

function createSessionWithSkippedKeys() {
  const { sender, recipient } = createEstablishedSessions();
  sender.seal('lost');
  sender.seal('also lost');
  recipient.open(sender.seal('next'));
  return recipient.session;
}

describe('session serialization', () => {
  it.each([
    ["an initiator's pending session", () => createSessions().initiator.session],
    ["a joiner's new session", () => createSessions().joiner.session],
    ['a session with skipped keys', createSessionWithSkippedKeys],
  ])('round-trips %s', (_description, createSession) => {
    const session = createSession();

    expect(deserializeSession(serializeSession(session))).toEqual(session);
  });

  it('accepts secrets that a database driver returned as a Buffer', () => {
    const { session } = createSessions().initiator;
    const withBuffer = { ...session, prekeySecrets: Buffer.from(session.prekeySecrets) };

    expect(deserializeSession(serializeSession(withBuffer))).toEqual(session);
  });

  it('reads a view into a larger buffer, as a database driver can return', () => {
    const session = createSessionWithSkippedKeys();
    const view = concatBytes(new Uint8Array(3), serializeSession(session)).subarray(3);

    expect(deserializeSession(view)).toEqual(session);
  });
});
