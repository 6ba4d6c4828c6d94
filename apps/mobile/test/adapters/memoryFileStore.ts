import type { FileStore } from '@/platform/fileStore';

const DOCUMENT_URI = 'file:///documents/';

interface MemoryFileStore extends FileStore {
  /** Returns every stored path, sorted. */
  listPaths(): string[];
  /** Adds a file outside the document directory, as a picker does, and returns its URI. */
  addExternalFile(name: string, content: string | Uint8Array): string;
}

function toBytes(content: string | Uint8Array): Uint8Array {
  return new Uint8Array(Buffer.from(content));
}

export function createMemoryFileStore(): MemoryFileStore {
  const filesByUri = new Map<string, Uint8Array>();
  const getUri = (path: string) => DOCUMENT_URI + path;

  function readUri(uri: string): Uint8Array {
    const bytes = filesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at uri "${uri}"`);
    return bytes;
  }

  function listDescendants(directoryPath: string): string[] {
    const prefix = getUri(directoryPath).replace(/\/?$/, '/');
    const uris = [...filesByUri.keys()].filter((uri) => uri.startsWith(prefix));
    return uris.map((uri) => uri.slice(prefix.length)).sort();
  }

  return {
    getUri,
    getSize: async (path) => filesByUri.get(getUri(path))?.length ?? null,
    listFileNames: async (path) => listDescendants(path).filter((name) => !name.includes('/')),
    readBytes: async (path, offset, length) => readUri(getUri(path)).slice(offset, offset + length),
    readText: async (path) => Buffer.from(readUri(getUri(path))).toString(),
    getAvailableBytes: async () => 64 * 1024 ** 3,
    listPaths: () => listDescendants(''),

    async write(path, content) {
      filesByUri.set(getUri(path), toBytes(content));
    },

    async append(path, content) {
      const existingBytes = filesByUri.get(getUri(path)) ?? new Uint8Array();
      filesByUri.set(getUri(path), toBytes(Buffer.concat([existingBytes, content])));
    },

    async copyFromUri(sourceUri, path) {
      filesByUri.set(getUri(path), readUri(sourceUri));
    },

    async download(url, path, { headers, signal }) {
      const response = await fetch(new Request(url, { headers }), { signal });
      if (!response.ok) throw new Error(`Status ${response.status} from url "${url}"`);
      filesByUri.set(getUri(path), new Uint8Array(await response.arrayBuffer()));
    },

    async getDirectorySize(path) {
      const sizes = listDescendants(path).map((name) => readUri(getUri(`${path}/${name}`)).length);
      return sizes.reduce((sum, size) => sum + size, 0);
    },

    async move(sourcePath, destinationPath) {
      filesByUri.set(getUri(destinationPath), readUri(getUri(sourcePath)));
      filesByUri.delete(getUri(sourcePath));
    },

    async remove(path) {
      filesByUri.delete(getUri(path));
      const directoryUri = getUri(path).replace(/\/?$/, '/');
      for (const child of listDescendants(path)) filesByUri.delete(directoryUri + child);
    },

    addExternalFile(name, content) {
      const uri = `file:///cache/${name}`;
      filesByUri.set(uri, toBytes(content));
      return uri;
    },
  };
}
