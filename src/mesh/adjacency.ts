import { pointCount, type Mesh } from './mesh';

/** Stands for a missing corner or edge. */
export const NONE = -1;

/** A corner also stands for the side that runs from it to the next corner of its polygon. */
export interface Adjacency {
  readonly edgeCount: number;
  /** Two points for each edge, the lower first. */
  readonly edgePoints: Uint32Array;
  /** For each edge, one of the corners along it. */
  readonly edgeCorners: Uint32Array;
  /** For each edge, how many polygons meet there. */
  readonly edgeUses: Uint32Array;
  readonly cornerEdges: Uint32Array;
  readonly cornerPolygons: Uint32Array;
  readonly nextCorners: Uint32Array;
  readonly previousCorners: Uint32Array;
  /** The corner that runs the other way along the same edge; NONE unless exactly two meet. */
  readonly twinCorners: Int32Array;
  /** Point p has the pointCorners from pointStarts[p] up to pointStarts[p + 1]. */
  readonly pointStarts: Uint32Array;
  readonly pointCorners: Uint32Array;
}

const known = new WeakMap<Uint32Array, { polygonStarts: Uint32Array; adjacency: Adjacency }>();

/** Cached by the polygons alone, so moving points keeps it, and edges keep their numbers. */
export function adjacencyOf(mesh: Mesh): Adjacency {
  const entry = known.get(mesh.cornerPoints);
  if (
    entry?.polygonStarts === mesh.polygonStarts &&
    entry.adjacency.pointStarts.length === pointCount(mesh) + 1
  ) {
    return entry.adjacency;
  }
  const adjacency = buildAdjacency(mesh);
  known.set(mesh.cornerPoints, { polygonStarts: mesh.polygonStarts, adjacency });
  return adjacency;
}

/** The edge between two points, or NONE. */
export function findEdge(mesh: Mesh, from: number, to: number): number {
  const { pointStarts, pointCorners, nextCorners, previousCorners, cornerEdges } =
    adjacencyOf(mesh);
  for (let at = pointStarts[from]; at < pointStarts[from + 1]; at++) {
    const corner = pointCorners[at];
    if (mesh.cornerPoints[nextCorners[corner]] === to) return cornerEdges[corner];
    const previous = previousCorners[corner];
    if (mesh.cornerPoints[previous] === to) return cornerEdges[previous];
  }
  return NONE;
}

/** The crease of every edge, 0 where it has none. */
export function edgeSharpness(mesh: Mesh): Float32Array {
  const { points, sharpness } = mesh.creases;
  const byEdge = new Float32Array(adjacencyOf(mesh).edgeCount);
  for (let crease = 0; crease < sharpness.length; crease++) {
    const edge = findEdge(mesh, points[2 * crease], points[2 * crease + 1]);
    if (edge !== NONE) byEdge[edge] = sharpness[crease];
  }
  return byEdge;
}

function buildAdjacency(mesh: Mesh): Adjacency {
  const { polygonStarts, cornerPoints } = mesh;
  const cornerPolygons = new Uint32Array(cornerPoints.length);
  const nextCorners = new Uint32Array(cornerPoints.length);
  const previousCorners = new Uint32Array(cornerPoints.length);
  for (let polygon = 0, count = polygonStarts.length - 1; polygon < count; polygon++) {
    const end = polygonStarts[polygon + 1];
    for (let corner = polygonStarts[polygon], previous = end - 1; corner < end; corner++) {
      cornerPolygons[corner] = polygon;
      nextCorners[previous] = corner;
      previousCorners[corner] = previous;
      previous = corner;
    }
  }
  const { starts, members } = groupByKey(cornerPoints, pointCount(mesh));
  return {
    ...findEdges(mesh, nextCorners),
    cornerPolygons,
    nextCorners,
    previousCorners,
    pointStarts: starts,
    pointCorners: members,
  };
}

/** A counting sort: key k is held by the members from starts[k] up to starts[k + 1]. */
function groupByKey(keys: Uint32Array, keyCount: number) {
  const count = keys.length;
  const starts = new Uint32Array(keyCount + 1);
  for (let member = 0; member < count; member++) starts[keys[member] + 1]++;
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];
  const free = starts.slice();
  const members = new Uint32Array(count);
  for (let member = 0; member < count; member++) members[free[keys[member]]++] = member;
  return { starts, members };
}

/** Visits the sides by their lower point, so that one table by upper point replaces hashing. */
function findEdges(mesh: Mesh, nextCorners: Uint32Array) {
  const { cornerPoints } = mesh;
  const count = cornerPoints.length;
  const lowerPoints = new Uint32Array(count);
  for (let corner = 0; corner < count; corner++) {
    const from = cornerPoints[corner];
    const to = cornerPoints[nextCorners[corner]];
    lowerPoints[corner] = from < to ? from : to;
  }
  const { members } = groupByKey(lowerPoints, pointCount(mesh));
  const latestEdgeTo = new Int32Array(pointCount(mesh)).fill(NONE);
  const edgePoints = new Uint32Array(2 * count);
  const edgeCorners = new Uint32Array(count);
  const edgeUses = new Uint32Array(count);
  const cornerEdges = new Uint32Array(count);
  let edgeCount = 0;
  for (let at = 0; at < count; at++) {
    const corner = members[at];
    const lower = lowerPoints[corner];
    const upper = cornerPoints[corner] + cornerPoints[nextCorners[corner]] - lower;
    let edge = latestEdgeTo[upper];
    if (edge === NONE || edgePoints[2 * edge] !== lower) {
      edge = latestEdgeTo[upper] = edgeCount++;
      edgePoints[2 * edge] = lower;
      edgePoints[2 * edge + 1] = upper;
      edgeCorners[edge] = corner;
    }
    cornerEdges[corner] = edge;
    edgeUses[edge]++;
  }
  const twinCorners = new Int32Array(count).fill(NONE);
  for (let corner = 0; corner < count; corner++) {
    const edge = cornerEdges[corner];
    const first = edgeCorners[edge];
    if (edgeUses[edge] === 2 && cornerPoints[first] !== cornerPoints[corner]) {
      twinCorners[corner] = first;
      twinCorners[first] = corner;
    }
  }
  return {
    edgeCount,
    edgePoints: edgePoints.slice(0, 2 * edgeCount),
    edgeCorners: edgeCorners.slice(0, edgeCount),
    edgeUses: edgeUses.slice(0, edgeCount),
    cornerEdges,
    twinCorners,
  };
}
