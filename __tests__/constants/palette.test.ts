import { HERO_COLORS, PALETTES, type Tone } from '@/constants/palette';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['neutral', 'success', 'danger', 'warning', 'info'];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function findLowestContrast(foregrounds: readonly string[], backgrounds: readonly string[]) {
  const ratios = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => {
      const ratio =
        (calculateLuminance(foreground) + 0.05) / (calculateLuminance(background) + 0.05);
      return Math.max(ratio, 1 / ratio);
    }),
  );
  return Math.min(...ratios);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, colors) => {
  it('keeps every text colour readable on every ground', () => {
    const foregrounds = [colors.text, colors.secondaryText, ...TONES.map((tone) => colors[tone])];
    const backgrounds = [colors.background, colors.surface, colors.inset];
    expect(findLowestContrast(foregrounds, backgrounds)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it.each(TONES)('keeps text readable on the %s tint', (tone) => {
    expect(findLowestContrast([colors[tone], colors.text], [colors.tints[tone]])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });

  it('keeps the label of a primary button readable', () => {
    expect(findLowestContrast([colors.onPrimary], [colors.primary])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });
});

it('keeps text readable across the gradient of the hero card', () => {
  const { text, secondaryText, gradient } = HERO_COLORS;
  expect(findLowestContrast([text, secondaryText], gradient)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
