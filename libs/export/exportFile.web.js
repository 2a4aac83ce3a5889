// The browser needs the address until it has started the download.
const KEEP_ADDRESS_MS = 60 * 1000;
// Each Blob is a call to another process, which then holds the contents in place of the page.
const BLOB_LENGTH = 4 * 2 ** 20;

export function createExportFile(userId, name, mediaType) {
  const blobs = [];
  const waiting = [];
  let waitingLength = 0;
  return {
    append(contents) {
      // Bytes are copied, since their owner may use the array again.
      waiting.push(contents.slice());
      waitingLength += contents.length;
      if (waitingLength < BLOB_LENGTH) return;
      blobs.push(new Blob(waiting.splice(0)));
      waitingLength = 0;
    },
    discard: () => [blobs, waiting].forEach((parts) => parts.splice(0)),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([...blobs, ...waiting], { type: mediaType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
      return true;
    }
  };
}

// A download belongs to the user's computer; the app keeps no copy.
export function removeExportFiles() {}
