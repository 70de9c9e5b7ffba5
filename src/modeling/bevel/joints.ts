import { adjacencyOf, NONE } from '@/mesh/adjacency';
import type { Mesh } from '@/mesh/mesh';
import { dot, scale } from '@/mesh/vectors';
import {
  fanAround,
  inwardShift,
  LEAST_SLIDE_SINE,
  type CornerFrame,
  type Fan,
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
  const fan = fanAround(mesh, corner);
  const { point, frames, closed } = fan;
  const outerSides = [frames[0].corner, previousCorners[frames[frames.length - 1].corner]];
  if (outerSides.some(side => twinCorners[side] === NONE && edgeUses[cornerEdges[side]] > 1)) {
    throw new Refusal('Bevel cannot reach an edge of three polygons, or of two that face apart.');
  }
  // A closed fan starts at the corner given, so the first frame has a profile either way.
  const profileFrames = frames.flatMap((frame, at) =>
    at === 0 || edgeMask[cornerEdges[frame.corner]] ? [at] : [],
  );
  const endsHere = closed && profileFrames.length === 1;
  const shifts = endsHere ? shiftsAtEnd(frames) : shiftsBetween(fan, profileFrames);
  return { point, frames, shifts, profileFrames };
}

/** All the corners between two bevelled edges move together, so the joint has only profiles. */
function shiftsBetween({ frames, closed }: Fan, profileFrames: readonly number[]): Vec3[][] {
  return profileFrames.flatMap((start, at) => {
    const sector = frames.slice(start, profileFrames[at + 1]);
    const [first, last] = [sector[0], sector[sector.length - 1]];
    let shift = inwardShift(sector);
    if (!closed && at === 0) shift = slide(first.toNext, last.offPrevious) ?? last.offPrevious;
    else if (!closed && at === profileFrames.length - 1) {
      shift = slide(last.toPrevious, first.offNext) ?? first.offNext;
    }
    return sector.map(() => [shift]);
  });
}

/** Where a lone bevel ends, the point slides down each of its other edges. */
function shiftsAtEnd(frames: readonly CornerFrame[]): Vec3[][] {
  const first = frames[0];
  const last = frames[frames.length - 1];
  if (frames.length === 2) {
    const tip = first.toPrevious;
    return [
      [tip, first.offNext],
      [last.offPrevious, tip],
    ];
  }
  // At an inside corner of three polygons, the edge is lengthened to meet the bevel.
  const mayLengthen = frames.length === 3;
  const afterBevel = slide(first.toPrevious, first.offNext, mayLengthen);
  const beforeBevel = slide(last.toNext, last.offPrevious, mayLengthen);
  const alongNext = frames.map(frame => frame.toNext);
  alongNext[1] = afterBevel ?? alongNext[1];
  alongNext[frames.length - 1] = beforeBevel ?? last.toNext;
  return frames.map((frame, at) => {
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
