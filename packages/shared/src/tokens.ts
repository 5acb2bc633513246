/** The look, tuned for sunlight. LOOK.md says where each value is used. */
export const colour = {
  text: '#14181B',
  textMuted: '#5B6670',
  page: '#FFFFFF',
  sunken: '#F6F7F8',
  hairline: '#E2E6EA',
  /** Pins, progress and graphics. Too light for text. */
  leaf: '#00B14F',
  action: '#00812F',
  actionPressed: '#006B27',
  greenText: '#006630',
  mint: '#E9F8EF',
  gold: '#F2B705',
  danger: '#C0392B',
  dangerTint: '#FAEDEB',
  dangerText: '#8F2418',
  scrim: 'rgba(20, 24, 27, 0.45)',
} as const;

export const tileTint = {
  mint: { ground: '#E9F8EF', disc: '#CDEEDA' },
  peach: { ground: '#FDEADD', disc: '#FBD9BD' },
  teal: { ground: '#DFF4EE', disc: '#C5E9DF' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { input: 12, card: 16, round: 999 } as const;

export const size = { target: 48, mainButton: 52 } as const;

export const cardShadow = '0 2px 12px rgba(20, 24, 27, 0.1)';

/** Lines are about 1.5 tall, so that marks above and below Indian letters are never cut. */
export const typeScale = {
  /** The total on a price slip, held up across a field. */
  poster: { fontSize: 44, lineHeight: 60, weight: 700 },
  display: { fontSize: 28, lineHeight: 42, weight: 700 },
  title: { fontSize: 24, lineHeight: 36, weight: 700 },
  section: { fontSize: 20, lineHeight: 30, weight: 700 },
  cardTitle: { fontSize: 18, lineHeight: 27, weight: 600 },
  strong: { fontSize: 16, lineHeight: 24, weight: 600 },
  body: { fontSize: 16, lineHeight: 24, weight: 400 },
  label: { fontSize: 14, lineHeight: 21, weight: 600 },
  small: { fontSize: 14, lineHeight: 21, weight: 400 },
  caption: { fontSize: 13, lineHeight: 20, weight: 400 },
} as const;
