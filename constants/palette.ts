export type ColorScheme = 'light' | 'dark';

/** The meaning that a colour carries. Each tone has a foreground colour and a tint to set it on. */
export type Tone = 'neutral' | 'success' | 'danger' | 'warning' | 'info';

export interface Palette extends Record<Tone, string> {
  background: string;
  surface: string;
  inset: string;
  border: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** Chart bars that are not selected. */
  primaryMuted: string;
  /** The track of a switch that is off. */
  switchTrack: string;
  scrim: string;
  shadow: string;
  tints: Record<Tone, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F8FAFC',
    surface: '#FFFFFF',
    inset: '#F1F5F9',
    border: '#E2E8F0',
    text: '#0F172A',
    secondaryText: '#475569',
    primary: '#047857',
    onPrimary: '#FFFFFF',
    primaryMuted: '#ABE6D3',
    switchTrack: '#94A3B8',
    scrim: '#0F172A80',
    shadow: '#0F172A2E',
    neutral: '#475569',
    success: '#047857',
    danger: '#B91C1C',
    warning: '#92400E',
    info: '#1D4ED8',
    tints: {
      neutral: '#E7E9EC',
      success: '#E1F0EB',
      danger: '#F7E3E3',
      warning: '#F3E8E0',
      info: '#E2E9FA',
    },
  },
  dark: {
    background: '#090E17',
    surface: '#111A2E',
    inset: '#1B253B',
    border: '#1F293D',
    text: '#F9FAFB',
    secondaryText: '#9CA3AF',
    primary: '#10B981',
    onPrimary: '#090E17',
    primaryMuted: '#11534B',
    switchTrack: '#475569',
    scrim: '#000000B3',
    shadow: '#00000080',
    neutral: '#9CA3AF',
    success: '#34D399',
    danger: '#F87171',
    warning: '#FBBF24',
    info: '#60A5FA',
    tints: {
      neutral: '#232C3F',
      success: '#15333C',
      danger: '#2F2536',
      warning: '#302F2C',
      info: '#1B2C49',
    },
  },
};

/** Colours of the hero card, which is dark in both themes. */
export const HERO_COLORS = {
  gradient: ['#0B6B58', '#08332F', '#0A0F1D'],
  border: '#10B98159',
  text: '#FFFFFF',
  secondaryText: '#D1FAE5',
  fill: '#6EE7B7',
  track: '#FFFFFF29',
  arch: '#FFFFFF1F',
} as const;

/** Colours of the mark and of the tab bar's centre button. */
export const BRAND_COLORS = {
  gradient: ['#10B981', '#047857'],
  foreground: '#FFFFFF',
  outline: '#FFFFFF59',
  glow: '#10B98159',
} as const;
