export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  row: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  gutter: 24,
} as const;

export const radii = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 16,
  button: 18,
  toast: 20,
  sheet: 28,
  full: 999,
} as const;

export const borderWidths = { thin: 1, thick: 1.5 } as const;

export const iconSizes = { xs: 12, sm: 16, md: 18, lg: 22, xl: 26, xxl: 30 } as const;

export const sizes = {
  touchTarget: 44,
  contentMaxWidth: 560,
  toastMaxWidth: 360,
  header: 56,
  tabBar: 64,
  button: 52,
  field: 64,
  row: 62,
  pill: 34,
  badge: 24,
  control: 22,
  dot: 8,
  meter: 6,
  allocationBar: 8,
  progressBar: 3,
  tile: 36,
  tileLarge: 40,
  actionCircle: 52,
  emptyCircle: 72,
  swipeAction: 88,
  chartSmall: 180,
  chartLarge: 260,
} as const;

/** Milliseconds. */
export const durations = {
  scrollThrottle: 16,
  fast: 160,
  regular: 220,
  sheetEnter: 320,
  sheetExit: 240,
  skeletonDelay: 150,
  skeletonPulse: 900,
  toastVisible: 2400,
} as const;
