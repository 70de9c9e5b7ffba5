import { adjacencyOf, NONE } from '@/mesh/adjacency';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import { polygonNormals } from '@/mesh/normals';
import { asVec3, toRadians, vec3 } from '@/utils/math';
import type { Task } from '@/utils/task';

// Seen along its first polygon's normal, no part of a chart shrinks by more than this cosine.
const LEAST_COSINE = Math.cos(toRadians(50));
const POLYGONS_PER_STEP = 2048;

/** Neighbouring polygons laid flat, in metres. */
export interface Chart {
  readonly polygons: readonly number[];
  readonly left: number;
  readonly bottom: number;
  readonly width: number;
  readonly height: number;
}

export interface Charts {
  readonly charts: readonly Chart[];
  /** Two numbers for each corner: its place in its chart's plane. */
  readonly flat: Float64Array;
}

/** Cuts a slot into nearly flat charts. Each of the `loners` is a chart to itself. */
export function* cutCharts(mesh: Mesh, slot: number, loners: ReadonlySet<number>): Task<Charts> {
  const count = polygonCount(mesh);
  const taken = new Uint8Array(count);
  const flat = new Float64Array(2 * mesh.cornerPoints.length);
  const charts: Chart[] = [];
  loners.forEach(polygon => {
    taken[polygon] = 1;
    charts.push(flatten(mesh, [polygon], flat));
  });
  for (let seed = 0; seed < count; seed++) {
    if (seed % POLYGONS_PER_STEP === 0) yield seed / count;
    if (taken[seed] || mesh.polygonSlots[seed] !== slot) continue;
    charts.push(flatten(mesh, growChart(mesh, seed, taken), flat));
  }
  return { charts, flat };
}

function growChart(mesh: Mesh, seed: number, taken: Uint8Array): number[] {
  const { polygonStarts, polygonSlots } = mesh;
  const { twinCorners, cornerPolygons } = adjacencyOf(mesh);
  const normals = polygonNormals(mesh);
  const [x, y, z] = asVec3(normals, 3 * seed);
  const polygons = [seed];
  taken[seed] = 1;
  for (let next = 0; next < polygons.length; next++) {
    const end = polygonStarts[polygons[next] + 1];
    for (let corner = polygonStarts[polygons[next]]; corner < end; corner++) {
      if (twinCorners[corner] === NONE) continue;
      const other = cornerPolygons[twinCorners[corner]];
      if (taken[other] || polygonSlots[other] !== polygonSlots[seed]) continue;
      const at = 3 * other;
      if (x * normals[at] + y * normals[at + 1] + z * normals[at + 2] < LEAST_COSINE) continue;
      taken[other] = 1;
      polygons.push(other);
    }
  }
  return polygons;
}

/** The polygon's plane, with U along its longest side so that rectangles pack without waste. */
function planeAxes(mesh: Mesh, polygon: number) {
  const { positions, polygonStarts, cornerPoints } = mesh;
  const { nextCorners } = adjacencyOf(mesh);
  const normal = asVec3(polygonNormals(mesh), 3 * polygon);
  let across = vec3.create();
  for (let corner = polygonStarts[polygon]; corner < polygonStarts[polygon + 1]; corner++) {
    const side = vec3.subtract(
      asVec3(positions, 3 * cornerPoints[nextCorners[corner]]),
      asVec3(positions, 3 * cornerPoints[corner]),
    );
    const candidate = vec3.cross(normal, side);
    if (vec3.lengthSq(candidate) > vec3.lengthSq(across)) across = candidate;
  }
  // Not vec3.normalize, which gives zero for the sides of a very small model.
  const v = vec3.divScalar(across, vec3.length(across) || 1);
  return { u: vec3.cross(v, normal), v };
}

function flatten(mesh: Mesh, polygons: number[], flat: Float64Array): Chart {
  const { positions, polygonStarts, cornerPoints } = mesh;
  const axes = planeAxes(mesh, polygons[0]);
  let left = Infinity;
  let right = -Infinity;
  let bottom = Infinity;
  let top = -Infinity;
  for (let member = 0; member < polygons.length; member++) {
    const end = polygonStarts[polygons[member] + 1];
    for (let corner = polygonStarts[polygons[member]]; corner < end; corner++) {
      const x = positions[3 * cornerPoints[corner]];
      const y = positions[3 * cornerPoints[corner] + 1];
      const z = positions[3 * cornerPoints[corner] + 2];
      const u = (flat[2 * corner] = x * axes.u[0] + y * axes.u[1] + z * axes.u[2]);
      const v = (flat[2 * corner + 1] = x * axes.v[0] + y * axes.v[1] + z * axes.v[2]);
      if (u < left) left = u;
      if (u > right) right = u;
      if (v < bottom) bottom = v;
      if (v > top) top = v;
    }
  }
  return { polygons, left, bottom, width: right - left, height: top - bottom };
}
