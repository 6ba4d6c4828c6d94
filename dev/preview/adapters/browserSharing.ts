import type { ShareFile } from '@deskleaf/mobile/src/platform/sharing';

/** Saves the file as a browser download. */
export const shareBrowserFile: ShareFile = async ({ uri }) => {
  // A download link bypasses the service worker that serves device files.
  const blob = await (await fetch(uri)).blob();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
};
