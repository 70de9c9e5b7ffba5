import { add, angleBetween, dot, scale } from '@/mesh/vectors';
import type { Fan } from '@/modeling/kernels/corners';
import { detachRegion, findRegion } from '@/modeling/kernels/region';
import { maskOfSelection } from '@/modeling/selection';
import type { Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import { asPart } from '@/utils/task';
import { GREATEST_LENGTH } from './lengths';
import type { NumberParameter, Tool } from './tool';

// Keeps the tip of a spike within four times the distance.
const LEAST_SQUARED_AGREEMENT = 1 / 16;

/** Along the mean normal, and longer at a fold, so that each polygon rises by the same height. */
function outwardShift({ frames }: Fan): Vec3 {
  let sum: Vec3 = [0, 0, 0];
  let totalAngle = 0;
  for (const { normal, toNext, toPrevious, offNext } of frames) {
    const inner = angleBetween(toNext, toPrevious);
    const angle = dot(offNext, toPrevious) < 0 ? 2 * Math.PI - inner : inner;
    sum = add(sum, normal, angle);
    totalAngle += angle;
  }
  const mean = scale(sum, 1 / (totalAngle || 1));
  return scale(mean, 1 / Math.max(dot(mean, mean), LEAST_SQUARED_AGREEMENT));
}

export const extrudeTool: Tool<{ distance: NumberParameter }> = {
  id: 'extrude',
  name: 'Extrude',
  description: 'Pulls the selected polygons out, or pushes them in, and builds walls around them.',
  category: 'Build',
  icon: 'arrow-up-from-line',
  modes: ['polygon'],
  needsSelection: true,
  parameters: {
    distance: {
      kind: 'length',
      label: 'Distance',
      initial: 0.25,
      min: -GREATEST_LENGTH,
      max: GREATEST_LENGTH,
    },
  },
  *run({ mesh, selection, values: { distance } }) {
    if (distance === 0) throw new Refusal('Distance must be more or less than 0.');
    const region = yield* asPart(findRegion(mesh, maskOfSelection(mesh, selection)), 0, 0.4);
    const move = { shifts: region.fans.map(outwardShift), distance, carriesPaint: true };
    return { mesh: yield* asPart(detachRegion(region, move), 0.4, 1), selection };
  },
};
