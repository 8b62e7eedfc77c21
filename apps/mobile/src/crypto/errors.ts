/** The peer's keys or prekey bundle are malformed, or do not match each other. */
export class HandshakeError extends Error {
  constructor(readonly cause: unknown) {
    super('Peer keys failed verification');
    this.name = 'HandshakeError';
  }
}

/** The envelope is malformed, altered, replayed, or from another session. A retry cannot help. */
export class DecryptionError extends Error {
  constructor(
    message: string,
    readonly cause?: unknown,
  ) {
    super(message);
    this.name = 'DecryptionError';
  }
}

/** The peer wrote the envelope in a frame format that only another version of the app reads. */
export class UnsupportedVersionError extends Error {
  constructor(version: number) {
    super(`Frame version=${version} is not supported`);
    this.name = 'UnsupportedVersionError';
  }
}

/**
 * Runs one library call that throws when it rejects the sender's bytes. It must contain nothing
 * else, because a DecryptionError deletes the envelope and would hide a programming error.
 */
export function checkUntrustedInput<Result>(inputName: string, libraryCall: () => Result): Result {
  try {
    return libraryCall();
  } catch (error) {
    throw new DecryptionError(`${inputName} is invalid`, error);
  }
}
