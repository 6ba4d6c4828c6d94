/** Covers depict physical objects, so their colours are the same in both themes. */
export const coverColors = {
  paper: '#FFFFFF',
  ink: '#1F2937',
  faintInk: '#CBD5E1',
  paperLine: '#A9C7EC',
  heading: '#2F6FB5',
  note: '#FEF3B8',
  figure: '#E8F1FB',
  spine: 'rgba(0, 0, 0, 0.16)',
  outline: 'rgba(17, 24, 39, 0.1)',
  highlight: 'rgba(255, 255, 255, 0.16)',
  pattern: 'rgba(255, 255, 255, 0.32)',
  scrim: 'rgba(17, 24, 39, 0.78)',
  /** A notebook without a stored colour selects one by its ID, so this list must never change. */
  notebooks: ['#F59E0B', '#0EA5A4', '#EF5A6F', '#3B82F6', '#8B5CF6', '#22A861', '#F97316'],
  bookGradients: [
    ['#047857', '#10B981'],
    ['#1D4ED8', '#6366F1'],
    ['#0E7490', '#3B82F6'],
    ['#C2410C', '#F59E0B'],
    ['#BE185D', '#F43F5E'],
    ['#6D28D9', '#A855F7'],
  ],
} as const;
