import type { MeshBuilder } from '@/mesh/builder';
import { add, dot, mix, subtract } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import { fillCorner, type PatchSide } from './cornerPatch';
import type { Joint } from './joints';
import { arcBetween } from './profile';

export interface BevelShape {
  /** How far the bevel reaches into the polygon on each side of an edge. */
  readonly width: number;
  readonly segments: number;
}

export interface BuiltJoint {
  /** For each frame, the points that replace its corner. */
  readonly cornerPoints: readonly (readonly number[])[];
  /** For each profile frame, the points from the polygon across its next side to its own. */
  readonly profiles: readonly (readonly number[])[];
  /** Adds the polygons that close the joint. */
  close(): void;
}

export function buildJoint(builder: MeshBuilder, joint: Joint, shape: BevelShape): BuiltJoint {
  const { point, frames, shifts, profileFrames } = joint;
  const origin = builder.positionOf(point);
  const shiftPoints = new Map<Vec3, number>();
  const cornerPoints = shifts.map(ofCorner =>
    ofCorner.map(shift => {
      const shifted =
        shiftPoints.get(shift) ?? builder.addPoint(point, add(origin, shift, shape.width));
      shiftPoints.set(shift, shifted);
      return shifted;
    }),
  );

  const needsPatch = profileFrames.length > 2;
  const sideAt = (frame: number): PatchSide => {
    const before = (frame + frames.length - 1) % frames.length;
    const start = cornerPoints[before][0];
    const end = cornerPoints[frame][cornerPoints[frame].length - 1];
    const from = { position: builder.positionOf(start), normal: frames[before].normal };
    const to = { position: builder.positionOf(end), normal: frames[frame].normal };
    // Profiles stand back along their edges to leave room for a patch.
    const { toNext } = frames[frame];
    const setback = dot(subtract(mix(from.position, to.position, 0.5), origin), toNext);
    const arc = arcBetween(
      from,
      needsPatch ? add(origin, toNext, setback) : origin,
      to,
      shape.segments,
    );
    const inner = arc.slice(1, -1).map(({ position }) => builder.addPoint(point, position));
    return { points: [start, ...inner, end], arc, polygon: frames[before].polygon };
  };

  if (needsPatch) {
    const sides = profileFrames.map(sideAt);
    const profiles = sides.map(side => side.points);
    return { cornerPoints, profiles, close: () => fillCorner(builder, point, sides) };
  }
  const profile = sideAt(profileFrames[profileFrames.length - 1]).points;
  if (profileFrames.length === 2) {
    return { cornerPoints, profiles: [[...profile].reverse(), profile], close() {} };
  }
  const gap = Array.from(new Set(cornerPoints.flatMap(points => [...points].reverse()))).slice(
    1,
    -1,
  );
  if (gap.length === 0) {
    // Three polygons meet, and the one across the bevel's end takes the profile into its outline.
    cornerPoints[1] = [...profile];
    return { cornerPoints, profiles: [profile], close() {} };
  }
  return { cornerPoints, profiles: [profile], close: () => taperEnd(builder, joint, profile, gap) };
}

/** Draws a profile together into the middle one of the points that lie beyond it. */
function taperEnd(
  builder: MeshBuilder,
  { frames }: Joint,
  profile: readonly number[],
  gap: readonly number[],
): void {
  const tip = gap.length >> 1;
  const rim = [...gap.slice(tip + 1), ...profile, ...gap.slice(0, tip)];
  for (let at = 0; at + 1 < rim.length; at++) {
    const { polygon } = frames[2 * at < rim.length - 1 ? frames.length - 1 : 0];
    builder.addPolygon(polygon, [rim[at], rim[at + 1], gap[tip]]);
  }
}
