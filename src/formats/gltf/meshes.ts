import type { Material as GltfMaterial, Mesh as GltfMesh } from '@gltf-transform/core';
import { MAX_POLYGONS, NO_CREASES, type Mesh } from '@/mesh/mesh';
import { UnreadableFile } from '@/utils/errors';
import type { Task } from '@/utils/task';
import type { LeftOut } from './leftOut';
import { PointTable } from './pointTable';
import { readPrimitive, type Triangles } from './primitives';

const TRIANGLES_PER_STEP = 1024;

export interface ImportedMesh {
  readonly mesh: Mesh;
  /** By polygon slot. */
  readonly materials: readonly (GltfMaterial | null)[];
}

type Part = Triangles & { readonly slot: number };

/** Writes the vector at unit length, or returns false if it has no direction. */
function setNormal(
  normals: Float32Array,
  corner: number,
  x: number,
  y: number,
  z: number,
): boolean {
  const length = Math.sqrt(x * x + y * y + z * z);
  if (!(length > 0 && length < Infinity)) return false;
  normals[corner * 3] = x / length;
  normals[corner * 3 + 1] = y / length;
  normals[corner * 3 + 2] = z / length;
  return true;
}

/** glTF shades flat where it has no normals. */
function setFlatNormal(normals: Float32Array, corner: number, part: Part, first: number): void {
  const { positions, indices } = part;
  const a = indices[first] * 3;
  const b = indices[first + 1] * 3;
  const c = indices[first + 2] * 3;
  const ux = positions[b] - positions[a];
  const uy = positions[b + 1] - positions[a + 1];
  const uz = positions[b + 2] - positions[a + 2];
  const vx = positions[c] - positions[a];
  const vy = positions[c + 1] - positions[a + 1];
  const vz = positions[c + 2] - positions[a + 2];
  if (!setNormal(normals, corner, uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx)) {
    setNormal(normals, corner, 0, 1, 0);
  }
}

/** glTF splits a point wherever its UV or normal changes; here those belong to corners. */
function* joinParts(parts: readonly Part[], cornerCount: number): Task<Mesh> {
  const polygonCount = cornerCount / 3;
  const points = new PointTable(cornerCount);
  const polygonStarts = new Uint32Array(polygonCount + 1);
  const polygonSlots = new Uint16Array(polygonCount);
  const cornerPoints = new Uint32Array(cornerCount);
  const cornerNormals = new Float32Array(cornerCount * 3);
  const cornerUvs = parts.some(part => part.uvs) ? new Float32Array(cornerCount * 2) : null;
  let corner = 0;
  let polygon = 0;
  for (const part of parts) {
    const { positions, normals, uvs, indices, slot } = part;
    const vertexPoints = new Int32Array(positions.length / 3).fill(-1);
    for (let first = 0, end = indices.length; first < end; first += 3) {
      for (let side = 0; side < 3; side++, corner++) {
        const vertex = indices[first + side];
        if (vertexPoints[vertex] < 0) vertexPoints[vertex] = points.findOrAdd(positions, vertex);
        const point = vertexPoints[vertex];
        // No polygon uses a point twice, so a collapsed triangle gets a spare one.
        const repeats =
          (side > 0 && cornerPoints[corner - 1] === point) ||
          (side > 1 && cornerPoints[corner - 2] === point);
        cornerPoints[corner] = repeats ? points.add(positions, vertex) : point;
        const at = vertex * 3;
        if (
          !normals ||
          !setNormal(cornerNormals, corner, normals[at], normals[at + 1], normals[at + 2])
        ) {
          setFlatNormal(cornerNormals, corner, part, first);
        }
        if (cornerUvs && uvs) {
          cornerUvs[corner * 2] = uvs[vertex * 2];
          cornerUvs[corner * 2 + 1] = uvs[vertex * 2 + 1];
        }
      }
      polygonSlots[polygon++] = slot;
      polygonStarts[polygon] = corner;
      if (polygon % TRIANGLES_PER_STEP === 0) yield polygon / polygonCount;
    }
  }
  return {
    positions: points.toPositions(),
    polygonStarts,
    cornerPoints,
    cornerUvs,
    cornerNormals,
    polygonSlots,
    creases: NO_CREASES,
    morphTargets: [],
  };
}

/** All of a mesh's primitives as one mesh; null if it has no triangles. */
export function* readMesh(source: GltfMesh, leftOut: LeftOut): Task<ImportedMesh | null> {
  const materials: (GltfMaterial | null)[] = [];
  const parts: Part[] = [];
  let cornerCount = 0;
  for (const primitive of source.listPrimitives()) {
    const triangles = readPrimitive(primitive, leftOut);
    if (!triangles?.indices.length) continue;
    cornerCount += triangles.indices.length;
    if (cornerCount / 3 > MAX_POLYGONS) {
      throw new UnreadableFile(`a mesh has more than ${MAX_POLYGONS / 1e6} million polygons.`);
    }
    const material = primitive.getMaterial();
    if (!materials.includes(material)) materials.push(material);
    parts.push({ ...triangles, slot: materials.indexOf(material) });
    yield 0;
  }
  return cornerCount === 0 ? null : { mesh: yield* joinParts(parts, cornerCount), materials };
}
