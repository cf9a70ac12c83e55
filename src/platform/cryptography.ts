import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Cryptography } from '@/core/common/devices/cryptography';

export const deviceCryptography: Cryptography = {
  // The entry installs `crypto.getRandomValues` by importing react-native-get-random-values.
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
