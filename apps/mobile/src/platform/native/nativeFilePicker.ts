import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker, PickedFile } from '@/platform/filePicker';

const MIME_TYPES = { handout: 'application/pdf', audio: 'audio/*' };

async function pickDocuments(type: string): Promise<PickedFile[]> {
  // Without the cache copy, a file over the size limit is rejected before the app copies it.
  const { assets } = await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
}

// The system's picker runs outside the app, so it needs no access to the photo library.
async function pickVideos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsMultipleSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? '',
    sizeBytes: fileSize ?? null,
  }));
}

export const nativeFilePicker: FilePicker = {
  pickFiles: (kind) => (kind === 'video' ? pickVideos() : pickDocuments(MIME_TYPES[kind])),

  releaseTemporaryFile(uri) {
    // Android's document picker returns the user's own file as a content:// URI. Every file:// URI
    // is a copy in the app's temporary directories.
    if (!uri.startsWith('file://')) return;
    try {
      new File(uri).delete();
    } catch {
      // The system empties temporary directories by itself, so this must not fail an import.
    }
  },
};
