import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

// A phone has no quick native key derivation, so it is the secure store that guards this digest.
export const digestSecret = (secret, salt) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${secret}`);
