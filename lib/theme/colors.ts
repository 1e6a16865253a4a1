export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceSecondary: '#F3F5F3',
  segmentSelected: '#FFFFFF',
  receiptBackground: '#F4F1EA',
  textPrimary: '#0C110E',
  textSupporting: '#39423C',
  textSubtle: '#626B65',
  gain: '#007D32',
  loss: '#BF3F0B',
  due: '#8F5E00',
  gainTint: '#E6F7EB',
  lossTint: '#FEEFE8',
  dueTint: '#FFF4D6',
  accentFill: '#14CC52',
  lossFill: '#FF7A45',
  dueFill: '#FFB81F',
  textOnFill: '#06130A',
  chartGain: '#00A240',
  chartLoss: '#E8571C',
  divider: '#E4E7E4',
  controlOutline: '#848C86',
  allocation1: '#007D32',
  allocation2: '#14CC52',
  allocation3: '#8FE3AB',
  allocation4: '#848C86',
  allocationOther: '#CDD2CE',
  paper: '#FFFFFF',
  paperText: '#000000',
  scrim: 'rgba(0, 0, 0, 0.42)',
  ripple: 'rgba(12, 17, 14, 0.08)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#101311',
  surfaceSecondary: '#1B1F1C',
  segmentSelected: '#39423C',
  receiptBackground: '#1B1915',
  textPrimary: '#EEF1EE',
  textSupporting: '#BCC4BE',
  textSubtle: '#8E9891',
  gain: '#14CC52',
  loss: '#FF7A45',
  due: '#FFB81F',
  gainTint: '#082813',
  lossTint: '#31160B',
  dueTint: '#2D2106',
  chartGain: '#14CC52',
  chartLoss: '#FF7A45',
  divider: '#242925',
  controlOutline: '#68716B',
  allocation1: '#14CC52',
  allocation2: '#A5EDBD',
  allocation3: '#0B7A33',
  allocation4: '#8E9891',
  allocationOther: '#454D47',
  scrim: 'rgba(0, 0, 0, 0.6)',
  ripple: 'rgba(238, 241, 238, 0.12)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The four largest positions in descending order, then all the others together. */
export const ALLOCATION_COLORS = [
  'allocation1',
  'allocation2',
  'allocation3',
  'allocation4',
  'allocationOther',
] as const satisfies readonly ColorName[];

export type Tone = 'neutral' | 'gain' | 'loss' | 'due';

export const TONE_COLORS = {
  neutral: { text: 'textSupporting', tint: 'surfaceSecondary', fill: 'divider' },
  gain: { text: 'gain', tint: 'gainTint', fill: 'accentFill' },
  loss: { text: 'loss', tint: 'lossTint', fill: 'lossFill' },
  due: { text: 'due', tint: 'dueTint', fill: 'dueFill' },
} as const satisfies Record<Tone, Record<'text' | 'tint' | 'fill', ColorName>>;

export function getResultColor(result: number, zeroColor: ColorName = 'textPrimary'): ColorName {
  if (result === 0) return zeroColor;
  return result > 0 ? 'gain' : 'loss';
}
