import type { ClassRow } from '../../database/schema/classes.schema.js';

interface ClassLabel {
  name: string;
  schoolYear: string;
}

function removeSeparators(text: string): string {
  return text.toLowerCase().replace(/[\s\p{Dash}/]/gu, '');
}

/**
 * Ignores letter case and each separator that changes no meaning: "6 b" and "6-B" in "2026-27" are
 * "6B" in "2026/27", but "Year 1/2" is not "Year 12", and "Year I/II" is not "Year III".
 */
export function getClassKey({ name, schoolYear }: ClassLabel): string {
  const normalizedName = name
    .toLowerCase()
    .replace(/(?<=\d)\s+(?=\d)/g, '-')
    .replace(/\s/g, '')
    .replace(/[\p{Dash}/]+/gu, '-')
    .replace(/(?<=\p{L})-(?=\d)|(?<=\d)-(?=\p{L})/gu, '');
  return `${normalizedName} ${removeSeparators(schoolYear)}`;
}

/** The `rosterKey` that version 1.0.0 stored. It contains no space, so it equals no current key. */
function getLegacyClassKey({ name, schoolYear }: ClassLabel): string {
  return `${removeSeparators(name)}/${removeSeparators(schoolYear)}`;
}

/**
 * Returns the labels of the file that `row` was imported as. There are several only when a legacy
 * key fits more than one and the class has been renamed.
 */
export function findImportedLabels(row: ClassRow, labels: ClassLabel[]): ClassLabel[] {
  const hasLegacyName = row.rosterKey === getLegacyClassKey(row);
  const rosterKey = hasLegacyName ? getClassKey(row) : row.rosterKey;
  return labels.filter((label) =>
    [getClassKey(label), getLegacyClassKey(label)].includes(rosterKey ?? ''),
  );
}
