import { normalizeSearchText } from '@/utils/search/searchText';

const MAX_HEADING_LENGTH = 60;
const MIN_PROSE_LENGTH = 80;

const SECTION_NUMBER = /^\d+(?:\.\d+)*\.?\s+/;
const HEADING_START = /^(?:\d+(?:\.\d+)*\s+)?\p{Lu}/u;
const PUNCTUATION_END = /[.,;:!?…]["'”’»)\]]*$/;

function normalizeTitle(title: string): string {
  return normalizeSearchText(title).trim().replace(SECTION_NUMBER, '');
}

/** Returns a predicate that accepts a line which is one of `titles`, with or without its number. */
export function createTitleMatcher(titles: string[]): (line: string) => boolean {
  const normalizedTitles = new Set(titles.map(normalizeTitle));
  return (line) => normalizedTitles.has(normalizeTitle(line));
}

function isShortLabel(paragraph = ''): boolean {
  return (
    paragraph.length <= MAX_HEADING_LENGTH &&
    HEADING_START.test(paragraph) &&
    !PUNCTUATION_END.test(paragraph)
  );
}

/** A run of labels belongs to a figure or a table, unless it is a running head and a title. */
function isLikelyHeading(paragraphs: string[], index: number): boolean {
  const isBeforeProse = (paragraphs[index + 1]?.length ?? 0) >= MIN_PROSE_LENGTH;
  const isInLabelRun = index > 1 && isShortLabel(paragraphs[index - 1]);
  return isShortLabel(paragraphs[index]) && isBeforeProse && !isInLabelRun;
}

/** Page text has no font sizes, so without `outlineTitles` headings are inferred from wording. */
export function findHeadingIndexes(paragraphs: string[], outlineTitles: string[]): number[] {
  const isTitle = createTitleMatcher(outlineTitles);
  const hasTitle = paragraphs.some(isTitle);
  return paragraphs.flatMap((paragraph, index) =>
    (hasTitle ? isTitle(paragraph) : isLikelyHeading(paragraphs, index)) ? [index] : [],
  );
}
