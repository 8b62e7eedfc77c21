import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { sha256 } from 'js-sha256';
import type { MediaCipher } from '../src/platform';

/** The all-JavaScript cipher: adequate with a browser's JIT, too slow for Hermes. */
export const nobleMediaCipher: MediaCipher = {
  encrypt: ({ key, nonce, associatedData }, plaintext) =>
    xchacha20poly1305(key, nonce, associatedData).encrypt(plaintext),

  decrypt: ({ key, nonce, associatedData }, ciphertext) =>
    xchacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),

  createSha256() {
    const hash = sha256.create();
    return {
      update: (bytes) => void hash.update(bytes),
      digestHex: () => hash.hex(),
    };
  },
};
