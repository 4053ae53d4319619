export const FONT_FAMILIES = {
  regular: 'Cairo_400Regular',
  semiBold: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
} as const;

/** Cairo clips accents when the line height is under 1.4 times the font size. */
const LINE_HEIGHT_RATIO = 1.4;

/** Cairo's ascent plus its descent, as a fraction of the font size. */
export const FONT_HEIGHT_RATIO = 1.874;

export interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTextMetrics(fontFamily: string, fontSize: number): TextMetrics {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

export const TYPOGRAPHY = {
  display: createTextMetrics(FONT_FAMILIES.bold, 32),
  title: createTextMetrics(FONT_FAMILIES.bold, 26),
  subtitle: createTextMetrics(FONT_FAMILIES.bold, 20),
  heading: createTextMetrics(FONT_FAMILIES.bold, 17),
  bodyStrong: createTextMetrics(FONT_FAMILIES.bold, 15),
  body: createTextMetrics(FONT_FAMILIES.regular, 15),
  captionStrong: createTextMetrics(FONT_FAMILIES.bold, 13),
  caption: createTextMetrics(FONT_FAMILIES.regular, 13),
  chip: createTextMetrics(FONT_FAMILIES.semiBold, 13),
  label: createTextMetrics(FONT_FAMILIES.bold, 12),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Upper bound of the system's text scale: 200%, as WCAG 1.4.4 requires. */
export const MAX_FONT_SCALE = 2;

/** Upper bound for text that is already large, or that sits in a control of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
