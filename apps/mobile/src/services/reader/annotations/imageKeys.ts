import { uniq } from 'es-toolkit';

import type { Annotation } from '@/database/schema/annotations';

export function listImageKeys(annotations: Pick<Annotation, 'content'>[]): string[] {
  return uniq(
    annotations.flatMap(({ content }) => ('fileKey' in content && content.fileKey) || []),
  );
}
