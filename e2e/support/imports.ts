import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { expect, type Page, test } from '@playwright/test';

const DEV_DIRECTORY = resolve(__dirname, '../../dev');

export const SAMPLE_PATHS = {
  pdf: resolve(DEV_DIRECTORY, 'seed/classroom/files/water-cycle-diagram.pdf'),
  audio: resolve(DEV_DIRECTORY, 'sample-books/science/media/rain-song.mp3'),
  video: resolve(DEV_DIRECTORY, 'sample-books/science/media/rain-in-a-jar.mp4'),
};

interface PdfPage {
  /** Entries of the page dictionary, such as `/MediaBox [0 0 595 842] /Rotate 90`. */
  attributes: string;
  content?: string;
}

export function createPdf(pages: PdfPage[]): Buffer {
  const pageReferences = pages.map((_, pageIndex) => `${3 + 2 * pageIndex} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`,
    ...pages.flatMap(({ attributes, content = '' }, pageIndex) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * pageIndex} 0 R ${attributes} >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.7\n';
  let xref = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${body}${xref}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}

/** A one-page PDF of slightly more than `sizeMebibytes`. */
export function createLargePdf(sizeMebibytes: number): Buffer {
  const content = ' '.repeat(sizeMebibytes * 1024 ** 2);
  return createPdf([{ attributes: '/MediaBox [0 0 595 842]', content }]);
}

/** Writes a file to the test's output directory and returns its path. */
export async function writeDeviceFile(name: string, content: Buffer | string): Promise<string> {
  const path = test.info().outputPath(name);
  await writeFile(path, content);
  return path;
}

export async function chooseFiles(page: Page, buttonName: string, paths: string[]): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await chooserPromise).setFiles(paths);
}

/** Picks files from the Handouts tab. */
export async function importHandouts(page: Page, ...paths: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFiles(page, 'PDF from files', paths);
}

/** Picks files from the Media tab. */
export async function importMedia(page: Page, kind: 'audio' | 'video', ...paths: string[]) {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFiles(page, kind === 'audio' ? 'Audio from files' : 'Video from gallery', paths);
}

/** Replaces the microphone with a pulsing tone until the next restart. */
export async function connectMicrophone(page: Page): Promise<void> {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const output = context.createMediaStreamDestination();
      const volume = new GainNode(context, { gain: 0.45 });
      const tone = new OscillatorNode(context);
      const pulse = new OscillatorNode(context, { frequency: 1.3 });
      pulse.connect(new GainNode(context, { gain: 0.35 })).connect(volume.gain);
      tone.connect(volume).connect(output);
      tone.start();
      pulse.start();
      return output.stream;
    };
  });
}

/** Records at least one second in the open recording sheet, and names the recording. */
export async function recordAudio(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** Makes the API refuse uploads as over the daily limit, until `page.unrouteAll()`. */
export async function rejectUploads(page: Page): Promise<void> {
  const message = "You have reached today's upload limit. Try again tomorrow.";
  await page.route('**/files/*?kind=*', (route) =>
    route.fulfill({ status: 413, json: { statusCode: 413, code: 'daily_upload_limit', message } }),
  );
}
