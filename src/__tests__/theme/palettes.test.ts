import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(['text', 'muted', 'accentText', 'error', 'warning', 'info'] as const)(
    'keeps %s readable on the page and on a card',
    tone => {
      expect(contrast(palette[tone], palette.page)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(palette[tone], palette.card)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keeps the labels of buttons readable', () => {
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onDanger, palette.danger)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.text, palette.control)).toBeGreaterThanOrEqual(4.5);
  });
});
