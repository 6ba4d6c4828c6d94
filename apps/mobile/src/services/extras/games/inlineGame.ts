import {
  defaultTreeAdapter as tree,
  html,
  parse,
  serialize,
  type DefaultTreeAdapterTypes,
} from 'parse5';

import { GameAssets, INDEX_NAME, isPackageUrl, resolveEntryName } from './gameAssets';
import { guardScript, type InlinedGame } from './gameSandbox';
import type { GameFiles } from './unpackGame';

type Element = DefaultTreeAdapterTypes.Element;

const MEDIA_TAGS = ['img', 'audio', 'video', 'source'];
const EXECUTABLE_TYPE = /^$|^module$|script$/i;

function listElements(parent: DefaultTreeAdapterTypes.ParentNode): Element[] {
  return parent.childNodes.flatMap((node) =>
    tree.isElementNode(node)
      ? [node, ...listElements('content' in node ? node.content : node)]
      : [],
  );
}

function getAttribute(element: Element, name: string): string | undefined {
  return element.attrs.find((attribute) => attribute.name === name)?.value;
}

function getText(element: Element): string {
  return element.childNodes.map((node) => (tree.isTextNode(node) ? node.value : '')).join('');
}

function setText(element: Element, text: string): void {
  element.childNodes = [];
  tree.insertText(element, text);
}

/** Returns text that the HTML parser reads back unchanged from inside a `<script>`. */
function escapeScript(source: string): string {
  return source
    .replace(/<(?=\/script|!--)/gi, '\\x3C')
    .replace(/\r\n?/g, '\n')
    .replace(/\0/g, '\\x00');
}

function inlineScript(element: Element, assets: GameAssets, scripts: string[]): void {
  const url = getAttribute(element, 'src');
  if (url !== undefined && !isPackageUrl(url)) return;
  const source = url === undefined ? getText(element) : assets.readText(resolveEntryName(url));
  const isExecutable = EXECUTABLE_TYPE.test(getAttribute(element, 'type') ?? '');
  const script = isExecutable ? guardScript(escapeScript(source)) : source;
  if (isExecutable) scripts.push(script);
  element.attrs = element.attrs.filter(({ name }) => name !== 'src');
  setText(element, script);
}

function inlineStylesheet(element: Element, assets: GameAssets): void {
  const url = getAttribute(element, 'href') ?? '';
  if (!isPackageUrl(url)) return;
  const entryName = resolveEntryName(url);
  const css = assets.inlineCss(assets.readText(entryName), entryName);
  element.tagName = element.nodeName = 'style';
  element.attrs = element.attrs.filter(({ name }) => name !== 'href' && name !== 'rel');
  setText(element, css.replace(/<(?=\/style)/gi, '\\3C '));
}

function inlineElement(element: Element, assets: GameAssets, scripts: string[]): void {
  const { tagName } = element;
  for (const attribute of element.attrs) {
    const { name, value } = attribute;
    if (name === 'style') attribute.value = assets.inlineCss(value);
    if (name === 'src' && MEDIA_TAGS.includes(tagName)) attribute.value = assets.inlineUrl(value);
    if (name.startsWith('on')) {
      attribute.value = guardScript(value);
      scripts.push(attribute.value);
    }
  }
  if (tagName === 'script') inlineScript(element, assets, scripts);
  if (tagName === 'style') setText(element, assets.inlineCss(getText(element)));
  if (tagName === 'link' && /\bstylesheet\b/i.test(getAttribute(element, 'rel') ?? '')) {
    inlineStylesheet(element, assets);
  }
}

/** An inline script ignores `defer`, so a deferred one moves to the end of the body. */
function moveDeferredScripts(elements: Element[]): void {
  const body = elements.find(({ tagName }) => tagName === 'body');
  for (const element of elements) {
    const isDeferred = ['src', 'defer'].every((name) => getAttribute(element, name) !== undefined);
    if (!body || element.tagName !== 'script' || !isDeferred) continue;
    tree.detachNode(element);
    tree.appendChild(body, element);
  }
}

/** Without a base, a link to `#level` resolves against the host document and unloads the game. */
function addBaseUrl(elements: Element[]): void {
  const base = tree.createElement('base', html.NS.HTML, [{ name: 'href', value: 'about:srcdoc' }]);
  const head = elements.find(({ tagName }) => tagName === 'head');
  if (head) tree.appendChild(head, base);
}

/** Combines a package into one document that refers to no other file. */
export function inlineGame(files: GameFiles): InlinedGame {
  const assets = new GameAssets(files);
  const document = parse(assets.readText(INDEX_NAME));
  const elements = listElements(document);
  const scripts: string[] = [];
  moveDeferredScripts(elements);
  for (const element of elements) inlineElement(element, assets, scripts);
  addBaseUrl(elements);
  return { html: serialize(document), scripts };
}
