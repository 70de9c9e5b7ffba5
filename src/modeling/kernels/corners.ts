import { adjacencyOf, NONE } from '@/mesh/adjacency';
import type { Mesh } from '@/mesh/mesh';
import { polygonNormals } from '@/mesh/normals';
import { add, cross, dot, scale, subtract, unit } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import { asVec3 } from '@/utils/math';

/** A corner's surroundings. Every direction has length 1. */
export interface CornerFrame {
  readonly corner: number;
  readonly polygon: number;
  readonly normal: Vec3;
  /** Along the side to the next corner, and along the side to the previous one. */
  readonly toNext: Vec3;
  readonly toPrevious: Vec3;
  /** Into the polygon, square to each of those sides. */
  readonly offNext: Vec3;
  readonly offPrevious: Vec3;
}

/** Corners around one point, counter-clockwise: each one's previous side is the next one's next. */
export interface Fan {
  readonly point: number;
  readonly frames: readonly CornerFrame[];
  /** Whether it goes all the way round. */
  readonly closed: boolean;
}

export function cornersOf(mesh: Mesh, polygon: number): number[] {
  const corners: number[] = [];
  const end = mesh.polygonStarts[polygon + 1];
  for (let corner = mesh.polygonStarts[polygon]; corner < end; corner++) corners.push(corner);
  return corners;
}

export function cornerPosition(mesh: Mesh, corner: number): Vec3 {
  return asVec3(mesh.positions, 3 * mesh.cornerPoints[corner]);
}

function frameOf(mesh: Mesh, corner: number): CornerFrame {
  const { cornerPolygons, nextCorners, previousCorners } = adjacencyOf(mesh);
  const polygon = cornerPolygons[corner];
  const normal = asVec3(polygonNormals(mesh), 3 * polygon);
  const position = cornerPosition(mesh, corner);
  const toNext = unit(subtract(cornerPosition(mesh, nextCorners[corner]), position));
  const toPrevious = unit(subtract(cornerPosition(mesh, previousCorners[corner]), position));
  const offNext = unit(cross(normal, toNext));
  const offPrevious = unit(cross(toPrevious, normal));
  return { corner, polygon, normal, toNext, toPrevious, offNext, offPrevious };
}

/** The fan that holds a corner, as far as it reaches among the polygons that are included. */
export function fanAround(
  mesh: Mesh,
  corner: number,
  includes: (polygon: number) => boolean = () => true,
): Fan {
  const { twinCorners, nextCorners, previousCorners, cornerPolygons } = adjacencyOf(mesh);
  const canCross = (side: number) =>
    twinCorners[side] !== NONE && includes(cornerPolygons[twinCorners[side]]);
  let first = corner;
  let closed = false;
  while (!closed && canCross(first)) {
    first = nextCorners[twinCorners[first]];
    closed = first === corner;
  }
  const frames: CornerFrame[] = [];
  let current = first;
  do {
    frames.push(frameOf(mesh, current));
    const side = previousCorners[current];
    current = canCross(side) ? twinCorners[side] : first;
  } while (current !== first);
  return { point: mesh.cornerPoints[corner], frames, closed };
}

/** Below this sine, sliding along an edge hardly leaves the side that it should move away from. */
export const LEAST_SLIDE_SINE = 0.2;
const COPLANAR_COSINE = 0.9999;
const LEAST_MITRE_DIVISOR = 1e-3;

/** Where the point of a run of corners goes when its two outer sides move inwards by 1. */
export function inwardShift(frames: readonly CornerFrame[]): Vec3 {
  const first = frames[0];
  const last = frames[frames.length - 1];
  if (frames.length === 2 && dot(first.normal, last.normal) < COPLANAR_COSINE) {
    // Only the fold between the two polygons stays on both of them.
    const fold = first.toPrevious;
    const sines = [dot(fold, first.offNext), dot(fold, last.offPrevious)];
    if (Math.min(...sines) > LEAST_SLIDE_SINE) return scale(fold, 2 / (sines[0] + sines[1]));
  }
  const divisor = Math.max(1 + dot(first.offNext, last.offPrevious), LEAST_MITRE_DIVISOR);
  return scale(add(first.offNext, last.offPrevious), 1 / divisor);
}
