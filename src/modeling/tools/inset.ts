import { widestShift } from '@/modeling/kernels/clearance';
import { inwardShift } from '@/modeling/kernels/corners';
import { detachRegion, findRegion } from '@/modeling/kernels/region';
import { inSteps } from '@/modeling/kernels/steps';
import { maskOfSelection } from '@/modeling/selection';
import type { Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import { asPart } from '@/utils/task';
import { GREATEST_LENGTH, LEAST_WIDTH } from './lengths';
import type { NumberParameter, Tool } from './tool';

export const insetTool: Tool<{ width: NumberParameter }> = {
  id: 'inset',
  name: 'Inset',
  description: 'Shrinks the selected polygons inside a new border, as far as they have room.',
  category: 'Build',
  icon: 'square-square',
  modes: ['polygon'],
  needsSelection: true,
  parameters: {
    width: { kind: 'length', label: 'Width', initial: 0.1, min: LEAST_WIDTH, max: GREATEST_LENGTH },
  },
  *run({ mesh, selection, values }) {
    const region = yield* asPart(findRegion(mesh, maskOfSelection(mesh, selection)), 0, 0.3);
    if (region.fans.every(fan => fan.closed)) {
      throw new Refusal('The selection has no border to inset. Select only part of the surface.');
    }
    const shifts = region.fans.map((fan): Vec3 =>
      fan.closed ? [0, 0, 0] : inwardShift(fan.frames),
    );
    const shiftsOf = (corner: number) => [shifts[region.cornerFans[corner]]];
    let distance = values.width;
    yield* inSteps(selection.indices.length, 0.3, 0.6, index => {
      distance = Math.min(distance, widestShift(mesh, selection.indices[index], shiftsOf));
    });
    const move = { shifts, distance, carriesPaint: false };
    return { mesh: yield* asPart(detachRegion(region, move), 0.6, 1), selection };
  },
};
