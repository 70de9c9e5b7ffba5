import { sceneBounds } from '@/document/evaluate';
import type { EvaluatedScene } from '@/document/scene';
import type { Cage } from '@/gpu/viewport/frame';
import { selectedPoints } from '@/modeling/selection';
import type { Bounds } from '@/types/geometry';
import { boundsOfPoints, unionOfBounds } from '@/utils/bounds';
import type { Id } from '@/utils/ids';

function cageBounds({ mesh, matrix, selection }: Cage): Bounds | null {
  const points = selectedPoints(mesh, selection);
  if (points.length === 0) return boundsOfPoints(mesh.positions, matrix);
  const positions = new Float32Array(3 * points.length);
  for (let at = 0; at < positions.length; at++) {
    positions[at] = mesh.positions[3 * points[Math.floor(at / 3)] + (at % 3)];
  }
  return boundsOfPoints(positions, matrix);
}

/** What Frame Selection shows: the selected elements, else the selected nodes, else everything. */
export function selectionBounds(
  scene: EvaluatedScene,
  ids: ReadonlySet<Id>,
  cage?: Cage | null,
): Bounds | null {
  if (cage) return cageBounds(cage);
  const meshes = sceneBounds({ instances: scene.instances.filter(each => ids.has(each.nodeId)) });
  const selected = [...scene.lights, ...scene.cameras]
    .filter(marker => ids.has(marker.nodeId))
    .map(marker => boundsOfPoints([0, 0, 0], marker.matrix))
    .reduce(unionOfBounds, meshes);
  return selected ?? sceneBounds(scene);
}
