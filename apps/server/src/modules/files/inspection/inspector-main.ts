// The entry point of the inspector process. Arguments: the file kind and its size in bytes.
// It reads the content from stdin and writes an InspectionResult to stdout as JSON.
import type { InspectionResult } from './inspection-result.js';

async function inspectStandardInput(kind?: string, sizeBytes?: string): Promise<InspectionResult> {
  // Each run needs only one of the two parsers, and loading them is most of its time.
  if (kind === 'handout') {
    const { inspectPdf } = await import('./inspect-pdf.js');
    return inspectPdf(process.stdin);
  }
  const { inspectMedia } = await import('./inspect-media.js');
  return inspectMedia(process.stdin, Number(sizeBytes), kind === 'audio');
}

const result = await inspectStandardInput(...process.argv.slice(2));
// A parser can finish before stdin ends, which would keep the process alive.
process.stdout.write(JSON.stringify(result), () => process.exit(0));
