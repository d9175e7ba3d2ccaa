import { palettes, type ColorName, type Tone } from './colors';

const tones: Tone[] = ['primary', 'secondary', 'info', 'progress', 'warning', 'error', 'neutral'];

const textPairs: [ColorName, ColorName][] = [
  ...tones.map((tone): [ColorName, ColorName] => [tone, `${tone}Container`]),
  ...tones.map((tone): [ColorName, ColorName] => [tone, 'surface']),
  ['text', 'selectedSegment'],
  ['textSecondary', 'background'],
  ['textSecondary', 'fill'],
  ['onPrimary', 'primary'],
  ['onSecondary', 'secondary'],
  ['onInverseSurfaceSecondary', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(textPairs)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the input outline has a contrast of 3', () => {
    expect(computeContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
