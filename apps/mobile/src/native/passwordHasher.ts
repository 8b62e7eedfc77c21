import QuickCrypto from 'react-native-quick-crypto';
import type { PasswordHasher } from '../platform';

export const passwordHasher: PasswordHasher = {
  computeArgon2id: ({ password, salt, memoryKib, passCount, hashBytes }) =>
    new Promise((resolve, reject) => {
      const parameters = {
        message: password,
        nonce: salt,
        memory: memoryKib,
        passes: passCount,
        tagLength: hashBytes,
        parallelism: 1,
      };
      QuickCrypto.argon2('argon2id', parameters, (error, hash) =>
        error ? reject(error) : resolve(Uint8Array.from(hash)),
      );
    }),
};
