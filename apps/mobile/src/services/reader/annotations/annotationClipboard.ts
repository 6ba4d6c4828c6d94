import { createStore } from 'zustand';

import type { AnnotationContent } from '@/database/schema/annotations';

/** What the lasso copied. It is the account's, in memory, so the tablet's next user cannot paste it. */
export function createAnnotationClipboard() {
  return createStore(() => ({ contents: [] as AnnotationContent[] }));
}
