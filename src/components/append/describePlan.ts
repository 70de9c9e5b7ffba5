import type { AppendPlan } from '@/document/append/plan';
import { formatNumber } from '@/utils/numberText';

export function contentsOf(plan: AppendPlan): [label: string, value: string][] {
  const { size, animationSeconds } = plan;
  return [
    ['Objects', plan.objects.toLocaleString()],
    ['Polygons', plan.polygons.toLocaleString()],
    ['Materials', plan.materials.toLocaleString()],
    ['Textures', plan.textures.toLocaleString()],
    ['Lights', plan.lights.toLocaleString()],
    ['Cameras', plan.cameras.toLocaleString()],
    ['Animation', animationSeconds === null ? 'None' : `${formatNumber(animationSeconds, 2)} s`],
    ['Size', size ? `${size.map(side => Number(side.toPrecision(3))).join(' × ')} m` : 'None'],
  ];
}

export function changesOf(
  { retiming, longerFrameEnd }: AppendPlan,
  extendTimeline: boolean,
): string[] {
  const changes = [];
  if (retiming)
    changes.push(
      `Keys move from ${retiming.fromFps} to ${retiming.toFps} fps and keep their timing.`,
    );
  if (retiming?.mergedKeys) {
    const keys = retiming.mergedKeys === 1 ? '1 key is' : `${retiming.mergedKeys} keys are`;
    changes.push(`${keys} merged with others on the same frame.`);
  }
  if (longerFrameEnd !== null) {
    changes.push(
      extendTimeline
        ? `The timeline grows to frame ${longerFrameEnd}.`
        : 'Some keys will lie past the end of the timeline.',
    );
  }
  return [...changes, 'Its environment stays behind.'];
}
