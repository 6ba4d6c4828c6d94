import { type AnyNode, parse } from 'acorn';
import { full as walkNodes } from 'acorn-walk';
import { type GameFiles, resolveEntryName } from './game-references.js';

const GLOBAL_OBJECTS = ['window', 'self', 'globalThis', 'navigator', 'document'];
const UNAVAILABLE_APIS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'sendBeacon'],
  ...['Worker', 'SharedWorker', 'serviceWorker', 'importScripts'],
  ...['localStorage', 'sessionStorage', 'indexedDB', 'cookie'],
];
// XML namespaces look like URLs, but are never requested.
const REMOTE_URL = /^(https?|wss?):\/\/(?!www\.w3\.org\/)\S+$/i;

/** Returns `fetch` for `fetch`, `window.fetch` and `window['fetch']`. */
function getGlobalName(node: AnyNode): unknown {
  // "cookie" is an API only as a property of `document`.
  if (node.type === 'Identifier') return node.name === 'cookie' ? undefined : node.name;
  if (node.type !== 'MemberExpression') return undefined;
  const { object, property } = node;
  if (object.type !== 'Identifier' || !GLOBAL_OBJECTS.includes(object.name)) return undefined;
  if (property.type === 'Literal') return property.value;
  return property.type === 'Identifier' && !node.computed ? property.name : undefined;
}

function findNodeFault(files: GameFiles, node: AnyNode): string | undefined {
  if ('source' in node && node.source) return 'ES module imports are not supported';
  const apiName = UNAVAILABLE_APIS.find((name) => name === getGlobalName(node));
  if (apiName) return `${apiName} is not available to games`;
  if (node.type !== 'Literal' || typeof node.value !== 'string') return undefined;
  if (REMOTE_URL.test(node.value)) return `${JSON.stringify(node.value)} is a remote URL`;
  if (files.has(resolveEntryName('index.html', node.value))) {
    return `a script cannot load ${JSON.stringify(node.value)}; refer to it from HTML or CSS`;
  }
  return undefined;
}

/** Reports what would fail in the app's sandbox. The sandbox, not this check, isolates a game. */
export function findScriptFaults(
  files: GameFiles,
  entryName: string,
  source: string,
  sourceType: 'script' | 'module' = 'script',
): string[] {
  const faults: string[] = [];
  try {
    const program = parse(source, {
      ecmaVersion: 'latest',
      sourceType,
      allowImportExportEverywhere: true,
      allowReturnOutsideFunction: true,
    });
    walkNodes(program, (node) => {
      const fault = findNodeFault(files, node);
      if (fault) faults.push(`${entryName}: ${fault}`);
    });
  } catch (error) {
    faults.push(`${entryName}: is not valid JavaScript (${(error as Error).message})`);
  }
  return faults;
}
