import type { FilePicker, PickedFile } from '@deskleaf/mobile/src/platform/filePicker';

const ACCEPTED_TYPES = { handout: 'application/pdf', audio: 'audio/*', video: 'video/*' };

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

export const browserFilePicker: FilePicker = {
  pickFiles(kind) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: true, accept: ACCEPTED_TYPES[kind] });
    return new Promise((resolve) => {
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  releaseTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
