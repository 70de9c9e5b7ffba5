import type { Mesh } from '@/mesh/mesh';
import { polygonNormals } from '@/mesh/normals';
import { add, cross, dot, subtract } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import { cornerPosition, cornersOf } from './corners';

interface MovingPoint {
  readonly position: Vec3;
  readonly shift: Vec3;
}

// Stopping just short leaves a thin polygon, not one without area.
const USABLE_SHARE = 0.99;
const STILL: readonly Vec3[] = [[0, 0, 0]];

/**
 * The greatest width at which a polygon keeps its shape, when each corner turns into points that
 * move by their shift times the width. A corner without shifts stays.
 */
export function widestShift(
  mesh: Mesh,
  polygon: number,
  shiftsOf: (corner: number) => readonly Vec3[] | undefined,
): number {
  const normal = asVec3(polygonNormals(mesh), 3 * polygon);
  const outline = cornersOf(mesh, polygon).flatMap(corner => {
    const position = cornerPosition(mesh, corner);
    return (shiftsOf(corner) ?? STILL).map(shift => ({ position, shift }));
  });
  const after = (at: number) => outline[(at + 1) % outline.length];
  let widest = Infinity;
  outline.forEach((from, at) => {
    const point = after(at);
    const to = after(at + 1);
    widest = Math.min(widest, widthAtCollapse(from, point));
    // In a large polygon, only a corner that points inwards reaches a side before one collapses.
    const turn = cross(relative(point, from).position, relative(to, point).position);
    if (outline.length > 4 && dot(turn, normal) >= 0) return;
    outline.forEach((start, side) => {
      const end = after(side);
      if (start.position === point.position || end.position === point.position) return;
      widest = Math.min(
        widest,
        widthAtContact(relative(point, start), relative(end, start), normal),
      );
    });
  });
  return USABLE_SHARE * widest;
}

function relative(point: MovingPoint, origin: MovingPoint): MovingPoint {
  return {
    position: subtract(point.position, origin.position),
    shift: subtract(point.shift, origin.shift),
  };
}

function widthAtCollapse(from: MovingPoint, to: MovingPoint): number {
  const { position, shift } = relative(to, from);
  const closing = -dot(position, shift);
  return closing > 0 ? dot(position, position) / closing : Infinity;
}

/** When a point first lands on the side from the origin to an end. */
function widthAtContact(point: MovingPoint, end: MovingPoint, normal: Vec3): number {
  const area = (u: Vec3, v: Vec3) => dot(cross(u, v), normal);
  const a = area(end.shift, point.shift);
  const b = area(end.position, point.shift) + area(end.shift, point.position);
  const c = area(end.position, point.position);
  // This form of the quadratic's roots holds as a goes to 0. NaN, for no root, fails the filter.
  const q = -(b + (b < 0 ? -1 : 1) * Math.sqrt(b * b - 4 * a * c)) / 2;
  const contacts = [q / a, c / q].filter(width => {
    const side = add(end.position, end.shift, width);
    const along = dot(add(point.position, point.shift, width), side) / dot(side, side);
    return width > 0 && along >= 0 && along <= 1;
  });
  return Math.min(...contacts);
}
