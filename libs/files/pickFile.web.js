import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  // By default the picker would read the whole file, as base64.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ file, uri }] = assets;
  return {
    name: file.name,
    size: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri)
  };
}

// A browser's picker makes no copy.
export async function removePickedFiles() {}
