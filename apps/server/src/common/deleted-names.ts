/** The display name of a deleted account, by role. The app translates these markers. */
export const DELETED_NAMES = { student: 'deleted:student', teacher: 'deleted:teacher' } as const;
