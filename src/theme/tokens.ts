import type { TextStyle } from 'react-native';

const lightColors = {
  /** Behind list screens. */
  background: '#FFFFFF',
  /** Behind screens made of cards: editors and settings. */
  page: '#F1F3F5',
  card: '#FFFFFF',
  /** A filled block on the background. */
  surface: '#F8F9FA',
  /** A filled block on a card, and the pressed state of a row. */
  raised: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  borderSelected: '#BFCDFF',
  controlOutline: '#828A98',
  backdrop: 'rgba(15, 18, 24, 0.32)',

  text: '#1A1A1A',
  label: '#4B5563',
  muted: '#646B78',

  /** For text and icons. Solid backgrounds use `primaryFill`. */
  primary: '#1344FF',
  primaryFill: '#1344FF',
  primaryFillPressed: '#0D34CC',
  onPrimary: '#FFFFFF',
  primaryTint: '#F0F4FF',
  primaryTintStrong: '#E8EDFF',
  danger: '#B91C1C',
  dangerFill: '#DC2626',
  dangerTint: '#FEF2F2',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  success: '#15803D',
  successTint: '#F0FDF4',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0F1218',
  page: '#0F1218',
  card: '#181C24',
  surface: '#181C24',
  raised: '#222733',
  border: '#2C3340',
  borderStrong: '#3B4455',
  borderSelected: '#3A4C99',
  controlOutline: '#737D8F',
  backdrop: 'rgba(0, 0, 0, 0.6)',

  text: '#F3F5F9',
  label: '#C5CBD6',
  muted: '#9BA4B5',

  primary: '#8FA8FF',
  primaryFill: '#3A60FF',
  primaryFillPressed: '#2B4CDB',
  onPrimary: '#FFFFFF',
  primaryTint: '#1B2550',
  primaryTintStrong: '#222F66',
  danger: '#FF8A80',
  dangerFill: '#DC2626',
  dangerTint: '#3A1A1C',
  warning: '#FBBF55',
  warningTint: '#33260F',
  success: '#5FD38D',
  successTint: '#12301F',
};

/** For icons and bars, never for text. */
const lightAccents = {
  orange: '#E2570C',
  violet: '#7950F2',
  amber: '#B37400',
  sky: '#0B87D1',
  pink: '#E0468F',
  teal: '#0C9488',
  red: '#E03131',
  green: '#239455',
  lime: '#6B8E12',
  indigo: '#4263EB',
  purple: '#AE3EC9',
  slate: '#7A8699',
};

export type AccentName = keyof typeof lightAccents;

const darkAccents: Record<AccentName, string> = {
  orange: '#FB923C',
  violet: '#B39DFF',
  amber: '#EFC14A',
  sky: '#56C2F5',
  pink: '#F58BC0',
  teal: '#45D0BE',
  red: '#FF8A80',
  green: '#5FD38D',
  lime: '#B0D452',
  indigo: '#8FA8FF',
  purple: '#DF9BF0',
  slate: '#A3AFC2',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  accents: Record<AccentName, string>;
  /** Text colors for initials; each has AA contrast on its own tint. */
  avatarColors: readonly [string, ...string[]];
  /** Two hex digits that turn an accent or avatar color into its tint. */
  tintAlpha: string;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    accents: lightAccents,
    avatarColors: ['#A8380A', '#6236D9', '#08669E', '#0B6B63', '#B0226A', '#3449C4'],
    tintAlpha: '1A',
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    accents: darkAccents,
    avatarColors: ['#FB923C', '#B39DFF', '#56C2F5', '#45D0BE', '#F58BC0', '#8FA8FF'],
    tintAlpha: '24',
  },
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'label', background: 'raised' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

/** Drawn over photographs, the same in both themes. */
export const photoColors = {
  foreground: '#FFFFFF',
  foregroundFaint: 'rgba(255, 255, 255, 0.38)',
  ink: '#1F2937',
  transparent: 'rgba(0, 0, 0, 0)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  scrimStrong: 'rgba(0, 0, 0, 0.9)',
  skyScrim: 'rgba(20, 31, 92, 0.72)',
};

/** Journal pages look the same in both themes. */
export const canvasColors = {
  paper: '#FFFCF5',
  dots: '#D9D2C0',
  panel: '#FFFFFF',
  selection: '#1344FF',
  inks: {
    graphite: '#1F2937',
    blue: '#1344FF',
    rust: '#C2410C',
    green: '#1B7A4B',
    yellow: '#FFC94D',
    white: '#FFFFFF',
    periwinkle: '#BFCDFF',
    peach: '#FF9E80',
  },
  panelLines: {
    blue: '#9DB4F5',
    coral: '#F2A99B',
    green: '#9CCFB0',
    yellow: '#EDCB7A',
    violet: '#C3B0F0',
    grey: '#B8BFCA',
  },
  nightSky: ['#070B24', '#141F5C', '#3B3A8C', '#B5678A'],
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 6, sm: 8, md: 12, field: 14, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  topBar: 56,
  /** Bottom padding that lets a list's last row clear the floating add button. */
  listEndPadding: 88,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(26, 26, 26, 0.06)',
  floating: '0 4px 16px rgba(15, 18, 24, 0.16)',
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = { fast: 150, normal: 250 } as const;

/** Each is both a file name (Android) and a PostScript name (iOS). */
export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  handwriting: 'Caveat-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Android's largest font scale, and the one that WCAG requires. iOS goes on to 3.6. */
export const MAX_FONT_SCALE = 2;
/** Headings stop growing at this size, so that a long word fits a 360-point screen. */
export const MAX_FONT_SIZE = 34;
/** The largest font scale in bars and badges. Android limits the font size but not the line height. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
