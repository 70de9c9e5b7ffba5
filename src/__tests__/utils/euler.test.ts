import * as fc from 'fast-check';
import { anglesOfRotation, rotationFromAngles } from '@/utils/euler';
import { quat, vec3 } from '@/utils/math';

const closeTo = (values: number[]) => values.map(value => expect.closeTo(value, 6));

it('turns +X to −Z by 90° about Y', () => {
  expect(Array.from(vec3.transformQuat([1, 0, 0], rotationFromAngles([0, 90, 0])))).toEqual(
    closeTo([0, 0, -1]),
  );
});

it('reads a wide turn about the upright axis as one number', () => {
  expect(anglesOfRotation(rotationFromAngles([0, 150, 0]))).toEqual(closeTo([0, 150, 0]));
});

it('gives angles that make the same rotation, also looking straight up or down', () => {
  const angle = fc.oneof(fc.integer({ min: -360, max: 360 }), fc.constantFrom(-90, 90));
  fc.assert(
    fc.property(angle, angle, angle, (x, y, z) => {
      const rotation = rotationFromAngles([x, y, z]);
      const again = rotationFromAngles(anglesOfRotation(rotation));
      expect(Math.abs(quat.dot(rotation, again))).toBeCloseTo(1, 9);
    }),
    { seed: 4 },
  );
});
