import { adjacencyOf, edgeSharpness, type Adjacency } from '@/mesh/adjacency';
import { checkPolygonLimit } from '@/mesh/builder';
import { pointCount, polygonCount, type Creases, type Mesh } from '@/mesh/mesh';
import { asPart, type Task } from '@/utils/task';
import { catmullClarkPoints } from './kernels/catmullClark';
import { inRanges } from './kernels/steps';

/**
 * Catmull-Clark. Each corner becomes the quad with its number. The old points keep theirs, and are
 * followed by one for each edge and one for each polygon. UVs are split linearly, so paint stays on
 * its polygon. Every element has a fixed place here, which makes this far faster than the builder.
 */
export function* subdivide(mesh: Mesh, levels: number): Task<Mesh> {
  if (levels > 0) checkPolygonLimit(mesh.cornerPoints.length * 4 ** (levels - 1));
  const workBefore = (level: number) => (4 ** level - 1) / (4 ** levels - 1);
  let result = mesh;
  for (let level = 0; level < levels; level++) {
    result = yield* asPart(subdivideOnce(result), workBefore(level), workBefore(level + 1));
  }
  return result;
}

function* subdivideOnce(mesh: Mesh): Task<Mesh> {
  const adjacency = adjacencyOf(mesh);
  const sharpness = edgeSharpness(mesh);
  const layers = [mesh.positions, ...mesh.morphTargets.map(target => target.deltas)];
  const refined: Float32Array[] = [];
  const share = 0.6 / layers.length;
  // The rules are linear, so they refine a morph's deltas just as they do positions.
  for (const [at, values] of layers.entries()) {
    const task = catmullClarkPoints(mesh, sharpness, values);
    refined.push(yield* asPart(task, at * share, (at + 1) * share));
  }
  return {
    ...(yield* asPart(splitPolygons(mesh, adjacency), 0.6, 0.8)),
    positions: refined[0],
    cornerUvs: mesh.cornerUvs && (yield* asPart(splitUvs(mesh, mesh.cornerUvs), 0.8, 1)),
    cornerNormals: null,
    creases: splitCreases(mesh, adjacency, sharpness),
    morphTargets: mesh.morphTargets.map(({ name }, at) => ({ name, deltas: refined[at + 1] })),
  };
}

function* splitPolygons(
  mesh: Mesh,
  { edgeCount, cornerEdges, cornerPolygons, previousCorners }: Adjacency,
): Task<Pick<Mesh, 'polygonStarts' | 'cornerPoints' | 'polygonSlots'>> {
  const count = mesh.cornerPoints.length;
  const firstEdgePoint = pointCount(mesh);
  const firstFacePoint = firstEdgePoint + edgeCount;
  const polygonStarts = new Uint32Array(count + 1);
  const cornerPoints = new Uint32Array(4 * count);
  const polygonSlots = new Uint16Array(count);
  yield* inRanges(count, 0, 1, (first, end) => {
    for (let corner = first; corner < end; corner++) {
      const at = 4 * corner;
      polygonStarts[corner + 1] = at + 4;
      polygonSlots[corner] = mesh.polygonSlots[cornerPolygons[corner]];
      cornerPoints[at] = mesh.cornerPoints[corner];
      cornerPoints[at + 1] = firstEdgePoint + cornerEdges[corner];
      cornerPoints[at + 2] = firstFacePoint + cornerPolygons[corner];
      cornerPoints[at + 3] = firstEdgePoint + cornerEdges[previousCorners[corner]];
    }
  });
  return { polygonStarts, cornerPoints, polygonSlots };
}

function* splitUvs(mesh: Mesh, uvs: Float32Array): Task<Float32Array> {
  const { nextCorners, previousCorners } = adjacencyOf(mesh);
  const { polygonStarts } = mesh;
  const split = new Float32Array(4 * uvs.length);
  yield* inRanges(polygonCount(mesh), 0, 1, (first, last) => {
    for (let polygon = first; polygon < last; polygon++) {
      const start = polygonStarts[polygon];
      const end = polygonStarts[polygon + 1];
      for (let axis = 0; axis < 2; axis++) {
        let sum = 0;
        for (let corner = start; corner < end; corner++) sum += uvs[2 * corner + axis];
        for (let corner = start; corner < end; corner++) {
          const own = uvs[2 * corner + axis];
          const at = 8 * corner + axis;
          split[at] = own;
          split[at + 2] = (own + uvs[2 * nextCorners[corner] + axis]) / 2;
          split[at + 4] = sum / (end - start);
          split[at + 6] = (own + uvs[2 * previousCorners[corner] + axis]) / 2;
        }
      }
    }
  });
  return split;
}

function splitCreases(mesh: Mesh, { edgePoints }: Adjacency, byEdge: Float32Array): Creases {
  if (mesh.creases.sharpness.length === 0) return mesh.creases;
  const points: number[] = [];
  const sharpness: number[] = [];
  for (let edge = 0; edge < byEdge.length; edge++) {
    if (byEdge[edge] === 0) continue;
    const middle = pointCount(mesh) + edge;
    points.push(edgePoints[2 * edge], middle, edgePoints[2 * edge + 1], middle);
    sharpness.push(byEdge[edge], byEdge[edge]);
  }
  return { points: new Uint32Array(points), sharpness: new Float32Array(sharpness) };
}
