import { toRadians } from '@/utils/math';
import { adjacencyOf, edgeSharpness, NONE } from './adjacency';
import { createSets, findSet, joinSets } from './disjointSets';
import { pointCount, type Mesh } from './mesh';
import { polygonNormals } from './normals';
import { triangulate } from './triangulate';

export interface SlotRange {
  readonly slot: number;
  readonly firstTriangle: number;
  readonly triangleCount: number;
}

/** Indexed triangles, sorted by slot. A point is split where its normals or UVs differ. */
export interface ShadedMesh {
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  /** Zeros for a mesh without UVs. */
  readonly uvs: Float32Array;
  readonly indices: Uint32Array;
  readonly trianglePolygons: Uint32Array;
  readonly slotRanges: readonly SlotRange[];
}

// Keeps edges that are exactly at the angle, as on a 12-sided cylinder, from flickering.
const COSINE_TOLERANCE = 1e-5;

const known = new WeakMap<Mesh, { smoothAngle: number; shaded: ShadedMesh }[]>();
const ANGLES_KEPT = 4;

/** Edges that are creased or bend by more than the angle, in degrees, are hard. */
export function shadeMesh(mesh: Mesh, smoothAngle: number): ShadedMesh {
  const entries = known.get(mesh) ?? [];
  const entry = entries.find(other => other.smoothAngle === smoothAngle);
  if (entry) return entry.shaded;
  const normals = mesh.cornerNormals ?? smoothNormals(mesh, smoothAngle);
  const { cornerVertices, ...vertices } = shareVertices(mesh, normals);
  const shaded = { ...vertices, ...sortTriangles(mesh, cornerVertices) };
  known.set(mesh, [{ smoothAngle, shaded }, ...entries].slice(0, ANGLES_KEPT));
  return shaded;
}

/** Sets of corners that share a point and have no hard edge between them. */
function smoothFans(mesh: Mesh, smoothAngle: number): Uint32Array {
  const { twinCorners, nextCorners, cornerPolygons, cornerEdges } = adjacencyOf(mesh);
  const normals = polygonNormals(mesh);
  const sharpness = edgeSharpness(mesh);
  const leastCosine = Math.cos(toRadians(smoothAngle)) - COSINE_TOLERANCE;
  const fans = createSets(twinCorners.length);
  for (let corner = 0, count = twinCorners.length; corner < count; corner++) {
    const twin = twinCorners[corner];
    if (twin < corner || sharpness[cornerEdges[corner]] > 0) continue;
    const a = 3 * cornerPolygons[corner];
    const b = 3 * cornerPolygons[twin];
    const cosine =
      normals[a] * normals[b] + normals[a + 1] * normals[b + 1] + normals[a + 2] * normals[b + 2];
    if (cosine < leastCosine) continue;
    joinSets(fans, corner, nextCorners[twin]);
    joinSets(fans, twin, nextCorners[corner]);
  }
  return fans;
}

/**
 * Weights each polygon by the lengths of its two sides at the corner, so that a wide flat face
 * stays flat beside a narrow bevel.
 */
function smoothNormals(mesh: Mesh, smoothAngle: number): Float32Array {
  const { positions, cornerPoints } = mesh;
  const { nextCorners, previousCorners, cornerPolygons } = adjacencyOf(mesh);
  const count = cornerPoints.length;
  const faces = polygonNormals(mesh);
  const fans = smoothFans(mesh, smoothAngle);
  const sides = new Float32Array(count);
  for (let corner = 0; corner < count; corner++) {
    const from = 3 * cornerPoints[corner];
    const to = 3 * cornerPoints[nextCorners[corner]];
    const x = positions[to] - positions[from];
    const y = positions[to + 1] - positions[from + 1];
    const z = positions[to + 2] - positions[from + 2];
    sides[corner] = Math.sqrt(x * x + y * y + z * z);
  }
  const normals = new Float32Array(3 * count);
  for (let corner = 0; corner < count; corner++) {
    fans[corner] = findSet(fans, corner);
    const sum = 3 * fans[corner];
    const face = 3 * cornerPolygons[corner];
    const weight = sides[corner] * sides[previousCorners[corner]];
    normals[sum] += weight * faces[face];
    normals[sum + 1] += weight * faces[face + 1];
    normals[sum + 2] += weight * faces[face + 2];
  }
  // A fan's sum is at its lowest corner, so going down overwrites it last.
  for (let corner = count - 1; corner >= 0; corner--) {
    const sum = 3 * fans[corner];
    const x = normals[sum];
    const y = normals[sum + 1];
    const z = normals[sum + 2];
    const length = Math.sqrt(x * x + y * y + z * z);
    normals[3 * corner] = length > 0 ? x / length : 0;
    normals[3 * corner + 1] = length > 0 ? y / length : 1;
    normals[3 * corner + 2] = length > 0 ? z / length : 0;
  }
  return normals;
}

// Bounds the search at the tip of a fan with thousands of differing corners.
const MOST_VERTICES_COMPARED = 16;

function shareVertices(mesh: Mesh, cornerNormals: Float32Array) {
  const { cornerPoints, cornerUvs } = mesh;
  const count = cornerPoints.length;
  const positions = new Float32Array(3 * count);
  const normals = new Float32Array(3 * count);
  const uvs = new Float32Array(2 * count);
  const cornerVertices = new Uint32Array(count);
  const latestOfPoint = new Int32Array(pointCount(mesh)).fill(NONE);
  const earlier = new Int32Array(count);
  let vertexCount = 0;
  for (let corner = 0; corner < count; corner++) {
    const point = cornerPoints[corner];
    const x = cornerNormals[3 * corner];
    const y = cornerNormals[3 * corner + 1];
    const z = cornerNormals[3 * corner + 2];
    const u = cornerUvs ? cornerUvs[2 * corner] : 0;
    const v = cornerUvs ? cornerUvs[2 * corner + 1] : 0;
    let vertex = latestOfPoint[point];
    for (let compared = 1; vertex !== NONE; compared++) {
      const at = 3 * vertex;
      const sameNormal = normals[at] === x && normals[at + 1] === y && normals[at + 2] === z;
      if (sameNormal && uvs[2 * vertex] === u && uvs[2 * vertex + 1] === v) break;
      vertex = compared < MOST_VERTICES_COMPARED ? earlier[vertex] : NONE;
    }
    if (vertex === NONE) {
      vertex = vertexCount++;
      earlier[vertex] = latestOfPoint[point];
      latestOfPoint[point] = vertex;
      positions[3 * vertex] = mesh.positions[3 * point];
      positions[3 * vertex + 1] = mesh.positions[3 * point + 1];
      positions[3 * vertex + 2] = mesh.positions[3 * point + 2];
      normals[3 * vertex] = x;
      normals[3 * vertex + 1] = y;
      normals[3 * vertex + 2] = z;
      uvs[2 * vertex] = u;
      uvs[2 * vertex + 1] = v;
    }
    cornerVertices[corner] = vertex;
  }
  return {
    cornerVertices,
    positions: positions.slice(0, 3 * vertexCount),
    normals: normals.slice(0, 3 * vertexCount),
    uvs: uvs.slice(0, 2 * vertexCount),
  };
}

function sortTriangles(mesh: Mesh, cornerVertices: Uint32Array) {
  const { corners, polygons } = triangulate(mesh);
  const { polygonSlots } = mesh;
  const count = polygons.length;
  const sizes: number[] = [];
  for (let triangle = 0; triangle < count; triangle++) {
    const slot = polygonSlots[polygons[triangle]];
    sizes[slot] = (sizes[slot] ?? 0) + 1;
  }
  const slotRanges: SlotRange[] = [];
  const free = new Uint32Array(sizes.length);
  let firstTriangle = 0;
  sizes.forEach((triangleCount, slot) => {
    slotRanges.push({ slot, firstTriangle, triangleCount });
    free[slot] = firstTriangle;
    firstTriangle += triangleCount;
  });
  const indices = new Uint32Array(3 * count);
  const trianglePolygons = new Uint32Array(count);
  for (let triangle = 0; triangle < count; triangle++) {
    const place = free[polygonSlots[polygons[triangle]]]++;
    trianglePolygons[place] = polygons[triangle];
    indices[3 * place] = cornerVertices[corners[3 * triangle]];
    indices[3 * place + 1] = cornerVertices[corners[3 * triangle + 1]];
    indices[3 * place + 2] = cornerVertices[corners[3 * triangle + 2]];
  }
  return { indices, trianglePolygons, slotRanges };
}
