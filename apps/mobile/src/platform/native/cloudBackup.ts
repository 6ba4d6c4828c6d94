import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Keeps the databases and files out of iOS backups: on a shared device they belong to several
 * accounts, and a backup goes to one Apple Account. Android's rules are in its manifest.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library prepends `file://` and expects the path to be percent-encoded.
  await BlobUtil.ios.excludeFromBackupKey(new URL(Paths.document.uri).pathname);
}
