// The browser needs the address until it has started the download.
const KEEP_ADDRESS_MS = 60 * 1000;

export function createExportFile(userId, name, mediaType) {
  const parts = [];
  return {
    append: (contents) => parts.push(new Blob([contents])),
    discard: () => parts.splice(0),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mediaType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
      return true;
    }
  };
}

// A download belongs to the user's computer; the app keeps no copy.
export function removeExportFiles() {}
