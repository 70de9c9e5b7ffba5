import { adjacencyOf } from '@/mesh/adjacency';
import type { ElementMode } from '@/mesh/mesh';
import type { Vec2, Vec3 } from '@/types/geometry';
import { asVec3, clamp, vec3 } from '@/utils/math';
import type { MeshOnScreen } from './meshOnScreen';

/** Half of a 44 pt target. */
export const TOUCH_RADIUS = 22;

const PROBE_RADII = [TOUCH_RADIUS / 3, (2 * TOUCH_RADIUS) / 3, TOUCH_RADIUS];
const PROBES_A_RING = 12;

interface Candidate {
  readonly index: number;
  readonly gap: number;
  readonly place: Vec3;
}

function nearestVisible(shown: MeshOnScreen, candidates: Candidate[]): number | null {
  candidates.sort((a, b) => a.gap - b.gap);
  return candidates.find(({ place }) => shown.canSee(place))?.index ?? null;
}

function pointNear(shown: MeshOnScreen, [x, y]: Vec2): number | null {
  const { points, mesh } = shown;
  const candidates: Candidate[] = [];
  for (let at = 0, end = points.length; at < end; at += 3) {
    const gap = Math.hypot(points[at] - x, points[at + 1] - y);
    if (gap <= TOUCH_RADIUS) {
      candidates.push({ index: at / 3, gap, place: asVec3(mesh.positions, at) });
    }
  }
  return nearestVisible(shown, candidates);
}

function edgeNear(shown: MeshOnScreen, [x, y]: Vec2): number | null {
  const { points, mesh } = shown;
  const { edgeCount, edgePoints } = adjacencyOf(mesh);
  const candidates: Candidate[] = [];
  for (let index = 0; index < edgeCount; index++) {
    const from = 3 * edgePoints[2 * index];
    const to = 3 * edgePoints[2 * index + 1];
    const runX = points[to] - points[from];
    const runY = points[to + 1] - points[from + 1];
    const offsetX = x - points[from];
    const offsetY = y - points[from + 1];
    // Short of the ends, where a hidden edge shares a visible point with its neighbours.
    const along = clamp(
      (offsetX * runX + offsetY * runY) / (runX * runX + runY * runY || 1),
      0.02,
      0.98,
    );
    const gap = Math.hypot(offsetX - along * runX, offsetY - along * runY);
    if (gap <= TOUCH_RADIUS) {
      // Perspective crowds the far half of an edge into less than half of its image.
      const share =
        (along * points[from + 2]) / (along * points[from + 2] + (1 - along) * points[to + 2]);
      const place = vec3.lerp(asVec3(mesh.positions, from), asVec3(mesh.positions, to), share);
      candidates.push({ index, gap, place: asVec3(place) });
    }
  }
  return nearestVisible(shown, candidates);
}

function polygonNear(shown: MeshOnScreen, [x, y]: Vec2): number | null {
  let polygon = shown.polygonAt(x, y);
  for (const radius of PROBE_RADII) {
    for (let probe = 0; probe < PROBES_A_RING && polygon === null; probe++) {
      const angle = (2 * Math.PI * probe) / PROBES_A_RING;
      polygon = shown.polygonAt(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
    }
  }
  return polygon;
}

const PICKERS = { point: pointNear, edge: edgeNear, polygon: polygonNear };

/** The visible element nearest to a fingertip, if one is within its reach. */
export function pickByTap(shown: MeshOnScreen, mode: ElementMode, spot: Vec2): number | null {
  return PICKERS[mode](shown, spot);
}
