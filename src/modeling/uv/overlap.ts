import type { Mesh } from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import type { Task } from '@/utils/task';

// One sample for each texel of a new map.
const GRID = 1024;
const TRIANGLES_PER_STEP = 512;

/** The slot's polygons that share texels with another. The UVs must be within 0 to 1. */
export function* overlappingPolygons(
  mesh: Mesh,
  uvs: Float32Array,
  slot: number,
  enough = Infinity,
): Task<Set<number>> {
  const { corners, polygons } = triangulate(mesh);
  const owners = new Int32Array(GRID * GRID).fill(-1);
  const found = new Set<number>();
  for (let triangle = 0; triangle < polygons.length && found.size < enough; triangle++) {
    if (triangle % TRIANGLES_PER_STEP === 0) yield triangle / polygons.length;
    const polygon = polygons[triangle];
    if (mesh.polygonSlots[polygon] !== slot) continue;
    if (!claimTexels(owners, polygon, uvs, corners, 3 * triangle)) found.add(polygon);
  }
  return found;
}

/** Scans a triangle row by row. False if another polygon already holds one of its texels. */
function claimTexels(
  owners: Int32Array,
  polygon: number,
  uvs: Float32Array,
  corners: Uint32Array,
  first: number,
): boolean {
  const a = 2 * corners[first];
  const b = 2 * corners[first + 1];
  const c = 2 * corners[first + 2];
  const low = uvs[a + 1] <= uvs[b + 1] ? a : b;
  const high = a + b - low;
  const bottom = uvs[c + 1] < uvs[low + 1] ? c : low;
  const top = uvs[c + 1] >= uvs[high + 1] ? c : high;
  const middle = a + b + c - bottom - top;
  const endRow = firstSampleFrom(uvs[top + 1]);
  let free = true;
  for (let row = firstSampleFrom(uvs[bottom + 1]); row < endRow; row++) {
    const v = (row + 0.5) / GRID;
    const long = columnOnEdge(uvs, bottom, top, v);
    const short =
      v < uvs[middle + 1]
        ? columnOnEdge(uvs, bottom, middle, v)
        : columnOnEdge(uvs, middle, top, v);
    const end = row * GRID + Math.max(long, short);
    for (let texel = row * GRID + Math.min(long, short); texel < end; texel++) {
      if (owners[texel] < 0) owners[texel] = polygon;
      else if (owners[texel] !== polygon) free = false;
    }
  }
  return free;
}

function firstSampleFrom(coordinate: number): number {
  return Math.ceil(coordinate * GRID - 0.5);
}

/** Always taken upwards, so that both triangles along an edge get exactly the same answer. */
function columnOnEdge(uvs: Float32Array, from: number, to: number, v: number): number {
  const share = (v - uvs[from + 1]) / (uvs[to + 1] - uvs[from + 1]);
  return firstSampleFrom(uvs[from] + share * (uvs[to] - uvs[from]));
}
