import type { FilePicker, PickedFile } from '@deskleaf/mobile/src/platform/filePicker';

const ACCEPTED_TYPES = { handout: 'application/pdf', audio: 'audio/*', video: 'video/*' };

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

export function chooseBrowserFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFiles(kind) {
    const files = await chooseBrowserFiles({ accept: ACCEPTED_TYPES[kind], multiple: true });
    return files.map(toPickedFile);
  },

  releaseTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
