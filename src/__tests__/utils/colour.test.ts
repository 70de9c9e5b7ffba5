import * as fc from 'fast-check';
import { hexFromRgb, hsvFromRgb, rgbFromHex, rgbFromHsv } from '@/utils/colour';

test('a hue of 210° at half saturation and 80% brightness is #6699cc', () => {
  expect(hexFromRgb(rgbFromHsv([210 / 360, 0.5, 0.8]))).toBe('#6699cc');
  expect(rgbFromHex('#808080')[0]).toBeCloseTo(0.21586, 4);
});

test('any colour survives the way through hue, saturation and brightness', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), number => {
      const hex = `#${number.toString(16).padStart(6, '0')}`;
      expect(hexFromRgb(rgbFromHsv(hsvFromRgb(rgbFromHex(hex))))).toBe(hex);
    }),
    { seed: 1 },
  );
});
