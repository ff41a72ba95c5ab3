export const SPACE = { xs: 6, s: 10, m: 16, l: 24, xl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = {
  control: 12,
  card: 14,
  panel: 16,
  sheet: 22,
  pill: 999,
} as const;

export const SIZE = {
  touch: 44,
  dialog: 420,
  column: 640,
  wideColumn: 1080,
  /** From this width, Today has two columns and sheets become dialogs. */
  wideScreen: 900,
} as const;

export const FONT = {
  regular: 'Literata-Regular',
  medium: 'Literata-Medium',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

export const LIGHT = {
  isDark: false,
  background: '#f7faf8',
  card: '#ffffff',
  cardBorder: '#dcfce7',
  input: '#f9fffb',
  inputBorder: '#86998d',
  rule: '#e5efe8',
  scrim: 'rgba(15, 23, 42, 0.55)',
  text: '#0f172a',
  muted: '#5b6472',
  brand: '#43B05C',
  fill: '#15803d',
  onFill: '#ffffff',
  action: '#15803d',
  actionSurface: '#dcfce7',
  actionBorder: '#86efac',
  onActionSurface: '#14532d',
  accent: '#0f766e',
  accentSurface: '#ccfbf1',
  accentBorder: '#5eead4',
  summary: '#1e293b',
  summaryBox: '#334155',
  summaryTrack: '#0f172a',
  onSummary: '#f8fafc',
  onSummaryMuted: '#cbd5e1',
  danger: '#dc2626',
  dangerFill: '#b91c1c',
  warning: '#7C2D12',
  warningSurface: '#FFF7ED',
  warningBorder: '#f59e0b',
  meat: '#b91c1c',
  milk: '#1d4ed8',
  vegetable: '#15803d',
  fruit: '#6d28d9',
  bread: '#b45309',
  fat: '#0f766e',
};

export type Theme = typeof LIGHT;
/** A colour by its job. Each food group's name is one too. */
export type Tone = Exclude<keyof Theme, 'isDark'>;

export const DARK: Theme = {
  ...LIGHT,
  isDark: true,
  background: '#0f172a',
  card: '#1e293b',
  cardBorder: '#334155',
  input: '#0f172a',
  inputBorder: '#64748b',
  rule: '#334155',
  scrim: 'rgba(2, 6, 23, 0.7)',
  text: '#f1f5f9',
  muted: '#94a3b8',
  action: '#86efac',
  actionSurface: '#14532d',
  actionBorder: '#166534',
  onActionSurface: '#dcfce7',
  accent: '#5eead4',
  accentSurface: '#134e4a',
  accentBorder: '#0f766e',
  danger: '#fca5a5',
  warning: '#fed7aa',
  warningSurface: '#431407',
  meat: '#fca5a5',
  milk: '#93c5fd',
  vegetable: '#4ade80',
  fruit: '#c4b5fd',
  bread: '#fbbf24',
  fat: '#5eead4',
};
