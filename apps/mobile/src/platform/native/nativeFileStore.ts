import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/platform/fileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  // File.slice() reads the whole file, so chunks go through a handle.
  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  readText: (path) => getFile(path).text(),

  async write(path, content) {
    prepareDestination(path).write(content);
  },

  async append(path, content) {
    prepareDestination(path).write(content, { append: true });
  },

  async copyFromUri(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async download(url, path, { headers, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareDestination(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  async move(sourcePath, destinationPath) {
    await getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true });
  },

  async remove(path) {
    const file = getFile(path);
    const entry = file.exists ? file : new Directory(Paths.document, path);
    if (entry.exists) entry.delete();
  },

  async getDirectorySize(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
