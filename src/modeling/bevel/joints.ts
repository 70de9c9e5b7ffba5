import { adjacencyOf, NONE } from '@/mesh/adjacency';
import type { Mesh } from '@/mesh/mesh';
import { dot, scale } from '@/mesh/vectors';
import {
  fanAround,
  inwardShift,
  LEAST_SLIDE_SINE,
  type CornerFrame,
} from '@/modeling/kernels/corners';
import type { Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';

/**
 * How a point splits where bevelled edges meet, for a width of 1. Corners that share a new point
 * share the same shift object.
 */
export interface Joint {
  readonly point: number;
  /** Counter-clockwise. */
  readonly frames: readonly CornerFrame[];
  /** For each frame, the one or two points that replace its corner, in its polygon's order. */
  readonly shifts: readonly (readonly Vec3[])[];
  /** The frames whose next side gets a profile. In an open fan, the first spans the opening. */
  readonly profileFrames: readonly number[];
}

/** The joint at a corner whose next side is bevelled. */
export function planJoint(mesh: Mesh, corner: number, edgeMask: Uint8Array): Joint {
  const { cornerEdges, previousCorners, twinCorners, edgeUses } = adjacencyOf(mesh);
  const { point, frames, closed } = fanAround(mesh, corner);
  const outerSides = [frames[0].corner, previousCorners[frames[frames.length - 1].corner]];
  if (outerSides.some(side => twinCorners[side] === NONE && edgeUses[cornerEdges[side]] > 1)) {
    throw new Refusal('Bevel cannot reach an edge of three polygons, or of two that face apart.');
  }
  // A closed fan starts at the corner given, so the first frame has a profile either way.
  const profileFrames = frames.flatMap((frame, at) =>
    at === 0 || edgeMask[cornerEdges[frame.corner]] ? [at] : [],
  );
  const shifts = profileFrames.flatMap((start, at) => {
    const sector = frames.slice(start, profileFrames[at + 1]);
    const [first, last] = [sector[0], sector[sector.length - 1]];
    const together = (shift: Vec3) => sector.map(() => [shift]);
    if (!closed && at === 0) {
      return together(slide(first.toNext, last.offPrevious) ?? last.offPrevious);
    }
    if (!closed && at === profileFrames.length - 1) {
      return together(slide(last.toPrevious, first.offNext) ?? first.offNext);
    }
    const bevelEndsHere = profileFrames.length === 1;
    if (!bevelEndsHere && canShareOnePoint(sector)) return together(inwardShift(sector));
    return shiftsDownEdges(sector, bevelEndsHere);
  });
  return { point, frames, shifts, profileFrames };
}

// About 15 degrees. One point for polygons that bend by more would visibly warp them.
const NEARLY_FLAT_COSINE = 0.965;

/** Whether one point can lie on all the polygons between two bevelled edges. */
function canShareOnePoint(sector: readonly CornerFrame[]): boolean {
  const [first, second] = sector;
  if (sector.every(({ normal }) => dot(normal, first.normal) > NEARLY_FLAT_COSINE)) return true;
  const fold = first.toPrevious;
  if (sector.length === 2) return !!slide(fold, first.offNext) && !!slide(fold, second.offPrevious);
  return sector.length === 1;
}

/** The point slides down each edge that is not bevelled, which keeps every polygon flat. */
function shiftsDownEdges(sector: readonly CornerFrame[], bevelEndsHere: boolean): Vec3[][] {
  const first = sector[0];
  const last = sector[sector.length - 1];
  // Where a bevel ends at an inside corner of three polygons, an edge is lengthened to meet it.
  const mayLengthen = bevelEndsHere && sector.length === 3;
  // Both ends of a profile cannot slide down the same edge.
  const maySlide = !bevelEndsHere || sector.length > 2;
  const afterBevel = maySlide ? slide(first.toPrevious, first.offNext, mayLengthen) : null;
  const beforeBevel = maySlide ? slide(last.toNext, last.offPrevious, mayLengthen) : null;
  const alongNext = sector.map(frame => frame.toNext);
  if (afterBevel) alongNext[1] = afterBevel;
  if (beforeBevel) alongNext[sector.length - 1] = beforeBevel;
  return sector.map((frame, at) => {
    if (frame === first) return afterBevel ? [afterBevel] : [alongNext[1], first.offNext];
    if (frame === last) return beforeBevel ? [beforeBevel] : [last.offPrevious, alongNext[at]];
    return [alongNext[at + 1], alongNext[at]];
  });
}

/** The shift along an edge that gains 1 in another direction; null if the edge cannot give it. */
function slide(along: Vec3, away: Vec3, mayLengthen = false): Vec3 | null {
  const sine = dot(along, away);
  return (mayLengthen ? Math.abs(sine) : sine) > LEAST_SLIDE_SINE ? scale(along, 1 / sine) : null;
}
