const light = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  outline: '#E5E7EB',
  control: '#8B95A4',
  scrim: 'rgba(17, 24, 39, 0.5)',

  ink: '#111827',
  secondary: '#4B5563',
  muted: '#5F6673',

  primary: '#4C1D95',
  'on-fill': '#FFFFFF',

  accent: '#6D28D9',
  'accent-tint': '#EDE9FE',
  'accent-fill': '#6D28D9',
  success: '#047857',
  'success-tint': '#D1FAE5',
  'success-fill': '#059669',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  'danger-fill': '#DC2626',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  'warning-fill': '#F59E0B',
  'on-warning-fill': '#111827',
  info: '#1D4ED8',
  'info-tint': '#DBEAFE',
  'info-fill': '#2563EB',
  neutral: '#4B5563',
  'neutral-tint': '#ECEEF3',
  'neutral-fill': '#8B95A4',

  'hero-from': '#6D28D9',
  'hero-to': '#4C1D95',
  feature: '#151336',
  eyebrow: '#A78BFA',
  'on-fill-soft': '#E4DCFD',
  glass: 'rgba(255, 255, 255, 0.16)',
  /** Medals, with `warning-fill` as gold. */
  silver: '#CBD5E1',
  bronze: '#E3A06B',
  /** Behind question images, which are drawn for paper. */
  paper: '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0D0C1A',
  card: '#1A1930',
  outline: '#2E2C4A',
  control: '#76749A',
  scrim: 'rgba(0, 0, 0, 0.65)',

  ink: '#F3F4F6',
  secondary: '#C5C6D6',
  muted: '#A3A4BA',

  primary: '#6D3BD9',
  'on-fill': '#FFFFFF',

  accent: '#C4B5FD',
  'accent-tint': '#2F2360',
  'accent-fill': '#9B7BF7',
  success: '#6EE7B7',
  'success-tint': '#0C3A2E',
  'success-fill': '#10B981',
  danger: '#FCA5A5',
  'danger-tint': '#4A1A22',
  'danger-fill': '#DC2626',
  warning: '#FCD34D',
  'warning-tint': '#41300F',
  'warning-fill': '#F59E0B',
  'on-warning-fill': '#111827',
  info: '#93C5FD',
  'info-tint': '#182C57',
  'info-fill': '#60A5FA',
  neutral: '#C5C6D6',
  'neutral-tint': '#282743',
  'neutral-fill': '#76749A',

  'hero-from': '#5B21B6',
  'hero-to': '#3B1678',
  feature: '#231F52',
  eyebrow: '#B7A2FB',
  'on-fill-soft': '#E4DCFD',
  glass: 'rgba(255, 255, 255, 0.14)',
  silver: '#CBD5E1',
  bronze: '#E3A06B',
  paper: '#FFFFFF',
};

export const palettes = { light, dark };

/** Each tone has a text colour (`success`), a ground (`success-tint`) and a colour for graphics (`success-fill`). */
export const tones = ['accent', 'success', 'danger', 'warning', 'info', 'neutral'] as const;
export type Tone = (typeof tones)[number];

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  display: { size: 40, line: 48, weight: 'extrabold' },
  title: { size: 28, line: 34, weight: 'extrabold' },
  heading: { size: 24, line: 30, weight: 'extrabold' },
  lead: { size: 20, line: 28, weight: 'extrabold' },
  section: { size: 18, line: 24, weight: 'bold' },
  label: { size: 16, line: 24, weight: 'semibold' },
  body: { size: 14, line: 20, weight: 'regular' },
  caption: { size: 12, line: 16, weight: 'regular' },
} as const satisfies Record<string, { size: number; line: number; weight: FontWeight }>;
export type TextVariant = keyof typeof typeScale;

export const radii = { none: 0, bar: 4, field: 8, tile: 12, row: 16, panel: 20, hero: 24, full: 9999 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.2)' },
} as const;
