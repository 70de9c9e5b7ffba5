import { adjacencyOf, findEdge, NONE } from '@/mesh/adjacency';
import { MeshBuilder } from '@/mesh/builder';
import { polygonCount, type ElementSelection, type Mesh } from '@/mesh/mesh';
import { Refusal } from '@/utils/errors';
import type { Task } from '@/utils/task';
import { cornersOf } from './corners';
import { inSteps } from './steps';

function isQuad(mesh: Mesh, polygon: number): boolean {
  return mesh.polygonStarts[polygon + 1] - mesh.polygonStarts[polygon] === 4;
}

/** The edges reached by crossing quads, each with the point at its end on one side of the ring. */
function findRings(mesh: Mesh, seeds: Uint32Array): Map<number, number> {
  const { edgePoints, edgeCorners, cornerEdges, cornerPolygons, nextCorners, twinCorners } =
    adjacencyOf(mesh);
  const startPoints = new Map<number, number>();
  for (const seed of seeds) {
    if (startPoints.has(seed)) continue;
    startPoints.set(seed, edgePoints[2 * seed]);
    for (let side of [edgeCorners[seed], twinCorners[edgeCorners[seed]]]) {
      while (side !== NONE && isQuad(mesh, cornerPolygons[side])) {
        const opposite = nextCorners[nextCorners[side]];
        if (startPoints.has(cornerEdges[opposite])) break;
        const runsForward = startPoints.get(cornerEdges[side]) === mesh.cornerPoints[side];
        const start = mesh.cornerPoints[runsForward ? nextCorners[opposite] : opposite];
        startPoints.set(cornerEdges[opposite], start);
        side = twinCorners[opposite];
      }
    }
  }
  return startPoints;
}

/** Points along a polygon's side, both ends included, and how far along it each one is. */
interface Chain {
  readonly points: number[];
  readonly fractions: number[];
}

function reversed({ points, fractions }: Chain): Chain {
  return { points: [...points].reverse(), fractions: fractions.map(at => 1 - at).reverse() };
}

/** Rows of points across a quad whose opposite sides are cut alike. Rings may cross here. */
function gridAcross(builder: MeshBuilder, [bottom, right, top, left]: Chain[]): number[][] {
  const lastRow = right.points.length - 1;
  const inner = bottom.fractions.slice(1, -1);
  return right.points.map((end, row) => {
    if (row === 0) return bottom.points;
    if (row === lastRow) return reversed(top).points;
    const start = left.points[lastRow - row];
    return [start, ...inner.map(fraction => builder.addPointBetween(start, end, fraction)), end];
  });
}

/**
 * Cuts the rings of quads through some edges, at ascending fractions of their width. A polygon
 * where a ring ends gains the new points. The new edges come back selected.
 */
export function* cutRings(
  mesh: Mesh,
  seeds: Uint32Array,
  fractions: readonly number[],
): Task<{ mesh: Mesh; selection: ElementSelection }> {
  const { edgePoints, cornerEdges, nextCorners } = adjacencyOf(mesh);
  const builder = new MeshBuilder(mesh);
  const chains = new Map<number, Chain>();
  for (const [edge, start] of findRings(mesh, seeds)) {
    const end = edgePoints[2 * edge] + edgePoints[2 * edge + 1] - start;
    const points = [start, ...fractions.map(at => builder.addPointBetween(start, end, at)), end];
    points.slice(1).forEach((point, at) => builder.continueEdge(edge, points[at], point));
    chains.set(edge, { points, fractions: [0, ...fractions, 1] });
  }
  const chainAlong = (corner: number): Chain => {
    const ends = [mesh.cornerPoints[corner], mesh.cornerPoints[nextCorners[corner]]];
    const chain = chains.get(cornerEdges[corner]) ?? { points: ends, fractions: [0, 1] };
    return chain.points[0] === ends[0] ? chain : reversed(chain);
  };

  const cuts: [from: number, to: number][] = [];
  yield* inSteps(polygonCount(mesh), 0, 1, polygon => {
    const corners = cornersOf(mesh, polygon);
    if (!corners.some(corner => chains.has(cornerEdges[corner]))) {
      builder.keepPolygon(polygon);
      return;
    }
    const sides = corners.map(chainAlong);
    const sizes = sides.map(side => side.points.length);
    if (sides.length !== 4 || sizes[0] !== sizes[2] || sizes[1] !== sizes[3]) {
      builder.addPolygon(
        polygon,
        sides.flatMap(side => side.points.slice(0, -1)),
      );
      return;
    }
    const grid = gridAcross(builder, sides);
    for (let row = 0; row + 1 < grid.length; row++) {
      const [below, above] = [grid[row], grid[row + 1]];
      for (let at = 0; at + 1 < below.length; at++) {
        builder.addPolygon(polygon, [below[at], below[at + 1], above[at + 1], above[at]]);
        if (row > 0) cuts.push([below[at], below[at + 1]]);
        if (at > 0) cuts.push([below[at], above[at]]);
      }
    }
  });
  if (cuts.length === 0) throw new Refusal('Select an edge of a four-sided polygon to cut across.');

  const { mesh: cut, pointNumbers } = builder.finish();
  const edges = cuts.map(([from, to]) => findEdge(cut, pointNumbers[from], pointNumbers[to]));
  return {
    mesh: cut,
    selection: { mode: 'edge', indices: Uint32Array.from(new Set(edges)).sort() },
  };
}
