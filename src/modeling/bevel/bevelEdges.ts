import { adjacencyOf, NONE } from '@/mesh/adjacency';
import { checkPolygonLimit, MeshBuilder } from '@/mesh/builder';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import { widestShift } from '@/modeling/kernels/clearance';
import { cornersOf } from '@/modeling/kernels/corners';
import { inSteps } from '@/modeling/kernels/steps';
import type { Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import { asPart, type Task } from '@/utils/task';
import { buildJoint, type BevelShape, type BuiltJoint } from './buildJoint';
import { planJoint, type Joint } from './joints';

interface BevelPlan {
  /** One corner along each bevelled edge. */
  readonly sides: readonly number[];
  readonly joints: readonly Joint[];
  readonly changedPolygons: ReadonlySet<number>;
  /** The greatest width that folds no polygon over. */
  readonly widest: number;
}

/**
 * Replaces edges with strips and closes the joints between them. Open borders are left alone, and
 * too great a width is reduced. Polygons keep their numbers, and the new ones follow them.
 */
export function* bevelEdges(mesh: Mesh, edgeMask: Uint8Array, wanted: BevelShape): Task<Mesh> {
  const plan = yield* asPart(planBevel(mesh, edgeMask), 0, 0.3);
  if (plan.sides.length === 0) throw new Refusal('Select edges that lie between two polygons.');
  const { segments } = wanted;
  const patchSides = plan.joints
    .map(joint => joint.profileFrames.length)
    .reduce((sum, count) => (count > 2 ? sum + count : sum), 0);
  const added = plan.sides.length * segments + patchSides * Math.floor(segments ** 2 / 4);
  checkPolygonLimit(polygonCount(mesh) + added);
  const shape = { width: Math.min(wanted.width, plan.widest), segments };
  return yield* asPart(buildBevel(mesh, plan, shape), 0.3, 1);
}

function* planBevel(mesh: Mesh, edgeMask: Uint8Array): Task<BevelPlan> {
  const { cornerEdges, twinCorners } = adjacencyOf(mesh);
  const sides: number[] = [];
  const joints: Joint[] = [];
  const cornerShifts = new Map<number, readonly Vec3[]>();
  const changedPolygons = new Set<number>();
  yield* inSteps(cornerEdges.length, 0, 0.5, corner => {
    if (!edgeMask[cornerEdges[corner]] || twinCorners[corner] === NONE) return;
    if (corner < twinCorners[corner]) sides.push(corner);
    if (cornerShifts.has(corner)) return;
    const joint = planJoint(mesh, corner, edgeMask);
    joints.push(joint);
    joint.frames.forEach((frame, at) => {
      cornerShifts.set(frame.corner, joint.shifts[at]);
      changedPolygons.add(frame.polygon);
    });
  });
  let widest = Infinity;
  const shiftsOf = (corner: number) => cornerShifts.get(corner);
  yield* inSteps(polygonCount(mesh), 0.5, 1, polygon => {
    if (changedPolygons.has(polygon))
      widest = Math.min(widest, widestShift(mesh, polygon, shiftsOf));
  });
  return { sides, joints, changedPolygons, widest };
}

function* buildBevel(mesh: Mesh, plan: BevelPlan, shape: BevelShape): Task<Mesh> {
  const { cornerEdges, cornerPolygons, twinCorners } = adjacencyOf(mesh);
  const builder = new MeshBuilder(mesh);
  const replacements: Record<number, readonly number[] | undefined> = {};
  const profiles: Record<number, readonly number[]> = {};
  const built: BuiltJoint[] = [];
  yield* inSteps(plan.joints.length, 0, 0.2, index => {
    const { frames, profileFrames } = plan.joints[index];
    const joint = buildJoint(builder, plan.joints[index], shape);
    frames.forEach(({ corner }, at) => (replacements[corner] = joint.cornerPoints[at]));
    profileFrames.forEach((frame, at) => (profiles[frames[frame].corner] = joint.profiles[at]));
    built.push(joint);
  });

  const bevelled = new Set(plan.sides.map(side => cornerEdges[side]));
  yield* inSteps(polygonCount(mesh), 0.2, 0.4, polygon => {
    if (!plan.changedPolygons.has(polygon)) {
      builder.keepPolygon(polygon);
      return;
    }
    const corners = cornersOf(mesh, polygon);
    const outline = corners.map(corner => replacements[corner] ?? [mesh.cornerPoints[corner]]);
    builder.addPolygon(polygon, outline.flat());
    outline.forEach((points, at) => {
      const edge = cornerEdges[corners[at]];
      const next = outline[(at + 1) % outline.length][0];
      if (!bevelled.has(edge)) builder.continueEdge(edge, points[points.length - 1], next);
    });
  });

  const { segments } = shape;
  for (const [index, side] of plan.sides.entries()) {
    const twin = twinCorners[side];
    const [near, far] = [profiles[side], profiles[twin]];
    for (let step = 0; step < segments; step++) {
      // Each half of the strip takes the paint of the polygon that it cut into.
      const parent = cornerPolygons[2 * step < segments ? side : twin];
      const back = segments - step;
      builder.addPolygon(parent, [near[back], near[back - 1], far[step + 1], far[step]]);
    }
    yield 0.4 + (0.3 * index) / plan.sides.length;
  }
  for (const [index, joint] of built.entries()) {
    joint.close();
    yield 0.7 + (0.3 * index) / built.length;
  }
  return builder.finish().mesh;
}
