import type { EvaluatedScene } from '@/document/scene';
import type { Id } from '@/utils/ids';
import { asVec3 } from '@/utils/math';
import { isInRange, projectPoint } from './projection';
import type { ViewportTouch } from './viewportTool';

const TOUCH_RADIUS = 24;

/** The light or camera under a touch. Markers are drawn over meshes, so try this first. */
export function pickMarker(scene: EvaluatedScene, { view, point }: ViewportTouch): Id | null {
  let nearest: Id | null = null;
  let reach = TOUCH_RADIUS;
  for (const { nodeId, matrix } of [...scene.lights, ...scene.cameras]) {
    const shown = projectPoint(view, asVec3(matrix, 12));
    const distance = Math.hypot(shown[0] - point[0], shown[1] - point[1]);
    if (isInRange(shown) && distance < reach) {
      nearest = nodeId;
      reach = distance;
    }
  }
  return nearest;
}
