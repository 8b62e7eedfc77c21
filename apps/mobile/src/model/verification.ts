export type VerificationResult = 'verified' | 'mismatch' | 'notVerificationCode';

const VERIFICATION_PAYLOAD = /^mayfly:\/\/verify\?id=[0-9a-f]{64}&peer=[0-9a-f]{64}$/;

/** Holds both full device IDs, so a scan compares 256 bits of each key's hash. */
export function createVerificationPayload(deviceId: string, peerId: string): string {
  return `mayfly://verify?id=${deviceId}&peer=${peerId}`;
}

export function checkVerificationPayload(
  payload: string,
  deviceId: string,
  peerId: string,
): VerificationResult {
  if (!VERIFICATION_PAYLOAD.test(payload)) return 'notVerificationCode';
  return payload === createVerificationPayload(peerId, deviceId) ? 'verified' : 'mismatch';
}
