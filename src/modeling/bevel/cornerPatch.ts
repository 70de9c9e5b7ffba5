import type { MeshBuilder } from '@/mesh/builder';
import { add, dot, lengthOf, mean, scale, subtract } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import type { SurfacePoint } from './profile';

export interface PatchSide {
  /** Each side ends at the point where the next one starts. */
  readonly points: readonly number[];
  readonly arc: readonly SurfacePoint[];
  /** The source polygon at the side's start. */
  readonly polygon: number;
}

// Bounds the bulge where the normals around a needle's tip nearly cancel.
const LEAST_NORMAL_LENGTH = 0.1;

/**
 * Fills the hole between three or more profiles with rings of quads, each two segments a side
 * shorter than the last. An odd number of segments leaves one polygon in the middle.
 */
export function fillCorner(
  builder: MeshBuilder,
  parent: number,
  sides: readonly PatchSide[],
): void {
  const segments = sides[0].points.length - 1;
  const positionAt = patchSurface(sides.map(side => side.arc));
  const around = (side: number) => (side + sides.length) % sides.length;
  let outer = sides.map(side => side.points);
  for (let depth = 1; 2 * depth <= segments; depth++) {
    const length = segments - 2 * depth;
    const pointAt = (side: number, step: number) =>
      builder.addPoint(parent, positionAt(side, depth + step, depth));
    const centre = length === 0 ? pointAt(0, 0) : null;
    const starts = sides.map((_, side) => centre ?? pointAt(side, 0));
    const inner = starts.map((start, side) =>
      Array.from({ length: length + 1 }, (_, step) => {
        if (step === 0) return start;
        return step === length ? starts[around(side + 1)] : pointAt(side, step);
      }),
    );
    for (let side = 0; side < sides.length; side++) {
      const below = outer[side];
      const above = [outer[around(side - 1)][length + 1], ...inner[side]];
      for (let step = 0; step <= length; step++) {
        const { polygon } = sides[2 * step <= length + 1 ? side : around(side + 1)];
        builder.addPolygon(polygon, [below[step], below[step + 1], above[step + 1], above[step]]);
      }
    }
    outer = inner;
  }
  if (segments % 2 === 1)
    builder.addPolygon(
      sides[0].polygon,
      outer.map(points => points[0]),
    );
}

/**
 * Blends positions and normals as a Coons patch from each corner to the middle, then lifts the
 * result by as much as the blended normal fell short. Arcs on one sphere give exactly that sphere.
 */
function patchSurface(arcs: readonly (readonly SurfacePoint[])[]) {
  const segments = arcs[0].length - 1;
  const rim = arcs.flatMap(arc => arc.slice(1));
  const middle: SurfacePoint = {
    position: mean(rim.map(point => point.position)),
    normal: mean(rim.map(point => point.normal)),
  };
  const radius = fittedRadius(rim, middle);
  const positionAt = (side: number, along: number, depth: number): Vec3 => {
    if (2 * along > segments) return positionAt((side + 1) % arcs.length, depth, segments - along);
    const before = arcs[(side + arcs.length - 1) % arcs.length];
    const [u, v] = [(2 * along) / segments, (2 * depth) / segments];
    const blend = (field: keyof SurfacePoint) => {
      const edges = add(
        scale(arcs[side][along][field], 1 - v),
        before[segments - depth][field],
        1 - u,
      );
      return add(add(edges, middle[field], u * v), arcs[side][0][field], -(1 - u) * (1 - v));
    };
    const normal = blend('normal');
    const shortfall = 1 / Math.max(lengthOf(normal), LEAST_NORMAL_LENGTH) - 1;
    return add(blend('position'), normal, radius * shortfall);
  };
  return positionAt;
}

/** By least squares. Negative in a hollow, and near 0 on a saddle. */
function fittedRadius(rim: readonly SurfacePoint[], middle: SurfacePoint): number {
  let covariance = 0;
  let variance = 0;
  for (const { position, normal } of rim) {
    const turn = subtract(normal, middle.normal);
    covariance += dot(subtract(position, middle.position), turn);
    variance += dot(turn, turn);
  }
  return variance > 1e-8 ? covariance / variance : 0;
}
