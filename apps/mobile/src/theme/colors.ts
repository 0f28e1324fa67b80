/** The colours that are equal in both themes. */
const FIXED_COLORS = {
  summaryStart: '#0F3D2D',
  summaryEnd: '#1F6B4E',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#BFE3D2',
  summaryLow: '#FF9E94',
  summaryInRange: '#7DD3AA',
  summaryHigh: '#F6C177',
  carbs: '#D4AC52',
  fibre: '#5CB896',
  protein: '#5C9ED4',
  fat: '#F0985C',
  gradeA: '#1B7F45',
  gradeB: '#8CC152',
  gradeC: '#F5C842',
  gradeD: '#F0913A',
  gradeE: '#C93A26',
  onDarkFill: '#FFFFFF',
  onLightFill: '#12261E',
  scrim: '#06100CA6',
  transparent: 'transparent',
}

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F6F8F3',
  backgroundTint: '#DDF1E6',
  surface: '#FFFFFF',
  border: '#E4EAE4',
  outline: '#84958C',
  text: '#12261E',
  textSecondary: '#53665D',
  primary: '#1B7352',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F3EA',
  danger: '#B3261E',
  dangerContainer: '#FDE9E6',
  warning: '#935200',
  warningContainer: '#FDF0DA',
  /** For marks only: its contrast on `surface` is above 3, but too low for text. */
  chartHigh: '#CF7F00',
  info: '#24629A',
  infoContainer: '#E1EDF7',
  inverseSurface: '#12261E',
  onInverseSurface: '#F1F6F3',
  inversePrimary: '#7DD3AA',
}

export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0E1512',
  backgroundTint: '#12271E',
  surface: '#18221E',
  border: '#27342E',
  outline: '#687A71',
  text: '#F1F6F3',
  textSecondary: '#A3B5AC',
  primary: '#7DD3AA',
  onPrimary: '#0E1512',
  primaryContainer: '#1B3429',
  danger: '#FF9E94',
  dangerContainer: '#3A1D1A',
  warning: '#F6C177',
  warningContainer: '#382A12',
  chartHigh: '#F2A93B',
  info: '#9CC7EE',
  infoContainer: '#182B3C',
  inverseSurface: '#F1F6F3',
  onInverseSurface: '#12261E',
  inversePrimary: '#1B7352',
}

/** Pairs of a foreground and the container that it is legible on. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  neutral: { foreground: 'textSecondary', container: 'border' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>

export type Tone = keyof typeof TONES
