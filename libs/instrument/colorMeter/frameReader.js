import { commandWithCode, FRAME_START, isIntact } from './protocol.js';

/**
 * Joins notifications into replies. `push(bytes)` returns the `{ command, frame }` of each reply
 * that those bytes complete; `frame` is null for a damaged one.
 */
export function createFrameReader() {
  let buffer = [];

  function push(bytes) {
    buffer.push(...bytes);
    const replies = [];
    let start = 0;
    while (start < buffer.length - 1) {
      const command = buffer[start] === FRAME_START && commandWithCode(buffer[start + 1]);
      if (!command) {
        start += 1;
        continue;
      }
      const end = start + command.replyLength;
      if (end > buffer.length) break;
      const frame = Uint8Array.from(buffer.slice(start, end));
      const intact = isIntact(command, frame);
      replies.push({ command, frame: intact ? frame : null });
      // A real frame may begin inside what only looked like one.
      start = intact ? end : start + 1;
    }
    buffer = buffer.slice(start);
    return replies;
  }

  function reset() {
    buffer = [];
  }

  return { push, reset };
}
