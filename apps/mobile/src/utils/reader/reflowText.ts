import { createTitleMatcher } from './pageHeadings';

const MIN_WRAPPED_LENGTH = 20;
/** A line that could have held the next word within this share of the column ends a paragraph. */
const FULL_LINE_SHARE = 0.9;
const MERGED_LINE_SHARE = 1.3;

const SENTENCE_END = /[.!?:…。！？؟]["'”’»)\]]*$/;
const CONTINUATION_START = /^[\p{Ll}\p{Lo}]/u;
const LIST_MARKER = /^(?:[•◦▪●■□☐]|[-–*] |\(?(?:\d{1,2}|[a-z])[.)] |\d+(?:\.\d+)+ \p{Lu})/u;
const BROKEN_WORD_END = /\p{L}[-‐\u00AD]$/u;
const UNSPACED_SCRIPT_END = /[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]$/;

function cleanLine(line: string): string {
  return line
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/(?:\. ?){5,}/g, '… ')
    .replace(/_{9,}/g, '________')
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when the sentence on `line` evidently goes on in `nextLine`. */
function isWrapped(line: string, nextLine = ''): boolean {
  if (!CONTINUATION_START.test(nextLine) || LIST_MARKER.test(nextLine)) return false;
  return line.endsWith(',') || (line.length >= MIN_WRAPPED_LENGTH && !SENTENCE_END.test(line));
}

/** Uses the lower quartile, because PDFium merges a hyphenated line with the next one. */
function estimateColumnLength(lines: string[]): number {
  const lengths = lines
    .filter((line, index) => line.length >= MIN_WRAPPED_LENGTH && isWrapped(line, lines[index + 1]))
    .map((line) => line.length)
    .sort((first, second) => first - second);
  return lengths[Math.floor(lengths.length / 4)] ?? Infinity;
}

function isSameParagraph(line: string, nextLine: string, columnLength: number): boolean {
  if (line === '' || LIST_MARKER.test(nextLine) || /^\d+$/.test(nextLine)) return false;
  if (BROKEN_WORD_END.test(line) || isWrapped(line, nextLine)) return true;
  const isMerged = SENTENCE_END.test(line) && line.length > MERGED_LINE_SHARE * columnLength;
  const printedLength = isMerged ? line.length - columnLength : line.length;
  const [nextWord = ''] = nextLine.split(' ', 1);
  return printedLength + 1 + nextWord.length >= FULL_LINE_SHARE * columnLength;
}

function joinLines(paragraph: string, line: string): string {
  const lastWord = paragraph.slice(paragraph.lastIndexOf(' ') + 1);
  if (BROKEN_WORD_END.test(lastWord)) {
    const isCompound = lastWord.slice(0, -1).includes('-') || !CONTINUATION_START.test(line);
    return (isCompound ? paragraph : paragraph.slice(0, -1)) + line;
  }
  return UNSPACED_SCRIPT_END.test(lastWord) ? paragraph + line : `${paragraph} ${line}`;
}

/** Returns the paragraphs of a PDF page's text, which has one line per printed line. */
export function reflowText(pageText: string, outlineTitles: string[] = []): string[] {
  const isTitle = createTitleMatcher(outlineTitles);
  const lines = pageText.split('\n').map(cleanLine);
  const columnLength = estimateColumnLength(lines);
  const paragraphs: string[] = [];
  lines.forEach((line, index) => {
    if (line === '') return;
    const previousLine = lines[index - 1] ?? '';
    const isContinued =
      ![previousLine, line].some(isTitle) && isSameParagraph(previousLine, line, columnLength);
    paragraphs.push(isContinued ? joinLines(paragraphs.pop() ?? '', line) : line);
  });
  return paragraphs.map((paragraph) => paragraph.replace(/\u00AD/g, ''));
}
