export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = {
  input: 12,
  segmentedControl: 14,
  button: 16,
  card: 20,
  hero: 24,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  tile: 40,
  input: 48,
  amountInput: 64,
  button: 52,
  tabBar: 66,
  tabBarAction: 58,
} as const;
