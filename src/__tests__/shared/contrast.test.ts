import { DARK_COLORS, LIGHT_COLORS } from '@/theme';

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each([
    ['textCaption', 'background'],
    ['textCaption', 'card'],
    ['textSecondary', 'fill'],
    ['textPrimary', 'selectedSegment'],
    ['primary', 'background'],
    ['textOnPrimary', 'primary'],
    ['textOnColor', 'destructive'],
    ['tooHighText', 'card'],
    ['tooLowText', 'card'],
    ['inRangeText', 'inRangeBackground'],
    ['warningText', 'warningBackground'],
    ['errorText', 'errorBackground'],
  ])('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
