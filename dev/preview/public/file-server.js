// Service worker that serves the files of adapters/browserFileStore.ts, as file:// does on a device.

// Browsers detect image and media formats from their content, but not these.
const CONTENT_TYPES = {
  css: 'text/css',
  html: 'text/html; charset=utf-8',
  js: 'text/javascript',
  json: 'application/json',
  pdf: 'application/pdf',
  svg: 'image/svg+xml',
  vtt: 'text/vtt',
};

async function serveFile(request) {
  const cachedResponse = await caches.match(request.url);
  if (!cachedResponse) return new Response(null, { status: 404 });

  const blob = await cachedResponse.blob();
  const headers = {
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Type': CONTENT_TYPES[request.url.split('.').pop()] ?? 'application/octet-stream',
  };
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '');
  if (!range) return new Response(blob, { headers });

  const start = Number(range[1]);
  const chunk = blob.slice(start, range[2] ? Number(range[2]) + 1 : blob.size);
  headers['Content-Range'] = `bytes ${start}-${start + chunk.size - 1}/${blob.size}`;
  return new Response(chunk, { status: 206, headers });
}

self.addEventListener('install', () => self.skipWaiting());

// A page has no controller on its first load or after a forced reload, and asks for one.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/device-files/`)) {
    event.respondWith(serveFile(event.request));
  }
});
