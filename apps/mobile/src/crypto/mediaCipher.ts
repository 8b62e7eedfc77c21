import { hchacha } from '@noble/ciphers/chacha.js';
import { concatBytes, copyBytes, u32, u8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { AeadParameters, MediaCipher } from '../platform';
import { TAG_BYTES } from './ratchetPrimitives';

const ALGORITHM = 'chacha20-poly1305';
const HCHACHA_NONCE_BYTES = 16;
const SIGMA = u32(copyBytes(utf8ToBytes('expand 32-byte k')));

interface NativeAead {
  setAAD(associatedData: Uint8Array, options: { plaintextLength: number }): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type NativeAeadFactory<Aead> = (
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  iv: Uint8Array,
  options: { authTagLength: number },
) => NativeAead & Aead;

/** The part of Node's crypto API that react-native-quick-crypto also implements. */
export interface NativeCrypto {
  createCipheriv: NativeAeadFactory<{ getAuthTag(): Uint8Array }>;
  createDecipheriv: NativeAeadFactory<{ setAuthTag(tag: Uint8Array): unknown }>;
  createHash(algorithm: 'sha256'): {
    update(bytes: Uint8Array): unknown;
    digest(encoding: 'hex'): string;
  };
}

/** Reduces XChaCha20's key and 24-byte nonce to ChaCha20's subkey and 12-byte IV. */
function deriveSubkeyAndIv({ key, nonce }: AeadParameters): { subkey: Uint8Array; iv: Uint8Array } {
  const subkeyWords = new Uint32Array(8);
  // The copies guarantee the 4-byte alignment that a Uint32Array view requires.
  const noncePrefix = copyBytes(nonce.subarray(0, HCHACHA_NONCE_BYTES));
  hchacha(SIGMA, u32(copyBytes(key)), u32(noncePrefix), subkeyWords);
  return {
    subkey: u8(subkeyWords),
    iv: concatBytes(new Uint8Array(4), nonce.subarray(HCHACHA_NONCE_BYTES)),
  };
}

/**
 * Builds XChaCha20-Poly1305 on OpenSSL's ChaCha20-Poly1305. react-native-quick-crypto's own
 * XChaCha20 needs a libsodium build flag, and Node has none to test it against.
 */
export function createNativeMediaCipher(crypto: NativeCrypto): MediaCipher {
  return {
    encrypt(parameters, plaintext) {
      const { subkey, iv } = deriveSubkeyAndIv(parameters);
      const cipher = crypto.createCipheriv(ALGORITHM, subkey, iv, { authTagLength: TAG_BYTES });
      cipher.setAAD(parameters.associatedData, { plaintextLength: plaintext.length });
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decrypt(parameters, ciphertext) {
      const plaintextLength = ciphertext.length - TAG_BYTES;
      if (plaintextLength < 0) {
        throw new Error(`ciphertext.length=${ciphertext.length} is below TAG_BYTES=${TAG_BYTES}`);
      }
      const { subkey, iv } = deriveSubkeyAndIv(parameters);
      const decipher = crypto.createDecipheriv(ALGORITHM, subkey, iv, { authTagLength: TAG_BYTES });
      decipher.setAAD(parameters.associatedData, { plaintextLength });
      decipher.setAuthTag(ciphertext.subarray(plaintextLength));
      const plaintext = decipher.update(ciphertext.subarray(0, plaintextLength));
      // Verifies the tag; a stream cipher has no remaining output.
      decipher.final();
      return plaintext;
    },

    createSha256() {
      const hash = crypto.createHash('sha256');
      return {
        update: (bytes) => void hash.update(bytes),
        digestHex: () => hash.digest('hex'),
      };
    },
  };
}
