// The entry point of the inspector process. Arguments: the file kind and its size in bytes.
// It reads the content from stdin and writes JSON lines to stdout: an InspectionResult, then a
// handout's TextRecords. The result comes first so that it survives a failed text extraction.
import type { InspectionResult, TextRecord } from './inspection-result.js';

async function inspectStandardInput(
  kind?: string,
  sizeBytes?: string,
): Promise<InspectionResult & { textRecords?: Iterable<TextRecord> }> {
  // Each run needs only one of the two parsers, and loading them is most of its time.
  if (kind === 'handout') {
    const { inspectPdf } = await import('./inspect-pdf.js');
    return inspectPdf(process.stdin);
  }
  const { inspectMedia } = await import('./inspect-media.js');
  return inspectMedia(process.stdin, Number(sizeBytes), kind === 'audio' ? kind : 'video');
}

function writeLine(value: InspectionResult | TextRecord): Promise<unknown> {
  return new Promise((resolve) => process.stdout.write(`${JSON.stringify(value)}\n`, resolve));
}

const { textRecords = [], ...result } = await inspectStandardInput(...process.argv.slice(2));
await writeLine(result);
for (const record of textRecords) await writeLine(record);
// A parser can finish before stdin ends, which would keep the process alive.
process.exit(0);
