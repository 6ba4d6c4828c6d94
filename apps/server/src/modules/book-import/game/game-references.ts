import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { parse, walk } from 'css-tree';

/** File contents by path from the package root. */
export type GameFiles = Map<string, Buffer>;

export function isInlineUrl(url: string): boolean {
  return /^\s*(#|data:|$)/i.test(url);
}

/** Returns the entry name that `url`, written in the entry `referrerName`, points to. */
export function resolveEntryName(referrerName: string, url: string): string {
  const path = unescape(url.trim().replace(/[?#].*/s, ''));
  return posix.join(posix.dirname(referrerName), path).normalize();
}

export function findReferenceFaults(files: GameFiles, referrerName: string, url: string): string[] {
  if (isInlineUrl(url)) return [];
  const prefix = `${referrerName}: ${JSON.stringify(url)}`;
  if (/^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(url)) return [`${prefix} is a remote URL`];
  if (/^\s*\//.test(url)) return [`${prefix} is an absolute path`];
  return files.has(resolveEntryName(referrerName, url)) ? [] : [`${prefix} is not in the package`];
}

export function findStyleFaults(
  files: GameFiles,
  entryName: string,
  source: string,
  context: 'stylesheet' | 'declarationList' = 'stylesheet',
): string[] {
  const faults: string[] = [];
  walk(parse(source, { context, parseCustomProperty: true }), (node) => {
    if (node.type === 'Url') faults.push(...findReferenceFaults(files, entryName, node.value));
    if (node.type === 'Atrule' && node.name.toLowerCase() === 'import') {
      faults.push(`${entryName}: @import is not supported; use <link rel="stylesheet">`);
    }
  });
  return faults;
}
