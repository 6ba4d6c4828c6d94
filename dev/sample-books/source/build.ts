// Rebuilds the PDF and media files that each sample book's book.json lists. See ../README.md.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { chromium, type Page } from 'playwright-core';
import { SAMPLE_RATE, synthesizeScore, type Score } from './music';

interface BookManifest {
  title: string;
  pdf: string;
  extras: { media?: { file: string }[] }[];
}

const FRONT_MATTER_PAGE_COUNTS: Record<string, number> = { science: 0, maths: 0, history: 2 };
const FONTS = [
  { family: 'Inter', packageName: 'inter', weights: [400, 700, 800] },
  { family: 'Source Serif', packageName: 'source-serif-4', weights: [400, 700] },
];
const VIDEO_DURATION_SEC = 25;
const VIDEO_FRAME_RATE = 20;

function readSource(...segments: string[]): string {
  return readFileSync(path.join(__dirname, ...segments), 'utf8');
}

function runFfmpeg(options: string, input: Buffer, outputPath: string): void {
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...options.split(' '), outputPath], { input });
}

function createFontFaces(): string {
  return FONTS.flatMap(({ family, packageName, weights }) =>
    weights.map((weight) => {
      const fontPath = require.resolve(
        `@fontsource/${packageName}/files/${packageName}-latin-${weight}-normal.woff2`,
      );
      const url = `data:font/woff2;base64,${readFileSync(fontPath, 'base64')}`;
      return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(${url}); }`;
    }),
  ).join('');
}

async function loadMarkup(page: Page, bookName: string, markup: string): Promise<void> {
  await page.setContent(`<!doctype html><html lang="en-GB">
    <style>${createFontFaces()}${readSource('book.css')}</style><body class="${bookName}">
    ${readSource('symbols.svg')}${readSource(bookName, 'art.svg')}${markup}`);
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
}

async function buildPdf(page: Page, bookName: string, title: string): Promise<Uint8Array> {
  await loadMarkup(page, bookName, readSource(bookName, 'pages.html'));
  const pdf = await PDFDocument.load(
    await page.pdf({ preferCSSPageSize: true, printBackground: true, outline: true, tagged: true }),
  );
  const frontMatterPageCount = FRONT_MATTER_PAGE_COUNTS[bookName] ?? 0;
  const romanRange = frontMatterPageCount > 0 ? [0, { S: 'r' }] : [];
  const labelRanges = [...romanRange, frontMatterPageCount, { S: 'D' }];
  pdf.catalog.set(PDFName.of('PageLabels'), pdf.context.obj({ Nums: labelRanges }));
  pdf.setTitle(title);
  return pdf.save();
}

async function buildPicture(page: Page, bookName: string, outputPath: string): Promise<void> {
  const artId = path.parse(outputPath).name;
  await page.setViewportSize({ width: 1500, height: 1000 });
  await loadMarkup(page, bookName, `<svg viewBox="0 0 600 400"><use href="#${artId}" /></svg>`);
  runFfmpeg('-i - -quality 85', await page.screenshot(), outputPath);
}

async function buildVideo(page: Page, bookName: string, outputPath: string): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 720 });
  await loadMarkup(page, bookName, readSource(bookName, `${path.parse(outputPath).name}.html`));
  await page.evaluate(
    'window.animations = document.getAnimations(); animations.forEach((a) => a.pause())',
  );
  const frames: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < VIDEO_DURATION_SEC * VIDEO_FRAME_RATE; frameIndex++) {
    const timeMs = (frameIndex * 1000) / VIDEO_FRAME_RATE;
    await page.evaluate(`animations.forEach((a) => { a.currentTime = ${timeMs}; })`);
    frames.push(await page.screenshot({ type: 'jpeg', quality: 95 }));
  }
  runFfmpeg(
    `-f image2pipe -framerate ${VIDEO_FRAME_RATE} -i - -vf scale=out_range=tv,format=yuv420p -c:v libx264 -profile:v main -crf 25 -movflags +faststart`,
    Buffer.concat(frames),
    outputPath,
  );
}

function buildAudio(bookName: string, outputPath: string): void {
  const sourcePath = path.join(__dirname, bookName, path.parse(outputPath).name);
  if (existsSync(`${sourcePath}.json`)) {
    const score = JSON.parse(readFileSync(`${sourcePath}.json`, 'utf8')) as Score;
    runFfmpeg(
      `-f f32le -ar ${SAMPLE_RATE} -i - -af aecho=0.9:0.9:110:0.25 -b:a 64k`,
      synthesizeScore(score),
      outputPath,
    );
    return;
  }
  const speechOptions = ['-v', 'en-gb-x-rp+f3', '-s', '145', '--stdout', '-f', `${sourcePath}.txt`];
  runFfmpeg(
    '-i - -b:a 40k',
    execFileSync('espeak-ng', speechOptions, { maxBuffer: Infinity }),
    outputPath,
  );
}

async function buildBook(page: Page, bookName: string): Promise<void> {
  const bookDirectory = path.join(__dirname, '..', bookName);
  const manifest = JSON.parse(readSource('..', bookName, 'book.json')) as BookManifest;
  writeFileSync(
    path.join(bookDirectory, manifest.pdf),
    await buildPdf(page, bookName, manifest.title),
  );
  for (const { file } of manifest.extras.flatMap((extra) => extra.media ?? [])) {
    const outputPath = path.join(bookDirectory, file);
    if (existsSync(outputPath)) continue;
    mkdirSync(path.dirname(outputPath), { recursive: true });
    if (file.endsWith('.webp')) await buildPicture(page, bookName, outputPath);
    else if (file.endsWith('.mp4')) await buildVideo(page, bookName, outputPath);
    else buildAudio(bookName, outputPath);
  }
}

async function buildBooks(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const bookName of Object.keys(FRONT_MATTER_PAGE_COUNTS)) await buildBook(page, bookName);
  } finally {
    await browser.close();
  }
}

void buildBooks();
