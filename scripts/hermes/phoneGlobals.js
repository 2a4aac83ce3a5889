// What a phone has and Hermes 0.12 lacks. Anything else that is missing must fail the test.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

// Expo installs this one, which knows UTF-8 only.
globalThis.TextDecoder = TextDecoder;

// In Hermes since React Native 0.71.
function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String]) Object.defineProperty(prototype, 'at', { value: at });
