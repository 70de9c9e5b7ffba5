import * as fc from 'fast-check';
import { encodeExr } from '@/formats/exr';
import { readExrUpward } from '../support/exr';

it('writes any image so that three reads it back float for float', () => {
  const images = fc
    .tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 9 }))
    .chain(([width, height]) =>
      fc
        .float32Array({ minLength: width * height * 4, maxLength: width * height * 4, noNaN: true })
        .map(data => ({ width, height, data })),
    );
  fc.assert(
    fc.property(images, image => {
      const { width, height } = image;
      const rows = Array.from({ length: height }, (_, y) => [
        ...image.data.subarray(y * width * 4, (y + 1) * width * 4),
      ]);
      const read = readExrUpward(encodeExr(image));
      expect({ ...read, data: [...read.data] }).toEqual({
        width,
        height,
        data: rows.reverse().flat(),
      });
    }),
    { seed: 3, numRuns: 30 },
  );
});
