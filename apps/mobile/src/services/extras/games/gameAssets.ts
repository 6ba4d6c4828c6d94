import { LIMITS } from '@deskleaf/api-client';
import { fromByteArray } from 'base64-js';
import parseCssValue from 'postcss-value-parser';

import { assertWithinLimit, type GameFiles } from './unpackGame';

// A file is copied once for each reference to it, so a small package can inline to any size.
const MAX_INLINED_BYTES = 1.5 * LIMITS.gameMaxUnpackedBytes;

// Web views detect raster images and fonts from their content, but not these formats.
const MIME_TYPES = new Map([
  ['svg', 'image/svg+xml'],
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['wav', 'audio/wav'],
  ['ogg', 'audio/ogg'],
  ['mp4', 'video/mp4'],
  ['webm', 'video/webm'],
]);

export const INDEX_NAME = 'index.html';

export function isPackageUrl(url: string): boolean {
  return !/^\s*(#|[a-z][a-z\d+.-]*:|\/\/|$)/i.test(url);
}

/** Returns the entry that `url`, written in the entry `referrerName`, points to. */
export function resolveEntryName(url: string, referrerName = INDEX_NAME): string {
  const referrerPath = referrerName.split('/').map(encodeURIComponent).join('/');
  const { pathname } = new URL(url.trim(), `https://game.invalid/${referrerPath}`);
  // A percent sign that starts no escape sequence is part of the name.
  const entryName = pathname.slice(1).replace(/(%[\da-f]{2})+/gi, decodeURIComponent);
  return entryName.normalize();
}

/** Reads a package's files in the forms that one HTML document can contain. */
export class GameAssets {
  private inlinedBytes = 0;

  constructor(private readonly files: GameFiles) {}

  readText(entryName: string): string {
    return new TextDecoder().decode(this.readBytes(entryName));
  }

  /** Returns a `data:` URL for a package file. Any other `url` is left for the policy to block. */
  inlineUrl(url: string, referrerName = INDEX_NAME): string {
    if (!isPackageUrl(url)) return url;
    const entryName = resolveEntryName(url, referrerName);
    const extension = entryName.slice(entryName.lastIndexOf('.') + 1).toLowerCase();
    const mimeType = MIME_TYPES.get(extension) ?? 'application/octet-stream';
    const fragment = /#[\w-]+$/.exec(url)?.[0] ?? '';
    return `data:${mimeType};base64,${fromByteArray(this.readBytes(entryName))}${fragment}`;
  }

  inlineCss(css: string, referrerName = INDEX_NAME): string {
    const parsedCss = parseCssValue(css).walk((node) => {
      if (node.type !== 'function' || node.value.toLowerCase() !== 'url') return;
      const [argument] = node.nodes;
      if (argument) argument.value = this.inlineUrl(argument.value, referrerName);
    });
    return parseCssValue.stringify(parsedCss.nodes);
  }

  private readBytes(entryName: string): Uint8Array {
    const content = this.files.get(entryName);
    if (!content) throw new Error(`Entry "${entryName}" is not in the package`);
    this.inlinedBytes += content.length;
    assertWithinLimit('inlinedBytes', this.inlinedBytes, MAX_INLINED_BYTES);
    return content;
  }
}
