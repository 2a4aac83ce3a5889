// @exodus/bytes takes Node's Buffer as a sign that TextDecoder knows every encoding. A phone has no
// Buffer, and Expo's TextDecoder knows UTF-8 only, so the library is loaded as it would be there.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
