/** Far below Android's speech input limit of 4,000, and short enough to hear again after a pause. */
export const MAX_SENTENCE_LENGTH = 400;

const BOUNDARY = /[.!?…؟]["'”’»)\]]*\s+(?![\s\p{Ll}])|[。！？][」』）]?\s*|\n\s*/gu;
const ABBREVIATION_END =
  /(?:^|[\s(])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|Sig|St|[Ff]igs?|[Ee]x|[Cc]h|[Vv]ol|pp?|pag|cf|vs|e\.g|i\.e|(?:\p{Lu}\.)+\p{Lu})\. +$/u;
const LIST_NUMBER = /^\(?(?:[\d.]+|[a-z])\. +$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const CHUNK = new RegExp(
  `[^]{1,${MAX_SENTENCE_LENGTH}}$|[^]{1,${MAX_SENTENCE_LENGTH - 1}}\\s|[^]{1,${MAX_SENTENCE_LENGTH}}`,
  'gu',
);

function isCompleteSentence(text: string): boolean {
  return LETTER_OR_DIGIT.test(text) && !ABBREVIATION_END.test(text) && !LIST_NUMBER.test(text);
}

/** Each sentence keeps its trailing space, so joining the result gives `text` back. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startOffset = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    const candidate = text.slice(startOffset, match.index + match[0].length);
    if (candidate.length < MAX_SENTENCE_LENGTH && !isCompleteSentence(candidate)) continue;
    sentences.push(candidate);
    startOffset += candidate.length;
  }
  sentences.push(text.slice(startOffset));
  return sentences.flatMap((sentence) => sentence.match(CHUNK) ?? []);
}
