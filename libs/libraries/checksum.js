import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Resolves to the SHA-256 of a library file's text, in hex. */
export const checksumOf = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
