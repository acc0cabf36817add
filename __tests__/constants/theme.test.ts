import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS, TINT_OPACITY } from '@/constants/theme';

const STATUS_COLORS = ['secondary', 'success', 'warning', 'danger', 'info'] as const;

const parseColor = (color: string) =>
  [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);

// The formulas of WCAG 2.2.
function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color: string, background: string, tintOpacity = 0) {
  const channels = parseColor(color);
  const surface = parseColor(background).map(
    (value, index) => value * (1 - tintOpacity) + channels[index]! * tintOpacity,
  );
  const luminances = [getLuminance(channels), getLuminance(surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
  ['hero', HERO_COLORS],
])('%s colours', (_name, colors) => {
  test.each(['text', ...STATUS_COLORS] as const)('%s is readable on every surface', (name) => {
    for (const surface of [colors.page, colors.card, colors.inset]) {
      expect(getContrast(colors[name], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(STATUS_COLORS)('%s is readable on its own tint', (name) => {
    for (const surface of [colors.page, colors.card]) {
      expect(getContrast(colors[name], surface, TINT_OPACITY)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('a button label is readable', () => {
    expect(getContrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(4.5);
  });

  test('an input outline is visible', () => {
    for (const surface of [colors.page, colors.card]) {
      expect(getContrast(colors.outline, surface)).toBeGreaterThanOrEqual(3);
    }
  });
});
