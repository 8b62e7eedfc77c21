/** The peer's keys or prekey bundle are malformed, or do not belong together. */
export class HandshakeError extends Error {
  constructor(readonly cause: unknown) {
    super('Peer keys failed verification');
    this.name = 'HandshakeError';
  }
}

/** The envelope is malformed, altered, replayed, or from another session. A retry cannot help. */
export class DecryptionError extends Error {
  constructor(readonly cause: unknown) {
    super('Envelope failed decryption');
    this.name = 'DecryptionError';
  }
}
