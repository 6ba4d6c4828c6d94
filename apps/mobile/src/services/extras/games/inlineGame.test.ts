import { runInNewContext } from 'node:vm';

import { inlineGame } from './inlineGame';

function inlineFiles(files: Record<string, string>) {
  const entries = Object.entries(files);
  return inlineGame(new Map(entries.map(([name, text]) => [name, new TextEncoder().encode(text)])));
}

function runScript(source: string, globals = {}) {
  const { scripts } = inlineFiles({ 'index.html': '<script src=a.js></script>', 'a.js': source });
  return runInNewContext(scripts.join(), globals);
}

it.each([
  ['sun.svg', 'sun.svg'],
  ['./art/../sun.svg?v=2', 'sun.svg'],
  ['caf%C3%A9%20sun.svg', 'café sun.svg'],
  ['100%.svg', '100%.svg'],
])('inlines the image URL %s from the entry %s', (url, entryName) => {
  const { html } = inlineFiles({ 'index.html': `<img src="${url}">`, [entryName]: 'abc' });

  expect(html).toContain('<img src="data:image/svg+xml;base64,YWJj">');
});

it('resolves a CSS url() from the directory of its stylesheet', () => {
  const { html } = inlineFiles({
    'index.html': '<link rel="stylesheet" href="css/game.css">',
    'css/game.css': '/* url(old.svg) */ p { background: url("sun.svg") }',
    'css/sun.svg': 'abc',
  });

  expect(html).toContain(
    '<style>/* url(old.svg) */ p { background: url("data:image/svg+xml;base64,YWJj") }</style>',
  );
});

it.each([
  '<style>p { background: url(sun.svg) }</style>',
  '<p style="background: url(sun.svg)">',
  '<template><img src="sun.svg"></template>',
  '<audio><source src="sun.svg"></audio>',
])('inlines the reference in %s', (markup) => {
  expect(inlineFiles({ 'index.html': markup, 'sun.svg': 'abc' }).html).toContain('base64,YWJj');
});

it('keeps the value of a string that contains a closing script tag', () => {
  expect(runScript('"<!-- </script>".toUpperCase()')).toBe('<!-- </SCRIPT>');
});

it('keeps a script in strict mode', () => {
  expect(
    runScript('/* Licence */\n"use strict"; (function () { return this; })()'),
  ).toBeUndefined();
});

it('removes WebRTC before a script that shadows the global object', () => {
  const source = 'function globalThis() {} function window() {} typeof RTCPeerConnection';

  expect(runScript(source, { RTCPeerConnection: class {} })).toBe('undefined');
});

it('leaves a data block unchanged', () => {
  const markup = '<script type="application/json">{"level":1}</script>';

  expect(inlineFiles({ 'index.html': markup })).toEqual({
    html: expect.stringContaining(markup),
    scripts: [],
  });
});

it('runs a deferred script after the body', () => {
  const { html } = inlineFiles({
    'index.html': '<script defer src="game.js"></script><p>Board</p>',
    'game.js': 'start()',
  });

  expect(html.indexOf('start()')).toBeGreaterThan(html.indexOf('Board'));
});

it('rejects a reference to a file outside the package', () => {
  expect(() => inlineFiles({ 'index.html': '<img src="../../account.db">' })).toThrow(
    'Entry "account.db" is not in the package',
  );
});

it('rejects a package that grows past the limit by repeating a reference', () => {
  const files = { 'index.html': '<script src=a.js></script>'.repeat(40), 'a.js': 'a'.repeat(1e6) };

  expect(() => inlineFiles(files)).toThrow('inlinedBytes');
});
