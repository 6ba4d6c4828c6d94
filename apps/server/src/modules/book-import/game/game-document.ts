import { type DefaultTreeAdapterTypes, parse } from 'parse5';
import {
  findReferenceFaults,
  findStyleFaults,
  type GameFiles,
  isInlineUrl,
  resolveEntryName,
} from './game-references.js';
import { findScriptFaults } from './game-scripts.js';

type Element = DefaultTreeAdapterTypes.Element;

const INDEX_NAME = 'index.html';
const SOURCE_TAGS = ['script', 'img', 'audio', 'video', 'source'];
const UNSUPPORTED_TAGS = ['iframe', 'frame', 'object', 'embed', 'base'];
const URL_ATTRIBUTES = ['src', 'href', 'srcset', 'poster', 'action', 'formaction', 'background'];

function* walkElements(parent: DefaultTreeAdapterTypes.ParentNode): Iterable<Element> {
  for (const node of parent.childNodes) {
    if (!('tagName' in node)) continue;
    yield node;
    yield* walkElements('content' in node ? node.content : node);
  }
}

function getAttribute(element: Element, name: string): string | undefined {
  return element.attrs.find((attribute) => attribute.name === name)?.value;
}

function isStylesheetLink(element: Element): boolean {
  return element.tagName === 'link' && /\bstylesheet\b/i.test(getAttribute(element, 'rel') ?? '');
}

function findAttributeFaults(
  files: GameFiles,
  element: Element,
  name: string,
  value: string,
): string[] {
  if (name === 'style') return findStyleFaults(files, INDEX_NAME, value, 'declarationList');
  if (name.startsWith('on')) return findScriptFaults(files, INDEX_NAME, value);
  if (!URL_ATTRIBUTES.includes(name) || isInlineUrl(value)) return [];
  const isInlinedByApp =
    (name === 'src' && SOURCE_TAGS.includes(element.tagName)) ||
    (name === 'href' && isStylesheetLink(element));
  if (isInlinedByApp) return findReferenceFaults(files, INDEX_NAME, value);
  return [
    `${INDEX_NAME}: <${element.tagName} ${name}=${JSON.stringify(value)}> is not a supported reference`,
  ];
}

/** Returns the text of the file at `url`, or the element's own text when it has no `url`. */
function readCode(files: GameFiles, element: Element, url: string | undefined) {
  if (url === undefined) {
    const source = element.childNodes.map((node) => ('value' in node ? node.value : '')).join('');
    return { entryName: INDEX_NAME, source };
  }
  const entryName = resolveEntryName(INDEX_NAME, url);
  return { entryName, source: new TextDecoder().decode(files.get(entryName)) };
}

function findContentFaults(files: GameFiles, element: Element): string[] {
  if (UNSUPPORTED_TAGS.includes(element.tagName)) {
    return [`${INDEX_NAME}: <${element.tagName}> is not supported`];
  }
  if (element.tagName === 'style' || isStylesheetLink(element)) {
    const { entryName, source } = readCode(files, element, getAttribute(element, 'href'));
    return findStyleFaults(files, entryName, source);
  }
  const type = getAttribute(element, 'type')?.toLowerCase() ?? '';
  if (element.tagName === 'script' && /^$|^module$|script$/.test(type)) {
    const { entryName, source } = readCode(files, element, getAttribute(element, 'src'));
    return findScriptFaults(files, entryName, source, type === 'module' ? 'module' : 'script');
  }
  return [];
}

/** Lists what the app cannot inline into one HTML document or run without a network. */
export function findGameFaults(files: GameFiles): string[] {
  const index = files.get(INDEX_NAME);
  if (!index) return [`${INDEX_NAME}: is not at the root of the package`];
  const faults = [...walkElements(parse(new TextDecoder().decode(index)))].flatMap((element) => [
    ...element.attrs.flatMap(({ name, value }) => findAttributeFaults(files, element, name, value)),
    ...findContentFaults(files, element),
  ]);
  return [...new Set(faults)];
}
