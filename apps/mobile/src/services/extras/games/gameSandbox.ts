/* eslint-disable deskleaf/no-bare-text -- The strings are JavaScript, HTML and policy directives. */
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';

export interface InlinedGame {
  html: string;
  /** The text of every script and event handler in `html`, each from `guardScript`. */
  scripts: string[];
}

// No policy directive covers WebRTC, or reading a file that the user picks, drops or pastes.
const REMOVED_PROPERTIES = [
  'RTCPeerConnection',
  'webkitRTCPeerConnection',
  'FormData',
  'HTMLInputElement?.prototype.files',
  'HTMLInputElement?.prototype.webkitEntries',
  'DataTransfer?.prototype.files',
  'DataTransfer?.prototype.items',
];

// The guard names no global, because a script's own declarations are hoisted above it and could
// shadow one.
const DELETE_STATEMENTS = REMOVED_PROPERTIES.map((path) => `delete this.${path}`).join(';');
const GUARD = `(()=>{}).constructor('${DELETE_STATEMENTS}')();`;

const STRICT_DIRECTIVE = /^(?:\s|\/\/.*\n|\/\*[^*]*\*+(?:[^/*][^*]*\*+)*\/)*(['"])use strict\1/;

/**
 * Makes a script remove `REMOVED_PROPERTIES` before it runs. The policy allows only guarded scripts, so a frame
 * that the game creates, which has new globals, cannot use them either.
 */
export function guardScript(source: string): string {
  // A directive takes effect only as the first statement.
  const directive = STRICT_DIRECTIVE.test(source) ? "'use strict';" : '';
  return directive + GUARD + source;
}

async function createHashSource(script: string): Promise<string> {
  const options = { encoding: CryptoEncoding.BASE64 };
  return `'sha256-${await digestStringAsync(CryptoDigestAlgorithm.SHA256, script, options)}'`;
}

async function createPolicy(scripts: string[]): Promise<string> {
  const hashSources = await Promise.all([...new Set(scripts)].map(createHashSource));
  return [
    "default-src 'none'",
    `script-src 'unsafe-eval' 'unsafe-hashes' ${hashSources.join(' ')}`,
    "style-src 'unsafe-inline' data:",
    'img-src data: blob:',
    'media-src data: blob:',
    'font-src data:',
    "form-action 'none'",
    'base-uri about:',
  ].join('; ');
}

/**
 * Puts the game in a sandboxed frame of a document that has no scripts of its own. The frame
 * inherits the host's policy before any of its markup is parsed, and that policy also rejects the
 * frame's own navigations. The sandbox denies storage, cookies, forms, windows and the host.
 */
export async function createHostDocument({ html, scripts }: InlinedGame): Promise<string> {
  const escapedHtml = html.replace(/&/g, '&amp;').replace(/"/g, '&quot;');
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${await createPolicy(scripts)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>iframe { position: fixed; inset: 0; width: 100%; height: 100%; border: 0; background: white }</style>
<iframe title="Game" sandbox="allow-scripts" allow="autoplay" srcdoc="${escapedHtml}"></iframe>`;
}
