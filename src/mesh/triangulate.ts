import earcut from 'earcut';
import { memoByIdentity } from '@/utils/memo';
import { polygonCount, triangleCount, type Mesh } from './mesh';
import { polygonNormals } from './normals';

/** In polygon order. A polygon of n corners always gives n − 2 triangles, wound as it is. */
export interface Triangulation {
  /** Three corner indices for each triangle. */
  readonly corners: Uint32Array;
  /** For each triangle, its polygon. */
  readonly polygons: Uint32Array;
}

export const triangulate: (mesh: Mesh) => Triangulation = memoByIdentity((mesh: Mesh) => {
  const { polygonStarts } = mesh;
  const corners = new Uint32Array(3 * triangleCount(mesh));
  const polygons = new Uint32Array(triangleCount(mesh));
  let normals: Float32Array | undefined;
  let triangle = 0;
  for (let polygon = 0, count = polygonCount(mesh); polygon < count; polygon++) {
    const start = polygonStarts[polygon];
    const size = polygonStarts[polygon + 1] - start;
    let ears: number[] | null = null;
    if (size > 3) {
      normals ??= polygonNormals(mesh);
      if (!fanCovers(mesh, polygon, normals)) ears = clipEars(flatten(mesh, polygon, normals));
    }
    for (let step = 0; step < size - 2; step++, triangle++) {
      polygons[triangle] = polygon;
      corners[3 * triangle] = start + (ears ? ears[3 * step] : 0);
      corners[3 * triangle + 1] = start + (ears ? ears[3 * step + 1] : step + 1);
      corners[3 * triangle + 2] = start + (ears ? ears[3 * step + 2] : step + 2);
    }
  }
  return { corners, polygons };
});

/** Whether every triangle of a fan from the first corner faces the way that the polygon does. */
function fanCovers(mesh: Mesh, polygon: number, normals: Float32Array): boolean {
  const { positions, polygonStarts, cornerPoints } = mesh;
  const start = polygonStarts[polygon];
  const origin = 3 * cornerPoints[start];
  let ax = 0;
  let ay = 0;
  let az = 0;
  for (let corner = start + 1, end = polygonStarts[polygon + 1]; corner < end; corner++) {
    const at = 3 * cornerPoints[corner];
    const bx = positions[at] - positions[origin];
    const by = positions[at + 1] - positions[origin + 1];
    const bz = positions[at + 2] - positions[origin + 2];
    const facing =
      (ay * bz - az * by) * normals[3 * polygon] +
      (az * bx - ax * bz) * normals[3 * polygon + 1] +
      (ax * by - ay * bx) * normals[3 * polygon + 2];
    if (corner > start + 1 && facing <= 0) return false;
    ax = bx;
    ay = by;
    az = bz;
  }
  return true;
}

/** The outline seen along the axis nearest to its normal, counter-clockwise. */
function flatten(mesh: Mesh, polygon: number, normals: Float32Array): number[] {
  let axis = 0;
  for (let other = 1; other < 3; other++) {
    if (Math.abs(normals[3 * polygon + other]) > Math.abs(normals[3 * polygon + axis])) {
      axis = other;
    }
  }
  const mirror = normals[3 * polygon + axis] < 0 ? -1 : 1;
  const outline: number[] = [];
  const end = mesh.polygonStarts[polygon + 1];
  for (let corner = mesh.polygonStarts[polygon]; corner < end; corner++) {
    const at = 3 * mesh.cornerPoints[corner];
    outline.push(
      mirror * mesh.positions[at + ((axis + 1) % 3)],
      mesh.positions[at + ((axis + 2) % 3)],
    );
  }
  return outline;
}

/** Null where the outline crosses itself so badly that a fan is as good as anything. */
function clipEars(outline: number[]): number[] | null {
  const size = outline.length / 2;
  const ears = earcut(outline);
  if (ears.length < 3 * (size - 2)) restoreSkippedCorners(ears, size);
  return ears.length === 3 * (size - 2) ? ears : null;
}

/** Earcut may skip corners that lie in line, which would leave cracks beside the neighbours. */
function restoreSkippedCorners(ears: number[], size: number): void {
  const used = new Set(ears);
  for (let at = 0; at < ears.length; at++) {
    const first = at - (at % 3);
    const skipped = (ears[at] + 1) % size;
    if (used.has(skipped)) continue;
    let following = skipped;
    while (!used.has(following)) following = (following + 1) % size;
    const next = first + ((at + 1) % 3);
    if (ears[next] !== following) continue;
    ears.push(skipped, following, ears[first + ((at + 2) % 3)]);
    ears[next] = skipped;
    used.add(skipped);
  }
}
