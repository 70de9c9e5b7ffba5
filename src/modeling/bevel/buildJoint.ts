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

/** The frames from one profile to the next. */
interface Sector {
  readonly first: number;
  readonly last: number;
  /** Their new points, counter-clockwise. More than one leaves a gap between the profiles. */
  readonly chain: readonly number[];
}

export function buildJoint(builder: MeshBuilder, joint: Joint, shape: BevelShape): BuiltJoint {
  const { point, frames, profileFrames } = joint;
  const cornerPoints = addShiftedPoints(builder, joint, shape.width);
  const sectors = profileFrames.map((first, at): Sector => {
    const last = (profileFrames[at + 1] ?? frames.length) - 1;
    const chain = cornerPoints.slice(first, last + 1).flatMap(points => [...points].reverse());
    return { first, last, chain: Array.from(new Set(chain)) };
  });
  const gaps = sectors.filter(sector => sector.chain.length > 1);
  const needsPatch = sectors.length + gaps.length > 2;

  const origin = builder.positionOf(point);
  const sides: PatchSide[] = [];
  const addSide = (from: Rim, to: Rim, edgeDirection: Vec3 | null): readonly number[] => {
    // With only two sides, both are the same curve.
    if (!needsPatch && sides.length === 1) return [...sides[0].points].reverse();
    const [start, end] = [from, to].map(rim => ({
      position: builder.positionOf(rim.point),
      normal: frames[rim.frame].normal,
    }));
    // Profiles stand back along their edges to leave room for a patch.
    const middle = subtract(mix(start.position, end.position, 0.5), origin);
    const apex =
      needsPatch && edgeDirection ? add(origin, edgeDirection, dot(middle, edgeDirection)) : origin;
    const arc = arcBetween(start, apex, end, shape.segments);
    const inner = arc.slice(1, -1).map(({ position }) => builder.addPoint(point, position));
    const points = [from.point, ...inner, to.point];
    sides.push({ points, arc, polygon: frames[from.frame].polygon });
    return points;
  };

  const tapers: { sector: Sector; curve: number[] }[] = [];
  const profiles = sectors.map((sector, at) => {
    const before = sectors[(at + sectors.length - 1) % sectors.length];
    const profile = addSide(endOf(before), startOf(sector), frames[sector.first].toNext);
    if (sector.chain.length === 1) return profile;
    const curve = [...addSide(startOf(sector), endOf(sector), null)].reverse();
    if (sector.chain.length > 2) {
      tapers.push({ sector, curve });
    } else {
      // One polygon spans the gap, and takes the curve into its outline.
      let frame = sector.first;
      while (cornerPoints[frame].length === 1) frame++;
      cornerPoints[frame] = curve;
    }
    return profile;
  });

  const close = () => {
    if (needsPatch) fillCorner(builder, point, sides);
    for (const { sector, curve } of tapers) taper(builder, joint, sector, curve);
  };
  return { cornerPoints, profiles, close };
}

interface Rim {
  readonly frame: number;
  readonly point: number;
}

function startOf({ first, chain }: Sector): Rim {
  return { frame: first, point: chain[0] };
}

function endOf({ last, chain }: Sector): Rim {
  return { frame: last, point: chain[chain.length - 1] };
}

function addShiftedPoints(builder: MeshBuilder, { point, shifts }: Joint, width: number) {
  const origin = builder.positionOf(point);
  const added = new Map<Vec3, number>();
  return shifts.map(ofCorner =>
    ofCorner.map(shift => {
      const shifted = added.get(shift) ?? builder.addPoint(point, add(origin, shift, width));
      added.set(shift, shifted);
      return shifted;
    }),
  );
}

/** Draws the curve across a gap together into the middle one of the points that lie beyond it. */
function taper(builder: MeshBuilder, { frames }: Joint, sector: Sector, curve: number[]): void {
  const beyond = sector.chain.slice(1, -1);
  const tip = beyond.length >> 1;
  const outline = [...beyond.slice(tip + 1), ...curve, ...beyond.slice(0, tip)];
  for (let at = 0; at + 1 < outline.length; at++) {
    const { polygon } = frames[2 * at < outline.length - 1 ? sector.last : sector.first];
    builder.addPolygon(polygon, [outline[at], outline[at + 1], beyond[tip]]);
  }
}
