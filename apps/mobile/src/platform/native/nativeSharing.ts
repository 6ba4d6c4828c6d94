import { shareAsync } from 'expo-sharing';

import type { ShareFile } from '@/platform/sharing';

export const shareNativeFile: ShareFile = ({ uri, mimeType, title }) =>
  shareAsync(uri, { mimeType, dialogTitle: title });
