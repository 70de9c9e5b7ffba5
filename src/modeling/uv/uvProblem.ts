import { polygonCount, type Mesh } from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import type { Task } from '@/utils/task';
import { overlappingPolygons } from './overlap';

export type UvProblem = 'missing' | 'outOfRange' | 'degenerate' | 'overlapping';

// Exporters round UVs to just past the edge.
const RANGE_TOLERANCE = 1e-4;
// Of the texels that an even spread over the whole map would give a polygon.
const LEAST_TEXEL_SHARE = 0.01;
// Of the slot's surface. Nobody can see whether so small a polygon took paint.
const NEGLIGIBLE_AREA = 1e-7;

/** Why a slot's UVs cannot take paint, or null. Other slots have other maps, so they may overlap it. */
export function* uvProblem(mesh: Mesh, slot: number): Task<UvProblem | null> {
  const uvs = mesh.cornerUvs;
  if (!uvs) return 'missing';
  if (leavesRange(mesh, uvs, slot)) return 'outOfRange';
  if (starvesPolygon(mesh, uvs, slot)) return 'degenerate';
  return (yield* overlappingPolygons(mesh, uvs, slot, 1)).size > 0 ? 'overlapping' : null;
}

function leavesRange({ polygonSlots, polygonStarts }: Mesh, uvs: Float32Array, slot: number) {
  for (let polygon = 0; polygon < polygonSlots.length; polygon++) {
    if (polygonSlots[polygon] !== slot) continue;
    for (
      let at = 2 * polygonStarts[polygon], end = 2 * polygonStarts[polygon + 1];
      at < end;
      at++
    ) {
      if (!(uvs[at] >= -RANGE_TOLERANCE && uvs[at] <= 1 + RANGE_TOLERANCE)) return true;
    }
  }
  return false;
}

function starvesPolygon(mesh: Mesh, uvs: Float32Array, slot: number): boolean {
  const { corners, polygons } = triangulate(mesh);
  const surfaceAreas = new Float64Array(polygonCount(mesh));
  const mapAreas = new Float64Array(polygonCount(mesh));
  let surface = 0;
  for (let triangle = 0; triangle < polygons.length; triangle++) {
    const polygon = polygons[triangle];
    if (mesh.polygonSlots[polygon] !== slot) continue;
    const a = corners[3 * triangle];
    const b = corners[3 * triangle + 1];
    const c = corners[3 * triangle + 2];
    const area = surfaceArea(mesh, a, b, c);
    surface += area;
    surfaceAreas[polygon] += area;
    mapAreas[polygon] += mapArea(uvs, 2 * a, 2 * b, 2 * c);
  }
  for (let polygon = 0; polygon < surfaceAreas.length; polygon++) {
    const share = surfaceAreas[polygon] / surface;
    if (share > NEGLIGIBLE_AREA && mapAreas[polygon] < share * LEAST_TEXEL_SHARE) return true;
  }
  return false;
}

function mapArea(uvs: Float32Array, a: number, b: number, c: number): number {
  const cross =
    (uvs[b] - uvs[a]) * (uvs[c + 1] - uvs[a + 1]) - (uvs[c] - uvs[a]) * (uvs[b + 1] - uvs[a + 1]);
  return Math.abs(cross) / 2;
}

function surfaceArea({ positions, cornerPoints }: Mesh, a: number, b: number, c: number): number {
  const origin = 3 * cornerPoints[a];
  const p = 3 * cornerPoints[b];
  const q = 3 * cornerPoints[c];
  const px = positions[p] - positions[origin];
  const py = positions[p + 1] - positions[origin + 1];
  const pz = positions[p + 2] - positions[origin + 2];
  const qx = positions[q] - positions[origin];
  const qy = positions[q + 1] - positions[origin + 1];
  const qz = positions[q + 2] - positions[origin + 2];
  return Math.hypot(py * qz - pz * qy, pz * qx - px * qz, px * qy - py * qx) / 2;
}
