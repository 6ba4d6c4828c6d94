export const PAPERS = ['ruled', 'squared'] as const;
export type Paper = (typeof PAPERS)[number];
